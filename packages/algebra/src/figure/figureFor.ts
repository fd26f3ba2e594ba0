import { type Expression, parse, type Statement, variablesOf } from '@algebra-photo-solver/notation';
import { RationalError } from '@algebra-photo-solver/calculator';
import { Decline } from '../core/decline';
import { withinBudget } from '../core/limits';
import { hasImaginary, hasVariable, isEquation, statementsOf } from '../core/shape';
import { contextFor } from '../solving/line';
import { ALL_REALS, INFINITELY_MANY } from '../solving/moves';
import { equationsOf, withoutPlusMinus } from '../workStatement';
import { solveInequality } from '../topics/inequalities/solver';
import { readProblem } from '../wording';
import { graphOfEquations, graphOfSides } from './graph';
import { numberLineOf } from './numberLine';
import type { Figure } from './types';

/** The parts of an answer such as "x = 1 or x = 3"; none for "No solution", and null if it cannot be read. */
function partsOf(finalAnswer: string): readonly Statement[] | null {
  if (
    /^no (real )?solution/i.test(finalAnswer) ||
    [ALL_REALS, INFINITELY_MANY].some((words) => finalAnswer.startsWith(words))
  )
    return [];
  const parsed = parse(finalAnswer, { imaginary: true });
  return parsed.ok ? statementsOf(withoutPlusMinus(parsed.tree)).filter((part) => !hasImaginary(part)) : null;
}

function valuesFor(name: string, parts: readonly Statement[]): Expression[] {
  return parts.flatMap((part) => {
    const [letter, value] =
      part.kind === 'relation' && ['=', '≈'].includes(part.signs[0] ?? '') ? part.sides : [];
    return letter?.kind === 'variable' && letter.name === name && value && !hasVariable(value) ? [value] : [];
  });
}

function pointsIn(
  parts: readonly Statement[],
  [across = '', up = '']: readonly string[],
): [Expression, Expression][] {
  const heights = valuesFor(up, parts);
  const pairs = [
    ...valuesFor(across, parts).map((x, at) => [x, heights[at]]),
    ...parts.flatMap((part) => (part.kind === 'enclosure' ? [part.items] : [])),
  ];
  return pairs.flatMap(([x, y]): [Expression, Expression][] => (x && y ? [[x, y]] : []));
}

function draw(problemText: string, note: string, finalAnswer: string): Figure | null {
  const problem = readProblem(problemText, note);
  const tree =
    problem.kind === 'maths' ? problem.tree : problem.kind === 'working' ? problem.lines[0] : undefined;
  if (!tree || !('task' in problem) || Object.keys(problem.task.values).length > 0 || hasImaginary(tree))
    return null;
  if (tree.kind !== 'relation' && tree.kind !== 'compound') return null;
  const letters = variablesOf(tree);
  const [unknown] = letters;
  if (unknown === undefined || letters.length > 2) return null;
  if (letters.length === 1 && !isEquation(tree)) {
    return numberLineOf(solveInequality(tree, contextFor(tree, unknown, problem.task)).region, unknown);
  }
  if (isEquation(tree) && letters.length === 2)
    return letters.join('') === 'xy' ? graphOfEquations([tree], [], false) : null;
  const parts = partsOf(finalAnswer);
  const isEndless = /^(All|Infinitely)/.test(finalAnswer);
  const equations = equationsOf(tree);
  if (!parts) return null;
  if (isEquation(tree)) {
    const roots = valuesFor(unknown, parts);
    return roots.length < parts.length ? null : graphOfSides(tree, unknown, roots, isEndless);
  }
  const points = pointsIn(parts, letters);
  return equations && (points.length > 0 || parts.length === 0)
    ? graphOfEquations(equations, points, isEndless)
    : null;
}

/** The graph or number line that shows a solution, or null where none would help. */
export function figureFor(problemText: string, note: string, finalAnswer: string): Figure | null {
  try {
    return withinBudget(() => draw(problemText, note, finalAnswer));
  } catch (error) {
    if (error instanceof Decline || error instanceof RationalError) return null;
    throw error;
  }
}
