import { hasOperation, isNumberPart, isStructure, lastOf, type Row } from './entry';
import { current, enter, insert, remove, toSlot, type Place, type Within } from './place';

/** What a box held keeps its meaning outside it. */
function unboxed(row: Row): Row {
  return hasOperation(row) ? ['(', ...row, ')'] : row;
}

/** A sign goes only where that joins no two numbers into one; otherwise the cursor steps back. */
function fromStartOfSlot(place: Place, within: Within): Place {
  const { around, slot } = within;
  const structure = current(place, within);
  const [first = [], second = []] = structure.slots;
  if (first.length + second.length === 0) return around;
  const mayJoin = isNumberPart(lastOf(around.left));
  if (slot === 1) {
    const undoes = second.length === 0 && !mayJoin && !isNumberPart(around.right[0]);
    return undoes ? insert(around, unboxed(first)) : toSlot(place, within, 0, 'end');
  }
  const { kind } = structure;
  const operand =
    kind === 'sqrt' || kind === 'abs' ? first : kind === 'root' && first.length === 0 ? second : null;
  const comesOut = operand && !mayJoin && !isNumberPart(around.right[0]);
  return insert(around, [], comesOut ? unboxed(operand) : [structure]);
}

/** Removes what is drawn just before the cursor, going into a box to reach it. */
export function backspace(place: Place): Place {
  const last = lastOf(place.left);
  if (last === undefined) return place.within ? fromStartOfSlot(place, place.within) : place;
  if (!isStructure(last)) return remove(place, 1);
  const inside = enter(remove(place, 1), last, last.slots.length - 1, 'end');
  const endsInItsOwnSign = (last.kind === 'abs' || last.kind === 'log') && inside.left.length > 0;
  return endsInItsOwnSign ? inside : backspace(inside);
}
