import { Model, stated, type Quantity } from '../model';
import type { Nouns } from '../reading/phrases';
import { misread, need, Story } from '../reading/story';

const FIGURE = String.raw`(?: (?:of|in) (?:an?|the|this) (?:[a-z]+ )?(?:triangle|triangular(?: [a-z]+){1,2}))?`;

/** Nouns that are known by pattern, after "the measure of" and "of a triangle" are set aside. */
export function nounsFor(members: readonly (readonly [Quantity, string])[], group?: string): Nouns {
  const whole = (names: string): RegExp =>
    new RegExp(`^(?:the (?:measures?|lengths?) of )?(?:${names})${FIGURE}$`, 'i');
  return {
    one: (phrase) => members.find(([, names]) => whole(names).test(phrase))?.[0].tree ?? null,
    many: (phrase) =>
      group !== undefined && whole(group).test(phrase) ? members.map(([member]) => member.tree) : null,
    acceptsUnit: () => true,
  };
}

export function askedAmong(story: Story, nouns: Nouns, all: readonly Quantity[]): readonly Quantity[] {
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

/** The three angles or the three sides of a triangle, by order or by size but not by both. */
export function threeParts(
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
export function addListed(story: Story, model: Model, parts: readonly Quantity[]): number {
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

export const LAST_ONE =
  /^(?:find|what is|how (?:long|large|big) is) the (?:(?:measure|length) of the )?(?:third|other|remaining|missing)(?: small| acute)? (?:angle|side)/;
