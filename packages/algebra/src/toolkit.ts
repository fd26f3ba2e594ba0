// What a topic or a story may use to work its parts. Anything here throws `Decline` where it has no exact method.

// Work with steps. `asides` marks a part's steps as side work.
export { domainOf, factor, simplify, solveEquation, solveInequality, solveSystem } from './parts';
export { workTask } from './workTask';
export { withRounding } from './askedForm';
export { folded } from './steps/fold';
export { asides } from './steps/step';
export { longDivision, syntheticDivision } from './factoring/division';
export { completedSquare } from './topics/expressions/completedSquare';
export { BASE_RULES } from './baseRules';

// Exact values, with no steps.
export { simplified } from './simplifying/simplify';
export { substitute } from './core/substitute';
export { NoValue } from './core/faults';
export { compare, rationalOf, realSign, toNumber } from './solving/values';
export { isTrueAt } from './solving/truth';

// Sets of real numbers.
export {
  EVERYWHERE,
  intersection,
  intervalsOf,
  isEmpty,
  isSameRegion,
  isWithin,
  NOWHERE,
  onlyAt,
  ordered,
  union,
  without,
} from './solving/region';

// What can be asked of a problem.
export { methodsFor } from './methods';
export { lastingLetters, unknownsFor } from './workStatement';
