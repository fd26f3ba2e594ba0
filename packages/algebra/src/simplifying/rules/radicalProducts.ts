import { gcd, lcm, Rational } from '@algebra-photo-solver/calculator';
import { type Expression, type ExpressionOf, fraction, power, product } from '@algebra-photo-solver/notation';
import { raised } from '../../core/convert';
import { hasDecimal, numberTree, numberValue } from '../../core/numbers';
import { indexOf, rootName, rootOf } from '../../core/roots';
import { baseOf, contains, hasSum, hasVariable, keyOf } from '../../core/shape';
import { move, type Simplifier } from '../engine/rule';
import { isEven } from '../engine/signs';
import type { Site } from '../engine/site';
import {
  exponentValue,
  fromParts,
  fromTerm,
  groupBy,
  isNumeral,
  partsOf,
  termOf,
  toThe,
} from '../../core/term';

/** Beyond this, 2^0.37 is clearer as it stands than as a 100th root. */
const HIGHEST_WRITTEN_INDEX = 12n;

function isRoot(node: Expression): node is ExpressionOf<'root'> {
  return indexOf(node) !== null;
}

function hasFractionalExponent(node: Expression): boolean {
  return exponentValue(node)?.isInteger() === false;
}

/** (√x)^2 → x, and (√2)^3 → √(2^3) */
export const powerOfRoot: Simplifier = ({ node }) => {
  if (node.kind !== 'power' || !isRoot(node.base)) return null;
  const [index, exponent] = [indexOf(node.base) ?? 2, exponentValue(node)];
  if (!exponent || exponent.isNegative()) return null;
  const overall = exponent.divide(Rational.of(index));
  if (overall.isInteger()) return [move('powerUndoesRoot', toThe(node.base.radicand, overall))];
  if (!exponent.isInteger()) return [move('rootToPower', toThe(node.base.radicand, overall))];
  return [move('powerUnderRoot', rootOf(power(node.base.radicand, node.exponent), index))];
};

/** 8^(2/3) → (root(3, 8))^2, and (xy)^(1/2) → √(xy). A letter's power, such as x^(3/4), is left alone. */
export const powerToRoot: Simplifier = ({ node }) => {
  if (node.kind !== 'power' || !hasFractionalExponent(node)) return null;
  const [exponent, value] = [exponentValue(node), numberValue(node.base)];
  if (!exponent || exponent.isNegative() || exponent.denominator > 1000n) return null;
  const index = Number(exponent.denominator);
  const isProduct =
    node.base.kind === 'product' || node.base.kind === 'fraction' || node.base.kind === 'negate';
  const suits = value
    ? exponent.denominator <= HIGHEST_WRITTEN_INDEX || value.root(index) !== null
    : isProduct;
  if (!suits) return null;
  const result = toThe(rootOf(node.base, index), Rational.of(exponent.numerator));
  return [
    move(
      exponent.numerator === 1n ? 'unitFractionExponent' : 'fractionExponent',
      result,
      node.exponent,
      rootName(index),
      `${exponent.numerator}`,
    ),
  ];
};

function topOf(site: Site): Expression {
  return site.parent ? topOf(site.parent) : site.node;
}

function termAround(site: Site): Expression {
  const kind = site.parent?.node.kind;
  return site.parent && (kind === 'product' || kind === 'fraction' || kind === 'negate')
    ? termAround(site.parent)
    : site.node;
}

/** √x × root(3, x) → x^(1/2) × x^(1/3): roots of one base with different indexes combine only as exponents. */
export const rootToPower: Simplifier = (site, { signs }) => {
  const { node } = site;
  if (!isRoot(node)) return null;
  const [index, base, exponent] = [indexOf(node) ?? 2, baseOf(node.radicand), exponentValue(node.radicand)];
  if (!exponent || (base.kind !== 'variable' && base.kind !== 'sum') || !hasVariable(base)) return null;
  const hasBase = (other: Expression): boolean => keyOf(baseOf(other)) === keyOf(base);
  const { above, below } = partsOf(termAround(site));
  const meetsOtherIndex = [...above, ...below].some(
    (other) => isRoot(other) && hasBase(other.radicand) && indexOf(other) !== index,
  );
  const meetsExponent = contains(topOf(site), (other) => hasFractionalExponent(other) && hasBase(other));
  const keepsValue = index % 2 === 1 || !isEven(exponent.numerator) || signs.isNonNegative(base);
  if (!keepsValue || !(meetsOtherIndex || meetsExponent)) return null;
  return [move('rootToPower', power(base, numberTree(exponent.divide(Rational.of(index)))))];
};

/** √(x√x) → (x × x^(1/2))^(1/2) */
export const nestedRootToPower: Simplifier = ({ node }, { signs }) => {
  if (!isRoot(node) || node.radicand.kind !== 'product') return null;
  const { factors } = node.radicand;
  const holdsRoot = factors.some((factor) =>
    isRoot(factor)
      ? factor.radicand.kind === 'variable'
      : hasFractionalExponent(factor) && hasVariable(factor),
  );
  if (!holdsRoot || !factors.every((factor) => signs.isNonNegative(factor))) return null;
  const asPower = (factor: Expression): Expression =>
    isRoot(factor) ? toThe(factor.radicand, Rational.of(1, indexOf(factor) ?? 2)) : factor;
  return [move('rootToPower', asPower({ ...node, radicand: product(factors.map(asPower), true) }))];
};

/** (6√3)(5√6) → 30√(3 × 6) → 30√18 */
export const multiplyRadicals: Simplifier = ({ node }, { simplify }) => {
  if (node.kind !== 'product') return null;
  const term = termOf(node);
  const roots = groupBy(term.above.filter(isRoot), (factor) => `${indexOf(factor)}`).find(
    (group) => group.length > 1,
  );
  if (!roots) return null;
  const index = indexOf(roots[0]) ?? 2;
  const others = term.above.filter((factor) => indexOf(factor) !== index);
  const withRoot = (factor: Expression): Expression =>
    fromTerm({ ...term, above: [...others, factor] }, hasDecimal(node));
  if (roots.every((factor) => keyOf(factor) === keyOf(roots[0]))) {
    return [move('repeatedFactor', withRoot(raised(roots[0], roots.length)))];
  }
  const radicands = product(
    roots.map(({ radicand }) => radicand),
    true,
  );
  const shown = move(
    partsOf(node).above.filter(isNumeral).length > 1 ? 'multiplyRadicalsAndNumbers' : 'multiplyRadicals',
    withRoot(rootOf(radicands, index)),
  );
  if (roots.some(({ radicand }) => radicand.kind === 'sum' && hasVariable(radicand))) return [shown];
  const radicand = simplify(radicands);
  return [shown, move('multiplyUnderRoot', withRoot(rootOf(radicand, index)), [radicands, radicand])];
};

function sharesFactor(a: Expression, b: Expression): boolean {
  const [first, second] = [termOf(a), termOf(b)];
  const bases = first.above.map((factor) => keyOf(baseOf(factor)));
  return (
    gcd(first.coefficient.numerator, second.coefficient.numerator) > 1n ||
    second.above.some((factor) => bases.includes(keyOf(baseOf(factor))))
  );
}

/** √50/√2 → √(50/2) */
export const divideRadicals: Simplifier = ({ node }) => {
  if (node.kind !== 'fraction') return null;
  const { negative, above, below } = partsOf(node);
  for (const top of above.filter(isRoot)) {
    const bottom = below
      .filter(isRoot)
      .find((other) => indexOf(other) === indexOf(top) && sharesFactor(top.radicand, other.radicand));
    if (!bottom || keyOf(top) === keyOf(bottom)) continue;
    const joined = { ...top, radicand: fraction(top.radicand, bottom.radicand) };
    const result = fromParts({
      negative,
      above: above.map((factor, place) => (place === above.indexOf(top) ? joined : factor)),
      below: below.filter((_, place) => place !== below.indexOf(bottom)),
    });
    return [move('divideRadicals', result)];
  }
  return null;
};

/**
 * √2 × root(3, 2) → root(6, 2^3 × 2^2), and likewise for a quotient. Roots are joined only if they share a factor,
 * and nothing that could be negative goes from an odd root under an even one.
 */
export const multiplyUnlikeRadicals: Simplifier = ({ node }, { signs, joinsRoots, simplify }) => {
  if (node.kind !== 'product' && node.kind !== 'fraction') return null;
  const { negative, above, below } = partsOf(node);
  const roots = [...above, ...below].filter(isRoot);
  const fit = (a: ExpressionOf<'root'>, b: ExpressionOf<'root'>): boolean =>
    indexOf(a) !== indexOf(b) && (joinsRoots || sharesFactor(a.radicand, b.radicand));
  const first = roots.find((a) => roots.some((b) => fit(a, b)));
  const second = first && roots.find((other) => fit(first, other));
  if (!first || !second || !above.includes(first)) return null;
  const index = Number(lcm(BigInt(indexOf(first) ?? 2), BigInt(indexOf(second) ?? 2)));
  if (index % 2 === 0 && ![first, second].every((factor) => signs.isNonNegative(factor))) return null;
  const [one, other] = [first, second].map((factor) =>
    raised(factor.radicand, index / (indexOf(factor) ?? 2)),
  ) as [Expression, Expression];
  const radicand = above.includes(second) ? product([one, other], true) : fraction(one, other);
  const withRoot = (under: Expression): Expression => {
    const rest = (factors: readonly Expression[]): Expression[] =>
      factors.flatMap((factor) =>
        factor === first ? rootOf(under, index) : factor === second ? [] : factor,
      );
    return fromParts({ negative, above: rest(above), below: rest(below) });
  };
  const shown = move('commonIndex', withRoot(radicand), index);
  if (hasSum(radicand) || !hasVariable(radicand)) return [shown];
  const worked = simplify(radicand);
  return keyOf(worked) === keyOf(radicand)
    ? [shown]
    : [shown, move('simplifyUnderRoot', withRoot(worked), [radicand, worked])];
};
