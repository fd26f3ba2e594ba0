import * as z from 'zod';

export const identitySchema = z.object({ userId: z.uuid(), token: z.string().min(1) });
export type Identity = z.infer<typeof identitySchema>;

export const premiumSchema = z.object({
  isPremium: z.boolean(),
  premiumExpiresAt: z.iso.datetime().nullable(),
});
export type Premium = z.infer<typeof premiumSchema>;

/** `used` and `limit` count free solves, so they stand still while `isPremium` holds. */
export const quotaSchema = premiumSchema.extend({
  used: z.int().nonnegative(),
  limit: z.int().nonnegative(),
  resetsAt: z.iso.datetime(),
});
export type Quota = z.infer<typeof quotaSchema>;

export const serverConfigSchema = z.object({
  /** Whether the server accepts the stand-in store's receipts. */
  testStore: z.boolean(),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;
