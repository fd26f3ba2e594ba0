/** The keys that enter one symbol. */
import {
  endsValue,
  isDigit,
  isNumberPart,
  isOperator,
  kindOf,
  lastOf,
  runLength,
  runStart,
  type Item,
} from './entry';
import { leaveFor, type Step } from './leaving';
import { insert, remove, type Place } from './place';

export function enterPoint(place: Place): Place {
  const { left, right } = place;
  const number = [
    ...left.slice(runStart(left, isNumberPart)),
    ...right.slice(0, runLength(right, isNumberPart)),
  ];
  if (number.includes('.')) return place;
  return insert(place, isDigit(lastOf(left)) ? ['.'] : ['0', '.']);
}

export function enterValue(place: Place, value: Item): Place {
  const outside = leaveFor('value', place);
  // After its base, a logarithm already has its bracket.
  const isOpen = value === '(' && outside !== place && kindOf(lastOf(outside.left)) === 'log';
  return isOpen ? outside : insert(outside, [value]);
}

/** Just after the last value, with the operators that wait behind it taken away; null if there is no such value. */
export function afterValue(place: Place): Place | null {
  const { left, right, within } = place;
  const start = runStart(left, isOperator);
  if (endsValue(left[start - 1])) return remove(place, left.length - start);
  const isEmptyExponent = start === 0 && right.length === 0 && within?.structure.kind === 'power';
  return isEmptyExponent ? afterValue(within.around) : null;
}

/** A second operator replaces the first, but minus starts a negative number. */
export function enterOperator(place: Place, operator: string): Place {
  const target = operator === '-' ? place : afterValue(place);
  return target ? insert(leaveFor('operator', target), [operator]) : place;
}

/** `!`, `%` or `°`, which only follow a value. */
export function enterSuffix(place: Place, sign: string, step?: Step): Place {
  if (!endsValue(lastOf(place.left))) return place;
  return insert(step ? leaveFor(step, place) : place, [sign]);
}
