/** Longest first, so that a regular expression made of them takes the longest. */
export const NAMES =
  'infinity|arcsin|arccos|arctan|cosec|asin|acos|atan|sqrt|cbrt|root|sin|cos|tan|sec|csc|cot|log|abs|exp|inf|ncr|npr|ln|pi';

/** Other countries' names, and the In that a sans-serif ln is copied as. They count only before a bracket or a number. */
export const NAMES_ABROAD: ReadonlyMap<string, string> = new Map(
  Object.entries({ tg: 'tan', ctg: 'cot', cotg: 'cot', arctg: 'atan', sen: 'sin', lg: 'log', In: 'ln' }),
);

const NAME = new RegExp(NAMES, 'gi');
/** A name as maths uses it: before a bracket or one letter, as in 2xsqrt(3) and sinx. */
const NAME_IN_USE = new RegExp(
  `(${NAMES})$|(sqrt|(?:arc)?(?:sin|cos|tan)|cosec|sec|csc|cot|log|ln)(?=.$|sin|cos)|pi`,
  'gi',
);
const WORDS_WITH_NAMES = /^(cost|secs|sine|tank|logs|using|pies?|pints?)$/i;
const SHORT_WORDS = new Set(
  (
    'add all an any are as at be but by can cm did do for ft get had has he her his how if in is it its kg km lb ' +
    'let mph no not now of off old on one out per set she six so sum ten the to try two up use was we why yes you'
  ).split(' '),
);
/** Functions that we do not read; as letters, "sinh(x)" would pass for sin(h)·x. */
const UNKNOWN_FUNCTION = /^(arc(sec|csc|cot)|(a|arc)?(sin|cos|tan)h|lim|mod|gcd|gcf|lcm|lcd|max|min)/i;
/** Nobody brackets one term of a product, so sh(x) is a function where sh(a + b) is not. */
const SHORT_FUNCTION = /^(?:Re\(|Im\(|(?:[sct]h|sq)\(-?[\w.]+\))/;

const FORMULAS = /^(?:prt|mgh|lwh|lbh)$/i;

function isAlphabetical(letters: string): boolean {
  return [...letters].sort().join('') === letters;
}

/** Whether a run of letters is English wherever it stands. "solve" is; "xyz", "abcd" and "xsqrt" are not. */
export function isWord(letters: string): boolean {
  if (letters.length < 3) return false;
  if (UNKNOWN_FUNCTION.test(letters) || WORDS_WITH_NAMES.test(letters)) return true;
  const rest = letters.replace(NAME_IN_USE, '').toLowerCase();
  return rest.length >= 4 && /[aeiou]/.test(rest) && !isAlphabetical(rest);
}

/** Whether letters before a bracket are a name that we do not know, as in sqr(9), and not a product, as in 3axy(x + 1). */
export function isUnknownFunction(letters: string, after = ''): boolean {
  if (SHORT_FUNCTION.test(letters + after)) return true;
  const rest = letters.replace(NAME_IN_USE, '');
  if (!/^[A-Z]?[a-z]{2,}$/.test(letters) || rest.length < 3 || FORMULAS.test(rest)) return false;
  return !isAlphabetical(rest.toLowerCase()) || /[eiou]/i.test(rest);
}

/** Words that are also products, as in ax + by and u + at. Only their place tells which. */
export function mayBeWord(letters: string): boolean {
  return SHORT_WORDS.has(letters.toLowerCase());
}

/** Whether variables written together would be read as something else, as p·i would. */
export function spellsSomething(letters: string): boolean {
  return (
    isWord(letters) || NAMES_ABROAD.has(letters) || letters.search(NAME) >= 0 || /^(and|or)$/i.test(letters)
  );
}
