import { Rational } from '@algebra-photo-solver/calculator';
import {
  compound,
  type Expression,
  fraction,
  product,
  relation,
  sameTree,
  sum,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Worked } from '../../answers/answer';
import { treeOf } from '../../answers/values';
import { allOf, ofKind, rightIf, sameValue } from '../../check/kit';
import { fromFactors, fromPolynomial, type Ratio, toPolynomial, toRatio } from '../../core/convert';
import { Decline } from '../../core/decline';
import { divide } from '../../core/division';
import { factorize } from '../../core/factorize';
import { tooLarge } from '../../core/limits';
import { Polynomial } from '../../core/polynomial';
import { factorsOf, termsOf } from '../../core/shape';
import { assignmentsOf } from '../../core/substitute';
import { signed } from '../../core/term';
import { summary } from '../../plane/maths';
import { aside } from '../../steps/step';
import { solveSystem, substitute } from '../../toolkit';
import type { Exercise } from '../topic';
import { POLYNOMIALS } from './rules';

const UNKNOWNS = [...'ABCDFG'];

interface Piece {
  readonly top: Polynomial;
  readonly base: Polynomial;
  readonly power: number;
}

function piecesFor(denominator: Polynomial, letter: string): Piece[] {
  const names = [...UNKNOWNS];
  const unknownTop = (length: number): Polynomial =>
    names
      .splice(0, length)
      .map((name) => Polynomial.variable(name))
      .reduce((top, next) => top.mul(Polynomial.variable(letter)).add(next));
  return factorize(denominator).factors.flatMap(({ base, power }) =>
    Array.from({ length: power }, (_, below) => ({ top: unknownTop(base.degree()), base, power: below + 1 })),
  );
}

/** With whole numbers on top, and any minus sign in front. */
function written({ top, base, power }: Piece): Expression {
  const content = Rational.of(top.content().denominator);
  const isNegative = top.leadingCoefficient().isNegative();
  return signed(
    isNegative,
    fraction(
      fromPolynomial(top.scale(isNegative ? content.negate() : content)),
      fromFactors({ content, factors: [{ base, power }] }),
    ),
  );
}

function decomposed(tree: Expression, { numerator, denominator }: Ratio, letter: string): Worked {
  if (denominator.degree() > UNKNOWNS.length) throw tooLarge('The degree is');
  const { quotient, remainder } = divide(numerator, denominator);
  const whole = quotient.isZero() ? [] : termsOf(fromPolynomial(quotient));
  const proper = fraction(fromPolynomial(remainder), fromFactors(factorize(denominator)));
  const pieces = piecesFor(denominator, letter);
  if (pieces.length < 2)
    throw new Decline('unsupported', 'The denominator does not factor, so the fraction does not split.');
  const restOf = ({ base, power }: Piece): Polynomial => divide(denominator, base.pow(power)).quotient;
  const cleared = pieces.map((piece) => piece.top.mul(restOf(piece))).reduce((a, b) => a.add(b));
  const equations = cleared
    .coefficientsIn(letter)
    .map((each, at) =>
      relation(
        fromPolynomial(each),
        '=',
        fromPolynomial(remainder.coefficientsIn(letter)[at] ?? Polynomial.ZERO),
      ),
    )
    .reverse();
  const { steps, point } = solveSystem(equations);
  if (!point) throw new Decline('unsupported', 'The numbers on top could not be found.');
  const found = pieces.flatMap((piece) => {
    const top = toPolynomial(substitute(fromPolynomial(piece.top), point));
    return top && !top.isZero() ? written({ ...piece, top }) : [];
  });
  const exact = sum([...whole, ...found]);
  const products = pieces.map((piece) =>
    restOf(piece).equals(Polynomial.ONE)
      ? fromPolynomial(piece.top)
      : product([fromPolynomial(piece.top), ...factorsOf(fromFactors(factorize(restOf(piece))))]),
  );
  const values = assignmentsOf(point);
  return {
    title: 'Partial fractions',
    steps: [
      ...(sameTree(tree, proper)
        ? []
        : [
            aside(
              whole.length > 0 ? POLYNOMIALS.wholePart : POLYNOMIALS.factorBelow,
              sum([...whole, proper]),
            ),
          ]),
      aside(POLYNOMIALS.unknownTops, relation(proper, '=', sum(pieces.map(written)))),
      aside(POLYNOMIALS.clearBelow, relation(fromPolynomial(remainder), '=', sum(products))),
      aside(POLYNOMIALS.matchPowers, compound('lines', equations), letter),
      summary(POLYNOMIALS.findTops, compound('comma', values), steps),
      aside(POLYNOMIALS.putTops, exact),
    ],
    answer: { kind: 'value', value: { exact } },
  };
}

/** A polynomial, or a power of one factor under a top of lower degree than that factor. */
function isPartial(term: Expression): boolean {
  const ratio = toRatio(term);
  const [only, another] = ratio ? factorize(ratio.denominator).factors : [];
  return ratio !== null && !another && (!only || ratio.numerator.degree() < only.base.degree());
}

export function partialFractionsExercise(tree: Expression): Exercise | null {
  const [ratio, [letter, another]] = [toRatio(tree), variablesOf(tree)];
  if (!ratio || !letter || another || UNKNOWNS.includes(letter) || ratio.denominator.degree() < 2)
    return null;
  return {
    type: 'fraction',
    work: () => decomposed(tree, ratio, letter),
    check: (answer) =>
      ofKind(answer, 'value', ({ value }) =>
        allOf([sameValue(tree, treeOf(value)), rightIf(termsOf(treeOf(value)).every(isPartial))]),
      ),
  };
}
