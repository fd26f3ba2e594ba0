import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { check, solve } from '../../src';
import { declines, table } from '../table';

describe('expanding and condensing', () =>
  table([
    ['Expand log(2, 8x^3/y)', '3 + 3log(2, x) - log(2, y)', '3 + log(2, x^3) - log(2, y)'],
    [
      'Write ln(√x/(3y)) as a sum or difference of logs',
      '(1/2)ln(x) - ln(3) - ln(y)',
      '(1/2)ln(x) - ln(3) + ln(y)',
    ],
    ['Expand ln(x^2 - 9)', 'ln(x - 3) + ln(x + 3)', '2ln(x) - ln(9)'],
    ['Expand log(t/(1 - t))', 'log(t) - log(1 - t)', 'log(t) + log(1 - t)'],
    ['Write as a single logarithm: 2log(x) - (1/2)log(y)', 'log((x^2)/√y)', 'log(x^2) - log(√y)'],
    ['Condense log(3, x^2 - 1) - 2log(3, x - 1)', 'log(3, (x + 1)/(x - 1))', 'log(3, x + 1)'],
    ['Express 2 + log(5, x) as a single logarithm', 'log(5, 25x)', 'log(5, 2x)'],
    ['Condense log(6, 4) + log(6, 9)', '2', 'log(6, 13)'],
    ['If log 2 = a and log 3 = b, express log 12 in terms of a and b', '2a + b', 'a^2b'],
    ['Given log 2 = 0.3010 and log 3 = 0.4771, find log 15', '1.1761', '0.7781'],
    [
      'Use the change-of-base formula to find log(3, 20) to 3 decimal places',
      'ln(20)/ln(3) ≈ 2.727',
      '0.367',
    ],
  ]));

describe('forms', () =>
  table([
    ['Write 2^5 = 32 in logarithmic form', 'log(2, 32) = 5', 'log(5, 32) = 2'],
    ['Write the equation e^x = 7 in log form', 'ln(7) = x', 'log(7) = x'],
    ['Write log(1000) = 3 in index form', '10^3 = 1000', '3^10 = 1000'],
    ['Write with a rational exponent: root(5, x^3)', 'x^(3/5)', 'x^(5/3)'],
    ['Write in radical form: x^(1/2)x^(1/4)', 'root(4, x^3)', 'x^(3/4)'],
    ['Write in exponential form: 3 × 3 × 3 × 3', '3^4', '81'],
    ['Write 8√2 as a power of 2', '2^(7/2)', '2^(3/2)'],
    ['Write 1/√x in the form x^n', 'x^(-1/2)', 'x^(1/2)'],
  ]));

describe('exponential models', () =>
  table([
    ['Is y = 300(0.8)^t exponential growth or decay?', 'Exponential decay', 'growth'],
    ['Is y = 5(1/2)^(-x) exponential growth or decay?', 'Exponential growth', 'decay'],
    ['Find the decay rate of y = 80(0.75)^(2t)', '43.75% decay', '25%'],
    ['What is the continuous growth rate of A = 20e^(0.03t)?', '3% growth', '30%'],
    ['Find the initial value of y = 6(2)^(t + 1)', '12', '6'],
    ['Find an exponential function through (0, 4) and (2, 36)', 'y = 4 × 3^x', 'y = 16x + 4'],
  ]));

declines([
  'Condense log(2, x) + log(3, x)',
  'Write (-2)^2 = 4 in logarithmic form',
  'Write log(2, 9) = 3 in exponential form',
  'Find the growth rate of A = 20e^(0.03t)',
]);

it('condenses what it expanded, and never passes a spoiled exponent', () => {
  const exponent = fc.integer({ min: 2, max: 7 });
  fc.assert(
    fc.property(exponent, exponent, exponent, (a, b, c) => {
      const expanded = solve(`Expand ln(x^${a}y^${b}/z^${c})`, '').finalAnswer;
      expect(expanded).toBe(`${a}ln(x) + ${b}ln(y) - ${c}ln(z)`);
      const verdicts = [c, c + 1].map((last) =>
        check(`Condense ${expanded}`, '', `ln(x^${a}y^${b}/z^${last})`),
      );
      expect(verdicts).toEqual(['right', 'wrong']);
    }),
    { seed: 17, numRuns: 15 },
  );
});
