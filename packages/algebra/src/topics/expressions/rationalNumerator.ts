import { type Expression, fraction, product } from '@algebra-photo-solver/notation';
import { Decline } from '../../core/decline';
import { indexOf } from '../../core/roots';
import { keyOf, termsOf } from '../../core/shape';
import { fromParts, hasSurd, ONE, partsOf, productOf } from '../../core/term';
import { SIMPLIFY } from '../../simplifying/rulebook';
import { conjugateOf } from '../../simplifying/rules/rationalizing';
import { simplified } from '../../simplifying/simplify';
import { becomes, type ExpressionStep } from '../../steps/step';
import { EXPRESSIONS } from './rulebook';

/** (√x - 2)/(x - 4) → (√x - 2)(√x + 2)/((x - 4)(√x + 2)) → (x - 4)/((x - 4)(√x + 2)) → 1/(√x + 2) */
export function withRationalNumerator(tree: Expression): ExpressionStep[] {
  const [top, bottom] = tree.kind === 'fraction' ? [tree.numerator, tree.denominator] : [tree, ONE];
  const multiplier =
    top.kind === 'sum'
      ? conjugateOf(termsOf(top))
      : partsOf(top).above.find((factor) => indexOf(factor) === 2);
  const times = multiplier && product([top, multiplier], multiplier.kind !== 'sum');
  const cleared = times && simplified(times);
  if (!multiplier || !times || !cleared || hasSurd(cleared) || hasSurd(bottom))
    throw new Decline(
      'unsupported',
      'The numerator must be a square root, or two terms that a conjugate clears, with no root below it.',
    );

  const below = productOf([bottom, multiplier]);
  const steps = [
    becomes(EXPRESSIONS.timesConjugate, fraction(times, below), multiplier),
    becomes(EXPRESSIONS.clearNumerator, fraction(cleared, below), [times, cleared]),
  ];
  // The multiplier is kept out of this, or it would be cleared from the denominator again.
  const rest = partsOf(simplified(fraction(cleared, bottom), { brief: true }));
  const reduced = fromParts({ ...rest, below: [...rest.below, multiplier] });
  return keyOf(reduced) === keyOf(fraction(cleared, below))
    ? steps
    : [...steps, becomes(SIMPLIFY.cancel, reduced, null)];
}
