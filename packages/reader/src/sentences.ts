import { type Maths, mathsOf } from './markup';
import { piecesOf, type Row, wordsIn } from './rows';
import { tidy } from './wording';

const SIGN = '[-+=×÷·<>≤≥]';
const ENDS_IN_SIGN = new RegExp(`${SIGN}$`);
const BEGINS_WITH_SIGN = /^[+=×÷·<>≤≥]/;
/** A letter that is applied to a letter or a number, as in h(t), g(-4) or d⁻¹(x). */
const APPLIED = /([a-zA-Z])(?=(?:↑-1↩)?\((?:[a-z]|-?[\d.]+)\))/g;
const AMOUNT = /^[$£€]?\d[\d,]*(\.\d+)?%?$/;
const STOP = /(?:(?<!\.)\.|[;,:?])$/;

function pieceOf(markup: string, functions: readonly string[]): Maths {
  const stop = STOP.exec(markup)?.[0] ?? '';
  const bare = markup.slice(0, markup.length - stop.length);
  const isPlain = bare === '' || AMOUNT.test(bare);
  const { text, parses } = isPlain ? { text: bare, parses: true } : mathsOf(bare, { functions });
  return { text: text + (bare.endsWith('=') ? ' =' : '') + stop.replace(';', ','), parses };
}

/** Maths with a line to itself, as against the end of a sentence that has run over. */
function isDisplayed(body: string, before: string): boolean {
  const endsSentence = /[.?]$/.test(body) && !body.endsWith('..') && !/[.:?]”$/.test(before);
  return wordsIn(body) === '' && !endsSentence && !BEGINS_WITH_SIGN.test(body) && !ENDS_IN_SIGN.test(before);
}

/** Joins the rows that only the margin parted. */
function unwrapped(rows: readonly Row[]): Row[] {
  const paragraphs: Row[] = [];
  for (const row of rows) {
    const last = paragraphs.at(-1);
    const isAfterDisplay = last && wordsIn(last.body) === '' && !ENDS_IN_SIGN.test(last.body);
    if (!last || row.label !== null || isAfterDisplay || isDisplayed(row.body, last.body))
      paragraphs.push(row);
    else paragraphs.splice(-1, 1, { ...last, body: (last.body + row.body).replace(/(?<=[a-z]-)”“/, '') });
  }
  return paragraphs;
}

/** A question in words, with its maths in place and each option or part on a line of its own. */
export function questionOf(rows: readonly Row[]): Maths {
  const functions = rows.flatMap(({ body }) => body.replace(/“[^”]*”/g, '').match(APPLIED) ?? []);
  const lines = unwrapped(rows).map(({ label, body }, at) => {
    const pieces = piecesOf(body.replace(/_+\.?$/, '')).map(({ isWords, markup }) =>
      isWords ? { text: markup, parses: !/[�文]/.test(markup) } : pieceOf(markup, functions),
    );
    const text = pieces
      .map((piece) => piece.text)
      .join(' ')
      .replace(/ (?=[,.?:](?: |$))/g, '');
    return {
      text: at === 0 ? tidy(text) : [label ?? [], text].flat().join(' '),
      parses: pieces.every(({ parses }) => parses),
    };
  });
  return { text: lines.map(({ text }) => text).join('\n'), parses: lines.every(({ parses }) => parses) };
}
