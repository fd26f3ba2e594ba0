import {
  compound,
  type Expression,
  type Relation,
  type Statement,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Region } from './answers/answer';
import { withinBudget } from './core/limits';
import { factorSteps } from './factoring/steps';
import type { SimplifyOptions } from './simplifying/engine/rule';
import { simplified } from './simplifying/simplify';
import { type Context, contextFor } from './solving/line';
import { solveAndCheck } from './solving/solveAndCheck';
import { solveEquation as findCandidates } from './solving/solver';
import type { Point } from './solving/truth';
import type { ExpressionStep, Step } from './steps/step';
import { NO_TASK, type Task } from './task';
import { findDomain } from './topics/inequalities/domain';
import { solveInequality as solveRelations } from './topics/inequalities/solver';
import { findPoints } from './topics/systems/workSystem';

/** Steps for a part of a larger problem. They have no closing check, and are none if there was nothing to do. */
interface Stepped {
  readonly steps: readonly Step[];
}

function contextOf(problem: Statement, unknown: string, task: Partial<Task>): Context {
  return contextFor(problem, unknown, { ...NO_TASK, ...task });
}

/** Throws `NoValue` where there is none. With `brief`, each rule takes one step, which opens. */
export function simplify(
  expression: Expression,
  options: SimplifyOptions = {},
): Stepped & { result: Expression } {
  const steps: ExpressionStep[] = [];
  const result = simplified(expression, options, steps);
  return { steps, result };
}

/** Completely, over the rationals. A prime polynomial comes back as it is. */
export function factor(expression: Expression): Stepped & { result: Expression } {
  const steps = factorSteps(expression);
  return { steps, result: steps[steps.length - 1]?.shown ?? expression };
}

/**
 * The real roots in rising order, and then any complex ones if the task allows them. False ones are rejected, unless
 * other letters make it a formula. There are none if `isIdentity`: it is true on a whole interval.
 */
export function solveEquation(
  equation: Relation,
  unknown: string,
  task: Partial<Task> = {},
): Stepped & { roots: readonly Expression[]; isIdentity: boolean; extraneous?: readonly Expression[] } {
  const context = contextOf(equation, unknown, task);
  return withinBudget(() => {
    if (variablesOf(equation).some((name) => name !== unknown)) return findCandidates(equation, context);
    const { steps, roots, extraneous } = solveAndCheck(equation, context, { showsChecks: false });
    return { steps, roots: roots ?? [], isIdentity: roots === null, extraneous };
  });
}

/** `point` is the solution if there is just one. `points` is empty if there are none, or infinitely many. */
export function solveSystem(
  equations: readonly Relation[],
  task: Partial<Task> = {},
): Stepped & { point: Point | null; points: readonly Point[]; isDependent: boolean } {
  const { steps, points, free } = withinBudget(() =>
    findPoints(equations, contextOf(compound('lines', equations), '', task)),
  );
  return {
    steps,
    points,
    point: points.length === 1 ? (points[0] ?? null) : null,
    isDependent: free !== undefined,
  };
}

/** Relations in one unknown, alone or joined by `and` and `or`, over the real numbers. */
export function solveInequality(
  statement: Statement,
  unknown: string,
  task: Partial<Task> = {},
): Stepped & { region: Region } {
  return withinBudget(() => solveRelations(statement, contextOf(statement, unknown, task)));
}

/** Where an expression in one letter has a real value. */
export function domainOf(expression: Expression, unknown: string): Stepped & { region: Region } {
  return withinBudget(() => findDomain(expression, contextOf(expression, unknown, {})));
}
