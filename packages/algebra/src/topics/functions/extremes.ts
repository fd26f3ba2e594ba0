import { type Expression, point, relation, variable } from '@algebra-photo-solver/notation';
import type { Conditions } from '@algebra-photo-solver/questions';
import type { Region } from '../../answers/answer';
import { treeOf, valueAnswer } from '../../answers/values';
import { isValue, ofKind, rightIf } from '../../check/kit';
import { edgesOf } from '../../check/solutions/region';
import { Decline } from '../../core/decline';
import { type Found, ZERO } from '../../plane/maths';
import { pointsAnswer } from '../../plane/points';
import { aside } from '../../steps/step';
import { intervalsOf } from '../../toolkit';
import type { Exercise } from '../topic';
import { heightAt } from './branches';
import { regionAnswer } from './domain';
import { layered } from './layers';
import { claimedBy, outputAt, realsOf, SETTING } from './probing';
import { PROPERTIES } from './propertyRules';
import { isRange, rangeOf } from './range';
import type { Subject } from './subject';
import { coursesOf } from './trends';

/** The greatest (1) or least (-1) output, which is an end of the range. */
export function extremeExercise(subject: Subject, way: 1 | -1, conditions: Conditions): Exercise {
  const find = (): { range: Found<Region>; value: Expression } => {
    const range = rangeOf(subject);
    const intervals = intervalsOf(range.value);
    const end = way > 0 ? intervals[intervals.length - 1]?.to : intervals[0]?.from;
    if (end?.included) return { range, value: end.value };
    throw new Decline(
      'unsupported',
      `This function has no ${way > 0 ? 'greatest' : 'least'} value. Ask for its range.`,
    );
  };
  return {
    type: 'other',
    work() {
      const { range, value } = find();
      const steps = [...subject.steps, ...range.steps, aside(PROPERTIES.extreme, value, way > 0)];
      return { title: 'Maximum and minimum', steps, answer: valueAnswer(value) };
    },
    check: (answer) =>
      ofKind(answer, 'value', ({ value }) => {
        const found = find();
        const range = claimedBy(regionAnswer('y', found.range.value));
        return range && isRange(subject, range) ? isValue(value, found.value, conditions) : 'unknown';
      }),
  };
}

/** The vertex of a|bx + c| + k. */
export function cornerExercise(subject: Subject): Exercise | null {
  const form = subject.limit ? null : layered(subject.formula, subject.letter);
  const [bend, ...outer] = form?.layers ?? [];
  const isLinear = form?.ratio.numerator.degree() === 1 && form.ratio.denominator.degree() === 0;
  if (
    !form ||
    !isLinear ||
    bend?.kind !== 'abs' ||
    outer.some(({ kind }) => kind !== 'shift' && kind !== 'scale')
  )
    return null;
  return {
    type: 'other',
    work() {
      const [place = ZERO] = coursesOf(subject)[0]?.joints ?? [];
      const at = [place, heightAt(form, place)] as const;
      const steps = [
        aside(
          PROPERTIES.corner,
          relation(variable(subject.letter), '=', place),
          relation(bend.inner, '=', ZERO),
        ),
        aside(PROPERTIES.cornerHeight, point(at), place),
      ];
      return { title: 'Vertex', steps, answer: pointsAnswer([at]) };
    },
    check: (answer) =>
      ofKind(answer, 'points', ({ points: [only = [], another] }) => {
        const [[x, y], [edge]] = [
          realsOf(only.map(treeOf)),
          edgesOf([subject.formula], subject.letter, SETTING),
        ];
        return rightIf(Boolean(!another && x && y && edge?.equals(x) && outputAt(subject, x)?.equals(y)));
      }),
  };
}
