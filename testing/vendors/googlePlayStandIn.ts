import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {PREMIUM_PRODUCT_ID} from '@deckbuilder/core/api/purchases';
import {pemOf} from '@deckbuilder/server/purchases/subscription';
import {jwtVerify} from 'jose';
import {BUNDLE_ID} from './appleIdStandIn';

const TOKEN_URL = 'https://oauth2.googleapis.com/token';
const PURCHASES = `https://androidpublisher.googleapis.com/androidpublisher/v3/applications/${BUNDLE_ID}/purchases`;

interface Sale {
  state: string;
  expiresAt: number;
  isAcknowledged?: boolean;
  accountId?: string;
  linkedPurchaseToken?: string;
}

const fail = (code: number) => Response.json({error: {code}}, {status: code});

/** Google's token endpoint for service accounts, and Play's subscription API. */
export class GooglePlayStandIn {
  failsToAcknowledge = false;
  private readonly sales = new Map<string, Sale>();
  private readonly accessToken = randomUUID();
  private readonly serviceAccount = generateKeyPairSync('rsa', {modulusLength: 2048});

  readonly env = {
    GOOGLE_PLAY_PACKAGE: BUNDLE_ID,
    GOOGLE_PLAY_CLIENT_EMAIL: 'billing@example.com',
    GOOGLE_PLAY_PRIVATE_KEY: pemOf(this.serviceAccount.privateKey),
  };

  /** The sale can be changed afterwards, as a renewal or refund would change it. */
  sell(details: Partial<Sale> & Pick<Sale, 'expiresAt'>) {
    const sale: Sale = {state: 'ACTIVE', ...details};
    const receipt = `token.${randomUUID()}`;
    this.sales.set(receipt, sale);
    return {sale, receipt};
  }

  async answer(request: Request): Promise<Response> {
    const {method, url, headers} = request;
    if (url === TOKEN_URL) return this.grantAccess(new URLSearchParams(await request.text()));
    if (headers.get('authorization') !== `Bearer ${this.accessToken}`) return fail(401);
    const token = /tokens\/([^:]+)/.exec(url)?.[1] ?? '';
    const sale = this.sales.get(token);
    if (!sale) return fail(400);

    const route = `${method} ${url.replace(PURCHASES, '').replace(token, '*')}`;
    if (route === `POST /subscriptions/${PREMIUM_PRODUCT_ID}/tokens/*:acknowledge`) {
      if (this.failsToAcknowledge) return fail(503);
      sale.isAcknowledged = true;
      return new Response(null, {status: 204});
    }
    if (route !== 'GET /subscriptionsv2/tokens/*') return fail(404);
    return Response.json({
      subscriptionState: `SUBSCRIPTION_STATE_${sale.state}`,
      acknowledgementState: `ACKNOWLEDGEMENT_STATE_${sale.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
      linkedPurchaseToken: sale.linkedPurchaseToken,
      externalAccountIdentifiers: {obfuscatedExternalAccountId: sale.accountId},
      lineItems: [{productId: PREMIUM_PRODUCT_ID, expiryTime: new Date(sale.expiresAt)}],
    });
  }

  private async grantAccess(form: URLSearchParams) {
    const checks = {issuer: this.env.GOOGLE_PLAY_CLIENT_EMAIL, audience: TOKEN_URL};
    const assertion = form.get('assertion') ?? '';
    const {payload} = await jwtVerify(assertion, this.serviceAccount.publicKey, checks);
    if (payload.scope !== 'https://www.googleapis.com/auth/androidpublisher') return fail(400);
    return Response.json({access_token: this.accessToken, expires_in: 3600, token_type: 'Bearer'});
  }
}
