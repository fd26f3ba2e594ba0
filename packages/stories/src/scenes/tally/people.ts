import { after, before, splitAt, type Words } from '../../english/token';
import type { Story } from '../../grammar/clauses';
import { contentOf, keyOf } from '../../grammar/nouns';
import { find, has, without } from '../../grammar/pattern';

/** People, shops or shelves, each as the words of its name. */
export type Who = readonly string[];

export const EVERYONE = 'they';
const NOBODY = '?';
export const PERIOD = 'this|last|next year|month|week|season|semester|summer|winter';
export const ATTRIBUTE =
  '^ the? total|combined? ( number|amount|price|cost|weight|length|height|value of|for )';

function isSame(a: string, b: string): boolean {
  const holds = (name: string, part: string): boolean =>
    part.split(' ').every((word) => name.split(' ').includes(word));
  if (a === NOBODY) return false;
  // "Al's mother" is "his mother", and is not Al.
  return a.includes("'s") === b.includes("'s")
    ? holds(a, b) || holds(b, a)
    : a.endsWith(` ${b}`) || b.endsWith(` ${a}`);
}

export function involves(names: Who, others: Who): boolean {
  return names.some((name) =>
    others.some((other) => isSame(name, other) || [name, other].includes(EVERYONE)),
  );
}

export function isGroup(who: Who): boolean {
  return who.length > 1 || who.includes(EVERYONE);
}

/** Follows who "he" and "she" are, clause by clause. */
export class People {
  readonly subjects = new Map<Words, Who>();
  /** The other party, as in "gave Tom 5" or "from her aunt". */
  readonly partners = new Map<Words, Who>();
  private readonly bound = new Map<string, string>();
  private latest: string | undefined;
  private thing = 'it';
  /** After "Al gives 5 to Bo", a first "he" could be either. */
  private isContested = false;

  /** Whether the story compares "this year" with "last year", so that these tell amounts apart. */
  readonly setsPeriodsApart: boolean;

  constructor({ clauses }: Story) {
    this.setsPeriodsApart = clauses.some(({ words }) => has(words, `more|fewer|than|as _* ${PERIOD}`));
    for (const clause of clauses) {
      const { words, subject, verb } = clause;
      const who = this.named(subject);
      const isBystander = has(subject, "( ^ his|her|their|each|every|he|she|it|they|we / 's|# )");
      const isLeading = subject.length === 1 || subject.some(({ isName }) => isName) || !this.latest;
      if (who.length === 1 && !isBystander && isLeading) this.latest = who[0];
      if (who.length === 1 && has(subject, '^ a|an|the')) this.thing = who[0] ?? '';
      this.latest ??= this.named(words.filter(({ isName }) => isName).slice(0, 1))[0];
      this.subjects.set(words, who);
      const rest = verb && words.includes(verb) ? after(words, verb) : words;
      const object = find(rest, '^ ( him|her|me|you|them|us / his|her|my|the? NOUN ) #|some|a')?.slice(0, -1);
      const other =
        object ?? find(rest, 'to|from ( him|her|me|you / his|her|my|the|a? NOUN+ )')?.slice(1) ?? [];
      const isPronoun = has(other, '^ him|her $');
      if (isPronoun)
        this.latest = [...this.subjects.values(), [this.latest]].flat().findLast((name) => name !== who[0]);
      this.partners.set(words, isPronoun ? [this.latest ?? NOBODY] : this.named(other));
      this.isContested = other.some(({ isName }) => isName) && !has(words, 'his|her|he|she');
    }
  }

  named(phrase: Words): string[] {
    const plain = without(phrase, `( ${ATTRIBUTE} / pair of )`);
    if (has(plain, '^ ( there / the|another? #|some|several|rest|others / a total )')) return [];
    return splitAt(plain, ({ word }) => word === 'and' || word === ',').flatMap((part) => {
      if (has(part, '^ they|we|them|us|both')) return [EVERYONE];
      if (has(part, '^ i|you|me')) return ['you'];
      if (has(part, '^ he|she|it $')) return [this.pronoun(part[0]?.word ?? '')];
      const head = before(part, find(part, '_ ADP|that|which|who')?.[1]);
      const isTelling = (token: Words[number]): boolean =>
        contentOf([token]).length > 0 || has([token], "'s|one|other|another|which");
      const name = (head.length > 0 ? head : part).filter(isTelling);
      return name.length > 0 ? [name.map(keyOf).join(' ')] : [];
    });
  }

  private pronoun(word: string): string {
    if (word === 'it') return this.thing;
    const earlier = this.bound.get(word);
    const isTaken = this.bound.get(word === 'he' ? 'she' : 'he') === (this.latest ?? NOBODY);
    const person = isTaken || (this.isContested && !earlier) ? (earlier ?? NOBODY) : (this.latest ?? word);
    this.bound.set(word, person);
    return person;
  }
}
