import { type Clause, need, type Story } from '../reading/story';
import { verbOf } from '../reading/verbs';
import { keysOf, relationWordsIn, stem, wordsOf } from '../reading/vocabulary';

/** Words for having an amount, which say nothing of whose it is. */
const HAVING =
  keysOf(`age old year earn earned salary make made cost price pay paid weigh weight buy bought sell sold
  complete completed score scored own got get receive received contain money tall height long length spend spent`);
const ATTRIBUTE = /^(?:age|salary|income|earnings|weight|height|score|share)$/;

/** "Eva's son" is told from "Eva", but "Eva's age" is Eva's own. */
function namesIn(phrase: string): string[] {
  const words = wordsOf(phrase);
  const owners = words.filter(
    (word, index) =>
      word.endsWith("'s") && words[index + 1] !== undefined && !ATTRIBUTE.test(words[index + 1] ?? ''),
  );
  return keysOf(phrase)
    .filter((key) => !HAVING.includes(key))
    .map((key) => (owners.some((owner) => stem(owner) === key) ? `${key}'s` : key));
}

interface Named {
  readonly names: readonly string[];
  readonly phrase: string;
}

/** The things that a story compares, each known by the words that only it has. */
export class Cast {
  readonly members: Named[] = [];

  introduce(phrase: string): void {
    const names = namesIn(phrase);
    const isKnown = this.members.some(
      (member) => names.length === member.names.length && names.every((name) => member.names.includes(name)),
    );
    if (!isKnown) this.members.push({ names, phrase });
  }

  /** A shared owner counts for nothing: "Eva's mother" is not "Eva's son". */
  mentionedIn(text: string): number[] {
    const names = namesIn(text);
    return this.members.flatMap((member, index) => {
      const own = member.names.filter((name) =>
        this.members.every((other) => other === member || !other.names.includes(name)),
      );
      const nouns = own.filter((name) => !name.endsWith("'s"));
      return (nouns.length > 0 ? nouns : own).some((name) => names.includes(name)) ? [index] : [];
    });
  }
}

export function isNounPhrase(phrase: string): boolean {
  return (
    !/\d|,|\band\b/.test(phrase) &&
    wordsOf(phrase).length <= 10 &&
    keysOf(phrase).length > 0 &&
    relationWordsIn(phrase).every((word) =>
      /^(?:total|last|first|second|older|younger|oldest|youngest|daily)$/.test(word),
    )
  );
}

/** Whether the question asks for an amount in the story's own words. A new word may ask for something else. */
export function asksOnlyOfStory({ clauses, question }: Story): boolean {
  const statements = clauses.filter((clause) => !clause.isQuestion).map((clause) => clause.text);
  const told = [...HAVING, 'present', 'current', 'total', ...keysOf(statements.join(' '))];
  return (
    /^(?:how (?:many|much|old|tall|long)|find|what)\b/.test(question) &&
    !/\b(?:together|altogether|combined|in all|sum|when|will)\b/.test(question) &&
    keysOf(question).every((key) => told.some((other) => other.slice(0, 4) === key.slice(0, 4)))
  );
}

const SYNONYMS: Readonly<Partial<Record<string, string>>> = {
  make: 'earn',
  spend: 'pay',
  cost: 'pay',
  buy: 'pay',
};

function doingsIn(text: string): string[] {
  return wordsOf(text).flatMap((word) => {
    const { name = '', effect = 'none' } = verbOf(word) ?? {};
    return SYNONYMS[name] ?? (effect === 'none' || (effect === 'gathers' && name !== 'bake') ? [] : name);
  });
}

/** What Al has says nothing of what he earns, and "then he bought a pen" changes it with no number. */
export function needOneDoing(story: Story, comparisons: readonly Clause[]): void {
  const compared = comparisons.flatMap(({ text }) => doingsIn(text));
  const start = story.clauses.findIndex(({ text }) => /\d/.test(text));
  for (const { text, isQuestion } of story.clauses.slice(start)) {
    const doings = doingsIn(text);
    if (!isQuestion && !/\d/.test(text)) need(doings.every((name) => name === 'have'));
    else need(compared.length === 0 || doings.length === 0 || doings.some((name) => compared.includes(name)));
  }
}
