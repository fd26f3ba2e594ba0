import { NoValue } from '../faults';
import { addBalls, ballOf, ceilingLog2, floorLog2, holdsZero, negateBall, type Ball } from '../numbers/ball';
import type { Exact } from '../numbers/exact';
import { abs, bitLength, log2, powerOfTen } from '../numbers/integers';
import { Rational } from '../numbers/rational';
import { IMPRECISE, spend, type Pass } from './pass';
import { isExact, isIrrational, rationalOf, signOf, toBall, type Value } from './value';

const TOO_LARGE = Rational.of(powerOfTen(1000));
const SMALLEST = Rational.of(1n, powerOfTen(999));
const MODEST = 1n << 256n;

function isShort({ numerator, denominator }: Rational): boolean {
  return abs(numerator) < MODEST && denominator < MODEST;
}

/** Short enough to be in range without a closer look, as nearly everything typed is. */
export function isModest({ coefficient, factor }: Exact): boolean {
  if (!isShort(coefficient)) return false;
  if (factor === null || factor.kind === 'pi') return true;
  return isShort(factor.of) && (factor.kind !== 'exp' || Math.abs(factor.of.toNumber()) < 2000);
}

/** Long fractions cost a gcd at every step. */
function spendOnDigits({ numerator, denominator }: Rational, pass: Pass): void {
  const lengths = [bitLength(numerator), bitLength(denominator)];
  spend(pass, 1, Math.max(...lengths));
  spend(pass, 64, Math.min(...lengths));
}

function compareBall(ball: Ball, limit: Rational, irrational: boolean, pass: Pass): number {
  const limitLog2 = log2(limit.numerator) - log2(limit.denominator);
  if (ceilingLog2(ball) < limitLog2 - 1) return -1;
  if (holdsZero(ball)) throw IMPRECISE;
  if (floorLog2(ball) > limitLog2 + 1) return 1;
  const size = ball.middle < 0n ? negateBall(ball) : ball;
  const gap = addBalls(size, ballOf(limit.negate(), pass.bits), pass.bits);
  // Measured against the limit, or everything near the smallest number would count as equal to it.
  return signOf({ ball: { ...gap, exponent: gap.exponent - Math.round(limitLog2) }, irrational });
}

/** The sign of |value| - limit. */
export function compareSize(value: Value, limit: Rational, pass: Pass): number {
  const rational = rationalOf(value);
  if (rational) return rational.abs().compare(limit);
  return compareBall(toBall(value, pass), limit, isIrrational(value), pass);
}

/** Every value on the way must be zero, or from 10^-999 up to 10^1000 in size. */
export function inRange(value: Value, pass: Pass): Value {
  if (isExact(value)) {
    if (isModest(value)) return value;
    spendOnDigits(value.coefficient, pass);
    if (value.factor && value.factor.kind !== 'pi') spendOnDigits(value.factor.of, pass);
  } else if (ceilingLog2(value.ball) < 3000 && !holdsZero(value.ball) && floorLog2(value.ball) > -3000) {
    return value;
  }
  if (compareSize(value, TOO_LARGE, pass) >= 0) throw new NoValue('overflow');
  const mayBeZero = !isExact(value) && !value.irrational && holdsZero(value.ball);
  if (!mayBeZero && compareSize(value, SMALLEST, pass) < 0) throw new NoValue('underflow');
  return value;
}
