import { type Expression, type Statement } from '@algebra-photo-solver/notation';
import { isExclusion } from '../../check/claim';
import { balanceOf, isPolynomial } from '../../check/curves';
import { Complex } from '../../check/numbers/complex';
import { evaluate, holds, realValue, withLetter } from '../../check/numbers/evaluate';
import { Real } from '../../check/numbers/real';
import { digitsOf } from '../../check/numbers/rounding';
import { boundaryOf, type NumberSet, relationsOf } from '../../check/solutions/region';
import { Undecided } from '../../check/undecided';
import { contains, hasImaginary, hasVariable } from '../../core/shape';
import { BAD_ARITHMETIC } from '../follower';
import { holdsNearly } from '../nearness';
import { isPair } from './luck';
import { isAmong, isEmpty, isInside, isSolved, type Solving } from './state';

/** The state after a right line, the remark on a slip, or null for a line that cannot be judged. */
export type Result = Solving | string | null;

/** The value at which a line above reads as this one does. */
function valueChecked(state: Solving, line: Statement): Real | undefined {
  const { setting, unknown } = state;
  const [link] = relationsOf(line);
  const ends = [link?.sides[0], link?.sides[link.sides.length - 1]].map(
    (side) => side && realValue(side, setting),
  );
  const reads = (above: Statement, x: Real): boolean =>
    isPair(above) &&
    above.sides.every((side, at) => {
      const value = realValue(side, withLetter(setting, unknown, x));
      return value ? ends[at]?.equals(value) : ends[at] === null;
    });
  return [...state.tried, ...state.candidates].find((x) =>
    state.wholes.some((entry) => reads(entry.line, x)),
  );
}

function without(x: Real): NumberSet {
  return { points: [x], has: (other) => !other.equals(x) };
}

/** A line of numbers alone: arithmetic on the side, or a check. 'follows' if it may be where the unknown cancelled. */
export function judgeNumbers(state: Solving, line: Statement, isAside: boolean): Result | 'follows' {
  const links = relationsOf(line);
  const isBare = !isAside && isPair(line);
  const isChecking = isSolved(state.last.line, state.unknown) || state.tried.length > 0;
  if (links.every((link) => holdsNearly(link, state.setting))) {
    const isCancelled = isBare && !isChecking && line.sides.every((side) => digitsOf(side));
    return isCancelled &&
      (state.isEquation || isPolynomial(state.problem)) &&
      state.last.region.points.length < 2
      ? 'follows'
      : state;
  }
  const checked = isChecking ? valueChecked(state, line) : undefined;
  if (checked) return { ...state, notes: [...state.notes, without(checked)] };
  if (isBare && !isChecking && (state.isEquation || state.candidates.length < 2)) return 'follows';
  const mayFail =
    !state.isEquation || !isInside(state.last.region, state.truth) || isEmpty(state.last.region);
  return mayFail && !isAside && isPair(line) ? null : BAD_ARITHMETIC;
}

/** A condition noted beside the working of an equation: x ≠ 2, x ≥ 0. */
export function judgeNote(state: Solving, line: Statement, region: NumberSet): Result {
  const { problem, truth, candidates } = state;
  const hasBars = contains(problem, (node) => node.kind === 'call' && node.name === 'abs');
  if (!isInside(truth, region))
    return hasBars || (isPolynomial(problem) && !isExclusion(line))
      ? null
      : 'It rules out a value that is a solution';
  const isCalledFor = isExclusion(line)
    ? boundaryOf(region).every((x) => isAmong(candidates, x))
    : !isPolynomial(problem);
  return isCalledFor ? { ...state, notes: [...state.notes, region] } : null;
}

export function leavesTheReals({ setting }: Solving, line: Statement): boolean {
  const isUnreal = (node: Expression): boolean =>
    node.kind === 'root' &&
    !hasVariable(node) &&
    evaluate(node, { ...setting, complex: false }) === 'not-real';
  return hasImaginary(line) || contains(line, isUnreal);
}

/** A line such as x + 1 = ±2i is right if the value that each choice gives solves the problem. */
export function judgeComplex(state: Solving, line: Statement): Result {
  const { unknown, problem } = state;
  const at = (x: Complex): Solving['setting'] => withLetter({ ...state.setting, complex: true }, unknown, x);
  const roots = relationsOf(line).map((link) => {
    const [start, next] = [Real.ZERO, Real.ONE].map((x) => evaluate(balanceOf(link), at(new Complex(x))));
    if (typeof start !== 'object' || typeof next !== 'object' || start.equals(next)) throw new Undecided();
    const root = start.multiply(start.add(next.negate()).reciprocal());
    if (!holds(link, at(root))) throw new Undecided();
    return root;
  });
  if (!roots.every((root) => holds(problem, at(root))))
    return 'That value does not solve the equation. Check the arithmetic';
  return isSolved(line, unknown)
    ? { ...state, complex: [...(roots.length > 1 ? [] : state.complex), line] }
    : state;
}
