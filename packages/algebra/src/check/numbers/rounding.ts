import { Rational } from '@algebra-photo-solver/calculator';
import type { Expression } from '@algebra-photo-solver/notation';
import { numeralValue, TEN } from '../../core/numbers';
import type { Real } from './real';

/** A decimal as written, with the size of one unit in its last place. */
export interface Decimal {
  readonly value: Rational;
  readonly unit: Rational;
}

function shifted(decimal: Decimal | null, by: Rational): Decimal | null {
  return decimal && { value: decimal.value.multiply(by), unit: decimal.unit.multiply(by.abs()) };
}

/** Reads 1.41, -33.3% and 1.2 × 10^5. A whole number counts only where it is said to be approximate. */
export function decimalOf(node: Expression, allowWhole: boolean): Decimal | null {
  if (node.kind === 'negate') return shifted(decimalOf(node.operand, allowWhole), Rational.MINUS_ONE);
  if (node.kind === 'percent') return shifted(decimalOf(node.operand, allowWhole), TEN.power(-2));
  if (node.kind === 'product' && node.factors.length === 2) {
    const [digits, scale] = node.factors;
    if (digits === undefined || scale?.kind !== 'power' || !numeralValue(scale.base)?.equals(TEN))
      return null;
    const places = numeralValue(scale.exponent);
    return places?.isInteger() ? shifted(decimalOf(digits, allowWhole), TEN.power(places.numerator)) : null;
  }
  if (node.kind !== 'number') return null;
  const places = node.digits.split('.')[1]?.length ?? 0;
  return places === 0 && !allowWhole
    ? null
    : { value: Rational.fromDigits(node.digits), unit: TEN.power(-places) };
}

/** Whether the decimal is the number correctly rounded or, where it trails off in dots, cut short. */
export function roundsTo(exact: Real, { value, unit }: Decimal, mayBeCut: boolean): boolean {
  if (value.isZero()) return exact.isZero();
  const excess = exact.midpoint().subtract(value).multiply(Rational.of(value.sign())).divide(unit);
  return (
    excess.compare(Rational.HALF.negate()) >= 0 && excess.compare(mayBeCut ? Rational.ONE : Rational.HALF) < 0
  );
}
