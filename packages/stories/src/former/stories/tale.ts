import { HUNDRED } from '../engine';
import { misread, need, NUMBER, only, Story, valueOf } from '../reading/story';
import { relationWordsIn, wordsOf } from '../reading/vocabulary';
import { People } from './people';
import { SIZE, type Tally, tallyIn } from './tally';
import { THING } from '../reading/things';
import { verbOf } from '../reading/verbs';

/** A short story read word for word, as far as it is made of tallies. */
export interface Tale {
  readonly tallies: readonly Tally[];
  /** The parts from the first one that is no tally. */
  readonly unread: readonly string[];
  readonly question: string;
  readonly people: People;
}

const MONEY = `(?:\\$[\\d.]+|\\d+ cents?)`;
const COLOUR = 'red|blue|green|yellow|white|black|brown|pink|purple|gr[ae]y|big|small|large';

/** Ways to say two things at once, each as the two of them. */
const UNPACKINGS: readonly (readonly [RegExp, string])[] = [
  [new RegExp(`(?<=\\d (?:${COLOUR}))(?=(?:,? (?:and )?\\d+ (?:${COLOUR}))+( [a-z]+s)\\b)`, 'g'), '$1'],
  [
    new RegExp(`\\b(${NUMBER} (${THING})) (?:for|at|that costs?|costing) (${MONEY}) (?:each|apiece)\\b`, 'g'),
    '$1, each $2 costs $3',
  ],
  [
    new RegExp(`(?<=\\b(?:buys?|bought|and) )(${SIZE} ${THING}) for (${MONEY})(?=,| and |$)`, 'g'),
    '$1, $1 costs $2',
  ],
  [
    new RegExp(
      `\\b(\\d+ ([a-z]+)) (?:(?:of|with) (\\d+ ${THING}) (?:in )?each(?: one)?|of (\\d+ ${THING}))$`,
    ),
    '$1, each $2 has $3$4',
  ],
  [/(?<=\d [a-z ]+) (?=\d+ of wh(?:om|ich)\b)/, ', '],
  [/^(?:in (an? [a-z]+) of|out of|of the) (\d+ [a-z]+),/, '$1 has $2,'],
  [/^(\d+) (?:out )?of (?:the )?(\d+ [a-z]+(?: in (?:an?|the) [a-z]+)?) /, 'there are $2, $1 of them '],
  [/^ has /, 'there are '],
  [
    new RegExp(`\\b(${NUMBER} ([a-z]+)s of [a-z]+) (?:for|at) (${MONEY}) (?:per|an?) \\2\\b`, 'g'),
    '$1, each $2 costs $3',
  ],
  [/(?<=\d [a-z ]+) out of (?=the )/, ' from '],
];

/** Parts of a sentence end here, but not after opening words such as "on Monday,". */
const JOINT = /(?<=(?:\d|\b(?:an?|one|some) )[^,]*)(?:,? (?:and then|and|but|while|then) |, )/;

const LISTED = `\\d+ ${THING}(?: and \\d+ ${THING})?`;

/** Openings such as "5 birds are sitting on", and questions about a purchase, each in plainer words. */
const RETELLINGS: readonly (readonly [RegExp, string])[] = [
  [
    new RegExp(
      `^(?:There (are|were) (${LISTED})|(${LISTED}) (are|were))(?: (?:sitt|stand|swimm|play|graz|rid|wait)ing)? (?=(?:in|on|at) )`,
    ),
    'There $1$4 $2$3 ',
  ],
  [
    /[Hh]ow much (?:do|does|will|would) (?:it cost to buy (.+)|((?:\d|an? ).+) cost)(?: in all| altogether| in total| together)?\?$/,
    'you buy $1$2. How much do you spend?',
  ],
  [
    /(?:[Ww]hat is|[Ff]ind) the (?:total )?(?:cost|price) of (\d.+?)[.?]$/,
    'you buy $1. How much do you spend?',
  ],
  [
    /^(.+?)(?:\. [A-Z]\w+| and) (?:pays|paid) with (?:an? )?(\$\d+)(?: bill)?\. How much change (?:does|did|will|should) \w+ (?:get|receive)(?: back)?\?$/,
    'There is $2. $1. How much is left?',
  ],
];

/** With dollars in the story too, cents are a fraction of one. */
function inOneCurrency(text: string): string {
  if (!text.includes('$')) return text;
  return text.replace(
    /\b(\d+) cents?\b/g,
    (_, cents: string) => `$${valueOf(cents).divide(HUNDRED).toDecimalText()}`,
  );
}

/** "Tom went to the fair." With a verb such as "bought" or "has", it might tell of an amount. */
function setsTheScene(sentence: string): boolean {
  return (
    !/\d/.test(sentence) &&
    relationWordsIn(sentence).length === 0 &&
    wordsOf(sentence).every((word) => (verbOf(word)?.name ?? 'go') === 'go')
  );
}

/** In "13 boys and 16 girls in a class", the boys are in the class too. */
function withSharedEnding(listed: readonly Tally[]): readonly Tally[] {
  const circumstances = listed[listed.length - 1]?.circumstances ?? [];
  const isShared = listed.slice(0, -1).every((tally) => tally.circumstances.length === 0);
  return isShared ? listed.map((tally) => ({ ...tally, circumstances })) : listed;
}

export function taleOf(text: string): Tale {
  const { clauses } = new Story(
    RETELLINGS.reduce((words, [pattern, plainer]) => words.replace(pattern, plainer), inOneCurrency(text)),
  );
  const question = only(clauses.filter((clause) => clause.isQuestion)).text.toLowerCase();
  const sentences = clauses.filter((clause) => !clause.isQuestion).map((clause) => clause.text.toLowerCase());
  const people = new People();
  const [opening = misread()] = sentences;
  if (setsTheScene(opening)) {
    sentences.shift();
    people.resolve(
      /^(?!it )((?:an? |the )?[a-z]+) (?:went|goes|is|was|likes|loves) (?!.*\b(?:with|and)\b)/.exec(
        opening,
      )?.[1] ?? misread(),
    );
  }

  const tallies: Tally[] = [];
  const unread: string[] = [];
  for (const sentence of sentences) {
    const parts = UNPACKINGS.reduce((words, [pattern, both]) => words.replace(pattern, both), sentence).split(
      JOINT,
    );
    const start = tallies.length;
    parts.forEach((part, place) => {
      const previous = tallies.filter(({ verb }) => verb.name !== 'cost').pop();
      const tally = unread.length === 0 ? tallyIn(part, people, previous, place > 0) : null;
      if (tally === null) unread.push(part);
      else tallies.push(tally);
    });
    if (/^\d/.test(parts[parts.length - 1] ?? '')) tallies.push(...withSharedEnding(tallies.splice(start)));
  }
  need(tallies.length > 0);
  return { tallies, unread, question, people };
}
