import type { Worked } from './answers/answer';
import { checkWritten } from './checkWritten';
import { Decline } from './core/decline';
import { type Outcome, orDeclined, type Solved, solved } from './outcome';
import type { Exercise } from './topics/topic';
import type { Verdict } from './types';
import { understand, type Understood } from './understand';
import { markAnswer, markWorking } from './working';

/** An exercise's own work, once the checker has confirmed it. Throws `Decline`. */
export function confirmed(exercise: Exercise, worked: Worked = exercise.work()): Worked {
  if (exercise.check(worked.answer) === 'right') return worked;
  throw new Decline('unsupported', 'No answer to this problem could be confirmed, so none is shown.');
}

function solveQuestion({ question, exercise }: Extract<Understood, { status: 'question' }>): Solved {
  const { text: problemText, instruction, claimed, conditions } = question;
  const own = confirmed(exercise);
  const worked =
    claimed === null
      ? own
      : markAnswer(claimed, checkWritten(exercise, claimed, conditions.rounding).verdict, own);
  return solved(worked, {
    problemText,
    instruction,
    problemType: exercise.type,
    checked: 'answer',
    choice: exercise.choice,
  });
}

function solveWorking({
  question,
  exercise,
  drill,
  text,
  lines,
}: Extract<Understood, { status: 'working' }>): Solved {
  const { slipLine, ...worked } = markWorking(drill, lines, confirmed(exercise));
  const stated = { problemText: text, instruction: question.instruction, problemType: exercise.type };
  return solved(worked, { ...stated, checked: 'answer', slipLine });
}

/** Steps and an answer that the checker has confirmed, or why there are none. */
export function solve(problem: string, note: string): Outcome {
  const read = understand(problem, note);
  if (read.status === 'question') return orDeclined(read.question.text, () => solveQuestion(read));
  return read.status === 'working' ? orDeclined(read.text, () => solveWorking(read)) : read;
}

/** The verdict on a written answer. A student's working is judged by its problem, and a story gets none here. */
export function check(problem: string, note: string, text: string): Verdict {
  const read = understand(problem, note);
  if (read.status !== 'question' && read.status !== 'working') return 'unknown';
  return checkWritten(read.exercise, text, read.question.conditions.rounding).verdict;
}
