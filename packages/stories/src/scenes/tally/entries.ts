import { Rational } from '@algebra-photo-solver/calculator';
import { numberTree } from '@algebra-photo-solver/algebra/toolkit';
import type { Expression } from '@algebra-photo-solver/notation';
import {
  after,
  type Amount,
  amountsIn,
  before,
  isAmount,
  isPlural,
  type Token,
  type Words,
} from '../../english/token';
import { unitNamed } from '../../english/units';
import { KNOWN_RATES } from '../../english/vocabulary';
import type { Clause } from '../../grammar/clauses';
import { keyOf, nounPhrase, stretchOf } from '../../grammar/nouns';
import { find, has, isAll, without } from '../../grammar/pattern';
import { need } from '../../misread';
import type { Model } from '../../model';
import { ONE } from '../../trees';
import { describe, type Description, isOf, kindsOf, type Thing, thingIn, TOTAL } from './description';
import type { People } from './people';

/** One amount in a story, told or not. */
export interface Entry extends Description {
  /** Missing until an amount that is not told gets its letter. */
  tree?: Expression;
  /** Its number, its "some", or for a product of two entries the words of both. */
  readonly tokens: Words;
  readonly clause: Clause;
  /** "3 more", "4 of them", "the rest", "20 in all" */
  mark?: 'more' | 'part' | 'rest' | 'total';
  /** For a rate: so much for each `size` of this thing. */
  per?: Thing & { readonly size: Expression };
}

const EACH = '( each|every|per / a|an day|week|month|year|hour|minute|time )';
const SAME_IN_PLURAL = 'fish|goldfish|catfish|sheep|deer|salmon|trout|moose|shrimp';
/** "Gave 5 from her collection of 90" tells the start last. */
const STOCK = '# _* from ( the original? / his|her|their NOUN of ) $';
const named = (noun: Token): Thing => ({ kinds: kindsOf(noun.lemma), traits: [] });

/** What "each" or "per" is followed by, if that is a noun. */
export function thingAfter(words: Words, each: Token | undefined): Thing | undefined {
  const rest = without(after(words, each), '^ ( of the|his|her|their? )? NUM?');
  const [next] = without(after(words, each), '^ of');
  if (next?.word === 'time') return { kinds: ['load', 'trip'], traits: [] };
  const unit = has(rest, '^ yard|second') ? undefined : (next?.unit ?? unitNamed(next?.word ?? ''));
  const thing = unit ? thingIn([], unit) : thingIn(nounPhrase(rest));
  return thing.kinds.length > 0 ? thing : undefined;
}

/** In "3 shirts at $12 each" and "each paid $5", the things last spoken of. */
function thingBefore(entry: Entry, token: Token, earlier: readonly Entry[]): Thing | undefined {
  const isOther = ({ kinds }: Thing): boolean =>
    kinds.length > 0 && kinds[0] !== entry.kinds[0] && kinds[0] !== 'money';
  const counted = earlier.findLast((other) => isOther(other) && !other.per);
  const nouns = before(entry.clause.sentence, token).filter(
    (word) => isPlural(word) && !word.isName && !word.unit,
  );
  const noun = nouns.map(named).findLast(isOther);
  return counted && (counted.clause === entry.clause || !noun || isOf(counted, noun)) ? counted : noun;
}

function perOf(entry: Entry, amount: Amount, earlier: readonly Entry[], model: Model): Entry['per'] {
  if (amount.per) return { ...thingIn([], amount.per), size: ONE };
  const { words, lead, sentence } = entry.clause;
  const [left, right] = [before(words, amount), after(words, amount)];
  const own = without(
    find(right, '^ ( NOUN|ADJ|ADP|PART|VERB|AUX|ADV|DET|PRON )*') ?? [],
    has(left, 'each') ? 'at a time' : '$',
  );
  // "Each box has 3 pens and 2 pads" and "3 pens and 2 pads in each box" both give two rates.
  const opening = find(
    without([...(lead === words ? [] : lead), ...left], 'each|every of? DET|PRON? $'),
    'each|every',
  );
  const closing = find(after(sentence, words.at(-1)), '^ and # NOUN|ADJ+ ADP? each|every|per')?.slice(-1);
  const [each] =
    find(own, EACH) ?? (isAll(lead, '_* # NOUN+ _* each _*') ? undefined : opening) ?? closing ?? [];
  const [group] = find(left, 'NOUN of $') ?? [];
  if (!each)
    return group && isPlural(group) && !amount.unit?.symbol ? { ...named(group), size: ONE } : undefined;
  if (has(after(sentence, each), '^ one? VERB|with the same')) return undefined;
  const size = each.word === 'every' ? amountsIn(after(sentence, each).slice(0, 1))[0] : undefined;
  const receivers = find(after(sentence, each), '^ to #')?.at(-1);
  const thing = thingAfter(sentence, receivers ?? each) ?? thingBefore(entry, amount, earlier);
  need(thing, words);
  if (thing.kinds[0] === entry.kinds[0] && !amount.unit) return undefined;
  model.place(size ? [each, size] : [each]);
  return { ...thing, size: size?.tree ?? ONE };
}

function markOf(token: Token, words: Words, isRestTold: boolean): Entry['mark'] {
  const [left, right] = [before(words, token), after(words, token)];
  if (has([token], 'rest|remainder|others') || has(left, 'the other|remaining $')) return 'rest';
  if (has(right, '^ NOUN? more|additional') || has(left, 'another|additional $')) return 'more';
  const isPart =
    (has(left, 'and|, $') && has(right, '^ NOUN be from')) ||
    (!token.unit && left.length === 0 && has(right, '^ VERB') && has(words, '^ #') && isRestTold) ||
    has(right, '^ ( of them|the|these|those|whom|which|his|her|it|its / be / out of )');
  return isPart || token.unit?.dimension === 'percent' ? 'part' : has(words, TOTAL) ? 'total' : undefined;
}

/** "2 apple, 4 pecan and 7 cherry pies" are all pies, and "3 more" are more of what came before. */
function fillKind(entry: Entry, entries: readonly Entry[], words: Words): void {
  const [amount] = amountsIn(entry.tokens);
  const sibling = entries.findLast(({ clause }) => clause.lead === entry.clause.lead);
  const head = entry.words.at(-1);
  const isCutShort =
    amount &&
    !amount.value.isOne() &&
    head?.lemma === entry.kinds[0] &&
    head &&
    !isPlural(head) &&
    sibling?.clause !== entry.clause;
  if (isCutShort && sibling !== entry && sibling?.traits.length)
    Object.assign(entry, { kinds: sibling.kinds, traits: [keyOf(head)] });
  // In "some buns: 2 lemon and 3 cherry" the singulars are kinds of bun.
  const heading = before(words, entry.clause.lead[0]).findLast((token) => isPlural(token) && !token.isName);
  const isFlavour = (other: Entry): boolean =>
    has(other.words, '# NOUN $') &&
    !other.words.some(isPlural) &&
    !has(other.words, `one|1|${SAME_IN_PLURAL}`);
  const listed = entries.filter(({ clause }) => clause.lead === entry.clause.lead);
  if (heading && head && !amount?.unit && listed.length > 1 && listed.every(isFlavour))
    Object.assign(entry, { kinds: kindsOf(heading.lemma), traits: [keyOf(head)] });
  // After "50 liters of water", "12 liters" are of water too.
  const fuller = entries.find(
    (other) => other.kinds[0] === entry.kinds[0] && other.kinds.length > entry.kinds.length,
  );
  if (fuller && entry.traits.length === 0) entry.kinds = fuller.kinds;
  if (
    entry.kinds.length > 0 &&
    !has(entry.words, '( #|rest|remainder ( of them|whom|which|these )? be / # of them NOUN )')
  )
    return;
  // "The class size is 28" is not 28 of whatever came before.
  if (entry.verb === 'be' && entry.who.length > 0 && entry.mark !== 'total' && !entry.per) return;
  const earlier = entries
    .slice(0, entries.indexOf(entry))
    .filter((other) => !entry.per || !isOf(other, entry.per));
  const isSubject = entry.clause.subject.includes(entry.tokens[0] as Token);
  const doer = isSubject
    ? earlier.findLast(
        ({ clause, tokens, mark }) =>
          mark !== 'part' &&
          clause.sentence === entry.clause.sentence &&
          clause.subject.includes(tokens[0] as Token),
      )
    : undefined;
  const source =
    doer ??
    (entry.traits.length > 0 && sibling !== entry && sibling?.kinds.length
      ? sibling
      : earlier.findLast(({ mark }) => mark !== 'part')) ??
    earlier.at(-1);
  const together = earlier.filter(
    ({ clause }) => clause.lead === source?.clause.lead && clause !== source.clause,
  );
  const shared = source?.kinds.filter((kind) => together.every(({ kinds }) => kinds.includes(kind)));
  const noun = before(words, entry.tokens[0]).findLast(
    (token) => isPlural(token) && token.lemma !== entry.per?.kinds[0],
  );
  const unnamed = noun?.lemma ?? (has(entry.clause.words, '# out of #') ? 'mark' : undefined);
  entry.kinds = [...entry.kinds, ...(shared?.length ? shared : unnamed && !source ? kindsOf(unnamed) : [])];
}

/** "Some are red" adds nothing to a later "20 are red". */
function isToldLater(entry: Entry, later: readonly Entry[]): boolean {
  const isSame = (other: Entry): boolean =>
    other.tree !== undefined &&
    isOf(other, entry) &&
    other.verb === entry.verb &&
    String(other.traits) === String(entry.traits);
  return (
    !entry.tree &&
    entry.verb === 'be' &&
    entry.mark !== undefined &&
    entry.traits.length > 0 &&
    later.some(isSame)
  );
}

/** Each number that has no place yet, and each "some" or "the rest", with all that is said of it. */
export function entriesIn(clauses: readonly Clause[], model: Model, people: People): Entry[] {
  const entries: Entry[] = [];
  for (const clause of clauses) {
    const told = clause.isQuestion ? [] : without(clause.words, 'some time');
    const open = amountsIn(clause.words).filter((amount) => !model.isPlaced(amount));
    const coin = find(told, 'a penny|nickel|dime|quarter')?.slice(0, 1);
    const tokens = open.length > 0 ? open : (coin ?? find(told, 'some|several|others|rest|remainder') ?? []);
    for (const token of tokens.filter((each) => each.word !== 'rest' || !has(told, 'rest of the _+ VERB'))) {
      if (model.isPlaced(token)) continue;
      const rest = without(
        after(clause.words, token),
        '^ more|extra|additional|other|total* ( out? of DET|PRON? NUM? )?',
      );
      // "A 90-page book" counts pages.
      const isSize =
        has(before(clause.words, token), 'a|an $') &&
        has(rest, '^ NOUN NOUN') &&
        !rest.slice(0, 2).some(isPlural) &&
        !token.unit;
      const thing = has(rest, '^ times') || isSize ? rest.slice(0, 1) : nounPhrase(rest);
      const words = (
        has(clause.words, 'and|,') ? stretchOf(model.story, token, tokens) : clause.words
      ).filter((word) => word === token || !isAmount(word));
      // In "he washed cars, earning $5" the money was earned.
      const verb =
        find(before(clause.words, token), 'earning|spending|paying|making|costing $')?.[0] ?? clause.verb;
      const description = describe(
        { ...clause, verb },
        words,
        thing,
        token.unit?.dimension === 'percent' ? undefined : token.unit,
        people,
      );
      const isWhole = has(before(clause.words, token), '( # out? of the? / in a NOUN of ) $');
      const mark = isWhole ? 'total' : markOf(token, words, has(clause.sentence, 'the rest'));
      const entry: Entry = { ...description, tree: coin ? ONE : token.tree, tokens: [token], clause, mark };
      if (isAmount(token) && (!clause.isQuestion || has(before(clause.words, token), 'many ADJ* NOUN of $')))
        entry.per = perOf(entry, token, entries, model);
      if (
        has(before(clause.words, token), STOCK) &&
        entries.at(-1)?.clause === clause &&
        (thing.length === 0 || isOf(entry, entries.at(-1) as Entry))
      ) {
        const taken = entries.pop() as Entry;
        const { kinds, traits } = taken;
        entries.push(
          { ...entry, kinds, traits, verb: 'have', when: 'start' },
          { ...taken, when: taken.verb === 'be' ? 'end' : undefined },
        );
      } else entries.push(isWhole ? { ...entry, verb: 'be', who: [] } : entry);
    }
  }
  for (const entry of entries) fillKind(entry, entries, model.story.words);
  return entries.filter(
    (entry, place) => entry.kinds.length > 0 && !isToldLater(entry, entries.slice(place + 1)),
  );
}

/** "A box holds 6 eggs" and "12 eggs in a carton" are rates, when the story counts boxes or cartons. */
export function markGeneralRates(entries: readonly Entry[], asked: Thing): void {
  const counted = [...entries.filter(({ per }) => !per), asked].flatMap(({ kinds }) => kinds);
  for (const entry of entries.filter(({ per, tree, clause }) => !per && tree && !clause.isQuestion)) {
    const { subject, words, verb } = entry.clause;
    const isPriced = entry.kinds[0] === 'money' && /^(cost|be|sell)$/.test(entry.verb);
    const isGeneral =
      (has(subject, '^ a|an|one') && !entries.some(({ clause }) => has(clause.subject, '^ another'))) ||
      (isPriced && !has(subject, 'the|#'));
    const place = find(after(words, entry.tokens[0]), 'in|on|into|for|VERB a|an|one NOUN|ADJ+')?.slice(2);
    const sold =
      isPriced && entry.verb === 'sell' ? nounPhrase(without(after(words, verb), '^ DET|PRON')) : undefined;
    const bought =
      isPriced || entry.kinds[0] !== 'money'
        ? undefined
        : find(words, 'buy a|an|one NOUN|ADJ+ for #')?.slice(2, -2);
    const thing = thingIn(
      place ?? sold ?? bought ?? (isGeneral ? nounPhrase(without(subject, '^ a|an|one')) : []),
    );
    // Three eggs boil as quickly as one.
    if (
      !has(words, 'boil|dry a|an|one') &&
      counted.includes(thing.kinds[0] ?? '') &&
      thing.kinds[0] !== entry.kinds[0]
    )
      entry.per = { ...thing, size: ONE };
  }
}

/** The worth of coins and the legs of animals, where the story turns on them and does not tell them. */
export function knownRates(entries: readonly Entry[], asked: Thing, inDollars: boolean): Entry[] {
  const kinds = new Set([...entries, asked].map((thing) => thing.kinds[0] ?? ''));
  return Object.entries(KNOWN_RATES).flatMap(([kind, table]) => {
    const isTold = entries.some((entry) => entry.kinds[0] === kind && table.has(entry.per?.kinds[0] ?? ''));
    return [...kinds]
      .filter((thing) => table.has(thing) && kinds.has(kind) && !isTold)
      .map((thing) => {
        const tree = numberTree(
          Rational.of(table.get(thing) ?? 0, kind === 'money' && inDollars ? 100 : 1),
          true,
        );
        const per = { kinds: [thing], traits: [], size: ONE };
        return {
          ...(entries[0] as Entry),
          kinds: [kind],
          traits: [],
          tags: [],
          verb: 'have',
          tokens: [],
          tree,
          per,
        };
      });
  });
}
