import { after, type Amount, before, isIn, type Token, type Words } from '../english/token';
import type { Unit } from '../english/units';
import { EMPTY_WORDS, OPPOSITES, STORY_VERBS } from '../english/vocabulary';
import { type Clause, clauseOf, type Story } from './clauses';
import { beyond, find, has, without } from './pattern';

const SAME_WORDS = new Map(
  Object.entries({
    one: 'first',
    other: 'second',
    another: 'second',
    kid: 'child',
    won: 'win',
    loss: 'lose',
  }),
);

/** One key for the forms of a word, whatever the tagger took it for: "biking" and "bikes", "east" and "eastbound". */
export function keyFrom(lemma: string): string {
  const stem = SAME_WORDS.get(lemma) ?? lemma.replace(/(?<=...)(bound|ing|(?<!e)ed|(?<![su])s)$/, '');
  return stem.replace(/(?<=...)(e|(?<=([bgmnpt]))\2)$/, '');
}

export function keyOf({ lemma }: Token): string {
  return keyFrom(lemma);
}

/** Whether one list of keys has "boy" and the other "girl", or any other such pair. */
export function areOpposite(keys: readonly string[], others: readonly string[]): boolean {
  return OPPOSITES.flatMap((pair) => [pair, pair.toReversed()]).some(
    ([a = '', b = '']) => keys.includes(keyFrom(a)) && others.includes(keyFrom(b)),
  );
}

/** The words that tell what is meant, without those of grammar alone. */
export function contentOf(words: Words): Token[] {
  return words.filter(
    (token) => /NOUN|ADJ|VERB|ADV|X/.test(token.tag) && !token.unit && !isIn(EMPTY_WORDS, token),
  );
}

export function keysOf(words: Words): string[] {
  return contentOf(words).map(keyOf);
}

const DESCRIBER = "( NOUN|ADJ|'s / ADV ADJ )";

/** "red pens" of "red pens in a box", and all of "bottles of diet soda". */
export function nounPhrase(words: Words): Words {
  const participle =
    has(words, '^ VERB ADJ* NOUN') &&
    /ed$|ing$/.test(words[0]?.word ?? '') &&
    !isIn(STORY_VERBS, words[0]) &&
    !has(words, '^ _ _ VERB');
  const rest =
    find(participle ? words.slice(1) : words, `^ ${DESCRIBER}+ ( of DET|PRON? ${DESCRIBER}+ )*`) ?? [];
  const time = rest.findIndex(
    (token, place) =>
      /^(total|today|yesterday|left|last|next|more|worth)$/.test(token.word) &&
      (place > 0 || token.word !== 'total'),
  );
  const phrase = words.slice(0, (time < 0 ? rest.length : time) + Number(participle));
  return phrase.at(-1)?.word === 'of' ? phrase.slice(0, -1) : phrase;
}

/** What a number counts: its unit's dimension, or the head of its noun phrase. Empty for a bare number. */
export function kindOf(story: Story, amount: Amount): string {
  const phrase = nounPhrase(without(after(clauseOf(story, amount).words, amount), '^ more'));
  const head = without(phrase, 'of _*').findLast(({ tag }) => tag === 'NOUN');
  return amount.unit?.dimension ?? head?.lemma ?? '';
}

/** The part of its clause that belongs to a number, where the clause has others of the same sort. */
export function stretchOf(story: Story, token: Token, rivals: Words): Words {
  const { words } = clauseOf(story, token);
  const cutBetween = (start: number, end: number): number => {
    const between = words.slice(start + 1, end);
    const cut =
      between.find((word) => has([word], 'and|,|or|but|while')) ??
      between.find((word) => has([word], 'with|to|from|than|in'));
    return cut ? words.indexOf(cut) : end;
  };
  const at = words.indexOf(token);
  const previous = words.findLastIndex((word, place) => place < at && rivals.includes(word));
  const next = words.findIndex((word, place) => place > at && rivals.includes(word));
  return words.slice(
    previous < 0 ? 0 : cutBetween(previous, at),
    next < 0 ? undefined : cutBetween(at, next),
  );
}

/** Each description's words that no other has. */
export function ownWords(descriptions: readonly Words[]): Words[] {
  return descriptions.map((words) => {
    const elsewhere = descriptions.filter((other) => other !== words).flatMap((other) => other.map(keyOf));
    return words.filter((token) => !elsewhere.includes(keyOf(token)));
  });
}

/** The same, but null unless all have some. */
export function distinguishing(descriptions: readonly Words[]): Words[] | null {
  const own = ownWords(descriptions);
  return own.every(({ length }) => length > 0) ? own : null;
}

/** The places of the names that these words use. */
export function namedIn(words: Words, names: readonly Words[]): number[] {
  const keys = words.map(keyOf);
  return names.flatMap((name, place) => (name.some((token) => keys.includes(keyOf(token))) ? [place] : []));
}

export function textOf(words: Words): string {
  const parts = words.map(({ word, isName }) =>
    isName ? word.replace(/\b\p{L}/gu, (letter) => letter.toUpperCase()) : word,
  );
  return parts.join(' ').replace(/ 's/g, "'s");
}

export function singular(words: Words): string {
  return textOf(words.map((token) => (token.tag === 'NOUN' ? { ...token, word: token.lemma } : token)));
}

/** The unit of a number, or the thing that it counts. */
export function countedIn(story: Story, amount: Amount): Pick<Unit, 'one' | 'many'> | undefined {
  const one = kindOf(story, amount);
  return amount.unit ?? (one ? { one, many: pluralOf(one) } : undefined);
}

export function pluralOf(noun: string): string {
  const irregular = /(child|man|person|fish|sheep|foot|goose)$/.exec(noun)?.[0];
  const plurals: Record<string, string> = {
    child: 'children',
    man: 'men',
    person: 'people',
    foot: 'feet',
    goose: 'geese',
  };
  if (irregular) return noun.replace(irregular, plurals[irregular] ?? irregular);
  return noun.replace(/(?<=[^aeiou])y$/, 'ie').replace(/(?<=s|x|ch|sh)$/, 'e') + 's';
}

/** What a question asks for: from after "how many" or "find" up to its verb. */
export function askedPhrase({ words }: Clause): Words {
  const rest = beyond(words, '( how many|much / what be? / find|calculate|determine )');
  const verb = rest.find(
    (token, place) => token.tag === 'AUX' || (token.tag === 'VERB' && place > 0 && !/ing$/.test(token.word)),
  );
  return verb ? before(rest, verb) : rest;
}
