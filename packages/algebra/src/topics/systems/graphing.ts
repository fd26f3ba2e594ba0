import { lcm, Rational } from '@algebra-photo-solver/calculator';
import {
  compound,
  type Expression,
  point,
  type Relation,
  relation,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { fromPolynomial, toPolynomial } from '../../core/convert';
import { numberTree, numberValue } from '../../core/numbers';
import { hasVariable } from '../../core/shape';
import { substitute } from '../../core/substitute';
import { type Context, RelationLine } from '../../solving/line';
import { ordered } from '../../solving/region';
import { solveEquation } from '../../solving/solver';
import { simplest, toNumber } from '../../solving/values';
import { aside, remark, type Step } from '../../steps/step';
import { balanceOf } from './numbered';
import { type Points, solving } from './oneEquation';
import { SYSTEMS } from './rulebook';
const LARGEST_ON_GRID = 100;

interface Graphed {
  readonly steps: readonly Step[];
  /** Null for a vertical line. */
  readonly height: Expression | null;
}

/** Null where the equation is no function of the letter across. */
function graphed(equation: Relation, label: number, context: Context): Graphed | null {
  const line = new RelationLine(equation, context);
  const degree = line.polynomial()?.degree(context.unknown);
  if (degree === 0 && balanceOf(equation)?.degree() === 1)
    return { steps: [aside(SYSTEMS.vertical, equation, label)], height: null };
  if (degree !== 1) return null;
  const { steps, roots } = solveEquation(equation, context);
  const polynomial = roots[0] && toPolynomial(roots[0]);
  if (!polynomial) return null;
  return {
    steps: solving(steps, remark(SYSTEMS.solveFor, context.unknown, label)),
    height: fromPolynomial(polynomial, context),
  };
}

/** Each graph's height at each crossing, and a whole step to either side that avoids fractions. */
function tableOf(
  heights: readonly Expression[],
  across: string,
  crossings: readonly Rational[],
  context: Context,
): Step {
  const stride = Rational.of(
    heights.map((height) => toPolynomial(height)?.content().denominator ?? 1n).reduce(lcm, 1n),
  );
  const inputs = ordered(
    (crossings.length > 0 ? crossings : [Rational.ZERO])
      .flatMap((middle) => [middle.subtract(stride), middle, middle.add(stride)])
      .map((value) => numberTree(value)),
  );
  const graphs = heights.map((height) => relation(variable(context.unknown), '=', height));
  const rows = inputs.map((input) => [
    input,
    ...heights.map((height) => simplest(substitute(height, { [across]: input }), context)),
  ]);
  return {
    ...aside(SYSTEMS.table, compound('lines', graphs)),
    layout: { kind: 'table', rows: [[variable(across), ...graphs], ...rows] },
  };
}

/** The steps that find known solutions from a drawing. Null where the equations cannot be drawn by a table. */
export function byGraphing(equations: readonly Relation[], solved: Points, given: Context): Step[] | null {
  const [across, unknown, third] = variablesOf(compound('lines', equations));
  if (!across || !unknown || third || equations.length !== 2) return null;
  const context = { ...given, unknown };
  const graphs = equations.flatMap((equation, at) => graphed(equation, at + 1, context) ?? []);
  const heights = graphs.flatMap(({ height }) => height ?? []);
  if (graphs.length < 2 || heights.length === 0) return null;
  const crossings = solved.points.flatMap(({ [across]: x, [unknown]: y }) =>
    x && y && !hasVariable(x) && !hasVariable(y) ? [[x, y] as const] : [],
  );
  const isOnGrid = crossings
    .flat()
    .every((value) => numberValue(value)?.isInteger() && Math.abs(toNumber(value)) <= LARGEST_ON_GRID);
  const middles = isOnGrid ? crossings.flatMap(([x]) => numberValue(x) ?? []) : [];
  const drawing = [...graphs.flatMap(({ steps }) => steps), tableOf(heights, across, middles, context)];
  if (!isOnGrid) return [...drawing, aside(SYSTEMS.offGrid, compound('lines', equations)), ...solved.steps];
  return [...drawing, ...crossings.map((pair) => aside(SYSTEMS.crossing, point(pair), point(pair)))];
}
