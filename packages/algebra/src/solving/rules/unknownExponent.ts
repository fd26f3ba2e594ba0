import {
  constant,
  type Expression,
  fraction,
  negate,
  number,
  print,
  product,
} from '@algebra-photo-solver/notation';
import { Decline } from '../../core/decline';
import { hasVariable, keyOf, termsOf } from '../../core/shape';
import { type Line, replaceParts } from '../line';
import { type Move, move, NO_SOLUTION, type Rewrite, rewrite } from '../moves';
import { joinTerms, multiplied } from '../terms';
import { compare, isZero, realSign, type Sign } from '../values';
import { subtractTerms } from './balance';
import { writeLog } from './logarithm';
import { type Factor, factorsIn } from './powerFactors';
import { sameBaseMoves } from './sameBase';

/** 2^x = 3^(x + 1) becomes x ln 2 = (x + 1) ln 3. Powers of 10 take the common logarithm. */
function logarithmMoves(line: Line, sides: readonly (readonly Factor[])[]): Move[] {
  const powers = sides.flat().filter((factor) => factor.exponent);
  const isCommon = powers.every(({ base }) => keyOf(base) === keyOf(number(10)));
  const [ownBase, kind] = isCommon ? [number(10), 'common'] : [constant('e'), 'natural'];
  const logOf = (argument: Expression): Expression => writeLog(ownBase, argument);
  const isOwn = ({ base }: Factor): boolean => keyOf(base) === keyOf(ownBase);
  const sizeOf = (factor: Factor): Expression => {
    if (!factor.exponent) return logOf(factor.base);
    return isOwn(factor) ? factor.exponent : multiplied(factor.exponent, logOf(factor.base));
  };
  const expanded = line.withSides(
    ...sides.map((side) =>
      joinTerms(side.map((factor) => (factor.isBelow ? negate(sizeOf(factor)) : sizeOf(factor)))),
    ),
  );
  const taken = move(
    line.withSides(...line.sides.map(logOf)),
    `Take the ${kind} logarithm of both sides`,
    ' to reach the exponent',
  );
  const lowering = `${powers.length > 1 ? 'each' : 'the'} exponent down in front, by the power property of logarithms`;
  if (sides.some((side) => side.length > 1)) {
    return [taken, move(expanded, `Split the logarithm of a product into a sum, and bring ${lowering}`)];
  }
  if (powers.every(isOwn)) {
    return [
      taken,
      move(expanded, `The ${kind} logarithm undoes a power of ${print(ownBase)}, leaving the exponent`),
    ];
  }
  const moves = [taken, move(expanded, `Bring ${lowering}`)];
  const [only] = powers;
  if (!line.isolated || !only?.exponent) return moves;
  const divided = line.withSides(only.exponent, fraction(logOf(line.right), logOf(only.base)));
  return [...moves, move(divided, `Divide both sides by ${print(logOf(only.base))}`)];
}

/** 1^x becomes 1, and a base that is not positive is refused. */
function oddBase(line: Line, factors: readonly Factor[]): Rewrite | null {
  const bases = factors
    .filter(({ base, exponent }) => exponent && !hasVariable(base))
    .map(({ base }) => base);
  if (bases.some((base) => realSign(base) !== 1))
    throw new Decline('unsupported', 'The base of an exponential must be positive.');
  const one = bases.find((base) => compare(base, number(1)) === 0);
  if (!one) return null;
  const dropped = replaceParts(line.relation, (node) =>
    node.kind === 'power' && node.base === one ? one : null,
  );
  return rewrite(move(dropped, 'Every power of 1 is 1'));
}

/** Exponentials are positive, so the constants decide. Null where a letter does. */
function signOf(side: readonly Factor[]): Sign | null {
  return realSign(
    product(
      side.filter(({ exponent }) => !exponent).map(({ base }) => base),
      true,
    ),
  );
}

/** Gets the unknown out of the exponents, where each side is a product of powers and numbers. */
export function equatePowers(line: Line): Rewrite | null {
  // One power with a coefficient is better got alone first.
  if (line.blocks.length < 2 && !line.isolated) return null;
  const [left, right] = line.sides.map((side) => factorsIn(line, side));
  if (!left || !right) return null;
  const settled = oddBase(line, [...left, ...right]);
  if (settled) return settled;
  const [first, second] = [signOf(left), signOf(right)];
  if (first === 0) return null;
  if (first !== null && second !== null && first !== second) {
    const reason = `A power of a positive number is always positive, so ${print(line.left)} cannot equal ${print(line.right)}`;
    return rewrite(move(NO_SOLUTION, reason));
  }
  if (first === -1) {
    const positive = line.sides.map((side) => multiplied(number(-1), side, line.context.decimals));
    return rewrite(move(line.withSides(...positive), 'Multiply both sides by -1'));
  }
  return rewrite(...(sameBaseMoves(line, [left, right]) ?? logarithmMoves(line, [left, right])));
}

/** 2^x - 4^(x - 1) = 0 becomes 2^x = 4^(x - 1). */
export function separatePowers(line: Line): Rewrite | null {
  const [first, second, third] = isZero(line.right) ? termsOf(line.left) : [];
  if (!first || !second || third || ![first, second].every((term) => line.has(term) && factorsIn(line, term)))
    return null;
  const moved = subtractTerms(
    line,
    [first.kind === 'negate' ? first : second],
    ' to get one power on each side',
  );
  return moved && rewrite(moved);
}
