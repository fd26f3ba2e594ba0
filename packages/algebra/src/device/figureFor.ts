import { withinBudget } from '../core/limits';
import type { Figure } from '../figure/types';
import { orDeclined } from '../outcome';
import { confirmed } from '../solve';
import { understand } from '../understand';

/** The graph or number line that shows a problem's solution, or null where none would help. */
export function figureFor(problemText: string, note: string): Figure | null {
  const read = understand(problemText, note);
  if (!('exercise' in read)) return null;
  const figure = orDeclined(problemText, () => {
    const { answer } = confirmed(read.exercise);
    return withinBudget(() => read.exercise.draw?.(answer) ?? null);
  });
  return figure && 'status' in figure ? null : figure;
}
