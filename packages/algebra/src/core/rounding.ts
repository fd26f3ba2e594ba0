import { Rational } from '@algebra-photo-solver/calculator';
import type { Expression } from '@algebra-photo-solver/notation';
import type { Rounding } from '@algebra-photo-solver/questions';
import { approximationOf } from './constants';
import { Decline } from './decline';
import { TEN } from './numbers';

/** An irrational number is known here to a double's precision. */
const MOST_FIGURES = 12;

/** The power of ten of the first digit of a number that is not 0. */
export function magnitudeOf(value: Rational): number {
  const size = value.abs();
  const estimate = `${size.numerator}`.length - `${size.denominator}`.length;
  return size.compare(TEN.power(estimate)) < 0 ? estimate - 1 : estimate;
}

/** Halves go away from zero, as in school, and the last zeros are kept: 1.50. */
export function toPlaces(value: Rational, places: number): string {
  const units = value.abs().multiply(TEN.power(places)).add(Rational.HALF).floor();
  const digits =
    places < 0 && units > 0n ? `${units}${'0'.repeat(-places)}` : `${units}`.padStart(places + 1, '0');
  const text = places <= 0 ? digits : `${digits.slice(0, -places)}.${digits.slice(-places)}`;
  return value.isNegative() && units > 0n ? `-${text}` : text;
}

/** A constant as a decimal, rounded only if it has more digits than are asked for. */
export function rounded(
  tree: Expression,
  rounding: Rounding,
  radians = false,
): { text: string; isExact: boolean } {
  const approximation = approximationOf(tree, radians);
  const cannot = new Decline(
    'unsupported',
    'This answer cannot be rounded in that way. Remove the request to round.',
  );
  if (approximation === null) throw cannot;
  const { rational, value: double } = approximation;
  if (!rational && !(Math.abs(double) > 1e-6 && Math.abs(double) < 10 ** MOST_FIGURES)) throw cannot;
  const value =
    rational ?? Rational.fromDigits(`${Math.abs(double)}`).multiply(Rational.of(approximation.sign));
  if (value.isZero()) return { text: '0', isExact: true };
  const places = rounding.counted === 'places' ? rounding.digits : rounding.digits - 1 - magnitudeOf(value);
  const exact = rational?.multiply(TEN.power(places)).isInteger() && rational.toDecimalText();
  if (exact) return { text: exact, isExact: true };
  if (!rational && places + magnitudeOf(value) >= MOST_FIGURES) throw cannot;
  const text = toPlaces(value, places);
  // 0.9996 to three figures is 1.00, with one place fewer.
  const hasGrown = rounding.counted === 'figures' && text.replace(/^[-0.]+|\./g, '').length > rounding.digits;
  return { text: hasGrown && places > 0 ? toPlaces(value, places - 1) : text, isExact: false };
}

/** "2 decimal places" */
export function precisionInWords({ digits, counted }: Rounding): string {
  if (digits <= 0) return `the nearest ${digits === 0 ? 'whole number' : 10 ** -digits}`;
  return `${digits} ${counted === 'places' ? 'decimal place' : 'significant figure'}${digits === 1 ? '' : 's'}`;
}
