import { power, type Expression } from '@algebra-photo-solver/notation';
import { amount, Model, plus, stated, times, type Quantity } from '../model';
import { addFacts, readEquality } from '../reading/statements';
import { misread, need, Story, type Mention } from '../reading/story';
import { lengthUnitOf } from './shapes';
import { nounsFor, askedAmong, threeParts, addListed, LAST_ONE } from './figureParts';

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
        : after(size, '(?:away )?from (?:the|a) (?!top|ground)')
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
