import { type Expression, number, type Statement } from '@algebra-photo-solver/notation';
import { breaks, type Restriction, restrictionsOf } from '../core/restrictions';
import { involves } from '../core/shape';
import { substitute } from '../core/substitute';
import { type Remark, remark } from '../steps/step';
import type { Point } from './truth';
import { difference, realSign } from './values';

/** Whether some values of the unknown might leave the tree with no value. */
export function isRestricted(tree: Statement, unknown: string): boolean {
  return restrictionsOf(tree).some(({ part }) => involves(part, unknown));
}

/** Expressions whose zeros are where the domain can begin or end. */
export function edgesOf({ needs, part }: Restriction): Expression[] {
  return needs === 'base' ? [part, difference(part, number(1))] : [part];
}

/** Why a statement has no value at a point, as a clause to follow "because"; null if it has one. */
export function domainFault(tree: Statement, point: Point): { readonly clause: Remark } | null {
  const broken = restrictionsOf(tree).find((restriction) =>
    breaks(restriction, substitute(restriction.part, point), realSign),
  );
  return broken ? { clause: remark(broken.reason) } : null;
}
