import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, fraction, nodesOf, number, percent, print } from '@algebra-photo-solver/notation';
import { Decline } from '../../core/decline';
import { hasDecimal, HUNDRED, numberTree, numberValue } from '../../core/numbers';
import { normalized, readScientific, scientificTree } from '../../core/scientific';
import { unsigned } from '../../core/shape';
import { signed } from '../../core/term';
import { SIMPLIFY } from '../../simplifying/rulebook';
import { simplifySteps } from '../../simplifying/simplify';
import { becomes, type ExpressionStep } from '../../steps/step';
import { EXPRESSIONS } from './rulebook';

const LARGEST_PLAIN_DENOMINATOR = 9n;

function mixedTree(value: Rational): Expression {
  const { numerator, denominator } = value.abs();
  if (denominator === 1n || numerator < denominator) return numberTree(value);
  const [whole, left] = [numerator / denominator, numerator % denominator];
  return signed(value.isNegative(), {
    kind: 'mixed',
    whole: `${whole}`,
    numerator: `${left}`,
    denominator: `${denominator}`,
  });
}

/** A problem with decimals is answered in them, and so is 17 ÷ 5, which has no fraction to keep to. */
export function callsForDecimal(problem: Expression): boolean {
  const kinds = nodesOf(problem).map(({ kind }) => kind);
  const isPlain = kinds.every((kind) => ['number', 'sum', 'negate', 'product', 'divide'].includes(kind));
  return hasDecimal(problem) || (isPlain && kinds.includes('divide'));
}

/** 7/3 → 2 1/3 */
export function toMixedNumber(tree: Expression): ExpressionStep[] {
  const value = unsigned(tree).kind === 'fraction' && numberValue(tree);
  const expression = value && mixedTree(value);
  const mixed = expression && unsigned(expression);
  if (!value || !expression || !mixed || mixed.kind !== 'mixed') return [];
  return [
    becomes(
      EXPRESSIONS.toMixed,
      expression,
      mixed.denominator,
      value.abs().numerator,
      mixed.whole !== '1' && mixed.whole,
      mixed.numerator,
    ),
  ];
}

/** 3/8 → 0.375; nothing where the decimal would never end. */
export function toDecimal(tree: Expression): ExpressionStep[] {
  const value = unsigned(tree).kind === 'fraction' && numberValue(tree);
  if (!value || value.toDecimalText() === null) return [];
  return [becomes(EXPRESSIONS.toDecimal, numberTree(value, true), value.abs().numerator, value.denominator)];
}

/** 0.35 → 35/100 → 7/20 */
export function toFraction(tree: Expression): ExpressionStep[] {
  const body = unsigned(tree);
  const [whole = '', decimals] = body.kind === 'number' ? body.digits.split('.') : [];
  if (decimals === undefined) return [];
  const place = 10n ** BigInt(decimals.length);
  const expression = signed(body !== tree, fraction(number(BigInt(whole + decimals)), number(place)));
  return [
    becomes(EXPRESSIONS.overPowerOfTen, expression, decimals.length, place),
    ...simplifySteps(expression),
  ];
}

/** 42.5% → 42.5/100, for a fraction to be reduced from. */
export function percentAsFraction(tree: Expression): ExpressionStep[] {
  const body = unsigned(tree);
  if (body.kind !== 'percent' || body.operand.kind !== 'number') return [];
  const over = (top: Expression, bottom: bigint): Expression =>
    signed(body !== tree, fraction(top, number(bottom)));
  const [whole = '', decimals = ''] = body.operand.digits.split('.');
  const scale = 10n ** BigInt(decimals.length);
  const cleared = over(number(BigInt(whole + decimals)), 100n * scale);
  return [
    becomes(EXPRESSIONS.overHundred, over(body.operand, 100n)),
    ...(scale > 1n ? [becomes(EXPRESSIONS.clearDecimal, cleared, scale)] : []),
    ...simplifySteps(cleared),
  ];
}

/** 0.18 → 18%, and 1/3 → 33 1/3%. Nothing for 11/63, whose 17 29/63% nobody writes. */
export function toPercent(tree: Expression): ExpressionStep[] {
  const value = numberValue(tree);
  if (!value) return [];
  const size = value.multiply(HUNDRED).abs();
  const ends = size.toDecimalText() !== null;
  if (!ends && size.denominator > LARGEST_PLAIN_DENOMINATOR) return [];
  const shown = signed(value.isNegative(), percent(ends ? numberTree(size, true) : mixedTree(size)));
  return [
    ...toDecimal(tree),
    becomes(ends ? EXPRESSIONS.toPercent : EXPRESSIONS.toExactPercent, shown, size),
  ];
}

/** 0.00045 → 4.5 × 10^(-4); nothing where the decimal would never end. */
export function toScientific(tree: Expression): ExpressionStep[] {
  const read = readScientific(tree);
  if (!read || read.leading.isZero())
    throw new Decline('unsupported', `${print(tree)} cannot be written in scientific notation.`);
  if (read.leading.toDecimalText() === null) return [];
  const normal = normalized(read);
  const [shown, { exponent }] = [scientificTree(normal), normal];
  if (!numberValue(tree))
    return print(shown) === print(tree) ? [] : [becomes(SIMPLIFY.scientificForm, shown)];
  const rule = exponent === 0 ? EXPRESSIONS.alreadyScientific : EXPRESSIONS.toScientific;
  return [...toDecimal(tree), becomes(rule, shown, Math.abs(exponent), exponent < 0, exponent)];
}
