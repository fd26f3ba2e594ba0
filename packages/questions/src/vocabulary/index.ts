import { CHOICES } from './choices';
import { COMMON } from './common';
import { COMPLEX_NUMBERS } from './complexNumbers';
import { CONDITIONS } from './conditions';
import { DRILLS } from './drills';
import type { Entry } from './entry';
import { FUNCTIONS } from './functions';
import { HEADINGS } from './headings';
import { LINES } from './lines';
import { LOGARITHMS } from './logarithms';
import { Matcher } from './matcher';
import { NUMBERS } from './numbers';
import { POLYNOMIALS } from './polynomials';
import { QUADRATICS } from './quadratics';
import { REGIONS } from './regions';
import { SENTENCE } from './sentence';
import { SEQUENCES } from './sequences';
import { TRIGONOMETRY } from './trigonometry';

/** Between matches of one length the earlier wins, so the general words come last. */
export const AREAS = [
  LINES,
  QUADRATICS,
  FUNCTIONS,
  POLYNOMIALS,
  LOGARITHMS,
  SEQUENCES,
  NUMBERS,
  REGIONS,
  TRIGONOMETRY,
  COMPLEX_NUMBERS,
  CHOICES,
  CONDITIONS,
  DRILLS,
  COMMON,
  HEADINGS,
  SENTENCE,
] as const;

type KeysOf<Area> = Area extends unknown ? keyof Area : never;
export type Term = KeysOf<(typeof AREAS)[number]>;

const ENTRIES = Object.assign({}, ...AREAS) as Readonly<Record<Term, Entry>>;

export function entryOf(term: Term): Entry {
  return ENTRIES[term];
}

const matcher = new Matcher(ENTRIES);

/** The term with the longest match at a place in the words, and where that match ends. */
export function termAt(words: string, start: number): { term: Term; end: number } | null {
  return matcher.longestAt(words, start);
}

/** Only words of the vocabulary are kept, so this cannot grow past it. */
const known = new Set<string>();

export function isKnownWord(written: string): boolean {
  const word = written.toLowerCase();
  if (known.has(word)) return true;
  const found = termAt(word, 0);
  if (found?.end === word.length) known.add(word);
  return found !== null;
}

export function isTerm(term: Term, ...terms: readonly Term[]): boolean {
  return terms.includes(term);
}

/** A noun such as "line" only sets the scene. */
export function mustBeUsed(term: Term): boolean {
  return entryOf(term).role !== 'noun';
}

/** "Common difference" for `commonDifference`. */
export function labelOf(term: Term): string {
  const entry = entryOf(term);
  const words = term.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  return ('label' in entry ? entry.label : undefined) ?? words.charAt(0).toUpperCase() + words.slice(1);
}
