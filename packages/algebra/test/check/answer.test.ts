import { describe, expect, it } from 'vitest';
import { check } from '../../src';

/** Each row is a problem, its note, and answers separated by "¦": the right, the wrong, then those with no verdict. */
function table(rows) {
  const cases = rows.flatMap(([problem, note, ...groups]) =>
    groups.flatMap((answers, index) =>
      (answers ? answers.split(' ¦ ') : []).map((answer) => [
        problem,
        note,
        answer,
        ['right', 'wrong', 'unknown'][index],
      ]),
    ),
  );
  it.each(cases)('%s (%s): %s is %s', (problem, note, answer, verdict) => {
    expect(check(problem, note, answer)).toBe(verdict);
  });
}

describe('equations', () => {
  table([
    [
      '2x+3=11',
      '',
      'x = 4 ¦ 4 ¦ X = 4. ¦ {4} ¦ 4 = x ¦ The solution is x = 4 ¦ x = 8/2 = 4 ¦ x ∈ {4}',
      'x = 5 ¦ 2x = 8 ¦ y = 4 ¦ No solution ¦ All real numbers ¦ x = 4 or x = 5 ¦ x = 9/2 = 4 ¦ x ≥ 4',
      'x = 8/2 ¦ four',
    ],
    [
      'x(x-1)=1',
      '',
      'x = (1 ± √5)/2 ¦ x = (1 ± √5)/2 ≈ -0.618 or 1.618 ¦ x₁ = (1+√5)/2, x₂ = (1-√5)/2 ¦ x = 1/2 + √5/2 (≈ 1.62) and x = 1/2 - √5/2 (≈ -0.62)',
      'x = 1 or x = 2 ¦ x = (1+√5)/2 ¦ x ≈ 1.619 or x ≈ -0.618 ¦ x = (1 ± √5)/2 ≈ 1.7 or -0.6',
      'x ≈ 1.618, x ≈ -0.618',
    ],
    ['x-(-2/3)=0', '', 'x = -2/3 ¦ x = -0.666… ¦ x = −⅔', 'x = 2/3 ¦ x = -0.66 ¦ x = -1', 'x = -0.67'],
    ['sqrt(x)+sqrt(2x+1)=5', '', 'x = 4 ¦ x = 4 (x = 144 is extraneous)', 'x = 4 or x = 144 ¦ x = 144'],
    ['abs(x)+1=0', '', 'No solution ¦ DNE ¦ ∅ ¦ There are no real solutions.', 'x = ±1 ¦ x = -1'],
    ['abs(x)=x', '', 'x ≥ 0 ¦ [0, ∞)', 'x = 0 ¦ All real numbers'],
    ['abs(x-1)+abs(x-3)=2', '', '1 ≤ x ≤ 3', 'x = 1 or x = 3'],
    ['sqrt(x^2-2x+1)=1-x', '', 'x ≤ 1', 'x = 1'],
    [
      'x/x=1',
      '',
      'All real numbers, x ≠ 0 ¦ x ≠ 0 ¦ All real numbers except 0 ¦ all real numbers except x = 0',
      'All real numbers',
    ],
    [
      '2(x+1)=2x+2',
      '',
      'All real numbers ¦ Infinitely many solutions ¦ (-∞, ∞) ¦ x ∈ ℝ',
      'x = 0 ¦ No solution',
    ],
    ['x^2/(x-2)=4/(x-2)', '', 'x = -2 ¦ x = -2, x ≠ 2', 'x = ±2'],
    ['x^3=2', '', 'x = root(3,2) ¦ x = ∛2 ≈ 1.26 ¦ x = 2^(1/3)', 'x = ±root(3,2)'],
    ['x^5-x-1=0', '', '', 'x ≈ 1.1674 ¦ No solution'],
    ['x^2=2', 'to 2 decimal places', 'x = ±1.41 ¦ x = ±√2 ≈ ±1.41', 'x = ±1.42', 'x = ±1.4 ¦ x = ±√2'],
    ['4x=1', '', 'x = 0.25 ¦ x = 1/4 = 0.25 ¦ x = 1/4 ≈ 0.3', 'x = 0.3 ¦ x = 1/4 = 0.3', 'x ≈ 0.3'],
    [
      'x^2-5x+6=0',
      '',
      'x = 2, 3 ¦ 2 and 3, only ¦ x_1 = 2, x_2 = 3',
      'x = 2 or x = 3, x = 3 is extraneous ¦ x = 2 or x = 3 (rejected) ¦ x = 2 or 3, x ≠ 3',
      'x = 2 or x = 3 (double root) ¦ x = 2 or x = 3 or maybe more',
    ],
    ['x^2-2x-1=0', '', 'x=(2+-sqrt(8))/2'],
    [
      'x^3=1',
      '',
      'x = 1 ¦ x = 1; complex: x = (-1 ± i√3)/2',
      'x = 1; complex: x = (1 ± i√3)/2 ¦ x = 1; complex: x = (-1 + i√3)/2',
    ],
    ['(x-1)(x-1.000001)(x-2)(x^2-3)=0', '', '{1, 1.000001, 2, √3, -√3}', '{1, 2, √3, -√3}'],
    ['(x^2-2)^3=0', '', 'x = ±√2', 'x = √2'],
    ['sqrt(2)x^2=pi', '', 'x = ±sqrt(pi/sqrt(2))', 'x = ±sqrt(pi/2)'],
    ['x^(2/3)-x^(1/3)-6=0', '', 'x = 27 or x = -8', 'x = 27'],
    ['(x-1)^(2/3)=4', '', 'x = 9, -7', 'x = 9'],
    ['x^(-2)-x^(-1)-12=0', '', 'x = 1/4 or x = -1/3', 'x = 4 or x = -3'],
    ['root(5,x+1)=-2', '', 'x = -33', 'No solution'],
    ['sqrt(x+sqrt(x+11))=3', '', 'x = 5', 'x = 5 or x = 14'],
    ['root(3,x+1)=sqrt(x-3)', '', 'x = 7', 'x = 8'],
    ['e^(2x)-e^x-6=0', '', 'x = ln(3)', 'x = ln(3) or x = ln(-2) ¦ x = ln(2)'],
    ['4^x-6*2^x+8=0', '', 'x = 1 or x = 2', 'x = 1'],
    ['3^(2x+1)=7^(x-2)', '', 'x = (ln(3)+2ln(7))/(ln(7)-2ln(3))', 'x = ln(3)/ln(7)'],
    ['e^x+e^(-x)=2', '', 'x = 0', 'x = 1'],
    ['x*e^x=2e^x', '', 'x = 2', 'x = 2 or x = 0'],
    ['1000(1.03)^t=5000', '', 't = ln(5)/ln(1.03) ≈ 54.45', 't = 54'],
    ['log(x)^2=log(x^2)', '', 'x = 1 or x = 100', 'x = 100'],
    ['log(2,x^2)=4', '', 'x = ±4', 'x = 4'],
    ['log(2,log(3,x))=1', '', 'x = 9', 'x = 8'],
    ['log(2,x)+log(4,x)=3', '', 'x = 4', 'x = 2'],
    ['log(x,16)=2', '', 'x = 4', 'x = ±4'],
    ['ln(x^2)=2ln(x)', '', 'x > 0', 'x ≠ 0'],
    ['6^x=9*2^x', '', 'x = 2', 'x = 3'],
    ['2x+i=3', 'use complex numbers', 'x = (3 - i)/2', 'x = (3 + i)/2'],
    ['2^x=x^2', '', '', 'x = 3 ¦ x = 2 or x = 4'],
    ['sin(x)=0', '', '', '', 'x = 0'],
    ['x^2+4=0', 'allow complex solutions', 'x = ±2i ¦ x = 2i or x = -2i', 'x = 2i ¦ No solution ¦ x = ±2'],
    ['x^3=1', 'allow complex solutions', 'x = 1 or x = (-1 ± i√3)/2', 'x = 1'],
    ['x^2+4=0', '', 'No real solution ¦ No real solutions; x = ±2i ¦ x = ±2i', 'x = ±3i'],
    ['3+4=7', '', 'True', 'False'],
    ['x^2=4', 'find the vertex', '', '', 'x = ±2'],
    ['9^9^9x=1', '', '', '', 'x = 0'],
  ]);
});

describe('inequalities', () => {
  table([
    [
      '(x^2+4x-3)/x<2',
      '',
      'x < -3 or 0 < x < 1 ¦ (-∞, -3) ∪ (0, 1) ¦ x < -3, 0 < x < 1',
      'x < -3 ¦ -3 < x < 1 ¦ x < -3 or 0 ≤ x < 1',
    ],
    ['-2x>6', '', 'x < -3 ¦ -3 > x ¦ {x | x < -3} ¦ x < -3, (-inf, -3)', 'x > -3 ¦ x ≤ -3 ¦ x = -3 ¦ -x > 3'],
    ['(x-2)^2>0', '', 'x ≠ 2 ¦ x < 2 or x > 2', 'All real numbers'],
    ['(x-2)^2<=0', '', 'x = 2 ¦ {2}', 'No solution'],
    ['x^2<2', '', '-√2 < x < √2 ¦ x > -√2 and x < √2', 'x < √2 ¦ x > -√2 or x < √2'],
    ['sqrt(x-1)<2', '', '[1, 5)', 'x < 5'],
    ['2x-3y<6', 'solve for y', 'y > (2x-6)/3', 'y < (2x-6)/3'],
    ['ax<1', 'solve for x', '', 'x < 1/a'],
  ]);
});

describe('formulas', () => {
  table([
    [
      '3x+2y=11',
      'solve for y',
      'y = (11-3x)/2 ¦ y = -1.5x + 5.5',
      'y = (11+3x)/2 ¦ x = (11-2y)/3 ¦ 2y = 11-3x ¦ y = 4',
    ],
    ['x=y/(1-y)', 'solve for y', 'y = x/(1+x), x ≠ -1', 'y = x - xy'],
    ['A=pi*r^2', 'solve for r', 'r = ±sqrt(A/pi)', 'r = A/pi', 'r = sqrt(A/pi)'],
    ['a^2+b^2=c^2', 'solve for a, assume variables are positive', 'a = sqrt(c^2-b^2)', 'a = c - b'],
    ['T=2pi*sqrt(L/g)', 'solve for L', 'L = gT^2/(4pi^2)', 'L = gT^2/(2pi)'],
    ['A=(1/2)h(b_1+b_2)', 'solve for b₁', 'b_1 = 2A/h - b_2', 'b_1 = 2A/h + b_2'],
    ['d=rt', 'solve for t when d = 10 and r = 4', 't = 5/2', 't = 40'],
  ]);
});

describe('systems', () => {
  table([
    [
      'x+y=3; x-y=1',
      '',
      'x = 2, y = 1 ¦ (2, 1) ¦ y = 1 and x = 2 ¦ (x, y) = (2, 1) ¦ (y, x) = (1, 2) ¦ {(2, 1)}',
      '(1, 2) ¦ (y, x) = (2, 1) ¦ x = 2 ¦ No solution ¦ Infinitely many solutions ¦ x = 3 - y',
    ],
    [
      'x+y=3; 2x+2y=6',
      '',
      'Infinitely many solutions ¦ (t, 3 - t) ¦ Infinitely many solutions: y = 3 - x',
      '(2, 1) ¦ (t, 3 + t) ¦ No solution',
    ],
    ['x+y=3; x+y=4', '', 'No solution', '(0, 3)', 'No solution, except (0, 3)'],
    ['x+y+z=6; x-y=0; x+z=5', '', '(1, 1, 4)', '(1, 1, 5)'],
    ['y=x^2; y=x+2', '', '(2, 4) or (-1, 1) ¦ x = 2, y = 4; x = -1, y = 1', '(2, 4)'],
    ['x^2+y^2=25; x^2-y^2=7', '', '(4, ±3), (-4, ±3)', '(4, 3) or (-4, -3)'],
    ['y=sqrt(x); y=x-2', '', '(4, 2)', '(4, 2) or (1, -1)'],
    ['1/x+1/y=5; 1/x-1/y=1', '', 'x = 1/3, y = 1/2', 'x = 3, y = 2'],
  ]);
});

describe('expressions', () => {
  table([
    ['-5^(1/2)', '', '-√5 ¦ -√5 ≈ -2.236', '√5 ¦ Not a real number ¦ -√5 ≈ -2.3'],
    ['1/2+1/4', '', '3/4 ¦ 0.75 ¦ 6/8 = 3/4 ¦ ¾', '2/6 ¦ 6/8 ¦ 1/2+1/4 ¦ 2/4 + 1/4 ¦ 1'],
    ['0.5*0.5', '', '0.25 ¦ 1/4', '0.3'],
    ['1/0', '', 'Undefined', '0'],
    ['sqrt(-4)', '', 'Not a real number', '-2', '2i'],
    ['sqrt(-4)*sqrt(-9)', 'allow complex numbers', '-6', '6'],
    ['(2+i)/(1-i)', 'complex numbers', '1/2 + (3/2)i', '1/2 - (3/2)i'],
    ['2^5*2^9', 'simplify', '16384 ¦ 2^14', '2^45'],
    ['sin(30)+cos(pi)', '', '-1/2', '1/2'],
    ['3x+2x', 'simplify', '5x', '6x ¦ 5x^2 ¦ 5y ¦ 2x+3x'],
    ['2(x+3)+x', 'simplify', '3x+6', '3x+3', '2x+6+x'],
    ['(x+1)(x+2)', 'expand', 'x²+3x+2', '(x+2)(x+1) ¦ x(x+3)+2 ¦ x^2+2'],
    [
      '(x^2-4)/(x-2)',
      'simplify',
      'x+2 ¦ x + 2, x ≠ 2 ¦ x + 2 (x ≠ 2) ¦ x + 2 for x ≠ 2',
      'x-2 ¦ (x^2-4)/(x-2) ¦ x + 2, x ≠ -2 ¦ x + 2, x ≠ 2, 5',
    ],
    ['sqrt(x^2)', 'simplify', '|x|', 'x'],
    ['sqrt((x-500)^2)', 'simplify', '|x-500|', '500-x'],
    ['sqrt(x^2)', 'simplify, assume variables are positive', 'x', '-x'],
    ['sqrt(x^2y^4z^6)', 'simplify', 'y^2|xz^3|', '|x|y^2z^3 ¦ xy^2|z^3|'],
    ['sqrt(50)', 'simplify', '5√2', '√50 ¦ 2√5'],
    ['10^70+sqrt(2)', '', '', '', '10^70+sqrt(3)'],
    ['x^n*x^2', 'simplify', 'x^(n+2)', 'x^(2n)'],
    ['1/sqrt(2)', 'rationalize the denominator', '√2/2', '1/√2'],
    ['x^4-16', 'factor', '(x^2+4)(x-2)(x+2) ¦ -(2-x)(x+2)(x^2+4)', '(x^2+4)(x^2-4) ¦ x^4-16 ¦ Prime'],
    ['2x^2-8', 'factor', '2(x-2)(x+2)', '(2x-4)(x+2) ¦ 2(x^2-4)'],
    ['x^4+4', 'factor', '(x^2+2x+2)(x^2-2x+2)', 'Prime'],
    ['x^2+1', 'factor', 'Prime ¦ Cannot be factored ¦ x^2+1', '(x+1)^2'],
    ['2x^2+2', 'factor', '2(x^2+1)', 'Prime'],
    ['x^(3/2)-x^(1/2)', 'factor', 'x^(1/2)(x-1)', 'x^(3/2)-x^(1/2)'],
    ['12', 'factor', '2^2*3', '4*3 ¦ Prime'],
    [
      '(x^2+1)/(x+1)',
      'divide',
      'x-1+2/(x+1) ¦ x - 1 remainder 2 ¦ x - 1 R 2',
      'x-1 ¦ x - 1 remainder 3 ¦ (x^2+1)/(x+1)',
    ],
    ['x^2+1', 'at x = -3', '10', '-8 ¦ x^2+1 ¦ 9+1'],
    ['1/3', 'write as a percent', '33 1/3%', '1/3 ¦ 33.4% ¦ 0.33', '33.3%'],
    ['0.75', 'write as a fraction', '3/4', '75/100 ¦ 0.75'],
    ['7/2', 'as a mixed number', '3 1/2', '7/2'],
    ['(x+1)^9999', 'expand', '', '', 'x^9999+1'],
  ]);
});

it.each(['NS', 'N/A'])('does not take %s for a product of letters', (answer) => {
  expect(check('abs(x)+1=0', '', answer)).toBe('unknown');
});
