import { compound, type Expression, type Relation } from '@algebra-photo-solver/notation';
import { hasVariable } from './core/shape';
import { solveSystemMoves } from './topics/systems/workSystem';
import type { Step } from './types';
import { NO_TASK } from './task';
import { solveAndCheck } from './solving/solveAndCheck';
import { contextFor } from './solving/line';
import { toSteps } from './solving/moves';
import type { Point } from './solving/truth';

export { hasComplexRoots, methodsFor } from './topics/equations/choices';
export { unknownsFor, workStatement } from './workStatement';

/** The real roots in rising order, with no closing check. None if it is true on a whole interval. */
export function solveEquation(
  equation: Relation,
  unknown: string,
): { steps: Step[]; roots: readonly Expression[] } {
  const { moves, roots } = solveAndCheck(equation, contextFor(equation, unknown, NO_TASK), {
    showsChecks: false,
  });
  return { steps: toSteps(moves), roots: roots ?? [] };
}

/** The one solution of a system, with no closing check; null if it has none or many. */
export function solveSystem(equations: readonly Relation[]): { steps: Step[]; point: Point | null } {
  const { moves, points } = solveSystemMoves(
    equations,
    contextFor(compound('lines', equations), '', NO_TASK),
  );
  const [point, another] = points;
  const isOne =
    point &&
    !another &&
    Object.keys(point).length >= equations.length &&
    !Object.values(point).some(hasVariable);
  return { steps: toSteps(moves), point: isOne ? point : null };
}
