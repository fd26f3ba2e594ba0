import { type AngleUnit, axisAround, axisOver } from './axis';
import type { Plot } from './plotter';
import { runsOf, samplesAcross, stripsOf } from './runs';
import type { Shape } from './shapes';
import type { Axis, Curve, Graph, MarkedPoint, Point } from './types';

/** What a graph shows, before its axes are chosen. */
export interface Scene {
  readonly names: readonly [across: string, up: string];
  readonly shapes: readonly Shape[];
  readonly asymptotes: readonly Shape[];
  readonly marks: readonly MarkedPoint[];
  readonly description: string;
}

const USUAL_VIEW = [-3, 3];
/** In typical distances from the middle height. */
const FARTHEST = 5;

/** With no point to show, the view goes to what two curves enclose, or to where they come closest. */
function closestApproach([first, second]: readonly Plot[]): number[] {
  const lead = (x: number): number => (first?.(x) ?? 0) - (second?.(x) ?? 0);
  const gap = (x: number): number => Math.abs(lead(x)) + Math.abs(x) / 1000;
  const xs = samplesAcross({ min: -30, max: 30 }).filter((x) => Number.isFinite(gap(x)));
  const crossings = xs.filter((x, at) => second && at > 0 && lead(x) > 0 !== lead(xs[at - 1] ?? x) > 0);
  if (crossings.length === 2) return crossings;
  const best = xs.reduce((found, x) => (gap(x) < gap(found) ? x : found), xs[0] ?? 0);
  return USUAL_VIEW.map((offset) => offset + (Math.abs(best) < 25 ? best : 0));
}

function medianOf(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}

/** The heights worth showing: all but the extremes, which run away beside asymptotes and at the ends. */
function usualHeights(plots: readonly Plot[], xs: readonly number[]): number[] {
  return plots.flatMap((plot) => {
    const ys = xs
      .map((x) => plot(x))
      .filter(Number.isFinite)
      .sort((a, b) => a - b);
    const [low, high] = [ys[Math.floor(ys.length * 0.15)], ys[Math.floor(ys.length * 0.85)]];
    if (low === undefined || high === undefined) return [];
    // One steep end, as a fifth power has, would flatten all the rest.
    const middle = medianOf(ys);
    const reach = FARTHEST * medianOf(ys.map((y) => Math.abs(y - middle))) || Infinity;
    const spare = (high - low) / 10;
    return ys.filter((y) => y >= low - spare && y <= high + spare && Math.abs(y - middle) <= reach);
  });
}

function placesOf({ marks, shapes, asymptotes }: Scene): number[] {
  return [...marks.map(({ x }) => x), ...[...shapes, ...asymptotes].flatMap(({ uprights }) => uprights)];
}

function unitOf({ shapes }: Scene): AngleUnit | undefined {
  return shapes.find(({ unit }) => unit)?.unit;
}

/** Doubles leave sin 180° a hair from 0, and tan 90° merely huge. */
function cleanHeight(plot: Plot, x: number): number {
  const y = plot(x);
  if (Math.abs(y) > 1e-11 && Math.abs(y) < 1e11) return y;
  const beside = Math.abs(plot(x + 1e-6 * (1 + Math.abs(x))));
  if (Math.abs(y) > 1) return beside < Math.abs(y) / 1000 ? NaN : y;
  return beside > 1000 * Math.abs(y) ? 0 : y;
}

/** A hole has no height, even where the curve was drawn from a cancelled form. */
function heightsOf(plots: readonly Plot[], x: number, marks: readonly MarkedPoint[]): number[] {
  const isSame = (a: number, b: number): boolean => Math.abs(a - b) <= 1e-9 * (1 + Math.abs(a));
  const holes = marks.filter((mark) => mark.isOpen && isSame(mark.x, x));
  const heights = plots.map((plot) => cleanHeight(plot, x)).filter(Number.isFinite);
  return heights.filter(
    (y, at) =>
      heights.findIndex((other) => isSame(other, y)) === at && !holes.some((hole) => isSame(hole.y, y)),
  );
}

/** NaN for a curve that is not straight. */
function slopeOf(plot: Plot): number {
  const slope = plot(1) - plot(0);
  return [-7, 12].every((x) => Math.abs(plot(x) - plot(0) - slope * x) < 1e-9) ? slope : NaN;
}

function hasRightAngle(shapes: readonly Shape[]): boolean {
  const slopes = shapes.flatMap(({ plots }) => plots.map(slopeOf));
  return slopes.some((slope) => slopes.some((other) => Math.abs(slope * other + 1) < 1e-9));
}

function drawn(scene: Scene, xAxis: Axis, yAxis: Axis): Graph {
  const { shapes, marks, description } = scene;
  const places = placesOf(scene);
  const curveOf = ({ label, plots, uprights, isDashed }: Shape): Curve => ({
    label,
    isDashed,
    runs: [
      ...plots.flatMap((plot) =>
        runsOf(
          plot,
          xAxis,
          yAxis,
          places.filter((x) => x > xAxis.min && x < xAxis.max),
        ),
      ),
      ...uprights
        .filter((x) => x >= xAxis.min && x <= xAxis.max)
        .map((x): Point[] => [
          { x, y: yAxis.min },
          { x, y: yAxis.max },
        ]),
    ],
    hasHeights: plots.length > 0,
    heightsAt: (x) => heightsOf(plots, x, marks),
  });
  const tests = shapes.flatMap(({ holds }) => holds ?? []);
  const isInside = (x: number, y: number): boolean => tests.every((holds) => holds(x, y));
  return {
    kind: 'graph',
    xAxis,
    yAxis,
    curves: shapes.map(curveOf),
    asymptotes: scene.asymptotes.map(curveOf),
    marks,
    shade:
      tests.length > 0
        ? stripsOf(
            isInside,
            shapes.flatMap(({ plots }) => plots),
            xAxis,
            yAxis,
            places,
          )
        : [],
    needsEqualScales: shapes.some(({ plots }) => plots.length > 1) || hasRightAngle(shapes),
    description,
    over: (across, up, mostTicks) =>
      drawn(
        scene,
        axisOver(xAxis.name, across, unitOf(scene), mostTicks?.[0]),
        axisOver(yAxis.name, up, undefined, mostTicks?.[1]),
      ),
  };
}

/** The ends of a closed curve, which its marks may not reach. */
function extentOf({ plots: [first, second] }: Shape, around: number): number[] {
  if (!first || !second) return [];
  const xs = samplesAcross({ min: around - 30, max: around + 30 }).filter((x) => Number.isFinite(first(x)));
  return xs.length > 0 && xs.length < 60 ? [Math.min(...xs), Math.max(...xs)] : [];
}

/** The scene on axes that show its marks, or null where nothing of it can be drawn. */
export function viewOf(scene: Scene): Graph | null {
  const { names, shapes, marks } = scene;
  const plots = shapes.flatMap((shape) => shape.plots);
  const places = placesOf(scene);
  if (![...places, ...marks.map(({ y }) => y)].every(Number.isFinite)) return null;
  const fixed = [...places, ...shapes.flatMap((shape) => extentOf(shape, places[0] ?? 0))];
  const xAxis = axisAround(
    names[0],
    marks.length > 0 ? fixed : [...fixed, ...closestApproach(plots)],
    0.45,
    unitOf(scene),
  );
  // Between several roots, the dips would look flat beside the steep ends.
  const isWavy = marks.length > 1 && shapes.length === 1 && scene.asymptotes.length === 0;
  const sampled = samplesAcross(isWavy ? { min: Math.min(...fixed), max: Math.max(...fixed) } : xAxis);
  const heights = [
    ...(shapes.length === 1 ? [0] : []),
    ...marks.map(({ y }) => y),
    ...usualHeights(plots, sampled),
  ];
  const yAxis = axisAround(names[1], heights.length > 0 ? heights : USUAL_VIEW, isWavy ? 0.6 : 0.2);
  if (xAxis.ticks.length === 0 || yAxis.ticks.length === 0) return null;
  const graph = drawn(scene, xAxis, yAxis);
  return shapes.length === 0 || graph.curves.some(({ runs }) => runs.length > 0) ? graph : null;
}
