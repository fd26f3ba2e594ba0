import { describe, expect, it } from 'vitest';
import { check, solve } from '../src';

/** Model-written: a question, its answer, and a wrong one. */
const AREAS = {
  forms: [
    ['Write (1 + √3)^2 in the form a + b√3', '4 + 2√3 ≈ 7.464101615', '(1 + √3)^2'],
    ['√50 can be written in the form k√2. Find k.', 'k = 5', 'k = 25'],
    ['Show that (x + 1)^3 can be written in the form ax^3 + bx^2 + cx + d', 'x^3 + 3x^2 + 3x + 1', 'x^3 + 1'],
    ['Write x^2 + 4x = 3 in the form (x + p)^2 = q', '(x + 2)^2 = 7', '(x + 2)^2 = 3'],
    ['x^2 + 4x = 3 is rewritten in the form (x - p)^2 = q. Find p and q.', 'p = -2, q = 7', 'p = 2, q = 7'],
    ['Prove that (n + 1)^2 - n^2 = 2n + 1', 'True', 'False'],
  ],
  'solution sets': [
    ['How many solutions does |x - 1| = 3 have?', '2', '1'],
    ['How many real solutions does the system y = x^2 and y = -1 - x have?', '0', '2'],
    ['Find the extraneous solution of √(x + 6) = x', 'x = -2', 'x = 3'],
    ['State the excluded values of (x - 1)/(x^2 - x)', 'x = 0 or x = 1', 'x = 0'],
    ['For what value of t is 5/(2t + 1) undefined?', 't = -1/2', 't = 1/2'],
  ],
  lines: [
    ['Work out the gradient of the line through (1, 2) and (3, 8). [2 marks]', '3', '1/3'],
    ['Write the equation of the line with slope = -4 and y-intercept = 3.', 'y = -4x + 3', 'y = 3x - 4'],
    [
      'Find the line perpendicular to y = 2x that passes through (4, 1). Write its equation.',
      'y = -(1/2)x + 3',
      'y = 2x - 7',
    ],
    ['Is y = 3/4 a solution of 8y + 1 = 7?', 'Yes', 'No'],
    ['Are y = 3x and x + 3y = 9 parallel, perpendicular, or neither?', 'Perpendicular', 'Parallel'],
    ['Find the midpoint of A(-3, 7) and B(5, -1).', '(1, 3)', '(4, -4)'],
    ['Find the distance between (0, 0) and (5, 12).', '13', '17'],
    [
      'Find the centre and radius of x^2 + y^2 - 6x = 16.',
      'Center: (3, 0); Radius: 5',
      'Center: (3, 0); Radius: 4',
    ],
    ['The line y = mx + 4 passes through (2, 10). Find m.', 'm = 3', 'm = 5'],
  ],
  quadratics: [
    [
      'Find (a) the vertex and (b) the axis of symmetry.\nf(x) = x^2 - 4x',
      'Vertex: (2, -4); Axis of symmetry: x = 2',
      'Vertex: (2, 4); Axis of symmetry: x = 2',
    ],
    ['Express x^2 + 10x + 7 in the form (x + a)^2 + b', '(x + 5)^2 - 18', '(x + 5)^2 + 7'],
    ['Find k so that 2x^2 + kx + 8 = 0 has equal roots.', 'k = -8 or k = 8', 'k = 8'],
    ['Find the nature of the roots of 3x^2 - 4x + 2 = 0.', 'No real solutions', 'Two real solutions'],
    ['What is the maximum value of y = -2x^2 + 12x - 5?', '13', '3'],
    ['If α and β are the zeroes of x^2 - 5x + 6, find 1/α + 1/β.', '5/6', '6/5'],
  ],
  inequalities: [
    ['n is an integer. -3 < 2n ≤ 4. Write down all the possible values of n.', '-1, 0, 1, 2', '-1, 0, 1'],
    ['Find the smallest integer that satisfies 5x - 3 > 2x + 10.', '5', '4'],
  ],
  headings: [
    ['Solve, and write the solution in interval notation: 2x ≥ 6', '[3, ∞)', '(3, ∞)'],
    ['Divide the polynomial by the monomial. (6x + 9)/3', '2x + 3', '2x + 9'],
    ['Convert the mixed number to an improper fraction: 2 1/3', '7/3', '2/3'],
    ['Convert from scientific notation to standard notation: 1.5 × 10^3', '1500', '150'],
    ['Find the reciprocal of -2/7', '-7/2', '7/2'],
    ['Find the c that completes the square: x^2 + 8x + c', 'c = 16', 'c = 64'],
    ['Write the equation of the line through (2, 3), slope = undefined', 'x = 2', 'y = 3'],
  ],
  formulas: [
    ['Make t the subject of the formula v = u + at.', 't = (v - u)/a', 't = (v + u)/a'],
    ['A fare is C = 3 + 2m, where m is the distance driven. Find C when m = 4.', 'C = 11', 'C = 20'],
  ],
};

describe.each(Object.entries(AREAS))('%s', (_, rows) => {
  it.each(rows)('%j', (problem, right, wrong) => {
    expect(solve(problem, '')).toMatchObject({ finalAnswer: right });
    expect([check(problem, '', right), check(problem, '', wrong)]).toEqual(['right', 'wrong']);
  });
});

it.each(['Show that (x + 1)^2 = x^2 + 1', 'Write (1 + √3)^2 in the form a + b√2'])(
  'declines %s',
  (problem) => {
    expect(solve(problem, '').status).not.toBe('solved');
  },
);
