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
import type { Method } from '@algebra-photo-solver/questions';
import { Atoms, fromMonomial, toPolynomial } from '../core/convert';
import { hasDecimal } from '../core/numbers';
import type { Polynomial } from '../core/polynomial';
import { distinct, divisorOf, involves, keyOf } from '../core/shape';
import { withReplaced } from '../core/substitute';
import type { Task } from '../task';
import type { Rewrite } from './rewrite';
import { inReadingOrder, joinTerms } from './terms';
import { rationalOf, type Style } from './values';

/** What stays the same while one problem is solved. */
export interface Context extends Style {
  /** No complex roots are to follow the real ones. */
  readonly real: boolean;
  readonly unknown: string;
  readonly method: Method | null;
  readonly atoms: Atoms;
}

export type Tactic = (line: RelationLine) => Rewrite | null;

export function contextFor(problem: Statement, unknown: string, task: Task): Context {
  return Object.assign({}, task, { unknown, decimals: hasDecimal(problem), atoms: new Atoms() });
}

/** Replaces the outermost parts for which `change` gives something. */
export function replaceParts<Tree extends Statement>(
  tree: Tree,
  change: (node: Expression) => Expression | null,
): Tree {
  return mapChildren(tree, (child) => withReplaced(child, change));
}

function isArithmetic(tree: Expression): boolean {
  return tree.kind === 'sum' || tree.kind === 'negate' || tree.kind === 'product' || divisorOf(tree) !== null;
}

function dividesBySymbol(tree: Expression): boolean {
  const divisor =
    tree.kind === 'power' && rationalOf(tree.exponent)?.isNegative() ? tree.base : divisorOf(tree);
  return divisor !== null && rationalOf(divisor) === null;
}

/** An equation or inequality, or a chain such as 1 < 2x < 5, as the rules see it. */
export class RelationLine {
  readonly left: Expression;
  readonly right: Expression;
  readonly sign: RelationSign;
  /** The different parts that hold the unknown and are only added or multiplied: x, (x - 1)^2, √x, 2^x, 1/x. */
  readonly blocks: readonly Expression[];
  /** Most rules ask for the same few. */
  private readonly polynomials = new Map<Expression, Polynomial | null>();

  private balance: Polynomial | null | undefined;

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

  get isChain(): boolean {
    return this.sides.length > 2;
  }

  /** The block that stands alone on the left, with no unknown on the right. */
  get isolated(): Expression | null {
    return this.blocks[0] === this.left && !this.has(this.right) ? this.left : null;
  }

  readonly has = (tree: Expression): boolean => involves(tree, this.unknown);

  withSides(...sides: Expression[]): Relation {
    return { kind: 'relation', sides, signs: this.relation.signs };
  }

  /** Roots, logs and the like count as variables of their own, and so does `held` if it is given. */
  polynomialOf(tree: Expression, held?: Expression): Polynomial | null {
    const isHolding = held !== undefined && held.kind !== 'variable';
    if (isHolding) return toPolynomial(this.masked(tree, keyOf(held)), this.context.atoms);
    if (!this.polynomials.has(tree))
      this.polynomials.set(tree, toPolynomial(this.masked(tree), this.context.atoms));
    return this.polynomials.get(tree) ?? null;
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
    if (lettered.length === 0) return inReadingOrder(terms);
    return joinTerms([...lettered, ...terms.filter((term) => !lettered.includes(term))]);
  }

  /** Left minus right, if the unknown is in no root, function, exponent or denominator. */
  polynomial(): Polynomial | null {
    if (this.balance === undefined) this.balance = this.findBalance();
    return this.balance;
  }

  private findBalance(): Polynomial | null {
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
    const opens = isArithmetic(tree) && !(divisor && this.has(divisor));
    return opens ? childrenOf(tree).flatMap((child) => this.blocksOf(child)) : [tree];
  }

  /** Hides behind atoms the held block, and parts such as A/π that divide but are free of the unknown. */
  private masked(node: Expression, heldKey?: string): Expression {
    const isHeld = heldKey !== undefined && keyOf(node) === heldKey;
    if (isHeld || (dividesBySymbol(node) && !this.has(node)))
      return variable(this.context.atoms.nameOf(node));
    if (node.kind === 'power' && rationalOf(node.exponent)?.isInteger())
      return { ...node, base: this.masked(node.base, heldKey) };
    return isArithmetic(node) ? mapChildren(node, (child) => this.masked(child, heldKey)) : node;
  }
}
