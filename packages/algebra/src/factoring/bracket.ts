import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, sum } from '@algebra-photo-solver/notation';
import { fromMonomial } from '../core/convert';
import { commonMonomial } from '../core/division';
import { divideMonomials, type Monomial } from '../core/monomial';
import { Polynomial } from '../core/polynomial';
import type { ExpressionStep, Remark, Step } from '../steps/step';

/** A polynomial with its terms in the order that the student sees. */
export type Terms = readonly Monomial[];

/** How one technique splits a polynomial. */
export interface Split {
  /** Lines on the way, each equal to the polynomial. */
  readonly working: readonly ExpressionStep[];
  readonly said: Remark;
  readonly details?: readonly Step[];
  readonly factors: readonly Terms[];
}

export type Technique = (terms: Terms, writer: Writer) => Split | null;

export class Writer {
  readonly decimals: boolean;

  constructor(decimals: boolean) {
    this.decimals = decimals;
  }

  tree(...terms: Terms): Expression {
    return sum(terms.map((term) => fromMonomial(term, { decimals: this.decimals })));
  }
}

export function times(term: Monomial, factor: Rational): Monomial {
  return { ...term, coefficient: term.coefficient.multiply(factor) };
}

export function negated(term: Monomial): Monomial {
  return times(term, Rational.MINUS_ONE);
}

export function dividedBy(terms: Terms, divisor: Monomial): Monomial[] {
  return terms.flatMap((term) => divideMonomials(term, divisor) ?? []);
}

/** The greatest common factor, with the sign of the first term. */
export function commonFactorOf(terms: Terms): Monomial {
  const size = terms.reduce((common, term) => common.gcd(term.coefficient), Rational.ZERO);
  const powers = commonMonomial(Polynomial.of(terms)).terms[0]?.powers ?? {};
  return { coefficient: terms[0]?.coefficient.isNegative() ? size.negate() : size, powers };
}
