import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, print, sum, variablesOf } from '@algebra-photo-solver/notation';
import { Atoms, fromMonomial, fromPolynomial, toPolynomial } from '../../core/convert';
import { type Powers, totalDegree } from '../../core/monomial';
import { hasDecimal } from '../../core/numbers';
import { Polynomial } from '../../core/polynomial';
import { hasVariable, termsOf } from '../../core/shape';
import { groupBy } from '../../core/term';
import { times } from '../../plane/writing';
import { opening, type Step, step } from '../../steps/step';
import { simplify } from '../../toolkit';
import { POLYNOMIALS } from './rules';

export interface Term {
  readonly degree: number;
  /** May be irrational. */
  readonly coefficient: Expression;
  /** The letters with their exponents, or 1. */
  readonly letters: Expression;
  readonly tree: Expression;
}

/** A polynomial's terms, from the highest degree down. */
export interface Terms {
  readonly written: Expression;
  readonly standard: Expression;
  readonly terms: readonly Term[];
}

/** Null if it is no polynomial. With a `letter`, any other is part of the coefficients. */
export function termsIn(written: Expression, letter?: string): Terms | null {
  const atoms = new Atoms();
  const polynomial = toPolynomial(written, atoms);
  const trees = polynomial?.variables().flatMap((name) => atoms.treeOf(name) ?? []);
  if (!polynomial || trees?.some(hasVariable)) return null;
  const names = letter ? [letter] : variablesOf(written);
  const writing = { atoms, decimals: hasDecimal(written) };
  const only = (powers: Powers, isLetter: boolean): Powers =>
    Object.fromEntries(Object.entries(powers).filter(([name]) => names.includes(name) === isLetter));
  const lettersOf = (powers: Powers): Expression =>
    fromMonomial({ coefficient: Rational.ONE, powers: only(powers, true) });
  const terms = groupBy(polynomial.terms, ({ powers }) => print(lettersOf(powers)))
    .map((alike): Term => {
      const rest = Polynomial.of(alike.map((term) => ({ ...term, powers: only(term.powers, false) })));
      const [coefficient, letters] = [fromPolynomial(rest, writing), lettersOf(alike[0].powers)];
      const degree = totalDegree(only(alike[0].powers, true));
      return {
        degree,
        coefficient,
        letters,
        tree: degree === 0 ? coefficient : sum(times(coefficient, letters)),
      };
    })
    .sort((a, b) => b.degree - a.degree);
  return { written, terms, standard: sum(terms.flatMap(({ tree }) => termsOf(tree))) };
}

/** None if it is in standard form already. */
export function standardFormSteps({ written, standard }: Terms): Step[] {
  if (print(written) === print(standard)) return [];
  return [opening(step(POLYNOMIALS.standardForm, standard), simplify(written, { brief: true }).steps)];
}
