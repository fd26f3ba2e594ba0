export interface Point {
  readonly x: number;
  readonly y: number;
}

/** A value on an axis, with the maths text to print beside it. */
export interface Tick {
  readonly at: number;
  readonly label: string;
}

export interface Stretch {
  readonly min: number;
  readonly max: number;
}

export interface Axis extends Stretch {
  readonly name: string;
  readonly ticks: readonly Tick[];
  /** From one tick to the next. */
  readonly step: number;
}

export interface Curve {
  /** Maths text for the legend: "y = 2x + 3". */
  readonly label: string;
  /** Unbroken runs of points, all inside the axes. A gap or an asymptote starts a new run. */
  readonly runs: readonly (readonly Point[])[];
  /** The edge of a strict inequality, which is no part of the region. */
  readonly isDashed: boolean;
  /** False for an upright line. */
  readonly hasHeights: boolean;
  /** For tracing and a table of values: none where it has no point, and two for a circle. */
  heightsAt(x: number): number[];
}

export interface MarkedPoint extends Point {
  /** Maths text: "(2, -1)". */
  readonly label: string;
  /** What it is, "vertex", or '' for a solution. */
  readonly name: string;
  /** A hole, or an end that is left out. */
  readonly isOpen: boolean;
}

export interface Graph {
  readonly kind: 'graph';
  readonly xAxis: Axis;
  readonly yAxis: Axis;
  readonly curves: readonly Curve[];
  readonly asymptotes: readonly Curve[];
  readonly marks: readonly MarkedPoint[];
  /** Polygons that together cover the shaded region. */
  readonly shade: readonly (readonly Point[])[];
  /** A circle looks round, and a right angle right, only where both axes have one scale. */
  readonly needsEqualScales: boolean;
  /** The same graph over other stretches of its axes, for panning and zooming, with at most so many ticks on each. */
  over(across: Stretch, up: Stretch, mostTicks?: readonly [across: number, up: number]): Graph;
  /** What the figure shows, for a caption and a screen reader. */
  readonly description: string;
}

export interface NumberLine {
  readonly kind: 'numberLine';
  readonly axis: Axis;
  /** Shaded stretches. A null end runs off the line, and is drawn as an arrow. */
  readonly stretches: readonly { readonly from: number | null; readonly to: number | null }[];
  /** A filled dot where the value is a solution, an open one where it is not. */
  readonly ends: readonly (Tick & { readonly included: boolean })[];
  readonly description: string;
}

export type Figure = Graph | NumberLine;
