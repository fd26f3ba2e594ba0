/** Each row is one unit in all its spellings, singular, with the usual one first. */
const SPELLINGS = `
mm millimeter|cm centimeter|m meter|km kilometer|in inch inches|ft foot feet|yd yard|mi mile
mg milligram|g gram|kg kilogram|lb pound|oz ounce|ml milliliter|l liter|gal gallon
s sec second|min minute|h hr hour|day|week|month|year yr
$ dollar|¢ cent|£|€ euro|₹ rupee rs|% percent|° degree`;

const USUAL = new Map(
  SPELLINGS.trim()
    .split(/[|\n]/)
    .flatMap((row) => row.split(' ').map((spelling, _, all) => [spelling, all[0] ?? spelling] as const)),
);

const COMPOUNDS: readonly (readonly [RegExp, string])[] = [
  [/(met|lit)re/g, '$1er'],
  [/\bmph\b/g, 'mi/h'],
  [/\bk(?:m?ph)\b/g, 'km/h'],
  [/ (?:per|an?) /g, '/'],
  [/\b(?:square|sq\.?) (\w+)|(\w+)(?:\^2| squared)/g, '$1$2²'],
  [/\b(?:cubic|cu\.?) (\w+)|(\w+)(?:\^3| cubed)/g, '$1$2³'],
];

export function singular(word: string): string {
  return word.length > 2 ? word.replace(/(?<=[sxh])es$|(?<!s)s$/, '') : word;
}

/** The words and signs of a text, with each unit in one spelling: "Miles per hour" is ['mi/h']. */
export function wordsOf(text: string): string[] {
  const plain = COMPOUNDS.reduce(
    (current, [pattern, to]) => current.replace(pattern, to),
    text.toLowerCase(),
  );
  return (plain.replace(/['’]s\b/g, '').match(/[a-z]+[²³]?(?:\/[a-z]+[²³]?)*|[^\sa-z.,:;()]/g) ?? []).map(
    (word) =>
      word.replace(/[a-z]+/g, (part) => USUAL.get(part) ?? USUAL.get(singular(part)) ?? singular(part)),
  );
}

/** A unit of measure, such as cm² or mi/h. "in" is left out, since it is more often just a word. */
export function isMeasure(word: string): boolean {
  return word !== 'in' && word.split('/').every((part) => USUAL.has(part.replace(/[²³]/, '')));
}

function sameUnit(a: string, b: string): boolean {
  return wordsOf(a).join(' ') === wordsOf(b).join(' ');
}

/** The amount in "5 cm" or "$5", where the unit is this one; otherwise the text as it is. */
export function withoutUnit(text: string, unit: string): string {
  const before = /^(≈ ?)?([-−]?)([$£€₹]) ?(.*)$/.exec(text);
  if (before) return sameUnit(before[3] ?? '', unit) ? `${before[1] ?? ''}${before[2]}${before[4]}` : text;
  const starts = [...text.matchAll(/(?<=[\d)π ])[^\d\s.,]/g)].map(({ index }) => index);
  return text
    .slice(
      0,
      starts.find((start) => sameUnit(text.slice(start), unit)),
    )
    .trim();
}
