import { declines, table } from '../table';

table([
  ['Find the complex conjugate of 3 + 5i', '3 - 5i', '3 + 5i'],
  ['Find the conjugate of 2i - 7', '-7 - 2i', '7 + 2i'],
  ['Find the conjugate of (1 + i)^2', '-2i', '2i'],
  ['Find the conjugate of 2 - √3', '2 + √3', '2 - √3'],
  ['Multiply 3 + i by its conjugate', '10', '8'],
  ['Find the imaginary part of (2 + i)^2', '4', '4i'],
  ['Find the real part of 5/(1 + 2i)', '1', '5'],
  ['If y = x^2 + x, evaluate y given x = 2i', '-4 + 2i', '4 + 2i'],
]);

declines(['Find the conjugate of 1 + √2 + √3']);
