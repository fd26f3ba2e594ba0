import { grammar } from '../reading/grammar';
import { misread, need, NUMBER } from '../reading/story';
import type { People } from './people';
import { circumstancesIn, type Measure } from './tally';
import { CIRCUMSTANCE, DOLLARS, NAME, needPlain, sizeOf, THING } from '../reading/things';
import { HAVE, VERB, type Verb, verbOf } from '../reading/verbs';

/** "How many more apples did Tom pick on Monday than Ann?" */
export interface Question {
  /** "money" for "how much", and empty where the things are not named again. */
  readonly things: readonly string[];
  /** Empty for "are there", and several for "Tom and Ann". */
  readonly who: readonly string[];
  /** "they" or "both", which is everyone in the story. */
  readonly isOfAll: boolean;
  readonly verb: Verb;
  /** "can he buy", which asks what is possible and not what happened. */
  readonly isPossibility: boolean;
  readonly tense: 'past' | 'present' | 'future';
  readonly circumstances: readonly string[];
  readonly mark: Mark | null;
  /** For "how many more". The words after "than" may be left out. */
  readonly than: { readonly words: string; readonly isMore: boolean } | null;
  /** The 5 days of "in 5 days". */
  readonly given: Measure | null;
}

const MARKS = {
  left: 'left(?: over)?|remaining|still',
  start: 'at first|to (?:begin|start) with|(?:at|in) the (?:start|beginning)|originally',
  total: 'in all|altogether|all together|(?:in )?total|together|combined',
  now: 'now|in the end',
};
type Mark = keyof typeof MARKS;

const REWORDINGS: readonly (readonly [RegExp, string])[] = [
  [
    /^(?:what (?:is|was)|find) the total number of (.+?)((?: (?:in|on|at) .+)?)$/,
    'how many $1 are there in all$2',
  ],
  [/^(?:what (?:is|was)|find) the total cost$/, 'how much was spent'],
  [/^(how many (?:more|fewer) [a-z ]+?)( than [a-z ]+?)( (?:are|were|do|does|did) .+)$/, '$1$3$2'],
  [/^how many (\w+) (?:will|would|does|did) it take (\w+ )?to (.+)$/, 'how many $1 will $2$3'],
  [/^how far /, 'how many distance '],
  [/^how long (?:will|would|does|did) it take (\w+ )?to /, 'how many duration will $1'],
  [/ do (\d+ [a-z]+) have\b/, ' are in $1'],
  [/ remains?\b/, ' are left'],
  [/ (?:are|is) needed /, ' are required '],
  [/ (?:does|did|has|had)$/, ''],
];

const askedIn = grammar(
  `how (?<many>many|much)(?: (?<more>more|fewer|less))?(?: (?<things>${THING}(?: and ${THING})?))?? ` +
    `(?:(?:is|are|was|were|will(?: there)? be)(?: there)?(?: (?<passive>${VERB}))?|` +
    `(?<auxiliary>do|does|did|will|would|can|could|has|have)(?: (?<all>they(?: both)?|both)| (?<who>${NAME}(?: and ${NAME})?))?? (?<verb>${VERB})(?: away)?)` +
    `(?: (?:(?:in|for|with|on|from|to (?:make|fill|hold|pack|buy)) )?(?<size>${NUMBER})(?: (?<thing>${THING}))?)?` +
    `(?<rest>(?: ${CIRCUMSTANCE})*)(?: than (?<than>[a-z' ]+))?`,
);

/** Declines unless every word has its place in the grammar. */
export function questionIn(text: string, people: People): Question {
  let plain = REWORDINGS.reduce((current, [pattern, words]) => current.replace(pattern, words), text);
  const marks = (Object.keys(MARKS) as Mark[]).filter((name) => {
    const marked = plain;
    plain = marked.replace(new RegExp(` (?:${MARKS[name]})\\b`, 'g'), '');
    return plain !== marked;
  });
  need(!marks.includes('start') || marks.length === 1);
  const said = askedIn(plain) ?? misread();
  const { many, things = many === 'much' ? 'money' : '', who, size, than, rest = '' } = said;
  needPlain(things, who ?? '', said.thing ?? '', than ?? '', rest);
  need(said.more !== undefined || than === undefined);
  need(size === undefined || size.includes('$') === (said.thing === undefined));
  const form = said.verb ?? said.passive;
  return {
    things: many === 'much' && things !== 'money' ? [`of ${things}`] : things.split(' and '),
    who: who?.split(' and ').map((name) => people.resolve(name)) ?? [],
    isOfAll: said.all !== undefined,
    verb: form === undefined ? HAVE : (verbOf(form) ?? misread()),
    isPossibility: /^(?:can|could)$/.test(said.auxiliary ?? ''),
    tense: /\b(?:did|was|were)\b/.test(plain)
      ? 'past'
      : /\b(?:will|would)\b/.test(plain)
        ? 'future'
        : 'present',
    circumstances: circumstancesIn(rest),
    mark: marks[0] ?? null,
    than: said.more === undefined ? null : { words: than ?? '', isMore: said.more === 'more' },
    given: size === undefined ? null : { size: sizeOf(size), thing: said.thing ?? DOLLARS },
  };
}
