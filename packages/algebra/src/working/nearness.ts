import { Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  isExpression,
  mapChildren,
  negate,
  nodesOf,
  sum,
  number,
  type Relation,
  type Statement,
} from '@algebra-photo-solver/notation';
import { holds, realValue, type Setting } from '../check/numbers/evaluate';
import { Real } from '../check/numbers/real';
import { digitsOf, mayStandFor } from '../check/numbers/rounding';
import { hasDecimal } from '../core/numbers';

const MOST_ROUNDED = 5;
/** For the error of doubles, and for a half that was rounded up. */
const SLACK = 1 + 1e-6;

export interface Roundable {
  /** The numerals that may have been rounded, by their digits. */
  readonly numerals: readonly string[];
  /** Written with ≈, or where rounding was asked for. */
  readonly isDeclared: boolean;
  /** Nothing is left but the rounded number itself. */
  readonly isPlain: boolean;
}

function numeralsOf(tree: Statement): string[] {
  return [...new Set(nodesOf(tree).flatMap((node) => (node.kind === 'number' ? node.digits : [])))];
}

function placesOf(digits: string): number {
  return digits.split('.')[1]?.length ?? 0;
}

/** The problem's own numbers are exact, and so is a short decimal in the middle of a line. */
export function roundableIn(
  line: Statement,
  problem: Statement,
  isPlain: boolean,
  isDeclared: boolean,
): Roundable {
  const given = isPlain ? [] : numeralsOf(problem);
  const fewest = (isPlain ? 1 : 2) - Number(isDeclared);
  const numerals = numeralsOf(line).filter((digits) => placesOf(digits) >= fewest && !given.includes(digits));
  return { numerals: numerals.length > MOST_ROUNDED ? [] : numerals, isDeclared, isPlain };
}

/** Whether a student would round on the way to this number. Nobody does on the way to 0.25. */
export function mayRoundTo(
  target: Real,
  { numerals, isDeclared, isPlain }: Roundable,
  problem: Statement,
): boolean {
  if (isDeclared) return true;
  if (isPlain) return mayStandFor(target, Math.max(0, ...numerals.map(placesOf)));
  const fraction = target.asFraction();
  return fraction === null || (fraction.toDecimalText() === null && !hasDecimal(problem));
}

function nudged<Tree extends Statement>(tree: Tree, digits: string): Tree {
  const half = Rational.of(5n, 10n ** BigInt(placesOf(digits) + 1));
  const fresh = number(Rational.fromDigits(digits).add(half).toDecimalText() ?? digits);
  const change = (node: Expression): Expression =>
    node.kind === 'number' && node.digits === digits ? fresh : mapChildren(node, change);
  return isExpression(tree) ? (change(tree) as Tree) : mapChildren(tree, change);
}

/** How far each of a line's results could be out, if each numeral is out by half a unit in its last place. */
export function spreadsOf<Tree extends Statement>(
  line: Tree,
  { numerals }: Roundable,
  measure: (line: Tree) => readonly Real[],
): number[] {
  const others = numerals.map((digits) => measure(nudged(line, digits)));
  return measure(line).map((value, place) =>
    others.reduce(
      (total, other) => total + SLACK * Math.abs((other[place] ?? value).toNumber() - value.toNumber()),
      0,
    ),
  );
}

export function isWithin(spread: number, a: Real, b: Real): boolean {
  return a.equals(b) || (spread > 0 && Math.abs(a.toNumber() - b.toNumber()) <= spread);
}

/** Whether an expression's decimals could be rounded from what gives one of these values; the first is the exact one. */
export function isNear(
  written: Expression,
  targets: readonly Real[],
  problem: Statement,
  isDeclared: boolean,
  setting: Setting,
): boolean {
  const roundable = roundableIn(written, problem, digitsOf(written) !== null, isDeclared);
  const measure = (tree: Expression): Real[] => [realValue(tree, setting) ?? []].flat();
  const [[value], [spread = 0], [exact]] = [
    measure(written),
    spreadsOf(written, roundable, measure),
    targets,
  ];
  if (!value || !exact || !(targets.length > 1 || mayRoundTo(exact, roundable, problem))) return false;
  return targets.some((target) => isWithin(spread, value, target));
}

/** For a check with a rounded root put in. */
function isNearZero(difference: Expression, setting: Setting): boolean {
  return isNear(difference, [Real.ZERO], number(0), true, setting);
}

/** Whether a line of numbers alone is true, allowing for rounding: √8 = 2.83. */
export function holdsNearly({ sides, signs }: Relation, setting: Setting): boolean {
  return signs.every((sign, place) => {
    const [left, next] = [sides[place] as Expression, sides[place + 1] as Expression];
    if (holds({ kind: 'relation', sides: [left, next], signs: [sign === '≈' ? '=' : sign] }, setting))
      return true;
    if (sign === '≈' && hasDecimal(left) && !digitsOf(next)?.places)
      return isNearZero(sum([left, negate(next)]), setting);
    const value = sign === '=' || sign === '≈' ? realValue(left, setting) : null;
    return value !== null && isNear(next, [value], left, sign === '≈', setting);
  });
}
