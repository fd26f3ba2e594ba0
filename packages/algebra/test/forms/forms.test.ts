import { declines, table } from '../table';

table([
  ['Show that (x + 3)^2 - (x - 3)^2 = 12x', 'True', 'False'],
  ['Write (5 + √3)/(2 + √3) in the form a + b√3', '7 - 3√3 ≈ 1.803847577', '7 + 3√3'],
  [
    'Given that x^2 - 8x + 3 = (x - a)^2 - b for all values of x, find a and b',
    'a = 4, b = 13',
    'a = 4, b = -13',
  ],
  ['Show that (2n + 1)^2 - (2n - 1)^2 is a multiple of 8 for all integers n', 'True', 'False'],
  ['Prove that the sum of two consecutive odd numbers is always a multiple of 4', 'True', 'False'],
  ['Prove that the product of two odd numbers is always odd', 'True', 'False'],
  ['Check whether (x + 1)^2 = x^2 + 3 is a quadratic equation', 'No', 'Yes'],
  [
    'Which property is illustrated by 3(x + 2) = 3x + 6?',
    'The distributive property',
    'commutative property',
  ],
  [
    'Which property is illustrated by (a + b) + c = (b + a) + c?',
    'The commutative property of addition',
    'associative property of addition',
  ],
  [
    'When solving 4(x + 1) = 12, Al wrote x + 1 = 3 as his first step. Which property did he use?',
    'The division property of equality',
    'distributive property',
  ],
]);

declines([
  'Show that (x + 1)^2 = x^2 + 1',
  'Prove that the sum of four consecutive integers is always a multiple of 4',
  'Which property is illustrated by 1(x + 2) = x + 2?',
]);
