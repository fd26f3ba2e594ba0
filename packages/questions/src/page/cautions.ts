/** Gives the reason to decline, or null where the text has nothing of the kind. */
type Caution = (maths: string) => string | null;

function where(pattern: RegExp, message: (...found: string[]) => string): Caution {
  return (maths) => {
    const found = pattern.exec(maths);
    return found && message(...found);
  };
}

const UNITS = /^(?:[cmk]m|[mk]g|ml|ft|in|yd|mi|lbs?|oz|hrs?|min|mph)$/i;

/** Letters that are all units, as in 5cm + 3m. In 5km + 10kn they are variables. */
const units: Caution = (maths) => {
  const runs = maths.match(/[a-z]+/gi) ?? [];
  const isAllUnits =
    /\d ?[a-z]{2}/i.test(maths) && runs.every((run) => UNITS.test(run) || /^[mghsl]$/i.test(run));
  return isAllUnits
    ? 'Units are not supported here. Put every amount in the same unit, and leave the unit out.'
    : null;
};

const CAUTIONS: readonly Caution[] = [
  where(
    /= ?[^=;,\n]*\d [a-z](?![a-z])(?:(?!and|or)[^=;,\n])*=/i,
    () => 'This looks like two equations. Put each on a line of its own.',
  ),
  where(
    /(?:[=<>≤≥].*\d (\(\d{1,2}\))|\d (\[\d{1,2}\]))$/,
    (_, round, square) =>
      `The ${round ?? square} at the end could be a label or a factor. Remove it, or put × before it.`,
  ),
  where(/[$£€₹].*[-−+] ?[\d.]+ ?%(?! ?[×*(])/, () => 'Say what the percent is of, as in 20 + 15% × 20.'),
  where(/(?:^|\s)\? ?[-−+×*/÷=]/, () => 'Write a letter such as x in place of the question mark.'),
  units,
];

/** Why maths that would parse is declined: as algebra it would mean something that the student did not. */
export function cautionFor(maths: string): string | null {
  return CAUTIONS.map((caution) => caution(maths)).find((message) => message !== null) ?? null;
}
