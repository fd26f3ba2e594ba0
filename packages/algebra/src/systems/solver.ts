import { type Expression, print, relation, variable, variablesOf } from '@algebra-photo-solver/notation';
import { Decline } from '../core/decline';
import { hasVariable } from '../core/shape';
import { substitute } from '../core/substitute';
import { solveAndCheck } from '../equations/conclusion';
import { domainFault } from '../equations/domain';
import type { Context } from '../equations/line';
import { aside, asides, listed, lowerFirst, type Move } from '../equations/moves';
import { solveEquation } from '../equations/solver';
import { type Point, truthOf } from '../equations/truth';
import { simplest } from '../equations/values';
import { balanceOf, eliminate, type Numbered } from './elimination';
import { introduced, substituteOne } from './substitution';

/** A value that holds a letter, or a letter with no value, means that there are infinitely many solutions. */
export interface Points {
  readonly moves: readonly Move[];
  readonly points: readonly Point[];
}

/** Several short steps as one: "Add 3 to both sides, then divide both sides by 2". */
function inOneStep(moves: readonly Move[]): Move[] {
  const last = moves[moves.length - 1];
  const isStraight = moves.every(({ line }) => typeof line !== 'string' && line.kind === 'relation');
  if (!last || moves.length < 2 || !isStraight) return asides(moves);
  const actions = moves.map(({ action }) =>
    /^(Add|Subtract|Multiply|Divide) .*both sides/.test(action)
      ? lowerFirst(action)
      : action.startsWith('Swap')
        ? ''
        : 'simplify',
  );
  const kept = actions
    .filter((action, at) => action !== '' && action !== actions[at - 1])
    .map((action) => action.replace(/, the (reciprocal|least).*/, ''));
  const sentence = listed(kept, 'and then');
  return [aside(last.line, sentence.charAt(0).toUpperCase() + sentence.slice(1))];
}

/** Solves one equation for one of its letters; any others stay free. */
function solveLast({ equation, label }: Numbered, context: Context, preferred: readonly string[]): Points {
  const balance = balanceOf(equation);
  const written = variablesOf(equation);
  const letters = balance && balance.degree() > 0 ? balance.variables() : written;
  const unknown = letters.find((name) => preferred.includes(name)) ?? letters[0];
  if (unknown === undefined) return { moves: [], points: truthOf(equation, context) ? [{}] : [] };
  if (written.length === 1) {
    const { moves, roots, region } = solveAndCheck(equation, { ...context, unknown }, { showsChecks: false });
    if (!roots && region.points.length > 0)
      throw new Decline('unsupported', 'These equations agree only on part of a curve.');
    // "All real numbers" would be about one letter only, so the system's own conclusion replaces it.
    const shown = roots?.length
      ? moves
      : moves.filter(
          ({ line }, at) => at < moves.length - 1 || typeof line !== 'string' || (balance?.degree() ?? 1) > 0,
        );
    return { moves: asides(shown), points: roots ? roots.map((root) => ({ [unknown]: root })) : [{}] };
  }
  if (!balance || balance.degree() > 1)
    throw new Decline('unsupported', 'There are too few equations for these unknowns.');
  if (balance.degree() === 0) {
    const bare = relation(
      simplest(equation.sides[0] ?? variable(unknown), context),
      '=',
      simplest(equation.sides[1] ?? variable(unknown), context),
    );
    return {
      moves: [aside(bare, 'Simplify. The variable terms are the same on both sides')],
      points: balance.isZero() ? [{}] : [],
    };
  }
  const solved = solveEquation(equation, { ...context, unknown });
  const opening = `Only equation ${label} is left, with more than one variable. To get ${unknown} in terms of the rest,`;
  return {
    moves: introduced(opening, inOneStep(solved.moves)),
    points: solved.roots.map((root) => ({ [unknown]: root })),
  };
}

/** Puts the values found so far into the equation that was set aside, to find one more. */
function backSubstitute(kept: Numbered, point: Point, context: Context, later: readonly string[]): Points {
  const known = variablesOf(kept.equation).filter((name) => name in point);
  const equation = substitute(kept.equation, point);
  const missing = variablesOf(kept.equation).filter((name) => !(name in point) && !later.includes(name));
  const given = listed(known.map((name) => relation(variable(name), '=', point[name] as Expression)));
  if (domainFault(equation, {}) !== null)
    return { moves: [aside(kept.equation, `This has no value at ${given}, so reject that`)], points: [] };
  const found = solveLast({ ...kept, equation }, context, missing);
  const goal = missing.length === 1 ? ` to find ${missing.join('')}` : '';
  const opening =
    known.length > 0 ? [aside(equation, `Put ${given} into ${print(kept.equation)}${goal}`)] : [];
  const isFree = variablesOf(equation).length > 1;
  const rest = inOneStep(found.moves).map((step) =>
    isFree ? { ...step, action: step.action.replace(/^Only equation.*?\. /, '') } : step,
  );
  const points = found.points.map((next) => {
    const earlier = Object.entries(point).map(([name, value]) => [
      name,
      hasVariable(value) ? simplest(substitute(value, next), context) : value,
    ]);
    return { ...(Object.fromEntries(earlier) as Point), ...next };
  });
  return { moves: [...opening, ...rest], points };
}

/** Removes one letter at a time by the given method, solves what is left, and works back. */
export function reduce(system: readonly Numbered[], context: Context, nextLabel: () => number): Points {
  const isSettled = ({ equation }: Numbered): boolean =>
    balanceOf(equation)?.degree() === 0 || !hasVariable(equation);
  const settled = system.filter(isSettled).map((each) => solveLast(each, context, []));
  const live = system.filter((each) => !isSettled(each));
  const opening = settled.flatMap(({ moves }) => moves);
  if (settled.some(({ points }) => points.length === 0)) return { moves: opening, points: [] };
  const [only, second] = live;
  if (!only || !second) {
    const last = only ? solveLast(only, context, []) : { moves: [], points: [{}] };
    return { moves: [...opening, ...last.moves], points: last.points };
  }
  const byElimination = (): ReturnType<typeof eliminate> => eliminate(live, nextLabel);
  const bySubstitution = (): ReturnType<typeof eliminate> => substituteOne(live, context, nextLabel);
  const reduction =
    context.method === 'elimination'
      ? (byElimination() ?? bySubstitution())
      : (bySubstitution() ?? byElimination());
  if (!reduction)
    throw new Decline(
      'unsupported',
      'No variable of this system can be removed by substitution or elimination.',
    );
  const isCurved =
    reduction.rest.some(({ equation }) => variablesOf(equation).length > 1) &&
    (balanceOf(reduction.kept.equation)?.degree() ?? 0) > 1 &&
    reduction.kept.equation.sides[0]?.kind !== 'variable';
  // Two curves have given a line, which now meets either of them.
  if (isCurved) {
    const met = reduce(
      [reduction.kept, ...reduction.rest],
      { ...context, method: 'substitution' },
      nextLabel,
    );
    return { moves: [...opening, ...reduction.moves, ...met.moves], points: met.points };
  }
  const inner = reduce(reduction.rest, context, nextLabel);
  const later = reduction.rest.flatMap(({ equation }) => variablesOf(equation));
  const outer = inner.points.map((point) => backSubstitute(reduction.kept, point, context, later));
  return {
    moves: [...opening, ...reduction.moves, ...inner.moves, ...outer.flatMap(({ moves }) => moves)],
    points: outer.flatMap(({ points }) => points),
  };
}
