import { print } from '@algebra-photo-solver/notation';
import { describe, expect, it } from 'vitest';
import { alternativesFor, changedParts, solve, topicOf } from '../../src';
import { tree } from '../expressions/support';

describe('changedParts', () => {
  it.each([
    ['3+8*5', '3+40', ['40']],
    ['2(5+3)+1', '2(8)+1', ['8']],
    ['2x+3=11', '2x=8', ['8']],
    ['2x+3=11', '2x+3-3=11-3', ['-3', '-3']],
    ['x^2+3x+2x+1', 'x^2+5x+1', ['5x']],
    ['x-1=0 or 2x=4', 'x-1=0 or x=2', ['x', '2']],
    ['8+3(0)', '8+0', ['0']],
    ['x^2+3*2x', 'x^2+6x', ['6x']],
    ['root(3,27)m', '3m', ['3']],
    ['x+1', 'x+1', []],
    ['3+40', '43', []],
    ['2x=8; x=4', '2x=8', []],
    ['x=4', '2(4)+3=11', []],
    ['x<3', '(-∞, 3)', []],
    ['The sum of two numbers is 9.', 'n+1=9', []],
  ])('from %s to %s', (before, after, parts) => {
    expect([...changedParts(before, tree(after))].map(print)).toEqual(parts);
  });
});

describe('alternativesFor', () => {
  it.each([
    ['x^2-5x+6=0', '', ['Quadratic formula', 'Complete the square']],
    ['3/4+1/2', '', ['As a decimal', 'As a mixed number']],
    ['x^2-9', 'simplify', ['Factor']],
    ['(x^3-2x^2+4)/(x-3)', '', ['Synthetic division']],
    ['(x^3+4)÷(x-3)', '', ['Synthetic division']],
    ['(x^3+4)÷(x-3)', 'use synthetic division', ['Long division']],
    ['84', 'factor', []],
    ['x+y=7; x-y=1', '', ['By substitution', 'By graphing']],
    ['sqrt(49x^2)', '', ['Positive variables']],
    ['sqrt(-4)', '', []],
    ['2x+3=11', '', []],
    ['(1+2', '', []],
  ])('%s (%s)', (problem, note, labels) => {
    expect(alternativesFor(problem, note).map(({ label }) => label)).toEqual(labels);
  });

  it('keeps the values that the student gave', () => {
    const answers = alternativesFor('x^2+2x', 'at x=1/2').map(
      ({ note }) => solve('x^2+2x', note).finalAnswer,
    );
    expect(answers).toEqual(['1.25', '1 1/4']);
  });
});

it('names the topic, or none for what it cannot solve', () => {
  expect(['x^2-9', '1/x+1/y', '2+3*4', '(1+'].map((problem) => topicOf(problem, ''))).toEqual([
    'Factoring',
    'Rational expressions',
    'Order of operations',
    null,
  ]);
});

describe('a numeric answer', () => {
  it.each([
    ['3x = -2', '-2/3', -2 / 3],
    ['sqrt(8)', '2√2', 2 * Math.SQRT2],
    ['sin(17)', '0.2923717047', 0.2923717047],
    ['Write 0.18 as a percent', '18%', 0.18],
  ])('%s', (problem, exactValue, value) => {
    expect(solve(problem, '')).toMatchObject({ exactValue, numericValue: expect.closeTo(value, 12) });
  });

  it.each(['x^2 = 4', 'x - 1 > 2', '2x^2/x', '2i + 3i', 'Factor x^2 + 1', 'x = x + 1'])(
    '%s has none',
    (problem) => {
      const { status, exactValue, numericValue } = solve(problem, '');
      expect([status, exactValue, numericValue]).toEqual(['solved', undefined, null]);
    },
  );
});

it('keeps the rounding that was asked for when the method is switched', () => {
  const [{ note }] = alternativesFor('x^2 + 2x - 1 = 0', 'to 2 decimal places');
  expect(solve('x^2 + 2x - 1 = 0', note).finalAnswer).toContain('≈ 0.41');
});

it.each([
  ['x^2-x-12=0', 'x is negative', 'x = -3'],
  ['x^2-4x=1', 'x > 0, to 1 decimal place', 'x = 2 + √5 ≈ 4.2'],
])('keeps the conditions of %s (%s) when the method is switched', (problem, note, answer) => {
  const answers = alternativesFor(problem, note).map((chip) => solve(problem, chip.note).finalAnswer);
  expect(new Set(answers)).toEqual(new Set([answer]));
});
