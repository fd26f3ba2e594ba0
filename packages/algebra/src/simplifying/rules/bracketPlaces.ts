import type { Expression } from '@algebra-photo-solver/notation';
import { baseOf, hasVariable } from '../../core/shape';
import type { Site } from '../engine/site';
import { exponentValue, hasSurd, isNumeral, partsOf } from '../../core/term';

function hasSurdInBracket(node: Expression): boolean {
  return partsOf(node).above.some((factor) => baseOf(factor).kind === 'sum' && hasSurd(factor));
}

/** The outermost product, sign or whole power that a site is a factor of. */
function wholeTerm(site: Site): Site {
  const { parent } = site;
  const kind = parent?.node.kind;
  const isBase =
    parent?.node.kind === 'power' && parent.children[0] === site && exponentValue(parent.node)?.isInteger();
  return parent && (kind === 'product' || kind === 'negate' || isBase) ? wholeTerm(parent) : site;
}

/** Brackets are kept where their factors may yet cancel or come out of a root. */
export function mayExpand(site: Site): boolean {
  const term = wholeTerm(site);
  const { above, below } = partsOf(term.node);
  if (
    !below.every(isNumeral) ||
    above.some((factor) => factor.kind === 'divide' || exponentValue(factor)?.isNegative())
  )
    return false;
  const holder = term.parent?.node;
  if (holder?.kind === 'fraction') {
    // Below the bar, only brackets with roots are multiplied out, so that one conjugate will clear them.
    const brackets = above.filter((factor) => baseOf(factor).kind === 'sum');
    const isRepeated = brackets.length > 1 || brackets.some(({ kind }) => kind === 'power');
    return term.parent?.children[1] === term && isRepeated && brackets.every(hasSurd);
  }
  if (holder?.kind === 'root' || (holder?.kind === 'power' && holder.base === term.node))
    return !hasVariable(term.node);
  return holder?.kind !== 'divide';
}

/** Where brackets that were kept are multiplied out in the end. */
export function mayExpandAtLast(site: Site): boolean {
  const term = wholeTerm(site);
  const holder = term.parent?.node;
  if (holder?.kind === 'root') return holder.index === null && site.node.kind === 'product';
  if (holder?.kind !== 'fraction' || term.parent?.children[0] !== term) return false;
  return !hasVariable(holder.denominator) || hasSurdInBracket(term.node);
}
