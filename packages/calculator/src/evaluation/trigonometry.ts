import { NoValue } from '../faults';
import type { Ball } from '../numbers/ball';
import { sinCosOfBall, type SineAndCosine } from '../numbers/ballFunctions';
import { exactOf, exactSquareRoot, ONE, PI, ZERO, type Exact } from '../numbers/exact';
import { powerOfTen } from '../numbers/integers';
import { Rational } from '../numbers/rational';
import { spendOnSeries, type Pass } from './pass';
import { compareSize } from './range';
import { divide, isExact, multiply, negate, rationalOf, signOf, toBall, type Value } from './value';

export type TrigName = 'sin' | 'cos' | 'tan' | 'sec' | 'csc' | 'cot';

export const DEGREE = exactOf(Rational.of(1, 180), PI.factor);
const MAX_RADIANS = Rational.of(powerOfTen(100));

/** By twelfths of π: 0°, 30°, 45°, 60° and 90°. */
const SINES: Readonly<Partial<Record<number, Exact>>> = {
  0: ZERO,
  2: exactOf(Rational.HALF),
  3: exactSquareRoot(Rational.HALF),
  4: exactSquareRoot(Rational.of(3, 4)),
  6: ONE,
};

function tabledSine(twelfths: number): Value | undefined {
  const inHalfTurn = twelfths % 12;
  const sine = SINES[Math.min(inHalfTurn, 12 - inHalfTurn)];
  return sine && twelfths % 24 >= 12 ? negate(sine) : sine;
}

interface Ratios {
  readonly sin: Value;
  readonly cos: Value;
}

/** An identity asks for the same angle several times, at thousands of bits. */
function sinCosOnce(angle: Ball, pass: Pass): SineAndCosine {
  const known = pass.angles.find(
    ([{ middle, radius, exponent }]) =>
      middle === angle.middle && radius === angle.radius && exponent === angle.exponent,
  );
  if (known) return known[1];
  spendOnSeries(pass);
  const ratios = sinCosOfBall(angle, pass.bits);
  pass.angles.push([angle, ratios]);
  return ratios;
}

function computedRatios(radians: Value, irrational: boolean, pass: Pass): Ratios {
  const { sin, cos } = sinCosOnce(toBall(radians, pass), pass);
  return { sin: { ball: sin, irrational }, cos: { ball: cos, irrational } };
}

/** Whole turns come off exactly. Off the table, sin, cos and tan are irrational by Niven's theorem. */
function ratiosAtMultipleOfPi({ numerator, denominator }: Rational, pass: Pass): Ratios {
  const reduced = numerator % (2n * denominator);
  if (12n % denominator === 0n) {
    const twelfths = Number((12n * reduced) / denominator) + 24;
    const [sin, cos] = [tabledSine(twelfths), tabledSine(twelfths + 6)];
    if (sin && cos) return { sin, cos };
  }
  return computedRatios(exactOf(Rational.of(reduced, denominator), PI.factor), true, pass);
}

function ratiosAt(angle: Value, pass: Pass): Ratios {
  if (pass.angle === 'rad' && compareSize(angle, MAX_RADIANS, pass) > 0) throw new NoValue('hugeAngle');
  const radians = pass.angle === 'deg' ? multiply(angle, DEGREE, pass) : angle;
  if (isExact(radians) && (radians.factor?.kind === 'pi' || radians.coefficient.isZero())) {
    return ratiosAtMultipleOfPi(radians.coefficient, pass);
  }
  // At a rational number of radians they are irrational by Lindemann's theorem.
  return computedRatios(radians, rationalOf(radians) !== null, pass);
}

export function trigonometry(name: TrigName, angle: Value, pass: Pass): Value {
  const ratios = ratiosAt(angle, pass);
  if (name === 'sin' || name === 'cos') return ratios[name];
  const { sin, cos } = ratios;
  const below = name === 'tan' || name === 'sec' ? cos : sin;
  if (signOf(below) === 0) throw new NoValue(name === 'tan' ? 'tangentPole' : 'reciprocalPole');
  const ratio = divide(name === 'tan' ? sin : name === 'cot' ? cos : ONE, below, pass);
  return isExact(ratio) || isExact(sin) ? ratio : { ball: ratio.ball, irrational: sin.irrational };
}
