import type { Piece } from '../../components/math/pieces';

export interface Room {
  readonly width: number;
  readonly height: number;
}

/** A few fixed steps, so that the size does not creep with every key. */
const SCALES = [0.85, 0.72, 0.6];
const SMALLEST_SIZE = 17;

/** Maths drawn at `size`, or at the largest smaller step that fits the room. */
export function fitted(size: number, room: Room, draw: (size: number) => Piece): Piece {
  const full = draw(size);
  const needed = Math.min(room.width / full.width, room.height / (full.above + full.below));
  if (needed >= 1) return full;
  const scale = SCALES.find((step) => step <= needed) ?? 0;
  return draw(Math.max(SMALLEST_SIZE, size * scale));
}
