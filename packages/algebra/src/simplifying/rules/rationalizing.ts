import {
  childrenOf,
  type Expression,
  type ExpressionOf,
  fraction,
  negate,
  product,
  sum,
} from '@algebra-photo-solver/notation';
import { raised } from '../../core/convert';
import { indexOf, rootOf } from '../../core/roots';
import { baseOf, factorsOf, keyOf, opposite, termsOf } from '../../core/shape';
import { hasSurd, isImaginaryUnit, isOne, partsOf, productOf } from '../../core/term';
import { type Move, move, type Simplifier, type SimplifySetting } from '../engine/rule';
import type { RuleName } from '../rulebook';
import { completing, multiplied, radicandOf } from './radicand';

function multiplyThrough(
  rule: RuleName,
  node: ExpressionOf<'fraction'>,
  multiplier: Expression,
  { simplify }: SimplifySetting,
): Move[] {
  const times = (side: Expression): Expression =>
    isOne(side)
      ? multiplier
      : product([side, multiplier], multiplier.kind !== 'sum' || side.kind === 'product');
  const top = times(node.numerator);
  const factors = factorsOf(node.denominator);
  // Brackets with no root in them stay factored, in case they cancel.
  const kept = factors.filter((factor) => baseOf(factor).kind === 'sum' && !hasSurd(factor));
  const worked = times(productOf(factors.filter((factor) => !kept.includes(factor))));
  const cleared = simplify(worked);
  return [
    move(rule, fraction(top, times(node.denominator)), multiplier),
    move('clearDenominator', fraction(top, productOf([cleared, ...kept])), [worked, cleared]),
  ];
}

/** 2/√3 → (2 × √3)/(√3 × √3) → 2√3/3, and likewise for i. */
export const rationalizeMonomial: Simplifier = ({ node }, setting) => {
  if (node.kind !== 'fraction') return null;
  for (const factor of partsOf(node.denominator).above) {
    if (isImaginaryUnit(factor)) return multiplyThrough('multiplyByI', node, factor, setting);
    const index = indexOf(factor);
    const radicand = factor.kind === 'root' && radicandOf(factor.radicand);
    if (index === null || !radicand) continue;
    const missing = multiplied(completing(radicand.above, index), radicand.negative);
    return multiplyThrough('rationalize', node, index === 2 ? factor : rootOf(missing, index), setting);
  }
  return null;
};

function clearsWhenSquared(factor: Expression): boolean {
  return (
    isImaginaryUnit(factor) || (factor.kind === 'root' && factor.index === null && !hasSurd(factor.radicand))
  );
}

/** Null where a conjugate would not do: for cube roots, or for more than three kinds of term. */
export function conjugateOf(terms: readonly Expression[]): Expression | null {
  const surds = terms.map((term) => partsOf(term).above.filter(hasSurd));
  const kinds = surds.map((factors) => factors.map(keyOf).join());
  if (!surds.flat().every(clearsWhenSquared) || new Set(kinds).size > 3 || new Set(kinds).size < 2)
    return null;
  const imaginary = surds.map((factors) => factors.some(isImaginaryUnit));
  const flipped = kinds[kinds.length - 1];
  const flips =
    imaginary.includes(true) && imaginary.includes(false) ? imaginary : kinds.map((kind) => kind === flipped);
  return sum(terms.map((term, place) => (flips[place] ? opposite(term) : term)));
}

/** 3/(5 + √5) → 3(5 - √5)/((5 + √5)(5 - √5)) → 3(5 - √5)/20 */
export const multiplyByConjugate: Simplifier = ({ node }, setting) => {
  const bracket =
    node.kind === 'fraction' &&
    factorsOf(node.denominator).find((factor) => factor.kind === 'sum' && hasSurd(factor));
  const conjugate = bracket && conjugateOf(termsOf(bracket));
  return conjugate ? multiplyThrough('conjugate', node, conjugate, setting) : null;
};

/** 1/(root(3, 2) + 1) is cleared by (A + B)(A^2 - AB + B^2) = A^3 + B^3. */
export const completeCubes: Simplifier = ({ node }, setting) => {
  const bracket = node.kind === 'fraction' && factorsOf(node.denominator).find(({ kind }) => kind === 'sum');
  const [a, b, third] = bracket ? termsOf(bracket) : [];
  if (node.kind !== 'fraction' || !a || !b || third) return null;
  const surds = [a, b].flatMap((term) => partsOf(term).above.filter(hasSurd));
  if (surds.length === 0 || !surds.every((surd) => indexOf(surd) === 3 && !childrenOf(surd).some(hasSurd)))
    return null;
  const terms = [raised(a, 2), negate(product([a, b], true)), raised(b, 2)];
  return multiplyThrough('completeCubes', node, sum(terms.map((term) => setting.simplify(term))), setting);
};
