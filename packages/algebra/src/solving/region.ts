import {
  compound,
  constant,
  type Expression,
  interval,
  list,
  negate,
  type Relation,
  relation,
  type RelationSign,
  type Statement,
  variable,
} from '@algebra-photo-solver/notation';
import type { Region } from '../answers/answer';
import type { Step } from '../steps/step';
import { ALL_REALS, NO_SOLUTION } from './rewrite';
import { compare, holds } from './values';

/** A set of real numbers: rising boundary points, whether each belongs, and whether each gap around them does. */
export type { Region };

export interface End {
  readonly value: Expression;
  readonly included: boolean;
}

/** A null end is unbounded. A single point has the same end twice. */
export interface Interval {
  readonly from: End | null;
  readonly to: End | null;
}

export const NOWHERE: Region = { points: [], at: [], between: [false] };
export const EVERYWHERE: Region = { points: [], at: [], between: [true] };

/** In rising order, each value once. */
export function ordered(values: readonly Expression[]): Expression[] {
  return [...values]
    .sort(compare)
    .filter((value, at, all) => at === 0 || compare(all[at - 1] ?? value, value) !== 0);
}

/** Where `x sign value` is true. */
export function ray(sign: RelationSign, value: Expression): Region {
  return { points: [value], at: [holds(0, sign)], between: [holds(-1, sign), holds(1, sign)] };
}

export function onlyAt(values: readonly Expression[]): Region {
  const points = ordered(values);
  return { points, at: points.map(() => true), between: [false, ...points.map(() => false)] };
}

/** Drops the points at which nothing changes. */
export function trimmed({ points, at, between }: Region): Region {
  const matters = (place: number): boolean =>
    at[place] !== between[place] || at[place] !== between[place + 1];
  return {
    points: points.filter((_, place) => matters(place)),
    at: at.filter((_, place) => matters(place)),
    between: between.filter((_, place) => place === 0 || matters(place - 1)),
  };
}

/** Whether the region holds `value`, and whether it holds the numbers just above it. */
function around(region: Region, value: Expression): { at: boolean; above: boolean } {
  const passed = region.points.filter((point) => compare(point, value) <= 0);
  const last = passed[passed.length - 1];
  const above = region.between[passed.length] ?? false;
  return { at: last && compare(last, value) === 0 ? (region.at[passed.length - 1] ?? false) : above, above };
}

function combine(a: Region, b: Region, join: (inFirst: boolean, inSecond: boolean) => boolean): Region {
  const points = ordered([...a.points, ...b.points]);
  const pairs = points.map((point) => [around(a, point), around(b, point)] as const);
  return trimmed({
    points,
    at: pairs.map(([first, second]) => join(first.at, second.at)),
    between: [
      join(a.between[0] ?? false, b.between[0] ?? false),
      ...pairs.map(([first, second]) => join(first.above, second.above)),
    ],
  });
}

export function union(a: Region, b: Region): Region {
  return combine(a, b, (first, second) => first || second);
}

export function intersection(a: Region, b: Region): Region {
  return combine(a, b, (first, second) => first && second);
}

export function without(a: Region, b: Region): Region {
  return combine(a, b, (first, second) => first && !second);
}

export function isEmpty({ at, between }: Region): boolean {
  return !at.includes(true) && !between.includes(true);
}

export function isWithin(part: Region, whole: Region): boolean {
  return isEmpty(without(part, whole));
}

export function isSameRegion(a: Region, b: Region): boolean {
  return isEmpty(combine(a, b, (first, second) => first !== second));
}

/** Whether the region is only separate points, or nothing. */
export function isScattered(region: Region): boolean {
  return !region.between.includes(true);
}

export function intervalsOf(region: Region): Interval[] {
  const { points, at, between } = trimmed(region);
  const intervals: Interval[] = [];
  let from: End | null = null;
  points.forEach((value, place) => {
    const end = { value, included: at[place] ?? false };
    if (between[place]) intervals.push({ from, to: end });
    else if (end.included && !between[place + 1]) intervals.push({ from: end, to: end });
    from = end;
  });
  return between[points.length] ? [...intervals, { from, to: null }] : intervals;
}

export function intervalAsRelation({ from, to }: Interval, unknown: string): Relation | null {
  const letter = variable(unknown);
  const below = (end: End): RelationSign => (end.included ? '≤' : '<');
  if (from && from === to) return relation(letter, '=', from.value);
  if (from && to)
    return { kind: 'relation', sides: [from.value, letter, to.value], signs: [below(from), below(to)] };
  if (from) return relation(letter, from.included ? '≥' : '>', from.value);
  return to && relation(letter, below(to), to.value);
}

/** x < -3 or 0 < x < 1; x ≠ 2 where only single points are missing. */
export function describe(region: Region, unknown: string): Step['shown'] {
  const { points, between } = trimmed(region);
  if (points.length === 0) return between[0] ? ALL_REALS : NO_SOLUTION;
  if (!between.includes(false))
    return compound(
      'and',
      points.map((point) => relation(variable(unknown), '≠', point)),
    );
  return compound(
    'or',
    intervalsOf(region).flatMap((interval) => intervalAsRelation(interval, unknown) ?? []),
  );
}

/** (-∞, -3) ∪ (0, 1). */
export function intervalNotation(region: Region): Statement {
  const infinity = constant('infinity');
  const enclose = ({ from, to }: Interval): Statement =>
    from && from === to
      ? list([from.value], { braces: true })
      : interval(from?.value ?? negate(infinity), to?.value ?? infinity, from?.included, to?.included);
  return compound('union', intervalsOf(region).map(enclose));
}
