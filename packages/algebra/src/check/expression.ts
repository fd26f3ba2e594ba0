import {
  fraction,
  nodesOf,
  type Relation,
  sum,
  variablesOf,
  type Expression,
  subscriptsAsVariables,
} from '@algebra-photo-solver/notation';
import type { Answer, AnswerOf, Value } from '../answers/answer';
import { treeOf } from '../answers/values';
import { hasPi, isInverseAngle } from '../core/constants';
import { toPolynomial, toRatio } from '../core/convert';
import { divide } from '../core/division';
import { contains, hasImaginary, hasVariable, keyOf, termsOf, unsigned } from '../core/shape';
import type { Task, Verdict } from '../types';
import { isExcludedBy } from './exclusions';
import { isFullyFactored, isPrime } from './factoring';
import { fitsOwnValue, fitsValue } from './fitting';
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
import { digitsOf } from './numbers/rounding';
import { sampled, settingOf } from './numbers/samples';
import { allOf, rightIf, Undecided } from './undecided';
import { keepsValue } from './value';

function divisionOf(tree: Expression): readonly [Expression, Expression] | null {
  if (tree.kind === 'fraction') return [tree.numerator, tree.denominator];
  return tree.kind === 'divide' ? [tree.dividend, tree.divisor] : null;
}

function judgeWord(
  problem: Expression,
  answer: AnswerOf<'word'> & { complex?: Value },
  setting: Setting,
): Verdict {
  const letters = variablesOf(problem).filter((name) => !(name in setting.letters));
  const values = [0, 1].map((round) => evaluate(problem, sampled(setting, letters, round, -round)));
  if (values.some((value) => typeof value !== 'string')) return 'wrong';
  // With letters, only a division by zero is sure to happen everywhere.
  if (letters.length > 0 && contains(problem, (node) => ['root', 'log', 'call'].includes(node.kind)))
    return 'unknown';
  if (answer.word !== (values[0] === 'undefined' ? 'undefined' : 'notReal')) return 'unknown';
  const inComplex = { ...setting, complex: true };
  const value = answer.complex && evaluate(problem, inComplex);
  if (!answer.complex || !value) return 'right';
  return typeof value === 'string' ? 'wrong' : fitsValue(answer.complex, value, inComplex);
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

function isInAskedForm(result: Expression, value: Value, task: Task): boolean {
  const size = unsigned(result);
  const { kind } = size.kind === 'degrees' ? size.operand : size;
  const isWhole = kind === 'number' && !digitsOf(result)?.places;
  switch (task.goal) {
    case 'to-decimal':
      return kind === 'number' || kind === 'recurring' || value.decimal !== undefined;
    case 'to-percent':
      return unsigned(value.decimal?.tree ?? result).kind === 'percent';
    case 'to-fraction':
      return isWhole || ((kind === 'fraction' || kind === 'mixed') && isPlainNumber(result));
    case 'to-mixed-number':
      return isWhole || (isPlainNumber(result) && (kind === 'mixed' || isProper(result)));
    case 'to-scientific':
      return isScientific(value.decimal?.tree ?? result) || isScientific(result);
    case 'complete-the-square':
      return nodesOf(result).filter((node) => node.kind === 'variable').length === 1;
    case 'rationalize':
      return !hasRootBelow(result);
    case 'rationalize-numerator':
      return !contains(divisionOf(unsigned(result))?.[0] ?? result, (node) => node.kind === 'root');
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

function resultOf(problem: Expression, { value, remainder }: AnswerOf<'value'>): Expression {
  const quotient = subscriptsAsVariables(treeOf(value));
  if (!remainder || (remainder.kind === 'number' && remainder.digits === '0')) return quotient;
  const [, divisor] = divisionOf(problem) ?? [];
  if (!divisor || value.decimal) throw new Undecided();
  return sum([...termsOf(quotient), fraction(remainder, divisor)]);
}

export function checkExpression(problem: Expression, task: Task, answer: Answer): Verdict {
  if (answer.kind === 'word' && answer.word === 'prime')
    return rightIf(
      (task.goal === 'factor' || (task.goal === null && hasVariable(problem))) && isPrime(problem),
    );
  if (answer.kind === 'word') return judgeWord(problem, answer, settingOf(task));
  if (answer.kind !== 'value') return 'unknown';
  const result = resultOf(problem, answer);
  if (hasImaginary(result) && !task.complex) return 'unknown';
  const radians = task.radians || (hasPi(result) && contains(problem, isInverseAngle));
  const setting = settingOf({ ...task, radians });
  if (variablesOf(result).some((name) => name in setting.letters)) return 'wrong';

  const isConstant = [problem, result].flatMap(variablesOf).every((name) => name in setting.letters);
  const value = isConstant ? evaluate(problem, setting) : null;
  if (typeof value === 'string') return 'wrong';
  const isTrue = (exclusion: Relation): boolean =>
    isExcludedBy(subscriptsAsVariables(exclusion), [problem, result], setting);
  const verdict = allOf([
    value === null
      ? keepsValue(problem, result, setting, task.positiveVariables)
      : fitsValue(answer.remainder ? { exact: result } : answer.value, value, setting),
    // Where the letters cancel, as in √2·x/x, a decimal may still stand beside the result.
    value === null && answer.value.decimal ? fitsOwnValue(answer.value, setting) : 'right',
    rightIf(answer.excluded?.every(isTrue) ?? true),
  ]);
  if (verdict === 'wrong' || !isInAskedForm(result, answer.value, task)) return 'wrong';
  if (verdict === 'unknown' || task.goal === 'to-scientific' || task.goal === 'rationalize-numerator')
    return verdict;
  const isRational = !answer.remainder && Boolean(value?.isReal() && value.re.asFraction());
  return judgeForm(problem, result, task, isRational);
}
