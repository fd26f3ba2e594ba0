import { Rational } from '@algebra-photo-solver/calculator';
import type { FunctionName } from '@algebra-photo-solver/notation';
import { spend } from '../../core/limits';
import { Undecided } from '../undecided';
import { Complex } from './complex';
import { Real } from './real';

/** A number, or why there is none. */
export type Result = Complex | 'undefined' | 'not-real';

const MAX_ROOT_INDEX = 100n;
const ONE = new Complex(Real.ONE);

export function divide(top: Complex, bottom: Complex): Result {
  return bottom.isZero() ? 'undefined' : top.multiply(bottom.reciprocal());
}

export function real(value: Complex): Real {
  if (!value.isReal()) throw new Undecided();
  return value.re;
}

/** Odd roots of negative numbers are real, as in school. */
export function raise(base: Complex, exponent: Real, complex: boolean): Result {
  if (base.isZero()) return exponent.sign() > 0 ? base : 'undefined';
  const ratio = exponent.asFraction();
  if (ratio?.isInteger()) return base.power(ratio.numerator);
  const size = real(base).abs();
  const magnitude =
    ratio !== null && ratio.denominator <= MAX_ROOT_INDEX
      ? size.root(Number(ratio.denominator)).power(ratio.numerator)
      : size.ln().multiply(exponent).exp();
  if (base.re.sign() > 0) return new Complex(magnitude);
  if (ratio !== null && ratio.denominator % 2n === 1n) {
    return new Complex(ratio.numerator % 2n === 0n ? magnitude : magnitude.negate());
  }
  if (!complex) return 'not-real';
  if (ratio?.denominator !== 2n) throw new Undecided();
  return Complex.I.power(ratio.numerator).multiply(new Complex(magnitude));
}

export function logarithm(argument: Real, base: Real | null): Result {
  if (argument.sign() <= 0 || (base !== null && (base.sign() <= 0 || base.equals(Real.ONE))))
    return 'undefined';
  return new Complex(base === null ? argument.ln() : argument.ln().divide(base.ln()));
}

export function oneDegree(): Real {
  return Real.pi().divide(Real.of(Rational.of(180)));
}

/** In radians. */
export function trigonometric(name: FunctionName, angle: Real): Result {
  const sin = (): Complex => new Complex(angle.sin());
  const cos = (): Complex => new Complex(angle.cos());
  if (name === 'tan') return divide(sin(), cos());
  if (name === 'cot') return divide(cos(), sin());
  const value = name === 'sin' || name === 'csc' ? sin() : cos();
  return name === 'sin' || name === 'cos' ? value : divide(ONE, value);
}

/** In radians; null outside the domain. */
export function inverseTrigonometric(name: FunctionName, ratio: Real): Real | null {
  if (name === 'atan') return ratio.atan();
  const square = Real.ONE.subtract(ratio.power(2n));
  if (square.sign() < 0) return null;
  const half = ratio.divide(Real.ONE.add(square.isZero() ? square : square.root(2))).atan();
  const angle = half.add(half);
  return name === 'asin' ? angle : Real.pi().multiply(Real.of(Rational.HALF)).subtract(angle);
}

export function wholeNumber(value: Complex): bigint | null {
  const fraction = value.isReal() ? value.re.asFraction() : null;
  return fraction?.isInteger() ? fraction.numerator : null;
}

/** n(n - 1)(n - 2)…, with `count` factors. */
export function fallingProduct(n: Complex, count: Complex): Result {
  const [top, factors] = [wholeNumber(n), wholeNumber(count)];
  // A letter stands for a whole number here, and the samples for letters are fractions.
  if (top === null || factors === null) throw new Undecided();
  if (top < 0n || factors < 0n) return 'undefined';
  let total = Rational.ONE;
  for (let taken = 0n; taken < factors; taken++) {
    spend(1);
    total = total.multiply(Rational.of(top - taken));
  }
  return new Complex(Real.of(total));
}
