import { orNull } from '../check/undecided';
import { type PrintedStep, printStep } from '../steps/printStep';
import type { Exercise } from '../topics/topic';
import { shownAs, stepsFrom } from '../working';
import { begin, judgeLine } from '../working/progress';
import { WORKING_RULES } from '../working/rules';

/**
 * Someone else's confirmed steps, with what our own have. A line that we would write next gets our rule and smaller
 * steps, and one that we reach later opens into the steps that lead to it.
 */
export function explained(exercise: Exercise, steps: readonly PrintedStep[]): PrintedStep[] {
  const own = orNull(() => exercise.work());
  const start = exercise.drill && begin(exercise.drill);
  if (!own || !start) return [...steps];
  let progress = start;
  return steps.map((step, at) => {
    const ours = stepsFrom(progress, own).steps.map(printStep);
    const line = shownAs(step.math, start.drill);
    const way = ours.slice(0, 1 + ours.findIndex(({ math }) => math === line));
    const { rule, substeps } =
      way.length === 1 && way[0] ? way[0] : { rule: WORKING_RULES.right.id, substeps: way };
    progress = judgeLine(progress, step.math, at + 2).progress;
    return { ...step, rule, ...(substeps?.length ? { substeps } : {}) };
  });
}
