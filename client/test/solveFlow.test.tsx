import { SAMPLE_SOLUTION } from '@algebra-photo-solver/api/fake';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { navigationRef } from '../navigation/solveFlow';
import { useHistory } from '../stores/history';
import { connectFakeBackend, openApp, settle } from './support/app';
import { device, setOffline } from './support/device';
import { manipulator } from './support/photos';
import { press } from './support/press';
import { layOut, photograph, solveRequests, solveTyped } from './support/solving';

const page = () => navigationRef.getCurrentRoute().name;
const solves = () => useHistory.getState().solves;
const note = () => screen.getByLabelText('Note (optional)');

jest.mock('../pages/solving/DrawingParabola', () => ({ DrawingParabola: () => null }));

async function openCrop(switches = {}) {
  const backend = connectFakeBackend();
  Object.assign(backend.switches, switches);
  await openApp({ backend });
  await photograph();
  return backend;
}

describe('a photo', () => {
  test('is solved, charged and kept in History with its crop', async () => {
    const backend = await openCrop();
    fireEvent.changeText(note(), 'solve for x');
    expect(screen.getByText('11/300')).toBeOnTheScreen();
    await press('Solve');

    expect(screen.getByTestId('answer')).toHaveAccessibleName('x equals 4');
    expect(screen.getByText('Checked')).toBeOnTheScreen();
    expect(solveRequests(backend)).toMatchObject([{ imageBase64: 'AAAAAAAA', note: 'solve for x' }]);
    expect(device.files.get(`file:///documents/solves/${solves()[0].imageName}`)).toBe('AAAAAAAA');
    await press('Retake');
    expect(screen.getByText('Free solves left today: 0')).toBeOnTheScreen();
  });

  test('is cut to the frame that lay over the preview, and to 1600 px', async () => {
    await openCrop();
    await press('Rotate');
    await press('Solve');
    // The 3000 × 4000 photo covers the page at 0.195 points a pixel, and the frame is 366 × 150 points.
    expect(manipulator.saved).toMatchObject([
      {
        crop: { originX: 562, originY: 1615, width: 1877, height: 769 },
        resize: { width: 1600, height: 656 },
        rotate: 90,
      },
    ]);
  });

  test('can be cropped by dragging a corner, and by a screen reader', async () => {
    await openApp();
    await press('Choose from gallery');
    // The photo is drawn 300 × 400 at (24, 24), a tenth of its size.
    layOut('crop-stage', { x: 0, y: 0, width: 348, height: 448 });
    const touch = (x, y) => ({ nativeEvent: { locationX: x, locationY: y, pageX: x, pageY: y } });
    fireEvent(screen.getByTestId('frame-touch-area'), 'responderGrant', touch(24, 24));
    fireEvent(screen.getByTestId('frame-touch-area'), 'responderMove', touch(124, 324));
    fireEvent(screen.getByLabelText(/^Frame/), 'accessibilityAction', {
      nativeEvent: { actionName: 'Move up' },
    });
    await press('Solve');
    expect(manipulator.saved[0].crop).toEqual({ originX: 1000, originY: 2880, width: 2000, height: 1000 });
  });

  test('loses quality until it fits in 1 MB, and is refused only if it never does', async () => {
    const backend = await openCrop();
    manipulator.lengthAt = () => 1_400_000;
    await press('Solve');
    expect(screen.getByText(/over 1 MB/)).toBeOnTheScreen();
    expect(solveRequests(backend)).toEqual([]);

    manipulator.lengthAt = (quality) => (quality > 0.5 ? 1_400_000 : 1_398_100);
    await press('Back to crop');
    await press('Solve');
    expect(solveRequests(backend)[0].imageBase64).toHaveLength(1_398_100);
  });

  test('is sent once on a double tap', async () => {
    const backend = await openCrop({ delayMs: 5 });
    const solve = screen.getByRole('button', { name: 'Solve' });
    fireEvent.press(solve);
    fireEvent.press(solve);
    await screen.findByTestId('answer');
    expect(solveRequests(backend)).toHaveLength(1);
  });

  test('reaches History even if the student leaves', async () => {
    await openCrop({ delayMs: 1500 });
    await press('Solve');
    act(() => navigationRef.navigate('Tabs', { screen: 'Solve' }, { pop: true }));
    await screen.findByText('Solved, and saved to History.', {}, { timeout: 10_000 });
    expect(page()).toBe('Solve');
    await press('View');
    expect(screen.getByTestId('answer')).toBeOnTheScreen();
  });

  test('opens its solution if the student went back only to the crop', async () => {
    await openCrop({ delayMs: 1500 });
    await press('Solve');
    act(() => navigationRef.goBack());
    expect(await screen.findByTestId('answer', {}, { timeout: 10_000 })).toBeOnTheScreen();
  });

  test('still shows its answer on a full disk', async () => {
    await openCrop();
    const write = jest.mocked(AsyncStorage.setItem).getMockImplementation();
    jest.mocked(AsyncStorage.setItem).mockImplementation(() => Promise.reject(new Error('Disk full')));
    await press('Solve');
    jest.mocked(AsyncStorage.setItem).mockImplementation(write);
    expect(screen.getByTestId('answer')).toBeOnTheScreen();
    expect(screen.getByText(/Couldn't save this solve/)).toBeOnTheScreen();
  });
});

describe('a solve that fails', () => {
  const failed = (reason) => ({
    reply: { status: 'failed', reason, message: 'No calculus.', problemText: null },
  });

  test.each([
    [{ unreadable: true }, "Couldn't read a math problem — try a clearer photo."],
    [{ malformed: true }, 'Something went wrong, try again.'],
    [failed('provider'), 'Something went wrong, try again.'],
    [failed('timeout'), 'Solving took too long.'],
    [failed('unsupported'), 'No calculus.'],
  ])('with %j says so, is not retried, and keeps the note and the free solve', async (switches, message) => {
    const backend = await openCrop(switches);
    fireEvent.changeText(note(), 'factor');
    await press('Solve');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(solveRequests(backend)).toHaveLength(1);
    await press('Back to crop');
    expect(note()).toHaveDisplayValue('factor');
    await press('Retake');
    expect(screen.getByText('Free solves left today: 1')).toBeOnTheScreen();
  });

  test('offline sends nothing, and Retry works once the connection is back', async () => {
    const backend = await openCrop();
    setOffline(true);
    await press('Solve');
    expect(screen.getByText('No connection.')).toBeOnTheScreen();
    expect(solveRequests(backend)).toEqual([]);
    setOffline(false);
    await press('Retry');
    expect(page()).toBe('Solution');
  });

  test('on a network error tries once more by itself, and every try has the same id', async () => {
    const backend = await openCrop({});
    const handle = jest.spyOn(backend, 'handle');
    backend.switches.offline = true;
    await press('Solve');
    backend.switches.offline = false;
    await press('Retry');
    const ids = handle.mock.calls
      .filter(([{ path }]) => path === '/solve')
      .map(([{ body }]) => body.requestId);
    expect(ids).toEqual([ids[0], ids[0], ids[0]]);
    expect(page()).toBe('Solution');
  });

  test('after it was charged is fetched again free, even from Crop and after a spell offline', async () => {
    const backend = await openCrop();
    const handle = backend.handle.bind(backend);
    jest
      .spyOn(backend, 'handle')
      .mockImplementationOnce(async (request) => ({ ...(await handle(request)), body: '' }));
    await press('Solve');
    setOffline(true);
    await press('Retry');
    setOffline(false);
    await press('Back to crop');
    await press('Solve');
    expect(page()).toBe('Solution');
  });

  test('can be cancelled at no cost', async () => {
    await openCrop({ delayMs: 60_000 });
    await press('Solve');
    await press('Cancel');
    expect(page()).toBe('Crop');
    await press('Retake');
    expect(screen.getByText('Free solves left today: 1')).toBeOnTheScreen();
    expect(solves()).toEqual([]);
  });

  test('offers its drafts, and the chosen one keeps the photo and the instruction', async () => {
    const drafts = ['x^2 - 1', 'x^2 - 7'];
    const backend = await openCrop({
      reply: { status: 'unreadable', drafts, instruction: 'Factor', working: null },
    });
    await press('Solve');
    backend.switches.reply = SAMPLE_SOLUTION;
    await press('Solve');
    expect(solveRequests(backend)[1]).toMatchObject({ problemText: 'x^2 - 7', note: 'Factor' });
    expect(solves()[0].imageName).not.toBeNull();
  });

  test('offers to check lines that may be working', async () => {
    const reply = {
      status: 'unreadable',
      drafts: ['2x = 8', 'x = 6'],
      instruction: '',
      working: '2x = 8\nx = 6',
    };
    const backend = await openCrop({ reply });
    await press('Solve');
    await press('Check my work');
    expect(solveRequests(backend)[1]).toMatchObject({ problemText: '2x = 8\nx = 6', note: 'check my work' });
  });
});

describe('with no solve left', () => {
  test('Paywall opens, nothing is sent, and the note is kept', async () => {
    const backend = await openCrop({ solvesPerDay: 0 });
    fireEvent.changeText(note(), 'factor');
    await press('Solve');
    expect(page()).toBe('Paywall');
    expect(solveRequests(backend)).toEqual([]);
    await press('Not now');
    expect(note()).toHaveDisplayValue('factor');
  });

  test('a count that is out of date still ends at Paywall', async () => {
    const backend = await openCrop();
    backend.setUsedToday(1);
    await press('Solve');
    expect(page()).toBe('Paywall');
  });

  test('a problem in History reopens, even offline and spaced differently', async () => {
    const { backend } = await openApp();
    await solveTyped('2x+3=11');
    await press('Retake');
    setOffline(true);
    await solveTyped('2x+3 =11');
    expect(page()).toBe('Solution');
    expect(solveRequests(backend)).toHaveLength(1);
  });

  test('a reading is corrected free twice, in place and with its photo', async () => {
    const backend = await openCrop();
    await press('Solve');
    const [{ requestId }] = solves();
    for (const problemText of ['2x + 3 = 17', '2x + 8 = 17', '2x + 9 = 17']) {
      backend.switches.reply = { ...SAMPLE_SOLUTION, problemText };
      await press('Misread? Edit');
      fireEvent.changeText(screen.getByLabelText('Problem'), problemText);
      await press('Solve');
    }
    expect(page()).toBe('Paywall');
    expect(solveRequests(backend).map(({ corrects }) => corrects)).toEqual([undefined, requestId, requestId]);
    expect(solves()).toMatchObject([{ problemText: '2x + 8 = 17' }]);
    expect([...device.files].filter(([uri]) => uri.includes('/solves/'))).toEqual([
      [`file:///documents/solves/${solves()[0].imageName}`, 'AAAAAAAA'],
    ]);
  });
});

test('a retake that arrives while the student is elsewhere replaces nothing', async () => {
  const backend = await openCrop();
  await press('Solve');
  await press('Retake');
  await photograph();
  backend.switches.delayMs = 1500;
  await press('Solve');
  act(() => navigationRef.navigate('Tabs', { screen: 'History' }, { pop: true }));
  await screen.findByText('Solved, and saved to History.', {}, { timeout: 10_000 });
  expect(solves()).toHaveLength(2);
});

test('a tapped problem is cut from the full-size photo, and solved with its instruction', async () => {
  const problemAt = (y, label) => ({
    box: { x: 0.1, y, width: 0.2, height: 0.05 },
    label,
    instruction: 'Factor.',
    text: null,
  });
  const backend = connectFakeBackend();
  backend.switches.reply = { status: 'unreadable', problems: [problemAt(0.1, '(a)'), problemAt(0.5, '(b)')] };
  await openApp({ backend });
  await press('Choose from gallery');
  await press('Rotate');
  await press('Solve');
  layOut('page-stage', { x: 0, y: 0, width: 390, height: 0 });
  backend.switches.reply = SAMPLE_SOLUTION;
  await press(/^Problem b, Factor/);
  expect(manipulator.saved[1]).toMatchObject({
    crop: { originX: 1500, originY: 2800, width: 150, height: 800 },
    rotate: 90,
  });
  expect(solveRequests(backend)[1].note).toBe('Factor');
  await press('Another from this photo');
  expect(screen.getByRole('button', { name: /^Problem b.*solved$/ })).toBeOnTheScreen();
});

test('with the camera denied, settings open and the gallery works', async () => {
  device.cameraPermission = { granted: false, canAskAgain: false, status: 'denied' };
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openApp();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  await press('Choose from gallery');
  expect(page()).toBe('Crop');
});

test('a file that is no picture gets a message', async () => {
  await openApp();
  manipulator.size = null;
  await press('Choose from gallery');
  expect(screen.getByText(/isn't a picture/)).toBeOnTheScreen();
  expect(page()).toBe('Solve');
});

test('typed text outlasts a restart', async () => {
  const { backend, unmount } = await openApp({ page: 'TypedProblem' });
  fireEvent.changeText(screen.getByLabelText('Problem'), '3x - ');
  await settle();
  unmount();
  await openApp({ page: 'TypedProblem', backend });
  expect(screen.getByLabelText('Problem')).toHaveDisplayValue('3x - ');
});

test('a report waits while offline, and is sent as text at the next launch', async () => {
  const { backend, unmount } = await openApp();
  await solveTyped('2x+3=11');
  backend.switches.offline = true;
  await press('Report wrong');
  await press('Send report');
  expect(solves()[0].reportedWrong).toBe(true);
  unmount();

  backend.switches.offline = false;
  await openApp({ backend });
  expect(backend.reports).toEqual([
    {
      reportId: expect.any(String),
      problemText: '2x + 3 = 11',
      note: '',
      finalAnswer: 'x = 4',
      source: 'built-in',
    },
  ]);
});
