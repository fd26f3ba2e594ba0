import type { Graph, Layout } from '@algebra-photo-solver/algebra';
import { withMinusSigns } from '../figure/drawing';

const DIGITS = 3;

/** A double to three places, or three figures if it is tiny or huge, and whether that is rounded. */
function decimalOf(value: number): { text: string; isRounded: boolean } {
  const isOrdinary = Math.abs(value) >= 0.1 && Math.abs(value) < 1e12;
  const shown = Number(isOrdinary ? value.toFixed(DIGITS) : value.toPrecision(DIGITS));
  return {
    text: String(shown).replace(/e\+?(-?\d+)/, ' × 10^($1)'),
    isRounded: Math.abs(shown - value) > 1e-10 * Math.abs(value),
  };
}

/** "x = 2", "y ≈ 1.4142 or y ≈ -1.4142", "y is undefined" */
export function statementOf(letter: string, values: readonly number[]): string {
  const each = values
    .map(decimalOf)
    .map(({ text, isRounded }) => `${letter} ${isRounded ? '≈' : '='} ${text}`);
  return each.join(' or ') || `${letter} is undefined`;
}

function cellOf(values: readonly number[]): string {
  const decimals = values.map(decimalOf);
  const text = decimals.map((each) => each.text).join(', ');
  return decimals.some(({ isRounded }) => isRounded) ? withMinusSigns(`≈ ${text}`) : text || 'undefined';
}

/** A row for each number on the axis that is in view, or for each point where there is no curve. */
export function tableOf({ xAxis, yAxis, curves, marks }: Graph): Layout<string> {
  const traced = curves.filter(({ hasHeights }) => hasHeights);
  const heads = traced.length > 1 ? traced.map(({ label }) => label) : [yAxis.name];
  const rows =
    curves.length === 0
      ? marks.map(({ x, y }) => [cellOf([x]), cellOf([y])])
      : xAxis.ticks.map(({ at, label }) => [label, ...traced.map((curve) => cellOf(curve.heightsAt(at)))]);
  return { kind: 'table', rows: [[xAxis.name, ...heads], ...rows] };
}
