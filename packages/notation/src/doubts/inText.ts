import { levelled } from '../characters';
import type { Doubt } from './doubt';

interface Pattern {
  readonly cause: string;
  /** Its first group is what comes before the doubt, and is kept. */
  readonly pattern: RegExp;
  readonly spell: (...groups: string[]) => string[] | null;
  /** What must hold of the whole text. */
  readonly only?: (text: string) => boolean;
}

const hasRelation = (text: string): boolean => /[=<>≤≥≠]/.test(text);
const hasLetters = (text: string): boolean => /[a-zα-ορ-ω]/i.test(text.replace(/sqrt/gi, ''));
const SPACED_CROSS = /([\d)]) x (?=[(√s]|-?\d)/gi;

const GROUPED_DIGITS: Pattern = {
  cause: 'The space could group digits, or make a mixed number',
  pattern: /(^|[^\d.^/_])([1-9]\d{0,2}) ([1-9]\d\d)\/(\d+)(?![\d.])/g,
  spell: (whole, top, bottom) =>
    Number(top) < Number(bottom) ? null : [`${whole}${top}/${bottom}`, `(${whole} + ${top}/${bottom})`],
};

const PERCENT_BELOW: Pattern = {
  cause: 'The % could belong to the whole fraction, or to the number below',
  pattern: /(^|[^\d.^/ ] ?)(\d+)\/(\d+)%/g,
  // Nobody writes a fraction of a percent as 12/20%, so there a division is as likely.
  spell: (top, bottom) =>
    Number(bottom) >= 10 || (Number(top) % Number(bottom) === 0 && bottom !== '0')
      ? [`${top}/(${bottom}%)`, `(${top}/${bottom})%`]
      : null,
};

const COUNT = /(^|[^\w.^])(\d+)([CP])(?:([₀-₉]+)|_(\d+))/g;

const LOWERED_COUNT: Pattern = {
  cause: 'This could count choices, or be a letter with a subscript',
  pattern: COUNT,
  spell: (n, letter, lowered, typed) => {
    const r = typed ?? levelled(lowered);
    return Number(n) < Number(r) ? null : [`${letter}(${n}, ${r})`, `${n} × ${letter}_${r}`];
  },
  // In 2C_1 + C_2 and 3P_1 = 12 they are unknowns.
  only: (text) => !/[CP]/.test(text.replace(COUNT, '')) && !(hasRelation(text) && text.includes('_')),
};

const RAISED_FUNCTION: Pattern = {
  cause: 'The raised number could be a power, or apply the function again',
  pattern: /(^|[^A-Za-zπ)])([fgh])(?:\^([2-5])|([²³⁴⁵]))\(([^()]+)\)/g,
  spell: (name, typed, raised, input) => {
    // f^2(f + 1) and h^2(a + b) are products.
    if (input.includes(name) || (name !== 'f' && !/^-?(?:[\d.]+|[a-z])$/.test(input))) return null;
    const times = Number(typed ?? levelled(raised));
    return [`(${name}(${input}))^${times}`, `${name}(`.repeat(times) + input + ')'.repeat(times)];
  },
};

const IN_ALGEBRA: readonly Pattern[] = [
  GROUPED_DIGITS,
  PERCENT_BELOW,
  LOWERED_COUNT,
  RAISED_FUNCTION,
  {
    cause: 'The number and point at the start could be a label, or a factor',
    pattern: /^( *)(\d{1,3})\.(?=\((?!\d+\))|[a-z])/g,
    spell: (factor) => [`${factor} × `, ''],
    only: (text) => text.split(/\d\.[(a-z]/).length === 2,
  },
  {
    cause: 'The e could mean a power of ten, or be a letter',
    pattern: /(^|[^\d.^_a-z])(\d+(?:\.\d+)?|\.\d+) ?(e)([-+]?)(\d+)(?![\d.]*[a-z(^])/gi,
    spell: (digits, letter, sign, power) => {
      const scientific = `(${digits} × 10^${sign === '-' ? `(-${power})` : power})`;
      if (sign) return [scientific, `${digits}${letter} ${sign} ${power}`];
      return [scientific, letter === 'e' ? `${digits}e^${power}` : scientific];
    },
  },
  {
    cause: 'The digit after x could be a power, or the x a times sign',
    pattern: /((?:^|[-+]) ?[\d.]+)x([23])(?=(?: ?[-+] ?[\d.]+)? ?=(?! ?$))/g,
    spell: (digit) => [`x^${digit}`, ` × ${digit}`],
    only: (text) => !hasLetters(text.replace('x', '')),
  },
  {
    cause: 'The x could be a times sign, or a letter',
    pattern: SPACED_CROSS,
    spell: () => [' × ', 'x'],
    only: (text) =>
      !hasLetters(text.replace(SPACED_CROSS, '')) && /\) x | x [(√s]|^[^=]* x -[^=]*$/i.test(text),
  },
  {
    cause: 'The × could be the letter x, or a times sign',
    pattern: /(^|[^ ] ?)×(?: ?([-+]) ?(\d+(?:\.\d+)?)| ?(?=[-+=<>≤≥≠)^²³/]|$))/g,
    spell: (sign, digits) => (sign ? [`x ${sign} ${digits}`, `×(${sign}${digits})`] : ['x', 'x']),
    // In 2 × -3 = -6 the spaces show what is meant.
    only: (text) => hasRelation(text) && !hasLetters(text) && !/ × -\d/.test(text),
  },
  {
    cause: 'The != could be a factorial, or mean ≠',
    pattern: /(^ *(?:\d+|n)|\))!=/g,
    spell: () => ['! = ', ' ≠ '],
  },
  {
    cause: 'The +- could be ±, or add a negative',
    pattern: /([\w)] ?)\+-(?= ?\d*(?:√|sqrt))/g,
    spell: () => ['±', '-'],
  },
];

/** The doubts that show before a text is parsed. */
export function doubtsInText(text: string, algebra: boolean): Doubt[] {
  return (algebra ? IN_ALGEBRA : [GROUPED_DIGITS, PERCENT_BELOW])
    .filter(({ pattern, only }) => text.search(pattern) >= 0 && only?.(text) !== false)
    .flatMap(({ cause, pattern, spell }) => {
      return [...text.matchAll(pattern)].flatMap((match) => {
        const [whole, before = '', ...groups] = match;
        const spellings = spell(...groups);
        return spellings
          ? { cause, spellings, start: match.index + before.length, end: match.index + whole.length }
          : [];
      });
    });
}
