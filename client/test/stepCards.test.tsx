import { solve } from '@algebra-photo-solver/algebra';
import { screen } from '@testing-library/react-native';
import { spokenLayout } from '../components/math/layouts/spokenLayout';
import { lineBefore } from '../pages/solution/steps/lineBefore';
import { press } from './support/press';
import { openSolution } from './support/solution';

const BOTH_SIDES = '2 x plus 3 minus 3 equals 11 minus 3';

test('a step opens into its smaller steps, and closes again', async () => {
  await openSolution('2x + 3 = 11');
  expect(screen.queryByRole('img', { name: BOTH_SIDES })).toBeNull();
  await press('Smaller steps of step 1');
  expect(screen.getByRole('button', { name: 'Smaller steps of step 1', expanded: true })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: BOTH_SIDES })).toBeOnTheScreen();
  await press('Smaller steps of step 1');
  expect(screen.queryByRole('img', { name: BOTH_SIDES })).toBeNull();
});

test('a step is highlighted against the line that it goes on from, and not against one that only looks alike', () => {
  expect(lineBefore(solve('2x + 3 = 11', '').steps, 1, '2x + 3 = 11')).toBe('2x = 8');
  const [{ substeps }] = solve('(x^3 - 3x^2 + 2x - 7)/(x + 3)', 'use synthetic division').steps;
  expect(lineBefore(substeps, 2, '', true)).toBe('');
});

test("a table's short words are not spelt out as letters", () => {
  const rows = [
    ['Top', 'LCM'],
    ['xy', '12'],
  ];
  expect(spokenLayout({ kind: 'table', rows })).toBe('Table. Top: x y, LCM: 12.');
});

test('"Why?" gives the rule and an example, and a locked cheat sheet opens Paywall', async () => {
  await openSolution('2x + 3 = 11');
  await press('Why? Step 1');
  expect(screen.getByText(/balance/)).toBeOnTheScreen();
  expect(screen.getByText('Example')).toBeOnTheScreen();
  await press('Cheat sheet (Premium)');
  expect(screen.getByRole('button', { name: 'Not now' })).toBeOnTheScreen();
});

test('the free cheat sheet opens from "Why?"', async () => {
  await openSolution('2 + 3 × 4^2');
  await press('Why? Step 2');
  await press('Cheat sheet');
  expect(screen.getByRole('heading', { name: 'Order of operations' })).toBeOnTheScreen();
});

test('a step with no rule, or with one from a later release, is a plain card', async () => {
  const steps = [
    { index: 1, math: '2x = 8', explanation: 'Take 3 away.' },
    { index: 2, math: 'x = 4', explanation: 'Halve it.', rule: 'later.halving' },
  ];
  await openSolution('2x + 3 = 11', '', { steps, source: 'ai', title: undefined });
  expect(screen.getByText('Halve it.')).toBeOnTheScreen();
  expect(screen.getByText('Linear equation')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Why|^Smaller/ })).toBeNull();
});

test('marks come from the step, whatever its words say', async () => {
  const steps = [
    { index: 1, math: '2x = 8', explanation: 'Line 2 does not follow.', mark: 'right' },
    { index: 2, math: 'x = ?', explanation: 'Line 3 is correct.', mark: 'unsure' },
  ];
  await openSolution('2x + 3 = 11', '', { steps });
  const marks = screen.getAllByRole('img', { name: /^(Correct|A slip|Not checked)$/ });
  expect(marks.map(({ props }) => props['aria-label'])).toEqual(['Correct', 'Not checked']);
});

test.each([
  [
    'longDivision',
    [
      ['', 'x', '-1', ''],
      ['x + 2', 'x^2', 'x', '5'],
      ['', 'x^2', '2x', ''],
      ['', '', '-x', '5'],
      ['', '', '-x', '-2'],
      ['', '', '', '7'],
    ],
    'Long division of x squared plus x plus 5 by x plus 2. Subtract x squared plus 2 x. That leaves minus x plus 5. Subtract minus x minus 2. That leaves 7. The quotient is x minus 1.',
  ],
  [
    'syntheticDivision',
    [
      ['2', '1', '0', '3'],
      ['', '', '2', '4'],
      ['', '1', '2', '7'],
    ],
    'Synthetic division with 2. Coefficients: 1, 0, 3. Products: 2, 4. Sums: 1, 2, and the remainder, 7.',
  ],
  [
    'stacked',
    [
      ['', 'x', 'y', '=', '5'],
      ['-', 'x', '-y', '=', '1'],
      ['', '', '2y', '=', '4'],
    ],
    'In columns. x plus y equals 5. Subtract x minus y equals 1. That gives 2 y equals 4.',
  ],
  [
    'factorTree',
    [
      ['36', '4', '9'],
      ['4', '2', '2'],
      ['9', '3', '3'],
    ],
    'Factor tree. 36 splits into 4 and 9. 4 splits into 2 and 2. 9 splits into 3 and 3.',
  ],
  [
    'signChart',
    [
      ['', 'x < 1', 'x > 1'],
      ['x - 1', '-', '+'],
    ],
    'Sign chart. Where x is less than 1: x minus 1 is negative. Where x is greater than 1: x minus 1 is positive.',
  ],
  [
    'table',
    [
      ['x', 'Cost'],
      ['1', '3'],
      ['2', '6'],
    ],
    'Table. x: 1, Cost: 3. x: 2, Cost: 6.',
  ],
])('a %s is set out, with its spoken form', async (kind, rows, name) => {
  const steps = [{ index: 1, math: '1', explanation: 'Set it out.', layout: { kind, rows } }];
  await openSolution('1 + 1', '', { steps });
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

test('layouts with missing or ragged rows still open', async () => {
  const kinds = ['table', 'longDivision', 'syntheticDivision', 'stacked', 'factorTree', 'signChart'];
  const steps = kinds
    .flatMap((kind) => [[], [[]], [['1'], [], ['1', '1', '1']]].map((rows) => ({ kind, rows })))
    .map((layout, at) => ({ index: at + 1, math: '', explanation: 'Set it out.', layout }));
  await openSolution('1 + 1', '', { steps });
  expect(screen.getAllByText('Set it out.')).toHaveLength(steps.length);
});
