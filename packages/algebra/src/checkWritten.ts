import type { Rounding } from '@algebra-photo-solver/questions';
import type { Answer } from './answers/answer';
import { answerTo } from './check/answer';
import { answerIn } from './check/reading/readAnswer';
import { roundedAsAsked } from './check/roundedAsAsked';
import { allOf, verdictOf } from './check/undecided';
import type { Exercise } from './topics/topic';
import type { Verdict } from './types';

export interface Judged {
  readonly verdict: Verdict;
  /** Null where the text could not be read. */
  readonly answer: Answer | null;
}

/** The verdict on an answer that someone else wrote: a book, a student, a model, or an option. */
export function checkWritten(exercise: Exercise, text: string, rounding: Rounding | null): Judged {
  const { drill, isUnasked } = exercise;
  let answer: Answer | null = null;
  // Apart, so that the work and the check each have their own budget.
  const reading = verdictOf(() => {
    answer =
      exercise.read?.(text) ??
      (drill ? answerTo(drill.tree, drill.task, text) : answerIn(text, exercise.work().answer));
    return roundedAsAsked(answer, rounding);
  });
  const verdict = allOf([reading, answer ? exercise.check(answer) : 'unknown']);
  return { verdict: verdict === 'wrong' && isUnasked ? 'unknown' : verdict, answer };
}
