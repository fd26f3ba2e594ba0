import fc from 'fast-check';
import { expect, it } from 'vitest';
import { solve } from '../../src';
import { declines, table } from '../table';
import { understand } from '../../src/understand';

table([
  ['Find the slope of the line through (1, 2) and (5, 10)', '2', '1/2'],
  ['Write down the gradient of the line with equation y = 7 - 3x', '-3', '7'],
  ['Find the slope of the line x = 4', 'Undefined', '0'],
  ['Find the x-intercept of 3x + 2y = 12', '(4, 0)', '(0, 6)'],
  ['Find the equation of the line through (1, 2) and (3, 8)', 'y = 3x - 1', 'y = 3x + 1'],
  [
    'Find the equation of the line with a slope of three and a y-intercept of two',
    'y = 3x + 2',
    'y = 2x + 3',
  ],
  ['Write y = (2/3)x - 4 in standard form', '2x - 3y = 12', '2x + 3y = 12'],
  ['Find the line perpendicular to 2y = 6x - 5 that passes through (6, 1)', 'y = -(1/3)x + 3', 'y = 3x - 17'],
  ['Are y = 2x + 3 and 4y - 8x = 1 parallel, perpendicular, or neither?', 'Parallel', 'Perpendicular'],
  ['Does the point (3, 10) lie on the line y = 4x - 2?', 'Yes', 'No'],
  ['The point (4, w) is on the graph of y = 3x - 5. What is the value of w?', 'w = 7', 'w = 3'],
  ['Find the distance between (1, 2) and (4, 6)', '5', '7'],
  ['Find the midpoint of (-3, 5) and (7, 1)', '(2, 3)', '(5, -2)'],
  [
    'Find the values of y for which the distance between the points P(1, -2) and Q(9, y) is 10 units',
    'y = -8 or y = 4',
    'y = 4',
  ],
  ['Find the radius of the circle x^2 + y^2 - 8x + 2y = 19', '6', '36'],
  [
    'Find the equation of the tangent to the circle x^2 + y^2 = 20 at the point (2, 4)',
    'y = -(1/2)x + 5',
    'y = 2x',
  ],
  ['Find the area of the triangle with vertices (0, 0), (4, 0) and (1, 3)', '6', '12'],
  ['Find the centroid of the triangle whose vertices are (1, 4), (3, -2) and (5, 7)', '(3, 3)', '(3, 2)'],
  ['Check whether (4, -1), (5, 5) and (6, -1) are the vertices of an isosceles triangle', 'Yes', 'No'],
  [
    'Name the type of quadrilateral formed by the points (0, 0), (4, 0), (5, 3), (1, 3)',
    'Parallelogram',
    'Rhombus',
  ],
  [
    'If (1, 3), (5, y), (x, 8) and (2, 6) are the vertices of a parallelogram taken in order, find x and y',
    'x = 6, y = 5',
    'x = 5, y = 6',
  ],
  ['For which value of k do 4x - 6y = 10 and kx - 9y = 7 have no solution?', 'k = 6', 'k = -6'],
]);

declines([
  'Find the equation of the line through (1, 2)',
  'Show that (0, 0), (2, 0), (3, 1) and (1, 1) are the vertices of a rectangle',
  'Check whether (0, 0), (2, 2), (2, 0) and (0, 2) are the vertices of a square',
  'Find the line with a slope of two thirds through (0, 1)',
]);

it('finds a line that both of its points lie on', () => {
  const place = fc
    .tuple(fc.integer({ min: -9, max: 9 }), fc.integer({ min: -9, max: 9 }))
    .map(([x, y]) => `(${x}, ${y})`);
  fc.assert(
    fc.property(fc.uniqueArray(place, { minLength: 2, maxLength: 2 }), (points) => {
      const { finalAnswer } = solve(`Find the equation of the line through ${points.join(' and ')}`, '');
      for (const point of points)
        expect(solve(`Does ${point} lie on the line ${finalAnswer}?`, '').finalAnswer).toBe('Yes');
    }),
    { seed: 17, numRuns: 25 },
  );
});

it('knows a square however it is turned', () => {
  const size = fc.integer({ min: 1, max: 9 });
  fc.assert(
    fc.property(size, size, (a, b) => {
      const corners = `(0, 0), (${a}, ${b}), (${a - b}, ${a + b}), (${-b}, ${a})`;
      expect(solve(`Name the type of quadrilateral formed by ${corners}`, '').finalAnswer).toBe('Square');
    }),
    { seed: 17, numRuns: 10 },
  );
});

it('draws the segment whose length is found, and no more of its line', () => {
  const { exercise } = understand('Find the distance between (4, 6) and (1, 2)', '');
  const places = exercise
    .draw(exercise.work().answer)
    .curves[0].runs.flat()
    .map(({ x }) => x);
  expect([Math.min(...places), Math.max(...places)]).toEqual([expect.closeTo(1, 1), expect.closeTo(4, 1)]);
});
