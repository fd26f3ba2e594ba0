import fc from 'fast-check';
import { expect, it } from 'vitest';
import { solve } from '../../src';
import { declines, table } from '../table';

table([
  ['Find the vertex of y = x^2 - 6x + 1', '(3, -8)', '(-3, 28)'],
  ['Which equation represents the axis of symmetry of y = -2x^2 + 12x - 7?', 'x = 3', 'x = -3'],
  ['Write y = 2x^2 + 12x + 13 in vertex form', 'y = 2(x + 3)^2 - 5', 'y = 2(x + 3)^2 + 4'],
  ['Express 2x^2 - 12x + 5 in the form a(x + b)^2 + c', '2(x - 3)^2 - 13', '2(x - 3)^2 - 4'],
  ['Find the maximum value of f(x) = -x^2 + 6x + 1', '10', '3'],
  ['Find the discriminant of 2x^2 - 4x + 5 = 0', '-24', '56'],
  ['Find the nature of the roots of x^2 - 6x + 9 = 0', 'One real solution', 'Two real solutions'],
  ['Find a quadratic equation with the solutions 3 ± sqrt(5)', 'x^2 - 6x + 4 = 0', 'x^2 + 6x + 4 = 0'],
  [
    'Find the parabola with vertex (1, 2) that passes through (3, 10)',
    'y = 2(x - 1)^2 + 2',
    'y = (x - 1)^2 + 2',
  ],
  ['Find k so that x^2 + kx + 9 = 0 has equal roots', 'k = -6 or k = 6', 'k = 6'],
  ['If α and β are the zeroes of x^2 - 7x + 5, find 1/α + 1/β', '7/5', '5/7'],
  ['Find the focus of y = (1/8)(x - 3)^2 + 1', '(3, 3)', '(3, -1)'],
  ['A parabola has a directrix of y = 2 and a vertex at (1, -1). Find its focus', '(1, -4)', '(1, 5)'],
  ['Show that the line y = 2x + 5 is a tangent to the circle x^2 + y^2 = 5', 'Yes', 'No'],
]);

declines([
  'Find the maximum point of y = x^2 + 1',
  'The parabola y = x^2 has its vertex at (1, 1). Find its focus',
]);

it('finds the vertex that a parabola was built from', () => {
  const size = fc.integer({ min: 1, max: 9 });
  fc.assert(
    fc.property(size, size, size, (a, h, k) => {
      const problem = `Find the vertex of y = ${a}x^2 - ${2 * a * h}x + ${a * h * h + k}`;
      expect(solve(problem, '').finalAnswer).toBe(`(${h}, ${k})`);
    }),
    { seed: 17, numRuns: 25 },
  );
});
