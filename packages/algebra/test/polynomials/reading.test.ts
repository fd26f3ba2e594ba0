import { declines, table } from '../table';

table([
  ['List the terms of 3x^2 + 5x - 2', '3x^2, 5x, -2', '3x^2, 5x, 2'],
  ['Is 3x^2 + 1/x a polynomial?', 'No', 'Yes'],
  ['Find the maximum number of turning points of f(x) = x^4 - 3x', '3', '4'],
]);

declines(['Is x^2/x a polynomial?', 'Is x - 2 a factor of x^2 + kx + 4?']);
