import { rulebook, teaching } from '../steps/step';

export const CHOICE_RULES = rulebook('choice', {
  ...teaching(
    {
      why: 'An option is right only if it meets everything that the question asks, so one failed test rules it out.',
    },
    {
      fits: 'Option {0} fits.',
      matches: 'Option {0} is this answer.',
      fails: 'Option {0} does not fit.',
      differs: 'Option {0} is not this answer.',
      others: 'Test the other options: {0} {0|does|do} not fit.',
      exception: 'Option {0} is the only one that does not fit.',
      untested: 'Option {0} could not be tested, but only one option can be the answer.',
      hasInstead: 'Option {0} does not fit: this is what it gives.',
    },
  ),
  ...teaching(
    { why: 'To compare things by one feature, find that feature for each of them.' },
    {
      isFurthest: 'Option {0} has the {1} {2}.',
      feature: 'Find the {1} of option {0}. This {2?matches}{2!does not match} {3}.',
      isBeaten: 'Find the {2} of option {0}.',
    },
  ),
  ...teaching(
    {
      why: 'A power of a power multiplies the exponents, so one growth can be written with another base. Rounding that base changes the values only a little.',
      example: '1.06^t = (1.06^(1/12))^(12t)',
    },
    {
      isNear: 'Option {0} agrees but for rounding: at {1} it gives {2}, and the model gives {3}.',
      isFar: 'Option {0} does not agree: at {1} it gives {2}, but the model gives {3}.',
    },
  ),
  equivalent: {
    says: 'Option {0} has the same value as {1}, whatever the letters stand for.',
    why: 'Two expressions are equivalent when they give the same number for every value of their letters.',
    example: '2(x + 3) = 2x + 6',
  },
  counterexample: {
    says: 'Option {0} is not equivalent:[ at {1},] it gives {2} where the expression gives {3}.',
    why: 'One value at which two expressions differ shows that they are not equivalent.',
    example: '(1 + 1)^2 ≠ 1^2 + 1^2',
  },
  ...teaching(
    {
      why: 'A solution makes the statement true when it is put in place of the letters.',
      example: '2(4) + 3 = 11',
    },
    {
      satisfies: 'Put option {0} in: the statement is true.',
      contradicts: 'Put option {0} in: the statement is false.',
    },
  ),
  ...teaching(
    { why: 'Equations are equivalent when exactly the same numbers solve them.', example: '2x = 8, x = 4' },
    {
      sameSolutions: 'Option {0} has the same solutions.',
      otherSolutions: 'Option {0} has other solutions.',
    },
  ),
});
