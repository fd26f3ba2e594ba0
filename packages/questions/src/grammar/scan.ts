import { isExpression, type Statement } from '@algebra-photo-solver/notation';
import type { Phrase } from '../question';
import { entryOf, termAt } from '../vocabulary';
import type { Entry } from '../vocabulary/entry';
import { standIn } from '../vocabulary/slots';
import { sortOf } from '../words/sorts';
import { print } from '@algebra-photo-solver/notation';
import type { Maths, Token } from '../words/tokens';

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

function phraseOf(term: Phrase['term'], tokens: readonly Token[], text: string): Part {
  const entry = entryOf(term);
  const [start, end] = [tokens[0]?.start ?? 0, tokens[tokens.length - 1]?.end ?? 0];
  const maths = tokens.filter((token): token is Maths => token.kind === 'maths');
  const values = maths.map(({ tree }) => tree);
  if (entry.role === 'operation') {
    const tree = entry.make(values.filter(isExpression));
    return { kind: 'maths', text: print(tree), start, end, tree, sort: sortOf(tree) };
  }
  const words = tokens.map((token) => token.text.toLowerCase()).join(' ');
  return { kind: 'phrase', term, entry, values, said: text.slice(start, end), words };
}

/** Finds the vocabulary's phrases among a text's tokens, from left to right. */
export function scan(tokens: readonly Token[], text: string): Part[] {
  if (!tokens.some(({ kind }) => kind === 'word')) return [...tokens];
  const masks = tokens.map(maskOf);
  const masked = masks.join(' ');
  const parts: Part[] = [];
  for (let place = 0, offset = 0; place < tokens.length;) {
    const found = termAt(masked, offset);
    const first = place;
    do offset += (masks[place++]?.length ?? 0) + 1;
    while (found && offset < found.end);
    parts.push(found ? phraseOf(found.term, tokens.slice(first, place), text) : (tokens[first] as Token));
  }
  return parts;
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
