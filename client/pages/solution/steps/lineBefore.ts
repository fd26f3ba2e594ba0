import type { PrintedStep } from '@algebra-photo-solver/algebra';

/** An equation or inequality with no letters, such as the test of an option. */
const NUMBER_FACT = /^[^a-z]*[=<>≤≥][^a-z]*$/i;

/**
 * The line that a step goes on from, so that its changes can be highlighted; '' where it starts afresh. `start` is the
 * line before them all.
 */
export function lineBefore(
  steps: readonly PrintedStep[],
  at: number,
  start: string,
  areSmaller = false,
): string {
  const [before, step] = [steps[at - 1], steps[at]];
  if (!before || !step) return start;
  // One rule is being used on several things in turn: each coefficient, each equation, each option.
  const isInTurn =
    step.rule !== undefined && step.rule === before.rule && (areSmaller || NUMBER_FACT.test(step.math));
  return isInTurn || before.mark === 'slip' ? '' : before.math;
}
