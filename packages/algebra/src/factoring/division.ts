import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, fraction, number, product, sum } from '@algebra-photo-solver/notation';
import { fromMonomial, fromPolynomial, type Writing } from '../core/convert';
import { divide } from '../core/division';
import { MAX_STEPS, tooLarge } from '../core/limits';
import { comparePowers, type Monomial, multiplyMonomials, type Powers, totalDegree } from '../core/monomial';
import { numberTree } from '../core/numbers';
import { Polynomial } from '../core/polynomial';
import { factorsOf, unsigned } from '../core/shape';
import { added, signed } from '../core/term';
import type { Layout } from '../steps/layout';
import { aside, becomes, type ExpressionStep, fact, opening } from '../steps/step';
import { FACTORING } from './rulebook';

/** The quotient, plus what is left over the divisor. */
function quotientAndRest(
  quotient: readonly Monomial[],
  left: Polynomial,
  divisor: Polynomial,
  writing: Writing,
): Expression {
  const terms = quotient.map((term) => fromMonomial(term, writing));
  if (left.isZero()) return sum(terms);
  const isNegative = left.terms.length === 1 && left.leadingCoefficient().isNegative();
  const rest = fraction(
    fromPolynomial(isNegative ? left.neg() : left, writing),
    fromPolynomial(divisor, writing),
  );
  return sum([...terms, signed(isNegative, rest)]);
}

/** Like terms share a column. In one letter, a power that the dividend lacks is written with a 0. */
function gridOf(
  dividend: Polynomial,
  divisor: Polynomial,
  quotient: readonly Monomial[],
  lines: readonly Polynomial[],
  writing: Writing,
): Layout<Expression | string> {
  const columns = [dividend, ...lines]
    .flatMap(({ terms }) => terms.map(({ powers }) => powers))
    .sort(comparePowers)
    .filter((powers, at, all) => at === 0 || comparePowers(all[at - 1] ?? powers, powers) !== 0);
  const row = (
    terms: readonly Monomial[],
    write: (term: Monomial, at: number) => Monomial = (term) => term,
  ): (Expression | string)[] =>
    columns.map((powers) => {
      const at = terms.findIndex((term) => comparePowers(term.powers, powers) === 0);
      return terms[at] ? fromMonomial(write(terms[at], at), writing) : '';
    });
  const zeroTerm = (powers: Powers = {}): Expression =>
    totalDegree(powers) === 0
      ? number(0)
      : product([number(0), ...factorsOf(fromMonomial({ coefficient: Rational.ONE, powers }))]);
  const leads = quotient.flatMap((term) =>
    divisor.terms.slice(0, 1).map((lead) => multiplyMonomials(term, lead)),
  );
  const rows = lines.map((line) => [
    '',
    ...(line.isZero()
      ? columns.map((_, at) => (at === columns.length - 1 ? number(0) : ''))
      : row(line.terms)),
  ]);
  return {
    kind: 'longDivision',
    rows: [
      ['', ...row(leads, (term, at) => quotient[at] ?? term)],
      [
        fromPolynomial(divisor, writing),
        ...row(dividend.terms).map((cell, at) => cell || zeroTerm(columns[at])),
      ],
      ...rows,
    ],
  };
}

/** One step with the division set out, which opens into its rounds. None where the divisor does not go in at all. */
export function longDivision(
  dividend: Polynomial,
  divisor: Polynomial,
  writing: Writing = {},
): ExpressionStep[] {
  const tree = (polynomial: Polynomial): Expression => fromPolynomial(polynomial, writing);
  const quotient = divide(dividend, divisor).quotient.terms;
  if (quotient.length > MAX_STEPS) throw tooLarge('This division is');
  const lines: Polynomial[] = [];
  let left = dividend;
  const rounds = quotient.map((term, at) => {
    const [before, written, taken] = [left, fromMonomial(term, writing), divisor.mul(Polynomial.of([term]))];
    left = left.sub(taken);
    lines.push(taken, left);
    const firsts = [before, divisor].map(({ terms }) => tree(Polynomial.of(terms.slice(0, 1))));
    const back = signed(written.kind === 'negate', product([...factorsOf(unsigned(written)), tree(divisor)]));
    const shown = quotientAndRest(quotient.slice(0, at + 1), left, divisor, writing);
    return becomes(
      FACTORING.divisionRound,
      shown,
      ...firsts,
      written,
      [back, tree(taken)],
      tree(before),
      !left.isZero() && tree(left),
    );
  });
  const last = rounds[rounds.length - 1];
  if (!last) return [];
  const whole = becomes(FACTORING.longDivision, last.shown, !left.isZero() && tree(left));
  return [opening({ ...whole, layout: gridOf(dividend, divisor, quotient, lines, writing) }, rounds)];
}

/** As `longDivision`, on the coefficients alone. None unless the divisor is linear in the dividend's one letter. */
export function syntheticDivision(
  dividend: Polynomial,
  divisor: Polynomial,
  writing: Writing = {},
): ExpressionStep[] {
  const [name, other] = dividend.variables();
  if (!name || other || divisor.variables().join() !== name || divisor.degree() > 1) return [];
  const write = (value: Rational): Expression => numberTree(value, writing.decimals);
  const lead = divisor.leadingCoefficient();
  const zero = (divisor.terms[1]?.coefficient ?? Rational.ZERO).divide(lead).negate();
  const coefficients = dividend
    .coefficientsIn(name)
    .map((part) => part.leadingCoefficient())
    .reverse();
  let total = Rational.ZERO;
  const columns = coefficients.map((coefficient) => {
    const before = total;
    total = before.multiply(zero).add(coefficient);
    return {
      top: write(coefficient),
      before: write(before),
      carried: write(before.multiply(zero)),
      below: write(total),
    };
  });
  const details = columns.map(({ top, before, below }, at) =>
    at === 0
      ? aside(FACTORING.bringDown, top)
      : fact(
          FACTORING.multiplyAndAdd,
          sum([product([before, write(zero)], true), added(top)]),
          below,
          before,
          write(zero),
        ),
  );
  const rows = [
    [write(zero), ...columns.map(({ top }) => top)],
    ['', ...columns.map(({ carried }, at) => (at === 0 ? '' : carried))],
    ['', ...columns.map(({ below }) => below)],
  ];
  const { quotient, remainder } = divide(dividend, divisor);
  const shown = quotientAndRest(quotient.terms, remainder, divisor, writing);
  const whole = becomes(
    FACTORING.syntheticDivision,
    shown,
    write(zero),
    fromPolynomial(divisor, writing),
    write(total),
    !lead.isOne() && write(lead),
  );
  return [opening({ ...whole, layout: { kind: 'syntheticDivision', rows } }, details)];
}
