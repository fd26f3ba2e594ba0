import { isTerm } from '@algebra-photo-solver/questions';
import { either } from '../../plane/readers';
import type { Topic } from '../topic';
import { integerExercise } from './integers';
import { REGIONS } from './rules';
import { shadingExercise } from './shading';

/** Shaded regions of the plane, and the integers that satisfy an inequality. */
export const regions: Topic = {
  rules: REGIONS,
  take(ask, givens) {
    if (isTerm(ask.term, 'graph', 'shade')) return shadingExercise(givens);
    if (isTerm(ask.term, 'unasked', 'solve', 'solutions'))
      return either(integerExercise, shadingExercise)(givens, ask);
    const isOfIntegers = isTerm(
      ask.term,
      'integerSolutions',
      'leastInteger',
      'greatestInteger',
      'integerCount',
      'minimum',
      'maximum',
      'value',
      'solveFor',
    );
    return isOfIntegers ? integerExercise(givens, ask) : null;
  },
};
