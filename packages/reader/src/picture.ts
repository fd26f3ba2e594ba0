import sharp, { type Sharp } from 'sharp';

/** Grey levels, row by row. */
export interface Picture {
  readonly pixels: Uint8Array;
  readonly width: number;
  readonly height: number;
}

/** A box in the picture turned back by `angle` (radians, clockwise) about its corner, so that the text is level. */
export interface Region {
  readonly angle: number;
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

/** What a network is shown: levels from 1 to 255, and 0 beyond the picture's edge. Its sides are whole cells. */
export interface View {
  readonly levels: Float32Array;
  readonly width: number;
  readonly height: number;
}

export type Point = readonly [x: number, y: number];

const LONGEST_SIDE = 2400;
const FAINT = 0.25;

async function rendered(image: Sharp): Promise<Picture> {
  const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function decode(file: Uint8Array): Promise<Picture> {
  const image = sharp(file, { autoOrient: true }).flatten({ background: 'white' });
  return rendered(image.resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true }));
}

export function inverted(view: View): View {
  return { ...view, levels: view.levels.map((level) => level && 256 - level) };
}

/** How many rows at the top have no edge nearly as sharp as the writing's. */
export function blankRowsAbove({ levels, width }: View): number {
  const edges = levels.map(
    (level, at) =>
      level &&
      (levels[at + 2] ? Math.abs(level - (levels[at + 2] ?? 0)) : 0) * Number(at % width < width - 2),
  );
  const sharpest = edges.reduce((most, edge) => Math.max(most, edge));
  return Math.max(0, Math.floor(edges.findIndex((edge) => edge > FAINT * sharpest) / width));
}

export function turned([x, y]: Point, angle: number): Point {
  return [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle)];
}

/** The smallest region at `angle` that holds these points of the picture. */
export function regionAround(points: readonly Point[], angle: number): Region {
  const level = points.map((point) => turned(point, -angle));
  const [xs, ys] = [level.map(([x]) => x), level.map(([, y]) => y)];
  return {
    angle,
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  };
}

export function cornersOf({ angle, left, top, right, bottom }: Region): Point[] {
  return [left, right].flatMap((x) => [top, bottom].map((y) => turned([x, y], angle)));
}

export function wholeOf({ width, height }: Picture): Region {
  return { angle: 0, left: 0, top: 0, right: width, bottom: height };
}

export function areaOf({ left, top, right, bottom }: Region): number {
  return (right - left) * (bottom - top);
}

/** The region with margins, as far as the picture reaches. */
export function widened(region: Region, across: number, down: number, picture: Picture): Region {
  const limit = regionAround(cornersOf(wholeOf(picture)), region.angle);
  return {
    angle: region.angle,
    left: Math.max(limit.left, region.left - across),
    top: Math.max(limit.top, region.top - down),
    right: Math.min(limit.right, region.right + across),
    bottom: Math.min(limit.bottom, region.bottom + down),
  };
}

function between(from = 0, to = 0, share: number): number {
  return from + (to - from) * share;
}

/** Runs for every pixel of a view, so it makes no arrays or closures. */
function levelAt({ pixels, width, height }: Picture, x: number, y: number): number {
  if (x < 0 || y < 0 || x > width || y > height) return 0;
  const across = Math.max(0, x - 0.5);
  const down = Math.max(0, y - 0.5);
  const above = Math.floor(down) * width + Math.floor(across);
  const below = down + 1 < height ? above + width : above;
  const next = across + 1 < width ? 1 : 0;
  const share = across - Math.floor(across);
  const upper = between(pixels[above], pixels[above + next], share);
  const lower = between(pixels[below], pixels[below + next], share);
  return Math.max(1, between(upper, lower, down - Math.floor(down)));
}

/** Cuts a region out, levelled and scaled, and pads it to a multiple of `cell`. */
export async function viewOf(picture: Picture, region: Region, scale: number, cell: number): Promise<View> {
  const bounds = widened(regionAround(cornersOf(region), 0), 1, 1, picture);
  const [left, top] = [Math.floor(bounds.left), Math.floor(bounds.top)];
  const part = { left, top, width: Math.ceil(bounds.right) - left, height: Math.ceil(bounds.bottom) - top };
  const scaled = (length: number): number => Math.max(1, Math.round(length * scale));
  const raw = { width: picture.width, height: picture.height, channels: 1 } as const;
  const source = await rendered(
    sharp(picture.pixels, { raw })
      .extract(part)
      .resize(scaled(part.width), scaled(part.height), { fit: 'fill' }),
  );

  const [columns, rows] = [scaled(region.right - region.left), scaled(region.bottom - region.top)];
  const [width, height] = [Math.ceil(columns / cell) * cell, Math.ceil(rows / cell) * cell];
  const levels = new Float32Array(width * height);
  const [stepX, stepY] = turned([1 / scale, 0], region.angle);
  const [zoomX, zoomY] = [source.width / part.width, source.height / part.height];
  for (let row = 0; row < rows; row++) {
    const [x, y] = turned([region.left + 0.5 / scale, region.top + (row + 0.5) / scale], region.angle);
    for (let column = 0; column < columns; column++) {
      const across = (x + column * stepX - left) * zoomX;
      levels[row * width + column] = levelAt(source, across, (y + column * stepY - top) * zoomY);
    }
  }
  return { levels, width, height };
}
