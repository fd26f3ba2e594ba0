import { compound, number, type Relation, variablesOf } from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { wordAnswer } from '../../answers/values';
import { checkAnswer, isValue, isWord } from '../../check/kit';
import { aside } from '../../steps/step';
import { NO_TASK } from '../../task';
import { workTask } from '../../toolkit';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { SOLUTION_SETS } from './rules';

function countOf(solved: Answer): number {
  if (solved.kind === 'roots') return solved.roots.length;
  return solved.kind === 'points' ? solved.points.length : Infinity;
}

function isCount(answer: Answer, count: number): ReturnType<Exercise['check']> {
  if (count === Infinity) return isWord(answer, 'infinitelyMany');
  if (answer.kind === 'value') return isValue(answer.value, number(count));
  const words = [
    ['noSolution', 'noRealSolutions', 'none'],
    ['oneSolution', 'oneRealSolution'],
    ['twoRealSolutions'],
  ];
  return answer.kind === 'word' && words[count]?.includes(answer.word) ? 'right' : 'wrong';
}

/** How many real solutions an equation or a system has. */
export function countExercise(equations: readonly Relation[], { conditions }: Givens): Exercise | null {
  const [first, second] = equations;
  const problem = second ? compound('lines', equations) : first;
  if (!problem || conditions.complex || variablesOf(problem).length !== equations.length) return null;
  const task = { ...NO_TASK, ...conditions, goal: 'solve' } as const;
  const solved = workTask(problem, task);
  const count = countOf(solved.answer);
  const answer: Answer =
    count === Infinity ? wordAnswer('infinitelyMany') : { kind: 'value', value: { exact: number(count) } };
  return {
    type: 'equation',
    label: 'Number of solutions',
    work: () => ({
      title: 'Number of solutions',
      steps: [...solved.steps, aside(SOLUTION_SETS.count, { answer })],
      answer,
    }),
    check: (said) =>
      checkAnswer(problem, task, solved.answer) === 'right' ? isCount(said, count) : 'unknown',
  };
}
