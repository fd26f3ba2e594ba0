import type { Expression } from '@algebra-photo-solver/notation';
import { toPolynomial } from '../core/convert';
import { factorize } from '../core/factorize';
import { spend } from '../core/limits';
import type { Polynomial } from '../core/polynomial';
import { baseOf, hasVariable, keyOf } from '../core/shape';
import type { Verdict } from '../types';
import { flatFactors, hasBrackets, hasLikeTerms } from './form';
import { allOf, rightIf, Undecided } from './undecided';

function polynomialOf(tree: Expression): Polynomial {
  const polynomial = toPolynomial(tree);
  if (polynomial === null) throw new Undecided();
  return polynomial;
}

function isPrimeNumber(value: bigint): boolean {
  for (let factor = 2n; factor * factor <= value; factor++) {
    spend(1);
    if (value % factor === 0n) return false;
  }
  return value > 1n;
}

/** Whether nothing more comes out of it over the rationals, not even a whole number. */
export function isPrime(tree: Expression): boolean {
  const polynomial = polynomialOf(tree);
  const number = polynomial.constantValue();
  if (number !== null) return number.isInteger() && isPrimeNumber(number.abs().numerator);
  const content = polynomial.content().abs();
  if (content.isInteger() && !content.isOne()) return false;
  if (polynomial.degree() === 1) return true;
  const { factors } = factorize(polynomial);
  return factors.length === 1 && factors[0]?.power === 1;
}

/** For an answer already known to have the problem's value. */
export function isFullyFactored(problem: Expression, answer: Expression): Verdict {
  const bases = flatFactors(answer).map(baseOf);
  if (!hasVariable(problem)) return rightIf(bases.every(isPrime));
  return allOf(
    bases.map((base) => {
      if (base.kind === 'fraction') return isFullyFactored(problem, base.numerator);
      if (base.kind !== 'sum') return 'right';
      if (toPolynomial(base) === null) return keyOf(base) === keyOf(problem) ? 'wrong' : 'unknown';
      return rightIf(isPrime(base) && !hasLikeTerms(base) && !hasBrackets(base));
    }),
  );
}
