import { NoValue } from '../faults';
import {
  ballOf,
  divideBalls,
  holdsZero,
  multiplyBalls,
  raiseBall,
  rootOfBall,
  type Ball,
} from '../numbers/ball';
import { exactExp, exactOf, exactSquareRoot, multiplyExact, ONE, ZERO, type Exact } from '../numbers/exact';
import { abs, log2 } from '../numbers/integers';
import { MAX_RATIONAL_BITS, Rational } from '../numbers/rational';
import { IMPRECISE, spend, type Pass } from './pass';
import { asFraction } from './smallFraction';
import {
  divide,
  exponential,
  isExact,
  isIrrational,
  logarithmOfBall,
  negate,
  rationalOf,
  signOf,
  toBall,
  toNonZeroBall,
  unlessTooLong,
  type Value,
} from './value';

const TEN = Rational.of(10);
/** Room for 10^±999 and a long decimal beside it. Longer powers, such as 1.0001^100000, are quicker as balls. */
const MAX_POWER_BITS = 6000;
/** A root taken directly works on index × bits binary digits; beyond these, logarithms are quicker. */
const MAX_DIRECT_INDEX = 8;
const MAX_DIRECT_BITS = 32_000;
const MAX_DIRECT_EXPONENT = 4096n;

function wholePower(base: Rational, exponent: bigint): Rational | null {
  if (base.isOne()) return base;
  const baseBits = Math.max(log2(base.numerator), log2(base.denominator));
  return abs(exponent) > BigInt(Math.ceil(MAX_POWER_BITS / baseBits)) ? null : base.power(exponent);
}

function rationalRoot(base: Rational, index: bigint): Rational | null {
  return index > BigInt(MAX_RATIONAL_BITS) ? null : base.root(Number(index));
}

function rationalPower(base: Rational, { numerator, denominator }: Rational): Exact | null {
  const root = rationalRoot(base, denominator);
  if (root) {
    const result = wholePower(root, numerator);
    return result && exactOf(result);
  }
  // b^(p/2) = b^((p - 1)/2) × √b
  const square = denominator % 2n === 0n ? rationalRoot(base, denominator / 2n) : null;
  const outside = square && wholePower(square, (numerator - 1n) / 2n);
  return square && outside && multiplyExact(exactOf(outside), exactSquareRoot(square));
}

function exactPower(base: Exact, exponent: Exact): Exact | null {
  const { coefficient, factor } = base;
  const times = exponent.coefficient;
  const powerOfE = factor?.kind === 'exp' && coefficient.isOne() ? factor.of : null;
  if (exponent.factor?.kind === 'ln' && powerOfE)
    return rationalPower(exponent.factor.of, times.multiply(powerOfE));
  if (exponent.factor?.kind === 'log' && rationalOf(base)?.equals(TEN)) {
    return rationalPower(exponent.factor.of, times);
  }
  if (exponent.factor) return null;
  if (powerOfE) return exactExp(powerOfE.multiply(times));
  if (factor === null) return rationalPower(coefficient, times);
  if (factor.kind !== 'root') return null;
  return rationalPower(coefficient.power(2).multiply(factor.of), times.multiply(Rational.HALF));
}

function isDirect({ numerator, denominator }: Rational, bits: number): boolean {
  const maxIndex = Math.min(MAX_DIRECT_INDEX, Math.floor(MAX_DIRECT_BITS / bits));
  return denominator <= BigInt(maxIndex) && abs(numerator) <= MAX_DIRECT_EXPONENT;
}

function directPower(base: Ball, { numerator, denominator }: Rational, pass: Pass): Ball {
  const index = Number(denominator);
  spend(pass, 2 * log2(numerator) + 4 * index * index);
  const root = index === 1 ? base : rootOfBall(base, index, pass.bits);
  const result = raiseBall(root, Number(abs(numerator)), pass.bits);
  if (numerator > 0n) return result;
  if (holdsZero(result)) throw IMPRECISE;
  return divideBalls(ballOf(Rational.ONE, pass.bits), result, pass.bits);
}

function isIrrationalPower(base: Value, exponent: Rational): boolean {
  const rational = rationalOf(base);
  if (rational) return rationalRoot(rational, exponent.denominator) === null;
  return isIrrational(base) && abs(exponent.numerator) === 1n;
}

function positivePower(base: Value, exponent: Value, pass: Pass): Value {
  const times = rationalOf(exponent);
  if (times?.isZero() || rationalOf(base)?.isOne()) return ONE;
  if (times?.isOne()) return base;
  const exact = isExact(base) && isExact(exponent) ? unlessTooLong(() => exactPower(base, exponent)) : null;
  if (exact) return exact;
  const baseBall = toNonZeroBall(base, pass);
  const ball =
    times && isDirect(times, pass.bits)
      ? directPower(baseBall, times, pass)
      : exponential(
          multiplyBalls(logarithmOfBall('ln', baseBall, pass), toBall(exponent, pass), pass.bits),
          pass,
        );
  // A power that holds zero has lost all its digits, and would hide a result that is too small.
  if (holdsZero(ball)) throw IMPRECISE;
  return { ball, irrational: times !== null && isIrrationalPower(base, times) };
}

export function power(base: Value, exponent: Value, pass: Pass): Value {
  const baseSign = signOf(base);
  if (baseSign > 0) return positivePower(base, exponent, pass);
  if (baseSign === 0) {
    const exponentSign = signOf(exponent);
    if (exponentSign > 0) return ZERO;
    throw new NoValue(exponentSign === 0 ? 'zeroToZero' : 'zeroToNegative');
  }
  const fraction = asFraction(exponent);
  if (fraction === null) throw new NoValue('irrationalPower');
  if (fraction.denominator % 2n === 0n) throw new NoValue('evenRoot');
  const size = positivePower(negate(base), exactOf(fraction), pass);
  return fraction.numerator % 2n === 0n ? size : negate(size);
}

export function root(index: Value, radicand: Value, pass: Pass): Value {
  if (signOf(index) === 0) throw new NoValue('zeroIndex');
  return power(radicand, divide(ONE, index, pass), pass);
}
