import type {KeyObject} from 'node:crypto';
import {ApiError} from '../http/apiError';
import type {Purchase} from './schema';

/** A subscription as its store describes it now. */
export interface Subscription extends Pick<Purchase, 'productId' | 'status'> {
  expiresAt: number;
  /** The account that the app named when it was bought. */
  buyerId?: string;
  /** The transaction that this one takes over from. */
  replaces?: string;
  /** Set while the store waits to hear that the plan was granted. */
  acknowledge?(): Promise<unknown>;
}

export interface StoreGateway {
  /** The id that names a receipt's subscription across renewals. */
  transactionIdOf(receipt: string): Promise<string>;
  read(transactionId: string): Promise<Subscription>;
}

export const STORE_TIMEOUT_MS = 10_000;

export const receiptRefused = (cause: string) =>
  new ApiError(422, 'receiptRefused', `The receipt was refused: ${cause}.`);

export const storeUnreachable = (store: string, status?: number) =>
  new ApiError(503, 'storeUnreachable', `${store} gave no answer${status ? ` (${status})` : ''}.`);

export const pemOf = (key: KeyObject) => String(key.export({type: 'pkcs8', format: 'pem'}));
