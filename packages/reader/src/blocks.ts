import { isNumeral, isProblemNumber } from './labels';
import { least } from './lists';
import { isLevel, isOver, isWithin, isWorking, middleOf, type PlacedRow, sharesColumn } from './placing';
import { hasMaths, isWorded, plainOf, wordsOf } from './rows';
import { isCommand, isFurniture, isRoomForAnswer, isWordProblem, speaksOfSeveral } from './wording';

/** A row that has a label or begins something, and the rows that go on from it. */
export type Block = [PlacedRow, ...PlacedRow[]];

// In digit heights: the widest gaps that do not part two rows.
const GAP_IN_PRINT = 2.6;
const GAP_IN_WORKING = 5;
const GAP_AFTER_LABEL = 7;

/** A label, or a word such as "Simplify", belongs with what stands to its right, as does half of a sum. */
function leadsInto(left: PlacedRow, right: PlacedRow): boolean {
  const gap = (right.region.left - left.region.right) / left.digitHeight;
  if (right.label !== null || gap < -1 || gap > GAP_AFTER_LABEL || !isLevel(left, right)) return false;
  if (left.isHandwritten !== right.isHandwritten && left.body !== '') return false;
  return (
    !hasMaths(left.body) ||
    isWorded([right]) ||
    (/[-+=×÷<>≤≥]$/.test(left.body) && !/=_?$/.test(right.body)) ||
    /^[+=×÷<>≤≥]/.test(right.body)
  );
}

function joinedAcross(rows: readonly PlacedRow[]): PlacedRow[] {
  const joined: PlacedRow[] = [];
  for (const row of [...rows].sort((a, b) => a.region.left - b.region.left)) {
    const left = joined.findLast((other) => isLevel(other, row));
    if (!left || !leadsInto(left, row)) joined.push(row);
    else {
      const [top, bottom] = [
        Math.min(left.region.top, row.region.top),
        Math.max(left.region.bottom, row.region.bottom),
      ];
      joined.splice(joined.indexOf(left), 1, {
        ...row,
        label: left.label,
        body: left.body + row.body,
        region: { ...row.region, left: left.region.left, top, bottom },
        isSure: row.isSure && (left.isSure || left.body === ''),
        guesses: row.guesses.map((guess) => ({ ...guess, markup: left.body + guess.markup })),
      });
    }
  }
  return joined;
}

function goesOn(block: Block, row: PlacedRow): boolean {
  const [head, last] = [block[0], block.at(-1) ?? block[0]];
  const gap = (row.region.top - last.region.bottom) / Math.max(row.digitHeight, last.digitHeight);
  if (isWorking(row) || (isProblemNumber(last.label) && last.body === '')) return gap < GAP_IN_WORKING;
  // Neat handwriting can pass for print.
  if (isWorking(last))
    return !isWorded([row]) && (head.isHandwritten || head.label !== null) && gap < GAP_IN_PRINT;
  const isIndented = isWithin(head, row);
  if (
    head.label === null &&
    speaksOfSeveral(wordsOf([row])) &&
    isCommand(wordsOf([row])) &&
    !isWordProblem(wordsOf(block))
  )
    return false;
  // What stands under a question, and within its number, is part of it even beyond a figure.
  if (head.label !== null && isWorded(block) && isIndented) return true;
  const isNewInstruction =
    isWorded([row]) &&
    head.label !== null &&
    !isIndented &&
    (!isWorded(block) || speaksOfSeveral(wordsOf([row])));
  const isAnother = !isWorded([row]) && /=[_?]?$/.test(last.body);
  return gap < (isWorded(block) ? GAP_IN_WORKING : GAP_IN_PRINT) && !isNewInstruction && !isAnother;
}

/** Close under a sentence, a line such as "class." or "New York" is no furniture or title, but that sentence going on. */
function isOwnMatter(row: PlacedRow, rows: readonly PlacedRow[]): boolean {
  const text = plainOf(row.body);
  if (isRoomForAnswer(text)) return false;
  // The end of a line to write on can pass for a bullet.
  if (/\w/.test(row.label ?? '')) return true;
  const leadsUpToIt = (other: PlacedRow): boolean =>
    isOver(other, row) &&
    sharesColumn(other, row) &&
    row.region.top - other.region.bottom < 1.5 * row.digitHeight &&
    /[a-z]{2},?”?$/.test(other.body) &&
    !isFurniture(plainOf(other.body));
  return text !== '' && (!isFurniture(text) || rows.some(leadsUpToIt));
}

/** Gathers the rows that go on from one another, and drops those that belong to no problem. */
export function blocksOf(placed: readonly PlacedRow[]): Block[] {
  const rows = joinedAcross(placed.filter((row) => isOwnMatter(row, placed)));
  const blocks: Block[] = [];
  for (const row of rows.sort((a, b) => middleOf(a) - middleOf(b))) {
    const over = (block: Block): PlacedRow[] =>
      block.filter((other) => isOver(other, row) && sharesColumn(other, row));
    const above = least(
      blocks.filter((block) => over(block).length > 0),
      (block) => -middleOf(block.at(-1) ?? row),
    );
    // Maths is often centred under words that do not reach so far.
    const latest = blocks.at(-1);
    const block = above ?? (latest && isWorded(latest) && isOver(latest[0], row) ? latest : undefined);
    // A question may go on after its statements I, II and III.
    const isAfterStatements =
      block && isNumeral(block[0].label) && isWorded([row]) && !isWithin(block[0], row);
    const own = isAfterStatements
      ? blocks.findLast((other) => isWorded(other) && !isNumeral(other[0].label))
      : block;
    if (row.label === null && own && (isAfterStatements || goesOn(own, row))) own.push(row);
    else blocks.push([row]);
  }
  return blocks;
}
