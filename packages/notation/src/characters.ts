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
  '⨯': '×',
  '✖': '×',
  '➕': '+',
  '➖': '-',
  '➗': '÷',
  '‒': '-',
  '―': '-',
  ˆ: '^',
  '∧': '^',
  '〖': '(',
  '〗': ')',
  '【': '[',
  '】': ']',
  '│': '|',
  ǀ: '|',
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
};

const UNUSUAL = /[^\n -~×÷π√]/gu;
const CYRILLIC = 'асеорхуАВСЕНКМОРТХУ';
const LATIN = 'aceopxyABCEHKMOPTXY';

/** Cyrillic that looks Latin, unless it is part of a word that does not. */
function latinised(run: string): string {
  const letters = [...run].map((letter) => LATIN[CYRILLIC.indexOf(letter)]);
  return letters.includes(undefined) ? run : letters.join('');
}

/** One spelling for each character, in a text of the same length so that spans still point into the original. */
export function plainCharacters(text: string): string {
  if (text.search(UNUSUAL) < 0) return text;
  return text.replace(/[А-яЁё]+/g, latinised).replace(UNUSUAL, (character) => {
    // A circled digit is a label, which would join the number after it.
    if (SHIFTED.includes(character) || /[①-⓿]/.test(character)) return character;
    const plain = LOOK_ALIKES[character] ?? character.normalize('NFKC');
    return plain.length === character.length ? (LOOK_ALIKES[plain] ?? plain) : character;
  });
}

/** ⁻¹² as -12, and ₂ as 2. */
export function levelled(shifted: string): string {
  return [...shifted].map((character) => LEVEL[SHIFTED.indexOf(character)]).join('');
}
