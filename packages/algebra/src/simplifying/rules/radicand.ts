import { Rational } from '@algebra-photo-solver/calculator';
import { call, type Expression } from '@algebra-photo-solver/notation';
import { raised } from '../../core/convert';
import { MAX_DEGREE, tooLarge } from '../../core/limits';
import { primePowers } from '../../core/primes';
import { baseOf } from '../../core/shape';
import { exponentValue, fromTerm, ONE, termOf } from '../../core/term';
import { Signs } from '../engine/signs';

/** A prime, or any other factor, and how many times it occurs. */
export interface Repeated {
  readonly base: Expression | bigint;
  readonly times: number;
}

export interface Radicand {
  readonly negative: boolean;
  readonly above: readonly Repeated[];
  readonly below: readonly Repeated[];
}

function repeatedIn(whole: bigint, factors: readonly Expression[]): Repeated[] {
  const primes = [...primePowers(whole)].map(([base, times]) => ({ base, times }));
  const others = factors.map((factor) => {
    const exponent = exponentValue(factor);
    if (!exponent?.isInteger() || exponent.sign() <= 0) return { base: factor, times: 1 };
    if (exponent.toNumber() > MAX_DEGREE ** 2) throw tooLarge('The exponent is');
    return { base: baseOf(factor), times: exponent.toNumber() };
  });
  return [...primes, ...others];
}

/** Null for zero, which has no factors. */
export function radicandOf(node: Expression): Radicand | null {
  const { coefficient, above, below } = termOf(node);
  if (coefficient.isZero()) return null;
  return {
    negative: coefficient.isNegative(),
    above: repeatedIn(coefficient.abs().numerator, above),
    below: repeatedIn(coefficient.denominator, below),
  };
}

export function withTimes(factors: readonly Repeated[], change: (times: number) => number): Repeated[] {
  return factors.map(({ base, times }) => ({ base, times: change(times) })).filter(({ times }) => times > 0);
}

/** The factors as one term. With `signs`, those that could be negative go between absolute value bars. */
export function multiplied(factors: readonly Repeated[], negative = false, signs?: Signs): Expression {
  let coefficient = negative ? Rational.MINUS_ONE : Rational.ONE;
  const [plain, barred]: [Expression[], Expression[]] = [[], []];
  for (const { base, times } of factors) {
    if (typeof base === 'bigint') coefficient = coefficient.multiply(Rational.of(base).power(times));
    else (signs && times % 2 === 1 && !signs.isNonNegative(base) ? barred : plain).push(raised(base, times));
  }
  const bars =
    barred.length > 0 ? call('abs', fromTerm({ coefficient: Rational.ONE, above: barred, below: [] })) : ONE;
  return fromTerm({ coefficient, above: [...plain, bars], below: [] });
}

/** What to multiply by to make a perfect power. */
export function completing(factors: readonly Repeated[], index: number): Repeated[] {
  return withTimes(factors, (times) => (index - (times % index)) % index);
}

export function powerName(index: number): string {
  return ['square', 'cube', 'fourth power', 'fifth power', 'sixth power'][index - 2] ?? `power of ${index}`;
}
