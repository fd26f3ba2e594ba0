import { variablesOf } from '@algebra-photo-solver/notation';
import { Decline } from '../../core/decline';
import type { Context } from '../../solving/line';
import type { Step } from '../../steps/step';
import { eliminate } from './elimination';
import { balanceOf, type Numbered, type Reduction } from './numbered';
import { backSubstitute, type Points, settle, solveOne, UNCONSTRAINED } from './oneEquation';
import { substituteOne } from './substitution';

function after(steps: readonly Step[], rest: Points): Points {
  return { ...rest, steps: [...steps, ...rest.steps] };
}

/** Two curves have given a line, which must now meet one of them. */
function leavesLineAndCurve({ kept, rest }: Reduction): boolean {
  const isCurve =
    (balanceOf(kept.equation)?.degree() ?? 0) > 1 && kept.equation.sides[0]?.kind !== 'variable';
  return isCurve && rest.some(({ equation }) => variablesOf(equation).length > 1);
}

function workBack({ kept, rest }: Reduction, context: Context, nextLabel: () => number): Points {
  const inner = reduce(rest, context, nextLabel);
  const seenSince = rest.flatMap(({ equation }) => variablesOf(equation));
  const outer = inner.points.map((point) => backSubstitute(kept, point, context, seenSince));
  return after(inner.steps, {
    steps: outer.flatMap(({ steps }) => steps),
    points: outer.flatMap(({ points }) => points),
  });
}

function reduceLive(system: readonly Numbered[], context: Context, nextLabel: () => number): Points {
  const [only, second] = system;
  if (!only || !second) return only ? solveOne(only, context) : UNCONSTRAINED;
  const reduction =
    context.method === 'elimination'
      ? (eliminate(system, nextLabel) ?? substituteOne(system, context, nextLabel))
      : (substituteOne(system, context, nextLabel) ?? eliminate(system, nextLabel));
  if (!reduction)
    throw new Decline('unsupported', 'Neither substitution nor elimination removes a variable here.');
  const rest = leavesLineAndCurve(reduction)
    ? reduce([reduction.kept, ...reduction.rest], { ...context, method: 'substitution' }, nextLabel)
    : workBack(reduction, context, nextLabel);
  return after(reduction.steps, rest);
}

/** Removes one letter at a time by the context's method, solves what is left, and works back. */
export function reduce(system: readonly Numbered[], context: Context, nextLabel: () => number): Points {
  const verdicts = system.map(({ equation }) => settle(equation, context));
  const steps = verdicts.flatMap((verdict) => verdict?.steps ?? []);
  if (verdicts.some((verdict) => verdict?.points.length === 0)) return { steps, points: [] };
  const live = system.filter((_, at) => verdicts[at] === null);
  return after(steps, reduceLive(live, context, nextLabel));
}
