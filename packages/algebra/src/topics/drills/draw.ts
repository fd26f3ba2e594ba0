import { type Expression, isExpression, variablesOf } from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { treeOf } from '../../answers/values';
import { hasImaginary, isEquation, statementsOf } from '../../core/shape';
import { graphOfEquations, graphOfSides } from '../../figure/graph';
import { numberLineOf } from '../../figure/numberLine';
import type { Figure } from '../../figure/types';
import type { Drill } from '../topic';

function pairsIn(answer: Answer): [Expression, Expression][] {
  const points = answer.kind === 'points' ? answer.points : [];
  return points.flatMap(([x, y]): [Expression, Expression][] => (x && y ? [[treeOf(x), treeOf(y)]] : []));
}

/** An equation's sides, a system's curves, or an inequality's number line. */
export function drawDrill({ tree, task }: Drill, answer: Answer): Figure | null {
  const letters = variablesOf(tree);
  const [unknown] = letters;
  if (isExpression(tree) || unknown === undefined || letters.length > 2) return null;
  if (Object.keys(task.values).length > 0 || hasImaginary(tree)) return null;
  const equations = statementsOf(tree).filter(isEquation);
  if (letters.length === 2) {
    const isDrawn = equations.length > 1 || (isEquation(tree) && letters.join('') === 'xy');
    const pairs = pairsIn(answer).filter((pair) => !pair.some(hasImaginary));
    return isDrawn ? graphOfEquations(equations, pairs, answer.kind === 'word') : null;
  }
  if (!isEquation(tree)) return answer.kind === 'region' ? numberLineOf(answer.region, unknown) : null;
  const roots = answer.kind === 'roots' ? answer.roots.map(treeOf).filter((root) => !hasImaginary(root)) : [];
  if (answer.kind === 'region' && answer.region.between.includes(false)) return null;
  return graphOfSides(tree, unknown, roots, answer.kind === 'region');
}
