/** Arithmetic on intervals of doubles. Each result is widened past any rounding, so it holds the true values. */

export type Span = readonly [low: number, high: number];

export const ANY: Span = [-Infinity, Infinity];
/** About forty units in the last place: far more than `Math.exp` or `**` is ever out by. */
const SLACK = 1e-14;
const TINY = 1e-300;

/** Near 0, doubles have too few digits for a relative slack. */
function raisedEnd(end: number): number {
  if (end === 0 || Math.abs(end) > TINY) return end + Math.abs(end) * SLACK;
  return end < 0 ? 0 : 2 * TINY;
}

export function spanOf(...values: readonly number[]): Span {
  const [low, high] = [Math.min(...values, Number.MAX_VALUE), Math.max(...values, -Number.MAX_VALUE)];
  return Number.isNaN(low) ? ANY : [-raisedEnd(-low), raisedEnd(high)];
}

/** A positive result that is too small for a double is still not 0. */
function positive(result: number): number {
  return result || Number.MIN_VALUE;
}

/** 0 where it may hold 0. */
export function signOfSpan([low, high]: Span): number {
  return low > 0 ? 1 : high < 0 ? -1 : 0;
}

export function plus(a: Span, b: Span): Span {
  return spanOf(a[0] + b[0], a[1] + b[1]);
}

/** An infinite end is only approached, so 0 times it is 0. */
function productOf(first: number, second: number): number {
  return first === 0 || second === 0
    ? 0
    : first * second || Math.sign(first) * Math.sign(second) * Number.MIN_VALUE;
}

export function times([a, b]: Span, [c, d]: Span): Span {
  return spanOf(productOf(a, c), productOf(a, d), productOf(b, c), productOf(b, d));
}

export function negated([low, high]: Span): Span {
  return [-high, -low];
}

export function sizeOf([low, high]: Span): Span {
  return [Math.max(low, -high, 0), Math.max(-low, high)];
}

export function exponential([low, high]: Span): Span {
  return spanOf(Math.exp(low), positive(Math.exp(high)));
}

/** Of its positive part, if it has one. */
export function logarithm([low, high]: Span): Span[] {
  return high <= 0 ? [] : [spanOf(Math.log(Math.max(low, 0)), Math.log(high))];
}

/** An exponent as a fraction in lowest terms, which decides what it makes of a negative number. */
export interface Exponent {
  readonly value: number;
  /** What the power of a negative number is multiplied by; 0 where there is none. */
  readonly ofNegative: -1 | 0 | 1;
}

/** A span for the negative part and one for the rest, so that 1/x near 0 is not taken to be any number. */
export function raised([low, high]: Span, { value, ofNegative }: Exponent): Span[] {
  // The exponent may itself be rounded, which matters more the further the base is from 1.
  const slack = Number.isInteger(value) ? [1] : [1 - 100 * SLACK, 1 + 100 * SLACK];
  const of = (from: number, to: number): Span =>
    spanOf(
      ...[from, to].flatMap((end) =>
        slack.map((factor) => (end === 0 ? 0 ** value : positive(Math.abs(end) ** value * factor))),
      ),
    );
  const below = low < 0 && ofNegative !== 0 ? [of(low, Math.min(high, 0))] : [];
  return [
    ...(ofNegative < 0 ? below.map(negated) : below),
    ...(high > 0 || (high === 0 && value >= 0) ? [of(Math.max(low, 0), high)] : []),
  ];
}

export function hull(spans: readonly Span[]): Span {
  return spans.length > 0 ? spanOf(...spans.flat()) : ANY;
}

/** Neither a sine nor a cosine changes faster than its angle. */
export function wave(of: (angle: number) => number, [low, high]: Span): Span {
  const reach = (high - low) / 2 + SLACK * (1 + Math.abs(low));
  const middle = of((low + high) / 2);
  return reach < 2 ? [Math.max(-1, middle - reach), Math.min(1, middle + reach)] : [-1, 1];
}
