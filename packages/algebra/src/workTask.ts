import { isExpression, type Statement } from '@algebra-photo-solver/notation';
import type { Worked } from './answers/answer';
import { inAskedForm } from './askedForm';
import { withinBudget } from './core/limits';
import { owningUpTo } from './methods';
import { folded } from './steps/fold';
import type { Task } from './task';
import { workExpression } from './topics/expressions/workExpression';
import { workStatement } from './workStatement';

/** The steps and answer for one expression, equation, inequality or system, not yet checked. */
export function workTask(tree: Statement, task: Task): Worked {
  return withinBudget(() => {
    const worked = isExpression(tree) ? workExpression(tree, task) : workStatement(tree, task);
    const finished = inAskedForm(owningUpTo(worked, tree, task.method), tree, task);
    return { ...finished, steps: folded(finished.steps) };
  });
}
