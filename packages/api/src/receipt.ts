import * as z from 'zod';

/** The same in the App Store, Google Play and the stand-in store. */
export const PRODUCT_IDS = { monthly: 'premium_monthly', yearly: 'premium_yearly' } as const;
export const productIdSchema = z.enum(PRODUCT_IDS);
export type ProductId = z.infer<typeof productIdSchema>;

/** The body of `POST /subscription/verify`. */
export const receiptSchema = z.discriminatedUnion('store', [
  /** StoreKit's `jwsRepresentation`. */
  z.object({ store: z.literal('apple'), signedTransaction: z.string().min(1).max(20_000) }),
  z.object({ store: z.literal('google'), purchaseToken: z.string().min(1).max(2000) }),
  /** The stand-in store makes up `purchaseId` at each purchase. */
  z.object({
    store: z.literal('test'),
    productId: productIdSchema,
    purchaseId: z.string().regex(/^[ -~]{1,100}$/),
  }),
]);
export type Receipt = z.infer<typeof receiptSchema>;

const TEST_PLAN_DAYS = { premium_monthly: 30, premium_yearly: 365 } as const;

/** A stand-in purchase lasts one period from when it is first verified, and does not renew. */
export function testPurchaseExpiry(productId: ProductId, now: number): Date {
  return new Date(now + TEST_PLAN_DAYS[productId] * 86_400_000);
}
