import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { alternativesFor, check, figureFor, solve } from '../../src';

function table(rows) {
  it.each(rows)('%s', (problem, right, wrong) => {
    expect(solve(problem, '').finalAnswer).toBe(right);
    expect([check(problem, '', right), check(problem, '', wrong)]).toEqual(['right', 'wrong']);
  });
}

describe('domain and range', () =>
  table([
    ['Find the domain of f(x) = √(6 - 2x)', 'x ≤ 3', 'x < 3'],
    ['Find the domain of y = 1/(x^2 - 4) in interval notation', '(-∞, -2) ∪ (-2, 2) ∪ (2, ∞)', 'x ≠ 2'],
    ['f(x) = x^2 and g(x) = √(x - 1). Find the domain of f∘g', 'x ≥ 1', 'All real numbers'],
    ['Find the range of f(x) = (3x + 1)/(x - 2)', 'All real numbers, y ≠ 3', 'All real numbers'],
    ['Find the range of f(x) = √(16 - x^2)', '0 ≤ y ≤ 4', 'y ≥ 0'],
    ['Find the range of f(x) = 5 - 2^x', 'y < 5', 'f(x) ≤ 5'],
    ['Find the range of f(x) = x^2 - 2x, -1 ≤ x < 4', '-1 ≤ y < 8', '3 ≤ y < 8'],
    ['Find the range of f(x) = x + 4/x', 'y ≤ -4 or y ≥ 4', 'y ≥ 4'],
    ['Find the range of f(x) = {x if x < 0; x + 2 if x ≥ 0}', 'y < 0 or y ≥ 2', 'All real numbers'],
    ['Find the range of f(x) = x^2 with domain {-1, 1, 3}', '1, 9', '-1, 1, 9'],
    ['Which value of x must be excluded from the domain of f(x) = 5/(2x - 1)?', 'x = 1/2', 'x = 2'],
    ['f(x) = x^2 for x > 1, g(x) = x - 4 for x < 0. Find the range of f', 'y > 1', 'y ≥ 0'],
    ['Find the domain of the inverse of f(x) = √(x - 2)', 'x ≥ 0', 'x ≥ 2'],
    ['Find the domain of {(4, 1), (2, 7), (4, 0)}', '2, 4', '0, 1, 7'],
  ]));

describe('inverses', () =>
  table([
    ['Find the inverse of f(x) = 4x + 1', 'f⁻¹(x) = (x - 1)/4', '1/(4x + 1)'],
    ['Find the inverse of f(x) = 9 - x^2, x ≤ 0', 'f⁻¹(x) = -√(9 - x)', '√(9 - x)'],
    ['Find the inverse of f(x) = √(x - 5)', 'f⁻¹(x) = x^2 + 5, x ≥ 0', 'x^2 + 5, x ≥ 5'],
    ['f(x) = 5x - 3. Find f^-1(7)', '2', '32'],
    ['f(x) = 2x, g(x) = x - 3. Solve f^-1(x) = g(x)', 'x = 6', 'x = -3'],
    ['If f(2) = 9, find f^-1(9)', '2', '9'],
    ['Are f(x) = 2x + 6 and g(x) = x/2 - 3 inverses?', 'Yes', 'No'],
    ['Determine whether f(x) = x^2 and g(x) = √x are inverses', 'No', 'Yes'],
    ['Is f(x) = x^3 - x one-to-one?', 'No', 'Yes'],
    ['Is f(x) = 1/(x + 1) one-to-one?', 'Yes', 'No'],
  ]));

describe('the shape of a graph', () =>
  table([
    ['Is f(x) = x/(x^2 + 1) even, odd or neither?', 'Odd', 'Even'],
    ['Is f(x) = 2^x + 2^(-x) even or odd?', 'Even', 'Neither'],
    ['Is f(x) = x^3 + 1 even, odd or neither?', 'Neither', 'Odd'],
    ['Find the average rate of change of f(x) = x^3 on [1, 3]', '13', '26'],
    ['Find the vertical asymptotes of f(x) = (x - 1)/(x^2 - 1)', 'x = -1', 'x = -1, x = 1'],
    ['Find the holes of f(x) = (x - 1)/(x^2 - 1)', '(1, 1/2)', '(1, 0)'],
    ['Find the horizontal asymptote of f(x) = 6x^2/(3x^2 + 1)', 'y = 2', 'None'],
    ['Find the horizontal asymptote of f(x) = x^2/(x + 1)', 'None', 'y = 1'],
    ['Find the slant asymptote of f(x) = x^2/(x + 1)', 'y = x - 1', 'y = x'],
    ['Find the asymptote of y = ln(2 - x)', 'x = 2', 'y = 2'],
    ['Where is f(x) = 3 - |x + 1| decreasing?', '(-1, ∞)', '(3, ∞)'],
    ['Find the vertex of y = |2x - 6| - 1', '(3, -1)', '(6, -1)'],
    [
      'Describe the transformations of y = √(x + 2) - 5',
      'Shift left 2 units, then shift down 5 units',
      '2 units right and 5 units down',
    ],
    ['Shift f(x) = x^3 2 units right and 1 unit up', 'g(x) = (x - 2)^3 + 1', 'g(x) = (x + 2)^3 + 1'],
  ]));

describe('relations', () =>
  table([
    ['Is {(1, 4), (2, 4), (3, 0)} a function?', 'Yes', 'No'],
    ['Is {(1, 4), (2, 4), (3, 0)} one-to-one?', 'No', 'Yes'],
    ['Determine whether x = |y| + 1 is a function', 'No', 'Yes'],
    ['Is xy = 0 a function?', 'No', 'Yes'],
    ['Is x = 4 a function?', 'No', 'Yes'],
    ['Does xy = 6 define y as a function of x?', 'Yes', 'No'],
  ]));

it('takes "its domain" after an inverse to be that of the inverse', () => {
  expect(solve('Find the inverse of f(x) = 3^x and state its domain', '').finalAnswer).toContain(
    'Domain of f⁻¹: x > 0',
  );
});

it('does not pass the limit of an outer function on to the composition', () => {
  expect(solve('f(x) = x^2 for x > 1, g(x) = x - 4. Find the domain of f∘g', '').status).not.toBe('solved');
});

it('does not move a graph that is itself the result of the moves', () => {
  expect(
    solve('The graph of f is shifted 2 units up to give y = x^2. Find the equation of f', '').status,
  ).not.toBe('solved');
});

it('picks the option that a shift gives, whatever its function is called', () => {
  const stem = 'If f(x) = |x|, which function is the result of shifting f(x) 5 units right?';
  expect(
    solve(`${stem}\n(1) g(x) = |x + 5|\n(2) h(x) = |x| + 5\n(3) j(x) = |x - 5|\n(4) k(x) = |x| - 5`, '')
      .choice,
  ).toBe(3);
});

it('names two inputs where there is no inverse', () => {
  expect(solve('Find the inverse of f(x) = x^2 + 3', '').message).toContain('x = -1 and x = 1');
});

it('graphs a bare function with its features, and offers its other tasks', () => {
  const problem = 'f(x) = (x^2 - 1)/(x^2 - 3x + 2)';
  expect(solve(problem, '').finalAnswer).toContain(
    'Vertical asymptote: x = 2; Horizontal asymptote: y = 1; Hole: (1, -2)',
  );
  const { asymptotes, marks } = figureFor(problem, '');
  expect(asymptotes.map(({ label }) => label)).toEqual(['x = 2', 'y = 1']);
  expect(marks.filter(({ isOpen }) => isOpen).map(({ label }) => label)).toEqual(['(1, -2)']);
  expect(alternativesFor(problem, '').map(({ label }) => label)).toContain('Inverse');
});

it('follows any shift and stretch of a parent function, and passes no spoiled answer', () => {
  const size = fc.integer({ min: -5, max: 5 }).filter(Boolean);
  const parent = fc.constantFrom('(#)^2', '|#|', '√(#)', '1/(#)', '2^(#)');
  const property = fc.property(parent, size, size, size, (shape, a, h, k) => {
    const problem = `Find the range of f(x) = ${a}(${shape.replace('#', `x - (${h})`)}) + (${k})`;
    const [closed, open] = a > 0 ? '≥>' : '≤<';
    const sign = shape.startsWith('1/') ? '≠' : shape.startsWith('2^') ? open : closed;
    expect(solve(problem, '').finalAnswer).toMatch(new RegExp(`y ${sign} ${k}$`));
    const spoiled = [`y ${sign} ${k + 1}`, `y ${sign === closed ? open : closed} ${k}`, 'All real numbers'];
    expect(spoiled.map((text) => check(problem, '', text))).toEqual(['wrong', 'wrong', 'wrong']);
  });
  fc.assert(property, { seed: 17, numRuns: 25 });
});

it('inverts any ratio of two lines', () => {
  const size = fc.integer({ min: 1, max: 7 });
  const property = fc.property(size, size, size, size, (a, b, c, d) => {
    const problem = `Find the inverse of f(x) = (${a}x + ${b})/(${c}x - ${d})`;
    expect(solve(problem, '').status).toBe('solved');
    const written = [0, 1].map((slip) => `(${d}x + ${b + slip})/(${c}x - ${a})`);
    expect(written.map((text) => check(problem, '', text))).toEqual(['right', 'wrong']);
  });
  fc.assert(property, { seed: 17, numRuns: 15 });
});
