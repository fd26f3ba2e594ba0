import { parseCalculation, type Expression } from '@algebra-photo-solver/notation';
import { calculateBriefly, type Calculation } from '../calculate';
import type { ResultFormat } from '../display';
import type { AngleMode } from '../evaluation/pass';
import { endsValue, isStructure, openBrackets, runStart, type Item, type Row } from './entry';
import { written } from './written';

/** Half a fraction is kept, and leaves the live result blank: without it, the rest would mislead. */
function awaitsOperand(item: Item | undefined): boolean {
  if (!isStructure(item) || item.kind === 'log') return !endsValue(item);
  const needed = item.kind === 'root' ? item.slots.slice(1) : item.slots;
  return needed.every((slot) => slot.length === 0);
}

/** The entry without what still waits for an operand at the end of each box, and with its brackets closed. */
export function completed(row: Row): Row {
  const items = row.map((item) => (isStructure(item) ? { ...item, slots: item.slots.map(completed) } : item));
  const kept = items.slice(0, runStart(items, awaitsOperand));
  return [...kept, ...new Array<string>(openBrackets(kept)).fill(')')];
}

function isLoneNumber(tree: Expression): boolean {
  return (tree.kind === 'negate' ? tree.operand : tree).kind === 'number';
}

/** The live result, or null where there is nothing worth showing yet. */
export function preview(row: Row, angle: AngleMode, format: ResultFormat): Calculation | null {
  const { text, flaws } = written(completed(row), angle);
  const parsed = flaws.length === 0 ? parseCalculation(text) : null;
  if (!parsed?.ok) return null;
  const result = calculateBriefly(parsed.tree, angle);
  if (result === null) return null;
  if (result.fault) {
    // 1÷0.0 is on its way to 1÷0.05, and √(-4 to √(-4+9).
    const typed = written(row, angle);
    return typed.text !== text || typed.flaws.length > 0 || /\.0*\)*$/.test(text) ? null : result;
  }
  const addsNothing = isLoneNumber(parsed.tree) && result[format] === result.decimal;
  return addsNothing ? null : result;
}
