import { type Attempt, readBlock } from './whole';
import { findLines, type Page } from './lines';
import { heightOf, lengthOf, locate, type Location, turnedTo } from './locate';
import type { Sitting } from './looks';
import { loadNetworks, type Networks } from './networks';
import { readPage } from './page';
import { decode } from './picture';
import type { Circumstances, Reader, Reading } from './reading';

export type { Box, Circumstances, Figure, FoundProblem, Reader, Reading, Span } from './reading';

/** In digit heights. Writing no taller than this is one line, and is read without a search for others. */
const ONE_LINE = { maths: 3.2, words: 2.2 };
/** The recogniser reads this many lines at once, if they are no longer than this many digit heights. */
const BLOCK = { lines: 4, length: 30 };
/** With this much support, a reading shows that the writing was found whole, and the right way up. */
const PLAUSIBLE = 0.3;
/** In digit heights. The locator learnt from single problems, and may take a column of them for a line on its side. */
const PAGE_HEIGHT = 9;
const NEARLY_SURE = 0.68;
const NO_ATTEMPT: Attempt = { reading: { status: 'nothing' }, support: 0 };
const MERIT: Readonly<Record<Reading['status'], number>> = {
  nothing: 0,
  doubtful: 1,
  several: 2,
  needsFigure: 2,
  read: 2,
};

function mayBeBlock({ lines }: Page): boolean {
  return lines.length <= BLOCK.lines && lines.every((line) => lengthOf(line) < BLOCK.length);
}

function better(first: Attempt, second: Attempt): Attempt {
  const merit = ({ reading, support }: Attempt): number => MERIT[reading.status] + support / 2;
  return merit(second) > merit(first) ? second : first;
}

/** Writing that was in doubt as a whole must not be tried in other ways until it passes as something else. */
function contradicts({ reading }: Attempt, block: Attempt): boolean {
  if (reading.status !== 'read' || block.reading.status !== 'doubtful' || block.support < PLAUSIBLE)
    return false;
  return !block.reading.drafts[0]?.startsWith(reading.problemText);
}

async function readTurned(sitting: Sitting, writing: Location | null, turns: number): Promise<Attempt> {
  const location = writing && turnedTo(turns, writing);
  const height = location ? heightOf(location) : Infinity;
  const isOneLine =
    location && height < (lengthOf(location) < BLOCK.length ? ONE_LINE.maths : ONE_LINE.words);
  let block = isOneLine ? await readBlock(sitting, location, height < ONE_LINE.words ? 1 : 2) : NO_ATTEMPT;
  if (block.reading.status === 'read') return block;

  const page = await findLines(sitting.networks, sitting.picture, turns, location?.digitHeight);
  if (location && !isOneLine && mayBeBlock(page))
    block = await readBlock(sitting, location, page.lines.length);
  // The finder frames a line more closely, which may settle one that fell just short.
  const isPastHelp = page.lines.length < 2 && block.support >= PLAUSIBLE && block.support < NEARLY_SURE;
  if (block.reading.status === 'read' || isPastHelp) return block;

  let lines = await readPage(sitting, page);
  // A figure or a chat bubble can pass for one large symbol.
  if (
    page.isFromAfar &&
    Math.max(block.support, lines.support) < 2 * PLAUSIBLE &&
    lines.reading.status !== 'read'
  )
    lines = better(lines, await readPage(sitting, await findLines(sitting.networks, sitting.picture, turns)));
  return contradicts(lines, block) ? block : better(lines, block);
}

async function read(
  networks: Networks,
  image: Uint8Array,
  circumstances: Circumstances = {},
): Promise<Reading> {
  const picture = await decode(image);
  const writing = await locate(networks, picture);
  const likely = writing && heightOf(writing) < PAGE_HEIGHT ? writing.turns : 0;
  // The locator hardly tells the top of a line from its bottom, and can take a tall fraction for a line on its side.
  // Some maths makes sense either way up, so upright is tried first: c - 8 > 0 turns into 0 < 8 - 3.
  let best = NO_ATTEMPT;
  const sideways = writing && writing.turns % 2 ? [writing.turns, (writing.turns + 2) % 4] : null;
  for (const turns of sideways && likely ? [...sideways, 0] : [0, ...(sideways ?? [2])]) {
    const attempt = await readTurned({ networks, picture, circumstances }, writing, turns);
    best = better(best, attempt);
    const isRightWayUp = likely === turns ? attempt.support >= PLAUSIBLE : attempt.support >= 2 * PLAUSIBLE;
    if (!writing || isRightWayUp || attempt.reading.status === 'read') break;
  }
  return best.reading;
}

export async function loadReader(): Promise<Reader> {
  const networks = await loadNetworks();
  return { read: (image, circumstances) => read(networks, image, circumstances) };
}
