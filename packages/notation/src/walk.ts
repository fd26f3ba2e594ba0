import type { Expression, Statement } from './tree';

export function isExpression(tree: Statement): tree is Expression {
  return tree.kind !== 'relation' && tree.kind !== 'enclosure' && tree.kind !== 'compound';
}

/** The outermost expressions inside a tree, in reading order. */
export function childrenOf(tree: Statement): readonly Expression[] {
  switch (tree.kind) {
    case 'number':
    case 'mixed':
    case 'variable':
    case 'constant':
      return [];
    case 'sum':
      return tree.terms;
    case 'product':
      return tree.factors;
    case 'negate':
    case 'plusMinus':
    case 'percent':
      return [tree.operand];
    case 'fraction':
      return [tree.numerator, tree.denominator];
    case 'divide':
      return [tree.dividend, tree.divisor];
    case 'power':
      return [tree.base, tree.exponent];
    case 'root':
      return tree.index ? [tree.index, tree.radicand] : [tree.radicand];
    case 'log':
      return tree.base ? [tree.base, tree.argument] : [tree.argument];
    case 'call':
      return [tree.argument];
    case 'relation':
      return tree.sides;
    case 'enclosure':
      return tree.items;
    case 'compound':
      return tree.parts.flatMap((part) => (isExpression(part) ? [part] : childrenOf(part)));
  }
}

function withChanged(tree: Statement, change: (child: Expression) => Expression): Statement {
  switch (tree.kind) {
    case 'number':
    case 'mixed':
    case 'variable':
    case 'constant':
      return tree;
    case 'sum':
      return { ...tree, terms: tree.terms.map((term) => change(term)) };
    case 'product':
      return { ...tree, factors: tree.factors.map((factor) => change(factor)) };
    case 'negate':
    case 'plusMinus':
    case 'percent':
      return { ...tree, operand: change(tree.operand) };
    case 'fraction':
      return { ...tree, numerator: change(tree.numerator), denominator: change(tree.denominator) };
    case 'divide':
      return { ...tree, dividend: change(tree.dividend), divisor: change(tree.divisor) };
    case 'power':
      return { ...tree, base: change(tree.base), exponent: change(tree.exponent) };
    case 'root':
      return { ...tree, index: tree.index && change(tree.index), radicand: change(tree.radicand) };
    case 'log':
      return { ...tree, base: tree.base && change(tree.base), argument: change(tree.argument) };
    case 'call':
      return { ...tree, argument: change(tree.argument) };
    case 'relation':
      return { ...tree, sides: tree.sides.map((side) => change(side)) };
    case 'enclosure':
      return { ...tree, items: tree.items.map((item) => change(item)) };
    case 'compound':
      return {
        ...tree,
        parts: tree.parts.map((part) => (isExpression(part) ? change(part) : withChanged(part, change))),
      };
  }
}

/** The tree with each of its `childrenOf` replaced; the very same object if none of them changed. */
export function mapChildren<Tree extends Statement>(
  tree: Tree,
  change: (child: Expression) => Expression,
): Tree {
  let changed = false;
  const mapped = withChanged(tree, (child) => {
    const replacement = change(child);
    changed ||= replacement !== child;
    return replacement;
  });
  return changed ? (mapped as Tree) : tree;
}

/** Every expression in a tree, parents before their children. */
export function nodesOf(tree: Statement): Expression[] {
  const nodes: Expression[] = [];
  const visit = (node: Statement): void => {
    if (isExpression(node)) nodes.push(node);
    childrenOf(node).forEach(visit);
  };
  visit(tree);
  return nodes;
}

/** The names of the variables, sorted, each once. */
export function variablesOf(tree: Statement): string[] {
  const names = new Set<string>();
  for (const node of nodesOf(tree)) if (node.kind === 'variable') names.add(node.name);
  return [...names].sort();
}

function sameValue(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || a === null || b === null) return false;
  if (Array.isArray(a) && Array.isArray(b) && a.length !== b.length) return false;
  const [left, right] = [a as Record<string, unknown>, b as Record<string, unknown>];
  return Object.keys(left).every(
    (key) => key === 'span' || key === 'added' || sameValue(left[key], right[key]),
  );
}

/** Whether two trees are written alike, taking a + (-b) as a - b. */
export function sameTree(a: Statement, b: Statement): boolean {
  return sameValue(a, b);
}
