import { recurringFromDots } from './recurring';

export interface Numeral {
  readonly type: 'number' | 'recurring';
  /** Digits alone, or 0.4(7 for a recurring decimal. */
  readonly text: string;
  readonly length: number;
}

/** 0.(3), or digits that repeat from the first with a bar or dot over it to the last. */
const MARKED_RECURRING = /(\d*)\.(?:\((\d+)\)|(\d*)(\d[\u0304\u0305\u0307](?:\d+[\u0304\u0305\u0307])*))/y;
const DOTS = / ?(?:…|\.{2,})/y;
const PLAIN = /\d+(?:\.(?!\.)\d*)?|\.\d+/y;
const COMMA_GROUPS = /[1-9]\d{0,2}(?:,\d{3})+(?!\d)(?:\.\d*)?/y;
/** 1 125/1000 is a mixed number, but 1 000/8 and 1 200 500/4 are not. */
const SPACE_GROUPS = /[1-9]\d{0,2}(?:(?: \d{3}){2,}| 0\d\d| \d{3}(?![/⁄]\d))(?!\d)(?:\.\d+)?/y;
/** 0.000 045 */
const PLACE_GROUPS = /\d+\.(?:\d{3} )+\d{1,3}(?![\d./])/y;
const ROUND_SPACE_GROUPS = /[1-9]\d{0,2}(?: \d{3})* 0\d\d(?: \d{3})*(?!\d)(?:\.\d+)?/y;

export function execAt(pattern: RegExp, text: string, at: number): readonly (string | undefined)[] {
  pattern.lastIndex = at;
  return pattern.exec(text) ?? [];
}

function recurringAt(text: string, at: number, plain: string): Numeral | null {
  const [marked, whole, bracketed, lead = '', barred = ''] = execAt(MARKED_RECURRING, text, at);
  if (marked) {
    const repeating = bracketed ?? barred.replace(/\D/g, '');
    return { type: 'recurring', text: `${whole || '0'}.${lead}(${repeating}`, length: marked.length };
  }
  const [dots] = execAt(DOTS, text, at + plain.length);
  const read = dots && recurringFromDots(plain);
  return read
    ? { type: 'recurring', text: `${read.digits}(${read.repeating}`, length: plain.length + dots.length }
    : null;
}

/** The number that starts here, if any. The calculator does not join two numbers that could each stand alone. */
export function numeralAt(
  text: string,
  at: number,
  where: { algebra: boolean; commaSeparates: boolean },
): Numeral | null {
  const [plain] = execAt(PLAIN, text, at);
  if (plain === undefined) return null;
  const recurring = plain.includes('.') && recurringAt(text, at, plain);
  if (recurring) return recurring;
  const [next, afterNext] = [text[at + plain.length], text[at + plain.length + 1]];
  // log(2,128) has two arguments, but nobody means 000 by the end of log(10,000).
  const byComma = next === ',' && (!where.commaSeparates || afterNext === '0');
  const bySpace = next === ' ' && !/[\^_a-z]/.test(text.charAt(at - 1));
  const inAlgebra = plain.includes('.') ? PLACE_GROUPS : SPACE_GROUPS;
  const groups = byComma ? COMMA_GROUPS : bySpace && (where.algebra ? inAlgebra : ROUND_SPACE_GROUPS);
  const [written = plain] = groups ? execAt(groups, text, at) : [];
  return { type: 'number', text: written.replace(/[, ]/g, ''), length: written.length };
}
