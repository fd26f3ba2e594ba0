import { type Expression, relation, variablesOf } from '@algebra-photo-solver/notation';
import { amountsIn, isAmount } from '../../english/token';
import { unit } from '../../english/units';
import type { Clause, Story } from '../../grammar/clauses';
import { comparisonsIn } from '../../grammar/comparisons';
import { keyFrom, keyOf, pluralOf } from '../../grammar/nouns';
import { find, has } from '../../grammar/pattern';
import { need } from '../../misread';
import { type Asked, Model } from '../../model';
import { ZERO } from '../../trees';
import { Accounts } from './accounts';
import { explain } from './amounts';
import { answerTo, difference } from './answers';
import { type Description, effectOf, isMeasure, isOf, isSameAct } from './description';
import { entriesIn, type Entry, knownRates, markGeneralRates } from './entries';
import { SHARING } from './groups';
import { involves, People } from './people';
import { RATIO, relate, relateInRatio, takeShares } from './relations';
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
    (entry.mark === 'total' && used.length > 1 && isOf(entry, wanted))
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
  const isTied = [wanted, ...used].some(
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
  const name = isDifference
    ? 'the difference'
    : isShare
      ? 'the share'
      : isMeasure(wanted)
        ? 'the amount'
        : `the number of ${noun?.many}`;
  // A story is not told in order to ask for one of its own numbers.
  need(tree.kind !== 'number' && wanted.kinds[0] !== 'number', clause.words);
  const range = whole || isShare || isMeasure(wanted) ? 'amount' : 'count';
  const asked =
    tree.kind === 'variable'
      ? tree
      : model.unknown(`the answer${' after that'.repeat(model.asked.length)}`, range, 'nx');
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
  if (!question || has(words, '( how old / perimeter|wide|width / and his|her # )')) return null;
  const model = Object.assign(new Model(story, 'Word problem'), { mixesTimes: true });
  const people = new People(story);
  const comparisons = comparisonsIn(model);
  const ratios = clauses.filter((clause) => has(clause.words, `ratio _* ${RATIO}`));
  for (const clause of ratios) model.accept(`( ratio / ${RATIO} )`, clause.words);
  model.openAmounts();
  // The "one" of "one box holds 6" and "$2 for one pen" is an "a".
  const crowded = clauses.filter((clause) => amountsIn(clause.words).length > 1);
  const ones = crowded.flatMap(
    (clause) => find(clause.words, '( ^ if|and|,? one ADJ* NOUN+ VERB / on|in|of|for one NOUN )') ?? [],
  );
  model.place(ones.filter(({ word, unit: named }) => word === 'one' && !named));

  const entries = entriesIn(clauses, model, people);
  const asks = has(question.words, 'difference')
    ? entries.slice(0, 1).map((entry) => ({ ...entry, words: question.words }))
    : questions.map((each) => wantedBy(each, entries, people));
  const [wanted] = asks;
  if (!wanted || entries.length === 0) return null;
  markGeneralRates(entries, wanted);
  entries.push(
    ...knownRates(
      entries,
      wanted,
      amountsIn(words, 'money').some((amount) => amount.unit?.symbol),
    ),
  );
  const accounts = new Accounts(model, people, entries);
  for (const comparison of comparisons) relate(comparison, accounts);
  for (const clause of ratios) relateInRatio(clause, accounts);
  takeShares(accounts);

  const unknowns = entries.filter(({ tree }) => tree?.kind === 'variable');
  if (
    unknowns.length > 1 &&
    has(question.words, '( each / many ADJ|NOUN+ and NOUN )') &&
    !has(question.words, 'total|altogether|all|together')
  ) {
    explain(wanted, accounts);
    model.accept('each', question.words);
    for (const entry of unknowns)
      model.asked.push({
        tree: entry.tree as Expression,
        label: variablesOf(entry.tree as Expression)[0] ?? '',
        unit: unitFor(entry, story),
      });
  } else asks.forEach((each, place) => ask(questions[place] as Clause, each, accounts));

  for (const entry of entries) {
    if (accounts.used.has(entry)) model.accept('more|rest|remainder|remaining|times|not', entry.words);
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
  for (const clause of clauses) {
    const plain = clause.words.filter((token) => !isAmount(token));
    if (
      has(clause.words, SHARING) &&
      model.facts.some(({ source }) => /equal|full groups/.test(String(source)))
    )
      model.accept(`( ${SHARING} / each|every )`, plain);
    model.accept('each one? VERB|with the same', plain);
  }
  return model;
}
