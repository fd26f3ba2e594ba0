import { type Expression, relation } from '@algebra-photo-solver/notation';
import { after, type Amount, type Words } from '../english/token';
import { unitNamed } from '../english/units';
import { type Clause, clauseOf, type Story } from '../grammar/clauses';
import { contentOf, countedIn, keysOf, kindOf, nounPhrase, pluralOf } from '../grammar/nouns';
import { find, has, keyFor, without } from '../grammar/pattern';
import { misread, need, only } from '../misread';
import { Model } from '../model';
import { minus, plus, times } from '../trees';

const LIMITS = {
  '≤': '( at most / no|not more than / up to / budget|afford|maximum|within )',
  '≥': '( at least / no|not less than / or more / minimum )',
  '<': '( less than / under )',
  '>': '( more than / over # / exceed )',
} as const;
const FEE = 'plus|fee|flat|charge|base|initial|deposit|membership|joining|rent|commission';
const FALLING = 'spend|lose|decrease|drain|leak|burn|fall|descend|melt|withdraw|drop|shrink';
const RISING = 'save|grow|gain|rise|increase|add|deposit|climb|earn';
const LETTER = 'c|d|h|m|n|p|t|w|x|y';
const MEETING = '( the same / equal / break|breaks even )';

/** What a number is so much for each of. */
function perOf(amount: Amount, story: Story): string | undefined {
  const { words, subject } = clauseOf(story, amount);
  if (amount.unit?.dimension === 'percent') return has(words, 'commission|sales') ? 'sale' : undefined;
  const rest = after(words, amount);
  const each = find(rest, '^ NOUN? ( for? per|each|every / a|an ) NOUN|ADJ');
  const noun = each && (each.at(-1)?.unit ? each.at(-1) : nounPhrase(rest.slice(each.length - 1)).at(-1));
  const own = has(subject, '^ each')
    ? subject.at(-1)
    : has(rest, '^ each ( $ / , )')
      ? contentOf(subject).at(-1)
      : noun;
  return (
    amount.per?.one ??
    (own && !has(rest, '^ a|an _* fee|charge') ? (unitNamed(own.word)?.one ?? own.lemma) : undefined)
  );
}

/** The fixed amount that goes with a rate: the one beside it, or else the one with the same owner. */
function feeFor(rate: Amount, fixed: readonly Amount[], story: Story): Amount | undefined {
  const own = clauseOf(story, rate);
  const isBeside = (fee: Amount): boolean => {
    const { sentence, subject } = clauseOf(story, fee);
    const [from, to] = [fee, rate].map((each) => story.words.indexOf(each)).sort((a, b) => a - b);
    const between = story.words.slice(from, to);
    const isOwn =
      subject === own.subject ||
      has(own.subject, '^ he|she|it|they') ||
      String(keysOf(subject)) === String(keysOf(own.subject));
    return sentence === own.sentence && isOwn && has(between, 'plus|and|with') && !has(between, 'or');
  };
  const isOwned = (fee: Amount): boolean =>
    own.subject.length > 0 && String(keysOf(clauseOf(story, fee).subject)) === String(keysOf(own.subject));
  const [fee, rival] = fixed.some(isBeside) ? fixed.filter(isBeside) : fixed.filter(isOwned);
  need(
    !rival && !has(own.sentence, '( first|extra|after # / first NOUN / per|each additional|extra )'),
    own.sentence,
  );
  return fee;
}

/** The question must bring in nothing that the story has not told of. */
function needPlain({ words, subject }: Clause, story: Story, unit: string): void {
  const told = keysOf(story.words.filter((token) => !words.includes(token)));
  const owners = keysOf(without(subject, `cost|bill|charge|fare|ride|trip|job|call|repair|rental|${unit}`));
  need(
    !has(words, 'back|per|each') &&
      !has(subject, '( and / ^ !rides|!trips )') &&
      (has(subject, '#') || owners.every((key) => told.includes(key))),
    words,
  );
}

/** A start, and so much for each of something: one plan and its total or limit, or two that come out the same. */
export function chargeProblem(story: Story): Model | null {
  const { words, questions, clauses } = story;
  const asksEquation = has(words, 'write|give|find a|an ADJ? equation|expression|function|formula');
  const question = questions[0] ?? (asksEquation ? clauses.at(-1) : undefined);
  if (
    !question ||
    has(words, 'for|over a|the weekend') ||
    !has(words, `( ${FEE}|${FALLING}|${RISING}|left / ${MEETING} )`)
  )
    return null;
  const model = Object.assign(new Model(story, 'Fixed and variable amounts'), { mixesTimes: true });
  model.accept('( one time / one-time / no NOUN|ADJ|VERB? fee / the? two|2 NOUN charge|cost|be|have )');
  const open = model.openAmounts();
  const pers = new Map(open.map((amount) => [amount, perOf(amount, story)]));
  const nameOf = (amount: Amount): string => amount.unit?.one ?? kindOf(story, amount);
  const [sample] = [...open.filter((amount) => pers.get(amount)), ...open].filter(
    ({ unit }) => unit?.dimension !== 'percent',
  );
  if (!sample) return null;
  const kind = kindOf(story, sample) || 'money';
  const sums = open.filter((amount) => pers.get(amount) || (kindOf(story, amount) || 'money') === kind);
  const counts = open.filter((amount) => !sums.includes(amount));
  const all = [...new Set([...pers.values()].flatMap((per) => per ?? []))];
  const named = all.filter((per) =>
    has(question.words, 'much _* sell')
      ? per === 'sale'
      : question.words.some((token) => !token.value && (token.unit?.one ?? token.lemma) === per),
  );
  const asksCost =
    has(question.words, '( how much / what be the total? cost|bill|charge|fare )') &&
    !has(question.words, 'time|sale|sell');
  const [varying] =
    named.length > 0 && !asksCost
      ? named.toSorted((a, b) => Number(b === 'sale') - Number(a === 'sale'))
      : all.filter((per) => asksCost || !counts.some((count) => nameOf(count) === per)).slice(-1);
  const rates = sums.filter((amount) => varying && pers.get(amount) === varying);
  const fixed = sums.filter((amount) => !rates.includes(amount));
  if (!varying || has(question.words, 'each') || fixed.length === 0 || (asksCost && !has(words, FEE)))
    return null;
  need(
    asksCost ||
      asksEquation ||
      named.length > 0 ||
      has(question.words, '( how far|long / when|mileage / many guest|people )'),
    question.words,
  );
  need(fixed.every((amount) => amount.unit?.dimension !== 'percent'));
  const thing = { one: varying, many: pluralOf(varying) };
  const given = counts.find((count) => nameOf(count) === varying);
  need(asksCost === (given !== undefined), question.words);
  const label = varying === 'sale' ? 'the amount of sales' : `the number of ${thing.many}`;
  const letterBefore = (noun: string): string =>
    find(question.sentence, `( ${LETTER} ${noun} / ${noun} ,? ${LETTER} )`)?.find((token) =>
      has([token], LETTER),
    )?.word ?? '';
  const count = given
    ? model.take(given)
    : model.unknown(label, 'amount', letterBefore(varying) + varying[0]);

  const takeFee = (fee: Amount): Expression => {
    const per = pers.get(fee);
    const repeats = counts.find((each) => nameOf(each) === per);
    const isRecurring =
      has(after(words, fee), '^ monthly|weekly|daily|annual') &&
      has(words, 'visit|month|week|day|year') &&
      asksCost;
    need(
      (repeats ||
        !per ||
        (counts.length === 0 &&
          !has(question.words, `!${per}s`) &&
          !has(without(words, `${per}|${varying}`), 'week|month|year'))) &&
        !isRecurring,
      [fee],
    );
    return repeats ? times(model.take(repeats), model.take(fee)) : model.take(fee);
  };
  const planOf = (rate: Amount, fee: Amount | undefined, isFalling = false): Expression => {
    const change = times(model.take(rate), count);
    const isDown = isFalling || (has(clauseOf(story, rate).words, FALLING) && !has(words, FEE));
    return fee ? (isDown ? minus : plus)(takeFee(fee), change) : change;
  };
  const [rate = misread(), rival, third] = rates;
  const sign = keyFor(words, LIMITS);
  const state = (left: Expression, right: Expression, source: Words | string): void =>
    void model.facts.push({ relation: relation(left, sign ?? '=', right), source });
  need(!third && !has(words, 'each way'));
  if (has(words, 'break|breaks even')) {
    const [cost = rate, price] = rates.toSorted((a, b) => a.value.compare(b.value));
    state(
      planOf(price ?? misread(), undefined),
      planOf(cost, only(fixed)),
      'To break even, the takings equal the costs',
    );
  } else if (rival || (fixed.length === 1 && has(question.words, MEETING))) {
    need(has(question.sentence, MEETING) && !asksCost && !sign, question.words);
    model.accept(', or for', rival ? words : []);
    need(!rival || feeFor(rival, fixed, story) !== feeFor(rate, fixed, story));
    const other = rival ? planOf(rival, feeFor(rival, fixed, story)) : takeFee(only(fixed));
    state(planOf(rate, rival && feeFor(rate, fixed, story)), other, 'The two come to the same');
  } else if (asksCost || (asksEquation && fixed.length === 1)) {
    need(!sign && (asksEquation || has(words, FEE)));
    if (asksCost) needPlain(question, story, varying);
    const name = kind === 'money' && has(words, FEE) ? 'the total cost' : 'the total';
    const total = model.unknown(
      name,
      'amount',
      `${letterBefore('cost|total|amount')}${asksCost ? 'c' : 'y'}`,
    );
    model.equate(
      total,
      planOf(rate, feeFor(rate, fixed, story) ?? (asksEquation ? fixed[0] : misread())),
      'The total is the fixed amount, with the rate times the number',
    );
    model.asked.push({ tree: total, label: name, unit: countedIn(story, sample) });
    model.asksEquation = !asksCost;
    model.place(asksEquation ? question.words : []);
  } else {
    const [first = misread(), second = misread()] = fixed;
    const isLeft = has(clauseOf(story, second).words, 'left|remain|remaining');
    const isMoving = isLeft || (!has(words, FEE) && has(clauseOf(story, rate).words, `${FALLING}|${RISING}`));
    const isGoalFirst = has(clauseOf(story, first).words, 'want|need|cost|goal');
    const listed = fixed.find(
      (amount) =>
        clauseOf(story, amount).sentence === clauseOf(story, rate).sentence &&
        has(clauseOf(story, rate).words, '^ ,? and|plus'),
    );
    const fee =
      (isMoving
        ? isGoalFirst
          ? second
          : first
        : (feeFor(rate, fixed, story) ?? (has(words, 'labor|labour') ? listed : undefined))) ?? misread();
    const total = only(fixed.filter((amount) => amount !== fee));
    const said = clauseOf(story, total);
    need(
      !has(said.words, 'tip|change|discount') &&
        !has(clauseOf(story, fee).words, `( ${FALLING} / already VERB )`) &&
        (isMoving ||
          !has(said.subject, '^ a NOUN NOUN') ||
          keysOf(said.subject).every((key) =>
            keysOf([...question.words, ...clauseOf(story, rate).words]).includes(key),
          )),
      said.words,
    );
    state(planOf(rate, fee, isLeft), model.take(total), said.words);
  }
  const measure = varying === 'sale' ? sample.unit : unitNamed(varying);
  const isWhole = sign ? !measure || measure.dimension === 'time' : has(words, 'break|breaks even');
  if (model.asked.length === 0)
    model.asked.push({ tree: count, label, unit: measure ?? thing, whole: isWhole ? 'up' : undefined });
  model.accept(
    `( ${sign ? LIMITS[sign] : 'plus'} / plus|per|monthly|daily|weekly|commission|each|every|remaining )`,
  );
  return model;
}
