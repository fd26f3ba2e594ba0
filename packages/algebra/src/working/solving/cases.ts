import {
  negate,
  nodesOf,
  number,
  type Relation,
  relation,
  type Statement,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { factorBetween } from '../../check/curves';
import { flatFactors } from '../../check/form';
import { boundaryOf, type NumberSet, sameRegion } from '../../check/solutions/region';
import { orNull } from '../../check/undecided';
import { baseOf, divisorOf, linksOf, statementsOf } from '../../core/shape';
import { replaced } from '../slips';
import { isAmong, isEmpty, isInside, regionOf, type Solving } from './state';

const MOST_BARS = 2;
const ZERO = number(0);

function withoutBars(line: Relation, depth = MOST_BARS): Relation[] {
  const bars = nodesOf(line).find((node) => node.kind === 'call' && node.name === 'abs');
  if (bars?.kind !== 'call' || depth === 0) return [line];
  return [bars.argument, negate(bars.argument)].flatMap((inside) =>
    withoutBars(replaced(line, bars, inside) as Relation, depth - 1),
  );
}

function byFactors({ sides, signs }: Relation, unknown: string): Relation[] {
  const [side] = sides.filter((each) => !(each.kind === 'number' && each.digits === '0'));
  if (!side || sides.every((each) => each.kind !== 'number' || each.digits !== '0')) return [];
  const parts = side.kind === 'fraction' ? [side.numerator, divisorOf(side) ?? ZERO] : [side];
  const factors = parts
    .flatMap(flatFactors)
    .map(baseOf)
    .filter((factor) => variablesOf(factor).includes(unknown));
  const tried = signs[0] === '=' ? (['='] as const) : (['<', '>', '≤', '≥'] as const);
  return factors.length > 1
    ? factors.flatMap((factor) => tried.map((sign) => relation(factor, sign, ZERO)))
    : [];
}

/** The cases that a line splits into: its parts, its factors, and each sign of an absolute value. */
function casesOf(line: Statement, unknown: string): Relation[] {
  const links = statementsOf(line).flatMap((part) => (part.kind === 'relation' ? linksOf(part) : []));
  const cases = links.flatMap((link) => [...withoutBars(link), ...byFactors(link, unknown)]);
  return cases.length > 1 ? cases : [];
}

/** Whether the line is one of the cases of a line above, or goes on from one. */
export function isCase(state: Solving, line: Statement, region: NumberSet): boolean {
  const { wholes, cases, unknown, setting } = state;
  const earlier = [
    ...cases.map((entry) => entry.line),
    ...[...wholes, ...cases].flatMap((entry) => casesOf(entry.line, unknown)),
  ];
  // Having no solution is too common to tell one case from another.
  const isSame = (other: Statement): boolean =>
    sameRegion(regionOf(state, other), region) &&
    (!isEmpty(region) ||
      (other.kind === 'relation' &&
        line.kind === 'relation' &&
        factorBetween(other, line, setting) !== null));
  return earlier.some((other) => orNull(() => isSame(other)));
}

/** One side of an inequality's answer, such as x < 4 on the way to -2 < x < 4. */
export function isOneSide({ truth }: Solving, region: NumberSet): boolean {
  const [own, all] = [boundaryOf(region), boundaryOf(truth)];
  const agrees = own.every((end) => isAmong(all, end) && region.has(end) === truth.has(end));
  return (
    agrees &&
    own.length > 0 &&
    own.length < all.length &&
    (isInside(region, truth) || isInside(truth, region))
  );
}
