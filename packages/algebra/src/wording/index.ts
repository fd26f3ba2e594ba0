export type { Problem } from './problem';
export { readProblem } from './readProblem';
export { separateRounding } from './rounding';
