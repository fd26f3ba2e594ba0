import type { Rational } from '@algebra-photo-solver/calculator';
import type { Expression, Relation } from '@algebra-photo-solver/notation';
import type { Unit } from './units';

/** A word, a mark, or a number together with its unit. */
export interface Token {
  /** In lower case, with a small misspelling mended. */
  word: string;
  /** The singular of a noun, the plain form of a verb, and any other word as it is. */
  lemma: string;
  /** A Universal Dependencies part of speech, such as NOUN. */
  tag: string;
  /** Offsets into the story. */
  start: number;
  end: number;
  isName?: boolean;
  /** A number, in the unit that the story is worked in. A percentage is a decimal. */
  value?: Rational;
  tree?: Expression;
  /** Also on a unit that stands without a number, as in "how many miles". */
  unit?: Unit;
  per?: Unit;
  /** How the number as written became `value`. */
  conversion?: Relation;
}

export type Words = readonly Token[];
export type Amount = Token & { value: Rational; tree: Expression };

export function isAmount(token: Token | undefined): token is Amount {
  return token?.value !== undefined;
}

export function amountsIn(words: Words, dimension?: Unit['dimension']): Amount[] {
  return words.filter(isAmount).filter(({ unit }) => !dimension || unit?.dimension === dimension);
}

export function isPlural({ word, lemma, tag }: Token): boolean {
  return tag === 'NOUN' && (word !== lemma || word === 'people');
}

export function before(words: Words, token: Token | undefined): Words {
  return words.slice(0, Math.max(0, words.indexOf(token as Token)));
}

export function after(words: Words, token: Token | undefined): Words {
  const place = words.indexOf(token as Token);
  return place < 0 ? [] : words.slice(place + 1);
}

/** The runs between the tokens that pass the test, without any that are empty. */
export function splitAt(words: Words, isCut: (token: Token, place: number) => boolean): Words[] {
  const runs: Token[][] = [[]];
  words.forEach((token, place) => (isCut(token, place) ? runs.push([]) : runs.at(-1)?.push(token)));
  return runs.filter((run) => run.length > 0);
}

export function wordSet(list: string): ReadonlySet<string> {
  return new Set(list.trim().split(/\s+/));
}

export function isIn(list: ReadonlySet<string>, token: Token | undefined): boolean {
  return token !== undefined && (list.has(token.word) || list.has(token.lemma));
}
