import { rulebook } from '../../steps/step';

export const GIVEN_RULES = rulebook('given', {
  rewrite: {
    says: 'There is no need to find the letters. Write what is asked in terms of {0}.',
    why: 'An identity holds for every value of its letters, so it turns what you know into what you want.',
    example: 'a^2 + b^2 = (a + b)^2 - 2ab',
    sheet: 'polynomials',
  },
  putIn: {
    says: 'Put {0} into {1}.',
    why: 'Things that are equal can stand in for each other.',
    example: '2(3) + 1 = 7',
  },
  readOff: {
    says: 'Only {0} is asked for.',
    why: 'A solution of a system gives every letter a value, so any one of them can be read from it.',
  },
});
