/** What neighbouring items mean together. It is derived each time, so no edit can leave half of it behind. */
import type { ResultFormat } from '../display';
import {
  endsInWholeNumber,
  endsValue,
  isAnswer,
  isDigit,
  isLetter,
  isNumberPart,
  isSign,
  isStructure,
  kindOf,
  runStart,
  type Item,
  type Row,
} from './entry';

export function isMixedFraction(row: Row, at: number): boolean {
  const item = row[at];
  const isOfWholes =
    isStructure(item) && item.kind === 'fraction' && item.slots.every((slot) => slot.every(isDigit));
  return isOfWholes && endsInWholeNumber(row, at);
}

/** Side by side, these would pass for one number, a mixed or recurring number, or a power. */
export function needsTimes(row: Row, at: number): boolean {
  const [previous, item] = [row[at - 1], row[at]];
  if (!endsValue(previous) || isLetter(previous)) return false;
  if (isNumberPart(item)) return typeof previous !== 'string' || previous === 'π' || previous === 'e';
  if (item === '(') return previous === '.';
  return (
    isAnswer(item) || kindOf(item) === 'root' || (kindOf(item) === 'fraction' && !isMixedFraction(row, at))
  );
}

/** Whether a power or other suffix would seem to apply to only a part of the item before it. */
export function isLooseUnder(suffix: Item, item: Item | undefined, format: ResultFormat): boolean {
  if (kindOf(suffix) === 'scale') return false;
  if (isAnswer(item)) return !/^[\d.]+$/.test(item[format]);
  return isStructure(item) && item.kind !== 'abs' && item.kind !== 'log';
}

/** 6 ÷ 2×10³ divides by all of 2×10³, where the ×10ⁿ key made it. */
export function isDivisor(row: Row, start: number): boolean {
  return row[runStart(row, isSign, start) - 1] === '÷';
}
