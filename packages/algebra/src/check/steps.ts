import {
  isExpression,
  parse,
  variablesOf,
  type Expression,
  type Statement,
} from '@algebra-photo-solver/notation';
import { BUDGET_FOR_LINES } from '../core/limits';
import { hasDecimal } from '../core/numbers';
import { contains, hasImaginary, hasVariable, isSystem } from '../core/shape';
import type { Task, Verdict } from '../types';
import { readProblem } from '../wording';
import { sameSolutions, sameValue, withChoices } from './lines';
import { holds } from './numbers/evaluate';
import { settingOf } from './numbers/samples';
import { boundaryOf, isEquality, isFinite, sameRegion, solutionsOf } from './solutions/region';
import { atPoint, solveSystem } from './solutions/system';
import { allOf, verdictOf } from './undecided';

/**
 * Steps hold side calculations, cases, test values and rejected roots, none of which need follow from the
 * problem. So a line is `wrong` only where no such reading could save it.
 */
type Judge = (line: Statement) => Verdict;

const MAX_LINES = 60;

function judgeOfExpression(problem: Expression, task: Task): Judge {
  return (line) => {
    if (isExpression(line)) return sameValue(problem, line, task) === 'right' ? 'right' : 'unknown';
    if (line.kind !== 'relation' || !isEquality(line)) return 'unknown';
    const [first = problem, ...rest] = line.sides;
    const chain = allOf(rest.map((side) => sameValue(first, side, task)));
    if (chain !== 'wrong') return chain;
    // "x - 2 = 0" and "x² = x" may be finding excluded values, or the zeros to factor by.
    const couldBeEquation =
      hasVariable(line) && !isLinear(problem) && sameValue(problem, first, task) !== 'right';
    return couldBeEquation || (hasVariable(line) && !line.sides.every(hasVariable)) ? 'unknown' : 'wrong';
  };
}

function judgeOfSystem(system: Statement, task: Task): Judge {
  const setting = settingOf(task);
  const unknowns = variablesOf(system).filter((name) => !(name in task.values));
  const truth = solveSystem(system, unknowns, setting);
  const [point, another] = truth.kind === 'points' ? truth.points : [];
  return (line) => {
    if (point === undefined || another !== undefined) return 'unknown';
    return holds(withChoices(line), atPoint(setting, unknowns, point))
      ? 'right'
      : isLinear(system)
        ? 'wrong'
        : 'unknown';
  };
}

function isLinear(statement: Statement): boolean {
  return !contains(
    statement,
    (node) =>
      ['power', 'root', 'log', 'call'].includes(node.kind) ||
      (node.kind === 'fraction' && hasVariable(node.denominator)),
  );
}

function judgeOfOneUnknown(problem: Statement, unknown: string, task: Task): Judge {
  const setting = settingOf(task);
  const truth = solutionsOf(problem, unknown, setting);
  const hasOnlyRoots = isEquality(problem) && truth.points.length > 0 && truth.points.every(truth.has);
  const isSimple = problem.kind === 'relation' && problem.sides.length === 2 && isLinear(problem);
  return (line) => {
    if (variablesOf(line).length === 0) {
      return holds(withChoices(line), setting)
        ? 'right'
        : hasOnlyRoots && isEquality(line)
          ? 'wrong'
          : 'unknown';
    }
    const region = solutionsOf(withChoices(line), unknown, setting, truth.points);
    if (sameRegion(truth, region)) return 'right';
    if (isEquality(line) !== isEquality(problem)) return 'unknown';
    if (isSimple && truth.points.length === 1 && (!isEquality(line) || !truth.points.some(region.has)))
      return 'wrong';
    const roots = isEquality(line) && isFinite(region) ? boundaryOf(region) : [];
    const isStray =
      roots.length > 0 && !roots.some((root) => truth.points.some((point) => point.equals(root)));
    return isStray && hasOnlyRoots && !hasRejections(problem) ? 'wrong' : 'unknown';
  };
}

/** Solving these passes through values that are not solutions, or through a substitution such as u = x². */
function hasRejections(problem: Statement): boolean {
  return contains(
    problem,
    (node) =>
      node.kind === 'root' ||
      node.kind === 'log' ||
      node.kind === 'call' ||
      (node.kind === 'power' && node.exponent.kind !== 'number'),
  );
}

function judgeOf(problem: Statement, task: Task): Judge {
  if (isExpression(problem)) return judgeOfExpression(problem, task);
  if (isSystem(problem)) return judgeOfSystem(problem, task);
  const [unknown, other] = variablesOf(problem).filter((name) => !(name in task.values));
  if (unknown !== undefined && other === undefined) return judgeOfOneUnknown(problem, unknown, task);
  return (line) => (sameSolutions(problem, line, task) === 'right' ? 'right' : 'unknown');
}

/** `wrong` if a line is certainly false, `right` if every line is confirmed, and otherwise `unknown`. */
export function checkSteps(problem: string, note: string, mathLines: readonly string[]): Verdict {
  // A student's working is quoted with its mistakes, so only plain problems have steps to check.
  const stated = readProblem(problem, note);
  if (stated.kind !== 'maths' || stated.isUnasked || mathLines.length === 0 || mathLines.length > MAX_LINES)
    return 'unknown';
  const { tree, task } = stated;
  const letters = variablesOf(tree);
  return verdictOf(() => {
    const judge = judgeOf(tree, task);
    const judgeLine = (text: string): Verdict => {
      const parsed = parse(text.replace(/^\s*=/, ''), { imaginary: !letters.includes('i') });
      if (!parsed.ok || variablesOf(parsed.tree).some((name) => !letters.includes(name))) return 'unknown';
      const verdict = verdictOf(() => judge(parsed.tree));
      // A decimal may have been rounded, and a line with i may be about roots that are not real.
      const isExcused =
        hasImaginary(parsed.tree) || /\.\d\d/.test(text) || (hasDecimal(parsed.tree) && !hasDecimal(tree));
      return verdict === 'wrong' && isExcused ? 'unknown' : verdict;
    };
    return allOf(mathLines.map(judgeLine));
  }, BUDGET_FOR_LINES);
}
