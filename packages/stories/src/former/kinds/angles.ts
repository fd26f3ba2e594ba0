import { amount, Model, plus, stated, type Quantity } from '../model';
import type { Nouns } from '../reading/phrases';
import { addFacts, readEquality } from '../reading/statements';
import { misread, need, only, Story } from '../reading/story';
import { nounsFor, askedAmong, threeParts, addListed, LAST_ONE } from './figureParts';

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
