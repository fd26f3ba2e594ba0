import { z } from 'zod';

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Rect extends Size {
  readonly x: number;
  readonly y: number;
}

export const rectSchema = z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() });

/** The whole of a picture, as shares of its width and height. */
export const WHOLE: Rect = { x: 0, y: 0, width: 1, height: 1 };

export function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

/** `rect` as shares of `outer`. */
export function shareOf(rect: Rect, outer: Rect): Rect {
  return {
    x: (rect.x - outer.x) / outer.width,
    y: (rect.y - outer.y) / outer.height,
    width: rect.width / outer.width,
    height: rect.height / outer.height,
  };
}

/** The reverse of `shareOf`. */
export function within(share: Rect, outer: Rect): Rect {
  return {
    x: outer.x + share.x * outer.width,
    y: outer.y + share.y * outer.height,
    width: share.width * outer.width,
    height: share.height * outer.height,
  };
}

export function centred({ width, height }: Size, outer: Size): Rect {
  return { x: (outer.width - width) / 2, y: (outer.height - height) / 2, width, height };
}

/** A rectangle of the given size with the same centre as `other`. */
export function around(size: Size, other: Rect): Rect {
  const { x, y, width, height } = centred(size, other);
  return { x: other.x + x, y: other.y + y, width, height };
}

export function overlap(a: Rect, b: Rect): Rect {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  return {
    x,
    y,
    width: Math.min(a.x + a.width, b.x + b.width) - x,
    height: Math.min(a.y + a.height, b.y + b.height) - y,
  };
}

export function scaled({ width, height }: Size, scale: number): Size {
  return { width: width * scale, height: height * scale };
}

/** Whole pixels, with the longer side at most `side`. Never enlarges. */
export function shrunk(size: Size, side: number): Size {
  const { width, height } = scaled(size, Math.min(1, side / Math.max(size.width, size.height)));
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
}

/** The rectangle `progress` (0 to 1) of the way from `from` to `to`. */
export function between(from: Rect, to: Rect, progress: number): Rect {
  const mix = (key: keyof Rect): number => from[key] + (to[key] - from[key]) * progress;
  return { x: mix('x'), y: mix('y'), width: mix('width'), height: mix('height') };
}

export function positioned({
  x,
  y,
  width,
  height,
}: Rect): Size & { position: 'absolute'; left: number; top: number } {
  return { position: 'absolute', left: x, top: y, width, height };
}

/** Whether two rectangles are mostly the same: they share more than half of each. */
export function coincide(a: Rect, b: Rect): boolean {
  const { width, height } = overlap(a, b);
  return width > 0 && height > 0 && 2 * width * height > Math.max(a.width * a.height, b.width * b.height);
}

export function grown({ x, y, width, height }: Rect, margin: number): Rect {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/** The smallest rectangle that holds them all. */
export function enclosing(rects: readonly Rect[]): Rect {
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  return {
    x,
    y,
    width: Math.max(...rects.map((rect) => rect.x + rect.width)) - x,
    height: Math.max(...rects.map((rect) => rect.y + rect.height)) - y,
  };
}
