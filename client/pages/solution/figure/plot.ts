import type { Graph, Point, Stretch } from '@algebra-photo-solver/algebra';
import type { Rect, Size } from '../../../utils/geometry';
import { type Scale, scaleOf } from './drawing';
import { holds, LABEL_HEIGHT, labelWidth, placeLabels, type Placed, type Wanted } from './placeLabels';

/** The part of the plane that is in view. */
export interface Window {
  readonly across: Stretch;
  readonly up: Stretch;
}

const FOOT = 18;
const TICK_SPACING = 30;
const INK_SPACING = 5;

/** Where the curves go, with room for the numbers at the left and the foot. */
export function frameOf({ yAxis }: Graph, { width, height }: Size, leastGutter = 0): Rect {
  const gutter = Math.max(leastGutter, ...yAxis.ticks.map(({ label }) => labelWidth(label)));
  return { x: gutter, y: 6, width: width - gutter - 2, height: height - FOOT - 6 };
}

export function scalesOf({ across, up }: Window, frame: Rect): { toX: Scale; toY: Scale } {
  return {
    toX: scaleOf(across, frame.x, frame.x + frame.width),
    toY: scaleOf(up, frame.y + frame.height, frame.y),
  };
}

/** With as many ticks as a large frame has room for, so that equal scales give a square grid. */
export function filling(graph: Graph, { across, up }: Window, { width, height }: Size): Graph {
  return graph.over(across, up, [Math.max(4, width / TICK_SPACING), Math.max(4, height / TICK_SPACING)]);
}

export function stretched({ min, max }: Stretch, factor: number, around = (min + max) / 2): Stretch {
  return { min: around + (min - around) * factor, max: around + (max - around) * factor };
}

/** One scale for both axes, so that circles are round and slopes true: where it must be, or where it costs little. */
export function windowFor({ xAxis, yAxis, needsEqualScales }: Graph, frame: Size): Window {
  const ratio = frame.width / (xAxis.max - xAxis.min) / (frame.height / (yAxis.max - yAxis.min));
  const isEqualised = needsEqualScales || (ratio > 0.55 && ratio < 1.8);
  return {
    across: stretched(xAxis, isEqualised ? Math.max(1, ratio) : 1),
    up: stretched(yAxis, isEqualised ? Math.max(1, 1 / ratio) : 1),
  };
}

/** Each letter lies inside the frame, at the far end of its numbers. */
export function axisNamesOf({ xAxis, yAxis }: Graph, frame: Rect): Placed[] {
  const sized = (text: string): Size & { text: string } => ({
    text,
    width: labelWidth(text),
    height: LABEL_HEIGHT,
  });
  const across = sized(xAxis.name);
  return [
    { ...across, x: frame.x + frame.width - across.width, y: frame.y + frame.height - LABEL_HEIGHT },
    { ...sized(yAxis.name), x: frame.x, y: frame.y },
  ];
}

/** Spots along a drawn line, close enough together to tell whether a label covers it. */
function spotsAlong(run: readonly Point[]): Point[] {
  const spots = run.slice(0, 1);
  for (const to of run) {
    const from = spots[spots.length - 1] ?? to;
    const count = Math.floor(Math.hypot(to.x - from.x, to.y - from.y) / INK_SPACING);
    for (let done = 1; done <= count; done++)
      spots.push({
        x: from.x + ((to.x - from.x) * done) / count,
        y: from.y + ((to.y - from.y) * done) / count,
      });
  }
  return spots;
}

/** The labels of the marked points that are in view, then those of the asymptotes. */
export function labelsOf(
  graph: Graph,
  frame: Rect,
  isNamed: boolean,
  kept: readonly Rect[],
): { place: Placed; look: 'point' | 'line' }[] {
  const { toX, toY } = scalesOf({ across: graph.xAxis, up: graph.yAxis }, frame);
  const onScreen = ({ x, y }: Point): Point => ({ x: toX(x), y: toY(y) });
  const spotsOf = (runs: readonly (readonly Point[])[]): Point[] =>
    runs.flatMap((run) => spotsAlong(run.map(onScreen)));
  const points = graph.marks
    .map(({ name, label, ...at }): Wanted => {
      const named = name !== '' && (isNamed || at.isOpen || graph.marks.length === 1);
      return { ...onScreen(at), texts: named ? [`${name} ${label}`, label] : [label] };
    })
    .filter((point) => holds(frame, point));
  const lines = graph.asymptotes.flatMap(({ label, runs }): Wanted[] => {
    const spots = spotsOf(runs);
    const nearEnd = spots[Math.floor(spots.length * 0.93)];
    return nearEnd ? [{ ...nearEnd, texts: [label] }] : [];
  });
  const ink = [...graph.curves, ...graph.asymptotes].flatMap(({ runs }) => spotsOf(runs));
  return placeLabels([...points, ...lines], frame, ink, kept).flatMap((place, at) =>
    place ? { place, look: at < points.length ? ('point' as const) : ('line' as const) } : [],
  );
}
