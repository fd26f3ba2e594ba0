import type { Decimal, Value } from '../answers/answer';
import { treeOf } from '../answers/values';
import type { Verdict } from '../types';
import type { Complex } from './numbers/complex';
import { evaluate, type Setting } from './numbers/evaluate';
import { digitsOf, mayStandFor, roundsAsAsked, roundsTo } from './numbers/rounding';
import { allOf, anyOf } from './undecided';

function fitsDecimal(
  { tree, isRounded }: Decimal,
  truth: Complex,
  setting: Setting,
  isBeside: boolean,
): Verdict {
  const digits = digitsOf(tree);
  if (digits === null || !truth.isReal()) return 'wrong';
  const { rounding } = setting;
  if (truth.re.asFraction()?.equals(digits.value)) return 'right';
  if (rounding && rounding !== 'any' && roundsAsAsked(truth.re, digits, rounding)) return 'right';
  if (!roundsTo(truth.re, digits) || !(isRounded || mayStandFor(truth.re, digits.places))) return 'wrong';
  return rounding === 'any' || (isBeside && isRounded) ? 'right' : 'unknown';
}

/**
 * Whether a value is this number. A decimal must be correctly rounded, and is right only beside the exact
 * form or where that rounding was asked for: anywhere else it gets no verdict.
 */
export function fitsValue({ exact, decimal }: Value, truth: Complex, setting: Setting): Verdict {
  const written = exact && evaluate(exact, setting);
  if (typeof written === 'string') return 'wrong';
  const isExact = written?.equals(truth) ?? false;
  const decimals = [exact && !isExact && { tree: exact, isRounded: false }, decimal];
  return allOf(decimals.map((each) => (each ? fitsDecimal(each, truth, setting, isExact) : 'right')));
}

/** Whether the decimal beside a value is that value. */
export function fitsOwnValue(value: Value, setting: Setting): Verdict {
  const own = evaluate(treeOf(value), setting);
  return typeof own === 'string' ? 'wrong' : fitsValue(value, own, setting);
}

/**
 * Whether the items are the truths, in any order, with none missing and none to spare.
 * An item that `isRounded` may repeat one that is given exactly.
 */
export function fitsAll<Item, Truth>(
  items: readonly Item[],
  truths: readonly Truth[],
  fits: (item: Item, truth: Truth) => Verdict,
  isRounded: (item: Item) => boolean,
): Verdict {
  const table = items.map((item) => truths.map((truth) => fits(item, truth)));
  const found = truths.map((_, place) => anyOf(table.map((row) => row[place] ?? 'wrong')));
  const used = table.map((row, place) => {
    const best = anyOf(row);
    return best === 'unknown' && isRounded(items[place] as Item) ? 'right' : best;
  });
  return allOf([...found, ...used]);
}

export function isRoundedOnly(value: Value): boolean {
  return value.exact === null;
}

export function fitsValues(values: readonly Value[], truths: readonly Complex[], setting: Setting): Verdict {
  return fitsAll(values, truths, (value, truth) => fitsValue(value, truth, setting), isRoundedOnly);
}
