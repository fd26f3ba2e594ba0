import { fireEvent, screen, within } from '@testing-library/react-native';
import { answerLines } from '../pages/solution/answer/answerLines';
import { press } from './support/press';
import { openSolution } from './support/solution';
import { layOut, solveRequests } from './support/solving';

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
  expect(screen.getByRole('heading', { name: 'Steps: Complete the square' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Complete the square' })).toBeNull();
  expect(screen.queryByText(/Find two numbers/)).toBeNull();
  await press('Back to the first way');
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

test("a bare function's other tasks are chips, the first few at once", async () => {
  await openSolution('y = x^2 - 4x + 3');
  expect(screen.queryByRole('button', { name: 'Discriminant' })).toBeNull();
  await press(/more…/);
  expect(screen.queryByRole('button', { name: 'Vertex' })).toBeNull();
  await press('Discriminant');
  expect(screen.getByTestId('answer')).toHaveAccessibleName('4');
});

test('the complex answer stands under the real one', async () => {
  await openSolution('x^2 + 4 = 0');
  expect(screen.getByTestId('answer')).toHaveTextContent('No real solution');
  expect(screen.getByText('With complex numbers:')).toBeOnTheScreen();
});

test('multiple choice lists the options, and marks and names the one that fits', async () => {
  await openSolution('Solve 2x + 3 = 11\nA) 3\nB) 4\nC) 5\nD) 7');
  expect(within(screen.getByTestId('problem')).getByText('D)')).toBeOnTheScreen();
  expect(screen.getAllByRole('img', { name: 'This is the answer' })).toHaveLength(1);
  expect(screen.getByText('Option (B)')).toBeOnTheScreen();
  expect(screen.getByTestId('answer')).toHaveAccessibleName('4');
});

test.each([
  ['x = 4', [['', 'x = 4', '']]],
  ['3:4', [['', '3:4', '']]],
  ['x = 1; y = 2', [['', 'x = 1; y = 2', '']]],
  ['x = 2; complex: x = i', [['', 'x = 2', 'x = i']]],
  [
    'Slope: 2; y-intercept: (0, 1)',
    [
      ['Slope', '2', ''],
      ['y-intercept', '(0, 1)', ''],
    ],
  ],
  [
    'Zeros: None; complex: x = i; Degree: 2',
    [
      ['Zeros', 'None', 'x = i'],
      ['Degree', '2', ''],
    ],
  ],
])('the answer %j is taken apart', (answer, lines) => {
  expect(answerLines(answer).map(Object.values)).toEqual(lines);
});
