import {
  after,
  amountsIn,
  before,
  isIn,
  isPlural,
  splitAt,
  type Token,
  wordSet,
  type Words,
} from '../../english/token';
import { ORDINALS } from '../../english/numberWords';
import { KINDS, MONTHS, SAME_VERBS, VERBS, WEEKDAYS } from '../../english/vocabulary';
import type { Clause } from '../../grammar/clauses';
import { contentOf, keyFrom, keyOf, keysOf, nounPhrase, textOf } from '../../grammar/nouns';
import { find, findAll, has, keyFor, without } from '../../grammar/pattern';
import { type People, PERIOD, type Who } from './people';

export interface Thing {
  /** What it is counted as, the most exact first: "boy", "child", "person". A measure goes by its dimension. */
  kinds: readonly string[];
  /** "red", "diet", "Monday", "second": an amount without one of these is another amount. */
  traits: readonly string[];
}

/** Which amount is meant: of what, whose, after what act, and where or when. */
export interface Description extends Thing {
  /** The other words of its clause. */
  readonly tags: readonly string[];
  /** Empty where the things are their own subject. */
  readonly who: Who;
  readonly partner: Who;
  /** With any particle, as in `give_away`. */
  readonly verb: string;
  readonly when?: 'start' | 'end';
  readonly isNegated: boolean;
  readonly words: Words;
}

const TIMES = new Set([
  ...WEEKDAYS,
  ...MONTHS,
  ...ORDINALS.slice(0, 5),
  ...wordSet('morning afternoon evening night yesterday today'),
]);
const SHARES = wordSet('cup piece kind type species portion sheet item');
const PARTICLE = '^ ( # NOUN? / them|it|some )? ( of them )? away|up|out|off|in|on|down|home|rid|for|back';
export const WHEN = {
  start:
    '( initially|originally|earlier|original / at first / at|in the start|beginning / start|begin out? with / before ( $ / PRON|VERB ) )',
  end: '( now|left|still|remain|remaining|then / end up / the end )',
};
export const TOTAL =
  '( total|altogether|together|combined|totally|totaled / in all / between the? them|two )';

export function kindsOf(head: string): string[] {
  return [
    head,
    ...[...KINDS].flatMap(([name, members]) => (members.has(head) && name !== head ? [name] : [])),
  ];
}

export function isMeasure({ kinds }: Thing): boolean {
  return /^(money|length|area|mass|volume|hours|days|years)$/.test(kinds[0] ?? '');
}

export function isOf(entry: Thing, { kinds }: Thing): boolean {
  return entry.kinds.includes(kinds[0] ?? '');
}

/** The kinds and traits of a noun phrase, or of a unit and what follows it: "5 pounds | of red apples". */
export function thingIn(phrase: Words, unit?: Token['unit']): Thing {
  const [first = [], second = []] = splitAt(phrase, ({ word }) => word === 'of');
  const headOf = (words: Words): Token | undefined =>
    words.findLast((token) => has([token], 'NOUN|times') && !has([token], 'one'));
  const head = unit ? undefined : headOf(first);
  const stuff =
    unit?.dimension === 'money'
      ? undefined
      : unit
        ? headOf(first)
        : isIn(SHARES, head)
          ? headOf(second)
          : undefined;
  const measure = unit ? [unit.dimension === 'time' ? unit.family : unit.dimension] : [];
  const traits = without(
    phrase,
    'new|old|extra|different|whole|additional|identical|equal|ones|little|long|tall|wide|closest|best|favorite|favourite',
  );
  const kinds = [...measure, ...[head, stuff].flatMap((noun) => (noun ? kindsOf(noun.lemma) : []))];
  return { kinds, traits: keysOf(traits.filter((token) => token !== head)) };
}

/** What the act does to its subject's own stock. Buying things loses money. */
export function effectOf({ verb, kinds, who }: Description): 'state' | 'gain' | 'loss' | undefined {
  if (VERBS.have.has(verb)) return 'state';
  if (kinds[0] === 'money' && /^(buy|purchase|cost|order|sell)$/.test(verb))
    return verb === 'sell' ? 'gain' : 'loss';
  if (who.length === 0 && VERBS.arrive.has(verb)) return 'gain';
  if (who.length === 0 && (VERBS.depart.has(verb) || /^(buy|pick|take)$/.test(verb))) return 'loss';
  return VERBS.gain.has(verb) ? 'gain' : VERBS.loss.has(verb) ? 'loss' : undefined;
}

export function isSameAct(a: Description, b: Description): boolean {
  const [first = '', second = ''] = [a, b].map(({ verb, kinds }) => {
    if (kinds[0] === 'money' && /^(buy|purchase|order|sell)$/.test(verb))
      return verb === 'sell' ? 'earn' : 'spend';
    return VERBS.have.has(verb) ? 'have' : verb.replace(/(?<=give|pick|save|use|throw|blow|join|put)_.*/, '');
  });
  return (
    keyFrom(first) === keyFrom(second) || SAME_VERBS.some((verbs) => verbs.has(first) && verbs.has(second))
  );
}

export function verbOf({ verb, lead, subject }: Pick<Clause, 'verb' | 'lead' | 'subject'>): string {
  if (has(subject, '^ the total? price|cost')) return 'cost';
  if (!verb || has(lead, 'be ADV* left|remaining')) return 'be';
  const rest = after(lead, verb);
  if (verb.lemma === 'go' && has(rest, 'with #money')) return 'have';
  if (has(lead, 'be ADV? !given|!paid|!sent|!lent|!awarded|!handed another? #|some')) return 'receive';
  const particle =
    find(without(rest, verb.lemma === 'get' ? '( out of # / ^ # _* on )' : 'out of #'), PARTICLE)?.at(-1)
      ?.word ?? '';
  const isKnown = (word: string): boolean => Object.values(VERBS).some((verbs) => verbs.has(word));
  if (isKnown(`${verb.lemma}_${particle}`)) return `${verb.lemma}_${particle}`;
  if (verb.lemma === 'take' && has(rest, 'from|out')) return 'take_out';
  if (/^(away|off|out)$/.test(particle) && (!isKnown(verb.lemma) || verb.lemma === 'stay')) return 'go_away';
  // "5 birds are singing" says that they are there.
  const isScene =
    verb.word.endsWith('ing') && has(lead, 'be') && has(lead, '^ _? ( #|there|how )') && !isKnown(verb.lemma);
  return isScene && !has(lead, 'rest|of') ? 'be' : verb.lemma;
}

/** `thing` is the noun phrase of what is counted, and `words` all that is said of it. */
export function describe(
  clause: Clause,
  words: Words,
  thing: Words,
  unit: Token['unit'],
  people: People,
): Description {
  const { kinds, traits } = thingIn(thing, unit);
  const who =
    clause.subject.some((token) => thing.includes(token)) ||
    (has(clause.subject, '^ it $') && clause.verb?.lemma === 'take')
      ? []
      : (people.subjects.get(clause.words) ?? []);
  const link =
    who.length === 0 && !has(words, 'there be') ? find(words, 'be not? ADJ|NOUN')?.at(-2) : undefined;
  const role = nounPhrase(after(words, link));
  const placed = [...thing, ...role, clause.verb, ...(who.length > 0 ? clause.subject : [])];
  // What opens a list, or closes one that has its verb last, is said of all its items.
  const [first] = amountsIn(clause.lead);
  const isListed = clause.lead !== clause.words && first !== undefined;
  const isLeadLater = isListed && first.start > (words[0]?.start ?? 0);
  const setting = isLeadLater
    ? after(clause.lead, clause.verb)
    : isListed
      ? [
          ...(find(before(clause.lead, first), "^ if|and|,? ADP DET|PRON? NOUN|ADJ|'s+") ?? []),
          ...(find(after(clause.lead, clause.verb), '^ NOUN+ for #time') ?? []),
        ]
      : [];
  const common = words.some((token) => isIn(TIMES, token))
    ? []
    : setting.filter((token) => !clause.subject.includes(token));
  const others = contentOf(
    without([...common, ...words], `( ${WHEN.start} / ${WHEN.end} / rest|others|money )`),
  ).filter((token) => !placed.includes(token));
  const noun = role.findLast(isPlural);
  const periods = people.setsPeriodsApart ? findAll(words, PERIOD).map(textOf) : [];
  return {
    kinds: noun && !unit ? [...kindsOf(noun.lemma), ...kinds] : kinds,
    traits: [
      ...traits,
      ...keysOf(role),
      ...others.filter((token) => isIn(TIMES, token)).map(keyOf),
      ...periods,
    ],
    tags: others.filter((token) => !isIn(TIMES, token)).map(keyOf),
    who,
    partner: people.partners.get(clause.words) ?? [],
    verb: verbOf(clause),
    when: keyFor(without([...clause.lead, ...words], '( left side / the left )'), WHEN),
    isNegated: has(without(words, 'that|who|which _*'), 'not'),
    words,
  };
}
