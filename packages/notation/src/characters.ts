export const RAISED = '⁰¹²³⁴⁵⁶⁷⁸⁹⁻⁺ᐟ⁽⁾ⁿˣʸᵗ';
export const LOWERED = '₀₁₂₃₄₅₆₇₈₉₊₋ₙₖᵢₓₘₐ';
export const VULGAR_FRACTIONS = '¼½¾⅐⅑⅒⅓⅔⅕⅖⅗⅘⅙⅚⅛⅜⅝⅞';

const SHIFTED = RAISED + LOWERED;
const LEVEL = '0123456789-+/()nxyt0123456789+-nkixma';

const LOOK_ALIKES: Readonly<Record<string, string>> = {
  '−': '-',
  '–': '-',
  '—': '-',
  '‐': '-',
  '‑': '-',
  '·': '×',
  '⋅': '×',
  '∙': '×',
  '•': '×',
  '∗': '×',
  '✕': '×',
  '⁄': '/',
  '∕': '/',
  '⩽': '≤',
  '≦': '≤',
  '⩾': '≥',
  '≧': '≥',
  '∣': '|',
  '∑': 'Σ',
  '∶': ':',
  '◦': '∘',
  '○': '∘',
  º: '°',
  '˚': '°',
  Ø: '∅',
  '⌀': '∅',
  '⋯': '…',
  '\u200b': ' ',
  '\u200e': ' ',
  '\u2060': ' ',
  '\u2062': ' ',
  '\ufeff': ' ',
};

/** One spelling for each character, in a text of the same length so that spans still point into the original. */
export function plainCharacters(text: string): string {
  return text.replace(/[^\n -~×÷π√]/gu, (character) => {
    if (SHIFTED.includes(character)) return character;
    const plain = LOOK_ALIKES[character] ?? character.normalize('NFKC');
    return plain.length === 1 ? (LOOK_ALIKES[plain] ?? plain).padEnd(character.length) : character;
  });
}

/** ⁻¹² as -12, and ₂ as 2. */
export function levelled(shifted: string): string {
  return [...shifted].map((character) => LEVEL[SHIFTED.indexOf(character)]).join('');
}
