import {
  type Expression,
  mapChildren,
  print,
  type Relation,
  relation,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { Decline } from '../../core/decline';
import { listed } from '../../core/listed';
import { hasVariable } from '../../core/shape';
import { substitute } from '../../core/substitute';
import { solveAndCheck } from '../../solving/solveAndCheck';
import { domainFault } from '../../solving/domain';
import type { Context } from '../../solving/line';
import { aside, asides, introduced, type Move } from '../../solving/moves';
import { solveEquation } from '../../solving/solver';
import { type Point, truthOf } from '../../solving/truth';
import { simplest } from '../../solving/values';
import { balanceOf, type Numbered } from './numbered';

/** A value that holds a letter, or a letter with no value, means that there are infinitely many solutions. */
export interface Points {
  readonly moves: readonly Move[];
  readonly points: readonly Point[];
}

export const UNCONSTRAINED: Points = { moves: [], points: [{}] };

export function equalities(point: Point): Relation[] {
  return Object.keys(point)
    .sort()
    .map((name) => relation(variable(name), '=', point[name] as Expression));
}

/** An equation whose letters all cancel is true everywhere or nowhere. Null if some letter stays. */
export function settle(equation: Relation, context: Context): Points | null {
  if (!hasVariable(equation)) return { moves: [], points: truthOf(equation, context) ? [{}] : [] };
  const balance = balanceOf(equation);
  if (!balance || balance.degree() > 0) return null;
  const points = balance.isZero() ? [{}] : [];
  const [unknown = '', another] = variablesOf(equation);
  // The last move, "All real numbers" or "No solution", is about one letter, so the system's conclusion replaces it.
  if (another === undefined)
    return { moves: asides(solveEquation(equation, { ...context, unknown }).moves.slice(0, -1)), points };
  const bare = mapChildren(equation, (side) => simplest(side, context));
  return { moves: [aside(bare, 'Simplify each side. All the variable terms cancel')], points };
}

/** Solves one equation for one letter, one of `preferred` if it can. Any other letters stay free. */
export function solveOne(
  { equation, label, isLatest }: Numbered,
  context: Context,
  preferred: readonly string[] = [],
): Points {
  const settled = settle(equation, context);
  if (settled) return settled;
  const balance = balanceOf(equation);
  const letters = balance?.variables() ?? variablesOf(equation);
  const unknown = letters.find((name) => preferred.includes(name)) ?? letters[0] ?? '';
  const pointsFrom = (roots: readonly Expression[]): Point[] => roots.map((root) => ({ [unknown]: root }));
  if (variablesOf(equation).length === 1) {
    const { moves, roots } = solveAndCheck(equation, { ...context, unknown }, { showsChecks: false });
    const shown = isLatest ? asides(moves) : introduced(`Solve equation ${label} for ${unknown}`, moves);
    if (roots) return { moves: shown, points: pointsFrom(roots) };
  } else if (balance?.degree() === 1) {
    const { moves, roots } = solveEquation(equation, { ...context, unknown });
    const opening = `${isLatest ? 'This' : `Equation ${label}`} has more than one variable, so get ${unknown} in terms of the rest`;
    return { moves: introduced(opening, moves), points: pointsFrom(roots) };
  }
  throw new Decline('unsupported', 'There are too few different equations for these unknowns.');
}

/** Puts the values found so far into an equation that was set aside, to find the letter that only it has. */
export function backSubstitute(
  { equation: kept, label }: Numbered,
  point: Point,
  context: Context,
  seenSince: readonly string[],
): Points {
  const letters = variablesOf(kept);
  const given = listed(
    equalities(Object.fromEntries(Object.entries(point).filter(([name]) => letters.includes(name)))),
  );
  const equation = substitute(kept, point);
  if (domainFault(equation, {}) !== null)
    return { moves: [aside(kept, `This has no value at ${given}, so reject that`)], points: [] };
  const missing = letters.filter((name) => !(name in point) && !seenSince.includes(name));
  const found = solveOne({ equation, label, isLatest: given !== '' }, context, missing);
  const goal = missing.length === 1 ? ` to find ${missing.join('')}` : '';
  const opening = given === '' ? [] : [aside(equation, `Put ${given} into ${print(kept)}${goal}`)];
  const extended = (next: Point): Point => {
    const updated = (value: Expression): Expression =>
      hasVariable(value) ? simplest(substitute(value, next), context) : value;
    return {
      ...Object.fromEntries(Object.entries(point).map(([name, value]) => [name, updated(value)])),
      ...next,
    };
  };
  return { moves: [...opening, ...found.moves], points: found.points.map(extended) };
}
