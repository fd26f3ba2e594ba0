/**
 * A rational times one of 1, π, √n, e^q, ln q or log q, after Boehm's "Towards an API for the Real Numbers".
 * Each operation gives null where the result has no such form.
 */
import { exactRoot, gcd, log2, powerOfTen } from './integers';
import { Rational } from './rational';

export type LogName = 'ln' | 'log';

/** Always positive and irrational, so the coefficient alone gives the sign. */
export type Factor =
  | { readonly kind: 'pi' }
  /** `of` is whole and no square for a root, not zero for `exp`, and above 1 for a logarithm. */
  | { readonly kind: 'root' | 'exp' | LogName; readonly of: Rational };

export interface Exact {
  readonly coefficient: Rational;
  readonly factor: Factor | null;
}

export function exactOf(coefficient: Rational, factor: Factor | null = null): Exact {
  return { coefficient, factor: coefficient.isZero() ? null : factor };
}

export const ZERO = exactOf(Rational.ZERO);
export const ONE = exactOf(Rational.ONE);
export const PI = exactOf(Rational.ONE, { kind: 'pi' });

function scale({ coefficient, factor }: Exact, by: Rational): Exact {
  return exactOf(coefficient.multiply(by), factor);
}

export function exactExp(exponent: Rational): Exact {
  return exponent.isZero() ? ONE : exactOf(Rational.ONE, { kind: 'exp', of: exponent });
}

/** For a radicand above zero. */
export function exactSquareRoot({ numerator, denominator }: Rational): Exact {
  const whole = numerator * denominator;
  const root = exactRoot(whole, 2);
  return root === null
    ? exactOf(Rational.of(1n, denominator), { kind: 'root', of: Rational.of(whole) })
    : exactOf(Rational.of(root, denominator));
}

/** For an argument above zero. */
export function exactLog(kind: LogName, argument: Rational): Exact {
  if (argument.isOne()) return ZERO;
  if (argument.numerator < argument.denominator) {
    return scale(exactLog(kind, argument.reciprocal()), Rational.MINUS_ONE);
  }
  if (kind === 'log' && argument.isInteger()) {
    const zeros = Math.round(log2(argument.numerator) * Math.log10(2));
    if (powerOfTen(zeros) === argument.numerator) return exactOf(Rational.of(zeros));
  }
  return exactOf(Rational.ONE, { kind, of: argument });
}

/** The first factor over the second, where that is plainly rational: √8 over √2 is 2. */
function ratio(first: Factor | null, second: Factor | null): Rational | null {
  if (first === null || second === null) return first === second ? Rational.ONE : null;
  if (first.kind !== second.kind) return null;
  if (first.kind === 'pi' || second.kind === 'pi' || first.of.equals(second.of)) return Rational.ONE;
  return first.kind === 'root' ? first.of.divide(second.of).root(2) : null;
}

export function addExact(a: Exact, b: Exact): Exact | null {
  if (a.factor === null && b.factor === null) return exactOf(a.coefficient.add(b.coefficient));
  const times = ratio(b.factor, a.factor);
  if (times) return exactOf(a.coefficient.add(b.coefficient.multiply(times)), a.factor);
  if ((a.factor?.kind === 'ln' || a.factor?.kind === 'log') && b.factor?.kind === a.factor.kind) {
    if (!a.coefficient.abs().equals(b.coefficient.abs())) return null;
    const other = a.coefficient.equals(b.coefficient) ? b.factor.of : b.factor.of.reciprocal();
    return scale(exactLog(a.factor.kind, a.factor.of.multiply(other)), a.coefficient);
  }
  return null;
}

export function multiplyExact(a: Exact, b: Exact): Exact | null {
  if (a.factor === null) return scale(b, a.coefficient);
  if (b.factor === null) return scale(a, b.coefficient);
  const coefficient = a.coefficient.multiply(b.coefficient);
  if (a.factor.kind === 'exp' && b.factor.kind === 'exp') {
    return scale(exactExp(a.factor.of.add(b.factor.of)), coefficient);
  }
  if (a.factor.kind !== 'root' || b.factor.kind !== 'root') return null;
  const shared = gcd(a.factor.of.numerator, b.factor.of.numerator);
  const rest = Rational.of((a.factor.of.numerator / shared) * (b.factor.of.numerator / shared));
  return scale(exactSquareRoot(rest), coefficient.multiply(Rational.of(shared)));
}

/** For a divisor other than zero. */
export function divideExact(a: Exact, { coefficient, factor }: Exact): Exact | null {
  const quotient = scale(a, coefficient.reciprocal());
  if (factor === null) return quotient;
  if (factor.kind === 'root') return multiplyExact(quotient, exactOf(factor.of.reciprocal(), factor));
  if (factor.kind === 'exp') return multiplyExact(quotient, exactExp(factor.of.negate()));
  const times = ratio(a.factor, factor);
  return times && exactOf(quotient.coefficient.multiply(times));
}

function factorText(factor: Factor): string {
  if (factor.kind === 'pi') return 'π';
  if (factor.kind === 'root') return `√${factor.of.toString()}`;
  return `${factor.kind === 'exp' ? 'e^' : factor.kind}(${factor.of.toString()})`;
}

/** Calculator input with exactly this value, in either angle mode. */
export function exactText({ coefficient, factor }: Exact): string {
  if (factor === null) return coefficient.toString();
  return coefficient.isOne() ? factorText(factor) : `${coefficient.toString()}×${factorText(factor)}`;
}
