import type { Span } from '@algebra-photo-solver/notation';
import type { AngleMode } from '../evaluation/pass';
import { answerInput, type Answer } from './answer';
import { startsExponentOrRadicand, tuckedFractionEnd } from './operands';
import {
  endsValue,
  GAP,
  INDEXED_ROOT,
  isBar,
  isCloser,
  isIndexDigit,
  isNumberPart,
  isOpener,
  isOperator,
  isSign,
  KEYED_BAR,
  type Token,
} from './tokens';

/** A token, or a bracket or times sign that the tokens imply. */
export interface Part {
  readonly token: Token;
  /** The token's place in the entry; for an implied part, the place of the token after it. */
  readonly at: number;
  readonly implied: boolean;
}

/** `2³√8` reads two ways, and a digit that touches an answer would look like one of its own. */
function needsTimes(previous: Token | undefined, token: Token): boolean {
  const isBareFunction = typeof previous === 'string' && /^[a-z]{2}/.test(previous);
  if (!endsValue(previous) || isBareFunction) return false;
  if (isIndexDigit(token) || token === INDEXED_ROOT || typeof token !== 'string') return true;
  return typeof previous !== 'string' && isNumberPart(token);
}

function isMixedPart(token: Token | undefined): boolean {
  return token === undefined || isNumberPart(token) || isBar(token);
}

/** Implied parts are derived rather than stored, so no edit can leave half of a pair behind. */
export function partsOf(tokens: readonly Token[]): Part[] {
  const parts: Part[] = [];
  const closings: number[] = [];
  for (let at = 0; at <= tokens.length; at += 1) {
    const [previous, token] = [tokens[at - 1], tokens[at]];
    while (closings[closings.length - 1] === at) {
      closings.pop();
      parts.push({ token: ')', at, implied: true });
    }
    if (token === undefined) break;
    const end = startsExponentOrRadicand(previous) ? tuckedFractionEnd(tokens, at) : null;
    if (end !== null) {
      closings.push(end);
      parts.push({ token: '(', at, implied: true });
    }
    // With more than digits above its bar, a mixed number is read as a product, and must look like one.
    const multiplies = token === GAP && endsValue(previous) && !isMixedPart(tokens[at + 1]);
    if (multiplies) {
      parts.push({ token: '×', at, implied: false });
      continue;
    }
    if (needsTimes(previous, token)) parts.push({ token: '×', at, implied: true });
    parts.push({ token, at, implied: false });
  }
  return parts;
}

function bracketedAnswer(input: string, previous: Token | undefined, next: Token | undefined): string {
  const opensSum = previous === undefined || previous === '(';
  const isWholeTerm = opensSum && (next === undefined || isSign(next));
  const standsApart =
    (previous === undefined || isOperator(previous) || isOpener(previous)) &&
    (next === undefined || isOperator(next) || isCloser(next));
  return isWholeTerm || (standsApart && /^[\d.]+$/.test(input)) ? input : `(${input})`;
}

function spell(parts: readonly Part[], inputOf: (answer: Answer) => string): string[] {
  return parts.map(({ token }, place) => {
    const [previous, next] = [parts[place - 1]?.token, parts[place + 1]?.token];
    if (typeof token !== 'string') return bracketedAnswer(inputOf(token), previous, next);
    if (token === INDEXED_ROOT && isIndexDigit(previous)) return '√';
    // A space alone would turn a mixed number with an empty numerator, 2 □/3, into 2/3.
    if (token === GAP && isBar(next)) return ' □';
    return token === KEYED_BAR ? '/' : token;
  });
}

/** The entry as text for the parser and the tape, each answer written out in full. */
export function entryText(tokens: readonly Token[], angle: AngleMode): string {
  return spell(partsOf(tokens), (answer) => answerInput(answer, angle)).join('');
}

/** The entry as it looks, each answer as its ten digits. */
export function shownText(tokens: readonly Token[]): string {
  return spell(partsOf(tokens), (answer) => answer.decimal).join('');
}

/** The places of the tokens that a span of `entryText` touches. */
export function tokensWithin(tokens: readonly Token[], angle: AngleMode, span: Span): Set<number> {
  const parts = partsOf(tokens);
  const touched = new Set<number>();
  let start = 0;
  spell(parts, (answer) => answerInput(answer, angle)).forEach((text, place) => {
    const part = parts[place];
    if (part && !part.implied && start < span.end && start + text.length > span.start) touched.add(part.at);
    start += text.length;
  });
  return touched;
}
