import { type Expression, point, relation } from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { holdsAt, ofKind, rightIf } from '../../check/kit';
import { Decline } from '../../core/decline';
import { drawCurves, marked } from '../../plane/drawing';
import { exact, formula, isMet, maths, workedOut } from '../../plane/maths';
import {
  arePoints,
  isFixed,
  isName,
  numbered,
  type Pair,
  pointsAnswer,
  shownPoints,
  takePoints,
} from '../../plane/points';
import type { Requirement } from '../../plane/requirement';
import { aside, type Step } from '../../steps/step';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { LINES } from './rules';

const TRIANGLES = ['equilateral', 'right', 'isosceles', 'scalene'];
/** The most exact name first. */
const QUADRILATERALS = ['square', 'rectangle', 'rhombus', 'parallelogram'];
const SIDES = { 3: ['01', '12', '20'], 4: ['01', '12', '23', '30', '02', '13'] };
const IS_FLAT = '(y_2 - y_1)(x_3 - x_1) = (y_3 - y_1)(x_2 - x_1)';
const IS_RIGHT = '(x_1 - x_2)(x_3 - x_2) + (y_1 - y_2)(y_3 - y_2) = 0';
/** The second corner is on the perpendicular bisector of its neighbours. */
const IS_EVEN = '(2x_2 - x_1 - x_3)(x_3 - x_1) + (2y_2 - y_1 - y_3)(y_3 - y_1) = 0';
const BISECT = ['(x_1 + x_3)/2 = (x_2 + x_4)/2', '(y_1 + y_3)/2 = (y_2 + y_4)/2'];
const RUN_ALIKE = ['x_2 - x_1 = x_3 - x_4', 'y_2 - y_1 = y_3 - y_4'];

function namesOf(
  corners: number,
  traits: { isRight: boolean; evenCorners: number; isParallelogram: boolean },
): string[] {
  const { isRight, evenCorners, isParallelogram } = traits;
  const isEven = evenCorners > 0;
  if (corners === 3) return TRIANGLES.filter((_, at) => [evenCorners === 3, isRight, isEven, !isEven][at]);
  return QUADRILATERALS.filter((_, at) => isParallelogram && [isRight && isEven, isRight, isEven, true][at]);
}

/** By the lengths of the sides and diagonals, as a class does it. */
function measured(corners: readonly Pair[]): { steps: Step[]; names: string[] } {
  const lengths = SIDES[corners.length as 3 | 4].map((side) => {
    const ends = [...side].map((at) => corners[Number(at)] as Pair);
    return workedOut(
      LINES.squaredLength,
      maths('d^2'),
      maths('(x_2 - x_1)^2 + (y_2 - y_1)^2', numbered(...ends)),
      shownPoints(ends),
    );
  });
  const side = (at: number): Expression => lengths[at % corners.length]?.value as Expression;
  const [p, q] = lengths.slice(4).map(({ value }) => value);
  const cornersWith = (test: string): number =>
    corners.filter((_, at) => isMet(formula(test, { a: side(at), b: side(at + 1), c: side(at + 2) }))).length;
  const halves = p ? BISECT.map((each) => formula(each, numbered(...corners))) : [];
  return {
    steps: [
      ...lengths.flatMap(({ steps }) => steps),
      ...halves.map((each, at) =>
        aside(
          LINES.compareMidpoints,
          relation(each.sides[0] as Expression, isMet(each) ? '=' : '≠', each.sides[1] as Expression),
          'xy'.charAt(at),
        ),
      ),
    ],
    names: namesOf(corners.length, {
      isRight: p && q ? isMet(relation(p, '=', q)) : cornersWith('a + b = c') > 0,
      evenCorners: cornersWith('a = b'),
      isParallelogram: halves.every((each) => isMet(each)),
    }),
  };
}

function cornersWhere(test: string, corners: readonly Pair[]): number {
  const from = (at: number): Pair[] => [...corners.slice(at), ...corners.slice(0, at)];
  return corners.filter((_, at) => holdsAt(formula(test, numbered(...from(at)))) === 'right').length;
}

/** For the check, by directions. */
function trueNames(corners: readonly Pair[]): string[] {
  return namesOf(corners.length, {
    isRight: cornersWhere(IS_RIGHT, corners) > 0,
    evenCorners: cornersWhere(IS_EVEN, corners),
    isParallelogram: corners.length === 4 && RUN_ALIKE.every((test) => cornersWhere(test, corners) === 4),
  });
}

function takeCorners(givens: Givens): Pair[] {
  givens.takeWhere(isName);
  return takePoints(givens);
}

function namesIn(text: string): string[] {
  return [...TRIANGLES, ...QUADRILATERALS].filter((name) => text.toLowerCase().includes(name));
}

function bestOf(names: readonly string[]): string[] {
  return names.slice(0, names.join() === 'right,isosceles' ? 2 : 1);
}

/** The kind of triangle or parallelogram that some points make, or whether they make the one that is named. */
export function shapeExercise(givens: Givens): Exercise | null {
  const said = givens.fact('isShape')?.said;
  if (said === undefined && givens.alsoAsks('shapeKind').length === 0) return null;
  const corners = takeCorners(givens);
  const [p, q, r, s, fifth] = corners;
  if (!p || !q || !r || fifth || !isFixed(corners)) return null;
  if (cornersWhere(IS_FLAT, corners) > 0)
    throw new Decline('unsupported', 'Three of these points are on one line, so they make no such shape.');
  if (
    s &&
    [
      [p, q, s, r],
      [p, r, q, s],
    ].some((other) => trueNames(other).length > 0)
  )
    throw new Decline('unsupported', 'List the corners in order round the shape.');
  const { steps, names } = measured(corners);
  const title = s ? bestOf(names).join() : `${bestOf(names).join(' ')} triangle`;
  if (!said && !title) throw new Decline('unsupported', 'This is no parallelogram, and I name only those.');
  const isAmong = (truths: readonly string[]): boolean =>
    namesIn(said ?? '').every((name) => truths.includes(name));
  const named = (text: string): Answer => ({ kind: 'sentence', text, values: [] });
  const answer: Answer = said
    ? { kind: 'yesNo', isYes: isAmong(names) }
    : named(title.charAt(0).toUpperCase() + title.slice(1));
  return {
    type: 'other',
    work: () => ({
      title: 'Shape from its corners',
      steps: [
        ...steps,
        aside(
          s ? LINES.nameQuadrilateral : LINES.nameTriangle,
          { answer },
          names.length > 0 ? { all: s ? names.map((name) => `a ${name}`) : names } : 'no parallelogram',
        ),
      ],
      answer,
    }),
    ...(!said && { read: named }),
    check: (other) =>
      said
        ? ofKind(other, 'yesNo', ({ isYes }) => rightIf(isYes === isAmong(trueNames(corners))))
        : ofKind(other, 'sentence', ({ text }) => {
            const [truths, claimed] = [trueNames(corners), namesIn(text)];
            if (/\bno[tr]?\b/i.test(text)) return 'unknown';
            if (claimed.some((name) => !truths.includes(name))) return 'wrong';
            return bestOf(truths).every((name) => claimed.includes(name)) ? 'right' : 'unknown';
          }),
    draw: () => drawCurves([], marked(corners, 'corner')),
  };
}

/** The missing coordinates of a parallelogram's corners. */
export function parallelogramRequirement(givens: Givens): Requirement | null {
  const corners = /parallelogram/i.test(givens.fact('isShape')?.said ?? '') ? takePoints(givens) : [];
  if (corners.length !== 4) return null;
  const conditions = BISECT.map((each) => formula(each, numbered(...corners)));
  return {
    title: 'Parallelogram',
    steps: conditions.map((each, at) => aside(LINES.compareMidpoints, each, 'xy'.charAt(at))),
    conditions,
    truths: RUN_ALIKE.map((each) => formula(each, numbered(...corners))),
  };
}

export function centroidExercise(givens: Givens): Exercise | null {
  const corners = takeCorners(givens);
  if (corners.length !== 3 || !isFixed(corners)) return null;
  const both = (text: string): Pair => [
    maths(text, numbered(...corners)),
    maths(text.replace(/x/g, 'y'), numbered(...corners)),
  ];
  const mean = both('(x_1 + x_2 + x_3)/3');
  const centroid: Pair = [exact(mean[0]), exact(mean[1])];
  return {
    type: 'other',
    work: () => ({
      title: 'Centroid',
      steps: [
        ...mean.flatMap(
          (each, at) => workedOut(LINES.meanOfCorners, 'xy'.charAt(at), each, 'xy'.charAt(at)).steps,
        ),
        aside(LINES.centroid, point(centroid)),
      ],
      answer: pointsAnswer([centroid]),
    }),
    // Two thirds of the way along a median.
    check: (answer) => arePoints(answer, [both('x_1 + (2/3)((x_2 + x_3)/2 - x_1)')], givens),
    draw: () => drawCurves([], [...marked(corners, 'corner'), ...marked([centroid], 'centroid')]),
  };
}
