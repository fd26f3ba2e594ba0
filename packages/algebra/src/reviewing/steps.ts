import { print, type Relation, splitProse } from '@algebra-photo-solver/notation';
import { isSolvedForm } from '@algebra-photo-solver/questions';
import { PLAIN } from '../check/numbers/samples';
import { allOf, orNull } from '../check/undecided';
import { hasVariable } from '../core/shape';
import type { PrintedStep } from '../steps/printStep';
import type { Drill } from '../topics/topic';
import type { Verdict } from '../types';
import { understand } from '../understand';
import { shownAs } from '../working';
import { holdsNearly } from '../working/nearness';
import { begin, type Judged, judgeLine, type Progress } from '../working/progress';
import { isRemark } from '../working/remarks';

/** A sentence may quote something false to refute it, so that costs the mark and no more. */
function checkProse(sentence: string, passed: readonly Progress[]): Verdict {
  const isDoubtful = (line: Relation): boolean =>
    hasVariable(line)
      ? isSolvedForm(line) && passed.every((progress) => judgeLine(progress, print(line), 0).mark === 'slip')
      : !orNull(() => holdsNearly(line, PLAIN));
  const isFalse = splitProse(sentence).some(
    (part) => part.kind === 'maths' && part.tree.kind === 'relation' && isDoubtful(part.tree),
  );
  return isFalse ? 'unknown' : 'right';
}

/**
 * `right` only if every line is confirmed in its place, and so are the sums and values in its explanation.
 * A story may drop a root that it has no use for.
 */
export function checkStepsOf(
  drill: Drill | undefined,
  steps: readonly PrintedStep[],
  mayDropRoots = false,
): Verdict {
  let progress = drill && begin(drill);
  if (!drill || !progress) return 'unknown';
  const passed = [progress];
  const verdicts: Verdict[] = [];
  for (const [at, { math, explanation }] of steps.entries()) {
    const judged: Judged = judgeLine(progress, math, at + 2);
    if (judged.mark === 'slip') return 'wrong';
    progress = judged.progress;
    passed.unshift(progress);
    const isStep = judged.mark === 'right' && !isRemark(math, drill.tree);
    verdicts.push(isStep ? checkProse(explanation, passed) : 'unknown');
  }
  const { follower } = progress;
  const onlyRepeats = steps.every(({ math }) => shownAs(math, drill) === print(drill.tree));
  return !mayDropRoots && (onlyRepeats || orNull(() => follower.looseEnd())) ? 'unknown' : allOf(verdicts);
}

/** The same, for lines under a problem's text. */
export function checkSteps(problem: string, note: string, lines: readonly string[]): Verdict {
  const read = understand(problem, note);
  const drill = read.status === 'question' ? read.exercise.drill : undefined;
  return checkStepsOf(
    drill,
    lines.map((math) => ({ math, explanation: '' })),
  );
}
