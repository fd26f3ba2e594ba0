import { rulebook, teaching } from '../../steps/step';

export const EQUATIONS = rulebook('equation', {
  ...teaching(
    {
      why: 'The square root of -1 is called i. With it, every polynomial has as many roots as its degree, counting repeats.',
      example: '(2i)^2 = -4',
      sheet: 'quadratics',
    },
    { complexRoots: 'With complex numbers, {0} has {1|this solution|these solutions}.' },
  ),
  ...teaching(
    {
      why: 'A solution must fit everything that the problem says, not only its equation.',
      example: 'x^2 = 9, x < 0',
    },
    {
      keepFitting:
        'The problem says that {0}, so {1?keep only what agrees with that}{1!no solution is left}.',
    },
  ),
});
