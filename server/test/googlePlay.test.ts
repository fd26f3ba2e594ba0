import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { signUp } from './support/client';
import { startGooglePlay, type GooglePurchase } from './support/googlePlay';
import { startTestServer } from './support/server';

const DAY = 86_400_000;
const FREE = { isPremium: false, premiumExpiresAt: null };

let time = Date.parse('2030-01-01');
const store = await startGooglePlay(() => time);
const server = await startTestServer(store.settings, () => time);
afterAll(() => server.close().finally(store.close));
beforeEach(() => void (store.isDown = false));

async function buy(fields: Partial<GooglePurchase> = {}, productId = 'premium_yearly') {
  const expiryTime = new Date(time + 365 * DAY).toISOString();
  const purchase = {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: [{ productId, expiryTime, autoRenewingPlan: { autoRenewEnabled: true } }],
    ...fields,
  };
  const receipt = { store: 'google', purchaseToken: `abc.AO-J1/${store.purchases.size}+?` };
  store.purchases.set(receipt.purchaseToken, purchase);
  const student = await signUp(server.url);
  return { purchase, receipt, student, premium: { isPremium: true, premiumExpiresAt: expiryTime } };
}

describe('a Google Play subscription', () => {
  it('gives premium and is acknowledged, on one access token', async () => {
    const { student, receipt, purchase, premium } = await buy();
    expect(await student.verify(receipt)).toMatchObject({ status: 200, body: premium });
    expect(await student.quota()).toMatchObject(premium);
    expect(purchase.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
    expect(store.grants).toBe(1);
  });

  it('is acknowledged later, with no further request, where Google first fails', async () => {
    const { student, receipt, purchase, premium } = await buy();
    store.acknowledgementsToFail = 2;
    expect((await student.verify(receipt)).body).toEqual(premium);
    await vi.waitFor(() => expect(purchase.acknowledgementState).toMatch(/_ACKNOWLEDGED/), {
      timeout: 30_000,
    });
    expect(server.logged.filter((line) => line.includes('not acknowledged'))).toHaveLength(2);
    expect(server.logged.join()).not.toContain('AO-J1');
  });

  it.each([
    ['CANCELED', true],
    ['IN_GRACE_PERIOD', true],
    ['ON_HOLD', false],
    ['PAUSED', false],
    ['EXPIRED', false],
    ['UNSPECIFIED', false],
  ])('in state %s at the next check, is premium: %s', async (state, isPremium) => {
    const { student, receipt, purchase } = await buy();
    await student.verify(receipt);
    purchase.subscriptionState = `SUBSCRIPTION_STATE_${state}`;
    expect((await student.quota()).isPremium).toBe(isPremium);
  });

  it('gives nothing while pending, and premium once paid', async () => {
    const { student, receipt, purchase, premium } = await buy({
      subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
    });
    expect((await student.verify(receipt)).body).toEqual(FREE);
    expect(purchase.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_PENDING');
    purchase.subscriptionState = 'SUBSCRIPTION_STATE_ACTIVE';
    expect(await student.quota()).toMatchObject(premium);
  });

  it('stops solving free of quota within a minute of a refund, with no other check', async () => {
    const { student, receipt, purchase } = await buy();
    await student.verify(receipt);
    purchase.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
    time += 60_000;
    expect([(await student.solve()).status, (await student.solve()).status]).toEqual([200, 402]);
  });

  it('ends the one that it replaces', async () => {
    const old = await buy();
    await old.student.verify(old.receipt);
    const { student, receipt, premium } = await buy({ linkedPurchaseToken: old.receipt.purchaseToken });
    expect((await student.verify(receipt)).body).toEqual(premium);
    expect(await old.student.quota()).toMatchObject(FREE);
    expect((await old.student.verify(old.receipt)).body).toEqual(FREE);
  });

  it('is free once Google has forgotten it', async () => {
    const { student, receipt } = await buy();
    await student.verify(receipt);
    store.purchases.set(receipt.purchaseToken, 410);
    expect(await student.quota()).toMatchObject(FREE);
  });

  it('loses no paid time in an outage, and a new one is asked to try again', async () => {
    const [known, fresh] = [await buy(), await buy()];
    await known.student.verify(known.receipt);
    store.isDown = true;
    time += DAY;
    expect(await known.student.quota()).toMatchObject(known.premium);
    const reply = await fresh.student.verify(fresh.receipt);
    expect(reply).toMatchObject({ status: 503, body: { code: 'store_unavailable' } });
    expect(server.logged.join()).not.toContain('AO-J1');
  });

  it.each(['made-up', '..', 'a\0b'])('is refused with the token %j', async (purchaseToken) => {
    const reply = await (await signUp(server.url)).verify({ store: 'google', purchaseToken });
    expect(reply).toMatchObject({ status: 400, body: { code: 'receipt_refused' } });
  });

  it('is refused for another product', async () => {
    const { student, receipt } = await buy({}, 'coins');
    expect((await student.verify(receipt)).status).toBe(400);
  });
});
