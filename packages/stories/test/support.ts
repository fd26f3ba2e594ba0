import { readFileSync } from 'node:fs';
import { solve as solveQuestion } from '@algebra-photo-solver/algebra';
import { solveStory } from '../src';

export function solve(problem, note = '') {
  const outcome = solveQuestion(problem, note);
  return outcome.status === 'story' ? solveStory(outcome) : outcome;
}

export const linesOf = (name) =>
  readFileSync(new URL(name, import.meta.url), 'utf8')
    .split('\n')
    .filter(Boolean);

/** Each line is a problem, then "=>" and its whole answer, so that each value is held to its name. */
export const SOLVED = linesOf('solved.txt').map((line) => line.split(' => '));
