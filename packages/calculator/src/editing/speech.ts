import { parseCalculation, speak } from '@algebra-photo-solver/notation';
import {
  isAnswer,
  isNumberPart,
  isStructure,
  openBrackets,
  type Item,
  type Row,
  type StructureKind,
} from './entry';
import { shown } from './written';

const NAMES: Readonly<Partial<Record<string, string>>> = {
  '+': 'plus',
  '-': 'minus',
  '×': 'times',
  '÷': 'divided by',
  '^': 'to the power',
  '/': 'over',
  '√': 'square root of',
  '(': 'open bracket',
  ')': 'close bracket',
  '!': 'factorial',
  '%': 'percent',
  '°': 'degrees',
  π: 'pi',
  'sin(': 'sine of',
  'cos(': 'cosine of',
  'tan(': 'tangent of',
  'asin(': 'inverse sine of',
  'acos(': 'inverse cosine of',
  'atan(': 'inverse tangent of',
  'abs(': 'absolute value of',
  'log(': 'logarithm of',
  'ln(': 'natural logarithm of',
};

const STRUCTURES: Readonly<Record<StructureKind, (slots: string[]) => string>> = {
  fraction: ([above, below]) => `the fraction ${above} over ${below}, end fraction`,
  power: ([exponent]) => `to the power ${exponent}, end power`,
  scale: ([exponent]) => `times ten to the power ${exponent}, end power`,
  sqrt: ([radicand]) => `square root of ${radicand}, end root`,
  root: ([index, radicand]) => `root with index ${index} of ${radicand}, end root`,
  abs: ([inside]) => `absolute value of ${inside}, end absolute value`,
  log: ([base]) => `logarithm base ${base} of`,
};

/** A result or an expression in words: "minus 3 over 4". Anything else, such as "Undefined", is said as it is. */
export function speakText(text: string): string {
  const parsed = parseCalculation(text);
  return parsed.ok ? speak(parsed.tree) : text;
}

function speakItem(item: Item): string {
  if (isStructure(item)) return ` ${STRUCTURES[item.kind](item.slots.map(speakItems))} `;
  if (isAnswer(item)) return ` ${speakText(item.decimal)} `;
  return isNumberPart(item) ? item : ` ${NAMES[item] ?? item} `;
}

function speakItems(row: Row): string {
  return row.map(speakItem).join('').replace(/ +/g, ' ').trim() || 'blank';
}

function countOpen(row: Row): number {
  const inner = row.flatMap((item) => (isStructure(item) ? item.slots : []));
  return inner.reduce((total, slot) => total + countOpen(slot), openBrackets(row));
}

/** An unfinished entry is read item by item, with the number of brackets still open. */
export function speakEntry(row: Row): string {
  if (row.length === 0) return 'empty';
  const { text, flaws } = shown(row);
  const parsed = flaws.length === 0 ? parseCalculation(text) : null;
  if (parsed?.ok) return speak(parsed.tree);
  const [spoken, open] = [speakItems(row), countOpen(row)];
  return open === 0 ? spoken : `${spoken}, ${open} ${open === 1 ? 'bracket' : 'brackets'} open`;
}
