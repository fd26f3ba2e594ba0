import fc from 'fast-check';
import { expect, it } from 'vitest';
import { check, figureFor, solve } from '../../src';

it.each([
  ['x^3 = 5x + 1', 'x ≈ -2.1284 or x ≈ -0.2016 or x ≈ 2.3301', 'x ≈ 2.3301'],
  ['2^x = x + 3', 'x ≈ -2.8625 or x ≈ 2.4449', 'x ≈ -2.8625 or x ≈ 2.4448'],
  ['2^x = x^2', 'x ≈ -0.7667 or x = 2 or x = 4', 'x = 2 or x = 4'],
  ['1.01^x = x^10', 'x ≈ -0.9990 or x ≈ 1.0010 or x ≈ 9169.1413', 'x ≈ -0.9990 or x ≈ 1.0010'],
  ['e^x = x', 'No real solution', 'x = 1'],
  ['cos(x) = x', 'x ≈ 0.7391', 'x ≈ 0.9998'],
  ['log(x) = 1/x', 'x ≈ 2.5062', 'No solution'],
  ['(x^3 + x - 1)^2 = 0', 'x ≈ 0.6823', 'x ≈ 0.6824'],
  ['x^3 = 5x + 1, x > 0', 'x ≈ 2.3301', 'x ≈ -2.1284'],
  ['Solve x^3 + x = 10.1 to 1 decimal place', 'x ≈ 2.0', 'x ≈ 2.1'],
  ['Solve x + 2^x = 100000 to the nearest ten', 'x ≈ 20', 'x ≈ 10'],
  ['f(x) = 4/(x - 1) and g(x) = 1.5^x. Solve f(x) = g(x) to the nearest tenth', 'x ≈ 2.5', 'x ≈ 1.0'],
])('%s', (problem, right, wrong) => {
  expect(solve(problem, '').finalAnswer).toBe(right);
  expect([check(problem, '', right), check(problem, '', wrong)]).toEqual(['right', 'wrong']);
});

it('calls decimals approximate, and marks them on the graph', () => {
  expect(solve('2^x = x + 3', '').steps.at(-1).explanation).toContain('approximate');
  expect(figureFor('2^x = x + 3', '').marks.map(({ label }) => label)).toEqual(['x ≈ -2.86', 'x ≈ 2.44']);
});

it.each([
  ['e^x = x + 1', 'the graphs only touch'],
  ['x^x = 5', 'a negative base has scattered values'],
  ['x sin(x) = 1', 'the solutions never end'],
])('declines %s, since %s', (problem) => {
  expect(solve(problem, '').status).toBe('declined');
});

it('finds each crossing that a fine scan sees, and no other', () => {
  const [base, size] = [fc.integer({ min: 2, max: 5 }), fc.integer({ min: -6, max: 6 })];
  const property = fc.property(base, size.filter(Boolean), size, (b, m, c) => {
    const gap = (x) => b ** x - m * x ** 2 - c - 0.5;
    const crossings = Array.from({ length: 4000 }, (_, at) => at / 100 - 20.003).filter(
      (x) => gap(x) * gap(x + 0.01) < 0,
    );
    const { finalAnswer } = solve(`${b}^x = ${m}x^2 + (${c + 0.5})`, '');
    const roots = (finalAnswer.match(/-?[\d.]+/g) ?? []).map(Number);
    expect(roots).toEqual(crossings.map((x) => expect.closeTo(x, 1)));
  });
  fc.assert(property, { seed: 17, numRuns: 30 });
});

it('shows a solution by a change of sign, but not across a break', () => {
  expect(solve('Show that x^3 + x = 7 has a solution between 1 and 2', '').finalAnswer).toBe('Yes');
  expect(solve('Show that 1/(2x - 3) = x - 1.5 has a solution between 1 and 2', '').status).not.toBe(
    'solved',
  );
});
