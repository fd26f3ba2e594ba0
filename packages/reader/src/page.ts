import type { Attempt } from './whole';
import { readExercise } from './exercises';
import { isProblemNumber } from './labels';
import { type Exercise, exercisesOf } from './layout';
import type { Page } from './lines';
import { mean } from './lists';
import { lengthOf, type Location } from './locate';
import { type Glance, glanceAt, type Sitting } from './looks';
import { cornersOf, type Picture, regionAround, widened } from './picture';
import { mayGoOnFrom, type PlacedRow } from './placing';
import type { Box, Circumstances, FoundProblem, Reading } from './reading';
import { hasMaths, rowsOf } from './rows';

/** More lines than this are no page of problems, and would take too long. */
const MOST_LINES = 160;
/** In digit heights, around a problem's box. */
const MARGIN = 0.6;
/** In digit heights. Narrower writing is a speck or a lone symbol, which is worth reading only if it is plain. */
const SPECK = 2;
const LEGIBLE = 0.25;
/** In tokens. */
const SHORT_LINE = 6;
const TRIAL_LINES = 8;
/** In digit heights: the length of most problems. */
const USUAL_LENGTH = 14;
/** In digit heights. Closer looks stop once they have failed on this much writing. */
const PATIENCE = { problems: 160, none: 20 };

function isCutByEdge({ region, digitHeight }: Location, { width, height }: Picture): boolean {
  const { left, top, right, bottom } = regionAround(cornersOf(region), 0);
  const isSliver =
    right - left < 2.5 * digitHeight && (left < 0.5 * digitHeight || right > width - 0.5 * digitHeight);
  const middle = (top + bottom) / 2;
  return isSliver || middle < 0.3 * digitHeight || middle > height - 0.3 * digitHeight;
}

interface ReadLine extends Glance {
  readonly location: Location;
}

function rowsOn({ location, verdict, isHandwritten }: ReadLine, angle: number): PlacedRow[] {
  const { guesses, support, isSure } = verdict;
  const region = regionAround(cornersOf(location.region), angle);
  const width = region.right - region.left;
  if (!isSure && width < SPECK * location.digitHeight) return [];
  // A line that may or may not be a scribble must not drop out of its problem.
  const written = isSure ? guesses : guesses.filter(({ markup }) => markup !== '');
  const ways = (written.length > 0 ? written : guesses).map(({ markup, chance }) => ({
    rows: rowsOf(markup),
    chance,
  }));
  const rows = ways[0]?.rows ?? rowsOf('�');
  const alike = ways.filter((way) => way.rows.length === rows.length);
  return rows.map((row, at) => ({
    ...row,
    // By hand, a dot before a line is seldom a bullet, and often what is seen of ∴.
    label: isHandwritten && !/\w/.test(row.label ?? '') ? null : row.label,
    region: {
      ...region,
      left: region.left + (at * width) / rows.length,
      right: region.left + ((at + 1) * width) / rows.length,
    },
    digitHeight: location.digitHeight,
    isHandwritten,
    isSure,
    support,
    guesses: alike.map((way) => ({ markup: way.rows[at]?.body ?? '', chance: way.chance })),
  }));
}

function boxAround(rows: Exercise['rows'], picture: Picture): Box {
  const margin = MARGIN * rows[0].digitHeight;
  const around = regionAround(
    rows.flatMap(({ region }) => cornersOf(region)),
    0,
  );
  const { left, top, right, bottom } = widened(around, margin, margin, picture);
  const { width, height } = picture;
  return { x: left / width, y: top / height, width: (right - left) / width, height: (bottom - top) / height };
}

/** A number or a letter with no label is a page number, a mark or part of a figure. */
function isProblem({ rows }: Exercise, reading: Reading): boolean {
  if (reading.status === 'needsFigure') return true;
  const isWorthABox =
    rows[0].label !== null ||
    rows.some(({ body, support }) => support > LEGIBLE && /.[-+=<>≤≥×÷·/‖↑(]|√|“/.test(body));
  return (
    isWorthABox &&
    (reading.status !== 'nothing' || (rows[0].label !== null && rows.some(({ body }) => hasMaths(body))))
  );
}

interface Found {
  readonly exercise: Exercise;
  readonly reading: Reading;
}

function problemsAmong(rows: readonly PlacedRow[], circumstances: Circumstances): Found[] {
  const found = exercisesOf(rows)
    .map((exercise) => ({ exercise, reading: readExercise(exercise, false, circumstances) }))
    .filter(({ exercise, reading }) => isProblem(exercise, reading));
  const figured = found
    .filter(({ reading }) => reading.status === 'needsFigure')
    .map(({ exercise }) => exercise.rows[0]);
  const isOfFigure = ({ label, region, digitHeight }: PlacedRow, question: PlacedRow): boolean =>
    !isProblemNumber(label) ||
    (region.left > question.region.left + digitHeight && region.left < question.region.right);
  // Beside printed problems, loose handwriting is working.
  const set = found.filter(
    ({
      exercise: {
        rows: [head],
      },
    }) =>
      figured.includes(head) ||
      !(
        figured.some((question) => isOfFigure(head, question)) ||
        (head.isHandwritten && head.label === null)
      ),
  );
  return set.length > 0 ? set : found;
}

function readingOfOnly(
  exercise: Exercise,
  rows: readonly PlacedRow[],
  circumstances: Circumstances,
): Reading {
  const reading = readExercise(exercise, true, circumstances);
  if (reading.status !== 'read' || !rows.some((row) => mayGoOnFrom(exercise.rows[0], row))) return reading;
  const { problemText, instruction } = reading;
  return { status: 'doubtful', drafts: [problemText], instruction, working: null, doubt: null };
}

function readingOfPage(rows: readonly PlacedRow[], { picture, circumstances }: Sitting): Reading {
  const found = problemsAmong(rows, circumstances);
  const [first] = found;
  if (!first) return { status: 'nothing' };
  if (found.length === 1) return readingOfOnly(first.exercise, rows, circumstances);
  const problems = found.map(({ exercise, reading }): FoundProblem => ({
    box: boxAround(exercise.rows, picture),
    label: exercise.rows[0].label ?? '',
    instruction: reading.status === 'nothing' ? '' : reading.instruction,
    text: reading.status === 'read' ? reading.problemText : null,
  }));
  const drafts = problems.flatMap(({ text }) => text ?? []);
  const mayBeWorking =
    drafts.length === problems.length && found.every(({ exercise }) => exercise.rows[0].label === null);
  return {
    status: 'several',
    problems,
    drafts,
    instruction: problems[0]?.instruction ?? '',
    working: mayBeWorking ? drafts.join('\n') : null,
  };
}

/** A question that needs its figure will be declined, and the working on a page of printed problems is not used. */
function deservesCloserLook({ isHandwritten }: ReadLine, found: readonly Found[]): boolean {
  if (found.length === 1) return found[0]?.reading.status !== 'needsFigure';
  return !isHandwritten || found.some(({ exercise }) => exercise.rows[0].isHandwritten);
}

/** A lone symbol can look like another when it is turned, so it says little of how legible the page is. */
function legibilityOf({ verdict: { support, guesses } }: ReadLine): number {
  return support * Math.min(1, (guesses[0]?.markup.length ?? 0) / SHORT_LINE);
}

/** Gives none where the likeliest lines are all illegible, as in a scene or on a page that lies another way up. */
async function glancesAt(sitting: Sitting, page: Page): Promise<ReadLine[]> {
  const oddness = (line: Location): number => Math.abs(Math.log(lengthOf(line) / USUAL_LENGTH));
  const whole = page.lines.filter((line) => !isCutByEdge(line, sitting.picture)).slice(0, MOST_LINES);
  const lines: ReadLine[] = [];
  for (const location of whole.sort((a, b) => oddness(a) - oddness(b))) {
    if (lines.length === TRIAL_LINES && lines.every((line) => legibilityOf(line) < LEGIBLE)) return [];
    lines.push({ location, ...(await glanceAt(sitting, location, 'line')) });
  }
  // Short lines of print repay a closer look best.
  return lines.sort(
    (a, b) =>
      Number(a.isHandwritten) - Number(b.isHandwritten) || lengthOf(a.location) - lengthOf(b.location),
  );
}

/** Reads each line, groups the lines into problems, and gives the one problem or the several. */
export async function readPage(sitting: Sitting, page: Page): Promise<Attempt> {
  const lines = await glancesAt(sitting, page);
  const rowsSoFar = (): PlacedRow[] => lines.flatMap((line) => rowsOn(line, page.angle));

  const atFirst = problemsAmong(rowsSoFar(), sitting.circumstances);
  let patience = atFirst.length > 0 ? PATIENCE.problems : PATIENCE.none;
  for (const [at, line] of lines.entries()) {
    if (line.verdict.isSure || patience < 0 || !deservesCloserLook(line, atFirst)) continue;
    lines[at] = { ...line, verdict: await line.settled() };
    if (!lines[at].verdict.isSure) patience -= lengthOf(line.location);
  }
  return { reading: readingOfPage(rowsSoFar(), sitting), support: mean(lines, legibilityOf) || 0 };
}
