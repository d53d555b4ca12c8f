import {generateKeyPairSync, type KeyObject, randomUUID} from 'node:crypto';
import {parse} from 'node:querystring';
import {pemOf} from '@deckbuilder/server/purchases/subscription';
import {exportJWK, type JWTPayload, jwtVerify, SignJWT} from 'jose';

export const APPLE_ID = 'https://appleid.apple.com';
export const BUNDLE_ID = 'com.example.deckbuilder';
export const SERVICES_ID = 'com.example.deckbuilder.web';

const refuse = (error: string) => Response.json({error}, {status: 400});

/** Sign in with Apple's keys, token and revoke endpoints, with the checks that Apple documents. */
export class AppleIdStandIn {
  readonly liveRefreshTokens = new Map<string, string>();
  private readonly codes = new Map<string, string>();
  private readonly signing = generateKeyPairSync('rsa', {modulusLength: 2048});
  private readonly developer = generateKeyPairSync('ec', {namedCurve: 'P-256'});

  readonly env = {
    APPLE_TEAM_ID: 'TEAM123456',
    APPLE_KEY_ID: 'KEY1234567',
    APPLE_PRIVATE_KEY: pemOf(this.developer.privateKey),
    APPLE_BUNDLE_ID: BUNDLE_ID,
    APPLE_SERVICES_ID: SERVICES_ID,
    APPLE_REDIRECT_URL: 'https://cards.example.com/auth/apple/return',
    TOKEN_ENCRYPTION_KEY: 'ab'.repeat(32),
  };

  /** What the sign-in sheet hands to the app. */
  async authorize(claims: JWTPayload, key: KeyObject = this.signing.privateKey) {
    const exp = Math.floor(Date.now() / 1000) + 600;
    const payload = {iss: APPLE_ID, aud: BUNDLE_ID, sub: randomUUID(), exp, ...claims};
    const authorizationCode = randomUUID();
    this.codes.set(authorizationCode, String(payload.aud));
    const token = new SignJWT(payload).setProtectedHeader({alg: 'RS256', kid: 'current'});
    return {identityToken: await token.sign(key), authorizationCode};
  }

  async answer(request: Request): Promise<Response> {
    const {pathname} = new URL(request.url);
    if (pathname === '/auth/keys') {
      const key = await exportJWK(this.signing.publicKey);
      return Response.json({keys: [{...key, kid: 'current', alg: 'RS256', use: 'sig'}]});
    }
    const form = parse(await request.text()) as Record<string, string>;
    const {client_id: clientId = '', client_secret: secret = '', code = '', token = ''} = form;
    if (!(await this.isClient(clientId, secret))) return refuse('invalid_client');

    if (pathname === '/auth/revoke') {
      if (this.liveRefreshTokens.get(token) === clientId) this.liveRefreshTokens.delete(token);
      return new Response();
    }
    if (form.grant_type !== 'authorization_code') return refuse('unsupported_grant_type');
    const redirect = clientId === SERVICES_ID ? this.env.APPLE_REDIRECT_URL : undefined;
    if (this.codes.get(code) !== clientId || form.redirect_uri !== redirect)
      return refuse('invalid_grant');
    this.codes.delete(code);
    const refreshToken = randomUUID();
    this.liveRefreshTokens.set(refreshToken, clientId);
    return Response.json({token_type: 'Bearer', expires_in: 3600, refresh_token: refreshToken});
  }

  private isClient(subject: string, secret: string) {
    const {APPLE_TEAM_ID: issuer, APPLE_KEY_ID: keyId} = this.env;
    const checks = {issuer, subject, audience: APPLE_ID, requiredClaims: ['iat', 'exp']};
    return jwtVerify(secret, this.developer.publicKey, checks).then(
      ({protectedHeader}) => protectedHeader.kid === keyId,
      () => false,
    );
  }
}
