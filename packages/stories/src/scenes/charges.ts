import { type Expression, relation } from '@algebra-photo-solver/notation';
import { after, type Amount, amountsIn, before } from '../english/token';
import { unitNamed } from '../english/units';
import { clauseOf, type Story } from '../grammar/clauses';
import { kindOf, nounPhrase, pluralOf } from '../grammar/nouns';
import { find, has, keyFor } from '../grammar/pattern';
import { misread, need, only } from '../misread';
import { Model } from '../model';
import { plus, times } from '../trees';

const LIMITS = {
  '≤': '( at most / no|not more than / up to / budget|afford|maximum|within )',
  '≥': '( at least / no|not less than / or more / minimum )',
  '<': '( less than / under )',
  '>': '( more than / over|exceed )',
} as const;
const FEE = '( plus|fee|flat|charge|already|base|initial|deposit|membership|joining|rent / to rent )';

/** A fixed amount and so much for each of something: one plan and its total or limit, or two plans that come out the same. */
export function chargeProblem(story: Story): Model | null {
  const { words, questions } = story;
  const [question] = questions;
  if (!question || !has(words, FEE)) return null;
  const model = new Model(story, 'Fixed and variable amounts');
  const perOf = (amount: Amount): string | undefined => {
    const rest = after(clauseOf(story, amount).words, amount);
    const each = find(rest, '^ ( for? per|each|every / a|an ) NOUN|ADJ');
    const noun = each && (each.at(-1)?.unit ? each.at(-1) : nounPhrase(rest.slice(each.length - 1)).at(-1));
    const isFee = has(rest, '^ a|an _* fee|charge');
    return amount.per?.one ?? (noun && !isFee ? (unitNamed(noun.word)?.one ?? noun.lemma) : undefined);
  };
  const open = model.openAmounts();
  const sums = open.filter((amount) => amount.unit?.dimension === 'money' || (!amount.unit && perOf(amount)));
  const counts = open.filter((amount) => !sums.includes(amount));
  const nameOf = (amount: Amount): string => amount.unit?.one ?? kindOf(story, amount);
  const asksCost =
    has(question.words, '( how much / what be the total? cost|bill|charge|fare )') &&
    !has(question.words, 'time');
  const pers = [...new Set(sums.flatMap((amount) => perOf(amount) ?? []))];
  const named = pers.filter((per) =>
    question.words.some((token) => !token.value && (token.unit?.one ?? token.lemma) === per),
  );
  const [varying] = asksCost
    ? pers.slice(-1)
    : named.length > 0
      ? named
      : pers.filter((per) => !counts.some((count) => nameOf(count) === per)).slice(-1);
  if (!varying || sums.length < 2) return null;
  const thing = { one: varying, many: pluralOf(varying) };
  need(
    asksCost || named.length > 0 || has(question.words, '( how far|long / mileage / many guest|people )'),
    question.words,
  );
  const given = counts.find((count) => nameOf(count) === varying);
  need(asksCost === (given !== undefined), question.words);
  const count = given
    ? model.take(given)
    : model.unknown(`the number of ${thing.many}`, 'amount', varying[0]);

  const rates = sums.filter((amount) => perOf(amount) === varying);
  const isRival = rates.length === 2 && has(words, 'same|equal');
  const plans = rates.map((rate) => {
    const isTogether = (amount: Amount): boolean =>
      amount !== rate &&
      clauseOf(story, amount).sentence === clauseOf(story, rate).sentence &&
      !rates.includes(amount);
    const fees = sums
      .filter(isTogether)
      .filter((fee) =>
        has(
          story.words.slice(
            Math.min(...[fee, rate].map((each) => words.indexOf(each))),
            Math.max(...[fee, rate].map((each) => words.indexOf(each))),
          ),
          'plus|and|with',
        ),
      );
    need(
      fees.length <= 1 &&
        (isRival || fees.length === 1) &&
        !has(clauseOf(story, rate).sentence, 'first|additional|extra|after'),
      clauseOf(story, rate).sentence,
    );
    const fixed = fees.map((fee) => {
      const times_ = counts.find((each) => nameOf(each) === perOf(fee));
      need(times_ || !perOf(fee) || (!counts.length && !has(question.words, `${perOf(fee)}s`)), [fee]);
      return times_ ? times(model.take(times_), model.take(fee)) : model.take(fee);
    });
    return plus(...fixed, times(model.take(rate), count));
  });
  const [plan = misread(), rival] = plans;
  need(!rival || isRival);
  const sign = keyFor(words, LIMITS);
  if (asksCost) {
    need(
      !rival &&
        !sign &&
        !has(question.subject, 'and') &&
        !question.subject.some(
          ({ word, lemma }) => word !== lemma && !counts.some((each) => nameOf(each) === lemma),
        ),
      question.words,
    );
    const total = model.unknown('the total cost', 'amount', 'c');
    model.equate(total, plan, 'The cost is the fixed amount, plus the rate times the number');
    model.asked.push({ tree: total, label: 'the total cost', unit: sums[0]?.unit });
  } else {
    const total = rival ? undefined : only(sums.filter((amount) => !model.isPlaced(amount)));
    const other = rival ?? model.take(total as Amount);
    need(
      !total ||
        !has(
          [...before(clauseOf(story, total).words, total), ...after(clauseOf(story, total).words, total)],
          'tip|left|change|discount',
        ),
      total && [total],
    );
    model.facts.push({
      relation: relation(plan as Expression, sign ?? '=', other),
      source: total ? clauseOf(story, total).words : 'The two come to the same',
    });
    const measure = amountsIn(words).find(({ per }) => per?.one === varying)?.per ?? unitNamed(varying);
    model.asked.push({
      tree: count,
      label: `the number of ${thing.many}`,
      unit: measure ?? thing,
      whole: sign && (!measure || measure.dimension === 'time') ? 'down' : undefined,
    });
    if (sign) model.accept(LIMITS[sign]);
  }
  model.mixesTimes = true;
  model.accept('( plus|per|monthly|daily|weekly / each|every NOUN|ADJ )');
  need(!has(words, 'each way'));
  return model;
}
