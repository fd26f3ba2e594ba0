import { approximate, type Approximation } from '@algebra-photo-solver/calculator';
import {
  constant,
  type Expression,
  fraction,
  type FunctionName,
  isExpression,
  mapChildren,
  nodesOf,
  number,
  product,
  type Statement,
} from '@algebra-photo-solver/notation';
import { spend } from './limits';
import { numberValue } from './numbers';
import { contains, hasVariable } from './shape';

/** Roots, logarithms and sines are worked to many digits. */
const WORK_PER_FUNCTION = 32;
const INVERSES: readonly FunctionName[] = ['asin', 'acos', 'atan'];

export function isTrigonometric(node: Expression): boolean {
  return node.kind === 'call' && node.name !== 'ln' && node.name !== 'abs';
}

export function isInverseAngle(node: Expression): boolean {
  return node.kind === 'call' && INVERSES.includes(node.name);
}

export function hasPi(tree: Expression): boolean {
  return contains(tree, (node) => node.kind === 'constant' && node.name === 'pi');
}

/** An inverse answers in the problem's own unit: acos(cos(4π/3)) is 2π/3, not 120°. */
export function isInverseAmongRadians(tree: Expression): boolean {
  const isInDegrees = (node: Expression): boolean =>
    node.kind === 'degrees' || (isTrigonometric(node) && !hasPi(node) && !contains(node, isInverseAngle));
  return contains(tree, isInverseAngle) && hasPi(tree) && !contains(tree, isInDegrees);
}

/** The tree with each angle marked as being in radians, which then holds wherever its parts are worked out. */
export function markedRadians<Tree extends Statement>(tree: Tree): Tree {
  const node = mapChildren(tree, markedRadians);
  return isExpression(node) && isTrigonometric(node) ? { ...node, isInRadians: true } : node;
}

/** An angle is in degrees unless it holds π. */
function inRadians(tree: Expression): Expression {
  const node = mapChildren(tree, inRadians);
  if (node.kind === 'degrees') return node.operand;
  if (node.kind !== 'call' || !isTrigonometric(node) || 'isInRadians' in node) return node;
  if (INVERSES.includes(node.name)) return fraction(product([node, number(180)]), constant('pi'));
  if (hasPi(tree)) return node;
  return { ...node, argument: fraction(product([node.argument, constant('pi')]), number(180)) };
}

/** Null unless the tree is a real number. */
export function approximationOf(tree: Expression, radians = false): Approximation | null {
  if (hasVariable(tree)) return null;
  for (const { kind } of nodesOf(tree)) spend(['root', 'log', 'call'].includes(kind) ? WORK_PER_FUNCTION : 1);
  const result = approximate(radians ? tree : inRadians(tree), 'rad');
  return 'error' in result ? null : result;
}

/** Exact. Null unless the tree is a real number. */
export function signOf(tree: Expression, radians = false): -1 | 0 | 1 | null {
  return numberValue(tree)?.sign() ?? approximationOf(tree, radians)?.sign ?? null;
}
