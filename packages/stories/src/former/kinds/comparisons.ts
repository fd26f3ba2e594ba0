import { nodesOf, type Expression } from '@algebra-photo-solver/notation';
import { amount, minus, Model, plus, stated, type Quantity } from '../model';
import type { Nouns } from '../reading/phrases';
import { readEquality, uninverted } from '../reading/statements';
import { misread, need, NUMBER, Story, type Clause, type Mention } from '../reading/story';
import { relationWordsIn, unitsAskedIn } from '../reading/vocabulary';
import { isA } from '../reading/things';
import { asksOnlyOfStory, Cast, isNounPhrase, needOneDoing } from './cast';

const COMPARES = /\bthan\b|\btimes\b|\d\/\d+ (?:of|as|the)\b|% of\b/;
const TOGETHER = /\b(?:together|altogether|total|combined|in all|sum)\b/;
const SHIFT =
  /,? ?\b(?:(?:in|after) (\d+) years(?: time)?|(\d+) years (?:from now|later)|(\d+) years ago)\b,? ?/i;
const PEOPLE = /^(?:people|students|children|members|players)$/;
/** These belong to kinds with rules of their own, where a total is not the plain sum of what is compared. */
const OTHER_KINDS =
  /\b(?:perimeter|area|angles?|triang\w+|rectang\w+|fenc\w+|mph|kph|speed|value|worth|interest|coins?|penn(?:y|ies)|nickels?|dimes?|quarters|bills|receipts|legs|wheels|digits?)\b/;
const ABOUT_MONEY = /\$|\b(?:earn|cost|price|pa(?:id|y)|salary|income|makes?|money|spen[dt]|rent)/i;
const HARMLESS = 'last next first second one per';

/** The comparison with each noun phrase next to its verb. */
function plainComparison(clause: Clause): string {
  const text = clause.text
    .replace(SHIFT, ' ')
    .replace(/, ([A-Z][a-z]+)(?:,|$)/, ' $1')
    .replace(/ (?:now|(?:an?|per) (?:year|month|week|day|hour))\b/g, '')
    .trim();
  const [, subject, gap, noun, other] =
    new RegExp(
      `^(.+?) (?:has|had|have|owns|bought|sold|scored|made|read|collected) (.+?(?:more|fewer|less|as many|as much)) (?!than|as )(.+?) (?:than|as) (.+)$`,
    ).exec(text) ?? [];
  // In "Ann has 3 more books than Tom" people are compared, and in "… than pens", things.
  if (subject && gap && noun && other && /^(?:[A-Z]|(?:his|her) )/.test(other)) {
    need(relationWordsIn(noun).length === 0);
    return `${subject} is ${gap.replace(/ as (?:many|much)$/, '')}${/as m/.test(gap) ? '' : ' than'} ${other}`;
  }
  const turned = uninverted(text);
  if (turned !== null) {
    need(relationWordsIn(turned.lead).length === 0);
    // "Twice as many pears at noon as at dusk" are pears both times, so "360 pears" names neither.
    return turned.text.replace(/^((.+?) (?:in|on|at|for) .+ is .+ )(?=(?:in|on|at|for) )/, '$1$2 ');
  }
  return text.replace(/ has (?=\$)/, ' is ');
}

/** In "A father is … his son. In 20 years he will be twice as old as his son", "he" can only be the father. */
function withSubjectOf(first: string, comparison: string): string {
  const [, subject, other] = /^(.+?) (?:is|was) .* (?:as|than) (.+)$/.exec(first) ?? [];
  const isAgainstOther = subject !== undefined && comparison.endsWith(` ${other}`);
  return isAgainstOther ? comparison.replace(/^s?he\b/i, subject) : comparison;
}

function shiftIn(text: string): number {
  const [, ahead, later, ago] = SHIFT.exec(text) ?? [];
  return ago === undefined ? Number(ahead ?? later ?? 0) : -Number(ago);
}

function labelOf(phrase: string, comparison: string, isAge: boolean, isCount: boolean): string {
  const name = phrase
    .replace(/^(?:The|His|Her|Their|A|An|What)\b/, (word) => word.toLowerCase())
    .replace(/ (?:is|was|does|did|has|will be)$/, '');
  if (isAge) return /\bage\b/.test(name) ? name : `${name}'s age`;
  if (
    /^(?:the|what)\b.*\b(?:number|price|cost|amount|weight|height|earns|paid)\b|'s (?:salary|income|weight|height|score)/.test(
      name,
    )
  )
    return name;
  if (isCount && /^[a-z ]+s$/.test(name)) return `the number of ${name}`;
  const [, verb, things] =
    / (earns|costs|weighs|paid|makes) | (?:more|fewer|as many) (?!than)([a-z]+) /.exec(comparison) ?? [];
  if (/ (?:taller than|as tall as) /.test(comparison))
    return `the height of ${name.replace(/^an? /, 'the ')}`;
  if (/^(?:for|at|in|on) /.test(name)) return `the amount ${name}`;
  if (/\b(?:payment|rent|salary)$/.test(name)) return name;
  if (verb !== undefined) return `what ${name} ${verb}`;
  return `the ${things === undefined ? 'amount' : `number of ${things}`} for ${name}`;
}

/** Ages, and any other story that compares two or three amounts and gives one of them or their total. */
export function comparedAmounts(text: string): Model {
  const story = new Story(text);
  const isAge = story.says(/\b(?:old|older|younger|ages?)\b/);
  need(!story.says(OTHER_KINDS));
  need(new Set(text.match(/(?<=\b(?:a|per|an) )(?:hour|day|week|month|year)\b/g)).size <= 1);
  // An hour's pay is no total of a shift.
  const isHourly = ({ text: words }: Clause): boolean => /\b(?:an?|per) (?:hour|day)\b/.test(words);
  need(!story.clauses.some(isHourly) || story.numbers().every(({ clause }) => isHourly(clause)));
  const comparisons = story.statements().filter((clause) => COMPARES.test(clause.text));
  const isUndated = ({ text: words, isQuestion }: Clause): boolean =>
    /\b(?:was|were|will|last|next)\b/i.test(words) && (isQuestion || !SHIFT.test(words));
  need(!isAge || !story.clauses.some(isUndated));
  need(comparisons.length > 0 && (isAge || !SHIFT.test(text)) && !SHIFT.test(story.question));
  needOneDoing(story, comparisons);
  const plain = comparisons
    .map(plainComparison)
    .map((comparison, _, [first = '']) => withSubjectOf(first, comparison));

  const units = new Set<string>(isAge ? ['years'] : []);
  const acceptsUnit = (unit: string): boolean => units.add(unit).size === 1;
  const cast = new Cast();
  for (const comparison of plain) {
    const phrases = new Map<Expression, string>();
    const record = (phrase: string): Expression | null => {
      const stand = amount(phrases.size);
      return isNounPhrase(phrase) ? (phrases.set(stand, phrase), stand) : null;
    };
    const sides = readEquality(comparison, { one: record, acceptsUnit }) ?? misread();
    for (const node of sides.flatMap(nodesOf)) {
      const phrase = phrases.get(node);
      if (phrase !== undefined && (comparison === plain[0] || cast.mentionedIn(phrase).length === 0))
        cast.introduce(phrase);
    }
  }
  story.use(...comparisons);
  story.takeHeadcount(cast.members.length, /^ (?:jobs|kinds|types)\b/);
  story.take(
    ({ unit, before, after }) =>
      isAge && unit === 'years' && (/\b(?:in|after) $/.test(before) || /^ (?:ago|from now)/.test(after)),
  );
  const givens = story.take();
  need(
    cast.members.length >= 2 &&
      givens.every(({ unit }) => unit !== '%' && (unit === '' || acceptsUnit(unit))),
  );
  const [unit = ''] = units;
  need(
    unit === '' ||
      comparisons.every(
        (clause) =>
          !/\bthe number of\b|\bas many\b|(?<!\$[\d.]+) (?:more|fewer) (?!than|at|in|on|per)/i.test(
            clause.text,
          ) || isAge,
      ),
  );
  need(unit !== '$' || comparisons.every((clause) => ABOUT_MONEY.test(clause.text)));
  need(
    unitsAskedIn(story.question).every((asked) => asked === unit) &&
      (unit !== '$' || givens.every((given) => given.unit === '$')),
  );

  const model = new Model(isAge ? 'Age problem' : 'Number problem');
  const isCount = unit === '' && !story.says(/\d\.\d/);
  const quantities = cast.members.map(({ names, phrase }) =>
    model.quantity(
      names[names.length - 1]?.charAt(0) ?? 'x',
      labelOf(phrase, comparisons[0]?.text ?? '', isAge, isCount),
      unit,
      isCount ? 'count' : 'positive',
    ),
  );
  const at = (quantity: Quantity | undefined, shift: number): Expression => {
    const tree = quantity?.tree ?? misread();
    return shift === 0 ? tree : (shift > 0 ? plus : minus)(tree, amount(Math.abs(shift)));
  };
  comparisons.forEach((clause, index) => {
    // "Tom is twice as old as Ann was 5 years ago" shifts only one of them.
    need(!SHIFT.test(clause.text) || !/\b(?:is|are|now)\b/.test(clause.text.replace(SHIFT, ' ')));
    const nouns: Nouns = {
      one(phrase) {
        const [member, another] = isNounPhrase(phrase) ? cast.mentionedIn(phrase) : [];
        return member === undefined || another !== undefined
          ? null
          : at(quantities[member], shiftIn(clause.text));
      },
      acceptsUnit,
    };
    model.fact(...(readEquality(plain[index] ?? '', nouns) ?? misread()), clause.text);
  });
  for (const given of givens) {
    const members = givenMembers(given, cast, story);
    model.fact(
      plus(...members.map((member) => at(quantities[member], shiftIn(given.clause.text)))),
      stated(given),
      given.clause.text,
    );
  }

  model.asked = askedMembers(story, cast).map((member) => quantities[member] ?? misread());
  story.finish(
    `${HARMLESS} together altogether total combined all sum each both couple${isAge ? ' ago after' : ''}`,
  );
  return model;
}

const STATES_AMOUNT =
  /\b(?:is|are|was|were|be|has|have|had|earns?|earned|makes?|made|costs?|paid|pays|weighs?|bought|sold|scored|completed|owns?|contains?|totals?|add up to)\b/;

/** Whose amount a number is: one member's, or all of theirs together. */
function givenMembers({ clause, before, after }: Mention, cast: Cast, story: Story): number[] {
  const words = clause.text.toLowerCase();
  // "Tom has 8 pens" and "Tom sold 8 books" do not say how many books Tom has.
  const counted =
    /^ (?!old\b|total\b|in\b|a\b|per\b|together|altogether|combined|now|today)([a-z]+)/.exec(after)?.[1] ??
    '';
  const isOfAll = cast.members.every(
    ({ phrase }) => counted !== '' && phrase !== counted && isA(phrase, counted),
  );
  if (isOfAll && new RegExp(`^there (?:are|were) \\d+ ${counted}(?: in (?:an?|the) [a-z]+)?$`).test(words))
    return cast.members.map((_, index) => index);
  const deed = /\b(?:bought|sold|scored|completed|weighs?)\b/.exec(words)?.[0] ?? '';
  need(story.saysElsewhere(clause, `${TOGETHER.test(words) && PEOPLE.test(counted) ? '' : counted} ${deed}`));
  need(
    !clause.isQuestion &&
      STATES_AMOUNT.test(words) &&
      !/\b(?:each|both|per)\b/.test(words.replace(/\bper (?:year|month|week|day|hour)\b/, '')),
  );
  const isOnlyNumber = clause.text.match(new RegExp(NUMBER, 'g'))?.length === 1;
  const named = cast.mentionedIn(isOnlyNumber ? clause.text : `${before} ${after}`);

  // A total must be of the members and of nothing else, such as a third person or a box of them.
  const isListed =
    /\b(?:of|for) (?:a|some|the) [a-z]+ of\b(?<!(?:total|sum|ages) of)|\w(?<!together|all), \w+,? and\b/.test(
      words,
    );
  need(!isListed || named.length > 2);
  if (TOGETHER.test(words))
    return named.length === 1 ? misread() : named.length > 1 ? named : cast.members.map((_, index) => index);
  need(
    named.length === 1 ||
      (named.length === cast.members.length && /^ (?:[a-z]+ in )?[a-z]+ and [a-z]+/.test(after)),
  );
  return named;
}

function askedMembers(story: Story, cast: Cast): number[] {
  const { question } = story;
  need(
    /^(?:how (?:many|much|old|tall|long)|find|what)\b/.test(question) &&
      !/\b(?:together|altogether|combined|in all|sum|when|will)\b/.test(question),
  );
  const everyone = cast.members.map((_, index) => index);
  if (/\b(?:each|their (?:present |current )?ages)\b|^how old are they/.test(question)) return everyone;
  const named = cast.mentionedIn(question);
  need(!/\btotal\b/.test(question) || named.some((member) => cast.members[member]?.names.includes('total')));
  need(asksOnlyOfStory(story));
  need(named.length === 1 || (/\band\b/.test(question) && !/\b(?:do|did) .* and (?!how)/.test(question)));
  need(!/^how much|\b(?:cost|price|pay|spend)\b/.test(question) || story.says(/\$|\bweigh/));
  return named;
}
