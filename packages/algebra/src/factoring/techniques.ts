import { Rational } from '@algebra-photo-solver/calculator';
import { print, product } from '@algebra-photo-solver/notation';
import { divide } from '../core/division';
import { factorize } from '../core/factorize';
import { comparePowers, type Monomial, monomialRoot, multiplyMonomials } from '../core/monomial';
import { numberTree } from '../core/numbers';
import { Polynomial } from '../core/polynomial';

import { commonFactorOf, dividedBy, type Split, type Technique, type Terms, times } from './bracket';
import { grouping } from './grouping';

function takeOut(terms: Terms, common: Monomial, explanation: string): Split {
  return { working: [], explanation, factors: [[common], dividedBy(terms, common)] };
}

/** 6x^2 + 9x → 3x(2x + 3). Fractions stay inside for now, in case they make a pattern. */
export const greatestCommonFactor: Technique = (terms, writer) => {
  const { coefficient, powers } = commonFactorOf(terms);
  const common = { coefficient: Rational.of(coefficient.numerator), powers };
  const text = writer.text(common);
  if (text === '1') return null;
  if (text === '-1') return takeOut(terms, common, 'Factor out -1, so that the first term is positive.');
  const sign = coefficient.isNegative()
    ? ', with a minus sign so that the first term inside is positive'
    : '';
  return takeOut(terms, common, `Factor out the greatest common factor, ${text}${sign}.`);
};

/** (1/2)x + 2 → (1/2)(x + 4) */
export const commonFraction: Technique = (terms, writer) => {
  const common = commonFactorOf(terms);
  if (common.coefficient.isInteger()) return null;
  return takeOut(terms, common, `Factor out ${writer.text(common)}, to leave whole numbers inside.`);
};

/** x^2 + 5x + 6 → (x + 2)(x + 3); with a leading coefficient, by splitting the middle term and grouping. */
export const trinomial: Technique = ([first, middle, last, fourth], writer) => {
  if (!first || !middle || !last || fourth) return null;
  const [u, v] = [first, last].map(({ powers }) => monomialRoot({ coefficient: Rational.ONE, powers }, 2));
  if (!u || !v || comparePowers(multiplyMonomials(u, v).powers, middle.powers) !== 0) return null;
  const [total, target] = [middle.coefficient, first.coefficient.multiply(last.coefficient)];
  const gap = total
    .multiply(total)
    .subtract(target.multiply(Rational.of(4)))
    .root(2);
  if (!gap) return null;
  const [m, n] = [total.subtract(gap).divide(Rational.TWO), total.add(gap).divide(Rational.TWO)];
  const found = `and add to ${total.toString()}: they are ${m.toString()} and ${n.toString()}`;
  if (first.coefficient.isOne()) {
    const lead = writer.text(u).length > 1 ? `Treat ${writer.text(u)} as the unknown. ` : '';
    const explanation = `${lead}Find two numbers that multiply to ${target.toString()} ${found}.`;
    return {
      working: [],
      explanation,
      factors: [
        [u, times(v, m)],
        [u, times(v, n)],
      ],
    };
  }
  const four = [first, { ...middle, coefficient: m }, { ...middle, coefficient: n }, last];
  const grouped = grouping(four, writer);
  const outer = print(product([numberTree(first.coefficient), numberTree(last.coefficient)], true));
  const explanation = `Find two numbers that multiply to ${outer} = ${target.toString()} ${found}. Use them to split the middle term.`;
  return (
    grouped && {
      ...grouped,
      working: [{ expression: writer.tree(...four), explanation }, ...grouped.working],
    }
  );
};

/** x^3 - 7x + 6 → (x - 1)(x^2 + x - 6) */
export const rationalRoot: Technique = (terms, writer) => {
  const polynomial = Polynomial.of(terms);
  const [name, other] = polynomial.variables();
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
  const candidates = polynomial.leadingCoefficient().abs().isOne()
    ? 'the factors of the constant term'
    : 'factors of the constant term over factors of the leading coefficient';
  return {
    working: [],
    explanation: `Look for a root among ${candidates}. The polynomial is zero at ${name} = ${smallest.root.toString()}, so ${writer.text(...smallest.base.terms)} is a factor. Divide by it to find the other.`,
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
    explanation:
      'No pattern fits, so write a product of two smaller polynomials and choose their coefficients to match. Multiply them out to confirm it.',
    factors: [first.base.terms, divide(polynomial, first.base).quotient.terms],
  };
};
