import { declines, table } from '../table';

table([
  ['Graph 3x - 2y ≥ 6', 'y ≤ (3/2)x - 3', 'y ≥ (3/2)x - 3'],
  ['Graph the system y < 2x + 1, x + y ≥ 3', 'y < 2x + 1, y ≥ -x + 3', 'y < 2x + 1, y ≤ -x + 3'],
  ['Is (0, 0) a solution to y > x - 3?', 'Yes', 'No'],
  [
    'n is an integer such that -3 < 2n + 1 ≤ 7. Write down all the possible values of n',
    '-1, 0, 1, 2, 3',
    '-2, -1, 0, 1, 2, 3',
  ],
  ['List the integer values of x that satisfy both 3x > -7 and x + 2 ≤ 4', '-2, -1, 0, 1, 2', '-2, -1, 0, 1'],
  ['What is the smallest integer that satisfies 7 - 2x < 3x - 9?', '4', '3'],
  ['How many integers satisfy x^2 < 10?', '7', '6'],
]);

declines(['What is the greatest integer that satisfies x > 3?']);
