import { Rational } from '@algebra-photo-solver/calculator';
import { print } from '@algebra-photo-solver/notation';
import { listed } from '../core/listed';
import type { Mention, Remark, Step, StepRule } from './step';

const LONGEST_DETAIL = 130;
const PIECE = /\[(.*?)\]|\{(\d)([?!])((?:[^{}]|\{(?:[^{}]|\{[^{}]*\})*\})*)\}|\{(\d)(?:\|(.*?)\|(.*?))?\}/g;

type Piece =
  | string
  | { readonly optional: readonly Piece[] }
  | { readonly place: number; readonly isWanted: boolean; readonly then: readonly Piece[] }
  | { readonly place: number; readonly forms: readonly [one: string, many: string] | null };

function piecesOf(template: string): Piece[] {
  const pieces: Piece[] = [];
  let end = 0;
  for (const match of template.matchAll(PIECE)) {
    const [whole, optional, tested, test, then = '', place, one, many = ''] = match;
    pieces.push(template.slice(end, match.index));
    end = match.index + whole.length;
    if (optional !== undefined) pieces.push({ optional: piecesOf(optional) });
    else if (test) pieces.push({ place: Number(tested), isWanted: test === '?', then: piecesOf(then) });
    else pieces.push({ place: Number(place), forms: one === undefined ? null : [one, many] });
  }
  return [...pieces, template.slice(end)];
}

const templates = new WeakMap<StepRule, readonly Piece[]>();

function asClause(sentence: string): string {
  return sentence.replace(/^[A-Z](?=[a-z ])/, (letter) => letter.toLowerCase()).replace(/\.$/, '');
}

function phrasesOf(mention: Mention): string[] {
  if (mention === null || mention === false || mention === '') return [];
  if (typeof mention !== 'object' || mention instanceof Rational) return [mention.toString()];
  if ('kind' in mention) return [print(mention)];
  if ('all' in mention) return [...new Set(mention.all.flatMap(phrasesOf))];
  if ('rule' in mention) return [worded(mention, true)];
  if ('clause' in mention) return [asClause(worded(mention.clause, true))];
  return mention.length > 0 ? [mention.map((part) => print(part)).join(' = ')] : [];
}

function joined(mention: Mention): string {
  const phrases = phrasesOf(mention);
  if (phrases.length < 2) return phrases[0] ?? '';
  if (phrases.every((phrase) => phrase.endsWith('.'))) return phrases.join(' ');
  return listed(
    phrases,
    typeof mention === 'object' && mention && 'all' in mention ? mention.joiner : undefined,
  );
}

/** Null where `isOptional` and something that it mentions is missing. */
function filled(
  pieces: readonly Piece[],
  about: readonly Mention[],
  isQuoted: boolean,
  isOptional = false,
): string | null {
  let text = '';
  for (const piece of pieces) {
    if (typeof piece === 'string') text += piece;
    else if ('optional' in piece) {
      const detail = isQuoted ? null : filled(piece.optional, about, isQuoted, true);
      if (detail !== null && detail.length <= LONGEST_DETAIL) text += detail;
    } else {
      const mention = about[piece.place] ?? null;
      if ('then' in piece) {
        if (phrasesOf(mention).length > 0 === piece.isWanted) text += filled(piece.then, about, isQuoted);
      } else if (piece.forms) {
        text += piece.forms[(typeof mention === 'number' ? mention : phrasesOf(mention).length) > 1 ? 1 : 0];
      } else {
        const phrase = joined(mention);
        if (phrase === '' && isOptional) return null;
        text += phrase;
      }
    }
  }
  return text;
}

function worded({ rule, about }: Remark, isQuoted = false): string {
  let pieces = templates.get(rule);
  if (!pieces) templates.set(rule, (pieces = piecesOf(rule.says)));
  return filled(pieces, about, isQuoted) ?? '';
}

export function sentenceOf(said: Remark & Pick<Step, 'before' | 'after'>): string {
  const { before, after } = said;
  return `${before ? `${worded(before)} ` : ''}${worded(said)}${after ? ` ${worded(after)}` : ''}`;
}

/** Whether two steps do the same thing, whatever each does it for. */
export function saySame(a: Remark, b: Remark): boolean {
  return a === b || (a.rule === b.rule && worded(a, true) === worded(b, true));
}
