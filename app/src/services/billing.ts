import type {Billing, Product, PurchaseResult} from '@deckbuilder/core/account/billing';
import {PREMIUM_PRODUCT_ID} from '@deckbuilder/core/api/purchases';
import {Platform, type TurboModule, TurboModuleRegistry} from 'react-native';

/** Implemented in app/modules/billing. */
interface NativeBilling extends TurboModule, Pick<Billing, 'restore' | 'unfinished' | 'finish'> {
  getProducts(productIds: string[]): Promise<Product[]>;
  purchase(productId: string, accountId: string): Promise<PurchaseResult>;
}

export const MANAGE_SUBSCRIPTION_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
});

/** The phone's store. Each purchase names the account, which is how the server ties it to one. */
export function storeBilling(accountId: string): Billing | undefined {
  const native = () => TurboModuleRegistry.getEnforcing<NativeBilling>('Billing');
  return {
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    getProducts: async () => native().getProducts([PREMIUM_PRODUCT_ID]),
    purchase: async productId => native().purchase(productId, accountId),
    restore: async () => native().restore(),
    unfinished: async () => native().unfinished(),
    finish: async receipt => native().finish(receipt),
  };
}
