import type { Phrase, Term } from '@algebra-photo-solver/questions';
import { Givens } from '../topics/givens';
import type { Rulebook } from '../steps/step';
import type { Exercise, Topic } from '../topics/topic';
import { takeMentions } from './points';

/** Null where the question is not of its kind. */
export type Reader = (givens: Givens, ask: Phrase) => Exercise | null;

export type Readers = Readonly<Partial<Record<Term, Reader>>>;

export function topicOf(rules: Rulebook, readers: Readers): Topic {
  return {
    rules,
    take(ask, givens) {
      const exercise = readers[ask.term]?.(givens, ask) ?? null;
      // "of the equation" only points to what is given, and a figure comes with the answer anyway.
      takeMentions(givens, 'equationOf');
      if (exercise?.draw) givens.alsoAsks('graph');
      return exercise;
    },
  };
}

export function isAbout({ question }: Givens, ...terms: readonly Term[]): boolean {
  return question.facts.some(({ term }) => terms.includes(term));
}

/** What the first reader that succeeds makes of the givens. Only that one takes any. */
export function firstRead<Result>(
  givens: Givens,
  readers: readonly ((givens: Givens) => Result | null)[],
): Result | null {
  for (const read of readers) {
    const trial = new Givens(givens.question);
    for (const item of givens.taken) trial.taken.add(item);
    const result = read(trial);
    if (result === null) continue;
    for (const item of trial.taken) givens.taken.add(item);
    return result;
  }
  return null;
}

export function either(...readers: readonly Reader[]): Reader {
  return (givens, ask) =>
    firstRead(
      givens,
      readers.map((read) => (trial: Givens) => read(trial, ask)),
    );
}
