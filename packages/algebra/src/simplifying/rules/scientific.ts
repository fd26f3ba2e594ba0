import { Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  fraction,
  negate,
  number,
  power,
  product,
  sum,
} from '@algebra-photo-solver/notation';
import { hasDecimal, numberTree, numeralValue, TEN } from '../../core/numbers';
import { move, type Rule } from '../engine/rule';
import {
  added,
  exponentOf,
  exponentValue,
  isNumeral,
  partsOf,
  productOf,
  signed,
  termOf,
} from '../../core/term';

function isPowerOfTen(node: Expression): boolean {
  return (
    node.kind === 'power' && !!numeralValue(node.base)?.equals(TEN) && !!exponentValue(node)?.isInteger()
  );
}

function timesTenToThe(leading: Expression, exponent: Expression): Expression {
  return product([leading, power(number(10), exponent)], true);
}

/** (3 × 10^6)(4 × 10^(-8)) → 3 × 4 × 10^(6 + (-8)) → 12 × 10^(-2) → 1.2 × 10^(-1) */
export const combineScientific: Rule = ({ node }) => {
  if (node.kind !== 'product' && node.kind !== 'fraction') return null;
  const { negative, above, below } = partsOf(node);
  const factors = [...above, ...below];
  const tens = factors.filter(isPowerOfTen);
  if (tens.length < 2 || tens.length === factors.length) return null;
  if (!factors.every((factor) => isNumeral(factor) || isPowerOfTen(factor))) return null;
  let leading = termOf(node).coefficient.abs();
  if (leading.isZero() || leading.toDecimalText() === null) return null;
  const [top, bottom] = [productOf(above.filter(isNumeral)), below.filter(isNumeral)];
  const exponents = tens.map((ten, place) =>
    (place < above.filter(isPowerOfTen).length ? added : negate)(exponentOf(ten)),
  );
  let exponent = exponents.reduce(
    (total, part) => total.add(numeralValue(part) ?? Rational.ZERO),
    Rational.ZERO,
  );
  const line = (): Expression =>
    signed(negative, timesTenToThe(numberTree(leading, true), numberTree(exponent)));
  const grouped = timesTenToThe(bottom.length > 0 ? fraction(top, productOf(bottom)) : top, sum(exponents));
  const moves = [move('groupPowersOfTen', signed(negative, grouped)), move('workOutScientific', line())];
  const isScientific = (): boolean => leading.compare(Rational.ONE) >= 0 && leading.compare(TEN) < 0;
  if (isScientific()) return moves;
  while (!isScientific()) {
    const shift = Rational.of(leading.compare(Rational.ONE));
    [leading, exponent] = [leading.divide(TEN.power(shift.numerator)), exponent.add(shift)];
  }
  return [...moves, move('scientificForm', line())];
};

/** 2.5 × 10^(-3) → 0.0025 */
export const toStandardNotation: Rule = ({ node }) => {
  if (node.kind !== 'product' || node.factors.length !== 2) return null;
  const [leading, ten] = node.factors;
  const value = leading && numeralValue(leading);
  const exponent = ten && isPowerOfTen(ten) && exponentValue(ten);
  if (!value || !exponent || exponent.isZero()) return null;
  // 3 × 10^2 is more likely an exercise in the order of operations.
  if (!hasDecimal(node) && exponent.numerator > 0n && exponent.numerator < 4n) return null;
  
  const result = numberTree(value.multiply(TEN.power(exponent.numerator)), true);
  return [
    move('standardNotation', result, ten, exponent.abs().toNumber(), exponent.isNegative()),
  ];
};
