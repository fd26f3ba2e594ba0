import type { Point } from '@algebra-photo-solver/algebra';
import { clamp, grown, overlap, type Rect } from '../../../utils/geometry';

export interface Wanted extends Point {
  /** The longest wording first. */
  readonly texts: readonly string[];
}

export interface Placed extends Rect {
  readonly text: string;
}

export const LABEL_HEIGHT = 16;
const DOT = 7;
/** Above a point is best, then below, then the corners and sides. */
const DIRECTIONS = [
  [0, -1],
  [0, 1],
  [1, -1],
  [-1, -1],
  [1, 1],
  [-1, 1],
  [1, 0],
  [-1, 0],
] as const;
const NEAR = 10;
/** Among more points, a label that stands off could be taken for another's. */
const MOST_WITH_FAR_LABELS = 4;
const DISTANCES = [NEAR, NEAR + LABEL_HEIGHT + 2];

export function labelWidth(text: string): number {
  const narrow = text.match(/[ ,.()/ilrt]/g)?.length ?? 0;
  return 7 + 7.2 * text.length - 3.2 * narrow;
}

function touch(a: Rect, b: Rect): boolean {
  const { width, height } = overlap(a, b);
  return width > 0 && height > 0;
}

export function holds(rect: Rect, { x, y }: Point): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

function placesFor({ x, y }: Point, text: string, frame: Rect): Placed[] {
  const [width, height] = [labelWidth(text), LABEL_HEIGHT];
  return DISTANCES.flatMap((distance) =>
    DIRECTIONS.map(([across, down]) => ({
      text,
      width,
      height,
      x: clamp(
        x - width / 2 + across * (width / 2 + (down ? 3 : NEAR)),
        frame.x,
        frame.x + frame.width - width,
      ),
      y: y - height / 2 + down * (height / 2 + distance),
    })).filter((place) => place.y >= frame.y && place.y + height <= frame.y + frame.height),
  );
}

function isBeside(place: Rect, point: Point): boolean {
  return holds(grown(place, NEAR + 1), point);
}

/** What a place costs, counted in the spots of ink that it would cover. */
function costOf(place: Rect, point: Point, others: readonly Point[], ink: readonly Point[]): number {
  const gapTo = ({ x, y }: Point): number =>
    Math.hypot(place.x + place.width / 2 - x, place.y + place.height / 2 - y);
  const misleads = others.some((other) => gapTo(other) < gapTo(point));
  return (
    Math.min(12, ink.filter((spot) => holds(place, spot)).length) +
    (isBeside(place, point) ? 0 : 14) +
    (misleads ? 20 : 0)
  );
}

/**
 * A place beside each point that covers no other label or point, nothing `kept` clear, and as little of the `ink` as
 * it can. Earlier points choose first, and one with no room gets null.
 */
export function placeLabels(
  wanted: readonly Wanted[],
  frame: Rect,
  ink: readonly Point[] = [],
  kept: readonly Rect[] = [],
): (Placed | null)[] {
  const taken = [...kept, ...wanted.map(({ x, y }) => grown({ x, y, width: 0, height: 0 }, DOT))];
  return wanted.map((point) => {
    const free = point.texts.flatMap((text, brevity) =>
      placesFor(point, text, frame)
        .filter((place) => wanted.length <= MOST_WITH_FAR_LABELS || isBeside(place, point))
        .filter((place) => !taken.some((other) => touch(place, other)))
        .map((place, rank) => ({
          place,
          cost: costOf(place, point, wanted, ink) + 0.1 * rank + 7 * brevity,
        })),
    );
    const [best] = free.sort((a, b) => a.cost - b.cost);
    if (best) taken.push(grown(best.place, 1));
    return best?.place ?? null;
  });
}
