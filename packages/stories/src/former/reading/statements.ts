import type { Expression } from '@algebra-photo-solver/notation';
import { minus, type Model } from '../model';
import { OPERATIONS, readPhrase, type Nouns } from './phrases';
import { NUMBER, type Clause, type Story } from './story';
import { UNIT } from './vocabulary';

export type Sides = readonly [Expression, Expression];

const EQUALS =
  / (?:(?:is|are|was|were|will be|must be|should be|(?:is|are|needs?|has|have) to be)(?: equal to| the same as| as [a-z]+ as)?|equals?|measures?|measured|gives|yields|results in|totals?|adds? up to|costs?|earns?|earned|weighs?|makes?|paid) /gi;
const WITH_RESULT = new RegExp(
  `^(?:when )?(.+) is (${Object.keys(OPERATIONS).join('|')}) (.+?),? (?:the (?:result|answer|sum|difference|product|quotient) is(?: the same as| equal to)?|you get) (.+)$`,
  'i',
);
const EXCEEDS = /^(.+) exceeds (.+) by (.+)$/i;
const SCALE = `(?:(?:${NUMBER} (?:more|less|fewer) than )?(?:${NUMBER} times|\\d+/\\d+))`;
/** Comparisons that put the noun in the middle, each with how to say it with the noun first. */
const INVERTED: readonly (readonly [RegExp, string])[] = [
  [new RegExp(`^(\\D*? )?(${SCALE}) as (?:many|much) (.+?) as (.+)$`, 'i'), '$3 is $2 $4'],
  [
    new RegExp(`^(\\D*? )?(${NUMBER}(?: (?:${UNIT}))? (?:more|fewer|less)) (?!than)(.+?) than (.+)$`, 'i'),
    '$3 is $2 than $4',
  ],
  [/^(\D*? )?(?:the same|an equal) (number|amount) of (.+?) (?:as|and) (.+)$/i, '$3 is $4'],
];

function pair(left: string, right: string, nouns: Nouns): Sides | null {
  const second = readPhrase(right, nouns);
  const first = second && readPhrase(left, nouns);
  return first && second && [first, second];
}

/** The two equal amounts in a clause such as "the length is 3 more than twice the width". */
export function readEquality(text: string, nouns: Nouns): Sides | null {
  const [, subject, operation = '', object, result] = WITH_RESULT.exec(text) ?? [];
  if (subject && object && result) {
    const [operands, outcome] = [pair(subject, object, nouns), readPhrase(result, nouns)];
    const combined = operands && OPERATIONS[operation.toLowerCase()]?.(...operands);
    return combined && outcome ? [combined, outcome] : null;
  }
  const [, larger, smaller, gap] = EXCEEDS.exec(text) ?? [];
  if (larger && smaller && gap) {
    const [operands, difference] = [pair(larger, smaller, nouns), readPhrase(gap, nouns)];
    return operands && difference && [minus(...operands), difference];
  }
  for (const verb of text.matchAll(EQUALS)) {
    const sides = pair(text.slice(0, verb.index), text.slice(verb.index + verb[0].length), nouns);
    if (sides !== null) return sides;
  }
  return null;
}

/** "He has 5 more dimes than quarters" as "dimes is 5 more than quarters", with the words that led up to it. */
export function uninverted(text: string): { lead: string; text: string } | null {
  const [pattern, order] = INVERTED.find(([each]) => each.test(text)) ?? [];
  if (pattern === undefined || order === undefined) return null;
  return { lead: pattern.exec(text)?.[1] ?? '', text: text.replace(pattern, order) };
}

/** Adds a fact for each statement that `read` understands whole, and gives their number. */
export function addFacts(
  story: Story,
  model: Model,
  read: (clause: Clause) => Sides | null,
  reword = (text: string): string => text,
): number {
  const before = model.facts.length;
  for (const clause of story.statements()) {
    const sides = read(clause);
    if (sides === null) continue;
    story.use(clause);
    model.fact(...sides, reword(clause.text));
  }
  return model.facts.length - before;
}
