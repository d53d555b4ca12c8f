import {JWT} from 'google-auth-library';
import {z} from 'zod';
import {privateKeySchema} from '../settings';
import {
  pemOf,
  receiptRefused,
  STORE_TIMEOUT_MS,
  type StoreGateway,
  storeUnreachable,
  type Subscription,
} from './subscription';

const API = 'https://androidpublisher.googleapis.com/androidpublisher/v3/applications';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

export const googlePlaySchema = z.object({
  GOOGLE_PLAY_PACKAGE: z.string(),
  GOOGLE_PLAY_CLIENT_EMAIL: z.email(),
  GOOGLE_PLAY_PRIVATE_KEY: privateKeySchema,
});

/** A cancelled subscription runs to the end of its paid period. Other states give no plan. */
const STATUSES: Record<string, Subscription['status']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_PENDING: 'pending',
};

const lineSchema = z.object({productId: z.string(), expiryTime: z.string().optional()});
const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.tuple([lineSchema], lineSchema),
  externalAccountIdentifiers: z
    .object({obfuscatedExternalAccountId: z.string().optional()})
    .optional(),
});

/** The Google Play Developer API. A transaction id here is the purchase token. */
export class GooglePlayGateway implements StoreGateway {
  private readonly client: JWT;
  private readonly baseUrl: string;

  constructor(settings: z.infer<typeof googlePlaySchema>, send: typeof fetch) {
    this.baseUrl = `${API}/${settings.GOOGLE_PLAY_PACKAGE}/purchases`;
    this.client = new JWT({
      email: settings.GOOGLE_PLAY_CLIENT_EMAIL,
      key: pemOf(settings.GOOGLE_PLAY_PRIVATE_KEY),
      scopes: SCOPE,
      transporterOptions: {fetchImplementation: send, timeout: STORE_TIMEOUT_MS},
    });
  }

  async transactionIdOf(receipt: string) {
    if (!/^\w[\w.-]{0,1999}$/.test(receipt)) throw receiptRefused('it is not a purchase token');
    return receipt;
  }

  async read(token: string): Promise<Subscription> {
    const purchase = purchaseSchema.parse(
      await this.call('GET', `subscriptionsv2/tokens/${token}`),
    );
    const [{productId, expiryTime}] = purchase.lineItems;
    const status = STATUSES[purchase.subscriptionState] ?? 'expired';
    const isUnacknowledged =
      status === 'active' && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    const acknowledge = () =>
      this.call('POST', `subscriptions/${productId}/tokens/${token}:acknowledge`);
    return {
      productId,
      status,
      expiresAt: expiryTime ? Date.parse(expiryTime) : 0,
      buyerId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
      // Until a replacement is paid for, the old subscription stands.
      replaces: status === 'active' ? purchase.linkedPurchaseToken : undefined,
      acknowledge: isUnacknowledged ? acknowledge : undefined,
    };
  }

  private async call(method: 'GET' | 'POST', path: string): Promise<unknown> {
    const url = `${this.baseUrl}/${path}`;
    const {data, status} = await this.client
      .request({method, url, data: method === 'POST' ? {} : undefined, validateStatus: () => true})
      .catch(error => {
        throw storeUnreachable('Google Play', error.status);
      });
    if ([400, 404, 410].includes(status))
      throw receiptRefused('Google Play has no such subscription');
    if (status >= 300) throw storeUnreachable('Google Play', status);
    return data;
  }
}
