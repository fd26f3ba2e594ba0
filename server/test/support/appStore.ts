import { generateKeyPairSync, webcrypto } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import * as x509 from '@peculiar/x509';
import { CompactSign, jwtVerify } from 'jose';
import { newFolder } from './files';
import { listenOnLoopback, sendJson } from './loopback';

export const BUNDLE_ID = 'org.example.algebra';
const ECDSA = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);

type Issued = Awaited<ReturnType<typeof issue>>;

async function issue(
  name: string,
  issuer: { name: string; keys: webcrypto.CryptoKeyPair } | null,
  options: IssueOptions,
) {
  const keys = await webcrypto.subtle.generateKey(ECDSA, true, ['sign', 'verify']);
  const certificate = await x509.X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date(options.notAfter ?? '2049-01-01'),
    signingAlgorithm: ECDSA,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions: [
      new x509.BasicConstraintsExtension(options.ca ?? false),
      ...(options.mark ? [new x509.Extension(options.mark, false, DER_NULL)] : []),
    ],
  });
  return { name, keys, certificate };
}

interface IssueOptions {
  ca?: boolean;
  mark?: string;
  notAfter?: string;
}

export const newRoot = () => issue('Test Root', null, { ca: true });

/** Signs as the App Store does, under `root`, with any flaws that are asked for. */
export async function newSigner(
  root: Issued,
  flaws: { intermediate?: IssueOptions; leaf?: IssueOptions } = {},
) {
  const intermediate = await issue('Test Intermediate', root, {
    ca: true,
    mark: '1.2.840.113635.100.6.2.1',
    ...flaws.intermediate,
  });
  const leaf = await issue('Test Signer', intermediate, { mark: '1.2.840.113635.100.6.11.1', ...flaws.leaf });
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return (payload: object) =>
    new CompactSign(Buffer.from(JSON.stringify(payload)))
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(leaf.keys.privateKey);
}

export interface ApplePurchase {
  transaction: { originalTransactionId: string; environment: string; [field: string]: unknown };
  renewal: object;
  status: number;
}

/** The App Store Server API's two hosts, and a certificate chain in place of Apple's. */
export async function startAppStore(now: () => number) {
  const root = await newRoot();
  const sign = await newSigner(root);
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const state = { purchases: new Map<string, ApplePurchase>(), outage: null as null | 'hang' | 401 | 500 };

  const host = (environment: string) =>
    listenOnLoopback(async ({ path, headers }, response) => {
      if (state.outage === 'hang') return;
      const expected = { issuer: 'issuer-1', audience: 'appstoreconnect-v1', currentDate: new Date(now()) };
      const token = await jwtVerify(headers.authorization?.slice(7) ?? '', apiKey.publicKey, expected).catch(
        () => null,
      );
      const isAuthorized = token?.protectedHeader.kid === 'KEY1' && token.payload.bid === BUNDLE_ID;
      if (!isAuthorized || state.outage === 401) return response.writeHead(401).end('Unauthenticated');
      if (state.outage === 500)
        return sendJson(response, 500, { errorCode: 5000001, errorMessage: 'Try again.' });
      const purchase = state.purchases.get(path.replace('/inApps/v1/subscriptions/', ''));
      if (purchase?.transaction.environment !== environment) {
        return sendJson(response, 404, { errorCode: 4040010, errorMessage: 'Transaction id not found.' });
      }
      const last = {
        originalTransactionId: purchase.transaction.originalTransactionId,
        status: purchase.status,
        signedTransactionInfo: await sign({ ...purchase.transaction, signedDate: now() }),
        signedRenewalInfo: await sign({ ...purchase.renewal, signedDate: now() }),
      };
      sendJson(response, 200, { environment, bundleId: BUNDLE_ID, data: [{ lastTransactions: [last] }] });
    });
  const [production, sandbox] = await Promise.all([host('Production'), host('Sandbox')]);

  const folder = newFolder();
  writeFileSync(join(folder, 'key.p8'), apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }));
  writeFileSync(join(folder, 'root.pem'), root.certificate.toString('pem'));
  return Object.assign(state, {
    root,
    sign,
    close: () => [production, sandbox].forEach((server) => server.close()),
    settings: {
      APPLE_BUNDLE_ID: BUNDLE_ID,
      APPLE_ISSUER_ID: 'issuer-1',
      APPLE_KEY_ID: 'KEY1',
      APPLE_KEY_FILE: join(folder, 'key.p8'),
      APPLE_ROOT_FILE: join(folder, 'root.pem'),
      APPLE_API_URL: production.url,
      APPLE_SANDBOX_API_URL: sandbox.url,
    },
  });
}
