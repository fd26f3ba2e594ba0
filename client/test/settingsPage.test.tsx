import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { solveImages } from '../services/solveImages';
import { currentPlan, useAccount } from '../stores/account';
import { useDrafts } from '../stores/draft';
import { useHistory } from '../stores/history';
import { reportQueue } from '../stores/reports';
import { useStudyProgress } from '../stores/studyProgress';
import { openApp, settle } from './support/app';
import { device } from './support/device';
import { press } from './support/press';
import { solveOf } from './support/solves';
import { solveTyped } from './support/solving';

async function leaveTraces() {
  const solve = solveOf('a');
  await solveImages.save(solve.imageName, 'AAAA');
  await act(() => useHistory.getState().save(solve));
  await reportQueue.add(solve);
  await useStudyProgress.getState().markCard('fractions', 'c1', true);
  useDrafts.getState().update({ typed: { text: 'x + 1', note: 'my note' } });
  for (const folder of ['Camera', 'ImagePicker', 'ImageManipulator'])
    device.files.set(`file:///cache/${folder}/photo.jpg`, 'AAAA');
}

async function deleteAll() {
  await press(/^Delete all my data/);
  await press(/^Delete$/);
  await settle();
}

const deletions = (backend) => backend.requests.filter(({ method }) => method === 'DELETE');

test('the default angle mode outlasts a restart', async () => {
  const { unmount, backend } = await openApp({ page: 'Settings' });
  await press(/^RAD/, 'radio');
  unmount();
  await openApp({ page: 'Settings', backend });
  expect(screen.getByRole('radio', { name: /^RAD/ })).toBeChecked();
});

test("Manage subscription opens this phone's store", async () => {
  await openApp({ page: 'Settings' });
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await press(/^Manage subscription/);
  expect(openURL).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? 'https://apps.apple.com/account/subscriptions'
      : 'https://play.google.com/store/account/subscriptions',
  );
});

describe('Delete all my data', () => {
  test('leaves nothing on the device but default settings, and tells the server', async () => {
    const { backend } = await openApp({ page: 'Settings' });
    const { token } = useAccount.getState().identity;
    await leaveTraces();
    await deleteAll();
    expect(screen.getByText('All your data is deleted.')).toBeVisible();
    expect(await AsyncStorage.getAllKeys()).toEqual(['settings']);
    expect([...device.files.keys(), ...device.secrets.keys()]).toEqual([]);
    expect(deletions(backend)).toMatchObject([{ path: '/me', token }]);
  });

  test('deletes nothing when it is cancelled', async () => {
    await openApp({ page: 'Settings' });
    await leaveTraces();
    await press(/^Delete all my data/);
    await press('Cancel');
    expect(useHistory.getState().solves).toHaveLength(1);
  });

  test('clears the device while offline, and asks the server again at the next launch', async () => {
    const { backend, unmount } = await openApp({ page: 'Settings' });
    const { token } = useAccount.getState().identity;
    await leaveTraces();
    backend.switches.offline = true;
    await deleteAll();
    expect(screen.getByText(/will be asked again/)).toBeVisible();
    expect(await AsyncStorage.getAllKeys()).toEqual(['settings']);

    unmount();
    backend.switches.offline = false;
    await openApp({ page: 'Settings', backend });
    expect(deletions(backend).at(-1)).toMatchObject({ token });
    expect([...device.secrets.values()].join()).not.toContain(token);
  });

  test('withdraws the reports that were sent, at the next launch if need be, and makes no identity', async () => {
    const { backend, unmount } = await openApp({ page: 'Settings' });
    await reportQueue.add(solveOf('a', { note: 'factor' }));
    await reportQueue.send();
    expect(backend.reports).toMatchObject([{ note: 'factor' }]);
    backend.switches.offline = true;
    await deleteAll();
    unmount();

    backend.switches.offline = false;
    backend.requests.length = 0;
    await openApp({ backend, onboarded: false });
    expect(screen.getByText(/outside AI providers/)).toBeVisible();
    expect(backend.reports).toEqual([]);
    expect(backend.requests.map(({ path }) => path).sort()).toEqual(['/me', '/report/withdraw']);
    expect(await AsyncStorage.getAllKeys()).toEqual(['settings']);
  });

  test('says so when a part fails, and still deletes the rest', async () => {
    await openApp({ page: 'Settings' });
    await leaveTraces();
    jest.spyOn(reportQueue, 'clear').mockRejectedValueOnce(new Error('disk I/O error'));
    await deleteAll();
    expect(screen.getByText(/Couldn't delete everything/)).toBeVisible();
    expect(device.files.size).toBe(0);
  });

  test('keeps a subscription, under a new identity, once the notice is accepted again', async () => {
    const { backend, unmount } = await openApp({ page: 'Paywall' });
    await press('Subscribe');
    const { userId } = useAccount.getState().identity;
    unmount();
    await openApp({ page: 'Settings', backend });
    await deleteAll();
    expect(useAccount.getState().identity).toBeNull();
    await press('Back');
    await solveTyped('2x = 8');
    expect(screen.getByText(/outside AI providers/)).toBeVisible();
    await press('Continue');
    await settle();
    expect(screen.getByTestId('answer')).toBeOnTheScreen();
    expect(currentPlan().isPremium).toBe(true);
    expect(useAccount.getState().identity.userId).not.toBe(userId);
  });
});
