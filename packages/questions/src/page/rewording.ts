import { withLinesInCapitals, withPointsWhereUsed } from './names';

const NUMBER = String.raw`[-−]?\d+(?:[./]\d+)?`;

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
  [/\bdoes not have (?:any |a )?(?=(?:real )?(?:root|solution))/, 'has no '],
];

/** "x ≠ -4, 7" excludes both. */
function withEachExclusion(text: string): string {
  return text.replace(
    new RegExp(String.raw`\b([a-z]) ?≠ ?(${NUMBER}(?:, ?${NUMBER})+)(?=\.?$|[.)] )`, 'gm'),
    (_, letter: string, values: string) =>
      values
        .split(',')
        .map((value) => `${letter} ≠ ${value.trim()}`)
        .join(', '),
  );
}

/** The same question in the words that the grammar knows best. The student still sees their own. */
export function reworded(stem: string): string {
  const plain = PARAPHRASES.reduce((text, [words, others]) => text.replace(words, others), stem);
  return withLinesInCapitals(withPointsWhereUsed(withEachExclusion(plain)));
}
