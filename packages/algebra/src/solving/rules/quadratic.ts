import { Rational } from '@algebra-photo-solver/calculator';
import {
  compound,
  type Expression,
  fraction,
  negate,
  number,
  plusMinus,
  power,
  product,
  type Relation,
  relation,
  root,
  sameTree,
  sum,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { numberTree, numberValue } from '../../core/numbers';
import { Polynomial } from '../../core/polynomial';
import { hasVariable, keyOf, termsOf } from '../../core/shape';
import { changedFacts } from '../../simplifying/details/factors';
import { aside, fact, opening, remark, step, type Step } from '../../steps/step';
import type { RelationLine } from '../line';
import { letterInWords, NO_REAL_SOLUTION, purpose, type Rewrite, rewrite } from '../rewrite';
import { BALANCE } from '../sentences/balance';
import { SOLVE } from '../sentences/equations';
import { joinTerms } from '../terms';
import { isZero, realSign, simplest } from '../values';
import { scaling, subtractTerms, swapToLeft } from './balance';
import { rootSteps, simplestRoot } from './powers';
import { tidySides } from './tidy';

const TWO = number(2);
const FOUR = Rational.of(4);

/** The coefficients a, b and c of left - right, if that is a quadratic in the unknown. */
export function quadraticOf(line: RelationLine): readonly [Polynomial, Polynomial, Polynomial] | null {
  const [c, b, a, higher] = line.polynomial()?.coefficientsIn(line.unknown) ?? [];
  return a && b && c && !higher ? [a, b, c] : null;
}

function formulaWith(a: Expression, b: Expression, c: Expression): Expression {
  const inside = sum([power(b, TWO), negate(product([number(4), a, c]))]);
  return fraction(sum([negate(b), plusMinus(root(inside))]), product([TWO, a]));
}

/** 2x^2 - 3x - 1 = 0 becomes x = (3 + √17)/4 or x = (3 - √17)/4. */
export function quadraticFormula(line: RelationLine): Rewrite | null {
  const coefficients = isZero(line.right) ? quadraticOf(line) : null;
  if (!coefficients) return null;
  const { context } = line;
  const [a, b, c] = coefficients;
  const [first, second, third] = [line.write(a), line.write(b), line.write(c)];
  const is = (value: Expression): Relation => line.withSides(variable(line.unknown), value);

  const [square, cross] = [b.mul(b), a.mul(c).scale(FOUR).neg()];
  const rough = line.write(square.add(cross));
  const working = joinTerms([line.write(square), line.write(cross)]);
  const discriminant = hasVariable(rough) ? rough : simplest(rough, context);
  const [front, bottom] = [line.write(b.neg()), line.write(a.scale(Rational.TWO))];
  const over = (term: Expression): Expression => fraction(joinTerms([front, term]), bottom);
  // The formula's own letters must not be mistaken for the problem's.
  const clashes = variablesOf(line.relation).some((name) => 'abc'.includes(name));
  const [A, B, C] = [...(clashes ? 'ABC' : 'abc')].map(variable) as [Expression, Expression, Expression];
  const names = [relation(A, '=', first), relation(B, '=', second), relation(C, '=', third)];
  const parts = [
    fact(SOLVE.partOfFormula, power(second, TWO), line.write(square), power(B, TWO)),
    fact(
      SOLVE.partOfFormula,
      product([number(4), first, third]),
      line.write(cross.neg()),
      product([number(4), A, C]),
    ),
    fact(SOLVE.partOfFormula, product([TWO, first]), bottom, product([TWO, A])),
  ];
  const steps = [
    step(SOLVE.quadraticFormula, is(formulaWith(first, second, third)), is(formulaWith(A, B, C)), {
      all: names,
    }),
    opening(
      step(
        SOLVE.discriminant,
        is(over(plusMinus(root(discriminant)))),
        sameTree(working, discriminant) ? working : [working, discriminant],
      ),
      parts,
    ),
  ];
  const sign = realSign(discriminant);
  if (sign === -1 && !context.complex)
    return rewrite(...steps, step(SOLVE.negativeDiscriminant, NO_REAL_SOLUTION));
  if (sign === 0)
    return rewrite(...steps, step(SOLVE.zeroDiscriminant, is(simplest(over(number(0)), context))));
  const radical = simplestRoot(discriminant, 2, context);
  if (keyOf(radical) !== keyOf(root(discriminant))) {
    const simpler = step(SOLVE.simplifyRoot, is(over(plusMinus(radical))), [root(discriminant), radical]);
    steps.push(opening(simpler, numberValue(radical) ? [] : rootSteps(root(discriminant), context)));
  }
  const roots = [over(radical), over(negate(radical))];
  const reduced = roots.map((value) => simplest(value, context));
  const reducing = changedFacts(SOLVE.oneSign, roots, reduced);
  return rewrite(
    ...steps,
    opening(step(SOLVE.bothSigns, compound('or', reduced.map(is)), reducing.length > 0), reducing),
  );
}

function squareSteps(line: RelationLine, middle: Rational, right: Expression): Step[] {
  const write = (value: Rational): Expression => numberTree(value, line.context.decimals);
  const half = middle.multiply(Rational.HALF);
  const square = write(half.multiply(half));
  const squared = power(sum([variable(line.unknown), write(half)]), TWO);
  const added = line.withSides(joinTerms([line.left, square]), sum([right, square]));
  return [
    step(SOLVE.completeSquare, added, write(middle), write(half), [power(write(half), TWO), square], square),
    step(SOLVE.writeSquare, line.withSides(squared, simplest(sum([right, square]), line.context))),
  ];
}

/** One step from 2x^2 + 12x - 4 = 0 towards (x + 3)^2 = 11. */
export function completeTheSquare(line: RelationLine): Rewrite | null {
  const [a, b] = quadraticOf(line)?.map((coefficient) => coefficient.constantValue()) ?? [];
  if (!a || !b || b.isZero()) return null;
  const tidied = tidySides(line);
  if (tidied) return tidied;
  if (!line.has(line.left)) return rewrite(swapToLeft(line, letterInWords(line.unknown)));
  const strays = [
    ...termsOf(line.right).filter(line.has),
    ...termsOf(line.left).filter((term) => !line.has(term)),
  ];
  const moved =
    strays.length > 0 &&
    subtractTerms(line, strays, purpose(BALANCE.toGetAlone, remark(BALANCE.theTerms, line.unknown, 2)));
  if (moved) return rewrite(moved);
  if (a.isOne()) return rewrite(...squareSteps(line, b, line.right));
  const divided = line.sides.map((side) =>
    line.write((line.polynomialOf(side) ?? Polynomial.ZERO).scale(a.reciprocal())),
  );
  const why = purpose(BALANCE.toLeadWithOne, power(variable(line.unknown), TWO));
  return rewrite(scaling(line, BALANCE.divide, numberTree(a, line.context.decimals), divided, why));
}

/** 9x^2 - 12x + 4 = 25 becomes (3x - 2)^2 = 25. */
export function perfectSquareOnTheLeft(line: RelationLine): Rewrite | null {
  const isCandidate = termsOf(line.left).length === 3 && !line.has(line.right) && !isZero(line.right);
  const [c, b, a, higher] = (isCandidate && line.polynomialOf(line.left)?.coefficientsIn(line.unknown)) || [];
  const [lead, last, middle] = [a?.constantValue()?.root(2), c?.constantValue()?.root(2), b?.constantValue()];
  if (higher || !lead || !last || !middle?.abs().equals(lead.multiply(last).multiply(Rational.TWO)))
    return null;
  const base = Polynomial.fromCoefficients(line.unknown, [middle.isNegative() ? last.negate() : last, lead]);
  const squared = line.withSides(power(line.write(base), TWO), line.right);
  return rewrite(step(SOLVE.perfectSquare, squared));
}

/** Says why the method asked for is not the one used. */
export function explainNoFactors(line: RelationLine, next: Rewrite | null): Rewrite | null {
  return next && { ...next, steps: [aside(SOLVE.noFactors, line.relation, line.left), ...next.steps] };
}
