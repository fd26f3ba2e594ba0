/** Keys that end a box, so that `1/2+1/4` can be keyed just as it is written. */
import {
  endsValue,
  hasOperation,
  isBracketed,
  isCloser,
  isLetter,
  lastOf,
  openBrackets,
  unbracketed,
  type StructureKind,
} from './entry';
import { insert, isInLastSlot, leave, remove, toSlot, type Place } from './place';

/** What a key is about to enter. A `value` is any start of one but a digit. */
export type Step = 'operator' | 'value' | 'bar' | 'power' | 'percent';

const ENDED_BY: Readonly<Record<StructureKind, readonly Step[]>> = {
  fraction: ['operator', 'value', 'bar', 'percent'],
  power: ['operator', 'value'],
  scale: ['operator', 'value', 'bar', 'power'],
  sqrt: ['operator', 'value', 'power'],
  root: ['operator', 'value', 'power'],
  log: ['operator', 'value'],
  abs: [],
};

/** A box that already holds a sum or a product is as good as bracketed: only an arrow or a tap leaves it. */
function endsLoneTerm({ left, right }: Place): boolean {
  const last = lastOf(left);
  return (
    right.length === 0 && endsValue(last) && !isLetter(last) && !openBrackets(left) && !hasOperation(left)
  );
}

/** Leaves every box that the step ends. */
export function leaveFor(step: Step, place: Place): Place {
  const { left, within } = place;
  if (within === null || !endsLoneTerm(place)) return place;
  const { kind, slots } = within.structure;
  const ends = ENDED_BY[kind].includes(step) || (step === 'bar' && kind === 'power' && isBracketed(left));
  if (!ends) return place;
  if (isInLastSlot(within)) return leaveFor(step, leave(place, within));
  return kind === 'root' && slots[1]?.length === 0 ? toSlot(place, within, 1, 'start') : place;
}

function endsRadicand({ right, within }: Place): boolean {
  const kind = within?.structure.kind;
  return (
    within !== null && right.length === 0 && isInLastSlot(within) && (kind === 'sqrt' || kind === 'root')
  );
}

/** Steps over a closing bracket that is already there, unless another is still missing. */
function closeHere(place: Place): Place {
  const isThere = isCloser(place.right[0]) && openBrackets([...place.left, ...place.right]) === 0;
  const closed = isThere ? insert(remove(place, 0, 1), place.right.slice(0, 1)) : insert(place, [')']);
  // A root takes one bracket, and its bar shows as much.
  if (closed.within && endsRadicand(closed) && isBracketed(closed.left) && closed.left.length > 2) {
    return leave({ ...closed, left: unbracketed(closed.left) }, closed.within);
  }
  return closed;
}

/** Closes the nearest open bracket, leaving any boxes that were opened after it. */
export function closeBracket(place: Place): Place {
  const { left, right, within } = place;
  const mayLeave = within && isInLastSlot(within) && right.length === 0 && endsValue(lastOf(left));
  if (!mayLeave || openBrackets(left) > 0) return closeHere(place);
  const outside = leave(place, within);
  return endsRadicand(place) && hasOperation(left) ? outside : closeBracket(outside);
}
