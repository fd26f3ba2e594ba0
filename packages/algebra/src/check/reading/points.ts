import { type Statement, variable } from '@algebra-photo-solver/notation';
import type { AnswerOf, Value } from '../../answers/answer';
import { bothSigns } from '../signs';
import { Undecided } from '../undecided';
import { chainOf, isChain, oneValueIn, valuesIn } from './chain';
import { withoutIndices } from './solutions';
import { itemsOf, treeIn } from './text';
import { NO_SOLUTION } from './words';

const ORDER = /\(([a-z](?:, ?[a-z])+)\) ?(?:=|(?=≈)) ?/gi;
const FAMILY = /^infinitely many(?: solutions)?(?:[:;,]| of the form) /i;

function namedPoints(items: readonly Statement[], letters: readonly string[]): Value[][] {
  const named: Map<string, Value[]>[] = [];
  for (const item of items) {
    const [letter, ...sides] = item.kind === 'relation' && isChain(item) ? item.sides : [];
    if (item.kind !== 'relation' || letter?.kind !== 'variable' || !letters.includes(letter.name))
      throw new Undecided();
    // A letter that comes again starts the next point.
    if (named[named.length - 1]?.has(letter.name) ?? true) named.push(new Map());
    named[named.length - 1]?.set(letter.name, valuesIn({ sides, signs: item.signs }));
  }
  return named.flatMap((values) => {
    const choices = letters.map((name) => values.get(name) ?? [{ exact: variable(name) }]);
    if (choices.filter((each) => each.length > 1).length > 1) throw new Undecided();
    return choices.reduce<Value[][]>(
      (points, each) => points.flatMap((point) => each.map((value) => [...point, value])),
      [[]],
    );
  });
}

/** "(1, 2) or (3, 4)", or "x = 1, y = 2". A letter that is not mentioned stands for itself. */
export function pointsIn(
  tree: Statement,
  letters: readonly string[],
  order = letters,
  isRounded = false,
): Value[][] {
  const items = itemsOf(tree);
  if (!items.some((item) => item.kind === 'point')) return namedPoints(items, letters);
  return items.flatMap(bothSigns).map((item) => {
    if (item.kind !== 'point' || item.coordinates.length !== order.length) throw new Undecided();
    return letters.map((name) => {
      const coordinate = item.coordinates[order.indexOf(name)];
      if (!coordinate) throw new Undecided();
      return oneValueIn(chainOf(coordinate, isRounded));
    });
  });
}

export function readPoints(
  written: string,
  like: AnswerOf<'points'>,
  known: readonly string[],
): AnswerOf<'points'> {
  if (NO_SOLUTION.test(written)) return { ...like, points: [] };
  const letters = like.letters ?? ['x', 'y', 'z'].slice(0, like.points[0]?.length ?? 2);
  const [order, another] = new Set(
    [...written.matchAll(ORDER)].map(([, names = '']) => names.replace(/ /g, '')),
  );
  if (another !== undefined) throw new Undecided();
  const text = written.replace(FAMILY, '').replace(ORDER, '');
  const read = (part: string, isRounded: boolean): Value[][] =>
    pointsIn(withoutIndices(treeIn(part, known), letters), letters, order?.split(','), isRounded);
  const rounded: Value[][] = [];
  const exact = text
    .replace(/ ?≈ ?(\([^()]*,[^()]*\))/g, (_, point: string) => {
      rounded.push(...read(point, true));
      return '';
    })
    .replace(/^(?:,| or| and)+ ?/, '');
  const points = [...(exact === '' ? [] : read(exact, false)), ...rounded];
  const isFamily = points.flat().some((value) => value.exact?.kind === 'variable');
  if (FAMILY.test(written) && !isFamily) throw new Undecided();
  return { ...like, points };
}
