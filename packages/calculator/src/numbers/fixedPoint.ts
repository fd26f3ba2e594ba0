/**
 * The elementary functions on fixed-point numbers: a BigInt `x` with `bits` stands for x / 2^bits.
 * Each works with guard bits and is within FIXED_POINT_ERROR units of the true value.
 */
import { bitLength, floorRoot, shift } from './integers';

export const FIXED_POINT_ERROR = 4n;
const GUARD_BITS = 24;

/** The k-th term of a power series is the one before it times x × above(k) / below(k). */
interface Series {
  readonly above?: (k: number) => number;
  readonly below: (k: number) => number;
}

const EXP: Series = { below: (k) => k };
/** sin(t) / t, in powers of -t². */
const SINE: Series = { below: (k) => 2 * k * (2 * k + 1) };
/** atanh(t) / t in powers of t², and atan(t) / t in powers of -t². */
const ATANH: Series = { above: (k) => 2 * k - 1, below: (k) => 2 * k + 1 };

function termsNeeded({ above, below }: Series, x: bigint, bits: number): number {
  const gainPerTerm = bits - bitLength(x);
  let terms = 0;
  for (let gained = 0; gained < bits;) {
    terms += 1;
    gained += gainPerTerm + Math.log2(below(terms) / (above?.(terms) ?? 1));
  }
  return terms;
}

/**
 * For |x| ≤ 1/2. Horner's rule over blocks of terms (rectangular splitting): a block takes one long multiplication
 * and one short division, and its terms only multiply a stored power of x by a small number.
 */
function sumSeries(series: Series, x: bigint, bits: number): bigint {
  const { above, below } = series;
  const terms = termsNeeded(series, x, bits);
  const blockLength = Math.ceil(Math.sqrt(terms));
  const places = BigInt(bits);
  const powersDown = [1n << places];
  let blockPower = x;
  while (powersDown.length < blockLength) {
    powersDown.unshift(blockPower);
    blockPower = (blockPower * x) >> places;
  }
  let sum = 0n;
  for (let k = blockLength * Math.ceil((terms + 1) / blockLength); k > 0;) {
    let denominator = 1n;
    sum = (sum * blockPower) >> places;
    for (const power of powersDown) {
      denominator *= BigInt(below(k));
      sum = denominator * power + (above ? sum * BigInt(above(k)) : sum);
      k -= 1;
    }
    sum /= denominator;
  }
  return sum;
}

/** For |x| ≤ 1: the series at x / 2^n, squared n times. */
export function fixedExp(x: bigint, bits: number): bigint {
  const halvings = Math.ceil(Math.sqrt(bits) * 0.35);
  const extra = halvings + GUARD_BITS;
  const places = BigInt(bits + extra);
  let power = sumSeries(EXP, shift(x, GUARD_BITS), bits + extra);
  for (let i = 0; i < halvings; i += 1) power = (power * power) >> places;
  return shift(power, -extra);
}

/** For 1/2 ≤ x ≤ 2: a double's guess, then a short series for what the guess leaves over. */
export function fixedLn(x: bigint, bits: number): bigint {
  const working = bits + GUARD_BITS;
  const places = BigInt(working);
  const one = 1n << places;
  const estimate = Math.log(Number(shift(x, 50 - bits)) / 2 ** 50);
  const guess = shift(BigInt(Math.round(estimate * 2 ** 50)), working - 50);
  const leftOver = shift(x * fixedExp(-guess, working), -bits);
  const t = ((leftOver - one) << places) / (leftOver + one);
  const correction = (2n * t * sumSeries(ATANH, (t * t) >> places, working)) >> places;
  return shift(guess + correction, -GUARD_BITS);
}

/** For |x| ≤ 0.8: the sine series at x / 3^n, then n times sin 3t = 3 sin t - 4 sin³ t. */
export function fixedSinCos(x: bigint, bits: number): { sin: bigint; cos: bigint } {
  const triplings = Math.ceil(Math.sqrt(bits) * 0.12);
  const extra = 2 * triplings + GUARD_BITS;
  const places = BigInt(bits + extra);
  const t = shift(x, extra) / 3n ** BigInt(triplings);
  let sin = (t * sumSeries(SINE, -((t * t) >> places), bits + extra)) >> places;
  for (let i = 0; i < triplings; i += 1) sin = 3n * sin - ((((sin * sin) >> places) * sin) >> (places - 2n));
  const cos = floorRoot((1n << (2n * places)) - sin * sin, 2);
  return { sin: shift(sin, -extra), cos: shift(cos, -extra) };
}

/** For |x| ≤ 1: a double's guess, then a short series for the angle between the guess and the truth. */
export function fixedAtan(x: bigint, bits: number): bigint {
  const working = bits + GUARD_BITS;
  const places = BigInt(working);
  const estimate = Math.atan(Number(shift(x, 50 - bits)) / 2 ** 50);
  const guess = shift(BigInt(Math.round(estimate * 2 ** 50)), working - 50);
  const { sin, cos } = fixedSinCos(guess, working);
  const t = ((shift(x * cos, -bits) - sin) << places) / (cos + shift(x * sin, -bits));
  const correction = (t * sumSeries(ATANH, -((t * t) >> places), working)) >> places;
  return shift(guess + correction, -GUARD_BITS);
}

/** Keeps the most precise value computed so far and cuts it down on request. */
function constant(compute: (bits: number) => bigint): (bits: number) => bigint {
  let knownBits = 0;
  let known = 0n;
  return (bits) => {
    if (bits + GUARD_BITS > knownBits) {
      knownBits = bits + 512;
      known = compute(knownBits);
    }
    return shift(known, bits - knownBits);
  };
}

/** By the Gauss-Legendre iteration, which doubles the correct digits each round. */
export const fixedPi = constant((bits) => {
  const places = BigInt(bits);
  let mean = 1n << places;
  let geometric = floorRoot(1n << (2n * places - 1n), 2);
  let total = mean >> 2n;
  for (let round = 0; 4 * 2 ** round < bits; round += 1) {
    const next = (mean + geometric) >> 1n;
    geometric = floorRoot(mean * geometric, 2);
    total -= shift((mean - next) ** 2n, round - bits);
    mean = next;
  }
  return (mean + geometric) ** 2n / (4n * total);
});

export const fixedLn2 = constant((bits) => fixedLn(shift(2n, bits), bits));

export const fixedLn10 = constant((bits) => 3n * fixedLn2(bits) + fixedLn(shift(5n, bits - 2), bits));
