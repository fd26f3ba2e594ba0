import {
  apply,
  type Expression,
  isExpression,
  mapChildren,
  nodesOf,
  number,
  type Statement,
  subscript,
  variable,
} from '@algebra-photo-solver/notation';
import { rationalOf } from '../../toolkit';

/** How a question writes its terms: a_n, u_k or f(n). */
export interface Naming {
  readonly name: string;
  readonly index: string;
  readonly isCall: boolean;
}

export const USUAL_NAMING: Naming = { name: 'a', index: 'n', isCall: false };
export const SUM_NAME = 'S';

export interface Reference {
  readonly name: string;
  readonly place: Expression;
  readonly isCall: boolean;
}

/** a_5, S_n or f(n - 1), taken apart. */
export function referenceOf(tree: Statement | undefined): Reference | null {
  if (!tree || !isExpression(tree)) return null;
  if (tree.kind === 'subscript') return { name: tree.name, place: tree.index, isCall: false };
  const [place, another] = tree.kind === 'apply' && !tree.inverse ? tree.arguments : [];
  return tree.kind === 'apply' && place && !another ? { name: tree.name, place, isCall: true } : null;
}

export function referencesIn(tree: Statement): Reference[] {
  return nodesOf(tree).flatMap((node) => referenceOf(node) ?? []);
}

export function withTerms<Tree extends Statement>(tree: Tree, change: (term: Reference) => Expression): Tree {
  const reference = referenceOf(tree);
  return reference ? (change(reference) as Tree) : mapChildren(tree, (child) => withTerms(child, change));
}

/** Term n, unless another place is given. */
export function termName(
  { name, index, isCall }: Naming,
  place: Expression | number = variable(index),
): Expression {
  const at = typeof place === 'number' ? number(place) : place;
  return isCall ? apply(name, [at]) : subscript(name, at);
}

export function sumName(count: Expression): Expression {
  return subscript(SUM_NAME, count);
}

export function integerOf(tree: Statement | undefined): number | null {
  const value = tree && isExpression(tree) ? rationalOf(tree) : null;
  return value?.isInteger() && Number.isSafeInteger(value.toNumber()) ? value.toNumber() : null;
}

/** The whole numbers from `first` on. */
export function placesFrom(first: number, count: number): number[] {
  return Array.from({ length: count }, (_, offset) => first + offset);
}
