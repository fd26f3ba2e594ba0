import { Rational } from '@algebra-photo-solver/calculator';
import {
  compound,
  isExpression,
  nodesOf,
  variablesOf,
  type Expression,
  type Statement,
} from '@algebra-photo-solver/notation';
import { hasVariable } from '../core/shape';
import type { Verdict } from '../types';
import { NO_TASK } from '../task';
import { treeIn } from './reading/text';
import { realValue } from './numbers/evaluate';
import { Real } from './numbers/real';
import { digitsOf, roundsTo } from './numbers/rounding';
import { settingOf } from './numbers/samples';
import { boundaryOf, isEquality, solutionsOf } from './solutions/region';
import { atPoint, solveSystem } from './solutions/system';
import { Undecided, verdictOf } from './undecided';

const MAX_EQUATIONS = 8;
const MAX_NUMBERS = 20;
const NUMBER =
  /(^|[^\w)^])([-−]?)\$?(\d+ \d+\/\d+|\d+\/\d+|(?:\d{1,3}(?:,\d{3})+(?!\d)|\d+)(?:\.\d+)?|\.\d+)/g;
const SETTING = settingOf(NO_TASK);
const HUNDRED = Real.of(Rational.of(100));

function pointsOf(system: Statement, unknowns: readonly string[]): readonly (readonly Real[])[] {
  const [unknown, other] = unknowns;
  if (unknown === undefined) throw new Undecided();
  if (other === undefined) return boundaryOf(solutionsOf(system, unknown, SETTING)).map((root) => [root]);
  const solutions = solveSystem(system, unknowns, SETTING);
  if (solutions.kind === 'infinite') throw new Undecided();
  return solutions.points;
}

/** Whether the number as written is the value: exactly, rounded, or as a percentage. */
function states(written: Expression, value: Real, mayRound: boolean): boolean {
  const decimal = digitsOf(written);
  return [value, value.multiply(HUNDRED)].some(
    (each) =>
      realValue(written, SETTING)?.equals(each) ||
      (decimal !== null && (mayRound || decimal.places > 0) && roundsTo(each, decimal)),
  );
}

/**
 * Whether an answer in words follows from the equations, which are taken on trust. It is `right` when it gives
 * an unknown's value and each of its other numbers is a quantity in the equations, such as n + 2.
 */
export function checkWordProblem(equations: readonly string[], answer: string): Verdict {
  if (equations.length === 0 || equations.length > MAX_EQUATIONS) return 'unknown';
  return verdictOf(() => {
    const system = compound(
      'lines',
      equations.map((equation) => treeIn(equation, ['i'])),
    );
    if (!isEquality(system)) return 'unknown';
    const unknowns = variablesOf(system);
    const points = pointsOf(system, unknowns);
    const numbers = [...answer.matchAll(NUMBER)]
      .map(([, , sign, digits]) => treeIn(`${sign}${digits}`, []))
      .filter(isExpression);
    if (numbers.length === 0 || numbers.length > MAX_NUMBERS || points.length === 0) return 'unknown';

    const valuesOf = (nodes: readonly Expression[]): Real[] =>
      points.flatMap((point) =>
        nodes.flatMap((node) => realValue(node, atPoint(SETTING, unknowns, point)) ?? []),
      );
    const mayRound = /≈|about|approx|nearest/i.test(answer);
    const isAmong =
      (values: readonly Real[]) =>
      (written: Expression): boolean =>
        values.some((value) => states(written, value, mayRound));
    const parts = nodesOf(system);
    const givens = valuesOf(parts.filter((node) => !hasVariable(node)));
    const derived = valuesOf(parts.filter(hasVariable));
    if (numbers.some(isAmong(points.flat())))
      return numbers.every(isAmong([...derived, ...givens])) ? 'right' : 'unknown';
    // The answer may be a quantity worked out from the unknowns, or a time in other units.
    const mayBeDerived = numbers.filter((written) => !isAmong(givens)(written)).some(isAmong(derived));
    // 12.5 buses are 13.
    const mayBeRounded = valuesOf(numbers).some((said) =>
      points
        .flat()
        .some(
          (value) =>
            !value.asFraction()?.isInteger() &&
            said.asFraction()?.isInteger() &&
            Math.abs(said.toNumber() - value.toNumber()) < 1,
        ),
    );
    return mayBeDerived || mayBeRounded || /√|sqrt|π|\bpi\b|\d:\d\d|minute/i.test(answer)
      ? 'unknown'
      : 'wrong';
  });
}
