import {
  compound,
  type Expression,
  isExpression,
  sameTree,
  type Statement,
  sum,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { isOfSort } from '@algebra-photo-solver/questions';
import { raised } from '../../core/convert';
import { hasImaginary, isEquation } from '../../core/shape';
import { assignmentsOf } from '../../core/substitute';
import { balanceOf, curveOf, takeCurves, termsIn } from '../../plane/curve';
import { formula, isNil, ZERO } from '../../plane/maths';
import type { Coefficients } from '../../plane/sampled';
import { plus, times } from '../../plane/writing';
import { aside, type Step } from '../../steps/step';
import { substitute } from '../../toolkit';
import type { Givens } from '../givens';
import { QUADRATICS } from './rules';

/** ax^2 + bx + c. The steps use the coefficients, and the checks only what was `written`. */
export interface Quadratic extends Coefficients {
  readonly letter: string;
  readonly written: Expression;
  /** They end by reading off the coefficients. */
  readonly steps: readonly Step[];
}

export function standardOf({ a, b, c }: Coefficients, letter: string): Expression {
  const x = variable(letter);
  return sum([...times(a, raised(x, 2)), ...times(b, x), ...plus(c)]);
}

/** `shown` gives the line that holds the tidied quadratic, which is a step unless it was `given` so. */
export function quadraticIn(
  written: Expression,
  letter: string,
  given: Statement,
  shown: (standard: Expression) => Statement,
): Quadratic | null {
  const terms = hasImaginary(written) ? null : termsIn(written, [letter]);
  if (terms?.degree !== 2 || isNil(terms.at(2))) return null;
  const coefficients = { a: terms.at(2), b: terms.at(1), c: terms.at(0) };
  const tidy = shown(standardOf(coefficients, letter));
  const listed = assignmentsOf(coefficients);
  const steps = [
    ...(sameTree(tidy, given) ? [] : [aside(QUADRATICS.rearrange, tidy)]),
    aside(QUADRATICS.coefficients, compound('comma', listed)),
  ];
  return { ...coefficients, letter, written, steps };
}

function equalToZero(standard: Expression): Statement {
  return formula('q = 0', { q: standard });
}

function quadraticOf(given: Statement, unknowns: readonly string[]): Quadratic | null {
  const isFunction =
    isOfSort(given, 'definition') ||
    (isEquation(given) &&
      sameTree(given.sides[0] ?? ZERO, variable('y')) &&
      variablesOf(given).includes('x'));
  const curve = isFunction ? curveOf(given) : null;
  if (curve?.formula)
    return quadraticIn(curve.formula, curve.letters[0], curve.formula, (standard) => standard);
  const letters = variablesOf(given).filter((name) => !unknowns.includes(name));
  const letter =
    letters.length === 1 ? letters[0] : letters.find((name) => name === 'x' && !letters.includes('y'));
  if (letter === undefined || isFunction) return null;
  if (isExpression(given)) return quadraticIn(given, letter, given, (standard) => standard);
  return isEquation(given) ? quadraticIn(balanceOf(given), letter, given, equalToZero) : null;
}

/** The one quadratic equation, function or expression that is given. `unknowns` are letters among its coefficients. */
export function readQuadratic(givens: Givens, unknowns: readonly string[] = []): Quadratic | null {
  const [given, another] = givens.takeAll('equation', 'definition', 'expression');
  givens.takeWhere((other) => other.kind === 'apply' && isOfSort(given ?? ZERO, 'definition'));
  return given && !another ? quadraticOf(given, unknowns) : null;
}

/** The quadratic whose roots are where two graphs meet, or where one meets the x-axis. */
export function readMeeting(givens: Givens): Quadratic | null {
  const curves = takeCurves(givens);
  if (givens.has('xAxis')) curves.push(...[curveOf(formula('y = 0')) ?? []].flat());
  const [solved, other] =
    curves[0]?.formula && termsIn(curves[0].formula, ['x'])?.degree === 1 ? curves : [...curves].reverse();
  if (curves.length !== 2 || !solved?.formula || !other || solved.letters.join() !== other.letters.join())
    return null;
  const joined = substitute(other.equation, { [solved.letters[1]]: solved.formula });
  const quadratic = quadraticIn(balanceOf(joined), solved.letters[0], joined, equalToZero);
  return quadratic && { ...quadratic, steps: [aside(QUADRATICS.combine, joined), ...quadratic.steps] };
}
