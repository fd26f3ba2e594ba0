import {
  type Expression,
  fraction,
  isExpression,
  product,
  sum,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { valueAnswer } from '../../answers/values';
import { allOf, isValue, ofKind } from '../../check/kit';
import { fromPolynomial, toRatio } from '../../core/convert';
import { Polynomial } from '../../core/polynomial';
import { chain, formula, type Found, maths, workedOut } from '../../plane/maths';
import type { Pair } from '../../plane/points';
import type { Requirement } from '../../plane/requirement';
import { sampledQuadratic } from '../../plane/sampled';
import { aside } from '../../steps/step';
import { substitute } from '../../toolkit';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import type { Quadratic } from './quadratic';
import { QUADRATICS } from './rules';

export type Combination = 'sum' | 'product';

const FROM_COEFFICIENTS = { sum: '-b/a', product: 'c/a' };
const USUAL_NAMES = ['α', 'β'] as const;

function combined(how: Combination, roots: readonly Expression[]): Expression {
  return how === 'sum' ? sum(roots) : product(roots);
}

function combinationOf(
  { a, b, c }: Quadratic,
  how: Combination,
  names: readonly string[],
): Found<Expression> {
  return workedOut(
    QUADRATICS[how],
    combined(how, names.map(variable)),
    maths(FROM_COEFFICIENTS[how], { a, b, c }),
  );
}

/** The check works with the roots themselves, by the quadratic formula. */
function trueRoots({ written, letter }: Quadratic): Pair {
  const values = { ...sampledQuadratic(written, letter) };
  return [maths('(-b + √(b^2 - 4ac))/(2a)', values), maths('(-b - √(b^2 - 4ac))/(2a)', values)];
}

function ofRoots(
  label: string,
  work: () => Found<Expression>,
  truths: readonly Expression[],
  { conditions }: Givens,
): Exercise {
  return {
    type: 'equation',
    label,
    work() {
      const { steps, value } = work();
      return { title: 'Sum and product of roots', steps, answer: valueAnswer(value) };
    },
    check: (answer) =>
      ofKind(answer, 'value', ({ value }) =>
        allOf(truths.map((truth) => isValue(value, truth, { ...conditions, complex: true }))),
      ),
  };
}

export function combinationExercise(quadratic: Quadratic, how: Combination, givens: Givens): Exercise {
  const work = (): Found<Expression> => {
    const { steps, value } = combinationOf(quadratic, how, USUAL_NAMES);
    return { steps: [...quadratic.steps, ...steps], value };
  };
  return ofRoots(how === 'sum' ? 'Sum' : 'Product', work, [combined(how, trueRoots(quadratic))], givens);
}

/** In S, the sum of two letters, and T, their product. Null unless swapping the letters changes nothing. */
function inSumAndProduct(
  polynomial: Polynomial,
  [first, second]: readonly [string, string],
): Expression | null {
  const [x, y] = [Polynomial.variable(first), Polynomial.variable(second)];
  let [rest, result] = [polynomial, Polynomial.ZERO];
  for (let term; (term = rest.terms[0]);) {
    const [high, low] = [term.powers[first] ?? 0, term.powers[second] ?? 0];
    if (high < low) return null;
    rest = rest.sub(
      x
        .add(y)
        .pow(high - low)
        .mul(x.mul(y).pow(low))
        .scale(term.coefficient),
    );
    result = result.add(
      Polynomial.variable('S')
        .pow(high - low)
        .mul(Polynomial.variable('T').pow(low))
        .scale(term.coefficient),
    );
  }
  return fromPolynomial(result);
}

/** The same for a fraction of polynomials in the two letters. */
export function bySumAndProduct(tree: Expression, letters: readonly string[]): Expression | null {
  const [first, second] = [...letters].sort();
  const ratio = variablesOf(tree).every((name) => letters.includes(name)) ? toRatio(tree) : null;
  if (!ratio || first === undefined || second === undefined) return null;
  const [top, bottom] = [ratio.numerator, ratio.denominator].map((part) =>
    inSumAndProduct(part, [first, second]),
  );
  if (!top || !bottom) return null;
  return ratio.denominator.constantValue()?.isOne() ? top : fraction(top, bottom);
}

/** α^2 + β^2, 1/α + 1/β and the like. */
export function symmetricExercise(
  quadratic: Quadratic,
  letters: readonly string[],
  wanted: Expression,
  label: string,
  givens: Givens,
): Exercise | null {
  const rewritten = bySumAndProduct(wanted, letters);
  if (!rewritten) return null;
  const work = (): Found<Expression> => {
    const [total, times] = [
      combinationOf(quadratic, 'sum', letters),
      combinationOf(quadratic, 'product', letters),
    ];
    const named = substitute(rewritten, { S: sum(letters.map(variable)), T: product(letters.map(variable)) });
    const last = workedOut(
      QUADRATICS.putSymmetric,
      wanted,
      substitute(rewritten, { S: total.value, T: times.value }),
    );
    return {
      steps: [
        ...quadratic.steps,
        ...total.steps,
        ...times.steps,
        aside(QUADRATICS.symmetric, chain(wanted, named)),
        ...last.steps,
      ],
      value: last.value,
    };
  };
  const [[r, s], [first = '', second = '']] = [trueRoots(quadratic), letters];
  return ofRoots(
    label,
    work,
    [substitute(wanted, { [first]: r, [second]: s }), substitute(wanted, { [first]: s, [second]: r })],
    givens,
  );
}

/** "The sum of the roots is 5." */
export function combinationRequirement(quadratic: Quadratic, givens: Givens): Requirement | null {
  const { a, b, c, written, letter } = quadratic;
  const stated = (['sum', 'product'] as const).flatMap((how) =>
    givens
      .facts(`${how}OfRoots`)
      .flatMap(({ values }) => values.filter(isExpression).map((value) => ({ how, value }))),
  );
  if (stated.length === 0) return null;
  const conditions = stated.map(({ how, value }) =>
    formula(`${FROM_COEFFICIENTS[how]} = v`, { a, b, c, v: value }),
  );
  return {
    title: 'Sum and product of roots',
    steps: [
      ...quadratic.steps,
      ...conditions.map((condition, at) => aside(QUADRATICS[stated[at]?.how ?? 'sum'], condition)),
    ],
    conditions,
    truths: stated.map(({ how, value }) =>
      formula(`${FROM_COEFFICIENTS[how]} = v`, { ...sampledQuadratic(written, letter), v: value }),
    ),
  };
}
