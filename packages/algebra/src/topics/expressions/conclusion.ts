import { type Expression, print } from '@algebra-photo-solver/notation';
import { approximationOf, hasPi, isTrigonometric, withApproximation } from '../../core/constants';
import { fromPolynomial, toPolynomial } from '../../core/convert';
import { listed } from '../../core/listed';
import { numberValue } from '../../core/numbers';
import { baseOf, contains, hasVariable, unsigned } from '../../core/shape';
import type { Task } from '../../types';
import { exclusionsFor, nonZeroFactorsOf } from './excludedValues';
import { partsOf } from '../../core/term';
import { callsForDecimal } from './conversions';
import type { Working } from './working';

function whySimplest(expression: Expression): string {
  if (numberValue(expression)) {
    return unsigned(expression).kind === 'fraction'
      ? 'This fraction is already in lowest terms: its top and bottom have no common factor.'
      : 'This number is already as simple as it can be.';
  }
  if (expression.kind === 'sum') return 'This is already in simplest form: it has no like terms to combine.';
  if (unsigned(expression).kind === 'fraction')
    return 'This is already in simplest form: no factor is common to the top and the bottom.';
  return 'This is already in simplest form.';
}

/** Why a polynomial does not factor. */
export function whyPrime(expression: Expression): string {
  const polynomial = toPolynomial(expression);
  if (!polynomial || polynomial.degree() === 0)
    return `No smaller prime divides ${print(expression)}, so it is prime.`;
  const [a, b, c, fourth] = polynomial.terms.map(({ coefficient }) => coefficient);
  const isQuadratic = polynomial.degree() === 2 && polynomial.variables().length === 1;
  if (isQuadratic && a && b && c && !fourth) {
    return `The terms have no common factor, and no two integers multiply to ${a.multiply(c).toString()} and add to ${b.toString()}. So the polynomial is prime.`;
  }
  const isSumOfSquares = polynomial.degree() === 2 && !c && a?.root(2) && b?.root(2);
  const reason = isSumOfSquares
    ? 'a sum of squares does not factor'
    : 'it cannot be written as a product of smaller polynomials with integer coefficients';
  return `The terms have no common factor, and ${reason}. So the polynomial is prime.`;
}

/** Names the factors that look as if they might split again. */
export function whyFinished(factored: Expression): string {
  const curved = partsOf(factored)
    .above.map(baseOf)
    .filter((base) => base.kind === 'sum' && (toPolynomial(base)?.degree() ?? 0) > 1);
  if (curved.length === 0) return '';
  return ` The ${curved.length > 1 ? 'factors' : 'factor'} ${listed(curved.map(print))} cannot be factored further.`;
}

/** The answer with the values that the problem excludes, where a student needs to be told of them. */
function withExclusions(working: Working, problem: Expression, task: Task): string {
  const answer = print(working.current);
  // A conjugate can add a denominator that the problem did not have.
  const all = nonZeroFactorsOf(problem, working.current);
  const factors = all.filter(
    ({ terms }) => !task.positiveVariables || terms.some(({ coefficient }) => coefficient.isNegative()),
  );
  if (factors.length === 0) return answer;
  const visible = nonZeroFactorsOf(working.current);
  if (factors.every((factor) => factor.terms.length === 1 && visible.some((other) => other.equals(factor))))
    return answer;
  const found = factors
    .map((factor) => ({ zero: print(fromPolynomial(factor)), exclusions: exclusionsFor(factor) }))
    .filter(({ exclusions }) => exclusions?.length !== 0);
  if (found.length === 0) return answer;
  const subject =
    all.length > nonZeroFactorsOf(problem).length ? 'the working is' : 'the original expression is';
  const conditions = found.flatMap(({ zero, exclusions }) => exclusions ?? `${zero} ≠ 0`);
  const zeros = listed(
    found.map(({ zero }) => zero),
    'or',
  );
  working.remark(
    [answer, ...conditions].join(', '),
    `Note the excluded ${conditions.length > 1 ? 'values' : 'value'}: ${subject} undefined where ${zeros} is zero.`,
  );
  return [answer, ...found.flatMap(({ exclusions }) => exclusions ?? [])].join(', ');
}

function angleNote(expression: Expression, { radians }: Task): string {
  if (!contains(expression, isTrigonometric)) return '';
  const hasDegrees = !radians && contains(expression, (node) => isTrigonometric(node) && !hasPi(node));
  return hasDegrees ? ', with the angle in degrees' : ', with the angle in radians';
}

/** Adds any closing step, and gives the final answer. */
export function conclude(working: Working, problem: Expression, task: Task): string {
  const { current } = working;
  const [exact, approximate] = [print(current), withApproximation(current, task.radians)];
  if (approximate !== exact) {
    const angles = angleNote(current, task);
    if (!working.hasStarted || angles !== '') {
      working.remark(
        approximate,
        `This has no simpler exact form. A calculator gives its decimal value${angles}.`,
      );
    }
    return approximate;
  }
  const wantsDecimal =
    task.goal === 'to-decimal' || (callsForDecimal(problem) && !task.goal?.startsWith('to-'));
  const neverEnds = wantsDecimal && unsigned(current).kind === 'fraction' && approximationOf(current);
  if (neverEnds && numberValue(current)?.toDecimalText() === null) {
    const rounded = `${exact} ≈ ${neverEnds.decimal}`;
    working.remark(
      rounded,
      'Divide the top by the bottom. The digits repeat forever, so the decimal is rounded.',
    );
    return rounded;
  }
  if (!working.hasStarted) working.remark(exact, whySimplest(current));
  return hasVariable(problem) ? withExclusions(working, problem, task) : exact;
}
