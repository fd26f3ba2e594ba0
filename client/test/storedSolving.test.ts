import AsyncStorage from '@react-native-async-storage/async-storage';
import { useAccount } from '../stores/account';
import { useDrafts } from '../stores/draft';
import { useHistory } from '../stores/history';
import { reportQueue } from '../stores/reports';
import { useSettings } from '../stores/settings';
import firstRelease from './samples/solving-v1.json';
import { connectFakeBackend } from './support/app';
import { device } from './support/device';

// The samples are what releases have left on devices: add new ones, and never change an old one.
const { storage, secrets } = firstRelease;

async function launch() {
  for (const store of [useSettings, useAccount, useDrafts, useHistory]) {
    store.setState(store.getInitialState());
    await store.getState().load();
  }
}

const ids = () => useHistory.getState().solves.map(({ id }) => id);

beforeEach(async () => {
  for (const [key, value] of Object.entries(storage)) await AsyncStorage.setItem(key, JSON.stringify(value));
  for (const [key, value] of Object.entries(secrets)) device.secrets.set(key, JSON.stringify(value));
  device.files.set('file:///documents/solves/a.jpg', 'AAAA');
});

test("the first release's data opens whole", async () => {
  await launch();
  expect(useSettings.getState()).toMatchObject({ ...storage.settings.data, tryItFirst: false });
  expect(useAccount.getState()).toMatchObject({ identity: secrets.identity.data, quota: storage.quota.data });
  expect(useDrafts.getState()).toMatchObject(storage.drafts.data);
  expect(useHistory.getState().solves).toEqual([storage['solve.b'].data, storage['solve.a'].data]);

  const backend = connectFakeBackend();
  await useAccount.getState().finishDeletions();
  await reportQueue.send();
  expect(backend.requests[0]).toMatchObject({ method: 'DELETE', token: 'earlier-token' });
  expect(backend.reports).toMatchObject([{ problemText: 'x^2 - 1', source: 'ai' }]);
});

test.each([
  '{"version":1,"data":{"id":"a","ste',
  '{"version":1,"data":{"id":"a"}}',
  '{"version":99}',
  'null',
  '',
])('the damaged entry %j costs no other', async (text) => {
  await AsyncStorage.setItem('solve.a', text);
  await launch();
  expect(ids()).toEqual(['b']);
});

test('removing a solve removes its photo, for good', async () => {
  await launch();
  await useHistory.getState().remove('a');
  await launch();
  expect(ids()).toEqual(['b']);
  expect(device.files.size).toBe(0);
});

test('clearing History leaves everything else', async () => {
  await launch();
  await useHistory.getState().clear();
  expect(await AsyncStorage.getAllKeys()).toEqual(['settings', 'quota', 'drafts', 'report.r']);
  expect(device.files.size).toBe(0);
});

test('a thousand solves come back newest first', async () => {
  const made = Array.from({ length: 1000 }, (_, minute) => ({
    ...storage['solve.b'].data,
    id: `s${minute}`,
    createdAt: new Date(Date.UTC(2027, 1, 1, 0, minute)).toISOString(),
  }));
  await AsyncStorage.multiSet(made.map((data) => [`solve.${data.id}`, JSON.stringify({ version: 1, data })]));
  await launch();
  expect(ids()).toEqual([...made.map(({ id }) => id).reverse(), 'b', 'a']);
});
