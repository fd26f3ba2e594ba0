import { type Expression, fraction, number, sum, variablesOf } from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { treeOf } from '../../answers/values';
import { allOf, type Given, isValue, ofKind, rightIf, signOf } from '../../check/kit';
import type { Verdict } from '../../types';

/** Over 13, so that two different textbook formulas do not meet at them. */
const SAMPLES = [163, 31, 5, 419, 7, 71, 1201, 3, 17, 2];

/**
 * The rules of logarithms hold only where every piece is positive, so the two are compared at positive values
 * for which both are defined.
 */
function agreeWhereDefined(truth: Expression, written: Expression): Verdict {
  const letters = variablesOf(sum([truth, written]));
  const places = SAMPLES.map((_, round) => ({
    values: Object.fromEntries(
      letters.map((name, at) => [
        name,
        fraction(number(SAMPLES[(round + 3 * at) % SAMPLES.length] ?? 1), number(13 + 6 * at)),
      ]),
    ),
  }));
  const verdicts: Verdict[] = [];
  for (const place of places) {
    if (verdicts.length === 3) break;
    if (signOf(truth, place) !== null && signOf(written, place) !== null)
      verdicts.push(isValue({ exact: written }, truth, place));
  }
  return verdicts.length > 1 ? allOf(verdicts) : 'unknown';
}

/** Whether an answer is the same expression, in the form that was asked for. */
export function isRewriting(
  answer: Answer,
  original: Expression,
  isInForm: (written: Expression) => boolean,
  given: Given,
): Verdict {
  return ofKind(answer, 'value', ({ value }) => {
    const written = treeOf(value);
    const isConstant = variablesOf(sum([original, written])).length === 0;
    return allOf([
      isConstant ? isValue(value, original, given) : agreeWhereDefined(original, written),
      rightIf(isInForm(written)),
    ]);
  });
}
