import { Model, plus, type Quantity, times } from '../model';
import { grammar } from '../reading/grammar';
import { misread, need, only } from '../reading/story';
import { sizeOf } from '../stories/tally';
import { isA, needPlain, THING } from '../stories/things';

const PLACE = '(?: (?:in|at|on) (?:an?|the) [a-z]+)?';
const ratioIn = grammar(
  `(?:in an? [a-z]+, )?the ratio of (?<first>${THING}) to (?<second>${THING})${PLACE} is (?<a>\\d+)(?: ?: ?| to )(?<b>\\d+)\\. ` +
    `(?:if )?there are (?<size>\\d+) (?<counted>${THING})(?<total> in all| in total| altogether)?${PLACE}[.,] ` +
    `how many (?:(?<asked>${THING})|of each) (?:are there|are)(?: in all| in total| altogether)?${PLACE}\\?`,
);

/** "The ratio of cats to dogs is 2:3. There are 12 cats." */
export function countsInRatio(text: string): Model {
  const lower = text.toLowerCase();
  const {
    first = '',
    second = '',
    a = '',
    b = '',
    size = '',
    counted = '',
    asked,
  } = ratioIn(lower) ?? misread();
  needPlain(first, second);
  need(!isA(first, second) && !isA(second, first));
  need(new Set(lower.match(/(?<=\b(?:in|at|on) (?:an?|the) )[a-z]+/g)).size <= 1);

  const model = new Model('Ratio problem');
  const share = model.quantity('x', 'the size of one share', '', 'positive');
  const kinds = [
    [first, a],
    [second, b],
  ].map(([thing = '', shares = '']) => {
    const quantity = model.quantity(thing.charAt(0), `the number of ${thing}`, '', 'count');
    model.fact(
      quantity.tree,
      times(sizeOf(shares), share.tree),
      `The ${thing} make ${shares} of the equal shares`,
    );
    return { thing, quantity };
  });
  const among = (kind: string): Quantity[] =>
    kinds.filter(({ thing }) => isA(thing, kind)).map(({ quantity }) => quantity);
  const [given, wanted] = [
    among(counted),
    asked === undefined ? kinds.map(({ quantity }) => quantity) : among(asked),
  ];
  need(
    given.length > 0 &&
      String(wanted.map(({ letter }) => letter)) !== (asked && String(given.map(({ letter }) => letter))),
  );
  model.fact(plus(...given.map(({ tree }) => tree)), sizeOf(size), `There are ${size} ${counted}`);
  if (asked === undefined || wanted.length === 1) model.asked = wanted;
  else {
    need(wanted.length === 2);
    model.asked = [model.quantity('t', `the number of ${asked}`, '', 'count')];
    model.fact(
      only(model.asked).tree,
      plus(...wanted.map(({ tree }) => tree)),
      'The total is the sum of the two',
    );
  }
  return model;
}
