import { expect, it } from 'vitest';
import { answerTo, linesOf, wordsOf } from '../equations/support';

it.each([
  ['3-x>5', 'x < -2'],
  ['5>x', 'x < 5'],
  ['x+7<x+2', 'No solution'],
  ['x+1≠3', 'All real numbers, x ≠ 2'],
  ['4<2-x<=6', '-4 ≤ x < -2'],
  ['5<x<1', 'No solution'],
  ['3x+1>2x-5>x-7', 'x > -2'],
  ['x>=2 and x<=2', 'x = 2'],
  ['x<2 or x>2', 'All real numbers, x ≠ 2'],
  ['x<=2 or x>2', 'All real numbers'],
  ['x<-1 or x<3', 'x < 3'],
  ['abs(x)<0', 'No solution'],
  ['abs(x-1)<=0', 'x = 1'],
  ['abs(x-1)>0', 'All real numbers, x ≠ 1'],
  ['abs(x)>=0', 'All real numbers'],
  ['-2abs(k-4)<=-6', 'k ≤ 1 or k ≥ 7'],
  ['1<abs(x-2)<3', '-1 < x < 1 or 3 < x < 5'],
  ['abs(x-1)<abs(x+3)', 'x > -1'],
  ['abs(1/x)>=0', 'All real numbers, x ≠ 0'],
  ['x^2>0', 'All real numbers, x ≠ 0'],
  ['x^2-6x+9<=0', 'x = 3'],
  ['x^2>2', 'x < -√2 or x > √2'],
  ['x^2+x+1<0', 'No solution'],
  ['(x-1)^2(x+2)>0', '-2 < x < 1 or x > 1'],
  ['(x+4)/(x-2)<=0', '-4 ≤ x < 2'],
  ['(x^2-4)/(x-2)>0', '-2 < x < 2 or x > 2'],
  ['x+sqrt(x)-sqrt(x)>-1', 'x ≥ 0'],
  ['x+1/x>1/x-1', '-1 < x < 0 or x > 0'],
  ['1/x<1', 'x < 0 or x > 1'],
  ['sqrt(x+2)>x', '-2 ≤ x < 2'],
  ['(1/2)^x>=4', 'x ≤ -2'],
  ['log(2,x)<3', '0 < x < 8'],
])('%s gives %s', (problem, answer) => expect(answerTo(problem)).toBe(answer));

it('says why the sign is reversed, and ends in interval notation', () => {
  expect(linesOf('1-2x>=7')).toEqual(['-2x ≥ 6', 'x ≤ -3', '(-∞, -3]']);
  expect(wordsOf('1-2x>=7')).toContain('The number is negative, so reverse the inequality sign');
});

it('charts the signs between the boundary points', () => {
  expect(linesOf('(x-1)(x+2)>0')).toEqual([
    'x = -2 or x = 1',
    '(x - 1)(x + 2) > 0',
    'x < -2 or x > 1',
    '(-∞, -2) ∪ (1, ∞)',
  ]);
});

it('does not say "No solution" on the way to "All real numbers"', () => {
  expect(linesOf('x^2+x+1>0').join()).not.toMatch(/No /);
});
