import { Rational } from '@algebra-photo-solver/calculator';
import {
  decimalTree,
  listed,
  type NamedValue,
  numberTree,
  numberValue,
  rounded,
} from '@algebra-photo-solver/algebra/toolkit';
import { print, relation, variable, variablesOf } from '@algebra-photo-solver/notation';
import type { Rounding } from '@algebra-photo-solver/questions';
import { after, before, type Token, type Words } from '../english/token';
import { PAST_OF } from '../english/vocabulary';
import type { Story } from '../grammar/clauses';
import { find, has, isAll, without } from '../grammar/pattern';
import type { Model } from '../model';
import { measureOf, type Result } from './results';
import { capitalised, type SetUp } from './setUp';

const TURNED: Readonly<Record<string, string>> = {
  i: 'you',
  my: 'your',
  me: 'you',
  we: 'you',
  our: 'your',
  am: 'are',
};

const places = (digits: number): Rounding => ({ digits, counted: 'places', unit: null });

function mixed(value: Rational): string {
  const units = value.floor();
  return units > 0n ? `${units} ${value.subtract(Rational.of(units))}` : `${value}`;
}

function clockTime(hours: Rational): string {
  const minutes = Math.round(hours.toNumber() * 60);
  const hour = Math.floor(minutes / 60) % 24;
  return `${hour % 12 || 12}:${`${minutes % 60}`.padStart(2, '0')} ${hour < 12 ? 'a.m.' : 'p.m.'}`;
}

/** "$2.50", "1 5/7 hours (about 1.71)", "2 + √3 ≈ 3.732" */
function amountText(result: Result, asked: Rounding | null, story: Story): string {
  const rounding = asked ?? (result.places === undefined ? null : places(result.places));
  const { tree, unit, per, bound } = result;
  const [value, measure] = [numberValue(tree), measureOf(result)];
  if (value && measure?.dimension === 'clock') return clockTime(value);
  const dressed = (digits: string): string => {
    const grouped = digits.replace(/^-?\d{5,}/, (run) => run.replace(/\B(?=(\d{3})+$)/g, ','));
    const name =
      measure?.dimension === 'percent' ? '%' : unit ? ` ${digits === '1' ? unit.one : unit.many}` : '';
    return (
      (measure?.symbol ? measure.symbol + grouped.replace(/\.\d$/, '$&0') : grouped + name) +
      (per ? ` per ${per.one}` : '')
    );
  };
  const asFraction =
    !unit &&
    !story.text.match(/\d\.\d|%/) &&
    has(story.words, 'fraction|reciprocal|/|#') &&
    /fraction|\d\/\d/.test(story.text);
  const exact = value && (asFraction ? null : value.toDecimalText());
  const near = rounded(tree, rounding ?? places(measure?.symbol || value ? 2 : 3));
  const prefix = bound ? `${bound} ` : '';
  const finest = measure?.symbol && !per ? 2 : 6;
  if (!rounding && exact && (exact.split('.')[1]?.length ?? 0) <= finest) return prefix + dressed(exact);
  if (!rounding && measure && !measure.symbol && /^\d*(√\d+|π)$/.test(print(tree)))
    return `${print(tree)} ≈ ${dressed(near.text)}`;
  if (rounding || measure?.symbol || (unit && !value))
    return `${prefix}${near.isExact ? '' : 'about '}${dressed(near.text)}`;
  if (!value) return `${print(tree)} ≈ ${near.text}`;
  return prefix + (unit ? `${dressed(mixed(value))} (about ${near.text})` : `${value}`);
}

function written(story: Story, words: Words): string {
  const parts = words.map((token, place) => {
    const text = token.start === words[place - 1]?.start ? '' : story.text.slice(token.start, token.end);
    const word =
      TURNED[token.word] ??
      (token.isName ||
      token.value ||
      /^.[^A-Z]*[A-Z].*[a-z]/.test(text) ||
      (text.length === 1 && token.word !== 'a')
        ? text
        : text.toLowerCase());
    return place === 0 || words[place - 1]?.end === token.start
      ? word
      : `${story.text[token.start - 1] === '-' ? '-' : ' '}${word}`;
  });
  return parts.join('').replace(/\s+/g, ' ');
}

/** "does … have" becomes "has", and "did … eat" becomes "ate". */
function verbAfter(helper: Token, verb: Token): string {
  const { lemma } = verb;
  if (helper.word === 'do') return lemma;
  if (helper.word === 'does')
    return lemma === 'have'
      ? 'has'
      : lemma.replace(/(?<=[^aeiou])y$/, 'ie').replace(/(?<=s|[cs]h|o|x)$/, 'e') + 's';
  if (helper.word !== 'did') return `${helper.word} ${verb.word}`;
  return (
    PAST_OF.get(lemma) ??
    lemma
      .replace(/(?<=[^aeiou])y$/, 'i')
      .replace(/(?<=^[^aeiou]+[aeiou])[bgmnpt]$/, '$&$&')
      .replace(/e?$/, 'ed')
  );
}

/** The question turned into its answer: "How many pens did Al buy?" into "Al bought 4 pens". */
function echo(story: Story, amount: string, isCounted: boolean): string | null {
  const [question, another] = story.questions;
  if (!question || another) return null;
  const words = without(
    without(question.words, amount.includes(' per ') ? 'per @time $' : '$'),
    '( ^ ( ,|and|then|so|about / at this|that rate )+ / ,? in @money|@length|@time|@mass|@volume ,? / ,? if|assuming _* / , $ )',
  );
  const say = (part: Words): string => written(story, part);
  const described = find(words, '^ ( what be / find|calculate|determine )');
  if (described) {
    const rest = words.slice(described.length);
    return rest.some(({ tag }) => /VERB|AUX/.test(tag)) && described.length === 1
      ? null
      : `${say(rest)} ${/^w(as|ere)$|^are$/.exec(described[1]?.word ?? '')?.[0] ?? 'is'} ${amount}`;
  }
  if (has(words, '^ what percent|percentage|fraction of') && !has(words, '( do|have / that|this $ )'))
    return `${amount} ${say(words.slice(2))}`;
  const moment = find(words, '^ ( in|after how many @time / when ) will');
  if (moment && question.subject.length > 0) {
    const link = moment[0]?.word === 'in' ? 'in' : 'after';
    return `${say(question.subject)} will ${say(after(words, question.subject.at(-1)))} ${link} ${amount}`;
  }
  const asking = has(words, '^ how ( _ _? until|before / far from )') ? undefined : find(words, '^ how _');
  const helper = words.find(({ tag, lemma }, place) => place > 1 && (/AUX|VERB/.test(tag) || lemma === 'do'));
  if (!asking || !helper) return null;
  const [thing, rest] = [before(words, helper).slice(2), after(words, helper)];
  const extra = find(thing, '^ more|less|fewer|longer|farther|taller|shorter') ?? [];
  const isLinked = helper.lemma === 'be' && (question.subject.length === 0 || question.verb === helper);
  const adjective = isLinked && has(asking, 'old|long|wide|tall|high') ? asking.slice(1) : [];
  if (isLinked && isAll(words, 'how far away? be the NOUN+'))
    return `${say(rest)} ${helper.word} ${amount} away`;
  const counted =
    has(asking, 'many') &&
    (isCounted || /^[\d,]+$/.test(amount)) &&
    has(thing, 'NOUN|of') &&
    !amount.match(/^1 /)
      ? `${amount.replace(/ [a-z].*/, '')} ${say(thing)}`
      : `${amount} ${say([...extra, ...adjective, ...(find(thing, 'of _+') ?? [])])}${has(thing, '^ NOUN+ $') && !has(thing, 'money|time|change|@time|@length|@mass|@volume|@money|@area') && (!isCounted || (has(asking, 'much') && !amount.includes(say(thing)))) ? ` ${/[a-z]$/.test(amount) ? 'of' : 'in'} ${say(thing)}` : ''}`;
  const { subject, verb } = question;
  if (helper.lemma === 'be' && has(rest, '^ DET _* that|which'))
    return `${say(rest)} ${helper.word} ${counted}`;
  if (has(rest, '^ there')) {
    const verbs = [helper, ...(find(rest.slice(1), '^ be') ?? [])];
    return amount.startsWith('1 ') ? null : `there ${say(verbs)} ${counted} ${say(rest.slice(verbs.length))}`;
  }
  if (subject.length > 0 && verb === helper)
    return `${say(subject)} ${TURNED[helper.word] ?? helper.word} ${counted}`;
  if (subject.length > 0 && verb) {
    const [first, ...more] = after(rest, subject.at(-1));
    if (!first || (first.tag === 'ADV' && helper.lemma === 'do')) return null;
    // The amount follows the verb, with its particle and any person that it is done to.
    const chain =
      first === verb ||
      has([verb], 'start|begin') ||
      (has(more, '^ to') && has(after(words, verb), '^ DET|PRON|NOUN|#'))
        ? []
        : [...before(more, verb), verb];
    const tail = more.slice(chain.length);
    const object = has([verb], 'take|cost') ? find(tail, "^ ( DET|PRON|NOUN|ADJ|NUM|'s|of )+") : undefined;
    const lead =
      object ??
      find(tail, '^ ( away|up|out|off ADP? $ / ADP $ / away|up|out|off / it|them|him|you|me / her $ )') ??
      [];
    return `${say(subject)} ${verbAfter(helper, first)} ${say([...chain, ...lead])} ${counted} ${say(tail.slice(lead.length))}`;
  }

  if (helper.lemma === 'be' && has(rest, '^ DET|PRON|NOUN') && !isCounted)
    return `${say(rest)} ${helper.word} ${counted}`;
  return amount.startsWith('1 ') ||
    helper.lemma === 'do' ||
    (helper.tag === 'AUX' &&
      helper.lemma !== 'be' &&
      helper.lemma !== 'have' &&
      has(rest, '^ DET|PRON|NOUN')) ||
    has(rest, '^ it')
    ? null
    : `${counted} ${say([helper, ...rest])}`;
}

function clauseFor(model: Model, results: readonly Result[], rounding: Rounding | null): string {
  const amounts = results.map((result) => amountText(result, rounding, model.story));
  const [first, second] = results;
  const isCounted = results.every((result) => result.unit && !measureOf(result) && !result.per);
  const echoed =
    first &&
    !second &&
    (model.echoes === 'always' ||
      (model.echoes === 'ifPlain' && !model.story.questions.some(({ words }) => has(words, '#|each|and')))) &&
    echo(model.story, amounts[0] ?? '', isCounted && !first.bound);
  if (echoed) return echoed.replace(/\s+/g, ' ').trim();
  if (model.together && second) return `${model.together} are ${listed(amounts)}`;
  const isNumber = results.every(({ label, unit }) => label.startsWith(`the number of ${unit?.many}`));
  if (isCounted && isNumber && second) return `there are ${listed(amounts)}`;
  return listed(
    results.map(({ label }, place) =>
      `${label} is ${amounts[place]?.replace(isNumber ? /(?<=\d) [^(]+$/ : /$/, '')}`
        .replace(/'s age is (.*)/, ' is $1 old')
        .replace(/^your age is (.*)/, 'you are $1 old')
        .replace(/^(the (older|younger)) is/, '$1 one is'),
    ),
  );
}

/** Each case is one set of values for all that was asked. */
export function sentenceFor(
  model: Model,
  cases: readonly (readonly Result[])[],
  rounding: Rounding | null,
): string {
  const clauses = cases.map((results) => clauseFor(model, results, rounding));
  const opening = /^.*? (?:is|are) /.exec(clauses[0] ?? '')?.[0] ?? '';
  const isShared = model.together !== null || cases[0]?.length === 1;
  const text = clauses
    .map((clause, place) => (place > 0 && isShared ? clause.replace(opening, '') : clause))
    .join(cases[0]?.length === 1 ? ' or ' : ', or ');
  return `${capitalised(text)}.`.replace(/\.\.$/, '.');
}

/** "c = 25 + 15m, where m is the number of months and c is the total cost." */
export function equationText({ definitions, equations, unknowns }: SetUp): string {
  const defined = Object.entries(definitions).map(([letter, tree]) => relation(variable(letter), '=', tree));
  const lines = equations.length > 0 ? equations : defined;
  const named = [...unknowns].filter(([letter]) => lines.flatMap(variablesOf).includes(letter));
  return `${listed(lines.map((line) => print(line)))}, where ${listed(named.map(([letter, { label }]) => `${letter} is ${label}`))}.`;
}

export function namedValue(result: Result, rounding: Rounding | null): NamedValue {
  const { label, tree, unit, per } = result;
  const exact = numberValue(tree);
  const near = rounded(tree, rounding ?? places(measureOf(result)?.symbol ? 2 : 3));
  const decimal = near.isExact ? undefined : { tree: decimalTree(near.text), isRounded: true };
  return {
    name: label,
    value: { exact: exact ? numberTree(exact, true) : tree, ...(decimal && { decimal }) },
    unit: unit ? unit.many + (per ? ` per ${per.one}` : '') : '',
  };
}
