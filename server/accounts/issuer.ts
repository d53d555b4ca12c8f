import {errors, jwtVerify, type JWTVerifyGetKey} from 'jose';
import {z} from 'zod';
import {ApiError, firstProblem} from '../http/apiError';

/** Who vouches for users: Apple, or local mode's stand-in. */
export interface Issuer {
  url: string;
  audiences: string[];
  keys: JWTVerifyGetKey;
  /** Trades a sign-in's code for something that `revoke` takes, and that is safe to store. */
  redeem(code: string, identity: Identity): Promise<string | undefined>;
  revoke(grant: string): Promise<void>;
}

const identitySchema = z.object({
  sub: z.string().min(1),
  aud: z.string(),
  nonce: z.string(),
  email: z.string().optional(),
});
export type Identity = z.infer<typeof identitySchema>;

export const signInRefused = (cause: string) =>
  new ApiError(401, 'signInRefused', `The identity token was refused: ${cause}.`);

const isTokenFault = (error: unknown): error is errors.JOSEError =>
  error instanceof errors.JOSEError &&
  !['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT', 'ERR_JWKS_INVALID'].includes(error.code);

/** Checks the signature, issuer, audience and expiry. */
export async function verifyToken(issuer: Issuer, token: string, now: number) {
  const {payload} = await jwtVerify(token, issuer.keys, {
    algorithms: ['RS256'],
    issuer: issuer.url,
    audience: issuer.audiences,
    requiredClaims: ['exp'],
    currentDate: new Date(now),
  }).catch(error => {
    throw isTokenFault(error)
      ? signInRefused(error.message)
      : new ApiError(503, 'appleUnreachable', "Apple's signing keys could not be fetched.");
  });
  return payload;
}

export async function verifyIdentity(issuer: Issuer, token: string, now: number) {
  const {data, error} = identitySchema.safeParse(await verifyToken(issuer, token, now));
  if (error) throw signInRefused(firstProblem(error));
  return data;
}
