import { type Expression, number, point, ratio } from '@algebra-photo-solver/notation';
import { valueAnswer } from '../../answers/values';
import { isValue, ofKind, sameRatio } from '../../check/kit';
import { Decline } from '../../core/decline';
import { type Curve, type Terms, termsOfCurve } from '../../plane/curve';
import { drawCurves, drawSegment, marked } from '../../plane/drawing';
import { formula, type Found, isNil, maths, ONE, type Values, workedOut } from '../../plane/maths';
import { arePoints, numbered, type Pair, pointsAnswer, shownPoints } from '../../plane/points';
import { sampledLine } from '../../plane/sampled';
import { aside, type Mention, type Step, type StepRule } from '../../steps/step';
import { rationalOf } from '../../toolkit';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { LINES } from './rules';

export type Ends = readonly [Pair, Pair];

/** The point that is this fraction of the way from the first end to the second. */
function partWay([first, second]: Ends, share: Expression): Pair {
  const values = { ...numbered(first, second), t: share };
  return [maths('x_1 + t(x_2 - x_1)', values), maths('y_1 + t(y_2 - y_1)', values)];
}

export function halfway(first: Pair, second: Pair): Pair {
  return partWay([first, second], maths('1/2'));
}

/** Multiplied out, which the steps never do. */
export function squaredDistance(first: Pair, second: Pair): Expression {
  return maths('x_1^2 + y_1^2 + x_2^2 + y_2^2 - 2(x_1 x_2 + y_1 y_2)', numbered(first, second));
}

/** States a formula for both coordinates, given the one for x, and works each out. */
function byCoordinates(
  rules: readonly [StepRule, StepRule],
  forX: string,
  values: Values,
  ...about: Mention[]
): Found<Pair> {
  const forY = forX.replace(/x/g, 'y');
  const [x, y] = [
    workedOut(rules[1], 'x', maths(forX, values), 'x'),
    workedOut(rules[1], 'y', maths(forY, values), 'y'),
  ];
  return {
    steps: [aside(rules[0], point([maths(forX), maths(forY)]), ...about), ...x.steps, ...y.steps],
    value: [x.value, y.value],
  };
}

export function midpointOf(first: Pair, second: Pair): Found<Pair> {
  return byCoordinates(
    [LINES.midpointFormula, LINES.coordinate],
    '(x_1 + x_2)/2',
    numbered(first, second),
    shownPoints([first, second]),
  );
}

function sectionOf(ends: Ends, m: Expression, n: Expression): Found<Pair> {
  const values = { ...numbered(...ends), m, n };
  return byCoordinates(
    [LINES.sectionFormula, LINES.sectionPart],
    '(m x_2 + n x_1)/(m + n)',
    values,
    shownPoints(ends),
    ratio([m, n]),
  );
}

function pointExercise(
  title: string,
  name: string,
  from: Ends,
  truths: readonly Pair[],
  find: () => readonly Found<Pair>[],
  givens: Givens,
): Exercise {
  return {
    type: 'other',
    work() {
      const found = find();
      return {
        title,
        steps: found.flatMap(({ steps }) => steps),
        answer: pointsAnswer(found.map(({ value }) => value)),
      };
    },
    check: (answer) => arePoints(answer, truths, givens),
    draw: () =>
      drawSegment(from, [
        ...marked(from),
        ...marked(
          find().map(({ value }) => value),
          name,
        ),
      ]),
  };
}

export function midpointExercise(ends: Ends, givens: Givens): Exercise {
  return pointExercise('Midpoint', 'midpoint', ends, [halfway(...ends)], () => [midpointOf(...ends)], givens);
}

export function otherEndExercise(end: Pair, middle: Pair, givens: Givens): Exercise {
  const values = { ...numbered(end), x_m: middle[0], y_m: middle[1] };
  const find = (): Found<Pair>[] => [
    byCoordinates([LINES.otherEnd, LINES.coordinate], '2x_m - x_1', values, point(middle), point(end)),
  ];
  return pointExercise(
    'Midpoint',
    'other end',
    [end, middle],
    [partWay([end, middle], number(2))],
    find,
    givens,
  );
}

/** One point for each ratio m : n. */
export function sectionExercise(ends: Ends, ratios: readonly Pair[], givens: Givens): Exercise {
  const truths = ratios.map(([m, n]) => partWay(ends, maths('m/(m + n)', { m, n })));
  return pointExercise(
    'Section formula',
    'dividing point',
    ends,
    truths,
    () => ratios.map(([m, n]) => sectionOf(ends, m, n)),
    givens,
  );
}

/** The ratio in which a segment is cut by a point on it, or by an axis, whose `place` has null for the free coordinate. */
export function ratioExercise(ends: Ends, place: readonly (Expression | null)[]): Exercise | null {
  const gaps = place.flatMap((p, at) =>
    p ? [{ at, values: { p, a: ends[0][at] as Expression, b: ends[1][at] as Expression } }] : [],
  );
  const gap = gaps.find(({ values }) => !isNil(maths('b - a', values)));
  if (!gap) return null;
  const reached = partWay(ends, maths('(p - a)/(b - a)', gap.values));
  const quotient = isNil(maths('b - p', gap.values))
    ? null
    : rationalOf(maths('(p - a)/(b - p)', gap.values));
  if (
    !quotient ||
    quotient.sign() < 1 ||
    gaps.some(({ at, values: { p } }) => !isNil(maths('p - q', { p, q: reached[at] as Expression })))
  )
    throw new Decline('unsupported', 'That does not cut the segment between its two ends.');
  return {
    type: 'other',
    work() {
      const { steps } = workedOut(
        LINES.sectionRatio,
        maths('m/n'),
        maths('(p - a)/(b - p)', gap.values),
        'xy'.charAt(gap.at),
      );
      return {
        title: 'Section formula',
        steps,
        answer: { kind: 'ratio', terms: [number(quotient.numerator), number(quotient.denominator)] },
      };
    },
    check: (answer) =>
      ofKind(answer, 'ratio', ({ terms }) =>
        sameRatio(terms, [
          maths('√s', { s: squaredDistance(ends[0], reached) }),
          maths('√s', { s: squaredDistance(reached, ends[1]) }),
        ]),
      ),
  };
}

function lengthExercise(start: Step, length: Expression, squared: Expression, givens: Givens): Exercise {
  return {
    type: 'other',
    work() {
      const { steps, value } = workedOut(LINES.distanceValue, 'd', length);
      return { title: 'Distance', steps: [start, ...steps], answer: valueAnswer(value) };
    },
    check: (answer) =>
      ofKind(answer, 'value', ({ value }) => isValue(value, maths('√s', { s: squared }), givens.conditions)),
  };
}

export function distanceExercise(ends: Ends, givens: Givens): Exercise {
  const length = '√((x_2 - x_1)^2 + (y_2 - y_1)^2)';
  const start = aside(LINES.distanceFormula, formula(`d = ${length}`), shownPoints(ends));
  return {
    ...lengthExercise(start, maths(length, numbered(...ends)), squaredDistance(...ends), givens),
    draw: () => drawSegment(ends, marked(ends)),
  };
}

export function distanceToLineExercise(from: Pair, line: Curve, givens: Givens): Exercise {
  const length = '|a x_1 + b y_1 + c|/√(a^2 + b^2)';
  const { at } = termsOfCurve(line) as Terms;
  const values = { ...numbered(from), a: at(1), b: at(0, 1), c: at(0) };
  const squared = maths('(a x_1 + b y_1 + c)^2/(a^2 + b^2)', {
    ...numbered(from),
    ...sampledLine(line.equation, line.letters),
  });
  return {
    ...lengthExercise(
      aside(LINES.toLine, formula(`d = ${length}`), point(from)),
      maths(length, values),
      squared,
      givens,
    ),
    draw: () => drawCurves([line], marked([from])),
  };
}

export const THIRDS: readonly Pair[] = [
  [ONE, number(2)],
  [number(2), ONE],
];
