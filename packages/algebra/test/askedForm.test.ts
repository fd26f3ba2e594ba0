import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { check, solve } from '../src';

describe('the form that is asked for', () => {
  it.each([
    ['x^2=2', 'round to the nearest hundredth', 'x = -√2 ≈ -1.41 or x = √2 ≈ 1.41'],
    ['Solve 2^x=10, correct to 3 significant figures', '', 'x = ln(10)/ln(2) ≈ 3.32'],
    ['8x=-1', '2 d.p.', 'x = -1/8 ≈ -0.13'],
    ['2x=8', 'round to two decimal places', 'x = 4'],
    ['x^2=-1', 'round to 2 decimal places', 'No real solution; complex: x = i or x = -i'],
    ['63949', 'round to the nearest hundred', '63949 ≈ 63900'],
    ['63949', '2 significant figures', '63949 ≈ 64000'],
    ['11/63', 'write as a percent', '11/63 ≈ 17.46%'],
    ['x+y=1; 2x-y=0', 'nearest tenth', 'x = 1/3 ≈ 0.3, y = 2/3 ≈ 0.7'],
    ['Round 2.675 to the nearest hundredth', '', '2.675 ≈ 2.68'],
    ['Round 18.5 to the nearest whole number', '', '18.5 ≈ 19'],
    ['0.9996', '3 sf', '0.9996 ≈ 1.00'],
    ['2/3', 'to the nearest tenth of a percent', '66 2/3% ≈ 66.7%'],
    ['4x=3', 'as a decimal', 'x = 3/4 = 0.75'],
    ['3x=1', 'give a decimal answer', 'x = 1/3 ≈ 0.3333333333'],
    ['f(x)=2x+3', 'find f(4)', '11'],
    ['If g(t)=t^2-1, find g(-3).', '', '8'],
    ['f(x)=x^2-4', 'find the zeros', 'x = -2 or x = 2'],
    ['0.00045', 'write in scientific notation', '4.5 × 10^(-4)'],
    ['Write -37,000 in scientific notation', '', '-3.7 × 10^4'],
    ['(7*10^5)/(3*10^-2)', 'in scientific notation', '7/3 × 10^7 ≈ 2.333 × 10^7'],
    ['(4*10^3)^-2', 'in scientific notation', '6.25 × 10^(-8)'],
    ['8.1*10^20+9.5*10^20', 'in scientific notation', '1.76 × 10^21'],
    ['(sqrt(t)-5)/(t-25)', 'rationalize the numerator', '1/(√t + 5), t ≠ 25'],
    ['(sqrt(11)+3)/4', 'rationalize the numerator', '1/(2(√11 - 3)) ≈ 1.579156198'],
    ['3(1-x)<9', 'solve, graph each solution, and give interval notation', '(-2, ∞)'],
    ['Graph -1<=t<6', 'give interval notation', '[-1, 6)'],
    ['x^2+12=0', 'solve over the complex numbers', 'x = 2i√3 or x = -2i√3'],
    ['72*10^4', 'in scientific notation', '7.2 × 10^5'],
    ['99960', 'scientific notation, 3 significant figures', '9.996 × 10^4 ≈ 1.00 × 10^5'],
    ['(4*10^12)(2*10^9)', '', '8 × 10^21'],
    ['(4*10^12)(2*10^9)', 'as a decimal', '8000000000000000000000'],
    ['sqrt(p)root(3,5q)', 'write as a single radical', 'root(6, 25p^3q^2)'],
    ['sqrt(p)root(3,5q)', 'simplify', '√(p)root(3, 5q)'],
    ['3x+4y=12', 'write in slope-intercept form', 'y = -(3/4)x + 3'],
    ['$5.50+$2.25', '', '7.75'],
  ])('%s (%s)', (problem, note, finalAnswer) => {
    expect(solve(problem, note)).toMatchObject({ finalAnswer, checked: 'answer' });
  });

  it.each([
    ['x+x', 'round to 2 decimal places'],
    ['x^2=2', '1 decimal place, 2 decimal places'],
    ['x^2+y=1', 'slope-intercept form'],
    ['x=3', 'slope-intercept form'],
    ['x^2+9', 'factor over the complex numbers'],
  ])('declines %s (%s)', (problem, note) => {
    expect(solve(problem, note).status).toBe('declined');
  });

  it('rounds a fraction to within half of the last place, and keeps every place', () => {
    fc.assert(
      fc.property(fc.integer({ min: 100, max: 9999 }), fc.integer({ min: 1, max: 5 }), (top, places) => {
        fc.pre(top % 7 !== 0);
        const [, decimal] = solve(`7x=${top}`, `${places} decimal places`).finalAnswer.split(' ≈ ');
        expect(decimal).toBe((top / 7).toFixed(places));
      }),
      { seed: 8, numRuns: 60 },
    );
  });

  it.each([
    ['3x=1', 'round to 2 decimal places', 'x ≈ 0.33', 'right'],
    ['3x=1', 'round to 2 decimal places', 'x ≈ 0.34', 'wrong'],
    ['3x=1', 'round to 2 decimal places', 'x = 0.3', 'unknown'],
    ['3x=10', 'nearest whole number', 'x = 3', 'right'],
    ['4500', 'scientific notation', '45 × 10^2', 'wrong'],
    ['2x+4y=12', 'slope-intercept form', 'y = (6 - x)/2', 'wrong'],
    ['2x+4y=12', 'slope-intercept form', 'y = -0.5x + 3', 'right'],
  ])('judges %s (%s): %s is %s', (problem, note, answer, verdict) => {
    expect(check(problem, note, answer)).toBe(verdict);
  });
});
