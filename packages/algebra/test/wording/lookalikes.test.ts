import { describe, expect, it } from 'vitest';
import { solve } from '../../src';

describe('notation that only looks like algebra', () => {
  it.each([
    ['0.333...', '', 'write 1/3'],
    ['2.1666…', '', 'write 13/6'],
    ['x + 0.0909... = 1', '', 'write 1/11'],
    ['2x', 'x = 0.333...', 'write 1/3'],
    ['3.14159...', '', 'dots'],
    ['1+2+3...', '', 'dots'],
    ['1e5+1', '', '1 × 10^5'],
    ['1.5e-9x=3', '', '1.5e - 9'],
    ['f(x+1)=3', '', 'function'],
    ['P(x)=x^2-4', '', 'function'],
    ['f(x)=2x+3', 'find g(4)', 'function'],
    ['2x+3', 'find f(4)', 'function'],
    ['dy/dx=2x', '', 'Derivatives'],
    ['d/dx(x^2)', '', 'Derivatives'],
    ['lg(100)', '', 'log'],
    ['5cm+3m', '', 'Units'],
    ['$20+15%', '', 'percent is of'],
    ['sqrt(x^2y^2)', 'x is positive', 'all the variables'],
    ['10%3', '', 'remainder'],
    ['?+3=7', '', 'question mark'],
    ['2x+3=11 (4)', '', 'label'],
    ['sin(30°)', 'in radians', 'degrees'],
    ['Find the roots of 16', '', 'no letter'],
    ['12', 'find the factors', 'no letter'],
    ['x^2+y^2=25; y=x+1', 'assume variables are positive', 'positive'],
  ])('declines %s (%s), naming the cause', (problem, note, cause) => {
    expect(solve(problem, note)).toMatchObject({
      status: 'declined',
      message: expect.stringContaining(cause),
    });
  });

  it.each([
    ['x(x)+x(3)', 'simplify', 'x^2 + 3x'],
    ['A=h(b+c)', 'solve for h', 'h = A/(b + c)'],
    ['(6c+12d)/(dc)', 'at c = 1, d = 2', '15'],
    ['5km+10kn', '', '5k(m + 2n)'],
    ['2e - 3e', '', '-e ≈ -2.718281828'],
    ['3 + 4 = ...', '', '7'],
    ['x+y=3 (1)\nx-y=1 (2)', '', 'x = 2, y = 1'],
    ['x^2=4 if x is positive', '', 'x = 2'],
    ['x^2=3x', 'x is non-negative', 'x = 0 or x = 3'],
    ['x^2=4 where x>0', '', 'x = 2'],
    ['sqrt(x^2y^2)', 'x > 0, y > 0', 'xy'],
    ['2x+3=11\n2x=8\nx=4 ✓', '', 'x = 4'],
    ['x^2=4; x<0', '', 'x = -2'],
    ['y=2x+1', 'find the zeros', 'x = -1/2'],
    ['(2+3i)(1-i)', 'use complex numbers', '5 + i'],
    ['2i+3=7', '', 'i = 2'],
  ])('reads %j (%s) as it is meant', (problem, note, finalAnswer) => {
    expect(solve(problem, note)).toMatchObject({ finalAnswer });
  });

  it('says what multiplying exponents assumes where one is a letter', () => {
    expect(solve('(x^2)^y', '').steps[0].explanation).toContain('assumes that x is positive');
  });
});
