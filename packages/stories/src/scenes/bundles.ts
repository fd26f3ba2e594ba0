import type { Expression } from '@algebra-photo-solver/notation';
import { after, type Amount, type Words } from '../english/token';
import { clauseOf, type Story } from '../grammar/clauses';
import { comparisonsIn } from '../grammar/comparisons';
import { contentOf, distinguishing, kindOf, namedIn, nounPhrase, pluralOf, singular } from '../grammar/nouns';
import { find, has, without } from '../grammar/pattern';
import { need, only } from '../misread';
import { Model } from '../model';
import { plus, times } from '../trees';

/** "2 pens and 3 pads cost $13", twice over or with a comparison of the prices: what does one of each cost? */
export function bundleProblem(story: Story): Model | null {
  const model = new Model(story, 'Two purchases');
  const [compared, ...more] = comparisonsIn(model);
  const isAsked = (amount: Amount): boolean =>
    amount.value.isOne() && (clauseOf(story, amount).isQuestion || kindOf(story, amount) === 'group');
  model.place(model.openAmounts().filter(isAsked));
  const amounts = model.openAmounts();
  if (more.length > 0 || amounts.length !== (compared ? 3 : 6)) return null;
  const thingOf = (amount: Amount): Words =>
    contentOf(nounPhrase(without(after(clauseOf(story, amount).words, amount), '^ of')));
  const counts = amounts.flatMap((amount, place) => {
    const [next] = amounts.slice(place + 1);
    const link = find(after(story.words, amount), '^ ( NOUN|ADJ|VERB|of )+ ,? and #');
    return next && link?.at(-1) === next && ![amount, next].some(({ unit }) => unit?.dimension === 'money')
      ? [[amount, next]]
      : [];
  });
  const totals = amounts.filter((amount) => !counts.flat().includes(amount));
  need(counts.length === totals.length && totals.length * 3 === amounts.length);
  const things = counts[0]?.map(thingOf) ?? [];
  const names = distinguishing(things);
  const [kind = '', otherKind = kind] = totals.map((total) => kindOf(story, total) || 'money');
  need(names && kind === otherKind && !counts.flat().some((count) => count.unit?.dimension === 'money'));

  const labels = things.map(
    (thing) =>
      `the ${kind === 'money' ? 'price' : `number of ${pluralOf(kind)}`} for one ${singular(without(thing, 'pair'))}`,
  );
  const prices = labels.map((label, place) =>
    model.unknown(label, 'positive', names[place]?.at(-1)?.word[0]),
  );
  const priceOf = (words: Words): Expression => prices[only(namedIn(words, names), words)] as Expression;
  // Red shirts and blue shirts need not cost the same.
  need(
    counts
      .flat()
      .every((count) =>
        thingOf(count).every((token) => token.tag !== 'ADJ' || namedIn([token], things).length > 0),
      ),
  );
  totals.forEach((total, place) => {
    const costs = counts[place]?.map((count) => times(model.take(count), priceOf(thingOf(count)))) ?? [];
    const all = [total, ...(counts[place] ?? []), ...thingOf(counts[place]?.[1] as Amount)].sort(
      (a, b) => a.start - b.start,
    );
    model.equate(plus(...costs), model.take(total), all);
  });
  if (compared) {
    need(has(compared.left, 'cost|price'), compared.left);
    model.equate(priceOf(compared.left), compared.of(priceOf(compared.right)), compared.clause.words);
  }

  const asking = story.questions.flatMap(({ words }) => words);
  need(
    has(asking, kind === 'money' ? 'cost|price|much' : `${kind}|content`) &&
      !has(asking, '( total|together|altogether / much do _* and a|an NOUN cost $ )'),
    asking,
  );
  const named = namedIn(asking, names);
  need(named.length > 0 || has(asking, 'each'), asking);
  const unit =
    totals.find((total) => total.unit)?.unit ??
    (kind === 'money' ? undefined : { one: kind, many: pluralOf(kind) });
  for (const place of named.length > 0 ? named : [0, 1])
    model.asked.push({ tree: prices[place] as Expression, label: labels[place] as string, unit });
  model.accept('each|per|pair|or');
  model.echoes = 'never';
  return model;
}
