import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, fraction, negate, print, product } from '@algebra-photo-solver/notation';
import { divide, gcd } from '../../core/division';
import { Decline } from '../../core/decline';
import { numberTree } from '../../core/numbers';
import { Polynomial } from '../../core/polynomial';
import { hasVariable, keyOf, termsOf } from '../../core/shape';
import type { Line } from '../line';
import { type Move, move, type Rewrite, rewrite } from '../moves';
import { isOrdering, rationalOf, realSign } from '../values';
import { scalingMove, subtractTerms, swapSides } from './balance';
import { clearNumberFractions } from './denominators';
import { tidySides } from './tidy';

function nameFor(block: Expression): string {
  if (block.kind === 'call' && block.name === 'abs') return 'the absolute value';
  if (block.kind === 'call' || block.kind === 'log') return 'the logarithm';
  return block.kind === 'root' ? 'the radical' : print(block);
}

/** One polynomial over another in lowest terms, with whole coefficients and as few minus signs as may be. */
function quotientOf(line: Line, top: Polynomial, bottom: Polynomial): Expression {
  const common = gcd(top, bottom);
  const [above, below] = [divide(top, common).quotient, divide(bottom, common).quotient];
  if (above.isZero()) return line.write(above);
  const isNegative = (part: Polynomial): boolean => part.terms.every((term) => term.coefficient.isNegative());
  const size = above.content().gcd(below.content()).reciprocal();
  const constantSign = realSign(line.write(below));
  const flips =
    constantSign === null || below.terms.length === 1
      ? isNegative(below) || (isNegative(above) && below.terms.some((term) => term.coefficient.isNegative()))
      : constantSign < 0;
  const [numerator, denominator] = [above, below].map((part) => part.scale(flips ? size.negate() : size)) as [
    Polynomial,
    Polynomial,
  ];
  if (denominator.equals(Polynomial.ONE)) return line.write(numerator);
  return isNegative(numerator)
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
function divideByCoefficient(
  line: Line,
  block: Expression,
  home: number,
  sides: readonly Polynomial[],
): Move[] {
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
  const purpose = hasVariable(written) ? `, which must not be 0` : alone;
  const division = scalingMove(line.withSides(...divided), sign === -1, action, purpose);
  if (coefficient.terms.length === 1) return [division];
  const factored = line.sides.map((side, at) => (at === home ? product([block, written]) : side));
  return [
    move(line.withSides(...factored), `Factor out ${print(block)}`, ' so that it appears only once'),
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

/** One step towards a line's only block standing alone: 2|x - 1| + 3 = 9 becomes 2|x - 1| = 6. */
export function isolateBlock(line: Line): Rewrite | null {
  const [block, another] = line.blocks;
  const home = line.sides.length > 2 ? 1 : 0;
  const [own = line.left, others] = [line.sides[home], line.sides.filter((_, at) => at !== home)];
  if (
    !block ||
    another ||
    !canStandAlone(line, block) ||
    (keyOf(own) === keyOf(block) && !others.some(line.has))
  )
    return null;
  const sides = line.sides.flatMap((side) => line.polynomialOf(side, block) ?? []);
  if (sides.length < line.sides.length || sides.some((side) => side.degree(line.nameOf(block)) > 1))
    return null;
  const tidied = clearNumberFractions(line) ?? tidySides(line, block);
  if (tidied) return tidied;

  const name = nameFor(block);
  if (!line.has(own) && home === 0) return rewrite(swapSides(line, ` to put ${name} on the left`));
  const strays = others.flatMap(termsOf).filter(line.has);
  if (home === 1 && strays.length > 0) return null;
  const extras = termsOf(own).filter((term) => !line.has(term));
  const isScaled =
    own.kind === 'sum' && own.terms.some((term) => line.has(term) && keyOf(term) !== keyOf(block));
  const subject = block.kind === 'variable' ? `the ${name} term` : name;
  const moved =
    strays.length > 0
      ? subtractTerms(
          line,
          strays,
          ` to collect ${subject}${block.kind === 'variable' ? 's' : ''} on one side`,
          block,
        )
      : extras.length > 0 && subtractTerms(line, extras, ` to get ${isScaled ? subject : name} alone`, block);
  return moved ? rewrite(moved) : rewrite(...divideByCoefficient(line, block, home, sides));
}
