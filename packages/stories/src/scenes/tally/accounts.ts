import { isPlural } from '../../english/token';
import { find, has } from '../../grammar/pattern';
import type { Expression } from '@algebra-photo-solver/notation';
import { VERBS } from '../../english/vocabulary';
import { quoted } from '../../grammar/clauses';
import { keyFrom, keyOf, keysOf, pluralOf } from '../../grammar/nouns';
import { need } from '../../misread';
import type { Model } from '../../model';
import { minus, over, plus, times } from '../../trees';
import { type Description, effectOf, isMeasure, isOf, isSameAct, type Thing } from './description';
import type { Entry } from './entries';
import { EVERYONE, involves, isGroup, type People } from './people';

/** Verbs that only say how big or dear one thing is, so that what was done to the things is done to the amounts. */
const SIZING = /^(cost|take|need|come|fit|sell|charge|accommodate|require|purchase|package)$/;

/** Words for a whole class of things, which pick out none: "packs of groceries". */
const GENERAL = /^(grocery|medicin|meat|food|item|supply|snack|treat|animal|fruit|stuff|good)$/;

/** The entries that have most of the wanted words, and those that have no word of their own against them. */
function narrowed(
  entries: readonly Entry[],
  wanted: readonly string[],
  wordsOf: (entry: Entry) => string[],
): Entry[][] {
  const scores = entries.map((entry) => wanted.filter((word) => wordsOf(entry).includes(word)).length);
  const best = entries.filter((_, place) => scores[place] === Math.max(...scores));
  const isOwn = (word: string): boolean =>
    !wanted.includes(word) && !best.every((other) => wordsOf(other).includes(word));
  return [best, entries.filter((entry) => !best.includes(entry) && !wordsOf(entry).some(isOwn))];
}

/** The amounts of a story, and which of them a description means. */
export class Accounts {
  readonly used = new Set<Entry>();
  /** The rate and the count that each product is made of. */
  readonly factors = new Map<Entry, readonly Entry[]>();
  /** Each set of entries that were added together. */
  readonly sums: (readonly Entry[])[] = [];

  constructor(
    readonly model: Model,
    readonly people: People,
    readonly entries: Entry[],
  ) {}

  get rates(): Entry[] {
    return this.entries.filter(({ per }) => per);
  }

  get counts(): Entry[] {
    return this.entries.filter(({ per }) => !per);
  }

  treeOf(entry: Entry): Expression {
    this.used.add(entry);
    this.model.place(entry.tokens);
    this.factors.get(entry)?.forEach((factor) => this.treeOf(factor));
    return (entry.tree ??= this.unknown(entry, `in “${quoted(this.model.story, entry.words)}”`));
  }

  sumOf(entries: readonly Entry[]): Expression {
    if (entries.length > 1) this.sums.push(entries);
    return plus(...entries.map((entry) => this.treeOf(entry)));
  }

  unknown(thing: Thing, detail: string): Expression {
    const [kind = ''] = thing.kinds;
    const label = `${isMeasure(thing) ? 'the amount' : `the number of ${pluralOf(kind)}`} ${detail}`.trim();
    if (this.model.unknowns.has(label)) return this.unknown(thing, `${detail} (another)`);
    return isMeasure(thing)
      ? this.model.unknown(label, 'amount')
      : this.model.unknown(label, 'count', kind[0]);
  }

  isMentioned(key: string): boolean {
    return this.model.story.clauses.some(
      ({ isQuestion, words }) => !isQuestion && words.some((token) => keyOf(token) === key),
    );
  }

  /** The entries of a thing, and what its rates make of the entries of other things: 3 bags are 3 × 8 buns. */
  poolOf(thing: Thing, seen: readonly Entry[] = []): Entry[] {
    const rates = this.rates.filter((rate) => isOf(rate, thing) && !seen.includes(rate));
    const products = rates.flatMap((rate) => {
      const per = rate.per as Thing;
      const told = this.withoutExceptions(
        this.poolOf(per, [...seen, ...rates]).filter(({ tree }) => tree),
        rate,
      );
      const asked = told.filter(({ clause }) => clause.isQuestion);
      const fits = ({ traits }: Entry): boolean =>
        per.traits.every((trait) => traits.includes(trait)) ||
        (traits.length === 0 &&
          rates.length === 1 &&
          !per.traits.some((trait) => /big|small|larg/.test(trait)));
      // In "sells 5 for $2 each" the rate is for those 5 alone.
      const beside = told.filter(
        ({ clause }) => clause === rate.clause && (rate.kinds[0] === 'money' || rates.length > 1),
      );
      return ([asked, beside].find(({ length }) => length > 0) ?? told)
        .filter(fits)
        .map((count) => this.product(rate, count));
    });
    const order = ({ tokens, words }: Entry): number => (tokens[0] ?? words[0])?.start ?? 0;
    return [...this.counts.filter((entry) => isOf(entry, thing)), ...products].sort(
      (a, b) => order(a) - order(b),
    );
  }

  /** Of 10 games, 2 do not work, and a rate is for "the working games" or "the rest". */
  private withoutExceptions(told: Entry[], { clause: { sentence } }: Entry): Entry[] {
    const [all, some, more] = told;
    if (!all || !some?.isNegated || more || all.isNegated || some.clause.sentence === sentence) return told;
    const isOfOthers =
      has(sentence, 'rest|remaining|others') ||
      keysOf(find(sentence, '( the _ NOUN / who|that do? _ )') ?? []).some((key) =>
        [keyFrom(some.verb), ...some.traits].includes(key),
      );
    if (!isOfOthers || has(sentence, 'not')) return told;
    const others = { ...all, tree: minus(all.tree as Expression, some.tree as Expression) };
    this.factors.set(others, [all, some]);
    return [others];
  }

  private product(rate: Entry, count: Entry): Entry {
    const [known] = [...this.factors].find(([, [first, second]]) => first === rate && second === count) ?? [];
    if (known) return known;
    const isPlain = !count.traits.includes('empty') && !count.isNegated && count.mark !== 'part';
    const content = find(count.words, '# ADJ? NOUN of ADJ* NOUN+')?.at(-1);
    // Crates of pears hold no melons.
    const isOther =
      content &&
      isPlural(content) &&
      !isMeasure(rate) &&
      !rate.kinds.some((kind) => kind === content.lemma || kind === 'piece') &&
      !has(rate.clause.sentence, content.lemma);
    need((isPlain || effectOf(count) === 'loss') && !isOther, count.words);
    const isSizing =
      (VERBS.have.has(rate.verb) || SIZING.test(rate.verb) || count.clause === rate.clause) &&
      !count.clause.isQuestion;
    const who = involves(rate.who, rate.per?.kinds.map(keyFrom) ?? []) ? [] : rate.who;
    const product: Entry = {
      ...count,
      ...(!isSizing && { verb: rate.verb, who, partner: rate.partner }),
      kinds: rate.kinds,
      traits: [...rate.traits, ...count.traits],
      tags: [...rate.tags, ...count.tags, keyFrom(count.kinds[0] ?? '')],
      mark: count.mark === 'total' ? undefined : count.mark,
      tree: times(count.tree as Expression, over(rate.tree as Expression, rate.per?.size as Expression)),
    };
    this.factors.set(product, [rate, count]);
    return product;
  }

  /** The entries of the thing that is wanted, whoever has them and whatever was done to them. */
  fitting(wanted: Description, pool = this.poolOf(wanted)): Entry[] {
    const wordsOf = (entry: Entry): string[] => [
      ...entry.traits,
      ...entry.tags,
      ...entry.partner,
      ...entry.kinds.map(keyFrom),
    ];
    const known = pool.flatMap((entry) => [
      ...wordsOf(entry),
      ...entry.who.join(' ').split(' '),
      keyFrom(entry.verb),
    ]);
    const foreign = wanted.traits.filter((trait) => !known.includes(trait) && !GENERAL.test(trait));
    if (foreign.some((trait) => !this.isMentioned(trait) || pool.some(({ traits }) => traits.length > 0)))
      return [];
    const [best = [], silent = []] = narrowed(pool, wanted.traits, wordsOf);
    // "14 stickers" may be any colour, but "5 more" are like those before them.
    return pool.filter(
      (entry) =>
        best.includes(entry) ||
        (silent.includes(entry) &&
          entry.traits.length === 0 &&
          pool.indexOf(entry) > pool.indexOf(best[0] as Entry)),
    );
  }

  /** The entries that tell of the very act that is wanted. */
  matching(wanted: Description, pool = this.poolOf(wanted)): Entry[] {
    const isGift = (entry: Entry): boolean =>
      /^(get|receive)$/.test(wanted.verb) &&
      entry.verb === 'give' &&
      (involves(entry.partner, wanted.who) || wanted.who.length === 0);
    const whoOf = (entry: Entry): readonly string[] =>
      entry.verb === 'cost' && wanted.verb !== 'cost' ? [] : entry.who;
    const isTheirs = (entry: Entry): boolean =>
      wanted.who.length * whoOf(entry).length === 0 ||
      (involves(entry.who, wanted.who) && (isGroup(wanted.who) || entry.who.length === 1));
    const isAct = (entry: Entry): boolean =>
      entry.isNegated === wanted.isNegated && isSameAct(entry, wanted) && isTheirs(entry);
    const acts = this.fitting(wanted, pool).filter((entry) => isGift(entry) || isAct(entry));
    const isCovered = (name: string): boolean =>
      name === EVERYONE ||
      acts.some((entry) => whoOf(entry).length === 0 || involves([...entry.who, ...entry.partner], [name]));
    return wanted.who.every(isCovered) ? this.byTags(wanted, acts) : [];
  }

  /** "At the park" picks among the entries only if all the others are plainly somewhere else. */
  byTags(wanted: Description, entries: readonly Entry[]): Entry[] {
    const wordsOf = ({ tags, partner, traits, who }: Entry): string[] => [
      ...tags,
      ...partner,
      ...traits,
      ...(wanted.partner.length > 0 ? who : []),
    ];
    const [best = [], silent = []] = narrowed(entries, [...wanted.tags, ...wanted.partner], wordsOf);
    return silent.length > 0 ? [...entries] : best;
  }
}
