import { withApproximation, listed, HUNDRED, numberValue, rounded, toPlaces, type Rounding } from './engine';
import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, number, product } from '@algebra-photo-solver/notation';
import type { Model, Quantity } from './model';
import { need } from './reading/story';
import { stem } from './reading/vocabulary';

/** The value of every quantity, by its letter. */
export type Solution = Readonly<Record<string, Expression>>;

const SIXTY = Rational.of(60);

/** A decimal where it ends, and otherwise a mixed number. */
function measure(value: Rational): string {
  const whole = value.floor();
  const rest = value.subtract(Rational.of(whole));
  return value.toDecimalText() ?? (whole > 0n ? `${whole} ${rest.toString()}` : value.toString());
}

function singular(unit: string): string {
  return unit.replace(/\w+(?= of |$)/, stem);
}

function withUnit(value: Rational, unit: string): string {
  return `${measure(value)} ${value.isOne() ? singular(unit) : unit}`;
}

function withThousands(digits: string): string {
  return digits.replace(/\B(?=(?:\d{3})+(?:\.|$))/g, ',');
}

export function dollars(value: Rational): string {
  const digits = withThousands(toPlaces(value.abs(), 2).replace(/\.00$/, ''));
  return `${value.multiply(HUNDRED).isInteger() ? '' : 'about '}${value.isNegative() ? '-' : ''}$${digits}`;
}

function hours(value: Rational): string {
  const whole = Rational.of(value.floor());
  const minutes = value.subtract(whole).multiply(SIXTY);
  if (!minutes.isInteger() || (!whole.isZero() && value.toDecimalText() !== null))
    return withUnit(value, 'hours');
  return `${withUnit(value, 'hours')} (${whole.isZero() ? '' : `${withUnit(whole, 'hours')} `}${withUnit(minutes, 'minutes')})`;
}

export function valueText(tree: Expression, unit: string): string {
  const value = numberValue(tree);
  if (value === null) return `${withApproximation(tree)} ${unit}`.trim();
  switch (unit) {
    case '':
      return value.toDecimalText() ?? value.toString();
    case 'fraction':
      return value.toString();
    case '$':
      return dollars(value);
    case '%': {
      const percent = value.multiply(HUNDRED);
      return `${measure(percent)}%${percent.toDecimalText() === null ? ` (about ${toPlaces(percent, 2)}%)` : ''}`;
    }
    case 'degrees':
      return `${measure(value)}°`;
    case 'hours':
      return hours(value);
    case 'hours as minutes':
      return withUnit(value.multiply(SIXTY), 'minutes');
    default:
      return withUnit(value, unit);
  }
}

function roundedText(tree: Expression, unit: string, rounding: Rounding): string {
  const name = { $: 'dollar', '%': 'percent' }[unit] ?? singular(unit);
  need(unit !== 'hours as minutes' && (rounding.unit === null || rounding.unit === name));
  const { text, isExact } = rounded(unit === '%' ? product([tree, number(100)]) : tree, rounding);
  if (isExact) return valueText(tree, unit);
  if (unit === '$') return `about $${withThousands(text)}`;
  return `about ${text}${{ '%': '%', degrees: '°', '': '' }[unit] ?? ` ${unit}`}`;
}

/** Labels that read better turned round, each with what to say of it and its value. */
const PLAINER: readonly (readonly [RegExp, (value: string, ...names: string[]) => string])[] = [
  [
    /^(?:the age of (.+)|(.+)'s age)$/,
    (value, ...names) => `${names.join('').replace(/^an? /, 'the ')} is ${value} old`,
  ],
  [/^the cost of each of the (\w+s)$/, (value, things = '') => `each ${singular(things)} costs ${value}`],
  [
    /^what (.+ (?:has|had|earns|costs|weighs|pays|makes|paid))( (?:for|last|this) .+)?$/,
    (value, who, rest = '') => `${who} ${value}${rest}`,
  ],
  [/^the number of (\w+) for ([A-Z]\w+)$/, (value, things, name) => `${name} has ${counted(value, things)}`],
  [/^the (?:percent|amount(?: asked for)?)$/, (value) => `the answer is ${value}`],
];

function counted(value: string, things: string): string {
  // "28 $5 bills" and "24 49-cent stamps" would run two numbers together.
  if (/^[$\d]/.test(things)) return `${value} of the ${things}`;
  return `${value} ${value === '1' ? singular(things) : things}`;
}

function statement(label: string, value: string): string {
  const [pattern, say] = PLAINER.find(([each]) => each.test(label)) ?? [];
  return say ? say(value, ...(pattern?.exec(label)?.slice(1) ?? [])) : `${label} is ${value}`;
}

/** "11 dimes", "12 pounds of raisins" or "$6,000 at 3%"; null for a quantity that is no part of a collection. */
function portion({ label, unit }: Quantity, value: string): string | null {
  const [, things] =
    /^the number of (?!.* (?:for|in|at|on|who|that) )(.+s|children|men|women)$/.exec(label) ?? [];
  if (things !== undefined && unit === '') return counted(value, things);
  const [, stuff] = /^the amount ((?:of|at) .+)$/.exec(label) ?? [];
  return stuff !== undefined && (unit === '$') === stuff.startsWith('at') && unit !== ''
    ? `${value} ${stuff}`
    : null;
}

/** "The width is 8 feet and the length is 24 feet." Solutions that differ only in order are one. */
export function sentenceFor(
  { asked, together, quantities }: Model,
  solutions: readonly Solution[],
  rounding: Rounding | null,
): string {
  const textOf = (solution: Solution, { letter, tree, unit }: Quantity): string =>
    rounding
      ? roundedText(solution[letter] ?? tree, unit, rounding)
      : valueText(solution[letter] ?? tree, unit);
  const isGroup = together !== null && asked.length > 1 && asked.length === quantities.length;
  const isPortions = asked.every((quantity) => portion(quantity, '') !== null);
  const part = (quantity: Quantity, value: string): string =>
    isGroup ? value : isPortions ? (portion(quantity, value) ?? value) : statement(quantity.label, value);
  const [single, second] = asked;
  const readings =
    single && !second
      ? [[part(single, [...new Set(solutions.map((solution) => textOf(solution, single)))].join(' or '))]]
      : solutions.map((solution) => asked.map((quantity) => part(quantity, textOf(solution, quantity))));
  const different = new Map(readings.map((parts) => [[...parts].sort().join(), listed(parts)]));
  const opening = isGroup
    ? `${together} are `
    : isPortions
      ? single?.unit === ''
        ? 'there are '
        : 'the answer is '
      : '';
  const sentence = `${opening}${[...different.values()].join(', or ')}.`.replace(
    /^there are 1 /,
    'there is 1 ',
  );
  return sentence.charAt(0).toUpperCase() + sentence.slice(1);
}
