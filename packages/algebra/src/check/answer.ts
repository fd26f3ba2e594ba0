import { isExpression, variablesOf, type Statement } from '@algebra-photo-solver/notation';
import type { Answer } from '../answers/answer';
import { printAnswer } from '../answers/printAnswer';
import { isSystem } from '../core/shape';
import type { Task, Verdict } from '../types';
import { readProblem } from '../wording';
import { readAnswer } from './answers/readAnswer';
import { checkExpression } from './expression';
import { checkStatement } from './statement';
import { checkSystem } from './system';
import { verdictOf } from './undecided';

const MAX_ANSWER_LENGTH = 4000;

/** Whether the answer is right and complete for a problem that has already been read. */
export function checkAnswer(problem: Statement, task: Task, given: Answer | string): Verdict {
  const answer = typeof given === 'string' ? given : printAnswer(given);
  if (answer.length > MAX_ANSWER_LENGTH) return 'unknown';
  return verdictOf(() => {
    const read = readAnswer(answer, variablesOf(problem));
    if (isExpression(problem)) return checkExpression(problem, task, read);
    return isSystem(problem) ? checkSystem(problem, task, read) : checkStatement(problem, task, read);
  });
}

/** Without the places asked for, a whole number could be rounded or exact, and neither verdict is safe. */
function isRoundedAsAsked(answer: string, { rounding }: Task): boolean {
  if (rounding === null) return true;
  const places = (answer.match(/\.\d+/g) ?? []).map((decimals) => decimals.length - 1);
  return (
    rounding.counted === 'places' &&
    places.includes(rounding.digits) &&
    Math.min(...places) === rounding.digits
  );
}

/** A student's working is judged by its first line. Word problems get no verdict here: see `checkWordProblem`. */
export function check(problem: string, note: string, answer: string): Verdict {
  const read = readProblem(problem, note);
  if (read.kind !== 'maths' && read.kind !== 'working') return 'unknown';
  if (read.kind === 'maths' && read.isUnasked) return 'unknown';
  const tree = read.kind === 'maths' ? read.tree : read.lines[0];
  return tree && isRoundedAsAsked(answer, read.task) ? checkAnswer(tree, read.task, answer) : 'unknown';
}
