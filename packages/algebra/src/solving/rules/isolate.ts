import { lcm, Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  fraction,
  negate,
  print,
  product,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { divide, gcd } from '../../core/division';
import { Decline } from '../../core/decline';
import { numberTree, numberValue } from '../../core/numbers';
import { Polynomial } from '../../core/polynomial';
import { hasVariable, keyOf, termsOf } from '../../core/shape';
import type { Line } from '../line';
import { letterInWords, move, type Move, type Rewrite, rewrite } from '../moves';
import { splitTerm } from '../terms';
import { isOrdering, rationalOf, realSign } from '../values';
import { scalingMove, subtractTerms, swapSides } from './balance';
import { clearNumberFractions } from './denominators';
import { tidySides } from './tidy';

/** The side that the block is to stand alone on: the left, or the middle of a chain. */
function homeOf(line: Line): number {
  return line.sides.length > 2 ? 1 : 0;
}

function nameFor(block: Expression): string {
  if (block.kind === 'call' && block.name === 'abs') return 'the absolute value';
  if (block.kind === 'call' || block.kind === 'log') return 'the logarithm';
  return block.kind === 'root' ? 'the radical' : letterInWords(print(block));
}

function isAllNegative({ terms }: Polynomial): boolean {
  return terms.every(({ coefficient }) => coefficient.isNegative());
}

/** Whether a quotient reads better with the signs changed above and below. */
function readsBetterFlipped(line: Line, above: Polynomial, below: Polynomial): boolean {
  const sign = realSign(line.write(below));
  if (sign !== null) return sign < 0;
  return isAllNegative(below) || (isAllNegative(above) && !isAllNegative(below.neg()));
}

/** One polynomial over another in lowest terms, with whole coefficients and as few minus signs as may be. */
function quotientOf(line: Line, top: Polynomial, bottom: Polynomial): Expression {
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

function scalingAction(line: Line, coefficient: Rational): string {
  const written = numberTree(coefficient, line.context.decimals);
  if (coefficient.equals(Rational.MINUS_ONE)) return `Multiply ${line.bothSides} by -1`;
  if (!print(written).includes('/')) return `Divide ${line.bothSides} by ${print(written)}`;
  const reciprocal = coefficient.reciprocal();
  const why = reciprocal.isInteger() ? '' : `, the reciprocal of ${print(written)}`;
  return `Multiply ${line.bothSides} by ${reciprocal.toString()}${why}`;
}

/** 3x = 12 becomes x = 4, and ax + bx = c becomes x(a + b) = c and then x = c/(a + b). */
function divideByCoefficient(line: Line, block: Expression, sides: readonly Polynomial[]): Move[] {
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
  const action = value ? scalingAction(line, value) : `Divide ${line.bothSides} by ${print(written)}`;
  const alone = `${action.includes('reciprocal') ? ',' : ''} to get ${nameFor(block)} alone`;
  const isFlipped =
    coefficient.terms.length > 1 && readsBetterFlipped(line, sides[1 - home] ?? Polynomial.ONE, coefficient);
  const flipping = isFlipped ? '. Changing every sign above and below the bar keeps the value' : '';
  const purpose = (hasVariable(written) ? ', which must not be 0' : alone) + flipping;
  const division = scalingMove(line.withSides(...divided), sign === -1, action, purpose);
  if (coefficient.terms.length === 1) return [division];
  const factored = line.sides.map((side, at) => (at === home ? product([block, written]) : side));
  return [
    move(line.withSides(...factored), `Factor out ${nameFor(block)}`, ' so that it appears only once'),
    division,
  ];
}

/** A fraction is cleared instead, and a higher power is factored so that its complex roots are found too. */
function canStandAlone(line: Line, block: Expression): boolean {
  const exponent = block.kind === 'power' ? rationalOf(block.exponent)?.toNumber() : undefined;
  return (
    block.kind !== 'fraction' && block.kind !== 'divide' && !(line.context.complex && (exponent ?? 0) > 2)
  );
}

/** The working for 5/6 - 2/3, which few students do in their heads. Empty unless the denominators differ. */
function overCommonDenominator(sides: readonly Expression[], taken: readonly Expression[]): string {
  const [side, term, ...more] = [...sides, ...taken].map(numberValue);
  if (!side || !term || more.length > 0 || sides.length > 1 || side.isZero()) return '';
  if (side.denominator === term.denominator) return '';
  const common = lcm(side.denominator, term.denominator);
  const over = (value: Rational): string => `${(value.numerator * common) / value.denominator}/${common}`;
  const sign = term.isNegative() ? '+' : '-';
  return `. Over a common denominator, ${over(side)} ${sign} ${over(term.abs())} = ${side.subtract(term).toString()}`;
}

/** Brings the block's terms to its side, or else takes the other terms away from there. */
function moveTerms(
  line: Line,
  block: Expression,
  own: Expression,
  others: readonly Expression[],
): Move | null {
  const name = nameFor(block);
  const termsOfIt = (noun: string): string =>
    name === line.unknown ? `the ${name} ${noun}` : `the ${noun} with ${name}`;
  const strays = others.flatMap(termsOf).filter(line.has);
  if (strays.length > 0)
    return subtractTerms(line, strays, ` to collect ${termsOfIt('terms')} on one side`, block);
  const extras = termsOf(own).filter((term) => !line.has(term));
  const isScaled = termsOf(own).some((term) => line.has(term) && keyOf(term) !== keyOf(block));
  const goal = isScaled ? termsOfIt('term') : name;
  const purpose = ` to get ${goal} alone${line.context.decimals ? '' : overCommonDenominator(others, extras)}`;
  return extras.length > 0 ? subtractTerms(line, extras, purpose, block) : null;
}

/** One step towards a line's only block standing alone: 2|x - 1| + 3 = 9 becomes 2|x - 1| = 6. */
export function isolateBlock(line: Line): Rewrite | null {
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
  const moved = line.has(own)
    ? moveTerms(line, block, own, others)
    : swapSides(line, ` to put ${nameFor(block)} on the left`);
  return moved ? rewrite(moved) : rewrite(...divideByCoefficient(line, block, sides));
}
