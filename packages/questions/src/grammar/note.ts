import { isKnownWord } from '../vocabulary';

/** The beginnings of words that ask for something or belong to mathematics, short enough to survive a typo. */
const MATHEMATICAL = new RegExp(
  String.raw`\b(?:${String.raw`
find calc comput determin identif stat(?:e|is) list writ express conver appl(?:y|i) us(?:e|ing)\b prov(?:e|ing) proof
solv slov solu fact fctor simp smpl exp(?!la|ec) eval subs subt add(?!ict) plus minus times mult divi sum\b prod quot
remaind differ integ deriv limit graph plot sketch draw estim approx round nearest decim digit frac percent ratio
irrat reals?\b letter imagin complex posit negat absol even\b odd\b prime whole natural number numer denom recip oppos invers
squar cub(?:e|ic) root radic surd power log(?:s?\b|ar) base\b sine? cos(?:ine)?\b tan(?:gent)?\b trig angle degree radian
equa(?:l|t) inequ formula method theorem rule law\b propert form\b notation term coeff const variab unknown
poly quadr linear function domain range interval set\b vertex verti axis symmet slope gradient intercept intersect
asympt discrim max min(?:im|\b) greatest great(?:er) least larg small bigg highest lowest less\b more\b
mean\b median mode\b average area perim volume length width height distance unit matri vector mod(?:ulo|ulus)?\b
gcf gcd hcf lcm lcd zero one two three four five six seven eight nine ten\b hundred thousand half twice double triple
first second third last many which true false compar order sort arrang rearr isolat elimin distrib foil cancel reduc
synth conjug extran restrict valu answer result step line point sign\b check verif`
    .trim()
    .split(/\s+/)
    .join('|')})`,
  'i',
);
const SYMBOLS = /[\d=+*/^<>≤≥≠√π%$|×÷²³]|(?:^|[^a-z'’])[b-hj-qstv-z](?![a-z'’])/i;
const EVERYDAY =
  /\b(?:this|that|last|next|hard|first|no) (?:one|night|week|time|period|day)\b|(?<=n['’]?t |not |never )even\b|\b(?:so|is|i) mean\b/gi;
/** "Where does it cross?" and "flip it" ask something of the problem in everyday words. */
const ASKS =
  /^\W*(?:(?:where|when|what|how(?! do| to| come)|is it|does it|are they)\b|\w+ (?:it|them)\b|in words)/i;
/** Up to the next punctuation, or the next word that starts a remark about the student. */
const CLAUSE =
  /(?:(?! (?:i|i['’]?m|it['’]?s|because|cuz|cause|since|(?:for )?my|for tomorrow\S*) )[^,;.!?\n]|[.,](?=\d))+/gi;

/** Everyday words and nothing else. One odd word alone, such as "vieta", is more likely a request. */
function isSmallTalk(clause: string): boolean {
  const words = clause.match(/[a-z'’]+/gi) ?? [];
  return (
    words.length > 1 &&
    words.some(isKnownWord) &&
    !words.every(isKnownWord) &&
    !ASKS.test(clause) &&
    !SYMBOLS.test(clause) &&
    !MATHEMATICAL.test(clause.replace(EVERYDAY, ''))
  );
}

export function withoutSmallTalk(note: string): string {
  return note.replace(CLAUSE, (clause) => (isSmallTalk(clause) ? ' ' : clause));
}

const CLAIM =
  /\b(?:i (?:got|get|keep getting|think(?: (?:it['’]?s|it is|the answer is))?)|my answer(?: is| was|:)|is (?:the answer|it)|answer:) ?(?=[-(√{]?\d|[a-z] ?[=<>≤≥]|no sol)((?:[^,.?!]|[.,](?= ?-?\d| [a-z] ?=))+?)(?:[,.?!]* (?:but )?(?:is (?:that|this|it) )?(?:right|correct|wrong|ok))?(?:[,.?!]+(?! ?-?\d| [a-z] ?=)|$)/i;

/** The answer of "I got x = 7, is that right?", and the rest of the note. */
export function separateClaim(note: string): { claimed: string | null; rest: string } {
  const found = CLAIM.exec(note);
  return found
    ? { claimed: found[1]?.trim() ?? null, rest: note.replace(CLAIM, ' ') }
    : { claimed: null, rest: note };
}
