import type { Answer } from './answer';

/** What one backspace removes: a digit, a sign, `sin(`, a previous answer, or a piece of unknown pasted text. */
export type Token = string | Answer;

/** The cursor lies between two tokens; 0 is before the first. */
export interface Entry {
  readonly tokens: readonly Token[];
  readonly cursor: number;
}

export const EMPTY_ENTRY: Entry = { tokens: [], cursor: 0 };

/** The bar that the fraction key enters. Unlike a pasted `/`, it stays inside an exponent or radicand. */
export const KEYED_BAR = '⁄';
/** Follows the raised digits of its index, if it has any yet. */
export const INDEXED_ROOT = 'ⁿ√';
/** Parts a mixed number's whole from its fraction. */
export const GAP = ' ';

const RAISED_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

type Test = (token: Token | undefined) => boolean;

function among(...tokens: string[]): Test {
  const members = new Set<Token | undefined>(tokens);
  return (token) => members.has(token);
}

export const isDigit = among(...'0123456789');
export const isNumberPart = among(...'0123456789.');
export const isIndexDigit = among(...RAISED_DIGITS);
export const isBar = among(KEYED_BAR, '/');
export const isRoot = among('√', INDEXED_ROOT);
export const isSign = among('+', '-');
export const isOperator = among('+', '-', '×', '÷', '^', KEYED_BAR, '/');
export const isCloser = among(')', ']', '}');

export function isOpener(token: Token | undefined): boolean {
  return typeof token === 'string' && /[([{]$/.test(token);
}

/** Whether an operator may follow the token. */
export function endsValue(token: Token | undefined): boolean {
  if (token === undefined || token === GAP) return false;
  return !isOperator(token) && !isOpener(token) && !isRoot(token) && !isIndexDigit(token);
}

export function raiseDigit(digit: Token): string {
  return RAISED_DIGITS.charAt(Number(digit));
}

export function lowerDigit(raised: string): string {
  return String(RAISED_DIGITS.indexOf(raised));
}

/** Where the run of tokens that pass the test and end at `end` starts. */
export function runStart(tokens: readonly Token[], end: number, test: Test): number {
  let start = end;
  while (start > 0 && test(tokens[start - 1])) start -= 1;
  return start;
}

export function runEnd(tokens: readonly Token[], start: number, test: Test): number {
  let end = start;
  while (end < tokens.length && test(tokens[end])) end += 1;
  return end;
}

export function openBrackets(tokens: readonly Token[]): number {
  let open = 0;
  for (const token of tokens) {
    if (isOpener(token)) open += 1;
    else if (isCloser(token) && open > 0) open -= 1;
  }
  return open;
}

/** Puts `before` and `after` around the cursor, in place of the tokens from `start` up to it. */
export function replaceBack(
  { tokens, cursor }: Entry,
  start: number,
  before: readonly Token[],
  after: readonly Token[] = [],
): Entry {
  return {
    tokens: [...tokens.slice(0, start), ...before, ...after, ...tokens.slice(cursor)],
    cursor: start + before.length,
  };
}

export function insert(entry: Entry, before: readonly Token[], after: readonly Token[] = []): Entry {
  return replaceBack(entry, entry.cursor, before, after);
}

export function withCursor({ tokens }: Entry, cursor: number): Entry {
  return { tokens, cursor: Math.max(0, Math.min(tokens.length, cursor)) };
}
