import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, fraction, negate, number, type Statement } from '@algebra-photo-solver/notation';
import { contains } from './shape';

export const TEN = Rational.of(10);
export const HUNDRED = Rational.of(100);

/** A whole number or a fraction; with `decimals`, a decimal wherever it ends. */
export function numberTree(value: Rational, decimals = false): Expression {
  if (value.isNegative()) return negate(numberTree(value.negate(), decimals));
  const digits = decimals || value.isInteger() ? value.toDecimalText() : null;
  return digits === null ? fraction(number(value.numerator), number(value.denominator)) : number(digits);
}

/** The value of a numeral such as 3 or -0.5. */
export function numeralValue(tree: Expression): Rational | null {
  if (tree.kind === 'negate') return numeralValue(tree.operand)?.negate() ?? null;
  return tree.kind === 'number' ? Rational.fromDigits(tree.digits) : null;
}

/** The value of a numeral, or of one numeral over another that is not zero. */
export function numberValue(tree: Expression): Rational | null {
  if (tree.kind === 'negate') return numberValue(tree.operand)?.negate() ?? null;
  if (tree.kind !== 'fraction') return numeralValue(tree);
  const denominator = numeralValue(tree.denominator);
  return denominator && !denominator.isZero()
    ? (numeralValue(tree.numerator)?.divide(denominator) ?? null)
    : null;
}

export function hasDecimal(tree: Statement): boolean {
  return contains(tree, (node) => node.kind === 'number' && node.digits.includes('.'));
}
