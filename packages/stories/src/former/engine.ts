import * as toolkit from '@algebra-photo-solver/algebra/toolkit';
import type { Expression, Relation } from '@algebra-photo-solver/notation';

export * from '@algebra-photo-solver/algebra/toolkit';
export type { Rounding } from '@algebra-photo-solver/questions';

export interface Step {
  readonly math: string;
  readonly explanation: string;
}

export interface Worked {
  readonly topic: string;
  readonly steps: readonly Step[];
  readonly finalAnswer: string;
}

export function solveEquation(
  equation: Relation,
  unknown: string,
): { steps: Step[]; roots: readonly Expression[] } {
  const { steps, roots } = toolkit.solveEquation(equation, unknown);
  return { steps: toolkit.toSteps(steps), roots };
}

export function solveSystem(equations: readonly Relation[]): {
  steps: Step[];
  point: Readonly<Record<string, Expression>> | null;
} {
  const { steps, point } = toolkit.solveSystem(equations);
  return { steps: toolkit.toSteps(steps), point };
}

export function simplifySteps(
  tree: Expression,
  options: { brief: boolean },
): { expression: Expression; explanation: string }[] {
  return toolkit
    .simplifySteps(tree, options)
    .map((step) => ({ expression: step.shown, explanation: toolkit.toSteps([step])[0]?.explanation ?? '' }));
}
