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
import { asRadicals, asRealPlusImaginary, asSingleFraction, condenseLogarithms } from './forms';
import { kindOf } from './kinds';
import { divisionSteps, polynomialDivisionOf } from './longDivision';
import { withRationalNumerator } from './rationalNumerator';
import { EXPRESSIONS } from './rulebook';
import { Worksheet } from './worksheet';

/** Does a task. It may give the title that it turned out to have, or an answer in words. */
type Work = (sheet: Worksheet, task: Task) => { readonly title?: string; readonly answer?: Answer };

const FACTORED = { title: 'Factoring' };
const DIVIDING = { title: 'Dividing polynomials' };

/** A decimal with more zeros than this is hard to read, so a result stays in scientific notation. */
const MOST_ZEROS = 9;

/** Does any arithmetic in scientific notation, and gives its result if that is one number. */
function inScientific(sheet: Worksheet, { goal }: Task): Scientific | null {
  const { current } = sheet;
  if (hasVariable(current) || (goal !== 'to-scientific' && !contains(current, looksScientific))) return null;
  return sheet.add(scientificSteps(current)) || goal === 'to-scientific'
    ? readScientific(sheet.current)
    : null;
}

/** Gives the result in the kind of numbers that the problem was written in. */
const simplify: Work = (sheet, task) => {
  const problem = sheet.current;
  const scientific = inScientific(sheet, task);
  if (scientific?.leading.toDecimalText() && Math.abs(scientific.exponent) > MOST_ZEROS)
    return { title: 'Scientific notation' };
  const { above, below } = partsOf(problem);
  const isOfRoots = [...above, ...below].every(({ kind }) => kind === 'root');
  if (task.positiveVariables && hasVariable(problem) && hasMixedIndexes(problem))
    sheet.note(aside(EXPRESSIONS.positiveLetters, problem));
  sheet.simplify({ joinsRoots: isOfRoots, ...task });
  if (
    isOfRoots &&
    !contains(problem, (node) => exponentValue(node)?.isInteger() === false) &&
    sheet.add(asRadicals(sheet.current))
  )
    sheet.simplify(task);
  sheet.add(asRealPlusImaginary(sheet.current));
  if (
    callsForDecimal(problem) &&
    !contains(problem, (node) => node.kind === 'power' && hasDecimal(node.exponent))
  )
    sheet.add(toDecimal(sheet.current));
  const hasMixed = unsigned(problem).kind !== 'mixed' && contains(problem, ({ kind }) => kind === 'mixed');
  if (hasMixed) sheet.add(toMixedNumber(sheet.current));
  if (task.goal !== 'expand' && hasVariable(sheet.current)) sheet.add(condenseLogarithms(sheet.current));
  if (!sheet.hasStarted && task.goal !== 'expand') sheet.add(asSingleFraction(problem));
  return {};
};

/** A fractional exponent below the bar is a root too. */
const rationalize: Work = (sheet, task) => {
  simplify(sheet, task);
  if (partsOf(sheet.current).below.length > 0 && sheet.add(asRadicals(sheet.current))) sheet.simplify(task);
  return {};
};

const factor: Work = (sheet, task) => {
  if (!hasVariable(sheet.current)) sheet.simplify(task);
  const { current } = sheet;
  const size = numberValue(current)?.abs();
  if (!hasVariable(current) && !(size?.isInteger() && size.numerator > 1n)) {
    throw new Decline('unsupported', 'Only polynomials and whole numbers above 1 can be factored.');
  }
  sheet.add(hasVariable(current) ? factorSteps(current) : primeFactorization(current));
  if (task.complex && whyFinished(sheet.current))
    throw new Decline(
      'unsupported',
      'Only factors with rational coefficients can be found. Ask for all the zeros instead.',
    );
  if (sheet.current.kind === (hasVariable(current) ? 'sum' : 'number')) {
    sheet.note(whyPrime(sheet.current));
    return { ...FACTORED, answer: wordAnswer('prime') };
  }
  if (!sheet.hasStarted) sheet.note(step(FACTORING.alreadyFactored, current));
  sheet.append(whyFinished(sheet.current));
  return FACTORED;
};

const dividePolynomials: Work = (sheet, task) => {
  const division = polynomialDivisionOf(sheet.current);
  return division && sheet.add(divisionSteps(division, task.method)) ? DIVIDING : simplify(sheet, task);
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
const chooseTask: Work = (sheet, task) => {
  const problem = sheet.current;
  if (isDivisionExercise(problem) || task.method?.endsWith('division')) return dividePolynomials(sheet, task);
  const polynomial = problem.kind === 'sum' && toPolynomial(problem);
  const isPlain =
    polynomial && polynomial.terms.length === problem.terms.length && !problem.terms.some(hasSum);
  const hasCommonNumber =
    polynomial && polynomial.content().isInteger() && !polynomial.content().abs().isOne();
  if (isPlain && (hasCommonNumber || isFactorable(polynomial))) return factor(sheet, task);
  simplify(sheet, task);
  if (sheet.hasStarted) return {};
  const division = polynomialDivisionOf(problem);
  if (division && division.divisor.terms.length > 1 && division.dividend.degree() > division.divisor.degree())
    return dividePolynomials(sheet, task);
  [toMixedNumber, toDecimal, toFraction].some((convert) => sheet.add(convert(problem)));
  if (problem.kind === 'power' && sheet.add(asRadicals(problem))) sheet.simplify(task);
  if (!sheet.hasStarted && ['number', 'variable'].includes(unsigned(problem).kind)) {
    throw new Decline('unsupported', `There is nothing to work out in ${print(problem)} alone.`);
  }
  return {};
};

function converting(title: string, convert: (sheet: Worksheet) => unknown): Work {
  return (sheet, task) => {
    const isFraction = task.goal === 'to-fraction' || task.goal === 'to-mixed-number';
    const isScientific = inScientific(sheet, task) !== null && task.goal === 'to-scientific';
    if (!isScientific && !(isFraction && sheet.add(percentAsFraction(sheet.current)))) sheet.simplify(task);
    if (hasVariable(sheet.current))
      throw new Decline('unsupported', 'Only a number can be converted, and this has a letter in it.');
    if (task.goal !== 'to-decimal' && !isScientific && !numberValue(sheet.current)) {
      throw new Decline('unsupported', `${print(sheet.current)} cannot be written exactly in that form.`);
    }
    convert(sheet);
    return { title };
  };
}

const WORK: Readonly<Partial<Record<Goal, Work>>> = {
  simplify,
  evaluate: simplify,
  expand: simplify,
  rationalize,
  'rationalize-numerator': (sheet) => {
    sheet.add(withRationalNumerator(sheet.current));
    return {};
  },
  factor,
  'complete-the-square': (sheet) => {
    sheet.add(completedSquare(sheet.current));
    return { title: 'Completing the square' };
  },
  divide: dividePolynomials,
  'to-decimal': converting('Decimals', (sheet) => sheet.add(toDecimal(sheet.current))),
  'to-percent': converting('Percent', (sheet) => sheet.add(toPercent(sheet.current))),
  'to-scientific': converting('Scientific notation', (sheet) => sheet.add(toScientific(sheet.current))),
  'to-fraction': converting('Fractions', (sheet) => sheet.add(toFraction(sheet.current))),
  'to-mixed-number': converting('Mixed numbers', (sheet) =>
    [toFraction, toMixedNumber].map((convert) => sheet.add(convert(sheet.current))),
  ),
};

function putInValues(sheet: Worksheet, task: Task): boolean {
  const entries = givenValues(task);
  if (entries.length === 0) return false;
  const all = entries.map(([name, value]) => remark(EXPRESSIONS.valueFor, value, name));
  return sheet.add([
    {
      ...becomes(EXPRESSIONS.substitute, substitute(sheet.current, task.values), { all }),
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
  const sheet = new Worksheet(expression);
  const isEvaluating = putInValues(sheet, task);
  const start = sheet.current;
  const usualTitle = (): string => (isEvaluating ? 'Evaluating expressions' : kindOf(expression).topic);
  return withinBudget(() => {
    try {
      const { title = usualTitle(), answer } = ((task.goal && WORK[task.goal]) ?? chooseTask)(sheet, task);
      return { title, answer: answer ?? conclude(sheet, start, task), steps: sheet.steps };
    } catch (error) {
      if (!(error instanceof NoValue)) throw error;
      const answer = wordAnswer(error.word);
      sheet.note({ ...error.said, shown: { answer }, effect: 'same' });
      const worked = { title: usualTitle(), answer, steps: sheet.steps };
      return error.word === 'notReal' && !task.complex && !task.real
        ? withComplexValue(worked, start, task)
        : worked;
    }
  });
}
