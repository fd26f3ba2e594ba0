import { variablesOf, type Expression, type Statement } from '@algebra-photo-solver/notation';
import { isTrigonometric } from '../core/constants';
import { hasDecimal } from '../core/numbers';
import { contains, hasImaginary, hasSum, termsOf } from '../core/shape';
import type { Task, Verdict } from '../types';
import {
  claimOf,
  EVERYTHING,
  isListOfValues,
  leavesOf,
  NOTHING,
  regionOf,
  type Claim,
} from './answers/claim';
import { approximationsFit, roundedFrom, type Answer } from './answers/readAnswer';
import { checkComplexRoots } from './complexRoots';
import { hasLooseEnds, isNumberPower, isPlainNumber } from './form';
import { holds, realValue, withLetter, type Setting } from './numbers/evaluate';
import { Real } from './numbers/real';
import { sampled, settingOf } from './numbers/samples';
import {
  boundaryOf,
  isEquality,
  isFinite,
  probesOf,
  sameRegion,
  samplesBetween,
  solutionsOf,
  sortedDistinct,
  type Region,
} from './solutions/region';
import { rightIf, Undecided, verdictOf } from './undecided';

const FORMULA_ROUNDS = 7;
const FORMULA_AGREEMENTS = 2;

function endsOf(claim: Claim): Expression[] {
  return leavesOf(claim).flatMap((leaf) => (leaf.kind === 'bound' ? [leaf.end] : []));
}

function positivePart({ points, has }: Region): Region {
  return { points: sortedDistinct([Real.ZERO, ...points]), has: (x) => x.sign() > 0 && has(x) };
}

function regionsFor(
  problem: Statement,
  unknown: string,
  claim: Claim,
  setting: Setting,
): { truth: Region; values: Map<Expression, Real | null> } {
  const values = new Map(endsOf(claim).map((end) => [end, realValue(end, setting)]));
  const likely = [...values.values()].filter((value) => value !== null);
  return { truth: solutionsOf(problem, unknown, setting, likely), values };
}

function isMultipliedOut(end: Expression): boolean {
  return !termsOf(end).some(hasSum);
}

/** A root is not found while it is still 8/2. */
function isWorkedOut(end: Expression, value: Real | null): boolean {
  if (value?.asFraction()) return isPlainNumber(end) || (isNumberPower(end) && !hasLooseEnds(end));
  return true;
}

function checkOneUnknown(
  problem: Statement,
  unknown: string,
  claim: Claim,
  answer: Answer,
  task: Task,
): Verdict {
  const setting = settingOf(task);
  if (endsOf(claim).some((end) => variablesOf(end).length > 0)) return 'wrong';
  const { truth, values } = regionsFor(problem, unknown, claim, setting);
  if ([...values.values()].includes(null)) return 'wrong';
  if (answer.said === 'infinite') {
    if (isFinite(truth)) return 'wrong';
    return samplesBetween(truth.points).every(truth.has) ? 'right' : 'unknown';
  }
  const boundary = answer.approximations.length > 0 ? boundaryOf(truth) : [];
  if (!approximationsFit(answer, boundary)) return 'wrong';

  const fits = (claimed: Region): boolean =>
    sameRegion(truth, claimed) || (task.positiveVariables && sameRegion(positivePart(truth), claimed));
  if (!fits(regionOf(claim, (end) => values.get(end) ?? null))) {
    const exact = boundaryOf(truth);
    return rightIf(
      fits(regionOf(claim, (end) => roundedFrom(end, exact, answer) ?? values.get(end) ?? null)),
    );
  }
  const isDone = leavesOf(claim).every(
    (leaf) => leaf.kind !== 'bound' || !leaf.isFinal || isWorkedOut(leaf.end, values.get(leaf.end) ?? null),
  );
  return isDone ? 'right' : 'unknown';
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
  if (endsOf(claim).some((end) => variablesOf(end).some((name) => !others.includes(name)))) return 'wrong';
  const isEquation = isEquality(problem);
  const signs = isEquation || task.positiveVariables ? [0] : [0, -1, 1];
  let agreements = 0;
  let verdict: Verdict = 'right';
  for (let round = 0; round < FORMULA_ROUNDS && agreements < FORMULA_AGREEMENTS * signs.length; round++) {
    for (const sign of signs) {
      const setting = sampled(settingOf(task), others, round, sign);
      const { truth, values } = regionsFor(problem, unknown, claim, setting);
      if (!probesOf(truth).some(truth.has)) continue;
      const claimed = regionOf(claim, (end) => values.get(end) ?? null);
      agreements++;
      if (sameRegion(truth, claimed)) continue;
      if (!isEquation || !sameRegion(positivePart(truth), positivePart(claimed))) return 'wrong';
      if (probesOf(claimed).some((x) => claimed.has(x) && !truth.has(x))) return 'wrong';
      if (!task.positiveVariables) verdict = 'unknown';
    }
  }
  return agreements > 0 ? verdict : 'unknown';
}

/** Even where not all the roots can be found, a claimed one can be put back in. Angles are left alone: their unit is unsure. */
function hasFalseRoot(
  problem: Statement,
  unknown: string,
  claim: Claim,
  answer: Answer,
  task: Task,
): boolean {
  if (!isListOfValues(claim) || answer.isApproximate || contains(problem, isTrigonometric)) return false;
  const setting = settingOf(task);
  return endsOf(claim).some((end) => {
    const value = hasDecimal(end) ? null : realValue(end, setting);
    return value !== null && !holds(problem, withLetter(setting, unknown, value));
  });
}

function firstLetter(tree: Statement | null): string | undefined {
  if (tree?.kind === 'compound') return firstLetter(tree.parts[0] ?? null);
  const side = tree?.kind === 'relation' ? tree.sides.find((each) => each.kind === 'variable') : undefined;
  return side?.name;
}

function claimIn({ said, tree }: Answer, unknown: string): Claim {
  if (tree === null) return said === 'none' ? NOTHING : EVERYTHING;
  if (said !== null && said !== 'all') throw new Undecided();
  return claimOf(tree, unknown);
}

/** An equation or inequality, or several joined by "and" or "or", to be solved for one letter. */
export function checkStatement(problem: Statement, task: Task, answer: Answer): Verdict {
  const letters = variablesOf(problem).filter((name) => !(name in task.values));
  if (letters.length === 0) {
    const isClaimed = answer.said === 'true' || answer.said === 'false';
    return isClaimed ? rightIf(holds(problem, settingOf(task)) === (answer.said === 'true')) : 'unknown';
  }
  if (answer.said !== null && !['none', 'all', 'infinite'].includes(answer.said)) return 'unknown';
  const unknown = task.unknown ?? (letters.length === 1 ? letters[0] : firstLetter(answer.tree));
  if (unknown === undefined || !letters.includes(unknown)) return 'unknown';
  const others = letters.filter((name) => name !== unknown);

  const isImaginary = answer.tree !== null && hasImaginary(answer.tree);
  const claim = isImaginary && answer.tree ? claimOf(answer.tree, unknown) : claimIn(answer, unknown);
  if (leavesOf(claim).some((leaf) => leaf.kind === 'unsolved')) return 'wrong';
  if (task.goal === 'to-slope-intercept' && !endsOf(claim).every(isMultipliedOut)) return 'wrong';
  if (others.length > 0) return isImaginary ? 'unknown' : checkFormula(problem, unknown, others, claim, task);
  if (isImaginary && !isListOfValues(claim)) return 'unknown';
  if ((isImaginary || task.complex) && isListOfValues(claim) && (answer.said ?? 'none') === 'none') {
    const verdict = checkComplexRoots(problem, unknown, endsOf(claim), settingOf(task));
    // Complex roots that nobody asked for are no mistake, but neither are they the answer.
    if (isImaginary)
      return task.complex || answer.said === 'none' || verdict === 'wrong'
        ? (verdict ?? 'unknown')
        : 'unknown';
    if (verdict === 'wrong' || hasImaginary(problem)) return verdict ?? 'unknown';
  }
  const verdict = verdictOf(() => checkOneUnknown(problem, unknown, claim, answer, task));
  return verdict === 'unknown' && hasFalseRoot(problem, unknown, claim, answer, task) ? 'wrong' : verdict;
}
