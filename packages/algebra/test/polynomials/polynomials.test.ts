import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { check, figureFor, solve } from '../../src';
import { declines, table } from '../table';

describe('parts', () =>
  table([
    ['What is the degree of 4x^2y^3 - 7x^4 + 2?', '5', '4'],
    ['Find the degree of (x + 1)^2 - x^2', '1', '2'],
    ['Find the leading coefficient of f(x) = 3 - 2x^5 + x^2', '-2', '3'],
    ['Find the constant term of (x + 3)(x - 4)', '-12', '12'],
    ['Write the coefficient of x^2 in (π/2)x^2 + x', 'π/2', '1/2'],
    ['Is 2x + 3x - 1 a monomial, binomial or trinomial?', 'Binomial', 'Trinomial'],
    ['Write in standard form: 3x - 5 + 2x^3', '2x^3 + 3x - 5', '3x - 5 + 2x^3'],
    [
      'Describe the end behavior of f(x) = -2x^3 + x',
      'Left end: Rises to ∞; Right end: Falls to -∞',
      'Left end: Falls to -∞; Right end: Falls to -∞',
    ],
  ]));

describe('remainders and factors', () =>
  table([
    ['Find the remainder when x^3 + 2x - 1 is divided by 2x - 1', '1/8', '2'],
    ['Find the remainder when x^4 + x^3 + 1 is divided by x^2 + 1', '-x + 2', 'x + 2'],
    ['Find the remainder when x^3 - ax^2 + 6x - a is divided by x - a', '5a', '7a'],
    ['Is x + 1 a factor of x^3 + x^2 + x + 1?', 'Yes', 'No'],
    ['Determine whether x - 1 is a factor of x^3 + 1', 'No', 'Yes'],
    ['For what value of k is x + 2 a factor of x^3 + kx^2 - 4?', 'k = 3', 'k = -1'],
    ['x - 2 and x + 3 are factors of x^3 + ax^2 + bx - 12. Find a and b.', 'a = 3, b = -4', 'a = -4, b = 3'],
    [
      'When f(x) = x^3 + ax^2 + bx - 4 is divided by x - 1 the remainder is 2. When f(x) is divided by x + 2 the remainder is -16. Find a and b.',
      'a = 1, b = 4',
      'a = 4, b = 1',
    ],
    [
      'Given that x - 3 is a factor of x^3 - 7x - 6, factorise it completely',
      '(x + 1)(x - 3)(x + 2)',
      '(x - 3)(x^2 + 3x + 2)',
    ],
    ['Use synthetic division to find f(3) for f(x) = 2x^3 - 4x + 1', '43', '-41'],
  ]));

describe('zeros', () =>
  table([
    [
      'List the possible rational roots of 3x^3 - x^2 + 6x - 2 = 0',
      '±1, ±2, ±1/3, ±2/3',
      '±1, ±2, ±1/2, ±3/2',
    ],
    ['Find all rational zeros of 2x^3 + x^2 - 4x - 2', '-1/2', '-1/2, 2'],
    [
      'Given that 2 + i is a root of x^3 - 7x^2 + 17x - 15 = 0, find the other roots',
      'x = 3 or x = 2 - i',
      'x = 3',
    ],
    [
      'Find the zeros of f(x) = x^2(x - 4)^3 and the multiplicity of each',
      'Zero of multiplicity 2: x = 0; Zero of multiplicity 3: x = 4',
      'Zero of multiplicity 2: x = 4; Zero of multiplicity 3: x = 0',
    ],
    [
      "Use Descartes' rule of signs: f(x) = x^3 - 2x^2 - 5x + 6",
      'Positive zeros: 2, 0; Negative zeros: 1',
      'Positive zeros: 2; Negative zeros: 1',
    ],
    ['Write a polynomial with zeros 1, -2 and 1/2', 'f(x) = 2x^3 + x^2 - 5x + 2', '(x + 1)(x - 2)(2x + 1)'],
    [
      'Find a cubic polynomial with real coefficients whose zeros are 2 and 3i',
      'f(x) = x^3 - 2x^2 + 9x - 18',
      'x^3 - 2x^2 - 9x + 18',
    ],
    [
      'Write the equation of the polynomial. Double zero at x = 1, and a root of multiplicity 1 at x = -2. y-intercept at (0, 6).',
      'f(x) = 3(x - 1)^2(x + 2)',
      '(x - 1)^2(x + 2)',
    ],
  ]));

describe('the binomial theorem and identities', () =>
  table([
    ['Find the 5th term in the expansion of (2x - 1)^8', '1120x^4', '-1792x^5'],
    ['Find the coefficient of x^3 in the expansion of (2 - 3x)^7', '-15120', '15120'],
    ['Find the term independent of x in the expansion of (2x^2 - 1/x)^9', '672', '-672'],
    ['Find the middle term in the expansion of (a + 2b)^4', '24a^2b^2', '6a^2b^2'],
    [
      'Find the first three terms, in ascending powers of x, of (x + 2)^5',
      '32 + 80x + 80x^2',
      'x^5 + 10x^4 + 40x^3',
    ],
    ['Evaluate 99^3 using a suitable identity', '970299', '970301'],
    ['Without actually calculating the cubes, find the value of (-9)^3 + 4^3 + 5^3', '-540', '540'],
  ]));

declines([
  'Given that x - 1 is a factor of x^3 + 1, find its zeros',
  'Find a polynomial of degree 4 with zeros 1, 2 and 3',
  'Find the 9th term in the expansion of (x + 1)^4',
  'Find the degree of x + 1/x',
]);

it.each([
  ['Which is a factor of x^3 - 3x^2 - 4x + 12?\n(1) x + 3\n(2) x - 2\n(3) x - 1\n(4) x + 4', 2],
  [
    'Which polynomial has a leading coefficient of 4 and a degree of 3?\n(1) 3x^4 + 4x\n(2) 4 + 5x^3\n(3) 4x^4 - 3x^3\n(4) 2x + 4x^3',
    4,
  ],
  [
    'Which expression is written in standard form?\n(1) 3x + x^2\n(2) x^2 + 3x\n(3) 1 + x\n(4) x^2 - 1 + x',
    2,
  ],
])('chooses in %j', (problem, choice) => {
  expect(solve(problem, '').choice).toBe(choice);
});

it('marks the zeros on the graph', () => {
  const { marks } = figureFor('Find the zeros of f(x) = x^2(x - 4)^3 and the multiplicity of each', '');
  expect(marks.map(({ label }) => label)).toEqual(['(0, 0)', '(4, 0)']);
});

it('finds the remainder that was built in, and passes no other', () => {
  const small = fc.integer({ min: 1, max: 9 });
  fc.assert(
    fc.property(small, small, small, (c, b, r) => {
      const problem = `Find the remainder when (x + ${c})(x^2 - ${b}) + ${r} is divided by x + ${c}`;
      expect(solve(problem, '').finalAnswer).toBe(`${r}`);
      expect(check(problem, '', `${r + 1}`)).toBe('wrong');
    }),
    { seed: 17, numRuns: 20 },
  );
});
