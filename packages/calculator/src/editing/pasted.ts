import { cleanText, parseCalculation } from '@algebra-photo-solver/notation';
import { GAP, isNumberPart, kindOf, lastOf, type Item, type Row } from './entry';
import { itemsOf } from './fromTree';
import { insert, type Place } from './place';

/** A name with its bracket, a word, or any other character. */
const PIECES = /[a-z]+\(|[a-z]+|\S/giu;

/** Text that does not parse is kept sign for sign, so that "=" reports what the text itself would. */
function plainItems(text: string): Row {
  return text.split(' ').flatMap((part, at, parts) => {
    const pieces = (part.match(PIECES) ?? []).map((piece) => (piece === '*' ? '×' : piece));
    const needsGap = /[^-+*×÷/^(]$/.test(parts[at - 1] ?? '') && /^[^-+*×÷/^)]/.test(part);
    return needsGap ? [GAP, ...pieces] : pieces;
  });
}

/** Any spelling as the boxes that the keys would make. Nothing is repaired. */
export function rowOf(pasted: string): Row {
  const text = cleanText(pasted).replace(/\n/g, ' ').replace(/\*\*/g, '^');
  // What starts with an operator goes on from the entry.
  const [, lead = '', rest = ''] = /^([+*×÷]?)(.*)$/.exec(text) ?? [];
  const parsed = parseCalculation(rest);
  return parsed.ok ? [...plainItems(lead), ...itemsOf(parsed.tree, rest)] : plainItems(text);
}

/** Other programs write 1.5×10^-9 as 1.5e-9, which typed here would be 1.5 × e - 9. */
export function withPowersOfTen(text: string): string {
  return text.replace(
    /(\d{1,3}(?:,\d{3})+(?:\.\d*)?|\d+\.?\d*|\.\d+)[eE](?:\+|([-−]))?(\d+)(?![\d.])/g,
    '($1×10^$2$3)',
  );
}

function timesIfJoined(first: Item | undefined, second: Item | undefined): Row {
  return isNumberPart(first) && (isNumberPart(second) || kindOf(second) === 'fraction') ? ['×'] : [];
}

/** A times sign keeps what is pasted from joining a number on either side. */
export function insertApart(place: Place, pasted: Row): Place {
  const [before, after] = [
    timesIfJoined(lastOf(place.left), pasted[0]),
    timesIfJoined(lastOf(pasted), place.right[0]),
  ];
  return insert(place, [...before, ...pasted], after);
}
