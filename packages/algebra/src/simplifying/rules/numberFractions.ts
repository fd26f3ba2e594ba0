import { abs, gcd, lcm, Rational } from '@algebra-photo-solver/calculator';
import { type Expression, fraction, number, product, sum } from '@algebra-photo-solver/notation';
import { numberTree, numberValue, numeralValue } from '../../core/numbers';
import { unsigned } from '../../core/shape';
import { signed } from '../../core/term';
import { fact } from '../../steps/step';
import { inPairs } from '../details/arithmetic';
import { findingMultiple } from '../details/factors';
import { detailed, type Move, move, type Simplifier } from '../engine/rule';
import { SIMPLIFY } from '../rulebook';

/** A whole number or a fraction of whole numbers as written, not yet reduced. */
interface Written {
  readonly top: bigint;
  readonly bottom: bigint;
}

function writtenFraction(node: Expression): Written | null {
  const body = unsigned(node);
  const [top, bottom] = (
    body.kind === 'fraction' ? [body.numerator, body.denominator] : [body, number(1)]
  ).map(numeralValue);
  if (!top?.isInteger() || !bottom?.isInteger()) return null;
  const sign = (body !== node) !== bottom.isNegative() ? -1n : 1n;
  return { top: sign * top.numerator, bottom: bottom.abs().numerator };
}

function writtenTerms(node: Expression): Written[] | null {
  if (node.kind !== 'sum' || !node.terms.every((term) => numberValue(term))) return null;
  const terms = node.terms.flatMap((term) => writtenFraction(term) ?? []);
  return terms.length === node.terms.length && terms.some(({ bottom }) => bottom !== 1n) ? terms : null;
}

function over(top: bigint, bottom: bigint): Expression {
  return signed(top < 0n, fraction(number(top < 0n ? -top : top), number(bottom)));
}

function addOver(tops: readonly bigint[], bottom: bigint, brief = false): Move[] {
  const numerators = sum(tops.map((top) => number(top)));
  const total = tops.reduce((a, b) => a + b);
  const result = over(total, bottom);
  const value = brief ? numberValue(result) : null;
  return [
    move('joinNumerators', fraction(numerators, number(bottom)), number(bottom)),
    detailed(move('addNumerators', value ? numberTree(value) : result, [numerators, number(total)]), () =>
      inPairs(
        tops.map((top) => Rational.of(top)),
        'add',
      ),
    ),
  ];
}

/** 12/16 → 3/4, and (-3)/(-5) → 3/5 */
export const reduceNumberFraction: Simplifier = ({ node }) => {
  const written = node.kind === 'fraction' && writtenFraction(node);
  const value = written && numberValue(node);
  if (!written || !value) return null;
  const common = gcd(written.top, written.bottom);
  const minuses = [node.numerator, node.denominator].filter((part) => part.kind === 'negate').length;
  const rule = minuses === 2 ? 'signsCancel' : 'signInFront';
  const signs = minuses > 0 ? [move(rule, over(written.top, written.bottom))] : [];
  const multiple = (whole: bigint): Expression =>
    product([number(common), number(abs(whole) / common)], true);
  const reduced = detailed(move('reduce', numberTree(value), common), () => [
    fact(
      SIMPLIFY.showCommonFactor,
      over(abs(written.top), written.bottom),
      fraction(multiple(written.top), multiple(written.bottom)),
      common,
    ),
  ]);
  const moves = common > 1n ? [...signs, reduced] : signs;
  return moves.length > 0 ? moves : null;
};

/** 2/7 + 3/7 → (2 + 3)/7 → 5/7 */
export const addLikeNumberFractions: Simplifier = ({ node }, { brief }) => {
  const terms = writtenTerms(node);
  const bottom = terms?.[0]?.bottom;
  if (!terms || bottom === undefined || terms.some((term) => term.bottom !== bottom)) return null;
  return addOver(
    terms.map(({ top }) => top),
    bottom,
    brief,
  );
};

/** 1/2 + 1/3 → 3/6 + 2/6 → (3 + 2)/6 → 5/6 */
export const addUnlikeNumberFractions: Simplifier = ({ node }, { brief }) => {
  const terms = writtenTerms(node);
  if (!terms) return null;
  const common = terms.map(({ bottom }) => bottom).reduce(lcm);
  const tops = terms.map(({ top, bottom }) => (top * common) / bottom);
  const changes = terms
    .filter(({ bottom }) => bottom !== common)
    .map(({ top, bottom }): [Expression, Expression, bigint] => {
      const size = unsigned(bottom === 1n ? number(top) : over(top, bottom));
      return [size, unsigned(over((top * common) / bottom, common)), common / bottom];
    });
  const rewritten = sum(tops.map((top) => over(top, common)));
  return [
    detailed(
      move('commonNumberDenominator', rewritten, number(common), {
        all: changes.map(([before, after]) => [before, after]),
      }),
      () => [
        ...findingMultiple(terms.map(({ bottom }) => bottom)),
        ...changes.map(([before, after, times]) =>
          fact(SIMPLIFY.scaleFraction, product([before, over(times, times)], true), after, times),
        ),
      ],
    ),
    ...addOver(tops, common, brief),
  ];
};
