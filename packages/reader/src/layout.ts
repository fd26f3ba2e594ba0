import { type Block, blocksOf } from './blocks';
import { isProblemNumber, kindOf, mendedLabel, ordinalOf } from './labels';
import { groupsOf, least } from './lists';
import { isLevel, isOver, middleOf, type PlacedRow, sharesColumn } from './placing';
import { hasMaths, isWorded, wordsIn, wordsOf } from './rows';
import {
  figureIn,
  givesFacts,
  isCommand,
  isUnfinishedOrAsks,
  isWordProblem,
  speaksOfSeveral,
  tidy,
} from './wording';

/** The rows of one problem in reading order, with its options last, and the words that head its part of the page. */
export interface Exercise {
  readonly rows: Block;
  readonly heading: readonly PlacedRow[];
}

const LEAST_OPTIONS = 3;

/** The nearest block above that a label of this kind can be under: words with no label, or with a greater one. */
function parentOf(block: Block, blocks: readonly Block[]): Block | undefined {
  const [head] = block;
  const outer = blocks.filter(
    (other) =>
      isOver(other[0], head) &&
      !other[0].isHandwritten &&
      (kindOf(other[0].label) < kindOf(head.label) ||
        (head.label === null && isHeading(other) && !isHeading(block))) &&
      (other[0].label !== null || isWorded(other)),
  );
  const inColumn = outer.filter((other) => other.some((row) => sharesColumn(row, head)));
  const nearest = (among: readonly Block[]): Block | undefined =>
    least(among, (other) => -middleOf(other[0]));
  const [own, any] = [nearest(inColumn), nearest(outer)];
  return own && any && (own[0].label !== null || any[0].label !== null || isLevel(own[0], any[0]))
    ? own
    : any;
}

/** Words that say what to do with several problems, and are none themselves. */
function isHeading(block: Block): boolean {
  const words = wordsOf(block);
  const hasOwnMaths = block.some(({ body }) => hasMaths(body));
  if (!isWorded(block)) return !hasOwnMaths;
  if (figureIn(words) && !speaksOfSeveral(words)) return false;
  if (speaksOfSeveral(words)) return !block.some(({ body }) => wordsIn(body) === '' && hasMaths(body));
  return !hasOwnMaths && !isWordProblem(tidy(words)) && !givesFacts(words) && !isUnfinishedOrAsks(words);
}

function inOrder(blocks: readonly Block[]): Block[] {
  return groupsOf(blocks, ([{ label }]) => kindOf(label)).flatMap((series) => {
    const ordinals = series.map(([{ label }]) => ordinalOf(label));
    const isNumbered = new Set(ordinals).size === series.length && ordinals.every(Number.isFinite);
    if (isNumbered) return series.sort(([a], [b]) => ordinalOf(a.label) - ordinalOf(b.label));
    return series.sort(([a], [b]) =>
      isLevel(a, b) ? a.region.left - b.region.left : middleOf(a) - middleOf(b),
    );
  });
}

/** Whether the blocks under a question are its options or its parts, and so no problems of their own. */
function owns(parent: Block, children: readonly Block[]): boolean {
  const ordinals = children.map(([{ label }]) => ordinalOf(label));
  if (isHeading(parent) || !ordinals.includes(1)) return false;
  if (
    parent[0].label === null &&
    children.some(([{ label }]) => isProblemNumber(label)) &&
    !/\bwhich\b/i.test(wordsOf(parent))
  )
    return false;
  return isWorded(parent)
    ? children.length > 1
    : children.length >= LEAST_OPTIONS && ordinals.includes(LEAST_OPTIONS);
}

/** "B. Factor" heads a section, and is no option, where numbered problems come next under each of its series. */
function headsSection(row: PlacedRow, rows: readonly PlacedRow[]): boolean {
  if (!/^([A-Z]+|1)\W$/.test(row.label ?? '') || !isCommand(wordsOf([row]))) return false;
  const nextUnder = (upper: PlacedRow): PlacedRow | undefined =>
    least(
      rows.filter((other) => isOver(upper, other) && sharesColumn(upper, other)),
      middleOf,
    );
  // The numeral I looks like the 1 that comes next.
  if (row.label?.startsWith('1')) return !hasMaths(row.body) && nextUnder(row)?.label === row.label;
  return rows
    .filter(({ label }) => kindOf(label) === kindOf(row.label))
    .every((same) => /\d/.test(nextUnder(same)?.label ?? ''));
}

/** Groups a page's rows into problems by their labels, columns and spacing. */
export function exercisesOf(placed: readonly PlacedRow[]): Exercise[] {
  const top = least(placed, middleOf);
  const labels = placed.map(({ label }) => label);
  const labelOf = (row: PlacedRow): string | null =>
    headsSection(row, placed) ? null : row === top ? row.label : mendedLabel(row.label, labels);
  const blocks = blocksOf(placed.map((row) => ({ ...row, label: labelOf(row) })));
  const parents = new Map(blocks.map((block) => [block, parentOf(block, blocks)]));
  const childrenOf = (parent: Block | undefined): Block[] =>
    inOrder(blocks.filter((block) => parents.get(block) === parent));
  const allUnder = (parent: Block): Block[] =>
    childrenOf(parent).flatMap((child) => [child, ...allUnder(child)]);
  const exercisesUnder = (parent: Block | undefined, heading: readonly PlacedRow[]): Exercise[] =>
    childrenOf(parent).flatMap((block) => {
      if (owns(block, childrenOf(block))) {
        const parts = inOrder(allUnder(block).sort(([a], [b]) => middleOf(a) - middleOf(b)));
        return [{ rows: [...block, ...parts.flat()], heading }];
      }
      if (!isHeading(block)) return [{ rows: block, heading }, ...exercisesUnder(block, heading)];
      const instructs = isCommand(wordsOf(block)) || speaksOfSeveral(wordsOf(block));
      return exercisesUnder(block, instructs ? block : heading);
    });
  return exercisesUnder(undefined, []);
}
