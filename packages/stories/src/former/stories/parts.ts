import { fraction, type Expression } from '@algebra-photo-solver/notation';
import { minus, Model, plus, times } from '../model';
import { grammar } from '../reading/grammar';
import { misread, need, NUMBER, only } from '../reading/story';
import { keysOf, rootOf, stem } from '../reading/vocabulary';
import { needSeparate } from './listedAmounts';
import type { Tale } from './tale';
import { amountOf, hasAll, isA, needPlain, sizeOf, THING } from '../reading/things';
import { HAVE } from '../reading/verbs';

/** Some of a whole, known by the words that describe them. "The rest" has no size. */
interface Part {
  readonly keys: readonly string[];
  readonly size: Expression | null;
}

interface Whole {
  readonly size: Expression;
  readonly thing: string;
  readonly parts: readonly Part[];
  readonly isNamedBy: (words: string) => boolean;
}

const BE = '(?:is|are|was|were)';
const partIn = grammar(
  `(?:(?<size>${NUMBER})(?<percent>%)?|the (?:rest|others|remainder|remaining)) (?<words>[a-z' ]+)`,
);
const askIn = grammar(`(?:how many|what (?<form>percent(?:age)?|fraction)) (?<words>[a-z' ]+)`);
const hadIn = grammar(
  `(?<thing>${THING}) (?:${BE} there|${BE}(?: there)? in the (?<place>[a-z]+)|(?:does|do|did) (?<who>[a-z ]+) have)`,
);
const NOT = /\b(?:(?:do|does|did) not|not|(?:do|does|did|are|were)n't) /;

/** Where the one is given, the other is the rest. */
const OPPOSITES = ['boy girl', 'male female', 'pass fail', 'present absent'].map((pair) =>
  pair.split(' ').map(rootOf),
);

function keysIn(words: string, thing: string): string[] {
  needPlain(words);
  need(!/\b(?:and|or|but)\b/.test(words));
  return keysOf(words.replace(/\bmade up of\b/, ''))
    .filter((key) => !keysOf(thing).includes(key))
    .map(rootOf);
}

/** What is said of some of the whole, without any "of them" or "of the students" before it. */
function predicateIn(words: string, isNamedBy: Whole['isNamedBy'], mayRefer: boolean): string {
  const [, referring] = /^of (?:them|whom|which|these|those) (.+)$/.exec(words) ?? [];
  if (referring !== undefined) return mayRefer ? referring : misread();
  const parts = words.replace(/^of (?:the|his|her|their) /, '').split(' ');
  const length = [1, 2, 3].find(
    (count) => count < parts.length && isNamedBy(parts.slice(0, count).join(' ')),
  );
  if (length !== undefined) return parts.slice(length).join(' ');
  // With no name first, the first word must be a verb: "2 teachers go by car" are no part of the students.
  const [first = ''] = words.split(' ');
  need(
    new RegExp(`^${BE} `).test(words) || (stem(first) === first && !new RegExp(`^of | ${BE}\\b`).test(words)),
  );
  return words;
}

function wholeOf({ tallies, unread }: Tale): Whole {
  const [first = misread()] = tallies;
  needSeparate(tallies);
  need(first.verb === HAVE || first.verb.effect === 'gains' || first.verb.effect === 'gathers');
  need(
    tallies.every(({ who, versus }) => who === first.who && !versus) &&
      tallies.length > 1 === (unread.length === 0),
  );
  const holders = keysOf([first.who, ...tallies.flatMap(({ circumstances }) => circumstances)].join(' '));
  // A class is its boys and girls, but not its boys and desks.
  const isMadeOfThem =
    holders.length === 1 && (tallies.length === 1 || tallies.every(({ thing }) => isA(thing, 'people')));
  const isNamedBy = (words: string): boolean =>
    tallies.every(({ thing }) => isA(thing, words)) || (isMadeOfThem && holders[0] === words);
  const size = plus(...tallies.map((tally) => tally.size ?? misread()));
  if (unread.length === 0) {
    need(holders.length <= 1);
    return {
      size,
      thing: '',
      isNamedBy,
      parts: tallies.map((tally) => ({ ...tally, keys: keysIn(tally.thing, '') })),
    };
  }
  const parts = unread.map((text, place): Part => {
    const { size: digits, percent = '', words = '' } = partIn(text) ?? misread();
    // After one part, "20% of them" may be 20% of that part.
    const keys = keysIn(predicateIn(words, isNamedBy, place === 0 || digits === undefined), first.thing);
    if (digits === undefined)
      return place > 0 && place === unread.length - 1 ? { keys, size: null } : misread();
    const share = sizeOf(digits, percent);
    need(/^(?:\d+|\d+\/\d+)$/.test(digits) || (percent !== '' && /^\d/.test(digits)));
    return { keys, size: percent !== '' || digits.includes('/') ? times(share, size) : share };
  });
  return { size, thing: first.thing, parts, isNamedBy };
}

/** The size of the part that the keys describe, or of all but that part. */
function sizeAsked({ size, thing, parts }: Whole, keys: readonly string[], isNegated: boolean): Expression {
  const [key = misread(), ...more] = keys;
  const matching = (wanted: readonly string[]): Part[] =>
    parts.filter((part) => hasAll(part.keys, wanted) && (part.keys[0] === wanted[0] || thing === ''));
  const opposite = OPPOSITES.find((pair) => pair.includes(key))?.find((other) => other !== key);
  const isOpposite = matching(keys).length === 0 && opposite !== undefined && parts.length === 1;
  // People who are not girls may be men, but students are boys.
  need(!isOpposite || !/^(?:boy|girl)$/.test(key) || (isA('boy', thing) && !isA('man', thing)));
  const part = only(matching(isOpposite ? [opposite, ...more] : keys));
  need(
    !isNegated ||
      thing === '' ||
      part.keys.length === keys.length ||
      /ed$/.test(key) ||
      OPPOSITES.flat().includes(key),
  );
  const known = parts.flatMap((each) => each.size ?? []);
  if (part.size === null) return isNegated ? plus(...known) : known.reduce(minus, size);
  return isNegated === isOpposite ? part.size : minus(size, part.size);
}

/** "There are 20 pens. 8 are red and the rest are blue", with a part asked for as a number, fraction or percent. */
export function partsOfWhole(tale: Tale): Model {
  const whole = wholeOf(tale);
  const { form, words = '' } = askIn(tale.question) ?? misread();
  const had = form === undefined ? hadIn(words) : null;
  const isHad =
    had !== null &&
    !whole.isNamedBy(had.thing ?? '') &&
    (had.place === undefined || whole.isNamedBy(had.place)) &&
    (had.who === undefined || tale.people.resolve(had.who) === tale.tallies[0]?.who);
  const predicate = isHad ? (had.thing ?? '') : predicateIn(words, whole.isNamedBy, true);
  const part = sizeAsked(whole, keysIn(predicate.replace(NOT, ''), whole.thing), NOT.test(predicate));

  const model = new Model(form?.startsWith('percent') ? 'Percent problem' : 'Parts of a whole');
  if (form === undefined) {
    need(whole.thing !== '' && part.kind !== 'number');
    model.asked = [amountOf(model, 'the amount asked for', whole.thing)];
    const reason =
      part.kind === 'product' ? 'The part is its share times the whole' : 'The parts add up to the whole';
    model.fact(only(model.asked).tree, part, reason);
  } else {
    const name = form === 'fraction' ? form : 'percent';
    model.asked = [model.quantity(name, `the ${name}`, form === 'fraction' ? form : '%', 'positive')];
    model.fact(only(model.asked).tree, fraction(part, whole.size), `The ${name} is the part over the whole`);
  }
  // Parts that come to more than the whole must overlap.
  const known = whole.parts.flatMap((each) => each.size ?? []);
  if (whole.thing !== '') model.orderings.push([whole.size, plus(...known)]);
  return model;
}
