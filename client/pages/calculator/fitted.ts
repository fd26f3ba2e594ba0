import type { Piece } from '../../components/math/pieces';

export interface Room {
  readonly width: number;
  readonly height: number;
}

/** A few fixed steps, so that the size does not creep with every key. */
const SCALES = [0.85, 0.72, 0.6];
/** What is too wide scrolls well enough, but a fraction must be seen whole. */
const SMALLEST_FOR_WIDTH = 17;
const SMALLEST_FOR_HEIGHT = 13;

/** Maths drawn at `size`, or at the largest smaller step that fits the room. */
export function fitted(size: number, room: Room, draw: (size: number) => Piece): Piece {
  const full = draw(size);
  const [across, down] = [room.width / full.width, room.height / (full.above + full.below)];
  if (Math.min(across, down) >= 1) return full;
  const sizeFor = (needed: number, smallest: number): number =>
    needed >= 1 ? size : Math.max(smallest, size * (SCALES.find((step) => step <= needed) ?? 0));
  return draw(Math.min(sizeFor(across, SMALLEST_FOR_WIDTH), sizeFor(down, SMALLEST_FOR_HEIGHT)));
}
