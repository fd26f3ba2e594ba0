import { describe, expect, it } from 'vitest';
import { solve } from '../../src';

describe('notation that only looks like algebra', () => {
  it.each([
    ['3.14159...', '', 'dots'],
    ['1+...', '', 'dots'],
    ['f(x+1)=3', '', 'function'],
    ['dy/dx=2x', '', 'Derivatives'],
    ['d/dx(x^2)', '', 'Derivatives'],
    ['5cm+3m', '', 'Units'],
    ['$20+15%', '', 'percent is of'],
    ['10%3', '', 'remainder'],
    ['?+?=8', '', 'question mark'],
    ['3□+5=42', '', '□'],
    ['x+5=12 x=7', '', 'line of its own'],
    ['2x+3=11 (4)', '', 'label'],
    ['x^2=9', 'using the abacus', 'abacus'],
    ['sin(30°)', 'in radians', 'degrees'],
    ['Find the roots of 16', '', 'no letter'],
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
    ['Solve 2x+y=3=x-y', '', 'x = 2, y = -1'],
    ['Solve x+y=2x-y+1=2y+1', '', 'x = 3, y = 2'],
    ['x^2=4 if x is positive', '', 'x = 2'],
    ['x^2=3x', 'x is non-negative', 'x = 0 or x = 3'],
    ['x^2=4 where x>0', '', 'x = 2'],
    ['sqrt(x^2y^2)', 'x is positive', 'x|y|'],
    ['sqrt(x^2)', 'x < 0', '-x'],
    ['sqrt(x^2y^2)', 'x > 0, y > 0', 'xy'],
    ['2x+3=11\n2x=8\nx=4 ✓', '', 'x = 4'],
    ['x^2=4; x<0', '', 'x = -2'],
    ['y=2x+1', 'find the zeros', 'x = -1/2'],
    ['(2+3i)(1-i)', 'use complex numbers', '5 + i'],
    ['(2+3i)(1-i)', 'i is a variable', '-3i^2 + i + 2'],
    ['(2+3i)(1-i)', 'treat i as a letter', '-3i^2 + i + 2'],
    ['(2+3i)(1-i)', 'i is real', '-3i^2 + i + 2'],
    ['x^2+9=0', 'over the reals', 'No real solution'],
    ['2e+3e', 'e is a variable', '5e'],
    ['x^2+9=0', 'real solutions only', 'No real solution'],
    ['Solve x^3=8 over the reals', '', 'x = 2'],
    ['Find the real zeros of x^3+4x', '', 'x = 0'],
    ['sqrt(-9)', 'real numbers only', 'Not a real number'],
    ['In(1)+2', '', '2'],
    ['20 divided by 4+ 6 divided by 2', '', '8'],
    ['2x=4', 'i dont even get this stuff', 'x = 2'],
    ['2i+3=7', '', 'i = 2'],
    ['3 x -4 = 5', '', 'x = 3'],
    ['Find the missing number: 7 + ? = 12', '', 'x = 5'],
    ['8 × □ = 56', '', 'x = 7'],
    ['56 : 7 =', '', '8'],
    ['3:4 = x:12', '', 'x = 9'],
    ['20% of x = 15', '', 'x = 75'],
    ['x+5=12 x=', '', 'x = 7'],
    ['17÷5', '', '3.4'],
    ['100÷7', '', '100/7 ≈ 14.28571429'],
    ['f(x) = 2x + 1\nf(3) =', '', '7'],
    ['y=x^2+6x+5', 'factor', '(x + 1)(x + 5)'],
    ['2x^2+12x+5', 'complete the square', '2(x + 3)^2 - 13'],
    ['y=-x^2+3x+1', 'write in vertex form', 'y = -(x - 3/2)^2 + 13/4'],
    ['2x^2+3x-2', 'find the x-intercepts', '(-2, 0), (1/2, 0)'],
    ['x^2+6x', 'complete the square', 'Add: 9; Square: (x + 3)^2'],
    ['Which value of x makes 2x+3=7 true?', '', 'x = 2'],
  ])('reads %j (%s) as it is meant', (problem, note, finalAnswer) => {
    expect(solve(problem, note)).toMatchObject({ finalAnswer });
  });

  it.each(['1e5+1', '2 x (3+4)', '2x2-8=0', 'Solve 6x^2/3x = 4', '(4) (x + 1)'])(
    'offers the readings of %s',
    (problem) => {
      const { readings } = solve(problem, '');
      expect(readings).toHaveLength(2);
      expect(readings.map((reading) => solve(reading, '').status)).not.toContain('ambiguous');
    },
  );

  it('says what multiplying exponents assumes where one is a letter', () => {
    expect(solve('(x^2)^y', '').steps[0].explanation).toContain('assumes that x is positive');
  });
});
