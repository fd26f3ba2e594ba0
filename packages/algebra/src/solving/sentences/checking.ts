import { rulebook, teaching } from '../../steps/step';

export const CHECKING = rulebook('check', {
  ...teaching(
    {
      why: 'A solution makes the original equation true, so putting it back in tests all the work.',
      example: '2(4) + 3 = 11',
      sheet: 'linear-equations',
    },
    {
      putBack:
        'Check: put {0} back into the original equation. {1?Both sides equal {1}}{1!The two sides are equal each time}.',
      putBackRounded:
        'Check: put {0} back into the original equation. On a calculator, the two sides agree apart from rounding.',
      about: 'about {0}',
    },
  ),
  ...teaching(
    {
      why: 'Squaring, clearing a denominator or joining logarithms can give values that fail in the original equation. These are extraneous.',
      example: '(-2)^2 = 2^2',
      sheet: 'radicals',
    },
    {
      mayAddRoots: 'This may add false solutions, so check at the end.',
      assumesDefined: 'This assumes values for which the formula is defined.',
      noValue:
        'The original equation has no value at {0}, because {1}. It is an extraneous solution, so reject it.',
      unequal:
        'Put {0} into the original equation. The left side is {1} but the right side is {2}, so it is an extraneous solution. Reject it.',
      keep: 'Keep only the {0|value that works|values that work}.',
      noneLeft: 'No other value is left, so the equation has no solution.',
    },
  ),
  ...teaching(
    {
      why: 'No number can be divided by 0, so a value that makes a denominator 0 is never a solution.',
      example: '1/(x - 2), x ≠ 2',
      sheet: 'fractions',
    },
    {
      excluded:
        'First note the {0|value that makes|values that make} a denominator 0. {0|It|They} must be ruled out.',
      allExcept: 'So every number is a solution except {0}, where a denominator is 0.',
    },
  ),
  ...teaching(
    {
      why: 'A statement can only change between true and false where its sides meet or stop being defined. So one number decides each interval between those points.',
      example: '(x - 1)(x + 2) > 0',
      sheet: 'inequalities',
    },
    {
      testIdentity:
        'That need not hold for every number in the original equation, so test it between the points where it could change.',
      signChart: 'Test one number in each interval, and chart the signs.',
      testInterval:
        'Test {0} for the interval {1}. That gives {2}, which is {3?true, so this interval is part of the solution}{3!false, so this interval is left out}.',
      testAll:
        'With no boundary point, one number decides for all, so test {0}. That gives {2}, which is {3?true, so every}{3!false, so no} number works.',
      testUndefined:
        'Test {0}{1? for the interval {1}}. There is no value there, because {2}, so this interval is left out.',
      gather:
        '{0?No interval works}{0!Put together the intervals that work}.{1? Include {1}, where the statement is true.}{2? Leave out {2}, where the statement is not true.}',
    },
  ),
});
