import * as z from 'zod';

export const identitySchema = z.object({ userId: z.uuid(), token: z.string().min(1) });
export type Identity = z.infer<typeof identitySchema>;

export const premiumSchema = z.object({
  isPremium: z.boolean(),
  premiumExpiresAt: z.iso.datetime().nullable(),
});
export type Premium = z.infer<typeof premiumSchema>;

/** What may still be solved at no cost. */
export const followUpsSchema = z.object({
  /** The requests that were answered, and may be sent again. */
  repeats: z.array(z.string()),
  /** Of the latest charged solve, while its time for corrections lasts. */
  corrections: z
    .object({ requestId: z.string(), left: z.int().nonnegative(), until: z.iso.datetime() })
    .nullable(),
  redos: z.int().nonnegative(),
});
export type FollowUps = z.infer<typeof followUpsSchema>;

export const NO_FOLLOW_UPS: FollowUps = { repeats: [], corrections: null, redos: 0 };

/** `used` and `limit` count free solves, so they stand still while `isPremium` holds. */
export const quotaSchema = premiumSchema.extend({
  used: z.int().nonnegative(),
  limit: z.int().nonnegative(),
  resetsAt: z.iso.datetime(),
  followUps: followUpsSchema.default(NO_FOLLOW_UPS),
});
export type Quota = z.infer<typeof quotaSchema>;

export const serverConfigSchema = z.object({
  /** Whether the server accepts the stand-in store's receipts. */
  testStore: z.boolean(),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;
