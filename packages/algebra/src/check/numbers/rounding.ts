import { Rational } from '@algebra-photo-solver/calculator';
import type { Expression } from '@algebra-photo-solver/notation';
import type { Rounding } from '@algebra-photo-solver/questions';
import { numeralValue, TEN } from '../../core/numbers';
import { magnitudeOf } from '../../core/rounding';
import type { Real } from './real';

/** A numeral as written, with the size of one unit in its last place. */
export interface Digits {
  readonly value: Rational;
  readonly unit: Rational;
  /** What a percent sign or a power of ten multiplies the digits by. */
  readonly scale: Rational;
  readonly places: number;
}

function shifted(digits: Digits | null, by: Rational): Digits | null {
  if (!digits) return null;
  const [unit, scale] = [digits.unit.multiply(by.abs()), digits.scale.multiply(by.abs())];
  return { value: digits.value.multiply(by), unit, scale, places: digits.places };
}

/** Reads 7, 1.41, -33.3% and 1.2 × 10^5. */
export function digitsOf(node: Expression): Digits | null {
  if (node.kind === 'degrees') return digitsOf(node.operand);
  if (node.kind === 'negate') return shifted(digitsOf(node.operand), Rational.MINUS_ONE);
  if (node.kind === 'percent') return shifted(digitsOf(node.operand), TEN.power(-2));
  if (node.kind === 'product' && node.factors.length === 2) {
    const [digits, scale] = node.factors;
    if (digits === undefined || scale?.kind !== 'power' || !numeralValue(scale.base)?.equals(TEN))
      return null;
    const places = numeralValue(scale.exponent);
    return places?.isInteger() ? shifted(digitsOf(digits), TEN.power(places.numerator)) : null;
  }
  if (node.kind !== 'number') return null;
  const places = node.digits.split('.')[1]?.length ?? 0;
  return { value: Rational.fromDigits(node.digits), unit: TEN.power(-places), scale: Rational.ONE, places };
}

/** Whether the digits are the number correctly rounded, with halves away from zero. */
export function roundsTo(exact: Real, { value, unit }: Pick<Digits, 'value' | 'unit'>): boolean {
  const excess = exact.midpoint().subtract(value).multiply(Rational.of(exact.sign())).divide(unit);
  if (exact.isZero()) return value.isZero();
  return excess.compare(Rational.HALF.negate()) >= 0 && excess.compare(Rational.HALF) < 0;
}

export function roundsAsAsked(exact: Real, { value, scale }: Digits, { digits, counted }: Rounding): boolean {
  if (exact.isZero()) return value.isZero();
  const unit =
    counted === 'places'
      ? TEN.power(-digits).multiply(scale)
      : TEN.power(magnitudeOf(exact.midpoint()) + 1 - digits);
  return value.divide(unit).isInteger() && roundsTo(exact, { value, unit });
}

/** Whether someone might write "=" and mean these digits as rounded: 0.33 for 1/3, but not 0.3 for 1/4. */
export function mayStandFor(exact: Real, places: number): boolean {
  return places > 1 || (places === 1 && !exact.asFraction()?.toDecimalText());
}
