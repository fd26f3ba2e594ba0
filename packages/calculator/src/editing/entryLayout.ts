import type { TextRole } from '@algebra-photo-solver/notation';
import type { Answer } from './answer';
import { isFinished, type Session } from './session';
import { shapeOfEntry, type Cell, type Shape, type Structure } from './shape';
import {
  endsValue,
  GAP,
  INDEXED_ROOT,
  isIndexDigit,
  isOperator,
  KEYED_BAR,
  lowerDigit,
  type Token,
} from './tokens';
import { tokensWithin } from './written';

/** What every drawn token has: a tap on its left half puts the cursor `before`, and on its right half `after`. */
export interface Mark {
  readonly before: number;
  readonly after: number;
  readonly look: 'plain' | 'faint' | 'fault';
}

export interface EntryBracket extends Mark {
  readonly sign: string;
}

/** The expression line, with no sizes. */
export type EntryBox =
  | (Mark & { readonly kind: 'symbol'; readonly text: string; readonly role: TextRole })
  | (Mark & { readonly kind: 'answer'; readonly answer: Answer })
  | (Mark & { readonly kind: 'hole'; readonly hasCursor: boolean })
  | { readonly kind: 'cursor' }
  | { readonly kind: 'fraction'; readonly numerator: EntryRow; readonly denominator: EntryRow }
  | { readonly kind: 'raised'; readonly content: EntryRow }
  | { readonly kind: 'radical'; readonly index: EntryRow; readonly radicand: EntryRow }
  | {
      readonly kind: 'brackets';
      readonly open: EntryBracket;
      readonly content: EntryRow;
      readonly close: EntryBracket;
    };

export type EntryRow = readonly EntryBox[];

const CURSOR: EntryBox = { kind: 'cursor' };
const DRAWN_AS: Readonly<Partial<Record<string, string>>> = {
  '-': '−',
  [KEYED_BAR]: '/',
  [INDEXED_ROOT]: '√',
  [GAP]: '\u2009',
};

function roleOf(token: string, previous: Token | undefined): TextRole {
  if (token === 'π' || token === 'e') return 'variable';
  return isOperator(token) && endsValue(previous) ? 'operator' : 'upright';
}

class EntrySetter {
  /** The cell that shows the cursor: a hole that it is in, or else the token that it follows. */
  private readonly cursorCell: number;

  constructor(
    private readonly shape: Shape,
    private readonly cursor: number | null,
    private readonly faulty: ReadonlySet<number>,
  ) {
    const hole = shape.cells.findIndex(({ role, at }) => role === 'hole' && at === cursor);
    this.cursorCell =
      hole >= 0 ? hole : shape.cells.findIndex(({ role, at }) => role === 'typed' && at + 1 === cursor);
  }

  line(): EntryBox[] {
    const row = this.row(0, this.shape.cells.length);
    return this.cursor === 0 && this.cursorCell < 0 ? [CURSOR, ...row] : row;
  }

  private cell(place: number): Cell {
    return this.shape.cells[place] as Cell;
  }

  private cursorAfter(place: number): EntryBox[] {
    return place === this.cursorCell ? [CURSOR] : [];
  }

  private mark({ role, at }: Cell): Mark {
    const isBlamed = role === 'hole' ? this.faulty.has(at - 1) || this.faulty.has(at) : this.faulty.has(at);
    const look = role === 'missing' ? 'faint' : isBlamed ? 'fault' : 'plain';
    return { before: at, after: role === 'typed' ? at + 1 : at, look };
  }

  private leaf(place: number): EntryBox[] {
    const cell = this.cell(place);
    const { role, token } = cell;
    if (role === 'blank') return [];
    if (role === 'hole') return [{ kind: 'hole', hasCursor: place === this.cursorCell, ...this.mark(cell) }];
    if (typeof token !== 'string')
      return [{ kind: 'answer', answer: token, ...this.mark(cell) }, ...this.cursorAfter(place)];
    const isInIndex = isIndexDigit(token) && this.shape.structures !== null;
    const text = isInIndex ? lowerDigit(token) : (DRAWN_AS[token] ?? token);
    const previous = this.shape.cells[place - 1]?.token;
    return [
      { kind: 'symbol', text, role: roleOf(token, previous), ...this.mark(cell) },
      ...this.cursorAfter(place),
    ];
  }

  private inside(opener: number, closer: number): EntryBox[] {
    return [...this.cursorAfter(opener), ...this.row(opener + 1, closer)];
  }

  private brackets(opener: number, closer: number): EntryBox[] {
    const [first, last] = [this.cell(opener), this.cell(closer)];
    const written = first.token as string;
    const name = written.slice(0, -1);
    const mark = this.mark(first);
    // A tap never puts the cursor inside `sin(`.
    const open = { ...mark, before: name ? mark.after : mark.before, sign: written.slice(-1) };
    const close = { ...this.mark(last), sign: last.token as string };
    const group: EntryBox = { kind: 'brackets', open, content: this.inside(opener, closer), close };
    const label: EntryBox[] = name ? [{ kind: 'symbol', text: name, role: 'name', ...mark }] : [];
    return [...label, group, ...this.cursorAfter(closer)];
  }

  /** Brackets around the whole of a numerator, exponent or the like go without saying, once they are closed. */
  private isWrapped(start: number, end: number): boolean {
    if (this.shape.closers.get(start) !== end - 1 || this.cell(start).token !== '(') return false;
    const { role, token } = this.cell(end - 1);
    const isEmpty = end - start === 3 && this.cell(start + 1).role === 'blank';
    return role !== 'missing' && token === ')' && !isEmpty;
  }

  private slot(start: number, end: number): EntryBox[] {
    return this.isWrapped(start, end) ? this.inside(start, end - 1) : this.row(start, end);
  }

  private structure({ kind, start, sign, end }: Structure): EntryBox[] {
    const first = [
      ...this.slot(start, sign),
      ...(this.isWrapped(start, sign) ? this.cursorAfter(sign - 1) : []),
    ];
    const second = [...this.cursorAfter(sign), ...this.slot(sign + 1, end)];
    const box: EntryBox =
      kind === 'fraction'
        ? { kind, numerator: first, denominator: second }
        : kind === 'radical'
          ? { kind, index: first, radicand: second }
          : { kind, content: second };
    return [box, ...(this.isWrapped(sign + 1, end) ? this.cursorAfter(end - 1) : [])];
  }

  private row(start: number, end: number): EntryBox[] {
    const { structures, closers } = this.shape;
    const boxes: EntryBox[] = [];
    for (let place = start; place < end;) {
      const structure = structures?.get(place)?.find((candidate) => candidate.end <= end);
      const closer = structures ? closers.get(place) : undefined;
      if (structure) boxes.push(...this.structure(structure));
      else boxes.push(...(closer === undefined ? this.leaf(place) : this.brackets(place, closer)));
      place = structure?.end ?? (closer ?? place) + 1;
    }
    return boxes;
  }
}

/** The entry as it is read, with its cursor and any place at fault. A finished entry has no cursor. */
export function layoutEntry(session: Session): EntryRow {
  const { entry, outcome } = session;
  const span = outcome?.calculation.fault?.span;
  const faulty = span ? tokensWithin(entry.tokens, outcome.angle, span) : new Set<number>();
  return new EntrySetter(
    shapeOfEntry(entry.tokens),
    isFinished(session) ? null : entry.cursor,
    faulty,
  ).line();
}
