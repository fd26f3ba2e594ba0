import { rulebook, teaching } from '../../steps/step';

export const INEQUALITIES = rulebook('inequality', {
  ...teaching(
    {
      why: 'An absolute value is a distance from 0. Less than a number means between it and its opposite, and more means outside them.',
      example: '-3 < x < 3',
      sheet: 'inequalities',
    },
    {
      onlyAtZero:
        'An absolute value is never negative, so this is {0?true}{0!false} only when the expression inside is 0.',
      neverNegative: 'An absolute value is never negative, so {0} is {1?never}{1!always} true.',
      between: 'The absolute value is the distance from 0, so {0} must lie between {1} and {2}.',
      outside:
        'The absolute value is the distance from 0, so {0} must lie to the left of {1} or to the right of {2}.',
    },
  ),
  ...teaching(
    {
      why: 'Parts joined by "and" must all be true, which gives their overlap. Parts joined by "or" need only one to be true.',
      example: 'x > 1 and x < 4',
      sheet: 'inequalities',
    },
    {
      either: 'A number only has to make one part true, so put the solutions of the parts together.',
      both: 'A solution has to make both parts true, {0?and no number does}{0!so keep only the numbers that they share}.',
      smallerFirst: 'Write it with the smaller number first.',
      splitChain: 'Split this into its separate comparisons, which must all be true.',
    },
  ),
  ...teaching(
    {
      why: 'A statement can only change between true and false where its sides meet or stop being defined. Those are its boundary points.',
      example: '(x - 1)(x + 2) > 0',
      sheet: 'inequalities',
    },
    {
      boundaries: 'Find the boundary {0|point|points}, where {1}.',
      solveBoundaries: 'The boundary points are where {1}, so solve {0}.{2? That has no real solution.}',
      where: '{0?the {1?numerator}{1!left side} is 0}{0!the two sides are equal}',
      edges:
        'There is {0?also }a boundary wherever {1?the denominator is 0}{1!an expression stops being defined}.',
    },
  ),
  ...teaching(
    {
      why: 'The sign of one fraction follows from the signs of its factors. Multiplying by a denominator is not safe, as it could be negative.',
      example: '(x + 1)/(x - 2) > 0',
      sheet: 'inequalities',
    },
    {
      notSafe: 'Multiplying by a denominator is not safe here, as it could be negative.',
      oneFraction: 'Write the left side as one fraction.',
      overDenominator: 'Write every term over the least common denominator, {0}.',
      simplifyTop: 'Simplify the numerator.',
      factorFraction: 'Factor the numerator and the denominator where you can.',
    },
  ),
  ...teaching(
    {
      why: 'An interval is written by its two ends. A square bracket includes its end, and a parenthesis leaves it out.',
      example: '[1, 4)',
      sheet: 'inequalities',
    },
    {
      intervals:
        'This is the solution in interval notation.{0? A square bracket includes its end.}{1? A parenthesis leaves its end out.}{2? As decimals, {2}.}',
    },
  ),
  ...teaching(
    {
      why: 'The domain is every number that gives a value: no dividing by 0, no even root of a negative, and logarithms of positive numbers only.',
      example: '√(x - 2), x ≥ 2',
    },
    {
      restricted: 'Write what must hold for there to be a value, since {0}.',
      unrestricted: 'No denominator, even root or logarithm rules out any value of {0}.',
    },
  ),
});
