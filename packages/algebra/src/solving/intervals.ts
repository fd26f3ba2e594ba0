import { Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  nodesOf,
  number,
  print,
  type Relation,
  relation,
  variable,
} from '@algebra-photo-solver/notation';
import { Decline } from '../core/decline';
import { listed } from '../core/listed';
import { numberTree } from '../core/numbers';
import { substitute } from '../core/substitute';
import { domainFault, edgesOf, restrictionsOf } from './domain';
import { type Context, distinct, involves } from './line';
import { ALL_REALS, anyOf, aside, move, type Move } from './moves';
import { insideBars } from './rules/absolute';
import { type Solved, solveEquation } from './solver';
import { linearParts } from './terms';
import { isTrueAt } from './truth';
import { compare, isZero, rationalOf, realSign, simplest, toNumber } from './values';
import { describe, intervalAsRelation, isScattered, ordered, type Region, trimmed } from './region';

/** Moves that end in a set of real numbers. */
export interface Charted {
  readonly moves: readonly Move[];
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
  const denominators = restrictionsOf(statement).filter(({ kind }) => kind === 'denominator');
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

function testMove(statement: Relation, value: Expression, stretch: Relation | null, context: Context): Move {
  const point = { [context.unknown]: value };
  const tried = `${context.unknown} = ${print(value)}`;
  const opening = stretch
    ? `Test ${tried} for the interval ${print(stretch)}`
    : `With no boundary point, one number decides for all, so test ${tried}`;
  const fault = domainFault(statement, point);
  const shown = substitute(statement, point);
  if (fault !== null) return aside(shown, `${opening}. It ${fault}, so this interval is left out`);
  const worked = { ...shown, sides: shown.sides.map((side) => simplest(side, context)) };
  const isTrue = isTrueAt(statement, point, context);
  const outcome = stretch
    ? isTrue
      ? 'this interval is part of the solution'
      : 'this interval is left out'
    : `${isTrue ? 'every' : 'no'} number works`;
  return aside(
    shown,
    `${opening}. That gives ${print(worked)}, which is ${isTrue ? 'true' : 'false'}, so ${outcome}`,
  );
}

function gatheringMove(region: Region, unknown: string): Move {
  const ends = (included: boolean): Relation[] =>
    region.points
      .filter((_, place) => region.at[place] === included)
      .map((point) => relation(variable(unknown), '=', point));
  const sentences = [
    isScattered(region) ? 'No interval works' : 'Put together the intervals that work',
    ...(ends(true).length > 0 ? [`Include ${listed(ends(true))}, where the statement is true`] : []),
    ...(ends(false).length > 0 ? [`Leave out ${listed(ends(false))}, where the statement is not true`] : []),
  ];
  return move(describe(region, unknown), sentences.join('. '));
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
    return { value, step: testMove(statement, value, intervalAsRelation({ from, to }, unknown), context) };
  });
  const region = { points, at: points.map(isTrue), between: tests.map(({ value }) => isTrue(value)) };
  const solution = trimmed(region);
  const moves = [
    ...tests.map(({ step }) => step),
    ...(points.length > 0 ? [gatheringMove(solution, unknown)] : []),
  ];
  return { moves, region: solution };
}

/** Finds where the two sides of `related` are equal. `where` says that in words. */
function meetingMoves(related: Relation, solved: Solved, where: string, unknown: string): Move[] {
  const [left, right] = related.sides as [Expression, Expression];
  const zeros = ordered(solved.roots);
  const isLinear = zeros.length === 1 && linearParts(left, unknown) !== null;
  const isEvident =
    isZero(right) && zeros.length > 0 && (isLinear || left.kind !== 'sum') && zeros.every(rationalOf);
  if (isEvident)
    return [
      aside(anyOf(unknown, zeros), `Find the boundary point${zeros.length > 1 ? 's' : ''}, where ${where}`),
    ];
  // "No solution" here would be taken for the answer to the inequality.
  const neverEqual = relation(left, '≠', right);
  return [
    aside(related, `To find the boundary points, solve for where ${where}`),
    ...solved.moves.map(({ line, action, purpose }) =>
      aside(typeof line === 'string' && line !== ALL_REALS ? neverEqual : line, action + purpose),
    ),
  ];
}

/** Solves any inequality in one unknown from the points where its sides meet or stop being defined. */
export function signChart(statement: Relation, context: Context): Charted {
  const { unknown } = context;
  const [left, right] = statement.sides as [Expression, Expression];
  const bare = left.kind === 'negate' ? left.operand : left;
  const numerator = isZero(right) && bare.kind === 'fraction' ? bare.numerator : null;
  const related = relation(numerator ?? left, '=', right);
  const solved = involves(related, unknown) ? solveEquation(related, context) : null;
  const where = isZero(right)
    ? `the ${numerator ? 'numerator' : 'left side'} is 0`
    : 'the two sides are equal';
  const moves = solved ? meetingMoves(related, solved, where, unknown) : [];
  const edges = ordered([
    ...domainEdges(statement, context),
    ...(solved?.isIdentity ? corners(statement, context) : []),
  ]);
  if (edges.length > 0) {
    const cause = numerator ? 'the denominator is 0' : 'an expression stops being defined';
    moves.push(aside(anyOf(unknown, edges), `There is ${solved ? 'also ' : ''}a boundary wherever ${cause}`));
  }
  const tested = testIntervals(statement, [...(solved?.roots ?? []), ...edges], context);
  return { moves: [...moves, ...tested.moves], region: tested.region };
}
