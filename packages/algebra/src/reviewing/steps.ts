import { print, splitProse } from '@algebra-photo-solver/notation';
import { PLAIN } from '../check/numbers/samples';
import { allOf, orNull } from '../check/undecided';
import { hasVariable } from '../core/shape';
import type { PrintedStep } from '../steps/printStep';
import type { Drill } from '../topics/topic';
import type { Verdict } from '../types';
import { understand } from '../understand';
import { shownAs } from '../working';
import { holdsNearly } from '../working/nearness';
import { begin, judgeLine } from '../working/progress';

/** `right` only if every line is confirmed in its place. A story may drop a root that it has no use for. */
function checkLines(drill: Drill, lines: readonly string[], mayDropRoots: boolean): Verdict {
  let progress = begin(drill);
  let verdict: Verdict = 'right';
  for (const [at, text] of lines.entries()) {
    if (!progress) break;
    const judged = judgeLine(progress, text, at + 2);
    if (judged.mark === 'slip') return 'wrong';
    if (judged.mark === 'unsure') verdict = 'unknown';
    progress = judged.progress;
  }
  const follower = progress?.follower;
  return !follower || (!mayDropRoots && orNull(() => follower.looseEnd())) ? 'unknown' : verdict;
}

/** A false sum in a sentence may be quoted to be refuted, so it costs the mark and no more. */
function checkProse(sentence: string): Verdict {
  const isDoubtful = splitProse(sentence).some(
    (part) =>
      part.kind === 'maths' &&
      part.tree.kind === 'relation' &&
      !hasVariable(part.tree) &&
      !orNull(() => part.tree.kind === 'relation' && holdsNearly(part.tree, PLAIN)),
  );
  return isDoubtful ? 'unknown' : 'right';
}

/** The verdict on someone else's steps: each line, and any arithmetic in its explanation. */
export function checkStepsOf(
  drill: Drill | undefined,
  steps: readonly PrintedStep[],
  mayDropRoots = false,
): Verdict {
  if (!drill) return 'unknown';
  const lines = steps.map(({ math }) => math);
  return allOf([
    checkLines(drill, lines, mayDropRoots),
    // Steps that only repeat the problem teach nothing.
    lines.every((line) => shownAs(line, drill) === print(drill.tree)) && !mayDropRoots ? 'unknown' : 'right',
    ...steps.map(({ explanation }) => checkProse(explanation)),
  ]);
}

/** The same, for lines under a problem's text. */
export function checkSteps(problem: string, note: string, lines: readonly string[]): Verdict {
  const read = understand(problem, note);
  const drill = read.status === 'question' ? read.exercise.drill : undefined;
  return drill ? checkLines(drill, lines, false) : 'unknown';
}
