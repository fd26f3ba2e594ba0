import axios from 'axios';
import { backend } from '../services/backend';
import { useAccount } from '../stores/account';
import { sendJob } from '../stores/sendJob';
import { useSettings } from '../stores/settings';
import { planAt } from '../utils/plan';
import { describeReset } from '../utils/resetTime';
import { connectFakeBackend } from './support/app';
import { device } from './support/device';
import { solveRequests } from './support/solving';

const account = () => useAccount.getState();
const job = { id: '11111111-1111-4111-8111-111111111111', text: '2x = 8', note: '' };

beforeEach(() => {
  useAccount.setState(useAccount.getInitialState());
  useSettings.setState({ onboarded: true });
});

test('a solve times out at 45 s and is not retried', async () => {
  const fake = connectFakeBackend();
  fake.switches.delayMs = 100_000;
  const ended = jest.fn();
  void sendJob(job, new AbortController().signal).then(ended);
  await jest.advanceTimersByTimeAsync(44_900);
  expect(ended).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(200);
  expect(ended).toHaveBeenCalledWith(expect.objectContaining({ status: 'timeout' }));
  expect(solveRequests(fake)).toHaveLength(1);
});

test.each([
  ['2', 21, 'busy'],
  ['30', 2, 'busy'],
  ['60', 1, 'busy'],
  [undefined, 1, 'error'],
])('told to retry after %s s, a solve makes %i tries within its 45 s', async (wait, tries, status) => {
  const fake = connectFakeBackend();
  await account().refreshQuota();
  const handle = jest
    .spyOn(fake, 'handle')
    .mockResolvedValue({ status: 503, body: '<html>', headers: { 'retry-after': wait } });
  const ended = jest.fn();
  void sendJob(job, new AbortController().signal).then(ended);
  await jest.advanceTimersByTimeAsync(45_000);
  expect(ended).toHaveBeenCalledWith(expect.objectContaining({ status }));
  expect(handle).toHaveBeenCalledTimes(tries);
});

test('calls made together share one new identity', async () => {
  const fake = connectFakeBackend();
  await Promise.all([account().refreshQuota(), account().refreshQuota()]);
  expect(fake.requests.filter(({ path }) => path === '/identity')).toHaveLength(1);
});

test('a token that the server does not know is replaced, once', async () => {
  connectFakeBackend();
  useAccount.setState({ identity: { userId: 'old', token: 'stale', createdAt: '2027-01-01T00:00:00.000Z' } });
  await expect(account().withToken(backend.quota)).resolves.toMatchObject({ used: 0 });
  const refused = jest.fn(() => backend.quota('stale'));
  await expect(account().withToken(refused)).rejects.toMatchObject({ code: 'unknown_token' });
  expect(refused).toHaveBeenCalledTimes(2);
});

test('a forgotten token is kept only until the server confirms the deletion', async () => {
  const fake = connectFakeBackend();
  await account().refreshQuota();
  const { token } = account().identity;
  await account().forget();
  fake.switches.offline = true;
  expect(await account().finishDeletions()).toBe(false);
  expect([...device.secrets.values()].join()).toContain(token);
  fake.switches.offline = false;
  expect(await account().finishDeletions()).toBe(true);
  expect([...device.secrets]).toEqual([]);
});

test.each([
  [200, '<html>Sign in to the school network</html>'],
  [502, ''],
])('a %i from something in between does not confirm a deletion', async (status, data) => {
  axios.defaults.adapter = async (config) => ({ status, data, headers: {}, config });
  await expect(backend.deleteIdentity('token')).rejects.toMatchObject({ code: 'malformed' });
});

describe('the cached plan', () => {
  const free = {
    used: 1,
    limit: 1,
    resetsAt: '2027-03-02T00:00:00.000Z',
    isPremium: false,
    premiumExpiresAt: null,
  };
  const premium = { ...free, isPremium: true, premiumExpiresAt: '2027-04-01T12:00:00.000Z' };

  test.each([
    [null, '2027-03-01T10:00Z', { freeSolvesLeft: 1, isPremium: false, resetsAt: Date.parse(free.resetsAt) }],
    [free, '2027-03-01T23:59Z', { freeSolvesLeft: 0 }],
    [free, '2027-03-02T00:00Z', { freeSolvesLeft: 1, resetsAt: Date.parse('2027-03-03T00:00Z') }],
    [premium, '2027-04-01T11:59Z', { isPremium: true }],
    [premium, '2027-04-01T12:00Z', { isPremium: false, premiumExpiresAt: null }],
  ])('%j at %s', (quota, now, plan) => {
    expect(planAt(quota, Date.parse(now))).toMatchObject(plan);
  });

  test.each([
    [0.2, '1 min'],
    [60, '1 h'],
    [320, '5 h 20 min'],
  ])('%d minutes before the reset reads %s', (minutes, wait) => {
    expect(describeReset(minutes * 60_000, 0)).toMatch(`Resets in ${wait}, at `);
  });
});
