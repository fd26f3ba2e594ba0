export interface Point {
  readonly x: number;
  readonly y: number;
}

/** A value on an axis, with the maths text to print beside it. */
export interface Tick {
  readonly at: number;
  readonly label: string;
}

export interface Axis {
  readonly name: string;
  readonly min: number;
  readonly max: number;
  readonly ticks: readonly Tick[];
}

export interface Curve {
  /** Maths text for the legend: "y = 2x + 3". */
  readonly label: string;
  /** Unbroken runs of points, all inside the axes. A gap or an asymptote starts a new run. */
  readonly runs: readonly (readonly Point[])[];
}

export interface Graph {
  readonly kind: 'graph';
  readonly xAxis: Axis;
  readonly yAxis: Axis;
  readonly curves: readonly Curve[];
  /** The solutions. */
  readonly marks: readonly (Point & { readonly label: string })[];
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
