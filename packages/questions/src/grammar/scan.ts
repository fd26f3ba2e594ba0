import { isExpression, print, type Statement } from '@algebra-photo-solver/notation';
import type { Phrase } from '../question';
import { entryOf, termAt } from '../vocabulary';
import type { Entry } from '../vocabulary/entry';
import { standIn } from '../vocabulary/slots';
import { sortOf } from '../words/sorts';
import type { Maths, Token } from '../words/tokens';
import { withWordedRelation } from './relations';

export interface Said extends Phrase {
  readonly kind: 'phrase';
  readonly entry: Entry;
  /** In lower case, with a space for a hyphen. */
  readonly words: string;
}

/** A phrase of the vocabulary, or a token that is in none. */
export type Part = Said | Token;

function maskOf(token: Token): string {
  if (token.kind === 'maths') return standIn(token.sort);
  return token.kind === 'word' ? token.text : token.kind === 'comma' ? ',' : '.';
}

/** The values of a list count one by one, so that "3, 4 and 5" is three. */
export function itemsOf(tree: Statement): readonly Statement[] {
  return tree.kind === 'list' && !tree.continues ? tree.items : [tree];
}

/** Tokens that say one term together, or a token that says none. */
interface Run {
  readonly term: Phrase['term'] | null;
  readonly tokens: readonly Token[];
}

function runsIn(tokens: readonly Token[]): Run[] {
  const masks = tokens.map(maskOf);
  const masked = masks.join(' ');
  const runs: Run[] = [];
  for (let place = 0, offset = 0; place < tokens.length;) {
    const found = termAt(masked, offset);
    const first = place;
    do offset += (masks[place++]?.length ?? 0) + 1;
    while (found && offset < found.end);
    runs.push({ term: found?.term ?? null, tokens: tokens.slice(first, place) });
  }
  return runs;
}

function valuesOf({ tokens }: Run): Statement[] {
  return tokens.flatMap((token) => (token.kind === 'maths' ? token.tree : []));
}

function spanOf({ tokens }: Run): { start: number; end: number } {
  return { start: tokens[0]?.start ?? 0, end: tokens[tokens.length - 1]?.end ?? 0 };
}

/** "The sum of A and B" as one piece of maths. Null for any other run. */
function resultOf(run: Run): Maths | null {
  const entry = run.term && entryOf(run.term);
  if (entry?.role !== 'operation') return null;
  const tree = entry.make(valuesOf(run).filter(isExpression));
  return { kind: 'maths', text: print(tree), ...spanOf(run), tree, sort: sortOf(tree), isWorded: true };
}

/** In "the first term is three" and "a slope of three", the word is a number like any other. */
function loneToken(token: Token, [link, named]: readonly Run[]): Token {
  const isLinked =
    link?.term === 'copula' ||
    (link?.term === 'of' && named?.term && entryOf(named.term).role === 'property');
  const isStated = token.kind === 'maths' && token.sort === 'spelled' && isLinked;
  return isStated ? { ...token, sort: 'number' } : token;
}

function partOf(run: Run, text: string, before: readonly Run[]): Part {
  const { term, tokens } = run;
  if (term === null) return loneToken(tokens[0] as Token, before);
  const { start, end } = spanOf(run);
  const words = tokens.map((token) => token.text.toLowerCase()).join(' ');
  return {
    kind: 'phrase',
    term,
    entry: entryOf(term),
    values: valuesOf(run),
    said: text.slice(start, end),
    words,
  };
}

/** Finds the vocabulary's phrases among a text's tokens. Operations are made first, innermost first. */
export function scan(tokens: readonly Token[], text: string): Part[] {
  if (!tokens.some(({ kind }) => kind === 'word')) return [...tokens];
  const runs = runsIn(tokens);
  const operated = runs.flatMap((run) => resultOf(run) ?? run.tokens);
  const made = operated.length < tokens.length ? operated : withWordedRelation(tokens);
  return made.length < tokens.length
    ? scan(made, text)
    : runs.map((run, place) => partOf(run, text, runs.slice(Math.max(0, place - 2), place).reverse()));
}

function isUnread(part: Part | undefined): part is Token {
  return (
    part?.kind === 'word' || (part?.kind === 'maths' && (part.sort === 'ordinal' || part.sort === 'spelled'))
  );
}

/** Each run of words that is in no phrase, as it was written. */
export function unreadIn(parts: readonly Part[], text: string): string[] {
  const runs: { start: number; end: number }[] = [];
  parts.forEach((part, place) => {
    if (!isUnread(part)) return;
    const start = isUnread(parts[place - 1]) ? (runs.pop()?.start ?? 0) : part.start;
    runs.push({ start, end: part.end });
  });
  return runs.map(({ start, end }) => text.slice(start, end));
}
