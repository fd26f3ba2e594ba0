import { type Expression, isExpression, type Statement, variablesOf } from '@algebra-photo-solver/notation';
import { isLogarithm } from '../../core/logarithm';
import { hasDecimal } from '../../core/numbers';
import { hasRootOfNegative } from '../../core/roots';
import { contains, hasImaginary, hasVariable, isSystem } from '../../core/shape';
import { Decline, unlessDeclined } from '../../core/decline';
import { simplified } from '../../simplifying/simplify';
import type { Task } from '../../task';

function asWritten(typed: string, letters: readonly string[]): string | undefined {
  const name = typed.replace(/[₀-₉]+/, (digits) => `_${digits.normalize('NFKC')}`);
  return letters.includes(name)
    ? name
    : letters.find((letter) => letter.toLowerCase() === name.toLowerCase());
}

function fitToExpression(task: Task): Task | string {
  if (task.unknown !== null)
    return `There is no equals sign, so there is nothing to solve for ${task.unknown}.`;
  const hasValues = Object.keys(task.values).length > 0;
  // Students say "solve" of any exercise.
  const goal = task.goal === 'solve' ? null : task.goal;
  if (task.rounding !== null && goal !== 'to-scientific') {
    if (![null, 'simplify', 'evaluate', 'expand', 'divide', 'to-decimal', 'to-percent'].includes(goal))
      return 'Only a decimal or a percent can be rounded.';
    const isPercent = goal === 'to-percent' || task.rounding.unit === 'percent';
    return { ...task, goal: isPercent ? 'to-percent' : 'to-decimal', method: null };
  }
  if (hasValues && (goal === null || goal === 'simplify')) return { ...task, goal: 'evaluate', method: null };
  if (task.method === 'factoring') return { ...task, goal: goal ?? 'factor', method: null };
  if (task.method === 'completing-the-square' && !hasValues && (goal ?? 'simplify') === 'simplify')
    return { ...task, goal: 'complete-the-square', method: null };
  if (task.method === 'long-division' || task.method === 'synthetic-division')
    return { ...task, goal: 'divide' };
  if (task.method !== null && !hasValues)
    return 'That method needs an equation, and there is no equals sign.';
  return { ...task, goal, method: null };
}

function fitToRelations(task: Task, tree: Statement, letters: readonly string[]): Task | string {
  if (letters.length > 0 && letters.every((letter) => letter in task.values)) {
    return 'The note gives a value to every letter, which leaves nothing to solve for.';
  }
  if (task.rounding?.unit === 'percent') return 'The solution of an equation is not a percent.';
  if (task.positiveVariables && isSystem(tree))
    return 'A system is solved over all real numbers. Remove the condition that the variables are positive.';
  // Solutions come as fractions anyway, unless the problem has decimals.
  if (task.goal === 'to-fraction' && !hasDecimal(tree)) return { ...task, goal: 'solve' };
  switch (task.goal) {
    case 'factor':
      return { ...task, goal: 'solve', method: task.method ?? 'factoring' };
    case 'simplify':
    case 'evaluate':
      return { ...task, goal: 'solve' };
    case null:
    case 'to-decimal':
    case 'solve':
      return task;
    default:
      return 'That instruction is for an expression, but this is an equation or inequality.';
  }
}

/** √(-9)√(-4) is set to be worked with i, and "not a real number" would be an odd name for its -6. */
function isRealThroughI(tree: Expression): boolean {
  if (hasVariable(tree) || !hasRootOfNegative(tree)) return false;
  const value = unlessDeclined(() => simplified(tree, { complex: true }));
  return value !== null && !hasImaginary(value);
}

function fitted(task: Task, tree: Statement): Task | string {
  const letters = variablesOf(tree);
  const missing = [task.unknown, ...Object.keys(task.values)].find(
    (name) => name !== null && asWritten(name, letters) === undefined,
  );
  // One list of values often serves several exercises, so spare ones are fine beside one that is used.
  const values = Object.entries(task.values).flatMap(([name, value]) => {
    const letter = asWritten(name, letters);
    return letter === undefined || (letter !== name && letter in task.values)
      ? []
      : [[letter, value] as const];
  });
  if (typeof missing === 'string' && (missing === task.unknown || values.length === 0)) {
    return `The instruction mentions ${missing}, but the problem has no ${missing}.`;
  }
  const unreadable = values.find(([, value]) => variablesOf(value).length > 0);
  if (unreadable !== undefined) return `The value given for ${unreadable[0]} is not a number.`;

  const named: Task = {
    ...task,
    complex: task.complex || (isExpression(tree) && isRealThroughI(tree)),
    unknown: task.unknown === null ? null : (asWritten(task.unknown, letters) ?? null),
    values: Object.fromEntries(values),
  };
  if (!isExpression(tree)) return fitToRelations(named, tree, letters);
  // A log of a product splits only where each factor is positive, which books take for granted.
  const splitsLogs = task.goal === 'expand' && contains(tree, isLogarithm);
  return fitToExpression(splitsLogs ? { ...named, positiveVariables: true } : named);
}

/** The task in the problem's own letters and terms. Declines one that does not apply to the problem. */
export function fitTask(task: Task, tree: Statement): Task {
  const result = fitted(task, tree);
  if (typeof result === 'string') throw new Decline('unsupported', result);
  return result;
}
