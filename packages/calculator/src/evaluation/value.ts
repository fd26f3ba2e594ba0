import { NoValue } from '../faults';
import {
  addBalls,
  ballOf,
  ballToNumber,
  ceilingLog2,
  divideBalls,
  floorLog2,
  holdsZero,
  multiplyBalls,
  negateBall,
  rootOfBall,
  widthLog2,
  type Ball,
} from '../numbers/ball';
import { expOfBall, ln10Ball, lnOfBall, piBall } from '../numbers/ballFunctions';
import { addExact, divideExact, exactOf, multiplyExact, ZERO } from '../numbers/exact';
import type { Exact, Factor, LogName } from '../numbers/exact';
import { RationalError, type Rational } from '../numbers/rational';
import { EQUALITY_LOG2, IMPRECISE, spend, spendOnSeries, type Pass } from './pass';

export interface Approximate {
  readonly ball: Ball;
  /** Proved irrational, so never mistaken for zero, a tie or a fraction, however near it comes. */
  readonly irrational: boolean;
}

export type Value = Exact | Approximate;

export function isExact(value: Value): value is Exact {
  return 'coefficient' in value;
}

export function rationalOf(value: Value): Rational | null {
  return isExact(value) && value.factor === null ? value.coefficient : null;
}

export function isIrrational(value: Value): boolean {
  return isExact(value) ? value.factor !== null : value.irrational;
}

/** Exact work whose numbers grow too long gives null, so that balls take over. */
export function unlessTooLong<Result>(work: () => Result | null): Result | null {
  try {
    return work();
  } catch (error) {
    if (error instanceof RationalError) return null;
    throw error;
  }
}

export function exponential(exponent: Ball, pass: Pass): Ball {
  // e^±4096 is far out of range, so the size is known without any digits.
  if (!holdsZero(exponent) && floorLog2(exponent) >= 12) {
    throw new NoValue(ballToNumber(exponent) > 0 ? 'overflow' : 'underflow');
  }
  if (widthLog2(exponent) > -1) throw IMPRECISE;
  spendOnSeries(pass);
  return expOfBall(exponent, pass.bits);
}

/** For a ball wholly above zero. */
export function logarithmOfBall(name: LogName, argument: Ball, pass: Pass): Ball {
  spendOnSeries(pass);
  const natural = lnOfBall(argument, pass.bits);
  return name === 'ln' ? natural : divideBalls(natural, ln10Ball(pass.bits), pass.bits);
}

function factorToBall(factor: Factor, pass: Pass): Ball {
  if (factor.kind === 'pi') return piBall(pass.bits);
  const argument = ballOf(factor.of, pass.bits);
  if (factor.kind === 'exp') return exponential(argument, pass);
  if (factor.kind !== 'root') return logarithmOfBall(factor.kind, argument, pass);
  spend(pass, 8);
  return rootOfBall(argument, 2, pass.bits);
}

export function toBall(value: Value, pass: Pass): Ball {
  spend(pass, 2);
  if (!isExact(value)) return value.ball;
  const { coefficient, factor } = value;
  if (factor === null) return ballOf(coefficient, pass.bits);
  const ball = factorToBall(factor, pass);
  return coefficient.isOne() ? ball : multiplyBalls(ballOf(coefficient, pass.bits), ball, pass.bits);
}

/** A ball without zero, for a value that is known not to be zero. */
export function toNonZeroBall(value: Value, pass: Pass): Ball {
  const ball = toBall(value, pass);
  if (holdsZero(ball)) throw IMPRECISE;
  return ball;
}

export function signOf(value: Value): -1 | 0 | 1 {
  if (isExact(value)) return value.coefficient.sign();
  if (!holdsZero(value.ball)) return value.ball.middle > 0n ? 1 : -1;
  const isZero = value.ball.radius === 0n || ceilingLog2(value.ball) < EQUALITY_LOG2;
  if (isZero && !value.irrational) return 0;
  throw IMPRECISE;
}

export function negate(value: Value): Value {
  return isExact(value)
    ? exactOf(value.coefficient.negate(), value.factor)
    : { ball: negateBall(value.ball), irrational: value.irrational };
}

export function absolute(value: Value): Value {
  return signOf(value) < 0 ? negate(value) : value;
}

function isExactZero(value: Value): boolean {
  return isExact(value) && value.coefficient.isZero();
}

/** Arithmetic between a rational other than zero and an irrational gives an irrational. */
function staysIrrational(a: Value, b: Value): boolean {
  return (isIrrational(a) && rationalOf(b) !== null) || (isIrrational(b) && rationalOf(a) !== null);
}

function combine(
  a: Value,
  b: Value,
  pass: Pass,
  exactly: (a: Exact, b: Exact) => Exact | null,
  roughly: (a: Ball, b: Ball, bits: number) => Ball,
): Value {
  const exact = isExact(a) && isExact(b) ? unlessTooLong(() => exactly(a, b)) : null;
  return (
    exact ?? { ball: roughly(toBall(a, pass), toBall(b, pass), pass.bits), irrational: staysIrrational(a, b) }
  );
}

export function add(a: Value, b: Value, pass: Pass): Value {
  if (isExactZero(a)) return b;
  return isExactZero(b) ? a : combine(a, b, pass, addExact, addBalls);
}

export function multiply(a: Value, b: Value, pass: Pass): Value {
  return isExactZero(a) || isExactZero(b) ? ZERO : combine(a, b, pass, multiplyExact, multiplyBalls);
}

function divideByNonZero(a: Ball, b: Ball, bits: number): Ball {
  if (holdsZero(b)) throw IMPRECISE;
  return divideBalls(a, b, bits);
}

export function divide(a: Value, b: Value, pass: Pass): Value {
  if (signOf(b) === 0) throw new NoValue('divisionByZero');
  return isExactZero(a) ? ZERO : combine(a, b, pass, divideExact, divideByNonZero);
}
