import {
  compound,
  type Expression,
  nodesOf,
  print,
  relation,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { hasVariable } from '../core/shape';
import { substitute } from '../core/substitute';
import { type Context, involves, Line } from '../equations/line';
import { aside, asides, lowerFirst, type Move } from '../equations/moves';
import { tidySides } from '../equations/rules/tidy';
import { solveEquation } from '../equations/solver';
import type { Numbered, Reduction } from './elimination';

/** How hard it is to get a letter alone; null if that could divide by zero or give two values. */
function effortFor(line: Line): number | null {
  if (line.isolated?.kind === 'variable') return variablesOf(line.relation).length / 10;
  const [rest, lead, higher] = line.polynomial()?.coefficientsIn(line.unknown) ?? [];
  if (!rest || !lead || higher) return null;
  if (hasVariable(line.write(lead))) return rest.degree() === 0 && !rest.isZero() ? 20 : null;
  if (variablesOf(line.relation).length === 1) return 0.5;
  const value = lead.constantValue();
  const isWhole = value && rest.terms.every(({ coefficient }) => coefficient.divide(value).isInteger());
  const size = value?.abs().isOne() ? 1 : isWhole ? 3 : 6;
  return (
    size +
    (value?.isNegative() ? 0.5 : 0) +
    4 * Math.max(0, rest.degree() - 1) +
    nodesOf(line.relation).length / 100 +
    variablesOf(line.relation).length / 10
  );
}

/** Moves as asides, the first of them introduced by `opening`. */
export function introduced(opening: string, moves: readonly Move[]): Move[] {
  return asides(moves).map((step, at) =>
    at === 0 ? { ...step, action: `${opening} ${lowerFirst(step.action)}` } : step,
  );
}

function easiest(
  system: readonly Numbered[],
  context: Context,
): { source: Numbered; unknown: string } | undefined {
  return system
    .flatMap((source) =>
      variablesOf(source.equation).flatMap((unknown) => {
        const effort = effortFor(new Line(source.equation, { ...context, unknown }));
        const isShared = system.some((other) => other !== source && involves(other.equation, unknown));
        return effort === null || !isShared ? [] : [{ source, unknown, effort }];
      }),
    )
    .sort((a, b) => a.effort - b.effort)[0];
}

/** Gets one letter alone and puts its expression into the other equations. Null if no letter can be got alone. */
export function substituteOne(
  system: readonly Numbered[],
  context: Context,
  nextLabel: () => number,
): Reduction | null {
  const choice = easiest(system, context);
  if (!choice) return null;
  const { source, unknown } = choice;
  const solved = solveEquation(source.equation, { ...context, unknown });
  const value: Expression | undefined = solved.roots[0];
  if (!value) return null;
  const moves = introduced(`Solve equation ${source.label} for ${unknown}:`, solved.moves);
  const kept = { equation: relation(variable(unknown), '=', value), label: source.label };
  const rest = system.flatMap((other): Numbered[] => {
    if (other === source || !involves(other.equation, unknown)) return other === source ? [] : [other];
    const equation = substitute(other.equation, { [unknown]: value });
    const action = `${solved.moves.length === 0 ? `Equation ${source.label} gives ${unknown} directly, so substitute` : 'Substitute'} ${print(value)} for ${unknown} in equation ${other.label}`;
    moves.push(aside(compound('lines', [equation]), action));
    if (system.length === 2) return [{ equation, label: other.label }];
    const tidied = tidySides(new Line(equation, context))?.next;
    const result = { equation: (tidied !== 'always' && tidied?.[0]) || equation, label: nextLabel() };
    moves.push(
      aside(result.equation, `${tidied ? 'Simplify, and call' : 'Call'} this equation ${result.label}`),
    );
    return [result];
  });
  return { moves, kept, rest };
}
