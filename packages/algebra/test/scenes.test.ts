import { describe } from 'vitest';
import { declines, table } from './table';

describe('a sentence that only sets the scene', () =>
  table([['A club sells badges. Its profit is P = 3n - 5. Find P when n = 4.', 'P = 7', 'P = 12']]));

describe('a sentence that bears on the maths', () =>
  declines([
    'Sam picks an odd number x. x^2 - 5x + 6 = 0. Find x.',
    'Tom then squares the result. x + 2 = 5. What is the result?',
    'Ann removes the largest value. The numbers are 2, 4, 9. Find the mean.',
    'The line is reflected in the mirror. y = 2x + 1. Find the slope.',
    'The graph is moved upward. y = 2x + 1. Find the y-intercept.',
    'There are n sweets in a bag. n^2 - n - 90 = 0. Find n.',
    'Jo buys four pens. The cost is C = 3n, where n is the number of pens. Find C.',
  ]));

describe('a result that is told, not asked for', () =>
  declines([
    'Their sum is 60. Find both numbers.',
    'The product is -12. Find the numbers.',
    'The difference is 1/2. Find the numbers.',
  ]));
