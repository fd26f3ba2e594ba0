import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, number, power, print, sum } from '@algebra-photo-solver/notation';
import { hasDecimal, numberTree, numberValue } from '../../core/numbers';
import { keyOf } from '../../core/shape';
import { move, type Rule } from '../engine/rule';
import {
  added,
  baseOf,
  exponentOf,
  exponentValue,
  fromTerm,
  groupBy,
  isNumeral,
  isOne,
  partsOf,
  productOf,
  termOf,
  toThe,
  unsigned,
} from '../term';
import { mayExpand } from './expanding';

/** 0x → 0, and 0/x → 0 */
export const zeroTerm: Rule = ({ node }) => {
  if (node.kind === 'product') {
    return node.factors.some((factor) => numberValue(factor)?.isZero())
      ? [move('timesZero', number(0))]
      : null;
  }
  const dividend = node.kind === 'fraction' ? node.numerator : node.kind === 'divide' ? node.dividend : null;
  return dividend && numberValue(dividend)?.isZero() ? [move('zeroOver', number(0))] : null;
};

type Group = readonly [Expression, ...Expression[]];

function withExponentsShown(group: Group): Expression {
  return group.length === 1
    ? group[0]
    : power(baseOf(group[0]), sum(group.map((factor) => added(exponentOf(factor)))));
}

/** Whole exponents are added at once; fractions and letters get steps of their own. */
function withExponentsAdded(group: Group): Expression {
  const exponents = group.map(exponentValue);
  if (group.length === 1 || !exponents.every((exponent): exponent is Rational => !!exponent?.isInteger())) {
    return withExponentsShown(group);
  }
  return toThe(
    baseOf(group[0]),
    exponents.reduce((a, b) => a.add(b), Rational.ZERO),
  );
}

/** (-6c^4)(-12c) → 72c^(4 + 1) → 72c^5 */
export const multiplyTerms: Rule = (site) => {
  const { node } = site;
  if (node.kind !== 'product' || !partsOf(node).below.every(isNumeral)) return null;
  const { coefficient, above } = termOf(node);
  let apart = 0;
  const staysApart = (factor: Expression): boolean =>
    factor.kind === 'root' || (factor.kind === 'sum' && mayExpand(site));
  const groups = groupBy(above, (factor) =>
    staysApart(factor) ? `${apart++}` : keyOf(baseOf(factor)) + '^',
  );
  const decimals = hasDecimal(node);
  const written = (factors: readonly Expression[]): Expression =>
    fromTerm({ coefficient, above: factors, below: [] }, decimals);
  const result = written(groups.map(withExponentsAdded));
  const numbers = numberFactorsOf(node);
  const arithmetic = [productOf(numbers), numberTree(coefficient, decimals)];
  const repeated = groups.filter((group) => group.length > 1);
  if (repeated.length > 0) {
    const bases = { all: repeated.map(([factor]) => baseOf(factor)) };
    const isWrittenOut = repeated.every((group) => group.every((factor) => factor.kind !== 'power'));
    if (isWrittenOut && numbers.length < 2) return [move('repeatedFactor', result)];
    const shown = written(groups.map(withExponentsShown));
    const first =
      numbers.length > 1
        ? move('multiplyMonomials', shown, arithmetic, bases)
        : move('productRule', shown, bases);
    return keyOf(shown) === keyOf(result) ? [first] : [first, move('workOutExponents', result)];
  }
  if (numbers.length > 1 && !numbers.some(isOne)) return [move('multiplyCoefficients', result, arithmetic)];
  if (numbers.some(isOne)) return [move('timesOne', result)];
  const minuses = [site.parent?.node, ...node.factors].filter((part) => part?.kind === 'negate').length;
  if (minuses > 1) return [move('multiplySigns', result)];
  const isTidy = !node.explicit && node.factors.every((factor, place) => isPlainFactor(factor, place));
  return isTidy || print(result) === print(node) ? null : [move('rearrange', result)];
};

function isPlainFactor(factor: Expression, place: number): boolean {
  return factor.kind !== 'product' && factor.kind !== 'negate' && (place === 0 || !numberValue(factor));
}

/** The numbers of a product, each with the sign of the factor that it leads. */
function numberFactorsOf(node: Expression): Expression[] {
  if (numberValue(node)) return [node];
  if (node.kind === 'product') return node.factors.flatMap(numberFactorsOf);
  if (node.kind !== 'negate') return [];
  const [first, ...others] = numberFactorsOf(unsigned(node));
  return first ? [{ kind: 'negate', operand: first }, ...others] : [];
}
