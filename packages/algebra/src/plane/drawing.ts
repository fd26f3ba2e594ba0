import { type Drawing, graphOf } from '../figure/graph';
import type { Figure } from '../figure/types';
import type { Curve } from './curve';
import { isFixed, numbered, type Pair } from './points';
import { onlyAt } from '../solving/region';
import { exact, formula, isNil, maths } from './maths';

export type Mark = NonNullable<Drawing['marks']>[number];

export function marked(pairs: readonly Pair[], name = 'point'): Mark[] {
  return pairs.map((at) => ({ at, name }));
}

export function drawCurves(curves: readonly Curve[], marks: readonly Mark[] = []): Figure | null {
  if (curves.some(({ parameters }) => parameters.length > 0) || !isFixed(marks.map(({ at }) => at)))
    return null;
  const letters = curves[0]?.letters ?? ['x', 'y'];
  return graphOf({ curves: curves.map(({ equation }) => equation), marks, letters });
}

/** Points, with the segment between two of them. A graph cannot cut an upright line short, so that one is left out. */
export function drawSegment([from, to]: readonly Pair[], marks: readonly Mark[]): Figure | null {
  const isDrawn =
    from && to && isFixed(marks.map(({ at }) => at)) && !isNil(maths('x_2 - x_1', numbered(from, to)));
  if (!isDrawn) return drawCurves([], marks);
  const height = exact(maths('y_1 + ((y_2 - y_1)/(x_2 - x_1))(x - x_1)', numbered(from, to)));
  const where = { ...onlyAt([from[0], to[0]]), between: [false, true, false] };
  return graphOf({
    curves: [{ relation: formula('y = v', { v: height }), where }],
    marks,
    letters: ['x', 'y'],
  });
}
