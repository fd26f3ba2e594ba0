import { Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  fraction,
  negate,
  print,
  product,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { Decline } from '../../core/decline';
import { divide, gcd } from '../../core/division';
import { numberTree, numberValue } from '../../core/numbers';
import { Polynomial } from '../../core/polynomial';
import { hasVariable, keyOf, termsOf, unsigned } from '../../core/shape';
import { splitTerm } from '../../core/term';
import { type Mention, remark, type Step, step } from '../../steps/step';
import type { RelationLine } from '../line';
import { letterInWords, purpose, type Rewrite, rewrite } from '../rewrite';
import { BALANCE } from '../sentences/balance';
import { isOrdering, rationalOf, realSign } from '../values';
import { scaling, subtractTerms, swapToLeft } from './balance';
import { clearNumberFractions } from './denominators';
import { tidySides } from './tidy';

/** The side that the block is to stand alone on: the left, or the middle of a chain. */
function homeOf(line: RelationLine): number {
  return line.sides.length > 2 ? 1 : 0;
}

function nameFor(block: Expression): Mention {
  if (block.kind === 'call' && block.name === 'abs') return remark(BALANCE.theBars);
  if (block.kind === 'call' || block.kind === 'log') return remark(BALANCE.theLogarithm);
  if (block.kind === 'root') return remark(BALANCE.theRadical);
  return block.kind === 'variable' ? letterInWords(block.name) : block;
}

function isAllNegative({ terms }: Polynomial): boolean {
  return terms.every(({ coefficient }) => coefficient.isNegative());
}

/** Whether a quotient reads better with the signs changed above and below. */
function readsBetterFlipped(line: RelationLine, above: Polynomial, below: Polynomial): boolean {
  const sign = realSign(line.write(below));
  if (sign !== null) return sign < 0;
  return isAllNegative(below) || (isAllNegative(above) && !isAllNegative(below.neg()));
}

/** One polynomial over another in lowest terms, with whole coefficients and as few minus signs as may be. */
function quotientOf(line: RelationLine, top: Polynomial, bottom: Polynomial): Expression {
  if (top.isZero()) return line.write(top);
  const common = gcd(top, bottom);
  const [above, below] = [divide(top, common).quotient, divide(bottom, common).quotient];
  const size = above.content().gcd(below.content()).reciprocal();
  const scale = readsBetterFlipped(line, above, below) ? size.negate() : size;
  const [numerator, denominator] = [above.scale(scale), below.scale(scale)];
  if (denominator.equals(Polynomial.ONE)) return line.write(numerator);
  return isAllNegative(numerator)
    ? negate(fraction(line.write(numerator.neg()), line.write(denominator)))
    : fraction(line.write(numerator), line.write(denominator));
}

/** Undoes a coefficient: by dividing, or for -1 and a fraction by multiplying. */
function undoing(line: RelationLine, written: Expression, sides: readonly Expression[], why: Mention): Step {
  if (hasVariable(written)) return scaling(line, BALANCE.divideByLetters, written, sides);
  const value = numberValue(written);
  const multiplies = value && (value.equals(Rational.MINUS_ONE) || unsigned(written).kind === 'fraction');
  if (!multiplies) return scaling(line, BALANCE.divide, written, sides, why);
  const reciprocal = value.reciprocal();
  return scaling(
    line,
    reciprocal.isInteger() ? BALANCE.multiply : BALANCE.reciprocal,
    numberTree(reciprocal),
    sides,
    why,
    written,
  );
}

/** 3x = 12 becomes x = 4, and ax + bx = c becomes x(a + b) = c and then x = c/(a + b). */
function divideByCoefficient(line: RelationLine, block: Expression, sides: readonly Polynomial[]): Step[] {
  const home = homeOf(line);
  const coefficient = sides[home]?.coefficientsIn(line.nameOf(block))[1] ?? Polynomial.ONE;
  const value = coefficient.constantValue();
  const written = line.write(coefficient);
  const divided = sides.map((side, at) => {
    if (at === home) return block;
    const quotient = value && side.scale(value.reciprocal());
    const isPlain = quotient && (side.degree() === 0 || line.context.decimals);
    return isPlain ? line.write(quotient) : quotientOf(line, side, coefficient);
  });
  const sign = realSign(written);
  if (sign === 0 || (sign === null && isOrdering(line.sign))) {
    throw new Decline('unsupported', `The answer depends on the sign of ${print(written)}.`);
  }
  const division = undoing(line, written, divided, purpose(BALANCE.toGetAlone, nameFor(block)));
  if (coefficient.terms.length === 1) return [division];
  const factored = line.sides.map((side, at) => (at === home ? product([block, written]) : side));
  const isFlipped = readsBetterFlipped(line, sides[1 - home] ?? Polynomial.ONE, coefficient);
  return [
    step(BALANCE.factorOut, line.withSides(...factored), nameFor(block)),
    isFlipped ? { ...division, after: remark(BALANCE.changeSigns) } : division,
  ];
}

/** A fraction is cleared instead, and a higher power is factored so that its complex roots are found too. */
function canStandAlone(line: RelationLine, block: Expression): boolean {
  const exponent = block.kind === 'power' ? rationalOf(block.exponent)?.toNumber() : undefined;
  return (
    block.kind !== 'fraction' && block.kind !== 'divide' && !(line.context.complex && (exponent ?? 0) > 2)
  );
}

/** Brings the block's terms to its side, or else takes the other terms away from there. */
function moveTerms(
  line: RelationLine,
  block: Expression,
  own: Expression,
  others: readonly Expression[],
): Step | null {
  const name = nameFor(block);
  const termsOfIt = (count: number): Mention => remark(BALANCE.theTerms, name, count, name === line.unknown);
  const strays = others.flatMap(termsOf).filter(line.has);
  if (strays.length > 0) return subtractTerms(line, strays, purpose(BALANCE.toCollect, termsOfIt(2)), block);
  const extras = termsOf(own).filter((term) => !line.has(term));
  const isScaled = termsOf(own).some((term) => line.has(term) && keyOf(term) !== keyOf(block));
  const why = purpose(BALANCE.toGetAlone, isScaled ? termsOfIt(1) : name);
  return extras.length > 0 ? subtractTerms(line, extras, why, block) : null;
}

/** One step towards a line's only block standing alone: 2|x - 1| + 3 = 9 becomes 2|x - 1| = 6. */
export function isolateBlock(line: RelationLine): Rewrite | null {
  const [block, another] = line.blocks;
  if (!block || another || !canStandAlone(line, block)) return null;
  const own = line.sides[homeOf(line)] ?? line.left;
  const others = line.sides.filter((_, at) => at !== homeOf(line));
  if (keyOf(own) === keyOf(block) && !others.some(line.has)) return null;
  const sides = line.sides.flatMap((side) => line.polynomialOf(side, block) ?? []);
  const isLinear =
    sides.length === line.sides.length && sides.every((side) => side.degree(line.nameOf(block)) <= 1);
  if (!isLinear) return null;
  // Dividing by (1/2)b at one go is hard to follow, so the 2 is cleared first.
  const hasLetterCoefficient = line.sides
    .flatMap(termsOf)
    .some(
      (term) => line.has(term) && variablesOf(term).length > 1 && !splitTerm(term).coefficient.isInteger(),
    );
  const tidied = clearNumberFractions(line, hasLetterCoefficient) ?? tidySides(line, block);
  if (tidied) return tidied;
  const moved = line.has(own) ? moveTerms(line, block, own, others) : swapToLeft(line, nameFor(block));
  return moved ? rewrite(moved) : rewrite(...divideByCoefficient(line, block, sides));
}
