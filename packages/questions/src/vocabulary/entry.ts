import type { Expression, Statement } from '@algebra-photo-solver/notation';
import type { Conditions } from '../question';
import type { Sort } from '../words/sorts';

/** The slots that a pattern may hold. `slots.ts` says which maths fills each. */
export type Slot = Exclude<Sort, 'other'> | 'count' | 'spelled' | 'ordinal' | 'function' | 'maths';

export type Entry = {
  /**
   * Regular expressions over the lower-case words, with a space for a hyphen, "," for a comma and "." for any stop.
   * `{point}` takes one piece of maths of that sort, and `{points}` one or more, joined by commas or "and".
   * The pieces become the phrase's values, in order. The longest match wins, then the earliest entry.
   */
  readonly says: readonly string[];
} & (
  | {
      /** Always something to do: "factor", "graph". */
      readonly role: 'task';
      readonly label?: string;
    }
  | {
      /** Asked after "find" or "what is"; a fact where a value of a `given` sort follows, as in "a slope of 3". */
      readonly role: 'property';
      readonly given?: readonly Slot[];
      /** For its part of an answer. By default, the term itself with a capital. */
      readonly label?: string;
    }
  /** A fact must be used by a topic, or the question is declined. A noun such as "line" need not be. */
  | { readonly role: 'fact' | 'noun' }
  /** Makes one given of its values: "the sum of A and B". */
  | { readonly role: 'operation'; readonly make: (values: readonly Expression[]) => Expression }
  | {
      readonly role: 'condition';
      readonly sets: (values: readonly Statement[], words: string) => Partial<Conditions>;
    }
  /** Shapes the sentence. A `request` starts what is asked, `telling` what is given, and `copula` is "is". */
  | { readonly role: 'request' | 'telling' | 'copula' | 'of' | 'filler' }
);

export type Vocabulary = Readonly<Record<string, Entry>>;

export function task(...says: string[]): Entry {
  return { role: 'task', says };
}

export function property(says: string | readonly string[], given?: readonly Slot[], label?: string): Entry {
  return { role: 'property', says: [says].flat(), given, label };
}

export function fact(...says: string[]): Entry {
  return { role: 'fact', says };
}

export function noun(...says: string[]): Entry {
  return { role: 'noun', says };
}

/** Words that change nothing. */
export function filler(...says: string[]): Entry {
  return { role: 'filler', says };
}

export function condition(sets: Partial<Conditions>, ...says: string[]): Entry {
  return { role: 'condition', says, sets: () => sets };
}
