import type { Expression, Relation, Statement } from '@algebra-photo-solver/notation';
import { Atoms, toPolynomial } from '../core/convert';
import { hasDecimal } from '../core/numbers';
import { contains, hasImaginary, hasVariable, isEquation } from '../core/shape';
import type { Verdict } from '../types';
import { Complex } from './numbers/complex';
import { holds, evaluate, withLetter, type Setting } from './numbers/evaluate';
import { differencesOf } from './solutions/region';
import { commonFactor, divide, squareFree, trimmed } from './solutions/roots';
import { Symbols } from './solutions/symbols';
import { rightIf } from './undecided';

/**
 * A polynomial has as many different complex roots as its square-free part has degree, so a list of
 * that many different roots is complete. Null if the equation is not polynomial or rational.
 */
export function checkComplexRoots(
  problem: Statement,
  unknown: string,
  roots: readonly Expression[],
  setting: Setting,
): Verdict | null {
  if (!isEquation(problem)) return null;
  if (hasImaginary(problem)) return checkLinearRoot(problem, unknown, roots, setting);
  const symbols = new Symbols([unknown], setting);
  const coefficients = trimmed(differencesOf(problem, symbols)[0]?.numbersIn(0) ?? []);
  if (symbols.meanings.length > 1 || coefficients.length === 0) return null;
  const allowed = symbols.edges.reduce(
    (rest, edge) => divide(rest, commonFactor(rest, trimmed(edge.numbersIn(0) ?? []))).quotient,
    squareFree(coefficients),
  );

  const values = roots.map((root) => evaluate(root, { ...setting, complex: true }));
  if (!values.every((value) => typeof value !== 'string')) return 'wrong';
  const distinct = values.filter(
    (value, index) => values.findIndex((other) => other.equals(value)) === index,
  );
  if (distinct.length !== allowed.length - 1) return 'wrong';
  const allSolve = distinct.every((value) => holds(problem, withLetter(setting, unknown, value)));
  return !allSolve && roots.some(hasDecimal) ? 'unknown' : rightIf(allSolve);
}

/** With i in the equation itself, only a linear one is counted: it has one root, unless every number is one. */
function checkLinearRoot(
  problem: Relation,
  unknown: string,
  roots: readonly Expression[],
  setting: Setting,
): Verdict {
  const atoms = new Atoms();
  const [root, another] = roots.map((each) => evaluate(each, setting));
  const isLinear =
    problem.sides.every((side) => (toPolynomial(side, atoms)?.degree(unknown) ?? 2) <= 1) &&
    !contains(problem, (node) => ['root', 'log', 'call', 'power'].includes(node.kind) && hasVariable(node));
  if (!isLinear || typeof root !== 'object' || another !== undefined) return 'unknown';
  const solves = (value: Complex): boolean => holds(problem, withLetter(setting, unknown, value));
  return rightIf(solves(root) && !solves(root.add(Complex.I)));
}
