import { clamp, type Rect } from '../../utils/geometry';

/** Which edge is held in one direction: the first, neither, the last, or both (to move the frame). */
export type Hold = 'start' | 'none' | 'end' | 'both';

export interface Grip {
  readonly across: Hold;
  readonly down: Hold;
}

export interface Limits {
  readonly bounds: Rect;
  /** A symmetric frame stays in the middle: the opposite edge mirrors the held one. */
  readonly symmetric: boolean;
}

export const SMALLEST_FRAME = 44;

type Span = readonly [start: number, length: number];

function moveSpan(
  [start, length]: Span,
  [min, room]: Span,
  hold: Hold,
  by: number,
  symmetric: boolean,
): Span {
  const smallest = Math.min(SMALLEST_FRAME, length);
  if (hold === 'none' || (hold === 'both' && symmetric)) return [start, length];
  if (hold === 'both') return [clamp(start + by, min, min + room - length), length];
  const growth = hold === 'end' ? by : -by;
  if (symmetric) {
    const grown = clamp(length + 2 * growth, smallest, room);
    return [min + (room - grown) / 2, grown];
  }
  if (hold === 'end') return [start, clamp(length + growth, smallest, min + room - start)];
  const grown = clamp(length + growth, smallest, start + length - min);
  return [start + length - grown, grown];
}

/** The frame after `grip` is dragged by (dx, dy). It stays inside its bounds and never turns inside out. */
export function moveFrame(
  frame: Rect,
  grip: Grip,
  dx: number,
  dy: number,
  { bounds, symmetric }: Limits,
): Rect {
  const [x, width] = moveSpan([frame.x, frame.width], [bounds.x, bounds.width], grip.across, dx, symmetric);
  const [y, height] = moveSpan([frame.y, frame.height], [bounds.y, bounds.height], grip.down, dy, symmetric);
  return { x, y, width, height };
}

const REACH = 28;

/** What a touch at (x, y) takes hold of: a corner, an edge, the whole frame, or nothing. */
export function gripAt(frame: Rect, x: number, y: number): Grip | null {
  const holdAt = (offset: number, length: number): Hold | null => {
    if (offset < -REACH || offset > length + REACH) return null;
    // A thin frame keeps its middle for moving.
    const inside = Math.min(REACH, length / 4);
    return offset < inside ? 'start' : offset > length - inside ? 'end' : 'none';
  };
  const across = holdAt(x - frame.x, frame.width);
  const down = holdAt(y - frame.y, frame.height);
  if (!across || !down) return null;
  return across === 'none' && down === 'none' ? { across: 'both', down: 'both' } : { across, down };
}

const STEP = 12;
const MOVE: Grip = { across: 'both', down: 'both' };
const RESIZE: Grip = { across: 'end', down: 'end' };

/** The same changes without dragging, for a keyboard or a screen reader. */
export const NUDGES = [
  { name: 'Move left', key: 'ArrowLeft', resizes: false, grip: MOVE, dx: -STEP, dy: 0 },
  { name: 'Move right', key: 'ArrowRight', resizes: false, grip: MOVE, dx: STEP, dy: 0 },
  { name: 'Move up', key: 'ArrowUp', resizes: false, grip: MOVE, dx: 0, dy: -STEP },
  { name: 'Move down', key: 'ArrowDown', resizes: false, grip: MOVE, dx: 0, dy: STEP },
  { name: 'Narrower', key: 'ArrowLeft', resizes: true, grip: RESIZE, dx: -STEP, dy: 0 },
  { name: 'Wider', key: 'ArrowRight', resizes: true, grip: RESIZE, dx: STEP, dy: 0 },
  { name: 'Shorter', key: 'ArrowUp', resizes: true, grip: RESIZE, dx: 0, dy: -STEP },
  { name: 'Taller', key: 'ArrowDown', resizes: true, grip: RESIZE, dx: 0, dy: STEP },
] as const;
