import { Rational } from '@algebra-photo-solver/calculator';
import type { Expression, Relation, Statement } from '@algebra-photo-solver/notation';
import { holds, withLetter, type Setting } from '../numbers/evaluate';
import { Real } from '../numbers/real';
import { Undecided } from '../undecided';
import { Symbols } from './symbols';
import type { Terms } from './terms';
import { ZeroFinder } from './zeros';

/** A set of real numbers. Between two neighbouring points it holds either every number or none. */
export interface NumberSet {
  readonly points: readonly Real[];
  readonly has: (x: Real) => boolean;
}

export function relationsOf(statement: Statement): Relation[] {
  if (statement.kind === 'compound') return statement.parts.flatMap(relationsOf);
  if (statement.kind !== 'relation') throw new Undecided();
  return [statement];
}

export function isEquality(statement: Statement): boolean {
  return relationsOf(statement).every(({ signs }) => signs.every((sign) => sign === '='));
}

/** Left side minus right side, without its denominator, for each sign in the statement. */
export function differencesOf(statement: Statement, symbols: Symbols): Terms[] {
  return relationsOf(statement).flatMap(({ sides }) =>
    sides.slice(1).map((right, index) => symbols.difference(sides[index] ?? right, right).top),
  );
}

export function sortedDistinct(points: readonly Real[]): Real[] {
  const sorted = [...points].sort((a, b) => a.compare(b) || Number(b.isExact()) - Number(a.isExact()));
  return sorted.filter((point, index) => !sorted[index - 1]?.equals(point));
}

function zerosOfAll(symbols: Symbols, polynomials: readonly Terms[], likely: readonly Real[]): Real[] {
  const known = [...likely];
  const finder = new ZeroFinder(symbols.meanings, known);
  const points = [...symbols.edges, ...polynomials].flatMap((terms) => {
    const zeros = finder.zerosOf(terms).map((zero) => zero.tidied());
    known.push(...zeros);
    return zeros;
  });
  return sortedDistinct(points);
}

/** Where the expressions can start or stop being defined, or have a corner. */
export function edgesOf(expressions: readonly Expression[], unknown: string, setting: Setting): Real[] {
  const symbols = new Symbols([unknown], setting);
  expressions.forEach((expression) => symbols.convert(expression));
  return zerosOfAll(symbols, [], []);
}

/**
 * All the real solutions of an equation, inequality or combination of them. Each side is continuous between
 * the edges of its domain, so the statement can turn from true to false only at an edge or where two sides meet.
 */
export function solutionsOf(
  statement: Statement,
  unknown: string,
  setting: Setting,
  likely: readonly Real[] = [],
): NumberSet {
  const inReals = { ...setting, complex: false };
  const symbols = new Symbols([unknown], inReals);
  const points = zerosOfAll(symbols, differencesOf(statement, symbols), likely);
  return { points, has: (x) => holds(statement, withLetter(inReals, unknown, x)) };
}

/** One number from each stretch that sorted points cut the line into, whole where it can be. */
export function samplesBetween(points: readonly Real[]): Real[] {
  const above = (x: Real): Real => Real.of(Rational.of(x.midpoint().floor() + 1n));
  const [first] = points;
  if (first === undefined) return [Real.ONE];
  const inner = points.map((point, index) => {
    const next = points[index + 1];
    if (next === undefined) return above(point).add(Real.ONE);
    const integer = above(point);
    const fits = integer.compare(point) > 0 && integer.compare(next) < 0;
    return fits ? integer : Real.of(point.midpoint().add(next.midpoint()).multiply(Rational.HALF));
  });
  return [Real.of(Rational.of(first.midpoint().floor() - 1n)), ...inner];
}

/** Numbers that stand for the whole line, as far as these regions can tell. */
export function probesOf(...regions: readonly NumberSet[]): Real[] {
  const points = sortedDistinct(regions.flatMap((region) => region.points));
  return [...points, ...samplesBetween(points)];
}

export function sameRegion(a: NumberSet, b: NumberSet): boolean {
  return probesOf(a, b).every((x) => a.has(x) === b.has(x));
}

/** Whether the region is only separate numbers, with no stretch of the line. */
export function isFinite(region: NumberSet): boolean {
  return !samplesBetween(region.points).some(region.has);
}

/** The points where the region starts, stops or has a hole. */
export function boundaryOf(region: NumberSet): Real[] {
  const stretches = samplesBetween(region.points).map(region.has);
  return region.points.filter((point, index) => {
    const isIn = region.has(point);
    return stretches[index] !== isIn || stretches[index + 1] !== isIn;
  });
}
