import { groupsOf } from './lists';
import type { Mark } from './transcribe';

/** From the outermost to the innermost: 3 and Q3, then 3., 3), (3), (c), C) and III. */
const KINDS = [
  /^(?!\()\D*\d+:?$/,
  /\d[.,]( ?\S+)?$/,
  /^[^(]*\d.?\)$/,
  /\(\d+\)/,
  /^\(?[a-hj-u]\W*$/,
  /^\(?[A-HJ]\W*$/,
  /^\(?[iv]+\W*$/i,
];
const ROMAN = ['i', 'ii', 'iii', 'iv', 'v', 'vi'];
/** In digit heights, between the middles of a full stop and a bracket that touch. */
const TOUCHING = 0.62;

/** A block can be under one whose label is of a lesser kind. No label is the least. */
export function kindOf(label: string | null): number {
  return label === null
    ? -1
    : Math.max(
        0,
        KINDS.findIndex((kind) => kind.test(label)),
      );
}

/** Such as 3, Q3 or 3., which options never have. */
export function isProblemNumber(label: string | null): boolean {
  return label !== null && kindOf(label) <= kindOf('1.');
}

/** Such as II., which numbers the statements that options refer to. */
export function isNumeral(label: string | null): boolean {
  return /^[IV]+\.$/.test(label ?? '');
}

/** A label's place in its series, from 1. Not a number where it has none. */
export function ordinalOf(label: string | null): number {
  const mark = /\d+|[a-z]+(?=\W*$)/.exec(label?.toLowerCase() ?? '')?.[0] ?? '';
  if (/\d/.test(mark)) return Number(mark);
  if (ROMAN.includes(mark)) return ROMAN.indexOf(mark) + 1;
  return mark.length === 1 ? mark.charCodeAt(0) - 'a'.charCodeAt(0) + 1 : NaN;
}

/** A label that is the only one of its kind, and fills a place in another's series, has lost or gained a bracket. */
export function mendedLabel(label: string | null, all: readonly (string | null)[]): string | null {
  const series = groupsOf(all, kindOf);
  const ordinal = ordinalOf(label);
  if (label === null || !/\d\W/.test(label) || series.some((same) => same.length > 1 && same.includes(label)))
    return label;
  const [model] = series.find((labels) => {
    const ordinals = labels.map(ordinalOf);
    const fits = !ordinals.includes(ordinal) && ordinals.some((other) => Math.abs(other - ordinal) === 1);
    return labels.length > 1 && /\d/.test(labels[0] ?? '') && fits;
  }) ?? [label];
  return model?.replace(/\d+/, String(ordinal)) ?? label;
}

/**
 * "4." is no label where it touches a bracket, as in 4.(x - 1), or where the line's other decimals have
 * as wide a gap after their points, as in 4. 6 + 10. 25. Places are in digit heights.
 */
export function withoutFalseLabel(marks: readonly Mark[]): readonly Mark[] {
  const markup = marks.map(({ token }) => token).join('');
  const end = /^№\d+\.»/.exec(markup)?.[0].length;
  if (end === undefined) return marks;
  const gapAfter = (point: number, next = point + 1): number =>
    (marks[next]?.x ?? NaN) - (marks[point]?.x ?? NaN);
  const gap = gapAfter(end - 2, end);
  const decimalGaps = [...markup.matchAll(/(?<=\d)\.(?=\d)/g)].map(({ index }) => gapAfter(index));
  const isFalse =
    markup[end] === '('
      ? gap < TOUCHING
      : /^\d+(?![\d.])/.test(markup.slice(end)) && decimalGaps.some((other) => other > 0.8 * gap);
  return isFalse ? marks.filter((_, at) => at !== 0 && at !== end - 1) : marks;
}
