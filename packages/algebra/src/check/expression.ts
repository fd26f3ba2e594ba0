import {
  fraction,
  isExpression,
  nodesOf,
  sum,
  variablesOf,
  type Expression,
  type Statement,
} from '@algebra-photo-solver/notation';
import { toPolynomial, toRatio } from '../core/convert';
import { divide } from '../core/division';
import { contains, hasImaginary, keyOf, termsOf, unsigned } from '../core/shape';
import type { Task, Verdict } from '../types';
import { approximationsFit, roundedFrom, type Answer } from './answers/readAnswer';
import { isFullyFactored, isPrime } from './factoring';
import {
  flatFactors,
  hasBrackets,
  hasLikeTerms,
  hasLooseEnds,
  hasRootBelow,
  isNumberPower,
  isPlainNumber,
} from './form';
import { evaluate, type Setting } from './numbers/evaluate';
import { decimalOf } from './numbers/rounding';
import { sampled, settingOf } from './numbers/samples';
import { allOf, rightIf, Undecided } from './undecided';
import { keepsValue } from './value';

/** Each form that the answer passes through, as in 6/8 = 3/4, without any remarks such as "x ≠ 2". */
function formsOf(tree: Statement): readonly Expression[] {
  if (isExpression(tree)) return [tree];
  if (tree.kind === 'relation' && tree.signs.every((sign) => sign === '=')) return tree.sides;
  const [first, second] = tree.kind === 'compound' && tree.joiner !== 'or' ? tree.parts : [];
  const remark = second?.kind === 'compound' ? second.parts[0] : second;
  if (first === undefined || remark?.kind !== 'relation' || remark.signs.includes('=')) throw new Undecided();
  return formsOf(first);
}

function divisionOf(tree: Expression): readonly [Expression, Expression] | null {
  if (tree.kind === 'fraction') return [tree.numerator, tree.denominator];
  return tree.kind === 'divide' ? [tree.dividend, tree.divisor] : null;
}

function judgeWords(problem: Expression, answer: Answer, setting: Setting): Verdict {
  if (answer.said === 'prime') return rightIf(isPrime(problem));
  const letters = variablesOf(problem).filter((name) => !(name in setting.letters));
  const values = [0, 1].map((round) => evaluate(problem, sampled(setting, letters, round, -round)));
  if (values.some((value) => typeof value !== 'string')) return 'wrong';
  // With letters, only a division by zero is sure to happen everywhere.
  if (letters.length > 0 && contains(problem, (node) => ['root', 'log', 'call'].includes(node.kind)))
    return 'unknown';
  return answer.said === values[0] ? 'right' : 'unknown';
}

/** Every term left over the divisor must be too small to divide again, unless a factor has cancelled. */
function isDividedOut(divisor: Expression, result: Expression): boolean {
  const divisorDegree = toPolynomial(divisor)?.degree() ?? 0;
  return termsOf(result).every((term) => {
    const ratio = toRatio(term);
    if (ratio === null) throw new Undecided();
    if (ratio.denominator.degree() === 0) return divisionOf(unsigned(term)) === null || !hasLooseEnds(term);
    const hasCancelled = term === result && ratio.denominator.degree() < divisorDegree && !hasLooseEnds(term);
    return hasCancelled || divide(ratio.numerator, ratio.denominator).quotient.isZero();
  });
}

function isInAskedForm(result: Expression, answer: Answer, task: Task): boolean {
  const { kind } = unsigned(result);
  const isWhole = kind === 'number' && decimalOf(result, false) === null;
  switch (task.goal) {
    case 'to-decimal':
      return kind === 'number' || answer.approximations.length > 0;
    case 'to-percent':
      return kind === 'percent';
    case 'to-fraction':
      return isWhole || ((kind === 'fraction' || kind === 'mixed') && isPlainNumber(result));
    case 'to-mixed-number':
      return isWhole || (isPlainNumber(result) && (kind === 'mixed' || isProper(result)));
    case 'to-scientific':
      return isScientific(result);
    case 'complete-the-square':
      return nodesOf(result).filter((node) => node.kind === 'variable').length === 1;
    case 'rationalize':
      return !hasRootBelow(result);
    default:
      return true;
  }
}

function isScientific(node: Expression): boolean {
  const [leading, ten, extra] = flatFactors(node);
  const isLeading = leading?.kind === 'number' && /^[1-9](?:\.|$)/.test(leading.digits);
  return isLeading && ten !== undefined && extra === undefined && isPlainNumber(node);
}

function isProper(node: Expression): boolean {
  const [top, bottom] = divisionOf(unsigned(node)) ?? [];
  return top?.kind === 'number' && bottom?.kind === 'number' && BigInt(top.digits) < BigInt(bottom.digits);
}

/** For a result with the right value. Only work that is plainly undone is wrong: books differ on the rest. */
function judgeForm(problem: Expression, result: Expression, task: Task, isRational: boolean): Verdict {
  if (task.goal === 'factor') return isFullyFactored(problem, result);
  const isPolynomial = (task.goal === 'expand' || task.goal === 'simplify') && toPolynomial(problem) !== null;
  if (isPolynomial && hasBrackets(result)) {
    if (task.goal === 'expand' || keyOf(result) === keyOf(problem)) return 'wrong';
    if (hasBrackets(problem)) return 'unknown';
  }
  const [dividend, divisor] = (task.goal === 'divide' && !isRational ? divisionOf(problem) : null) ?? [];
  if (dividend && divisor && toPolynomial(dividend) !== null && toPolynomial(divisor) !== null) {
    return rightIf(isDividedOut(divisor, result) && !hasLikeTerms(result));
  }
  const hasPowers = contains(problem, (node) => node.kind === 'power');
  const isShorter = nodesOf(result).length < nodesOf(problem).length;
  const isDone = isRational
    ? isPlainNumber(result) || (hasPowers && isShorter && isNumberPower(result) && !hasLooseEnds(result))
    : !hasLooseEnds(result);
  if (isDone) return 'right';
  return keyOf(result) === keyOf(problem) || (isRational && !isNumberPower(result)) ? 'wrong' : 'unknown';
}

export function checkExpression(problem: Expression, task: Task, answer: Answer): Verdict {
  const setting = settingOf(task);
  if (answer.tree === null) return judgeWords(problem, answer, setting);
  if (answer.said !== null || (hasImaginary(answer.tree) && !task.complex)) return 'unknown';

  const forms = [...formsOf(answer.tree)];
  let result = forms.pop() ?? problem;
  if (answer.remainder !== null) {
    const [, divisor] = divisionOf(problem) ?? [];
    if (divisor === undefined) return 'unknown';
    const isExact = answer.remainder.kind === 'number' && answer.remainder.digits === '0';
    if (!isExact) result = sum([...termsOf(result), fraction(answer.remainder, divisor)]);
  }

  const isConstant = variablesOf(problem).every((name) => name in setting.letters);
  const value = isConstant ? evaluate(problem, setting) : null;
  if (typeof value === 'string') return 'wrong';
  const exact = value?.isReal() ? [value.re] : [];
  if (exact.length > 0 && !approximationsFit(answer, exact)) return 'wrong';
  const hasValue = (form: Expression): Verdict =>
    roundedFrom(form, exact, answer) === undefined
      ? keepsValue(problem, form, setting, task.positiveVariables)
      : 'right';
  const verdict = allOf([...forms, result].map(hasValue));
  if (verdict !== 'right') return verdict;

  if (!isInAskedForm(result, answer, task) || variablesOf(result).some((name) => name in setting.letters))
    return 'wrong';
  const isRational = answer.remainder === null && exact.some((number) => number.asFraction() !== null);
  return judgeForm(problem, result, task, isRational);
}
