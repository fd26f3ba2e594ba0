import type { Graph, Point, Stretch } from '@algebra-photo-solver/algebra';
import { clamp, type Rect } from '../../../utils/geometry';
import { scaleOf } from '../figure/drawing';
import { filling, scalesOf, stretched, type Window } from '../figure/plot';

/** What the student has done to a graph. */
export interface Exploring {
  readonly window: Window;
  /** Null where no curve has a height to trace. */
  readonly traced: number | null;
  /** The drag began on the traced point, so it moves that and not the window. */
  readonly isTracing: boolean;
}

/** Places are points on the screen. */
export type Move =
  | { readonly kind: 'grab' | 'tap'; readonly at: Point }
  | { readonly kind: 'drag'; readonly at: Point; readonly by: Point }
  | { readonly kind: 'zoom'; readonly times: number; readonly at?: Point }
  | { readonly kind: 'step'; readonly way: 1 | -1 };

const REACH = 30;
/** How far the window may narrow and widen, against the graph's own. */
const NARROWEST = 0.01;
const WIDEST = 200;

function rounded(value: number, grain: number): number {
  return Number((Math.round(value / grain) * grain).toPrecision(12));
}

function shifted({ min, max }: Stretch, by: number): Stretch {
  return { min: min + by, max: max + by };
}

/** The least move that brings one of the values into view. */
function reaching(stretch: Stretch, values: readonly number[]): Stretch {
  const { min, max } = stretched(stretch, 0.85);
  const moves = values.map((value) => value - clamp(value, min, max));
  return shifted(stretch, moves.sort((a, b) => Math.abs(a) - Math.abs(b))[0] ?? 0);
}

function heightsAt({ curves }: Graph, x: number): number[] {
  return curves.flatMap((curve) => curve.heightsAt(x));
}

/** Tracing starts at the first marked point on a curve, or else at a round number. */
export function startExploring(graph: Graph, window: Window): Exploring {
  const { marks, xAxis, curves } = graph;
  const middle = (xAxis.min + xAxis.max) / 2;
  const ticks = xAxis.ticks.map(({ at }) => at).sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle));
  const first = [...marks.map(({ x }) => x), ...ticks].find((x) => heightsAt(graph, x).length > 0);
  return {
    window,
    traced: curves.some(({ hasHeights }) => hasHeights) ? (first ?? middle) : null,
    isTracing: false,
  };
}

export function explore(graph: Graph, frame: Rect, state: Exploring, move: Move): Exploring {
  const { window, traced } = state;
  const { across, up } = window;
  const { toX, toY } = scalesOf(window, frame);
  const fromX = scaleOf({ min: frame.x, max: frame.x + frame.width }, across.min, across.max);
  const fromY = scaleOf({ min: frame.y, max: frame.y + frame.height }, up.max, up.min);
  const step = (): number => filling(graph, window, frame).xAxis.step;
  const isNear = ({ x, y }: Point, at: Point): boolean => Math.hypot(toX(x) - at.x, toY(y) - at.y) < REACH;

  /** A marked point draws the trace to it. Anywhere else it keeps to tidy numbers. */
  function tracedAt(at: Point): Exploring {
    const [mark] = graph.marks
      .filter((each) => (move.kind === 'tap' ? isNear(each, at) : Math.abs(toX(each.x) - at.x) < 5))
      .sort((a, b) => Math.abs(toX(a.x) - at.x) - Math.abs(toX(b.x) - at.x));
    const x = mark?.x ?? rounded(clamp(fromX(at.x), across.min, across.max), step() / 10);
    return traced === null ? state : { ...state, traced: x };
  }

  switch (move.kind) {
    case 'tap':
      return tracedAt(move.at);
    case 'grab':
      return {
        ...state,
        isTracing: traced !== null && heightsAt(graph, traced).some((y) => isNear({ x: traced, y }, move.at)),
      };
    case 'drag':
      if (state.isTracing) return tracedAt(move.at);
      return {
        ...state,
        window: {
          across: shifted(across, fromX(0) - fromX(move.by.x)),
          up: shifted(up, fromY(0) - fromY(move.by.y)),
        },
      };
    case 'zoom': {
      const share = (across.max - across.min) / (graph.xAxis.max - graph.xAxis.min);
      const factor = clamp(share / move.times, NARROWEST, WIDEST) / share;
      const [y] =
        traced === null ? [] : heightsAt(graph, traced).filter((each) => each > up.min && each < up.max);
      const ring = traced !== null && y !== undefined && traced > across.min && traced < across.max;
      // The buttons close in on the traced point, if it is in view.
      const around = move.at
        ? { x: fromX(move.at.x), y: fromY(move.at.y) }
        : ring
          ? { x: traced, y }
          : undefined;
      return {
        traced,
        isTracing: false,
        window: { across: stretched(across, factor, around?.x), up: stretched(up, factor, around?.y) },
      };
    }
    case 'step': {
      const grain = step() / 2;
      if (traced === null) return { ...state, window: { up, across: shifted(across, move.way * grain) } };
      const round = rounded(traced + move.way * grain * 0.501, grain);
      const [x = round] = graph.marks
        .map((mark) => mark.x)
        .filter((each) => (each - traced) * move.way > 0 && (round - each) * move.way >= -grain / 1e6)
        .sort((a, b) => (a - b) * move.way);
      // Beside an asymptote the point is too far off to be worth following.
      const followed = heightsAt(graph, x).filter(
        (y) => Math.abs(y - clamp(y, up.min, up.max)) < 3 * (up.max - up.min),
      );
      return { ...state, traced: x, window: { across: reaching(across, [x]), up: reaching(up, followed) } };
    }
  }
}
