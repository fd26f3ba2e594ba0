import { backspace } from './backspace';
import { endsInWholeNumber, GAP, lastOf, type Item } from './entry';
import { closeBracket } from './leaving';
import { insert, remove, type Place } from './place';
import {
  enterBars,
  enterFraction,
  enterIndexedRoot,
  enterLogBase,
  enterMixedNumber,
  enterPower,
  enterPowerOf,
  enterScale,
  enterSquare,
  enterSquareRoot,
} from './structureKeys';
import { enterOperator, enterPoint, enterSuffix, enterValue } from './symbolKeys';

export type Edit = (place: Place) => Place;

function each<const Name extends string>(
  names: readonly Name[],
  edit: (name: NoInfer<Name>) => Edit,
): Record<Name, Edit> {
  return Object.fromEntries(names.map((name) => [name, edit(name)])) as Record<Name, Edit>;
}

export function entering(value: Item): Edit {
  return (place) => enterValue(place, value);
}

const FUNCTIONS = ['sin', 'cos', 'tan', 'asin', 'acos', 'atan', 'log', 'ln'] as const;

/** After "=", these go on from the answer. */
const CONTINUING = {
  ...each(['+', '-', '×', '÷'], (operator) => (place) => enterOperator(place, operator)),
  '^': enterPower,
  square: enterSquare,
  scale: enterScale,
  fraction: enterFraction,
  '!': (place) => enterSuffix(place, '!'),
  '%': (place) => enterSuffix(place, '%', 'percent'),
  '°': (place) => enterSuffix(place, '°', 'percent'),
} satisfies Record<string, Edit>;

const STARTING = {
  ...each(['0', '1', '2', '3', '4', '5', '6', '7', '8', '9'], (digit) => (place) => insert(place, [digit])),
  ...each(['(', 'π', 'e'], entering),
  ...each(FUNCTIONS, (name) => entering(`${name}(`)),
  '.': enterPoint,
  '√': enterSquareRoot,
  'ⁿ√': enterIndexedRoot,
  '10^': (place) => enterPowerOf(place, '10'),
  'e^': (place) => enterPowerOf(place, 'e'),
  mixed: enterMixedNumber,
  abs: enterBars,
  logBase: enterLogBase,
} satisfies Record<string, Edit>;

const EDITS = { ...CONTINUING, ...STARTING, ')': closeBracket, backspace };

export type EditKey = keyof typeof EDITS;

export function continuesAnswer(key: string): boolean {
  return key in CONTINUING;
}

/** A keyboard's space counts only before a digit, where it may start a mixed number. */
function withoutGap(place: Place): Place {
  return lastOf(place.left) === GAP ? remove(place, 1) : place;
}

export function editFor(key: EditKey): Edit {
  return /^[\d.]$|backspace/.test(key) ? EDITS[key] : (place) => EDITS[key](withoutGap(place));
}

export function enterGap(place: Place): Place {
  return endsInWholeNumber(place.left) ? insert(place, [GAP]) : place;
}

/** The longest first, since `asin(` ends in `sin(`. */
const SPELLED = Object.entries<Edit>({
  ...Object.fromEntries(FUNCTIONS.map((name) => [`${name}(`, EDITS[name]])),
  'arcsin(': EDITS.asin,
  'arccos(': EDITS.acos,
  'arctan(': EDITS.atan,
  'abs(': entering('abs('),
  'root(': entering('root('),
  log_: enterLogBase,
  sqrt: enterSquareRoot,
  pi: EDITS.π,
}).sort(([a], [b]) => b.length - a.length);

/** The place without the letters before it, if with this character they spell the name. */
export function spelling(name: string, start: Place, character: string): Place | null {
  const letters = [...start.left.slice(1 - name.length), character];
  return [...name].every((letter, at) => letters[at] === letter) ? remove(start, name.length - 1) : null;
}

/** Letters from a keyboard stand as they are until they spell a name, which then acts as its key. */
export function enterCharacter(start: Place, character: string): Place {
  const place = withoutGap(start);
  for (const [name, edit] of SPELLED) {
    const before = spelling(name, place, character);
    if (before) return edit(before);
  }
  return enterValue(place, character);
}
