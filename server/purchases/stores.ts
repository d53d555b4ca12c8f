import {PREMIUM_PRODUCT_ID} from '@deckbuilder/core/api/purchases';
import {sha256} from '../accounts/secrets';
import type {ServerContext} from '../context';
import {parseGroup} from '../settings';
import {AppStoreGateway, appStoreSchema} from './appStoreGateway';
import {GooglePlayGateway, googlePlaySchema} from './googlePlayGateway';
import type {StoreGateway} from './subscription';

const LOCAL_PERIOD_MS = 30 * 86_400_000;

export interface Stores {
  apple?: AppStoreGateway;
  google?: StoreGateway;
  local?: StoreGateway;
}

/** Local mode has only the stand-in, which takes any receipt. Every other server has only real stores. */
export function openStores({settings, now}: ServerContext, send: typeof fetch): Stores {
  if (!settings.apple) {
    const local: StoreGateway = {
      transactionIdOf: async receipt => sha256(receipt),
      read: async () => ({
        productId: PREMIUM_PRODUCT_ID,
        status: 'active',
        expiresAt: now() + LOCAL_PERIOD_MS,
      }),
    };
    return {local};
  }
  const appStore = parseGroup(appStoreSchema, settings.env);
  const googlePlay = parseGroup(googlePlaySchema, settings.env);
  return {
    apple: appStore && new AppStoreGateway(appStore, settings.apple.APPLE_BUNDLE_ID, send),
    google: googlePlay && new GooglePlayGateway(googlePlay, send),
  };
}
