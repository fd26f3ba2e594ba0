import {
  apply,
  type Expression,
  isExpression,
  product,
  relation,
  type Statement,
  sum,
  variable,
} from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { valueAnswer } from '../../answers/values';
import { sameValue } from '../../check/kit';
import { bothSigns } from '../../check/signs';
import { fromPolynomial, toPolynomial } from '../../core/convert';
import { hasVariable, isEquation } from '../../core/shape';
import { balanceOf, termsIn } from '../../plane/curve';
import { exact, type Found, isNil, known, maths, ONE, workedOut, ZERO } from '../../plane/maths';
import { type Pair, takeFacts, takeMentions, takeStated } from '../../plane/points';
import { sampledQuadratic } from '../../plane/sampled';
import { aside } from '../../steps/step';
import type { Verdict } from '../../types';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { standardOf } from './quadratic';
import { QUADRATICS } from './rules';
import { formulaIn } from './vertexForm';

function pairOfNumbers(values: readonly Statement[]): Pair | null {
  const [first, second, third] = values.flatMap(bothSigns).filter(isExpression);
  return first && second && !third && !hasVariable(first) && !hasVariable(second) ? [first, second] : null;
}

/** Values that are stated with one of these terms, or that follow a heading which speaks of it. */
function takeValuesOf(
  givens: Givens,
  ...terms: readonly ('solutions' | 'zeros' | 'xIntercept' | 'sumAndProduct')[]
): Statement[] {
  const stated = takeFacts(givens, terms, ({ values }) => values.length > 0).flatMap(({ values }) => values);
  const isSpoken = takeMentions(givens, ...terms) || givens.alsoAsks(...terms).length > 0;
  return stated.length > 0 || !isSpoken ? stated : givens.takeValues();
}

export function takeRoots(givens: Givens): Pair | null {
  const values = takeValuesOf(givens, 'solutions', 'zeros', 'xIntercept');
  return pairOfNumbers(
    values.map((value) =>
      value.kind === 'point' && isNil(value.coordinates[1] ?? ONE)
        ? (value.coordinates[0] as Expression)
        : value,
    ),
  );
}

function takeSumAndProduct(givens: Givens): Pair | null {
  const apart = [takeStated(givens, 'sumOfRoots'), takeStated(givens, 'productOfRoots')];
  return pairOfNumbers([...takeValuesOf(givens, 'sumAndProduct'), ...apart.flatMap((value) => value ?? [])]);
}

function quadraticFrom(total: Found<Expression>, times: Found<Expression>): Found<Expression> {
  const monic = standardOf({ a: ONE, b: exact(maths('-s', { s: total.value })), c: exact(times.value) }, 'x');
  const steps = [...total.steps, ...times.steps, aside(QUADRATICS.fromSumAndProduct, monic)];
  const whole = toPolynomial(monic)?.primitive();
  if (!whole || whole.leadingCoefficient().isOne()) return { steps, value: monic };
  const value = fromPolynomial(whole);
  return { steps: [...steps, aside(QUADRATICS.clear, value, whole.leadingCoefficient())], value };
}

/** Any multiple of the right quadratic is right. */
function isMultipleOf(answer: Answer, monic: Expression): Verdict {
  const [equation] = answer.kind === 'equation' ? answer.equations : [];
  const written = formulaIn(answer, 'y') ?? (equation && isEquation(equation) ? balanceOf(equation) : null);
  if (!written || termsIn(written, ['x'])?.degree !== 2) return 'wrong';
  return sameValue(product([sampledQuadratic(written, 'x').a, monic]), written, { complex: true });
}

/** A quadratic with given roots, or with a given sum and product of them. */
export function fromRootsExercise(
  givens: Givens,
  written: 'equation' | 'function' | 'polynomial',
): Exercise | null {
  const combined = takeSumAndProduct(givens);
  const [r, s] = combined ?? takeRoots(givens) ?? [];
  if (!r || !s) return null;
  if (written === 'equation') givens.has('standardForm');
  return {
    type: 'equation',
    work() {
      const { steps, value } = combined
        ? quadraticFrom(known(r), known(s))
        : quadraticFrom(
            workedOut(QUADRATICS.addRoots, 'S', sum([r, s])),
            workedOut(QUADRATICS.multiplyRoots, 'P', product([r, s], true)),
          );
      const equation =
        written === 'function'
          ? relation(apply('f', [variable('x')]), '=', value)
          : relation(value, '=', ZERO);
      return {
        title: 'Quadratic from its roots',
        steps,
        answer: written === 'polynomial' ? valueAnswer(value) : { kind: 'equation', equations: [equation] },
      };
    },
    check: (answer) => isMultipleOf(answer, maths(combined ? 'x^2 - rx + s' : '(x - r)(x - s)', { r, s })),
  };
}
