import { Rational } from '@algebra-photo-solver/calculator';
import {
  childrenOf,
  type Expression,
  fraction,
  negate,
  power,
  product,
  sum,
} from '@algebra-photo-solver/notation';
import { hasDecimal, numberTree, numberValue, numeralValue, TEN } from '../../core/numbers';
import {
  isPowerOfTen,
  normalized,
  readScientific,
  type Scientific,
  scientificTree,
  timesTenToThe,
} from '../../core/scientific';
import { added, exponentOf, exponentValue, isNumeral, partsOf, productOf, signed } from '../../core/term';
import { type Move, move, type Simplifier } from '../engine/rule';

/** Beyond this gap, matching two powers of ten writes more zeros than it spares. */
const WIDEST_GAP = 12;

/** The line with its number and exponent worked out, and then with the point in its place. */
function workedOut(result: Scientific): Move[] {
  const normal = normalized(result);
  const isNormal = normal.exponent === result.exponent || result.leading.toDecimalText() === null;
  return [
    move('workOutScientific', scientificTree(result)),
    ...(isNormal ? [] : [move('scientificForm', scientificTree(normal))]),
  ];
}

function allScientific(nodes: readonly Expression[]): Scientific[] | null {
  const read = nodes.flatMap((node) => readScientific(node) ?? []);
  return read.length === nodes.length ? read : null;
}

/** (3 × 10^6)(4 × 10^(-8)) → 3 × 4 × 10^(6 + (-8)) → 12 × 10^(-2) → 1.2 × 10^(-1) */
export const combineScientific: Simplifier = ({ node }) => {
  if ((node.kind !== 'product' && node.kind !== 'fraction' && node.kind !== 'divide') || readScientific(node))
    return null;
  const { negative, above, below } = partsOf(node, true);
  const [tops, bottoms] = [allScientific(above), allScientific(below)];
  const exponents = [
    ...above.filter(isPowerOfTen).map((ten) => added(exponentOf(ten))),
    ...below.filter(isPowerOfTen).map((ten) => negate(exponentOf(ten))),
  ];
  if (!tops || !bottoms || exponents.length === 0) return null;
  if ([...tops, ...bottoms].some(({ leading }) => leading.isZero())) return null;
  const total = (all: readonly Scientific[]): Scientific => ({
    leading: all.reduce((found, { leading }) => found.multiply(leading), Rational.ONE),
    exponent: all.reduce((found, { exponent }) => found + exponent, 0),
  });
  const [over, under] = [total(tops), total(bottoms)];
  const leading = over.leading.divide(under.leading);
  const [top, bottom] = [productOf(above.filter(isNumeral)), below.filter(isNumeral)];
  const grouped = timesTenToThe(bottom.length > 0 ? fraction(top, productOf(bottom)) : top, sum(exponents));
  return [
    move('groupPowersOfTen', signed(negative, grouped)),
    ...workedOut({
      leading: negative ? leading.negate() : leading,
      exponent: over.exponent - under.exponent,
    }),
  ];
};

/** (3 × 10^4)^2 → 3^2 × 10^(4 × 2) → 9 × 10^8 */
export const raiseScientific: Simplifier = ({ node }) => {
  if (node.kind !== 'power' || numberValue(node.base)) return null;
  const [base, times] = [readScientific(node.base), exponentValue(node)];
  if (!base || base.leading.isZero() || !times?.isInteger()) return null;
  const exponents = product([numberTree(Rational.of(base.exponent)), node.exponent], true);
  return [
    move('raiseScientific', timesTenToThe(power(numberTree(base.leading, true), node.exponent), exponents)),
    ...workedOut({
      leading: base.leading.power(times.numerator),
      exponent: base.exponent * times.toNumber(),
    }),
  ];
};

/** 3.2 × 10^5 + 4.1 × 10^4 → (3.2 + 0.41) × 10^5 → 3.61 × 10^5 */
export const addScientific: Simplifier = ({ node }) => {
  const terms = node.kind === 'sum' && !node.terms.some(numberValue) && allScientific(node.terms);
  if (!terms) return null;
  const exponent = Math.max(...terms.map((term) => term.exponent));
  if (terms.some((term) => exponent - term.exponent > WIDEST_GAP)) return null;
  const leadings = terms.map((term) => term.leading.divide(TEN.power(exponent - term.exponent)));
  const leading = leadings.reduce((a, b) => a.add(b));
  if (leading.isZero()) return null;
  const matched = timesTenToThe(
    sum(leadings.map((each) => numberTree(each, true))),
    numberTree(Rational.of(exponent)),
  );
  return [move('matchPowersOfTen', matched, exponent), ...workedOut({ leading, exponent })];
};

/** A product of numbers and powers of ten. 3 × 10^2 is more likely an exercise in the order of operations. */
export function looksScientific(node: Expression): boolean {
  if (node.kind !== 'product' || !node.factors.some(numeralValue)) return false;
  const exponents = allScientific(node.factors.filter(isPowerOfTen)) ?? [];
  return exponents.some(({ exponent }) => exponent < 0 || exponent > 3 || (exponent > 0 && hasDecimal(node)));
}

/** 2.5 × 10^(-3) → 0.0025 */
export const toStandardNotation: Simplifier = ({ node }) => {
  const read = looksScientific(node) && readScientific(node);
  if (!read || read.leading.toDecimalText() === null) return null;
  const result = numberTree(read.leading.multiply(TEN.power(read.exponent)), true);
  return [
    move('standardNotation', result, childrenOf(node)[1] ?? null, Math.abs(read.exponent), read.exponent < 0),
  ];
};
