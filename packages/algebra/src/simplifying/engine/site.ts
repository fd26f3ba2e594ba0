import { childrenOf, type Expression, mapChildren, sum } from '@algebra-photo-solver/notation';
import { termsOf } from '../../core/shape';

/** A node in its place. The same node can stand in several places, so rules are applied to sites. */
export interface Site {
  readonly node: Expression;
  readonly parent: Site | null;
  /** How many brackets, roots and exponents it lies within: the deepest are worked first. */
  readonly depth: number;
  readonly children: Site[];
}

function isGrouped(node: Expression, parent: Expression): boolean {
  if (node.kind === 'sum') return true;
  if (parent.kind === 'divide')
    return node === parent.divisor && (node.kind === 'product' || node.kind === 'divide');
  if (parent.kind === 'product') return node.kind === 'product' && node.explicit;
  return parent.kind !== 'sum' && parent.kind !== 'negate' && parent.kind !== 'fraction';
}

/** Builds the sites of a tree, and adds those that are not leaves to `found`, parents first. */
export function siteOf(node: Expression, found: Site[], parent: Site | null = null): Site {
  const depth = parent ? parent.depth + Number(isGrouped(node, parent.node)) : 0;
  const site: Site = { node, parent, depth, children: [] };
  const children = childrenOf(node);
  if (children.length > 0 || node.kind === 'mixed' || node.kind === 'recurring') found.push(site);
  for (const child of children) site.children.push(siteOf(child, found, site));
  return site;
}

export function isWithin(site: Site, test: (ancestor: Site) => boolean): boolean {
  return site.parent !== null && (test(site.parent) || isWithin(site.parent, test));
}

/** The tree with some sites replaced. A term that turns into a sum joins the sum around it. */
export function rebuilt(site: Site, replacements: ReadonlyMap<Site, Expression>): Expression {
  const replacement = replacements.get(site);
  if (replacement) return replacement;
  let place = 0;
  const node = mapChildren(site.node, (child) => {
    const childSite = site.children[place++];
    return childSite ? rebuilt(childSite, replacements) : child;
  });
  if (node === site.node || node.kind !== 'sum') return node;
  return sum(
    node.terms.flatMap((term, at) => (site.children[at]?.node.kind === 'sum' ? [term] : termsOf(term))),
  );
}
