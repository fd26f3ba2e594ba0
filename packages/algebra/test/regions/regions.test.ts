import { expect, it } from 'vitest';
import { solve } from '../../src/solve';
import { understand } from '../../src/understand';
import { table } from '../table';

table([
  ['What is the greatest integer that satisfies x > 3?', 'None', '4'],
  ['Is (0, 0) a solution to y > x - 3?', 'Yes', 'No'],
  [
    'n is an integer such that -3 < 2n + 1 ≤ 7. Write down all the possible values of n',
    '-1, 0, 1, 2, 3',
    '-2, -1, 0, 1, 2, 3',
  ],
  ['List the integer values of x that satisfy both 3x > -7 and x + 2 ≤ 4', '-2, -1, 0, 1, 2', '-2, -1, 0, 1'],
  ['What is the smallest integer that satisfies 7 - 2x < 3x - 9?', '4', '3'],
  ['How many integers satisfy x^2 < 10?', '7', '6'],
]);

function figureOf(problem) {
  const { exercise } = understand(problem, '');
  return exercise.draw(exercise.work().answer);
}

it('shades where both inequalities hold, and dashes the strict edge', () => {
  const { curves, shade } = figureOf('Graph the system y < 2x + 1, x + y ≥ 3');
  expect(curves.map(({ isDashed }) => isDashed)).toEqual([true, false]);
  expect(shade.flat()).not.toEqual([]);
  expect(shade.flat().filter(({ x, y }) => y > 2 * x + 1.1 || x + y < 2.9)).toEqual([]);
});

it('draws integers as dots', () => {
  const { stretches, ends } = figureOf('List the integers that satisfy -1 < n ≤ 2');
  expect([stretches, ends.map(({ at }) => at)]).toEqual([[], [0, 1, 2]]);
});

it('brackets a zero put in after a minus sign', () => {
  expect(solve('y <= -x + 4', '').steps.map(({ math }) => math)).toContain('0 ≤ -(0) + 4');
});
