import { declines, table } from '../table';

table([
  ['The HCF of two numbers is 6 and their LCM is 180. If one number is 36, find the other.', '30', '60'],
  ['Are 4, 6, 10, 15 in proportion?', 'Yes', 'No'],
  ['Is 84 divisible by 3, 5 and 7?', 'By 3: Yes; By 5: No; By 7: Yes', 'By 3: Yes; By 5: Yes; By 7: Yes'],
  ['Is 7 a factor of 93?', 'No', 'Yes'],
  ['Write the first four multiples of 6', '6, 12, 18, 24', '0, 6, 12, 18'],
  ['List the prime numbers between 23 and 40', '29, 31, 37', '23, 29, 31, 37'],
  ['How many two-digit numbers are divisible by 6?', '15', '16'],
  ['Find the number of multiples of 8 between 16 and 200', '22', '24'],
  ['Find the sum of the even numbers from 10 to 60', '910', '840'],
  ['Find the median of the first six prime numbers', '6', '4'],
  ['Find the third proportional to 4 and 6', '9', '8'],
  ['Find the geometric mean of 3 and 12', '6', '7.5'],
  ['If p:q = 3:4 and q:r = 6:7, find p:q:r', '9:12:14', '3:4:7'],
  ['Find the population standard deviation of 1, 1, 7, 7', '3', '9'],
  ['Find the sample variance of 3, 5, 10', '13', '26/3'],
  ['Find the mean absolute deviation of 2, 4, 6, 8', '2', '5'],
]);

declines([
  'How many nine-digit numbers are divisible by 7?',
  'Find the sum of the multiples of 3 and 5 below 100',
]);
