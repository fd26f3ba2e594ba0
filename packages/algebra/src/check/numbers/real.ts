import {
  addBalls,
  ballOf,
  ballToNumber,
  bitLength,
  ceilingLog2,
  divideBalls,
  expOfBall,
  holdsZero,
  lnOfBall,
  multiplyBalls,
  negateBall,
  piBall,
  raiseBall,
  Rational,
  rootOfBall,
  sinCosOfBall,
  smallFractionIn,
  widthLog2,
  type Ball,
} from '@algebra-photo-solver/calculator';
import { spend } from '../../core/limits';
import { Undecided } from '../undecided';

const PRECISION = 256;
/** Two irrational numbers count as equal only if their error bounds overlap and they share this many bits. */
const AGREEMENT = 120;
/** A term this many bits smaller than its neighbour would be lost in the error bound. */
const MAX_SPREAD = 200;
const MAX_EXPONENT = 10_000;
const LONG_DENOMINATOR = 1n << 256n;
const FUNCTION_COST = 50;
const ANGLE_MARGIN = Rational.TWO.power(-200);

/** An exact fraction, or a number with a guaranteed error bound that is known not to be zero. */
export class Real {
  static readonly ZERO = new Real(Rational.ZERO);
  static readonly ONE = new Real(Rational.ONE);

  private constructor(private readonly value: Rational | Ball) {}

  static of(value: Rational): Real {
    return new Real(value);
  }

  /** The fraction, to be worked with at fixed precision, which is quicker when it has many digits. */
  static near(value: Rational): Real {
    return value.isZero() ? Real.ZERO : new Real(ballOf(value, PRECISION));
  }

  static between(low: Rational, high: Rational): Real {
    const width = ballOf(high.subtract(low), PRECISION);
    const spread = { ...width, middle: 0n, radius: width.middle + width.radius };
    return Real.settled(addBalls(ballOf(low, PRECISION), spread, PRECISION));
  }

  static pi(): Real {
    return new Real(piBall(PRECISION));
  }

  /** Reducing a long fraction takes time that grows with the square of its length. */
  private static charged(value: Rational): Real {
    if (value.denominator > LONG_DENOMINATOR) spend((bitLength(value.denominator) / 64) ** 2);
    return new Real(value);
  }

  private static settled(ball: Ball, scaleLog2 = 0): Real {
    if (!holdsZero(ball)) return new Real(ball);
    if (widthLog2(ball) > scaleLog2 - AGREEMENT) throw new Undecided();
    return Real.ZERO;
  }

  private get ball(): Ball {
    return this.value instanceof Rational ? ballOf(this.value, PRECISION) : this.value;
  }

  isExact(): boolean {
    return this.value instanceof Rational;
  }

  isZero(): boolean {
    return this.value instanceof Rational && this.value.isZero();
  }

  sign(): number {
    if (this.value instanceof Rational) return this.value.sign();
    return this.value.middle > 0n ? 1 : -1;
  }

  compare(other: Real): number {
    if (this.value instanceof Rational && other.value instanceof Rational)
      return this.value.compare(other.value);
    if (this.sign() !== other.sign()) return Math.sign(this.sign() - other.sign());
    const [a, b] = [this.ball, other.ball];
    return Real.settled(addBalls(a, negateBall(b), PRECISION), ceilingLog2(a)).sign();
  }

  equals(other: Real): boolean {
    return this.compare(other) === 0;
  }

  negate(): Real {
    return new Real(this.value instanceof Rational ? this.value.negate() : negateBall(this.value));
  }

  abs(): Real {
    return this.sign() < 0 ? this.negate() : this;
  }

  add(other: Real): Real {
    if (this.isZero()) return other;
    if (other.isZero()) return this;
    if (this.value instanceof Rational && other.value instanceof Rational)
      return Real.charged(this.value.add(other.value));
    const [a, b] = [this.ball, other.ball];
    if (Math.abs(ceilingLog2(a) - ceilingLog2(b)) > MAX_SPREAD) throw new Undecided();
    return Real.settled(addBalls(a, b, PRECISION), ceilingLog2(a));
  }

  subtract(other: Real): Real {
    return this.add(other.negate());
  }

  multiply(other: Real): Real {
    if (this.isZero() || other.isZero()) return Real.ZERO;
    if (this.value instanceof Rational && other.value instanceof Rational) {
      return Real.charged(this.value.multiply(other.value));
    }
    return Real.settled(multiplyBalls(this.ball, other.ball, PRECISION), -Infinity);
  }

  reciprocal(): Real {
    if (this.value instanceof Rational) return new Real(this.value.reciprocal());
    return Real.settled(divideBalls(Real.ONE.ball, this.value, PRECISION), -Infinity);
  }

  divide(other: Real): Real {
    return this.multiply(other.reciprocal());
  }

  power(exponent: bigint): Real {
    if (this.value instanceof Rational) return new Real(this.value.power(exponent));
    if (exponent <= 0n) return exponent === 0n ? Real.ONE : this.reciprocal().power(-exponent);
    if (exponent > MAX_EXPONENT || Math.abs(ceilingLog2(this.value)) > MAX_EXPONENT) throw new Undecided();
    return Real.settled(raiseBall(this.value, Number(exponent), PRECISION), -Infinity);
  }

  /** For a number above zero. */
  root(index: number): Real {
    spend(index);
    const exact = this.value instanceof Rational ? this.value.root(index) : null;
    return exact === null
      ? Real.settled(rootOfBall(this.ball, index, PRECISION), -Infinity)
      : new Real(exact);
  }

  /** For a number above zero. */
  ln(): Real {
    spend(FUNCTION_COST);
    return Real.settled(lnOfBall(this.ball, PRECISION));
  }

  exp(): Real {
    if (this.isZero()) return Real.ONE;
    return Real.settled(expOfBall(this.moderate(), PRECISION), -Infinity);
  }

  sin(): Real {
    return Real.settled(sinCosOfBall(this.moderate(), PRECISION).sin);
  }

  cos(): Real {
    return Real.settled(sinCosOfBall(this.moderate(), PRECISION).cos);
  }

  /** Each correction of the guess triples its right digits. */
  atan(): Real {
    if (this.isZero()) return this;
    let angle = Rational.of(BigInt(Math.round(Math.atan(this.toNumber()) * 2 ** 50)), 1n << 50n);
    for (let round = 0; round < 2; round++) {
      const [sin, cos] = [Real.of(angle).sin(), Real.of(angle).cos()];
      const excess = sin.subtract(cos.multiply(this)).divide(cos.add(sin.multiply(this)));
      angle = angle.subtract(excess.midpoint());
    }
    // The angle is no surer than the number itself.
    const inherited = widthLog2(this.ball) - Math.max(0, ceilingLog2(this.ball) - 2);
    const margin = ANGLE_MARGIN.add(Rational.TWO.power(Math.max(-PRECISION, inherited)));
    return Real.between(angle.subtract(margin), angle.add(margin));
  }

  /** The number as a fraction, if it is one or cannot be told from a simple one, as √2·√2 cannot. */
  asFraction(): Rational | null {
    if (this.value instanceof Rational) return this.value;
    return widthLog2(this.value) < -AGREEMENT ? smallFractionIn(this.value) : null;
  }

  tidied(): Real {
    const fraction = this.asFraction();
    return fraction === null ? this : new Real(fraction);
  }

  midpoint(): Rational {
    if (this.value instanceof Rational) return this.value;
    return Rational.of(this.value.middle).multiply(Rational.TWO.power(this.value.exponent));
  }

  toNumber(): number {
    return this.value instanceof Rational ? this.value.toNumber() : ballToNumber(this.value);
  }

  private moderate(): Ball {
    spend(FUNCTION_COST);
    if (!(Math.abs(this.toNumber()) < MAX_EXPONENT) || widthLog2(this.ball) > -AGREEMENT)
      throw new Undecided();
    return this.ball;
  }
}
