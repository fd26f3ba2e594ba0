import {
  compound,
  isExpression,
  relation,
  type Statement,
  subscriptsAsVariables,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { isOfSort } from '../words/sorts';

export function unknownsOf(statements: readonly Statement[]): string[] {
  return variablesOf(subscriptsAsVariables(compound('lines', statements)));
}

/** "x = 4" or "x < 3", alone or in a list: nobody sets that as a problem. */
export function isSolvedForm(statement: Statement): boolean {
  if (statement.kind === 'compound') return statement.parts.every(isSolvedForm);
  if (statement.kind !== 'relation') return false;
  const lettered = statement.sides.filter((side) => unknownsOf([side]).length > 0);
  return lettered.length === 1 && ['variable', 'subscript'].includes(lettered[0]?.kind ?? '');
}

function isEquation(statement: Statement): boolean {
  return isOfSort(statement, 'equation', 'assignment');
}

/** "x^2 = 4, x > 0": an equation, and a condition on its one unknown. */
export function isConditioned([equation, ...conditions]: readonly Statement[]): boolean {
  return (
    equation !== undefined &&
    isOfSort(equation, 'equation') &&
    !isSolvedForm(equation) &&
    conditions.length > 0 &&
    conditions.every((condition) => isOfSort(condition, 'inequality') && isSolvedForm(condition))
  );
}

/** Equations, or inequalities in two letters, that share their unknowns. Equations are no more in number than them. */
export function formASystem(lines: readonly Statement[]): boolean {
  if (lines.length < 2) return false;
  const count = unknownsOf(lines).length;
  if (count < 2) return false;
  if (lines.every((line) => isOfSort(line, 'inequality'))) return count === 2;
  if (!lines.every(isEquation) || count < lines.length) return false;
  return lines.every((line, index) => {
    const elsewhere = unknownsOf(lines.filter((_, other) => other !== index));
    return unknownsOf([line]).some((name) => elsewhere.includes(name));
  });
}

/**
 * The system that 2x + y = x - y = 3 states, or else the statement itself. With no side that is a number, such a
 * chain is more likely someone simplifying, unless it `isToSolve`.
 */
export function equationsIn(statement: Statement, isToSolve: boolean): readonly Statement[] {
  if (statement.kind !== 'relation' || !/^==+$/.test(statement.signs.join(''))) return [statement];
  const { sides } = statement;
  const amount =
    sides.find((side) => unknownsOf([side]).length === 0) ?? (isToSolve && sides[sides.length - 1]);
  const equations = amount
    ? sides.filter((side) => side !== amount).map((side) => relation(side, '=', amount))
    : [];
  return formASystem(equations) ? equations : [statement];
}

/** Lines that end in an answer, and are too many to be a system, can only be someone's working. */
export function endsInAnswer(lines: readonly Statement[]): boolean {
  const [first, last] = [lines[0], lines[lines.length - 1]];
  if (!first || !last || lines.length < 2 || isExpression(first) || isSolvedForm(first) || formASystem(lines))
    return false;
  // "2x + 1 > 3" over "x < 5" could as well be two conditions to meet together.
  if (lines.length === 2 && (!isEquation(first) || isOfSort(last, 'inequality'))) return false;
  return (
    isSolvedForm(last) &&
    lines.some((line) => line !== last && unknownsOf([line, last]).length === unknownsOf([line]).length)
  );
}
