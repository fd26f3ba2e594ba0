import type { Expression } from '@algebra-photo-solver/notation';
import { minus, plus, times } from '../model';
import { grammar } from '../reading/grammar';
import { misread, need, NUMBER } from '../reading/story';
import type { People } from './people';
import { CIRCUMSTANCE, DOLLARS, isA, NAME, needPlain, sizeOf, THING } from '../reading/things';
import { ARRIVE, ARRIVES, HAVE, isPastTense, LEAVE, LEAVES, VERB, type Verb, verbOf } from '../reading/verbs';

export interface Measure {
  readonly size: Expression;
  readonly thing: string;
}

/** One thing that a story says of an amount: "Tom gave Ann 3 apples on Monday". */
export interface Tally {
  /** Empty for "there are". */
  readonly who: string;
  readonly verb: Verb;
  readonly isPast: boolean;
  readonly recipient: string;
  /** Null for "some". */
  readonly size: Expression | null;
  readonly thing: string;
  /** "3 more" are new ones, "3 of them" are not, and "3 now" or "3 left" are what there is in the end. */
  readonly mark: 'more' | 'of them' | 'in the end' | null;
  /** The size is a share of what there was: "1/3 of them", "20% of them". */
  readonly isShare: boolean;
  readonly circumstances: readonly string[];
  /** What the amount goes with: the 1 box of "6 pens in each box", the 2 hours of "90 miles in 2 hours". */
  readonly per: Measure | null;
  /** "5 more than Bo", "twice as many as in May": the amount that this one is made from, and how. */
  readonly versus: { readonly words: string; readonly from: (theirs: Expression) => Expression } | null;
}

export const SIZE = `(?:${NUMBER}|an?|one)`;
const AMOUNT = `(?:(?<another>another) )?(?<size>${SIZE}|some)(?<percent>%(?= of))?(?: (?<more>more|fewer|less|times as (?:many|much)))?(?<ofThem> of (?:them|these|those|(?:the|his|her|their)(?= )))?(?: (?<thing>${THING}))??`;
const PER = `(?:(?:per|an?|(?:(?:in|on|to|for|into) )?(?:each|every)) |(?:in|on|for|per|every|to make) (?<perSize>${NUMBER}) )(?<per>${THING})`;
const OPENING = `(?:(?:then|later|next|after that|at first|so far|one day|(?<now>now)|(?<opening>${CIRCUMSTANCE})),? )*`;
const SUBJECT = `there (?<be>is|are|was|were)|(?:(?:each|every) (?<each>${THING})|(?<who>${NAME})) (?:(?:then|also|already|still|(?<nowHas>now)|has|had|(?<can>can)) )?(?<verb>${VERB})(?: away| up)?`;

const toldIn = grammar(
  `${OPENING}(?:(?:${SUBJECT}) |(?<bareVerb>${VERB})(?: away| up)? )?(?:(?<recipient>${NAME}) )??(?:a total of )?${AMOUNT}` +
    `(?: (?:than|as) (?<versus>${NAME}|${CIRCUMSTANCE})(?: does| did| has| had)?| ${PER})?(?: away)?(?<left> left)?(?<rest>(?: ${CIRCUMSTANCE})*)(?<end> now)?`,
);
const movedIn = grammar(
  `${OPENING}${AMOUNT} (?:(?<arrives>${ARRIVES})|${LEAVES})(?: them)?(?<rest> the ${THING}|(?: ${CIRCUMSTANCE})*)`,
);
const pricedIn = grammar(
  `(?:(?<count>${SIZE}|each|every) |(?<the>the ))?(?<per>${THING}) (?:costs?|is|are|was|were|sells? for) (?<size>${NUMBER})(?: (?<thing>cents?))?(?<each> each| apiece)?`,
);
const CIRCUMSTANCES = new RegExp(`${CIRCUMSTANCE}(?= ${CIRCUMSTANCE}|$)|the ${THING}$`, 'g');

export function circumstancesIn(text: string): string[] {
  return text.match(CIRCUMSTANCES) ?? [];
}

const BLANK: Tally = {
  who: '',
  verb: HAVE,
  isPast: false,
  recipient: '',
  size: null,
  thing: '',
  mark: null,
  isShare: false,
  circumstances: [],
  per: null,
  versus: null,
};

/** "Pens cost $2 each", "3 pens cost $6". "The pens cost $6" may be the price of one or of all. */
function priceIn(text: string): Tally | null {
  const { count, the, per = '', size, thing, each } = pricedIn(text) ?? {};
  if (size === undefined || size.includes('$') === (thing !== undefined)) return null;
  need(
    each === undefined ? the === undefined || !per.endsWith('s') : count === undefined || !/\d/.test(count),
  );
  need(!/^(?:it|they)$/.test(per));
  needPlain(per);
  return {
    ...BLANK,
    verb: verbOf('cost') ?? misread(),
    size: sizeOf(size),
    thing: thing === undefined ? DOLLARS : 'cents',
    per: { size: sizeOf(count ?? '1'), thing: per },
  };
}

/** After "8 cups of milk", "3" and "3 cups" are cups of milk. */
function spelledOut(thing: string | undefined, previous: string | undefined): string | undefined {
  const isShortened = thing !== undefined && previous?.includes(' of ') && isA(previous, thing);
  return isShortened ? previous : (thing ?? previous);
}

function comparison(word: string, gap: Expression): (theirs: Expression) => Expression {
  if (word.startsWith('times')) return (theirs) => times(gap, theirs);
  return (theirs) => (word === 'more' ? plus : minus)(theirs, gap);
}

/**
 * Null unless every word has its place in the grammar. What a part of a sentence leaves unsaid, as in
 * "and 4 on Tuesday", is taken from the one before it, if `continues`.
 */
export function tallyIn(
  text: string,
  people: People,
  previous: Tally | undefined,
  continues: boolean,
): Tally | null {
  const price = priceIn(text);
  if (price !== null) return price;
  const moved = movedIn(text);
  const said = moved ?? toldIn(text);
  if (said === null) return null;
  const { size = '', more, each, per = each, versus = more?.startsWith('times') ? '' : undefined } = said;
  const form = said.be ?? said.verb ?? said.bareVerb;
  const carried = moved || (said.be ?? said.verb) ? BLANK : continues ? previous : undefined;
  const verb = moved ? (said.arrives ? ARRIVE : LEAVE) : said.be ? HAVE : form ? verbOf(form) : carried?.verb;
  const thing = size.includes('$') ? DOLLARS : spelledOut(said.thing, previous?.thing);
  if (!carried || !verb || thing === undefined || (said.recipient && verb.effect !== 'gives')) return null;

  const circumstances = [said.opening ?? [], circumstancesIn(said.rest ?? '')].flat();
  const givenTo =
    verb.effect === 'gives' ? circumstances.find((words) => words.startsWith('to ')) : undefined;
  const named = said.recipient ?? givenTo?.slice('to '.length) ?? '';
  needPlain(said.who ?? '', named, thing, per ?? '', versus ?? '', ...circumstances);
  need(!said.can || (per !== undefined && verb !== HAVE));
  need(!(size.includes('$') && said.thing) && !(each && said.per));
  need(versus === undefined ? (more ?? 'more') === 'more' : more !== undefined);
  need(!text.includes(' away') || moved || verb.effect === 'gives' || verb.name === 'take');
  // In "Ann gave him 3", "him" is not Ann.
  const [recipient, who] = /^(?:him|her|them)$/.test(named)
    ? [people.resolve(named), people.resolve(said.who ?? carried.who)]
    : [people.resolve(said.who ?? carried.who), people.resolve(named)].reverse();
  if (recipient === '') people.turnTo(who ?? '');
  const isShare = said.ofThem !== undefined && (said.percent !== undefined || /^\d+\/|^0?\./.test(size));
  // "He eats 2/5" may be two fifths of one, or of all.
  need(isShare || (!said.percent && ((said.thing !== undefined && !said.ofThem) || !/\/|^0?\./.test(size))));
  const isEnd = said.now ?? said.nowHas ?? said.left ?? said.end;
  return {
    who: who ?? '',
    verb,
    isPast: form === undefined ? carried.isPast : isPastTense(form),
    recipient: recipient ?? '',
    size: size === 'some' ? null : sizeOf(size, said.percent),
    isShare,
    thing,
    mark: said.ofThem
      ? 'of them'
      : (more ?? said.another)
        ? 'more'
        : isEnd && verb === HAVE
          ? 'in the end'
          : null,
    circumstances: circumstances.filter((words) => words !== givenTo),
    per: per === undefined ? null : { size: sizeOf(said.perSize ?? '1'), thing: per },
    versus:
      versus === undefined
        ? null
        : {
            words: circumstancesIn(versus)[0] === versus ? versus : people.resolve(versus),
            from: comparison(more ?? '', sizeOf(size)),
          },
  };
}
