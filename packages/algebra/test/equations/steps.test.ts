import { expect, it } from 'vitest';
import { CHECKING } from '../../src/solving/sentences/checking';
import { linesOf, solved, wordsOf } from './support';

it('solves 2x + 3 = 11 in three steps that use its numbers', () => {
  expect(solved('2x+3=11').steps).toMatchObject([
    { math: '2x = 8', explanation: 'Subtract 3 from both sides to get the x term alone.' },
    { math: 'x = 4', explanation: 'Divide both sides by 2 to get x alone.' },
    {
      math: '2(4) + 3 = 11',
      explanation: 'Check: put x = 4 back into the original equation. Both sides equal 11.',
    },
  ]);
});

it.each([
  ['by factoring', ['x^2 + 2x - 8 = 0', '(x - 2)(x + 4) = 0', 'x - 2 = 0 or x + 4 = 0', 'x = 2 or x = -4']],
  [
    'by completing the square',
    ['x^2 + 2x + 1 = 8 + 1', '(x + 1)^2 = 9', 'x + 1 = ±√9', 'x + 1 = 3 or x + 1 = -3', 'x = 2 or x = -4'],
  ],
  [
    'use the quadratic formula',
    [
      'x^2 + 2x - 8 = 0',
      'x = (-2 ± √(2^2 - 4(1)(-8)))/(2(1))',
      'x = (-2 ± √36)/2',
      'x = (-2 ± 6)/2',
      'x = 2 or x = -4',
    ],
  ],
])('solves x^2 + 2x = 8 %s', (note, lines) => {
  expect(linesOf('x^2+2x=8', note)).toEqual([...lines, '2^2 + 2(2) = 8; (-4)^2 + 2(-4) = 8']);
});

it.each([
  ['x^2+x-1=0', 'by factoring', 'factoring cannot solve this'],
  ['a^2+a-1=0', '', 'with A = 1, B = 1 and C = -1'],
  ['x/(x-3)=3/(x-3)', '', 'no value at x = 3, because no number can be divided by zero'],
  ['sqrt(x+2)=x', '', 'The left side is 1 but the right side is -1'],
  ['log(x)+log(x-3)=1', '', 'no value at x = -2, because only positive numbers have logarithms'],
  ['ax=b', 'solve for x', 'Divide both sides by a, which must not be 0'],
  ['2a+1=5', '', 'to get the variable a alone'],
  ['1/a+1/b=c', 'solve for a', 'Changing every sign'],
  ['2x+3y=6', 'solve', 'solve for y in terms of the rest'],
])('%s (%s) says "%s"', (problem, note, words) => expect(wordsOf(problem, note)).toContain(words));

it('checks a long irrational root with decimals', () => {
  expect(linesOf('x^2=x+1').at(-1)).toBe('1.61803^2 ≈ 1.61803 + 1; (-0.618034)^2 ≈ -0.618034 + 1');
});

it('shows every term multiplied before it clears the fractions', () => {
  expect(linesOf('x/3+1/2=2').slice(0, 2)).toEqual(['6(x/3) + 6(1/2) = 6(2)', '2x + 3 = 12']);
});

it('names the excluded values before clearing denominators', () => {
  expect(linesOf('1/x+1/(x-2)=1')[0]).toBe('x ≠ 0, x ≠ 2');
});

it('warns of false solutions once, and only where there may be some', () => {
  expect(wordsOf('sqrt(x)+sqrt(2x+1)=5').split(CHECKING.mayAddRoots.says)).toHaveLength(2);
  expect(wordsOf('sqrt(x+1)=3')).not.toContain(CHECKING.mayAddRoots.says);
});

it('goes on with the other cases beside one that is always true', () => {
  expect(linesOf('abs(x-3)=x-3')).not.toContain('All real numbers');
});
