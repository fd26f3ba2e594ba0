import { type Statement, variablesOf } from '@algebra-photo-solver/notation';
import { factorize } from '../../core/factorize';
import { withinBudget } from '../../core/limits';
import { Polynomial } from '../../core/polynomial';
import { isEquation } from '../../core/shape';
import { systemMethods } from '../systems/workSystem';
import type { Method, Task } from '../../types';
import { contextFor, Line } from '../../solving/line';
import { perfectSquareOnTheLeft, quadraticOf } from '../../solving/rules/quadratic';
import { splits } from '../../solving/rules/polynomial';
import { realSign } from '../../solving/values';
import { equationsOf } from '../../workStatement';

function lineOf(statement: Statement, task: Task): Line | null {
  const [unknown, another] = variablesOf(statement);
  return isEquation(statement) && unknown && !another
    ? new Line(statement, contextFor(statement, unknown, task))
    : null;
}

function quadraticMethods(line: Line): Method[] {
  const [, middle] = quadraticOf(line) ?? [];
  if (!middle) return [];
  const isSquare =
    (line.blocks.length === 1 && line.blocks[0]?.kind === 'power') || perfectSquareOnTheLeft(line) !== null;
  const applies: readonly (readonly [Method, boolean])[] = [
    ['square-roots', isSquare],
    ['factoring', splits(line, line.polynomial() ?? Polynomial.ONE)],
    ['quadratic-formula', true],
    ['completing-the-square', !isSquare && !middle.isZero()],
  ];
  return applies.filter(([, does]) => does).map(([method]) => method);
}

/** The methods that a statement can be solved by, the one used without a note first. Empty if there is no choice. */
export function methodsFor(statement: Statement, task: Task): Method[] {
  return withinBudget(() => {
    const equations = equationsOf(statement);
    if (equations) return systemMethods(equations);
    const line = lineOf(statement, task);
    return line ? quadraticMethods(line) : [];
  });
}

/** Whether allowing complex numbers would give a polynomial equation more roots that can be found. */
export function hasComplexRoots(statement: Statement, task: Task): boolean {
  return withinBudget(() => {
    const line = lineOf(statement, task);
    const polynomial = line?.polynomial();
    if (!line || !polynomial || polynomial.isZero()) return false;
    const factors = factorize(polynomial).factors.map(({ base }) => base.coefficientsIn(line.unknown));
    const isComplex = ([c, b, a]: Polynomial[]): boolean => {
      const twice = a && c && a.mul(c).add(a.mul(c));
      return Boolean(twice && b && realSign(line.write(b.mul(b).sub(twice).sub(twice))) === -1);
    };
    return factors.every((coefficients) => coefficients.length <= 3) && factors.some(isComplex);
  });
}
