import { RationalError } from '@algebra-photo-solver/calculator';
import { Decline } from '../core/decline';
import { withinBudget } from '../core/limits';
import type { Verdict } from '../types';

/** The checker's methods do not reach this problem. It says nothing about the answer. */
export class Undecided extends Error {}

/** The answer is wrong whatever the problem is: it contradicts itself, or leaves the unknown unsolved. */
export class Refuted extends Undecided {}

function isOutOfReach(error: unknown): boolean {
  return error instanceof Undecided || error instanceof Decline || error instanceof RationalError;
}

/** The job's result, or null where it is out of reach or past the limits on work. */
export function orNull<Result>(job: () => Result, budget?: number): Result | null {
  try {
    return withinBudget(job, budget);
  } catch (error) {
    if (isOutOfReach(error)) return null;
    throw error;
  }
}

/** The result of a check, or `unknown` where it is out of reach or past the limits on work. */
export function verdictOf(decide: () => Verdict, budget?: number): Verdict {
  try {
    return withinBudget(decide, budget);
  } catch (error) {
    if (isOutOfReach(error)) return error instanceof Refuted ? 'wrong' : 'unknown';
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

/** The best of them. */
export function anyOf(verdicts: readonly Verdict[]): Verdict {
  if (verdicts.includes('right')) return 'right';
  return verdicts.includes('unknown') ? 'unknown' : 'wrong';
}
