/** The keys that open a box. Each takes in what plainly belongs to it on either side of the cursor. */
import {
  endsInWholeNumber,
  endsValue,
  GAP,
  groupLength,
  isAnswer,
  isCloser,
  isDigit,
  isNumberPart,
  isOpener,
  kindOf,
  lastOf,
  openBrackets,
  runLength,
  runStart,
  structure,
  unbracketed,
  type Row,
  type Structure,
} from './entry';
import { leaveFor } from './leaving';
import { enter, insert, leave, remove, toSlot, type Place } from './place';
import { afterValue } from './symbolKeys';

/** How many items make the number, constant, answer or bracket that the row starts with. */
function operandLength(row: Row): number {
  const [first] = row;
  if (first === 'π' || first === 'e' || isAnswer(first)) return 1;
  return runLength(row, isNumberPart) || groupLength(row);
}

/** Where the values that stand side by side at the end of the row start. */
function numeratorStart(row: Row): number {
  let depth = 0;
  for (let start = row.length; start > 0; start -= 1) {
    const item = row[start - 1];
    if (isCloser(item)) depth += 1;
    else if (isOpener(item) && depth > 0) depth -= 1;
    else if (depth === 0 && !endsValue(item)) return start;
  }
  return 0;
}

function numberAfter({ right }: Place): Row {
  return right.slice(0, runLength(right, isNumberPart));
}

function isEmptyFraction(item: Row[number] | undefined): item is Structure {
  return kindOf(item) === 'fraction' && (item as Structure).slots.every((slot) => slot.length === 0);
}

/** Makes the value before the cursor a numerator, opens an empty one, or moves down from one. */
export function enterFraction(start: Place): Place {
  const place = leaveFor('bar', start);
  const { left, right, within } = place;
  if (isEmptyFraction(right[0])) return enter(remove(place, 0, 1), right[0], 0, 'start');
  if (within?.structure.kind === 'fraction' && right.length === 0 && !openBrackets(left)) {
    if (within.slot === 1 && left.length === 0) return place;
    const awaitsDenominator = within.slot === 0 && within.structure.slots[1]?.length === 0;
    if (awaitsDenominator && endsValue(lastOf(left)))
      return toSlot({ ...place, left: unbracketed(left) }, within, 1, 'start');
  }
  const [from, below] = [numeratorStart(left), numberAfter(place)];
  // A keyboard's `2 1/2` is a mixed number, whose fraction touches its whole.
  const around = remove(place, left.length - from + (left[from - 1] === GAP ? 1 : 0), below.length);
  const above = unbracketed(left.slice(from));
  return enter(around, structure('fraction', above, below), above.length > 0 ? 1 : 0, 'start');
}

/** A fraction after a whole number makes a mixed number. With no number yet, the cursor waits for it. */
export function enterMixedNumber(place: Place): Place {
  if (endsInWholeNumber(place.left)) return enter(place, structure('fraction'), 0, 'start');
  return endsValue(lastOf(place.left)) ? enterFraction(place) : insert(place, [], [structure('fraction')]);
}

export function enterPower(start: Place): Place {
  const base = afterValue(start);
  if (base === null) return start;
  const place = leaveFor('power', base);
  const exponent = numberAfter(place);
  return enter(remove(place, 0, exponent.length), structure('power', exponent), 0, 'start');
}

export function enterSquare(place: Place): Place {
  const base = afterValue(place);
  return base ? insert(leaveFor('power', base), [structure('power', ['2'])]) : place;
}

/** 10ˣ or eˣ. */
export function enterPowerOf(start: Place, base: '10' | 'e'): Place {
  const place = leaveFor('value', start);
  const joins = base === '10' && isNumberPart(lastOf(place.left));
  return enterPower(insert(place, joins ? ['×', ...base] : [...base]));
}

export function enterScale(place: Place): Place {
  return enter(insert(place, endsValue(lastOf(place.left)) ? [] : ['1']), structure('scale'), 0, 'start');
}

/** Opens a structure whose last slot takes the operand after the cursor, in the first slot that is not given. */
function wrapNext(place: Place, kind: 'sqrt' | 'root' | 'abs', index: Row = []): Place {
  const length = operandLength(place.right);
  const operand = unbracketed(place.right.slice(0, length));
  const wrapped = kind === 'root' ? structure(kind, index, operand) : structure(kind, operand);
  return enter(remove(place, index.length, length), wrapped, index.length > 0 ? 1 : 0, 'start');
}

export function enterSquareRoot(place: Place): Place {
  return wrapNext(leaveFor('value', place), 'sqrt');
}

/** Lifts the whole number just typed into the index, opens an empty one, or moves on from one. */
export function enterIndexedRoot(place: Place): Place {
  const { left, within } = place;
  if (within?.structure.kind === 'root' && within.slot === 0) return toSlot(place, within, 1, 'start');
  if (endsInWholeNumber(left)) return wrapNext(place, 'root', left.slice(runStart(left, isDigit)));
  return wrapNext(leaveFor('value', place), 'root');
}

/** Opens a pair of bars, or leaves the pair that is open, so that `|2-5|` can be keyed as it is written. */
export function enterBars(start: Place): Place {
  let place = start;
  while (
    place.within &&
    place.right.length === 0 &&
    endsValue(lastOf(place.left)) &&
    !openBrackets(place.left)
  ) {
    const { kind } = place.within.structure;
    place = leave(place, place.within);
    if (kind === 'abs') return place;
  }
  return wrapNext(leaveFor('value', start), 'abs');
}

export function enterLogBase(place: Place): Place {
  return enter(leaveFor('value', place), structure('log'), 0, 'start');
}
