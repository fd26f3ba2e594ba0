import { type Expression, print } from '@algebra-photo-solver/notation';
import type { Answer, Worked } from '../../answers/answer';
import { wordAnswer } from '../../answers/values';
import { toPolynomial } from '../../core/convert';
import { Decline, unlessDeclined } from '../../core/decline';
import { divide } from '../../core/division';
import { NoValue } from '../../core/faults';
import { withinBudget } from '../../core/limits';
import { hasDecimal, numberValue } from '../../core/numbers';
import { Polynomial } from '../../core/polynomial';
import { hasMixedIndexes } from '../../core/roots';
import { readScientific, type Scientific } from '../../core/scientific';
import { contains, hasSum, hasVariable, unsigned } from '../../core/shape';
import { givenValues, substitute } from '../../core/substitute';
import { exponentValue, partsOf } from '../../core/term';
import { FACTORING } from '../../factoring/rulebook';
import { factorSteps, isFactorable } from '../../factoring/steps';
import { primeFactorization } from '../../factoring/wholeNumbers';
import { SIMPLIFY } from '../../simplifying/rulebook';
import { looksScientific } from '../../simplifying/rules/scientific';
import { scientificSteps } from '../../simplifying/simplify';
import { aside, asides, becomes, opening, remark, step } from '../../steps/step';
import type { Goal, Task } from '../../task';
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
import {
  asRadicals,
  asRealPlusImaginary,
  asSingleFraction,
  condenseLogarithms,
  expandLogarithm,
} from './forms';
import { kindOf } from './kinds';
import { divisionSteps, polynomialDivisionOf } from './longDivision';
import { EXPRESSIONS } from './rulebook';
import { Working } from './working';

/** Does a task. It may give the title that it turned out to have, or an answer in words. */
type Work = (working: Working, task: Task) => { readonly title?: string; readonly answer?: Answer };

const FACTORED = { title: 'Factoring' };
const DIVIDING = { title: 'Dividing polynomials' };

/** A decimal with more zeros than this is hard to read, so a result stays in scientific notation. */
const MOST_ZEROS = 9;

/** Does any arithmetic in scientific notation, and gives its result if that is one number. */
function inScientific(working: Working, { goal }: Task): Scientific | null {
  const { current } = working;
  if (hasVariable(current) || (goal !== 'to-scientific' && !contains(current, looksScientific))) return null;
  return working.add(scientificSteps(current)) || goal === 'to-scientific'
    ? readScientific(working.current)
    : null;
}

/** Gives the result in the kind of numbers that the problem was written in. */
const simplify: Work = (working, task) => {
  const problem = working.current;
  if (task.goal === 'expand' && hasVariable(problem) && working.add(expandLogarithm(problem))) return {};
  const scientific = inScientific(working, task);
  if (scientific?.leading.toDecimalText() && Math.abs(scientific.exponent) > MOST_ZEROS)
    return { title: 'Scientific notation' };
  const { above, below } = partsOf(problem);
  const isOfRoots = [...above, ...below].every(({ kind }) => kind === 'root');
  if (task.positiveVariables && hasVariable(problem) && hasMixedIndexes(problem))
    working.note(aside(EXPRESSIONS.positiveLetters, problem));
  working.simplify({ ...task, joinsRoots: isOfRoots });
  if (
    isOfRoots &&
    !contains(problem, (node) => exponentValue(node)?.isInteger() === false) &&
    working.add(asRadicals(working.current))
  )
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
    working.note(whyPrime(working.current));
    return { ...FACTORED, answer: wordAnswer('prime') };
  }
  if (!working.hasStarted) working.note(step(FACTORING.alreadyFactored, current));
  working.append(whyFinished(working.current));
  return FACTORED;
};

const dividePolynomials: Work = (working, task) => {
  const division = polynomialDivisionOf(working.current);
  return division && working.add(divisionSteps(division, task.method)) ? DIVIDING : simplify(working, task);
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
  if (isDivisionExercise(problem) || task.method?.endsWith('division'))
    return dividePolynomials(working, task);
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

function converting(title: string, convert: (working: Working) => unknown): Work {
  return (working, task) => {
    const isFraction = task.goal === 'to-fraction' || task.goal === 'to-mixed-number';
    const isScientific = inScientific(working, task) !== null && task.goal === 'to-scientific';
    if (!isScientific && !(isFraction && working.add(percentAsFraction(working.current))))
      working.simplify(task);
    if (hasVariable(working.current))
      throw new Decline('unsupported', 'Only a number can be converted, and this has a letter in it.');
    if (task.goal !== 'to-decimal' && !isScientific && !numberValue(working.current)) {
      throw new Decline('unsupported', `${print(working.current)} cannot be written exactly in that form.`);
    }
    convert(working);
    return { title };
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
    return { title: 'Completing the square' };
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
  const all = entries.map(([name, value]) => remark(EXPRESSIONS.valueFor, value, name));
  return working.add([
    {
      ...becomes(EXPRESSIONS.substitute, substitute(working.current, task.values), { all }),
      effect: 'aside',
    },
  ]);
}

/** √(-72) is not a real number, and 6i√2 follows that answer. */
function withComplexValue(real: Worked, problem: Expression, task: Task): Worked {
  const found = unlessDeclined(() => workExpression(problem, { ...task, values: {}, complex: true }));
  if (found?.answer.kind !== 'value' || found.steps.every(({ rule }) => rule !== SIMPLIFY.imaginaryRoot))
    return real;
  const shown = { answer: found.answer };
  const steps = [...real.steps, opening(aside(EXPRESSIONS.withComplex, shown), asides(found.steps))];
  return { ...real, steps, answer: { kind: 'word', word: 'notReal', complex: found.answer.value } };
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
  const usualTitle = (): string => (isEvaluating ? 'Evaluating expressions' : kindOf(expression).topic);
  return withinBudget(() => {
    try {
      const { title = usualTitle(), answer } = ((task.goal && WORK[task.goal]) ?? chooseTask)(working, task);
      return { title, answer: answer ?? conclude(working, start, task), steps: working.steps };
    } catch (error) {
      if (!(error instanceof NoValue)) throw error;
      const answer = wordAnswer(error.word);
      working.note({ ...error.said, shown: { answer }, effect: 'same' });
      const worked = { title: usualTitle(), answer, steps: working.steps };
      return error.word === 'notReal' && !task.complex ? withComplexValue(worked, start, task) : worked;
    }
  });
}
