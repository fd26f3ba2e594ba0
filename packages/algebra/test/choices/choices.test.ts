import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { solve } from '../../src';

const LAYOUTS = [
  (options) => options.map((text, at) => `\n(${at + 1}) ${text}`).join(''),
  (options) => options.map((text, at) => `\n${'ABCD'[at]}) ${text}`).join(''),
  (options) => options.map((text, at) => ` (${'abcd'[at]}) ${text}`).join(''),
  (options) => options.map((text, at) => `\n${'abcd'[at]}. ${text}`).join(''),
  ([a, b, c, d]) => `\n(1) ${a}   (3) ${c}\n(2) ${b}   (4) ${d}`,
];

/** Model-written. The first option is the right one. */
const QUESTIONS = [
  ['What value of x satisfies 3x - 4 = 11?', '5', '-5', '7/3', '15'],
  ['Which expression is equivalent to (x + 2)(x - 3)?', 'x^2 - x - 6', 'x^2 - 6', 'x^2 + x - 6', '2x - 1'],
  ['The expression 3^(2n + 1) is equivalent to', '3 × 9^n', '9^(n + 1)', '3 + 9^n', '6^n × 3'],
  [
    'When factored completely, 2x^2 - 18 is',
    '2(x - 3)(x + 3)',
    '2(x^2 - 9)',
    '2(x - 3)^2',
    '(2x - 9)(x + 2)',
  ],
  ['When x + 4 is subtracted from 3x - 1, the result is', '2x - 5', '2x + 3', '-2x + 5', '4x + 3'],
  ['The solution to 5 - 2x > 11 is', 'x < -3', 'x > -3', 'x < 3', 'x > 8'],
  ['The solutions to x^2 = 5x are', '0 and 5', '5, only', '0 and -5', '0, only'],
  ['Which point is a solution to y = x^2 + 1?', '(-2, 5)', '(2, 3)', '(0, 0)', '(1, 1)'],
  ['Which point is not a solution to y > 2x?', '(1, 1)', '(0, 1)', '(-1, 0)', '(2, 5)'],
  [
    'Which equation has the same solutions as x^2 - 4x = 1?',
    '(x - 2)^2 = 5',
    '(x - 2)^2 = 3',
    '(x + 2)^2 = 5',
    '(x - 4)^2 = 17',
  ],
  [
    'Which equation is always true?',
    '(2x)^2 = 4x^2',
    '(x + 1)^2 = x^2 + 1',
    'x^2 + x^2 = x^4',
    '2(x + 1) = 2x + 1',
  ],
  [
    'Which function has the zeros -2 and 5?',
    'f(x) = (x + 2)(x - 5)',
    'f(x) = (x - 2)(x + 5)',
    'f(x) = x(x + 2)(x - 5)',
    'f(x) = x + 2',
  ],
  ['The value of √2 + 1 is approximately', '2.41', '1.73', '2.42', '3.00'],
  [
    'The cost of a ride is C = 3 + 2m, where m is the distance in miles. When this is solved for m, the result is',
    'm = (C - 3)/2',
    'm = C/2 - 3',
    'm = 2C - 3',
    'm = (C + 3)/2',
  ],
  [
    'A cone has V = bh/3, where h is its height. Which gives the height in terms of V and b?',
    '3V/b',
    'V/(3b)',
    '3Vb',
    'V - b',
  ],
  ['Which has the greatest slope?', 'y = 3x - 9', 'y = x + 20', '4x + y = 1', '5x - 2y = 0'],
  [
    'Which factorization is incorrect?',
    'x^2 + 4 = (x + 2)^2',
    'x^2 - 1 = (x - 1)(x + 1)',
    'x^2 + x = x(x + 1)',
    '2x + 6 = 2(x + 3)',
  ],
  ['Which is twice the difference of 3x and x - 1?', '4x + 2', '4x - 2', '2x + 1', '5x + 1'],
  ['What are the x-intercepts of y = x^2 - 3x?', '0 and 3', '0 and -3', '3', '1 and 2'],
  ['How many real solutions does x^2 + 2x + 1 = 0 have?', '1', '2', '0', '3'],
  [
    'Which system has the same solution as x + y = 5 and x - y = 1?',
    '2x = 6; x + 2y = 7',
    'x = 3; x + y = 6',
    'x + y = 5; 2x + 2y = 10',
    'x - y = 5; x + y = 1',
  ],
];

/** Model-written too, for the trials that need a stem of their own. */
const WORDED = [
  ['Which of these numbers is the largest?', '0.7', '2/3', '3/5', '65%'],
  [
    'Which point is in Quadrant III and solves the system y = x^2 - 5 and y = x - 3?',
    '(-1, -4)',
    '(2, -1)',
    '(-2, -5)',
  ],
  [
    'Which statements are true about k(x) = x^3 + 1?\nI. k(0) = 1\nII. k(x)/(x - 1) has a remainder of 2\nIII. k(x)/(x + 1) has a remainder of 2',
    'I and II',
    'I, only',
    'I and III',
  ],
  ['What is one point of intersection of x^2 + y^2 = 25 and y = x + 1?', '(3, 4)', '(4, 3)', '(0, 1)'],
  [
    'Which polynomial has zeros of 1 and 3i?',
    'p(x) = (x - 1)(x^2 + 9)',
    'p(x) = (x - 1)(x^2 - 9)',
    'p(x) = (x + 1)(x^2 + 9)',
  ],
  [
    "Students were asked to write 3x + 5x^2 + 1 in standard form. Three student responses are shown below.\nAl: 3x + 5x^2 + 1\nBo: 5x^2 + 3x + 1\nCy: 1 + 5x^2 + 3x\nWhich student's response is correct?",
    'Bo',
    'Al',
    'Cy',
  ],
  [
    'The equations y = 2t + 5 and y = (1.5)^t model the growth of two populations, where t > 0. When will the populations be equal?',
    '7.4',
    '-2.3',
    '19.7',
  ],
  [
    'The sum of 2 and √7 is',
    'irrational, since the sum cannot be expressed as a terminating or repeating decimal',
    'rational, since the sum can be expressed as an integer',
    'irrational, since the sum can be expressed as a terminating decimal',
  ],
  [
    'A line has a slope of 2/3 and passes through the point (-3, 1). Which other point is on this line?',
    '(3, 5)',
    '(0, 1)',
    '(3, 3)',
    '(-1, 4)',
  ],
  [
    'Which function has the same y-intercept as f(x) = 2x - 6?',
    'g(x) = x^2 - 6',
    'g(x) = -6x + 2',
    'g(x) = |x - 6|',
    'g(x) = 2^x - 6',
  ],
  ['Which function is neither even nor odd?', 'f(x) = x^2 + x', 'f(x) = x^3', 'f(x) = |x|', 'f(x) = 5'],
  [
    'Which trinomial is written in standard form and has a constant term of 7?',
    'x^4 - 3x^2 + 7',
    '2x^2 + 5x^4 + 7',
    'x^2 + x + 1',
  ],
  [
    'The cost of a tree is modeled by C(t) = 50(1.2)^t, where t is in years. Which function models the cost after t months?',
    'C(t) = 50(1.0153)^t',
    'C(t) = 50(1.0153)^(12t)',
    'C(t) = 50(0.1)^t',
  ],
  [
    'The cost of a tree is modeled by C(t) = 50(1.2)^t, where t is in years. Which function models the monthly growth rate?',
    'C(t) = 50(1.0153)^(12t)',
    'C(t) = 50(1.0153)^t',
    'C(t) = 50(0.1)^t',
  ],
  [
    'Given P(x) = x^3 - 2x^2 - 5x + 6, which statement is true?',
    '(x - 1) is a factor because P(1) = 0.',
    '(x + 1) is a factor because P(1) = 0.',
    '(x + 1) is a factor because P(-1) = 8.',
    '(x - 1) is a factor because P(-1) = 0.',
  ],
  [
    'Given f(x) = 2x^2 - x - 6 and g(x) = x - 2, which statement is not true?',
    'f(x) - g(x) = 2x^2 - 2x - 8',
    'f(x) + g(x) = 2x^2 - 8',
    'f(x) * g(x) = 2x^3 - 5x^2 - 4x + 12',
    'g(x) - f(x) = -2x^2 + 2x + 4',
  ],
  [
    'What is the end behavior of f(x) = -x^4 + 3x^2?',
    'As x → ∞, f(x) → -∞, and as x → -∞, f(x) → -∞',
    'As x → ∞, f(x) → ∞, and as x → -∞, f(x) → -∞',
    'As x → ∞, f(x) → -∞, and as x → -∞, f(x) → ∞',
    'As x → ∞, f(x) → ∞, and as x → -∞, f(x) → ∞',
  ],
  [
    'Which function will have the greatest value when x = 10?',
    'f(x) = 3^x',
    'g(x) = 30x',
    'h(x) = 3x^2',
    'k(x) = 3x^3',
  ],
  ['For which approximate value of x will log(x + 3) = x - 2?', '2.8', '0.8', '-2.1', '3.4'],
  [
    'The method of substitution was used to solve the system of equations below:\n3x - 5y = 4\nx - y = -2\nWhich equation is a correct first step when using this method?',
    '3(y - 2) - 5y = 4',
    '3(y + 2) - 5y = 4',
    '3x - 5(x - 2) = 4',
    '3(-y - 2) - 5y = 4',
  ],
  [
    'Dan correctly factored the expression m^2 - 10m - 56. Which expression did he write?',
    '(m - 14)(m + 4)',
    '(m + 14)(m - 4)',
    '(m - 8)(m + 7)',
    '(m - 7)(m + 8)',
  ],
  [
    'Given that sin^2(θ) + cos^2(θ) = 1 and sin(θ) = -sqrt(3)/4, what is a possible value of cos(θ)?',
    'sqrt(13)/4',
    '(4 + sqrt(3))/4',
    'sqrt(19)/4',
    '3sqrt(3)/4',
  ],
  [
    'When g(x) = 3/(x + 1) and h(x) = log(x + 2) + 1 are graphed on the same set of axes, which coordinates best approximate a point of intersection?',
    '(1.0, 1.5)',
    '(1.5, 1.0)',
    '(2.4, 0.9)',
    '(0.5, 2.0)',
  ],
  [
    "When solving 5x^2 - 20 = 0, Omar wrote 5x^2 = 20 as his first step. Which property justifies Omar's first step?",
    'addition property of equality',
    'multiplication property of equality',
    'distributive property of multiplication over subtraction',
    'commutative property of addition',
  ],
  ['The function f(x) = 2^(x + 1) - 4 has a horizontal asymptote at', 'y = -4', 'y = 0', 'x = -1', 'y = 4'],
  [
    'If x ≠ 0, the expression (root(4, x^3))^(2/3) can be written as x^k. What is the value of k?',
    '1/2',
    '8/9',
    '17/12',
    '2',
  ],
  [
    'The quadratic equation 3x^2 - 2x + 4 = 0 has',
    'no real roots',
    'two distinct real roots',
    'two equal real roots',
    'more than two real roots',
  ],
  ['To the nearest tenth, what is the positive solution of 2^x = x + 5?', '3.0', '8.0', '2.5', '5.0'],
  ['What is the number of x-intercepts of y = (x - 2)^2?', '1', '2', '0', '4'],
];

describe('multiple choice', () => {
  it.each(WORDED)('%s', (stem, right, wrong, ...others) => {
    expect(solve(stem + LAYOUTS[0]([wrong, right, ...others]), '')).toMatchObject({ choice: 2 });
  });

  it('offers the stem alone where no option is its answer', () => {
    expect(solve('Solve 2x = 8. A) 1 B) 2 C) 3', '').offers).toEqual([
      { label: 'Solve it without the options', problemText: 'Solve 2x = 8.', note: '' },
    ]);
  });

  it.each(QUESTIONS)('%s', (stem, ...options) => {
    const anyOrder = fc.shuffledSubarray(options, { minLength: 4 });
    const isChosen = (shuffled, layout) =>
      expect(solve(stem + layout(shuffled), '')).toMatchObject({ choice: shuffled.indexOf(options[0]) + 1 });
    fc.assert(
      fc.property(anyOrder, fc.constantFrom(...LAYOUTS), (...given) => void isChosen(...given)),
      { seed: 17, numRuns: 8 },
    );
  });

  it('names the option, and says why each other one fails', () => {
    const { finalAnswer, steps } = solve(
      'Which is equivalent to (x + 1)^2? A) x^2 + 1 B) x^2 + 2x + 1 C) 2x + 2',
      '',
    );
    expect(finalAnswer).toBe('Option (B): x^2 + 2x + 1');
    expect(steps.at(-1).substeps[0].explanation).toBe(
      'Option (A) is not equivalent: at x = 2, it gives 5 where the expression gives 9.',
    );
  });

  it.each([
    ['Solve 2x = 8.', ['1', '2', '3', '5'], 'x = 4, which is none of the options'],
    [
      'Which is equivalent to 2(x + 1)?',
      ['2x + 2', '2 + 2x', '2x + 1', 'x + 2'],
      'Options (1) and (2) all fit',
    ],
    [
      'Factor x^4 - 16 completely.',
      ['(x^2 + 4)(x^2 - 4)', '(x - 2)^4', '(x^2 - 4)^2'],
      'none of the options',
    ],
    ['The solution to x^2 = 9 is', ['3', '9', '81', '4.5'], 'none of the options'],
  ])('picks none for %s', (stem, options, cause) => {
    expect(solve(stem + LAYOUTS[0](options), '')).toMatchObject({
      status: 'declined',
      message: expect.stringContaining(cause),
    });
  });

  it('passes over no sentence that could rule an answer out', () => {
    const stem = 'A length x obeys x^2 = 9, and it is never negative. The solution is';
    expect(solve(stem + LAYOUTS[0](['3', '-3 and 3', '9', '-3']), '').status).not.toBe('solved');
  });

  it('leaves the domain to the scene', () => {
    const stem = 'A stone falls d(t) = 5t^2 metres, where t is the time. What is the domain?';
    expect(solve(stem + LAYOUTS[0](['all real numbers', 't ≥ 0', 't < 0', 't > 5']), '').status).not.toBe(
      'solved',
    );
  });

  it('tests statements that options combine, and the responses of students that they name', () => {
    const statements = 'I. 2(x + 2)\nII. 2x + 2\nIII. x + x + 4\nThe expression 2x + 4 is equivalent to';
    expect(solve(statements + LAYOUTS[0](['I, only', 'I and II', 'I and III', 'III, only']), '').choice).toBe(
      3,
    );
    const responses =
      'A class was asked to expand 3(x - 1).\nAda: 3x - 1\nBen: 3x - 3\nCy: 3x + 3\nWhose answer is correct?';
    expect(solve(responses + LAYOUTS[0](['Ada', 'Ben', 'Cy']), '').choice).toBe(2);
  });

  it('says so where it proves one option and cannot read another', () => {
    const options = ['a vertex at (1, 0)', 'a vertex at (0, 1)', 'a y-intercept of 5', 'a cheerful look'];
    const { choice, steps } = solve(`The parabola y = (x - 1)^2 has${LAYOUTS[0](options)}`, '');
    expect([choice, steps.at(-1).rule]).toEqual([1, 'choice.untested']);
  });

  it('takes lettered exercises for separate problems', () => {
    expect(solve('Simplify: (a) 2x + 3x (b) x × x (c) 4x - x', '').problems).toHaveLength(3);
  });
});
