import type { Goal, Method, Rounding } from '../types';
import { HARMLESS_PHRASES } from './chatter';
import { ROUNDING, roundingFrom } from './rounding';

export type Need = 'expression' | 'letter' | 'places';

/** What one phrase of an instruction asks for. */
export interface Request {
  readonly goal?: Goal;
  readonly method?: Method;
  readonly unknown?: string;
  readonly values?: Readonly<Record<string, string>>;
  readonly complex?: true;
  readonly rounding?: Rounding;
  /** How variables compare with 0: those named, or all if none is. */
  readonly sign?: { readonly relation: '>' | '≥'; readonly letters: readonly string[] };
  /** "f(4)" */
  readonly call?: { readonly name: string; readonly argument: string };
  /** A request that cannot be met, and why, unless the problem or the other requests have what it needs. */
  readonly needs?: Need;
  readonly radians?: true;
  /** "Find the zeros of": a bare expression is set equal to 0. */
  readonly zeros?: true;
}

export interface Phrase {
  readonly pattern: RegExp;
  readonly request: (match: RegExpExecArray) => Request;
}

function phrase(source: string, request: Request | Phrase['request']): Phrase {
  return {
    pattern: new RegExp(`^(?:${source})(?![a-z])`, 'i'),
    request: typeof request === 'function' ? request : (): Request => request,
  };
}

/** What may follow a letter or a value that is not the start of more maths. */
const ENDS = String.raw`(?=[ \t]*(?:$|[:,;?!\n]|\.(?!\d))|\s+[a-z]{2,}\b)`;
const LETTER = '[a-zα-ω](?:_\\d+|[₀-₉]+)?';
const VALUE = String.raw`[-−–+]? ?(?:\d+ \d+/\d+|(?:[\d/()^√π½⅓⅔¼¾%−–-]|\.(?=\d)|,(?=\d{3}\b)|sqrt|pi)+)`;
const FORM = String.raw`(?:as|to|into|in) (?:an? |its )?`;

/** "x = 3". In a problem's own text it needs a word such as "when" before it, or it would be an equation. */
const ASSIGNMENT = phrase(String.raw`(${LETTER})\s*(?:=|is|equals)\s*(${VALUE})${ENDS}`, (match) => ({
  values: { [match[1] ?? '']: (match[2] ?? '').trim() },
}));

const CALL = String.raw`([a-z])\((${VALUE})\)${ENDS}`;
const asCall = ([, name = '', argument = '']: RegExpExecArray): Request => ({ call: { name, argument } });

const asSign = ([said]: RegExpExecArray): Request => ({
  sign: { relation: /negative|equal|>=|≥/i.test(said) ? '≥' : '>', letters: said.match(/\b[a-z]\b/gi) ?? [] },
});

export const GIVEN_VALUES: readonly Phrase[] = [
  ASSIGNMENT,
  phrase(CALL, asCall),
  phrase(String.raw`[a-z] ?(?:>=?|≥) ?0${ENDS}`, asSign),
];

/** Earlier phrases win, so the longer wording of a request comes first. */
export const PHRASES: readonly Phrase[] = [
  phrase(ROUNDING, (match) => ({ rounding: roundingFrom(match) })),
  phrase(String.raw`round(?: off)?`, { needs: 'places' }),
  phrase(String.raw`(?:find|evaluate|calculate|compute|determine|what is) ${CALL}`, asCall),
  phrase(String.raw`scientific (?:notation|form)`, { goal: 'to-scientific' }),
  phrase(String.raw`(?:standard|decimal) notation`, { goal: 'to-decimal' }),
  phrase(
    String.raw`slope[- ]intercept(?: form)?|(?:as|form) y ?= ?mx ?\+ ?[bc]${ENDS}|y ?= ?mx ?\+ ?[bc] form`,
    {
      goal: 'to-slope-intercept',
    },
  ),
  ...HARMLESS_PHRASES.map((source) => phrase(source, {})),
  phrase(
    String.raw`(?:check|mark|grade|verify) (?:my |this |the )?(?:work(?:ing)?s?|steps|solution)|(?:find|spot|where(?: is|['’]s)) (?:my|the) (?:mistake|error)|(?:where|what) did i (?:go|do) wrong|did i do (?:this|it) (?:right|correctly)|is (?:this|my work) (?:right|correct)`,
    { goal: 'check-work' },
  ),
  phrase(String.raw`check|verify`, {}),
  phrase(
    String.raw`(?:solve for|find) [a-z](?:, ?[a-z])*,? and [a-z]${ENDS}|solve for [a-z](?:, ?[a-z])+${ENDS}`,
    {
      goal: 'solve',
    },
  ),
  phrase(
    String.raw`solve for (${LETTER})(?!\s*=|_)|make (${LETTER}) the subject|(?:for|find|isolate|calculate|determine|what is|what['’]?s|(?:which )?values? of) (${LETTER})${ENDS}(?! (?:sol|ans|val|way|root))|([a-z])\s*=\s*(?:\?|_+)|([a-z])(?= in terms of)|what does ([a-z]) equal`,
    (match) => ({ unknown: match.slice(1).find(Boolean) }),
  ),
  phrase(String.raw`in terms of [a-z](?:, ?[a-z])*(?:,? and [a-z])?${ENDS}`, {}),
  phrase(String.raw`(?:real )?(?:zeros|zeroes|roots|x-intercepts?)(?! method| property)`, {
    goal: 'solve',
    zeros: true,
    needs: 'letter',
  }),
  phrase(String.raw`solve|solving|rearrange`, { goal: 'solve' }),
  phrase(String.raw`(?:by|using|use|with) (?:the )?distributive (?:property|law)`, { goal: 'simplify' }),
  phrase(String.raw`complet(?:e|ing) the square`, { method: 'completing-the-square' }),
  phrase(String.raw`vertex form`, { method: 'completing-the-square', needs: 'expression' }),
  phrase(String.raw`quadratic formula`, { method: 'quadratic-formula' }),
  phrase(
    String.raw`square[- ]roots? (?:property|method)|(?:by|using|use|with) (?:taking |extracting )?(?:the )?square roots`,
    { method: 'square-roots' },
  ),
  phrase(String.raw`(?:by|using|use|with) factor(?:ing|i[sz]ing|i[sz]ation)|zero[- ]product property`, {
    method: 'factoring',
  }),
  phrase(String.raw`substitution`, { method: 'substitution' }),
  phrase(String.raw`elimination|addition method`, { method: 'elimination' }),
  phrase(
    String.raw`factor(?:ing|ed|i[sz]e|i[sz]ation)?(?: out)?(?: the (?:gcf|(?:greatest )?common factor))?(?: by grouping)?|difference of (?:two )?squares`,
    { goal: 'factor' },
  ),
  phrase(String.raw`prime factor(?:s|i[sz]ation)`, { goal: 'factor' }),
  phrase(String.raw`factors`, { goal: 'factor', needs: 'letter' }),
  phrase(String.raw`rationali[sz]e(?: the denominators?)?`, { goal: 'rationalize' }),
  phrase(
    String.raw`expand(?: the brackets)?|multiply|distribute|foil|distributive (?:property|law)|remove (?:the )?(?:brackets|parentheses)|product(?! of)`,
    { goal: 'expand' },
  ),
  phrase(String.raw`divide|long division|quotient(?: and (?:the )?remainder)?(?! of)`, { goal: 'divide' }),
  phrase(String.raw`(?:${FORM})?mixed (?:number|fraction)`, { goal: 'to-mixed-number' }),
  phrase(String.raw`${FORM}decimals?|decimal (?:form|answers?)|(?:use|with) decimals|decimals?${ENDS}`, {
    goal: 'to-decimal',
  }),
  phrase(String.raw`${FORM}percent(?:age)?s?|percent form`, { goal: 'to-percent' }),
  phrase(String.raw`${FORM}single fraction`, { goal: 'simplify' }),
  phrase(String.raw`${FORM}(?:improper |simplified |reduced )?fractions?|fraction form`, {
    goal: 'to-fraction',
  }),
  phrase(String.raw`convert|change|express|rewrite|leave`, {}),
  phrase(String.raw`evaluate|calculate|compute|work out|substitute|plug in`, { goal: 'evaluate' }),
  phrase(
    String.raw`simplif(?:y|ied|ying)|reduce|(?:lowest|simplest) (?:terms|(?:radical )?form)|(?:combine|combining|collect) (?:the )?like terms|combine`,
    { goal: 'simplify' },
  ),
  phrase(String.raw`add|subtract|(?:sum|difference)(?! of| between)`, {
    goal: 'simplify',
    needs: 'expression',
  }),
  phrase(
    String.raw`real (?:or|and) (?:complex|imaginary)|(?:allow|include|including) (?:complex|imaginary)(?: numbers?| solutions?| roots)?|(?:complex|imaginary)(?: numbers?| solutions?| roots| zeros)?(?! fraction| rational)|in terms of i|a ?\+ ?bi form`,
    { complex: true },
  ),
  phrase(String.raw`complex (?:fraction|rational)`, {}),
  phrase(
    String.raw`(?:variables?|letters|[a-z](?:, ?[a-z])*(?:,? and [a-z])?) (?:are|is|represents?) (?:all )?(?:positive|non-?negative|greater than (?:or equal to )?zero)(?: real)?(?: numbers?| values)?|positive variables|assum(?:e|ing) (?:that )?[a-z] ?(?:>=?|≥) ?0${ENDS}`,
    asSign,
  ),
  phrase(String.raw`assuming`, {}),
  phrase(String.raw`radians?`, { radians: true }),
];
