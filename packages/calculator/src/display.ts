import { EQUALITY_LOG2, IMPRECISE, type Pass } from './evaluation/pass';
import { MAX_DENOMINATOR, requireEquality, smallFractionIn } from './evaluation/smallFraction';
import { isIrrational, rationalOf, signOf, toNonZeroBall, type Value } from './evaluation/value';
import { ceilingLog2, floorLog2, widthLog2, type Ball } from './numbers/ball';
import { abs, bitLength, powerOfTen, shift } from './numbers/integers';
import type { Rational } from './numbers/rational';

const DIGITS = 10;
const SMALLEST_PLAIN_EXPONENT = -6;
const NUMERATOR_LIMIT = powerOfTen(DIGITS);

export type ResultFormat = 'decimal' | 'fraction';

/** What the display shows in each format. Both are valid input. */
export type Display = Readonly<Record<ResultFormat, string>>;

/** The digits d₁d₂d₃… stand for d₁.d₂d₃… × 10^exponent. */
function placePoint(digits: string, exponent: number): string {
  const isPlain = exponent >= SMALLEST_PLAIN_EXPONENT && exponent < DIGITS;
  if (!isPlain) return `${placePoint(digits, 0)}×10^${exponent}`;
  if (exponent < 0) return `0.${'0'.repeat(-exponent - 1)}${digits}`;
  if (digits.length <= exponent + 1) return digits.padEnd(exponent + 1, '0');
  return `${digits.slice(0, exponent + 1)}.${digits.slice(exponent + 1)}`;
}

/** A positive quotient to ten digits. Half goes up, so only the eleventh digit matters. */
function rounded(numerator: bigint, denominator: bigint): string {
  const places = DIGITS + 2 - Math.floor((bitLength(numerator) - bitLength(denominator)) * Math.log10(2));
  const scaled =
    places >= 0
      ? (numerator * powerOfTen(places)) / denominator
      : numerator / (denominator * powerOfTen(-places));
  const truncated = scaled.toString();
  const leading = String(Math.floor((Number(truncated.slice(0, DIGITS + 1)) + 5) / 10));
  const carry = leading.length - DIGITS;
  return placePoint(leading.replace(/0+$/, ''), truncated.length - 1 - places + carry);
}

function showsAsFraction({ numerator, denominator }: Rational): boolean {
  return denominator > 1n && denominator <= BigInt(MAX_DENOMINATOR) && abs(numerator) < NUMERATOR_LIMIT;
}

function displayRational(value: Rational): Display {
  const size = abs(value.numerator);
  const decimal =
    value.isInteger() && size < NUMERATOR_LIMIT
      ? value.toString()
      : `${value.isNegative() ? '-' : ''}${rounded(size, value.denominator)}`;
  return { decimal, fraction: showsAsFraction(value) ? value.toString() : decimal };
}

function ballDecimal(ball: Ball, irrational: boolean): string {
  const up = Math.max(0, ball.exponent);
  const denominator = shift(1n, up - ball.exponent);
  const inner = rounded(shift(abs(ball.middle) - ball.radius, up), denominator);
  const outer = rounded(shift(abs(ball.middle) + ball.radius, up), denominator);
  if (inner !== outer) {
    const isTie = !irrational && widthLog2(ball) < EQUALITY_LOG2 + Math.min(0, floorLog2(ball));
    if (!isTie) throw IMPRECISE;
  }
  return ball.middle < 0n ? `-${outer}` : outer;
}

function ballFraction(ball: Ball): string | null {
  // Beyond these sizes no fraction has both a short numerator and a small denominator.
  if (floorLog2(ball) >= 33 || ceilingLog2(ball) <= -14) return null;
  const fraction = smallFractionIn(ball);
  if (fraction === null || !showsAsFraction(fraction)) return null;
  requireEquality(ball);
  return fraction.toString();
}

/** Asks for more precision until every digit shown is certain. */
export function displayOf(value: Value, pass: Pass): Display {
  const rational = rationalOf(value);
  if (rational) return displayRational(rational);
  if (signOf(value) === 0) return { decimal: '0', fraction: '0' };
  const ball = toNonZeroBall(value, pass);
  const irrational = isIrrational(value);
  const decimal = ballDecimal(ball, irrational);
  return { decimal, fraction: (irrational ? null : ballFraction(ball)) ?? decimal };
}
