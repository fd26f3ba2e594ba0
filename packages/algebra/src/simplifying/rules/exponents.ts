import {
  call,
  childrenOf,
  type Expression,
  fraction,
  mapChildren,
  negate,
  number,
  power,
  product,
} from '@algebra-photo-solver/notation';
import { numberTree, numberValue, numeralValue } from '../../core/numbers';
import { baseOf, factorsOf, keyOf, unsigned } from '../../core/shape';
import { exponentValue, fromParts, isNumeral, isOne, ONE, partsOf, toThe } from '../../core/term';
import type { Step } from '../../steps/step';
import { changedFacts } from '../details/factors';
import { detailed, move, type Simplifier } from '../engine/rule';
import { isEven } from '../engine/signs';
import { isWithin } from '../engine/site';
import { SIMPLIFY } from '../rulebook';
import { reduceFraction } from './fractions';
import { multiplyTerms } from './products';

/** (x^2)^3 → x^(2 × 3) → x^6, but (x^2)^(1/2) → |x| */
export const powerOfPower: Simplifier = ({ node }, { signs }) => {
  if (node.kind !== 'power' || node.base.kind !== 'power') return null;
  const [inner, outer] = [exponentValue(node.base), exponentValue(node)];
  const total = inner && outer && inner.multiply(outer);
  const losesSign = inner && total && isEven(inner.numerator) && !isEven(total.numerator);
  const needsBars = losesSign && !signs.isNonNegative(node.base.base);
  const base = needsBars ? call('abs', node.base.base) : node.base.base;
  const exponents = product([node.base.exponent, node.exponent], true);
  const assumesWhole = !total && !signs.isNonNegative(base);
  const rule = needsBars ? 'powerOfEvenPower' : assumesWhole ? 'powerOfLetterPower' : 'powerOfPower';
  const shown = move(rule, power(base, exponents), base);
  return total
    ? [shown, move('workOutExponents', toThe(base, total), [exponents, numberTree(total)])]
    : [shown];
};

/** (-5ab)^3 → (-5)^3a^3b^3, and (m/6)^3 → m^3/6^3 */
export const powerOfProduct: Simplifier = ({ node }, { signs }) => {
  if (node.kind !== 'power' || numberValue(node.base)) return null;
  const { negative, above, below } = partsOf(node.base);
  if (!negative && above.length + below.length === 1) return null;
  const exponent = exponentValue(node);
  if (!exponent || isEven(exponent.denominator)) {
    // (xy)^(1/2) is real where x and y are both negative, and x^(1/2) is not.
    const unknown = [...above, ...below].filter((factor) => !signs.isNonNegative(factor));
    if (negative || unknown.length > 1) return null;
  }
  const [first = number(1), ...others] = above;
  const withSign = isNumeral(first) ? [negate(first), ...others] : [number(-1), ...above];
  const raise = (factors: readonly Expression[]): Expression[] =>
    factors.filter((factor) => !isOne(factor)).map((factor) => power(factor, node.exponent));
  const result = fromParts({
    negative: false,
    above: raise(negative ? withSign : above),
    below: raise(below),
  });
  return [move(below.length > 0 ? 'powerOfQuotient' : 'powerOfProduct', result)];
};

function isNumberPower(factor: Expression): boolean {
  return factor.kind === 'power' && numeralValue(factor.base)?.isZero() === false;
}

function numberBases(factors: readonly Expression[]): string[] {
  return factors.filter(isNumberPower).map((factor) => keyOf(baseOf(factor)));
}

/** 8^10 × 8 → 8^10 × 8^1, ready for the exponent rules. */
export const showFirstPower: Simplifier = (site) => {
  const { node } = site;
  if (node.kind !== 'product' && node.kind !== 'fraction') return null;
  // In 6^2 - 5^3/5 the powers are simply worked out.
  if (isWithin(site, (holder) => holder.node.kind === 'sum')) return null;
  const factors = childrenOf(node);
  const [bare, ...others] = factors.filter(isNumeral);
  if (!bare || others.length > 0 || isOne(bare) || numeralValue(bare)?.isZero()) return null;
  if (!factors.every((factor) => keyOf(baseOf(factor)) === keyOf(bare))) return null;
  const first = power(bare, number(1));
  return [
    move(
      'asFirstPower',
      mapChildren(node, (factor) => (factor === bare ? first : factor)),
      [bare, first],
    ),
  ];
};

/** 3^5 × 3^(-3) → 3^2, without working out 3^5. */
export const combineNumberPowers: Simplifier = (site, setting) => {
  const { node } = site;
  if (node.kind === 'power') {
    const isSafe =
      isNumberPower(node.base) &&
      isNumeral(baseOf(node.base)) &&
      exponentValue(node.base) &&
      exponentValue(node);
    return isSafe ? powerOfPower(site, setting) : null;
  }
  if (node.kind === 'product') {
    const bases = numberBases(node.factors);
    return new Set(bases).size < bases.length ? multiplyTerms(site, setting) : null;
  }
  if (node.kind !== 'fraction') return null;
  const [above = [], below = []] = [node.numerator, node.denominator].map((side) =>
    numberBases(partsOf(side).above),
  );
  const isReady = [above, below].every((bases) => new Set(bases).size === bases.length);
  return isReady && above.some((base) => below.includes(base)) ? reduceFraction(site, setting) : null;
};

function movingNegativeExponents(applies: (base: Expression) => boolean): Simplifier {
  const isNegative = (factor: Expression): boolean =>
    factor.kind === 'power' &&
    factor.exponent.kind === 'negate' &&
    exponentValue(factor) !== null &&
    applies(factor.base);
  const positive = (factor: Expression): Expression =>
    factor.kind === 'power' && !isOne(unsigned(factor.exponent))
      ? power(factor.base, unsigned(factor.exponent))
      : baseOf(factor);
  return ({ node }) => {
    if (node.kind !== 'power' && node.kind !== 'product' && node.kind !== 'fraction') return null;
    const { negative, above, below } = partsOf(node);
    const moved = [...above, ...below].filter(isNegative);
    if (moved.length === 0) return null;
    const side = (own: readonly Expression[], other: readonly Expression[]): Expression[] => [
      ...own.filter((factor) => !isNegative(factor)),
      ...other.filter(isNegative).map(positive),
    ];
    const result = fromParts({ negative, above: side(above, below), below: side(below, above) });
    const details = (): Step[] =>
      changedFacts(
        SIMPLIFY.reciprocalPower,
        moved,
        moved.map((factor) => fraction(ONE, positive(factor))),
      );
    return [detailed(move('negativeExponent', result, { all: moved }), details)];
  };
}

/** As 5x^2 is, and unlike 5x^(-2), whose exponents are better multiplied first. */
function isPlainMonomial(base: Expression): boolean {
  const [first, ...others] = factorsOf(unsigned(base));
  const isPlain = (factor: Expression): boolean =>
    baseOf(factor).kind === 'variable' && exponentValue(factor)?.sign() === 1;
  return first !== undefined && isNumeral(first) && others.every(isPlain);
}

/** 2^(-3) → 1/2^3, and (5x)^(-2) → 1/(5x)^2 */
export const moveNegativeNumberExponents = movingNegativeExponents(isPlainMonomial);

/** 3x^(-2) → 3/x^2 */
export const moveNegativeExponents = movingNegativeExponents(() => true);
