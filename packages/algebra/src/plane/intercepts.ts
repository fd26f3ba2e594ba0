import { type Expression, variablesOf } from '@algebra-photo-solver/notation';
import type { Answer, Worked } from '../answers/answer';
import { allOf, isValue, solves } from '../check/kit';
import { Decline } from '../core/decline';
import { aside } from '../steps/step';
import { NoValue, solveEquation, substitute } from '../toolkit';
import type { Givens } from '../topics/givens';
import type { Exercise } from '../topics/topic';
import type { Verdict } from '../types';
import type { Curve } from './curve';
import { drawCurves, type Mark } from './drawing';
import { exact, type Found, known, summary, workedOut, ZERO, isMet } from './maths';
import { type Pair, pointsAnswer, shownPoints } from './points';
import { PLANE } from './rules';

/** 0 for the horizontal axis, and 1 for the vertical. */
export type Axis = 0 | 1;

export const AXES: readonly Axis[] = [0, 1];

function lettersFor({ letters }: Curve, axis: Axis): [along: string, other: string] {
  return axis === 0 ? [letters[0], letters[1]] : [letters[1], letters[0]];
}

export function liesAlong(curve: Curve, axis: Axis): boolean {
  const onAxis = substitute(curve.equation, { [lettersFor(curve, axis)[1]]: ZERO });
  return variablesOf(onAxis).length === 0 && isMet(onAxis);
}

function heightAtZero({ letters: [across, up] }: Curve, formula: Expression): Found<readonly Expression[]> {
  try {
    const { steps, value } = workedOut(PLANE.solveFor, up, substitute(formula, { [across]: ZERO }), up);
    return { steps: steps[0]?.substeps ?? [], value: [value] };
  } catch (error) {
    if (error instanceof NoValue) return known([]);
    throw error;
  }
}

function placesOn(curve: Curve, axis: Axis): Found<readonly Expression[]> {
  const [along, other] = lettersFor(curve, axis);
  if (axis === 1 && curve.formula) return heightAtZero(curve, curve.formula);
  const onAxis = substitute(curve.equation, { [other]: ZERO });
  const isConstant = variablesOf(onAxis).length === 0;
  if (isConstant && !liesAlong(curve, axis)) return known([]);
  const solved = isConstant ? null : solveEquation(onAxis, along);
  if (!solved || solved.isIdentity)
    throw new Decline(
      'unsupported',
      `This graph runs along the ${along}-axis, so it has no single intercept.`,
    );
  return { steps: solved.steps, value: solved.roots.map(exact) };
}

function interceptsOn(curve: Curve, axis: Axis): Found<readonly Pair[]> {
  const [along, other] = lettersFor(curve, axis);
  const { steps, value } = placesOn(curve, axis);
  const pairs = value.map((place): Pair => (axis === 0 ? [place, ZERO] : [ZERO, place]));
  const rule = pairs.length > 0 ? PLANE.intercept : PLANE.noIntercept;
  return {
    steps: [
      aside(PLANE.onAxis, substitute(curve.equation, { [other]: ZERO }), along, other),
      summary(rule, { answer: pointsAnswer(pairs) }, steps, along, shownPoints(pairs)),
    ],
    value: pairs,
  };
}

/** Those that can be found exactly. A figure is worth drawing without the others. */
export function interceptMarks(curve: Curve): Mark[] {
  return AXES.flatMap((axis) => {
    try {
      return interceptsOn(curve, axis).value.map((at) => ({ at, name: `${curve.letters[axis]}-intercept` }));
    } catch (error) {
      if (error instanceof Decline) return [];
      throw error;
    }
  });
}

/** An intercept may be given as a point or as its one coordinate. */
export function areIntercepts(answer: Answer, truth: Curve, axis: Axis, { conditions }: Givens): Verdict {
  const [along, other] = lettersFor(truth, axis);
  const onAxis = substitute(truth.equation, { [other]: ZERO });
  if (answer.kind === 'value')
    return solves({ kind: 'list', items: [answer.value], isOrdered: false }, onAxis, along, conditions);
  if (answer.kind !== 'points') return solves(answer, onAxis, along, conditions);
  if (answer.points.some(({ length }) => length !== 2)) return 'wrong';
  const items = answer.points.flatMap((point) => point[axis] ?? []);
  return allOf([
    ...answer.points.flatMap((point) => point[1 - axis] ?? []).map((value) => isValue(value, ZERO)),
    solves({ kind: 'list', items, isOrdered: false }, onAxis, along, conditions),
  ]);
}

export function interceptExercise(curve: Curve, axis: Axis, givens: Givens): Exercise {
  return {
    type: 'equation',
    label: `${curve.letters[axis]}-intercept`,
    work(): Worked {
      const { steps, value } = interceptsOn(curve, axis);
      return { title: 'Intercepts', steps, answer: pointsAnswer(value) };
    },
    check: (answer) => areIntercepts(answer, curve, axis, givens),
    draw: () => drawCurves([curve], interceptMarks(curve)),
  };
}
