import { rulebook, teaching } from '../../steps/step';

export const SOLUTION_SETS = rulebook('solutionSet', {
  count: {
    says: 'Count the solutions.',
    why: 'A solution counts once, however many ways lead to it.',
    example: 'x = 2 or x = -2',
  },
  ...teaching(
    {
      why: 'Squaring both sides, or multiplying by something that can be 0, can add a value that does not solve the original equation. Such a value is extraneous.',
      example: '(-1)^2 = 1^2',
    },
    {
      extraneous: '{0} came from the steps but {0|fails|fail} in the original equation.',
      noneExtraneous: 'Every value that the steps gave works in the original equation.',
    },
  ),
  ...teaching(
    {
      why: 'Nothing can be divided by 0, so a value that makes a denominator 0 is left out.',
      example: '1/(x - 2), x ≠ 2',
    },
    {
      zeroBelow: 'Find where the denominator {0} is 0.',
      excluded: 'The expression has no value there.',
      noneExcluded: 'No denominator is ever 0.',
    },
  ),
});
