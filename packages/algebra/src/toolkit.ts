// What a topic or a story may use to work its parts.
export { solveEquation, solveSystem } from './equations';
export { simplified, simplifySteps } from './expressions/simplify';
export { workTask } from './workTask';
