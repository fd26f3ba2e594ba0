import { readingOf } from './exercises';
import type { Location } from './locate';
import { glanceAt, type Sitting } from './looks';
import type { Reading } from './reading';
import { hasMaths, rowsOf, wordsIn } from './rows';
import type { Verdict } from './verdict';

export interface Attempt {
  readonly reading: Reading;
  /** How well the writing could be made out, from 0 to 1, whether or not it is a problem. */
  readonly support: number;
}

/** Several labels, or words among several lines, can be sorted out only from where each line stands. */
function needsLayout({ guesses: [best] }: Verdict, lines: number): boolean {
  const rows = rowsOf(best?.markup ?? '');
  const isPlain = (body: string): boolean => wordsIn(body) === '' && (hasMaths(body) || body === '_');
  return (
    rows.filter(({ label }) => label !== null).length > 1 ||
    (lines > 1 && !rows.every(({ body }) => isPlain(body)))
  );
}

/** Reads all the writing at once, which keeps a brace, columns or a tall fraction whole. */
export async function readBlock(sitting: Sitting, location: Location, lines: number): Promise<Attempt> {
  const glance = await glanceAt(sitting, location, 'block');
  const verdict = needsLayout(glance.verdict, lines) ? glance.verdict : await glance.settled();
  if (needsLayout(verdict, lines)) return { reading: { status: 'nothing' }, support: 0 };
  const ways = verdict.guesses.map(({ markup }) => rowsOf(markup));
  const reading = readingOf(ways, verdict.isSure, sitting.circumstances);
  return { reading, support: reading.status === 'nothing' ? 0 : verdict.support };
}
