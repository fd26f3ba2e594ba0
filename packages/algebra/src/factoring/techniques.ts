import { Rational } from '@algebra-photo-solver/calculator';
import { number, product } from '@algebra-photo-solver/notation';
import { divide } from '../core/division';
import { factorize } from '../core/factorize';
import { comparePowers, type Monomial, monomialRoot, multiplyMonomials, totalDegree } from '../core/monomial';
import { numberTree } from '../core/numbers';
import { discriminantOf, Polynomial } from '../core/polynomial';
import { substitute } from '../core/substitute';
import { asides, becomes, fact, opening, remark, type StepRule } from '../steps/step';
import { commonFactorOf, dividedBy, type Split, type Technique, type Terms, times, Writer } from './bracket';
import { longDivision, syntheticDivision } from './division';
import { grouping } from './grouping';
import { tryingPairs } from './pairs';
import { FACTORING } from './rulebook';

function takeOut(terms: Terms, common: Monomial, rule: StepRule, writer: Writer): Split {
  const [outside, inside] = [writer.tree(common), dividedBy(terms, common)];
  const details = terms.map((term, at) =>
    fact(
      FACTORING.asMultiple,
      writer.tree(term),
      product([outside, writer.tree(...inside.slice(at, at + 1))], true),
      outside,
    ),
  );
  return {
    working: [],
    said: remark(rule, outside, common.coefficient.isNegative()),
    details,
    factors: [[common], inside],
  };
}

/** 6x^2 + 9x → 3x(2x + 3). Fractions stay inside for now, in case they make a pattern. */
export const greatestCommonFactor: Technique = (terms, writer) => {
  const { coefficient, powers } = commonFactorOf(terms);
  const common = { coefficient: Rational.of(coefficient.numerator), powers };
  const isUnit = common.coefficient.abs().isOne() && totalDegree(powers) === 0;
  if (isUnit && !coefficient.isNegative()) return null;
  return takeOut(terms, common, isUnit ? FACTORING.minusOne : FACTORING.greatestCommonFactor, writer);
};

/** (1/2)x + 2 → (1/2)(x + 4) */
export const commonFraction: Technique = (terms, writer) => {
  const common = commonFactorOf(terms);
  if (common.coefficient.isInteger()) return null;
  return takeOut(terms, common, FACTORING.commonFraction, writer);
};

/** x^2 + 5x + 6 → (x + 2)(x + 3); with a leading coefficient, by splitting the middle term and grouping. */
export const trinomial: Technique = ([first, middle, last, fourth], writer) => {
  if (!first || !middle || !last || fourth) return null;
  const [u, v] = [first, last].map(({ powers }) => monomialRoot({ coefficient: Rational.ONE, powers }, 2));
  if (!u || !v || comparePowers(multiplyMonomials(u, v).powers, middle.powers) !== 0) return null;
  const [total, target] = [middle.coefficient, first.coefficient.multiply(last.coefficient)];
  const gap = discriminantOf(first.coefficient, total, last.coefficient).root(2);
  if (!gap) return null;
  const [m, n] = [total.subtract(gap).divide(Rational.TWO), total.add(gap).divide(Rational.TWO)];
  const details = tryingPairs(target, total);
  if (first.coefficient.isOne()) {
    return {
      working: [],
      said: remark(FACTORING.twoNumbers, target, total, m, n, totalDegree(u.powers) > 1 && writer.tree(u)),
      details,
      factors: [
        [u, times(v, m)],
        [u, times(v, n)],
      ],
    };
  }
  const four = [first, { ...middle, coefficient: m }, { ...middle, coefficient: n }, last];
  const grouped = grouping(four, writer);
  const outer = [
    product([numberTree(first.coefficient), numberTree(last.coefficient)], true),
    numberTree(target),
  ];
  const split = opening(becomes(FACTORING.splitMiddle, writer.tree(...four), outer, total, m, n), details);
  return grouped && { ...grouped, working: [split, ...grouped.working] };
};

/** x^3 - 7x + 6 → (x - 1)(x^2 + x - 6) */
export const rationalRoot: Technique = (terms, writer) => {
  const polynomial = Polynomial.of(terms);
  const [name = '', other] = polynomial.variables();
  if (other !== undefined) return null;
  const [smallest] = factorize(polynomial)
    .factors.filter(({ base }) => base.degree() === 1)
    .map(({ base }) => ({
      base,
      root: (base.terms[1]?.coefficient ?? Rational.ZERO).divide(base.leadingCoefficient()).negate(),
    }))
    .sort(
      (a, b) => Number(b.root.isInteger()) - Number(a.root.isInteger()) || a.root.abs().compare(b.root.abs()),
    );
  if (!smallest) return null;
  const { quotient } = divide(polynomial, smallest.base);
  const [whole, root] = [writer.tree(...terms), numberTree(smallest.root)];
  const isWhole = smallest.base.leadingCoefficient().isOne();
  const division = (isWhole ? syntheticDivision : longDivision)(polynomial, smallest.base, writer);
  return {
    working: [],
    said: remark(
      FACTORING.rationalRoot,
      polynomial.leadingCoefficient().abs().isOne(),
      name,
      root,
      writer.tree(...smallest.base.terms),
    ),
    details: [
      fact(FACTORING.tryRoot, substitute(whole, { [name]: root }), number(0), name, root),
      ...asides(division),
    ],
    factors: [smallest.base.terms, quotient.terms],
  };
};

/** x^4 + 4 → (x^2 + 2x + 2)(x^2 - 2x + 2), for whatever no pattern fits. */
export const matchCoefficients: Technique = (terms) => {
  const polynomial = Polynomial.of(terms);
  const [first] = factorize(polynomial).factors;
  if (!first) return null;
  return {
    working: [],
    said: remark(FACTORING.matchCoefficients),
    factors: [first.base.terms, divide(polynomial, first.base).quotient.terms],
  };
};
