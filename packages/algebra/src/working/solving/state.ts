import { type Expression, type Statement, variablesOf } from '@algebra-photo-solver/notation';
import type { Setting } from '../../check/numbers/evaluate';
import type { Real } from '../../check/numbers/real';
import { probesOf, type NumberSet, solutionsOf, sortedDistinct } from '../../check/solutions/region';
import { statementsOf } from '../../core/shape';
import type { Task } from '../../task';

/** A line that was accepted, with the solutions that it stands for. */
export interface Entry {
  readonly line: Statement;
  readonly region: NumberSet;
  readonly place: number;
  readonly isRounded: boolean;
}

/** The solving of an equation or inequality, so far. A formula's other letters have numbers in `setting`. */
export interface Solving {
  readonly problem: Statement;
  readonly task: Task;
  readonly unknown: string;
  readonly setting: Setting;
  readonly isEquation: boolean;
  readonly isFormula: boolean;
  readonly truth: NumberSet;
  /** Where both sides of the problem have a value. */
  readonly domain: NumberSet;
  /** The solutions, the false roots that fair steps lead to, and the ends of the domain. */
  readonly candidates: readonly Real[];
  /** The lines that hold every solution, from the problem on. */
  readonly wholes: readonly Entry[];
  /** The latest line of each case taken up since the last of those. */
  readonly cases: readonly Entry[];
  /** The latest line of either kind, or of the equation that finds an inequality's boundary. */
  readonly last: Entry;
  /** Values ruled out on the side, by a domain line or a failed check. */
  readonly notes: readonly NumberSet[];
  /** Values being tried in an inequality, or found on the side to make a denominator 0. */
  readonly tried: readonly Real[];
  /** What a rounded line gave, and the exact number that it stands for. */
  readonly standIns: readonly (readonly [near: Real, exact: Real])[];
  /** The student's own letters, as in u = x². */
  readonly definitions: Readonly<Record<string, Expression>>;
  /** The latest line that gives roots which are not real. */
  readonly complex: readonly Statement[];
}

export function regionOf({ unknown, setting, truth }: Solving, line: Statement): NumberSet {
  return solutionsOf(line, unknown, setting, truth.points);
}

export function lastWhole({ wholes }: Solving): Entry {
  return wholes[wholes.length - 1] as Entry;
}

export function isInside(part: NumberSet, whole: NumberSet): boolean {
  return probesOf(part, whole).every((x) => !part.has(x) || whole.has(x));
}

export function isEmpty(region: NumberSet): boolean {
  return !probesOf(region).some(region.has);
}

export function joined(regions: readonly NumberSet[], how: 'some' | 'every'): NumberSet {
  const points = sortedDistinct(regions.flatMap((region) => region.points));
  return { points, has: (x) => regions[how]((region) => region.has(x)) };
}

export function isAmong(values: readonly Real[], x: Real): boolean {
  return values.some((value) => value.equals(x));
}

/** The unknown stands alone, in each part. */
export function isSolved(line: Statement, unknown: string): boolean {
  return statementsOf(line).every((part) => {
    const lettered =
      part.kind === 'relation' ? part.sides.filter((side) => variablesOf(side).includes(unknown)) : [];
    return lettered.length === 1 && lettered[0]?.kind === 'variable';
  });
}

/** Where each sign of a line is checked, a region is asked about the same few numbers many times. */
export function remembering({ points, has }: NumberSet): NumberSet {
  const known = new Map<string, boolean>();
  return {
    points,
    has(x) {
      const key = x.isExact() ? x.midpoint().toString() : `~${x.toNumber()}`;
      if (!known.has(key)) known.set(key, has(x));
      return known.get(key) ?? false;
    },
  };
}
