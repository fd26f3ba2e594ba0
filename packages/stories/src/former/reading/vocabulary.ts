function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Words that state or change a relation. One that no rule has accounted for makes the reader decline. */
const RELATION_WORDS = wordSet(`
more less fewer than times half halved doubled tripled doubles triples quadruple ratio sum difference product quotient
square squared squares cube cubed cubes root reciprocal opposite plus minus multiplied divided subtracted added add
increase increased increases decrease decreased decreases reduced exceeds exceed equal equally same twin twins average
mean least most maximum minimum greater greatest larger largest smaller smallest longer longest shorter shortest older
oldest younger youngest faster slower higher lower taller heavier lighter cheaper bigger wider earlier later ago
after before until then again back return returns returned round nearest estimate approximately not no never none
neither nor except without only free remaining remain remains remainder rest left leftover extra additional another
other others lost loses lose loss missed gave gives away spent spends removed drained evaporate evaporated replaced
each every per apiece both total together altogether combined including includes included respectively discount
discounted off tax taxes tip fee fees commission interest profit markup compound compounded monthly weekly daily
quarterly semiannually stop stops stopped stopping waited waits break percent percentage fraction dozen hundred
thousand million billion pair pairs couple consecutive even odd negative split shared share between change next
first second third fourth last one all some also soon finds adds gets cut piece pieces broken empty unsold`);

export function wordsOf(text: string): string[] {
  return text.toLowerCase().match(/[a-z]+(?:'[a-z]*)?/g) ?? [];
}

/** Everyday phrases in which such a word states no relation. */
const IDIOM =
  /\b(?:rest (?:area|stop)|change (?:purse|jar|drawer|box)|after (?:dinner|lunch|breakfast|work|school)|(?:one|last|first) (?:day|night|morning|afternoon|evening|weekend|[a-z]+day)|discount (?:ticket|store|seat)s?|reduced[- ](?:fare|price) (?:ticket|seat)s?|back (?:yard|roads?)|each other|one another|a pair of|an? share of(?: one)?|of an? product|most of the|(?:student|tuition|annual) fees?|next (?:year|month|summer)(?=$))\b/gi;

const RECURRING = /(?<=\d \w+ |\$[\d.]+ )a (?:day|week|month|year)\b/gi;

export function relationWordsIn(clause: string): string[] {
  const text = clause.replace(IDIOM, '').replace(RECURRING, 'per');
  const signs = text.match(/[=+<>^*×÷√π:]/g) ?? [];
  return [...signs, ...wordsOf(text).map((word) => (word.endsWith("n't") ? 'not' : word))].filter(
    (word) => RELATION_WORDS.has(word) || !/[a-z]/.test(word),
  );
}

const FILLER = wordSet(`
a an the this that these those his her its their my our your he she it they we i you him them there of in on at for to
from with by as and or but if is are was were be been being has have had do does did will would should can could must
what which who whose how many much when where while number amount find now currently today each per every`);

const IRREGULAR: Readonly<Record<string, string>> = {
  children: 'child',
  kid: 'child',
  kids: 'child',
  men: 'man',
  women: 'woman',
  people: 'person',
  feet: 'foot',
  geese: 'goose',
  mice: 'mouse',
  buses: 'bus',
  bus: 'bus',
  leaves: 'leaf',
  loaves: 'loaf',
  shelves: 'shelf',
};

export function stem(word: string): string {
  const bare = word.replace(/'s?$/, '');
  return (
    IRREGULAR[bare] ??
    bare
      .replace(/(?<!\b(?:cook|brown|mov|calor|smooth|p|t))ies$/, 'y')
      .replace(/(?<=ss|ch|sh|x|(?:tomat|potat|mang)o)es$|(?<!s)s$/, '')
  );
}

/** The stems of the words that carry meaning. */
export function keysOf(text: string): string[] {
  return [
    ...new Set(
      wordsOf(text)
        .filter((word) => !FILLER.has(word))
        .map(stem),
    ),
  ];
}

const UNITS: readonly (readonly [string, string])[] = [
  ['feet', 'feet|foot|ft'],
  ['inches', 'inches|inch'],
  ['yards', 'yards?|yds?'],
  ['miles', 'miles?|mi'],
  ['millimeters', 'millimet(?:er|re)s?|mm'],
  ['centimeters', 'centimet(?:er|re)s?|cm'],
  ['kilometers', 'kilomet(?:er|re)s?|km'],
  ['meters', 'met(?:er|re)s?|m'],
  ['units', 'units?'],
  ['degrees', 'degrees?'],
  ['mph', 'mph'],
  ['km/h', 'kph'],
  ['hours', 'hours?|hrs?'],
  ['minutes', 'minutes?|mins?'],
  ['seconds', 'seconds'],
  ['days', 'days?'],
  ['weeks', 'weeks?'],
  ['months', 'months?'],
  ['years', 'years?'],
  ['pounds', 'pounds?|lbs?'],
  ['ounces', 'ounces?|oz'],
  ['milligrams', 'milligrams?|mg'],
  ['kilograms', 'kilograms?|kg'],
  ['grams', 'grams?|g'],
  ['milliliters', 'millilit(?:er|re)s?|ml'],
  ['liters', 'lit(?:er|re)s?|l'],
  ['gallons', 'gallons?'],
  ['quarts', 'quarts?'],
  ['cups', 'cups?'],
  ['calories', 'calories?'],
  ['cents', 'cents?'],
];

/** Any unit, as the source of a regular expression. */
export const UNIT = UNITS.map(([, spellings]) => spellings).join('|');
const UNIT_AT_START = new RegExp(`^ (square |sq )?(${UNIT}|(?<=square )in)(?![a-z'/])`);
const UNIT_PATTERNS = UNITS.map(([name, spellings]) => [name, new RegExp(`^(?:${spellings})$`)] as const);

export function unitAt(text: string): { unit: string; length: number } {
  if (text.startsWith('%')) return { unit: '%', length: 1 };
  const [match, square, spelling = ''] = UNIT_AT_START.exec(text) ?? [];
  if (match === undefined) return { unit: '', length: 0 };
  const name = UNIT_PATTERNS.find(([, pattern]) => pattern.test(spelling))?.[0] ?? 'inches';
  return { unit: square ? `square ${name}` : name, length: match.length };
}

/** The units that a question asks for, as in "how many minutes" or "in feet". */
export function unitsAskedIn(question: string): string[] {
  return [...question.matchAll(/\b(?:how many(?! \w*[^s ] (?:pass|ticket))|in)(?= )/g)]
    .map((match) => unitAt(question.slice(match.index + match[0].length)).unit)
    .filter((unit) => unit !== '');
}

const PAST: Readonly<Record<string, string>> = {
  ran: 'run',
  rode: 'rid',
  drove: 'driv',
  flew: 'fly',
  swam: 'swim',
  bought: 'buy',
  sold: 'sel',
  paid: 'pay',
  made: 'mak',
};

/** The same for "ran", "runs" and "running". */
export function rootOf(word: string): string {
  return PAST[word] ?? word.replace(/(?<=..)(?:ing|ed|e)$/, '').replace(/(.)\1$/, '$1');
}
