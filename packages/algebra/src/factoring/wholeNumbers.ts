import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, product } from '@algebra-photo-solver/notation';
import { tooLarge } from '../core/limits';
import { numberValue } from '../core/numbers';
import { primePowers } from '../core/primes';
import { unsigned } from '../core/shape';
import { signed } from '../core/term';
import { factorTreeOf, primeProduct } from '../simplifying/details/factors';
import { becomes, type ExpressionStep, fact, opening } from '../steps/step';
import { FACTORING } from './rulebook';

/** Above this, trial division no longer proves that what is left is prime. */
export const LARGEST_FACTORED = 10n ** 8n;

/** 12 → 2 × 2 × 3 → 2^2 × 3, with its factor tree. Empty for a prime. */
export function primeFactorization(tree: Expression): ExpressionStep[] {
  const value = numberValue(unsigned(tree));
  if (!value?.isInteger() || value.compare(Rational.TWO) < 0) return [];
  if (value.numerator > LARGEST_FACTORED) throw tooLarge('The number is');
  const layout = factorTreeOf(value.numerator);
  const { rows } = layout;
  if (rows.length === 0) return [];
  const primes = rows.flatMap(([, prime, rest], at) => (at === rows.length - 1 ? [prime, rest] : [prime]));
  const splits = rows.map(([whole, ...parts]) =>
    fact(FACTORING.divideByPrime, whole, product(parts, true), whole, parts[0]),
  );
  const withSign = (size: Expression): Expression => signed(tree.kind === 'negate', size);
  const written = becomes(FACTORING.factorTree, withSign(product(primes, true)));
  const grown = opening({ ...written, layout }, splits);
  return primePowers(value.numerator).size < primes.length
    ? [grown, becomes(FACTORING.primePowers, withSign(primeProduct(value.numerator)))]
    : [grown];
}
