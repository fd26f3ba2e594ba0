import type { Question } from '@algebra-photo-solver/questions';
import { Decline } from '../core/decline';
import type { Exercise } from '../topics/topic';

/** The exercise of a question that has options. */
export function choiceExercise(question: Question): Exercise {
  throw new Decline('unsupported', `None of the ${question.options.length} options could be chosen.`);
}
