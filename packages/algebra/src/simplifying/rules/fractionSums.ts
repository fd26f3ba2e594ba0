import { lcm, Rational } from '@algebra-photo-solver/calculator';
import { type Expression, fraction, sum } from '@algebra-photo-solver/notation';
import { Atoms, fromFactors, toPolynomial } from '../../core/convert';
import { type Factorization, factorize } from '../../core/factorize';
import { hasDecimal, numberValue } from '../../core/numbers';
import type { Polynomial } from '../../core/polynomial';
import { baseOf, factorsOf, hasVariable, keyOf, termsOf, unsigned } from '../../core/shape';
import {
  hasSurd,
  inBookOrder,
  isNumeral,
  isOne,
  type Parts,
  partsOf,
  productOf,
  signed,
} from '../../core/term';
import { fact, type Step } from '../../steps/step';
import { detailed, type Move, move, type Simplifier } from '../engine/rule';
import type { Site } from '../engine/site';
import { SIMPLIFY } from '../rulebook';

interface Numerator {
  readonly negative: boolean;
  readonly top: Expression;
}

function joinedOver(numerators: readonly Numerator[], denominator: Expression): Move {
  const terms = numerators.flatMap(({ negative, top }) => (negative ? [signed(true, top)] : termsOf(top)));
  return move('joinNumerators', fraction(sum(terms), denominator), denominator);
}

/** x/(x + 1) - 2/(x + 1) → (x - 2)/(x + 1) */
export const addLikeFractions: Simplifier = ({ node }) => {
  if (node.kind !== 'sum') return null;
  const numerators: Numerator[] = [];
  let denominator: Expression | undefined;
  for (const term of node.terms) {
    const body = unsigned(term);
    if (body.kind !== 'fraction' || keyOf(body.denominator) !== keyOf((denominator ??= body.denominator)))
      return null;
    numerators.push({ negative: body !== term, top: body.numerator });
  }
  // x/2 + y/2 is as simple as (x + y)/2, and 1/2 + (1/2)i is the usual way to write a complex number.
  if (!denominator || (numberValue(denominator) && !mayCombine(numerators))) return null;
  return [joinedOver(numerators, denominator)];
};

function mayCombine(numerators: readonly Numerator[]): boolean {
  const shapes = numerators.map(({ top }) =>
    keyOf(productOf(partsOf(top).above.filter((factor) => !isNumeral(factor)))),
  );
  return new Set(shapes).size < shapes.length || numerators.some(({ top }) => top.kind === 'sum');
}

function isInFraction({ node, parent }: Site): boolean {
  if (parent?.node.kind === 'fraction' || parent?.node.kind === 'divide') return true;
  const isFactor =
    parent?.node.kind === 'product' ||
    parent?.node.kind === 'negate' ||
    (parent?.node.kind === 'power' && parent.node.base === node);
  return isFactor && isInFraction(parent);
}

function needsOneDenominator(site: Site, terms: readonly Parts[]): boolean {
  const fractions = terms.filter(({ below }) => below.length > 0);
  const awaitsRationalizing = (factor: Expression): boolean => factor.kind !== 'power' && hasSurd(factor);
  if (fractions.length === 0 || fractions.some(({ below }) => below.some(awaitsRationalizing))) return false;
  return (
    isInFraction(site) ||
    fractions.some(
      ({ above, below }) => below.some(hasVariable) || above.some((factor) => baseOf(factor).kind === 'sum'),
    )
  );
}

function leastCommonMultiple(denominators: readonly Factorization[]): Factorization {
  const factors: { base: Polynomial; power: number }[] = [];
  for (const { base, power } of denominators.flatMap((denominator) => denominator.factors)) {
    const known = factors.find((factor) => factor.base.equals(base));
    if (known) known.power = Math.max(known.power, power);
    else factors.push({ base, power });
  }
  const content = Rational.of(denominators.map((denominator) => denominator.content.numerator).reduce(lcm));
  return {
    content,
    factors: factors.sort((a, b) => Math.min(a.base.terms.length, 2) - Math.min(b.base.terms.length, 2)),
  };
}

function missingFrom(denominator: Factorization, common: Factorization): Factorization {
  const factors = common.factors.map(({ base, power }) => ({
    base,
    power: power - (denominator.factors.find((factor) => factor.base.equals(base))?.power ?? 0),
  }));
  return {
    content: common.content.divide(denominator.content.abs()),
    factors: factors.filter(({ power }) => power > 0),
  };
}

/** 1/x + 2/(x^2 - x) → 1/x + 2/(x(x - 1)) → (x - 1)/(x(x - 1)) + 2/(x(x - 1)) → (x - 1 + 2)/(x(x - 1)) */
export const addUnlikeFractions: Simplifier = (site) => {
  if (site.node.kind !== 'sum') return null;
  const terms = site.node.terms.map((term) => partsOf(term));
  if (!needsOneDenominator(site, terms)) return null;
  const writing = { atoms: new Atoms(), decimals: hasDecimal(site.node) };
  const fractions = terms.flatMap((parts) => {
    const bottom = toPolynomial(productOf(parts.below), writing.atoms);
    return bottom ? [{ ...parts, denominator: factorize(bottom) }] : [];
  });
  if (fractions.length < terms.length) return null;
  const common = leastCommonMultiple(fractions.map(({ denominator }) => denominator));
  const bottom = fromFactors(common, writing);
  const numerators = fractions.map(({ negative, above, denominator }) => {
    const missing = factorsOf(fromFactors(missingFrom(denominator, common), writing));
    const [numbers, others] = [missing.filter(isNumeral), missing.filter((factor) => !isNumeral(factor))];
    return {
      negative: negative !== denominator.content.isNegative(),
      multiplier: productOf(missing),
      top: productOf([
        ...numbers,
        ...above.filter(isNumeral),
        ...inBookOrder([...above.filter((factor) => !isNumeral(factor)), ...others]),
      ]),
    };
  });
  const factored = fractions.map(({ negative, above, below, denominator }) => {
    const written = fromFactors(denominator, writing);
    const isNew = keyOf(written) !== keyOf(productOf(below));
    return {
      isNew,
      term: signed(negative, isOne(written) ? productOf(above) : fraction(productOf(above), written)),
    };
  });
  const rewritten = sum(numerators.map(({ negative, top }) => signed(negative, fraction(top, bottom))));
  const scalings = (): Step[] =>
    numerators.flatMap(({ negative, top, multiplier }, at) =>
      isOne(multiplier)
        ? []
        : fact(
            SIMPLIFY.scaleFraction,
            factored[at]?.term ?? top,
            signed(negative, fraction(top, bottom)),
            multiplier,
          ),
    );
  const isOnlySigns =
    numerators.every(({ multiplier }) => isOne(multiplier)) &&
    fractions.some(({ denominator }) => denominator.content.isNegative());
  const isFactored = factored.some(({ isNew }) => isNew);
  const before = isFactored ? sum(factored.map(({ term }) => term)) : site.node;
  return [
    ...(isFactored ? [move('factorDenominators', before)] : []),
    ...(keyOf(before) === keyOf(rewritten)
      ? []
      : [
          detailed(
            move(isOnlySigns ? 'oppositeDenominator' : 'commonDenominator', rewritten, bottom),
            scalings,
          ),
        ]),
    joinedOver(numerators, bottom),
  ];
};
