import type { Region } from './picture';
import type { Row } from './rows';
import type { Guess } from './transcribe';

/** A row where it stands on the page. All regions are at the page's angle. */
export interface PlacedRow extends Row {
  readonly region: Region;
  readonly digitHeight: number;
  readonly isHandwritten: boolean;
  readonly isSure: boolean;
  readonly support: number;
  /** The body and its rivals, likeliest first. */
  readonly guesses: readonly Guess[];
}

/** In digit heights. */
const SHORTEST_PROBLEM = 4;

/** Whether it is by hand, or goes on from a line before it. */
export function isWorking({ isHandwritten, label, body }: PlacedRow): boolean {
  return isHandwritten || (label === null && /^文?[=⇒]/.test(body));
}

export function middleOf({ region }: PlacedRow): number {
  return (region.top + region.bottom) / 2;
}

export function isLevel(a: PlacedRow, b: PlacedRow): boolean {
  return [a, b].every(({ region }) =>
    [a, b].every(
      (row) =>
        middleOf(row) > region.top - 0.2 * row.digitHeight &&
        middleOf(row) < region.bottom + 0.2 * row.digitHeight,
    ),
  );
}

export function isOver(upper: PlacedRow, lower: PlacedRow): boolean {
  return middleOf(upper) < middleOf(lower) && !isLevel(upper, lower);
}

/** Under writing that could not be read, a line by hand may be a step of the working, and not the problem. */
export function mayGoOnFrom(head: PlacedRow, other: PlacedRow): boolean {
  const isLong = other.region.right - other.region.left > SHORTEST_PROBLEM * other.digitHeight;
  return head.isHandwritten && !other.isSure && isLong && !isOver(head, other);
}

export function sharesColumn({ region: a, digitHeight }: PlacedRow, { region: b }: PlacedRow): boolean {
  return a.left < b.right + digitHeight && b.left < a.right + digitHeight;
}

/** Whether the row begins to the right of the head's label. */
export function isWithin(head: PlacedRow, row: PlacedRow): boolean {
  return row.region.left > head.region.left + head.digitHeight;
}
