import { type Drawing, graphOf } from '../figure/graph';
import type { Figure } from '../figure/types';
import type { Curve } from './curve';
import { isFixed, type Pair } from './points';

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
