import { type Expression, type ExpressionOf, fraction, product, sum } from '@algebra-photo-solver/notation';
import { opposite } from '../../core/shape';
import type { RuleId } from '../engine/explanations';
import { type Context, type Move, move, type Rule } from '../engine/rule';
import { indexOf } from '../engine/signs';
import { hasSurd, isImaginaryUnit, isOne, partsOf } from '../term';
import { completing, multiplied, radicandOf, rootOf } from './radicand';

function multiplyThrough(
  rule: RuleId,
  node: ExpressionOf<'fraction'>,
  multiplier: Expression,
  { simplify }: Context,
): Move[] {
  const times = (side: Expression): Expression =>
    isOne(side)
      ? multiplier
      : product([side, multiplier], multiplier.kind !== 'sum' || side.kind === 'product');
  const [top, bottom] = [times(node.numerator), times(node.denominator)];
  const denominator = simplify(bottom);
  return [
    move(rule, fraction(top, bottom), multiplier),
    move('clearDenominator', fraction(top, denominator), [bottom, denominator]),
  ];
}

/** 2/√3 → (2 × √3)/(√3 × √3) → 2√3/3, and likewise for i. */
export const rationalizeMonomial: Rule = ({ node }, context) => {
  if (node.kind !== 'fraction') return null;
  for (const factor of partsOf(node.denominator).above) {
    if (isImaginaryUnit(factor)) return multiplyThrough('multiplyByI', node, factor, context);
    const index = indexOf(factor);
    const radicand = factor.kind === 'root' && radicandOf(factor.radicand);
    if (index === null || !radicand) continue;
    const missing = multiplied(completing(radicand.above, index), radicand.negative);
    return multiplyThrough('rationalize', node, index === 2 ? factor : rootOf(missing, index), context);
  }
  return null;
};

/** Whether squaring the term clears it of roots and i. */
function clearsWhenSquared(term: Expression): boolean {
  return partsOf(term).above.every(
    (factor) =>
      !hasSurd(factor) ||
      isImaginaryUnit(factor) ||
      (factor.kind === 'root' && indexOf(factor) === 2 && !hasSurd(factor.radicand)),
  );
}

/** 3/(5 + √5) → 3(5 - √5)/((5 + √5)(5 - √5)) → 3(5 - √5)/20 */
export const multiplyByConjugate: Rule = ({ node }, context) => {
  if (node.kind !== 'fraction' || node.denominator.kind !== 'sum' || !hasSurd(node.denominator)) return null;
  const { terms } = node.denominator;
  if (terms.filter(hasSurd).length + Number(!terms.every(hasSurd)) > 3 || !terms.every(clearsWhenSquared))
    return null;
  const flipped = terms.map(hasSurd).lastIndexOf(true);
  const place = terms.length === 2 && !partsOf(terms[0] ?? node).above.some(isImaginaryUnit) ? 1 : flipped;
  const conjugate = sum(terms.map((term, at) => (at === place ? opposite(term) : term)));
  return multiplyThrough('conjugate', node, conjugate, context);
};
