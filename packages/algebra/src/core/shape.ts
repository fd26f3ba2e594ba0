import {
  childrenOf,
  type Expression,
  isExpression,
  negate,
  print,
  type Relation,
  relation,
  type Statement,
} from '@algebra-photo-solver/notation';
import { spend } from './limits';

export function contains(tree: Statement, test: (node: Expression) => boolean): boolean {
  spend(1 / 16);
  if (tree.kind === 'number' || tree.kind === 'variable') return test(tree);
  if (isExpression(tree) && test(tree)) return true;
  for (const child of childrenOf(tree)) if (contains(child, test)) return true;
  return false;
}

const isVariable = (node: Expression): boolean => node.kind === 'variable';

export function hasVariable(tree: Statement): boolean {
  return contains(tree, isVariable);
}

export function hasSum(tree: Statement): boolean {
  return contains(tree, (node) => node.kind === 'sum');
}

export function hasImaginary(tree: Statement): boolean {
  return contains(tree, (node) => node.kind === 'constant' && node.name === 'i');
}

export function hasInfinity(tree: Statement): boolean {
  return contains(tree, (node) => node.kind === 'constant' && node.name === 'infinity');
}

export function isEquation(statement: Statement): statement is Relation {
  return statement.kind === 'relation' && statement.signs.length === 1 && statement.signs[0] === '=';
}

export function isSystem(tree: Statement): boolean {
  return tree.kind === 'compound' && tree.joiner === 'lines';
}

/** The parts of a compound, however it is nested. */
export function statementsOf(tree: Statement): Statement[] {
  return tree.kind === 'compound' ? tree.parts.flatMap(statementsOf) : [tree];
}

export function baseOf(factor: Expression): Expression {
  return factor.kind === 'power' ? factor.base : factor;
}

export function divisorOf(tree: Expression): Expression | null {
  return tree.kind === 'fraction' ? tree.denominator : tree.kind === 'divide' ? tree.divisor : null;
}

export function termsOf(tree: Expression): readonly Expression[] {
  return tree.kind === 'sum' ? tree.terms : [tree];
}

export function factorsOf(tree: Expression): readonly Expression[] {
  return tree.kind === 'product' ? tree.factors : [tree];
}

/** Without a minus sign in front. */
export function unsigned(tree: Expression): Expression {
  return tree.kind === 'negate' ? tree.operand : tree;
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
  const name = tree.kind === 'choose' ? tree.counting : 'name' in tree ? tree.name : tree.kind;
  return `${name}${'inverse' in tree ? '⁻¹' : ''}(${parts.join(',')})`;
}

/** The same text for trees that differ only in the order of their terms and factors. */
export function keyOf(tree: Expression): string {
  if (tree.kind === 'number') return tree.digits;
  if (tree.kind === 'variable') return tree.name;
  let key = keys.get(tree);
  if (key === undefined) keys.set(tree, (key = makeKey(tree)));
  return key;
}

/** What stands between the bars, if the tree is an absolute value. */
export function insideBars(tree: Expression | null): Expression | null {
  return tree?.kind === 'call' && tree.name === 'abs' ? tree.argument : null;
}

export function hasBars(tree: Statement): boolean {
  return contains(tree, (node) => insideBars(node) !== null);
}

export function involves(tree: Statement, name: string): boolean {
  return contains(tree, (node) => node.kind === 'variable' && node.name === name);
}

export function distinct<Tree extends Expression>(trees: readonly Tree[]): Tree[] {
  return trees.filter((tree, at) => trees.findIndex((other) => keyOf(other) === keyOf(tree)) === at);
}

/** 1 < x < 5 as 1 < x and x < 5. */
export function linksOf({ sides, signs }: Relation): Relation[] {
  return signs.map((sign, at) => relation(sides[at] as Expression, sign, sides[at + 1] as Expression));
}
