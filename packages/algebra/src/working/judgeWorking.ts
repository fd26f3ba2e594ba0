import { compound, isExpression, print, type Statement, variablesOf } from '@algebra-photo-solver/notation';
import { Decline } from '../core/decline';
import { BUDGET_FOR_LINES, withinBudget } from '../core/limits';
import type { Step, Task, Worked } from '../types';
import type { Judge } from './judge';
import { CORRECT, SLIP } from './marks';
import { SolutionJudge } from './solutionJudge';
import { expressionJudge, formulaJudge } from './valueJudge';

const MAX_LINES = 30;

function judgeFor(lines: readonly Statement[], task: Task): Judge {
  if (lines.every(isExpression)) return expressionJudge(lines, task);
  const [unknown, another] = variablesOf(compound('lines', lines));
  if (lines.some(isExpression) || unknown === undefined) {
    throw new Decline(
      'unsupported',
      'To check your work, write the problem first and then each step as a whole line.',
    );
  }
  return another === undefined ? new SolutionJudge(lines, unknown, task) : formulaJudge(lines, task);
}

function continued(opening: string, steps: readonly Step[]): Step[] {
  return steps.map((step, at) =>
    at === 0 ? { ...step, explanation: `${opening} ${step.explanation}` } : step,
  );
}

function mark(lines: readonly Statement[], task: Task): Worked {
  if (lines.length < 2)
    throw new Decline('unsupported', 'There is only one line, so there is no working to check.');
  if (lines.length > MAX_LINES)
    throw new Decline('limit', `I can check up to ${MAX_LINES} lines of working.`);
  const judge = judgeFor(lines, { ...task, goal: null });
  const { finalAnswer } = judge;
  const steps: Step[] = [];
  for (const [place, line] of lines.entries()) {
    const fault = place === 0 ? null : judge.faultIn(place);
    const verdict = place === 0 ? 'is the problem' : fault === null ? CORRECT : `${SLIP}. ${fault}`;
    steps.push({ math: print(line), explanation: `Line ${place + 1} ${verdict}.` });
    if (fault === null) continue;
    const corrected = continued('Here is how to go on correctly.', judge.continueFrom(place - 1));
    return {
      topic: `Check my work: a slip in line ${place + 1}`,
      steps: [...steps, ...corrected],
      finalAnswer,
    };
  }
  if (judge.isFinished()) {
    return {
      topic: 'Check my work: all correct',
      steps: [
        ...steps,
        { math: finalAnswer, explanation: 'Every line follows, so your work is all correct.' },
      ],
      finalAnswer,
    };
  }
  const rest = continued(
    'Every line so far is correct. Here is the rest.',
    judge.continueFrom(lines.length - 1),
  );
  return { topic: 'Check my work: correct so far', steps: [...steps, ...rest], finalAnswer };
}

/** Marks a student's lines up to the first that does not follow, and goes on correctly from the line before it. */
export function judgeWorking(lines: readonly Statement[], task: Task): Worked {
  return withinBudget(() => mark(lines, task), BUDGET_FOR_LINES);
}
