import type { Rounding } from '../question';

const COUNTS = ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];
const COUNT = String.raw`\d|${COUNTS.join('|')}`;
const PLACES = ['tenth', 'hundredth', 'thousandth', 'ten thousandth'];

/** "Round your answer to the nearest tenth", "correct to 2 d.p.", as the source of a regular expression. */
export const ROUNDING =
  String.raw`(?:(?:round(?:ed|ing)?(?: off)?|approximated?|correct|give|accurate)(?: (?:it|(?:your |the )?answers?))? )?(?:to |with |in )?(?:the )?` +
  String.raw`(?:(${COUNT}) ?(?:decimals?(?: places?| points?| digits?)?|d\.? ?p\b|places?)` +
  String.raw`|(${COUNT}) ?(?:significant (?:figures?|digits?)|sig\.? ?figs?|s\.? ?f\b)` +
  String.raw`|nearest (?:(tenth|hundredth|(?:ten[- ])?thousandth)s?(?: place)?(?: of an? ([a-z]+))?|whole number|integer|(cent|dollar|(?:whole )?percent)))`;

function countOf(text: string): number {
  return /\d/.test(text) ? Number(text) : COUNTS.indexOf(text);
}

/** What a match of `ROUNDING` asks for. */
export function roundingFrom(match: RegExpExecArray): Rounding {
  const [places, figures, place = '', unit, named] = match.slice(1).map((group) => group?.toLowerCase());
  if (figures !== undefined) return { digits: Math.max(1, countOf(figures)), counted: 'figures', unit: null };
  if (named === 'cent') return { digits: 2, counted: 'places', unit: 'dollar' };
  return {
    digits: places === undefined ? PLACES.indexOf(place.replace('-', ' ')) + 1 : countOf(places),
    counted: 'places',
    unit: unit ?? named?.replace('whole ', '') ?? null,
  };
}

const IN_PROSE = new RegExp(
  String.raw`,? \(?(?:if (?:necessary|needed), )?(?=round|approx|correct|give|to the)${ROUNDING}(?:,? (?:if|when|as) (?:necessary|needed))?\.?\)?(?=[.?,]|$| [A-Z])`,
  'i',
);

/** A word problem without its request to round, and that request. */
export function separateRounding(text: string): { story: string; rounding: Rounding | null } {
  const match = IN_PROSE.exec(text);
  if (match === null) return { story: text, rounding: null };
  const before = text.slice(0, match.index);
  const after = text.slice(match.index + match[0].length);
  const stop = /[.?]$/.test(before) || /^[.?,]/.test(after) ? '' : '.';
  return { story: before + stop + after, rounding: roundingFrom(match) };
}
