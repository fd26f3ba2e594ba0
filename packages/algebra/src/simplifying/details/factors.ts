import { lcm } from '@algebra-photo-solver/calculator';
import { type Expression, number, product } from '@algebra-photo-solver/notation';
import { raised } from '../../core/convert';
import { primePowers } from '../../core/primes';
import { keyOf } from '../../core/shape';
import { fact, type Step, type StepRule } from '../../steps/step';
import { SIMPLIFY } from '../rulebook';

/** 360 as 2^3 × 3^2 × 5. */
export function primeProduct(whole: bigint): Expression {
  return product(
    [...primePowers(whole)].map(([prime, times]) => raised(number(prime), times)),
    true,
  );
}

/** Splits off the smallest prime each time. A prime has no rows. */
export function factorTreeOf(whole: bigint): {
  kind: 'factorTree';
  rows: [Expression, Expression, Expression][];
} {
  const primes = [...primePowers(whole)].flatMap(([prime, times]) => new Array<bigint>(times).fill(prime));
  let rest = whole;
  return {
    kind: 'factorTree',
    rows: primes.slice(0, -1).map((prime) => [number(rest), number(prime), number((rest /= prime))]),
  };
}

/** How the least common multiple of some whole numbers is found. */
export function findingMultiple(wholes: readonly bigint[]): Step[] {
  const different = [...new Set(wholes)].filter((whole) => whole > 1n);
  if (different.length < 2) return [];
  const common = different.reduce(lcm);
  const split = different.flatMap((whole) => {
    const primes = primeProduct(whole);
    return primes.kind === 'number' ? [] : [fact(SIMPLIFY.primeFactors, number(whole), primes, whole)];
  });
  return [...split, fact(SIMPLIFY.leastMultiple, primeProduct(common), number(common), { all: different })];
}

/** A fact for each part that changed. */
export function changedFacts(
  rule: StepRule,
  before: readonly Expression[],
  after: readonly Expression[],
): Step[] {
  return before.flatMap((part, at) => {
    const result = after[at];
    return result && keyOf(result) !== keyOf(part) ? [fact(rule, part, result, part)] : [];
  });
}
