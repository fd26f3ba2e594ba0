import { isExpression, type Statement } from '@algebra-photo-solver/notation';
import type { Worked } from './answers/answer';
import { inAskedForm } from './askedForm';
import { withinBudget } from './core/limits';
import { workStatement } from './parts';
import { workExpression } from './topics/expressions/workExpression';
import { fromText } from './steps/fromText';
import type { Task } from './task';

/** The steps and answer for one expression, equation, inequality or system, not yet checked. */
export function workTask(tree: Statement, task: Task): Worked {
  return withinBudget(() =>
    fromText(
      inAskedForm(isExpression(tree) ? workExpression(tree, task) : workStatement(tree, task), tree, task),
    ),
  );
}
