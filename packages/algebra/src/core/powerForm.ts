import { bitLength, Rational } from '@algebra-photo-solver/calculator';
import { constant, type Expression, number } from '@algebra-photo-solver/notation';
import { rationalOf } from './convert';
import { numberTree } from './numbers';

/** A positive number as a power of the smallest base above 1: 1/8 is 2 to the -3. The base of 1 is null. */
export interface PowerForm {
  readonly base: Rational | 'e' | null;
  readonly exponent: Rational;
}

const MAX_BITS = 256;

function ofRational(value: Rational): PowerForm | null {
  if (value.sign() <= 0) return null;
  if (value.isOne()) return { base: null, exponent: Rational.ZERO };
  if (value.compare(Rational.ONE) < 0) return raise(ofRational(value.reciprocal()), Rational.MINUS_ONE);
  for (let times = Math.min(bitLength(value.numerator), MAX_BITS); times > 1; times--) {
    const base = value.root(times);
    if (base) return { base, exponent: Rational.of(times) };
  }
  return { base: value, exponent: Rational.ONE };
}

function raise(form: PowerForm | null, times: Rational | null | undefined): PowerForm | null {
  return form && times ? { ...form, exponent: form.exponent.multiply(times) } : null;
}

export function shareBase(forms: readonly PowerForm[]): boolean {
  return new Set(forms.flatMap(({ base }) => base?.toString() ?? [])).size <= 1;
}

function multiply(a: PowerForm | null, b: PowerForm | null): PowerForm | null {
  return a && b && shareBase([a, b])
    ? { base: a.base ?? b.base, exponent: a.exponent.add(b.exponent) }
    : null;
}

export function powerFormOf(tree: Expression): PowerForm | null {
  if (tree.kind === 'power' && rationalOf(tree.exponent) && powerFormOf(tree.base)) {
    return raise(powerFormOf(tree.base), rationalOf(tree.exponent));
  }
  const value = rationalOf(tree);
  if (value) return ofRational(value);
  switch (tree.kind) {
    case 'constant':
      return tree.name === 'e' ? { base: 'e', exponent: Rational.ONE } : null;
    case 'root':
      return raise(powerFormOf(tree.radicand), rationalOf(tree.index ?? number(2))?.reciprocal());
    case 'product':
      return tree.factors.map(powerFormOf).reduce(multiply);
    case 'fraction':
      return multiply(powerFormOf(tree.numerator), raise(powerFormOf(tree.denominator), Rational.MINUS_ONE));
    default:
      return null;
  }
}

/** The number that a form stands for. Its exponent must be whole, and 1 for the base e. */
export function writePowerForm({ base, exponent }: PowerForm): Expression {
  return base === 'e' ? constant('e') : numberTree((base ?? Rational.ONE).power(exponent.numerator));
}
