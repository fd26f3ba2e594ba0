import type { Expression } from '@algebra-photo-solver/notation';
import { after, type Amount, isAmount, type Token, type Words } from '../english/token';
import { clauseOf, type Story } from '../grammar/clauses';
import { comparisonsIn } from '../grammar/comparisons';
import {
  contentOf,
  countedIn,
  distinguishing,
  kindOf,
  namedIn,
  nounPhrase,
  singular,
} from '../grammar/nouns';
import { findAll, has, without } from '../grammar/pattern';
import { misread, need, only } from '../misread';
import { Model } from '../model';
import { ONE, plus, times } from '../trees';

/** The two counts of each "2 pens and a pad". */
function bundlesIn(words: Words): Words[] {
  return findAll(without(words, '#money'), '#|a|an ( NOUN|ADJ|VERB|of )* ,? and #|a|an')
    .filter(
      (run) =>
        !has(words.slice(words.indexOf(run[0] as Token), words.indexOf(run.at(-1) as Token)), '#money'),
    )
    .map((run) => [run[0], run.at(-1)] as Token[]);
}

/** "2 pens and 3 pads cost $13", twice over or with a comparison of the prices: what does one of each cost? */
export function bundleProblem(story: Story): Model | null {
  const model = new Model(story, 'Two purchases', 'never');
  const [compared, another] = comparisonsIn(model);
  const { asking } = story;
  const bundles = bundlesIn(story.words).filter(
    (counts) => counts.some(isAmount) && !asking.includes(counts[0] as Token),
  );
  const [askedBundle = []] = bundlesIn(asking).filter(
    (counts) =>
      counts.some(({ value }) => value?.isOne() === false) ||
      has(asking, '( total|together|altogether / would|will _* cost )'),
  );
  const isIdle = (amount: Amount): boolean =>
    amount.value.isOne() && (asking.includes(amount) || /group|price/.test(kindOf(story, amount)));
  model.place([...bundles.flat(), ...askedBundle, ...model.openAmounts().filter(isIdle)]);
  const totals = model.openAmounts();
  if (another || bundles.length !== (compared ? 1 : 2) || totals.length !== bundles.length) return null;

  const phraseOf = (count: Token): Words =>
    nounPhrase(without(after(clauseOf(story, count).words, count), '^ of'));
  const thingOf = (count: Token): Words => {
    const thing = contentOf(phraseOf(count));
    const word = count.unit?.one;
    return thing.length === 0 && word ? [{ ...count, word, lemma: word, tag: 'NOUN' }] : thing;
  };
  const things = bundles[0]?.map(thingOf) ?? [];
  const names = distinguishing(things) ?? misread();
  const [kind = '', otherKind = kind] = totals.map((total) => kindOf(story, total) || 'money');
  // Red shirts and blue shirts need not cost the same.
  const isKnown = (token: Token): boolean => token.tag !== 'ADJ' || namedIn([token], things).length > 0;
  need(
    kind === otherKind &&
      (kind === 'money' || askedBundle.length === 0) &&
      [...bundles.flat(), ...askedBundle].flatMap(thingOf).every(isKnown),
  );

  const labels = (bundles[0] ?? []).map((count) => {
    const name = singular(without(phraseOf(count), '^ pair of'));
    return `the ${kind === 'money' ? 'price' : 'amount'} for one ${[count.unit?.one, name].filter(Boolean).join(' of ')}`;
  });
  const prices = labels.map((label, place) =>
    model.unknown(label, 'positive', names[place]?.at(-1)?.word[0]),
  );
  const priceOf = (words: Words): Expression => prices[only(namedIn(words, names), words)] as Expression;
  const costOf = (counts: Words): Expression =>
    plus(...counts.map((count) => times(count.tree ?? ONE, priceOf(thingOf(count)))));
  bundles.forEach((counts, place) => {
    const total = totals[place] as Amount;
    const said = [total, ...counts, ...counts.flatMap(thingOf)].sort((a, b) => a.start - b.start);
    need(!has(clauseOf(story, total).words, 'left|change|remain'), said);
    model.equate(costOf(counts), model.take(total), said);
  });
  if (compared) {
    const said = [...compared.left, ...compared.inner];
    need(has(said, kind === 'money' ? 'cost|price' : `hold|weigh|${kind}`), compared.left);
    model.equate(priceOf(compared.left), compared.of(priceOf(compared.right)), compared.clause.words);
  }

  const named = namedIn(asking, names);
  const unit = totals.map((total) => countedIn(story, total)).find(Boolean);
  need(
    has(asking, `much|${kind === 'money' ? 'cost|price|charge' : `${kind}|content|weight`}`) &&
      (named.length > 0 || has(asking, 'each|!prices')),
    asking,
  );
  need(
    !has(
      asking,
      askedBundle.length > 0 ? 'each' : '( total|together|altogether / much do _* and _ NOUN cost $ )',
    ),
    asking,
  );
  if (askedBundle.length > 0) model.asked.push({ tree: costOf(askedBundle), label: 'the total', unit });
  else
    for (const place of named.length > 0 ? named : [0, 1])
      model.asked.push({ tree: prices[place] as Expression, label: labels[place] as string, unit });
  model.accept('each|per|pair|or');
  return model;
}
