import { Rational } from '@algebra-photo-solver/calculator';

export interface Unit {
  readonly dimension:
    'money' | 'percent' | 'time' | 'clock' | 'length' | 'area' | 'mass' | 'volume' | 'angle';
  /** Only units of one family are converted: a day's work is not 24 hours, nor a month 30 days. */
  readonly family: string;
  readonly size: Rational;
  readonly one: string;
  readonly many: string;
  /** Written before the number. */
  readonly symbol?: string;
}

/** Each unit is its size, its singular and plural, and its other spellings. */
const FAMILIES: readonly (readonly [Unit['dimension'], string, string])[] = [
  [
    'money',
    'money',
    '100 dollar dollars $ buck bucks; 100 pound pounds £; 100 euro euros €; 100 peso pesos ₱',
  ],
  ['money', 'money', '100 rupee rupees ₹ rs; 1 cent cents ¢; 1 penny pence; 1 paisa paise'],
  ['percent', 'percent', '1 percent percent % percentage'],
  ['angle', 'angle', '1 degree degrees °'],
  ['clock', 'clock', "1 o'clock o'clock"],
  ['time', 'hours', '1 second seconds sec secs s; 60 minute minutes min mins; 3600 hour hours hr hrs h'],
  ['time', 'days', '1 day days; 7 week weeks'],
  ['time', 'years', '1 month months; 12 year years yr yrs'],
  [
    'length',
    'feet',
    '1 inch inches; 12 foot feet ft feets; 36 yard yards yd; 198 rod rods; 63360 mile miles mi',
  ],
  ['length', 'meters', '1 millimeter millimeters mm; 10 centimeter centimeters cm; 1000 meter meters m'],
  ['length', 'meters', '1000000 kilometer kilometers km kms'],
  ['mass', 'pounds', '1 ounce ounces oz; 16 pound pounds lb lbs; 32000 ton tons'],
  [
    'mass',
    'grams',
    '1 milligram milligrams mg; 1000 gram grams g; 1000000 kilogram kilograms kg kgs kilo kilos',
  ],
  ['volume', 'gallons', '1 pint pints; 2 quart quarts qt; 8 gallon gallons gal'],
  ['volume', 'liters', '1 milliliter milliliters ml cc; 1000 liter liters l'],
];

const UNITS = new Map(
  FAMILIES.flatMap(([dimension, family, units]) =>
    units.split('; ').flatMap((entry) => {
      const [size = '', one = '', many = '', ...others] = entry.split(' ');
      const symbol = others.find((spelling) => /[$£€₱₹]/.test(spelling));
      const unit: Unit = { dimension, family, size: Rational.fromDigits(size), one, many, symbol };
      // A penny is counted as a coin.
      return [one, many, ...others].flatMap((name) => (name === 'penny' ? [] : [[name, unit] as const]));
    }),
  ),
);

const SQUARES = new Map(
  [...UNITS.values()].map((unit): [Unit, Unit] => [
    unit,
    {
      dimension: 'area',
      family: `square ${unit.family}`,
      size: unit.size.power(2),
      one: `square ${unit.one}`,
      many: `square ${unit.many}`,
    },
  ]),
);

export function unitNamed(word: string): Unit | undefined {
  return UNITS.get(word.replace(/(?<=met|lit)re(s?)$/, 'er$1'));
}

/** A unit that the code itself names. */
export function unit(name: string): Unit {
  return UNITS.get(name) as Unit;
}

export function squared(length: Unit): Unit {
  return SQUARES.get(length) as Unit;
}

export function sideOf(area: Unit): Unit {
  return unit(area.one.replace('square ', ''));
}
