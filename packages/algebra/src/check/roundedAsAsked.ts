import type { Rounding } from '@algebra-photo-solver/questions';
import type { Answer, Value } from '../answers/answer';
import { mapValues, treeOf } from '../answers/values';
import { hasVariable } from '../core/shape';
import type { Verdict } from '../types';
import { realValue } from './numbers/evaluate';
import { digitsOf, roundsAsAsked } from './numbers/rounding';
import { PLAIN } from './numbers/samples';

function isRounded(value: Value, rounding: Rounding): boolean {
  if (hasVariable(treeOf(value))) return true;
  const [digits, exact] = [digitsOf(value.decimal?.tree ?? treeOf(value)), realValue(treeOf(value), PLAIN)];
  return digits !== null && exact !== null && roundsAsAsked(exact, digits, rounding);
}

/** An exact value is true, but it is not yet the answer where a rounded one was asked for. */
export function roundedAsAsked(answer: Answer, rounding: Rounding | null): Verdict {
  let isDone = true;
  mapValues(answer, (value) => {
    isDone &&= rounding === null || isRounded(value, rounding);
    return value;
  });
  return isDone ? 'right' : 'unknown';
}
