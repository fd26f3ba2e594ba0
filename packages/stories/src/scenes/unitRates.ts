import { amountsIn } from '../english/token';
import type { Story } from '../grammar/clauses';
import { countedIn } from '../grammar/nouns';
import { has } from '../grammar/pattern';
import { need } from '../misread';
import { Model } from '../model';
import { over } from '../trees';

/** "Find the unit price": money for each thing, or else the first amount for each of the second. */
export function unitRateProblem(story: Story): Model | null {
  const { words } = story;
  if (!has(words, 'unit rate|price|cost')) return null;
  const amounts = amountsIn(words);
  const isPrice = has(words, 'unit price|cost');
  const top =
    amountsIn(words, 'money')[0] ?? amounts.find(({ unit }) => !isPrice && unit?.dimension !== 'time');
  const bottom = amounts.find((amount) => amount !== top);
  need(
    top &&
      bottom &&
      amounts.length === 2 &&
      !top.per &&
      !bottom.per &&
      top.unit?.dimension !== (bottom.unit?.dimension ?? null),
  );
  need(!has(words, 'dozen|pair|per|each|every|better|best|off|discount|tax|than|not|free'));
  const model = new Model(story, 'Unit rate', 'never');
  const label = isPrice ? 'the unit price' : 'the unit rate';
  const each = countedIn(story, bottom)?.one;
  model.placeSentences('unit');
  return model.answer(
    { label, unit: countedIn(story, top), per: bottom.unit },
    over(top.tree, bottom.tree),
    `Divide to find the amount for one${each ? ` ${each}` : ''}`,
    'r',
  );
}
