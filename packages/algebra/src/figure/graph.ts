import {
  compound,
  type Expression,
  print,
  type Relation,
  relation,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Region } from '../answers/answer';
import { listed } from '../core/listed';
import { numberValue } from '../core/numbers';
import { isZero, toNumber } from '../solving/values';
import { plotOf } from './plotter';
import { cutTo, type Shape, shapeOf } from './shapes';
import type { Graph, MarkedPoint } from './types';
import { viewOf } from './view';

type Pair = readonly [Expression, Expression];

export interface Drawing {
  /** In two letters. An inequality is shaded, and `where` keeps only the part over a region. */
  readonly curves: readonly (Relation | { readonly relation: Relation; readonly where: Region })[];
  /** The name says what a point is: "vertex", "x-intercept". */
  readonly marks?: readonly { readonly at: Pair; readonly name: string }[];
  readonly asymptotes?: readonly Relation[];
  readonly holes?: readonly Pair[];
  /** The ends of a piece that are left out. */
  readonly openEnds?: readonly Pair[];
  /** By default x and y, or the curves' own two letters. */
  readonly letters?: readonly [across: string, up: string];
  readonly radians?: boolean;
}

/** A root or a long fraction is rounded, since its exact form would cover the curve. */
function shortLabel(value: Expression): string {
  return (numberValue(value) || /^-?\d*(π(\/\d+)?|°)$/.test(print(value))) && print(value).length < 8
    ? print(value)
    : String(Number(toNumber(value).toPrecision(3)));
}

function markAt([x, y]: Pair, name: string, isOpen = false): MarkedPoint {
  const isRounded = [x, y].some((value) => shortLabel(value) !== print(value));
  const label = `${isRounded ? '≈ ' : ''}(${shortLabel(x)}, ${shortLabel(y)})`;
  return { x: toNumber(x), y: toNumber(y), label, name, isOpen };
}

function lettersOf(relations: readonly Relation[]): readonly [string, string] {
  const letters = variablesOf(compound('lines', relations));
  const [first = 'x', second = 'y'] = letters;
  return letters.includes('y') ? [letters.find((name) => name !== 'y') ?? 'x', 'y'] : [first, second];
}

/** One mark for a point that is two things, as a vertex on an axis is. */
function merged(marks: readonly MarkedPoint[]): MarkedPoint[] {
  return marks.flatMap((mark) => {
    const same = marks.filter(({ label }) => label === mark.label);
    return same[0] === mark ? { ...mark, name: listed([...new Set(same.map(({ name }) => name))]) } : [];
  });
}

function describe(
  shapes: readonly Shape[],
  asymptotes: readonly Shape[],
  marks: readonly MarkedPoint[],
): string {
  const labels = (of: readonly Shape[]): string => listed(of.map(({ label }) => label));
  const dashed = shapes.filter(({ isDashed }) => isDashed);
  return [
    shapes.length > 0 && `The graph of ${labels(shapes)}.`,
    shapes.some(({ holds }) => holds) &&
      `The points that fit are shaded, and ${dashed.length > 0 ? `the edge of ${labels(dashed)} is dashed` : 'the edge is solid'}.`,
    asymptotes.length > 0 && `It approaches ${labels(asymptotes)}.`,
    marks.length > 0 && `Marked: ${listed(marks.map(({ name, label }) => `${name} ${label}`.trim()))}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function graphOf(drawing: Drawing, description?: string): Graph | null {
  const { curves, radians } = drawing;
  const names =
    drawing.letters ?? lettersOf(curves.map((curve) => ('where' in curve ? curve.relation : curve)));
  const shaped = (written: Relation): Shape => shapeOf(written, names[0], { up: names[1], radians });
  const shapes = curves.map((curve) =>
    'where' in curve ? cutTo(shaped(curve.relation), curve.where) : shaped(curve),
  );
  const asymptotes = (drawing.asymptotes ?? []).map(shaped);
  const marks = merged([
    ...(drawing.marks ?? []).map(({ at, name }) => markAt(at, name)),
    ...(drawing.holes ?? []).map((at) => markAt(at, 'hole', true)),
    ...(drawing.openEnds ?? []).map((at) => markAt(at, 'open end', true)),
  ]);
  return viewOf({
    names,
    shapes,
    asymptotes,
    marks,
    description: description ?? describe(shapes, asymptotes, marks),
  });
}

function meetingAt(marks: readonly MarkedPoint[]): string {
  return marks.length === 0
    ? 'They never meet, so there is no real solution'
    : `They meet at ${listed(marks.map(({ label }) => label))}`;
}

/** Each side of an equation as a curve. They meet at the solutions. */
export function graphOfSides(
  equation: Relation,
  unknown: string,
  roots: readonly Expression[],
  isIdentity: boolean,
  radians = false,
): Graph | null {
  const up = unknown === 'y' ? 'z' : 'y';
  // A side that is 0 is the horizontal axis itself.
  const drawn = equation.sides.filter((side) => !isZero(side));
  const shapes = drawn.map((side) => shapeOf(relation(variable(up), '=', side), unknown, { up, radians }));
  const height = plotOf(equation.sides.find(isZero) ?? (equation.sides[0] as Expression), { radians });
  const unit = shapes.some((shape) => shape.unit === 'degrees') ? '°' : '';
  const marks = roots.map((root): MarkedPoint => {
    const label = `${unknown} ${shortLabel(root) === print(root) ? '=' : '≈'} ${shortLabel(root)}${unit}`;
    return { x: toNumber(root), y: height(toNumber(root)), label, name: '', isOpen: false };
  });
  const opening =
    drawn.length > 1
      ? `The graphs of the two sides, ${listed(shapes.map(({ label }) => label))}`
      : `The graph of ${shapes[0]?.label} and the ${unknown}-axis`;
  const meeting = isIdentity ? 'They coincide wherever the equation is true' : meetingAt(marks);
  return viewOf({
    names: [unknown, up],
    shapes,
    asymptotes: [],
    marks,
    description: `${opening}. ${meeting}.`,
  });
}

/** One or two equations in two letters, each as a curve, with the points that they share. */
export function graphOfEquations(
  equations: readonly Relation[],
  points: readonly Pair[],
  isEndless: boolean,
): Graph | null {
  const [across = 'x', up = 'y'] = variablesOf(compound('lines', equations));
  const meeting = isEndless
    ? 'They are the same, so every point on them is a solution'
    : meetingAt(points.map((at) => markAt(at, '')));
  return graphOf(
    { curves: equations, marks: points.map((at) => ({ at, name: '' })), letters: [across, up] },
    equations.length === 1
      ? undefined
      : `The graphs of ${listed(equations.map((equation) => print(equation)))}. ${meeting}.`,
  );
}
