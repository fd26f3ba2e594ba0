import { type Expression, number, percent, type Relation, relation } from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { decimalTree, valueOf } from '../../answers/values';
import { approximationOf, hasPi, isTrigonometric } from '../../core/constants';
import { fromPolynomial, toPolynomial } from '../../core/convert';
import { HUNDRED, numberValue } from '../../core/numbers';
import { toPlaces } from '../../core/rounding';
import { readScientific, roundedScientific } from '../../core/scientific';
import { baseOf, contains, hasVariable, unsigned } from '../../core/shape';
import { partsOf, signed } from '../../core/term';
import { tryingPairs } from '../../factoring/pairs';
import { FACTORING } from '../../factoring/rulebook';
import { type Mention, opening, type Remark, remark, type Step, step, type StepRule } from '../../steps/step';
import type { Goal, Task } from '../../task';
import { callsForDecimal } from './conversions';
import { exclusionsFor, nonZeroFactorsOf } from './excludedValues';
import { EXPRESSIONS } from './rulebook';
import { Worksheet } from './worksheet';

const PERCENT_PLACES = 2;
const SCIENTIFIC_FIGURES = 4;
const ROUNDING_RULES: Partial<Record<Goal, StepRule>> = {
  'to-percent': EXPRESSIONS.toRoundedPercent,
  'to-scientific': EXPRESSIONS.toRoundedScientific,
};

function whySimplest(expression: Expression): Step {
  const isFraction = unsigned(expression).kind === 'fraction';
  if (numberValue(expression))
    return step(isFraction ? EXPRESSIONS.lowestTerms : EXPRESSIONS.simplestNumber, expression);
  return step(EXPRESSIONS.simplest, expression, expression.kind === 'sum', isFraction);
}

/** Why a polynomial or a number does not factor. */
export function whyPrime(expression: Expression): Step {
  const polynomial = toPolynomial(expression);
  if (polynomial?.degree() === 0) return step(FACTORING.primeNumber, expression, expression);
  const [a, b, c, fourth] = polynomial?.terms.map(({ coefficient }) => coefficient) ?? [];
  const isQuadratic = polynomial?.degree() === 2;
  if (isQuadratic && polynomial.variables().length === 1 && a && b && c && !fourth)
    return opening(
      step(FACTORING.primeTrinomial, expression, a.multiply(c), b),
      tryingPairs(a.multiply(c), b),
    );
  return step(FACTORING.prime, expression, Boolean(isQuadratic && !c && a?.root(2) && b?.root(2)));
}

/** Names the factors that look as if they might split again. */
export function whyFinished(factored: Expression): Remark | null {
  const curved = partsOf(factored)
    .above.map(baseOf)
    .filter((base) => base.kind === 'sum' && (toPolynomial(base)?.degree() ?? 0) > 1);
  return curved.length > 0 ? remark(FACTORING.finished, { all: curved }) : null;
}

/** For listing excluded values in rising order. NaN where one is no number. */
function firstValue(excluded: readonly Relation[] | null): number {
  const value = excluded?.[0]?.sides[1];
  return (value && numberValue(value)?.toNumber()) ?? NaN;
}

/** The values that the problem excludes, where a student needs to be told of them. */
function exclusions(sheet: Worksheet, problem: Expression, task: Task): Relation[] {
  // A conjugate can add a denominator that the problem did not have.
  const own = nonZeroFactorsOf(problem);
  const visible = nonZeroFactorsOf(sheet.current);
  const gained = visible.filter((factor) => !own.some((other) => other.equals(factor)));
  const factors = [...own, ...gained].filter(
    ({ terms }) => !task.positiveVariables || terms.some(({ coefficient }) => coefficient.isNegative()),
  );
  const areLetters = factors.every(({ terms }) => terms.length === 1);
  if (areLetters && factors.every((factor) => visible.some((other) => other.equals(factor)))) return [];
  const found = factors
    .map((factor) => ({ zero: fromPolynomial(factor), excluded: exclusionsFor(factor) }))
    .filter(({ excluded }) => excluded?.length !== 0);
  if (found.length === 0) return [];
  found.sort((a, b) => firstValue(a.excluded) - firstValue(b.excluded) || 0);
  const conditions = found.flatMap(({ zero, excluded }) => excluded ?? relation(zero, '≠', number(0)));
  const answer: Answer = { kind: 'value', value: { exact: sheet.current }, excluded: conditions };
  const zeros: Mention = { all: found.map(({ zero }) => zero), joiner: 'or' };
  sheet.note(step(EXPRESSIONS.excluded, { answer }, conditions.length, zeros, gained.length > 0));
  // An exercise on exponents is answered 8n, and the step alone says n ≠ 0.
  return areLetters ? [] : found.flatMap(({ excluded }) => excluded ?? []);
}

function hasDegrees(expression: Expression, { radians }: Task): boolean {
  return contains(
    expression,
    (node) => node.kind === 'degrees' || (!radians && isTrigonometric(node) && !hasPi(node)),
  );
}

/** The rounded decimal or percent of a fraction whose digits never end, if one is wanted. */
function endlessDecimal(current: Expression, problem: Expression, { goal }: Task): Expression | null {
  const scientific = goal === 'to-scientific' && readScientific(current);
  if (scientific && scientific.leading.toDecimalText() === null)
    return roundedScientific(scientific, SCIENTIFIC_FIGURES);
  const value = unsigned(current).kind === 'fraction' ? numberValue(current) : null;
  if (!value || value.toDecimalText() !== null) return null;

  if (goal === 'to-percent')
    return signed(
      value.isNegative(),
      percent(number(toPlaces(value.abs().multiply(HUNDRED), PERCENT_PLACES))),
    );
  const isWanted = goal === 'to-decimal' || (callsForDecimal(problem) && !goal?.startsWith('to-'));
  const digits = isWanted && approximationOf(current)?.decimal;
  return digits ? decimalTree(digits) : null;
}

/** Adds any closing step, and gives the answer. */
export function conclude(sheet: Worksheet, problem: Expression, task: Task): Answer {
  const { current } = sheet;
  const value = hasVariable(current) ? { exact: current } : valueOf(current, task.radians);
  const endless = endlessDecimal(current, problem, task);
  const answer: Answer = {
    kind: 'value',
    value: endless ? { exact: current, decimal: { tree: endless, isRounded: true } } : value,
  };
  if (endless)
    sheet.note(step(ROUNDING_RULES[task.goal ?? 'to-decimal'] ?? EXPRESSIONS.neverEnds, { answer }));
  const hasAngle = value.decimal !== undefined && contains(current, isTrigonometric);
  if (value.decimal && (hasAngle || !sheet.hasStarted))
    sheet.note(step(EXPRESSIONS.irrational, { answer }, hasAngle, hasDegrees(current, task)));
  if (!sheet.hasStarted) sheet.note(whySimplest(current));
  const excluded = hasVariable(problem) ? exclusions(sheet, problem, task) : [];
  return excluded.length > 0 ? { ...answer, excluded } : answer;
}
