import { Rational } from '@algebra-photo-solver/calculator';

/** Gives the reason to decline, or null where the text has no such notation. */
type Lookalike = (maths: string) => string | null;

function where(pattern: RegExp, message: (...found: string[]) => string): Lookalike {
  return (maths) => {
    const found = pattern.exec(maths);
    return found && message(...found);
  };
}

function trailingDots(_: string, whole = '', decimals = ''): string {
  const [, lead = '', block] = /^(\d*?)(\d{1,12}?)\2+$/.exec(decimals) ?? [];
  if (block === undefined) return 'The dots leave the rest unsaid. Write the whole problem out.';
  const once = Rational.fromDigits(`0${whole}.${lead}${block}`);
  const rest = Rational.of(
    BigInt(block),
    BigInt('9'.repeat(block.length) + '0'.repeat(lead.length + block.length)),
  );
  return `The dots leave the rest of the digits unsaid. If the ${block} repeats forever, write ${once.add(rest).toString()} in place of the decimal.`;
}

const UNITS = /^(?:[cmk]m|[mk]g|ml|ft|in|yd|mi|lbs?|oz|hrs?|min|mph)$/i;

/** Letters that are all units, as in 5cm + 3m. In 5km + 10kn they are variables. */
const units: Lookalike = (maths) => {
  const runs = maths.match(/[a-z]+/gi) ?? [];
  const isAllUnits =
    /\d ?[a-z]{2}/i.test(maths) && runs.every((run) => UNITS.test(run) || /^[mghsl]$/i.test(run));
  return isAllUnits
    ? 'Units are not supported. Put every amount in the same unit, and leave the unit out.'
    : null;
};

/** P(n) and f(x + 1), where the name is not also a variable as in x(x) + 3x. */
const functionNotation: Lookalike = (maths) => {
  const calls = maths.matchAll(
    /(?:^|[^a-z])(f) ?\(|(?:^|[^a-z])(g) ?\(-?\w+\)|(?:^|[^\w)])([a-wyz])\((?:[a-z]|-?\d+)\)/gi,
  );
  const name = [...calls]
    .map((call) => call.slice(1).join(''))
    .find((letter) => !new RegExp(`${letter}(?! ?\\()`).test(maths.replace(/log|inf/g, '')));
  return name === undefined
    ? null
    : `${name}(…) looks like a function. Define it and ask for one value, as in "${name}(x) = 2x + 3, find ${name}(4)", or write ${name} × (…) for a product.`;
};

/** In "2 x (3 + 4)" and "5 x -3", the spaces make a times sign of what the notation reads as a letter. */
const spacedCross: Lookalike = (maths) => {
  const isOnlyCrosses = !/[a-z]/i.test(maths.replace(/(?<=[\d)]) x (?=[\d(√]|[-−]\d)|sqrt/gi, ''));
  return isOnlyCrosses && /\) x | x [(√s]|^[^=]* x [-−][^=]*$/i.test(maths)
    ? 'The x could be a letter or a times sign. Write × or * to multiply, or remove the spaces around the letter.'
    : null;
};

const LOOKALIKES: readonly Lookalike[] = [
  spacedCross,
  where(
    /= ?[^=;,\n]*\d [a-z](?![a-z])(?:(?!and|or)[^=;,\n])*=/i,
    () => 'This looks like two equations. Put each on a line of its own.',
  ),
  where(
    /(?:^|[-−+] ?)([\d.]+)x([23])(?: ?[-−+] ?[\d.]+)? ?=/,
    (_, lead, digit) =>
      `${lead}x${digit} can be read two ways. Write ${lead}x^${digit} for a power, or ${lead} × ${digit} to multiply.`,
  ),
  where(
    /(?:^|[^\d.])([\d.]+)([eE])([-−+]?\d+)(?![\d.]*e)/,
    (_, digits = '', letter = '', power = '') =>
      `${digits}${letter}${power} can be read two ways. Write ${digits} × 10^${power.replace('+', '')} for a power of ten, or ${digits}e ${/^\d/.test(power) ? `× ${power}` : power.replace(/^./, '$& ')} for the number e.`,
  ),
  where(/(?:^|[^\w(])\(?d(?:\^?[2²])?[a-z]?\)? ?\/ ?\(?d[txyθ]/, () => 'Derivatives are not supported.'),
  where(/(?:^|[^a-z])lg ?[(\d]/, () => 'Write log for a logarithm to base 10, or log(2, x) for base 2.'),
  where(/\d ?% ?\d/, () => 'Write "of" or × after a percent. The % sign does not give a remainder here.'),
  where(
    /(?:[=<>≤≥].*\d (\(\d{1,2}\))|\d (\[\d{1,2}\]))$/m,
    (_, round, square) =>
      `The ${round ?? square} at the end could be a label or a factor. Remove it, or put × before it.`,
  ),
  units,
  functionNotation,
];

function firstOf(lookalikes: readonly Lookalike[], text: string): string | null {
  return lookalikes.map((lookalike) => lookalike(text)).find((message) => message !== null) ?? null;
}

/** Why maths that would parse is declined: as algebra it would mean something that the student did not. */
export function lookalikeIn(maths: string): string | null {
  return firstOf(LOOKALIKES, maths);
}

const GAPS: readonly Lookalike[] = [
  where(/\$.*[-−+] ?[\d.]+ ?%(?! ?[×*(])/, () => 'Say what the percent is of, as in 20 + 15% × 20.'),
  where(/(?:^|\D)(\d{0,20})(?:\.(\d{1,60})|\d) ?(?:\.\.|…)/, trailingDots),
  where(/(?:^|[\s:])\? ?[-−+×*/÷=]/, () => 'Write a letter such as x in place of the question mark.'),
];

/** The same for something left unsaid, which shows only in marks that cleaning removes. */
export function gapIn(text: string): string | null {
  return firstOf(GAPS, text);
}
