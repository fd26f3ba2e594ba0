import {
  childrenOf,
  type Expression,
  isExpression,
  negate,
  print,
  type Statement,
} from '@algebra-photo-solver/notation';

export function contains(tree: Statement, test: (node: Expression) => boolean): boolean {
  return (isExpression(tree) && test(tree)) || childrenOf(tree).some((child) => contains(child, test));
}

export function hasVariable(tree: Statement): boolean {
  return contains(tree, (node) => node.kind === 'variable');
}

export function hasSum(tree: Statement): boolean {
  return contains(tree, (node) => node.kind === 'sum');
}

export function termsOf(tree: Expression): readonly Expression[] {
  return tree.kind === 'sum' ? tree.terms : [tree];
}

export function factorsOf(tree: Expression): readonly Expression[] {
  return tree.kind === 'product' ? tree.factors : [tree];
}

/** The opposite, with no double minus sign. */
export function opposite(tree: Expression): Expression {
  return tree.kind === 'negate' ? tree.operand : negate(tree);
}

const keys = new WeakMap<Expression, string>();

function makeKey(tree: Expression): string {
  const parts = childrenOf(tree).map(keyOf);
  if (parts.length === 0) return tree.kind === 'constant' ? `#${tree.name}` : print(tree);
  if (tree.kind === 'sum' || tree.kind === 'product') parts.sort();
  return `${tree.kind === 'call' ? tree.name : tree.kind}(${parts.join(',')})`;
}

/** The same text for trees that differ only in the order of their terms and factors. */
export function keyOf(tree: Expression): string {
  let key = keys.get(tree);
  if (key === undefined) keys.set(tree, (key = makeKey(tree)));
  return key;
}
