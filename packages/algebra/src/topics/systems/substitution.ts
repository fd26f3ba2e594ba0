import {
  type Expression,
  type Relation,
  relation,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { hasVariable, involves } from '../../core/shape';
import { substitute } from '../../core/substitute';
import { type Context, RelationLine } from '../../solving/line';
import { tidySides } from '../../solving/rules/tidy';
import { solveEquation } from '../../solving/solver';
import { aside, remark, type Step } from '../../steps/step';
import type { Numbered, Reduction } from './numbered';
import { solving } from './oneEquation';
import { SYSTEMS } from './rulebook';

/** The ways that a letter can stand in an equation, from the easiest to get it alone to the hardest. */
const EASE = [
  'alone',
  'the only letter',
  'bare',
  'negated',
  'divides evenly',
  'leaves fractions',
  'beside a curve',
  'times a letter',
] as const;

/** Null if getting the letter alone could divide by zero or give two values. */
function standingOf(line: RelationLine): (typeof EASE)[number] | null {
  if (line.isolated?.kind === 'variable') return 'alone';
  const [rest, lead, higher] = line.polynomial()?.coefficientsIn(line.unknown) ?? [];
  if (!rest || !lead || higher) return null;
  if (hasVariable(line.write(lead))) return rest.degree() === 0 && !rest.isZero() ? 'times a letter' : null;
  if (!hasVariable(line.write(rest))) return 'the only letter';
  if (rest.degree() > 1) return 'beside a curve';
  const value = lead.constantValue();
  if (value?.abs().isOne()) return value.isOne() ? 'bare' : 'negated';
  return value && rest.content().divide(value).isInteger() ? 'divides evenly' : 'leaves fractions';
}

interface Choice {
  readonly source: Numbered;
  readonly unknown: string;
  readonly rank: number;
}

function easiest(system: readonly Numbered[], context: Context): Choice | undefined {
  const choices = system.flatMap((source) =>
    variablesOf(source.equation).flatMap((unknown): Choice[] => {
      const standing = standingOf(new RelationLine(source.equation, { ...context, unknown }));
      const isShared = system.some((other) => other !== source && involves(other.equation, unknown));
      return standing && isShared ? [{ source, unknown, rank: EASE.indexOf(standing) }] : [];
    }),
  );
  const lettersIn = ({ source }: Choice): number => variablesOf(source.equation).length;
  return choices.sort((a, b) => a.rank - b.rank || lettersIn(a) - lettersIn(b))[0];
}

/** An equation that is used again is simplified first, and gets a number of its own. */
function relabelled(equation: Relation, context: Context, label: number): { step: Step; result: Numbered } {
  const tidied = tidySides(new RelationLine(equation, context))?.next;
  const result = { equation: (tidied !== 'always' && tidied?.[0]) || equation, label };
  return {
    step: aside(SYSTEMS.relabel, result.equation, label, tidied !== undefined),
    result,
  };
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
  const steps = solving(solved.steps, remark(SYSTEMS.solveFor, unknown, source.label));
  const givenBy = steps.length === 0 && source.label;
  const rest = system
    .filter((other) => other !== source)
    .map((other): Numbered => {
      if (!involves(other.equation, unknown)) return other;
      const equation = substitute(other.equation, { [unknown]: value });
      steps.push(aside(SYSTEMS.substitute, equation, value, unknown, other.label, givenBy));
      if (system.length === 2) return { ...other, equation, isLatest: true };
      const { step, result } = relabelled(equation, context, nextLabel());
      steps.push(step);
      return result;
    });
  return { steps, kept: { ...source, equation: relation(variable(unknown), '=', value) }, rest };
}
