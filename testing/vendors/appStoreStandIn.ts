import {generateKeyPairSync, X509Certificate} from 'node:crypto';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {PREMIUM_PRODUCT_ID} from '@deckbuilder/core/api/purchases';
import {pemOf} from '@deckbuilder/server/purchases/subscription';
import {KJUR} from 'jsrsasign';
import {jwtVerify, SignJWT} from 'jose';
import {BUNDLE_ID} from './appleIdStandIn';

const APP_ID = 1_234_567;
const newKeys = () => generateKeyPairSync('ec', {namedCurve: 'P-256'});
type Party = {name: string} & ReturnType<typeof newKeys>;

function certify(subject: Party, issuer: Party, markerOid?: string) {
  const pem = new KJUR.asn1.x509.Certificate({
    serial: {int: 1},
    sigalg: 'SHA256withECDSA',
    issuer: {str: `/CN=${issuer.name}`},
    subject: {str: `/CN=${subject.name}`},
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: String(subject.publicKey.export({type: 'spki', format: 'pem'})),
    cakey: pemOf(issuer.privateKey),
    ext: [
      {extname: 'basicConstraints', cA: subject.name !== 'leaf'},
      ...(markerOid ? [{extname: markerOid, extn: {null: ''}}] : []),
    ],
  }).getPEM();
  return new X509Certificate(pem).raw;
}

interface Sale {
  originalTransactionId: string;
  environment: string;
  status: number;
  expiresDate: number;
  productId?: string;
  bundleId?: string;
  appAccountToken?: string;
  revocationDate?: number;
  gracePeriodExpiresDate?: number;
}

/** The App Store's signing chain, of Apple's shape under a root of our own, and its status API. */
export class AppStoreStandIn {
  readonly env: Record<string, string>;
  private readonly sales = new Map<string, Sale>();
  private readonly developer = newKeys();
  private readonly leaf = {name: 'leaf', ...newKeys()};
  private readonly chain: Buffer[];

  constructor(folder: string) {
    const root = {name: 'root', ...newKeys()};
    const middle = {name: 'intermediate', ...newKeys()};
    const rootCertificate = certify(root, root);
    this.chain = [
      certify(this.leaf, middle, '1.2.840.113635.100.6.11.1'),
      certify(middle, root, '1.2.840.113635.100.6.2.1'),
      rootCertificate,
    ];
    const rootPath = join(folder, 'root.cer');
    writeFileSync(rootPath, rootCertificate);
    this.env = {
      APP_STORE_ISSUER_ID: 'issuer',
      APP_STORE_KEY_ID: 'STOREKEY12',
      APP_STORE_PRIVATE_KEY: pemOf(this.developer.privateKey),
      APP_STORE_APP_ID: String(APP_ID),
      APP_STORE_ROOT_CERTIFICATE: rootPath,
    };
  }

  /** The sale can be changed afterwards, as a renewal or refund would change it. */
  async sell(details: Partial<Sale> & Pick<Sale, 'expiresDate'>) {
    const originalTransactionId = String(2_000_000_000 + this.sales.size);
    const sale = {originalTransactionId, environment: 'Production', status: 1, ...details};
    this.sales.set(originalTransactionId, sale);
    return {sale, receipt: await this.signTransaction(sale)};
  }

  async notification(notificationType: string, sale?: Sale) {
    const signedTransactionInfo = sale && (await this.signTransaction(sale));
    const environment = sale?.environment ?? 'Production';
    const data = {environment, bundleId: BUNDLE_ID, appAppleId: APP_ID, signedTransactionInfo};
    return {signedPayload: await this.sign({notificationType, data})};
  }

  async answer(request: Request): Promise<Response> {
    const bearer = request.headers.get('authorization')?.replace('Bearer ', '') ?? '';
    const checks = {issuer: this.env.APP_STORE_ISSUER_ID, audience: 'appstoreconnect-v1'};
    const claims = await jwtVerify(bearer, this.developer.publicKey, checks).catch(() => undefined);
    if (claims?.payload.bid !== BUNDLE_ID) return new Response(null, {status: 401});

    const {hostname, pathname} = new URL(request.url);
    const environment = hostname.includes('sandbox') ? 'Sandbox' : 'Production';
    const sale = this.sales.get(pathname.replace('/inApps/v1/subscriptions/', ''));
    if (sale?.environment !== environment) {
      return Response.json(
        {errorCode: 4040010, errorMessage: 'Transaction id not found.'},
        {status: 404},
      );
    }
    const {originalTransactionId, status, gracePeriodExpiresDate} = sale;
    const latest = {
      originalTransactionId,
      status,
      signedTransactionInfo: await this.signTransaction(sale),
      signedRenewalInfo: await this.sign({environment, gracePeriodExpiresDate}),
    };
    return Response.json({environment, bundleId: BUNDLE_ID, data: [{lastTransactions: [latest]}]});
  }

  private signTransaction(sale: Sale) {
    return this.sign({bundleId: BUNDLE_ID, productId: PREMIUM_PRODUCT_ID, ...sale});
  }

  private sign(payload: object) {
    return new SignJWT({...payload, signedDate: Date.now()})
      .setProtectedHeader({alg: 'ES256', x5c: this.chain.map(der => der.toString('base64'))})
      .sign(this.leaf.privateKey);
  }
}
