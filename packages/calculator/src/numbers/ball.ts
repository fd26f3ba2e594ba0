import { abs, bitLength, floorRoot, shift } from './integers';
import type { Rational } from './rational';

/**
 * A real number known to lie within (middle ± radius) × 2^exponent.
 * Every operation returns a ball that holds the true result, cut to `bits` significant bits.
 */
export interface Ball {
  readonly middle: bigint;
  readonly radius: bigint;
  readonly exponent: number;
}

/** The same ball, or a slightly wider one, in units of 2^exponent. */
export function rescale(ball: Ball, exponent: number): Ball {
  const places = ball.exponent - exponent;
  if (places === 0) return ball;
  const radius = shift(ball.radius, places);
  return { middle: shift(ball.middle, places), radius: places > 0 ? radius : radius + 2n, exponent };
}

/** All of the ball is smaller in size than 2 to this power. */
export function ceilingLog2(ball: Ball): number {
  return bitLength(abs(ball.middle) + ball.radius) + ball.exponent;
}

/** None of a ball without zero is smaller in size than 2 to this power. */
export function floorLog2(ball: Ball): number {
  return bitLength(abs(ball.middle) - ball.radius) - 1 + ball.exponent;
}

/** The ball is narrower than 2 to this power. */
export function widthLog2(ball: Ball): number {
  return ball.radius === 0n ? -Infinity : bitLength(ball.radius) + 1 + ball.exponent;
}

export function holdsZero(ball: Ball): boolean {
  return abs(ball.middle) <= ball.radius;
}

export function holds(ball: Ball, { numerator, denominator }: Rational): boolean {
  const up = Math.max(0, ball.exponent);
  const distance = shift(ball.middle * denominator, up) - shift(numerator, up - ball.exponent);
  return abs(distance) <= shift(ball.radius * denominator, up);
}

function trim(ball: Ball, bits: number): Ball {
  const exponent = ceilingLog2(ball) - bits;
  return exponent > ball.exponent ? rescale(ball, exponent) : ball;
}

export function ballOf({ numerator, denominator }: Rational, bits: number): Ball {
  if (denominator === 1n) return trim({ middle: numerator, radius: 0n, exponent: 0 }, bits);
  const places = bits + bitLength(denominator) - bitLength(numerator);
  return { middle: shift(numerator, places) / denominator, radius: 2n, exponent: -places };
}

export function negateBall(ball: Ball): Ball {
  return { middle: -ball.middle, radius: ball.radius, exponent: ball.exponent };
}

export function addBalls(first: Ball, second: Ball, bits: number): Ball {
  const finest = Math.min(first.exponent, second.exponent);
  const exponent = Math.max(finest, Math.max(ceilingLog2(first), ceilingLog2(second)) - bits);
  const a = rescale(first, exponent);
  const b = rescale(second, exponent);
  return { middle: a.middle + b.middle, radius: a.radius + b.radius, exponent };
}

export function multiplyBalls(a: Ball, b: Ball, bits: number): Ball {
  const radius = abs(a.middle) * b.radius + (abs(b.middle) + b.radius) * a.radius;
  return trim({ middle: a.middle * b.middle, radius, exponent: a.exponent + b.exponent }, bits);
}

/** The divisor must not hold zero. */
export function divideBalls(a: Ball, b: Ball, bits: number): Ball {
  const places = Math.max(0, bits + bitLength(b.middle) - bitLength(abs(a.middle) + a.radius));
  const middle = shift(a.middle, places) / b.middle;
  const spread = shift(a.radius, places) + (abs(middle) + 1n) * b.radius;
  const radius = spread / (abs(b.middle) - b.radius) + 2n;
  return trim({ middle, radius, exponent: a.exponent - b.exponent - places }, bits);
}

/** For a whole exponent of at least 1. */
export function raiseBall(base: Ball, exponent: number, bits: number): Ball {
  if (exponent === 1) return base;
  const half = raiseBall(base, exponent >> 1, bits);
  const square = multiplyBalls(half, half, bits);
  return exponent % 2 === 0 ? square : multiplyBalls(square, base, bits);
}

/** For a ball wholly above zero. Works on index × bits binary digits. */
export function rootOfBall(ball: Ball, index: number, bits: number): Ball {
  const exponent = Math.floor(ceilingLog2(ball) / index) - bits - 1;
  const middle = floorRoot(shift(ball.middle, ball.exponent - exponent * index), index);
  // A root's relative error is no more than its radicand's.
  const radius = ((middle + 1n) * ball.radius) / (ball.middle - ball.radius) + 3n;
  return { middle, radius, exponent };
}

/** The middle as a double. */
export function ballToNumber(ball: Ball): number {
  const { middle, exponent } = trim(ball, 60);
  const half = exponent >> 1;
  return Number(middle) * 2 ** half * 2 ** (exponent - half);
}
