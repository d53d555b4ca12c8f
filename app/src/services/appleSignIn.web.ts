import type {Nonce, SignIn} from '@deckbuilder/core/api/account';
import type {ServerConfig} from '@deckbuilder/core/api/config';
import {newId} from '@deckbuilder/core/shared/record';
import {Refusal} from '@deckbuilder/core/shared/refusal';

const ATTEMPT_KEY = 'appleAttempt';

/** Leaves for Apple's page. The server sends the answer back in this page's fragment. */
export async function askApple(
  {servicesId, redirectUrl}: NonNullable<ServerConfig['apple']>,
  {nonce, hashedNonce}: Nonce,
): Promise<SignIn | undefined> {
  const state = newId();
  sessionStorage.setItem(ATTEMPT_KEY, JSON.stringify({state, nonce}));
  const query = new URLSearchParams({
    client_id: servicesId,
    redirect_uri: redirectUrl,
    response_type: 'code id_token',
    response_mode: 'form_post',
    scope: 'email',
    state,
    nonce: hashedNonce,
  });
  location.assign(
    `https://appleid.apple.com/auth/authorize?${String(query).replaceAll('+', '%20')}`,
  );
  return undefined;
}

/** Apple's answer, if the page has just come back with one. */
export function takeAppleReply(): SignIn | undefined {
  const reply = new URLSearchParams(location.hash.slice(1));
  if (!reply.has('state')) return undefined;
  history.replaceState(null, '', location.pathname);
  const {state, nonce} = JSON.parse(sessionStorage.getItem(ATTEMPT_KEY) ?? '{}');
  sessionStorage.removeItem(ATTEMPT_KEY);
  if (reply.get('error') === 'user_cancelled_authorize') return undefined;
  const identityToken = reply.get('id_token');
  if (!identityToken || reply.get('state') !== state) {
    throw new Refusal('signInRefused', 'The answer is not for the sign-in that began here.');
  }
  return {identityToken, authorizationCode: reply.get('code') ?? undefined, nonce};
}

/** Names another account in local mode, for trying two users on one machine. */
export const localSubject = () => localStorage.getItem('localSubject') ?? undefined;
