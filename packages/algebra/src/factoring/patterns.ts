import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, negate, sum } from '@algebra-photo-solver/notation';
import { raised } from '../core/convert';
import { type Monomial, monomialRoot, multiplyMonomials } from '../core/monomial';
import { Polynomial } from '../core/polynomial';
import { signed } from '../core/term';
import { negated, type Technique, type Terms, times } from './bracket';

function squareMinusSquare(first: Expression, second: Expression): Expression {
  return sum([raised(first, 2), negate(raised(second, 2))]);
}

function squaresPattern(first: string, second: string): string {
  return `Use the pattern for a difference of squares, A^2 - B^2 = (A - B)(A + B), with A = ${first} and B = ${second}.`;
}

/** 4x^2 - 9 → (2x)^2 - 3^2 → (2x - 3)(2x + 3) */
export const differenceOfSquares: Technique = ([first, second, third], writer) => {
  const [a, b] = [first && monomialRoot(first, 2), second && monomialRoot(negated(second), 2)];
  if (!a || !b || third) return null;
  const expression = squareMinusSquare(writer.tree(a), writer.tree(b));
  return {
    working: [{ expression, explanation: 'Both terms are perfect squares, so write them as squares.' }],
    explanation: squaresPattern(writer.text(a), writer.text(b)),
    factors: [
      [a, negated(b)],
      [a, b],
    ],
  };
};

/** x^3 - 8 → x^3 - 2^3 → (x - 2)(x^2 + 2x + 4) */
export const sumOrDifferenceOfCubes: Technique = ([first, second, third], writer) => {
  const [a, b] = [first && monomialRoot(first, 3), second && monomialRoot(second, 3)];
  if (!a || !b || third) return null;
  const isDifference = b.coefficient.isNegative();
  const size = isDifference ? negated(b) : b;
  const expression = sum([raised(writer.tree(a), 3), signed(isDifference, raised(writer.tree(size), 3))]);
  const pattern = isDifference
    ? 'difference of cubes, A^3 - B^3 = (A - B)(A^2 + AB + B^2)'
    : 'sum of cubes, A^3 + B^3 = (A + B)(A^2 - AB + B^2)';
  return {
    working: [{ expression, explanation: 'Both terms are perfect cubes, so write them as cubes.' }],
    explanation: `Use the pattern for a ${pattern}, with A = ${writer.text(a)} and B = ${writer.text(size)}.`,
    factors: [
      [a, b],
      [multiplyMonomials(a, a), negated(multiplyMonomials(a, b)), multiplyMonomials(b, b)],
    ],
  };
};

/** The binomial whose square these three terms are, in any order. */
function squareRootOf(terms: Terms): [Monomial, Monomial] | null {
  if (terms.length !== 3) return null;
  for (const middle of terms) {
    const [a, size] = terms.filter((term) => term !== middle).map((term) => monomialRoot(term, 2));
    if (!a || !size) continue;
    const b = middle.coefficient.isNegative() ? negated(size) : size;
    if (Polynomial.of([times(multiplyMonomials(a, b), Rational.TWO), negated(middle)]).isZero())
      return [a, b];
  }
  return null;
}

/** 9x^2 - 12x + 4 → (3x - 2)^2 */
export const perfectSquareTrinomial: Technique = (terms, writer) => {
  const root = squareRootOf(terms);
  if (!root) return null;
  const [a, b] = root;
  const size = b.coefficient.isNegative() ? negated(b) : b;
  return {
    working: [],
    explanation: `This is a perfect square trinomial: the outer terms are the squares of ${writer.text(a)} and ${writer.text(size)}, and ${writer.text(times(multiplyMonomials(a, size), Rational.TWO))} is twice their product.`,
    factors: [root, root],
  };
};

/** x^2 - 6x + 9 - y^2 → (x - 3)^2 - y^2 → (x - 3 - y)(x - 3 + y) */
export const squareMinusLoneSquare: Technique = (terms, writer) => {
  for (const lone of terms.length === 4 ? terms : []) {
    const isLoneFirst = !lone.coefficient.isNegative();
    const three = terms.filter((term) => term !== lone);
    const binomial = squareRootOf(isLoneFirst ? three.map(negated) : three);
    const single = monomialRoot(isLoneFirst ? lone : negated(lone), 2);
    if (!binomial || !single) continue;
    const [a, b] = isLoneFirst ? [[single], binomial] : [binomial, [single]];
    const expression = squareMinusSquare(writer.tree(...a), writer.tree(...b));
    return {
      working: [
        {
          expression,
          explanation: `Group ${writer.text(...three)}: these three terms make a perfect square. The other term is a square too.`,
        },
      ],
      explanation: squaresPattern(writer.text(...a), writer.text(...b)),
      factors: [
        [...a, ...b.map(negated)],
        [...a, ...b],
      ],
    };
  }
  return null;
};
