const SMALL =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SCALES: Readonly<Record<string, number>> = {
  dozen: 12,
  hundred: 100,
  thousand: 1000,
  million: 1_000_000,
};
const PARTS: Readonly<Record<string, number>> = {
  half: 2,
  third: 3,
  fourth: 4,
  quarter: 4,
  fifth: 5,
  sixth: 6,
  seventh: 7,
  eighth: 8,
  ninth: 9,
  tenth: 10,
};

const BELOW_HUNDRED = `(?:(?:${TENS.join('|')})(?:[- ](?:${SMALL.slice(1, 10).join('|')})\\b)?|${[...SMALL].reverse().join('|')})`;
const BELOW_THOUSAND = `(?:(?:${BELOW_HUNDRED}|a) hundred(?: (?:and )?${BELOW_HUNDRED}\\b)?|${BELOW_HUNDRED})`;
const SPELLED = new RegExp(
  `\\b(?:(?:${BELOW_THOUSAND}|a) (?:thousand|dozen)(?: (?:and )?${BELOW_THOUSAND}\\b)?|${BELOW_THOUSAND})\\b`,
  'gi',
);
/** "Three quarters" are coins unless they are "of" something, and "a third side" is no fraction. */
const PART = new RegExp(
  `\\b(${SMALL.slice(1, 10).join('|')}|a)([- ])(${Object.keys(PARTS).join('|')})s?\\b(?=( of| as| the|$|[.,?])?)`,
  'gi',
);
/** "One" is a number before these, and otherwise a pronoun: "one side", "one of the angles". */
const COUNTS_ONE =
  /^(?: (?:more|less|fewer|greater|plus|minus|times|percent|and (?:a|1\/\d)|year|month|hour|minute|mile|foot|inch|yard|(?:centi|kilo)?meter|degree|dollar|pound|liter|gallon|ounce|cup|quart|penny|nickel|dime|quarter)\b|-(?:cent|dollar|year|hour))/i;

function valueOf(words: string): number {
  let total = 0;
  let group = 0;
  for (const word of words.toLowerCase().split(/[- ]/)) {
    const scale = SCALES[word];
    if (scale === 100) group *= scale;
    else if (scale !== undefined) [total, group] = [total + group * scale, 0];
    else if (TENS.includes(word)) group += 20 + 10 * TENS.indexOf(word);
    else group += word === 'a' ? 1 : Math.max(0, SMALL.indexOf(word));
  }
  return total + group;
}

function fractionInDigits(
  match: string,
  count: string,
  joint: string,
  part: string,
  sequel?: string,
): string {
  const name = part.toLowerCase();
  const mayBeNoun = joint === ' ' && (name === 'quarter' || (count.toLowerCase() === 'a' && name !== 'half'));
  return mayBeNoun && !sequel?.startsWith(' ') ? match : `${valueOf(count)}/${PARTS[name]}`;
}

/** Writes in digits every number that a text spells out. */
export function withDigits(text: string): string {
  return text
    .replace(/\bhalf[- ]dollar/gi, 'halfdollar')
    .replace(/\b(?:an|one) hour and a half\b/gi, '1.5 hours')
    .replace(/\b(?:half an|a half|one[- ]half(?: of an)?|a half an)[- ]hour\b/gi, (match, at: number) =>
      text.slice(0, at).endsWith(' and ') ? match : '0.5 hours',
    )
    .replace(PART, fractionInDigits)
    .replace(SPELLED, (words: string, at: number, whole: string) => {
      const after = whole.slice(at + words.length);
      const endsSum =
        /^(?:[.,?]|$| is\b)/.test(after) &&
        /\b(?:is|and|by|plus|minus|equals|negative) $/i.test(whole.slice(0, at));
      return words.toLowerCase() === 'one' && !COUNTS_ONE.test(after) && !endsSum
        ? words
        : String(valueOf(words));
    })
    .replace(/(\d)[- ]and[- ](?=\d\/\d)/g, (match, digit: string, at: number, whole: string) =>
      /(?:sum|difference|product|quotient) (?:of|between) [^.]*$/i.test(whole.slice(0, at))
        ? match
        : `${digit} `,
    )
    .replace(/\b(?:twice|double)\b/gi, '2 times')
    .replace(/\b(?:thrice|triple)\b/gi, '3 times')
    .replace(/\bhalf\b(?= (?:of|as|the|a|its|his|her|their|that|what)\b)/gi, '1/2')
    .replace(/\bnegative (?=\d)/gi, '-');
}
