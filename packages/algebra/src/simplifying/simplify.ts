import type { Expression } from '@algebra-photo-solver/notation';
import { withinBudget } from '../core/limits';
import { SIMPLIFYING } from './engine/order';
import type { Context, SimplifyOptions } from './engine/rule';
import { applyRules, type Pass } from './engine/run';
import { Signs } from './engine/signs';

export type { Pass, SimplifyOptions };

export interface Line {
  readonly expression: Expression;
  readonly explanation: string;
}

function run(sides: readonly Expression[], options: SimplifyOptions, passes?: Pass[]): readonly Expression[] {
  const context: Context = {
    ...options,
    signs: new Signs(options.positiveVariables ?? false),
    simplify: (part) => applyRules(SIMPLIFYING, [part], context)[0] ?? part,
  };
  return withinBudget(() => applyRules(SIMPLIFYING, sides, context, passes));
}

/** The simplest form. Its working is added to `passes`, and stays there if `NoValue` is thrown. */
export function simplified(
  expression: Expression,
  options: SimplifyOptions = {},
  passes?: Pass[],
): Expression {
  return run([expression], options, passes)[0] ?? expression;
}

/** Simplifies the sides of a relation together: each pass applies one rule to all of them. */
export function simplifySides(sides: readonly Expression[], options: SimplifyOptions = {}): Pass[] {
  const passes: Pass[] = [];
  run(sides, options, passes);
  return passes;
}

export function linesOf(passes: readonly Pass[]): Line[] {
  return passes.flatMap(({ sides, explanation }) => sides.map((expression) => ({ expression, explanation })));
}

/** Empty if the expression is already as simple as it gets. */
export function simplifySteps(expression: Expression, options: SimplifyOptions = {}): Line[] {
  return linesOf(simplifySides([expression], options));
}
