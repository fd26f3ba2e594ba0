import { Rational } from '@algebra-photo-solver/calculator';
import { divide, type Expression, product, sum } from '@algebra-photo-solver/notation';
import { numberTree, TEN } from '../../core/numbers';
import { fact, opening, type Step } from '../../steps/step';
import { SIMPLIFY } from '../rulebook';

const MOST_PARTS = 6;
const TIMES_TABLE = 12n;

const write = (value: Rational): Expression => numberTree(value, true);

function placesOf(value: Rational): number {
  return value.toDecimalText()?.split('.')[1]?.length ?? 0;
}

function times(a: Rational, b: Rational): Expression {
  return product([write(a), write(b)], true);
}

/** 2.5 + 0.75 is worked as 250 + 75. */
function decimalSum(a: Rational, b: Rational): Step[] {
  const places = Math.max(placesOf(a), placesOf(b));
  if (places === 0) return [];
  const [first, second] = [a.multiply(TEN.power(places)), b.multiply(TEN.power(places))];
  return [
    fact(SIMPLIFY.lineUpPoints, sum([write(first), write(second)]), write(first.add(second)), places),
    fact(SIMPLIFY.pointBack, sum([write(a), write(b)]), write(a.add(b)), places),
  ];
}

/** The smaller steps of -12 + 7, or of a sum of decimals. None for plain whole numbers. */
export function adding(a: Rational, b: Rational): Step[] {
  const total = a.add(b);
  if (a.isZero() || b.isZero() || total.isZero() || [a, b].some((value) => value.toDecimalText() === null))
    return [];
  if (!a.isNegative() && !total.isNegative()) return decimalSum(a, b);
  const isAlike = a.sign() === b.sign();
  const [larger, smaller] = a.abs().compare(b.abs()) > 0 ? [a.abs(), b.abs()] : [b.abs(), a.abs()];
  const other = isAlike ? smaller : smaller.negate();
  const sizes = fact(
    isAlike ? SIMPLIFY.addSizes : SIMPLIFY.subtractSizes,
    sum([write(larger), write(other)]),
    write(total.abs()),
    write(a),
    write(b),
  );
  return [
    opening(sizes, decimalSum(larger, other)),
    fact(
      SIMPLIFY.signOfSum,
      sum([write(a), write(b)]),
      write(total),
      isAlike,
      write(a.sign() === total.sign() ? a : b),
    ),
  ];
}

/** 234 × 17 is 234 × 10 + 234 × 7. */
function partialProducts(a: Rational, b: Rational): Step[] {
  const partsIn = (value: Rational): Rational[] =>
    [...`${value.numerator}`].flatMap((digit, at, all) =>
      digit === '0' ? [] : [Rational.fromDigits(digit.padEnd(all.length - at, '0'))],
    );
  const [small, large] = a.compare(b) < 0 ? [a, b] : [b, a];
  const [split, kept] = partsIn(small).length > 1 ? [small, large] : [large, small];
  const parts = partsIn(split);
  if (
    parts.length < 2 ||
    parts.length > MOST_PARTS ||
    large.numerator <= TIMES_TABLE ||
    partsIn(kept)[0]?.isOne() !== false
  )
    return [];
  return [
    fact(SIMPLIFY.partialProducts, times(a, b), sum(parts.map((part) => times(kept, part))), split),
    fact(SIMPLIFY.addPartials, sum(parts.map((part) => write(kept.multiply(part)))), write(a.multiply(b))),
  ];
}

function multiplyingSizes(a: Rational, b: Rational): Step[] {
  const places = placesOf(a) + placesOf(b);
  if (places === 0) return partialProducts(a, b);
  const [first, second] = [a.multiply(TEN.power(placesOf(a))), b.multiply(TEN.power(placesOf(b)))];
  return [
    opening(
      fact(SIMPLIFY.withoutPoints, times(first, second), write(first.multiply(second))),
      partialProducts(first, second),
    ),
    fact(SIMPLIFY.pointBack, times(a, b), write(a.multiply(b)), places),
  ];
}

function withSigns(a: Rational, b: Rational, join: typeof times, result: Rational, sizes: Step[]): Step[] {
  if (!a.isNegative() && !b.isNegative()) return sizes;
  return [
    opening(fact(SIMPLIFY.withoutSigns, join(a.abs(), b.abs()), write(result.abs())), sizes),
    fact(SIMPLIFY.signOfProduct, join(a, b), write(result), result.isNegative()),
  ];
}

/** The smaller steps of 23.4 × 1.7 or (-3)(4). Both numbers are whole or decimals. */
function multiplying(a: Rational, b: Rational): Step[] {
  return a.isZero() || b.isZero() || a.isOne() || b.isOne()
    ? []
    : withSigns(a, b, times, a.multiply(b), multiplyingSizes(a.abs(), b.abs()));
}

/** The smaller steps of a division that comes out. */
export function dividing(a: Rational, b: Rational): Step[] {
  if (a.isZero() || b.abs().isOne()) return [];
  const [top, bottom] = [a.abs(), b.abs()];
  const back = fact(
    SIMPLIFY.timesBack,
    times(bottom, top.divide(bottom)),
    write(top),
    write(bottom),
    write(top),
  );
  return withSigns(a, b, (first, second) => divide(write(first), write(second)), a.divide(b), [back]);
}

/** Two numbers get their smaller steps, and more get a line for each. */
export function inPairs(values: readonly Rational[], rule: 'add' | 'multiply'): Step[] {
  const [first, ...others] = values;
  if (!first || others.length > MOST_PARTS) return [];
  let soFar = first;
  return others.flatMap((value) => {
    const before = soFar;
    soFar = rule === 'add' ? before.add(value) : before.multiply(value);
    const inner = (rule === 'add' ? adding : multiplying)(before, value);
    if (others.length === 1) return inner;
    const written = rule === 'add' ? sum([write(before), write(value)]) : times(before, value);
    return opening(
      fact(SIMPLIFY[rule === 'add' && value.isNegative() ? 'subtract' : rule], written, write(soFar)),
      inner,
    );
  });
}

/** 3^4 is 3 × 3 = 9, 9 × 3 = 27 and 27 × 3 = 81. */
export function raising(base: Rational, exponent: number, decimals: boolean): Step[] {
  if (exponent > MOST_PARTS) return [];
  const tree = (times: number): Expression => numberTree(base.power(times), decimals);
  return Array.from({ length: exponent - 1 }, (_, done) =>
    fact(
      SIMPLIFY.oneMoreFactor,
      product([tree(done + 1), tree(1)], true),
      tree(done + 2),
      tree(1),
      done === 0,
    ),
  );
}
