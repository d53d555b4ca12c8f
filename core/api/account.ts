import {z} from 'zod';
import {instantSchema} from '../shared/record';

export const PLANS = ['free', 'premium'] as const;
export type Plan = (typeof PLANS)[number];

/** The reply to `GET /account` and `POST /purchases/verify`. */
export const accountSchema = z.object({
  id: z.uuid(),
  email: z.string().nullable(),
  plan: z.enum(PLANS),
  planRenewsAt: instantSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;

/** Premium ends with the paid period, even if no word has come from the store. */
export const planAt = ({plan, planRenewsAt}: Account, now: number): Plan =>
  (planRenewsAt ?? 0) > now ? plan : 'free';

/** The reply to `POST /auth/nonce`. Apple's token carries the hash; the server gets the nonce. */
export const nonceSchema = z.object({nonce: z.string(), hashedNonce: z.string()});
export type Nonce = z.infer<typeof nonceSchema>;

const credentialSchema = z.object({
  identityToken: z.string().min(1).max(8_000),
  /** Exchanged for the token that is revoked when the account is deleted. */
  authorizationCode: z.string().min(1).max(1_000).optional(),
});
export type AppleCredential = z.infer<typeof credentialSchema>;

/** The body of `POST /auth/apple`. */
export const signInSchema = credentialSchema.extend({nonce: z.string().min(1).max(200)});
export type SignIn = z.infer<typeof signInSchema>;

/** The reply to `POST /auth/apple`. */
export const sessionSchema = z.object({token: z.string(), account: accountSchema});
export type Session = z.infer<typeof sessionSchema>;

/** The reply to `DELETE /account`. */
export const deletionSchema = z.object({appleRevoked: z.boolean()});
