import type { Expression, ExpressionOf } from '@algebra-photo-solver/notation';
import { numberTree } from '../../core/numbers';
import { splitTerm } from '../../core/term';
import type { RelationLine } from '../line';
import { multiplied } from '../terms';

/** A power with the unknown only in its exponent. (2^x)^3 counts as 2^(3x). */
export function exponentialOf(line: RelationLine, tree: Expression): ExpressionOf<'power'> | null {
  if (tree.kind !== 'power') return null;
  if (!line.has(tree.base)) return line.has(tree.exponent) ? tree : null;
  const inner = exponentialOf(line, tree.base);
  return inner && { ...inner, exponent: multiplied(tree.exponent, inner.exponent) };
}

/** A factor of one side: an exponential, or a constant with a null exponent. */
export interface Factor {
  readonly base: Expression;
  readonly exponent: Expression | null;
  readonly isBelow: boolean;
}

/** Null unless the side is a product or quotient of exponentials and constants. */
export function factorsIn(line: RelationLine, side: Expression): Factor[] | null {
  if (!line.has(side)) return [{ base: side, exponent: null, isBelow: false }];
  const { coefficient, above, below } = splitTerm(side);
  const written = coefficient.isOne() ? above : [numberTree(coefficient, line.context.decimals), ...above];
  const factors = [...written, ...below].map((factor, at): Factor => {
    const { base, exponent } = exponentialOf(line, factor) ?? { base: factor, exponent: null };
    return { base, exponent, isBelow: at >= written.length };
  });
  return factors.some(({ base }) => line.has(base)) ? null : factors;
}
