import {
  type Expression,
  functionsOf,
  isExpression,
  negate,
  nodesOf,
  type Relation,
  relation,
  type Statement,
  sum,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { isOfSort } from '@algebra-photo-solver/questions';
import { Atoms, fromPolynomial, toPolynomial } from '../core/convert';
import { hasDecimal } from '../core/numbers';
import { hasImaginary, isEquation } from '../core/shape';
import type { Givens } from '../topics/givens';
import { exact, ZERO } from './maths';
import { isName, takeFacts } from './points';

/** An equation, a function or a bare expression, as a graph. */
export interface Curve {
  /** With y in place of any f(x). */
  readonly equation: Relation;
  readonly letters: readonly [across: string, up: string];
  /** y or f(x), as it was written. Null for a bare expression. */
  readonly named: Expression | null;
  /** The right side of y = …, where it is written so. */
  readonly formula: Expression | null;
  /** Any other letters. */
  readonly parameters: readonly string[];
}

/** The coefficients of a polynomial in two letters. */
export interface Terms {
  readonly degree: number;
  at(acrossPower: number, upPower?: number): Expression;
}

/** Left side minus right side. */
export function balanceOf({ sides: [left = ZERO, right = ZERO] }: Relation): Expression {
  return sum([left, negate(right)]);
}

/** Null unless it is a polynomial in those letters. A coefficient may hold roots and other letters. */
export function termsIn(tree: Expression, [across, up = '']: readonly [string, string?]): Terms | null {
  const atoms = new Atoms();
  const polynomial = toPolynomial(tree, atoms);
  const hidden = polynomial?.variables().flatMap((name) => variablesOf(atoms.treeOf(name) ?? ZERO));
  if (!polynomial || hidden?.some((name) => name === across || name === up)) return null;
  const grid = polynomial.coefficientsIn(across).map((column) => column.coefficientsIn(up));
  return {
    degree: Math.max(0, ...polynomial.terms.map(({ powers }) => (powers[across] ?? 0) + (powers[up] ?? 0))),
    at(acrossPower, upPower = 0) {
      const coefficient = grid[acrossPower]?.[upPower];
      return coefficient ? exact(fromPolynomial(coefficient, { atoms, decimals: hasDecimal(tree) })) : ZERO;
    },
  };
}

export function termsOfCurve({ equation, letters }: Curve): Terms | null {
  return termsIn(balanceOf(equation), letters);
}

export function isLine(curve: Curve): boolean {
  return termsOfCurve(curve)?.degree === 1;
}

function curveIn(equation: Relation, letters: Curve['letters'], named: Curve['named']): Curve {
  const [left, right = ZERO] = equation.sides;
  const isSolved = left?.kind === 'variable' && left.name === letters[1];
  return {
    equation,
    letters,
    named,
    formula: isSolved && !variablesOf(right).includes(letters[1]) ? right : null,
    parameters: variablesOf(equation).filter((name) => !letters.includes(name)),
  };
}

function graphOfFormula(
  formula: Expression,
  across: string | undefined,
  named: Curve['named'],
): Curve | null {
  if (across === undefined || functionsOf(formula).length > 0) return null;
  const up = across === 'y' ? 'x' : 'y';
  if (variablesOf(formula).includes(up)) return null;
  return curveIn(relation(variable(up), '=', formula), [across, up], named);
}

export function curveOf(tree: Statement): Curve | null {
  if (hasImaginary(tree) || nodesOf(tree).some(({ kind }) => kind === 'subscript' || kind === 'plusMinus'))
    return null;
  const letters = variablesOf(tree);
  if (isExpression(tree)) {
    const across = letters.length === 1 ? letters[0] : letters.find((name) => name === 'x');
    return isName(tree) ? null : graphOfFormula(tree, across, null);
  }
  const [left, right] = isEquation(tree) ? tree.sides : [];
  if (!left || !right || !isEquation(tree)) return null;
  if (left.kind === 'apply' && isOfSort(tree, 'definition'))
    return left.arguments.length === 1 ? graphOfFormula(right, variablesOf(left)[0], left) : null;
  if (functionsOf(tree).length > 0) return null;
  const [inside, another] = variablesOf(right);
  // h = 5t - t^2
  if (left.kind === 'variable' && left.name !== 'x' && inside && inside !== left.name && !another)
    if (inside !== 'y') return curveIn(tree, [inside, left.name], left);
  const curve = curveIn(tree, ['x', 'y'], variable('y'));
  const count = letters.length - curve.parameters.length;
  // x = 3 is a line, but x^2 = 4 is an equation to solve.
  return count === 2 || (count === 1 && isLine(curve)) ? curve : null;
}

/** Every given that is a graph, the x = 3 of "the line x = 3" among them. */
export function takeCurves(givens: Givens): Curve[] {
  const isCurve = (tree: Statement | undefined): boolean => tree !== undefined && curveOf(tree) !== null;
  const assigned = takeFacts(givens, ['assigned'], ({ values }) => isCurve(values[0]));
  const trees = [...givens.takeWhere(isCurve), ...assigned.flatMap(({ values }) => values)];
  const curves = trees.flatMap((tree) => curveOf(tree) ?? []);
  // "the graph of f" and "the graph of f(x)" only point to a definition.
  const names = curves.flatMap(({ named }) => (named?.kind === 'apply' ? named.name : []));
  const isPointer = (tree: Statement | null): boolean =>
    (tree?.kind === 'variable' && names.includes(tree.name)) ||
    (tree?.kind === 'apply' &&
      names.includes(tree.name) &&
      !tree.inverse &&
      isOfSort(tree.arguments[0] ?? ZERO, 'letter'));
  givens.takeWhere(isPointer);
  return curves.filter(({ named, formula }) => named !== null || !isPointer(formula));
}

/** The one graph that is given, with no letters but its own two. */
export function takeCurve(givens: Givens): Curve | null {
  const [curve, another] = takeCurves(givens);
  return curve && !another && curve.parameters.length === 0 ? curve : null;
}
