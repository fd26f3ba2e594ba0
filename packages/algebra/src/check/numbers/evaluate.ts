import { Rational } from '@algebra-photo-solver/calculator';
import { nodesOf, type Expression, type ExpressionOf } from '@algebra-photo-solver/notation';
import { spend } from '../../core/limits';
import { Undecided } from '../undecided';
import { Complex } from './complex';
import { Real } from './real';

export interface Setting {
  readonly letters: Readonly<Record<string, Complex>>;
  /** Whether a negative number has a square root. */
  readonly complex: boolean;
  readonly radians: boolean;
}

export type Gap = 'undefined' | 'not-real';

const MAX_ROOT_INDEX = 100n;
const HUNDREDTH = new Complex(Real.of(Rational.of(1, 100)));
const TEN = Real.of(Rational.of(10));

export function withLetter(setting: Setting, name: string, value: Real | Complex): Setting {
  const letter = value instanceof Complex ? value : new Complex(value);
  return { ...setting, letters: { ...setting.letters, [name]: letter } };
}

type Value = Complex | Gap;

function divide(top: Complex, bottom: Complex): Value {
  return bottom.isZero() ? 'undefined' : top.multiply(bottom.reciprocal());
}

function real(value: Complex): Real {
  if (!value.isReal()) throw new Undecided();
  return value.re;
}

/** Odd roots of negative numbers are real, as in school. */
function raise(base: Complex, exponent: Real, setting: Setting): Value {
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
  if (!setting.complex) return 'not-real';
  if (ratio?.denominator !== 2n) throw new Undecided();
  return Complex.I.power(ratio.numerator).multiply(new Complex(magnitude));
}

function logarithm(argument: Real, base: Real | null): Value {
  if (argument.sign() <= 0 || (base !== null && (base.sign() <= 0 || base.equals(Real.ONE))))
    return 'undefined';
  return new Complex(base === null ? argument.ln() : argument.ln().divide(base.ln()));
}

function call(node: ExpressionOf<'call'>, argument: Complex, setting: Setting): Value {
  if (node.name === 'abs') return new Complex(argument.abs());
  if (node.name === 'ln') return logarithm(real(argument), null);
  const inRadians =
    setting.radians ||
    [...nodesOf(node.argument)].some((part) => part.kind === 'constant' && part.name === 'pi');
  const angle = inRadians
    ? real(argument)
    : real(argument)
        .multiply(Real.pi())
        .divide(Real.of(Rational.of(180)));
  if (node.name === 'tan') return divide(new Complex(angle.sin()), new Complex(angle.cos()));
  return new Complex(node.name === 'sin' ? angle.sin() : angle.cos());
}

/** The value of an expression with numbers for its letters, or why it has none. */
export function evaluate(node: Expression, setting: Setting): Value {
  spend(1);
  const one = (operand: Expression, then: (value: Complex) => Value): Value => {
    const value = evaluate(operand, setting);
    return typeof value === 'string' ? value : then(value);
  };
  const two = (first: Expression, second: Expression, then: (a: Complex, b: Complex) => Value): Value =>
    one(first, (a) => one(second, (b) => then(a, b)));
  const fold = (operands: readonly Expression[], join: (a: Complex, b: Complex) => Complex): Value =>
    operands
      .map((operand) => evaluate(operand, setting))
      .reduce((a, b) => (typeof a === 'string' ? a : typeof b === 'string' ? b : join(a, b)));

  switch (node.kind) {
    case 'number':
      return new Complex(Real.of(Rational.fromDigits(node.digits)));
    case 'mixed': {
      if (BigInt(node.denominator) === 0n) return 'undefined';
      const part = Rational.of(BigInt(node.numerator), BigInt(node.denominator));
      return new Complex(Real.of(Rational.fromDigits(node.whole).add(part)));
    }
    case 'variable': {
      const value = setting.letters[node.name];
      if (value === undefined) throw new Undecided();
      return value;
    }
    case 'constant':
      if (node.name === 'infinity') throw new Undecided();
      return node.name === 'i' ? Complex.I : new Complex(node.name === 'pi' ? Real.pi() : Real.ONE.exp());
    case 'sum':
      return fold(node.terms, (a, b) => a.add(b));
    case 'product':
      return fold(node.factors, (a, b) => a.multiply(b));
    case 'negate':
      return one(node.operand, (value) => value.negate());
    case 'percent':
      return one(node.operand, (value) => value.multiply(HUNDREDTH));
    case 'fraction':
      return two(node.numerator, node.denominator, divide);
    case 'divide':
      return two(node.dividend, node.divisor, divide);
    case 'power':
      return two(node.base, node.exponent, (base, exponent) => raise(base, real(exponent), setting));
    case 'root':
      if (node.index === null)
        return one(node.radicand, (value) => raise(value, Real.of(Rational.HALF), setting));
      return two(node.radicand, node.index, (value, index) =>
        index.isZero() ? 'undefined' : raise(value, real(index).reciprocal(), setting),
      );
    case 'log':
      if (node.base === null) return one(node.argument, (value) => logarithm(real(value), TEN));
      return two(node.argument, node.base, (value, base) => logarithm(real(value), real(base)));
    case 'call':
      return one(node.argument, (value) => call(node, value, setting));
    case 'plusMinus':
      throw new Undecided();
  }
}

/** Null where the expression is undefined or not a real number. */
export function realValue(node: Expression, setting: Setting): Real | null {
  const value = evaluate(node, setting);
  return typeof value === 'string' || !value.isReal() ? null : value.re;
}
