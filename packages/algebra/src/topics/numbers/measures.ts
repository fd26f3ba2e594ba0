import { Rational } from '@algebra-photo-solver/calculator';
import { type Dimension, unitOfMeasure } from '@algebra-photo-solver/questions';

/** A unit of the table, or the square or cube of one. */
export interface Unit {
  readonly dimension: Dimension | 'time squared';
  readonly family: string;
  readonly size: Rational;
  readonly one: string;
  readonly many: string;
}

const RAISED: Readonly<Record<string, readonly [Unit['dimension'], number]>> = {
  'square length': ['area', 2],
  'cubic length': ['volume', 3],
  'square time': ['time squared', 2],
};
const FLUID_OUNCES_IN_A_CUP = Rational.of(8);

/** "square feet", "hour squared", "fluid ounces". Null for anything else. */
export function unitIn(words: string): Unit | null {
  const [, prefix, name = ''] =
    /^(?:(square|cubic|fluid) )?(\w+)$/.exec(words.toLowerCase().replace(/^(\w+) squared$/, 'square $1')) ??
    [];
  const named = unitOfMeasure(name);
  if (!named) return null;
  const unit = { ...named, size: Rational.fromDigits(named.size) };
  if (!prefix) return unit;
  const called = (word: string): string =>
    unit.dimension === 'time' ? `${word} squared` : `${prefix} ${word}`;
  const names = { one: called(unit.one), many: called(unit.many) };
  const cup = prefix === 'fluid' && unit.one === 'ounce' && unitIn('cup');
  if (cup) return { ...cup, ...names, size: cup.size.divide(FLUID_OUNCES_IN_A_CUP) };
  const [dimension, exponent] = RAISED[`${prefix} ${unit.dimension}`] ?? [];
  return dimension && exponent ? { ...unit, ...names, dimension, size: unit.size.power(exponent) } : null;
}

/** A month is no set number of days, nor a year of weeks. */
export function areConvertible(a: Unit, b: Unit): boolean {
  const names = [a.one, b.one];
  const isVague =
    a.family !== b.family && (names.includes('month') || (names.includes('week') && names.includes('year')));
  return a.dimension === b.dimension && !isVague;
}
