import { hasVariable } from '../engine';
import type { Expression } from '@algebra-photo-solver/notation';
import { amount, Model, plus, times, type Quantity, type Range } from '../model';
import { readPhrase, type Nouns } from '../reading/phrases';
import { readEquality } from '../reading/statements';
import { misread, need, NUMBER, Story, valueOf } from '../reading/story';

const NOUN =
  '(?:(?:positive|negative|whole|natural|even|odd|consecutive|unknown|certain|same) )*(?:number|integer)';
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'];
const GROUP = new RegExp(`^(?:(?:the |these |all )*(?:\\d )?${NOUN}s|them|they|the \\d)$`, 'i');
const ASKS = /^(?:find|determine|what (?:is|are|was|were)) (.+)$/i;

/** Brings "whose sum is", "add up to" and "differ by" to the one form "the sum of them is". */
function plainForm(text: string): string {
  return text
    .replace(/(s) are such that\b/i, '$1.')
    .replace(/, (?=(?:in|de)creased by [^,]+, is )([^,]+),/i, ' $1')
    .replace(/,? (?:and )?whose (sum|product|difference)/gi, '. Their $1')
    .replace(/(s),? (?:(?:that|which) )?(?:add up to|sum to|total)(?= -?\d)/gi, '$1. Their sum is')
    .replace(/(s),? (?:(?:that|which) )?(?:have|with) a (sum|product|difference) of/gi, '$1. Their $2 is')
    .replace(/(s),? (?:(?:that|which) )?differ by/gi, '$1. Their difference is')
    .replace(/ and a (sum|product|difference) of/gi, '. Their $1 is')
    .replace(/\btheir (sum|product|difference|quotient|average|mean)\b/gi, 'the $1 of them')
    .replace(/\bI(?: am thinking|'m thinking| think) of a number\. ?/i, '');
}

/** Every clause must be an equation, the question, or just the name of the group. */
function readAll(story: Story, model: Model, nouns: Nouns, members: readonly Quantity[]): Model {
  for (const { text, isQuestion } of story.clauses) {
    const [, target] = (isQuestion && ASKS.exec(text)) || [];
    if (target !== undefined) {
      const tree = nouns.one(target);
      model.asked =
        nouns.many?.(target) || /^(?:both|each)(?: of the)? (?:number|integer)s?$/.test(target)
          ? members
          : members.filter((member) => member.tree === tree);
    } else if (!nouns.many?.(text)) model.fact(...(readEquality(text, nouns) ?? misread()), text);
  }
  if (story.question === '') model.asked = members;
  return model;
}

function signRange(story: Story, model: Model, members: readonly Quantity[]): void {
  const zero = amount(0);
  if (story.says(/\b(?:positive|natural)\b/))
    model.orderings.push(...members.map(({ tree }) => [tree, zero] as const));
  if (story.says(/\bnegative\b/)) model.orderings.push(...members.map(({ tree }) => [zero, tree] as const));
  if (story.says(/\bwhole\b/))
    model.orderings.push(...members.map(({ tree }) => [tree, amount(-1)] as const));
}

function placeOf(word: string, count: number): number {
  if (/^(?:smallest|smaller|least|lesser)$/.test(word)) return 0;
  if (/^(?:largest|larger|greatest|greater|last)$/.test(word)) return count - 1;
  return word === 'middle' ? (count - 1) / 2 : ORDINALS.indexOf(word);
}

/** Numbers that are known by their place, and by their size if they are `inOrder`. */
function nounsByPlace(members: readonly Quantity[], inOrder: boolean): Nouns {
  const trees = members.map((member) => member.tree);
  const count = String(trees.length);
  const single = new RegExp(
    `^(?:the )?(\\w+)(?: one| ${NOUN}s?)?(?: of (?:them|(?:the |these )?(?:${count} )?${NOUN}s|the ${count})| in (?:the|this) sequence)?$`,
  );
  return {
    one(phrase) {
      const [, word = ''] = single.exec(phrase.toLowerCase()) ?? [];
      return trees[inOrder || word === 'last' ? placeOf(word, trees.length) : ORDINALS.indexOf(word)] ?? null;
    },
    many(phrase) {
      const [, end, size] = /^the (first|last) (\d)(?: integers| numbers)?$/i.exec(phrase) ?? [];
      if (size !== undefined)
        return end === 'first' ? trees.slice(0, Number(size)) : trees.slice(-Number(size));
      return GROUP.test(phrase) && (/\d/.exec(phrase)?.[0] ?? count) === count ? trees : null;
    },
  };
}

/** "The sum of three numbers is 60. The second is twice the first, and the third is 4 less than the second." */
export function severalNumbers(text: string): Model {
  const [, digit] = new RegExp(`\\b([34]) ${NOUN}s\\b`, 'i').exec(text) ?? misread();
  const story = new Story(plainForm(text));
  need(!story.says(/\b(?:consecutive|even|odd|difference between)\b/));
  const model = new Model('Number problem');
  const range = story.says(/\b(?:integer|whole|natural)/) ? 'integer' : 'any';
  const members = ORDINALS.slice(0, Number(digit)).map((ordinal) =>
    model.quantity('xyzw', `the ${ordinal} number`, '', range),
  );
  signRange(story, model, members);
  model.together = 'the numbers';
  return readAll(story, model, nounsByPlace(members, false), members);
}

/** "The sum of three consecutive odd integers is 57." */
export function consecutiveIntegers(text: string): Model {
  const [, digit, adjectives = ''] =
    /\b([2-6]) ((?:(?:positive|negative|even|odd) )*consecutive,? (?:(?:positive|negative|even|odd|whole|natural) )*)(?:integers|numbers)/i.exec(
      text,
    ) ?? misread();
  const story = new Story(plainForm(text));
  const parity = /even|odd/.exec(adjectives)?.[0] as Range | undefined;
  const model = new Model('Consecutive integers');
  const members = ORDINALS.slice(0, Number(digit)).map((ordinal) =>
    model.quantity('n', `the ${ordinal} integer`, '', parity ?? 'integer'),
  );
  const gap = parity === undefined ? 1 : 2;
  const [first = misread(), ...others] = members;
  others.forEach((member, index) =>
    model.fact(
      member.tree,
      plus(first.tree, amount(gap * (index + 1))),
      `Consecutive ${parity ? `${parity} ` : ''}integers are ${gap} apart`,
    ),
  );
  // Which of two integers is taken from which is not said.
  need(!story.says(/\b(?:difference|quotient) (?:of|between) (?:the squares|their|them|\d|the \d)/));
  signRange(story, model, members);
  model.together = 'the integers';
  return readAll(story, model, nounsByPlace(members, true), members);
}

const RATIO =
  /(?:(?<=s) are in (?:the|a) ratio(?: of)?|(?<=\b[Tt]he) ratio (?:of|between) (2 [a-z ]+s) is) (\d+)(?: ?: ?| to )(\d+)(?=[.,] | and )/;

/** A ratio of two numbers as their quotient, with the larger first, as in their difference. */
function withQuotient(text: string): string {
  return text.replace(RATIO, (_, numbers: string | undefined, a: string, b: string) => {
    need(!/\b(?:first|second|other|another|negative)\b|-\d/i.test(text));
    const quotient = Number(a) > Number(b) ? `${a}/${b}` : `${b}/${a}`;
    return `${numbers === undefined ? '. Their quotient' : ` quotient of ${numbers}`} is ${quotient}`;
  });
}

/** "One number is 5 more than another, and their sum is 21." */
export function twoNumbers(text: string): Model {
  const story = new Story(plainForm(withQuotient(text)));
  need(story.says(/\b(?:numbers|integers|another|other)\b/) && !story.says(/\b(?:consecutive|even|odd)\b/));
  const bySize = story.says(
    /\bthe (?:larger|greater|bigger|smaller|lesser)\b|\bdifference (?:of|between) (?:them|(?:the )?(?:2 )?[a-z ]*s\b)/,
  );
  const byOrder = story.says(/\b(?:first|second)\b/);
  need(!(bySize && byOrder));
  const model = new Model('Number problem');
  const range = story.says(/\b(?:integer|whole|natural)/) ? 'integer' : 'any';
  const first = model.quantity('x', `the ${bySize ? 'larger' : 'first'} number`, '', range);
  const second = model.quantity('y', `the ${bySize ? 'smaller' : 'second'} number`, '', range);
  // "One … the other" in two sentences need not mean the same one each time.
  need(story.clauses.filter((clause) => /\b(?:an)?other\b/i.test(clause.text)).length <= 1);
  const names = (words: string): RegExp =>
    new RegExp(`^(?:${words})(?: one| ${NOUN})?(?: of (?:the )?(?:2 )?${NOUN}s| of them| of the 2)?$`, 'i');
  const [firstName, secondName] = [
    names(`one|a(?= )|the (?:first|larger|greater|bigger)`),
    names('another|the (?:other|second|smaller|lesser)|a (?:second|smaller)'),
  ];
  const nouns: Nouns = {
    one: (phrase) => (firstName.test(phrase) ? first.tree : secondName.test(phrase) ? second.tree : null),
    many: (phrase) => (GROUP.test(phrase) && !/[013-9]/.test(phrase) ? [first.tree, second.tree] : null),
  };
  if (bySize) model.orderings.push([first.tree, second.tree]);
  signRange(story, model, [first, second]);
  model.together = 'the numbers';
  return readAll(story, model, nouns, [first, second]);
}

/** "The sum of twice a number and 7 is 15", and short forms: "What is 15% of 80?" */
export function oneNumber(text: string): Model {
  const story = new Story(plainForm(text));
  need(!story.says(/\b(?:consecutive|even|odd)\b/));
  const model = new Model(story.says(/%/) ? 'Percent problem' : 'Number problem');
  const unit = story.says(/\$/) ? '$' : '';
  const unknown = model.quantity(
    'n',
    unit === '' ? 'the number' : 'the amount',
    unit,
    story.says(/\binteger|whole number/) ? 'integer' : 'any',
  );
  const name = new RegExp(
    `^(?:(?:a|an|the|that|this|some|what) ${NOUN}|what|what amount|how much|it|itself)$`,
    'i',
  );
  const nouns: Nouns = {
    one: (phrase) => (name.test(phrase) ? unknown.tree : null),
    acceptsUnit: (each) => each === '$',
  };
  model.asked = [unknown];
  signRange(story, model, [unknown]);

  for (const clause of story.clauses) {
    const [, target] = ASKS.exec(clause.text) ?? [];
    if (
      target !== undefined &&
      /^(?:all )?(?:the|this|that|a|such) (?:[a-z]+ )?(?:number|integer)s?$|^it$/i.test(target)
    )
      continue;
    const sides = story.clauses.length === 1 || !clause.isQuestion ? readEquality(clause.text, nouns) : null;
    model.fact(
      ...(sides ?? [unknown.tree, story.clauses.length === 1 ? arithmeticIn(clause.text, nouns) : misread()]),
      sides ? clause.text : 'Write the words as a calculation',
    );
  }
  // In "What is 3 more than a number?" the two unknowns are not the same.
  need(story.clauses.length > 1 || !story.says(/\b(?:what|how much)\b.*\ba number|\ba number\b.*\bwhat\b/));
  return model;
}

const COMMANDS: readonly (readonly [RegExp, string])[] = [
  [/^add (.+?) (?:and|to) (.+)$/i, 'the sum of $1 and $2'],
  [/^subtract (.+?) from (.+)$/i, 'the difference of $2 and $1'],
  [/^multiply (.+?) (?:by|and) (.+)$/i, 'the product of $1 and $2'],
  [/^divide (.+?) by (.+)$/i, 'the quotient of $1 and $2'],
  [/^increase (.+?) by (.+)$/i, '$2 more than $1'],
  [/^(?:decrease|reduce) (.+?) by (.+)$/i, '$2 less than $1'],
  [/^(?:find|calculate|compute|evaluate|simplify|work out) /i, ''],
];

function arithmeticIn(text: string, nouns: Nouns): Expression {
  const tree = readPhrase(
    COMMANDS.reduce((current, [command, phrase]) => current.replace(command, phrase), text),
    nouns,
  );
  return tree === null || hasVariable(tree) ? misread() : tree;
}

const PERCENT = 'percent(?:age)?';
const WHOLE_FIRST = new RegExp(`^what ${PERCENT} of (${NUMBER}) is (${NUMBER})\\W*$`, 'i');
const PART_FIRST = [
  `(${NUMBER}) is what ${PERCENT} of (${NUMBER})`,
  `what ${PERCENT} is (${NUMBER}) (?:out )?of (${NUMBER})`,
  `(?:what is |write |express )?(${NUMBER}) out of (${NUMBER}) (?:as a|is what) ${PERCENT}`,
  `(?:what is|write|express) (${NUMBER}) as a ${PERCENT} of (${NUMBER})`,
  `(?:an? )?[a-z]+ (?:got|scored) (${NUMBER}) out of (${NUMBER})(?: (?:on|in) (?:an?|the|his|her) (?:[a-z]+ )?(?:test|quiz|exam))?\\. what (?:${PERCENT} did (?:he|she) (?:get|score)|(?:is|was) (?:his|her) (?:score|mark|grade) as a ${PERCENT})`,
].map((source) => new RegExp(`^${source}\\W*$`, 'i'));

/** "110 is what percent of 88?" */
export function whatPercent(text: string): Model {
  const [part = misread(), whole = misread()] =
    WHOLE_FIRST.exec(text)?.slice(1).reverse() ??
    PART_FIRST.flatMap((pattern) => pattern.exec(text)?.slice(1) ?? []);
  const model = new Model('Percent problem');
  const rate = model.quantity('p', 'the percent', '%', 'any');
  model.fact(
    times(amount(valueOf(whole)), rate.tree),
    amount(valueOf(part)),
    'The whole times the percent is the part',
  );
  model.asked = [rate];
  return model;
}
