import type { Statement } from '@algebra-photo-solver/notation';
import type { Rounding } from '../question';
import { condition, type Entry, type Vocabulary } from './entry';

const ROUND =
  '(?:(?:round(?:ed|ing)?(?: off)?|approximated?|correct|accurate)(?: (?:it|(?:your |the |each )?(?:answers?|numbers?)))? )?(?:to |with |in )?(?:the )?';
/** The power of ten that each word of a place stands for: "hundred thousandth" is 2 + 3 places. */
const POWERS: Readonly<Record<string, number>> = {
  one: 0,
  ten: 1,
  hundred: 2,
  thousand: 3,
  lakh: 5,
  million: 6,
  crore: 7,
  billion: 9,
};
const PLACE =
  '(?:(?:{spelled} |hundred )?(?:thousand|million|billion)(?:th)?|hundred(?:th)?|lakh|crore|tenth|ten|one|{ordinal}|{spelled})s?';

function countOf([count]: readonly Statement[]): number {
  return count?.kind === 'number' ? Number(count.digits) : NaN;
}

/** NaN for a number that is no power of ten, such as the 5 of "the nearest 5". */
function placesIn(place: string, values: readonly Statement[]): number {
  if (/^(?:10*|0?\.0*1)$/.test(place.replace(/,/g, '')))
    return Math.round(-Math.log10(Number(place.replace(/,/g, '')))) || 0;
  const powers = place
    .replace(/th$/, '')
    .split(' ')
    .map((word) => POWERS[word] ?? NaN);
  const power = powers.reduce((a, b) => a + b);
  if (Number.isNaN(power)) return /^(?:cent|penny)$/.test(place) ? 2 : values.length > 0 ? NaN : 0;
  return place.endsWith('th') ? power : -power || 0;
}

function nearest(values: readonly Statement[], words: string): Rounding {
  const [, place = '', unit] =
    /(?:nearest|the) (?!nearest)(.*?)(?:s? place|s)?(?: of an? (\w+))?$/.exec(
      words.replace(/^.* (?=nearest)/, ''),
    ) ?? [];
  const named = /^(?:whole )?(percent|dollar|cent|degree)$/.exec(place)?.[1]?.replace(/^cent$/, 'dollar');
  return { digits: placesIn(place, values), counted: 'places', unit: unit ?? named ?? null };
}

function rounding(says: string, read: (values: readonly Statement[], words: string) => Rounding): Entry {
  return {
    role: 'condition',
    says: [ROUND + says],
    sets: (values, words) => ({ rounding: read(values, words) }),
  };
}

export const CONDITIONS = {
  places: rounding(
    String.raw`{count} (?:decimals?(?: places?| points?| digits?)?|d\.?p\.?|places?)`,
    (values) => ({
      digits: countOf(values),
      counted: 'places',
      unit: null,
    }),
  ),
  figures: rounding(
    String.raw`{count} (?:significant (?:figures?|digits?)|sig (?:\. )?figs?|s\.?f\.?)`,
    (values) => ({
      digits: Math.max(1, countOf(values)),
      counted: 'figures',
      unit: null,
    }),
  ),
  nearest: rounding(
    `(?:(?<=to the )(?=${PLACE} place(?: |$))|nearest )(?:${PLACE}(?: place)?(?: of an? [a-z]+)?|{number}(?= \\.|$)` +
      '|whole(?: number)?|integer|unit|cent|penny|dollar|degree|(?:whole )?percent|foot|inch|meter|metre|mile|year|hour|minute|day)',
    nearest,
  ),
  complex: condition(
    { complex: true },
    'real (?:or|and) (?:complex|imaginary|non real)|(?:allow|include|including) (?:complex|imaginary)',
    '(?:over the )?complex|imaginary(?: unit)?|{number} is the imaginary unit|in terms of {number}',
  ),
  real: condition(
    { real: true },
    '(?:only (?:the )?)?real(?= solutions?| answers?)|only (?:the )?real(?= roots| zero)',
    'real(?: solutions?| answers?| roots| zeroe?s| numbers| values)? only|only real (?:numbers|values)',
    '(?:over|in) the real(?:s| numbers?(?: system)?)|(?:no|without|ignore) (?:complex|imaginary) numbers',
  ),
  // The tokens have settled this already.
  plainLetter: condition(
    {},
    '(?:treat )?{letter} (?:is|as) (?:just |only )?an? (?:ordinary )?(?:variable|letter)|{letter} is real(?= \\.| ,|$)',
  ),
  positive: condition(
    { positiveVariables: true },
    '(?:variables?|letters) (?:are|is|represents?) (?:all )?(?:positive|non ?negative|greater than (?:or equal to )?zero)(?: real)?(?: numbers?| values)?',
    'positive variables|for (?:all )?positive (?:real )?(?:values|numbers)(?: of {letters})?',
  ),
  radians: condition({ radians: true }, 'radians?'),
  byCompletingTheSquare: condition({ method: 'completing-the-square' }, 'complet(?:es?|ing) the square'),
  byFormula: condition({ method: 'quadratic-formula' }, 'quadratic formula(?! if)'),
  bySquareRoots: condition(
    { method: 'square-roots' },
    'square roots? (?:property|method)|(?:by|using|use|with) (?:taking |extracting )?(?:the )?square roots',
  ),
  byFactoring: condition(
    { method: 'factoring' },
    '(?:by|using|use|with) (?:grouping and )?factor(?:ing|i[sz]ing|i[sz]ation)|zero product property|splitting the middle term',
  ),
  bySubstitution: condition({ method: 'substitution' }, 'substitution'),
  byElimination: condition(
    { method: 'elimination' },
    '(?:gauss(?:ian)? )?elimination|addition method|(?<=solve [^.]*)by addition',
  ),
  byGraphing: condition({ method: 'graphing' }, '(?:by|using|use) graphing|graphically'),
  byLongDivision: condition({ method: 'long-division' }, 'long division'),
  bySyntheticDivision: condition({ method: 'synthetic-division' }, 'synthetic (?:division|substitution)'),
} satisfies Vocabulary;
