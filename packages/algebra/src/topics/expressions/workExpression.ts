import { type Expression, print } from '@algebra-photo-solver/notation';
import { toPolynomial } from '../../core/convert';
import { Decline, NoValue } from '../../core/decline';
import { divide } from '../../core/division';
import { withinBudget } from '../../core/limits';
import { listed } from '../../core/listed';
import { hasDecimal, numberValue } from '../../core/numbers';
import { Polynomial } from '../../core/polynomial';
import { contains, hasSum, hasVariable, unsigned } from '../../core/shape';
import { givenValues, substitute } from '../../core/substitute';
import type { Goal, Task, Worked } from '../../types';
import { completedSquare } from './completedSquare';
import { conclude, whyFinished, whyPrime } from './conclusion';
import {
  callsForDecimal,
  percentAsFraction,
  toDecimal,
  toFraction,
  toMixedNumber,
  toPercent,
  toScientific,
} from './conversions';
import { factorSteps, isFactorable } from '../../factoring/steps';
import { divisionSteps, polynomialDivisionOf } from './longDivision';
import {
  asRadicals,
  asRealPlusImaginary,
  asSingleFraction,
  condenseLogarithms,
  expandLogarithm,
  primeFactorization,
} from './otherTasks';
import { kindOf } from './kinds';
import { partsOf } from '../../core/term';
import { Working } from './working';

/** Does a task. It may give the topic that it turned out to be, or an answer in words. */
type Work = (working: Working, task: Task) => { readonly topic?: string; readonly answer?: string };

const FACTORING = { topic: 'Factoring' };
const DIVIDING = { topic: 'Dividing polynomials' };

/** Gives the result in the kind of numbers that the problem was written in. */
const simplify: Work = (working, task) => {
  const problem = working.current;
  working.simplify(task);
  working.add(asRealPlusImaginary(working.current));
  if (
    callsForDecimal(problem) &&
    !contains(problem, (node) => node.kind === 'power' && hasDecimal(node.exponent))
  )
    working.add(toDecimal(working.current));
  const hasMixed = unsigned(problem).kind !== 'mixed' && contains(problem, ({ kind }) => kind === 'mixed');
  if (hasMixed) working.add(toMixedNumber(working.current));
  if (task.goal !== 'expand' && hasVariable(working.current))
    working.add(condenseLogarithms(working.current));
  if (!working.hasStarted)
    working.add(task.goal === 'expand' ? expandLogarithm(problem) : asSingleFraction(problem));
  return {};
};

/** A fractional exponent below the bar is a root too. */
const rationalize: Work = (working, task) => {
  simplify(working, task);
  if (partsOf(working.current).below.length > 0 && working.add(asRadicals(working.current)))
    working.simplify(task);
  return {};
};

const factor: Work = (working, task) => {
  if (!hasVariable(working.current)) working.simplify(task);
  const { current } = working;
  const size = numberValue(current)?.abs();
  if (!hasVariable(current) && !(size?.isInteger() && size.numerator > 1n)) {
    throw new Decline('unsupported', 'Only polynomials and whole numbers above 1 can be factored.');
  }
  working.add(hasVariable(current) ? factorSteps(current) : primeFactorization(current));
  if (working.current.kind === (hasVariable(current) ? 'sum' : 'number')) {
    working.remark(print(working.current), whyPrime(working.current));
    return { ...FACTORING, answer: 'Prime' };
  }
  if (!working.hasStarted) working.remark(print(current), 'This is already factored completely.');
  working.append(whyFinished(working.current));
  return FACTORING;
};

const dividePolynomials: Work = (working, task) => {
  const division = polynomialDivisionOf(working.current);
  return division && working.add(divisionSteps(division)) ? DIVIDING : simplify(working, task);
};

/** A ÷ sign, or one term below the bar that goes into the first above, marks an exercise in dividing. */
function isDivisionExercise(expression: Expression): boolean {
  const division = polynomialDivisionOf(expression);
  if (!division || division.divisor.degree() === 0) return false;
  const { dividend, divisor } = division;
  if (divisor.terms.length > 1 || division.top.kind !== 'sum') return expression.kind === 'divide';
  return dividend.terms.some((term) => divide(Polynomial.of([term]), divisor).remainder.isZero());
}

/** With no instruction: simplify, or do what a book would ask of something that is already simple. */
const chooseTask: Work = (working, task) => {
  const problem = working.current;
  if (isDivisionExercise(problem)) return dividePolynomials(working, task);
  const polynomial = problem.kind === 'sum' && toPolynomial(problem);
  const isPlain =
    polynomial && polynomial.terms.length === problem.terms.length && !problem.terms.some(hasSum);
  const hasCommonNumber =
    polynomial && polynomial.content().isInteger() && !polynomial.content().abs().isOne();
  if (isPlain && (hasCommonNumber || isFactorable(polynomial))) return factor(working, task);
  simplify(working, task);
  if (working.hasStarted) return {};
  const division = polynomialDivisionOf(problem);
  if (division && division.divisor.terms.length > 1 && division.dividend.degree() > division.divisor.degree())
    return dividePolynomials(working, task);
  [toMixedNumber, toDecimal, toFraction].some((convert) => working.add(convert(problem)));
  if (problem.kind === 'power' && working.add(asRadicals(problem))) working.simplify(task);
  if (!working.hasStarted && ['number', 'variable'].includes(unsigned(problem).kind)) {
    throw new Decline('unsupported', `There is nothing to work out in ${print(problem)} alone.`);
  }
  return {};
};

function converting(topic: string, convert: (working: Working) => unknown): Work {
  return (working, task) => {
    const isFraction = task.goal === 'to-fraction' || task.goal === 'to-mixed-number';
    if (!(isFraction && working.add(percentAsFraction(working.current)))) working.simplify(task);
    if (hasVariable(working.current))
      throw new Decline('unsupported', 'Only a number can be converted, and this has a letter in it.');
    if (task.goal !== 'to-decimal' && !numberValue(working.current)) {
      throw new Decline('unsupported', `${print(working.current)} cannot be written exactly in that form.`);
    }
    convert(working);
    return { topic };
  };
}

const WORK: Readonly<Partial<Record<Goal, Work>>> = {
  simplify,
  evaluate: simplify,
  expand: simplify,
  rationalize,
  factor,
  'complete-the-square': (working) => {
    working.add(completedSquare(working.current));
    return { topic: 'Completing the square' };
  },
  divide: dividePolynomials,
  'to-decimal': converting('Decimals', (working) => working.add(toDecimal(working.current))),
  'to-percent': converting('Percent', (working) => working.add(toPercent(working.current))),
  'to-scientific': converting('Scientific notation', (working) => working.add(toScientific(working.current))),
  'to-fraction': converting('Fractions', (working) => working.add(toFraction(working.current))),
  'to-mixed-number': converting('Mixed numbers', (working) =>
    [toFraction, toMixedNumber].map((convert) => working.add(convert(working.current))),
  ),
};

function putInValues(working: Working, task: Task): boolean {
  const entries = givenValues(task);
  if (entries.length === 0) return false;
  const explanation = `Substitute ${listed(entries.map(([name, value]) => `${print(value)} for ${name}`))}.`;
  return working.add([{ expression: substitute(working.current, Object.fromEntries(entries)), explanation }]);
}

/** The steps and answer for an expression, which the checker has not yet seen. */
export function workExpression(expression: Expression, task: Task): Worked {
  if (
    contains(
      expression,
      (node) => node.kind === 'plusMinus' || (node.kind === 'constant' && node.name === 'infinity'),
    )
  ) {
    throw new Decline(
      'unsupported',
      'An expression with ± or ∞ has no single value. Enter each case by itself.',
    );
  }
  const working = new Working(expression);
  const isEvaluating = putInValues(working, task);
  const start = working.current;
  const usualTopic = (): string => (isEvaluating ? 'Evaluating expressions' : kindOf(expression).topic);
  return withinBudget(() => {
    try {
      const { topic = usualTopic(), answer } = ((task.goal && WORK[task.goal]) ?? chooseTask)(working, task);
      return { topic, finalAnswer: answer ?? conclude(working, start, task), steps: working.steps };
    } catch (error) {
      if (!(error instanceof NoValue)) throw error;
      working.remark(error.answer, error.message);
      return { topic: usualTopic(), finalAnswer: error.answer, steps: working.steps };
    }
  });
}
