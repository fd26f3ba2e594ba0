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
  expect(useHistory.getState().solves).toEqual(
    ['solve.b', 'solve.a'].map((key) => ({ ...storage[key].data, corrections: undefined })),
  );

  const backend = connectFakeBackend();
  await useAccount.getState().finishDeletions();
  await reportQueue.send();
  expect(backend.requests[0]).toMatchObject({ method: 'DELETE', token: 'earlier-token' });
  expect(backend.reports).toMatchObject([{ problemText: 'x^2 - 1', source: 'ai' }]);
});

test.each([
  [['is the problem', 'is correct', 'does not follow. Multiply both terms'], [undefined, 'right', 'slip'], 3],
  [['is the problem', 'is correct', 'is correct'], [undefined, 'right', 'right'], 0],
])("the first release's verdicts %j become marks", async (verdicts, marks, slipLine) => {
  const steps = verdicts.map((verdict, at) => ({
    index: at + 1,
    math: 'x = 1',
    explanation: `Line ${at + 1} ${verdict}.`,
  }));
  await AsyncStorage.setItem(
    'solve.b',
    JSON.stringify({ version: 1, data: { ...storage['solve.b'].data, steps } }),
  );
  await launch();
  expect(useHistory.getState().solves[0]).toMatchObject({ slipLine, steps });
  expect(useHistory.getState().solves[0].steps.map(({ mark }) => mark)).toEqual(marks);
});

test('all of a reply is kept', async () => {
  const inner = {
    math: '6',
    explanation: 'Multiply.',
    rule: 'multiply',
    layout: { kind: 'table', rows: [['x', 'y']] },
  };
  const steps = [{ index: 1, ...inner, mark: 'unsure', substeps: [{ ...inner, substeps: [inner] }] }];
  const { corrections: _corrections, ...typed } = storage['solve.b'].data;
  const solve = { ...typed, steps, title: 'Product', choice: 2, slipLine: 0 };
  await useHistory.getState().save(solve);
  await launch();
  expect(useHistory.getState().solves[0]).toEqual(solve);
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
