import { fraction } from '@algebra-photo-solver/notation';
import { Model, plus, type Quantity, stated, times } from '../model';
import { grammar } from '../reading/grammar';
import { addFacts, readEquality } from '../reading/statements';
import { misread, need, NUMBER, only, Story } from '../reading/story';
import { keysOf, stem, unitsAskedIn } from '../reading/vocabulary';
import { amountOf, DOLLARS, isA, NAME, needPlain, sizeOf, THING } from '../reading/things';
import { nounsFor } from './figureParts';

/** "She bought 7 notebooks for $24.50. How much did each cost?" */
export function priceOfOne(text: string): Model {
  const story = new Story(text);
  const total = only(story.take(({ unit }) => unit === '$'));
  const count = only(story.take());
  const [, things = misread()] =
    /^ ([a-z ]*?s)(?: (?:for|costs?|at a total cost of|for a total of) |$)/.exec(count.after) ?? [];
  need(count.unit === '' && count.value.isInteger() && /^(?: for |)$/.test(total.after));
  need(
    count.clause === total.clause &&
      /\b(?:for|costs?|paid|pays|spent|spends|total cost of) $/.test(total.before),
  );
  const [, asked = misread()] =
    /^(?:how much (?:did|does|was|is)|(?:what (?:was|is)|find) the (?:cost|price) (?:of|for)) (?:each|one)((?: (?!cost)[a-z]+)*)(?: cost)?$/.exec(
      story.question,
    ) ?? [];
  need(!/\b(?:each|per|and|of)\b/.test(`${count.before} ${total.before} ${things}`));
  need(keysOf(asked).every((key) => keysOf(things).includes(key)));

  const model = new Model('Number problem');
  const price = model.quantity('c', `the cost of each ${things.replace(/\S+$/, stem)}`, '$', 'positive');
  model.fact(
    times(stated(count), price.tree),
    stated(total),
    'The number times the cost of each is the total',
  );
  model.asked = [price];
  story.finish('each one total spent spends');
  return model;
}

/** "A 48-inch rope is cut into two pieces. One piece is three times as long as the other." */
export function twoPieces(text: string): Model {
  const story = new Story(text.replace(/(\bpieces),? (?:so that|such that|where) o/, '$1. O'));
  const cut = only(
    story.statements().filter((clause) => /\b(?:cuts?|sawed|divided)\b.* into 2 pieces$/.test(clause.text)),
  );
  const whole = only(story.numbers(({ clause, unit }) => clause === cut && unit !== ''));
  story.use(whole, only(story.numbers(({ clause, after }) => clause === cut && after === ' pieces')));
  need(/^(?:feet|inches|yards|\w*meters)$/.test(whole.unit));
  need(unitsAskedIn(story.question).every((unit) => unit === whole.unit));

  const model = new Model('Number problem');
  const bySize = story.says(/\bthe (?:longer|shorter)\b/);
  const piece = (name: string): Quantity => model.quantity('xy', `the ${name} piece`, whole.unit, 'positive');
  const [first, second] = [piece(bySize ? 'longer' : 'first'), piece(bySize ? 'shorter' : 'second')];
  const told = story
    .statements()
    .map((clause) => clause.text.toLowerCase())
    .join(' ');
  const [one, other] = bySize && /\b(?:shorter|less) than\b/.test(told) ? [second, first] : [first, second];
  const names: [Quantity, string][] = /\bthe (?:longer|shorter)\b/.test(told)
    ? [
        [first, 'the longer'],
        [second, 'the shorter'],
      ]
    : [
        [one, 'one|the first'],
        [other, 'the other|the second'],
      ];
  const nouns = {
    ...nounsFor(names.map(([quantity, name]) => [quantity, `(?:${name})(?: piece| one)?`])),
    acceptsUnit: (unit: string): boolean => unit === whole.unit,
  };
  addFacts(story, model, (clause) => readEquality(clause.text, nouns));
  model.fact(plus(first.tree, second.tree), stated(whole), 'The two pieces add up to the whole length');
  if (bySize) model.orderings.push([first.tree, second.tree]);

  const [, asked = misread()] =
    /^(?:how long (?:is|are)|(?:find|what (?:is|are)) the lengths? of) (each|both|the (?:2 )?(?=pieces)|the longer|the shorter) ?pieces?$/.exec(
      story.question,
    ) ?? [];
  model.asked = asked === 'the longer' ? [first] : asked === 'the shorter' ? [second] : [first, second];
  story.takeHeadcount(2);
  story.finish('cut divided piece pieces each both longer shorter');
  return model;
}

const EQUALLY = '(?:equally|evenly)';
const sharingIn = grammar(
  `(?:${NAME} (?:has|had|baked|made|bought|picked) (?<had>${NUMBER})(?: (?<hadThing>${THING}))?(?:\\. [a-z]+| and) (?:wants to )?(?:share|divide|split|put)[sd]? (?:them|it)|` +
    `(?:${NAME} (?:share|divide|split|put)[sd]? )?(?<size>${NUMBER})(?: (?<thing>${THING}))?(?: (?:is|are|was|were) (?:shared|divided|split))?) ` +
    `${EQUALLY} (?:among|between|into|in) (?:his |her )?(?<count>\\d+) (?<sharers>${THING})\\. how (?:much(?: money)?|many(?: (?<asked>${THING}))?) ` +
    `(?:(?:does|did|will) each(?: (?<getter>[a-z]+))? (?:get|receive|have)|(?:are|is|will be|were)(?: there)? in each(?: (?<holder>[a-z]+))?)\\?`,
);

/** "She shares 24 plums equally among 6 friends." With "with 6 friends", she may be a seventh. */
export function equalShares(text: string): Model {
  const said =
    sharingIn(
      text
        .toLowerCase()
        .replace(
          /^there (?:are|were) (\d+ [a-z ]+)\. (\d+ [a-z]+) shared? them equally\./,
          '$1 are shared equally among $2.',
        )
        .replace(
          /^(?:there (?:are|were) )?(\d+ [a-z ]+?)(?: are| were)? (?:arranged|divided|split|put) in(?:to)? (\d+) equal /,
          '$1 are divided equally into $2 ',
        ),
    ) ?? misread();
  const { had, size = had ?? '', count = '', sharers = '', asked, getter, holder = getter } = said;
  const named = said.thing ?? said.hadThing;
  const thing = named ?? DOLLARS;
  needPlain(thing, sharers);
  need(
    size.includes('$') === (named === undefined) &&
      isA(thing, asked ?? (/how much/i.test(text) ? 'money' : thing)),
  );
  need(holder === undefined || holder === 'one' || isA(sharers, holder));
  const model = new Model('Arithmetic story');
  model.asked = [amountOf(model, 'each share', thing, [sizeOf(size)])];
  model.fact(
    only(model.asked).tree,
    fraction(sizeOf(size), sizeOf(count)),
    'Each share is the whole divided by the number of shares',
  );
  return model;
}
