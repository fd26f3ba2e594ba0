import {
  compound,
  type Expression,
  number,
  type Relation,
  relation,
  sameTree,
} from '@algebra-photo-solver/notation';
import { type Restriction, restrictionsOf } from '../../core/restrictions';
import { involves } from '../../core/shape';
import type { Charted } from '../../solving/intervals';
import { type Context } from '../../solving/line';
import { EVERYWHERE } from '../../solving/region';
import { ALL_REALS } from '../../solving/rewrite';
import { aside, remark } from '../../steps/step';
import { INEQUALITIES } from './rulebook';
import { solveInequality } from './solver';
const SIGNS = { nonZero: '≠', nonNegative: '≥', positive: '>', base: '>' } as const;

function conditionsOf({ needs, part }: Restriction): Relation[] {
  return [
    relation(part, SIGNS[needs], number(0)),
    ...(needs === 'base' ? [relation(part, '≠', number(1))] : []),
  ];
}

/** The real numbers for which an expression in one letter has a value. */
export function findDomain(expression: Expression, context: Context): Charted {
  const { unknown } = context;
  const restrictions = restrictionsOf(expression).filter(({ part }) => involves(part, unknown));
  if (restrictions.length === 0)
    return { steps: [aside(INEQUALITIES.unrestricted, ALL_REALS, unknown)], region: EVERYWHERE };
  const conditions = restrictions
    .flatMap(conditionsOf)
    .filter((condition, at, all) => all.findIndex((other) => sameTree(other, condition)) === at);
  const needed = compound('and', conditions);
  const { steps, region } = solveInequality(needed, context);
  const reasons = restrictions.map(({ reason }) => ({ clause: remark(reason) }));
  return { steps: [aside(INEQUALITIES.restricted, needed, { all: reasons }), ...steps], region };
}
