import {
  compound,
  type Expression,
  print,
  type Relation,
  relation,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { numberValue } from '../core/numbers';
import { substitute } from '../core/substitute';
import { contextFor, involves } from '../solving/line';
import { solveEquation } from '../solving/solver';
import { isZero, toNumber } from '../solving/values';
import { NO_TASK } from '../task';
import { axisAround } from './axis';
import { type Plot, plotOf } from './plotter';
import { runsOf, samplesAcross } from './runs';
import type { Graph, Point } from './types';

/** A curve before it is sampled: its branches as functions, and any upright lines. */
interface Shape {
  readonly label: string;
  readonly plots: readonly Plot[];
  readonly uprights: readonly number[];
}

type Mark = Graph['marks'][number];

const USUAL_VIEW = [-3, 3];

/** An irrational value is rounded, since its exact form would cover the curve. */
function shortLabel(value: Expression): string {
  return numberValue(value) ? print(value) : String(Number(toNumber(value).toPrecision(3)));
}

/** With no solution to show, the view goes to where two curves come closest. */
function closestApproach([first, second]: readonly Plot[]): number[] {
  const gap = (x: number): number => Math.abs((first?.(x) ?? 0) - (second?.(x) ?? 0)) + Math.abs(x) / 1000;
  const xs = samplesAcross({ min: -30, max: 30 }).filter((x) => Number.isFinite(gap(x)));
  const best = xs.reduce((found, x) => (gap(x) < gap(found) ? x : found), xs[0] ?? 0);
  return USUAL_VIEW.map((offset) => offset + (Math.abs(best) < 25 ? best : 0));
}

/** The heights worth showing: all but the extremes, which run away beside asymptotes and at the ends. */
function usualHeights(plots: readonly Plot[], xs: readonly number[]): number[] {
  return plots.flatMap((plot) => {
    const ys = xs
      .map(plot)
      .filter(Number.isFinite)
      .sort((a, b) => a - b);
    const [low, high] = [ys[Math.floor(ys.length * 0.15)], ys[Math.floor(ys.length * 0.85)]];
    if (low === undefined || high === undefined) return [];
    return ys.filter((y) => y >= low - (high - low) / 10 && y <= high + (high - low) / 10);
  });
}

function graphOf(
  names: readonly [string, string],
  shapes: readonly Shape[],
  marks: readonly Mark[],
  description: string,
): Graph | null {
  const plots = shapes.flatMap((shape) => shape.plots);
  const fixed = [...marks.map(({ x }) => x), ...shapes.flatMap(({ uprights }) => uprights)];
  if (![...fixed, ...marks.map(({ y }) => y)].every(Number.isFinite)) return null;
  const xAxis = axisAround(names[0], marks.length > 0 ? fixed : [...fixed, ...closestApproach(plots)], 0.45);
  // Between several roots, the dips would look flat beside the steep ends.
  const isWavy = marks.length > 1 && shapes.length === 1;
  const sampled = samplesAcross(isWavy ? { min: Math.min(...fixed), max: Math.max(...fixed) } : xAxis);
  const heights = [
    ...(shapes.length === 1 ? [0] : []),
    ...marks.map(({ y }) => y),
    ...usualHeights(plots, sampled),
  ];
  const yAxis = axisAround(names[1], heights.length > 0 ? heights : USUAL_VIEW, isWavy ? 0.6 : 0.2);
  if (xAxis.ticks.length === 0 || yAxis.ticks.length === 0) return null;
  const curves = shapes.map(({ label, plots: branches, uprights }) => ({
    label,
    runs: [
      ...branches.flatMap((plot) => runsOf(plot, xAxis, yAxis, fixed)),
      ...uprights.map((x): Point[] => [
        { x, y: yAxis.min },
        { x, y: yAxis.max },
      ]),
    ],
  }));
  return curves.some(({ runs }) => runs.length > 0)
    ? { kind: 'graph', xAxis, yAxis, curves, marks, description }
    : null;
}

function meetingAt(marks: readonly Mark[]): string {
  if (marks.length === 0) return 'They never meet, so there is no real solution';
  return `They meet at the solution${marks.length > 1 ? 's' : ''}`;
}

/** Each side of an equation as a curve. They meet at the solutions. */
export function graphOfSides(
  equation: Relation,
  unknown: string,
  roots: readonly Expression[],
  isIdentity: boolean,
): Graph | null {
  const height = unknown === 'y' ? 'z' : 'y';
  // A side that is 0 is the horizontal axis itself.
  const drawn = equation.sides.filter((side) => !isZero(side));
  const shapes = drawn.map((side) => ({
    label: print(relation(variable(height), '=', side)),
    plots: [plotOf(side)],
    uprights: [],
  }));
  const [left] = equation.sides as [Expression];
  const marks = roots.map((root) => ({
    x: toNumber(root),
    y: toNumber(substitute(left, { [unknown]: root })),
    label: `${unknown} ${numberValue(root) ? '=' : '≈'} ${shortLabel(root)}`,
  }));
  const opening =
    drawn.length > 1
      ? 'The graphs of the two sides'
      : `The graph of ${shapes[0]?.label} and the ${unknown}-axis`;
  const meeting = isIdentity ? 'They coincide wherever the equation is true' : meetingAt(marks);
  return graphOf([unknown, height], shapes, marks, `${opening}. ${meeting}.`);
}

function shapeOf(equation: Relation, [across, up]: readonly [string, string]): Shape {
  const unknown = involves(equation, up) ? up : across;
  const { roots } = solveEquation(equation, contextFor(equation, unknown, NO_TASK));
  const [left, right] = equation.sides as [Expression, Expression];
  const isOnCurve = (root: Expression): Plot => {
    const [height, first, second] = [
      root,
      substitute(left, { [up]: root }),
      substitute(right, { [up]: root }),
    ].map(plotOf) as [Plot, Plot, Plot];
    // Squaring, on the way to the height, may have added a branch that the equation does not have.
    return (x) =>
      Math.abs(first(x) - second(x)) <= 1e-6 * (1 + Math.abs(first(x)) + Math.abs(x)) ? height(x) : NaN;
  };
  return {
    label: print(equation),
    plots: unknown === up ? roots.map(isOnCurve) : [],
    uprights: unknown === up ? [] : roots.map(toNumber),
  };
}

/** One or two equations in two letters, each as a curve, with the points that they share. */
export function graphOfEquations(
  equations: readonly Relation[],
  points: readonly (readonly [Expression, Expression])[],
  isEndless: boolean,
): Graph | null {
  const [across = 'x', up = 'y'] = variablesOf(compound('lines', equations));
  const marks = points.map(([x, y]) => ({
    x: toNumber(x),
    y: toNumber(y),
    label: `(${shortLabel(x)}, ${shortLabel(y)})`,
  }));
  const meeting = isEndless ? 'They are the same, so every point on them is a solution' : meetingAt(marks);
  const description =
    equations.length === 1 ? 'The graph of the equation.' : `The graphs of the equations. ${meeting}.`;
  return graphOf(
    [across, up],
    equations.map((equation) => shapeOf(equation, [across, up])),
    marks,
    description,
  );
}
