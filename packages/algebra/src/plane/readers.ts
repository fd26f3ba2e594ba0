import type { Phrase, Term } from '@algebra-photo-solver/questions';
import { Givens } from '../topics/givens';
import type { Exercise } from '../topics/topic';

/** Null where the question is not of its kind. */
export type Reader = (givens: Givens, ask: Phrase) => Exercise | null;

export type Readers = Readonly<Partial<Record<Term, Reader>>>;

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
