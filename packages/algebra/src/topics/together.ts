import type { Answer, Worked } from '../answers/answer';
import { allOf } from '../check/undecided';
import { type PrintedStep, printStep } from '../steps/printStep';
import type { Exercise } from './topic';

function isSameStep(a: PrintedStep, b: PrintedStep): boolean {
  return a.math === b.math && a.explanation === b.explanation;
}

function workParts(exercises: readonly Exercise[]): Worked {
  const worked = exercises.map((exercise) => exercise.work());
  const steps = worked.flatMap((each) => each.steps);
  const printed = steps.map(printStep);
  const titles = [...new Set(worked.map(({ title }) => title))];
  const isNew = (each: PrintedStep, place: number): boolean => {
    const isShown = (step: PrintedStep): boolean =>
      printed.slice(0, place).some((other) => isSameStep(other, step));
    return (
      !isShown(each) &&
      !(each.substeps?.length && each.substeps.every(isShown) && printed[place - 1]?.math === each.math)
    );
  };
  return {
    title:
      titles.length > 2
        ? 'Several parts'
        : titles.join(' and ').replace(/ and [A-Z](?=[a-z])/, (start) => start.toLowerCase()),
    // Parts often start alike, as when each needs the line solved for y.
    steps: steps.filter((_, place) => isNew(printed[place] as PrintedStep, place)),
    answer: {
      kind: 'parts',
      parts: worked.flatMap(({ answer }, place) =>
        answer.kind === 'parts' ? answer.parts : { label: exercises[place]?.label ?? '', answer },
      ),
    },
  };
}

/** Each exercise's share of an answer to them all. */
function sharesOf(exercises: readonly Exercise[], whole: Answer): Answer[] | null {
  const parts = whole.kind === 'parts' ? [...whole.parts] : [];
  const shares = exercises.flatMap((exercise): Answer[] => {
    const own = exercise.work().answer;
    if (own.kind === 'parts') return [{ kind: 'parts', parts: parts.splice(0, own.parts.length) }];
    return parts.splice(0, 1).map(({ answer }) => answer);
  });
  return shares.length === exercises.length && parts.length === 0 ? shares : null;
}

/** Several exercises as one, whose answer has a part for each under its label. */
export function together(exercises: readonly [Exercise, ...Exercise[]]): Exercise {
  const [first] = exercises;
  return {
    type: first.type,
    work: () => workParts(exercises),
    check(answer) {
      const verdicts = sharesOf(exercises, answer)?.map(
        (share, place) => exercises[place]?.check(share) ?? 'unknown',
      );
      return verdicts ? allOf(verdicts) : 'unknown';
    },
    draw: () => exercises.map((exercise) => exercise.draw?.(exercise.work().answer)).find(Boolean) ?? null,
    alternatives: () => first.alternatives?.(first.work().answer) ?? [],
  };
}
