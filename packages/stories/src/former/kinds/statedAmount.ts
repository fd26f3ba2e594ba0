import { Model, stated } from '../model';
import { readPhrase, type Nouns } from '../reading/phrases';
import { misread, need, only, Story } from '../reading/story';
import { keysOf, unitsAskedIn } from '../reading/vocabulary';
import { asksOnlyOfStory, isNounPhrase } from './cast';

/** "She paid $42, which is half of the original price": a number, and then what it is compared with. */
export function comparedWithStated(text: string): Model {
  const story = new Story(text);
  const comparison = only(
    story.statements().filter((clause) => /^(?:this|that)(?: [a-z]+)? (?:is|was) /i.test(clause.text)),
  );
  story.use(comparison);
  story.take(({ value, unit, after }) => value.isOne() && (unit === 'cups' || /^ serving/.test(after)));
  const given = only(story.take());
  need(story.clauses[story.clauses.indexOf(comparison) - 1] === given.clause && given.unit !== '%');

  const phrases = new Set<string>();
  const phrase = comparison.text.replace(/^.*? (?:is|was) /, '');
  const nouns = (read: Nouns['one']): Nouns => ({ one: read, acceptsUnit: (unit) => unit === given.unit });
  const model = new Model(story.says(/%/) ? 'Percent problem' : 'Number problem');
  readPhrase(
    phrase,
    nouns((words) => (isNounPhrase(words) ? (phrases.add(words), stated(given)) : null)),
  );
  const name = only([...phrases]);
  const unknown = model.quantity(
    'x',
    name.replace(/^(?=[A-Z]\w+ (?:has|had|earns|weighs|pays|paid|makes)$)/, 'what '),
    given.unit,
    given.unit === '' && given.value.isInteger() ? 'count' : 'positive',
  );
  const tree =
    readPhrase(
      phrase,
      nouns((words) => (words === name ? unknown.tree : null)),
    ) ?? misread();
  model.fact(tree, stated(given), `${given.unit === '$' ? '$' : ''}${given.digits} is ${phrase}`);

  const { question } = story;
  const own = keysOf(name).filter((key) => !keysOf(given.clause.text).includes(key));
  need(own.some((key) => keysOf(question).includes(key) && !/^(?:price|cost|paid|pay|total)$/.test(key)));
  need(asksOnlyOfStory(story) && unitsAskedIn(question).every((unit) => unit === given.unit));
  need(!/\btotal\b/.test(question) || !/\band\b/.test(question));
  need(!/\b(?:each|every|per)\b/.test(question) && !story.says(/\b(?:each|every)\b(?! (?:week|month|year))/));
  model.asked = [unknown];
  story.finish('last next first one per every each daily total');
  return model;
}
