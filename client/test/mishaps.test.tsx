import { SAMPLE_SOLUTION } from '@algebra-photo-solver/api/fake';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '../navigation/solveFlow';
import { solveText } from '../navigation/solveText';
import { useAccount } from '../stores/account';
import { useHistory } from '../stores/history';
import { unsettled } from '../stores/jobs';
import { chanceFrom } from '../../e2e/support/chance';
import { connectFakeBackend, openApp } from './support/app';
import { setOffline } from './support/device';

jest.mock('../pages/solving/DrawingParabola', () => ({ DrawingParabola: () => null }));

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const sleep = (ms) => new Promise((wake) => setTimeout(wake, ms));
const FAULTS = [
  'none',
  'lost request',
  'lost reply',
  'lost reply',
  'garbled',
  'slow request',
  'slow reply',
  'busy',
];

/** Spoils solves as a bad network would, behind a proxy that hides a client's leaving. Notes each that was answered. */
function unreliable(backend, pick) {
  const network = { answered: new Set(), isMended: false };
  const handle = backend.handle.bind(backend);
  async function solve({ signal: _signal, ...request }) {
    const fault = network.isMended ? 'none' : pick(FAULTS);
    if (fault === 'lost request') throw new Error(fault);
    if (fault === 'busy') return { status: 503, body: '', headers: { 'retry-after': '2' } };
    if (fault === 'slow request') await sleep(8000);
    backend.switches.reply = { ...SAMPLE_SOLUTION, problemText: request.body.problemText };
    const reply = await handle(request);
    if (reply.status === 200) network.answered.add(request.body.requestId);
    if (fault === 'slow reply') await sleep(8000);
    if (fault === 'lost reply') throw new Error(fault);
    return fault === 'garbled' ? { status: 200, body: '{"sta' } : reply;
  }
  backend.handle = (request) => {
    if (request.path !== '/solve') return handle(request);
    const left = new Promise((_, reject) => request.signal.addEventListener('abort', reject));
    return Promise.race([solve(request), left]);
  };
  return network;
}

function pressIfShown(name) {
  const control = screen.queryAllByRole('button', { name }).at(-1);
  if (control) fireEvent.press(control);
}

test.each([1, 2, 3, 4, 5, 6])(
  'through mishaps with seed %i, each answered solve ends in History once',
  async (seed) => {
    const pick = chanceFrom(seed);
    const backend = connectFakeBackend();
    const network = unreliable(backend, pick);
    let app = await openApp({ backend });
    if (seed % 2 === 0) {
      await act(() =>
        useAccount.getState().verifyReceipt({ store: 'test', productId: 'premium_monthly', purchaseId: 'p' }),
      );
    }
    const submit = () =>
      act(() => solveText({ text: `${pick([2, 3, 4, 5, 6, 7])}x = 8`, note: pick(['', 'for x']) }));
    const moves = [
      submit,
      submit,
      () => pressIfShown('Cancel'),
      () => pressIfShown('Retry'),
      () => act(() => navigationRef.navigate('Tabs', { screen: 'Solve' }, { pop: true })),
      () => setOffline(pick([true, false, false])),
      async () => {
        app.unmount();
        app = await openApp({ backend });
      },
    ];
    for (let move = 0; move < 25; move++) {
      await pick(moves)();
      await pass(pick([10, 1500, 9000]));
    }

    network.isMended = true;
    setOffline(false);
    app.unmount();
    await openApp({ backend });
    await pass(200_000);
    const ids = useHistory.getState().solves.map(({ id }) => id);
    expect(ids.length).toBeGreaterThan(0);
    expect(ids.sort()).toEqual([...network.answered].sort());
    expect(unsettled.all()).toEqual([]);
  },
);
