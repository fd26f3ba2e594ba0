// What a topic or a story may use to work its parts.
export { solveEquation, solveSystem } from './parts';
export { simplified, simplifySteps } from './simplifying/simplify';
export { workTask } from './workTask';
