import { columnsOf } from './columns';
import { hasDecimalCommas } from './commas';
import { type Maths, mathsOf } from './markup';
import type { Circumstances } from './reading';
import { hasMaths, piecesOf, plainOf, type Row, wordsIn } from './rows';
import { questionOf } from './sentences';
import { isCommand, isWordProblem, tidy } from './wording';

/** What the rows of one problem ask. */
export interface Content {
  readonly text: string;
  readonly instruction: string;
  /** Whether it can be handed to the solver as it stands. */
  readonly isSound: boolean;
}

const SIGN_OR_DIGIT = /[\d+\-=<>≤≥×÷√⟨]/;

/** Words in another script that lead up to the maths ask for what it plainly needs. */
function withoutForeignLead(body: string): string {
  return body.replace(/^(?:文[:;,]?)+(?:\(\d\))?/, '');
}

/** Whether the words stand apart from the maths, before or after it, and only say what to do with it. */
function hasInstruction(rows: readonly Row[]): boolean {
  const pieces = rows.flatMap(({ body }) => piecesOf(body)).filter(({ markup }) => /[^.;,:?_]/.test(markup));
  const order = pieces.map(({ isWords }) => (isWords ? 'w' : 'm')).join('');
  const words = tidy(rows.map(({ body }) => wordsIn(body)).join(' '));
  const isSetApart = rows.every(({ body }) => !hasMaths(body) || wordsIn(body) === '');
  if (!/^(w*m+|m+w+)$/.test(order)) return false;
  return (
    words === '' ||
    isCommand(words) ||
    (order.startsWith('w') && (isSetApart || words.endsWith(':')) && !/\d/.test(words))
  );
}

function linesOf(maths: readonly string[], instruction: string): Maths[] {
  const columns = columnsOf(maths.join('\n'), instruction);
  if (columns) return [columns];
  const decimalCommas = maths.some(hasDecimalCommas);
  return maths
    .flatMap((line) => line.split('⇒').filter(Boolean))
    .map((line, at) => {
      const goesOn = at > 0 && line.startsWith('=');
      const { text, parses } = mathsOf(line.slice(Number(goesOn)), { decimalCommas });
      return { text: goesOn ? `= ${text}` : text, parses };
    });
}

/** Null when it is no problem: nothing, prose that asks nothing, or writing with no number or sign. */
export function interpret(written: readonly Row[], { hasNote = false }: Circumstances = {}): Content | null {
  const rows = written
    .map(({ label, body }) => ({ label, body: withoutForeignLead(body) }))
    .filter(({ body }) => body !== '');
  const first = rows.findIndex(({ body }) => hasMaths(body));
  const hasParts = rows.filter(({ label }, at) => label !== null && at > 0).length > 1;
  if (hasParts || !hasInstruction(rows)) {
    const { text, parses } = questionOf(rows);
    const asks = hasParts || isWordProblem(text) || (first >= 0 && /[=<>≤≥^]/.test(text));
    return asks ? { text, instruction: '', isSound: parses } : null;
  }

  const instruction = tidy(rows.map(({ body }) => plainOf(wordsIn(body))).join(' ')).replace(/[:.]$/, '');
  const maths = rows
    .map(({ body }) => piecesOf(body).find(({ isWords }) => !isWords)?.markup ?? '')
    .filter((markup) => /[^.;,:?]/.test(markup));
  if (!maths.some((markup) => SIGN_OR_DIGIT.test(markup))) return null;
  const lines = linesOf(maths, instruction);
  // A number alone is more often a page number or a price than a problem.
  const isBare = instruction === '' && !hasNote && /^-?[\d.,;]+$/.test(maths.join(''));
  return {
    text: lines.map(({ text }) => text).join('\n'),
    instruction,
    isSound: !isBare && lines.every(({ parses }) => parses),
  };
}
