import {z} from 'zod';
import {instantSchema} from '../shared/record';

export const PLANS = ['free', 'premium'] as const;
export type Plan = (typeof PLANS)[number];

/** The reply to `GET /account` and `POST /purchases/verify`. */
export const accountSchema = z.object({
  id: z.uuid(),
  /** Apple's name for the person, which outlasts a lost database. Version 1.0.0 did not save it. */
  owner: z.string().optional(),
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

export const DEFAULT_LOCAL_SUBJECT = 'owner';

/** The prefix keeps a local subject from ever naming an account that Apple vouched for. */
export const localOwner = (subject: string) => `local:${subject}`;
export const localSubjectOf = (owner = '') => /^local:(.+)/.exec(owner)?.[1];

const credentialSchema = z.object({
  identityToken: z.string().min(1).max(8_000),
  /** Exchanged for the token that is revoked when the account is deleted. */
  authorizationCode: z.string().min(1).max(1_000).optional(),
});
export type AppleCredential = z.infer<typeof credentialSchema>;

/** The body of `POST /auth/apple`. */
export const signInSchema = credentialSchema.extend({nonce: z.string().min(1).max(200)});
export type SignIn = z.infer<typeof signInSchema>;

export const sessionSchema = z.object({token: z.string(), account: accountSchema});
export type Session = z.infer<typeof sessionSchema>;

export const MAX_KNOWN_ACCOUNTS = 100;

/** An account whose records a device holds, and what the device knows of its owner. */
const knownAccountSchema = accountSchema.pick({id: true, owner: true, email: true});
export type KnownAccount = z.infer<typeof knownAccountSchema>;
export type Person = Omit<KnownAccount, 'id'>;

/** The email decides only where the owner was never saved. */
export const belongsTo = ({owner, email}: Person, person: Person) =>
  owner ? owner === person.owner : Boolean(email) && email === person.email;

/** The body of `POST /auth/deleted`, and the rest of the body of `POST /auth/apple`. */
export const deviceAccountsSchema = z.object({
  known: z.array(knownAccountSchema).max(MAX_KNOWN_ACCOUNTS).default([]),
  /** Accounts that the device saw deleted, which a restored database may have forgotten. */
  deletedIds: z.array(z.uuid()).max(MAX_KNOWN_ACCOUNTS).default([]),
});
export type DeviceAccounts = z.infer<typeof deviceAccountsSchema>;

/** The reply to `POST /auth/deleted`: which of the known accounts were deleted. */
export const deletedSchema = deviceAccountsSchema.pick({deletedIds: true});
export type Deleted = z.infer<typeof deletedSchema>;

/** The reply to `POST /auth/apple`. */
export const signedInSchema = sessionSchema.extend(deletedSchema.shape);

/** The reply to `DELETE /account`. */
export const deletionSchema = z.object({appleRevoked: z.boolean()});
