import { fact, noun, task, type Vocabulary } from './entry';

const INTEGER =
  '(?:possible )?(?:positive |negative )?(?:integers?|integral|whole numbers?|natural numbers?)(?: (?:values?|solutions?))?(?: (?:of|for) {letter})?';

/** Inequalities in the plane, and the integers that satisfy one. Each term's words say which integers count. */
export const REGIONS = {
  shade: task('shade|shading'),
  region: noun(
    '(?:feasible |solution )?regions?(?: {letter})?|half plane|system of (?:linear )?inequalities',
  ),
  integerSolutions: task(
    `(?<=(?:all|the|which|what|list|find) )${INTEGER}(?= that| which| for which| satisf| such| so| of| to| in| if| when| \\.)`,
  ),
  isInteger: fact(
    '(?:where |when |if |and )?(?:{list} (?:, )?and )?(?:{letters}|{list}) (?:is an?|are) (?:positive |negative )?(?:integer|whole number|natural number)s?',
  ),
  leastInteger: task(`(?:least|smallest|lowest|minimum) ${INTEGER}`),
  greatestInteger: task(`(?:greatest|largest|biggest|highest|maximum) ${INTEGER}`),
  integerCount: task(`(?:how many|number of) ${INTEGER}`),
} satisfies Vocabulary;
