import type { Statement } from '@algebra-photo-solver/notation';
import type { Rounding } from '../question';
import { condition, type Entry, type Vocabulary } from './entry';

const ROUND =
  '(?:(?:round(?:ed|ing)?(?: off)?|approximated?|correct|accurate)(?: (?:it|(?:your |the |each )?(?:answers?|numbers?)))? )?(?:to |with |in )?(?:the )?';
const PLACES: Readonly<Record<string, number>> = {
  million: -6,
  'hundred thousand': -5,
  thousand: -3,
  hundred: -2,
  hundredth: 2,
  thousandth: 3,
  cent: 2,
  penny: 2,
};

function countOf([count]: readonly Statement[]): number {
  return count?.kind === 'number' ? Number(count.digits) : NaN;
}

/** "ten" and "tenth" come as values, and the other places as words. */
function nearest(values: readonly Statement[], words: string): Rounding {
  const [, place = '', unit] = /nearest (.*?)(?:s? place|s)?(?: of an? (\w+))?$/.exec(words) ?? [];
  const named = /^(?:whole )?(percent|dollar|cent|degree)$/.exec(place)?.[1]?.replace(/^cent$/, 'dollar');
  const byTen = { ten: -1, tenth: 1, 'ten thousand': -4, 'ten thousandth': 4 }[place];
  const digits = byTen ?? PLACES[place] ?? (values.length > 0 ? NaN : 0);
  return { digits, counted: 'places', unit: unit ?? named ?? null };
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
    'nearest (?:(?:(?:{spelled} )?(?:thousandth|thousand)|hundred thousand|hundredth|hundred|million|{ordinal}|{spelled})s?(?: place)?(?: of an? [a-z]+)?' +
      '|whole(?: number)?|integer|unit|cent|penny|dollar|degree|(?:whole )?percent|foot|inch|meter|metre|mile|year|hour|minute|day)',
    nearest,
  ),
  complex: condition(
    { complex: true },
    'real (?:or|and) (?:complex|imaginary|non real)|(?:allow|include|including) (?:complex|imaginary)',
    '(?:over the )?complex|imaginary(?: unit)?|{number} is the imaginary unit|in terms of {number}',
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
  byElimination: condition({ method: 'elimination' }, 'elimination|addition method'),
  byGraphing: condition({ method: 'graphing' }, '(?:by|using|use) graphing|graphically'),
  byLongDivision: condition({ method: 'long-division' }, 'long division'),
  bySyntheticDivision: condition({ method: 'synthetic-division' }, 'synthetic division'),
} satisfies Vocabulary;
