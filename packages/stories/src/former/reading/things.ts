import { numberValue } from '../engine';
import type { Expression } from '@algebra-photo-solver/notation';
import { amount, type Model, type Quantity, stated } from '../model';
import { need, valueOf } from './story';
import { keysOf, relationWordsIn, stem, unitAt, wordsOf } from './vocabulary';

const PREPOSITION = 'in|on|at|to|for|from|with|into|onto|during|under|near|inside';
const DETERMINER = 'an?|the|his|her|their|its|my|your|our';
/** Words that name nothing. */
const GRAMMAR =
  `${PREPOSITION} ${DETERMINER} of and or if that which who than as by about over unless per each every there this last more left away
  is are was were be do does did has have had will would can could should must might (?<!in\\s)may now then also today yesterday
  tomorrow almost nearly hardly usually often always sometimes nobody (?:some|any|every)(?:one|body)`.replace(
    /\s+/g,
    '|',
  );
const WORD = `(?!(?:${GRAMMAR})\\b)[a-z][a-z'-]*`;
const WORDS = `${WORD}(?: ${WORD}){0,2}?`;

// Sources of regular expressions, with no groups of their own.
/** "red apples", "cups of flour" */
export const THING = `${WORDS}(?: of ${WORDS})?`;
/** "Tom", "his little sister", "her" */
export const NAME = `(?:(?:${DETERMINER}|mrs?|ms|miss|[a-z]+'s) ${WORDS}|${WORD}|her)`;
/** Where, when or what for: "in the box", "last week". */
export const CIRCUMSTANCE = `(?:(?:${PREPOSITION}) (?:${NAME}|${WORDS})|today|yesterday|(?:last|this) [a-z]+)`;

/** A sum of money is a number of these. */
export const DOLLARS = 'dollars';

/** Declines where words that are taken only to name something could also state a relation. */
export function needPlain(...phrases: readonly string[]): void {
  need(!phrases.some((phrase) => /\bpairs? (?!of )/.test(phrase)));
  need(
    relationWordsIn(phrases.join(' ')).every((word) =>
      /^(?:pairs?|pieces?|last|first|second|third)$/.test(word),
    ),
  );
}

/** What is counted: the "cup" of "large cups of flour". */
function headOf(thing: string): string {
  return stem(wordsOf(thing.replace(/ of .*/, '')).pop() ?? '');
}

export function isMoney(thing: string): boolean {
  return thing === DOLLARS || headOf(thing) === 'cent';
}

const PUPILS = 'boy girl';
const PETS = 'dog cat puppy kitten rabbit hamster fish goldfish bird parrot turtle';
const KINDS: Readonly<Partial<Record<string, string>>> = {
  child: PUPILS,
  student: PUPILS,
  pupil: PUPILS,
  person: `${PUPILS} man woman adult child student teacher`,
  fruit: 'apple orange pear banana peach plum mango lemon lime melon',
  flower: 'rose tulip daisy lily sunflower daffodil',
  pet: PETS,
  animal: `${PETS} cow pig sheep goat horse chicken hen duck lion tiger monkey elephant zebra`,
};

/** What "how far" and "how long" ask for. */
const MEASURES: Readonly<Partial<Record<string, RegExp>>> = {
  distance: /^(?:miles|feet|yards|\w*meters)$/,
  duration: /^(?:seconds|minutes|hours|days|weeks|months|years)$/,
};

/** Red apples are apples and fruit, but pairs of shoes are not shoes. "How much milk" asks for the kind "of milk". */
export function isA(thing: string, kind: string): boolean {
  if (kind === 'money') return isMoney(thing);
  if (kind.startsWith('of ')) return thing.endsWith(` ${kind}`);
  const units = MEASURES[kind];
  if (units) return units.test(unitAt(` ${thing}`).unit);
  const [keys, head] = [keysOf(thing), headOf(thing)];
  if (KINDS[stem(kind.replace(/^pieces of /, ''))]?.split(' ').includes(head)) return true;
  return head === headOf(kind) && hasAll(keys, keysOf(kind));
}

export function isSameThing(a: string, b: string): boolean {
  return isA(a, b) && isA(b, a);
}

export function hasAll(keys: readonly string[], wanted: readonly string[]): boolean {
  return wanted.every((key) => keys.includes(key));
}

/** A number that is not negative, or "a" for 1. With the unit `%`, as a decimal. */
export function sizeOf(digits: string, unit = ''): Expression {
  need(!digits.startsWith('-'));
  return /\d/.test(digits) ? stated({ value: valueOf(digits), digits, unit }) : amount(1);
}

/** An unknown number of things, which is whole unless they are measured or the story has fractions of them. */
export function amountOf(
  model: Model,
  label: string,
  thing: string,
  given: readonly Expression[] = [],
): Quantity {
  const { unit } = unitAt(` ${thing}`);
  const isWhole = unit === '' && given.every((size) => numberValue(size)?.isInteger() !== false);
  return thing === DOLLARS
    ? model.quantity('n', label, '$', 'positive')
    : model.quantity('n', label, unit || thing, isWhole ? 'count' : 'positive');
}
