import { before, isAmount, isPlural, type Token, type Words } from '../../english/token';
import { unitNamed } from '../../english/units';
import { KINDS, WEEKDAYS } from '../../english/vocabulary';
import { keyOf } from '../../grammar/nouns';
import { find, findAll, has, without } from '../../grammar/pattern';
import { need } from '../../misread';
import type { Accounts } from './accounts';
import { type Description, effectOf, isMeasure, isOf, kindsOf, TOTAL } from './description';
import type { Entry } from './entries';
import { involves, PERIOD } from './people';

/** Finds the words that a finished reading has taken too lightly, if there are any. */
type Doubt = (wanted: Description, accounts: Accounts, used: readonly Entry[]) => Words | undefined;

const DAY = WEEKDAYS.join('|');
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
  findAll(words, '( the last|final|other|previous / ADP other )').find(
    ([, turn]) => !has(before(model.story.words, words[0]), `${turn?.word}|one|some|rest`),
  );

/** Ducks outside the pond are not in it. */
const opposedPlace: Doubt = ({ words }, { sums }) =>
  sums.flat().find(
    (entry) =>
      (has(words, 'up') !== has(words, 'down') && has(entry.words, has(words, 'up') ? 'down' : 'up')) ||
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
const askedOfOne: Doubt = (_, { factors, model }, used) =>
  findAll(model.story.asking, 'a|an|one single? NOUN').find((phrase) =>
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
      findAll(words, 'and a|an|their ADJ* NOUN+').some((phrase) =>
        [wanted, ...used.filter(({ per }) => per)].some(({ kinds }) =>
          kindsOf(phrase.at(-1)?.lemma ?? '').includes(kinds[0] ?? ''),
        ),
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

/** "2 apples a day" is not converted to weeks, and a day's amounts are not a week's. */
const otherPeriod: Doubt = ({ words }, { model: { story } }, used) => {
  const asked = find(words, 'many @time')?.at(-1)?.unit;
  const rate = used.find(({ per, tokens, clause }) => {
    const units = findAll(clause.words, 'a|an|each|every|per _').map(([, named]) =>
      unitNamed(named?.word ?? ''),
    );
    return (
      per &&
      asked &&
      [tokens[0]?.per, ...units].some((told) => told?.family === asked.family && told !== asked)
    );
  });
  const period = find(words, 'in a|one week|month|year');
  return (
    rate?.words ??
    (period && !period.some(isAmount) && !has(before(story.words, words[0]), period.at(-1)?.lemma ?? '')
      ? period
      : undefined)
  );
};

/** The money is the price or worth of a thing, and is not itself what was got or lost. */
const priceForMoney: Doubt = (_, { factors }, used) =>
  used.find(
    (entry) =>
      entry.kinds[0] === 'money' &&
      (has(
        entry.clause.words,
        '( # #money / VERB #money # / get|pick|lose|find|win up? a|an ADJ* NOUN+ for|worth #money )',
      ) ||
        (effectOf(entry) === 'gain' &&
          has(entry.words, 'a|an #money donation|payment|purchase|fine|ticket|deposit')) ||
        (!entry.per && !factors.has(entry) && has(entry.clause.words, '# ADJ* NOUN+ at #money'))),
  )?.words;

/** "$12 on the hat" is within "$30 on a hat and a scarf", and those who "play both" are counted already. */
const overlapping: Doubt = (_, { sums }) => {
  const marksOf = ({ tags, traits }: Entry): string[] => [...tags, ...traits];
  const isWithin = (part: Entry, whole: Entry): boolean =>
    (has(whole.words, '# _* NOUN and DET? NOUN') &&
      part.clause.lead !== whole.clause.lead &&
      marksOf(part).length > 0 &&
      marksOf(part).every((mark) => marksOf(whole).includes(mark))) ||
    (whole.who.length > 1 &&
      String(part.who) !== String(whole.who) &&
      part.who.some((name) => whole.who.includes(name)));
  return sums.flatMap((terms) =>
    terms.filter(
      (part) =>
        has(
          part.words,
          `( VERB both $ / but only # / ahead of / behind him|her|me / by ( ${DAY}|noon|halftime / the end ) )`,
        ) || terms.some((whole) => whole !== part && isWithin(part, whole)),
    ),
  )[0]?.words;
};

/** "Large blue" balls are not the large ones and the blue ones. */
const halfMatched: Doubt = ({ traits, words }, { sums }) => {
  const hasOwn = (a: Entry, b: Entry): boolean =>
    traits.some((trait) => a.traits.includes(trait) && !b.traits.includes(trait));
  const isSplit = sums.some((terms) => terms.some((a) => terms.some((b) => hasOwn(a, b) && hasOwn(b, a))));
  return isSplit && !has(words, 'and|or|,|to|through') ? words : undefined;
};

/** "How many cups are broken?" is asked, and nothing was told but what there is. */
const untoldFate: Doubt = ({ words }, accounts, used) => {
  const fate = find(words, 'be ADJ|VERB|NOUN $')?.slice(1);
  const isUntold =
    fate &&
    !has(fate, `( ${TOTAL} / left|remaining|available|present|need|require )`) &&
    !fate.some((token) => accounts.isMentioned(keyOf(token)));
  return isUntold &&
    used.every(
      (entry) =>
        entry.tokens.length === 0 || (accounts.sums.flat().includes(entry) && effectOf(entry) === 'state'),
    )
    ? fate
    : undefined;
};

/** "Old" and "this week" usually pick out nothing, but they do beside "new" and "last week". */
const rivalAdded: Doubt = ({ words }, { sums }) =>
  [['many ADJ', '# ADJ', 1] as const, [PERIOD, PERIOD, 0] as const].flatMap(([asking, telling, at]) => {
    const asked = has(words, 'and|or|than') ? undefined : find(words, asking)?.[at]?.word;
    const wordOf = (entry: Entry): string | undefined =>
      find(without(entry.words, 'more|additional|extra'), telling)?.[at]?.word;
    return sums
      .filter((terms) => asked && terms.some((entry) => wordOf(entry) === asked))
      .flatMap((terms) => terms.filter((entry) => (wordOf(entry) ?? asked) !== asked));
  })[0]?.words;

/** What passes between two people adds nothing to what they have together. */
const passedWithin: Doubt = (_, { sums }) =>
  sums.flatMap((terms) =>
    terms.filter(
      (entry) =>
        effectOf(entry) === 'gain' &&
        terms.some(
          (other) =>
            effectOf(other) === 'state' &&
            !involves(other.who, entry.who) &&
            involves(other.who, entry.partner),
        ),
    ),
  )[0]?.words;

/** Pieces of cake are not cakes. */
const piecesForWholes: Doubt = (wanted, _, used) => {
  const own = used.filter((entry) => isOf(entry, wanted) && !entry.per);
  const hasWholes = own.some(
    ({ kinds, words }) =>
      words.some((token) => isPlural(token) && token.lemma === kinds[0]) && kinds[0] !== 'piece',
  );
  return hasWholes
    ? own.find(({ kinds, words }) => kinds[0] === 'piece' && !has(words, 'candy|gum|paper|fruit'))?.words
    : undefined;
};

/** "In all" takes in the 4 books of "3 pens and 4 books", though only the pens have a price. */
const unpriced: Doubt = (wanted, { counts, factors }, used) => {
  const counted = used.flatMap((entry) => factors.get(entry)?.slice(1) ?? []);
  const isNamed = counted.some(({ kinds }) => has(wanted.words, kinds[0] ?? '$'));
  const isOfAll = /^(money|wheel|leg)$/.test(wanted.kinds[0] ?? '');
  const isLeftOut = (entry: Entry): boolean =>
    !used.includes(entry) &&
    !isMeasure(entry) &&
    counted.some(({ clause }) => clause.lead === entry.clause.lead);
  return isOfAll && !isNamed
    ? (counts.find(isLeftOut) ?? counted.find(({ clause }) => has(clause.words, 'and a|an ADJ* NOUN+ $')))
        ?.words
    : undefined;
};

/** Girls "in the band" add nothing to the class, nor hours "the night before" to last night's. */
const toldOfElsewhere: Doubt = ({ tags, words }, { sums }) =>
  sums.flatMap((terms) => {
    const isPlaceAsked = terms.some(({ who }) => involves(who, tags));
    return terms.filter(
      (entry) =>
        (isPlaceAsked &&
          entry.who.length === 0 &&
          has(entry.words, 'be in|on|at the NOUN') &&
          !entry.tags.some((tag) => tags.includes(tag))) ||
        (has(entry.words, 'the NOUN before|after $') &&
          has(words, 'last|this|yesterday') &&
          !has(words, 'and')),
    );
  })[0]?.words;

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
  otherPeriod,
  priceForMoney,
  overlapping,
  halfMatched,
  untoldFate,
  rivalAdded,
  passedWithin,
  piecesForWholes,
  unpriced,
  toldOfElsewhere,
];

export function needNoDoubt(wanted: Description, accounts: Accounts): void {
  for (const doubt of DOUBTS) {
    const words = doubt(wanted, accounts, [...accounts.used]);
    need(!words, words);
  }
}
