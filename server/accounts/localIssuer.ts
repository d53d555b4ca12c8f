import {
  type AppleCredential,
  DEFAULT_LOCAL_SUBJECT,
  localOwner,
} from '@deckbuilder/core/api/account';
import type {FastifyInstance} from 'fastify';
import {generateKeyPair, SignJWT} from 'jose';
import {z} from 'zod';
import type {ServerContext} from '../context';
import type {Issuer} from './issuer';

const LOCAL = 'urn:deckbuilder:local';
const TOKEN_SECONDS = 600;

const requestSchema = z.object({
  hashedNonce: z.string().max(64),
  subject: z
    .string()
    .regex(/^[\w.-]{1,100}$/)
    .default(DEFAULT_LOCAL_SUBJECT),
});

/** Stands in for Apple in local mode: `POST /auth/local` signs a token for whoever asks. */
export async function serveLocalIssuer(api: FastifyInstance, {now}: ServerContext) {
  const {privateKey, publicKey} = await generateKeyPair('RS256');

  api.post('/auth/local', async ({body}): Promise<AppleCredential> => {
    const {hashedNonce: nonce, subject} = requestSchema.parse(body);
    const token = new SignJWT({iss: LOCAL, aud: LOCAL, sub: localOwner(subject), nonce})
      .setProtectedHeader({alg: 'RS256'})
      .setExpirationTime(Math.floor(now() / 1000) + TOKEN_SECONDS);
    return {identityToken: await token.sign(privateKey)};
  });

  return {
    url: LOCAL,
    audiences: [LOCAL],
    keys: () => publicKey,
    redeem: async () => undefined,
    revoke: async () => {},
  } satisfies Issuer;
}
