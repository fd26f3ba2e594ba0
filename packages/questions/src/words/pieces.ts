import { wordsIn } from './wordsIn';

export interface Piece {
  /** A `stop` ends a sentence or a line, and a `comma` a clause. */
  readonly kind: 'word' | 'maths' | 'stop' | 'comma';
  readonly text: string;
  readonly start: number;
  readonly end: number;
  /** Maths that is followed by "= ?" or a blank. */
  readonly isWanted?: boolean;
}

const RELATION = /[=<>≤≥≠]/;
/** Emoji, quotation marks, and a dash that stands between words. */
const DECORATION =
  /^(?:[\s"“”\u2600-\u27bf\ufe0f\ud800-\udfff]|[-–—]\s*$|:?\)(?!\S))+|[\s"“”\u2600-\u27bf\ufe0f\ud800-\udfff]+$/g;
const WANTED = /\s*=\s*(?:[?□☐]|_+|\.{3}|…)?$/;

function depthAfter(depth: number, character: string): number {
  return '([{'.includes(character) ? depth + 1 : ')]}'.includes(character) ? Math.max(0, depth - 1) : depth;
}

/** Whether the character is punctuation here, unlike the point of 1.5, the ! of 5! and the colon of 3:4. */
function isStop(gap: string, at: number): boolean {
  if (!'\n;.:?!'.includes(gap.charAt(at))) return false;
  const [before, after] = [gap.slice(0, at), gap.slice(at + 1)];
  switch (gap[at]) {
    case '\n':
    case ';':
      return true;
    case '.':
      if (before.endsWith('.') || after.startsWith('.')) return before.trim().replace(/\./g, '') === '';
      return before === '' ? !/^\d/.test(after) : /^(?:\s|$)/.test(after) && !/[=+] ?$/.test(before);
    case ':':
      return !(/[\w)] $/.test(before) && /^ \S/.test(after)) && !(/[\w)]$/.test(before) && /^\S/.test(after));
    case '?':
      return !/= ?$/.test(before) && !/^ ?[-−+×*/÷=]/.test(after);
    case '!':
      return !/[\w)]$/.test(before) && !after.startsWith('=');
    default:
      return false;
  }
}

/** The places, outside all brackets, where `cuts` holds. A line ends even inside round ones, which may be unclosed. */
function cutsIn(text: string, cuts: (at: number) => boolean): number[] {
  const places: number[] = [];
  for (let at = 0, depth = 0; at < text.length; at++) {
    const character = text.charAt(at);
    const isInCases = depth > 0 && character === '\n' && /\{[^}]*\b(?:if|for|when)\b/.test(text.slice(0, at));
    depth = character === '\n' && !isInCases ? 0 : depthAfter(depth, character);
    if (depth === 0 && cuts(at)) places.push(at);
  }
  return places;
}

/** Brackets that open or close round words, and the brace of a system, are no part of the maths. */
function withoutLoneBrackets(text: string): string {
  const count = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  if (count(/\{/g) !== count(/\}/g) && RELATION.test(text)) return text.replace(/^\{ ?| ?\}$/, '');
  return text.replace(/(?:^|\s)\($/, '');
}

function mathsPiece(written: string, from: number, endsAside: boolean): Piece[] {
  const bare = withoutLoneBrackets(written.replace(DECORATION, ''));
  const closed = endsAside && /^[^(]*\)$/.test(bare) ? bare.slice(0, -1) : bare;
  const text = closed.replace(WANTED, '');
  const start = from + written.indexOf(text);
  if (/^[-–—.…]*$/.test(text)) return [];
  // x^2 = 16 (x > 0)
  const [, first, condition = ''] =
    /^(?:(.*[=<>≤≥].*?) ?)?\(([a-z] ?[<>≤≥≠][^()]*|[^()]*[<≤] ?[a-zθ] ?[<≤][^()]*)\)$/i.exec(text) ?? [];
  if (condition !== '')
    return [
      ...mathsPiece(first ?? '', start, false),
      ...mathsPiece(condition, start + text.lastIndexOf(condition), false),
    ];
  // x + 5 = 12 x =
  const [, solved, letter = ''] = (text !== closed && /^(.*=.*[\d)]) ([a-z])$/i.exec(text)) || [];
  if (solved)
    return [
      ...mathsPiece(solved, start, false),
      ...mathsPiece(`${letter} =`, start + solved.length + 1, false),
    ];
  return [{ kind: 'maths', text, start, end: start + text.length, isWanted: text !== closed }];
}

function split(
  text: string,
  from: number,
  places: readonly number[],
  kind: 'stop' | 'comma',
  inner: (part: string, start: number) => Piece[],
): Piece[] {
  if (places.length === 0) return inner(text, from);
  return [...places, text.length].flatMap((end, place) => {
    const start = place === 0 ? 0 : (places[place - 1] ?? 0) + 1;
    const mark: Piece[] =
      end < text.length ? [{ kind, text: text.charAt(end), start: from + end, end: from + end + 1 }] : [];
    return [...inner(text.slice(start, end), from + start), ...mark];
  });
}

/** Plain values keep their commas, and so are one list. Relations and points stand apart. */
function clausePieces(clause: string, from: number, endsAside: boolean): Piece[] {
  if (!clause.includes(',')) return mathsPiece(clause, from, endsAside);
  const isList =
    /(?:\.\.|…)/.test(clause) ||
    !(RELATION.test(clause) || /\([^()]*,[^()]*\) ?,/.test(clause.replace(/[a-z]\(/g, '[')));
  const commas = cutsIn(clause, (at) => {
    const [before, after] = [clause.slice(0, at), clause.slice(at + 1)];
    if (clause[at] !== ',') return false;
    if (before.trim() === '' || after.trim() === '') return true;
    return (
      !isList &&
      !(/\d$/.test(before) && /^\d/.test(after) && !/^\d+[a-z].*=/.test(before.includes('=') ? after : ''))
    );
  });
  return split(clause, from, commas, 'comma', (part, start) => mathsPiece(part, start, endsAside));
}

/** A text as its words, its pieces of maths and the punctuation between them. */
export function piecesOf(text: string): Piece[] {
  const gap = (from: number, to: number): Piece[] => {
    if (from === to) return [];
    // "slope = -4"
    const [is] = (from > 0 && /^ ?=(?= ?[-−(√.]?[\d(√]| ?$)/.exec(text.slice(from, to))) || [];
    if (is && (to < text.length || from + is.length < to))
      return [{ kind: 'word', text: 'is', start: from, end: from + is.length }, ...gap(from + is.length, to)];
    const written = text.slice(from, to);
    const isAside = /\([^()]*$/.test(text.slice(0, from));
    const stops = cutsIn(written, (at) => isStop(written, at));
    return split(written, from, stops, 'stop', (clause, start) => clausePieces(clause, start, isAside));
  };
  let from = 0;
  const pieces = wordsIn(text).flatMap((word): Piece[] => {
    const before = gap(from, word.start);
    from = word.end;
    return [...before, { kind: 'word', ...word }];
  });
  return [...pieces, ...gap(from, text.length)];
}
