import { rulebook, teaching } from '../steps/step';

export const DERIVED_RULES = rulebook('derived', {
  ...teaching(
    { why: 'A question may want only part of what the working finds, so read it again before you answer.' },
    {
      keep: 'Keep only the solutions for which {0}.',
      count: 'The question asks only how many there are.',
      select: 'The question asks for the {0} one.',
      coordinate: 'The question asks only for the {0}-coordinate.',
      add: 'Add the solutions.',
      multiply: 'Multiply the solutions.',
    },
  ),
  inverseOfInverse: {
    says: 'The inverse of the inverse is the function itself.',
    why: 'A function and its inverse undo each other.',
  },
  putIn: {
    says: 'Now put in {0}.',
    why: 'Once a letter is known, its value can stand wherever the letter does.',
    example: 'k = 3, kx + 1 = 3x + 1',
  },
});
