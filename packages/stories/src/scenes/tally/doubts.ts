import { before, type Token, type Words } from '../../english/token';
import { KINDS } from '../../english/vocabulary';
import { keyOf } from '../../grammar/nouns';
import { find, findAll, has } from '../../grammar/pattern';
import { need } from '../../misread';
import type { Accounts } from './accounts';
import { type Description, effectOf, isMeasure, isOf, kindsOf, TOTAL } from './description';
import type { Entry } from './entries';

/** Finds the words that a finished reading has taken too lightly, if there are any. */
type Doubt = (wanted: Description, accounts: Accounts, used: readonly Entry[]) => Words | undefined;

const OPPOSED_PLACES = [
  ['before', 'after|during'],
  ['in|inside', 'outside|near|beside|behind|around'],
  ['on|above', 'under|below|beside|behind'],
].flatMap((pair) => [pair, pair.toReversed()]);

/** "On shoes" is asked, and each amount was spent on something else. */
const askedOfAnother: Doubt = ({ words }, accounts) =>
  findAll(words, 'on|at|to|from|for|in DET|PRON? ADJ* NOUN+').find((phrase) => {
    const [link, noun] = [phrase[0], phrase.at(-1)] as [Token, Token];
    if (accounts.isMentioned(keyOf(noun)) || has(phrase, `( ${TOTAL} / @time|day|week )`)) return false;
    const members = KINDS.get(noun.lemma) ?? KINDS.get(noun.word);
    const isMember = (entry: Entry): boolean => entry.words.some(({ lemma }) => members?.has(lemma));
    const isElsewhere = (entry: Entry): boolean => has(entry.words, `${link.word} DET|PRON? ADJ* NOUN`);
    return accounts.sums.some((terms) =>
      terms.some(isMember)
        ? !terms.every(isMember)
        : terms.every(isElsewhere) && !has(words, `( ${TOTAL} / both|all|those|these )`),
    );
  });

/** "The last day" picks out something that the story never calls so. */
const unnamedTurn: Doubt = ({ words }, { model }) =>
  findAll(words, 'the last|final|other|previous').find(
    ([, turn]) => !has(before(model.story.words, words[0]), `${turn?.word}|one|some|rest`),
  );

/** Ducks outside the pond are not in it. */
const opposedPlace: Doubt = ({ words }, { sums }) =>
  sums.flat().find((entry) =>
    OPPOSED_PLACES.some(([asked, opposed = '']) => {
      const place = find(words, `${asked} DET|PRON? NOUN`)?.at(-1);
      return (
        place &&
        !has(words, opposed) &&
        has(entry.words, `${opposed} of? DET|PRON? ${place.lemma}`) &&
        effectOf(entry) !== 'gain'
      );
    }),
  )?.words;

/** "How many are in a box?" is not asked of all the boxes. */
const askedOfOne: Doubt = ({ words }, { factors }, used) =>
  findAll(words, 'a|an|one single? NOUN').find((phrase) =>
    used.some((entry) => {
      const count = factors.get(entry)?.[1];
      return count && count.kinds[0] === phrase.at(-1)?.lemma && !count.clause.isQuestion;
    }),
  );

/** "Amy and 3 friends" are four people. */
const uncountedPerson: Doubt = (_, { model: { story } }, used) =>
  used.find(({ kinds, tokens, clause }) => {
    const [companion] = find(before(clause.sentence, tokens[0]), '_ and his|her|my? $') ?? [];
    const isJoined = companion
      ? companion.isName ||
        has([companion], 'he|she|i|himself|herself|myself') ||
        companion === clause.sentence[0]
      : has(before(clause.words, tokens[0]), 'go _* with his|her|my? $');
    return (
      isJoined &&
      kinds.includes('person') &&
      has(story.words, 'each|per|every') &&
      !has(story.words, `each|per|every ( of DET|PRON? )? ${kinds[0]}`)
    );
  })?.words;

/** "And a hamster", "another to Bo" and "both have" count without a number, and "over 12" is no count. */
const uncountedThing: Doubt = (wanted, _, used) =>
  used.find(
    ({ clause: { words } }) =>
      has(
        words,
        '( and another ADP / and the same number|amount ADP / and NOUN both VERB|AUX # / have|be over|under # / more at # $ )',
      ) ||
      findAll(words, 'and a|an ADJ* NOUN+').some((phrase) =>
        kindsOf(phrase.at(-1)?.lemma ?? '').includes(wanted.kinds[0] ?? ''),
      ),
  )?.words;

/** Something is "left" only where something went. */
const nothingWent: Doubt = (wanted, { sums }, used) => {
  const own = used.filter((entry) => isOf(entry, wanted) && !entry.per);
  const isAllAdded = sums.some((terms) =>
    own.every((entry) => terms.includes(entry) && entry.when !== 'end' && effectOf(entry) !== 'loss'),
  );
  return isAllAdded && effectOf(wanted) === 'state' ? find(wanted.words, 'left|remain|remaining') : undefined;
};

/** What a tank can hold is not added to what is in it, nor the girls to the students. */
const countedTwice: Doubt = (_, { sums, factors }) => {
  const isRoom = (entry: Entry): boolean =>
    has((factors.get(entry)?.[0] ?? entry).clause.lead, '( can|could hold|seat|carry / capacity )');
  const isWithin = (part: Entry, whole: Entry): boolean =>
    isOf(part, whole) &&
    !isOf(whole, part) &&
    whole.traits.length === 0 &&
    part.clause.lead !== whole.clause.lead &&
    (part.who.length === 0 || String(part.who) === String(whole.who)) &&
    !has(part.words, 'also|more|another');
  return sums
    .map((terms) => terms.filter((entry) => effectOf(entry) === 'state'))
    .find((terms) => terms.some((a) => terms.some((b) => isRoom(a) !== isRoom(b) || isWithin(a, b))))?.[0]
    ?.words;
};

/** With red marbles and blue, "loses 3 marbles" could be of either. */
const lostOfEither: Doubt = (wanted, { counts }, used) => {
  const stock = used.find((entry) => effectOf(entry) === 'state' && entry.traits.length > 0);
  const hasRival = counts.some(
    (entry) => !used.includes(entry) && isOf(entry, wanted) && entry.clause.lead === stock?.clause.lead,
  );
  return hasRival && !isMeasure(wanted)
    ? used.find((entry) => effectOf(entry) === 'loss' && entry.traits.length === 0)?.words
    : undefined;
};

/** Two rates and two counts go in pairs, and a rate for "Mia's boxes" is not for Bo's. */
const crossedRates: Doubt = (_, { factors }, used) => {
  const rates = used.flatMap((entry) => factors.get(entry)?.slice(0, 1) ?? []);
  const spread = rates.filter((rate, place) => rates.indexOf(rate) < place);
  return spread.find(
    ({ clause }) => clause.lead !== spread[0]?.clause.lead || has(clause.words, "each of NOUN 's"),
  )?.words;
};

const DOUBTS = [
  askedOfAnother,
  unnamedTurn,
  opposedPlace,
  askedOfOne,
  uncountedPerson,
  uncountedThing,
  nothingWent,
  countedTwice,
  lostOfEither,
  crossedRates,
];

export function needNoDoubt(wanted: Description, accounts: Accounts): void {
  for (const doubt of DOUBTS) {
    const words = doubt(wanted, accounts, [...accounts.used]);
    need(!words, words);
  }
}
