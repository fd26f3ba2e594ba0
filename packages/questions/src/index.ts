export { isOfSort, type Sort, sortOf } from './words/sorts';
export * from './question';
export { readQuestion } from './readQuestion';
export { isTerm, labelOf, mustBeUsed, type Term } from './vocabulary';
export { formASystem, isConditioned, isSolvedForm } from './grammar/lines';
export { separateRounding } from './page/rounding';
export { type Dimension, unitOfMeasure, UNITS } from './units';
