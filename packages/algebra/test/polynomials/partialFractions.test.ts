import { declines, table } from '../table';

table([
  ['Express (x + 7)/(x^2 - x - 6) in partial fractions', '2/(x - 3) - 1/(x + 2)', '(x + 7)/((x - 3)(x + 2))'],
  ['Resolve (2x + 1)/(x - 1)^2 into partial fractions', '2/(x - 1) + 3/(x - 1)^2', '(2x + 1)/(x - 1)^2'],
  [
    'Write (x^3 + 2)/(x^3 + x) in partial fractions',
    '1 + 2/x - (2x + 1)/(x^2 + 1)',
    '2/x - (2x + 1)/(x^2 + 1)',
  ],
]);

declines(['Express 1/(x^2 + 1) in partial fractions']);
