import {X509Certificate} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {
  APIException,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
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

/** App Review buys in the sandbox. The library's other environments skip the signature check. */
const HOSTS = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};
type Signed = keyof typeof HOSTS;
const ENVIRONMENTS = Object.keys(HOSTS) as Signed[];

const STATUSES: Record<number, Subscription['status']> = {
  [Status.ACTIVE]: 'active',
  [Status.BILLING_GRACE_PERIOD]: 'active',
  [Status.REVOKED]: 'refunded',
};

export const appStoreSchema = z.object({
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_PRIVATE_KEY: privateKeySchema,
  APP_STORE_APP_ID: z.string().regex(/^\d+$/, 'must be a number').transform(Number),
  APP_STORE_ROOT_CERTIFICATE: z.string().transform((path, context) => {
    try {
      return new X509Certificate(readFileSync(path)).raw;
    } catch {
      context.addIssue('is not the path of a certificate');
      return z.NEVER;
    }
  }),
});

/** The App Store Server API. A transaction id here is `environment/originalTransactionId`. */
export class AppStoreGateway implements StoreGateway {
  constructor(
    private readonly settings: z.infer<typeof appStoreSchema>,
    private readonly bundleId: string,
    private readonly send: typeof fetch,
  ) {}

  async transactionIdOf(receipt: string) {
    const {environment, originalTransactionId} = await this.verified(verifier =>
      verifier.verifyAndDecodeTransaction(receipt),
    );
    return `${environment}/${originalTransactionId}`;
  }

  /** The subscription that a server notification is about, if it is about one. */
  async subjectOf(signedPayload: string) {
    const {data} = await this.verified(verifier =>
      verifier.verifyAndDecodeNotification(signedPayload),
    );
    return data?.signedTransactionInfo && this.transactionIdOf(data.signedTransactionInfo);
  }

  async read(transactionId: string): Promise<Subscription> {
    const [environment, originalId] = transactionId.split('/') as [Signed, string];
    const {data = []} = await this.clientFor(environment)
      .getAllSubscriptionStatuses(originalId)
      .catch(error => {
        const status = error instanceof APIException ? error.httpStatusCode : undefined;
        throw status === 404 || status === 400
          ? receiptRefused('the App Store has no such subscription')
          : storeUnreachable('The App Store', status);
      });
    const latest = data
      .flatMap(group => group.lastTransactions ?? [])
      .find(item => item.originalTransactionId === originalId);
    if (!latest) throw receiptRefused('it is not for a subscription');

    const verifier = this.verifierFor(environment);
    const transaction = await verifier.verifyAndDecodeTransaction(
      latest.signedTransactionInfo ?? '',
    );
    const renewal =
      latest.status === Status.BILLING_GRACE_PERIOD
        ? await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo ?? '')
        : undefined;
    return {
      productId: transaction.productId ?? '',
      status: transaction.revocationDate ? 'refunded' : (STATUSES[latest.status ?? 0] ?? 'expired'),
      expiresAt: renewal?.gracePeriodExpiresDate ?? transaction.expiresDate ?? 0,
      buyerId: transaction.appAccountToken,
    };
  }

  private verified<T>(decode: (verifier: SignedDataVerifier) => Promise<T>): Promise<T> {
    return Promise.any(ENVIRONMENTS.map(name => decode(this.verifierFor(name)))).catch(() => {
      throw receiptRefused('Apple did not sign it for this app');
    });
  }

  private verifierFor(environment: Signed) {
    const {APP_STORE_ROOT_CERTIFICATE: root, APP_STORE_APP_ID: appId} = this.settings;
    // No online revocation check: signed data only names a subscription, whose state Apple then gives.
    return new SignedDataVerifier([root], false, environment, this.bundleId, appId);
  }

  private clientFor(environment: Signed) {
    const {send, settings} = this;
    // The library's own request has no timeout.
    class TimedClient extends AppStoreServerAPIClient {
      protected override makeFetchRequest(
        ...[path, , method, , headers]: Parameters<AppStoreServerAPIClient['makeFetchRequest']>
      ) {
        const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
        const response: unknown = send(`${HOSTS[environment]}${path}`, {method, headers, signal});
        return response as ReturnType<AppStoreServerAPIClient['makeFetchRequest']>;
      }
    }
    const {APP_STORE_KEY_ID: keyId, APP_STORE_ISSUER_ID: issuerId} = settings;
    const key = pemOf(settings.APP_STORE_PRIVATE_KEY);
    return new TimedClient(key, keyId, issuerId, this.bundleId, environment);
  }
}
