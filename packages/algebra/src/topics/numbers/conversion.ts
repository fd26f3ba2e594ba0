import type { Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  fraction,
  number,
  print,
  product,
  relation,
  variable,
} from '@algebra-photo-solver/notation';
import type { Conditions, Phrase } from '@algebra-photo-solver/questions';
import { treeOf } from '../../answers/values';
import { isValue, ofKind } from '../../check/kit';
import { refuse } from '../../core/decline';
import { numberTree } from '../../core/numbers';
import { chain, formula, maths, ONE } from '../../plane/maths';
import { aside, type Step } from '../../steps/step';
import { rationalOf } from '../../toolkit';
import type { Exercise } from '../topic';
import { areConvertible, type Unit, unitIn } from './measures';
import { NUMBERS as RULES } from './rules';
import { everydayValue, rationalsOf } from './values';

/** Feet, or feet per second. */
type Measure = readonly [Unit, ...Unit[]];

const NUMERAL = String.raw`(?:[^a-z]+|an? |[a-z]+ )`;
const TO = new RegExp(String.raw`^[^a-z]+(.+?) (?:to|into|in|as) (.+)$`, 'i');
const HOW_MANY = new RegExp(
  String.raw`^how many (.+?) (?:(?:are|is)(?: there)?(?: in)?|in|make|equal) ${NUMERAL}(.+)$`,
  'i',
);

function measureIn(words: string): Measure {
  const [top, ...per] = words
    .split(/ per /i)
    .map((part) => unitIn(part) ?? refuse(`"${part}" is not a unit that I know.`));
  return [top as Unit, ...per];
}

function isAmerican(a: Unit, b: Unit): boolean {
  const isCustomary = ({ family, one }: Unit): boolean =>
    family === 'gallons' || family === 'cups' || one === 'ton';
  return a.family !== b.family ? [a, b].some(isCustomary) : [a.one, b.one].includes('ton');
}

/** A fraction that is worth 1, with the measures above and below its bar. */
interface Factor {
  readonly step: Step;
  readonly tree: Expression;
  readonly measures: readonly string[];
}

/** Books say that 1 foot is 12 inches, and never that 1 inch is 1/12 of a foot. */
function isSaidForwards(ratio: Rational): boolean {
  const lengthOf = (value: Rational): number =>
    value.isInteger() ? 0 : (value.toDecimalText()?.length ?? Infinity);
  return lengthOf(ratio) <= lengthOf(ratio.reciprocal());
}

function factorFor(from: Unit, to: Unit, isBelow: boolean): Factor {
  const ratio = from.size.divide(to.size);
  const isForwards = isSaidForwards(ratio);
  const count = numberTree(isForwards ? ratio : ratio.reciprocal(), true);
  const [single, several] = [
    `1 ${(isForwards ? from : to).one}`,
    `${print(count)} ${(isForwards ? to : from).many}`,
  ];
  const [tree, measures] =
    isForwards === isBelow
      ? [fraction(ONE, count), [single, several]]
      : [fraction(count, ONE), [several, single]];
  const usesYear = from.family !== to.family && [from, to].some(({ family }) => family === 'years');
  return {
    step: aside(
      RULES.factor,
      tree,
      `${single} is ${several}`,
      isAmerican(from, to),
      usesYear,
      from.many,
      isBelow ? 'above' : 'below',
    ),
    tree,
    measures,
  };
}

/** Each measure under or over the one that it cancels. */
function gridOf(amount: Expression, [top, per]: Measure, factors: readonly Factor[]): Step['layout'] {
  const given = [`${print(amount)} ${print(amount) === '1' ? top.one : top.many}`, per ? `1 ${per.one}` : ''];
  return { kind: 'table', rows: [['Top', 'Bottom'], given, ...factors.map(({ measures }) => measures)] };
}

function sizeOf([top, per]: Measure): Expression {
  return fraction(numberTree(top.size), per ? numberTree(per.size) : ONE);
}

export function conversionExercise({ values, said }: Phrase, conditions: Conditions): Exercise | null {
  const [, asked, had] = HOW_MANY.exec(said) ?? [];
  const [, first = had, second = asked] = asked ? [] : (TO.exec(said) ?? []);
  // A "second" before the amount is among the values too.
  const amount = (
    asked ? (/ an? /i.test(said) ? ONE : values[asked.match(/second\b/gi)?.length ?? 0]) : values[0]
  ) as Expression;
  if (!first || !second || !rationalsOf([amount])) return null;
  const [from, to] = [measureIn(first), measureIn(second)];
  const pairs = from.map((unit, at) => [unit, to[at] ?? unit] as const);
  if (from.length !== to.length || !pairs.every(([a, b]) => areConvertible(a, b)))
    refuse(`There is no fixed way to turn ${first} into ${second}.`);
  if (/(?:lit|met)re/i.test(said) && pairs.some(([a, b]) => isAmerican(a, b)))
    refuse('British and US measures of this kind differ, so I will not guess which is meant.');
  const unit = (value: Rational): string =>
    [value.isOne() ? to[0].one : to[0].many, ...to.slice(1).map(({ one }) => one)].join(' per ');
  return {
    type: 'other',
    label: to[0].many,
    work() {
      const factors = pairs.flatMap(([a, b], at) => (a.one === b.one ? [] : factorFor(a, b, at > 0)));
      const working = product([amount, ...factors.map(({ tree }) => tree)], true);
      const exact = rationalOf(working) as Rational;
      const value = everydayValue(exact);
      const steps = [
        ...factors.map(({ step }) => step),
        {
          ...aside(RULES.convert, chain(working, treeOf(value)), unit(exact)),
          layout: gridOf(amount, from, factors),
        },
      ];
      return { title: 'Unit conversion', steps, answer: { kind: 'value', value, unit: unit(exact) } };
    },
    check: (answer) =>
      ofKind(answer, 'value', ({ value }) =>
        isValue(value, fraction(product([amount, sizeOf(from)]), sizeOf(to)), conditions),
      ),
  };
}

export function temperatureExercise(
  { values: [given], said }: Phrase,
  conditions: Conditions,
): Exercise | null {
  const scales = said.toLowerCase().match(/fahrenheit|celsius|centigrade/g) ?? [];
  const [isFrom, isTo] = scales.map((scale) => scale === 'fahrenheit');
  if (!given || !rationalsOf([given]) || isFrom === isTo) return null;
  const [from, to, rule] = isTo ? ['C', 'F', '(9/5)C + 32'] : ['F', 'C', '(5/9)(F - 32)'];
  const values = { [from]: given as Expression };
  return {
    type: 'other',
    work() {
      const working = maths(rule, values);
      const value = everydayValue(rationalOf(working) as Rational);
      const steps = [
        aside(RULES.temperatureFormula, formula(`${to} = ${rule}`), isTo ? 'Fahrenheit' : 'Celsius'),
        aside(
          RULES.temperature,
          chain(variable(to), working, treeOf(value)),
          relation(variable(from), '=', given as Expression),
        ),
      ];
      return {
        title: 'Unit conversion',
        steps,
        answer: { kind: 'value', value, unit: `degrees ${isTo ? 'Fahrenheit' : 'Celsius'}` },
      };
    },
    // The two scales meet at -40.
    check: (answer) =>
      ofKind(answer, 'value', ({ value }) =>
        isValue(
          value,
          maths(isTo ? '(t + m) × 1.8 - m' : '(t + m)/1.8 - m', { t: given as Expression, m: number(40) }),
          conditions,
        ),
      ),
  };
}
