import { constant, type Expression, negate, variable } from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { treeOf, wordAnswer } from '../../answers/values';
import { eachPart, isWord, ofKind, rightIf } from '../../check/kit';
import { verdictOf } from '../../check/undecided';
import { aside, type Step } from '../../steps/step';
import type { Verdict } from '../../types';
import type { Exercise } from '../topic';
import { type Course, partOf } from './branches';
import type { Bound } from './layers';
import { approach, realsOf, runsUpwards, settlesOn } from './probing';
import { FUNCTIONS } from './rules';
import type { Subject } from './subject';
import { coursesOf } from './trends';

interface End {
  readonly label: string;
  readonly place: Bound;
  /** -1 is to the left. */
  readonly way: -1 | 1;
  /** Those of each part of the formula, from the innermost out. */
  readonly limits: readonly Bound[];
}

function written(bound: Bound): Expression {
  if (typeof bound !== 'number') return bound;
  return bound < 0 ? negate(constant('infinity')) : constant('infinity');
}

function answerAt({ limits }: End): Answer {
  const limit = limits[limits.length - 1] as Bound;
  if (typeof limit !== 'number') return { kind: 'value', value: { exact: limit } };
  return wordAnswer(limit > 0 ? 'rises' : 'falls');
}

function stepsAt({ place, limits }: End, { form }: Course): Step[] {
  return limits.flatMap((limit, depth) => {
    const part = partOf(form, depth);
    return part.kind === 'variable'
      ? []
      : aside(FUNCTIONS.followEnd, part, variable(form.letter), written(place), part, written(limit));
  });
}

function checkAt({ place, way }: End, subject: Subject, answer: Answer): Verdict {
  const [edge = null] = typeof place === 'number' ? [] : realsOf([place]);
  // An edge of the domain is neared from inside it.
  const side = edge ? (-way as -1 | 1) : way;
  const found = approach(subject, edge, side);
  if (found === 'outside') return 'unknown';
  if (found !== 'endless')
    return ofKind(answer, 'value', ({ value }) =>
      rightIf(realsOf([treeOf(value)]).some((limit) => settlesOn(found, limit))),
    );
  return isWord(answer, runsUpwards(subject, edge, side) ? 'rises' : 'falls');
}

/** Where the outputs go at the two ends of the domain. */
export function endBehaviorExercise(subject: Subject): Exercise | null {
  const [course, another] = coursesOf(subject);
  const [first, last] = [course?.branches[0], course?.branches[course.branches.length - 1]];
  if (!course || another || !first || !last) return null;
  const ends: End[] = [
    { label: 'Left end', place: first.from, way: -1, limits: first.starts },
    { label: 'Right end', place: last.to, way: 1, limits: last.ends },
  ];
  return {
    type: 'other',
    work: () => ({
      title: 'End behavior',
      steps: [...subject.steps, ...ends.flatMap((end) => stepsAt(end, course))],
      answer: {
        kind: 'parts',
        parts: ends.map((end) => ({
          label: answerAt(end).kind === 'value' ? `${end.label} approaches` : end.label,
          answer: answerAt(end),
        })),
      },
    }),
    check: (answer) =>
      eachPart(
        answer,
        ends.map((end) => (part) => verdictOf(() => checkAt(end, subject, part))),
      ),
  };
}
