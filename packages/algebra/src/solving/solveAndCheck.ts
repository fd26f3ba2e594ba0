import {
  compound,
  type Expression,
  nodesOf,
  type Relation,
  relation,
  variable,
} from '@algebra-photo-solver/notation';
import { Decline } from '../core/decline';
import { listed } from '../core/listed';
import { hasImaginary } from '../core/shape';
import { describe, EVERYWHERE, onlyAt, type Region } from './region';
import { type Charted, corners, domainEdges, excludedValues, testIntervals } from './intervals';
import { isRestricted, restrictionsOf } from './domain';
import { type Context, involves, Line } from './line';
import { anyOf, aside, move, type Move, NO_SOLUTION } from './moves';
import { checkMove, rejection } from './puttingBack';
import { insideBars } from './rules/absolute';
import { solveCases, type Solved } from './solver';
import { compare } from './values';

/** An equation's solutions, put back in. The region holds the real ones. */
export interface Checked extends Charted {
  /** Real roots in rising order, then complex ones. Null if whole intervals are solutions. */
  readonly roots: readonly Expression[] | null;
}

/** Says before starting which values would divide by zero, where they are easy to find. */
function exclusionMoves(equation: Relation, context: Context): Move[] {
  try {
    const values = excludedValues(equation, context);
    const excluded = values.map((value) => relation(variable(context.unknown), '≠', value));
    const which =
      values.length > 1 ? 'values that make a denominator 0. They' : 'value that makes a denominator 0. It';
    return values.length > 0
      ? [aside(compound('comma', excluded), `First note the ${which} must be ruled out`)]
      : [];
  } catch (error) {
    if (error instanceof Decline && error.reason === 'unsupported') return [];
    throw error;
  }
}

function isSameValue(a: Expression, b: Expression): boolean {
  return a === b || (!hasImaginary(a) && !hasImaginary(b) && compare(a, b) === 0);
}

function keepingMove(kept: readonly Expression[], { unknown }: Context): Move {
  if (kept.length === 0) return move(NO_SOLUTION, 'No other value is left, so the equation has no solution');
  return move(
    anyOf(unknown, kept),
    `Keep only the ${kept.length > 1 ? 'values that work' : 'value that works'}`,
  );
}

function identityResult(equation: Relation, solved: Solved, context: Context): Charted {
  const restrictions = restrictionsOf(equation).filter(({ part }) => involves(part, context.unknown));
  const hasPieces =
    nodesOf(equation).some(insideBars) || restrictions.some(({ kind }) => kind !== 'denominator');
  if (hasPieces) {
    const boundaries = [...solved.roots, ...domainEdges(equation, context), ...corners(equation, context)];
    const { moves, region } = testIntervals(equation, boundaries, context);
    const action =
      'That need not hold for every number in the original equation, so test it between the points where it could change';
    return { moves: [aside(equation, action), ...moves], region };
  }
  const points = excludedValues(equation, context);
  if (points.length === 0) return { moves: [], region: EVERYWHERE };
  const region: Region = { points, at: points.map(() => false), between: [true, ...points.map(() => true)] };
  const action = `So every number is a solution except ${listed(points)}, where a denominator is 0`;
  return { moves: [move(describe(region, context.unknown), action)], region };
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
  const moves = [...(showsChecks && !from ? exclusionMoves(equation, context) : []), ...solved.moves];
  if (solved.isIdentity) {
    const result = identityResult(equation, solved, context);
    return { moves: [...moves, ...result.moves], region: result.region, roots: null };
  }
  const candidates = solved.roots.filter(
    (root, at, all) => all.findIndex((other) => isSameValue(other, root)) === at,
  );
  // No step on a polynomial adds a root, and proving an irrational one exact is the slowest thing here.
  const isPolynomial =
    !isRestricted(equation, context.unknown) && new Line(equation, context).polynomial() !== null;
  const rejections = candidates.map((value) => (isPolynomial ? null : rejection(equation, value, context)));
  const kept = candidates.filter((_, at) => rejections[at] === null);
  moves.push(...rejections.filter((step) => step !== null));
  if (kept.length < candidates.length) moves.push(keepingMove(kept, context));
  if (showsChecks && kept.length > 0) moves.push(checkMove(equation, kept, context));
  const region = onlyAt(kept.filter((root) => !hasImaginary(root)));
  return { moves, region, roots: [...region.points, ...kept.filter(hasImaginary)] };
}
