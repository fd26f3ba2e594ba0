import type { Expression, ExpressionOf, Statement } from './tree';

export function isExpression(tree: Statement): tree is Expression {
  switch (tree.kind) {
    case 'relation':
    case 'point':
    case 'interval':
    case 'list':
    case 'ratio':
    case 'compound':
      return false;
    default:
      return true;
  }
}

function hasSubscript(tree: Statement): boolean {
  return tree.kind === 'subscript' || childrenOf(tree).some(hasSubscript);
}

function expressionsIn(tree: Statement): readonly Expression[] {
  return isExpression(tree) ? [tree] : childrenOf(tree);
}

/** The outermost expressions inside a tree, in reading order. */
export function childrenOf(tree: Statement): readonly Expression[] {
  switch (tree.kind) {
    case 'number':
    case 'mixed':
    case 'recurring':
    case 'variable':
    case 'constant':
      return [];
    case 'sum':
    case 'ratio':
      return tree.terms;
    case 'product':
      return tree.factors;
    case 'negate':
    case 'plusMinus':
    case 'percent':
    case 'factorial':
    case 'degrees':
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
    case 'combination':
      return [tree.argument];
    case 'subscript':
      return [tree.index];
    case 'apply':
      return tree.arguments;
    case 'choose':
      return [tree.n, tree.r];
    case 'summation':
      return [tree.from, tree.to, tree.term];
    case 'piecewise':
      return tree.pieces.flatMap(({ value, condition }) => [value, ...expressionsIn(condition)]);
    case 'relation':
      return tree.sides;
    case 'point':
      return tree.coordinates;
    case 'interval':
      return [tree.from, tree.to];
    case 'list':
      return [...tree.items.flatMap(expressionsIn), ...(tree.ending ?? [])];
    case 'compound':
      return tree.parts.flatMap(expressionsIn);
  }
}

function withChanged(tree: Statement, change: (child: Expression) => Expression): Statement {
  const changePart = (part: Statement): Statement =>
    isExpression(part) ? change(part) : withChanged(part, change);
  switch (tree.kind) {
    case 'number':
    case 'mixed':
    case 'recurring':
    case 'variable':
    case 'constant':
      return tree;
    case 'sum':
    case 'ratio':
      return { ...tree, terms: tree.terms.map((term) => change(term)) };
    case 'product':
      return { ...tree, factors: tree.factors.map((factor) => change(factor)) };
    case 'negate':
    case 'plusMinus':
    case 'percent':
    case 'factorial':
    case 'degrees':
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
    case 'combination':
      return { ...tree, argument: change(tree.argument) };
    case 'subscript':
      return { ...tree, index: change(tree.index) };
    case 'apply':
      return { ...tree, arguments: tree.arguments.map((argument) => change(argument)) };
    case 'choose':
      return { ...tree, n: change(tree.n), r: change(tree.r) };
    case 'summation':
      return { ...tree, from: change(tree.from), to: change(tree.to), term: change(tree.term) };
    case 'piecewise':
      return {
        ...tree,
        pieces: tree.pieces.map(({ value, condition }) => ({
          value: change(value),
          condition: changePart(condition),
        })),
      };
    case 'relation':
      return { ...tree, sides: tree.sides.map((side) => change(side)) };
    case 'point':
      return { ...tree, coordinates: tree.coordinates.map((coordinate) => change(coordinate)) };
    case 'interval':
      return { ...tree, from: change(tree.from), to: change(tree.to) };
    case 'list':
      return {
        ...tree,
        items: tree.items.map(changePart),
        ...(tree.ending && { ending: tree.ending.map((item) => change(item)) }),
      };
    case 'compound':
      return { ...tree, parts: tree.parts.map(changePart) };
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
    for (const child of childrenOf(node)) visit(child);
  };
  visit(tree);
  return nodes;
}

/** The names of the variables, sorted, each once. The index of a Σ is not one, nor the a of a_n. */
export function variablesOf(tree: Statement): string[] {
  const names = new Set<string>();
  const visit = (node: Statement, bound: string): void => {
    if (node.kind === 'variable' && !bound.includes(node.name)) names.add(node.name);
    for (const child of childrenOf(node))
      visit(child, node.kind === 'summation' && child === node.term ? bound + node.index : bound);
  };
  visit(tree, '');
  return [...names].sort();
}

/** The letters that a tree uses as functions, sorted, each once. */
export function functionsOf(tree: Statement): string[] {
  const names: string[] = [];
  for (const node of nodesOf(tree)) {
    if (node.kind === 'apply') names.push(node.name);
    else if (node.kind === 'combination') names.push(...node.names);
  }
  return names.length < 2 ? names : [...new Set(names)].sort();
}

/** Makes x_1 and v_f variables of those names, for where a subscript only tells two unknowns apart. */
export function subscriptsAsVariables<Tree extends Statement>(tree: Tree): Tree {
  if (!hasSubscript(tree)) return tree;
  if (tree.kind !== 'subscript') return mapChildren(tree, subscriptsAsVariables);
  const { name, index, span } = tree as ExpressionOf<'subscript'>;
  const label = index.kind === 'number' ? index.digits : index.kind === 'variable' ? index.name : null;
  return label === null ? tree : ({ kind: 'variable', name: `${name}_${label}`, span } as Tree);
}

function sameValue(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || a === null || b === null) return false;
  if (Array.isArray(a) && Array.isArray(b) && a.length !== b.length) return false;
  const [left, right] = [a as Record<string, unknown>, b as Record<string, unknown>];
  if (['inverse', 'isSeries', 'ending'].some((key) => !left[key] !== !right[key])) return false;
  return Object.keys(left).every(
    (key) => key === 'span' || key === 'added' || sameValue(left[key], right[key]),
  );
}

/** Whether two trees are written alike, taking a + (-b) as a - b. */
export function sameTree(a: Statement, b: Statement): boolean {
  return sameValue(a, b);
}
