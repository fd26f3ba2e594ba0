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
import { hasVariable } from '../../core/shape';
import { substitute } from '../../core/substitute';
import { domainFault } from '../../solving/domain';
import type { Context } from '../../solving/line';
import { solveAndCheck } from '../../solving/solveAndCheck';
import { solveEquation } from '../../solving/solver';
import { type Point, truthOf } from '../../solving/truth';
import { simplest } from '../../solving/values';
import { gathered } from '../../steps/fold';
import { aside, asides, type Remark, remark, type Step } from '../../steps/step';
import { balanceOf, type Numbered } from './numbered';
import { SYSTEMS } from './rulebook';

/** A value that holds a letter, or a letter with no value, means that there are infinitely many solutions. */
export interface Points {
  readonly steps: readonly Step[];
  readonly points: readonly Point[];
}

export const UNCONSTRAINED: Points = { steps: [], points: [{}] };

export function equalities(point: Point): Relation[] {
  return Object.keys(point)
    .sort()
    .map((name) => relation(variable(name), '=', point[name] as Expression));
}

/** The solving of one equation, as a step that opens. */
export function solving(steps: readonly Step[], said: Remark): Step[] {
  const [only, second] = asides(steps);
  return only && !second ? [{ ...only, before: said }] : gathered(asides(steps), said);
}

/** An equation whose letters all cancel is true everywhere or nowhere. Null if some letter stays. */
export function settle(equation: Relation, context: Context): Points | null {
  if (!hasVariable(equation)) return { steps: [], points: truthOf(equation, context) ? [{}] : [] };
  const balance = balanceOf(equation);
  if (!balance || balance.degree() > 0) return null;
  const points = balance.isZero() ? [{}] : [];
  const [unknown = '', another] = variablesOf(equation);
  // The last step, "All real numbers" or "No solution", is about one letter, so the system's conclusion replaces it.
  if (another === undefined)
    return {
      steps: gathered(
        asides(solveEquation(equation, { ...context, unknown }).steps.slice(0, -1)),
        remark(SYSTEMS.allCancel),
      ),
      points,
    };
  const bare = mapChildren(equation, (side) => simplest(side, context));
  return { steps: [aside(SYSTEMS.allCancel, bare)], points };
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
    const { steps, roots } = solveAndCheck(equation, { ...context, unknown }, { showsChecks: false });
    const shown =
      isLatest && steps.length < 2
        ? asides(steps)
        : solving(steps, remark(SYSTEMS.solveFor, unknown, !isLatest && label));
    if (roots) return { steps: shown, points: pointsFrom(roots) };
  } else if (balance?.degree() === 1) {
    const { steps, roots } = solveEquation(equation, { ...context, unknown });
    return {
      steps: solving(steps, remark(SYSTEMS.inTermsOfRest, unknown, !isLatest && label)),
      points: pointsFrom(roots),
    };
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
  const all = equalities(point).filter(({ sides: [letter] }) => letter && letters.includes(print(letter)));
  const equation = substitute(kept, point);
  if (domainFault(equation, {}) !== null)
    return { steps: [aside(SYSTEMS.noValue, kept, { all })], points: [] };
  const missing = letters.filter((name) => !(name in point) && !seenSince.includes(name));
  const found = solveOne({ equation, label, isLatest: all.length > 0 }, context, missing);
  const putIn =
    all.length > 0
      ? [aside(SYSTEMS.putBack, equation, { all }, kept, missing.length === 1 && missing.join(''))]
      : [];
  const extended = (next: Point): Point => {
    const updated = (value: Expression): Expression =>
      hasVariable(value) ? simplest(substitute(value, next), context) : value;
    return {
      ...Object.fromEntries(Object.entries(point).map(([name, value]) => [name, updated(value)])),
      ...next,
    };
  };
  return { steps: [...putIn, ...found.steps], points: found.points.map(extended) };
}
