import { Rational } from '@algebra-photo-solver/calculator';
import { factorsOf, numberTree, termsOf } from '@algebra-photo-solver/algebra/toolkit';
import {
  childrenOf,
  type Expression,
  fraction,
  negate,
  power,
  product,
  type Relation,
  sum,
} from '@algebra-photo-solver/notation';

export function whole(value: number): Expression {
  return numberTree(Rational.of(value));
}

export function plus(...terms: readonly Expression[]): Expression {
  return sum(terms.flatMap((term, place) => (place === 0 ? termsOf(term) : [term])));
}

export function minus(left: Expression, right: Expression): Expression {
  return plus(left, negate(right));
}

/** Written as a book would: the number first, and no factor of 1. */
export function times(...factors: readonly Expression[]): Expression {
  const kept = factors
    .flatMap(factorsOf)
    .filter((factor) => factor.kind !== 'number' || factor.digits !== '1');
  const [first, second, third] = kept;
  if (first?.kind === 'negate' && second) return negate(times(first.operand, ...kept.slice(1)));
  if (first && first.kind !== 'number' && second?.kind === 'number' && !third)
    return product([second, first]);
  return product(kept, kept.length > 1 && kept.every(({ kind }) => kind === 'number'));
}

export function over(top: Expression, bottom: Expression): Expression {
  return bottom.kind === 'number' && bottom.digits === '1' ? top : fraction(top, bottom);
}

export function square(base: Expression): Expression {
  return power(base, whole(2));
}

export const [ZERO, ONE] = [whole(0), whole(1)];

/** A quick, inexact value, for telling readings apart and for trying digits. */
export function estimate(tree: Expression, valueOf: (name: string) => number): number {
  const parts = childrenOf(tree).map((child) => estimate(child, valueOf));
  const [first = NaN, second = NaN] = parts;
  switch (tree.kind) {
    case 'number':
      return Number(tree.digits);
    case 'variable':
      return valueOf(tree.name);
    case 'sum':
      return parts.reduce((a, b) => a + b);
    case 'product':
      return parts.reduce((a, b) => a * b);
    case 'negate':
      return -first;
    case 'fraction':
      return first / second;
    case 'power':
      return first ** second;
    default:
      // A root or an absolute value: any function will do that is neither of the others.
      return Math.abs(first) ** (tree.kind === 'root' ? 0.5 : 1.0001);
  }
}

/** The same for two trees that are equal whatever their unknowns stand for. */
export function fingerprint(tree: Expression | Relation): string {
  if (tree.kind === 'relation') return `${tree.signs} ${fingerprint(tree.sides.reduce(minus))}`;
  const hash = (name: string): number =>
    [...name].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 1009, 7);
  return estimate(tree, (name) => 1 + hash(name) / 101).toPrecision(10);
}

/** What a step with no mathematics shows. */
export const NOTHING = { answer: { kind: 'sentence', text: '', values: [] } } as const;
