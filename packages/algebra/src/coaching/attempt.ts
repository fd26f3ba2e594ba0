import { print } from '@algebra-photo-solver/notation';
import type { Worked } from '../answers/answer';
import { isRoundedOnly } from '../check/fitting';
import { orNull } from '../check/undecided';
import { termsOf } from '../core/shape';
import { confirmed } from '../solve';
import type { Mark } from '../steps/step';
import { understand } from '../understand';
import { begin, isFinished, judgeLine, type Progress, treesOf } from '../working/progress';

/** A student's own try at a problem. It never changes: each right line gives a new one. */
export interface Attempt {
  /** The maths to start from, as text. */
  readonly problem: string;
  /** The right lines so far, as they were typed. */
  readonly lines: readonly string[];
  /** The lines have reached the answer in its finished form. */
  readonly isFinished: boolean;
  readonly progress: Progress;
  readonly own: Worked;
}

export interface Tried {
  readonly mark: Mark;
  /** For the student: it names a slip, or says what is still to do. It may be empty after a right line. */
  readonly remark: string;
  /** The same attempt unless the line was right. */
  readonly attempt: Attempt;
}

const CANNOT_TELL =
  'I cannot tell whether that follows. Write one whole line of math, or take a smaller step.';

/** Null where "Try it myself" is not offered: the judge cannot follow, no exact line leads to the answer, or there is nothing to do. */
export function startAttempt(problem: string, note: string): Attempt | null {
  const read = understand(problem, note);
  if (read.status !== 'question' && read.status !== 'working') return null;
  const { drill } = read.exercise;
  const own = drill && orNull(() => read.exercise.work()) && orNull(() => confirmed(read.exercise));
  const progress = own && begin(drill, own.answer);
  if (!progress || isFinished(progress, own.answer)) return null;
  if (own.answer.kind === 'roots' && own.answer.roots.some(isRoundedOnly)) return null;
  return { problem: print(drill.tree), lines: [], isFinished: false, progress, own };
}

/** 10/12 and 2(x^2 - 9) look like answers, so a bare tick would leave the student waiting. */
function unfinishedRemark({ follower, drill }: Progress): string {
  const result = orNull(() => follower.result());
  const trees = result ? treesOf(result.answer) : [];
  if (trees.length === 0 || trees.some((tree) => termsOf(tree).length > 1)) return '';
  return drill.task.goal === 'factor' ? 'It can be factored further.' : 'It is not in its finished form yet.';
}

/** Judges the next line. Any line that follows is right, whether or not it is ours. */
export function tryLine(attempt: Attempt, text: string): Tried {
  const { mark, remark, progress } = judgeLine(attempt.progress, text, attempt.lines.length + 2);
  if (mark !== 'right') return { mark, remark: remark || CANNOT_TELL, attempt };
  const isDone = isFinished(progress, attempt.own.answer);
  const next = { ...attempt, lines: [...attempt.lines, text], isFinished: isDone, progress };
  const isAside = progress.follower === attempt.progress.follower;
  const stillToDo = isDone ? undefined : orNull(() => progress.follower.looseEnd())?.advice;
  return {
    mark,
    remark: isDone ? '' : stillToDo ? `${stillToDo}.` : remark || (isAside ? '' : unfinishedRemark(progress)),
    attempt: next,
  };
}
