import { parse, type Statement } from '@algebra-photo-solver/notation';
import { isOfSort, type Phrase, type Question, type Term } from '@algebra-photo-solver/questions';
import type { Answer, Value, Worked } from '../answers/answer';
import { printAnswer } from '../answers/printAnswer';
import type { Step } from '../steps/step';
import type { Exercise } from '../topics/topic';

/** An exercise, and its own answer once the checker has confirmed it. */
export interface Own {
  readonly exercise: Exercise;
  readonly worked: Worked;
}

/** Answers a question that no topic takes, by way of simpler ones that it puts to `answered`. */
export type Derivation = (question: Question, answered: (simpler: Question) => Own | null) => Exercise | null;

export function phrase(term: Term, ...values: Statement[]): Phrase {
  return { term, values, said: '' };
}

export function without(question: Question, fact: Phrase | undefined): Question {
  return { ...question, facts: question.facts.filter((other) => other !== fact) };
}

/** The numbers of an answer that is one value or a set of them. */
export function valuesOf(answer: Answer): readonly Value[] | null {
  if (answer.kind === 'value') return answer.remainder ? null : [answer.value];
  if (answer.kind === 'roots') return answer.roots;
  return answer.kind === 'list' && !answer.isOrdered ? answer.items : null;
}

/** An answer that is a set of numbers, as a given for a further question. */
export function inequalityOf(answer: Answer): Statement | null {
  const parsed = answer.kind === 'region' ? parse(printAnswer({ ...answer, asIntervals: false })) : null;
  return parsed?.ok && isOfSort(parsed.tree, 'inequality') ? parsed.tree : null;
}

/** The simpler question's working and figure, carried on to another answer. */
export function continued(
  { exercise, worked }: Own,
  steps: readonly Step[],
  answer: Answer,
  check: Exercise['check'],
): Exercise {
  return {
    type: exercise.type,
    work: () => ({ title: worked.title, steps: [...worked.steps, ...steps], answer }),
    check,
    draw: () => exercise.draw?.(worked.answer) ?? null,
  };
}
