import {z} from 'zod';

/** The subscription's id in both stores. */
export const PREMIUM_PRODUCT_ID = 'premium_monthly';

export const STORES = ['apple', 'google', 'local'] as const;
export type StoreName = (typeof STORES)[number];

/** The body of `POST /purchases/verify`. */
export const receiptSchema = z.object({
  store: z.enum(STORES),
  /** StoreKit's signed transaction, Play's purchase token, or the stand-in's text. */
  receipt: z.string().regex(/^[\w.:-]{1,20000}$/, 'Not a receipt'),
});
