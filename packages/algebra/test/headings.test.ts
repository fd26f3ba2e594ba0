import { declines, table } from './table';

table([
  ['Find n if the sum of the first n terms of 2 + 5 + 8 + ... is 155', '10', '11'],
  ['Solve the equation with variables on both sides: 8x - 15 = 7x + 2', 'x = 17', 'x = -13'],
  [
    'Use the given factor to factor completely: x^3 - 7x + 6; x - 1',
    '(x - 1)(x - 2)(x + 3)',
    '(x - 1)(x + 2)(x - 3)',
  ],
  ['Write the ratio as a fraction: 45 cents to $1.80', '1/4', '25'],
  ['Determine whether the series has a sum. If so, find the sum: Σ_(m = 1)^∞ (1/4)^m', '1/3', '4/3'],
  ['Insert three arithmetic means between 2 and 18', '6, 10, 14', '5, 10, 15'],
  ['Find the missing terms of the arithmetic sequence 4, __, __, 19', 'a_2: 9; a_3: 14', 'a_2: 8; a_3: 14'],
  ['Write in terms of i and simplify: √(-50)', '5i√2', '5√2'],
  ['Solve for y in general: 3x + y = 7', 'y = 7 - 3x', 'y = 7 + 3x'],
  ['Solve. Check all solutions to eliminate extraneous solutions. √(x + 6) = x', 'x = 3', 'x = 3 or x = -2'],
  ['Solve. Some equations will have complex roots. x^2 + 9 = 0', 'x = 3i or x = -3i', 'x = 3'],
  ['Solve the system by addition: x + y = 9; x - y = 1', 'x = 5, y = 4', 'x = 4, y = 5'],
  ['Find the reciprocal of each number: -7/12', '-12/7', '12/7'],
  ['Square each binomial: x + 3', 'x^2 + 6x + 9', 'x + 3'],
  ['Rewrite the improper fraction as a mixed number: 47/15', '3 2/15', '3 1/15'],
  ['Evaluate 9 choose 4', '126', '36'],
  [
    'Write the first three terms with the given first term and common difference: a_1 = 12, d = 6',
    '12, 18, 24',
    '6, 18, 30',
  ],
  ['Determine if x - c is a factor of the polynomial. Is x + 1 a factor of x^3 + 1?', 'Yes', 'No'],
  ['Find the sum of 6k - 5 from k = 1 to k = 4', '40', '19'],
]);

declines([
  'Identify the parent function: f(x) = |x + 2|',
  'Identify the variable in 3x + 5',
  'Express in summation notation: the sum of 3m from m = 1 to 5',
]);
