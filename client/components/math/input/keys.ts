import { parse, variablesOf } from '@algebra-photo-solver/notation';
import type { MathKey } from './insertKey';

export interface Key extends MathKey {
  readonly face: string;
  readonly label: string;
}

export type KeyPages = readonly (readonly (readonly Key[])[])[];

export const FRACTION: Key = { face: 'a/b', label: 'Fraction', before: '(', between: ')/(', after: ')' };
const MOVE_ON: Key = { face: '→', label: 'Move on', before: '' };

/** What a phone's keyboard hides or lacks, on two pages of two rows. The key that turns the page ends each. */
export const KEY_PAGES: KeyPages = [
  [
    [
      { face: 'x', label: 'x', before: 'x' },
      { face: 'x²', label: 'Squared', before: '^2' },
      { face: 'xⁿ', label: 'Power', before: '^(', after: ')' },
      { face: '√', label: 'Square root', before: '√(', after: ')' },
      FRACTION,
      { face: '(', label: 'Open bracket', before: '(' },
      { face: ')', label: 'Close bracket', before: ')' },
    ],
    [
      { face: '+', label: 'Plus', before: '+' },
      { face: '−', label: 'Minus', before: '-' },
      { face: '×', label: 'Times', before: '×' },
      { face: '÷', label: 'Divided by', before: '÷' },
      { face: '=', label: 'Equals', before: '=' },
      MOVE_ON,
    ],
  ],
  [
    [
      { face: '<', label: 'Less than', before: '<' },
      { face: '>', label: 'Greater than', before: '>' },
      { face: '≤', label: 'Less than or equal to', before: '≤' },
      { face: '≥', label: 'Greater than or equal to', before: '≥' },
      { face: '±', label: 'Plus or minus', before: '±' },
      { face: '|x|', label: 'Absolute value', before: '|', after: '|' },
      { face: 'π', label: 'Pi', before: 'π' },
    ],
    [
      { face: 'ⁿ√', label: 'Root of any index', before: 'root(', between: ', ', after: ')' },
      { face: 'log', label: 'Logarithm', before: 'log(', after: ')' },
      { face: 'logₙ', label: 'Logarithm to any base', before: 'log(', between: ', ', after: ')' },
      { face: 'ln', label: 'Natural logarithm', before: 'ln(', after: ')' },
      { face: '%', label: 'Percent', before: '%' },
      MOVE_ON,
    ],
  ],
];

/** For working one problem. Its letters and its inequality signs come to the first page, in place of x, ÷ and ×. */
export function keysFor(problem: string): KeyPages {
  const parsed = parse(problem);
  const [letter, ...others] = (parsed.ok ? variablesOf(parsed.tree) : [])
    .filter((name) => name.length === 1)
    .map((name): Key => ({ face: name, label: name, before: name }));
  const faces = /[≤≥]/.test(problem) ? '≥≤' : /[<>]/.test(problem) ? '><' : '';
  const signs = [...faces].flatMap((face) => KEY_PAGES.flat(2).filter((key) => key.face === face));
  const [forDivide, forTimes] = [...signs, ...others];
  const swaps: Record<string, Key | undefined> = { x: letter, '÷': forDivide, '×': forTimes };
  // What makes way for a sign takes that sign's place on the second page.
  for (const [at, sign] of signs.entries())
    swaps[sign.face] = KEY_PAGES.flat(2).find(({ face }) => face === '÷×'[at]);
  return KEY_PAGES.map((page) => page.map((row) => row.map((key) => swaps[key.face] ?? key)));
}
