import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { APPLE_ROOT, readSigned } from '../src/subscriptions/appleSignature';
import { BUNDLE_ID, newRoot, newSigner, startAppStore } from './support/appStore';
import { signUp } from './support/client';
import { startTestServer } from './support/server';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const FREE = { isPremium: false, premiumExpiresAt: null };
const REFUSED = { status: 400, body: { code: 'receipt_refused' } };
const until = (end: number) => ({ isPremium: true, premiumExpiresAt: new Date(end).toISOString() });

let time = Date.parse('2030-01-01');
const store = await startAppStore(() => time);
const server = await startTestServer({ ...store.settings, STORE_TIMEOUT_MS: '2000' }, () => time);
afterAll(() => server.close().finally(store.close));
beforeEach(() => void (store.outage = null));

async function buy(fields = {}, sign = store.sign) {
  const transaction = {
    originalTransactionId: String(2000 + store.purchases.size),
    bundleId: BUNDLE_ID,
    productId: 'premium_monthly',
    environment: 'Production',
    expiresDate: time + 30 * DAY,
    signedDate: time,
    ...fields,
  };
  const purchase = { transaction, renewal: { autoRenewStatus: 1 } as object, status: 1 };
  store.purchases.set(transaction.originalTransactionId, purchase);
  const receipt = { store: 'apple', signedTransaction: await sign(transaction) };
  return { purchase, receipt, end: transaction.expiresDate, student: await signUp(server.url) };
}

async function subscribed() {
  const bought = await buy();
  await bought.student.verify(bought.receipt);
  time += 1000;
  return bought;
}

describe('an App Store subscription', () => {
  it.each(['Production', 'Sandbox'])('bought in %s gives premium until it expires', async (environment) => {
    const { student, receipt, end } = await buy({ environment });
    expect(await student.verify(receipt)).toMatchObject({ status: 200, body: until(end) });
    expect(await student.quota()).toMatchObject(until(end));
    expect([(await student.solve()).status, (await student.solve()).status]).toEqual([200, 200]);
  });

  it('renews with no new receipt', async () => {
    const { student, purchase, end } = await subscribed();
    time = end + HOUR;
    purchase.transaction.expiresDate = end + 30 * DAY;
    expect(await student.quota()).toMatchObject(until(end + 30 * DAY));
  });

  it('lasts through a grace period', async () => {
    const { student, purchase, end } = await subscribed();
    time = end + HOUR;
    Object.assign(purchase, {
      status: 4,
      renewal: { autoRenewStatus: 1, gracePeriodExpiresDate: end + 6 * DAY },
    });
    expect(await student.quota()).toMatchObject(until(end + 6 * DAY));
  });

  it.each([2, 3, 5])('falls back to free at the next check with status %i', async (status) => {
    const { student, purchase } = await subscribed();
    purchase.status = status;
    expect(await student.quota()).toMatchObject(FREE);
  });

  it('ends for all its holders on a refund, and the old receipt cannot revive it, even in an outage', async () => {
    const { student, purchase, receipt } = await subscribed();
    const sibling = await signUp(server.url);
    await sibling.verify(receipt);
    purchase.status = 5;
    purchase.transaction.revocationDate = time;
    expect((await student.verify(receipt)).body).toEqual(FREE);
    store.outage = 500;
    expect(await sibling.quota()).toMatchObject(FREE);
    expect((await sibling.verify(receipt)).body).toEqual(FREE);
  });

  it('serves the five identities that verified it last', async () => {
    const { student, receipt } = await subscribed();
    for (let others = 1; others <= 5; others++) {
      time += 1000;
      expect((await (await signUp(server.url)).verify(receipt)).body.isPremium).toBe(true);
      expect((await student.quota()).isPremium).toBe(others < 5);
    }
    expect((await student.verify(receipt)).body.isPremium).toBe(true);
  });

  it.each(['hang', 401, 500] as const)('loses no paid time in an outage (%s)', async (outage) => {
    const { student, end } = await subscribed();
    store.outage = outage;
    expect(await student.quota()).toMatchObject(until(end));
  });

  it('can be bought in an outage', async () => {
    const { student, receipt, end } = await buy();
    store.outage = 500;
    expect((await student.verify(receipt)).body).toEqual(until(end));
  });

  it('is taken as renewed for a day of an outage, and no longer', async () => {
    const { student, end } = await subscribed();
    store.outage = 500;
    time = end + HOUR;
    expect(await student.quota()).toMatchObject(until(end + DAY));
    time = end + DAY;
    expect(await student.quota()).toMatchObject(FREE);
  });
});

describe('a receipt is refused', () => {
  it.each([{ bundleId: 'org.example.other' }, { productId: 'coins' }, { environment: 'Xcode' }])(
    'with %j',
    async (fields) => {
      const { student, receipt } = await buy(fields);
      expect(await student.verify(receipt)).toMatchObject(REFUSED);
    },
  );

  it.each([
    ['under another root', async () => newSigner(await newRoot())],
    ['by a leaf that is not for receipts', () => newSigner(store.root, { leaf: { mark: undefined } })],
    ['by a leaf that was out of date', () => newSigner(store.root, { leaf: { notAfter: '2021-01-01' } })],
    ['under an unmarked intermediate', () => newSigner(store.root, { intermediate: { mark: undefined } })],
    [
      'under an intermediate that is no authority',
      () => newSigner(store.root, { intermediate: { ca: false } }),
    ],
  ])('when signed %s', async (_name, signer) => {
    const { student, receipt } = await buy({}, await signer());
    expect(await student.verify(receipt)).toMatchObject(REFUSED);
    expect(await student.quota()).toMatchObject(FREE);
  });

  it('when its payload was changed', async () => {
    const { student, receipt, purchase } = await buy();
    const longer = Buffer.from(JSON.stringify({ ...purchase.transaction, expiresDate: time + 999 * DAY }));
    const signedTransaction = receipt.signedTransaction.replace(
      /\..*\./,
      `.${longer.toString('base64url')}.`,
    );
    expect(await student.verify({ ...receipt, signedTransaction })).toMatchObject(REFUSED);
  });

  it('when Apple does not know it', async () => {
    const { student, receipt, purchase } = await buy();
    purchase.transaction.environment = 'Sandbox';
    expect(await student.verify(receipt)).toMatchObject(REFUSED);
  });

  it('from the stand-in store, and from a store that is not set up', async () => {
    const student = await signUp(server.url);
    expect(await student.buyTestPlan()).toMatchObject(REFUSED);
    expect(await student.verify({ store: 'google', purchaseToken: 'token' })).toMatchObject(REFUSED);
    expect((await student.call('GET', '/config')).body).toEqual({ testStore: false });
  });
});

it("trusts Apple's root alone by default", async () => {
  expect(APPLE_ROOT.fingerprint256.replaceAll(':', '')).toBe(
    '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179',
  );
  expect(await readSigned((await buy()).receipt.signedTransaction, APPLE_ROOT)).toBeNull();
});
