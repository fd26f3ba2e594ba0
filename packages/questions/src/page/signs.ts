import { withPlainLists } from './lists';
import { withSpelledUnits } from './measures';

const BLANK = /[□☐▢]|_+|\?(?=[ )]*[-−+×*/÷=])/g;
const SUM_WITH_BLANK = /(?<![a-z\d)^])[\d□☐▢_?(][-\d□☐▢_?(). +−×*/÷=]{3,}(?![\w(^])/gi;

/** "7 + □ = 12" as 7 + x = 12. Two blanks may be two numbers, and the blank of "3□" may be a digit. */
function withUnknownForBlank(text: string): string {
  if (!/[□☐▢_?]/.test(text)) return text;
  if (/build up/i.test(text)) return text.replace(/\?(?= ?\/)/, 'N');
  if (/(?<![a-z])[b-z](?![a-z])/.test(text)) return text;
  return text.replace(SUM_WITH_BLANK, (sum) => {
    const named = sum.replace(BLANK, 'x');
    const isOperand = /(?:^|[-−+×*/÷(] ?)x(?: ?[-−+×*/÷=)]|\W*$)|= ?x ?[-−+×*/÷]/.test(named);
    return sum.match(BLANK)?.length === 1 && isOperand && sum.includes('=') ? named : sum;
  });
}

/** Much of the world divides with a colon, where nothing speaks of a ratio. 2:3:4 is always one. */
function withDivisionSigns(text: string, words: string): string {
  if (!text.includes(':')) return text;
  const isArithmetic = /^[^a-z<>≤≥=]*=?\W*$/i.test(text) && !/^[\d.]+(?: ?: ?[\d.]+){2,}$|:0\d/.test(text);
  return isArithmetic && !/ratio|simpl|lowest/i.test(words)
    ? text.replace(/(?<=[\d)])(?::(?=\S)| : )/g, ' ÷ ')
    : text;
}

/** "20% of x = 15". After ÷, "of" would bind first, and a whole sentence is left to the stories. */
function withTimesForOf(text: string): string {
  if (!text.includes(' of ')) return text;
  const multiplied = text.replace(/(?<=\d%|\d\/\d+) of (?=[\d(]|[b-z]\b)/g, ' × ');
  return /[-+=]/.test(text) && !/[a-z]{2}|[÷:$]/i.test(multiplied) ? multiplied : text;
}

/** A heading names its points, as in "the vertex (h, k)", and the exercise gives them: (h, k) = (2, 0). */
function withPointsInPlace(text: string): string {
  if (!text.includes(',')) return text;
  const mentions = [...text.matchAll(/ ([a-z]+) (\([a-z], ?[a-z]\))(?! ?=)/g)];
  return mentions.reduce((rest, [mention, noun = '', name = '']) => {
    const given = [`${name} =`, `${name}=`].find((each) => rest.includes(each));
    if (!given) return rest;
    return rest
      .replace(mention, ` ${noun}`)
      .replace(given, `${/vertex|cent/.test(noun) ? noun : 'point'}${given.endsWith(' =') ? '' : ' '}`);
  }, text);
}

/** The blank of "x^2 - 30x + __" is what completing the square finds. */
function withoutLastTerm(text: string): string {
  return /complet/i.test(text) ? text.replace(/ ?\+ ?(?:_+|□)(?=\W*$)/, '') : text;
}

const ENDS_MATHS = String.raw`(?<=[\d)²³]|(?:^|[^a-z'])[a-z]|\d[a-z])`;
const STARTS_MATHS = String.raw`(?=[-(√]?(?:\d|\(|[b-z](?![a-z'])))`;

const SPOKEN: readonly (readonly [RegExp, string])[] = [
  [new RegExp(String.raw`${ENDS_MATHS} squared\b`, 'gi'), '^2'],
  [new RegExp(String.raw`${ENDS_MATHS} cubed\b`, 'gi'), '^3'],
  [new RegExp(String.raw`${ENDS_MATHS} (?:raised )?to the power(?: of)? (?=\d+\b)`, 'gi'), '^'],
  ...(
    [
      ['plus', '+'],
      ['minus', '-'],
      ['times|multiplied by', '×'],
      ['equals|is equal to', '='],
    ] as const
  ).map(
    ([words, sign]) => [new RegExp(`${ENDS_MATHS} (?:${words}) ${STARTS_MATHS}`, 'gi'), ` ${sign} `] as const,
  ),
];

/** Speech has no brackets: "the square root of 9 plus 16", "-3 squared". */
const GROUPS_TWO_WAYS =
  /(?:sum|difference|product|quotient|square|root) of|divided by|subtract|[-−/][\d.]+ (?:squared|cubed|to the)/i;

/** "The sine of 30 degrees" and "cos theta". A temperature's degrees are left alone. */
function withAngleSigns(text: string): string {
  if (
    !/(?<![a-z])(?:(?:co)?sine?|cos|tan|sec|csc|cosec|cot)(?![a-su-w])|radian|angle|terminal|tangent of/i.test(
      text,
    )
  )
    return text;
  return text
    .replace(/(?<=\d) ?deg(?:rees?)?\b/gi, '°')
    .replace(/theta/gi, 'θ')
    .replace(/\b(sin|cos|tan)(?:e|ine|gent) (?:of )?(?=[-(]?\d|θ)/gi, '$1 ');
}

/** Among numbers and other signs, "divided by" keeps its precedence. Between polynomials it takes each whole. */
function withSignForDividedBy(text: string): string {
  if (!/divided by/i.test(text)) return text;
  const isMixed =
    /^(?:[a-z' ]+:? )?(?:[-−+×*/^().\d ]|divided by)+[=?]*$/i.test(text) && /[\d)] ?[-−+]/.test(text);
  return isMixed && !/ of | when /i.test(text) ? text.replace(/divided by/gi, '÷') : text;
}

/** Signs that worksheets use, or that are spelled out between pieces of maths, in the notation's own. */
export function withPlainSigns(text: string, note: string): string {
  const spelled =
    /[a-z]{4}/i.test(text) && !GROUPS_TWO_WAYS.test(text)
      ? SPOKEN.reduce((rest, [words, sign]) => rest.replace(words, sign), text)
      : text;
  const plain = withSpelledUnits(
    withPlainLists(withoutLastTerm(withAngleSigns(withSignForDividedBy(spelled))), note),
  );
  return withTimesForOf(withUnknownForBlank(withDivisionSigns(withPointsInPlace(plain), note)));
}
