import {
  type Compound,
  type Expression,
  type Relation,
  type Statement,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { factorBetween, isPolynomial, multipleOf } from '../../check/curves';
import { Real } from '../../check/numbers/real';
import { boundaryOf, differencesOf, isEquality, sameRegion } from '../../check/solutions/region';
import { Symbols } from '../../check/solutions/symbols';
import type { Terms } from '../../check/solutions/terms';
import { carelessSlips } from '../slips';
import { isSolved, regionOf, type Solving } from './state';

type Pair = Relation & { readonly sides: readonly [Expression, Expression] };

export function isPair(line: Statement): line is Pair {
  return line.kind === 'relation' && line.sides.length === 2;
}

/** Whether the two have the very same terms, on whichever side. */
export function sameTerms({ setting }: Solving, a: Statement, b: Statement): boolean {
  return isPair(a) && isPair(b) && Boolean(factorBetween(a, b, setting)?.abs().equals(Real.ONE));
}

export function scalesBothSides({ setting }: Solving, before: Pair, line: Pair): boolean {
  const [left, right] = [0, 1].map((at) =>
    multipleOf(before.sides[at] as Expression, line.sides[at] as Expression, setting),
  );
  return Boolean(left && right?.equals(left));
}

/** In "x < 1 and x > 5", a slip in one part leaves the whole as it was. */
function changesOnePart(state: Solving, before: Compound, line: Compound): boolean {
  if (before.joiner !== line.joiner || before.parts.length !== line.parts.length) return false;
  const rays = before.parts.map((part) => regionOf(state, part));
  return (
    rays.every((ray) => boundaryOf(ray).length === 1) &&
    line.parts.some((part) => !rays.some((ray) => sameRegion(ray, regionOf(state, part))))
  );
}

/**
 * Whether a line has the solutions of the one before only by luck. Between polynomials, a fair step multiplies
 * "left minus right" by a number. Where that is one term, as in 2x = 0 or 1 = 0, any slip does the same, so there
 * the number itself must be one that a student would use.
 */
export function isLuck(state: Solving, before: Statement, line: Statement): boolean {
  const { unknown, setting } = state;
  if (before.kind === 'compound' && line.kind === 'compound')
    return !state.isEquation && changesOnePart(state, before, line);
  if (
    !isPair(before) ||
    !isPair(line) ||
    !isPolynomial(before) ||
    !isPolynomial(line) ||
    isSolved(line, unknown)
  )
    return false;
  if (isEquality(before) !== isEquality(line) && variablesOf(line).length > 0) return false;
  const [from, to] = [before, line].map(
    (each) => differencesOf(each, new Symbols([unknown], setting))[0],
  ) as [Terms, Terms];
  const factor = factorBetween(before, line, setting);
  if (!factor) return from.degreeIn(0) === to.degreeIn(0);
  if (from.byKey.size > 1 || factor.abs().equals(Real.ONE) || scalesBothSides(state, before, line))
    return false;
  const ratio = factor.abs().asFraction();
  const isUsual = state.isFormula || ratio?.isInteger() || ratio?.numerator === 1n;
  const keepsOneSide = [0, 1].some((at) => {
    const [side, same] = [before.sides[at] as Expression, line.sides[at] as Expression];
    const isZero = side.kind === 'number' && side.digits === '0';
    return !isZero && multipleOf(side, same, setting)?.equals(Real.ONE);
  });
  return (
    !isUsual || keepsOneSide || carelessSlips(before).some(({ result }) => sameTerms(state, result, line))
  );
}
