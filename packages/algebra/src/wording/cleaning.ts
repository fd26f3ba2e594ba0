import { scanInstruction } from './instruction';
import type { Request } from './phrases';

/** "4.", "4)", "4a)", "b)", "#4", "Question 4:". A bare "4." needs a space or a letter after it, unlike 4.5. */
const PLAIN_LABEL =
  /^\s*(?:(?:question|problem|exercise|example|ex\.?|no\.|q(?=\d+[.:)])|#)\s*#?\d{1,3}(?:\.\d+(?=[\s:]))?[a-h]?(?:[.:)]\s*|\s+)|\d{1,3}[a-h]?(?:\.?\)\s*|\.\s+|\.(?=[a-z(])|:\s+(?=\D))|(?:[a-h]|i{1,3}|i?v|vi{1,3})(?:\)\s*|\.\s+)|[ⓐ-ⓗ①-⑳•]\s*)(?=\S)/i;
/** "(4) 2x = 6", but not the products "(4)(x + 1)" and "(4) - 3". */
const BRACKETED_LABEL = /^\s*\((?:\d{1,3}|[a-h]|i{1,3})\)\s+(?=[\w√|]|[-−]\S)/i;

export function withoutLabel(line: string): string {
  const once = line.replace(PLAIN_LABEL, '').replace(BRACKETED_LABEL, '');
  return once === line ? line.trim() : withoutLabel(once);
}

export function hasPlainLabel(line: string): boolean {
  return PLAIN_LABEL.test(line);
}

/** A system's equations are often numbered at the right: "(1)", then "(2)". */
function withoutEquationNumbers(text: string): string {
  const label = /(?: ?(?:\.{2,}|…+|-{2,}) ?| )[([](\d|i{1,3})[)\]](?= ?(?:;|$))/gm;
  const labels = [...text.matchAll(label)].map(([, name]) => name).join();
  return /^(?:1,2(?:,3)?|i,ii(?:,iii)?)$/.test(labels) ? text.replace(label, '') : text;
}

/** Drops what a worksheet prints after a problem: "(2 marks)", and a closing "x =" or "Answer: ___". */
export function withoutFormFields(text: string): string {
  return withoutEquationNumbers(text)
    .replace(/ ?[([]\d+ (?:marks?|points?|pts?)[)\]]/gi, '')
    .replace(/\n ?(?:[a-z] ?=|answer ?[:=]?) ?_*$/i, '')
    .replace(/(?<==.*[\d)])[,;]? ([a-z]) ?=$/i, ', $1 = ?');
}

/** Drops what stands for the missing answer, as in "3 + 4 = ?", and a closing tick or full stop. */
export function withoutBlank(text: string): string {
  return text
    .replace(/ ?[✓✔]$/, '')
    .replace(/(?:=\s*(?:[?□☐]|_+|\.{3}|…)?|[.?,:;])\s*\.?$/, '')
    .trim();
}

const MATHS_WORD = /^(?:and|or|sqrt|cbrt|root|abs|log|ln|exp|sin|cos|tan|pi|inf|infinity)$/i;
const SHORT_WORD = /^(?:of|is|to|by|in|as|if|at|on|it)$/i;

/** Prose has a word next to another word or a number, where maths would have a sign: "I = Prt" is maths. */
export function isProse(text: string): boolean {
  return text.split('\n').some((line) => {
    const tokens = line.trim().split(/\s+/);
    return tokens.some((token, index) => {
      const word = /^[a-z]{2,}(?=[.,?:!]?$)/i.exec(token)?.[0];
      if (word === undefined || MATHS_WORD.test(word)) return false;
      if (word.length === 2 ? !SHORT_WORD.test(word) : !/[aeiou]/i.test(word)) return false;
      return /[\w%).,]$/.test(tokens[index - 1] ?? '') || /^[\w$(]/.test(tokens[index + 1] ?? '');
    });
  });
}

export interface Separated {
  readonly maths: string;
  readonly instruction: string;
  readonly requests: readonly Request[];
}

/** Where a closing instruction could start: at a word or "x = ?" that follows a whole piece of maths. */
const TAIL_START = /[^-+−*/^=<>≤≥×÷·(\s]\s+(?=\(?[a-z]{2}|[a-z]\s*=\s*[?_])/gi;

/** In words. */
const LONGEST_TAIL = 40;

/** "Solve 2x + y = 5 for y" is the maths "2x + y = 5" and the instruction "Solve for y". */
export function separateInstruction(text: string): Separated {
  if (!/[a-z]{2}|[?_]/i.test(text)) return { maths: text, instruction: '', requests: [] };
  const head = scanInstruction(text);
  const opening = text.slice(0, text.length - head.rest.length);
  const tidy = (words: string): string => words.replace(/\s+/g, ' ').replace(/^ |[ :,.]+$/g, '');
  for (const start of [...head.rest.matchAll(TAIL_START)].slice(-LONGEST_TAIL)) {
    const closing = head.rest.slice(start.index + 1);
    const tail = scanInstruction(closing);
    if (tail.rest !== '') continue;
    return {
      maths: head.rest.slice(0, start.index + 1),
      instruction: tidy(opening + closing),
      requests: [...head.requests, ...tail.requests],
    };
  }
  return { maths: head.rest, instruction: tidy(opening), requests: head.requests };
}

/**
 * Capitals matter in formulas such as A = (b + B)h/2. They mean nothing where they are only X, Y and Z,
 * or where a keyboard has capitalised the first letter of a problem in one unknown.
 */
export function foldCase(maths: string): string {
  const letters =
    maths.replace(/sqrt|cbrt|root|abs|log|ln|sin|cos|tan|pi|\band\b|\bor\b/gi, '').match(/[a-z]/gi) ?? [];
  const capitals = letters.filter((letter) => letter < 'a');
  if (capitals.every((letter) => 'XYZ'.includes(letter)))
    return maths.replace(/[XYZ]/g, (letter) => letter.toLowerCase());
  const first = maths.charAt(0).toLowerCase();
  const isAutoCapital = letters.length > 1 && letters.slice(1).every((letter) => letter === first);
  return isAutoCapital ? first + maths.slice(1) : maths;
}
