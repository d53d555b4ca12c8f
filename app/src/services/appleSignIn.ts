import type {Nonce, SignIn} from '@deckbuilder/core/api/account';
import type {ServerConfig} from '@deckbuilder/core/api/config';
import {appleAuth, appleAuthAndroid} from '@invertase/react-native-apple-authentication';
import {Platform} from 'react-native';

type WebFlow = NonNullable<ServerConfig['apple']>;

async function askOnIos(nonce: string): Promise<SignIn> {
  const {identityToken, authorizationCode} = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.EMAIL],
    nonce,
  });
  return {
    identityToken: identityToken ?? '',
    authorizationCode: authorizationCode || undefined,
    nonce,
  };
}

/** The library opens Apple's page in a web view, catches the redirect and checks its state. */
async function askOnAndroid({servicesId, redirectUrl}: WebFlow, nonce: string): Promise<SignIn> {
  appleAuthAndroid.configure({
    clientId: servicesId,
    redirectUri: redirectUrl,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.EMAIL,
    nonce,
  });
  const {id_token: identityToken = '', code} = await appleAuthAndroid.signIn();
  return {identityToken, authorizationCode: code || undefined, nonce};
}

/** Undefined means that the user backed out. On both phones, the library hashes the nonce. */
export async function askApple(webFlow: WebFlow, {nonce}: Nonce): Promise<SignIn | undefined> {
  const isIos = Platform.OS === 'ios';
  try {
    return await (isIos ? askOnIos(nonce) : askOnAndroid(webFlow, nonce));
  } catch (error) {
    const {code, message} = error as Error & {code?: string};
    const isCancelled = isIos
      ? code === appleAuth.Error.CANCELED
      : message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
    if (isCancelled) return undefined;
    throw error;
  }
}

/** Only a browser leaves the app to sign in. */
export const takeAppleReply = (): SignIn | undefined => undefined;

export const localSubject = (): string | undefined => undefined;
