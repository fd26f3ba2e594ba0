import { RationalError } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  fraction,
  isExpression,
  print,
  type Statement,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { Decline } from '../core/decline';
import { withinBudget } from '../core/limits';
import { hasComplexRoots, methodsFor, unknownsFor } from '../parts';
import { polynomialDivisionOf } from '../topics/expressions/longDivision';
import { solve } from '../solve';
import type { Outcome } from '../outcome';
import type { Method, Task } from '../types';
import { readProblem } from '../wording';
import { numericValueOf } from './numericAnswer';

/** Another task or method for the same problem: `solve(problemText, note)` works it. */
export interface Alternative {
  readonly label: string;
  readonly note: string;
}

const METHODS: Readonly<Partial<Record<Method, Alternative>>> = {
  factoring: { label: 'By factoring', note: 'solve by factoring' },
  'quadratic-formula': { label: 'Quadratic formula', note: 'use the quadratic formula' },
  'completing-the-square': { label: 'Complete the square', note: 'solve by completing the square' },
  'square-roots': { label: 'By square roots', note: 'solve by taking square roots' },
  substitution: { label: 'By substitution', note: 'use substitution' },
  elimination: { label: 'By elimination', note: 'use elimination' },
};
const COMPLEX: Alternative = { label: 'Complex numbers', note: 'use complex numbers' };
const POSITIVE: Alternative = { label: 'Positive variables', note: 'assume variables are positive' };
const FOR_NUMBERS: readonly Alternative[] = [
  { label: 'As a fraction', note: 'write as a fraction' },
  { label: 'As a decimal', note: 'write as a decimal' },
  { label: 'As a mixed number', note: 'write as a mixed number' },
];

function forExpression(tree: Expression, answer: string): Alternative[] {
  if (answer === 'Not a real number') return [COMPLEX];
  if (numericValueOf(answer) !== null) {
    const isLoneNumber = tree.kind === 'number' || tree.kind === 'fraction';
    return [...FOR_NUMBERS, ...(isLoneNumber ? [{ label: 'As a percent', note: 'write as a percent' }] : [])];
  }
  return [
    { label: 'Simplify', note: 'simplify' },
    polynomialDivisionOf(tree) ? { label: 'Divide', note: 'divide' } : { label: 'Factor', note: 'factor' },
    ...(answer.includes('|') ? [POSITIVE] : []),
    ...(variablesOf(tree).includes('i') ? [COMPLEX] : []),
  ];
}

function forStatement(tree: Statement, task: Task): Alternative[] {
  try {
    return withinBudget(() => [
      ...methodsFor(tree, task).flatMap((method) => METHODS[method] ?? []),
      ...unknownsFor(tree).map((name) => ({ label: `Solve for ${name}`, note: `solve for ${name}` })),
      ...(!task.complex && hasComplexRoots(tree, task) ? [COMPLEX] : []),
    ]);
  } catch (error) {
    if (error instanceof Decline || error instanceof RationalError) return [];
    throw error;
  }
}

/** What the student said about the letters holds for every alternative too. */
function keeping(
  { values, complex, positiveVariables, radians }: Task,
  { label, note }: Alternative,
): Alternative {
  const given = Object.entries(values).map(([name, value]) => `${name} = ${print(value)}`);
  const conditions = [
    ...(given.length > 0 ? [`when ${given.join(' and ')}`] : []),
    ...(complex ? [COMPLEX.note] : []),
    ...(positiveVariables ? [POSITIVE.note] : []),
    ...(radians ? ['in radians'] : []),
  ];
  return { label, note: [note, ...conditions].join(', ') };
}

/** The other tasks and methods that work on a problem and show something new. */
export function alternativesFor(problemText: string, note: string): Alternative[] {
  const problem = readProblem(problemText, note);
  const first = solve(problemText, note);
  if (problem.kind !== 'maths' || first.status !== 'solved') return [];
  const { tree, task } = problem;
  const shown = (outcome: Extract<Outcome, { status: 'solved' }>): string =>
    isExpression(tree)
      ? outcome.finalAnswer.replace(/, \w+ ≠ .*/, '')
      : outcome.steps.map(({ math }) => math).join('\n');
  const seen = new Set([
    shown(first),
    print(tree.kind === 'divide' ? fraction(tree.dividend, tree.divisor) : tree),
    'Prime',
  ]);
  const candidates = isExpression(tree) ? forExpression(tree, first.finalAnswer) : forStatement(tree, task);
  return candidates
    .map((candidate) => keeping(task, candidate))
    .filter((candidate) => {
      const outcome = solve(problemText, candidate.note);
      if (outcome.status !== 'solved' || seen.has(shown(outcome))) return false;
      seen.add(shown(outcome));
      return true;
    });
}

/** A short name for the kind of problem, or null for one that the built-in solver declines. */
export function topicOf(problemText: string, note: string): string | null {
  const outcome = solve(problemText, note);
  return outcome.status === 'solved' ? outcome.title : null;
}
