/** The drawn boxes as text for the one parser, so that "=" works out just what the student sees. */
import { parseCalculation, print, type Span } from '@algebra-photo-solver/notation';
import type { ResultFormat } from '../display';
import type { AngleMode } from '../evaluation/pass';
import type { Fault } from '../faults';
import { answerInput, type Answer } from './answer';
import type { EntryBox, EntryBoxOf, EntryRow, FractionBox, Stops } from './boxes';
import { isCloser, isOperator, isPlainSign, type Row } from './entry';
import { layoutRow } from './layout';

/** A fault that shows in the boxes, with the stop at which to mend it. */
export interface Flaw {
  readonly fault: Fault;
  readonly blamed: Stops;
  readonly cursor: number;
}

const SINGLE = /^(?:[\d.]+|π|e)$/;

function signOf(box: EntryBox | undefined): string | undefined {
  return box?.kind === 'symbol' ? box.text : undefined;
}

function isSingle(row: EntryRow): boolean {
  return SINGLE.test(row.map((box) => signOf(box) ?? '?').join(''));
}

export class Written {
  text = '';
  /** Of boxes within boxes. */
  nesting = 0;
  readonly flaws: Flaw[] = [];
  private depth = -1;
  private readonly places: (Span & Stops)[] = [];

  constructor(
    boxes: EntryRow,
    private readonly textOf: (answer: Answer) => string,
  ) {
    this.row(boxes);
  }

  /** The stops on each side of what a span of the text touches. */
  stopsOf(span: Span): Stops | null {
    const touched = this.places.filter(({ start, end }) => start < span.end && end > span.start);
    const [first, last] = [touched[0], touched[touched.length - 1]];
    return first && last ? { before: first.before, after: last.after } : null;
  }

  private put(text: string, stops?: Stops): void {
    // Letters that follow e could spell something else with it.
    if (/^[a-z]/.test(text) && this.text.endsWith('e')) this.text += ' ';
    const start = this.text.length;
    this.text += text;
    if (stops) this.places.push({ start, end: this.text.length, before: stops.before, after: stops.after });
  }

  private flaw(error: Fault['error'], reason: string, { before, after }: Stops, cursor = after): void {
    this.flaws.push({ fault: { error, reason, span: null }, blamed: { before, after }, cursor });
  }

  private bracketed(needed: boolean, write: () => void): void {
    if (needed) this.put('(');
    write();
    if (needed) this.put(')');
  }

  private slot(row: EntryRow): void {
    this.bracketed(!isSingle(row), () => this.row(row));
  }

  private fraction({ numerator, denominator }: FractionBox): void {
    this.slot(numerator);
    this.put('/');
    this.slot(denominator);
  }

  private brackets({ name, base, open, content, close }: EntryBoxOf<'brackets'>): void {
    const isBars = open.sign === '|';
    this.put(isBars ? 'abs(' : name + open.sign, open);
    if (base.length > 0) {
      this.bracketed(true, () => this.row(base));
      this.put(',');
    }
    this.row(content);
    this.put(isBars ? ')' : close.sign, close);
    if (close.before === close.after && open.before < open.after)
      this.flaw('Check parentheses', 'This bracket is never closed', open, close.after);
  }

  /** `standsApart` if only operators touch it, and `isTerm` if it starts the row and only + or - follows. */
  private box(box: EntryBox, standsApart: boolean, isTerm: boolean): void {
    switch (box.kind) {
      case 'symbol':
        if (isCloser(box.text)) this.flaw('Check parentheses', 'This bracket was never opened', box);
        return this.put(box.text, box);
      case 'hole':
        this.flaw('Check expression', `The ${box.lacks} is missing`, box);
        return this.put('□');
      case 'answer': {
        const text = this.textOf(box.answer);
        return this.put(isTerm || (standsApart && SINGLE.test(text)) ? text : `(${text})`, box);
      }
      case 'fraction':
        return this.bracketed(!standsApart, () => this.fraction(box));
      case 'mixed': {
        // Before three digits, a space could be grouping thousands.
        const asSum = box.fraction.numerator.length === 3;
        return this.bracketed(asSum || !standsApart, () => {
          this.row(box.whole);
          this.put(asSum ? '+' : ' ');
          this.fraction(box.fraction);
        });
      }
      case 'raised':
      case 'scale':
        this.put(box.kind === 'scale' ? '×10^' : '^');
        return this.slot(box.content);
      case 'radical': {
        const sign = { before: box.before, after: box.before + 1 };
        this.put(box.index.length > 0 ? 'root(' : '√', sign);
        if (box.index.length === 0) return this.slot(box.radicand);
        this.bracketed(true, () => this.row(box.index));
        this.put(',');
        this.row(box.radicand);
        return this.put(')');
      }
      case 'brackets':
        return this.brackets(box);
      case 'cursor':
    }
  }

  private row(row: EntryRow): void {
    this.nesting = Math.max(this.nesting, (this.depth += 1));
    const isTidy = !row.some((box) => isPlainSign(signOf(box)));
    const parts = (box: EntryBox | undefined): boolean => !box || isOperator(signOf(box));
    row.forEach((box, at) => {
      const [previous, next] = [row[at - 1], row[at + 1]];
      const isTerm = !previous && (!next || signOf(next) === '+' || signOf(next) === '-');
      this.box(box, isTidy && parts(previous) && parts(next), isTerm);
    });
    this.depth -= 1;
  }
}

/** For "=", with each answer written out in full. */
export function written(row: Row, angle: AngleMode): Written {
  return new Written(layoutRow(row), (answer) => answerInput(answer, angle));
}

/** With each answer as the student saw it. */
export function shown(row: Row, format: ResultFormat = 'decimal'): Written {
  return new Written(layoutRow(row, { format }), (answer) => answer[format]);
}

/** The same as text to typeset, such as a row of the tape. */
export function shownText(row: Row, format: ResultFormat): string {
  const { text } = shown(row, format);
  const parsed = parseCalculation(text);
  return parsed.ok ? print(parsed.tree) : text;
}
