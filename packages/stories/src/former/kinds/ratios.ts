import { Model, plus, type Quantity, times } from '../model';
import { grammar } from '../reading/grammar';
import { misread, need, only } from '../reading/story';
import { isA, needPlain, sizeOf, THING } from '../reading/things';

const PLACE = '(?: (?:in|at|on) (?:an?|the) [a-z]+)?';
const ratioIn = grammar(
  `(?:in an? [a-z]+, )?the ratio of (?<first>${THING}) to (?<second>${THING})${PLACE} is (?<a>\\d+)(?: ?: ?| to )(?<b>\\d+)\\. ` +
    `(?:if )?there are (?<size>\\d+) (?<counted>${THING})(?<total> in all| in total| altogether)?${PLACE}[.,] ` +
    `how many (?:(?<asked>${THING})|of each) (?:are there|are)(?: in all| in total| altogether)?${PLACE}\\?`,
);

function isInOnePlace(text: string): boolean {
  return new Set(text.match(/(?<=\b(?:in|at|on) (?:an?|the) )[a-z]+/g)).size <= 1;
}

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
  need(isInOnePlace(lower));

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

const shareIn = grammar(
  `(?<share>\\d+/\\d+|[\\d.]+)(?<percent>%)? of the (?<whole>${THING})${PLACE} (?:are|were) (?<part>${THING})\\. ` +
    `(?:if )?there (?:are|were) (?<size>\\d+) (?<counted>${THING})${PLACE}[.,] ` +
    `how many (?<asked>${THING}) (?:are|were)(?: there)?(?: in all| in total| altogether)?${PLACE}\\?`,
);

/** "Two-fifths of the cars are red. There are 14 red cars. How many cars are there?" */
export function wholeFromPart(text: string): Model {
  const lower = text.toLowerCase();
  const {
    share = '',
    percent = '',
    whole = '',
    part = '',
    size = '',
    counted,
    asked,
  } = shareIn(lower) ?? misread();
  needPlain(whole, part);
  need(isInOnePlace(lower) && asked === whole && (counted === part || counted === `${part} ${whole}`));
  need(percent !== '' || share.includes('/'));
  const model = new Model(percent === '' ? 'Parts of a whole' : 'Percent problem');
  const total = model.quantity('n', `the number of ${whole}`, '', 'count');
  const rate = sizeOf(share, percent);
  model.fact(times(rate, total.tree), sizeOf(size), 'The part is its share times the whole');
  model.asked = [total];
  return model;
}
