import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { billingModule as native } from '../modules/billing';
import { billingPlatform } from '../services/billing';
import { currentPlan } from '../stores/account';
import { connectFakeBackend, openApp, settle } from './support/app';
import { setOffline } from './support/device';
import { press } from './support/press';

jest.mock('../modules/billing', () => ({ billingModule: {} }));

const RECEIPT =
  Platform.OS === 'ios'
    ? { store: 'apple', signedTransaction: 'proof' }
    : { store: 'google', purchaseToken: 'proof' };
const TEST_RECEIPT = { store: 'test', productId: 'premium_monthly', purchaseId: 'p1' };
const ENDED = { status: 200, body: { isPremium: false, premiumExpiresAt: null } };
const REFUSED = { status: 400, body: { code: 'receipt_refused', message: '' } };
const OUTAGE = { status: 503, body: { code: 'store_unavailable', message: '' } };

beforeEach(() => {
  Object.assign(native, {
    getPrices: jest.fn(async () => ({ premium_monthly: '5,49 €', premium_yearly: '34,99 €' })),
    purchase: jest.fn(async () => ({ status: 'purchased', proof: 'proof' })),
    currentProof: jest.fn(async () => null),
    restore: jest.fn(async () => null),
    finishPurchases: jest.fn(async () => {}),
    addListener: jest.fn(() => ({ remove() {} })),
  });
});

/** A server with no stand-in store. It grants premium for any receipt, unless `verdict` is set. */
function productionBackend() {
  const backend = Object.assign(connectFakeBackend(), { receipts: [], verdict: null });
  const handle = backend.handle.bind(backend);
  backend.handle = async (request) => {
    if (request.path === '/config') return { status: 200, body: { testStore: false } };
    if (request.path !== '/subscription/verify') return handle(request);
    backend.receipts.push(request.body);
    return backend.verdict ?? handle({ ...request, body: TEST_RECEIPT });
  };
  return backend;
}

const openPaywall = () => openApp({ page: 'Paywall', backend: productionBackend() });
const isOnPaywall = () => screen.queryByRole('button', { name: 'Not now' }) !== null;

test("the chosen plan is bought at the store's price, verified and finished, and the page closes", async () => {
  const { backend } = await openPaywall();
  expect(screen.queryByText(/Test purchase/)).toBeNull();
  await press('Yearly, 34,99 € a year', 'radio');
  await press('Subscribe');
  expect(native.purchase.mock.calls).toEqual([['premium_yearly']]);
  expect(backend.receipts).toEqual([RECEIPT]);
  expect(native.finishPurchases).toHaveBeenCalled();
  expect(currentPlan().isPremium).toBe(true);
  expect(isOnPaywall()).toBe(false);
});

test.each([
  ['cancelled', () => native.purchase.mockResolvedValue({ status: 'cancelled' }), /Purchase cancelled/],
  ['pending', () => native.purchase.mockResolvedValue({ status: 'pending' }), /waiting for approval/],
  ['failed', () => native.purchase.mockRejectedValue(new Error('6')), /store couldn't complete/],
  ['offline', () => setOffline(true), /No connection/],
  ['refused', (backend) => (backend.verdict = REFUSED), /not accepted/],
  ['unconfirmed', (backend) => (backend.verdict = OUTAGE), /couldn't confirm/],
])('a purchase that is %s stays, says why and grants nothing', async (_, arrange, why) => {
  const { backend } = await openPaywall();
  arrange(backend);
  await press('Subscribe');
  expect(screen.getByText(why)).toBeVisible();
  expect(isOnPaywall()).toBe(true);
  expect(currentPlan().isPremium).toBe(false);
  expect(native.finishPurchases).not.toHaveBeenCalled();
});

test("a parent's approval turns Premium on with no further tap", async () => {
  await openPaywall();
  native.currentProof.mockResolvedValue('proof');
  act(() => native.addListener.mock.calls[0][1]());
  await settle();
  expect(currentPlan().isPremium).toBe(true);
  expect(isOnPaywall()).toBe(false);
});

test('a student who has paid is not sold a second plan while the server is down', async () => {
  const { backend } = await openPaywall();
  native.currentProof.mockResolvedValue('proof');
  backend.verdict = OUTAGE;
  await press('Subscribe');
  backend.verdict = null;
  await press('Subscribe');
  expect(native.purchase).not.toHaveBeenCalled();
  expect(currentPlan().isPremium).toBe(true);
});

test('Restore purchases tells none, ended and active apart', async () => {
  const { backend } = await openPaywall();
  await press('Restore purchases');
  expect(screen.getByText(/No subscription was found/)).toBeVisible();
  native.restore.mockResolvedValue('proof');
  backend.verdict = ENDED;
  await press('Restore purchases');
  expect(screen.getByText('That subscription has ended.')).toBeVisible();
  backend.verdict = null;
  await press('Restore purchases');
  expect(currentPlan().isPremium).toBe(true);
});

test('a launch verifies the receipt without a sign-in: an outage takes nothing away, and a refund does', async () => {
  const backend = productionBackend();
  native.currentProof.mockResolvedValue('proof');
  for (const [verdict, isPremium] of [
    [null, true],
    [OUTAGE, true],
    [ENDED, false],
  ]) {
    backend.verdict = verdict;
    const { unmount } = await openApp({ page: 'Settings', backend });
    expect(screen.getByText(isPremium ? 'Premium' : 'Free plan')).toBeVisible();
    unmount();
  }
  expect(native.restore).not.toHaveBeenCalled();
});

test.each([
  [60_000, 'Question 1 of 10'],
  [-1, 'This topic is part of Premium.'],
])('offline, with %i ms of Premium left, a locked quiz shows "%s"', async (left, shown) => {
  const premiumExpiresAt = new Date(Date.now() + left).toISOString();
  const data = { used: 0, limit: 1, resetsAt: premiumExpiresAt, isPremium: true, premiumExpiresAt };
  await AsyncStorage.setItem('quota', JSON.stringify({ version: 1, data }));
  const backend = connectFakeBackend();
  backend.switches.offline = true;
  await openApp({ page: 'Quiz', params: { id: 'quadratics' }, backend });
  expect(screen.getByText(shown)).toBeVisible();
});

test('with no prices nothing is for sale, but Restore and Try again work', async () => {
  native.getPrices.mockRejectedValueOnce(new Error('2'));
  await openPaywall();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeEnabled();
  await press('Try again');
  expect(screen.getByRole('radio', { name: 'Monthly, 5,49 € a month', checked: true })).toBeVisible();
});

test('the terms and the privacy notice open', async () => {
  await openPaywall();
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await press('Terms of Use');
  expect(openURL).toHaveBeenCalledWith(
    expect.stringContaining(Platform.OS === 'ios' ? 'apple.com' : 'google.com'),
  );
  await press('Privacy Policy');
  expect(screen.getByText(/OpenAI and Anthropic/)).toBeVisible();
});

describe('the stand-in store', () => {
  test('is labelled, and leaves the real store alone', async () => {
    await openApp({ page: 'Paywall' });
    expect(screen.getByText('Test purchase: no money is charged.')).toBeVisible();
    await press('Subscribe');
    expect(currentPlan().isPremium).toBe(true);
    expect(native.purchase).not.toHaveBeenCalled();
  });

  test('opens a purchase saved in format 1', async () => {
    await AsyncStorage.setItem(
      'testPurchase',
      '{"version":1,"data":{"store":"test","productId":"premium_yearly","purchaseId":"p1"}}',
    );
    await openApp({ page: 'Settings' });
    expect(currentPlan().isPremium).toBe(true);
  });

  test('is never used by a release build, whatever the server accepts', async () => {
    connectFakeBackend();
    const release = jest.replaceProperty(globalThis, '__DEV__', false);
    const billing = await billingPlatform.open();
    release.restore();
    expect(billing.isTest).toBe(false);
  });
});
