import {
  type Expression,
  isExpression,
  mapChildren,
  negate,
  nodesOf,
  type Statement,
} from '@algebra-photo-solver/notation';
import { Undecided } from './undecided';

export function countSigns(tree: Statement): number {
  return nodesOf(tree).filter((node) => node.kind === 'plusMinus').length;
}

/** The tree with every ± read as the same sign. */
function withSign<Tree extends Statement>(tree: Tree, isMinus: boolean): Tree {
  const choose = (node: Expression): Expression => {
    if (node.kind !== 'plusMinus') return mapChildren(node, choose);
    return isMinus ? negate(node.operand) : node.operand;
  };
  return isExpression(tree) ? (choose(tree) as Tree) : mapChildren(tree, choose);
}

/** Both readings of a tree with ±; the tree alone if it has none. The sides of a relation choose together. */
export function bothSigns<Tree extends Statement>(tree: Tree): Tree[] {
  const counts = (tree.kind === 'relation' ? tree.sides : [tree]).map(countSigns);
  if (counts.some((count) => count > 1)) throw new Undecided();
  return counts.includes(1) ? [withSign(tree, false), withSign(tree, true)] : [tree];
}
