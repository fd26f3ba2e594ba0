import { Rational } from '@algebra-photo-solver/calculator';
import { numberTree } from '@algebra-photo-solver/algebra/toolkit';
import { type Expression, negate } from '@algebra-photo-solver/notation';
import { after, type Amount, before, type Token, type Words } from '../../english/token';
import { KNOWN_RATES } from '../../english/vocabulary';
import { clauseOf, quoted, type Story } from '../../grammar/clauses';
import {
  contentOf,
  distinguishing,
  kindOf,
  nounPhrase,
  pluralOf,
  singular,
  stretchOf,
} from '../../grammar/nouns';
import { beyond, find, findAll, has, without } from '../../grammar/pattern';
import { need } from '../../misread';
import type { Model } from '../../model';

/** One kind of ticket, coin, solution or account. */
export interface Row {
  readonly rate: Expression;
  readonly value: Rational;
  /** The words that pick it out from the other rows. */
  readonly name: Words;
  /** "adult ticket", "40% solution" */
  readonly label: string;
  /** Its rate as written, where that is all there is to call it by. */
  readonly price?: string;
}

/** The rows of a table in which amount × rate = worth, and what is known of their total. */
export interface Blend {
  readonly title: string;
  readonly heads: string;
  readonly rows: readonly Row[];
  /** The numbers that give a rate, each as often as it is repeated. */
  readonly rates: readonly Amount[];
  readonly mixedRate?: Amount;
  readonly totalWorth?: Amount;
}

export const MIXING = 'mix|mixed|mixture|blend|blended|alloy|solution|combine|punch|dilute';
export const MIXED_RATE =
  '( what|find _? _? _? concentration|strength|percent|percentage / what|find|much _ _? _? cost|price|charge per )';
const PLAIN =
  'cost|sell|price|worth|charge|pay|earn|rate|interest|annual|simple|mix|use|add|need|contain|pure|get';
/** A row is named by what its rate is for, or else by what follows it, or else by what comes before. */
const NAMINGS: readonly ((earlier: Words, later: Words) => Words)[] = [
  (_, later) => nounPhrase(beyond(later, '^ NOUN? each? ( be? VERB )? for|per|a|an|on DET?')),
  (_, later) => nounPhrase(later),
  (earlier) => findAll(earlier, 'NOUN|ADJ+').findLast((run) => contentOf(run).length > 0) ?? [],
  (earlier) => earlier,
];

function distinct(amounts: readonly Amount[]): Amount[] {
  return amounts.filter(
    ({ value }, place) => amounts.findIndex((other) => other.value.equals(value)) === place,
  );
}

function rowsFor(story: Story, rates: readonly Amount[], rivals: readonly Amount[]): Row[] {
  const stretches = rates.map((rate) => without(stretchOf(story, rate, rivals), PLAIN));
  const sides = rates.map(
    (rate, row) => [before(stretches[row] ?? [], rate), after(stretches[row] ?? [], rate)] as const,
  );
  const phrases =
    NAMINGS.map((naming) => sides.map((side) => contentOf(naming(...side)))).find(distinguishing) ?? [];
  return rates.map((rate, row) => {
    const noun = nounPhrase(sides[row]?.[1] ?? []).findLast(({ tag }) => tag === 'NOUN')?.lemma;
    const byRate = `${quoted(story, [rate])} ${rate.unit ? (noun ?? 'kind') : kindOf(story, rate)}`;
    const label =
      phrases[row] && rate.unit?.dimension !== 'percent' ? singular(phrases[row].slice(-3)) : byRate;
    const isPenalty = has(
      stretches[row] ?? [],
      'subtract|subtracted|deduct|deducted|lose|loss|forfeit|forfeits|fined|penalty',
    );
    return {
      rate: isPenalty ? negate(rate.tree) : rate.tree,
      value: rate.value,
      name: distinguishing(phrases)?.[row] ?? [],
      label,
      price:
        label.endsWith(' kind') ||
        (rate.per && !has(story.words, MIXING)) ||
        has(stretches[row] ?? [], 'for each day|hour')
          ? quoted(story, [rate])
          : undefined,
    };
  });
}

/** A mixture's rate lies between those of its parts. Where the words say which is the result, they must agree. */
function mixedAmong({ words }: Story, rates: readonly Amount[], values: readonly Rational[]): Amount {
  const mixed = rates.find(({ value }) => values.toSorted((a, b) => a.compare(b))[1]?.equals(value));
  const made = findAll(words, 'to get|obtain|produce|form|create|yield|make ( a|an|# / # of a|an? ) #')
    .map((found) => found.at(-1))
    .filter((token) => rates.some(({ unit, per }) => token?.unit === unit && token?.per === per));
  const isResult = (rate: Token | undefined): boolean =>
    mixed !== undefined && rate?.value?.equals(mixed.value) === true;
  need(
    mixed &&
      (made.length === 0 || made.some(isResult) || has(words, 'evaporate')) &&
      (!has(words, 'replace|drain|separate') || has(words, 'replace|replaced with|by')),
  );
  return mixed;
}

function fixedRow(name: Token, value: Rational, label = name.lemma): Row {
  return { rate: numberTree(value, true), value, name: [name], label };
}

function percentBlend(model: Model, percents: readonly Amount[]): Blend | null {
  const { story } = model;
  const isMoney = has(story.words, 'invest|investment|interest|loan|account|fund|borrow|deposit');
  // 60% water is not 60% acid.
  if (has(story.words, '#percent water') && findAll(story.words, '#percent water').length < percents.length)
    return null;
  const rates = distinct(percents);
  const [water] = find(without(story.words, 'salt|sea water'), 'water') ?? [];
  const added = find(
    without(story.words, '#percent pure'),
    '( pure NOUN|ADJ / of|much NOUN ( AUX|need|to )+ be add )',
  )?.[1];
  const extra = isMoney || rates.length > 2 ? undefined : (water ?? added);
  const plain = extra
    ? [water ? fixedRow(water, Rational.ZERO) : fixedRow(extra, Rational.ONE, `pure ${extra.lemma}`)]
    : [];
  const values = [...rates, ...plain].map(({ value }) => value);
  if (
    values.length < 2 ||
    values.length > 3 ||
    !(isMoney || has(story.words, `( ${MIXING}|add / #volume|#mass of a? #percent )`))
  )
    return null;
  const mixedRate = values.length === 3 ? mixedAmong(story, rates, values) : undefined;
  const rows = [
    ...rowsFor(
      story,
      rates.filter((rate) => rate !== mixedRate),
      percents,
    ),
    ...plain,
  ];
  if (!isMoney)
    return { title: 'Mixture', heads: 'Amount,Strength,Pure amount', rows, rates: percents, mixedRate };
  const sums = model.openAmounts().filter(({ unit }) => !unit || unit.dimension === 'money');
  const [least] = sums.sort((a, b) => a.value.compare(b.value));
  const isEarned =
    least &&
    !mixedRate &&
    !has(before(story.words, least), 'invest ( some|part of _? / a total of )? $') &&
    has(clauseOf(story, least).words, 'interest|earn|income|return|profit|yield|gain');
  model.accept('annual|annually|yearly|interest|profit');
  return {
    title: 'Interest',
    heads: 'Principal,Rate,Interest',
    rows,
    rates: percents,
    mixedRate,
    totalWorth: isEarned ? least : undefined,
  };
}

/** Coins, or animals and their legs. */
function knownBlend(model: Model): Blend | null {
  const { story } = model;
  for (const [thing, table] of Object.entries(KNOWN_RATES)) {
    const isWorth = (amount: Amount): boolean =>
      kindOf(story, amount) === thing || (thing === 'leg' && amount.unit?.one === 'foot');
    const kinds = [
      ...new Map(
        story.words.filter(({ lemma }) => table.has(lemma)).map((kind) => [kind.lemma, kind]),
      ).values(),
    ];
    const [totalWorth, extra] = model.openAmounts().filter(isWorth);
    if (kinds.length < 2 || !totalWorth || extra) continue;
    const size = thing === 'money' && totalWorth.unit ? totalWorth.unit.size : Rational.ONE;
    const rows = kinds.map((kind) => fixedRow(kind, Rational.of(table.get(kind.lemma) ?? 0).divide(size)));
    const [title, worth] =
      thing === 'money' ? ['Coin problem', 'Value'] : ['Counting problem', pluralOf(thing)];
    return { title, heads: `Number,Each,${worth}`, rows, rates: [], totalWorth };
  }
  return null;
}

/** Two or three prices and what was paid in all; or points for each answer, and a score. */
function pricedBlend(model: Model): Blend | null {
  const { story } = model;
  const open = model.openAmounts();
  const kinds = open.map((amount) => {
    const [next] = after(story.words, amount);
    if (amount.unit) return amount.unit.dimension;
    const isPrice =
      /\.\d\d$/.test(amount.word) ||
      (has(before(story.words, amount), '( cost / receipts|total of ) $') && !kindOf(story, amount));
    return next?.lemma === 'point' ? 'point' : isPrice ? 'money' : kindOf(story, amount);
  });
  const ofKind = (kind: string): Amount[] => open.filter((_, place) => kinds[place] === kind);
  const kind = kinds.includes('money')
    ? 'money'
    : kinds.find((each) => each && distinct(ofKind(each)).length >= 2);
  const alike = ofKind(kind ?? 'money');
  const scores = ofKind('').filter((amount) =>
    has(before(story.words, amount).slice(-3), 'score|total|cost|worth|spend|get'),
  );
  const values = distinct(distinct(alike).length === 2 ? [...alike, ...scores.slice(0, 1)] : alike);
  const [largest] = values.toSorted((a, b) => b.value.compare(a.value));
  const isUnpriced = values.length === 2 && has(story.questions[0]?.words ?? [], MIXED_RATE);
  if (isUnpriced)
    return {
      title: 'Mixture',
      heads: 'Amount,Price,Cost',
      rows: rowsFor(story, values, alike),
      rates: alike,
    };
  if (
    !largest ||
    values.length < 3 ||
    (kind !== 'money' && !has(story.words, 'each|per|worth|for') && !alike.some(({ per }) => per))
  )
    return null;
  const isEach = (amount: Amount): boolean =>
    !!amount.per || has(after(clauseOf(story, amount).words, amount), '^ NOUN? ( per|each / a|an NOUN )');
  const isMixed =
    values.filter(isEach).length > 1 &&
    !has(clauseOf(story, largest).words, 'total') &&
    alike.some((amount) => amount.value.equals(largest.value) && isEach(amount)) &&
    values.length === 3 &&
    has(story.words, MIXING);
  const mixedRate = isMixed
    ? mixedAmong(
        story,
        values,
        values.map(({ value }) => value),
      )
    : undefined;
  const rates = alike.filter(({ value }) => isMixed || !largest.value.equals(value));
  // In "3 pens cost $6" the price is not that of one.
  const isBulk = (rate: Amount): boolean =>
    has(before(story.words, rate), '( # ADJ* NOUN+ cost|for / total|spend|collect _? _? ) $');
  need((isMixed || !isEach(largest)) && rates.every((rate) => isEach(rate) || !isBulk(rate)));
  const rows = rowsFor(
    story,
    distinct(rates).filter((rate) => rate !== mixedRate),
    alike,
  );
  return {
    title: isMixed ? 'Mixture' : 'Value problem',
    heads: 'Number,Each,Total',
    rows,
    rates,
    mixedRate,
    totalWorth: isMixed ? undefined : largest,
  };
}

export function blendIn(model: Model): Blend | null {
  const percents = model.openAmounts('percent');
  return percents.length > 0 ? percentBlend(model, percents) : (knownBlend(model) ?? pricedBlend(model));
}
