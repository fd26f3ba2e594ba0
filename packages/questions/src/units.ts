export type Dimension = 'time' | 'length' | 'area' | 'volume' | 'mass';

export interface UnitOfMeasure {
  readonly dimension: Dimension;
  /** The units that are learned together, named after one of them. */
  readonly family: string;
  /** An exact decimal, in seconds, milligrams, or millimeters and their squares and cubes. */
  readonly size: string;
  readonly one: string;
  readonly many: string;
  readonly shortForms: readonly string[];
}

/** Each unit is its size, its singular and plural, and its short forms. Customary units are those of the US. */
const FAMILIES: readonly (readonly [Dimension, string, string])[] = [
  ['time', 'hours', '1 second seconds sec secs s; 60 minute minutes min mins; 3600 hour hours hr hrs h'],
  ['time', 'days', '86400 day days; 604800 week weeks'],
  ['time', 'years', '2628000 month months; 31536000 year years yr yrs'],
  [
    'length',
    'feet',
    '25.4 inch inches in; 304.8 foot feet ft; 914.4 yard yards yd yds; 5029.2 rod rods; 1609344 mile miles mi',
  ],
  [
    'length',
    'meters',
    '1 millimeter millimeters mm; 10 centimeter centimeters cm; 100 decimeter decimeters dm',
  ],
  ['length', 'meters', '1000 meter meters m; 1000000 kilometer kilometers km kms'],
  ['area', 'land', '4046856422.4 acre acres; 10000000000 hectare hectares ha'],
  ['mass', 'pounds', '28349.523125 ounce ounces oz; 453592.37 pound pounds lb lbs; 907184740 ton tons'],
  [
    'mass',
    'grams',
    '1 milligram milligrams mg; 1000 gram grams g; 1000000 kilogram kilograms kg kgs kilo kilos',
  ],
  ['mass', 'grams', '1000000000 tonne tonnes'],
  [
    'volume',
    'gallons',
    '473176.473 pint pints pt; 946352.946 quart quarts qt; 3785411.784 gallon gallons gal',
  ],
  [
    'volume',
    'cups',
    '4928.92159375 teaspoon teaspoons tsp; 14786.76478125 tablespoon tablespoons tbsp; 236588.2365 cup cups',
  ],
  [
    'volume',
    'liters',
    '1000 milliliter milliliters ml cc; 1000000 liter liters l; 1000000000 kiloliter kiloliters kl',
  ],
];

export const UNITS: readonly UnitOfMeasure[] = FAMILIES.flatMap(([dimension, family, units]) =>
  units.split('; ').map((entry) => {
    const [size = '', one = '', many = '', ...shortForms] = entry.split(' ');
    return { dimension, family, size, one, many, shortForms };
  }),
);

const BY_NAME = new Map(
  UNITS.flatMap((unit) => [unit.one, unit.many, ...unit.shortForms].map((name) => [name, unit] as const)),
);

/** By any of its spellings, British ones too. */
export function unitOfMeasure(name: string): UnitOfMeasure | undefined {
  return BY_NAME.get(name.toLowerCase().replace(/(?<=met|lit)re(s?)$/, 'er$1'));
}

/** The source of a regular expression for any of these spellings, the longest first. */
export function anyUnit(spellings: (unit: UnitOfMeasure) => readonly string[]): string {
  const names = UNITS.flatMap(spellings).sort((a, b) => b.length - a.length);
  return `(?:${names.join('|').replace(/(?<=met|lit)er/g, '(?:er|re)')})`;
}
