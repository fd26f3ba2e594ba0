import { type Expression, type Relation, variablesOf } from '@algebra-photo-solver/notation';
import { isAmount, isIn, wordSet, type Words } from '../english/token';
import { need } from '../misread';
import { fingerprint } from '../trees';
import { type Input, has, type Match, matchesAt } from './pattern';
import { PHRASES, type Rule } from './phrases';
import { STATEMENTS } from './statements';

/** What a scene knows that the grammar does not: which quantities a noun phrase names. */
export interface Names {
  /** Null for words that name nothing. It must change nothing, since most of what is tried is thrown away. */
  named(words: Words): readonly Expression[] | null;
  /** What "their" and "its" point to. */
  readonly all: readonly Expression[];
  readonly one?: Expression;
}

const LONGEST_NAME = 12;
/** Real sentences have a few ways to read at any place. Past this, the work would grow faster than the text. */
const MOST_READINGS = 60;
const ENDS_NAME = wordSet('than times plus minus sum difference product . ? ! ;');

/** Finds every reading of a phrase, once for each place. */
export class Parser implements Input {
  private readonly known = new Map<string, readonly Match[]>();

  constructor(
    readonly words: Words,
    private readonly names: Names,
  ) {}

  phrasesAt(name: string, at: number): readonly Match[] {
    const key = `${name} ${at}`;
    let matches = this.known.get(key);
    if (!matches) this.known.set(key, (matches = this.read(name, at)));
    return matches;
  }

  /** Readings that differ only in how the same value is grouped count as one. */
  apply<Made extends Expression | Relation>(
    rules: readonly Rule<Made | readonly Made[]>[],
    at: number,
  ): Match<readonly Made[]>[] {
    const matches = new Map<string, Match<readonly Made[]>>();
    for (const [pattern, make] of rules) {
      for (const { end, value: parts } of matchesAt(this, pattern, at)) {
        const made = make ? make(...parts) : parts;
        const value = (made && [made].flat()) as Made[] | null;
        const key = `${end} ${value?.map(fingerprint)}`;
        if (value && !matches.has(key)) matches.set(key, { end, value });
      }
    }
    need(matches.size <= MOST_READINGS, this.words.slice(at));
    return [...matches.values()];
  }

  /** What all of the words state, if they read in just one way. */
  statement(): readonly Relation[] | null {
    const [first, second] = this.apply(STATEMENTS, 0).filter(({ end }) => end === this.words.length);
    return first && !second && first.value.every((each) => variablesOf(each).length > 0) ? first.value : null;
  }

  private read(name: string, at: number): readonly Match[] {
    const token = this.words[at];
    const isPercent = token?.unit?.dimension === 'percent';
    const number = isAmount(token) ? [{ end: at + 1, value: [token.tree] }] : [];
    switch (name) {
      case 'all':
        return this.names.all.length > 1 ? [{ end: at, value: this.names.all }] : [];
      case 'unsaid': {
        // In "their squares total 25 and differ by 7" it is not the numbers that differ.
        const earlier = this.words.slice(0, at);
        const sentence = earlier.slice(earlier.findLastIndex(({ word }) => word === '.') + 1);
        const isOfOthers =
          has(sentence, '!squares|!cubes|!reciprocals') ||
          (this.names.all.length > 2 && has(sentence, 'first|second|third|last|other|smallest|largest'));
        return isOfOthers ? [] : this.phrasesAt('all', at);
      }
      case 'one':
        return this.names.one ? [{ end: at, value: [this.names.one] }] : [];
      case 'sole':
        return this.names.all.length === 1 ? [{ end: at, value: this.names.all }] : [];
      case 'letter':
        return /^[k-z]$/.test(token?.word ?? '')
          ? this.phrasesAt('name', at).filter(({ end }) => end === at + 1)
          : [];
      case 'step':
        return isPercent ? [] : number;
      case 'part':
        return token?.tree?.kind === 'fraction' ? number : [];
      case 'plain':
        return this.phrasesAt('term', at).filter(({ end }) => !isPercent || end > at + 1);
      case 'name':
      case 'names':
        return this.phrasesAt('named', at).filter(({ value }) => value.length > 1 === (name === 'names'));
      case 'named':
        return this.namesAt(at);
      default:
        return at < this.words.length ? this.apply(PHRASES[name] ?? [], at) : [];
    }
  }

  private namesAt(at: number): Match[] {
    const matches: Match[] = [];
    for (let end = at + 1; end <= Math.min(this.words.length, at + LONGEST_NAME); end++) {
      if (isIn(ENDS_NAME, this.words[end - 1])) break;
      // "The larger" of "the larger number" is no name by itself.
      if (has(this.words.slice(end - 1, end + 1), 'ADJ|one|another number|integer')) continue;
      const value = this.names.named(this.words.slice(at, end));
      if (value?.length) matches.push({ end, value });
    }
    return matches;
  }
}
