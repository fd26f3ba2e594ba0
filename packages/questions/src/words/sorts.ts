import { isExpression, nodesOf, type Statement } from '@algebra-photo-solver/notation';

/** What a piece of maths is, by its shape. Each has exactly one sort. */
export type Sort =
  /** With no letter: 3, -2/5, √2. */
  | 'number'
  | 'letter'
  /** f(3), (f∘g)(x), a_5 */
  | 'call'
  | 'expression'
  /** x = 3, a_1 = 8 */
  | 'assignment'
  /** f(x) = 2x + 1 */
  | 'definition'
  | 'equation'
  /** Also several, joined by "and" or "or". */
  | 'inequality'
  | 'point'
  | 'interval'
  | 'list'
  | 'ratio'
  | 'other';

function isConstant(tree: Statement): boolean {
  return !nodesOf(tree).some(({ kind }) => ['variable', 'subscript', 'apply', 'combination'].includes(kind));
}

function findSort(tree: Statement): Sort {
  if (isExpression(tree)) {
    if (tree.kind === 'variable') return 'letter';
    if (['apply', 'combination', 'subscript'].includes(tree.kind)) return 'call';
    return isConstant(tree) ? 'number' : 'expression';
  }
  if (tree.kind === 'compound') {
    if (tree.joiner === 'union') return 'interval';
    return tree.parts.some((part) => sortOf(part) === 'inequality') ? 'inequality' : 'other';
  }
  if (tree.kind !== 'relation') return tree.kind;
  if (tree.signs.some((sign) => sign !== '=' && sign !== '≈')) return 'inequality';
  const [left, right, third] = tree.sides;
  if (!left || !right || third) return 'other';
  if (left.kind === 'apply' && !left.inverse && left.arguments.every(({ kind }) => kind === 'variable')) {
    if (!nodesOf(right).some((node) => node.kind === 'apply' && node.name === left.name)) return 'definition';
  }
  return (left.kind === 'variable' || left.kind === 'subscript') && isConstant(right)
    ? 'assignment'
    : 'equation';
}

/** Every topic asks it of the same few givens. */
const sorted = new WeakMap<Statement, Sort>();

export function sortOf(tree: Statement): Sort {
  let sort = sorted.get(tree);
  if (!sort) sorted.set(tree, (sort = findSort(tree)));
  return sort;
}

export function isOfSort(tree: Statement, ...sorts: readonly Sort[]): boolean {
  return sorts.includes(sortOf(tree));
}
