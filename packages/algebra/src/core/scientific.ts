import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, number, power, product } from '@algebra-photo-solver/notation';
import { numberTree, numberValue, numeralValue, TEN } from './numbers';
import { magnitudeOf, toPlaces } from './rounding';
import { exponentValue, signed } from './term';

const LARGEST_EXPONENT = 1000;

/** A number times a power of ten. */
export interface Scientific {
  readonly leading: Rational;
  readonly exponent: number;
}

function exponentOfTen(node: Expression): number | null {
  const exponent = node.kind === 'power' && numeralValue(node.base)?.equals(TEN) ? exponentValue(node) : null;
  return exponent?.isInteger() && exponent.abs().toNumber() <= LARGEST_EXPONENT ? exponent.toNumber() : null;
}

export function isPowerOfTen(node: Expression): boolean {
  return exponentOfTen(node) !== null;
}

/** Reads 4.5 × 10^3, and a number or a power of ten alone. */
export function readScientific(node: Expression): Scientific | null {
  if (node.kind === 'negate') {
    const size = readScientific(node.operand);
    return size && { ...size, leading: size.leading.negate() };
  }
  const [first, ten, third] =
    node.kind === 'product' ? node.factors : isPowerOfTen(node) ? [number(1), node] : [node];
  const [leading, exponent] = [first && numberValue(first), ten ? exponentOfTen(ten) : 0];
  return leading && exponent !== null && !third ? { leading, exponent } : null;
}

/** With one digit before the point. The number is not 0. */
export function normalized({ leading, exponent }: Scientific): Scientific {
  const shift = magnitudeOf(leading);
  return { leading: leading.divide(TEN.power(shift)), exponent: exponent + shift };
}

export function timesTenToThe(leading: Expression, exponent: Expression): Expression {
  return product([leading, power(number(10), exponent)], true);
}

export function scientificTree({ leading, exponent }: Scientific): Expression {
  return signed(leading.isNegative(), timesTenToThe(numberTree(leading.abs(), true), number(exponent)));
}

/** 7/3 to four figures is 2.333 × 10^0. */
export function roundedScientific({ leading, exponent }: Scientific, figures: number): Expression {
  const size = leading.abs();
  const halfUnit = TEN.power(magnitudeOf(size) + 1 - figures).multiply(Rational.HALF);
  const shift = magnitudeOf(size.add(halfUnit));
  const digits = number(toPlaces(size.divide(TEN.power(shift)), figures - 1));
  return signed(leading.isNegative(), timesTenToThe(digits, number(exponent + shift)));
}
