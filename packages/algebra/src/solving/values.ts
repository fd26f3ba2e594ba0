import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, negate, print, type RelationSign, sum } from '@algebra-photo-solver/notation';
import { approximationOf, signOf } from '../core/constants';
import { rationalOf } from '../core/convert';
import { Decline } from '../core/decline';
import { isLogarithm } from '../core/logarithm';
import { numberTree, numberValue } from '../core/numbers';
import { contains, hasImaginary, hasVariable } from '../core/shape';
import { simplified } from '../simplifying/simplify';

export { rationalOf };

export type Sign = -1 | 0 | 1;

const HOLDS: Readonly<Record<RelationSign, readonly Sign[]>> = {
  '=': [0],
  '≈': [0],
  '≠': [-1, 1],
  '<': [-1],
  '≤': [-1, 0],
  '>': [1],
  '≥': [0, 1],
};
const REVERSED: Partial<Record<RelationSign, RelationSign>> = { '<': '>', '≤': '≥', '>': '<', '≥': '≤' };

const SMALL_DENOMINATORS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

export function reversed(sign: RelationSign): RelationSign {
  return REVERSED[sign] ?? sign;
}

export function isOrdering(sign: RelationSign): boolean {
  return sign in REVERSED;
}

/** Whether `left sign right` is true, given the sign of left - right. */
export function holds(difference: Sign, sign: RelationSign): boolean {
  return HOLDS[sign].includes(difference);
}

export function isZero(tree: Expression): boolean {
  return numberValue(tree)?.isZero() ?? false;
}

/** Null where there is a letter or no real value. */
export function realSign(tree: Expression): Sign | null {
  return numberValue(tree)?.sign() ?? (hasVariable(tree) || hasImaginary(tree) ? null : signOf(tree));
}

export function difference(left: Expression, right: Expression): Expression {
  return isZero(right) ? left : sum([left, negate(right)]);
}

/** Orders two real constants exactly. */
export function compare(a: Expression, b: Expression): Sign {
  const [first, second] = [numberValue(a), numberValue(b)];
  const order = first && second ? first.compare(second) : realSign(difference(a, b));
  if (order === null) throw new Decline('unsupported', `I cannot compare ${print(a)} with ${print(b)}.`);
  return order;
}

/** NaN where there is no real value. */
export function toNumber(tree: Expression): number {
  return numberValue(tree)?.toNumber() ?? approximationOf(tree)?.value ?? NaN;
}

export interface Style {
  readonly decimals: boolean;
  readonly complex: boolean;
  readonly radians: boolean;
  readonly positiveVariables: boolean;
}

/** √(10/π) and e^(-1/2) would only get longer, with their denominators rationalized. */
function isBestLeft(node: Expression): boolean {
  const isTranscendental = (part: Expression): boolean =>
    isLogarithm(part) || (part.kind === 'constant' && part.name !== 'i');
  if (node.kind === 'root')
    return node.radicand.kind === 'fraction' && contains(node.radicand.denominator, isTranscendental);
  const exponent = node.kind === 'power' && node.base.kind === 'constant' ? numberValue(node.exponent) : null;
  return exponent !== null && exponent.isNegative() && !exponent.isInteger();
}

/** ln(9)/(ln(6) - ln(2)) is 2, which no rule of the simplifier shows. */
function hiddenRational(tree: Expression): Rational | null {
  const value = contains(tree, isLogarithm) ? toNumber(tree) : NaN;
  const denominator = SMALL_DENOMINATORS.find(
    (times) => Math.abs(value * times - Math.round(value * times)) < 1e-9,
  );
  const guess = denominator === undefined ? null : Rational.of(Math.round(value * denominator), denominator);
  return guess && compare(tree, numberTree(guess)) === 0 ? guess : null;
}

/** The simplest form, with a rational value written as a decimal where the problem has decimals. */
export function simplest(tree: Expression, style: Style): Expression {
  const exact = rationalOf(tree) ?? hiddenRational(tree);
  if (exact) return numberTree(exact, style.decimals);
  const result = simplified(tree, style);
  const value = numberValue(result);
  if (value) return numberTree(value, style.decimals);
  return contains(tree, isBestLeft) && print(result).length >= print(tree).length - 2 ? tree : result;
}
