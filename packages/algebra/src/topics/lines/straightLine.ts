import { type Expression, isExpression, point, print, type Statement } from '@algebra-photo-solver/notation';
import type { Term } from '@algebra-photo-solver/questions';
import { Decline } from '../../core/decline';
import { type Curve, curveOf, isLine, takeCurves } from '../../plane/curve';
import { formula, type Found, known, ZERO, isMet } from '../../plane/maths';
import {
  isFixed,
  isName,
  numbered,
  type Pair,
  pairOf,
  pairsIn,
  takeMentions,
  takePointGroups,
  takeStated,
} from '../../plane/points';
import { aside } from '../../steps/step';
import type { Givens } from '../givens';
import { circleOf } from './circle';
import {
  along,
  between,
  type Direction,
  HORIZONTAL,
  parallelTo,
  perpendicularTo,
  VERTICAL,
  withSlope,
} from './direction';
import { LINES } from './rules';
import { halfway, midpointOf } from './segments';

/** A point that a line must pass through. The check uses `at`, and the steps `find`. */
export interface Anchor {
  readonly at: Pair;
  find(): Found<Pair>;
}

/** A line, as a question describes it. */
export interface StraightLine {
  readonly direction: Direction;
  /** Its own equation, where that is given. */
  readonly curve?: Curve;
  readonly anchor?: Anchor;
  /** What it was described by, for the figure. */
  readonly points: readonly Pair[];
  readonly others: readonly Curve[];
}

function anchorAt(at: Pair | undefined): Anchor | undefined {
  return at && { at, find: () => known(at) };
}

export function lineOf(curve: Curve): StraightLine {
  return { direction: along(curve), curve, points: [], others: [] };
}

function lineThrough(first: Pair, second: Pair): StraightLine {
  return { direction: between(first, second), anchor: anchorAt(first), points: [first, second], others: [] };
}

/** The check's equation of a line: the way from its anchor to (x, y) is a multiple of its direction. */
export function truthOf({ curve, anchor, direction: { run, rise } }: StraightLine): Curve | null {
  if (curve || !anchor) return curve ?? null;
  return curveOf(formula('(y - y_1)u = (x - x_1)v', { ...numbered(anchor.at), u: run, v: rise }));
}

function onAxis(value: Statement | null | undefined, isUpright: boolean): Pair[] {
  if (!value) return [];
  const pair = isExpression(value)
    ? ([isUpright ? ZERO : value, isUpright ? value : ZERO] as const)
    : pairOf(value);
  if (!pair || print(pair[isUpright ? 0 : 1]) !== '0')
    throw new Decline(
      'unsupported',
      `${print(value)} is not on the ${isUpright ? 'y' : 'x'}-axis, so it is no intercept.`,
    );
  return [pair];
}

function takeIntercepts(givens: Givens): Pair[] {
  // A line has one x-intercept, so any point listed after it is just another of its points.
  const stated = givens.question.facts.find(({ term, values }) => term === 'xIntercept' && values.length > 0);
  const [across, ...rest] = stated?.values ?? [];
  if (stated && pairsIn(rest).length === rest.length) givens.taken.add(stated);
  return [
    ...onAxis(takeStated(givens, 'yIntercept') ?? givens.assigned('b') ?? givens.assigned('c'), true),
    ...onAxis(across, false),
    ...pairsIn(rest),
    ...givens.facts('crossesAxisAt').flatMap(({ values, said }) => onAxis(values[0], /\by.axis/i.test(said))),
  ];
}

export function takeSlope(givens: Givens): Expression | null {
  const slope = takeStated(givens, 'slope') ?? givens.assigned('m');
  return slope && isExpression(slope) ? slope : null;
}

function takeDirections(givens: Givens): Direction[] {
  const slope = takeSlope(givens);
  const named: readonly [Term, Direction][] = [
    ['verticalLine', VERTICAL],
    ['horizontalLine', HORIZONTAL],
    ['yAxis', VERTICAL],
    ['xAxis', HORIZONTAL],
  ];
  return [
    ...(slope ? [withSlope(slope)] : []),
    ...named.filter(([term]) => givens.has(term)).map(([, way]) => way),
  ];
}

function bisectorOf([first, second, third]: readonly Pair[]): StraightLine | null {
  if (!first || !second || third) return null;
  return {
    direction: perpendicularTo(between(first, second)),
    anchor: { at: halfway(first, second), find: () => midpointOf(first, second) },
    points: [first, second],
    others: [],
  };
}

function tangentOf([curve, another]: readonly Curve[], [at, second]: readonly Pair[]): StraightLine | null {
  const circle = curve && !another ? circleOf(curve) : null;
  if (!curve || !circle || !at || second || !isMet(curve.equation, { x: at[0], y: at[1] })) return null;
  const { centre } = circle.find().value;
  const note = aside(LINES.tangent, point(centre), point(centre), point(at));
  const radius = { ...between(circle.centre, at), slope: between(centre, at).slope };
  return { direction: perpendicularTo(radius, note), anchor: anchorAt(at), points: [at], others: [curve] };
}

/** Parallel or perpendicular to one other line, which an equation, a slope, an axis or two points give. */
function relatedLine(
  relate: (other: Direction) => Direction,
  ways: readonly Direction[],
  groups: readonly Pair[][],
  others: readonly Curve[],
): StraightLine | null {
  const pairs = groups.filter(({ length }) => length === 2) as unknown as readonly [Pair, Pair][];
  const [way, secondWay] = [...ways, ...pairs.map((ends) => between(...ends))];
  const [at, secondPoint] = groups.filter(({ length }) => length !== 2).flat();
  if (!way || secondWay || secondPoint) return null;
  return { direction: relate(way), anchor: anchorAt(at), points: groups.flat(), others };
}

/** In "L … M is parallel to L … find the slope of L", the line that is asked about is not the described one. */
function returnsToFirst(names: readonly string[]): boolean {
  return new Set(names).size > 1 && names[0] === names[names.length - 1];
}

/** The one line that all the givens describe. */
export function readStraightLine(givens: Givens): StraightLine | null {
  const names = givens.takeWhere(isName).map((name) => print(name));
  const isAxis = givens.question.facts.some(({ term }) => term === 'xAxis' || term === 'yAxis');
  const ways = takeDirections(givens);
  const groups = [...takeIntercepts(givens).map((at) => [at]), ...takePointGroups(givens)];
  const [points, curves] = [groups.flat(), takeCurves(givens)];
  takeMentions(givens, 'slope', 'yIntercept', 'xIntercept');
  if (curves.some(({ parameters }) => parameters.length > 0)) return null;
  const isPlain = ways.length === 0 && isFixed(points);
  if (givens.has('perpendicularBisector') || givens.alsoAsks('perpendicularBisector').length > 0)
    return isPlain && curves.length === 0 ? bisectorOf(points) : null;
  if (givens.has('tangentLine')) return isPlain ? tangentOf(curves, points) : null;
  if (!curves.every(isLine)) return null;
  const relate = givens.has('parallel') ? parallelTo : givens.has('perpendicular') ? perpendicularTo : null;
  if (relate)
    return returnsToFirst(names)
      ? null
      : relatedLine(relate, [...ways, ...curves.map(along)], groups, curves);
  const [[curve], [way], [first, second]] = [curves, ways, points];
  if (isAxis) return null;
  if (curve) return curves.length + ways.length + points.length === 1 ? lineOf(curve) : null;
  if (way)
    return ways.length === 1 && !second
      ? { direction: way, anchor: anchorAt(first), points, others: [] }
      : null;
  return first && second && points.length === 2 ? lineThrough(first, second) : null;
}

/** Two lines, each given by its equation or by two points. */
export function readTwoLines(givens: Givens): readonly [StraightLine, StraightLine] | null {
  givens.takeWhere(isName);
  takeMentions(givens, 'slope', 'yIntercept');
  const axes = givens
    .facts('xAxis', 'yAxis')
    .flatMap(({ term }) => curveOf(formula(term === 'xAxis' ? 'y = 0' : 'x = 0')) ?? []);
  const [curves, groups] = [[...takeCurves(givens), ...axes], takePointGroups(givens)];
  const points = groups.flat();
  if (!curves.every(isLine) || groups.some(({ length }) => length % 2 === 1)) return null;
  const [first, second, third] = [
    ...curves.map(lineOf),
    ...points.flatMap((end, at) => (at % 2 === 1 ? lineThrough(points[at - 1] as Pair, end) : [])),
  ];
  return first && second && !third ? [first, second] : null;
}
