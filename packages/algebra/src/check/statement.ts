import { compound, type Expression, type Statement, variablesOf } from '@algebra-photo-solver/notation';
import type { Answer, AnswerOf, Value } from '../answers/answer';
import { treeOf } from '../answers/values';
import { isTrigonometric } from '../core/constants';
import { hasDecimal } from '../core/numbers';
import { contains, hasImaginary } from '../core/shape';
import type { Task } from '../task';
import type { Verdict } from '../types';
import { boundsOf, type Claim, claimOfRegion, oneOf, regionOf } from './claim';
import { checkComplexRoots } from './complexRoots';
import { fitsOwnValue, fitsValue, fitsValues } from './fitting';
import { hasLooseEnds, isNumberPower, isPlainNumber } from './form';
import { Complex } from './numbers/complex';
import { holds, realValue, type Setting, withLetter } from './numbers/evaluate';
import { Real } from './numbers/real';
import { sampled, settingOf } from './numbers/samples';
import { solutionsIn } from './reading/solutions';
import {
  boundaryOf,
  isEquality,
  isFinite,
  probesOf,
  type NumberSet,
  sameRegion,
  samplesBetween,
  solutionsOf,
  sortedDistinct,
} from './solutions/region';
import { allOf, rightIf, verdictOf } from './undecided';

const FORMULA_ROUNDS = 7;
const FORMULA_AGREEMENTS = 2;

function endsOf(claim: Claim): Value[] {
  return [...new Set(boundsOf(claim).map(({ end }) => end))];
}

function positivePart({ points, has }: NumberSet): NumberSet {
  return { points: sortedDistinct([Real.ZERO, ...points]), has: (x) => x.sign() > 0 && has(x) };
}

function regionsFor(
  problem: Statement,
  unknown: string,
  claim: Claim,
  setting: Setting,
): { truth: NumberSet; valueOf: (end: Value) => Real | null } {
  const values = new Map(endsOf(claim).map((end) => [end, realValue(treeOf(end), setting)]));
  const likely = [...values.values()].filter((value) => value !== null);
  return { truth: solutionsOf(problem, unknown, setting, likely), valueOf: (end) => values.get(end) ?? null };
}

/** A root is not found while it is still 8/2. */
function isWorkedOut(end: Expression, value: Real | null): boolean {
  return !value?.asFraction() || isPlainNumber(end) || (isNumberPower(end) && !hasLooseEnds(end));
}

/** Whether the claim takes in the real solutions and nothing else. */
export function checkClaim(
  problem: Statement,
  unknown: string,
  claim: Claim,
  setting: Setting,
  onlyPositive = false,
): Verdict {
  const ends = endsOf(claim);
  if (ends.some((end) => variablesOf(treeOf(end)).length > 0)) return 'wrong';
  const { truth, valueOf } = regionsFor(problem, unknown, claim, setting);
  if (ends.map(valueOf).includes(null)) return 'wrong';
  const fits = (claimed: NumberSet): boolean =>
    sameRegion(truth, claimed) || (onlyPositive && sameRegion(positivePart(truth), claimed));
  const fitsEnd = (end: Value, value: Real | null): Verdict =>
    fitsValue(end, new Complex(value ?? Real.ZERO), setting);
  if (fits(regionOf(claim, valueOf))) {
    const isDone = ends.every((end) => isWorkedOut(treeOf(end), valueOf(end)));
    return allOf([...ends.map((end) => fitsEnd(end, valueOf(end))), isDone ? 'right' : 'unknown']);
  }
  const boundary = boundaryOf(truth);
  const unrounded = (end: Value): Real | null =>
    boundary.find((point) => fitsEnd(end, point) !== 'wrong') ?? null;
  if (!fits(regionOf(claim, (end) => unrounded(end) ?? valueOf(end)))) return 'wrong';
  const meant = sortedDistinct(ends.flatMap((end) => unrounded(end) ?? []));
  return fitsValues(
    ends.filter(unrounded),
    meant.map((point) => new Complex(point)),
    setting,
  );
}

/**
 * A formula is tried with numbers for its other letters, which books take to be positive.
 * Giving only the positive root, as in r = √(A/π), is usual but not complete, so it gets no verdict.
 */
function checkFormula(
  problem: Statement,
  unknown: string,
  others: readonly string[],
  claim: Claim,
  task: Task,
): Verdict {
  const ends = endsOf(claim).map(treeOf);
  if (ends.some(hasImaginary) || endsOf(claim).some((end) => end.decimal && !end.exact)) return 'unknown';
  if (ends.some((end) => variablesOf(end).some((name) => !others.includes(name)))) return 'wrong';
  const isEquation = isEquality(problem);
  const signs = isEquation || task.positiveVariables ? [0] : [0, -1, 1];
  let agreements = 0;
  let verdict: Verdict = 'right';
  for (let round = 0; round < FORMULA_ROUNDS && agreements < FORMULA_AGREEMENTS * signs.length; round++) {
    for (const sign of signs) {
      const setting = sampled(settingOf(task), others, round, sign);
      const { truth, valueOf } = regionsFor(problem, unknown, claim, setting);
      if (!probesOf(truth).some(truth.has)) continue;
      const claimed = regionOf(claim, valueOf);
      agreements++;
      if (endsOf(claim).some((end) => end.decimal && fitsOwnValue(end, setting) !== 'right')) return 'wrong';
      if (sameRegion(truth, claimed)) continue;
      if (!isEquation || !sameRegion(positivePart(truth), positivePart(claimed))) return 'wrong';
      if (probesOf(claimed).some((x) => claimed.has(x) && !truth.has(x))) return 'wrong';
      if (!task.positiveVariables) verdict = 'unknown';
    }
  }
  return agreements > 0 ? verdict : 'unknown';
}

/** Even where not all the roots can be found, a claimed one can be put back in. Angles are left alone: their unit is unsure. */
function hasFalseRoot(problem: Statement, { unknown, roots }: AnswerOf<'roots'>, setting: Setting): boolean {
  if (contains(problem, isTrigonometric) || setting.rounding) return false;
  return roots.some(({ exact }) => {
    const value = exact === null || hasDecimal(exact) ? null : realValue(exact, setting);
    return value !== null && !holds(problem, withLetter(setting, unknown, value));
  });
}

function checkRoots(problem: Statement, answer: AnswerOf<'roots'>, task: Task): Verdict {
  const { unknown, roots, complex = [] } = answer;
  const setting = settingOf(task);
  const all = [...roots, ...complex];
  const real = all.filter((root) => !hasImaginary(treeOf(root)));
  const checkReal = (): Verdict =>
    verdictOf(() => checkClaim(problem, unknown, oneOf(real), setting, task.positiveVariables));
  if (real.length < all.length || task.complex) {
    const verdict = checkComplexRoots(problem, unknown, all.map(treeOf), setting);
    if (verdict === 'wrong' || hasImaginary(problem)) return verdict ?? 'unknown';
    if (real.length < all.length) return allOf([verdict ?? 'unknown', checkReal()]);
  }
  const verdict = checkReal();
  return verdict === 'unknown' && hasFalseRoot(problem, answer, setting) ? 'wrong' : verdict;
}

function checkWord(
  problem: Statement,
  { word }: AnswerOf<'word'>,
  letters: readonly string[],
  task: Task,
): Verdict {
  const [unknown, other] = letters;
  if (unknown === undefined) {
    const isClaimed = word === 'true' || word === 'false';
    return isClaimed ? rightIf(holds(problem, settingOf(task)) === (word === 'true')) : 'unknown';
  }
  if (word !== 'infinitelyMany' || other !== undefined) return 'unknown';
  const truth = solutionsOf(problem, unknown, settingOf(task));
  if (isFinite(truth)) return 'wrong';
  return samplesBetween(truth.points).every(truth.has) ? 'right' : 'unknown';
}

/** An equation or inequality, or several joined by "and" or "or", to be solved for one letter. */
export function checkStatement(problem: Statement, task: Task, answer: Answer): Verdict {
  const letters = variablesOf(problem).filter((name) => !(name in task.values));
  if (answer.kind === 'word') return checkWord(problem, answer, letters, task);
  if (answer.kind === 'equation')
    return checkStatement(problem, task, solutionsIn(compound('or', answer.equations), task.unknown ?? ''));
  if (answer.kind !== 'roots' && answer.kind !== 'region') return 'unknown';
  const { unknown } = answer;
  if (!letters.includes(unknown)) return 'unknown';
  if (unknown !== (task.unknown ?? unknown)) return 'wrong';
  const others = letters.filter((name) => name !== unknown);
  const claim =
    answer.kind === 'roots'
      ? oneOf([...answer.roots, ...(answer.complex ?? [])])
      : claimOfRegion(answer.region);
  if (others.length > 0) return checkFormula(problem, unknown, others, claim, task);
  if (answer.kind === 'roots') return checkRoots(problem, answer, task);
  return checkClaim(problem, unknown, claim, settingOf(task), task.positiveVariables);
}
