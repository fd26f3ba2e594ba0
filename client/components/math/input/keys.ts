import type { MathKey } from './insertKey';

export interface Key extends MathKey {
  readonly face: string;
  readonly label: string;
}

export const FRACTION: Key = { face: 'a/b', label: 'Fraction', before: '(', between: ')/(', after: ')' };
const MOVE_ON: Key = { face: '→', label: 'Move on', before: '' };

/** What a phone's keyboard hides or lacks, on two pages of two rows. The key that turns the page ends each. */
export const KEY_PAGES: readonly (readonly (readonly Key[])[])[] = [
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
