import { groupsOf, mean, median } from './lists';
import type { Location } from './locate';
import { inputFor, type Networks, valuesOf } from './networks';
import {
  areaOf,
  cornersOf,
  type Picture,
  type Point,
  type Region,
  regionAround,
  turned,
  viewOf,
  wholeOf,
} from './picture';

export interface Page {
  /** Runs of writing with no wide gap. A stacked fraction belongs to the line that its bar is on. */
  readonly lines: readonly Location[];
  /** The angle that most of its writing has. */
  readonly angle: number;
  /** Whether the picture was seen so small that finer writing would have been missed. */
  readonly isFromAfar: boolean;
}

/** What the finder says of a spot on a line's axis. Lengths are in the picture's pixels. */
interface Cell {
  readonly place: Point;
  readonly core: number;
  readonly above: number;
  readonly below: number;
  readonly size: number;
  readonly lightOnDark: number;
}

// As in training/sheets.py.
const CELL = 4;
const STRIDE = 16;
/** The heights of a digit, in pixels, at which the finder sees well. */
const [SMALLEST, BEST, LARGEST] = [7.5, 9.5, 14];
/** The locator tends to overrate the size of words. */
const OVERRATED = 1.25;
const [USUAL_AREA, LARGEST_AREA] = [200_000, 1_000_000];
const MOST_LOOKS = 3;
const LONGEST_VIEW = 2000;
const ON_A_LINE = 0.5;
/** A patch whose best cell is less sure than this is a stain or a bit of a drawing. */
const SURELY_WRITING = 0.75;
/** In digit heights. A shorter line cannot show its own tilt. */
const LONG_LINE = 7;
/** In radians. */
const LEVEL_ENOUGH = 0.006;
/** In digit heights. A narrower gap is within a line. */
const WIDEST_GAP = 1.8;
/** In digit heights: enough for a fraction as an exponent. */
const HEADROOM = 1.2;

/** The indices of each connected patch of cells that are on a line. */
function patchesIn(core: Float32Array, columns: number): number[][] {
  const isOpen = core.map((chance) => Number(chance > ON_A_LINE));
  const patches: number[][] = [];
  for (let start = isOpen.indexOf(1); start >= 0; start = isOpen.indexOf(1, start)) {
    const patch = [start];
    isOpen[start] = 0;
    for (const at of patch) {
      const beside = [at - 1, at + 1].filter(
        (next) => Math.floor(next / columns) === Math.floor(at / columns),
      );
      for (const next of [...beside, at - columns, at + columns]) {
        if (isOpen[next]) patch.push(next);
        isOpen[next] = 0;
      }
    }
    patches.push(patch);
  }
  return patches;
}

async function patchesAt(
  networks: Networks,
  picture: Picture,
  whole: Region,
  scale: number,
): Promise<Cell[][]> {
  const view = await viewOf(picture, whole, scale, STRIDE);
  const outputs = await networks.finder.run(inputFor(view));
  const columns = view.width / CELL;
  const cellAt = (at: number): Cell => {
    const said = (name: string): number => valuesOf(outputs, name)[at] ?? 0;
    const [x, y] = [(at % columns) + 0.5, Math.floor(at / columns) + 0.5];
    return {
      place: turned([whole.left + (x * CELL) / scale, whole.top + (y * CELL) / scale], whole.angle),
      core: said('core'),
      above: said('above') / scale,
      below: said('below') / scale,
      size: said('size') / scale,
      lightOnDark: said('lightOnDark'),
    };
  };
  return patchesIn(valuesOf(outputs, 'core'), columns)
    .map((patch) => patch.map(cellAt))
    .filter((cells) => cells.length > 1 && cells.some(({ core }) => core > SURELY_WRITING));
}

/** The tilt of the straight line that fits the cells best, or null where they are too few to tell. */
function angleOf(cells: readonly Cell[], roughly: number): number | null {
  const points = cells.map(({ place }) => turned(place, -roughly));
  const [x, y] = [mean(points, ([across]) => across), mean(points, ([, down]) => down)];
  const spread = mean(points, ([across]) => (across - x) ** 2);
  if (Math.sqrt(12 * spread) < LONG_LINE * mean(cells, ({ size }) => size)) return null;
  const tilt = Math.atan(mean(points, ([across, down]) => (across - x) * (down - y)) / spread);
  return roughly + (Math.abs(tilt) < LEVEL_ENOUGH ? 0 : tilt);
}

function lineOf(cells: readonly Cell[], pageAngle: number, turns: number): Location {
  const angle = angleOf(cells, pageAngle) ?? pageAngle;
  const digitHeight = mean(cells, ({ size }) => size);
  const axis = regionAround(
    cells.map(({ place }) => place),
    angle,
  );
  const stretches = groupsOf(cells, ({ place }) =>
    Math.floor((turned(place, -angle)[0] - axis.left) / digitHeight),
  );
  const depthOf = ({ place }: Cell): number => turned(place, -angle)[1];
  const top = Math.min(...stretches.map((stretch) => mean(stretch, (cell) => depthOf(cell) - cell.above)));
  const bottom = Math.max(...stretches.map((stretch) => mean(stretch, (cell) => depthOf(cell) + cell.below)));
  return {
    region: { ...axis, top, bottom },
    digitHeight,
    headroom: 0,
    turns,
    isLightOnDark: mean(cells, ({ lightOnDark }) => lightOnDark) > 0.5,
  };
}

/** Joins the patches of a line that the finder lost for a moment, as it may at a fraction or a faint stroke. */
function mended(patches: readonly Cell[][], angle: number): Cell[][] {
  const runs: { cells: Cell[]; right: number; depth: number }[] = [];
  const placed = patches.map((cells) => {
    const points = cells.map(({ place }) => turned(place, -angle)).sort(([a], [b]) => a - b);
    const [start, end] = [points.slice(0, 6), points.slice(-6)];
    return { cells, start, end, left: points[0]?.[0] ?? 0, right: points.at(-1)?.[0] ?? 0 };
  });
  for (const { cells, start, end, left, right } of placed.sort((a, b) => a.left - b.left)) {
    const size = mean(cells, (cell) => cell.size);
    const [enters, depth] = [start, end].map((points) => mean(points, ([, y]) => y)) as [number, number];
    const run = runs.find(
      (before) =>
        Math.abs(left - before.right) < WIDEST_GAP * size && Math.abs(enters - before.depth) < 0.75 * size,
    );
    if (run) Object.assign(run, { cells: [...run.cells, ...cells], right, depth });
    else runs.push({ cells, right, depth });
  }
  return runs.map(({ cells }) => cells);
}

function withHeadroom(line: Location, lines: readonly Location[]): Location {
  const { angle, left, top, right } = line.region;
  const gaps = lines
    .map(({ region }) => regionAround(cornersOf(region), angle))
    .filter((other) => other.top < top && other.left < right && left < other.right)
    .map(({ bottom }) => top - bottom);
  return {
    ...line,
    headroom: Math.min(HEADROOM * line.digitHeight, ...gaps.filter((gap) => gap > -line.digitHeight)),
  };
}

/** Every line of writing in the picture, taken to lie `turns` quarter turns clockwise. */
export async function findLines(
  networks: Networks,
  picture: Picture,
  turns: number,
  likelyDigitHeight = 0,
): Promise<Page> {
  const whole = regionAround(cornersOf(wholeOf(picture)), (turns * Math.PI) / 2);
  const scaleFor = (digitHeight: number, area: number): number =>
    Math.min(
      BEST / digitHeight,
      Math.sqrt(area / areaOf(whole)),
      LONGEST_VIEW / Math.max(picture.width, picture.height),
    );
  let scale = scaleFor(likelyDigitHeight / OVERRATED, USUAL_AREA);
  let patches: Cell[][] = [];
  for (let look = 0; look < MOST_LOOKS; look++) {
    patches = await patchesAt(networks, picture, whole, scale);
    const seen = median(patches.flat().map(({ size }) => size));
    const better = seen === undefined ? scaleFor(0, USUAL_AREA) : scaleFor(seen, LARGEST_AREA);
    if (better < (scale * BEST) / SMALLEST && better > (scale * BEST) / LARGEST) break;
    scale = better;
  }

  const angle = median(patches.flatMap((cells) => angleOf(cells, whole.angle) ?? [])) ?? whole.angle;
  const lines = mended(patches, angle).map((cells) => lineOf(cells, angle, turns));
  return {
    angle,
    isFromAfar: scale < scaleFor(0, USUAL_AREA) / 2,
    lines: lines.map((line) =>
      withHeadroom(
        line,
        lines.filter((other) => other !== line),
      ),
    ),
  };
}
