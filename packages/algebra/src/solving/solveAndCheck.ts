import {
  compound,
  type Expression,
  nodesOf,
  type Relation,
  relation,
  variable,
} from '@algebra-photo-solver/notation';
import { unlessDeclined } from '../core/decline';
import { restrictionsOf } from '../core/restrictions';
import { hasImaginary, insideBars, involves } from '../core/shape';
import { aside, type Step, step } from '../steps/step';
import { isRestricted } from './domain';
import { type Charted, corners, domainEdges, excludedValues, testIntervals } from './intervals';
import { type Context, RelationLine } from './line';
import { checkStep, rejection } from './puttingBack';
import { describe, EVERYWHERE, onlyAt, type Region } from './region';
import { anyOf, NO_SOLUTION, warned } from './rewrite';
import { CHECKING } from './sentences/checking';
import { type Candidates, solveCases } from './solver';
import { compare } from './values';

/** An equation's solutions, put back in. The region holds the real ones. */
export interface Checked extends Charted {
  /** Real roots in rising order, then complex ones. Null if whole intervals are solutions. */
  readonly roots: readonly Expression[] | null;
  /** Those that the steps gave, and that failed when put back. */
  readonly extraneous?: readonly Expression[];
}

/** Says before starting which values would divide by zero, where they are easy to find. */
function exclusionSteps(equation: Relation, context: Context): Step[] {
  const values = unlessDeclined(() => excludedValues(equation, context)) ?? [];
  const excluded = values.map((value) => relation(variable(context.unknown), '≠', value));
  return values.length > 0 ? [aside(CHECKING.excluded, compound('comma', excluded), values.length)] : [];
}

function isSameValue(a: Expression, b: Expression): boolean {
  return a === b || (!hasImaginary(a) && !hasImaginary(b) && compare(a, b) === 0);
}

function keepingStep(kept: readonly Expression[], { unknown }: Context): Step {
  return kept.length === 0
    ? step(CHECKING.noneLeft, NO_SOLUTION)
    : step(CHECKING.keep, anyOf(unknown, kept), kept.length);
}

function identityResult(equation: Relation, solved: Candidates, context: Context): Charted {
  const restrictions = restrictionsOf(equation).filter(({ part }) => involves(part, context.unknown));
  const hasPieces =
    nodesOf(equation).some(insideBars) || restrictions.some(({ needs }) => needs !== 'nonZero');
  if (hasPieces) {
    const boundaries = [...solved.roots, ...domainEdges(equation, context), ...corners(equation, context)];
    const { steps, region } = testIntervals(equation, boundaries, context);

    return { steps: [aside(CHECKING.testIdentity, equation), ...steps], region };
  }
  const points = excludedValues(equation, context);
  if (points.length === 0) return { steps: [], region: EVERYWHERE };
  const region: Region = { points, at: points.map(() => false), between: [true, ...points.map(() => true)] };
  return { steps: [step(CHECKING.allExcept, describe(region, context.unknown), { all: points })], region };
}

interface Options {
  /** Whether roots that work are shown put back in. Those that fail always are. */
  readonly showsChecks: boolean;
  /** The cases in a later line of someone's working, to go on from. */
  readonly from?: readonly Relation[];
}

/** Solves an equation in one unknown, and keeps only the roots that work in it. */
export function solveAndCheck(equation: Relation, context: Context, { showsChecks, from }: Options): Checked {
  const solved = solveCases(from ?? [equation], context);
  const steps = [...(showsChecks && !from ? exclusionSteps(equation, context) : []), ...solved.steps];
  if (solved.isIdentity) {
    const result = identityResult(equation, solved, context);
    return { steps: warned([...steps, ...result.steps]), region: result.region, roots: null };
  }
  const candidates = solved.roots.filter(
    (root, at, all) => all.findIndex((other) => isSameValue(other, root)) === at,
  );
  // No step on a polynomial adds a root, and proving an irrational one exact is the slowest thing here.
  const isPolynomial =
    !isRestricted(equation, context.unknown) && new RelationLine(equation, context).polynomial() !== null;
  const rejections = candidates.map((value) => (isPolynomial ? null : rejection(equation, value, context)));
  const kept = candidates.filter((_, at) => rejections[at] === null);
  steps.push(...rejections.filter((rejected) => rejected !== null));
  if (kept.length < candidates.length) steps.push(keepingStep(kept, context));
  if (showsChecks && kept.length > 0) steps.push(checkStep(equation, kept, context));
  const region = onlyAt(kept.filter((root) => !hasImaginary(root)));
  return {
    steps: warned(steps),
    region,
    roots: [...region.points, ...kept.filter(hasImaginary)],
    extraneous: candidates.filter((root) => !kept.includes(root)),
  };
}
