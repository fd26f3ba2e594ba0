import type { ExpressionOf } from './tree';

export type Recurring = Pick<ExpressionOf<'recurring'>, 'digits' | 'repeating'>;

const OVERLINE = '\u0305';
const LONGEST_BLOCK = 20;

/** What repeats in 0.4777…: a block seen at least twice, over at least half of the significant decimals. */
export function recurringFromDots(decimal: string): Recurring | null {
  const [whole = '', decimals = ''] = decimal.split('.');
  const zeros = decimals.length - decimals.replace(/^0+/, '').length;
  let best: { lead: number; period: number } | null = null;
  for (let period = 1; period <= LONGEST_BLOCK; period++) {
    let lead = decimals.length - period;
    while (lead > 0 && decimals[lead - 1] === decimals[lead - 1 + period]) lead--;
    const shown = decimals.length - lead;
    if (lead >= 0 && shown >= 2 * period && shown >= lead - zeros && lead < (best?.lead ?? Infinity))
      best = { lead, period };
  }
  if (!best) return null;
  const repeating = decimals.slice(best.lead, best.lead + best.period);
  return repeating === '0' ? null : { digits: `${whole || '0'}.${decimals.slice(0, best.lead)}`, repeating };
}

export function withBar(digits: string): string {
  return digits.replace(/\d/g, `$&${OVERLINE}`);
}

/** 0.1(6) with a bar over its 6. */
export function withBracketsRecurring(text: string): string {
  return text.replace(/(\.\d+)\((\d+)\)/g, (_, lead: string, repeating: string) => lead + withBar(repeating));
}

/** With dots where they say enough, and otherwise with a bar. */
export function printRecurring({ digits, repeating }: Recurring): string {
  const shown = digits + repeating.repeat(repeating.length > 2 ? 2 : 3);
  const read = recurringFromDots(shown);
  if (read?.digits === digits && read.repeating === repeating) return `${shown}…`;
  return digits + withBar(repeating);
}

/** The exact value, not reduced: 0.4777… is 43/90. */
export function recurringValue({ digits, repeating }: Recurring): { numerator: bigint; denominator: bigint } {
  const [whole = '', lead = ''] = digits.split('.');
  return {
    numerator: BigInt(whole + lead + repeating) - BigInt(whole + lead),
    denominator: BigInt('9'.repeat(repeating.length) + '0'.repeat(lead.length)),
  };
}
