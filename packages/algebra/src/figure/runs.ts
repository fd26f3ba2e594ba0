import type { Plot } from './plotter';
import type { Axis, Point } from './types';

const SAMPLES = 120;
const BISECTIONS = 30;

export function samplesAcross({ min, max }: Pick<Axis, 'min' | 'max'>): number[] {
  return Array.from({ length: SAMPLES + 1 }, (_, at) => min + ((max - min) * at) / SAMPLES);
}

/** The last visible point on the way from a visible x to one that is not. */
function edgeBetween(plot: Plot, isVisible: (y: number) => boolean, inside: number, outside: number): Point {
  let [near, far] = [inside, outside];
  for (let done = 0; done < BISECTIONS; done++) {
    const middle = (near + far) / 2;
    if (isVisible(plot(middle))) near = middle;
    else far = middle;
  }
  return { x: near, y: plot(near) };
}

/** A place between two visible samples where the curve is out of sight, as it is beside an asymptote. */
function breakBetween(
  plot: Plot,
  isVisible: (y: number) => boolean,
  from: number,
  to: number,
): number | null {
  let [low, high] = [from, to];
  for (let done = 0; done < BISECTIONS / 2; done++) {
    const middle = (low + high) / 2;
    const y = plot(middle);
    if (!isVisible(y)) return middle;
    if (Math.abs(y - plot(low)) > Math.abs(plot(high) - y)) high = middle;
    else low = middle;
  }
  return null;
}

/** The visible stretches of a curve, each ending exactly at the frame or at the edge of its domain. */
export function runsOf(plot: Plot, xAxis: Axis, yAxis: Axis, through: readonly number[]): Point[][] {
  const isVisible = (y: number): boolean => y >= yAxis.min && y <= yAxis.max;
  const xs = [...samplesAcross(xAxis), ...through].sort((a, b) => a - b);
  const isSteep = (a: number, b: number): boolean =>
    Math.abs(plot(a) - plot(b)) > (yAxis.max - yAxis.min) / 20;
  const withBreaks = xs.flatMap((x, at) => {
    const next = xs[at + 1];
    const hidden =
      next !== undefined && isVisible(plot(x)) && isVisible(plot(next)) && isSteep(x, next)
        ? breakBetween(plot, isVisible, x, next)
        : null;
    return hidden === null ? [x] : [x, hidden];
  });
  const runs: Point[][] = [];
  let run: Point[] | null = null;
  withBreaks.forEach((x, at) => {
    const [y, before] = [plot(x), withBreaks[at - 1]];
    if (isVisible(y)) {
      if (!run) runs.push((run = before === undefined ? [] : [edgeBetween(plot, isVisible, x, before)]));
      run.push({ x, y });
    } else if (run && before !== undefined) {
      run.push(edgeBetween(plot, isVisible, before, x));
      run = null;
    }
  });
  return runs;
}

/** The region where `holds`, as narrow upright strips between the curves that bound it. */
export function stripsOf(
  holds: (x: number, y: number) => boolean,
  edges: readonly Plot[],
  xAxis: Axis,
  yAxis: Axis,
  through: readonly number[],
): Point[][] {
  const xs = [...samplesAcross(xAxis), ...through.filter((x) => x > xAxis.min && x < xAxis.max)].sort(
    (a, b) => a - b,
  );
  const frame: Plot[] = [() => yAxis.min, () => yAxis.max];
  return xs.slice(1).flatMap((right, place) => {
    const left = xs[place] ?? right;
    const middle = (left + right) / 2;
    const heightOf = (edge: Plot, x: number): number =>
      Math.max(yAxis.min, Math.min(yAxis.max, Number.isFinite(edge(x)) ? edge(x) : edge(middle)));
    const rising = [...edges.filter((edge) => Number.isFinite(edge(middle))), ...frame].sort(
      (a, b) => heightOf(a, middle) - heightOf(b, middle),
    );
    return rising.slice(1).flatMap((top, level): Point[][] => {
      const bottom = rising[level] ?? top;
      const [low, high] = [heightOf(bottom, middle), heightOf(top, middle)];
      const corners = [
        [left, bottom],
        [right, bottom],
        [right, top],
        [left, top],
      ] as const;
      return low < high && holds(middle, (low + high) / 2)
        ? [corners.map(([x, edge]) => ({ x, y: heightOf(edge, x) }))]
        : [];
    });
  });
}
