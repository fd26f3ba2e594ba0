import { RationalError } from '@algebra-photo-solver/calculator';
import { Decline } from '../core/decline';
import { withinBudget } from '../core/limits';
import type { Verdict } from '../types';

/** The checker's methods do not reach this problem. It says nothing about the answer. */
export class Undecided extends Error {}

/** The result of a check, or `unknown` where it is out of reach or past the limits on work. */
export function verdictOf(decide: () => Verdict, budget?: number): Verdict {
  try {
    return withinBudget(decide, budget);
  } catch (error) {
    if (error instanceof Undecided || error instanceof Decline || error instanceof RationalError)
      return 'unknown';
    throw error;
  }
}

export function rightIf(condition: boolean): Verdict {
  return condition ? 'right' : 'wrong';
}

/** One wrong part makes the whole wrong, and one unknown part keeps it from being right. */
export function allOf(verdicts: readonly Verdict[]): Verdict {
  if (verdicts.includes('wrong')) return 'wrong';
  return verdicts.includes('unknown') ? 'unknown' : 'right';
}
