import { solveEquation } from '../../solving/solver';
import { type Expression, number, type Relation, relation } from '@algebra-photo-solver/notation';
import { fromPolynomial, toRatio } from '../../core/convert';
import { unlessDeclined } from '../../core/decline';
import { factorize } from '../../core/factorize';
import { discriminantOf, type Polynomial } from '../../core/polynomial';
import { hasImaginary } from '../../core/shape';
import type { Context } from '../../solving/line';
import { anyOf } from '../../solving/rewrite';
import { difference } from '../../solving/values';
import { aside, asides, opening, type Step } from '../../steps/step';
import { EQUATIONS } from './rulebook';

/** The irreducible factors of a polynomial or rational equation that may have roots which are not real. */
function curvedFactors(equation: Relation, unknown: string): Polynomial[] {
  const [left, right] = equation.sides as [Expression, Expression];
  const numerator = toRatio(difference(left, right))?.numerator;
  if (!numerator || numerator.degree() < 2) return [];
  return factorize(numerator)
    .factors.map(({ base }) => base)
    .filter((base) => {
      const [c, b, a, higher] = base.coefficientsIn(unknown).map((part) => part.leadingCoefficient());
      return higher || (a && b && c && discriminantOf(a, b, c).isNegative());
    });
}

/** What complex numbers add to the real solutions. Nothing unless all of it can be found. */
export function complexRootsOf(equation: Relation, given: Context): { steps: Step[]; roots: Expression[] } {
  const context = { ...given, complex: true };
  const factors = curvedFactors(equation, context.unknown).map((factor) =>
    relation(fromPolynomial(factor), '=', number(0)),
  );
  const solved =
    unlessDeclined(() => factors.map((factor) => ({ factor, ...solveEquation(factor, context) }))) ?? [];
  const found = solved
    .map((each) => ({ ...each, roots: each.roots.filter(hasImaginary) }))
    .filter(({ roots }) => roots.length > 0);
  return {
    steps: found.map(({ factor, steps, roots }) =>
      opening(
        aside(EQUATIONS.complexRoots, anyOf(context.unknown, roots), factor, roots.length),
        asides(steps),
      ),
    ),
    roots: found.flatMap(({ roots }) => roots),
  };
}
