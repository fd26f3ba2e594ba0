import { Rational } from '@algebra-photo-solver/calculator';
import {
  childrenOf,
  type Expression,
  fraction,
  mapChildren,
  number,
  product,
  sum,
} from '@algebra-photo-solver/notation';
import { hasDecimal, HUNDRED, numberTree, numberValue, numeralValue, TEN } from '../../core/numbers';
import { unsigned } from '../../core/shape';
import { isOne, partsOf, productOf, signed } from '../../core/term';
import { fact, type Mention } from '../../steps/step';
import { dividing, inPairs } from '../details/arithmetic';
import { detailed, move, type Simplifier } from '../engine/rule';
import { SIMPLIFY } from '../rulebook';

/** The value of each node, or null unless `read` finds one for all. */
export function valuesOf(nodes: readonly Expression[], read = numberValue): Rational[] | null {
  const values: Rational[] = [];
  for (const node of nodes) {
    const value = read(node);
    if (!value) return null;
    values.push(value);
  }
  return values;
}

function needsSignRule(values: readonly Rational[]): boolean {
  return values.some((value) => value.isNegative()) && !values.some((value) => value.isZero());
}

/** 2 1/3 → 7/3 */
export const readMixedNumber: Simplifier = ({ node }) => {
  if (node.kind !== 'mixed') return null;
  const top = BigInt(node.whole) * BigInt(node.denominator) + BigInt(node.numerator);
  const parts = sum([product([number(node.whole), number(node.denominator)], true), number(node.numerator)]);
  return [
    detailed(move('mixedToImproper', fraction(number(top), number(node.denominator))), () => [
      fact(SIMPLIFY.countParts, parts, number(top)),
    ]),
  ];
};

/** 15% → 0.15 */
export const readPercent: Simplifier = ({ node }) => {
  if (node.kind !== 'percent' || node.operand.kind === 'mixed') return null;
  const value = numeralValue(node.operand);
  return [
    move(
      'percentToNumber',
      value ? numberTree(value.divide(HUNDRED), true) : fraction(node.operand, number(100)),
    ),
  ];
};

/** 20/4 → 5, and 6/0.03 → 600/3 → 200 */
export const divideNumbers: Simplifier = ({ node }) => {
  if (node.kind !== 'fraction' && node.kind !== 'divide') return null;
  const [top, bottom] = valuesOf(childrenOf(node), numeralValue) ?? [];
  if (!top || !bottom) return null;
  const quotient = top.divide(bottom);
  const decimals = hasDecimal(node);
  const comesOut = quotient.isInteger() || (decimals && quotient.toDecimalText() !== null);
  if (comesOut && bottom.isInteger())
    return [
      detailed(move('divide', numberTree(quotient, decimals), needsSignRule([top, bottom])), () =>
        dividing(top, bottom),
      ),
    ];
  if (!decimals)
    return node.kind === 'divide'
      ? [move('divisionAsFraction', fraction(node.dividend, node.divisor))]
      : null;
  let scale = Rational.ONE;
  while (!bottom.multiply(scale).isInteger() || !(comesOut || top.multiply(scale).isInteger()))
    scale = scale.multiply(TEN);
  const shifted = fraction(numberTree(top.multiply(scale), true), numberTree(bottom.multiply(scale)));
  if (scale.isOne()) return [move('rearrange', shifted)];
  const shift = move('shiftDecimals', shifted, numberTree(scale));
  return comesOut ? [shift, move('divide', numberTree(quotient, true), false)] : [shift];
};

/** 1/4 + 0.3 → 0.25 + 0.3, but 1/3 + 0.5 → 1/3 + 1/2 */
export const matchNumberStyles: Simplifier = ({ node }) => {
  if (node.kind !== 'sum' && node.kind !== 'product' && node.kind !== 'divide' && node.kind !== 'fraction')
    return null;
  const numbers = childrenOf(node);
  const fractions = numbers.filter((part) => unsigned(part).kind === 'fraction');
  if (fractions.length === 0 || !valuesOf(numbers) || !hasDecimal(node)) return null;
  const decimals = valuesOf(fractions)?.every((value) => value.toDecimalText() !== null) ?? false;
  const changes: Mention[] = [];
  const result = mapChildren(node, (part) => {
    const value = numberValue(part);
    if (!value || !(decimals ? fractions.includes(part) : hasDecimal(part))) return part;
    changes.push([unsigned(part), numberTree(value.abs(), decimals)]);
    return numberTree(value, decimals);
  });
  return [move(decimals ? 'fractionsToDecimals' : 'decimalsToFractions', result, { all: changes })];
};

/** 3 × 4 → 12, and 2/3 × 4/5 → (2 × 4)/(3 × 5) → 8/15 */
export const multiplyNumbers: Simplifier = ({ node }, { brief }) => {
  const values = node.kind === 'product' && valuesOf(node.factors);
  if (!values) return null;
  const total = values.reduce((a, b) => a.multiply(b));
  const { negative, above, below } = partsOf(node);
  const isPlain = below.length === 0 || brief || total.isZero() || node.factors.some(isOne);
  const plain = move('multiply', numberTree(total, hasDecimal(node)), needsSignRule(values));
  if (isPlain) return [below.length > 0 ? plain : detailed(plain, () => inPairs(values, 'multiply'))];
  const across = (numerals: readonly Expression[]): Expression =>
    numberTree((valuesOf(numerals) ?? []).reduce((a, b) => a.multiply(b)));
  const [top, bottom] = [productOf(above), productOf(below)];
  const result = signed(negative, fraction(across(above), across(below)));
  if (top.kind !== 'product' && bottom.kind !== 'product') return [move('multiplyFractions', result)];
  return [move('multiplyFractions', signed(negative, fraction(top, bottom))), move('multiplyAcross', result)];
};

/** 5 + 5 - 7 → 3 */
export const addNumbers: Simplifier = ({ node }) => {
  const values = node.kind === 'sum' && valuesOf(node.terms, numeralValue);
  if (!values) return null;
  const running: Mention[] = [];
  const total = values.reduce((before, value, place) => {
    const after = before.add(value);
    running.push([
      sum([numberTree(before, true), ...node.terms.slice(place, place + 1)]),
      numberTree(after, true),
    ]);
    return after;
  });
  const [, last] = node.terms;
  const isSubtraction = last?.kind === 'negate' && !last.added;
  const rule = values.length > 2 ? 'addInTurn' : isSubtraction ? 'subtract' : 'add';
  return [
    detailed(
      move(
        rule,
        numberTree(total, true),
        rule === 'addInTurn' ? { all: running } : [node, numberTree(total, true)],
      ),
      () => inPairs(values, 'add'),
    ),
  ];
};
