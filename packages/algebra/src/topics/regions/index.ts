import { either, topicOf } from '../../plane/readers';
import { integerExercise } from './integers';
import { REGIONS } from './rules';
import { shadingExercise } from './shading';

const solving = either(integerExercise, shadingExercise);

/** Shaded regions of the plane, and the integers that satisfy an inequality. */
export const regions = topicOf(REGIONS, {
  graph: shadingExercise,
  shade: shadingExercise,
  unasked: solving,
  solve: solving,
  solutions: solving,
  integerSolutions: integerExercise,
  leastInteger: integerExercise,
  greatestInteger: integerExercise,
  integerCount: integerExercise,
  minimum: integerExercise,
  maximum: integerExercise,
  value: integerExercise,
  solveFor: integerExercise,
});
