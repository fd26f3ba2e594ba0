/** How far the operands around a key reach, in an entry that may be too unfinished to parse. */
import {
  endsValue,
  GAP,
  isCloser,
  isDigit,
  isIndexDigit,
  isNumberPart,
  isOpener,
  isRoot,
  isSign,
  KEYED_BAR,
  runEnd,
  type Token,
} from './tokens';

/** Just past the matching bracket, or Infinity if there is none. */
function groupEnd(tokens: readonly Token[], opener: number): number {
  let depth = 0;
  for (let at = opener; at < tokens.length; at += 1) {
    if (isOpener(tokens[at])) depth += 1;
    else if (isCloser(tokens[at]) && (depth -= 1) === 0) return at + 1;
  }
  return Infinity;
}

/** Past one number, constant, answer or bracket, if one starts here. */
function atomEnd(tokens: readonly Token[], start: number): number {
  const token = tokens[start];
  if (isNumberPart(token)) return runEnd(tokens, start, isNumberPart);
  if (isOpener(token)) return groupEnd(tokens, start);
  return endsValue(token) && !isCloser(token) ? start + 1 : start;
}

function isPrefix(token: Token | undefined): boolean {
  return isSign(token) || isRoot(token) || isIndexDigit(token);
}

/** Past the denominator of the bar at this place, and any powers and bars that follow it. */
export function fractionEnd(tokens: readonly Token[], bar: number): number {
  let end = bar;
  while (tokens[end] === KEYED_BAR || tokens[end] === '^')
    end = atomEnd(tokens, runEnd(tokens, end + 1, isPrefix));
  return end;
}

export function startsExponentOrRadicand(token: Token | undefined): boolean {
  return token === '^' || isRoot(token);
}

/** Where a keyed fraction ends that starts an unbracketed exponent or radicand at `start`; null if none does. */
export function tuckedFractionEnd(tokens: readonly Token[], start: number): number | null {
  const first = runEnd(tokens, start, isSign);
  if (tokens[first] === '(') return null;
  const numeratorEnd = atomEnd(tokens, first);
  const bar = tokens[numeratorEnd] === GAP ? runEnd(tokens, numeratorEnd + 1, isDigit) : numeratorEnd;
  return tokens[bar] === KEYED_BAR ? fractionEnd(tokens, bar) : null;
}

/** Where the values that stand side by side just before `end` start. */
export function numeratorStart(tokens: readonly Token[], end: number): number {
  let depth = 0;
  for (let start = end; start > 0; start -= 1) {
    const token = tokens[start - 1];
    if (isCloser(token)) depth += 1;
    else if (isOpener(token) && depth > 0) depth -= 1;
    else if (depth === 0 && !endsValue(token)) return start;
  }
  return 0;
}
