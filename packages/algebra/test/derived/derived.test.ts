import { declines, table } from '../table';

table([
  ['Find the positive solution of x^2 - x - 12 = 0', 'x = 4', 'x = -3'],
  ['Solve 2x^2 - 3x - 2 = 0, where x is an integer', 'x = 2', 'x = -1/2 or x = 2'],
  ['Find the number of x-intercepts of y = (x - 2)^2', '1', '2'],
  ['Find the number of values of x for which 2x = 6', '1', '3'],
  ['Find the y-coordinate of the vertex of y = x^2 - 10x + 21', '-4', '5'],
  ['The graph of y = 2x^2 + bx + c has a vertex at (3, -5). What is the value of b + c?', '1', '25'],
  [
    'The graph of 3x + 5y = 45 has an x-intercept at (a, 0) and a y-intercept at (0, b). What is a + b?',
    '24',
    '8',
  ],
  [
    'The equation 2x^2 + bx + 18 = 0 has no real solutions, where b is an integer. What is the greatest possible value of b?',
    '11',
    '12',
  ],
  ['The graph of y = x^2 is shifted 3 units up. What is the vertex of the new graph?', '(0, 3)', '(0, 0)'],
  ['If f^-1(x) = 2x + 6, find f(x)', 'f(x) = (x - 6)/2', 'f(x) = 2x - 6'],
  ['Write 0.00052 in standard form', '5.2 × 10^(-4)', '5.2 × 10^4'],
  ['Write 5.3 × 10^3 in standard form', '5300', '530'],
  [
    'Factorise x^2 - 5x - 14. Hence solve x^2 - 5x - 14 = 0',
    'Rewritten: (x - 7)(x + 2); Solutions: x = -2 or x = 7',
    'Rewritten: (x + 7)(x - 2); Solutions: x = -7 or x = 2',
  ],
]);

declines([
  'The graph of y = x^2 is shifted 3 units up. What is the vertex of the original graph?',
  'Express -45/30 in standard form',
]);
