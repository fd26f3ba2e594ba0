import { describe, expect, it } from 'vitest';
import { solve } from '../../src';
import { methodsFor, unknownsFor } from '../../src/toolkit';
import { tree } from '../expressions/support';
import { answerTo, read, solved } from './support';

const COMPLEX = 'allow complex solutions';
const table = (rows) =>
  it.each(rows)('%s gives %s', (problem, answer, note = '') =>
    expect(answerTo(problem, typeof note === 'string' ? note : '')).toBe(answer),
  );

describe('faults of other solvers', () =>
  table([
    ['x(x-1)=1', 'x = (1 - √5)/2 or x = (1 + √5)/2'],
    ['x-(-2/3)=0', 'x = -2/3'],
    ['sqrt(x)+sqrt(2x+1)=5', 'x = 4'],
    ['abs(x)+1=0', 'No solution'],
    ['(x^2+4x-3)/x<2', 'x < -3 or 0 < x < 1'],
    ['x=-5^(1/2)', 'x = -√5'],
  ]));

describe('linear', () =>
  table([
    ['7-(2x+1)/3=x', 'x = 4'],
    ['2[3-4(x-1)]=5(2-x)', 'x = 4/3'],
    ['0.2(n+3)=0.7n+0.4', 'n = 0.4'],
    ['0.3x=1', 'x = 10/3'],
    ['2 1/2 x=10', 'x = 4'],
    ['30%x=12', 'x = 40'],
    ['x÷4=3', 'x = 12'],
    ['3(x+2)=3x+6', 'All real numbers'],
    ['0x=5', 'No solution'],
    ['(x+1)^2=x^2+5', 'x = 2'],
    ['sqrt(2)x=4', 'x = 2√2'],
    ['2pi r=10', 'r = 5/π'],
    ['2x+3y=12', 'y = 2', 'when x = 3'],
  ]));

describe('formulas', () =>
  table([
    ['A=P+Prt', 'P = A/(rt + 1)', 'solve for P'],
    ['ax+b=cx+d', 'x = (d - b)/(a - c)', 'solve for x'],
    ['1/f=1/p+1/q', 'f = pq/(p + q)', 'solve for f'],
    ['k=(h+1)/(g-5)', 'g = (h + 5k + 1)/k', 'solve for g'],
    ['4x-3y=12', 'y = (4x - 12)/3', 'solve for y'],
    ['E=mc^2', 'c = √(E/m) or c = -√(E/m)', 'solve for c'],
    ['A=Pe^(rt)', 't = ln(A/P)/r', 'solve for t'],
  ]));

describe('quadratic and polynomial', () =>
  table([
    ['4(y-1)^2=48', 'y = 1 - 2√3 or y = 1 + 2√3'],
    ['4x^2-20x=-25', 'x = 5/2'],
    ['x^2+x+1=0', 'No real solution; complex: x = (-1 + i√3)/2 or x = (-1 - i√3)/2'],
    ['x^2+2x+5=0', 'x = -1 + 2i or x = -1 - 2i', COMPLEX],
    ['(x+2)^2=-17', 'x = -2 + i√17 or x = -2 - i√17', COMPLEX],
    ['x^2+sqrt(2)x-4=0', 'x = -2√2 or x = √2'],
    ['x^3=8', 'x = 2; complex: x = -1 + i√3 or x = -1 - i√3'],
    ['x^3=8', 'x = 2 or x = -1 + i√3 or x = -1 - i√3', COMPLEX],
    ['x^4+4=0', 'x = -1 + i or x = -1 - i or x = 1 + i or x = 1 - i', COMPLEX],
    ['x^4+2x^2-1=0', 'x = -√(-1 + √2) or x = √(-1 + √2) or x = i√(1 + √2) or x = -i√(1 + √2)', COMPLEX],
    ['x^3-7x+6=0', 'x = -3 or x = 1 or x = 2'],
    ['x^4-4x^2+1=0', 'x = -√(2 + √3) or x = -√(2 - √3) or x = √(2 - √3) or x = √(2 + √3)'],
    ['(x^2-2x)^2-11(x^2-2x)+24=0', 'x = -2 or x = -1 or x = 3 or x = 4'],
  ]));

describe('rational', () =>
  table([
    ['x/(x-3)=3/(x-3)', 'No solution'],
    ['(x^2-1)/(x+1)=0', 'x = 1'],
    ['(x^2-4)/(x-2)=x+2', 'All real numbers, x ≠ 2'],
    ['1/(2-x)+3/(x-2)=1', 'x = 4'],
    ['(1+1/x)/(1-1/x)=3', 'x = 2'],
    ['x^(-2)-x^(-1)-12=0', 'x = -1/3 or x = 1/4'],
  ]));

describe('radical', () =>
  table([
    ['sqrt(x+1)=x', 'x = (1 + √5)/2'],
    ['sqrt(x+2)=sqrt(2x+5)', 'No solution'],
    ['(x-3)sqrt(x-5)=0', 'x = 5'],
    ['sqrt(x)=root(3,x)', 'x = 0 or x = 1'],
    ['sqrt(x^2)=x', 'x ≥ 0'],
    ['(x+1)^(2/3)=4', 'x = -9 or x = 7'],
    ['x^(-3/2)=1/8', 'x = 4'],
    ['x+sqrt(x)-20=0', 'x = 16'],
  ]));

describe('absolute value', () =>
  table([
    ['abs(x-3)=2x', 'x = 1'],
    ['abs(x+1)=abs(x-3)', 'x = 1'],
    ['abs(abs(x)-2)=1', 'x = -3 or x = -1 or x = 1 or x = 3'],
    ['abs(x-1)+abs(x+2)=5', 'x = -3 or x = 2'],
    ['abs(x-1)+abs(x+2)=3', '-2 ≤ x ≤ 1'],
    ['abs(x)=-x', 'x ≤ 0'],
  ]));

describe('exponential and logarithmic', () =>
  table([
    ['27^(x-1)=9^x', 'x = 3'],
    ['(2/3)^x=9/4', 'x = -2'],
    ['2^x=0', 'No solution'],
    ['6^x=9*2^x', 'x = 2'],
    ['2^(x+1)+2^x=12', 'x = 2'],
    ['e^x-e^(-x)=1', 'x = ln((1 + √5)/2)'],
    ['x^2e^x-4e^x=0', 'x = -2 or x = 2'],
    ['1.05^t=2', 't = ln(2)/ln(1.05)'],
    ['log(x,x+6)=2', 'x = 3'],
    ['ln(x)-ln(x)+x=-1', 'No solution'],
    ['ln(x)=25', 'x = e^25'],
    ['log(x)=1-log(x-3)', 'x = 5'],
    ['log(2,x)+log(4,x)=3', 'x = 4'],
    ['log(x)^2=log(x^2)', 'x = 1 or x = 100'],
    ['log(x)+log(x)=log(x^2)', 'x > 0'],
    ['2ln(x)=-1', 'x = e^(-1/2)'],
  ]));

describe('no unknown', () =>
  table([
    ['2+3=5', 'True'],
    ['1/2<1/3', 'False'],
    ['sqrt(2)>1.4', 'True'],
  ]));

it('puts the decimal beside an irrational root only', () => {
  expect(solved('x(x^2-2)=0').finalAnswer).toBe('x = -√2 ≈ -1.414213562 or x = 0 or x = √2 ≈ 1.414213562');
});

it.each([
  ['x^x=4', 'unsupported'],
  ['x/0=1', 'unsupported'],
  ['(x+1)^9999=1', 'limit'],
  ['9^9^9x=1', 'limit'],
  ['x^1000=2', 'limit'],
  ['x^(1/1000)=2', 'limit'],
  ['sqrt(x)+sqrt(x+1)+sqrt(x+2)+sqrt(x+3)=10', 'limit'],
])('declines %s as %s, and never calls it unsolvable', (problem, reason) => {
  expect(solve(problem, '')).toMatchObject({ status: 'declined', reason });
});

it.each([
  ['x^5*x^7=x^m', 'find m', 'm = 12'],
  ['(y^3)^n/y^2=y^10', 'find n', 'n = 4'],
  ['y+3x=12+y', '', 'x = 4'],
  ['x^2=9, x<0', '', 'x = -3'],
  ['x^2=9 and x>5', '', 'No solution'],
  ['x+1=0 or 2x=6', '', 'x = -1 or x = 3'],
  ['2x^2-x+1/8=0', 'solve by factoring', 'x = 1/4'],
  ['x^4=5', '', 'x = -root(4, 5) or x = root(4, 5); complex: x = i root(4, 5) or x = -i root(4, 5)'],
  ['x^5=32', '', 'x = 2'],
  ['sin(4)x>1', 'in radians', 'x < 1/sin(4)'],
  ['sin(4)x>1', '', 'x > 1/sin(4)'],
])('%s (%s) gives %s', (problem, note, answer) => expect(answerTo(problem, note)).toBe(answer));

describe('choices', () => {
  it.each([
    ['x^2-5x+6=0', ['factoring', 'quadratic-formula', 'completing-the-square']],
    ['x^2+x-1=0', ['quadratic-formula', 'completing-the-square']],
    ['x^2=9', ['square-roots', 'factoring', 'quadratic-formula']],
    ['y=2x; x+y=3', ['substitution', 'elimination', 'graphing']],
    ['x-y=1; x+y=3', ['elimination', 'substitution', 'graphing']],
    ['2x+3=11', []],
  ])('%s can be solved by %j, the usual way first', (problem, methods) => {
    expect(methodsFor(...read(problem))).toEqual(methods);
  });

  it.each([
    ['2x+3y=6', ['y', 'x']],
    ['y=2x+1', ['x']],
  ])('%s is solved for %j', (problem, letters) => expect(unknownsFor(tree(problem))).toEqual(letters));
});

it.each([
  ['x^3-2x-5=0', 'x ≈ 2.0946'],
  ['2^x=x+3', 'x ≈ -2.8625 or x ≈ 2.4449'],
  ['sin(x)=x/2', 'x ≈ -1.8955 or x = 0 or x ≈ 1.8955'],
])('approximates %s, which has no exact method', (problem, finalAnswer) => {
  expect(solve(problem, '')).toMatchObject({ finalAnswer });
});
