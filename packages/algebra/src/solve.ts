import { isExpression, print, type Statement } from '@algebra-photo-solver/notation';
import type { Worked } from './answers/answer';
import { checkAnswer } from './check';
import { Decline } from './core/decline';
import { kindOf } from './topics/expressions/kinds';
import { type Outcome, orDeclined, solved } from './outcome';
import { fromText } from './steps/fromText';
import type { ProblemType } from './types';
import { type Problem, readProblem } from './wording';
import { markWorking } from './working';
import { workTask } from './workTask';

function problemTypeOf(tree: Statement): ProblemType {
  if (isExpression(tree)) return kindOf(tree).type;
  if (tree.kind === 'compound')
    return tree.parts.every((part) => problemTypeOf(part) === 'equation') ? 'equation' : 'other';
  return tree.kind === 'relation' && tree.signs.every((sign) => sign === '=') ? 'equation' : 'other';
}

function asZeros(tree: Statement, worked: Worked): Worked {
  const explanation = 'Nothing is asked about this function, so find its zeros: set its formula equal to 0.';
  const { title, steps } = fromText({
    topic: 'Zeros of a function',
    steps: [{ math: print(tree), explanation }],
    finalAnswer: '',
  });
  return { ...worked, title, steps: [...steps, ...worked.steps] };
}

function solveChecked(problem: Extract<Problem, { kind: 'maths' | 'working' }>): Outcome {
  const tree = problem.kind === 'maths' ? problem.tree : (problem.lines[0] as Statement);
  const task = problem.kind === 'working' ? { ...problem.task, goal: null } : problem.task;
  const { slipLine, ...worked } =
    problem.kind === 'working'
      ? markWorking(problem.lines, problem.task)
      : { ...workTask(tree, task), slipLine: undefined };
  if (checkAnswer(tree, task, worked.answer) !== 'right') {
    throw new Decline('unsupported', 'No answer to this problem could be confirmed, so none is shown.');
  }
  return solved(problem.kind === 'maths' && problem.isUnasked ? asZeros(tree, worked) : worked, {
    problemText: problem.text,
    instruction: problem.instruction,
    problemType: problemTypeOf(tree),
    checked: 'answer',
    slipLine,
  });
}

/** Steps and an answer that the checker has confirmed, or why there are none. */
export function solve(problem: string, note: string): Outcome {
  const read = readProblem(problem, note);
  if (read.kind === 'several') return { status: 'several', problems: read.problems, working: read.working };
  const problemText = read.text;
  if (read.kind === 'declined')
    return { status: 'declined', reason: read.reason, message: read.message, problemText };
  if (read.kind === 'words') {
    const message = 'These words were not understood.';
    const otherwise = { status: 'declined', reason: 'unsupported', message, problemText } as const;
    return { status: 'story', problemText, rounding: read.task.rounding, otherwise };
  }
  return orDeclined(problemText, () => solveChecked(read));
}
