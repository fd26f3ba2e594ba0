import {
  type Expression,
  isExpression,
  point,
  print,
  type Relation,
  type Statement,
  variable,
} from '@algebra-photo-solver/notation';
import type { Axis } from '../../plane/intercepts';
import { formula, isNil, maths, summary, type Values, ZERO } from '../../plane/maths';
import {
  arePoints,
  numbered,
  type Pair,
  pairsIn,
  pointsAnswer,
  takePoints,
  takeStated,
} from '../../plane/points';
import type { Requirement } from '../../plane/requirement';
import { PLANE } from '../../plane/rules';
import { aside, type Mention, type StepRule } from '../../steps/step';
import { realSign, solveEquation } from '../../toolkit';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { membershipRequirement } from './membership';
import { readTwoLines, takeSlope } from './straightLine';
import { LINES } from './rules';
import { type Ends, squaredDistance } from './segments';
import { type Count, countRequirement, positionRequirement } from './twoLines';
import { parallelogramRequirement } from './shapes';

function demand(
  rule: StepRule,
  worked: string,
  truths: readonly string[],
  values: Values,
  ...about: Mention[]
): Requirement {
  const condition = formula(worked, values);
  return {
    title: 'Missing coordinate',
    steps: [aside(rule, condition, ...about)],
    conditions: [condition],
    truths: truths.map((text) => formula(text, values)),
  };
}

/** Two points and what is said of them, whether one phrase holds all three or they come apart. */
function takeMeasured(
  givens: Givens,
  term: 'slopeIs' | 'distanceIs',
  takeAlone: () => Statement | null,
): Values | null {
  const together = givens.fact(term)?.values;
  const measure = together?.[2] ?? takeAlone();
  if (!measure || !isExpression(measure)) return null;
  const points = together ? pairsIn(together) : takePoints(givens);
  return points.length === 2 ? { ...numbered(...points), m: measure } : null;
}

function slopeRequirement(givens: Givens): Requirement | null {
  const values = takeMeasured(givens, 'slopeIs', () => takeSlope(givens));
  return (
    values &&
    demand(
      LINES.slopeIs,
      '(y_2 - y_1)/(x_2 - x_1) = m',
      ['y_2 = y_1 + m(x_2 - x_1)', 'x_1 ≠ x_2'],
      values,
      values.m ?? '',
    )
  );
}

function distanceRequirement(givens: Givens): Requirement | null {
  const values = takeMeasured(givens, 'distanceIs', () => takeStated(givens, 'distance'));
  if (!values?.m || realSign(values.m) !== 1) return null;
  const truth = 'x_1^2 + y_1^2 + x_2^2 + y_2^2 = m^2 + 2(x_1 x_2 + y_1 y_2)';
  return demand(LINES.distanceIs, '(x_2 - x_1)^2 + (y_2 - y_1)^2 = m^2', [truth], values, values.m);
}

function midpointRequirement(givens: Givens): Requirement | null {
  const stated = pairsIn(givens.fact('midpointIs')?.values ?? []);
  const points = [...takePoints(givens), ...stated];
  if (stated.length === 0 || points.length !== 3) return null;
  const parts = ['x', 'y'].map((name) => {
    const inLetter = (text: string): string => text.replace(/x/g, name);
    return demand(
      LINES.midpointIs,
      inLetter('(x_1 + x_2)/2 = x_3'),
      [inLetter('x_3 - x_1 = x_2 - x_3')],
      numbered(...points),
      name,
    );
  });
  return {
    title: 'Midpoint',
    steps: parts.flatMap(({ steps }) => steps),
    conditions: parts.flatMap(({ conditions }) => conditions),
    truths: parts.flatMap(({ truths }) => truths),
  };
}

export function collinearity(givens: Givens): Requirement | null {
  const points = givens.has('collinear') ? takePoints(givens) : [];
  if (points.length !== 3) return null;
  const area = 'x_1(y_2 - y_3) + x_2(y_3 - y_1) + x_3(y_1 - y_2) = 0';
  return demand(
    LINES.collinear,
    '(y_2 - y_1)(x_3 - x_1) = (y_3 - y_1)(x_2 - x_1)',
    [area],
    numbered(...points),
  );
}

function equidistance(givens: Givens): Requirement | null {
  const [from, first, second] = pairsIn(givens.fact('equidistant')?.values ?? []);
  return from && first && second ? equallyFar(from, first, second) : null;
}

/** The point on an axis that is as far from one end as from the other. */
export function equidistantExercise(ends: Ends, axis: Axis, givens: Givens): Exercise | null {
  const letter = 'xy'.charAt(axis);
  const on = (place: Expression): Pair => (axis === 0 ? [place, ZERO] : [ZERO, place]);
  const {
    steps,
    conditions: [condition],
  } = equallyFar(on(variable(letter)), ...ends);
  if (isNil(maths('p - q', { p: ends[0][axis], q: ends[1][axis] }))) return null;
  // Where the perpendicular bisector meets the axis.
  const reach = { ...numbered(...ends), p: ends[0][axis], q: ends[1][axis] };
  const truth = on(maths('(x_2^2 + y_2^2 - x_1^2 - y_1^2)/(2(q - p))', reach));
  return {
    type: 'other',
    work() {
      const solved = solveEquation(condition as Relation, letter);
      const answer = pointsAnswer(solved.roots.map(on));
      return {
        title: 'Distance',
        steps: [...steps, summary(PLANE.solveFor, { answer }, solved.steps, letter)],
        answer,
      };
    },
    check: (answer) => arePoints(answer, [truth], givens),
  };
}

function equallyFar(from: Pair, first: Pair, second: Pair): Requirement {
  const values = {
    ...numbered(from, first, second),
    p: squaredDistance(from, first),
    q: squaredDistance(from, second),
  };
  return demand(
    LINES.equidistant,
    '(x_2 - x_1)^2 + (y_2 - y_1)^2 = (x_3 - x_1)^2 + (y_3 - y_1)^2',
    ['p = q'],
    values,
    point(from),
  );
}

function twoLinesRequirement(givens: Givens): Requirement | null {
  const position = givens.has('parallel') ? 'parallel' : givens.has('perpendicular') ? 'perpendicular' : null;
  const lines = position && readTwoLines(givens);
  return lines && positionRequirement(lines, position);
}

/** How many solutions a system is said to have. */
export function takeCount(givens: Givens): Count | null {
  if (givens.has('noRoots')) return 'noSolution';
  if (givens.has('infinitelyMany')) return 'infinitelyMany';
  if (givens.has('uniqueSolution')) return 'oneSolution';
  return givens.fact('rootCount')?.values.some((count) => print(count) === '1') ? 'oneSolution' : null;
}

function systemRequirement(givens: Givens): Requirement | null {
  const count = takeCount(givens);
  const [first, second] = (count && readTwoLines(givens)) ?? [];
  return count && first?.curve && second?.curve ? countRequirement(first.curve, second.curve, count) : null;
}

export const REQUIREMENTS: readonly ((givens: Givens, unknowns: readonly string[]) => Requirement | null)[] =
  [
    slopeRequirement,
    distanceRequirement,
    midpointRequirement,
    collinearity,
    parallelogramRequirement,
    equidistance,
    twoLinesRequirement,
    systemRequirement,
    membershipRequirement,
  ];
