import { expect, it } from 'vitest';
import { check, solve } from '../../src';

it.each([
  ['If 3x + 2 = 11, what is 2x + 1?', '7', '3'],
  ['If 20 - x = 15, what is 3x?', '15', '5'],
  ['If x + 1/x = 5, find x^2 + 1/x^2', '23', '25'],
  ['If x - 1/x = 3, find the value of x^3 - 1/x^3', '36', '27'],
  ['Given a + b = 7 and ab = 12, find a^3 + b^3', '91', '343'],
  ['If a + b + c = 9 and ab + bc + ca = 26, find a^2 + b^2 + c^2', '29', '81'],
  ['If 2x + 3y = 7, what is 4x + 6y?', '14', '7'],
  ['a + b = 10\na - b = 2\na × b = ?', '24', '20'],
  ['If x = a + 1 and y = a - 1, find xy', 'a^2 - 1', 'a^2 + 1'],
  ['Find y if x + y = 3 and x - y = 1', 'y = 1', 'y = 2'],
  ['If x^2 = 9 and x < 0, find 2x', '-6', '6'],
])('%j', (problem, right, wrong) => {
  expect(solve(problem, '').finalAnswer).toBe(right);
  expect([check(problem, '', right), check(problem, '', wrong)]).toEqual(['right', 'wrong']);
});

it('uses the identity, as the book does', () => {
  const { steps } = solve('If x + 1/x = 5, find x^2 + 1/x^2', '');
  expect(steps.map(({ math }) => math)).toEqual(['x^2 + 1/x^2 = (x + 1/x)^2 - 2', '5^2 - 2', '25 - 2', '23']);
});

it.each(['If x + y = 3, find x - y', 'If x + 1 = x, find 2x'])('declines %s', (problem) => {
  expect(solve(problem, '').status).not.toBe('solved');
});
