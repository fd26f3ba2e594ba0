import { parseCalculation, speak } from '@algebra-photo-solver/notation';
import {
  INDEXED_ROOT,
  isIndexDigit,
  isNumberPart,
  KEYED_BAR,
  lowerDigit,
  openBrackets,
  type Token,
} from './tokens';
import { shownText } from './written';

const NAMES: Readonly<Partial<Record<string, string>>> = {
  '+': 'plus',
  '-': 'minus',
  '×': 'times',
  '÷': 'divided by',
  '^': 'to the power',
  '/': 'over',
  [KEYED_BAR]: 'over',
  '√': 'square root of',
  [INDEXED_ROOT]: 'as the index of the root of',
  '(': 'open bracket',
  ')': 'close bracket',
  π: 'pi',
  'sin(': 'sine of',
  'cos(': 'cosine of',
  'tan(': 'tangent of',
  'log(': 'logarithm of',
  'ln(': 'natural logarithm of',
};

/** A result or an expression in words: "minus 3 over 4". Anything else, such as "Undefined", is said as it is. */
export function speakText(text: string): string {
  const parsed = parseCalculation(text);
  return parsed.ok ? speak(parsed.tree) : text;
}

function speakToken(token: Token): string {
  if (typeof token !== 'string') return ` ${speakText(token.decimal)} `;
  if (isIndexDigit(token)) return lowerDigit(token);
  return isNumberPart(token) ? token : ` ${NAMES[token] ?? token} `;
}

/** An unfinished entry is read token by token, with the number of brackets still open. */
export function speakEntry(tokens: readonly Token[]): string {
  if (tokens.length === 0) return 'empty';
  const parsed = parseCalculation(shownText(tokens));
  if (parsed.ok) return speak(parsed.tree);
  const spoken = tokens.map(speakToken).join('').replace(/ +/g, ' ').trim();
  const open = openBrackets(tokens);
  return open === 0 ? spoken : `${spoken}, ${open} ${open === 1 ? 'bracket' : 'brackets'} open`;
}
