import { type Word, WORDS } from '../../answers/answer';

const COUNTED = '(?:solution|root|zero)e?s?';

export const NO_SOLUTION = new RegExp(
  String.raw`^(?:no (real )?(?:number )?${COUNTED}|none|DNE|[∅Ø]|\{ ?\}|(?:the )?empty set|inconsistent|(?:a )?contradiction)$`,
  'i',
);
export const ALL_NUMBERS =
  /^(?:(?:the set of )?(?:all|any|every) real(?: numbers?|s)?(?: [a-z]\b)?|ℝ|(?:an )?identity|always true)/i;

const SYNONYMS: Partial<Record<Word, string>> = {
  prime: "irreducible|(?:cannot|can['’]t) be factori?[sz]?ed|(?:does not|doesn['’]t) factor|not factorable",
  undefined: 'not defined|does not exist|DNE|no slope',
  notReal: 'not (?:a )?real(?: number)?|no real (?:value|number)',
  infinitelyMany: 'infinitely many|(?:an )?infinite (?:number of )?solutions|dependent',
  neither: 'neither (?:even nor odd|odd nor even|parallel nor perpendicular|arithmetic nor geometric)',
  diverges:
    '(?:the series |it )?diverges|divergent|no (?:finite )?sum|(?:the )?sum (?:does not exist|is not defined)',
  growth: 'growth',
  decay: 'decay',
  up: '(?:opens )?up(?:wards?)?',
  down: '(?:opens )?down(?:wards?)?',
  noRealSolutions: `no real ${COUNTED}|(?:two|2) (?:complex|imaginary|non-?real) ${COUNTED}`,
  oneRealSolution: `(?:one|1) (?:repeated )?(?:real )?${COUNTED}|(?:two )?equal real ${COUNTED}|real and equal`,
  twoRealSolutions: `(?:two|2) (?:distinct |different )?real ${COUNTED}|real and (?:distinct|unequal)`,
};

const PATTERNS = (Object.keys(WORDS) as Word[]).map(
  (word) => [word, new RegExp(`^(?:${WORDS[word]}|${SYNONYMS[word] ?? WORDS[word]})$`, 'i')] as const,
);

/** The word that the whole text says, if it says one. */
export function wordIn(text: string): Word | null {
  return PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}
