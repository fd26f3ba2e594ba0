import { groupsOf } from './lists';
import { type Maths, mathsOf } from './markup';
import { piecesOf, rowsOf } from './rows';
import type { Guess, Transcript } from './transcribe';
import { isTelling } from './wording';

/** The support that a reading needs after one look, two, and any more. */
const ENOUGH = [0.95, 0.88];
export const ENOUGH_IN_THE_END = 0.75;
/** People seldom photograph a sum that makes no sense, so such a guess counts for this much of its chance. */
const NONSENSE_WEIGHT = 0.2;
/** Below this, a reading would cost more to mend than to type. */
const WORTH_EDITING = 0.02;
/** A small word that ran into the maths after it, and maths or a look-alike of a digit that strayed into words. */
const WORD_IN_MATHS = /^(t↓0↩[^-+=]|if|as|to|of|by|is|in|and|or)|[a-z]{4}/i;
const STRAY_IN_WORDS = /[↑↓⟨√=<>|{}]|\b[Ol]\b|\b[IlOS]\d|\b[a-z]\d\d|\d[lO]\d|^[Il][^fnst]$|\$(?!\d)/;
const MONEY = /^[$£€](\d{1,3}(,\d{3})+|\d+)(\.\d+)?$/;
/** Where words begin, their first mark may be written on both sides of the quote. */
const STAMMER = /(?:^|[=;»])(\d|[b-z])“\1/;
/** Nobody writes these: xx is a times sign taken for x, and 1l is 11. */
const UNWRITTEN = /([a-z$㏒㏑])\1|1l|l1/;

/** What the looks at some writing have made of it. */
export interface Verdict {
  /** With their mean chances over all the looks, likeliest first. In doubt, those that make sense come first. */
  readonly guesses: readonly Guess[];
  /** The greatest of those chances. */
  readonly support: number;
  readonly isSure: boolean;
}

interface Candidate {
  readonly markup: string;
  /** The same for all guesses that mean the same. */
  readonly gist: string;
  readonly makesSense: boolean;
  readonly support: number;
}

/** C and c differ only in size, and it matters only to a problem that has both. */
function caseless(maths: string): string {
  const folded = maths.replace(/[CKPSUVWXYZ]/g, (letter) => letter.toLowerCase());
  return new Set(folded).size === new Set(maths).size ? folded : maths;
}

/** "Simplify fuly" and "Simplify fully" are no rivals, but "Factor" and "Expand" are, as are "for x" and "for y". */
function tellingPartOf(words: string): string {
  return words.replace(/(?<!\w)[a-z]{2,}|(?<!\d)\.|[.,](?!\d)|[;:?!'"]/gi, (part) =>
    isTelling(part) ? part.toLowerCase() : '',
  );
}

/** Where words end and maths begins makes no difference: “of f(2)” means the same as “of”f(2). */
function meaningOf(markup: string): Pick<Candidate, 'gist' | 'makesSense'> {
  const rows = rowsOf(markup).map(({ body }) => {
    const pieces = piecesOf(body);
    const isWorded = pieces.some(({ isWords }) => isWords);
    return pieces.flatMap(({ isWords, markup: piece }): Maths[] => {
      if (isWords) return [{ text: tellingPartOf(piece), parses: !STRAY_IN_WORDS.test(piece) }];
      const parts = piece
        .replace(/^文?=|(?<!\.)[.;,:?]$/g, '')
        .split(/[文⇒]/)
        .filter(Boolean);
      return parts.map((part) => {
        const { text, parses } = MONEY.test(part) ? { text: part, parses: true } : mathsOf(part);
        return {
          text: text.replace(/, |…/g, ' '),
          parses: parses && !UNWRITTEN.test(part) && !(isWorded && WORD_IN_MATHS.test(part)),
        };
      });
    });
  });
  const gist = rows
    .map((pieces) =>
      pieces
        .map(({ text }) => text)
        .join(' ')
        .replace(/ +/g, ' ')
        .replace(/(?<!\d) | (?!\d)/g, ''),
    )
    .join('\n');
  return {
    gist: caseless(gist),
    makesSense: !STAMMER.test(markup) && rows.flat().every(({ parses }) => parses),
  };
}

/** A symbol with no token, a rule under columns, or the bar of a fraction that never began, is no slip: it is there. */
function mayBeThere(markup: string): boolean {
  const count = (tokens: RegExp): number => markup.match(tokens)?.length ?? 0;
  return /�|\n_$/.test(markup) || count(/‖/g) > count(/[⟨∛]/g);
}

function weighed(transcript: Transcript): Candidate[] {
  const guesses = transcript.map(({ markup, chance }) => {
    const meaning = meaningOf(markup);
    const weight = meaning.makesSense || mayBeThere(markup) ? chance : NONSENSE_WEIGHT * chance;
    return { markup, ...meaning, chance, weight };
  });
  const total = guesses.reduce((rest, { chance, weight }) => rest - chance + weight, 1);
  return guesses.map(({ markup, gist, makesSense, weight }) => ({
    markup,
    gist,
    makesSense,
    support: weight / total,
  }));
}

/** Adds up the candidates that share a key, under the first of them. The best supported comes first. */
function merged(candidates: readonly Candidate[], key: 'markup' | 'gist'): Candidate[] {
  return groupsOf(candidates, (candidate) => candidate[key])
    .map((group) => ({ ...group[0], support: group.reduce((sum, { support }) => sum + support, 0) }))
    .sort((a, b) => b.support - a.support);
}

export function verdictOn(transcripts: readonly Transcript[]): Verdict {
  const all = transcripts
    .flatMap(weighed)
    .map((guess) => ({ ...guess, support: guess.support / transcripts.length }));
  const candidates = merged(merged(all, 'markup'), 'gist').filter(({ support }) => support >= WORTH_EDITING);
  const support = candidates[0]?.support ?? 0;
  const isSure = support >= (ENOUGH[transcripts.length - 1] ?? ENOUGH_IN_THE_END);
  if (!isSure) candidates.sort((a, b) => Number(b.makesSense) - Number(a.makesSense));
  return { guesses: candidates.map(({ markup, support: chance }) => ({ markup, chance })), support, isSure };
}
