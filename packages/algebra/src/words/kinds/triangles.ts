import { power, type Expression } from '@algebra-photo-solver/notation';
import { amount, Model, plus, stated, times, type Quantity } from '../model';
import type { Nouns } from '../reading/phrases';
import { addFacts, readEquality } from '../reading/statements';
import { misread, need, only, Story, type Mention } from '../reading/story';
import { lengthUnitOf } from './shapes';

const FIGURE = String.raw`(?: (?:of|in) (?:an?|the|this) (?:[a-z]+ )?(?:triangle|triangular(?: [a-z]+){1,2}))?`;

/** Nouns that are known by pattern, after "the measure of" and "of a triangle" are set aside. */
function nounsFor(members: readonly (readonly [Quantity, string])[], group?: string): Nouns {
  const whole = (names: string): RegExp =>
    new RegExp(`^(?:the (?:measures?|lengths?) of )?(?:${names})${FIGURE}$`, 'i');
  return {
    one: (phrase) => members.find(([, names]) => whole(names).test(phrase))?.[0].tree ?? null,
    many: (phrase) =>
      group !== undefined && whole(group).test(phrase) ? members.map(([member]) => member.tree) : null,
    acceptsUnit: () => true,
  };
}

function askedAmong(story: Story, nouns: Nouns, all: readonly Quantity[]): readonly Quantity[] {
  const [, target = misread()] =
    /^(?:find|determine|what (?:is|are)|how (?:long|large|big) (?:is|are)) (.+)$/.exec(story.question) ?? [];
  if (
    /^(?:the (?:measures?|lengths?) of )?(?:all|each|both|their measures|the (?:[23] )?(?:angles|sides|angle measures|side lengths)|the measures$)/.test(
      target,
    )
  )
    return all;
  const trees = target.split(' and ').map((part) => nouns.one(part) ?? misread());
  return all.filter((member) => trees.includes(member.tree));
}

function usesDegrees(story: Story): boolean {
  return story.numbers().every(({ unit }) => unit === '' || unit === 'degrees');
}

/** Two angles that add up to 90° or 180°. */
export function anglePair(text: string): Model {
  const story = new Story(text.replace(/\btheir difference\b/i, 'the difference of the angles'));
  const kind = only(['complement', 'supplement'].filter((word) => story.says(new RegExp(word))));
  need(usesDegrees(story) && !story.says(/\btriangle\b/));
  const model = new Model('Geometry problem');
  const bySize = story.says(/\b(?:larger|smaller|difference)\b/);
  const isOwn = story.says(new RegExp(`${kind}\\b`));
  const first = model.quantity(
    'x',
    bySize ? 'the larger angle' : isOwn ? 'the angle' : 'the first angle',
    'degrees',
    'positive',
  );
  const second = model.quantity(
    'y',
    bySize ? 'the smaller angle' : isOwn ? `its ${kind}` : 'the second angle',
    'degrees',
    'positive',
  );
  const pair = `(?:the )?(?:2 )?(?:${kind}ary )?angles`;
  const nouns = nounsFor(
    [
      [
        first,
        `(?:an|the|one|the (?:larger|first)) angle|one|the (?:larger|first)(?: one)?|(?:one|the larger(?: angle)?) of ${pair}`,
      ],
      [
        second,
        `the (?:other|smaller|second)(?: angle| one)?|(?:its|the) ${kind}(?: of (?:an|the) angle)?|the smaller(?: angle)? of ${pair}`,
      ],
    ],
    pair,
  );
  const total = kind === 'complement' ? 90 : 180;
  const [, size] =
    new RegExp(
      `^(?:find|what is) the (?:measure of the )?${kind} of (?:an? )?(?:angle (?:of|measuring|that measures) )?([\\d.]+) degrees(?: angle)?$`,
    ).exec(story.question) ?? [];
  if (size === undefined) addFacts(story, model, (clause) => readEquality(clause.text, nouns));
  else model.fact(first.tree, stated(only(story.take())), `The angle is ${size}°`);
  model.fact(plus(first.tree, second.tree), amount(total), `${kind}ary angles add up to ${total}°`);
  if (bySize) model.orderings.push([first.tree, second.tree]);
  model.asked = size === undefined ? askedAmong(story, nouns, [first, second]) : [second];
  story.takeHeadcount(2);
  story.finish('both each other larger smaller');
  return model;
}

/** The three angles or the three sides of a triangle, by order or by size but not by both. */
function threeParts(
  story: Story,
  model: Model,
  noun: 'angle' | 'side',
  unit: string,
): { parts: Quantity[]; nouns: Nouns } {
  const bySize = story.says(/\b(?:smallest|shortest|largest|longest)\b/);
  need(!bySize || !story.says(/\bfirst\b/));
  const [least, most] = noun === 'angle' ? ['smallest', 'largest'] : ['shortest', 'longest'];
  const labels = bySize
    ? [least, 'second', story.says(/\b(?:largest|longest)\b/) ? most : 'third']
    : ['first', 'second', 'third'];
  const names = bySize
    ? ['the (?:smallest|shortest)', 'one|another|the (?:second|middle)', 'the (?:third|largest|longest)']
    : ['one|the first', 'another|a second|the second', 'the third'];
  // With both "the third" and "the largest", the third is the one in the middle.
  need(!story.says(/\bthird\b/) || !story.says(/\b(?:largest|longest)\b/));
  const parts = labels.map((label) => model.quantity('abc', `the ${label} ${noun}`, unit, 'positive'));
  const members = parts.map((part, index) => [part, `(?:${names[index]})(?: ${noun}| one)?`] as const);
  return { parts, nouns: nounsFor(members) };
}

/** Gives the loose numbers of the story, as in "two sides are 7 feet and 5 feet", to the parts in turn. */
function addListed(story: Story, model: Model, parts: readonly Quantity[]): number {
  story.take(
    ({ unit, after, digits }) =>
      unit === '' && /^[23]$/.test(digits) && /^ (?:of (?:the|its) )?(?:angles|sides)\b/.test(after),
  );
  const listed = story.take();
  need(listed.length === 0 || model.facts.length === 0);
  listed.forEach((mention, index) =>
    model.fact(parts[index]?.tree ?? misread(), stated(mention), `One is ${mention.digits}`),
  );
  return listed.length;
}

const LAST_ONE =
  /^(?:find|what is|how (?:long|large|big) is) the (?:(?:measure|length) of the )?(?:third|other|remaining|missing)(?: small| acute)? (?:angle|side)/;

export function triangleAngles(text: string): Model {
  const story = new Story(
    text
      .replace(/\bthe angles (?:of|in) a triangle are such that\b/i, 'In a triangle.')
      .replace(/^In a (right )?triangle,/i, 'In a $1triangle.'),
  );
  need(
    story.says(/\btriang/) &&
      story.says(/\bangles?\b/) &&
      usesDegrees(story) &&
      !story.says(/\b(?:isosceles|equilateral|exterior|side)/),
  );
  const model = new Model('Geometry problem');
  const isRight = story.says(/\bright\b/);
  let parts: Quantity[];
  let nouns: Nouns;
  if (isRight) {
    parts = ['one acute angle', 'the other acute angle', 'the right angle'].map((label) =>
      model.quantity('abc', label, 'degrees', 'positive'),
    );
    const [one = misread(), other = misread()] = parts;
    nouns = nounsFor([
      [
        one,
        'one(?: acute| small)? angle|one of the (?:acute|small) angles|the (?:next )?larger(?: acute)? angle',
      ],
      [other, 'the (?:other|smallest|smaller)(?: acute| small)?(?: angle)?'],
    ]);
    if (story.says(/\bsmalle(?:r|st)(?: acute)? angle\b/)) model.orderings.push([one.tree, other.tree]);
  } else ({ parts, nouns } = threeParts(story, model, 'angle', 'degrees'));
  const areEqual = /^the 2 (?:smaller|acute) angles of a right triangle (?:have equal measures|are equal)$/i;
  const compared = addFacts(story, model, ({ text: clause }) =>
    areEqual.test(clause)
      ? [parts[1]?.tree ?? misread(), parts[0]?.tree ?? misread()]
      : readEquality(clause, nouns),
  );
  story.take(
    ({ digits, clause, after }) => digits === '3' && clause.isQuestion && after.startsWith(' angles'),
  );
  const listed = addListed(story, model, parts);
  if (isRight) model.fact(parts[2]?.tree ?? misread(), amount(90), 'A right angle is 90°');
  model.fact(plus(...parts.map((part) => part.tree)), amount(180), 'The angles of a triangle add up to 180°');

  const isLast = LAST_ONE.test(story.question) && (isRight || listed + compared === 2);
  model.asked = isLast ? parts.slice(isRight ? 1 : 2, isRight ? 2 : 3) : askedAmong(story, nouns, parts);
  if (isRight && /\b(?:both|acute|small) angles/.test(story.question)) model.asked = parts.slice(0, 2);
  model.together = 'the angles';
  story.finish('one other third first second all each both remaining smallest largest');
  return model;
}

export function triangleSides(text: string): Model {
  const story = new Story(text);
  need(
    story.says(/\btriang/) &&
      story.says(/\bperimeter\b/) &&
      !story.says(/\b(?:angle|area|right|equilateral|height)\b/),
  );
  const unit = lengthUnitOf(story);
  const model = new Model('Geometry problem');
  const [perimeter, another] = story.take(
    ({ before }) => /\bperimeter\b(?:(?! and |\bsides?\b).)*$/.test(before) && !/\bthan\b/.test(before),
  );
  need(
    another === undefined &&
      (perimeter === undefined || !/^ (?:more|less|times|longer)/.test(perimeter.after)),
  );
  const total = perimeter === undefined ? model.quantity('P', 'the perimeter', unit, 'positive') : null;
  const around = total?.tree ?? stated(perimeter ?? misread());
  if (story.says(/\bisosceles\b/)) return isosceles(story, model, around, unit);

  const { parts, nouns } = threeParts(story, model, 'side', unit);
  addFacts(story, model, (clause) => readEquality(clause.text, nouns));
  story.take(
    ({ digits, clause, after }) => digits === '3' && clause.isQuestion && after.startsWith(' sides'),
  );
  const listed = addListed(story, model, parts);
  model.fact(plus(...parts.map((part) => part.tree)), around, 'The perimeter is the sum of the three sides');
  // No side of a triangle is as long as the other two together.
  model.orderings.push(...parts.map(({ tree }) => [around, times(amount(2), tree)] as const));
  if (total !== null) need(/^(?:find|what is) (?:the|its) perimeter\b/.test(story.question));
  model.asked = total
    ? [total]
    : listed === 2 && LAST_ONE.test(story.question)
      ? parts.slice(2)
      : askedAmong(story, nouns, parts);
  model.together = 'the sides';
  story.finish('one other third first second all each remaining shortest longest');
  return model;
}

function isosceles(story: Story, model: Model, perimeter: Expression, unit: string): Model {
  const leg = model.quantity('s', 'each equal side', unit, 'positive');
  const base = model.quantity('b', 'the base', unit, 'positive');
  const nouns = nounsFor([
    [
      leg,
      '(?:each|one|either)(?: of the(?: 2)?)? (?:equal|congruent|other(?: 2)?) sides?|the (?:2 )?(?:equal|congruent|other(?: 2)?) sides',
    ],
    [base, '(?:the|its) (?:base|third side|shortest side)'],
  ]);
  addFacts(story, model, (clause) => readEquality(clause.text, nouns));
  for (const size of story.take(({ before }) => /\bbase (?:of |is )?$/.test(before)))
    model.fact(base.tree, stated(size), `The base is ${size.digits}`);
  model.fact(
    plus(times(amount(2), leg.tree), base.tree),
    perimeter,
    'The perimeter is the two equal sides plus the base',
  );
  if (story.says(/\bshortest\b/)) model.orderings.push([leg.tree, base.tree]);
  model.orderings.push([times(amount(2), leg.tree), base.tree]);
  const one = nouns.one(story.question.replace(/^(?:find|what is|how long (?:is|are)) /, ''));
  model.asked =
    one === null ? askedAmong(story, nouns, [leg, base]) : [leg, base].filter(({ tree }) => tree === one);
  story.take(({ digits, clause }) => digits === '2' && clause.isQuestion);
  story.finish('each equal other third all');
  return model;
}

export function rightTriangle(text: string): Model {
  const story = new Story(text);
  need(story.says(/\bhypotenuse\b/) && !story.says(/\b(?:area|perimeter|angles?|isosceles|altitude)\b/));
  const unit = lengthUnitOf(story);
  const model = new Model('Geometry problem');
  const bySize = story.says(/\bthe (?:shorter|longer) leg\b/);
  const [a = misread(), b = misread(), c = misread()] = [
    bySize ? 'the longer leg' : 'one leg',
    bySize ? 'the shorter leg' : 'the other leg',
    'the hypotenuse',
  ].map((label) => model.quantity('abc', label, unit, 'positive'));
  const nouns = nounsFor([
    [
      a,
      '(?:one|a|the longer|the first) leg|one of (?:the|its|the triangle.s) legs|one side(?: of the [a-z]+)?',
    ],
    [b, 'the (?:other|shorter|second|missing)(?: leg| side)?'],
    [c, '(?:the|its) hypotenuse'],
  ]);
  addFacts(story, model, (clause) => readEquality(clause.text, nouns));
  story.take(({ digits, after }) => /^[23]$/.test(digits) && /^ (?:legs|sides)\b/.test(after));
  const legs = [a, b];
  for (const size of story.take()) {
    const lead =
      size.before
        .replace(/^(?:find|what is|how long is) the [a-z ]*?(?:hypotenuse|leg)\b/, '')
        .split(/,| and (?=.)/)
        .pop() ?? '';
    const side = /\bhypotenuse\b/.test(lead)
      ? c
      : /\blegs?\b/.test(lead) || (size.before === ' and ' && legs.length === 1)
        ? legs.shift()
        : undefined;
    model.fact(side?.tree ?? misread(), stated(size), `${side?.label} is ${size.digits}`);
  }
  addPythagoras(model, a, b, c);
  const wanted = story.question.replace(/ (?:with|whose)\b.*/, '');
  model.asked = /\b(?:the|both|each) (?:(?:2 )?legs?|2 sides)(?: of .*)?$/.test(wanted)
    ? [a, b]
    : askedAmong(new Story(wanted), nouns, [a, b, c]);
  story.finish('one other all each both shorter longer');
  return model;
}

/** A ladder against a wall, or a wire to the top of a pole, makes a right triangle with the ground. */
export function leaningLadder(text: string): Model {
  const story = new Story(text);
  const [slant = misread()] = /\b(?:ladder|wire|cable|rope)\b/.exec(text) ?? [];
  need(
    story.says(/\b(?:wall|house|building|pole|tree|mast|tower|window)\b/) &&
      !story.says(/\b(?:slid|slip|mov|pull|below|angle)/),
  );
  const unit = lengthUnitOf(story);
  const model = new Model('Geometry problem');
  const [foot = misread(), height = misread(), length = misread()] = [
    'the distance along the ground',
    'the height',
    `the length of the ${slant}`,
  ].map((label) => model.quantity('abc', label, unit, 'positive'));
  for (const size of story.take()) {
    const isLength =
      after(size, `(?:long )?${slant}`) ||
      (new RegExp(`\\b${slant} (?:that )?is $`).test(size.before) && after(size, 'long'));
    const isHeight = after(size, '(?:high|tall|up|above the ground|(?:flag ?)?pole|tree|mast|tower)');
    const side = isLength
      ? length
      : isHeight
        ? height
        : after(size, '(?:away )?from the (?!top|ground)')
          ? foot
          : misread();
    model.fact(side.tree, stated(size), `${side.label} is ${size.digits}`);
  }
  addPythagoras(model, foot, height, length);
  const { question } = story;
  const asksHeight = /^how (?:high|far up|tall)\b/.test(question);
  model.asked = asksHeight
    ? [height]
    : /^how far (?:away )?from the (?!top|ground)/.test(question)
      ? [foot]
      : new RegExp(
            `^(?:how long (?:is|must|should) the|(?:find|what is) the length of the) (?:\\w+ )?${slant}`,
          ).test(question)
        ? [length]
        : [];
  story.finish('away');
  return model;
}

function after(mention: Mention, words: string): boolean {
  return new RegExp(`^ ${words}`).test(mention.after);
}

function addPythagoras(model: Model, a: Quantity, b: Quantity, c: Quantity): void {
  const squared = ({ tree }: Quantity): Expression => power(tree, amount(2));
  model.fact(
    plus(squared(a), squared(b)),
    squared(c),
    'By the Pythagorean theorem, the squares of the legs add up to the square of the hypotenuse',
  );
}
