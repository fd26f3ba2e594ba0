import { doubtIn } from './doubt';
import { interpret } from './interpret';
import { kindOf, ordinalOf } from './labels';
import type { Exercise } from './layout';
import { withLettersSettled } from './letters';
import { groupsOf, least } from './lists';
import { isWorking, type PlacedRow } from './placing';
import type { Circumstances, Reading } from './reading';
import { hasMaths, plainOf, type Row, wordsIn } from './rows';
import { questionOf } from './sentences';
import { figureIn } from './wording';

const MOST_DRAFTS = 3;
/** So many rows with only a number in each are the cells of a table, or the scale of a graph. */
const SCATTERED_NUMBERS = 4;
const CELLS = /(\|-?[\d.]+){4}/;
const AMONG_OPTIONS = { count: 4, support: 0.55, lead: 3 };
const NOTHING: Reading = { status: 'nothing' };

/** The reading of one problem, from each way that its rows may be read, likeliest first. */
export function readingOf(
  ways: readonly (readonly Row[])[],
  isSure: boolean,
  circumstances?: Circumstances,
): Reading {
  const contents = ways
    .slice(0, isSure ? 1 : undefined)
    .flatMap((rows) => interpret(rows, circumstances) ?? []);
  const [best] = contents;
  if (!best) return NOTHING;
  const { text, instruction } = best;
  if (isSure && best.isSound) return { status: 'read', problemText: text, instruction };
  const drafts = [...new Set(contents.map((content) => content.text))].slice(0, MOST_DRAFTS);
  return { status: 'doubtful', drafts, instruction, working: null, doubt: doubtIn(text, drafts[1]) };
}

/** A missed or misread option would shift the others, so each series of labels must count up from its first. */
function countsUp(rows: readonly Row[]): boolean {
  const labels = rows.slice(1).filter(({ label }) => label !== null);
  return (
    labels.every(({ body }) => body !== '') &&
    groupsOf(labels, ({ label }) => kindOf(label)).every(
      (series) => series.length === 1 || series.every(({ label }, at) => ordinalOf(label) === at + 1),
    )
  );
}

/** With so many rows, one or other is seldom beyond doubt. The answer must match an option, which guards against a slip. */
function willDoAmongOptions({ isHandwritten, guesses: [best, rival] }: PlacedRow): boolean {
  const chance = best?.chance ?? 0;
  return (
    !isHandwritten && chance >= AMONG_OPTIONS.support && chance >= AMONG_OPTIONS.lead * (rival?.chance ?? 0)
  );
}

function readingOfRows(written: readonly PlacedRow[], circumstances?: Circumstances): Reading {
  const rows = written.some(({ body }) => wordsIn(body) !== '') ? withLettersSettled(written) : written;
  const weakest = least(rows, ({ isSure, support }) => Number(isSure) + support);
  const others = (weakest?.guesses.slice(1) ?? []).map(({ markup: body }) =>
    rows.map((row) => (row === weakest ? { ...row, body } : row)),
  );
  const hasOptions = rows.slice(1).filter(({ label }) => label !== null).length >= AMONG_OPTIONS.count;
  const isSure = rows.every((row) => row.isSure || (hasOptions && willDoAmongOptions(row)));
  return readingOf([rows, ...others], isSure && countsUp(rows), circumstances);
}

/** The rows that state the problem, where the rest can only be a pupil's working. */
function statedIn(rows: readonly PlacedRow[], { hasNote = false }: Circumstances = {}): readonly PlacedRow[] {
  const [head] = rows;
  const start = rows.findIndex(
    (row) => isWorking(row) || (row !== head && row.label === null && row.body.startsWith('文')),
  );
  // Only words and options can go on in print below the working.
  const printed = rows.filter(
    (row, at) =>
      start < 0 || at < start || (!isWorking(row) && (row.label !== null || wordsIn(row.body) !== '')),
  );
  if (printed.some(({ body }) => hasMaths(body) || /\d/.test(body)) && printed[0] === head) return printed;
  const first = rows.findIndex(({ body }) => hasMaths(body));
  const unknowns = new Set(rows[first]?.body.replace(/“[^”]*”/g, '').match(/[a-z]/gi));
  const goesOn = /^文?[=⇒]/.test(rows[first + 1]?.body ?? '');
  // Two lines, or several unknowns, may be a system.
  return goesOn || (hasNote && unknowns.size <= 1 && rows.length > first + 2)
    ? rows.slice(0, first + 1)
    : rows;
}

function needsFigure(rows: readonly PlacedRow[]): Reading | null {
  const worded = rows.filter(({ label, body }, at) => wordsIn(body) !== '' && (at === 0 || label === null));
  const named = figureIn(worded.map(({ body }) => plainOf(body)).join(' '));
  const numbers = rows.filter(
    ({ label, body, isHandwritten }) => label === null && !isHandwritten && /^-?[\d.]+$/.test(body),
  );
  const hasPicturesForOptions = rows.filter(({ label, body }) => label !== null && body === '').length > 1;
  const hasCells = rows.some(({ body }) => CELLS.test(body));
  const unnamed =
    hasCells || numbers.length >= SCATTERED_NUMBERS ? 'table' : hasPicturesForOptions ? 'diagram' : null;
  const figure = named ?? (worded.length > 0 ? unnamed : null);
  return (
    figure && {
      status: 'needsFigure',
      figure,
      drafts: [questionOf(worded).text],
      instruction: '',
      working: null,
    }
  );
}

/** Under an expression, each line of working is equal to the one before. */
function asWorking(stated: readonly PlacedRow[], working: readonly PlacedRow[]): PlacedRow[] {
  const goesOn = (row: PlacedRow): boolean => ![...stated, row].some(({ body }) => /[=<>≤≥]./.test(body));
  return working.map((row) => (goesOn(row) ? { ...row, body: row.body.replace(/^文?/, '=') } : row));
}

/** An exercise with no words of its own takes its heading's. */
function underHeading(reading: Reading, heading: readonly PlacedRow[]): Reading {
  if (heading.length === 0 || !(reading.status === 'read' || reading.status === 'doubtful')) return reading;
  const instruction = questionOf(heading).text.replace(/\n/g, ' ').replace(/[:.]$/, '');
  if (reading.status === 'doubtful' || heading.every(({ isSure }) => isSure))
    return { ...reading, instruction };
  return { status: 'doubtful', drafts: [reading.problemText], instruction, working: null, doubt: null };
}

/** With its working where all of that is read too, unless `withWorking` is false. */
export function readExercise(
  { rows, heading }: Exercise,
  withWorking: boolean,
  circumstances?: Circumstances,
): Reading {
  const stated = statedIn(rows, circumstances);
  const declined = needsFigure(stated);
  if (declined) return declined;
  const ownHeading = stated.some(({ body }) => wordsIn(body) !== '') ? [] : heading;
  const problem = readingOfRows(stated, circumstances);
  const working = asWorking(
    stated,
    rows.filter((row) => !stated.includes(row)),
  );
  const isInWords = problem.status === 'read' && /[a-z]{2} [a-z]{2}/i.test(problem.problemText);
  if (working.length === 0 || !withWorking || isInWords) return underHeading(problem, ownHeading);
  const worked = readingOfRows([...stated, ...working], circumstances);
  const isBetter = worked.status === 'read' || (worked.status === 'doubtful' && problem.status !== 'read');
  return underHeading(isBetter ? worked : problem, ownHeading);
}
