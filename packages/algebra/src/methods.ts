import { type Statement, variablesOf } from '@algebra-photo-solver/notation';
import type { Method } from '@algebra-photo-solver/questions';
import type { Worked } from './answers/answer';
import { withinBudget } from './core/limits';
import { isEquation } from './core/shape';
import { FACTORING } from './factoring/rulebook';
import { contextFor, RelationLine } from './solving/line';
import { SOLVE } from './solving/sentences/equations';
import { aside, rulebook, type Step, type StepRule } from './steps/step';
import type { Task } from './task';
import { quadraticMethods } from './topics/equations/choices';
import { EXPRESSIONS } from './topics/expressions/rulebook';
import { SYSTEMS } from './topics/systems/rulebook';
import { systemMethods } from './topics/systems/workSystem';
import { equationsOf, STATEMENTS } from './workStatement';

/** The rules that show a method was used, or say why it could not be. */
const MARKS: Readonly<Record<Method, readonly StepRule[]>> = {
  factoring: [SOLVE.zeroProduct, SOLVE.noFactors, SOLVE.factorLeft, ...Object.values(FACTORING)],
  'quadratic-formula': [SOLVE.quadraticFormula],
  'completing-the-square': [SOLVE.completeSquare, SOLVE.perfectSquare, EXPRESSIONS.addAndTake],
  'square-roots': [SOLVE.takeRoot, SOLVE.takeBothRoots, SOLVE.negativePower, SOLVE.zeroPower],
  substitution: [SYSTEMS.substitute, SOLVE.newLetter, EXPRESSIONS.substitute, STATEMENTS.putIn],
  elimination: [SYSTEMS.add, SYSTEMS.subtract, SYSTEMS.addScaled],
  graphing: [SYSTEMS.table],
  'long-division': [FACTORING.longDivision],
  'synthetic-division': [FACTORING.syntheticDivision],
};

export const METHODS = rulebook('method', {
  unused: {
    says: 'The method that was asked for is not used here. These steps reach the exact answer another way.',
    why: 'Each method works on one kind of problem. Where several fit, they all give the same answer.',
    example: 'x^2 = 9',
  },
});

function uses(steps: readonly Step[], rules: readonly StepRule[]): boolean {
  return steps.some(({ rule, substeps }) => rules.includes(rule) || uses(substeps ?? [], rules));
}

/** Opens with a line that says so, if the steps do not use the method that was asked for. */
export function owningUpTo(worked: Worked, problem: Statement, method: Method | null): Worked {
  return method === null || uses(worked.steps, MARKS[method])
    ? worked
    : { ...worked, steps: [aside(METHODS.unused, problem), ...worked.steps] };
}

/** The methods that a statement can be solved by, the one used without a note first. Empty if there is no choice. */
export function methodsFor(statement: Statement, task: Task): Method[] {
  return withinBudget(() => {
    const equations = equationsOf(statement);
    if (equations) return systemMethods(equations);
    const [unknown, another] = variablesOf(statement);
    return isEquation(statement) && unknown && !another
      ? quadraticMethods(new RelationLine(statement, contextFor(statement, unknown, task)))
      : [];
  });
}
