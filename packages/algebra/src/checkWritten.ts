import type { Rounding } from '@algebra-photo-solver/questions';
import type { Answer } from './answers/answer';
import { answerTo } from './check/answer';
import { besideOurs } from './check/besideOurs';
import { answerIn } from './check/reading/readAnswer';
import { roundedAsAsked } from './check/roundedAsAsked';
import { allOf, orNull, verdictOf } from './check/undecided';
import type { Exercise } from './topics/topic';
import type { Verdict } from './types';

export interface CheckedAnswer {
  readonly verdict: Verdict;
  /** Null where the text could not be read. */
  readonly answer: Answer | null;
}

function checkWhole(exercise: Exercise, answer: Answer): Verdict {
  const verdict = exercise.check(answer);
  const own = verdict === 'right' && orNull(() => exercise.work());
  return own ? verdictOf(() => besideOurs(answer, own.answer, exercise.drill !== undefined)) : verdict;
}

/** The verdict on an answer that someone else wrote: a book, a student, a model, or an option. */
export function checkWritten(exercise: Exercise, text: string, rounding: Rounding | null): CheckedAnswer {
  const { drill, isUnasked } = exercise;
  let answer: Answer | null = null;
  // Apart, so that the work and the check each have their own budget.
  const reading = verdictOf(() => {
    answer =
      exercise.read?.(text) ??
      (drill ? answerTo(drill.tree, drill.task, text) : answerIn(text, exercise.work().answer));
    return roundedAsAsked(answer, rounding);
  });
  const verdict = allOf([reading, answer ? checkWhole(exercise, answer) : 'unknown']);
  return { verdict: verdict === 'wrong' && isUnasked ? 'unknown' : verdict, answer };
}
