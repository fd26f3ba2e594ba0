import { isKnownWord } from '../vocabulary';

export interface Word {
  readonly text: string;
  readonly start: number;
  readonly end: number;
}

/** "24th", "d.p.", "x-intercept", "don't", or any run of letters. */
const CANDIDATE =
  /\d+(?:st|nd|rd|th)\b|\b[ds]\.[pf]\b\.?|\b[ag]\.p\b\.?|\b[xyt] (?:intercepts?|axis|coordinates?|values?)\b|[a-z]+(?:['’][a-z]+|(?<=es)['’])?(?:-[a-z]+)*/gi;

const FUNCTION = '(?:arc|a)?(?:sin|cos|tan)|cosec|sec|csc|cot|log|ln|pi';
const MATHS_NAME = new RegExp(
  `^(?:[a-z]{0,4}(?:sqrt|cbrt)[a-z]?|(?:[a-z]?(?:${FUNCTION})){1,2}[a-z]?|inf(?:inity)?|exp|abs)$`,
  'i',
);
const ENGLISH_WITH_NAME =
  /^(?:costs?|sine|sing|tank|logs|secs|pi[egnt]|[a-z]pi[nct]|using|blog|stand?)(?![a-z(])/i;
/** Nobody multiplies i by s. */
const NEVER_MATHS = /^(?:is|of|to|if|in|it|on|or|and|the|for|are|was|has|its|per|not)$/i;
const UNIT = /^(?:[cmk]m|[mk]g|[mk]l|ft|yd|lbs?|hrs?|mph|dp|sf|nth|by|my|try|why)$/i;
/** After these, a lone a or i is a letter. */
const AFTER_A_LETTER =
  /^ (?:is|are|and|or|in|if|as|to|so|by|for|from|when|where|with|that|such|then|given|varies|equals|using|please|the)\b/i;

/** No product has more. */
const MOST_LETTERS = 7;

function isEnglishLike(letters: string): boolean {
  return letters.length > 3 && /[aeiouy]/i.test(letters) && !/^(?:abcd|wxyz|[a-z]?xyz[a-z]?)/.test(letters);
}

function isArticle(letter: string, before: string, after: string): boolean {
  if (!/^[aAiI]$/.test(letter) || /(?:solve for|in terms of) $|[-+=×*/^(] ?$|\d$/i.test(before)) return false;
  return (
    /^ (?:[a-z]{2,}|g\.p|[xy][- ][a-z]{4}|\d+[- ][a-z]{3}|\d+(?:st|nd|rd|th))/i.test(after) &&
    !AFTER_A_LETTER.test(after) &&
    !MATHS_NAME.test(/[a-z]+/i.exec(after)?.[0] ?? '')
  );
}

/** Whether letters are a word, going by what stands on each side of them and by the letters that the maths has. */
function isWord(letters: string, before: string, after: string, variables: string): boolean {
  if (/^\d|['’. ]/.test(letters) || (/^(?:I+|IV)$/.test(letters) && /quadrant $/i.test(before))) return true;
  if (letters.length === 1) return isArticle(letters, before, after);
  const isLogWord =
    /^log$/i.test(letters) && /^ (?!(?:of|base) )[a-z]{3}/i.test(after) && !/^ (?:sqrt|abs)/.test(after);
  const isNamedLog =
    /^log$/i.test(letters) && /(?:natural|common) $/i.test(before) && /^(?:[.:,]|$)/.test(after);
  if (isLogWord || isNamedLog || (letters === 'infinity' && /(?:sum|[,.…]|up) ?to $/i.test(before)))
    return true;
  if (MATHS_NAME.test(letters) && !ENGLISH_WITH_NAME.test(letters + after.replace(/^ /, '.'))) return false;
  if (/(?:root|abs|log|exp|ncr|npr)$/i.test(letters) && /^[([_]/.test(after)) return false;
  // A sans-serif ln is copied as In.
  if (letters === 'In' && after.startsWith('(')) return false;
  const isTouched = /[\d)^*/_+=|√]$/.test(before) || /^[\d(^*/_+|²³]/.test(after);
  const isBesideSign = /[-−+=×*/÷<>≤≥·] ?$/.test(before) || /^ ?[+×*/÷<>≤≥·]|^ [-−] |^[-−]/.test(after);
  if (isEnglishLike(letters))
    return letters.length > MOST_LETTERS || isKnownWord(letters) || !(isTouched || isBesideSign);
  if (/^(?:dp|sf)$/i.test(letters)) return /(?:^|\s)\d ?$/.test(before) && !isBesideSign;
  if (NEVER_MATHS.test(letters)) return !isTouched || /^[(\d]/.test(after);
  if (isTouched || isBesideSign || (/^ ?=/.test(after) && !(letters.length > 2 && isKnownWord(letters))))
    return false;
  if (UNIT.test(letters) || isKnownWord(letters)) return true;
  return /[aeiou]/i.test(letters) && ![...letters].every((letter) => variables.includes(letter));
}

function isHyphenated(letters: string): boolean {
  if (!letters.includes('-')) return false;
  const parts = letters.split('-');
  if (/^one-(?:to-)?one$/i.test(letters)) return true;
  return parts.some((part) => isEnglishLike(part) && !MATHS_NAME.test(part) && !/root$/.test(part));
}

function isInBraces(before: string): boolean {
  return before.lastIndexOf('{') > before.lastIndexOf('}');
}

const CONTEXT = 24;
/** Even a lone "a" is a word only before a longer one. */
const MAY_HAVE_WORDS = /[a-z]['’.]?[a-z]/i;

/** The English words of a text. What lies between them is maths and punctuation. */
export function wordsIn(text: string): Word[] {
  if (!MAY_HAVE_WORDS.test(text)) return [];
  const variables = text.replace(/(?<![\d^*/+=(-])\b[a-z]{2,}\b(?![\d^*/+=)-])/gi, '');
  const at = (letters: string, start: number): Word[] => {
    const end = start + letters.length;
    const [before, after] = [text.slice(Math.max(0, start - CONTEXT), start), text.slice(end, end + CONTEXT)];
    const isCondition =
      /^(?:if|for|when|otherwise|and|or)$/.test(letters) && isInBraces(text.slice(0, start));
    return !isCondition && isWord(letters, before, after, variables) ? [{ text: letters, start, end }] : [];
  };
  const words: Word[] = [];
  CANDIDATE.lastIndex = 0;
  for (let match; (match = CANDIDATE.exec(text));) {
    const found = match[0];
    let start = match.index;
    if (isHyphenated(found)) words.push({ text: found, start, end: start + found.length });
    else
      for (const part of found.split('-')) {
        words.push(...at(part, start));
        start += part.length + 1;
      }
  }
  return words;
}
