import { Rational } from '@algebra-photo-solver/calculator';
import type { Expression } from '@algebra-photo-solver/notation';
import { withApproximation } from '../core/constants';
import { numberValue } from '../core/numbers';
import type { Model, Quantity } from './model';

/** The value of every quantity, by its letter. */
export type Solution = Readonly<Record<string, Expression>>;

const HUNDRED = Rational.of(100);
const SIXTY = Rational.of(60);
const SINGULAR: Readonly<Record<string, string>> = { feet: 'foot', inches: 'inch' };

export function listed(items: readonly string[]): string {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

function toHundredths(value: Rational): Rational {
  return Rational.of(value.multiply(HUNDRED).add(Rational.HALF).floor(), 100);
}

/** A decimal where it ends, and otherwise a mixed number. */
function measure(value: Rational): string {
  const whole = value.floor();
  const rest = value.subtract(Rational.of(whole));
  return value.toDecimalText() ?? (whole > 0n ? `${whole} ${rest.toString()}` : value.toString());
}

function withUnit(value: Rational, unit: string): string {
  return `${measure(value)} ${value.isOne() ? unit.replace(/\w+$/, (word) => SINGULAR[word] ?? word.replace(/s$/, '')) : unit}`;
}

export function dollars(value: Rational): string {
  const rounded = toHundredths(value);
  const digits = measure(rounded.abs())
    .replace(/\.\d$/, '$&0')
    .replace(/\B(?=(?:\d{3})+(?:\.|$))/g, ',');
  return `${rounded.equals(value) ? '' : 'about '}${value.isNegative() ? '-' : ''}$${digits}`;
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
    case '$':
      return dollars(value);
    case '%': {
      const percent = value.multiply(HUNDRED);
      return `${measure(percent)}%${percent.toDecimalText() === null ? ` (about ${measure(toHundredths(percent))}%)` : ''}`;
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

/** "The width is 8 feet and the length is 24 feet." Solutions that differ only in order are one. */
export function sentenceFor({ asked, together, quantities }: Model, solutions: readonly Solution[]): string {
  const textOf = (solution: Solution, { letter, tree, unit }: Quantity): string =>
    valueText(solution[letter] ?? tree, unit);
  const [single] = asked;
  const name =
    asked.length === 1
      ? `${single?.label} is`
      : together !== null && asked.length === quantities.length
        ? `${together} are`
        : null;
  const lists = new Map(
    solutions.map((solution) => {
      const parts = asked.map(
        (quantity) => `${name === null ? `${quantity.label} is ` : ''}${textOf(solution, quantity)}`,
      );
      return [[...parts].sort().join(), listed(parts)];
    }),
  );
  const sentence = `${name ?? ''} ${[...lists.values()].join(asked.length === 1 ? ' or ' : ', or ')}.`.trim();
  // "What Carl earns is $390" reads better as "Carl earns $390".
  const direct = sentence.replace(
    /\bwhat ((?:\S+ ){1,4}?(?:earns|costs|weighs|paid|pays|makes)) is /g,
    '$1 ',
  );
  return direct.charAt(0).toUpperCase() + direct.slice(1);
}
