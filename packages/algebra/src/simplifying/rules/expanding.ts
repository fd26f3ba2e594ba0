import { type Expression, negate, number, product, sum } from '@algebra-photo-solver/notation';
import { raised } from '../../core/convert';
import { MAX_TERMS, tooLarge } from '../../core/limits';
import { numberValue } from '../../core/numbers';
import { contains, keyOf, opposite, termsOf, unsigned } from '../../core/shape';
import {
  fromParts,
  fromTerm,
  isImaginaryUnit,
  isNumeral,
  isOne,
  partsOf,
  signed,
  termOf,
} from '../../core/term';
import { fact, type Step } from '../../steps/step';
import { changedFacts } from '../details/factors';
import { detailed, type Move, move, type Simplifier, type SimplifySetting } from '../engine/rule';
import { isWithin, type Site } from '../engine/site';
import { SIMPLIFY } from '../rulebook';
import { mayExpand, mayExpandAtLast } from './bracketPlaces';

const HIGHEST_BINOMIAL_POWER = 20n;
const HIGHEST_OTHER_POWER = 5n;

/** One product of a distribution, before it is worked out. */
function timesLine(left: Expression, right: Expression): Expression {
  if (left.kind === 'negate') return negate(product([left.operand, right], true));
  return signed(right.kind === 'negate', product([left, unsigned(right)], true));
}

/** So that the terms of one polynomial match: (1/4)x^2 + (1/3)x, not x^2/4 + (1/3)x. */
function withCoefficientInFront(tree: Expression): Expression {
  if (unsigned(tree).kind !== 'fraction') return tree;
  const term = termOf(tree);
  return term.below.length > 0 || term.above.some(({ kind }) => kind === 'sum') ? tree : fromTerm(term);
}

/** Where multiplying out is a small part of the work, as in a fraction or in 6(3y - 1) + y, it takes one line. */
function paceAt(site: Site, setting: SimplifySetting): SimplifySetting {
  const { above } = partsOf(site.node);
  const isByNumber = above.length === 2 && above.some(isNumeral);
  const isMinor = isWithin(
    site,
    ({ node }) => node.kind === 'fraction' || (isByNumber && node.kind === 'sum'),
  );
  return isMinor ? { ...setting, brief: true } : setting;
}

function linesFor(start: Expression, first: Move, setting: SimplifySetting): Move[] {
  const terms = termsOf(first.result);
  if (terms.length > MAX_TERMS) throw tooLarge('The polynomial is');
  const worked = terms.map((term) => setting.simplify(term));
  const result = sum(worked.flatMap(termsOf).map(withCoefficientInFront));
  const details = (): Step[] => changedFacts(SIMPLIFY.workOutTerm, terms, worked);
  const inFull = (): Step[] => [
    fact(SIMPLIFY.writeProducts, start, first.result),
    fact(SIMPLIFY.multiplyOut, first.result, result),
  ];
  if (setting.brief) return [{ ...first, result, details: inFull }];
  const squaresI = terms.some((term) => {
    const imaginary = partsOf(term).above.filter((factor) => contains(factor, isImaginaryUnit));
    return imaginary.length > 1 || imaginary.some(({ kind }) => kind === 'power');
  });
  return [first, detailed(move('multiplyOut', result, squaresI), details)];
}

/** The a and b of (a + b)(a - b), in whatever order it is written. */
function conjugateTerms(
  left: readonly Expression[],
  right: readonly Expression[],
): [Expression, Expression] | null {
  const shared = left.find((term) => right.some((other) => keyOf(other) === keyOf(term)));
  const flipped = left.find((term) => right.some((other) => keyOf(other) === keyOf(opposite(term))));
  return left.length === 2 && right.length === 2 && shared && flipped && shared !== flipped
    ? [unsigned(shared), unsigned(flipped)]
    : null;
}

function multiplySums(left: Expression, right: Expression, setting: SimplifySetting): Move[] {
  const [firsts, seconds] = [termsOf(left), termsOf(right)];
  const pair = conjugateTerms(firsts, seconds);
  if (pair)
    return linesFor(
      product([left, right]),
      move('conjugates', sum([raised(pair[0], 2), negate(raised(pair[1], 2))]), ...pair),
      setting,
    );
  const products = firsts.flatMap((first) => seconds.map((second) => timesLine(first, second)));
  return linesFor(
    product([left, right]),
    move(products.length === 4 ? 'foil' : 'multiplyPolynomials', sum(products), left, right),
    setting,
  );
}

function expandProduct(node: Expression, setting: SimplifySetting): Move[] | null {
  if (unsigned(node).kind !== 'product') return null;
  const { negative, above, below } = partsOf(node);
  const first = above.findIndex(({ kind }) => kind === 'sum');
  const second = above.findIndex(({ kind }, place) => kind === 'sum' && place > first);
  const [bracket, other] = [above[first], above[second]];
  if (!bracket) return null;
  const rest = above.filter((_, place) => place !== first && place !== second);
  const multiplier = setting.simplify(
    fromParts({ negative: false, above: rest.filter(({ kind }) => kind !== 'sum'), below }),
  );
  if (!other) {
    const factor = negative ? opposite(multiplier) : multiplier;
    return linesFor(
      node,
      move('distribute', sum(termsOf(bracket).map((term) => timesLine(factor, term))), factor),
      setting,
    );
  }
  const outside = (result: Expression): Expression => {
    const brackets = [result, ...rest.filter(({ kind }) => kind === 'sum')];
    return signed(negative, product(isOne(multiplier) ? brackets : [multiplier, ...brackets]));
  };
  return multiplySums(bracket, other, setting).map((line) => ({ ...line, result: outside(line.result) }));
}

function binomialTerms(a: Expression, b: Expression, exponent: number): Expression[] {
  const terms: Expression[] = [];
  for (let k = 0, choose = 1; k <= exponent; choose = (choose * (exponent - k)) / ++k) {
    const powers = [
      k < exponent ? [raised(a, exponent - k)] : [],
      k > 0 ? [raised(unsigned(b), k)] : [],
    ].flat();
    const term = product(choose === 1 ? powers : [number(choose), ...powers], true);
    terms.push(signed(b.kind === 'negate' && k % 2 === 1, term));
  }
  return terms;
}

function expandPowerOfSum(node: Expression, setting: SimplifySetting): Move[] | null {
  if (node.kind !== 'power' || node.base.kind !== 'sum') return null;
  const exponent = numberValue(node.exponent);
  if (!exponent?.isInteger() || exponent.numerator < 2n) return null;
  const [a, b, third] = node.base.terms;
  if (exponent.numerator > (third ? HIGHEST_OTHER_POWER : HIGHEST_BINOMIAL_POWER))
    throw tooLarge('The exponent is');
  const times = Number(exponent.numerator);
  if (!a || !b || third) {
    const rest = times > 2 ? [raised(node.base, times - 2)] : [];
    const squared = multiplySums(node.base, node.base, setting);
    return [
      move('powerAsProduct', product([node.base, node.base, ...rest])),
      ...squared.map((line) => ({ ...line, result: product([line.result, ...rest]) })),
    ];
  }
  const isDifference = b.kind === 'negate';
  const square = isDifference ? 'squareOfDifference' : 'squareOfSum';
  const cube = isDifference ? 'cubeOfDifference' : 'cubeOfSum';
  const rule = times === 2 ? square : times === 3 ? cube : 'binomialTheorem';
  return linesFor(node, move(rule, sum(binomialTerms(a, b, times)), a, unsigned(b), node.exponent), setting);
}

/** 3(x + 4) → 3 × x + 3 × 4 → 3x + 12, and one bracket times another. */
export const distribute: Simplifier = (site, setting) => {
  const body = unsigned(site.node);
  const hasBracket =
    body.kind === 'product' && body.factors.some((factor) => unsigned(factor).kind === 'sum');
  return hasBracket && mayExpand(site) ? expandProduct(site.node, paceAt(site, setting)) : null;
};

/** (x + 3)^2 → x^2 + 2 × x × 3 + 3^2 → x^2 + 6x + 9 */
export const expandPower: Simplifier = (site, setting) =>
  site.node.kind === 'power' && site.node.base.kind === 'sum' && mayExpand(site)
    ? expandPowerOfSum(site.node, paceAt(site, setting))
    : null;

/** 3(5 - √5)/20 → (15 - 3√5)/20, once nothing can cancel or come out of a root. Algebraic fractions stay factored. */
export const expandAtLast: Simplifier = (site, setting) => {
  const { node } = site;
  if ((node.kind !== 'product' && node.kind !== 'power') || !mayExpandAtLast(site)) return null;
  const isWaiting =
    node.kind === 'product' && node.factors.some((factor) => expandPowerOfSum(factor, setting));
  return isWaiting ? null : (expandPowerOfSum(node, setting) ?? expandProduct(node, setting));
};
