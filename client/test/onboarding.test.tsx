import { fireEvent, screen } from '@testing-library/react-native';
import { device } from './support/device';
import { connectFakeBackend, openApp, settle } from './support/app';

test('nothing is sent until Continue, which makes the identity and opens Solve', async () => {
  const { backend } = await openApp({ onboarded: false });
  expect(screen.getByText(/OpenAI and Anthropic/)).toBeOnTheScreen();
  expect(backend.requests).toEqual([]);

  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await settle();
  expect(screen.getByRole('tab', { name: 'Solve', selected: true })).toBeOnTheScreen();
  expect(device.secrets.has('identity')).toBe(true);
});

test('Continue does not wait for the network, and Onboarding is not shown again', async () => {
  const backend = connectFakeBackend();
  backend.switches.offline = true;
  const { unmount } = await openApp({ onboarded: false, backend });
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await settle();
  expect(screen.getByRole('tab', { name: 'Solve' })).toBeOnTheScreen();

  unmount();
  backend.switches.offline = false;
  await openApp({ onboarded: false, backend });
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  expect(device.secrets.has('identity')).toBe(true);
});
