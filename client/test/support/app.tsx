import { FakeBackend } from '@algebra-photo-solver/api/fake';
import { act, render } from '@testing-library/react-native';
import axios from 'axios';
import { App } from '../../App';
import { useAccount } from '../../stores/account';
import { useAttempt } from '../../stores/attempt';
import { useDrafts } from '../../stores/draft';
import { useHistory } from '../../stores/history';
import { usePractice } from '../../stores/practice';
import { useSettings } from '../../stores/settings';
import { useShot } from '../../stores/shot';

/** Sends the app's requests to a new in-memory backend, and returns it. */
export function connectFakeBackend() {
  const fake = new FakeBackend();
  axios.defaults.adapter = async (config) => {
    const {
      status,
      body,
      headers = {},
    } = await fake.handle({
      method: config.method.toUpperCase(),
      path: config.url,
      token: config.headers.Authorization?.replace('Bearer ', ''),
      body: config.data ? JSON.parse(config.data) : undefined,
      signal: config.signal,
    });
    return { status, data: body ?? '', headers, config };
  };
  return fake;
}

/** Lets pending reads, writes, requests and animations finish. */
export async function settle() {
  await act(() => jest.advanceTimersByTimeAsync(100));
}

const TABS = ['Solve', 'Calculator', 'Study', 'History'];

/**
 * Launches the whole app from what is on the device: openApp({ page: 'Quiz', params: { id } }).
 * To restart it, unmount and open it again with the same `backend`.
 */
export async function openApp({
  page = 'Solve',
  params,
  onboarded = true,
  backend = connectFakeBackend(),
} = {}) {
  // A real restart ends all that was running.
  useAttempt.getState().discard();
  for (const store of [useSettings, useAccount, useHistory, useAttempt, useDrafts, useShot, usePractice])
    store.setState(store.getInitialState());
  await useSettings.getState().load();
  if (onboarded) await useSettings.getState().update({ onboarded });
  const route = { name: page, params };
  const routes = TABS.includes(page)
    ? [{ name: 'Tabs', state: { routes: [route] } }]
    : [{ name: 'Tabs' }, route];
  const view = render(<App initialState={{ routes }} />);
  await settle();
  await settle();
  return { backend, unmount: view.unmount };
}
