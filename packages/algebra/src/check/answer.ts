import { isExpression, variablesOf, type Statement } from '@algebra-photo-solver/notation';
import type { Task, Verdict } from '../types';
import { readProblem } from '../wording';
import { readAnswer } from './answers/readAnswer';
import { checkExpression } from './expression';
import { checkStatement } from './statement';
import { checkSystem } from './system';
import { verdictOf } from './undecided';

const MAX_ANSWER_LENGTH = 4000;

export function isSystem(tree: Statement): boolean {
  return tree.kind === 'compound' && tree.joiner === 'lines';
}

/** Whether the answer is right and complete for a problem that has already been read. */
export function checkAnswer(problem: Statement, task: Task, answer: string): Verdict {
  if (answer.length > MAX_ANSWER_LENGTH) return 'unknown';
  return verdictOf(() => {
    const read = readAnswer(answer, variablesOf(problem));
    if (isExpression(problem)) return checkExpression(problem, task, read);
    return isSystem(problem) ? checkSystem(problem, task, read) : checkStatement(problem, task, read);
  });
}

/** A student's working is judged by its first line. Word problems get no verdict here: see `checkWordProblem`. */
export function check(problem: string, note: string, answer: string): Verdict {
  const read = readProblem(problem, note);
  if (read.kind === 'maths') return checkAnswer(read.tree, read.task, answer);
  return read.kind === 'working' && read.lines[0] ? checkAnswer(read.lines[0], read.task, answer) : 'unknown';
}
