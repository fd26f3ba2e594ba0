export interface MathKey {
  readonly face: string;
  readonly label: string;
  readonly before: string;
  /** Goes after the caret, or after the selected text, which it wraps. */
  readonly after?: string;
}

export interface Selection {
  readonly start: number;
  readonly end: number;
}

/** What a phone's keyboard hides or lacks. A narrow phone drops the last of each row. */
export const MATH_KEYS: readonly (readonly MathKey[])[] = [
  [
    { face: 'x', label: 'x', before: 'x' },
    { face: 'x²', label: 'Squared', before: '^2' },
    { face: 'xⁿ', label: 'Power', before: '^(', after: ')' },
    { face: '√', label: 'Square root', before: '√(', after: ')' },
    { face: '/', label: 'Fraction', before: '/' },
    { face: '(', label: 'Open bracket', before: '(' },
    { face: ')', label: 'Close bracket', before: ')' },
    { face: '|x|', label: 'Absolute value', before: '|', after: '|' },
  ],
  [
    { face: '+', label: 'Plus', before: '+' },
    { face: '−', label: 'Minus', before: '-' },
    { face: '=', label: 'Equals', before: '=' },
    { face: '<', label: 'Less than', before: '<' },
    { face: '>', label: 'Greater than', before: '>' },
    { face: '≤', label: 'Less than or equal to', before: '≤' },
    { face: '≥', label: 'Greater than or equal to', before: '≥' },
    { face: '×', label: 'Times', before: '×' },
  ],
];

/** Types a key over the selection. A closing sign that is already at the caret is stepped over instead. */
export function insertKey(
  text: string,
  { start, end }: Selection,
  key: MathKey,
): { text: string; caret: number } {
  const [head, selected, tail] = [text.slice(0, start), text.slice(start, end), text.slice(end)];
  const count = (part: string, sign: string): number => part.split(sign).length - 1;
  const isClosed =
    key.before === ')'
      ? count(text, ')') >= count(text, '(')
      : key.before === '|' && count(head, '|') % 2 === 1;
  if (!selected && isClosed && tail.startsWith(key.before)) return { text, caret: start + 1 };
  if (key.after === undefined)
    return { text: head + key.before + tail, caret: head.length + key.before.length };
  const opened = head + key.before + selected;
  return { text: opened + key.after + tail, caret: opened.length + (selected ? key.after.length : 0) };
}
