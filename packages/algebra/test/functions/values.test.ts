import { expect, it } from 'vitest';
import { check, solve } from '../../src';

it.each([
  ['f(x) = 2x + 3. Find f(4)', '11', '9'],
  ['If g(t) = t^2 - t, what is g(-3)?', '12', '-6'],
  ['f(x) = x^2 + 1. Find f(a + 1)', 'a^2 + 2a + 2', 'a^2 + 2'],
  ['f(x) = 3x^2. Find (f(x + h) - f(x))/h', '3h + 6x', '6x'],
  ['f(x) = 1/(x - 2). Find f(2)', 'Undefined', '0'],
  ['f(x) = x + 4, g(x) = x^2. Find (f - g)(3)', '-2', '2'],
  ['f(x) = x + 4, g(x) = x^2. Find (g∘f)(x)', 'x^2 + 8x + 16', 'x^2 + 4'],
  ['f(x) = x + 4, g(x) = x^2. Work out fg(3)', '13', '63'],
  ['f(x) = x + 4, g(x) = x^2. Find gof(1)', '25', '5'],
  ['f(x) = x + 4, g(x) = x^2. Find f + g', 'x^2 + x + 4', 'x^2 + 4'],
  ['f(x) = {x + 1 if x < 2; 5x if x ≥ 2}. Find f(2)', '10', '3'],
  ['f(x) = {x + 1 if x < 2; 5x if x > 2}. Find f(2)', 'Undefined', '10'],
  ['If f(2x - 1) = x^2, find f(5)', '9', '25'],
  ['f(x)=3x g(x)=x-1 find f(g(2))', '3', '5'],
  ['(4, 1) lies on y = f(x). Find the corresponding point on y = 3f(2x) - 1', '(2, 2)', '(8, 2)'],
  ['f(x) = 5x - 1. Solve f(x) = 14', 'x = 3', 'x = 69'],
  ['If f(x) = kx^2 and f(2) = 12, find k', 'k = 3', 'k = 6'],
])('%s', (problem, right, wrong) => {
  expect(solve(problem, '').finalAnswer).toBe(right);
  expect([check(problem, '', right), check(problem, '', wrong)]).toEqual(['right', 'wrong']);
});

it('takes the call from a note', () => {
  expect(solve('f(x)=2x+3', 'find f(4)').steps.map(({ math }) => math)).toEqual([
    'f(4) = 2(4) + 3',
    'f(4) = 8 + 3',
    'f(4) = 11',
  ]);
});

it.each([
  'f(x) = 2x. Find g(3)',
  'f(x) = g(x) + 1, g(x) = f(x) - 1. Find f(1)',
  'f(x) = {1 if x ≤ 0; 2 if x ≥ 0}. Find f(0)',
])('declines %s', (problem) => {
  expect(solve(problem, '').status).not.toBe('solved');
});

it('works out a value of a function that models something, only where that is what is asked', () => {
  const scene =
    'A stone falls from a 90 m tower. The function h(t) = 90 - 5t^2 gives the height of the stone after t seconds.';
  expect(solve(`${scene} Find the height of the stone when t = 3.`, '').finalAnswer).toBe('45');
  const others = ['speed of the stone when t = 3', 'height lost when t = 3', 'height when t = 3 minutes'];
  expect(others.map((asked) => solve(`${scene} Find the ${asked}.`, '').status)).not.toContain('solved');
});
