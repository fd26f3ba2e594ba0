import {
  childrenOf,
  type Expression,
  mapChildren,
  number,
  type Relation,
  type RelationSign,
  type Statement,
  variable,
} from '@algebra-photo-solver/notation';
import { Atoms, fromMonomial, toPolynomial } from '../core/convert';
import { hasDecimal } from '../core/numbers';
import type { Polynomial } from '../core/polynomial';
import { contains, hasVariable, keyOf } from '../core/shape';
import type { Method, Task } from '../types';
import type { Rewrite } from './moves';
import { joinTerms, positiveFirst } from './terms';
import { rationalOf, type Style } from './values';

/** What stays the same while one problem is solved. */
export interface Context extends Style {
  readonly unknown: string;
  readonly method: Method | null;
  readonly atoms: Atoms;
}

export type Rule = (line: Line) => Rewrite | null;

export function contextFor(problem: Statement, unknown: string, task: Task): Context {
  return { ...task, unknown, decimals: hasDecimal(problem), atoms: new Atoms() };
}

export function involves(tree: Statement, name: string): boolean {
  return contains(tree, (node) => node.kind === 'variable' && node.name === name);
}

export function distinct(trees: readonly Expression[]): Expression[] {
  return trees.filter((tree, at) => trees.findIndex((other) => keyOf(other) === keyOf(tree)) === at);
}

/** Replaces the outermost parts for which `change` gives something. */
export function replaceParts<Tree extends Statement>(
  tree: Tree,
  change: (node: Expression) => Expression | null,
): Tree {
  return mapChildren(tree, (child) => change(child) ?? replaceParts(child, change));
}

function divisorOf(tree: Expression): Expression | null {
  return tree.kind === 'fraction' ? tree.denominator : tree.kind === 'divide' ? tree.divisor : null;
}

/** An equation or inequality, or a chain such as 1 < 2x < 5, as the rules see it. */
export class Line {
  readonly left: Expression;
  readonly right: Expression;
  readonly sign: RelationSign;
  /** The different parts that hold the unknown and are only added or multiplied: x, (x - 1)^2, √x, 2^x, 1/x. */
  readonly blocks: readonly Expression[];

  constructor(
    readonly relation: Relation,
    readonly context: Context,
  ) {
    const [left = number(0), right = number(0)] = relation.sides;
    this.left = left;
    this.right = right;
    this.sign = relation.signs[0] ?? '=';
    this.blocks = distinct(relation.sides.flatMap((side) => this.blocksOf(side)));
  }

  get sides(): readonly Expression[] {
    return this.relation.sides;
  }

  get unknown(): string {
    return this.context.unknown;
  }

  /** The words for everything that an operation is done to. */
  get bothSides(): string {
    return this.sides.length > 2 ? 'all three parts' : 'both sides';
  }

  /** The block that stands alone on the left, with no unknown on the right. */
  get isolated(): Expression | null {
    return this.blocks[0] === this.left && !this.has(this.right) ? this.left : null;
  }

  readonly has = (tree: Expression): boolean => involves(tree, this.unknown);

  withSides(...sides: Expression[]): Relation {
    return { ...this.relation, sides };
  }

  /** Roots, logs and the like count as variables of their own, and so does `held` if it is given. */
  polynomialOf(tree: Expression, held?: Expression): Polynomial | null {
    const { atoms } = this.context;
    const mask = (node: Expression): Expression => {
      const divisor = divisorOf(node);
      const isHeld = held !== undefined && node.kind !== 'variable' && keyOf(node) === keyOf(held);
      const isOpaque = divisor !== null && !this.has(node) && rationalOf(divisor) === null;
      const isNegativePower =
        node.kind === 'power' &&
        !this.has(node) &&
        rationalOf(node) === null &&
        rationalOf(node.exponent)?.isNegative();
      if (isHeld || isOpaque || isNegativePower) return variable(atoms.nameOf(node));
      if (node.kind === 'power' && rationalOf(node.exponent)?.isInteger())
        return { ...node, base: mask(node.base) };
      const isArithmetic = divisor !== null || ['sum', 'negate', 'product'].includes(node.kind);
      return isArithmetic ? mapChildren(node, mask) : node;
    };
    return toPolynomial(mask(tree), atoms);
  }

  /** The name that a block has in `polynomialOf`. */
  nameOf(block: Expression): string {
    return block.kind === 'variable' ? block.name : this.context.atoms.nameOf(block);
  }

  /** Terms with the unknown first, from the highest power down. */
  write(polynomial: Polynomial): Expression {
    const terms = [...polynomial.terms]
      .sort((a, b) => (b.powers[this.unknown] ?? 0) - (a.powers[this.unknown] ?? 0))
      .map((term) => fromMonomial(term, this.context));
    const lettered = terms.filter(this.has);
    const others = terms.filter((term) => !lettered.includes(term));
    if (lettered.length > 0) return joinTerms([...lettered, ...others]);
    // Books write 3 - 2√5 and -1 + 4i with the plain number first.
    const isSurd = (node: Expression): boolean =>
      node.kind === 'root' || (node.kind === 'constant' && node.name === 'i');
    const isNumberFirst = !others.some(hasVariable) && others.some((term) => contains(term, isSurd));
    return isNumberFirst
      ? joinTerms([...others].sort((a, b) => Number(contains(a, isSurd)) - Number(contains(b, isSurd))))
      : positiveFirst(others);
  }

  /** Left minus right, if the unknown is in no root, function, exponent or denominator. */
  polynomial(): Polynomial | null {
    const [left, right] = [this.polynomialOf(this.left), this.polynomialOf(this.right)];
    const hidesUnknown = (name: string): boolean => {
      const atom = this.context.atoms.treeOf(name);
      return atom !== undefined && this.has(atom);
    };
    if (!left || !right || [...left.variables(), ...right.variables()].some(hidesUnknown)) return null;
    return left.sub(right);
  }

  blocksOf(tree: Expression): Expression[] {
    if (!this.has(tree)) return [];
    const divisor = divisorOf(tree);
    const opens = divisor ? !this.has(divisor) : ['sum', 'negate', 'product'].includes(tree.kind);
    return opens ? childrenOf(tree).flatMap((child) => this.blocksOf(child)) : [tree];
  }
}
