import { type Expression, print, type Relation } from '@algebra-photo-solver/notation';
import { Decline } from '../core/decline';
import { hasImaginary } from '../core/shape';
import { substitute } from '../core/substitute';
import { domainFault } from './domain';
import { compare, difference, holds, isOrdering, isZero, simplest, type Style } from './values';

export type Point = Readonly<Record<string, Expression>>;

/** Whether a relation between numbers is true. Every side must have a value. */
export function truthOf(statement: Relation, style: Style): boolean {
  return statement.signs.every((sign, at) => {
    const [left, right] = statement.sides.slice(at) as [Expression, Expression];
    if (!hasImaginary(left) && !hasImaginary(right)) return holds(compare(left, right), sign);
    if (isOrdering(sign))
      throw new Decline('unsupported', `Complex numbers have no order: ${print(statement)}.`);
    return holds(isZero(simplest(difference(left, right), style)) ? 0 : 1, sign);
  });
}

/** False also where the relation has no value. */
export function isTrueAt(statement: Relation, point: Point, style: Style): boolean {
  return domainFault(statement, point) === null && truthOf(substitute(statement, point), style);
}
