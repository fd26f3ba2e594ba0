import { Rational } from '@algebra-photo-solver/calculator';
import {
  compound,
  type Expression,
  fraction,
  negate,
  number,
  plusMinus,
  power,
  print,
  product,
  type Relation,
  root,
  sum,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { numberTree } from '../../core/numbers';
import { Polynomial } from '../../core/polynomial';
import { hasVariable, keyOf, termsOf } from '../../core/shape';
import type { Line } from '../line';
import { aside, type Move, move, NO_REAL_SOLUTION, type Rewrite, rewrite } from '../moves';
import { joinTerms } from '../terms';
import { isZero, realSign, simplest } from '../values';
import { subtractTerms, swapSides } from './balance';
import { simplestRoot } from './powers';
import { tidySides } from './tidy';

const TWO = number(2);
const FOUR = Rational.of(4);

/** The coefficients a, b and c of left - right, if that is a quadratic in the unknown. */
export function quadraticOf(line: Line): readonly [Polynomial, Polynomial, Polynomial] | null {
  const [c, b, a, higher] = line.polynomial()?.coefficientsIn(line.unknown) ?? [];
  return a && b && c && !higher ? [a, b, c] : null;
}

/** 2x^2 - 3x - 1 = 0 becomes x = (3 + √17)/4 or x = (3 - √17)/4. */
export function quadraticFormula(line: Line): Rewrite | null {
  const coefficients = isZero(line.right) ? quadraticOf(line) : null;
  if (!coefficients) return null;
  const { context } = line;
  const [a, b, c] = coefficients;
  const [first, second, third] = [line.write(a), line.write(b), line.write(c)];
  const is = (value: Expression): Relation => line.withSides(variable(line.unknown), value);
  const inside = sum([power(second, TWO), negate(product([number(4), first, third]))]);
  const [square, cross] = [b.mul(b), a.mul(c).scale(FOUR).neg()];
  const rough = line.write(square.add(cross));
  const working = print(joinTerms([line.write(square), line.write(cross)]));
  const discriminant = hasVariable(rough) ? rough : simplest(rough, context);
  const [front, bottom] = [line.write(b.neg()), line.write(a.scale(Rational.TWO))];
  const over = (term: Expression): Expression => fraction(joinTerms([front, term]), bottom);
  // The formula's own letters must not be mistaken for the problem's.
  const clashes = variablesOf(line.relation).some((name) => 'abc'.includes(name));
  const [A, B, C] = clashes ? 'ABC' : 'abc';
  const formula = `${line.unknown} = (-${B} ± √(${B}^2 - 4${A}${C}))/(2${A})`;
  const names = `${A} = ${print(first)}, ${B} = ${print(second)} and ${C} = ${print(third)}`;
  const moves = [
    move(
      is(fraction(sum([negate(second), plusMinus(root(inside))]), product([TWO, first]))),
      `Use the quadratic formula, ${formula}, with ${names}`,
    ),
    move(
      is(over(plusMinus(root(discriminant)))),
      `Simplify. Under the root, the discriminant is ${[...new Set([working, print(discriminant)])].join(' = ')}`,
    ),
  ];
  const sign = realSign(discriminant);
  if (sign === -1 && !context.complex) {
    const reason = 'The discriminant is negative, and no real number has a negative square';
    return rewrite(...moves, move(NO_REAL_SOLUTION, reason));
  }
  if (sign === 0)
    return rewrite(
      ...moves,
      move(is(simplest(over(number(0)), context)), 'The root is 0, so there is just one solution'),
    );
  const radical = simplestRoot(discriminant, 2, context);
  if (keyOf(radical) !== keyOf(root(discriminant))) {
    moves.push(
      move(
        is(over(plusMinus(radical))),
        `Simplify the root: ${print(root(discriminant))} = ${print(radical)}`,
      ),
    );
  }
  const roots = [over(radical), over(negate(radical))];
  const reduced = roots.map((value) => simplest(value, context));
  const isReduced = reduced.some((value, at) => keyOf(value) !== keyOf(roots[at] ?? value));
  const action = `Write one solution with the plus sign and one with the minus sign${isReduced ? ', and simplify each' : ''}`;
  return rewrite(...moves, move(compound('or', reduced.map(is)), action));
}

function squareMoves(line: Line, middle: Rational, right: Expression): Move[] {
  const write = (value: Rational): Expression => numberTree(value, line.context.decimals);
  const half = middle.multiply(Rational.HALF);
  const square = write(half.multiply(half));
  const squared = power(sum([variable(line.unknown), write(half)]), TWO);
  const action = `Half of ${print(write(middle))} is ${print(write(half))}, and ${print(power(write(half), TWO))} = ${print(square)}. Add ${print(square)} to both sides`;
  return [
    move(
      line.withSides(joinTerms([line.left, square]), sum([right, square])),
      action,
      ' to complete the square',
    ),
    move(
      line.withSides(squared, simplest(sum([right, square]), line.context)),
      'Write the left side as a square, and add on the right',
    ),
  ];
}

/** One step from 2x^2 + 12x - 4 = 0 towards (x + 3)^2 = 11. */
export function completeTheSquare(line: Line): Rewrite | null {
  const [a, b] = quadraticOf(line)?.map((coefficient) => coefficient.constantValue()) ?? [];
  if (!a || !b || b.isZero()) return null;
  const tidied = tidySides(line);
  if (tidied) return tidied;
  if (!line.has(line.left)) return rewrite(swapSides(line, ` to put ${line.unknown} on the left`));
  const strays = [
    ...termsOf(line.right).filter(line.has),
    ...termsOf(line.left).filter((term) => !line.has(term)),
  ];
  const moved =
    strays.length > 0 &&
    subtractTerms(line, strays, ` so that the ${line.unknown} terms stand alone on the left`);
  if (moved) return rewrite(moved);
  if (a.isOne()) return rewrite(...squareMoves(line, b, line.right));
  const divided = line.sides.map((side) =>
    line.write((line.polynomialOf(side) ?? Polynomial.ZERO).scale(a.reciprocal())),
  );
  const action = `Divide both sides by ${print(numberTree(a, line.context.decimals))}`;
  return rewrite(
    move(line.withSides(...divided), action, ` so that ${line.unknown}^2 has the coefficient 1`),
  );
}

/** 9x^2 - 12x + 4 = 25 becomes (3x - 2)^2 = 25. */
export function perfectSquareOnTheLeft(line: Line): Rewrite | null {
  const isCandidate = termsOf(line.left).length === 3 && !line.has(line.right) && !isZero(line.right);
  const [c, b, a, higher] = (isCandidate && line.polynomialOf(line.left)?.coefficientsIn(line.unknown)) || [];
  const [lead, last, middle] = [a?.constantValue()?.root(2), c?.constantValue()?.root(2), b?.constantValue()];
  if (higher || !lead || !last || !middle?.abs().equals(lead.multiply(last).multiply(Rational.TWO)))
    return null;
  const base = Polynomial.fromCoefficients(line.unknown, [middle.isNegative() ? last.negate() : last, lead]);
  const squared = line.withSides(power(line.write(base), TWO), line.right);
  return rewrite(move(squared, 'The left side is a perfect square trinomial, so write it as a square'));
}

/** Says why the method asked for is not the one used. */
export function explainNoFactors(line: Line, next: Rewrite | null): Rewrite | null {
  const reason = `${print(line.left)} has no factors with whole numbers, so factoring cannot solve this`;
  return next && { ...next, moves: [aside(line.relation, `The quadratic ${reason}`), ...next.moves] };
}
