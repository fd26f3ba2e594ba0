/** The entry as the cursor sees it. Edits change a `Place`, which then becomes an entry again. */
import { isStructure, lastStop, stopsIn, type Entry, type Item, type Row, type Structure } from './entry';

export interface Place {
  /** The items of the cursor's own row, on each side of it. */
  readonly left: Row;
  readonly right: Row;
  /** Null in the outermost row. */
  readonly within: Within | null;
}

export interface Within {
  /** The cursor's slot in it may be out of date: `left` and `right` hold that. */
  readonly structure: Structure;
  readonly slot: number;
  /** What lies on each side of the structure. */
  readonly around: Place;
}

function find(row: Row, stop: number, within: Within | null): Place {
  let [at, rest] = [0, stop];
  while (at < row.length && rest >= stopsIn(row[at] as Item)) rest -= stopsIn(row[at++] as Item);
  const [left, structure] = [row.slice(0, at), row[at]];
  if (rest <= 0 || !isStructure(structure)) return { left, right: row.slice(at), within };
  let slot = 0;
  for (rest -= 1; rest > lastStop(structure.slots[slot] as Row); slot += 1) {
    rest -= lastStop(structure.slots[slot] as Row) + 1;
  }
  const around = { left, right: row.slice(at + 1), within };
  return find(structure.slots[slot] as Row, rest, { structure, slot, around });
}

export function placeOf({ row, cursor }: Entry): Place {
  return find(row, cursor, null);
}

/** The structure around the cursor, as it now stands. */
export function current({ left, right }: Place, { structure, slot }: Within): Structure {
  return { ...structure, slots: structure.slots.map((row, at) => (at === slot ? [...left, ...right] : row)) };
}

export function entryOf(place: Place): Entry {
  const { left, right, within } = place;
  if (within === null) return { row: [...left, ...right], cursor: lastStop(left) };
  const { row, cursor } = entryOf(insert(within.around, [], [current(place, within)]));
  const earlier = within.structure.slots.slice(0, within.slot);
  return {
    row,
    cursor: earlier.reduce((stop, slot) => stop + lastStop(slot) + 1, cursor + 1) + lastStop(left),
  };
}

/** Puts items on each side of the cursor. */
export function insert(place: Place, before: Row, after: Row = []): Place {
  return { ...place, left: [...place.left, ...before], right: [...after, ...place.right] };
}

/** Takes items away from each side of the cursor. */
export function remove(place: Place, before: number, after = 0): Place {
  return { ...place, left: place.left.slice(0, place.left.length - before), right: place.right.slice(after) };
}

/** Puts the structure at the cursor, and the cursor in one of its slots. */
export function enter(around: Place, structure: Structure, slot: number, side: 'start' | 'end'): Place {
  const row = structure.slots[slot] ?? [];
  const [left, right] = side === 'start' ? [[], row] : [row, []];
  return { left, right, within: { structure, slot, around } };
}

export function toSlot(place: Place, within: Within, slot: number, side: 'start' | 'end'): Place {
  return enter(within.around, current(place, within), slot, side);
}

/** To just after the structure. */
export function leave(place: Place, within: Within): Place {
  return insert(within.around, [current(place, within)]);
}

export function isInLastSlot({ structure, slot }: Within): boolean {
  return slot === structure.slots.length - 1;
}

export function withCursor({ row }: Entry, cursor: number): Entry {
  return { row, cursor: Math.max(0, Math.min(lastStop(row), cursor)) };
}

/** Between the parts of the nearest fraction that has one in that direction. */
export function acrossBar(entry: Entry, direction: 'up' | 'down'): Entry {
  const target = direction === 'up' ? 0 : 1;
  for (let place = placeOf(entry); place.within; place = leave(place, place.within)) {
    if (place.within.structure.kind === 'fraction' && place.within.slot !== target) {
      return withCursor(entry, entryOf(toSlot(place, place.within, target, 'end')).cursor);
    }
  }
  return entry;
}
