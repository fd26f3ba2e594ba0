import { type Expression, number, root, type Statement } from '@algebra-photo-solver/notation';
import { numberValue } from './numbers';
import { contains } from './shape';
import { isNumeral, partsOf } from './term';

export function rootOf(radicand: Expression, index: number): Expression {
  return index === 1 ? radicand : root(radicand, index === 2 ? null : number(index));
}

const ORDINALS = ['square', 'cube', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth', 'ninth', 'tenth'];

export function rootName(index: number): string {
  const ordinal = ORDINALS[index - 2];
  return ordinal ? `${ordinal} root` : `root with index ${index}`;
}

/** The index of a root, or null if it is not a small whole number. */
export function indexOf(node: Expression): number | null {
  if (node.kind !== 'root') return null;
  if (node.index === null) return 2;
  const index = numberValue(node.index);
  return index?.isInteger() && index.numerator > 0n && index.numerator <= 1000n
    ? Number(index.numerator)
    : null;
}

/** Whether it multiplies or divides roots of different indexes, and nothing else. */
export function hasMixedIndexes(tree: Expression): boolean {
  const { above, below } = partsOf(tree, true);
  const indexes = new Set([...above, ...below].filter((factor) => !isNumeral(factor)).map(indexOf));
  return indexes.size > 1 && !indexes.has(null);
}

export function hasRootOfNegative(tree: Statement): boolean {
  return contains(
    tree,
    (node) => node.kind === 'root' && node.radicand.kind === 'negate' && indexOf(node) === 2,
  );
}
