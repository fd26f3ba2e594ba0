import { fractionEnd, numeratorStart, startsExponentOrRadicand } from './operands';
import {
  endsValue,
  GAP,
  INDEXED_ROOT,
  insert,
  isBar,
  isDigit,
  isIndexDigit,
  isNumberPart,
  isOperator,
  KEYED_BAR,
  raiseDigit,
  replaceBack,
  runEnd,
  runStart,
  withCursor,
  type Entry,
  type Token,
} from './tokens';

function isInIndex({ tokens, cursor }: Entry): boolean {
  return isIndexDigit(tokens[cursor - 1]) || tokens[cursor] === INDEXED_ROOT;
}

/** An index holds only digits, so any other key goes under the root. */
export function leaveIndex(entry: Entry): Entry {
  return isInIndex(entry) ? withCursor(entry, runEnd(entry.tokens, entry.cursor, isIndexDigit) + 1) : entry;
}

export function enterDigit(entry: Entry, digit: string): Entry {
  const next = entry.tokens[entry.cursor];
  return insert(entry, [isIndexDigit(next) || next === INDEXED_ROOT ? raiseDigit(digit) : digit]);
}

export function enterPoint(entry: Entry): Entry {
  const { tokens, cursor } = entry;
  const number = tokens.slice(runStart(tokens, cursor, isNumberPart), runEnd(tokens, cursor, isNumberPart));
  if (number.includes('.') || isInIndex(entry)) return entry;
  return insert(entry, isDigit(tokens[cursor - 1]) ? ['.'] : ['0', '.']);
}

/** Steps over a closing bracket that is already there, unless another is still missing. */
export function closeBracket(entry: Entry, missing: number): Entry {
  const isThere = entry.tokens[entry.cursor] === ')' && missing === 0;
  return isThere ? withCursor(entry, entry.cursor + 1) : insert(entry, [')']);
}

/** `1|/2` and + give `(1+|)/2`: what is typed in a numerator stays there. */
function extendNumerator(entry: Entry, operator: string): Entry {
  const { tokens, cursor } = entry;
  const start = numeratorStart(tokens, cursor);
  const typed = tokens.slice(start, cursor);
  if (!startsExponentOrRadicand(tokens[start - 1])) {
    return replaceBack(entry, start, ['(', ...typed, operator], [')']);
  }
  const end = Math.min(tokens.length, fractionEnd(tokens, cursor));
  const after = [')', ...tokens.slice(cursor, end), ')'];
  return replaceBack(withCursor(entry, end), start, ['(', '(', ...typed, operator], after);
}

export function enterOperator(entry: Entry, operator: string): Entry {
  const { tokens, cursor } = entry;
  const previous = tokens[cursor - 1];
  if (endsValue(previous)) {
    const isInNumerator = tokens[cursor] === KEYED_BAR && operator !== '^';
    return isInNumerator ? extendNumerator(entry, operator) : insert(entry, [operator]);
  }
  if (operator === '-') {
    const replaces = previous === '+' || previous === '-' || previous === GAP;
    return replaceBack(entry, replaces ? cursor - 1 : cursor, ['-']);
  }
  const start = runStart(tokens, cursor, (token) => isOperator(token) || token === GAP);
  if (endsValue(tokens[start - 1])) return replaceBack(entry, start, [operator]);
  return operator === '+' ? replaceBack(entry, start, []) : entry;
}

/** Makes the value before the cursor a numerator, opens an empty one, or moves down from one. */
export function enterFraction(entry: Entry): Entry {
  const { tokens, cursor } = entry;
  const previous = tokens[cursor - 1];
  const bar = tokens[cursor] === ')' && tokens[cursor + 1] === KEYED_BAR ? cursor + 1 : cursor;
  if (isBar(tokens[bar])) return withCursor(entry, bar + 1);
  if (isBar(previous)) return entry;
  return endsValue(previous) ? insert(entry, [KEYED_BAR]) : insert(entry, [], [KEYED_BAR]);
}

/** After a whole number that is not itself part of a fraction. */
export function mayStartMixedNumber({ tokens, cursor }: Entry): boolean {
  const start = runStart(tokens, cursor, isDigit);
  const [before, next] = [tokens[start - 1], tokens[cursor]];
  const isPartOfMore = before === '.' || before === GAP || isBar(before) || isBar(next) || isNumberPart(next);
  return start < cursor && !isPartOfMore;
}

export function enterMixedNumber(entry: Entry): Entry {
  return mayStartMixedNumber(entry) ? insert(entry, [GAP], [KEYED_BAR]) : enterFraction(entry);
}

/** Lifts the whole number just typed into the index, opens an empty one, or moves on from one. */
export function enterIndexedRoot(entry: Entry): Entry {
  if (isInIndex(entry)) return leaveIndex(entry);
  const { tokens, cursor } = entry;
  const start = runStart(tokens, cursor, isDigit);
  if (start === cursor || tokens[start - 1] === '.') return insert(entry, [], [INDEXED_ROOT]);
  return replaceBack(entry, start, [...tokens.slice(start, cursor).map(raiseDigit), INDEXED_ROOT]);
}

function without({ tokens }: Entry, start: number, end: number): Entry {
  return { tokens: [...tokens.slice(0, start), ...tokens.slice(end)], cursor: start };
}

function isMixedBar(tokens: readonly Token[], at: number): boolean {
  return tokens[at] === KEYED_BAR && tokens[runStart(tokens, at, isDigit) - 1] === GAP;
}

export function backspace(entry: Entry): Entry {
  const { tokens, cursor } = entry;
  const [previous, next] = [tokens[cursor - 1], tokens[cursor]];
  // An empty index or numerator goes with the sign that opened it.
  if (next === INDEXED_ROOT && !isIndexDigit(previous)) return without(entry, cursor, cursor + 1);
  if (next === KEYED_BAR && !endsValue(previous) && previous !== '-') {
    const hasNoDenominator = fractionEnd(tokens, cursor) === cursor + 1;
    if (hasNoDenominator) return without(entry, previous === GAP ? cursor - 1 : cursor, cursor + 1);
  }
  if (previous === INDEXED_ROOT) return without(entry, runStart(tokens, cursor - 1, isIndexDigit), cursor);
  // Without its bar, a mixed number would be two numbers side by side.
  if (isMixedBar(tokens, cursor - 1)) return withCursor(entry, cursor - 1);
  return cursor === 0 ? entry : without(entry, cursor - 1, cursor);
}

/** At the end of the entry it leaves an exponent or radicand, so that the keys √ 2 → / 2 halve the root. */
export function moveRight(entry: Entry): Entry {
  const { tokens, cursor } = entry;
  if (cursor < tokens.length) return withCursor(entry, cursor + 1);
  const last = tokens[cursor - 1];
  const start = last === 'π' || last === 'e' ? cursor - 1 : runStart(tokens, cursor, isNumberPart);
  const signed = tokens[start - 1] === '-' ? start - 1 : start;
  if (start === cursor || !startsExponentOrRadicand(tokens[signed - 1])) return entry;
  return replaceBack(entry, signed, ['(', ...tokens.slice(signed), ')']);
}

const SPELLED: readonly (readonly [typed: string, token: string])[] = [
  ['pi', 'π'],
  ['sqrt', '√'],
  ...['sin(', 'cos(', 'tan(', 'log(', 'ln('].map((name) => [name, name] as const),
];

/** Letters from a keyboard stand as they are until they spell a name, which then becomes one token. */
export function enterCharacter(entry: Entry, character: string): Entry {
  const typed = insert(entry, [character]);
  const { tokens, cursor } = typed;
  const name = SPELLED.find(([letters]) =>
    [...letters].every((letter, place) => tokens[cursor - letters.length + place] === letter),
  );
  return name ? replaceBack(typed, cursor - name[0].length, [name[1]]) : typed;
}
