import { RationalError } from '@algebra-photo-solver/calculator';
import { isExpression, print, type Statement } from '@algebra-photo-solver/notation';
import { inAskedForm } from './askedForm';
import { checkAnswer } from './check';
import { Decline, type DeclineReason } from './core/decline';
import { tooLarge, withinBudget } from './core/limits';
import { numericValueOf } from './device/numericAnswer';
import { workStatement } from './equations';
import { kindOf } from './expressions/topic';
import { workExpression } from './expressions/workExpression';
import type { Outcome, ProblemType, Worked } from './types';
import { type Problem, readProblem } from './wording';
import { workWordProblem } from './words';
import { judgeWorking } from './working/judgeWorking';

type Solvable = Extract<Problem, { kind: 'maths' | 'working' | 'words' }>;

function problemTypeOf(tree: Statement): ProblemType {
  if (isExpression(tree)) return kindOf(tree).type;
  if (tree.kind === 'compound')
    return tree.parts.every((part) => problemTypeOf(part) === 'equation') ? 'equation' : 'other';
  return tree.kind === 'relation' && tree.signs.every((sign) => sign === '=') ? 'equation' : 'other';
}

function stepsFor(problem: Solvable): Worked {
  if (problem.kind === 'words') return workWordProblem(problem.text, problem.task.rounding);
  if (problem.kind === 'working') return judgeWorking(problem.lines, problem.task);
  const { tree, task, isUnasked } = problem;
  const worked = withinBudget(() =>
    inAskedForm(isExpression(tree) ? workExpression(tree, task) : workStatement(tree, task), tree, task),
  );
  if (!isUnasked) return worked;
  const explanation = 'Nothing is asked about this function, so find its zeros: set its formula equal to 0.';
  return {
    ...worked,
    topic: 'Zeros of a function',
    steps: [{ math: print(tree), explanation }, ...worked.steps],
  };
}

function solveChecked(problem: Solvable): Outcome {
  const worked = stepsFor(problem);
  // A word problem has no tree to check against: its equations are checked as they are solved.
  const tree =
    problem.kind === 'maths' ? problem.tree : problem.kind === 'working' ? problem.lines[0] : undefined;
  const task = problem.kind === 'working' ? { ...problem.task, goal: null } : problem.task;
  if (tree && checkAnswer(tree, task, worked.finalAnswer) !== 'right') {
    throw new Decline('unsupported', 'No answer to this problem could be confirmed, so none is shown.');
  }
  return {
    ...worked,
    status: 'solved',
    problemText: problem.text,
    instruction: problem.instruction,
    problemType: tree ? problemTypeOf(tree) : 'word',
    numericValue: numericValueOf(worked.finalAnswer),
    checked: tree ? 'answer' : 'algebra',
  };
}

function causeOf(error: unknown): { reason: DeclineReason; message: string } {
  if (error instanceof Decline) return error;
  const isTooBig =
    error instanceof RangeError || (error instanceof RationalError && error.reason === 'too-big');
  return isTooBig
    ? tooLarge('The numbers are')
    : { reason: 'unsupported', message: 'This kind of problem cannot be solved yet.' };
}

/** Steps and an answer that the checker has confirmed, or why there are none. Never throws. */
export function solve(problem: string, note: string): Outcome {
  let problemText = problem;
  try {
    const read = readProblem(problem, note);
    if (read.kind === 'several') return { status: 'several', problems: read.problems, working: read.working };
    problemText = read.text;
    if (read.kind === 'declined') throw new Decline(read.reason, read.message);
    return solveChecked(read);
  } catch (error) {
    const { reason, message } = causeOf(error);
    return { status: 'declined', reason, message, problemText };
  }
}
