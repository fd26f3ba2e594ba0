import { isExpression, variablesOf, type Statement } from '@algebra-photo-solver/notation';
import { isEquation, isSolvedForm } from '../core/shape';

/** "x > 0" */
function isBound(statement: Statement): boolean {
  return statement.kind === 'relation' && !/[=≈]/.test(statement.signs.join()) && isSolvedForm(statement);
}

/** "x^2 = 4, x > 0": an equation, and a condition on its one unknown. */
export function isConditioned(parts: readonly Statement[]): boolean {
  const [equation, condition] = parts;
  if (equation === undefined || condition === undefined || parts.length > 2) return false;
  return (
    isEquation(equation) && !isSolvedForm(equation) && isBound(condition) && unknownsOf(parts).length === 1
  );
}

export function unknownsOf(statements: readonly Statement[]): string[] {
  return [...new Set(statements.flatMap((statement) => [...variablesOf(statement)]))];
}

/** Equations that share their unknowns, and are no more in number than them. */
export function formASystem(lines: readonly Statement[]): boolean {
  if (lines.length < 2 || !lines.every(isEquation) || unknownsOf(lines).length < lines.length) return false;
  return lines.every((line, index) => {
    const elsewhere = unknownsOf(lines.filter((_, other) => other !== index));
    return unknownsOf([line]).some((name) => elsewhere.includes(name));
  });
}

/** Lines in one unknown that end in an answer can only be someone's working. */
export function endsInAnswer(lines: readonly Statement[]): boolean {
  const [first] = lines;
  const last = lines[lines.length - 1];
  if (first === undefined || last === undefined || unknownsOf(lines).length !== 1) return false;
  // "2x + 1 > 3" over "x < 5" could as well be two conditions to meet together.
  if (lines.length === 2 && (!isEquation(first) || isBound(last))) return false;
  return !lines.some(isExpression) && !isSolvedForm(first) && isSolvedForm(last);
}
