import { gcd as wholeGcd } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  fraction,
  negate,
  number,
  power,
  product,
  sum,
} from '@algebra-photo-solver/notation';
import { Atoms, fromFactors, fromPolynomial, toPolynomial } from '../../core/convert';
import { gcd } from '../../core/division';
import { factorize } from '../../core/factorize';
import { hasDecimal, numberValue } from '../../core/numbers';
import type { Polynomial } from '../../core/polynomial';
import { keyOf } from '../../core/shape';
import { type Mention, move, type Rule } from '../engine/rule';
import {
  asOneFraction,
  baseOf,
  exponentOf,
  exponentValue,
  fromParts,
  fromTerm,
  isOne,
  ONE,
  partsOf,
  productOf,
  signed,
  termOf,
  toThe,
  unsigned,
} from '../term';

function hasBar(node: Expression): boolean {
  return partsOf(node).below.length > 0;
}

/** (a/b) ÷ (c/d) → a/b × d/c, and 6x ÷ 2y → 6x/(2y) */
export const invertDivisor: Rule = ({ node }) => {
  if (node.kind !== 'fraction' && node.kind !== 'divide') return null;
  const [top, bottom] =
    node.kind === 'fraction' ? [node.numerator, node.denominator] : [node.dividend, node.divisor];
  if (!hasBar(top) && !hasBar(bottom)) {
    return node.kind === 'divide' ? [move('divisionAsFraction', fraction(top, bottom))] : null;
  }
  const { negative, above, below } = partsOf(bottom);
  const reciprocal = fromParts({ negative, above: below, below: above });
  return [
    move(
      'multiplyByReciprocal',
      isOne(top) ? reciprocal : product([top, reciprocal], true),
      bottom,
      reciprocal,
    ),
  ];
};

/** 2x/3 × y/x → (2x × y)/(3 × x). A number's fraction in front, as in (2/3)x, is left alone. */
export const joinFractions: Rule = ({ node }) => {
  if (node.kind !== 'product') return null;
  const isAlgebraic = (factor: Expression): boolean => {
    const body = unsigned(factor);
    return body.kind === 'product'
      ? body.factors.some(isAlgebraic)
      : body.kind === 'fraction' && !numberValue(body);
  };
  if (!node.factors.some(isAlgebraic)) return null;
  const parts = node.factors.map(partsOf);
  const across = (sides: readonly (readonly Expression[])[]): Expression => productOf(sides.map(productOf));
  const joined = fraction(across(parts.map(({ above }) => above)), across(parts.map(({ below }) => below)));
  return [move('multiplyFractions', signed(partsOf(node).negative, joined))];
};

interface Quotient {
  readonly isAbove: boolean;
  readonly shown: Expression;
  readonly result: Expression;
}

/** One base's power above the bar over its power below, kept on the side where the exponent is positive. */
function quotientOf(top: Expression, bottom: Expression): Quotient {
  const base = baseOf(top);
  const [upper, lower] = [exponentValue(top), exponentValue(bottom)];
  const difference = upper && lower && upper.subtract(lower);
  const isAbove = !difference?.isNegative();
  const [kept, taken] = isAbove ? [top, bottom] : [bottom, top];
  const shown = difference?.isZero() ? ONE : power(base, sum([exponentOf(kept), negate(exponentOf(taken))]));
  const isQuick = difference && (difference.isZero() || (upper.isInteger() && lower.isInteger()));
  const result = isQuick ? toThe(base, difference.abs()) : shown;
  return { isAbove, result, shown: base.kind === 'sum' ? result : shown };
}

/** 8mn^10/(64mn^4) → n^(10 - 4)/8 → n^6/8 */
export const reduceFraction: Rule = ({ node }) => {
  if (node.kind !== 'fraction' || numberValue(node) || hasBar(node.numerator) || hasBar(node.denominator))
    return null;
  const [top, bottom] = [termOf(node.numerator), termOf(node.denominator)];
  const { coefficient } = termOf(node);
  const below = [...bottom.above];
  const above: Expression[] = [];
  const quotients: Quotient[] = [];
  const cancelled: Mention[] = [];
  for (const factor of top.above) {
    const place = below.findIndex((other) => keyOf(baseOf(other)) === keyOf(baseOf(factor)));
    const [twin] = place < 0 ? [] : below.splice(place, 1);
    if (!twin) above.push(factor);
    else {
      quotients.push(quotientOf(factor, twin));
      cancelled.push(keyOf(factor) === keyOf(twin) ? factor : baseOf(factor));
    }
  }
  const areWhole = top.coefficient.isInteger() && bottom.coefficient.isInteger();
  const common = areWhole ? wholeGcd(top.coefficient.numerator, bottom.coefficient.numerator) : 1n;
  const written = (form: 'shown' | 'result'): Expression => {
    const side = (isAbove: boolean): Expression[] =>
      quotients.filter((part) => part.isAbove === isAbove).map((part) => part[form]);
    return asOneFraction(
      { coefficient, above: [...above, ...side(true)], below: [...below, ...side(false)] },
      !areWhole,
    );
  };
  const [shown, result] = [written('shown'), written('result')];
  const isSubtracting = quotients.some(
    (part) => part.shown.kind === 'power' && part.shown.exponent.kind === 'sum',
  );
  if (isSubtracting) {
    const first = move(
      common > 1n ? 'quotientRuleWithNumbers' : 'quotientRule',
      shown,
      { all: cancelled },
      number(common),
    );
    return keyOf(shown) === keyOf(result) ? [first] : [first, move('workOutExponents', result)];
  }
  if (quotients.length > 0 || common > 1n) {
    return [move('cancel', result, { all: common > 1n ? [number(common), ...cancelled] : cancelled })];
  }
  if (isOne(node.denominator)) return [move('overOne', result)];
  if (!bottom.coefficient.isInteger() || (!areWhole && !bottom.coefficient.abs().isOne()))
    return [move('divideCoefficients', result)];
  const minuses = [top, bottom].filter((side) => side.coefficient.isNegative()).length;
  return minuses > 0 ? [move(minuses === 2 ? 'signsCancel' : 'signInFront', result)] : null;
};

function hasSumFactor(node: Expression): boolean {
  return partsOf(node).above.some((factor) => baseOf(factor).kind === 'sum');
}

/** (x^2 - 9)/(2x + 6) → (x - 3)(x + 3)/(2(x + 3)), only where something will then cancel. */
export const factorToCancel: Rule = ({ node }) => {
  if (node.kind !== 'fraction' || !(hasSumFactor(node.numerator) || hasSumFactor(node.denominator)))
    return null;
  const atoms = new Atoms();
  const [top, bottom] = [toPolynomial(node.numerator, atoms), toPolynomial(node.denominator, atoms)];
  if (!top || !bottom || top.isZero() || bottom.isZero()) return null;
  const sharesFactor = gcd(top, bottom).degree() > 0;
  const common = top.content().gcd(bottom.content());
  if (!sharesFactor && (!common.isInteger() || common.isOne())) return null;
  const writing = { atoms, decimals: hasDecimal(node) };
  const factored = (side: Polynomial, tree: Expression): Expression => {
    if (!hasSumFactor(tree)) return tree;
    if (sharesFactor) return fromFactors(factorize(side), writing);
    const rest = fromPolynomial(side.scale(common.reciprocal()), writing);
    return fromTerm({ coefficient: common, above: [rest], below: [] });
  };
  return [
    move('factorFraction', fraction(factored(top, node.numerator), factored(bottom, node.denominator))),
  ];
};
