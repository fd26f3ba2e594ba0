import { constant, type Expression, fraction, negate, number, product } from '@algebra-photo-solver/notation';
import { Decline } from '../../core/decline';
import { logTo } from '../../core/logarithm';
import { hasVariable, keyOf, termsOf } from '../../core/shape';
import { SIMPLIFY } from '../../simplifying/rulebook';
import { type Step, step } from '../../steps/step';
import { type RelationLine, replaceParts } from '../line';
import { NO_SOLUTION, purpose, type Rewrite, rewrite } from '../rewrite';
import { BALANCE } from '../sentences/balance';
import { SOLVE } from '../sentences/equations';
import { joinTerms, multiplied } from '../terms';
import { compare, isZero, realSign, type Sign } from '../values';
import { scaling, subtractTerms } from './balance';
import { type Factor, factorsIn } from './powerFactors';
import { sameBaseSteps } from './sameBase';

/** 2^x = 3^(x + 1) becomes x ln 2 = (x + 1) ln 3. Powers of 10 take the common logarithm. */
function logarithmSteps(line: RelationLine, sides: readonly (readonly Factor[])[]): Step[] {
  const powers = sides.flat().filter((factor) => factor.exponent);
  const isCommon = powers.every(({ base }) => keyOf(base) === keyOf(number(10)));
  const ownBase = isCommon ? number(10) : constant('e');
  const logOf = (argument: Expression): Expression => logTo(ownBase, argument);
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
  const taken = step(SOLVE.takeLogs, line.withSides(...line.sides.map(logOf)), isCommon);
  if (sides.some((side) => side.length > 1)) return [taken, step(SOLVE.splitLogs, expanded, powers.length)];
  if (powers.every(isOwn)) return [taken, step(SOLVE.logUndoes, expanded, isCommon, ownBase)];
  const steps = [taken, step(SOLVE.lowerExponents, expanded, powers.length)];
  const [only] = powers;
  if (!line.isolated || !only?.exponent) return steps;
  const divided = line.withSides(only.exponent, fraction(logOf(line.right), logOf(only.base)));
  return [...steps, step(BALANCE.divide, divided, false, logOf(only.base))];
}

/** 1^x becomes 1, and a base that is not positive is refused. */
function oddBase(line: RelationLine, factors: readonly Factor[]): Rewrite | null {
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
  return rewrite(step(SIMPLIFY.powerOfOne, dropped));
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
export function equatePowers(line: RelationLine): Rewrite | null {
  // One power with a coefficient is better got alone first.
  if (line.blocks.length < 2 && !line.isolated) return null;
  const [left, right] = line.sides.map((side) => factorsIn(line, side));
  if (!left || !right) return null;
  const settled = oddBase(line, [...left, ...right]);
  if (settled) return settled;
  const [first, second] = [signOf(left), signOf(right)];
  if (first === 0) return null;
  if (first !== null && second !== null && first !== second) {
    return rewrite(step(SOLVE.positivePower, NO_SOLUTION, line.left, line.right));
  }
  if (first === -1) {
    const positive = line.sides.map((side) => multiplied(number(-1), side, line.context.decimals));
    return rewrite(scaling(line, BALANCE.multiply, number(-1), positive));
  }
  return rewrite(...(sameBaseSteps(line, [left, right]) ?? logarithmSteps(line, [left, right])));
}

/** 2^x - 4^(x - 1) = 0 becomes 2^x = 4^(x - 1). */
export function separatePowers(line: RelationLine): Rewrite | null {
  const [first, second, third] = isZero(line.right) ? termsOf(line.left) : [];
  if (!first || !second || third || ![first, second].every((term) => line.has(term) && factorsIn(line, term)))
    return null;
  const moved = subtractTerms(
    line,
    [first.kind === 'negate' ? first : second],
    purpose(BALANCE.toSeparatePowers),
  );
  return moved && rewrite(moved);
}
