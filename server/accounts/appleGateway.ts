import {createRemoteJWKSet, customFetch, EncryptJWT, jwtDecrypt, SignJWT} from 'jose';
import type {AppleSettings} from '../settings';
import type {Issuer} from './issuer';

const APPLE = 'https://appleid.apple.com';
const TIMEOUT_MS = 5_000;

type Grant = {clientId: string; refreshToken: string};

/** Sign in with Apple's REST API. */
export function appleGateway(settings: AppleSettings, send: typeof fetch): Issuer {
  const encryptionKey = Buffer.from(settings.TOKEN_ENCRYPTION_KEY, 'hex');

  const clientSecret = (clientId: string) =>
    new SignJWT({iss: settings.APPLE_TEAM_ID, sub: clientId, aud: APPLE})
      .setProtectedHeader({alg: 'ES256', kid: settings.APPLE_KEY_ID})
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(settings.APPLE_PRIVATE_KEY);

  async function post(path: string, clientId: string, fields: Record<string, string>) {
    const credentials = {client_id: clientId, client_secret: await clientSecret(clientId)};
    const response = await send(`${APPLE}${path}`, {
      method: 'POST',
      body: new URLSearchParams({...credentials, ...fields}),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Apple answered ${path} with status ${response.status}.`);
    return response;
  }

  return {
    url: APPLE,
    audiences: [settings.APPLE_BUNDLE_ID, settings.APPLE_SERVICES_ID],
    keys: createRemoteJWKSet(new URL(`${APPLE}/auth/keys`), {
      timeoutDuration: TIMEOUT_MS,
      [customFetch]: send,
    }),

    async redeem(code, {aud: clientId}) {
      const isWebFlow = clientId === settings.APPLE_SERVICES_ID;
      const response = await post('/auth/token', clientId, {
        grant_type: 'authorization_code',
        code,
        ...(isWebFlow && {redirect_uri: settings.APPLE_REDIRECT_URL}),
      });
      const {refresh_token: refreshToken} = await response.json();
      return new EncryptJWT({clientId, refreshToken} satisfies Grant)
        .setProtectedHeader({alg: 'dir', enc: 'A256GCM'})
        .encrypt(encryptionKey);
    },

    async revoke(grant) {
      const {clientId, refreshToken} = (await jwtDecrypt<Grant>(grant, encryptionKey)).payload;
      await post('/auth/revoke', clientId, {token: refreshToken, token_type_hint: 'refresh_token'});
    },
  };
}
