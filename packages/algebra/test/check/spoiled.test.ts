import { expect, it } from 'vitest';
import { check, solve } from '../../src';

const QUESTIONS = [
  'Find the slope of the line through (1, 2) and (4, 8).',
  'Find the slope and y-intercept of 2x + 3y = 6.',
  'Find the intercepts of 3x - 4y = 12.',
  'Find the x-intercept of y = 2x - 6.',
  'Find the y-intercept of y = 2x - 6.',
  'Find the equation of the line through (1, 2) and (3, 8) in slope-intercept form.',
  'Find the equation of the line through (1, 2) with slope 3 in point-slope form.',
  'Write y = (2/3)x + 4 in standard form.',
  'Write 2x + 4y = 12 in slope-intercept form.',
  'Find the equation of the line perpendicular to y = 2x + 1 through (4, 3).',
  'Find the equation of the line parallel to y = 2x + 1 through (4, 3).',
  'Are the lines y = 2x + 1 and y = 2x - 5 parallel, perpendicular or neither?',
  'Is (2, 5) a solution of y = 2x + 1?',
  'Find the distance between (1, 2) and (3, 8).',
  'Find the midpoint of (1, 2) and (3, 8).',
  'Find the center and radius of x^2 + y^2 - 4x + 6y - 12 = 0.',
  'Find the equation of the circle with center (2, -3) and radius 4.',
  'Given f(x) = 3x^2 - 1, what is f(-2)?',
  'If f(x) = 2x + 1 and g(x) = x^2, find f(g(x)).',
  'If f(x) = 2x + 1 and g(x) = x - 3, find (f+g)(x).',
  'Find the inverse of f(x) = 3x - 5.',
  'Find the inverse of f(x) = sqrt(x - 2).',
  'Find the inverse of f(x) = (x+1)/(x-2).',
  'Find the domain of f(x) = sqrt(x - 2)/(x - 5).',
  'Find the range of f(x) = x^2 - 4x + 7.',
  'Find the domain and range of {(1, 2), (3, 4), (5, 4)}.',
  'Is f(x) = x^3 - x even, odd or neither?',
  'Find the average rate of change of f(x) = x^2 from x = 1 to x = 4.',
  'Find the asymptotes of f(x) = (2x + 1)/(x - 3).',
  'Find the vertical asymptotes of f(x) = 1/(x^2 - 9).',
  'Find the horizontal asymptote of f(x) = (2x + 1)/(x - 3).',
  'Find the holes of f(x) = (x^2 - 4)/(x - 2).',
  'Is {(1, 2), (1, 3)} a function?',
  'Find the vertex of y = x^2 - 4x + 7.',
  'Find the axis of symmetry of y = x^2 - 4x + 7.',
  'Write y = 2x^2 - 4x + 7 in vertex form.',
  'Express x^2 + 6x + 2 in the form (x + a)^2 + b.',
  'Find the minimum value of y = x^2 - 4x + 7.',
  'Find the maximum or minimum of y = -x^2 - 4x + 7.',
  'Find the discriminant of 2x^2 - 3x - 5 = 0.',
  'Find a quadratic equation with roots 2 and -5.',
  'Find k so that x^2 + kx + 9 = 0 has equal roots.',
  'Find k so that x^2 + 4x + k = 0 has no real roots.',
  'For what value of k does the system 2x + ky = 3, 4x + 6y = 5 have no solution?',
  'Find the degree and leading coefficient of 3x^4 - 2x + 1.',
  'Find the GCF of 12x^2y and 18xy^3.',
  'Find the remainder when x^3 - 2x + 5 is divided by x - 2.',
  'Is x - 1 a factor of x^3 - 1?',
  'Find the zeros of f(x) = x^3 - 6x^2 + 11x - 6.',
  'Find all complex zeros of x^3 - x^2 + 4x - 4.',
  'Find the coefficient of x^2 in (x + 2)^5.',
  'Find the third term of (x + 2)^5.',
  'Write x^(2/3) in radical form.',
  'Write sqrt(x^3) in exponential form.',
  'Write 2^5 = 32 in logarithmic form.',
  'Write log(3, 81) = 4 in exponential form.',
  'Expand log(x^2y/z).',
  'Condense 2log(x) + log(y).',
  'Find the 10th term of 3, 7, 11, ...',
  'Find the nth term of 3, 6, 12, 24, ...',
  'Find the next three terms of 3, 7, 11, ...',
  'Find the sum of the first 20 terms of 3, 7, 11, ...',
  'Find the sum to infinity of 8, 4, 2, ...',
  'Find the first four terms of a_n = 2n^2 - 1.',
  'Write a recursive formula for 3, 7, 11, ...',
  'Find the common ratio of 3, 6, 12',
  'Evaluate C(7, 3).',
  'Evaluate 6!/4!.',
  'Find the HCF and LCM of 12 and 18.',
  'Find the prime factorization of 360.',
  'Simplify the ratio 12:18.',
  'Share 60 in the ratio 2:3.',
  'Share £60 in the ratio 2:3.',
  'Convert 5 km to m.',
  'Convert 72 km/h to m/s.',
  'Round 3.14159 to 2 decimal places.',
  'Round 5281 to 2 significant figures.',
  'Write 0.00052 in scientific notation.',
  'y varies directly with x. If y = 12 when x = 3, find y when x = 5.',
  'y varies inversely with x, and y = 12 when x = 3. Find the equation.',
  'Find the mean, median and mode of 2, 3, 3, 7, 10, 11.',
  'Find the quartiles of 1, 3, 5, 7, 9, 11, 13.',
  'List the integers that satisfy -2 < x <= 3.',
  'Find sin(60°).',
  'Find the exact value of cos(5π/6).',
  'Evaluate arcsin(1/2).',
  'Solve 2sin(x) = 1 for 0 <= x < 2π.',
  'Solve tan(x) = 1 for 0° <= x < 360°.',
  'Convert 150° to radians.',
  'Convert π/3 radians to degrees.',
  'Solve x^3 = 5x + 1.',
  'Solve 2^x = x + 3.',
  'If 20 - x = 15, what is 3x?',
  'If x + 1/x = 5, find x^2 + 1/x^2.',
  'Simplify (3+2i)/(1-i).',
  'Solve A = (1/2)bh for h.',
];

const SWAPS = '<|≤,≤|<,>|≥,≥|>,<|>,>|<, + | - , - | + ,-|,±|,π|,√|,Yes|No,No|Yes,Odd|Even,Maximum|Minimum,£|$'
  .split(',')
  .map((pair) => pair.split('|'));
const RIDERS = [', -99', ', (9, 2)', ' or x = -99', ' kg', ' or no solution', ', x < -99'];
const WORDS = ['No solution', 'All real numbers', 'Undefined', 'Neither', 'Prime'];

function spoilsOf(text) {
  const put = (at, old, fresh) => text.slice(0, at) + fresh + text.slice(at + old.length);
  const placesOf = (part) => [...text].map((_, at) => at).filter((at) => text.startsWith(part, at));
  return [
    ...[...text.matchAll(/\d+(?:\.\d+)?/g)].flatMap(({ 0: digits, index }) =>
      [1, 0.02].map((more) => put(index, digits, Number(digits) + more)),
    ),
    ...SWAPS.flatMap(([old, fresh]) => placesOf(old).map((at) => put(at, old, fresh))),
    ...[' or ', '; ', ', '].flatMap((joint) => placesOf(joint).map((at) => text.slice(0, at))),
    ...RIDERS.map((rider) => text + rider),
    ...WORDS,
    text.replace(/\(([^(),]+), ([^(),]+)\)/, '($2, $1)'),
    `not ${text}`,
  ].filter((spoiled) => spoiled !== text);
}

it.each(QUESTIONS)('no spoiled answer is right: %s', (question) => {
  const { finalAnswer } = solve(question, '');
  const isRight = (answer) => check(question, '', answer) === 'right';
  expect([finalAnswer, ...spoilsOf(finalAnswer)].filter(isRight)).toEqual([finalAnswer]);
});

it.each([
  ['Find sin(60°).', 'sin(120°)', 'unknown'],
  ['Simplify (3+2i)/(1-i).', '(3+2i)/(1-i)', 'wrong'],
  ['Find the third term of (x + 2)^5.', '40x^3, x ≠ 2', 'unknown'],
  ['If f(x) = 2x + 1 and g(x) = x - 3, find (f/g)(x).', '(2x + 1)/(x - 3), x ≠ 4', 'wrong'],
  ['Find the inverse of f(x) = (x+1)/(x-2).', 'y = (2x + 1)/(x - 1), x ≠ 1', 'right'],
  ['Find the nth term of 3, 7, 11, ...', 'a_n = 4n - 1, n ≥ 1', 'right'],
  ['Find the nth term of 3, 7, 11, ...', 'a_n = 4n - 1, n > 1', 'unknown'],
  ['Find the nth term of 3, 7, 11, ...', 'a_n = 4n - 1, n ≥ 2', 'unknown'],
])('%s %s is %s', (question, answer, verdict) => {
  expect(check(question, '', answer)).toBe(verdict);
});
