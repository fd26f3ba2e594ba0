import { NoValue } from '../faults';
import { atanOfBall } from '../numbers/ballFunctions';
import { exactOf, ONE } from '../numbers/exact';
import { Rational } from '../numbers/rational';
import { spendOnSeries, type Pass } from './pass';
import { power } from './power';
import { DEGREE } from './trigonometry';
import { add, divide, isExact, multiply, negate, rationalOf, signOf, toBall, type Value } from './value';

type InverseName = 'asin' | 'acos' | 'atan';
type Table = Readonly<Partial<Record<string, number>>>;

/** Degrees, by the square of the ratio. By Niven's theorem, no other rational square gives a rational angle. */
const BY_SQUARED_SINE: Table = { '0': 0, '1/4': 30, '1/2': 45, '3/4': 60, '1': 90 };
const BY_SQUARED_TANGENT: Table = { '0': 0, '1/3': 30, '1': 45, '3': 60 };
const HALF = exactOf(Rational.HALF);

function arctangent(ratio: Value, pass: Pass): Value {
  spendOnSeries(pass);
  return { ball: atanOfBall(toBall(ratio, pass), pass.bits), irrational: false };
}

function tabledDegrees(name: InverseName, ratio: Value, square: string): number | null {
  const size = (name === 'atan' ? BY_SQUARED_TANGENT : BY_SQUARED_SINE)[square];
  if (size === undefined) return null;
  return name === 'acos' ? 90 - signOf(ratio) * size : signOf(ratio) * size;
}

/** By the tangent of half the angle, which stays finite: sin t / (1 + cos t). */
function angleOnCircle(name: InverseName, ratio: Value, otherSquared: Value, pass: Pass): Value {
  const other = power(otherSquared, HALF, pass);
  const [sin, cos] = name === 'asin' ? [ratio, other] : [other, ratio];
  const half = arctangent(divide(sin, add(ONE, cos, pass), pass), pass);
  return add(half, half, pass);
}

/** In the angle mode of the pass. */
export function inverseTrigonometry(name: InverseName, ratio: Value, pass: Pass): Value {
  const square = multiply(ratio, ratio, pass);
  const rest = name === 'atan' ? ONE : add(ONE, negate(square), pass);
  if (signOf(rest) < 0) throw new NoValue('sineRange');
  const exactSquare = signOf(rest) === 0 ? Rational.ONE : rationalOf(square);
  const degrees = exactSquare && tabledDegrees(name, ratio, exactSquare.toString());
  if (degrees !== null) {
    return multiply(exactOf(Rational.of(degrees)), pass.angle === 'deg' ? ONE : DEGREE, pass);
  }
  const radians = name === 'atan' ? arctangent(ratio, pass) : angleOnCircle(name, ratio, rest, pass);
  const angle = pass.angle === 'deg' ? divide(radians, DEGREE, pass) : radians;
  // Off the table it is irrational: in degrees by Niven's theorem, and in radians by Lindemann's.
  return isExact(angle) ? angle : { ball: angle.ball, irrational: exactSquare !== null };
}
