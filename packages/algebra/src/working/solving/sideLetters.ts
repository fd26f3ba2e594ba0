import {
  type Expression,
  negate,
  number,
  power,
  product,
  type Statement,
  sum,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { balanceOf } from '../../check/curves';
import { fromPolynomial, toPolynomial } from '../../core/convert';
import { isEquation } from '../../core/shape';
import { substitute } from '../../core/substitute';
import { isPair } from './luck';
import type { Solving } from './state';

type Letters = Record<string, Expression>;

/** The a, b, c and discriminant of a quadratic, with its terms on either side. */
function quadraticLetters(line: Statement, unknown: string): Letters[] {
  const polynomial = isPair(line) ? toPolynomial(balanceOf(line)) : null;
  if (polynomial?.degree(unknown) !== 2) return [];
  const coefficients = polynomial.coefficientsIn(unknown).map((part) => fromPolynomial(part));
  return [coefficients, coefficients.map(negate)].map((each) => {
    const [c, b, a] = each as [Expression, Expression, Expression];
    const discriminant = sum([power(b, number(2)), negate(product([number(4), a, c]))]);
    return { a, b, c, D: discriminant, d: discriminant };
  });
}

function strangersIn({ problem }: Solving, line: Statement): string[] {
  const own = variablesOf(problem);
  return variablesOf(line).filter((name) => !own.includes(name));
}

/** The ways to read a line in the problem's own letters. None if it has a letter that means nothing here. */
export function inOwnLetters(state: Solving, written: Statement): Statement[] {
  const line = substitute(written, state.definitions);
  const strangers = strangersIn(state, line);
  if (strangers.length === 0) return [line];
  return [...state.wholes, ...state.cases]
    .reverse()
    .flatMap((entry) => quadraticLetters(entry.line, state.unknown))
    .filter((letters) => strangers.every((name) => name in letters))
    .map((letters) =>
      substitute(line, Object.fromEntries(strangers.map((name) => [name, letters[name] as Expression]))),
    );
}

/** "u = x²" brings in a new letter. */
export function definitionIn(state: Solving, line: Statement): Letters | null {
  const [name, another] = strangersIn(state, line);
  if (!isEquation(line) || name === undefined || another !== undefined || name in state.definitions)
    return null;
  const meaning = line.sides.find((side) => variablesOf(side).includes(state.unknown));
  const isNamed = line.sides.some((side) => side.kind === 'variable' && side.name === name);
  return isNamed && meaning && !variablesOf(meaning).includes(name) ? { [name]: meaning } : null;
}
