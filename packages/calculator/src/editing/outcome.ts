import { calculate, failed, type Calculation } from '../calculate';
import type { AngleMode } from '../evaluation/pass';
import { answerOf, usesAngles, type Answer } from './answer';
import type { Stops } from './boxes';
import type { Row } from './entry';
import { shown, written } from './written';

/** What "=" gave for an entry. */
export interface Outcome {
  readonly row: Row;
  /** The entry as text, with earlier answers written out. */
  readonly expression: string;
  readonly angle: AngleMode;
  readonly calculation: Calculation;
  /** The place at fault, and the stop at which to mend it. */
  readonly blamed: (Stops & { readonly cursor: number }) | null;
}

/** Brackets are checked first, then empty boxes, then the rest of the form, then the value. */
export function outcomeOf(row: Row, angle: AngleMode): Outcome {
  const entry = written(row, angle);
  const { text: expression, flaws } = entry;
  const flaw = flaws.find(({ fault }) => fault.error === 'Check parentheses') ?? flaws[0];
  const calculation = flaw ? failed(flaw.fault) : calculate(expression, angle);
  const span = calculation.fault?.span;
  const stops = flaw?.blamed ?? (span ? entry.stopsOf(span) : null);
  return {
    row,
    expression,
    angle,
    calculation,
    blamed: stops && { ...stops, cursor: flaw?.cursor ?? stops.after },
  };
}

export function answerIn({ expression, angle, calculation }: Outcome): Answer | null {
  return calculation.fault ? null : answerOf(expression, angle, calculation);
}

/** An earlier answer keeps its own mode, so only what was keyed here counts. */
export function dependsOnAngle(row: Row): boolean {
  return usesAngles(shown(row).text);
}
