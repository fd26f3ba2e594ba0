import { nodesOf, type Expression } from '@algebra-photo-solver/notation';
import { amount, minus, Model, plus, stated, type Quantity } from '../model';
import type { Nouns } from '../reading/phrases';
import { readEquality, uninverted } from '../reading/statements';
import { misread, need, NUMBER, Story, type Clause, type Mention } from '../reading/story';
import { keysOf, relationWordsIn, stem, UNIT, unitsAskedIn, wordsOf } from '../reading/vocabulary';

/** Words for having an amount, which say nothing of whose it is. */
const HAVING =
  keysOf(`age old year earn earned salary make made cost price pay paid weigh weight buy bought sell sold
  score scored own got get receive received contain money tall height long length spend spent`);
const ATTRIBUTE = /^(?:age|salary|income|earnings|weight|height|score|share)$/;
const COMPARES = /\bthan\b|\btimes\b|\d\/\d+ (?:of|as|the)\b|% of\b/;
const TOGETHER = /\b(?:together|altogether|total|combined|in all|sum)\b/;
const SHIFT =
  /,? ?\b(?:(?:in|after) (\d+) years(?: time)?|(\d+) years (?:from now|later)|(\d+) years ago)\b,? ?/i;
const HARMLESS = 'last next first second one per';

/** "Eva's son" is told from "Eva", but "Eva's age" is Eva's own. */
function namesIn(phrase: string): string[] {
  const words = wordsOf(phrase);
  const owners = words.filter(
    (word, index) =>
      word.endsWith("'s") && words[index + 1] !== undefined && !ATTRIBUTE.test(words[index + 1] ?? ''),
  );
  return keysOf(phrase)
    .filter((key) => !HAVING.includes(key))
    .map((key) => (owners.some((owner) => stem(owner) === key) ? `${key}'s` : key));
}

interface Named {
  readonly names: readonly string[];
  readonly phrase: string;
}

/** The things that a story compares, each known by the words that only it has. */
class Cast {
  readonly members: Named[] = [];

  introduce(phrase: string): void {
    const names = namesIn(phrase);
    const isKnown = this.members.some(
      (member) => names.length === member.names.length && names.every((name) => member.names.includes(name)),
    );
    if (!isKnown) this.members.push({ names, phrase });
  }

  /** A shared owner counts for nothing: "Eva's mother" is not "Eva's son". */
  mentionedIn(text: string): number[] {
    const names = namesIn(text);
    return this.members.flatMap((member, index) => {
      const own = member.names.filter((name) =>
        this.members.every((other) => other === member || !other.names.includes(name)),
      );
      const nouns = own.filter((name) => !name.endsWith("'s"));
      return (nouns.length > 0 ? nouns : own).some((name) => names.includes(name)) ? [index] : [];
    });
  }
}

function isNounPhrase(phrase: string): boolean {
  return (
    !/\d|,|\band\b/.test(phrase) &&
    wordsOf(phrase).length <= 10 &&
    namesIn(phrase).length > 0 &&
    relationWordsIn(phrase).every((word) => /^(?:total|last|first|second|older|younger)$/.test(word))
  );
}

/** The comparison with each noun phrase next to its verb, and "this" or "she" replaced by what it points back to. */
function plainComparison(clause: Clause, previous: Clause | undefined): string {
  const text = clause.text
    .replace(SHIFT, ' ')
    .replace(/ (?:now|(?:a|per) (?:year|month|week))\b/g, '')
    .trim();
  const [, subject, gap, noun, other] =
    new RegExp(
      `^(.+?) (?:has|had|have|owns|bought|sold|scored|made|read|collected) (.+?(?:more|fewer|less|as many|as much)) (?!than|as )(.+?) (?:than|as) (.+)$`,
    ).exec(text) ?? [];
  // In "Ann has 3 more books than Tom" people are compared, and in "… than pens", things.
  if (subject && gap && noun && other && /^(?:[A-Z]|(?:his|her) )/.test(other)) {
    return `${subject} is ${gap.replace(/ as (?:many|much)$/, '')}${/as m/.test(gap) ? '' : ' than'} ${other}`;
  }
  const turned = uninverted(text);
  if (turned !== null) return relationWordsIn(turned.lead).length === 0 ? turned.text : misread();
  const earlier = previous?.text
    .replace(new RegExp(`(?:for |at |of )?${NUMBER}(?: (?:${UNIT})\\b)? ?`), '')
    .replace(/\b(?:is|was|are|were|costs?|paid|earns?|earned|makes?|weighs?) /g, '');
  return text
    .replace(/^(?:this|that)(?= (?:is|was) )/i, () => earlier?.trim() ?? misread())
    .replace(/ has (?=\$)/, ' is ');
}

function shiftIn(text: string): number {
  const [, ahead, later, ago] = SHIFT.exec(text) ?? [];
  return ago === undefined ? Number(ahead ?? later ?? 0) : -Number(ago);
}

function labelOf(phrase: string, isAge: boolean, isCount: boolean): string {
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
  return isCount && /^[a-z ]+s$/.test(name) ? `the number of ${name}` : `the amount for “${name}”`;
}

/** Ages, and any other story that compares two or three amounts and gives one of them or their total. */
export function comparedAmounts(text: string): Model {
  const story = new Story(text);
  const isAge = story.says(/\b(?:old|older|younger|ages?)\b/);
  const comparisons = story.statements().filter((clause) => COMPARES.test(clause.text));
  need(comparisons.length > 0 && (isAge || !SHIFT.test(text)) && !SHIFT.test(story.question));
  const plain = comparisons.map((clause) =>
    plainComparison(clause, story.clauses[story.clauses.indexOf(clause) - 1]),
  );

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
  story.takeHeadcount(cast.members.length);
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
    unitsAskedIn(story.question).every((asked) => asked === unit) &&
      (unit !== '$' || givens.every((given) => given.unit === '$')),
  );

  const model = new Model(isAge ? 'Age problem' : 'Number problem');
  const isCount = unit === '' && !story.says(/\d\.\d/);
  const quantities = cast.members.map(({ names, phrase }) =>
    model.quantity(
      names[names.length - 1]?.charAt(0) ?? 'x',
      labelOf(phrase, isAge, isCount),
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
  /\b(?:is|are|was|were|be|has|have|had|earns?|earned|makes?|made|costs?|paid|pays|weighs?|bought|sold|scored|owns?|contains?|totals?|add up to)\b/;

/** Whose amount a number is: one member's, or all of theirs together. */
function givenMembers({ clause, before, after }: Mention, cast: Cast, story: Story): number[] {
  const words = clause.text.toLowerCase();
  need(
    !clause.isQuestion &&
      STATES_AMOUNT.test(words) &&
      !/\b(?:each|both|per)\b/.test(words.replace(/\bper (?:year|month|week)\b/, '')),
  );
  const isOnlyNumber = clause.text.match(new RegExp(NUMBER, 'g'))?.length === 1;
  const named = cast.mentionedIn(isOnlyNumber ? clause.text : `${before} ${after}`);
  const next = story.clauses[story.clauses.indexOf(clause) + 1];
  if (/^(?:this|that) (?:is|was)\b/i.test(next?.text ?? '')) return [0];
  if (TOGETHER.test(words))
    return named.length === 1 ? misread() : named.length > 1 ? named : cast.members.map((_, index) => index);
  need(named.length === 1 || (named.length === cast.members.length && /^ [a-z]+ and [a-z]+/.test(after)));
  return named;
}

function askedMembers(story: Story, cast: Cast): number[] {
  const { question } = story;
  need(
    /^(?:how (?:many|much|old|tall|long)|find|what)\b/.test(question) &&
      !/\b(?:together|altogether|combined|in all|sum|when|will)\b/.test(question),
  );
  const everyone = cast.members.map((_, index) => index);
  if (/\b(?:each|their (?:present |current )?ages|both)\b|^how old are they/.test(question)) return everyone;
  const named = cast.mentionedIn(question);
  need(!/\btotal\b/.test(question) || named.some((member) => cast.members[member]?.names.includes('total')));
  // Every word of the question must come from the story, or it may ask for something else about them.
  const told = [
    ...HAVING,
    'present',
    'current',
    ...keysOf(
      story.clauses
        .filter((clause) => !clause.isQuestion)
        .map((clause) => clause.text)
        .join(' '),
    ),
  ];
  need(keysOf(question).every((key) => told.some((other) => other.slice(0, 4) === key.slice(0, 4))));
  need(named.length === 1 || /\band\b/.test(question));
  need(!/^how much|\b(?:cost|price|pay|spend)\b/.test(question) || story.says(/\$|\bweigh/));
  return named;
}
