import { parse, type Statement } from '@algebra-photo-solver/notation';
import { Undecided } from '../undecided';

/** Words that only say "here is the answer", and other spellings of signs. None of them makes a claim. */
const RESPELLINGS: readonly (readonly [RegExp, string])[] = [
  [/[^\S\n]+/g, ' '],
  [/^ | $|(?<!\.)\. ?$/g, ''],
  [
    /^(?:(?:so|thus|therefore|hence),? |[∴⇒] ?)?(?:(?:the |my )?(?:final )?(?:answers?|ans|solutions?(?: set)?|roots?|result)(?: is| are| ?[:=]))? ?/i,
    '',
  ],
  [
    /^(?:there (?:is|are)|(?:it|they|the (?:equation|system|expression|polynomial|inequality|lines|function)) (?:is|are|has)) /i,
    '',
  ],
  [/^only |,? only$/i, ''],
  [/!=/g, '≠'],
  [/\+-/g, '±'],
  [/\b(?:approximately|about|approx\.?) /gi, '≈ '],
  [/= ?≈/g, '≈'],
  [/ ?\((?:[a-z] ?)?≈ ?([^()]*)\)/gi, ' ≈ $1'],
  [/\boo\b/g, '∞'],
  [/∩/g, ' and '],
  [/, (or|and) /g, ' $1 '],
  [/ \(((?:where |for |if )?[a-z] ?[≠>≥][^()]*)\)$/i, ', $1'],
  [/,? (?:where|for|if|provided(?: that)?|with) (?=[a-z] ?[≠<≤>≥])/gi, ', '],
];

export function respelled(text: string): string {
  return RESPELLINGS.reduce((current, [pattern, replacement]) => current.replace(pattern, replacement), text);
}

/** Reads maths in the problem's own letters: X is x where it has no X, and i is imaginary where it has no i. */
export function treeIn(text: string, letters: readonly string[]): Statement {
  const folded = text.replace(/(?<![A-Za-z]{2})[A-Z](?![a-z]{2})/g, (capital) =>
    !letters.includes(capital) && letters.includes(capital.toLowerCase()) ? capital.toLowerCase() : capital,
  );
  const parsed = parse(folded, { imaginary: !letters.includes('i'), euler: !letters.includes('e') });
  if (!parsed.ok) throw new Undecided();
  return parsed.tree;
}

/** "≈ 1.41" has nothing before its sign, so it gets a letter to parse with. */
export function withSubject(text: string, letter: string): string {
  return text.replace(/(^|[,;] ?|\b(?:or|and) )≈/g, `$1${letter} ≈`);
}

/** The parts of a compound or a list, however they are nested. */
export function itemsOf(tree: Statement): Statement[] {
  if (tree.kind === 'compound') return tree.parts.flatMap(itemsOf);
  return tree.kind === 'list' ? tree.items.flatMap(itemsOf) : [tree];
}
