import { STORY_VERBS, WEIGHTY } from '../../english/vocabulary';
import { nodesOf, relation, variablesOf } from '@algebra-photo-solver/notation';
import { after, type Amount, amountsIn, before, isAmount, isIn, type Words } from '../../english/token';
import { unit } from '../../english/units';
import { type Clause, clauseOf, quoted, type Story } from '../../grammar/clauses';
import { comparisonsIn } from '../../grammar/comparisons';
import { keyFrom, keyOf, kindOf, nounPhrase, pluralOf } from '../../grammar/nouns';
import { findAll, has } from '../../grammar/pattern';
import { need } from '../../misread';
import { type Asked, Model } from '../../model';
import { ZERO } from '../../trees';
import { Accounts } from './accounts';

import { answerTo, difference } from './answers';
import { type Description, effectOf, isMeasure, isOf, isSameAct } from './description';
import { needNoDoubt } from './doubts';
import { entriesIn, type Entry, knownRates, markGeneralRates } from './entries';
import { SHARING } from './groups';
import { involves, People } from './people';
import { relate, takeShares } from './relations';
import { wantedBy } from './wanted';

function unitFor(wanted: Description, { words }: Story): Asked['unit'] {
  const [kind = ''] = wanted.kinds;
  if (!isMeasure(wanted))
    return {
      one: kind,
      many: words.find(({ lemma, word }) => lemma === kind && word !== kind)?.word ?? pluralOf(kind),
    };
  const units = [...amountsIn(words), ...words].flatMap((token) => [token.unit, token.per]);
  return (
    units.find((each) => each?.dimension === kind || each?.family === kind) ??
    (kind === 'money' ? unit('cent') : undefined)
  );
}

/** An amount that the answer leaves out must plainly be about something else. */
function isSpare(entry: Entry, wanted: Description, accounts: Accounts): boolean {
  const used = [...accounts.used];
  if (
    entry.clause.isQuestion ||
    entry.isNegated ||
    (isOf(entry, wanted) &&
      (has(entry.words, 'absent') || has(wanted.words, '( need|have to / must|should _? ) buy'))) ||
    (entry.mark === 'total' && used.length > 1 && isOf(entry, wanted))
  )
    return false;
  // "Then 11 of them vanish" may bear on anything that came before.
  const isShare = entry.tokens.some(({ value }) => value && !value.isInteger()) && !isMeasure(entry);
  if (
    entry.mark === 'part' &&
    entry.who.length === 0 &&
    (effectOf(entry) === 'loss' || has(entry.words, 'lose|lost') || isShare)
  )
    return false;
  // Mum's packs are spare if the boxes in them would be.
  const products = [...accounts.factors].flatMap(([product, [, count]]) =>
    count === entry && isOf(product, wanted) ? product : [],
  );
  if (
    products.length > 0 &&
    entry.who.length > 0 &&
    wanted.who.length > 0 &&
    !involves(entry.who, wanted.who) &&
    entry.partner.length === 0 &&
    effectOf(entry) !== 'loss'
  )
    return true;
  // "$20 a month plus 10 cents a minute" is one price.
  if (
    entry.kinds[0] === 'money' &&
    entry.per &&
    isMeasure(entry.per) &&
    used.some(
      (other) =>
        other.per &&
        isOf(other, entry) &&
        other.clause.sentence === entry.clause.sentence &&
        String(other.who) === String(entry.who),
    )
  )
    return false;
  // "3 shirts and 2 hats for $12 each" prices both.
  if (
    used.some(
      (other) => other.per && other.clause.lead === entry.clause.lead && has(other.words, '#money each $'),
    )
  )
    return false;
  if (isOf(entry, wanted)) {
    const asked = [...wanted.traits, ...wanted.tags, ...wanted.partner];
    const isElsewhere = used.some((other) =>
      [...other.traits, ...other.tags, ...other.partner, ...other.who].some(
        (key) => asked.includes(key) && ![...entry.traits, ...entry.tags].includes(key),
      ),
    );
    const isOtherPerson = entry.who.length > 0 && wanted.who.length > 0 && !involves(entry.who, wanted.who);
    const isOtherAct =
      !isSameAct(entry, wanted) &&
      effectOf(entry) !== undefined &&
      effectOf(entry) !== effectOf(wanted) &&
      used.some((other) => isSameAct(other, wanted));
    return (
      isOtherPerson ||
      (entry.per
        ? isElsewhere || effectOf(entry) === 'loss'
        : isElsewhere || isOtherAct || has(wanted.words, 'more|fewer|less|difference'))
    );
  }
  const isNamedIn = ({ words }: Description, { kinds }: Description): boolean =>
    words.some((token) => keyOf(token) === keyFrom(kinds[0] ?? ''));
  const isLinked = (other: Entry): boolean =>
    (other.per && isOf(entry, other.per) && !isOf(other.per, wanted) && entry.traits.length === 0) ||
    (entry.per !== undefined && isOf(other, entry.per) && isOf(entry, other));
  const isKindUnsure = used.some((other) => isOf(other, wanted) && other.kinds[0] !== wanted.kinds[0]);
  const isTime =
    /^(days|hours|years)$/.test(entry.kinds[0] ?? '') &&
    has(accounts.model.story.words, 'each|every|per|same');
  const isAdded =
    (entry.mark === 'more' || entry.mark === 'part') &&
    !accounts.entries.some((other) => other !== entry && isOf(other, entry));
  // "3 jars", each of which is then told of in its turn.
  const turns = used.filter((other) =>
    has(other.words, `first|second|third|fourth|last|one|another|other ${entry.kinds[0]}`),
  );
  const isGoneThrough = amountsIn(entry.tokens)[0]?.value.toNumber() === turns.length;
  const isTied =
    !isGoneThrough &&
    [wanted, ...used].some(
      (other) =>
        isNamedIn(other, entry) &&
        other.kinds[0] !== entry.kinds[0] &&
        !(other as Entry).clause?.lead.includes(entry.tokens[0] as never),
    );
  return !(
    used.some(isLinked) ||
    isKindUnsure ||
    isAdded ||
    isTied ||
    isNamedIn(entry, wanted) ||
    (isTime && !used.some((other) => other.per) && !has(wanted.words, 'each|per'))
  );
}

/** All that is said of an amount, or only its noun where that would take in another number. */
function phraseOf({ words, clause, tokens: [token] }: Entry): Words {
  const isCrowded = amountsIn(clause.words).length > 1 && !has(clause.words, 'and|,');
  return isCrowded && token ? [token, ...nounPhrase(after(clause.words, token))] : words;
}

function ask(clause: Clause, wanted: Description, accounts: Accounts): void {
  const { model } = accounts;
  const isDifference = has(clause.words, 'difference');
  const { tree, whole, reason } = isDifference
    ? difference(clause, accounts)
    : answerTo(clause, wanted, accounts);
  const isShare = model.accept('what percent|percentage|fraction', clause.words);
  const noun = isShare
    ? has(clause.words, 'fraction')
      ? undefined
      : unit('percent')
    : unitFor(wanted, model.story);
  const name =
    isDifference || has(clause.words, 'than')
      ? 'the difference'
      : isShare
        ? 'the share'
        : isMeasure(wanted)
          ? 'the amount'
          : `the number of ${noun?.many}`;
  // A story is not told in order to ask for one of its own numbers.
  need(tree.kind !== 'number' && wanted.kinds[0] !== 'number', clause.words);
  const isBulk =
    has(clause.words, 'much') ||
    amountsIn(model.story.words).some(
      ({ value, unit: named }) => !named && !value.isInteger() && wanted.kinds[0] === 'cup',
    );
  const range = whole || isShare || isMeasure(wanted) || isBulk ? 'amount' : 'count';
  const asked =
    tree.kind === 'variable'
      ? tree
      : model.unknown(
          model.unknowns.has(name) ? `${name} asked for${' next'.repeat(model.asked.length)}` : name,
          range,
          'nx',
        );
  if (asked !== tree) model.equate(asked, tree, reason);
  model.conditions.push(relation(asked, '≥', ZERO));
  model.asked.push({
    tree: asked,
    label: tree === asked ? (variablesOf(tree)[0] ?? name) : name,
    unit: noun,
    whole,
  });
}

/** Amounts that are had, gained, lost, shared, grouped and compared. */
export function tallyProblem(story: Story): Model | null {
  const { clauses, questions, words } = story;
  const [question] = questions;
  const isOfOtherKind =
    has(
      words,
      '( =|<|>|^2 / # x|y / multiples|factors|divisors of # / between # and # / what do _+ do .? $ )',
    ) ||
    has(
      words,
      '( how old / perimeter|wide|width / and his|her # / head start / this|that|which be #percent of / #time _* #time _* take _* together / #length _* again|back _* #length )',
    ) ||
    amountsIn(words, 'length').filter(({ per }) => per?.dimension === 'time').length > 1 ||
    (has(words, '( halfway / round trip / each way )') && has(words, '#length|#time')) ||
    (has(words, 'charge|mix|mixed|mixture|blend') &&
      amountsIn(words, 'money').some(({ per }) => per) &&
      amountsIn(words, 'money').length > 1);
  if (!question || isOfOtherKind || has(question.words, '( when _* next|again|first / of each AUX|VERB )'))
    return null;
  const model = Object.assign(new Model(story, 'Word problem'), { mixesTimes: true });
  // "8 blue balloons 3 red balloons burst" has lost a stop or a comma.
  for (const clause of clauses)
    need(
      !has(clause.words, 'VERB|AUX|and # ADJ* NOUN+ ( in|at|on the ADJ? NOUN )? # ADJ|NOUN|in|at') ||
        has(clause.words, '# times'),
      clause.words,
    );
  const people = new People(story);
  const comparisons = comparisonsIn(model);
  model.openAmounts();
  // The "one" of "one box holds 6" and "$2 for one pen" is an "a".
  const crowded = clauses.filter((clause) => amountsIn(clause.words).length > 1);
  const isOneOfMany = (one: Words): boolean =>
    !has(one, '^ VERB') ||
    amountsIn(words).some(
      (amount) =>
        !amount.value.isOne() &&
        kindOf(story, amount) === one.at(-1)?.lemma &&
        clauseOf(story, amount).isQuestion,
    );
  const ones = crowded.flatMap((clause) =>
    findAll(clause.words, '( ^ if|and|,? one ADJ* NOUN+ VERB / on|in|of|for|VERB one NOUN )')
      .filter(isOneOfMany)
      .flat(),
  );
  model.place(ones.filter(({ word, unit: named }) => word === 'one' && !named));

  // "All 105 people" and "the 3 pizzas" only point back.
  const isSaidAgain = (amount: Amount): boolean =>
    has(before(words, amount), 'the|all|these|those $') &&
    amountsIn(before(words, amount)).some(
      (other) => other.value.equals(amount.value) && kindOf(story, other) === kindOf(story, amount),
    );
  model.place(model.openAmounts().filter(isSaidAgain));
  const entries = entriesIn(clauses, model, people);
  const asks = has(question.words, 'difference')
    ? entries.slice(0, 1).map((entry) => ({ ...entry, words: question.words }))
    : questions.map((each) => wantedBy(each, entries, people));
  const [wanted] = asks;
  if (!wanted || entries.length === 0) return null;
  if (!has(question.words, 'percent|percentage|fraction')) markGeneralRates(entries, wanted);
  entries.push(
    ...knownRates(
      entries,
      wanted,
      amountsIn(words, 'money').some((amount) => amount.unit?.symbol),
    ),
  );
  need(!entries.some(({ per, isNegated }) => per && isNegated), question.words);
  const accounts = new Accounts(model, people, entries);
  for (const comparison of comparisons) relate(comparison, accounts);

  takeShares(accounts);

  asks.forEach((each, place) => ask(questions[place] as Clause, each, accounts));
  for (const each of asks) needNoDoubt(each, accounts);

  const stated = new Set(
    [...model.facts.map((fact) => fact.relation), ...model.asked.map(({ tree }) => tree)].flatMap(nodesOf),
  );
  const isStated = ({ tree, value }: Amount): boolean =>
    value.isOne() || nodesOf(tree).some((node) => stated.has(node));
  for (const entry of entries) {
    need(!accounts.used.has(entry) || amountsIn(entry.tokens).every(isStated), entry.words);
    const isRestKnown =
      entry.mark === 'rest' ||
      [...accounts.used].filter((other) => isOf(other, wanted)).length > 1 ||
      accounts.used.size > 2;
    if (accounts.used.has(entry))
      model.accept(`more|remaining|times|not${isRestKnown ? '|rest|remainder' : ''}`, entry.words);
    else need(!entry.tokens.some(isAmount) || isSpare(entry, wanted, accounts), entry.words);
    if (
      !accounts.used.has(entry) &&
      (entry.tokens.some(isAmount) ||
        !isOf(entry, wanted) ||
        accounts.factors.size > 0 ||
        accounts.rates.length > 0)
    )
      model.setAside([...entry.words, ...entry.tokens]);
  }
  const told = entries.filter((entry) => accounts.used.has(entry) && entry.tokens.length > 0);
  if (model.facts.every(({ source }) => typeof source === 'string'))
    model.table = [
      ['Words', 'Amount'],
      ...told.map((entry) => [quoted(story, phraseOf(entry)), entry.tree ?? '']),
    ];
  for (const clause of clauses) {
    const plain = clause.words.filter((token) => !isAmount(token));
    if (
      has(clause.words, SHARING) &&
      model.facts.some(({ source }) => /equal|full groups/.test(String(source)))
    )
      model.accept(`( ${SHARING} / each|every )`, plain);
    model.accept(
      '( each one? VERB|with the same / pair of / the same number|amount of NOUN in|on each )',
      plain,
    );
    // What was done to earn or use the things, with no word of the things themselves, changes no count.
    const isAside =
      plain.length === clause.words.length &&
      !has(plain, 'it|them|some|all|everything|half|money') &&
      !plain.some((token) => wanted.kinds.includes(token.lemma));
    const isEchoed = plain.some(
      (token) => token === clause.verb && question.words.some((asked) => keyOf(asked) === keyOf(token)),
    );
    const isPastime =
      !isIn(STORY_VERBS, clause.verb) && clause.sentence.some(isAmount) && has(clause.sentence, 'now');
    if (
      isAside &&
      !clause.isQuestion &&
      (isEchoed || isPastime) &&
      !plain.some((token) => isIn(WEIGHTY, token))
    )
      model.setAside(plain);
  }
  return model;
}
