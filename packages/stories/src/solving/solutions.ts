import {
  approximationOf,
  aside,
  checkAnswer,
  hasVariable,
  NO_TASK,
  numberTree,
  numberValue,
  signOf,
  simplified,
  solveEquation,
  solveInequality,
  solveSystem,
  type Step,
  STORY_RULES,
  substitute,
} from '@algebra-photo-solver/algebra/toolkit';
import {
  compound,
  type Expression,
  print,
  type Relation,
  relation,
  type Statement,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { misread, need, only } from '../misread';
import type { Range } from '../model';
import { estimate, minus, whole } from '../trees';
import type { SetUp } from './setUp';

export type Point = Readonly<Record<string, Expression>>;

export interface Solutions {
  readonly steps: readonly Step[];
  /** The values of the letters in the equations. */
  readonly points: readonly Point[];
  /** For an inequality, whose one point is its boundary. */
  readonly bound?: 'at most' | 'at least' | 'less than' | 'more than';
}

const MOST_LISTED = 10;
const MUST_BE: Readonly<Record<Range, string>> = {
  any: 'a number',
  integer: 'an integer',
  even: 'even',
  odd: 'odd',
  digit: 'from 0 to 9',
  positive: 'positive',
  amount: 'zero or more',
  count: 'a whole number',
};

/** A number in its simplest form. Powers and logarithms that do not come out exactly are left as they are. */
export function workedOut(tree: Expression): Expression {
  const { rational } = approximationOf(tree) ?? {};
  if (rational && `${rational}`.length < 30) return numberTree(rational, true);
  const hidden = /^[^.]*ln[^.]*$/.test(print(tree)) && numberValue(simplified(tree));
  return hidden ? numberTree(hidden, true) : /√/.test(print(tree)) ? simplified(tree) : tree;
}

function isInRange(tree: Expression, range: Range): boolean {
  const sign = signOf(tree);
  if (sign === null || range === 'any') return sign !== null;
  if (range === 'positive' || range === 'amount') return sign > 0 || (sign === 0 && range === 'amount');
  const value = numberValue(tree);
  if (!value?.isInteger()) return false;
  if (range === 'count' || range === 'digit')
    return sign >= 0 && (range === 'count' || value.numerator < 10n);
  return range === 'integer' || (value.numerator % 2n === 0n) === (range === 'even');
}

function holds({ sides, signs }: Relation): boolean {
  const sign = signOf(sides.reduce(minus));
  return sign !== null && ['<≤≠', '=≤≥', '>≥≠'][sign + 1]?.includes(signs[0] ?? '') === true;
}

export function pointTree(point: Point): Statement {
  return compound(
    'comma',
    Object.entries(point).map(([letter, value]) => relation(variable(letter), '=', value)),
  );
}

export function valueAt(tree: Expression, { definitions }: SetUp, point: Point): Expression {
  return substitute(substitute(tree, definitions), point);
}

/** Why these values cannot be the story's, or null if they can. */
function objectionTo(
  plan: SetUp,
  point: Point,
  checks: readonly Relation[],
  isBound: boolean,
): string | null {
  const solvedFirst = [...plan.unknowns].sort(([a], [b]) => Number(b in point) - Number(a in point));
  for (const [letter, { label, range }] of solvedFirst) {
    const value = valueAt(variable(letter), plan, point);
    need(!hasVariable(value));
    const wanted = isBound ? 'any' : range;
    if (!isInRange(workedOut(value), wanted)) return `${label} must be ${MUST_BE[wanted]}`;
  }
  const isFit = checks.every((check) => holds(substitute(substitute(check, plan.definitions), point)));
  return isFit ? null : 'it does not fit the rest of the story';
}

function byTrial(equations: readonly Relation[], letters: readonly string[]): Solutions {
  need(letters.length <= 3);
  const rows = Array.from({ length: 10 ** letters.length }, (_, row) =>
    [...`${row}`.padStart(letters.length, '0')].map(Number),
  );
  const fitting = rows.filter(
    (row) =>
      row.some(Boolean) &&
      equations.every(
        ({ sides }) =>
          Math.abs(estimate(sides.reduce(minus), (name) => row[letters.indexOf(name)] ?? 0)) < 1e-9,
      ),
  );
  const points = fitting.map((row) =>
    Object.fromEntries(letters.map((letter, place) => [letter, whole(row[place] ?? 0)])),
  );
  need(points.length > 0 && points.length < MOST_LISTED);
  return { steps: [aside(STORY_RULES.tryDigits, compound('or', points.map(pointTree)))], points };
}

/** The edge of an inequality, or for whole numbers the first of them that is within it. */
function boundOf(inequality: Relation, letter: string, range: Range): Solutions {
  const { steps, region } = solveInequality(inequality, letter);
  need(checkAnswer(inequality, NO_TASK, { kind: 'region', unknown: letter, region }) === 'right');
  const [isBelow, isAbove] = region.between;
  need(isBelow !== isAbove);
  const [edge, reached] = [only(region.points), isBelow ? 'at most' : 'at least'] as const;
  if (!/integer|even|odd/.test(range))
    return {
      steps,
      points: [{ [letter]: edge }],
      bound: region.at[0] ? reached : isBelow ? 'less than' : 'more than',
    };
  const near = Math.round(estimate(edge, () => NaN));
  const point =
    [0, 1, 2]
      .map((gap) => ({ [letter]: whole(isBelow ? near - gap : near + gap) }))
      .find((each) => isInRange(each[letter] as Expression, range) && holds(substitute(inequality, each))) ??
    misread();
  return {
    steps: [...steps, aside(STORY_RULES.nearest, pointTree(point), MUST_BE[range])],
    points: [point],
    bound: reached,
  };
}

/** One bound, or all the whole numbers between two. */
function withinBounds(inequalities: readonly Relation[], letter: string, range: Range): Solutions {
  const bounds = inequalities.map((inequality) => boundOf(inequality, letter, range));
  if (bounds.length === 1) return only(bounds);
  const [low = NaN, high = NaN] = ['at least', 'at most'].map((side) =>
    estimate(only(bounds.filter(({ bound }) => bound === side)).points[0]?.[letter] ?? misread(), () => NaN),
  );
  need(/integer|even|odd/.test(range) && low <= high && high - low < MOST_LISTED);
  const values = Array.from({ length: high - low + 1 }, (_, place) => whole(low + place));
  const points = values.filter((value) => isInRange(value, range)).map((value) => ({ [letter]: value }));
  return { steps: bounds.flatMap(({ steps }) => steps), points };
}

/** Every solution of the equations, which the checker has confirmed to be all of them. */
function solveAll(equations: readonly Relation[], letters: readonly string[]): Solutions {
  const [[equation], [letter]] = [equations, letters];
  if (!equation || !letter) return { steps: [], points: [{}] };

  const { steps, points } = letters.length > 1 ? solveSystem(equations) : solveOne(equation, letter);
  need(
    points.length > 0 &&
      points.every((point) => letters.every((each) => point[each] && !hasVariable(point[each]))),
  );
  const answer = points.map((point) => print(pointTree(point))).join(' or ');
  need(checkAnswer(compound('lines', equations), NO_TASK, answer) === 'right');
  return { steps, points };
}

function solveOne(equation: Relation, letter: string): Solutions {
  const { steps, roots } = solveEquation(equation, letter);
  return { steps, points: roots.map((root) => ({ [letter]: root })) };
}

/** The solutions that make sense in the story. Facts beyond those that are needed must hold too. */
export function solutionsOf(plan: SetUp): Solutions {
  const letters = [...new Set(plan.equations.flatMap(variablesOf))];
  const sorted = plan.equations
    .filter(hasVariable)
    .toSorted((a, b) => Number(b.signs[0] === '=') - Number(a.signs[0] === '='));
  const equations = sorted
    .slice(0, letters.length)
    .filter(({ signs }) => letters.length < 2 || signs[0] === '=');
  const isOpen = equations.length < letters.length;
  need(!isOpen || letters.every((letter) => plan.unknowns.get(letter)?.range === 'digit'));

  const [letter = ''] = letters;
  const solved = isOpen
    ? byTrial(equations, letters)
    : equations.some(({ signs }) => signs[0] !== '=')
      ? withinBounds(sorted, letter, plan.unknowns.get(letter)?.range ?? 'any')
      : solveAll(equations, letters);
  const checks = [
    ...plan.equations.filter((each) => isOpen || !equations.includes(each)),
    ...plan.conditions,
  ];
  const judged = solved.points
    .map((point) =>
      Object.fromEntries(Object.entries(point).map(([letter, value]) => [letter, workedOut(value)])),
    )
    .map((point) => ({ point, objection: objectionTo(plan, point, checks, solved.bound !== undefined) }));
  const points = judged.flatMap(({ point, objection }) => (objection ? [] : [point]));
  if (points.length === 0) return { steps: [], points };
  const kept = compound('or', points.map(pointTree));
  const rejections = judged.flatMap(({ point, objection }) =>
    objection ? [aside(STORY_RULES.reject, kept, pointTree(point), objection)] : [],
  );
  const check =
    equations.length > 0 && !solved.bound
      ? [aside(STORY_RULES.check, substitute(compound('lines', equations), points[0] as Point))]
      : [];
  return { ...solved, steps: [...solved.steps, ...rejections, ...check], points };
}
