import type { TextRole } from '@algebra-photo-solver/notation';
import type { ResultFormat } from '../display';
import type { Bracket, EntryBox, EntryRow, FractionBox, Mark, Stops } from './boxes';
import {
  endsValue,
  isAnswer,
  isCloser,
  isNumberPart,
  isOpener,
  isOperator,
  isStructure,
  isSuffix,
  kindOf,
  SLOTS,
  type Item,
  type Row,
  type Structure,
} from './entry';
import { isDivisor, isLooseUnder, isMixedFraction, needsTimes } from './implied';

export interface View {
  readonly format: ResultFormat;
  readonly cursor: number | null;
  /** The stops on each side of the place at fault. */
  readonly blamed: Stops | null;
}

function roleOf(symbol: string, previous: Item | undefined): TextRole {
  if (symbol === 'π' || symbol === 'e') return 'variable';
  if (symbol === ',') return 'comma';
  return isOperator(symbol) && endsValue(previous) ? 'operator' : 'upright';
}

const CURSOR: EntryBox = { kind: 'cursor' };

/** Walks the entry once, counting stops. It adds the brackets and times signs that show how the entry is read. */
class Setter {
  private stop = 0;

  constructor(private readonly view: View) {}

  /** Passes over that many stops: one for what was typed, and none for what is implied. */
  private mark(stops: 0 | 1, before = this.stop): Mark {
    const { blamed } = this.view;
    const after = before + stops;
    this.stop += stops;
    const isBlamed = stops > 0 && blamed !== null && before >= blamed.before && after <= blamed.after;
    return { before, after, look: isBlamed ? 'fault' : 'plain' };
  }

  private cursor(): EntryBox[] {
    return this.view.cursor === this.stop ? [CURSOR] : [];
  }

  private hole(lacks: string): EntryBox {
    const { blamed, cursor } = this.view;
    const look = blamed?.before === this.stop && blamed.after === this.stop ? 'fault' : 'plain';
    return { kind: 'hole', lacks, hasCursor: cursor === this.stop, ...this.mark(0), look };
  }

  private slot({ kind, slots }: Structure, at: number): EntryRow {
    const row = slots[at] ?? [];
    const boxes = row.length > 0 ? this.line(row) : [this.hole(SLOTS[kind][at] ?? '')];
    this.stop += 1;
    return boxes;
  }

  private structure(item: Structure): EntryBox {
    const opening = this.mark(1);
    const { before } = opening;
    const first = this.slot(item, 0);
    const below = this.stop;
    const second = item.slots.length > 1 ? this.slot(item, 1) : [];
    const after = this.stop;
    switch (item.kind) {
      case 'fraction':
        return { kind: 'fraction', numerator: first, denominator: second, before, below, after };
      case 'sqrt':
        return { kind: 'radical', index: [], radicand: first, before, after };
      case 'root':
        return { kind: 'radical', index: first, radicand: second, before, after };
      case 'scale':
        return { kind: 'scale', sign: opening, content: first };
      case 'abs': {
        const close = { ...opening, before: after - 1, after, sign: '|' };
        return {
          kind: 'brackets',
          name: '',
          base: [],
          open: { ...opening, sign: '|' },
          content: first,
          close,
        };
      }
      default:
        return { kind: 'raised', content: first };
    }
  }

  private single(item: Item, previous: Item | undefined): EntryBox {
    if (isStructure(item)) return this.structure(item);
    if (isAnswer(item)) return { kind: 'answer', answer: item, ...this.mark(1) };
    return { kind: 'symbol', text: item, role: roleOf(item, previous), ...this.mark(1) };
  }

  /** From the opener at `at` to its partner, or to the end of the row. */
  private group(row: Row, at: number): [box: EntryBox, end: number] {
    const opener = row[at] as string | Structure;
    const mark = this.mark(1);
    const [written, base] = isStructure(opener) ? ['log(', this.slot(opener, 0)] : [opener, []];
    const open: Bracket = { ...mark, after: this.stop, sign: written.slice(-1) };
    const [content, end] = this.run(row, at + 1, true);
    const closer = row[end] as string | undefined;
    const close: Bracket = closer
      ? { ...this.mark(1), sign: closer }
      : { ...this.mark(0), sign: ')', look: open.look === 'fault' ? 'fault' : 'faint' };
    return [{ kind: 'brackets', name: written.slice(0, -1), base, open, content, close }, end + 1];
  }

  private implied(content: EntryRow, before: number): EntryBox {
    const [open, close] = [
      { ...this.mark(0, before), sign: '(' },
      { ...this.mark(0), sign: ')' },
    ];
    return { kind: 'brackets', name: '', base: [], open, content, close };
  }

  private run(row: Row, start: number, isInBrackets: boolean): [boxes: EntryBox[], end: number] {
    const boxes: EntryBox[] = [];
    let operand = { box: 0, item: start, stop: this.stop };
    const bracketOperand = (): unknown => boxes.push(this.implied(boxes.splice(operand.box), operand.stop));
    let at = start;
    while (at < row.length && !(isInBrackets && isCloser(row[at]))) {
      const [previous, item] = [row[at - 1], row[at] as Item];
      const isMixed = isMixedFraction(row, at);
      const lacksBase = isSuffix(item) && !endsValue(previous);
      if (isSuffix(item) && isLooseUnder(item, previous, this.view.format)) bracketOperand();
      if (!lacksBase) boxes.push(...this.cursor());
      if (needsTimes(row, at)) boxes.push({ kind: 'symbol', text: '×', role: 'operator', ...this.mark(0) });
      const continues = isSuffix(item) || isMixed || (isNumberPart(item) && isNumberPart(previous));
      if (lacksBase || !continues) operand = { box: boxes.length, item: at, stop: this.stop };
      if (lacksBase) boxes.push(this.hole(kindOf(item) === 'power' ? 'base of the power' : 'number'));
      const [box, end] = isOpener(item) ? this.group(row, at) : [this.single(item, previous), at + 1];
      boxes.push(
        isMixed ? { kind: 'mixed', whole: boxes.splice(operand.box), fraction: box as FractionBox } : box,
      );
      if (kindOf(item) === 'scale' && isDivisor(row, operand.item)) bracketOperand();
      at = end;
    }
    // A bracket left open has already drawn the cursor at the end of the row.
    return [at > row.length ? boxes : [...boxes, ...this.cursor()], Math.min(at, row.length)];
  }

  line(row: Row): EntryRow {
    return this.run(row, 0, false)[0];
  }
}

export function layoutRow(row: Row, view: Partial<View> = {}): EntryRow {
  return new Setter({ format: 'decimal', cursor: null, blamed: null, ...view }).line(row);
}
