import type { Expression } from '@algebra-photo-solver/notation';
import { clauseOf, type Story } from '../grammar/clauses';
import { countedIn } from '../grammar/nouns';
import { has, without } from '../grammar/pattern';
import { misread, need, only } from '../misread';
import { Model } from '../model';
import { plus, times } from '../trees';

const FIXED = 'fixed|flat|base|initial|basic NOUN|ADJ? fee|charge|rate|amount|cost|fare';

/** A fixed charge and a charge for each, neither of them told, and two bills from which to find them. */
export function tariffProblem(story: Story): Model | null {
  if (!has(story.words, FIXED) || !has(story.words, 'per|each|every')) return null;
  const model = new Model(story, 'Fixed and variable amounts', 'never');
  const bills = model.openAmounts('money');
  const counts = model.openAmounts().filter((amount) => !bills.includes(amount));
  if (
    bills.length !== 2 ||
    counts.length < 2 ||
    bills.some((bill) => bill.per || has(clauseOf(story, bill).words, `( ${FIXED} / per|each )`))
  )
    return null;
  need(!has(story.words, 'first|additional|extra|after|over|beyond'));
  const each = only([...new Set(counts.map((count) => countedIn(story, count)?.one ?? misread([count])))]);
  const labels = ['the fixed charge', `the charge for each ${each}`] as const;
  const [fee, rate] = [model.unknown(labels[0], 'positive', 'b'), model.unknown(labels[1], 'positive', 'm')];
  const billFor = (place: number): Expression =>
    plus(fee, times(model.take(counts[place] ?? misread()), rate));
  bills.forEach((bill, place) => {
    const { sentence } = clauseOf(story, bill);
    need(sentence.includes(counts[place] ?? misread()), sentence);
    model.equate(billFor(place), model.take(bill), clauseOf(story, bill).words);
  });
  const { asking } = story;
  const ask = (tree: Expression, label: string): number =>
    model.asked.push({ tree, label, unit: bills[0]?.unit });
  if (has(asking, FIXED)) ask(fee, labels[0]);
  if (has(without(asking, FIXED), 'per|each|hourly')) ask(rate, labels[1]);
  if (counts[2] && asking.includes(counts[2])) ask(billFor(2), 'the cost');
  model.accept('plus|per|each|every|hourly|charge');
  return model;
}
