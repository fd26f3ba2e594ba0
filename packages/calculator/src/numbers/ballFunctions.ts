import { ballToNumber, ceilingLog2, rescale, type Ball } from './ball';
import {
  FIXED_POINT_ERROR,
  fixedAtan,
  fixedExp,
  fixedLn,
  fixedLn10,
  fixedLn2,
  fixedPi,
  fixedSinCos,
} from './fixedPoint';
import { abs, bitLength, shift } from './integers';

/** The function's own error, and as much again for reducing its argument. */
const ERROR = 2n * FIXED_POINT_ERROR;

export function piBall(bits: number): Ball {
  return { middle: fixedPi(bits), radius: FIXED_POINT_ERROR, exponent: -bits };
}

export function ln10Ball(bits: number): Ball {
  return { middle: fixedLn10(bits), radius: FIXED_POINT_ERROR, exponent: -bits };
}

function timesLn2(times: number, bits: number): bigint {
  return times === 0 ? 0n : (BigInt(times) * fixedLn2(bits + 32)) >> 32n;
}

/** For a ball narrower than 1/2 and smaller in size than 2^20. */
export function expOfBall(ball: Ball, bits: number): Ball {
  const { middle, radius } = rescale(ball, -bits);
  const doublings = Math.round(ballToNumber(ball) / Math.LN2);
  // What is left is within ±0.6 of zero, radius included, where the slope is below 2.
  return {
    middle: fixedExp(middle - timesLn2(doublings, bits), bits),
    radius: 2n * radius + ERROR,
    exponent: doublings - bits,
  };
}

/** For a ball wholly above zero. */
export function lnOfBall(ball: Ball, bits: number): Ball {
  const length = bitLength(ball.middle);
  const betweenOneAndTwo = shift(ball.middle, bits + 1 - length);
  return {
    middle: fixedLn(betweenOneAndTwo, bits) + timesLn2(length - 1 + ball.exponent, bits),
    radius: shift(ball.radius, bits) / (ball.middle - ball.radius) + ERROR,
    exponent: -bits,
  };
}

export interface SineAndCosine {
  readonly sin: Ball;
  readonly cos: Ball;
}

/** Of an angle in radians, which is reduced with as many extra bits of π as it has before the point. */
export function sinCosOfBall(ball: Ball, bits: number): SineAndCosine {
  const { middle, radius } = rescale(ball, -bits);
  const extra = Math.max(0, ceilingLog2(ball)) + 8;
  const quarterTurn = fixedPi(bits + extra - 1);
  const angle = shift(middle, extra);
  const quarters = (2n * angle + (angle < 0n ? -quarterTurn : quarterTurn)) / (2n * quarterTurn);
  let { sin, cos } = fixedSinCos(shift(angle - quarters * quarterTurn, -extra), bits);
  for (let turns = Number(quarters & 3n); turns > 0; turns -= 1) [sin, cos] = [cos, -sin];
  return {
    sin: { middle: sin, radius: radius + ERROR, exponent: -bits },
    cos: { middle: cos, radius: radius + ERROR, exponent: -bits },
  };
}

/** In radians. The slope is at most 1, and beyond ±1 the angle is a quarter turn less that of the reciprocal. */
export function atanOfBall(ball: Ball, bits: number): Ball {
  const { middle, radius } = rescale(ball, -bits);
  const one = shift(1n, bits);
  if (abs(middle) <= one) return { middle: fixedAtan(middle, bits), radius: radius + ERROR, exponent: -bits };
  const size = fixedPi(bits - 1) - fixedAtan((one * one) / abs(middle), bits);
  const nearest = abs(middle) - radius;
  const spread = nearest > one ? (radius * one) / nearest : radius;
  return { middle: middle < 0n ? -size : size, radius: spread + 2n * ERROR, exponent: -bits };
}
