import { type Expression, type Relation, sum } from '@algebra-photo-solver/notation';
import { withinBudget } from '../core/limits';
import type { ExpressionStep, Step } from '../steps/step';
import { SCIENTIFIC, SIMPLIFYING } from './engine/order';
import type { SimplifySetting, SimplifyOptions } from './engine/rule';
import { applyRules, type Transcript } from './engine/run';
import { Signs } from './engine/signs';

function run(
  sides: readonly Expression[],
  options: SimplifyOptions,
  transcript?: Transcript,
  stages = SIMPLIFYING,
): readonly Expression[] {
  const setting: SimplifySetting = {
    complex: options.complex,
    positiveVariables: options.positiveVariables,
    radians: options.radians,
    brief: options.brief,
    joinsRoots: options.joinsRoots,
    signs: new Signs(options.positiveVariables ?? false, options.given),
    simplify: (part) => applyRules(SIMPLIFYING, [part], setting)[0] ?? part,
  };
  return withinBudget(() => applyRules(stages, sides, setting, transcript));
}

/** The simplest form. Its working is added to `steps`, and stays there if `NoValue` is thrown. */
export function simplified(
  expression: Expression,
  options: SimplifyOptions = {},
  steps?: ExpressionStep[],
): Expression {
  return run([expression], options, steps && { steps, show: sum })[0] ?? expression;
}

/** Empty if the expression is already as simple as it gets. */
export function simplifySteps(expression: Expression, options: SimplifyOptions = {}): ExpressionStep[] {
  const steps: ExpressionStep[] = [];
  simplified(expression, options, steps);
  return steps;
}

/** Simplifies the sides of a relation together: each step applies one rule to all of them. */
export function simplifySides(line: Relation, options: SimplifyOptions = {}): Step[] {
  const steps: Step[] = [];
  run(line.sides, options, { steps, show: (sides) => ({ ...line, sides }) });
  return steps;
}

/** Arithmetic on numbers in scientific notation, for as long as they can stay in it. */
export function scientificSteps(expression: Expression): ExpressionStep[] {
  const steps: ExpressionStep[] = [];
  run([expression], {}, { steps, show: sum }, SCIENTIFIC);
  return steps;
}
