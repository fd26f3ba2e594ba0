import { type Expression, type Relation, relation } from '@algebra-photo-solver/notation';
import { rationalOf } from '../../core/convert';
import { involves, unsigned } from '../../core/shape';
import { type Charted, corners, domainEdges, testIntervals } from '../../solving/intervals';
import { type Context } from '../../solving/line';
import { ordered } from '../../solving/region';
import { ALL_REALS, anyOf } from '../../solving/rewrite';
import { type Candidates, solveEquation } from '../../solving/solver';
import { linearParts } from '../../solving/terms';
import { isZero } from '../../solving/values';
import { aside, asides, lineOf, type Mention, opening, remark, type Step } from '../../steps/step';
import { INEQUALITIES } from './rulebook';

/** Finds where the two sides of `related` are equal. `where` says that in words. */
function meetingSteps(related: Relation, solved: Candidates, where: Mention, unknown: string): Step[] {
  const [left, right] = related.sides as [Expression, Expression];
  const zeros = ordered(solved.roots);
  const isLinear = zeros.length === 1 && linearParts(left, unknown) !== null;
  const isEvident =
    isZero(right) && zeros.length > 0 && (isLinear || left.kind !== 'sum') && zeros.every(rationalOf);
  if (isEvident) return [aside(INEQUALITIES.boundaries, anyOf(unknown, zeros), zeros.length, where)];
  // "No solution" here would be taken for the answer to the inequality.
  const neverEqual = relation(left, '≠', right);
  const steps = asides(solved.steps).map((each) =>
    lineOf(each) || each.shown === ALL_REALS ? each : { ...each, shown: neverEqual },
  );
  const found = zeros.length > 0 ? anyOf(unknown, zeros) : solved.isIdentity ? related : neverEqual;
  return [opening(aside(INEQUALITIES.solveBoundaries, found, related, where, found === neverEqual), steps)];
}

/** Solves any inequality in one unknown from the points where its sides meet or stop being defined. */
export function signChart(statement: Relation, context: Context): Charted {
  const { unknown } = context;
  const [left, right] = statement.sides as [Expression, Expression];
  const bare = unsigned(left);
  const numerator = isZero(right) && bare.kind === 'fraction' ? bare.numerator : null;
  const related = relation(numerator ?? left, '=', right);
  const solved = involves(related, unknown) ? solveEquation(related, context) : null;
  const where = remark(INEQUALITIES.where, isZero(right), numerator !== null);
  const steps = solved ? meetingSteps(related, solved, where, unknown) : [];
  const edges = ordered([
    ...domainEdges(statement, context),
    ...(solved?.isIdentity ? corners(statement, context) : []),
  ]);
  if (edges.length > 0) {
    steps.push(aside(INEQUALITIES.edges, anyOf(unknown, edges), solved !== null, numerator !== null));
  }
  const tested = testIntervals(statement, [...(solved?.roots ?? []), ...edges], context);
  return { steps: [...steps, ...tested.steps], region: tested.region };
}
