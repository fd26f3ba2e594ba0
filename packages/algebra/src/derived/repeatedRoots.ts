import { isExpression, type Statement, variablesOf } from '@algebra-photo-solver/notation';

import { isEquation } from '../core/shape';
import { balanceOf, curveOf, termsIn } from '../plane/curve';

/** Of an equation, a function or an expression that is a polynomial in one letter. Otherwise null. */
export function degreeOf(given: Statement): number | null {
  const side = isExpression(given)
    ? given
    : isEquation(given) && (curveOf(given)?.formula ?? balanceOf(given));
  const [letter, another] = side ? variablesOf(side) : [];
  return side && letter && !another ? (termsIn(side, [letter])?.degree ?? null) : null;
}

/** Whether a polynomial has more roots than the different ones that were found. */
export function hasRepeatedRoots(givens: readonly Statement[], found: number): boolean {
  return givens.some((given) => (degreeOf(given) ?? 0) > found);
}
