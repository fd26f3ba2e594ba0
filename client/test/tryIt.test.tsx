import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { keysFor } from '../components/math/input/keys';
import { storage } from '../services/storage';
import { deleteDeviceData } from '../stores/deleteDeviceData';
import { deleteWithUndo } from '../stores/deleteSolves';
import { solveWithId } from '../stores/history';
import { useSettings } from '../stores/settings';
import { openApp, settle } from './support/app';
import { press } from './support/press';
import { openSolution } from './support/solution';
import { solveRequests } from './support/solving';

const field = () => screen.getByLabelText('Next line');
const rightLines = () => screen.queryAllByRole('img', { name: 'Correct' });

async function write(...lines: string[]) {
  for (const line of lines) {
    fireEvent.changeText(field(), line);
    await press('Check this line');
  }
}

async function tryIt(problem: string, note = '') {
  const backend = await openSolution(problem, note);
  await press('Try it myself');
  return backend;
}

test('a slip is named and mended, any right line counts, and the answer ends it, with no request', async () => {
  const backend = await tryIt('2x + 3 = 11');
  expect(screen.queryByTestId('answer')).toBeNull();
  await write('2x = 14');
  expect(screen.getByRole('img', { name: 'A slip' })).toBeOnTheScreen();
  expect(screen.getByText(/sign/)).toBeOnTheScreen();
  expect(field()).toHaveDisplayValue('2x = 14');
  await write('x + 3/2 = 11/2');
  expect(screen.queryByRole('img', { name: 'A slip' })).toBeNull();
  expect(field()).toHaveDisplayValue('');
  await write('x = 4');
  expect(screen.getByRole('heading', { name: 'You solved it.' })).toBeOnTheScreen();
  expect(solveRequests(backend)).toEqual([]);
});

test('Hint gives a nudge, then the rule, then the step, from where the student is', async () => {
  await tryIt('2x + 3 = 11');
  await write('2x = 8');
  await press('Hint');
  expect(screen.getByText('Hint 1 of 3')).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: 'x equals 4' })).toBeNull();
  await press('Hint');
  expect(within(screen.getByTestId('hint')).getByText(/same/)).toBeOnTheScreen();
  await press('Hint');
  expect(screen.getByRole('img', { name: 'x equals 4' })).toBeOnTheScreen();
  await press('Use this line');
  expect(screen.getByRole('heading', { name: 'You solved it.' })).toBeOnTheScreen();
});

test('a line that reads two ways is not judged until one is picked', async () => {
  await tryIt('12x^3/(4x)', 'simplify');
  fireEvent.changeText(field(), '6x^3/2x');
  expect(screen.getByRole('button', { name: 'Check this line' })).toBeDisabled();
  fireEvent.press(within(screen.getByTestId('readings')).getAllByRole('button')[0]);
  await press('Check this line');
  expect(rightLines()).toHaveLength(1);
});

test('lines and a half-typed one outlast a look at the answer, and a restart', async () => {
  await tryIt('2x + 3 = 11');
  await write('2x = 8');
  fireEvent.changeText(field(), 'x =');
  await press('Show answer');
  expect(screen.getByTestId('answer')).toHaveAccessibleName('x equals 4');
  screen.unmount();
  await openApp({ page: 'TryIt', params: { id: 'shown' } });
  expect(rightLines()).toHaveLength(1);
  expect(field()).toHaveDisplayValue('x =');
});

test('starting again asks first, and the last line can be taken back into the field', async () => {
  await tryIt('2x + 3 = 11');
  await write('2x = 11 - 3', '2x = 8');
  await press('Edit the last line');
  expect(field()).toHaveDisplayValue('2x = 8');
  await press('Start again');
  await press('Cancel');
  expect(rightLines()).toHaveLength(1);
  await press('Start again');
  await press('Start again');
  expect(rightLines()).toEqual([]);
});

test('"One like this" is a fresh problem with its own answer, and leaving it asks first', async () => {
  const backend = await tryIt('2x + 3 = 11');
  await write('x = 4');
  await press('One like this');
  expect(screen.getByTestId('problem')).not.toHaveAccessibleName('2 x plus 3 equals 11');
  expect(rightLines()).toEqual([]);
  fireEvent.changeText(field(), '2x');
  await press('Show answer');
  expect(screen.getByTestId('answer')).toHaveAccessibleName(/^x equals/);
  await press('Hide answer');
  expect(field()).toHaveDisplayValue('2x');
  await press('My problem');
  await press('Leave it');
  expect(screen.getByRole('heading', { name: 'You solved it.' })).toBeOnTheScreen();
  expect(solveRequests(backend)).toEqual([]);
});

test.each([
  ['deleting the solve', () => deleteWithUndo(solveWithId('shown'), 'Deleted.')],
  ['Delete all my data', deleteDeviceData],
])('%s takes the lines off the device', async (_, remove) => {
  await tryIt('2x + 3 = 11');
  await write('2x = 8');
  expect(await storage.getAll('practice.')).toHaveLength(1);
  await act(remove);
  expect(await storage.getAll('practice.')).toEqual([]);
});

test.each([
  ['2x + 3 = 11', true],
  ['Find the midpoint of (1, 2) and (3, 8)', false],
])('with the setting on, %j starts hidden, one tap from its answer', async (problem, isFollowed) => {
  await useSettings.getState().update({ tryItFirst: true });
  await openSolution(problem);
  await settle();
  expect(screen.queryByTestId('answer')).toBeNull();
  expect(screen.queryByTestId('figure')).toBeNull();
  expect(screen.queryByLabelText('Next line') !== null).toBe(isFollowed);
  await press('Show answer');
  expect(screen.getByTestId('answer')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Try it myself' }) !== null).toBe(isFollowed);
});

test.each([
  ['3n + 1 = 7', ['n', '÷', '×']],
  ['2a + b = 1; a - b = 5', ['a', 'b']],
  ['2y ≥ 6', ['y', '≥', '≤']],
])('the first keys for %j include %j', (problem, faces) => {
  expect(
    keysFor(problem)[0]
      .flat()
      .map(({ face }) => face),
  ).toEqual(expect.arrayContaining(faces));
});

test('stored lines open as they were left', async () => {
  const own = { problem: '2x + 3 = 11', note: '', lines: ['2x = 8'], draft: 'x' };
  const data = { id: 'shown', practices: [{ own, fresh: null }] };
  await storage.set('practice.shown', JSON.stringify({ version: 1, data }));
  await tryIt('2x + 3 = 11');
  expect([rightLines().length, field().props.value]).toEqual([1, 'x']);
});
