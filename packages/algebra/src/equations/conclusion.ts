import {
  compound,
  type Expression,
  nodesOf,
  print,
  type Relation,
  relation,
  variable,
} from '@algebra-photo-solver/notation';
import { approximationOf } from '../core/constants';
import { Decline } from '../core/decline';
import { substitute } from '../core/substitute';
import { EVERYWHERE, describe, onlyAt, ordered, type Region } from '../inequalities/region';
import { type Charted, corners, domainEdges, excludedValues, testIntervals } from '../inequalities/signChart';
import { domainFault, restrictionsOf } from './domain';
import { type Context, distinct, involves } from './line';
import { aside, listed, type Move, move, NO_SOLUTION } from './moves';
import { insideBars } from './rules/absolute';
import { type Solved, solveCases } from './solver';
import { truthOf } from './truth';
import { isImaginary, simplest } from './values';

/** An equation's solutions, put back in. The region holds the real ones. */
export interface Checked extends Charted {
  /** Real roots in rising order, then complex ones. Null if whole intervals are solutions. */
  readonly roots: readonly Expression[] | null;
}

const MAX_SHOWN_NODES = 6;

function is(unknown: string, value: Expression): Relation {
  return relation(variable(unknown), '=', value);
}

/** Says before starting which values would divide by zero, where they are easy to find. */
function exclusionMoves(equation: Relation, context: Context): Move[] {
  try {
    const values = excludedValues(equation, context);
    const excluded = values.map((value) => relation(variable(context.unknown), '≠', value));
    const which = values.length > 1 ? 'values that make' : 'value that makes';
    return values.length > 0
      ? [
          aside(
            compound('comma', excluded),
            `First note the ${which} a denominator 0, which cannot be a solution`,
          ),
        ]
      : [];
  } catch (error) {
    if (error instanceof Decline && error.reason === 'unsupported') return [];
    throw error;
  }
}

/** The move that rejects a candidate, or null if it solves the equation. */
export function rejection(equation: Relation, value: Expression, context: Context): Move | null {
  const point = { [context.unknown]: value };
  const tried = print(is(context.unknown, value));
  const fault = domainFault(equation, point);
  if (fault !== null) {
    const line = relation(variable(context.unknown), '≠', value);
    return aside(
      line,
      `In the original equation, ${tried} ${fault}. It is an extraneous solution, so reject it`,
    );
  }
  const shown = substitute(equation, point);
  if (truthOf(shown, context)) return null;
  const [left, right] = shown.sides.map((side) => print(simplest(side, context)));
  const action = `Put ${tried} into the original equation. The left side is ${left} but the right side is ${right}, so it is an extraneous solution. Reject it`;
  return aside({ ...shown, signs: ['≠'] }, action);
}

function commonValue(value: Expression): string {
  const isLong = nodesOf(value).length > MAX_SHOWN_NODES;
  const decimal = isLong ? approximationOf(value)?.decimal : undefined;
  return decimal === undefined ? `equal ${print(value)}` : `come to about ${decimal}`;
}

function checkMove(equation: Relation, roots: readonly Expression[], context: Context): Move {
  const shown = roots.map((value) => substitute(equation, { [context.unknown]: value }));
  const [only] = roots;
  if (!only || roots.length > 1) {
    return aside(
      compound('lines', shown),
      'Check: put each solution back into the original equation. Both sides are equal each time',
    );
  }
  const plainer =
    shown.flatMap(({ sides }) => sides).sort((a, b) => nodesOf(a).length - nodesOf(b).length)[0] ?? only;
  const action = `Check: put ${print(is(context.unknown, only))} back into the original equation. Both sides ${commonValue(simplest(plainer, context))}`;
  return aside(compound('lines', shown), action);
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
  const candidates = [
    ...ordered(solved.roots.filter((root) => !isImaginary(root))),
    ...distinct(solved.roots.filter(isImaginary)),
  ];
  const rejections = candidates.map((value) => rejection(equation, value, context));
  const roots = candidates.filter((_, at) => rejections[at] === null);
  moves.push(...rejections.filter((step) => step !== null));
  if (roots.length === 0 && candidates.length > 0)
    moves.push(move(NO_SOLUTION, 'No other value is left, so the equation has no solution'));
  else if (roots.length < candidates.length) {
    moves.push(
      move(
        compound(
          'or',
          roots.map((value) => is(context.unknown, value)),
        ),
        `Keep only the value${roots.length > 1 ? 's that work' : ' that works'}`,
      ),
    );
  }
  if (showsChecks && roots.length > 0) moves.push(checkMove(equation, roots, context));
  return { moves, roots, region: onlyAt(roots.filter((root) => !isImaginary(root))) };
}
