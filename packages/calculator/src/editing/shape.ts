/**
 * The structure of an entry that is still being typed. Holes are filled and brackets closed, and the one parser reads
 * a stand-in text with a character for each cell, so the line is typeset just as "=" would read it.
 */
import { nodesOf, parseCalculation, type Expression, type Span } from '@algebra-photo-solver/notation';
import {
  endsValue,
  GAP,
  INDEXED_ROOT,
  isBar,
  isCloser,
  isDigit,
  isIndexDigit,
  isNumberPart,
  isOpener,
  isOperator,
  isRoot,
  isSign,
  runEnd,
  type Token,
} from './tokens';
import { partsOf } from './written';

export interface Cell {
  /** A `hole` is an empty place worth drawing and a `blank` one that is not; `missing` closes an open bracket. */
  readonly role: 'typed' | 'implied' | 'hole' | 'blank' | 'missing';
  readonly token: Token;
  /** A typed token's place in the entry; for any other cell, the cursor's place when it is there. */
  readonly at: number;
  /** Its character in the stand-in text. */
  readonly shape: string;
}

/** Cells from `start` up to `end`, around the sign at `sign`. A power starts at its sign. */
export interface Structure extends Span {
  readonly kind: 'fraction' | 'raised' | 'radical';
  readonly sign: number;
}

export interface Shape {
  readonly cells: readonly Cell[];
  /** By starting cell, the longest first. Null if even the stand-in does not parse: the line is then drawn flat. */
  readonly structures: ReadonlyMap<number, readonly Structure[]> | null;
  /** The closing cell for each opening one. */
  readonly closers: ReadonlyMap<number, number>;
}

function shapeOf(tokens: readonly Token[], token: Token, at: number): string {
  if (isNumberPart(token)) return '1';
  if (isIndexDigit(token)) return '¹';
  if (isRoot(token)) return '√';
  if (isBar(token)) return '/';
  if (isOpener(token)) return '(';
  if (token === GAP) {
    const isMixed = isDigit(tokens[at - 1]) && isBar(tokens[runEnd(tokens, at + 1, isDigit)]);
    return isMixed || !endsValue(tokens[at - 1]) ? GAP : '×';
  }
  return isOperator(token) ? (token as string) : 'π';
}

function emptyPlace(previous: Token | undefined, next: Token | undefined, at: number): Cell {
  const isInStructure =
    previous === '^' || isBar(previous) || isRoot(previous) || next === '^' || isBar(next);
  return { role: isInStructure ? 'hole' : 'blank', token: '', at, shape: '1' };
}

function cellsOf(tokens: readonly Token[]): Pick<Shape, 'cells' | 'closers'> {
  const cells: Cell[] = [];
  const closers = new Map<number, number>();
  const open: number[] = [];
  const close = (role: Cell['role'], token: Token, at: number): void => {
    closers.set(open.pop() ?? 0, cells.length);
    cells.push({ role, token, at, shape: ')' });
  };
  let previous: Token | undefined;
  for (const { token, at, implied } of partsOf(tokens)) {
    const role = implied ? 'implied' : 'typed';
    const closes = isCloser(token) && open.length > 0;
    const needsValueBefore = closes || (isOperator(token) && !isSign(token));
    if (needsValueBefore && !endsValue(previous)) cells.push(emptyPlace(previous, token, at));
    if (token === INDEXED_ROOT && !isIndexDigit(previous))
      cells.push({ role: 'hole', token: '', at, shape: '¹' });
    if (isOpener(token)) open.push(cells.length);
    if (closes) close(role, token, at);
    else cells.push({ role, token, at, shape: shapeOf(tokens, token, at) });
    previous = token;
  }
  if (!endsValue(previous)) cells.push(emptyPlace(previous, undefined, tokens.length));
  while (open.length > 0) {
    close(cells[open[open.length - 1] ?? 0]?.role === 'implied' ? 'implied' : 'missing', ')', tokens.length);
  }
  return { cells, closers };
}

function spanOf(node: Expression): Span {
  return node.span ?? { start: 0, end: 0 };
}

/** A node's own span takes in any brackets around it, so the edges come from its parts. */
function structureOf(node: Expression, text: string): Structure | null {
  if (node.kind === 'fraction') {
    const { start, end: sign } = spanOf(node.numerator);
    return { kind: 'fraction', start, sign, end: spanOf(node.denominator).end };
  }
  if (node.kind === 'mixed') {
    const start = text.indexOf(GAP, spanOf(node).start) + 1;
    const sign = start + node.numerator.length;
    return { kind: 'fraction', start, sign, end: sign + 1 + node.denominator.length };
  }
  if (node.kind === 'power') {
    const sign = spanOf(node.base).end;
    return { kind: 'raised', start: sign, sign, end: spanOf(node.exponent).end };
  }
  if (node.kind !== 'root') return null;
  const { start, end } = spanOf(node.radicand);
  const sign = text.lastIndexOf('√', start - 1);
  return { kind: 'radical', start: node.index ? spanOf(node.index).start : sign, sign, end };
}

export function shapeOfEntry(tokens: readonly Token[]): Shape {
  const { cells, closers } = cellsOf(tokens);
  const text = cells.map(({ shape }) => shape).join('');
  const parsed = parseCalculation(text);
  if (!parsed.ok) return { cells, closers, structures: null };
  const structures = new Map<number, Structure[]>();
  for (const node of nodesOf(parsed.tree)) {
    const structure = structureOf(node, text);
    if (structure) structures.set(structure.start, [...(structures.get(structure.start) ?? []), structure]);
  }
  return { cells, closers, structures };
}
