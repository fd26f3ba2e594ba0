import { parse } from '@algebra-photo-solver/notation';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { check, reasonFor, solve } from '../../src';

const answerTo = (problem) => solve(problem, '').finalAnswer;
const layoutsOf = (problem) => solve(problem, '').steps.flatMap(({ layout }) => layout?.kind ?? []);

it.each([
  ['Find the HCF of 84 and 126', '42', '21'],
  ['gcf of 120,180', '60', '120180'],
  ["Use Euclid's algorithm to find the HCF of 1071 and 462", '21', '7'],
  ['Find the GCF of 12x^3y + 18x^2y^2', '6x^2y', '6xy'],
  ['Find the LCM of 6 and 10 by listing multiples', '30', '60'],
  ['LCM(x^2 - 9, x^2 + 6x + 9)', '(x - 3)(x + 3)^2', '(x - 3)(x + 3)^3'],
  ['Find the LCD of 7/12 and 11/15', '60', '180'],
  [
    'Write as equivalent fractions with the LCD: 1/(2x), 3/(x^2 + x)',
    '(x + 1)/(2x(x + 1)), 6/(2x(x + 1))',
    '1/(2x), 3/(x^2 + x)',
  ],
  ['Build up the denominator: 3/(x - 1) = ?/(x^2 - 1)', '3x + 3', '3x - 3'],
  ['List all the factors of 28', '1, 2, 4, 7, 14, 28', '1, 2, 4, 7, 28'],
  ['Is 91 prime or composite?', 'Composite', 'Prime'],
  ['Simplify the ratio 24:36:60', '2:3:5', '4:6:10'],
  ['Write the ratio 40 cm : 2 m in its simplest form', '1:5', '20:1'],
  ['Write 4:10 in the form 1:n', '1:2.5', '2:5'],
  ['Write the ratio as a fraction: 30 inches to 2 feet', '5/4', '15'],
  ['Share £120 between Ann and Bo in the ratio 3:5', '£45 and £75', '£40 and £80'],
  ['Find the unit price: 12 cans for $3.84', '0.32 dollars per can', '3.125'],
  ['Convert 72 km/h to m/s', '20 meters per second', '259.2'],
  ['How many inches are in 5 yards?', '180 inches', '60'],
  ['Convert 2.5 m² to cm²', '25000 square centimeters', '250'],
  ['Convert 3 liters to cubic centimeters', '3000 cubic centimeters', '300'],
  ['Convert 100 minutes to hours', '5/3 ≈ 1.667 hours', '1.4'],
  ['Convert 77°F to °C', '25 degrees Celsius', '170.6'],
  ['Round 4738 to the nearest 100', '4738 ≈ 4700', '4800'],
  ['Round 0.1234567 to the nearest hundred-thousandth', '0.1234567 ≈ 0.12346', '0.12345'],
  ['y ∝ x^2. When x = 3, y = 36. Find y when x = 5.', '100', '60'],
  [
    'y is inversely proportional to x. y = 5 when x = 8. Find a formula for y in terms of x.',
    'y = 40/x',
    'y = 40x',
  ],
  [
    'z varies jointly as x and y and inversely as the square of w. Write the equation.',
    'z = kxy/w^2',
    'z = kxy/w',
  ],
  ['p varies as the square of q, and p = 18 when q = 3. Find q when p = 50.', 'q = -5 or q = 5', 'q = 25'],
  ['Find the mean, median and mode of 4, 7, 7, 9 and 13', 'Mean: 8; Median: 7; Mode: 7', '8; 9; 7'],
  ['Here are 7 numbers.\n4 9 2 7 7 1 5\nFind the median.', '5', '6'],
  ['Work out the range of 12, 5, 19, 8, 3', '16', '9'],
  ['Find the mode of 1, 2, 3', 'None', '1'],
  ['Find the interquartile range of 3, 5, 7, 8, 12, 13, 14, 18, 21', '10', '7'],
  ['The mean of 6, 8, x, 10 and 4 is 7. Find x.', 'x = 7', 'x = 8'],
  ['Order from least to greatest: 3/4, 0.7, 2/3', '2/3, 0.7, 3/4', '0.7, 2/3, 3/4'],
  ['Estimate √38 between two consecutive whole numbers', '6 < √38 < 7', '5 < √38 < 7'],
  ['Is √2 × √8 rational or irrational?', 'Rational', 'Irrational'],
  ['Is 3 + √5/2 irrational?', 'Yes', 'No'],
])('%j', (problem, right, wrong) => {
  const { finalAnswer, steps } = solve(problem, '');
  expect(finalAnswer).toBe(right);
  expect([check(problem, '', right), check(problem, '', wrong)]).toEqual(['right', 'wrong']);
  expect(steps.filter(({ rule }) => !reasonFor(rule))).toEqual([]);
  expect(steps.slice(0, -1).filter(({ math }) => !parse(math).ok)).toEqual([]);
});

it.each([
  'Find the LCM of 1/2 and 3/4',
  'Convert 5 kg to meters',
  'Convert 3 months to days',
  'Convert 2 gallons to litres',
  'Write the ratio 3 feet to 2 pounds as a fraction',
  'Write the ratio 75 cents to £2 as a fraction',
  'Find the unit rate: 3 dozen eggs in 2 hours',
  'Here are 6 numbers.\n4 9 2 7 7 1 5\nFind the median.',
  'y varies directly as x. Find y when x = 3.',
  'Is π + e rational or irrational?',
  'Round 47 to the nearest 5',
])('declines %j', (problem) => {
  expect(solve(problem, '').status).not.toBe('solved');
});

it('grows a factor tree for each number, then compares them in a table', () => {
  expect(layoutsOf('Find the LCM of 12 and 18')).toEqual(['factorTree', 'factorTree', 'table']);
});

it('finds a GCF and an LCM whose product is that of the numbers', () => {
  const whole = fc.integer({ min: 2, max: 900 });
  const property = fc.property(whole, whole, (a, b) => {
    const [factor, multiple] = ['GCF', 'LCM'].map((name) =>
      Number(answerTo(`Find the ${name} of ${a} and ${b}`)),
    );
    expect([factor * multiple, a % factor, b % factor]).toEqual([a * b, 0, 0]);
    expect(check(`Find the LCM of ${a} and ${b}`, '', `${2 * multiple}`)).toBe('wrong');
  });
  fc.assert(property, { seed: 17, numRuns: 30 });
});

it('finds the median of any data, and passes no spoiled one', () => {
  const property = fc.property(
    fc.array(fc.integer({ min: -50, max: 50 }), { minLength: 3, maxLength: 12 }),
    (data) => {
      const sorted = data.toSorted((a, b) => a - b);
      const median = (sorted[Math.floor(data.length / 2)] + sorted[Math.ceil(data.length / 2) - 1]) / 2;
      const problem = `Find the median of ${data.join(', ')}`;
      expect(answerTo(problem)).toBe(`${median}`);
      expect(check(problem, '', `${median + 0.5}`)).toBe('wrong');
    },
  );
  fc.assert(property, { seed: 17, numRuns: 30 });
});
