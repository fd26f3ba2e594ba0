import { Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  isExpression,
  mapChildren,
  nodesOf,
  number,
  product,
  type Statement,
  sum,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { realValue } from '../check/numbers/evaluate';
import { settingOf } from '../check/numbers/samples';
import { fromPolynomial, toPolynomial } from '../core/convert';
import { hasDecimal, numberTree, numeralValue } from '../core/numbers';
import { hasSum, hasVariable, opposite, termsOf } from '../core/shape';
import { substitute } from '../core/substitute';
import { replaced } from '../working/slips';

/** A whole number from `low` to `high`. */
export type Dice = (low: number, high: number) => number;

export function diceFrom(seed: number): Dice {
  let state = Math.imul(seed, 0x9e3779b1);
  return (low, high) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return low + Math.floor((state / 2 ** 32) * (high - low + 1));
  };
}

function changed(tree: Statement, change: (node: Expression) => Expression): Statement {
  return isExpression(tree) ? change(tree) : mapChildren(tree, change);
}

/** A number of about the same size, with its point in the same place. A perfect power often stays one. */
function nearby(digits: string, dice: Dice): string {
  const [whole = '', places = ''] = digits.split('.');
  const value = Number(whole + places);
  const exponents = [2, 3, 4, 5].filter(
    (each) => value > 3 && Math.round(value ** (1 / each)) ** each === value,
  );
  const exponent = exponents[dice(0, exponents.length - 1)];
  if (exponent && !places && dice(0, 2) > 0)
    return `${dice(2, Math.round(value ** (1 / exponent)) + 2) ** exponent}`;
  if (!Number.isSafeInteger(value) || value === 0 || (value === 1 && !places)) return digits;
  const multiple = !places && value > 9 && dice(0, 1) === 0;
  const fresh = multiple
    ? value * dice(2, 4)
    : dice(Math.max(2, Math.floor(value / 2)), Math.max(9, Math.ceil(value * 1.5)));
  return Rational.of(BigInt(fresh), 10n ** BigInt(places.length)).toDecimalText() ?? digits;
}

/** Other numbers in the same places. Equal ones stay equal, different ones stay different, and squares, cubes and the index of a root stay. */
export function withOtherNumbers(tree: Statement, dice: Dice, changesPowers: boolean): Statement {
  const chosen = new Map<string, string>();
  const taken = new Set(nodesOf(tree).flatMap((node) => (node.kind === 'number' ? node.digits : [])));
  const fresh = (digits: string): string => {
    if (!chosen.has(digits)) {
      const other = dice(0, 3) === 0 ? digits : nearby(digits, dice);
      chosen.set(digits, taken.has(other) ? digits : other);
      taken.add(other);
    }
    return chosen.get(digits) ?? digits;
  };
  const change = (node: Expression): Expression => {
    if (node.kind === 'number') return number(fresh(node.digits));
    if (node.kind === 'mixed') return { ...node, whole: fresh(node.whole) };
    if (node.kind === 'root') return { ...node, radicand: change(node.radicand) };
    if (node.kind !== 'power' || hasVariable(node.exponent)) return mapChildren(node, change);
    if (numeralValue(node.base)?.equals(Rational.of(10))) return node;
    return changesPowers ? mapChildren(node, change) : { ...node, base: change(node.base) };
  };
  return changed(tree, change);
}

/** Changes one plain number in each relation, or in a sum, so that it is 0 or just true at these values. */
export function passingThrough(tree: Statement, values: Readonly<Record<string, Expression>>): Statement {
  if (tree.kind === 'compound')
    return { ...tree, parts: tree.parts.map((part) => passingThrough(part, values)) };
  const [left, right = number(0)] = tree.kind === 'relation' ? tree.sides : isExpression(tree) ? [tree] : [];
  if (!left || variablesOf(tree).some((name) => !(name in values))) return tree;
  const term = [...termsOf(right), ...termsOf(left)].find((each) => numeralValue(each)?.isZero() === false);
  const excess = realValue(sum([left, opposite(right)]), settingOf({ values }))?.asFraction();
  const value =
    term && excess && numeralValue(term)?.add(termsOf(right).includes(term) ? excess : excess.negate());
  const isTidy = value && !value.isZero() && (value.isInteger() || hasDecimal(tree));
  return term && isTidy ? replaced(tree, term, numberTree(value, true)) : tree;
}

/** With kx for x, which keeps whatever factors or cancels. */
export function stretched(tree: Statement, letter: string, factor: number): Statement {
  const change = (node: Expression): Expression => {
    const scaled =
      hasSum(node) || !hasVariable(node)
        ? null
        : toPolynomial(substitute(node, { [letter]: product([number(factor), variable(letter)]) }));
    const isTerm = scaled && node.kind !== 'fraction' && !(node.kind === 'product' && node.explicit);
    return isTerm ? fromPolynomial(scaled) : mapChildren(node, change);
  };
  return changed(tree, change);
}
