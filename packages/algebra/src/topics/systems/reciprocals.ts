import {
  compound,
  type Expression,
  fraction,
  mapChildren,
  type Relation,
  relation,
  sum,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { scaled } from '../../core/convert';
import { distinct, hasVariable, keyOf, termsOf } from '../../core/shape';
import { ONE, splitTerm } from '../../core/term';
import { type Context } from '../../solving/line';
import { isZero, simplest } from '../../solving/values';
import { gathered } from '../../steps/fold';
import { aside, asides, remark } from '../../steps/step';
import type { Points } from './oneEquation';
import { SYSTEMS } from './rulebook';

/** The x + y of 3/(x + y); null for any other sort of term. */
function denominatorOf(term: Expression): Expression | null {
  const { above, below } = splitTerm(term);
  return above.length === 0 && below.length === 1 ? (below[0] ?? null) : null;
}

/** 2/x + 3/y = 13 with 5/x - 4/y = -2 is linear in u = 1/x and v = 1/y. Null for a system of another shape. */
export function byReciprocals(
  equations: readonly Relation[],
  context: Context,
  solve: (system: readonly Relation[]) => Points,
): Points | null {
  const lettered = equations.flatMap(({ sides }) => sides.flatMap(termsOf)).filter(hasVariable);
  const denominators = lettered.flatMap((term) => denominatorOf(term) ?? []);
  if (denominators.length < lettered.length) return null;
  const taken = variablesOf(compound('lines', equations));
  const free = [...'uvwpqrabcd'].filter((name) => !taken.includes(name));
  const parts = distinct(denominators).map((denominator, at) => ({ denominator, name: free[at] ?? '' }));
  if (parts.length !== equations.length) return null;

  const replaced = (term: Expression): Expression => {
    const denominator = hasVariable(term) && denominatorOf(term);
    const part = denominator && parts.find((each) => keyOf(each.denominator) === keyOf(denominator));
    return part ? scaled(splitTerm(term).coefficient, [variable(part.name)], context.decimals) : term;
  };
  const linear = equations.map((equation) =>
    mapChildren(equation, (side) => sum(termsOf(side).map(replaced))),
  );
  const inner = solve(linear);
  const names = parts.map(({ name, denominator }) =>
    relation(variable(name), '=', fraction(ONE, denominator)),
  );
  const named = aside(SYSTEMS.newLetters, compound('lines', linear), { all: names });
  const [point] = inner.points;
  if (!point) return { steps: [named, ...asides(inner.steps)], points: [] };
  const found = parts.flatMap((part) => {
    const value = point[part.name];
    return value && !hasVariable(value) ? { ...part, value } : [];
  });
  if (found.length < parts.length) return null;

  const values = compound(
    'comma',
    found.map(({ name, value }) => relation(variable(name), '=', value)),
  );
  const steps = [
    named,
    ...gathered(asides(inner.steps), remark(SYSTEMS.solveNew)).map((each) => ({ ...each, shown: values })),
  ];
  if (found.some(({ value }) => isZero(value)))
    return { steps: [...steps, aside(SYSTEMS.zeroReciprocal, values)], points: [] };
  const turned = found.map(({ denominator, value }) =>
    relation(denominator, '=', simplest(fraction(ONE, value), context)),
  );
  const back = aside(SYSTEMS.lettersBack, compound('lines', turned));
  if (found.some(({ denominator }) => denominator.kind !== 'variable')) {
    const outer = solve(turned);
    return { ...outer, steps: [...steps, back, ...asides(outer.steps)] };
  }
  const entries = turned.map(({ sides }) => [variablesOf(sides[0] ?? ONE).join(), sides[1] ?? ONE]);
  return { steps: [...steps, back], points: [Object.fromEntries(entries)] };
}
