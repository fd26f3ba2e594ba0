import { Decline } from './decline';

/** The highest degree of a polynomial, in all its variables together. */
export const MAX_DEGREE = 200;
export const MAX_TERMS = 300;
/** More steps than a student would read, and the guard against rules that undo each other. */
export const MAX_STEPS = 120;
/** A unit is about one multiplication of two terms. Counted, not timed, so every device agrees. */
const WORK_BUDGET = 70_000;
/** A field, since engines allocate for every fraction stored in a plain variable. */
const work = { left: Infinity };

export function tooLarge(what: string): Decline {
  return new Decline('limit', `${what} too large to work through step by step.`);
}

export function spend(units: number): void {
  work.left -= units;
  if (work.left < 0) throw tooLarge('This problem is');
}

/** Runs `job` on a fresh budget, or on the caller's if one is already running. */
export function withinBudget<Result>(job: () => Result, budget = WORK_BUDGET): Result {
  if (work.left !== Infinity) return job();
  work.left = budget;
  try {
    return job();
  } finally {
    work.left = Infinity;
  }
}
