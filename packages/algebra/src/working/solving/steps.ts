import { mapChildren, number, power, type Statement } from '@algebra-photo-solver/notation';
import { isExclusion } from '../../check/claim';
import { isPolynomial } from '../../check/curves';
import { holds, withLetter } from '../../check/numbers/evaluate';
import type { Real } from '../../check/numbers/real';
import {
  boundaryOf,
  edgesOf,
  isEquality,
  isFinite,
  probesOf,
  type NumberSet,
  relationsOf,
  sameRegion,
  samplesBetween,
} from '../../check/solutions/region';
import { contains, hasVariable } from '../../core/shape';
import { judgeNote, type Result } from './asides';
import { isCase, isOneSide } from './cases';
import { againstZero, diagnose } from './diagnosis';
import { isLuck, isPair } from './luck';
import { type Entry, isAmong, isEmpty, isInside, isSolved, lastWhole, type Solving } from './state';

function asWhole(state: Solving, entry: Entry): Result {
  const before = lastWhole(state);
  const isExact = !entry.isRounded && !before.isRounded;
  if (isExact && sameRegion(before.region, entry.region) && isLuck(state, before.line, entry.line))
    return diagnose({ ...state, last: before }, entry.line, entry.region);
  return { ...state, wholes: [...state.wholes, entry], cases: [], last: entry };
}

function asCase(state: Solving, entry: Entry): Solving {
  const earlier = state.cases.find(({ region }) => sameRegion(region, entry.region));
  const others = state.cases.filter(
    ({ region }) => region !== earlier?.region && !(state.isEquation && isInside(region, entry.region)),
  );
  const rest =
    state.isEquation && isSolved(entry.line, state.unknown)
      ? others.filter((other) => isSolved(other.line, state.unknown) || !isInside(entry.region, other.region))
      : others;
  // A case is blamed where it began.
  return { ...state, cases: [...rest, { ...entry, place: earlier?.place ?? entry.place }], last: entry };
}

/** Squaring, or clearing a denominator, may add values, but only those that such steps lead to. */
function gainsFairly(state: Solving, region: NumberSet): boolean {
  const { truth, candidates, setting, unknown } = state;
  const before = lastWhole(state);
  const isRadical =
    isPair(before.line) && contains(before.line, (node) => node.kind === 'root' && hasVariable(node));
  const squared = isRadical ? mapChildren(before.line, (side) => power(side, number(2))) : null;
  // Once the denominators are cleared, no step brings in another of their zeros.
  const isInReach = (x: Real): boolean =>
    state.domain.has(x) || !isPolynomial(before.line) || state.wholes.some((whole) => whole.region.has(x));
  const isFair = (x: Real): boolean =>
    (isAmong(candidates, x) && isInReach(x)) ||
    (isFinite(before.region) && before.region.has(x)) ||
    (squared !== null && holds(squared, withLetter(setting, unknown, x)));
  return probesOf(region, truth).every((x) => !region.has(x) || truth.has(x) || isFair(x));
}

/** "x - 2 = 0", and then "x = 2", beside an equation that divides by x - 2. */
function findsExcluded({ domain, tried, unknown }: Solving, { line, region }: Entry): boolean {
  const roots = isFinite(region) ? boundaryOf(region) : [];
  if (roots.length === 0 || roots.some(domain.has)) return false;
  return isSolved(line, unknown) ? roots.every((x) => isAmong(tried, x)) : againstZero(line) !== null;
}

/** The true root, written first, looked like the whole answer. With the false one after it, it was a case. */
function reopening(state: Solving, region: NumberSet): Solving | null {
  const place = state.wholes
    .map((whole) => isFinite(whole.region) && isInside(region, whole.region))
    .lastIndexOf(true);
  return place < 0
    ? null
    : { ...state, wholes: state.wholes.slice(0, place + 1), cases: [lastWhole(state), ...state.cases] };
}

function inEquation(state: Solving, entry: Entry): Result {
  const { line, region } = entry;
  const { truth, cases, problem } = state;
  if (!isEquality(line))
    return isFinite(truth) || !sameRegion(truth, region)
      ? judgeNote(state, line, region)
      : asWhole(state, entry);
  if (gainsFairly(state, region)) {
    const whole = lastWhole(state).region;
    const isNew = !isInside(region, whole);
    // With no solution to keep, any line would hold them all.
    if (isInside(truth, region) && (!isEmpty(truth) || isNew || cases.length === 0 || isEmpty(whole)))
      return asWhole(state, entry);
    // (x - 4)(x - 4) = 0 has one of the roots of x² - 7x + 12, but is meant to have both.
    if (isLuck(state, lastWhole(state).line, line)) return diagnose(state, line, region);
    const isPart = !isNew && !isEmpty(region);
    if (isPart || probesOf(region).some((x) => region.has(x) && truth.has(x))) return asCase(state, entry);
    const reopened = isNew && reopening(state, region);
    if (reopened) return asCase(reopened, entry);
  }
  if (isCase(state, line, region)) return asCase(state, entry);
  if (findsExcluded(state, entry)) return { ...state, tried: [...state.tried, ...boundaryOf(region)] };
  const mayBeCase =
    isEmpty(region) &&
    (cases.length > 0 || state.candidates.length > 1) &&
    !isSolved(line, state.unknown) &&
    !isLuckyMiss(state, line);
  const mayWiden = !isPolynomial(problem) && !isFinite(region) && isInside(truth, region) && !isFinite(truth);
  return mayBeCase || mayWiden ? null : diagnose(state, line, region);
}

/** A polynomial of the same degree as the one before is meant as the same equation, and not as one of its cases. */
function isLuckyMiss(state: Solving, line: Statement): boolean {
  return (
    isLuck(state, state.last.line, line) ||
    (state.cases.length === 0 && !isPolynomial(state.last.line) && boundaryOf(state.truth).length < 2)
  );
}

/** On the way to an inequality's answer: the equation that finds its boundary, and then values to try. */
function towardsBoundary(state: Solving, entry: Entry): Result {
  const { line, region } = entry;
  const { last, unknown, truth } = state;
  const roots = isFinite(region) ? boundaryOf(region) : null;
  if (roots?.every((x) => isAmong(truth.points, x)) && (roots.length > 0 || truth.points.length === 0))
    return { ...state, last: entry };
  const hasBoundary = isEquality(last.line) && isSolved(last.line, unknown);
  const isTried = roots?.length === 1 && isSolved(line, unknown) && hasBoundary;
  if (!isTried) return roots?.length === 0 ? null : diagnose(state, line, region);
  // Until the whole boundary is found, a stray value may as well be a slip.
  const isAllFound = state.tried.length > 0 || boundaryOf(truth).every((x) => last.region.has(x));
  return isAllFound ? { ...state, tried: [...state.tried, ...roots] } : null;
}

function inInequality(state: Solving, entry: Entry): Result {
  const { line, region } = entry;
  const { truth, problem, unknown, setting } = state;
  if (sameRegion(truth, region) && !(isEquality(line) && !isSolved(line, unknown)))
    return asWhole(state, entry);
  if (isEquality(line)) return towardsBoundary(state, entry);
  const edges = edgesOf(
    relationsOf(problem).flatMap(({ sides }) => sides),
    unknown,
    setting,
  );
  const ends = boundaryOf(region);
  const isDomain = isInside(truth, region) && ends.length > 0 && ends.every((x) => isAmong(edges, x));
  const isNote = isExclusion(line) && isInside(truth, region) && !isSolved(line, unknown);
  if (isNote || (isDomain && (isExclusion(line) || (state.wholes.length === 1 && state.cases.length === 0))))
    return { ...state, notes: [...state.notes, region] };
  if (isOneSide(state, region) || isCase(state, line, region)) return asCase(state, entry);
  // Squaring, or dropping a logarithm, forgets the domain until the end.
  if (
    probesOf(region, truth, state.domain).every((x) => !state.domain.has(x) || region.has(x) === truth.has(x))
  )
    return asCase(state, entry);
  // The intervals of a sign chart are listed before they are tried.
  const isListed =
    isSolved(line, unknown) && line.kind === 'compound' && samplesBetween(truth.points).every(region.has);
  return isListed && line.joiner !== 'or' ? null : diagnose(state, line, region);
}

/** A line with the unknown in it. */
export function judgeStep(state: Solving, entry: Entry): Result {
  return state.isEquation ? inEquation(state, entry) : inInequality(state, entry);
}
