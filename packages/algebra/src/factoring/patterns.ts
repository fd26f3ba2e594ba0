import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, negate, number, product, sum } from '@algebra-photo-solver/notation';
import { raised } from '../core/convert';
import { factorize } from '../core/factorize';
import { type Monomial, monomialRoot, multiplyMonomials } from '../core/monomial';
import { Polynomial } from '../core/polynomial';
import { signed } from '../core/term';
import { changedFacts } from '../simplifying/details/factors';
import { becomes, fact, remark, type Step } from '../steps/step';
import { negated, type Technique, type Terms, times, Writer } from './bracket';
import { FACTORING } from './rulebook';

function squareMinusSquare(first: Expression, second: Expression): Expression {
  return sum([raised(first, 2), negate(raised(second, 2))]);
}

/** 4x^2 = (2x)^2, for each root. */
function asPowers(roots: Terms, index: 2 | 3, writer: Writer): Step[] {
  const sizes = roots.map((term) => (term.coefficient.isNegative() ? negated(term) : term));
  return changedFacts(
    index === 2 ? FACTORING.asSquare : FACTORING.asCube,
    sizes.map((size) => writer.tree(...Polynomial.of([size]).pow(index).terms)),
    sizes.map((size) => raised(writer.tree(size), index)),
  );
}

/** 4x^2 - 9 → (2x)^2 - 3^2 → (2x - 3)(2x + 3) */
export const differenceOfSquares: Technique = ([first, second, third], writer) => {
  const [a, b] = [first && monomialRoot(first, 2), second && monomialRoot(negated(second), 2)];
  if (!a || !b || third) return null;
  const expression = squareMinusSquare(writer.tree(a), writer.tree(b));
  return {
    working: [becomes(FACTORING.asSquares, expression)],
    said: remark(FACTORING.squares, writer.tree(a), writer.tree(b)),
    details: asPowers([a, b], 2, writer),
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
  return {
    working: [becomes(FACTORING.asCubes, expression)],
    said: remark(
      isDifference ? FACTORING.differenceOfCubes : FACTORING.sumOfCubes,
      writer.tree(a),
      writer.tree(size),
    ),
    details: asPowers([a, b], 3, writer),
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
  const outer = [writer.tree(a), writer.tree(size)];
  const middle = writer.tree(times(multiplyMonomials(a, size), Rational.TWO));
  return {
    working: [],
    said: remark(FACTORING.perfectSquare, ...outer, middle),
    details: [
      ...asPowers(root, 2, writer),
      fact(FACTORING.twiceProduct, middle, product([number(2), ...outer], true), ...outer),
    ],
    factors: [root, root],
  };
};

/** 8a^3 + 12a^2b + 6ab^2 + b^3 → (2a + b)^3, and the square of three terms. */
export const perfectPower: Technique = (terms, writer) => {
  if (terms.length !== 4 && terms.length !== 6) return null;
  const { content, factors } = factorize(Polynomial.of(terms));
  const [only, another] = factors;
  const isCube = only?.power === 3 && only.base.terms.length === 2;
  if (!only || another || !content.isOne() || !(isCube || (only.power === 2 && only.base.terms.length === 3)))
    return null;
  const root = only.base.terms;
  return {
    working: [],
    said: remark(
      isCube ? FACTORING.perfectCube : FACTORING.squareOfThree,
      ...root.map((term) => writer.tree(term)),
    ),
    details: asPowers(root, isCube ? 3 : 2, writer),
    factors: new Array<Terms>(only.power).fill(root),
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
      working: [becomes(FACTORING.groupSquare, expression, writer.tree(...three))],
      said: remark(FACTORING.squares, writer.tree(...a), writer.tree(...b)),
      factors: [
        [...a, ...b.map(negated)],
        [...a, ...b],
      ],
    };
  }
  return null;
};
