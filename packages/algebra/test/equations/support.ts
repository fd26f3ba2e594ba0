import { solve, understand } from '../../src';

/** The solution as the app gets it, after the checker has confirmed it. */
export function solved(problem, note = '') {
  const outcome = solve(problem, note);
  if (outcome.status !== 'solved') throw new Error(`${problem}: ${outcome.message ?? outcome.status}`);
  return outcome;
}

/** The exact answer, without its decimals. */
export const answerTo = (problem, note = '') => solved(problem, note).finalAnswer.replace(/ ≈ -?[\d.]+/g, '');
export const linesOf = (problem, note = '') => solved(problem, note).steps.map((step) => step.math);
export const wordsOf = (problem, note = '') =>
  solved(problem, note)
    .steps.map((step) => step.explanation)
    .join(' ');

export function read(problem, note = '') {
  const { tree, task } = understand(problem, note).exercise.drill;
  return [tree, task];
}
