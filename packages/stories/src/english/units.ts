import { Rational } from '@algebra-photo-solver/calculator';
import { UNITS as MEASURES } from '@algebra-photo-solver/questions';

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

/** What stories count besides measures. Each unit is its size, its singular and plural, and its other spellings. */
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
];

/** In a story these are more often plain words: a cup, "in". A penny is counted as a coin. */
const NOT_UNITS = /^(?:penny|in|cups?|acres?|hectares?|ha|pt|(?:tea|table)spoons?|tb?sp)$/;

const OWN = FAMILIES.flatMap(([dimension, family, units]) =>
  units.split('; ').map((entry) => {
    const [size = '', one = '', many = '', ...shortForms] = entry.split(' ');
    return { dimension, family, size, one, many, shortForms };
  }),
);

const UNITS = new Map(
  [...OWN, ...MEASURES].flatMap(({ size, shortForms, ...named }) => {
    const symbol = shortForms.find((spelling) => /[$£€₱₹]/.test(spelling));
    const unit: Unit = { ...named, size: Rational.fromDigits(size), symbol };
    return [unit.one, unit.many, ...shortForms].flatMap((name) =>
      NOT_UNITS.test(name) ? [] : [[name, unit] as const],
    );
  }),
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
