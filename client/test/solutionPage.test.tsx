import { solve } from '@algebra-photo-solver/algebra';
import { fireEvent, screen } from '@testing-library/react-native';
import { useHistory } from '../stores/history';
import { openApp } from './support/app';
import { press } from './support/press';
import { solveOf } from './support/solves';
import { layOut, solveRequests } from './support/solving';

async function openSolution(problem: string, note = '', changes = {}) {
  const { steps, problemText, problemType, finalAnswer, numericValue } = solve(problem, note);
  const numbered = steps.map((step, index) => ({ ...step, index: index + 1 }));
  const worked = { problemText, problemType, finalAnswer, numericValue, steps: numbered };
  await useHistory.getState().save(solveOf('shown', { note, imageName: null, ...worked, ...changes }));
  const { backend } = await openApp({ page: 'Solution', params: { id: 'shown' } });
  return backend;
}

test.each([
  ['2x + 3 = 11', 'Linear equation', 'x = 4'],
  ['x + y = 5\nx - y = 1', 'System of linear equations', '(3, 2)'],
  ['-3x + 5 > 20', 'Linear inequality', '−5'],
])('%j is named "%s", and its figure marks %s', async (problem, topic, mark) => {
  await openSolution(problem);
  layOut('figure', { x: 0, y: 0, width: 358, height: 190 });
  expect(screen.getByText(topic)).toBeOnTheScreen();
  expect(screen.getAllByText(mark, { includeHiddenElements: true })).not.toEqual([]);
});

test('another method replaces the steps, with no request', async () => {
  const backend = await openSolution('x^2 - 5x + 6 = 0');
  await press('Complete the square');
  expect(screen.getByRole('button', { name: 'Complete the square', selected: true })).toBeOnTheScreen();
  expect(screen.queryByText(/Find two numbers/)).toBeNull();
  await press('Standard');
  expect(screen.getByText(/Find two numbers/)).toBeOnTheScreen();
  expect(solveRequests(backend)).toEqual([]);
});

test('only a numeric answer opens in the calculator', async () => {
  await openSolution('x^2 - 9', 'factor');
  expect(screen.getByRole('button', { name: 'Copy answer' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open in calculator' })).toBeNull();
});

test("an AI's answer that could not be checked says so, and text that is no maths stays text", async () => {
  const steps = [{ index: 1, math: '<b>\\frac{d}{dx}</b>', explanation: 'Differentiate.' }];
  await openSolution('1 + 1', '', {
    problemText: 'd/dx [sin x',
    problemType: 'other',
    steps,
    source: 'ai',
    checked: 'no',
  });
  expect(screen.getByText('Not checked')).toBeOnTheScreen();
  expect(screen.getByText('Answer, by AI')).toBeOnTheScreen();
  expect(screen.getByText(/frac\{/)).toBeOnTheScreen();
});

test.each([
  ['2x + 3 = 11\n2x = 8\nx = 4', 'Every line of your work is correct.'],
  ['2x + 3 = 11\n2x = 14\nx = 7', 'Your work has a slip. See step 2.'],
])('the working %j gets the verdict "%s"', async (lines, verdict) => {
  await openSolution(lines, 'check my work');
  expect(screen.getByText(verdict)).toBeOnTheScreen();
});

test('an unfinished correction is still there after going back', async () => {
  await openSolution('2x + 3 = 11');
  await press('Edit');
  fireEvent.changeText(screen.getByLabelText('Problem'), '2x + 8');
  await press('Back');
  await press('Edit');
  expect(screen.getByLabelText('Problem')).toHaveDisplayValue('2x + 8');
});
