import { type Expression, print, type Relation, relation } from '@algebra-photo-solver/notation';
import type { Region } from '../answers/answer';
import { involves } from '../core/shape';
import { toNumber } from '../solving/values';
import { solveEquation } from '../toolkit';
import type { AngleUnit } from './axis';
import { angleUnitOf, type Plot, plotOf, type Plotting } from './plotter';

/** A curve before it is sampled: its branches as functions, and any upright lines. */
export interface Shape {
  readonly label: string;
  readonly plots: readonly Plot[];
  readonly uprights: readonly number[];
  readonly isDashed: boolean;
  /** Where the distance across is inside a sine or the like. */
  readonly unit?: AngleUnit;
  /** For an inequality, the side of the curve on which it is true. */
  readonly holds?: (x: number, y: number) => boolean;
}

export function shapeOf(written: Relation, across: string, how: Plotting & { readonly up: string }): Shape {
  const [[left, right], [sign]] = [written.sides as [Expression, Expression], written.signs];
  const isUpright = !involves(left, how.up) && !involves(right, how.up);
  const isSolved = left.kind === 'variable' && left.name === how.up && !involves(right, how.up);
  const { roots } = isSolved
    ? { roots: [right] }
    : solveEquation(relation(left, '=', right), isUpright ? across : how.up);
  const [first, second] = [plotOf(left, how), plotOf(right, how)];
  // Squaring, on the way to the height, may have added a branch that the equation does not have.
  const onCurve =
    (height: Plot): Plot =>
    (x) => {
      const y = height(x);
      return Math.abs(first(x, y) - second(x, y)) <= 1e-6 * (1 + Math.abs(first(x, y)) + Math.abs(x))
        ? y
        : NaN;
    };
  const side = sign === '<' || sign === '≤' ? -1 : 1;
  return {
    label: print(written),
    plots: isUpright ? [] : roots.map((root) => onCurve(plotOf(root, how))),
    uprights: isUpright ? roots.map((root) => toNumber(root)) : [],
    isDashed: sign === '<' || sign === '>',
    unit: angleUnitOf(written, across, how),
    holds: sign === '=' ? undefined : (x, y) => side * (first(x, y) - second(x, y)) > 0,
  };
}

/** The part of a shape that lies over a region. */
export function cutTo(shape: Shape, { points, at, between }: Region): Shape {
  const ends = points.map((point) => toNumber(point));
  const isOver = (x: number): boolean =>
    at[ends.indexOf(x)] ?? between[ends.filter((end) => end < x).length] ?? false;
  return { ...shape, plots: shape.plots.map((plot) => (x) => (isOver(x) ? plot(x) : NaN)) };
}
