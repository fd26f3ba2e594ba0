/** The entry is a tree of boxes. All that it holds is drawn, so the cursor and backspace meet nothing unseen. */
import type { Answer } from './answer';

/** The slots of each structure, in the order in which the cursor passes through them. */
export const SLOTS = {
  fraction: ['numerator', 'denominator'],
  /** Raises what stands before it. */
  power: ['exponent'],
  /** ×10ⁿ, which belongs to the number before it. */
  scale: ['exponent'],
  sqrt: ['number under the root'],
  root: ['index of the root', 'number under the root'],
  abs: ['number between the bars'],
  /** With its base it opens a bracket, as `sin(` does. */
  log: ['base of the logarithm'],
} as const;

export type StructureKind = keyof typeof SLOTS;

export interface Structure {
  readonly kind: StructureKind;
  readonly slots: readonly Row[];
}

/** A string is what one backspace removes: a digit, a sign, a bracket, `sin(`, or a piece of unknown text. */
export type Item = string | Answer | Structure;
export type Row = readonly Item[];

/** The cursor's stops are numbered as "move right" meets them; 0 is before everything. */
export interface Entry {
  readonly row: Row;
  readonly cursor: number;
}

export const EMPTY_ENTRY: Entry = { row: [], cursor: 0 };

/** A typed or pasted space between two numbers. */
export const GAP = ' ';

export type Test = (item: Item | undefined) => boolean;

function among(symbols: string): Test {
  const members = new Set<Item | undefined>(symbols);
  return (item) => members.has(item);
}

export function isStructure(item: Item | undefined): item is Structure {
  return typeof item === 'object' && 'slots' in item;
}

export function isAnswer(item: Item | undefined): item is Answer {
  return typeof item === 'object' && 'input' in item;
}

export function kindOf(item: Item | undefined): StructureKind | null {
  return isStructure(item) ? item.kind : null;
}

export function structure(kind: StructureKind, ...filled: Row[]): Structure {
  return { kind, slots: SLOTS[kind].map((_, at) => filled[at] ?? []) };
}

export const isDigit = among('0123456789');
export const isNumberPart = among('0123456789.');
export const isSign = among('+-');
export const isOperator = among('+-×÷');
export const isCloser = among(')]}');
/** Pasted text that does not parse keeps these as plain signs. */
export const isPlainSign = among('^/√,_');
const isSuffixSign = among('!%°');

export function isSuffix(item: Item | undefined): boolean {
  return isSuffixSign(item) || kindOf(item) === 'power' || kindOf(item) === 'scale';
}

export function isOpener(item: Item | undefined): boolean {
  return typeof item === 'string' ? /[([{]$/.test(item) : kindOf(item) === 'log';
}

/** A letter from a keyboard that has not yet spelt a name. */
export function isLetter(item: Item | undefined): boolean {
  return typeof item === 'string' && /^[a-df-z]$/.test(item);
}

/** Whether an operator may follow the item. */
export function endsValue(item: Item | undefined): boolean {
  return item !== undefined && item !== GAP && !isOperator(item) && !isOpener(item) && !isPlainSign(item);
}

/** How many moves take the cursor across the item. */
export function stopsIn(item: Item): number {
  return isStructure(item) ? item.slots.reduce((total, slot) => total + lastStop(slot) + 1, 1) : 1;
}

export function lastStop(row: Row): number {
  return row.reduce<number>((total, item) => total + stopsIn(item), 0);
}

export function lastOf(row: Row): Item | undefined {
  return row[row.length - 1];
}

/** Where the run of items that pass the test and end at `end` starts. */
export function runStart(row: Row, test: Test, end = row.length): number {
  let start = end;
  while (start > 0 && test(row[start - 1])) start -= 1;
  return start;
}

/** How many items at the start of the row pass the test. */
export function runLength(row: Row, test: Test): number {
  const end = row.findIndex((item) => !test(item));
  return end < 0 ? row.length : end;
}

export function openBrackets(row: Row): number {
  let open = 0;
  for (const item of row) {
    if (isOpener(item)) open += 1;
    else if (isCloser(item) && open > 0) open -= 1;
  }
  return open;
}

/** Just past the bracket that closes the row's first item, or 0 if none does. */
export function groupLength(row: Row): number {
  let open = 0;
  for (let at = 0; at < row.length && (at === 0 || open > 0); at += 1) {
    if (isOpener(row[at])) open += 1;
    else if (isCloser(row[at]) && (open -= 1) === 0) return at + 1;
  }
  return 0;
}

export function isBracketed(row: Row): boolean {
  return row[0] === '(' && lastOf(row) === ')' && groupLength(row) === row.length;
}

/** A box groups what it holds, so brackets around all of that go without saying. */
export function unbracketed(row: Row): Row {
  return isBracketed(row) ? row.slice(1, -1) : row;
}

/** Whether an operator stands between two values, outside any brackets. */
export function hasOperation(row: Row): boolean {
  let open = 0;
  return row.some((item, at) => {
    open += isOpener(item) ? 1 : isCloser(item) ? -1 : 0;
    return open <= 0 && isOperator(item) && endsValue(row[at - 1]);
  });
}

/** Whether the items before `end` finish with a whole number. */
export function endsInWholeNumber(row: Row, end = row.length): boolean {
  const start = runStart(row, isDigit, end);
  return start < end && row[start - 1] !== '.';
}
