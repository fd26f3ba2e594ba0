import { withLinesInCapitals, withPointsWhereUsed } from './names';
import { CARDINALS } from '../words/tokens';

const NUMBER = String.raw`[-−]?\d+(?:[./]\d+)?`;

const AS_A_RATIO =
  'be (?:expressed|written) as (?:a terminating or repeating decimal|(?:a|the) ratio of two integers)';

/** Turns of phrase that the grammar reads in another order, or not at all. */
const PARAPHRASES: readonly (readonly [RegExp, string])[] = [
  [/(?<=^|\s)['‘"“]([a-zA-Z])['’"”]/g, '$1'],
  [/\b(?:a|the) number,? ([b-z])(?:,(?= [a-z]{2}))?(?=$|[ .?"”])(?! ?[-+=<>])/, '$1'],
  [/^([^]*?)≡([^]*)$/, '$1=$2\nIt is an identity.'],
  [/\b(?:on|by) comparing the ratios [^a-z]*a[^a-z]*a[^a-z]*b[^a-z]*b\S* and \S+/i, ''],
  [
    /\b(?:for|at) (?:what|which) value of x does (?:[a-z]\(x\)|y|(.+?)) (?:reach|attain|have|take) (?:its|a) (m..imum)(?: value)?/i,
    'find the x-coordinate of the $2 point of $1',
  ],
  [/\b(?:intersects?|meets?)( [^.?]*?)? (?:at|in) (?:exactly|only) one point(?:, \(x, ?y\),?)?/, 'touches$1'],
  [/(?<=\b(?:domain|range) (?:is|of) )(?:the set of )?(?:all )?positive real(?:s| numbers)/g, '(0, ∞)'],
  [/(?<=\b(?:domain|range) (?:is|of) )(?:the set of )?all real(?:s| numbers)(?=\.|$| and)/g, '(-∞, ∞)'],
  [/\b([a-zA-Z]\([a-z]\)) ?[/÷] ?\(([^()]+)\) has (?=a remainder)/, '$1 divided by $2 leaves '],
  [
    /\bthe (m..imum)(?: value)?((?: of [^,.?]+?)?) occurs (?:when|at) x(?: is| ?=| equals)$/i,
    'find the x-coordinate of the $1 point$2',
  ],
  [
    /\b(?:results? in|gives?|produces?) (?:equal outputs|the same output) for (?=(\w\(\w\)) ?=.* and (\w\(\w\)) ?=)/,
    'satisfies $1 = $2, given ',
  ],
  [
    /\b(?:the )?(?:set|locus) of (?:all )?points (?:that are )?equidistant from (?:the line )?(?=[xy] ?=)([^,]+?) and (?:the point )?(?=\()/,
    'the parabola with directrix $1 and focus ',
  ],
  [
    /\b(?:the )?(?:set|locus) of (?:all )?points (?:that are )?equidistant from (?:the point )?(\([^()]+\)) and (?:the line )?(?=[xy] ?=)/,
    'the parabola with focus $1 and directrix ',
  ],
  [/\b(number of|how many) (?:points of intersection|intersection points)\b/i, '$1 solutions'],
  [
    /\b(?:at how many points|how many times) (?:do|does|will) (.+?) intersect\?/i,
    'how many solutions do $1 have?',
  ],
  [
    /\b(?:the )?(?:greatest|largest|highest|least|smallest|lowest)(?= value (?:when|at|for) [a-z] ?=)(?<=(?:has|have) the \w+)/,
    '$& function',
  ],
  [new RegExp(`^(?:it|the [a-z]+) cannot ${AS_A_RATIO}`), 'it is irrational'],
  [new RegExp(`^(?:it|the [a-z]+) can ${AS_A_RATIO}`), 'it is rational'],
  [/ is (?:equivalent|equal) to how many (radians|degrees)\?/, ' to $1'],
  [/\bdoes not have (?:any |a )?(?=(?:real )?(?:root|solution))/, 'has no '],
];

const EXCLUSIONS = new RegExp(String.raw`\b([a-z]) ?≠ ?(${NUMBER}(?:, ?${NUMBER})+)(?=\.?$|[.)] )`, 'gm');

/** "x ≠ -4, 7" excludes both. */
function withEachExclusion(text: string): string {
  return text.replace(EXCLUSIONS, (_, letter: string, values: string) =>
    values
      .split(',')
      .map((value) => `${letter} ≠ ${value.trim()}`)
      .join(', '),
  );
}

const TENDS = '(?:→|-+>|approaches|goes to|tends to)';
const INFINITE = String.raw`([-−]|negative )?(?:\+|positive )?(?:∞|infinity|inf)`;
const END = new RegExp(
  String.raw`(?:as )?\b[a-z] ?${TENDS} ?${INFINITE},? (?:[a-z](?:\([a-z]\))?|(which function)) ?${TENDS} ?${INFINITE}`,
  'gi',
);

/** "As x → ∞, f(x) → -∞" */
function withEndsInWords(text: string): string {
  return text.replace(
    END,
    (_, left?: string, which?: string, down?: string) =>
      `${which ?? ''} ${down ? 'falls' : 'rises'} to the ${left ? 'left' : 'right'}`,
  );
}

const BOUND = new RegExp(
  String.raw`\b(domain|range) (?:is |of )?(?:all real numbers )?(greater|less) than( or equal to)? (${NUMBER}|${CARDINALS.join('|')})\b`,
  'g',
);

/** "a range greater than or equal to five" */
function withBoundsAsIntervals(text: string): string {
  return text.replace(BOUND, (_, set: string, way: string, isClosed: string | undefined, written: string) => {
    const bound = CARDINALS.includes(written) ? CARDINALS.indexOf(written) : written;
    return `${set} is ${way === 'less' ? `(-∞, ${bound}${isClosed ? ']' : ')'}` : `${isClosed ? '[' : '('}${bound}, ∞)`}`;
  });
}

/** Each rewording needs a word or one of these signs. */
const MAY_BE_REWORDED = /[a-z]{2}|['‘"“≡≠∞]/i;

/** The same question in the words that the grammar knows best. The student still sees their own. */
export function reworded(stem: string): string {
  if (!MAY_BE_REWORDED.test(stem)) return stem;
  const plain = PARAPHRASES.reduce(
    (text, [words, others]) => text.replace(words, others),
    withBoundsAsIntervals(withEndsInWords(stem)),
  );
  return withLinesInCapitals(withPointsWhereUsed(withEachExclusion(plain)));
}
