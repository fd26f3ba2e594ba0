import { toPolynomial } from '../../core/convert';
import { Decline } from '../../core/decline';
import { chip, features } from '../../plane/features';
import { AXES, interceptExercise } from '../../plane/intercepts';
import type { Givens } from '../givens';
import type { Alternative, Exercise } from '../topic';
import { asymptoteExercise, holeExercise } from './asymptoteTasks';
import { domainExercise } from './domain';
import { curveFor, drawFunction } from './drawing';
import { rangeExercise } from './range';
import type { Subject } from './subject';

export const CHIPS: readonly Alternative[] = [
  chip('Domain'),
  chip('Range'),
  chip('Inverse'),
  chip('Zeros'),
  { label: 'Even or odd', note: 'is it even or odd' },
  { label: 'Increasing and decreasing', note: 'find the intervals of increase and decrease' },
  chip('Transformations', 'describe the'),
];

/** Null unless it can be worked and confirmed, and the graph has it. */
function ifShown(exercise: Exercise): Exercise | null {
  try {
    const worked = exercise.work();
    const { answer } = worked;
    const isAbsent = answer.kind === 'word' || (answer.kind === 'points' && answer.points.length === 0);
    return !isAbsent && exercise.check(answer) === 'right' ? { ...exercise, work: () => worked } : null;
  } catch (error) {
    if (error instanceof Decline && error.reason === 'unsupported') return null;
    throw error;
  }
}

/** A function's graph, with each of its features that can be found exactly. */
export function overviewExercise(subject: Subject, givens: Givens): Exercise | null {
  const curve = curveFor(subject);
  const isWhole = subject.formula.kind !== 'piecewise' && !subject.limit;
  const [first, ...others] = [
    { ...domainExercise(subject, false), label: 'Domain' },
    { ...rangeExercise(subject, false), label: 'Range' },
    ...(isWhole ? AXES.map((axis) => interceptExercise(curve, axis, givens)) : []),
    ...(isWhole && !toPolynomial(subject.formula)
      ? [
          ...(['vertical', 'horizontal', 'slant'] as const).map((kind) => asymptoteExercise(subject, [kind])),
          { ...holeExercise(subject), label: 'Hole' },
        ]
      : []),
  ].flatMap((part) => ifShown(part) ?? []);
  if (!first) return null;
  return features('Graph of a function', curve, {
    parts: [first, ...others],
    chips: CHIPS,
    draw: () => drawFunction(subject),
  });
}
