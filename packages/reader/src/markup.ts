import { functionsIn, parse, print } from '@algebra-photo-solver/notation';
import { hasDecimalCommas, withCommasSettled } from './commas';

// The recogniser writes one character a token (training/markup.py):
// ⟨1‖2⟩ is a fraction, √x⟩ and ∛3‖x⟩ are roots, ↑2↩ is raised and ↓2↩ is lowered.

const SPELLINGS: Readonly<Record<string, string>> = {
  '·': '×',
  ';': ', ',
  '�': '?',
  '㏒': ' log ',
  '㏑': ' ln ',
  'ⓢ': ' sin ',
  'ⓒ': ' cos ',
  'ⓣ': ' tan ',
  文: '?',
  '‾': '\u0305',
};
const INNERMOST = /([⟨√∛↑↓])([^⟨√∛↑↓⟩↩]*)[⟩↩]/;
const MIXED_NUMBER = /(?<![\d.])(\d+)⟨(\d+)‖(\d+)⟩/g;

function spelledOut(_: string, opener: string, inside: string): string {
  const parts = inside.split('‖');
  const isWhole = parts.length === ('⟨∛'.includes(opener) ? 2 : 1);
  const [first, second] = parts.map((part) => `(${part})`);
  if (!isWhole) return `?${inside}`;
  if (opener === '⟨') return `(${first}/${second})`;
  if (opener === '∛') return ` root(${first}, ${second})`;
  if (opener === '√') return ` sqrt${first}`;
  if (opener === '↑') return `^${first}`;
  return /^\d+$/.test(inside) ? `_${inside} ` : `_${first}`;
}

/** One line of maths. Where it makes no sense, `text` is still as close as can be, for the student to edit. */
export interface Maths {
  readonly text: string;
  readonly parses: boolean;
}

/** What the rest of the problem says of how to read a line. */
interface Setting {
  readonly decimalCommas?: boolean;
  readonly functions?: readonly string[];
}

export function mathsOf(markup: string, setting: Setting = {}): Maths {
  const { decimalCommas = hasDecimalCommas(markup), functions = [] } = setting;
  let text = withCommasSettled(markup.replace(/(=(-*[_?][-_?�]*)?)?((?<!\.)\.|[,;])?$/, ''), decimalCommas)
    .replace(/\.{2,}/, '…')
    .replace(/[^]/gu, (token) => SPELLINGS[token] ?? token)
    .replace(MIXED_NUMBER, '$1 $2/$3');
  while (INNERMOST.test(text)) text = text.replace(INNERMOST, spelledOut);
  // The parser would take the √ of a root that never ends, and a full stop that no digit follows.
  const parsed = /√|∛|\.(?!\d)/.test(text)
    ? null
    : parse(text, { functions: [...functionsIn(text), ...functions] });
  if (parsed?.ok) return { text: print(parsed.tree), parses: true };
  const draft = text.replace(/\((\w+)\)(?=[/)])|(?<=[/^])\((\w+)\)/g, '$1$2').replace(/[⟨‖⟩↑↓↩]/g, ' ');
  return { text: draft.replace(/ +/g, ' ').trim(), parses: false };
}
