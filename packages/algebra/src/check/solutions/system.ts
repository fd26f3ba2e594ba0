import { variablesOf, type Statement } from '@algebra-photo-solver/notation';
import { substitute } from '../../core/substitute';
import { holds, realValue, withLetter, type Setting } from '../numbers/evaluate';
import { Real } from '../numbers/real';
import { Undecided } from '../undecided';
import {
  differencesOf,
  isEquality,
  isFinite,
  probesOf,
  relationsOf,
  solutionsOf,
  sortedDistinct,
} from './region';
import { realRoots } from './roots';
import { Symbols } from './symbols';
import { Terms } from './terms';

export type SystemSolutions =
  /** Each point has a value for each unknown, in their order. */
  | { readonly kind: 'points'; readonly points: readonly (readonly Real[])[] }
  | { readonly kind: 'infinite'; readonly freedom: number };

export function atPoint(setting: Setting, unknowns: readonly string[], point: readonly Real[]): Setting {
  return unknowns.reduce(
    (result, name, index) => withLetter(result, name, point[index] ?? Real.ZERO),
    setting,
  );
}

/** The coefficient of each unknown and then the constant; null if the equation is not linear. */
function rowOf(terms: Terms, size: number): Real[] | null {
  const row: Real[] = [];
  for (let symbol = 0; symbol < size; symbol++) {
    const [, slope = Terms.ZERO, curve] = terms.coefficientsIn(symbol);
    const coefficient = slope.asConstant();
    if (coefficient === null || curve !== undefined) return null;
    row.push(coefficient);
  }
  return [...row, terms.constantTerm()];
}

/** Gauss-Jordan elimination. */
function solveLinear(rows: readonly (readonly Real[])[], size: number): SystemSolutions {
  let pivots: (readonly Real[])[] = [];
  let rest = rows;
  for (let column = 0; column < size; column++) {
    const chosen = rest.find((row) => !row[column]?.isZero());
    if (chosen === undefined) continue;
    const pivot = chosen.map((entry) => entry.divide(chosen[column] ?? Real.ONE));
    const cleared = (row: readonly Real[]): Real[] =>
      row.map((entry, index) =>
        entry.subtract((row[column] ?? Real.ZERO).multiply(pivot[index] ?? Real.ZERO)),
      );
    pivots = [...pivots.map(cleared), pivot];
    rest = rest.filter((row) => row !== chosen).map(cleared);
  }
  if (rest.some((row) => !row[size]?.isZero())) return { kind: 'points', points: [] };
  if (pivots.length < size) return { kind: 'infinite', freedom: size - pivots.length };
  return { kind: 'points', points: [pivots.map((row) => (row[size] ?? Real.ZERO).negate())] };
}

/** A combination of the two polynomials that is free of the second unknown, so zero wherever both are. */
function eliminated(first: Terms, second: Terms): Terms {
  const [high, low] = first.degreeIn(1) >= second.degreeIn(1) ? [first, second] : [second, first];
  if (low.degreeIn(1) === 0) return low;
  const leadOf = (terms: Terms): Terms => terms.coefficientsIn(1).pop() ?? Terms.ZERO;
  const shift = Terms.symbol(1).power(high.degreeIn(1) - low.degreeIn(1));
  return eliminated(high.multiply(leadOf(low)).subtract(low.multiply(leadOf(high)).multiply(shift)), low);
}

function solvePair(
  system: Statement,
  [x = '', y = '']: readonly string[],
  polynomials: readonly Terms[],
  setting: Setting,
): SystemSolutions {
  const [first = Terms.ZERO, second = Terms.ZERO] = polynomials;
  const inFirstUnknown = eliminated(first, second);
  if (inFirstUnknown.isZero()) throw new Undecided();
  const firsts = sortedDistinct(realRoots(inFirstUnknown.numbersIn(0) ?? []).map((root) => root.tidied()));
  const points = firsts.flatMap((value) => {
    const region = solutionsOf(system, y, withLetter(setting, x, value));
    const seconds = probesOf(region).filter(region.has);
    if (seconds.some((other) => !region.points.includes(other))) throw new Undecided();
    return seconds.map((other) => [value, other]);
  });
  return { kind: 'points', points };
}

/** Two equations with roots, logs or exponentials, where one of them gives an unknown outright: y = √x. */
function solveBySubstitution(
  system: Statement,
  unknowns: readonly string[],
  setting: Setting,
): SystemSolutions {
  for (const {
    sides: [letter, value],
  } of unknowns.length === 2 ? relationsOf(system) : []) {
    if (letter?.kind !== 'variable' || value === undefined || variablesOf(value).includes(letter.name))
      continue;
    const other = unknowns.find((name) => name !== letter.name) ?? '';
    const region = solutionsOf(substitute(system, { [letter.name]: value }), other, setting);
    if (!isFinite(region) || !unknowns.includes(letter.name)) break;
    const points = region.points
      .filter(region.has)
      .map((root) =>
        unknowns.map((name) =>
          name === other ? root : (realValue(value, withLetter(setting, other, root)) ?? Real.ZERO),
        ),
      );
    return { kind: 'points', points };
  }
  throw new Undecided();
}

/** Linear systems of any size, and two polynomial or rational equations in two unknowns. */
export function solveSystem(
  system: Statement,
  unknowns: readonly string[],
  setting: Setting,
): SystemSolutions {
  if (!isEquality(system)) throw new Undecided();
  const symbols = new Symbols(unknowns, setting);
  const polynomials = differencesOf(system, symbols);
  if (symbols.meanings.length > unknowns.length) return solveBySubstitution(system, unknowns, setting);
  const rows = polynomials.map((terms) => rowOf(terms, unknowns.length));
  if (!rows.every((row) => row !== null)) {
    if (unknowns.length !== 2 || polynomials.length < 2 || setting.complex) throw new Undecided();
    return solvePair(system, unknowns, polynomials, setting);
  }
  const solutions = solveLinear(rows, unknowns.length);
  if (symbols.edges.length === 0) return solutions;
  if (solutions.kind === 'infinite') throw new Undecided();
  return {
    kind: 'points',
    points: solutions.points.filter((point) => holds(system, atPoint(setting, unknowns, point))),
  };
}

/** Whether a line is a sum of multiples of a system's equations. Null unless all of them are linear. */
export function followsLinearly(
  system: Statement,
  line: Statement,
  unknowns: readonly string[],
  setting: Setting,
): boolean | null {
  const symbols = new Symbols(unknowns, setting);
  const [given, added] = [differencesOf(system, symbols), differencesOf(line, symbols)];
  const rows = [...given, ...added].map((terms) => rowOf(terms, unknowns.length));
  if (symbols.meanings.length > unknowns.length || !rows.every((row) => row !== null)) return null;
  // With the constant as one more unknown, even a system with no solution has a rank.
  const freedomOf = (count: number): number => {
    const solutions = solveLinear(
      rows.slice(0, count).map((row) => [...row, Real.ZERO]),
      unknowns.length + 1,
    );
    return solutions.kind === 'infinite' ? solutions.freedom : 0;
  };
  return freedomOf(given.length) === freedomOf(rows.length);
}
