import {
  isExpression,
  type Statement,
  subscriptsAsVariables,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Answer } from '../answers/answer';
import { isSystem } from '../core/shape';
import type { Task } from '../task';
import type { Verdict } from '../types';
import { checkExpression } from './expression';
import { answerIn } from './reading/readAnswer';
import { checkStatement } from './statement';
import { checkSystem } from './system';
import { verdictOf } from './undecided';

export function unknownsOf(problem: Statement, task: Task): string[] {
  return variablesOf(problem).filter((name) => !(name in task.values));
}

/** A text as an answer to this problem, which need not have been solved. Throws as `answerIn` does. */
export function answerTo(given: Statement, task: Task, text: string): Answer {
  const problem = subscriptsAsVariables(given);
  const letters = unknownsOf(problem, task);
  const unknown = task.unknown ?? (letters.length === 1 ? letters.join() : '');
  const like: Answer = isExpression(problem)
    ? { kind: 'value', value: { exact: problem } }
    : isSystem(problem)
      ? { kind: 'points', points: [], letters }
      : { kind: 'roots', unknown, roots: [] };
  return answerIn(text, like, variablesOf(problem));
}

/** Whether the answer is right and complete for one expression, equation, inequality or system. */
export function checkAnswer(given: Statement, task: Task, answer: Answer | string): Verdict {
  return verdictOf(() => {
    if (typeof answer === 'string') return checkAnswer(given, task, answerTo(given, task, answer));
    if (answer.kind === 'sentence') return checkAnswer(given, task, answerTo(given, task, answer.text));
    const problem = subscriptsAsVariables(given);
    if (isExpression(problem)) return checkExpression(problem, task, answer);
    return isSystem(problem) ? checkSystem(problem, task, answer) : checkStatement(problem, task, answer);
  });
}
