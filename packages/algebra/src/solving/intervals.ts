import { Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  nodesOf,
  number,
  relation,
  type Relation,
  type Statement,
  variable,
} from '@algebra-photo-solver/notation';
import { Decline } from '../core/decline';
import { numberTree } from '../core/numbers';
import { restrictionsOf } from '../core/restrictions';
import { distinct, insideBars, involves } from '../core/shape';
import { substitute } from '../core/substitute';
import { splitTerm } from '../core/term';
import type { Layout } from '../steps/layout';
import { aside, opening, type Step, step } from '../steps/step';
import { domainFault, edgesOf } from './domain';
import { type Context } from './line';
import { describe, intervalAsRelation, isScattered, ordered, type Region, trimmed } from './region';
import { CHECKING } from './sentences/checking';
import { solveEquation } from './solver';
import { isTrueAt, truthOf } from './truth';
import { compare, difference, realSign, simplest, toNumber } from './values';

/** Steps that end in a set of real numbers. */
export interface Charted {
  readonly steps: readonly Step[];
  readonly region: Region;
}

const MAX_TEST_DIGITS = 12;

function zerosOf(parts: readonly Expression[], context: Context): Expression[] {
  const real = { ...context, complex: false, method: null };
  return ordered(
    distinct(parts)
      .filter((part) => involves(part, context.unknown))
      .flatMap((part) => solveEquation(relation(part, '=', number(0)), real).roots),
  );
}

/** The values that make a denominator zero. */
export function excludedValues(statement: Relation, context: Context): Expression[] {
  const denominators = restrictionsOf(statement).filter(({ needs }) => needs === 'nonZero');
  return zerosOf(
    denominators.map(({ part }) => part),
    context,
  );
}

/** The values where a side may stop being defined. */
export function domainEdges(statement: Relation, context: Context): Expression[] {
  return zerosOf(restrictionsOf(statement).flatMap(edgesOf), context);
}

/** The values where an absolute value changes its formula. */
export function corners(statement: Relation, context: Context): Expression[] {
  return zerosOf(
    nodesOf(statement).flatMap((node) => insideBars(node) ?? []),
    context,
  );
}

/** An easy number strictly between two ends: 0 if it fits, then a whole number, then a short decimal. */
function testValue(low: Expression | undefined, high: Expression | undefined): Expression {
  const fits = (value: Expression): boolean =>
    (!low || compare(low, value) < 0) && (!high || compare(value, high) < 0);
  if (fits(number(0))) return number(0);
  const isAbove = low !== undefined && realSign(low) !== -1;
  const edge = toNumber((isAbove ? low : high) ?? number(0));
  for (let digits = 0; digits <= MAX_TEST_DIGITS && Number.isFinite(edge); digits++) {
    const scale = 10 ** digits;
    const middle =
      low && high && digits > 0 ? Math.round(((toNumber(low) + toNumber(high)) / 2) * scale) : null;
    const nearest = middle ?? (isAbove ? Math.floor(edge * scale) + 1 : Math.ceil(edge * scale) - 1);
    const value = numberTree(Rational.of(nearest, scale), true);
    if (fits(value)) return value;
  }
  throw new Decline('limit', 'The boundary points are too large or too close together to test between.');
}

function testStep(statement: Relation, value: Expression, stretch: Relation | null, context: Context): Step {
  const point = { [context.unknown]: value };
  const tried = relation(variable(context.unknown), '=', value);
  const fault = domainFault(statement, point);
  const shown = substitute(statement, point);
  if (fault) return aside(CHECKING.testUndefined, shown, tried, stretch, fault);
  const worked = { ...shown, sides: shown.sides.map((side) => simplest(side, context)) };
  return aside(
    stretch ? CHECKING.testInterval : CHECKING.testAll,
    shown,
    tried,
    stretch,
    worked,
    truthOf(worked, context),
  );
}

interface Trial {
  readonly value: Expression;
  readonly stretch: Relation | null;
}

/** The sign of each factor, and of left minus right, at the number tried in each interval. */
function signChartOf(
  statement: Relation,
  trials: readonly Trial[],
  unknown: string,
): Layout<Statement | string> {
  const whole = difference(...(statement.sides as [Expression, Expression]));
  const { coefficient, above, below } = splitTerm(whole);
  const factors = [
    ...(coefficient.isNegative() ? [numberTree(coefficient)] : []),
    ...distinct([...above, ...below]),
  ];
  const signsOf = (part: Expression): (Statement | string)[] => [
    part,
    ...trials.map(({ value }) => {
      const sign = domainFault(part, { [unknown]: value })
        ? null
        : realSign(substitute(part, { [unknown]: value }));
      return sign === null ? '' : (['-', '0', '+'][sign + 1] ?? '');
    }),
  ];
  const rows = [...(factors.length > 1 ? factors : []), whole].map(signsOf);
  return { kind: 'signChart', rows: [['', ...trials.map(({ stretch }) => stretch ?? '')], ...rows] };
}

function gatheringStep(region: Region, unknown: string): Step {
  const ends = (included: boolean): Relation[] =>
    region.points
      .filter((_, place) => region.at[place] === included)
      .map((point) => relation(variable(unknown), '=', point));
  return step(
    CHECKING.gather,
    describe(region, unknown),
    isScattered(region),
    { all: ends(true) },
    { all: ends(false) },
  );
}

/** Tests one value in each interval between the boundary points, and the points themselves. */
export function testIntervals(
  statement: Relation,
  boundaries: readonly Expression[],
  context: Context,
): Charted {
  const { unknown } = context;
  const points = ordered(boundaries);
  const isTrue = (value: Expression): boolean => isTrueAt(statement, { [unknown]: value }, context);
  const tests = [undefined, ...points].map((low, place) => {
    const high = points[place];
    const value = testValue(low, high);
    const [from = null, to = null] = [low, high].map((end) => (end ? { value: end, included: false } : null));
    return { value, stretch: intervalAsRelation({ from, to }, unknown) };
  });
  const region = { points, at: points.map(isTrue), between: tests.map(({ value }) => isTrue(value)) };
  const solution = trimmed(region);
  const tried = tests.map(({ value, stretch }) => testStep(statement, value, stretch, context));
  if (points.length === 0) return { steps: tried, region: solution };
  const chart = { ...aside(CHECKING.signChart, statement), layout: signChartOf(statement, tests, unknown) };
  return { steps: [opening(chart, tried), gatheringStep(solution, unknown)], region: solution };
}
