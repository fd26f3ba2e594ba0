import { holds, widthLog2, type Ball } from '../numbers/ball';
import { shift } from '../numbers/integers';
import { Rational } from '../numbers/rational';
import { EQUALITY_LOG2, IMPRECISE } from './pass';
import { isExact, rationalOf, type Value } from './value';

export const MAX_DENOMINATOR = 10_000;
const PLACES = 50;

/** The only fraction with a small denominator that the ball may be: the last such convergent of its middle. */
export function smallFractionIn(ball: Ball): Rational | null {
  if (widthLog2(ball) > -32) throw IMPRECISE;
  const scaled = shift(ball.middle, ball.exponent + PLACES);
  const whole = scaled >> BigInt(PLACES);
  let [above, below] = [2 ** PLACES, Number(scaled - (whole << BigInt(PLACES)))];
  let [numerator, denominator, lastNumerator, lastDenominator] = [0, 1, 1, 0];
  while (below !== 0) {
    const remainder = above % below;
    const term = (above - remainder) / below;
    const nextDenominator = term * denominator + lastDenominator;
    if (nextDenominator > MAX_DENOMINATOR) break;
    [numerator, lastNumerator] = [term * numerator + lastNumerator, numerator];
    [denominator, lastDenominator] = [nextDenominator, denominator];
    [above, below] = [below, remainder];
  }
  const candidate = Rational.of(whole * BigInt(denominator) + BigInt(numerator), denominator);
  return holds(ball, candidate) ? candidate : null;
}

/** Asks for more precision until the ball is narrow enough to be taken for the value that it holds. */
export function requireEquality(ball: Ball): void {
  if (widthLog2(ball) >= EQUALITY_LOG2) throw IMPRECISE;
}

/** The value as a fraction in lowest terms, however it was reached; null if it is none. */
export function asFraction(value: Value): Rational | null {
  if (isExact(value)) return rationalOf(value);
  const fraction = value.irrational ? null : smallFractionIn(value.ball);
  if (fraction) requireEquality(value.ball);
  return fraction;
}
