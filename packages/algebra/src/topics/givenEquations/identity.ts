import { Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  negate,
  number,
  power,
  product,
  type Relation,
  sum,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { approximationOf } from '../../core/constants';
import { spend } from '../../core/limits';
import { numberTree } from '../../core/numbers';
import { substitute } from '../../core/substitute';

/** A number times powers of the given sides, one exponent for each. */
interface Piece {
  readonly coefficient: Rational;
  readonly exponents: readonly number[];
}

const HIGHEST_POWER = [4, 3, 3];
const SPARE_SAMPLES = 2;

/** Lowest total first, so that the simplest identity is the one found. */
function exponentsFor(count: number): number[][] {
  const most = HIGHEST_POWER[count - 1] ?? 1;
  const total = (exponents: readonly number[]): number => exponents.reduce((a, b) => a + b, 0);
  let all: number[][] = [[]];
  for (let side = 0; side < count; side++)
    all = all.flatMap((start) =>
      Array.from({ length: most + 1 - total(start) }, (_, next) => [...start, next]),
    );
  return all.sort((a, b) => total(a) - total(b));
}

/** The unknowns of rows that each end in their right side. Null if the rows contradict each other. */
function solveRows(given: readonly (readonly Rational[])[], count: number): Rational[] | null {
  let rows = given;
  const pivots: number[] = [];
  const at = (row: readonly Rational[] | undefined, column: number): Rational =>
    row?.[column] ?? Rational.ZERO;
  for (let column = 0; column < count; column++) {
    const place = rows.findIndex((row, index) => !pivots.includes(index) && !at(row, column).isZero());
    pivots.push(place);
    const pivot = rows[place]?.map((entry) => entry.divide(at(rows[place], column)));
    if (!pivot) continue;
    spend(rows.length * count);
    rows = rows.map((row, index) =>
      index === place ? pivot : row.map((entry, k) => entry.subtract(at(row, column).multiply(at(pivot, k)))),
    );
  }
  const isConsistent = rows.every((row, index) => pivots.includes(index) || at(row, count).isZero());
  return isConsistent ? pivots.map((place) => at(rows[place], count)) : null;
}

/** Finds by sampling how `wanted` is a polynomial in the equations' left sides. The checker proves it afterwards. */
export function identityFor(wanted: Expression, equations: readonly Relation[]): Piece[] | null {
  const trees = [...equations.map(({ sides }) => sides[0] as Expression), wanted];
  const letters = variablesOf(sum(trees));
  const basis = exponentsFor(equations.length);
  const rows: Rational[][] = [];
  for (let round = 1; round <= basis.length + SPARE_SAMPLES; round++) {
    const point = Object.fromEntries(
      letters.map((name, place) => [name, number(2 + ((round ** (place + 1) * 7 + place) % 97))]),
    );
    const values = trees.flatMap((tree) => approximationOf(substitute(tree, point))?.rational ?? []);
    if (values.length < trees.length) return null;
    const terms = basis.map((exponents) =>
      exponents.reduce(
        (all, exponent, side) => all.multiply(values[side]?.power(exponent) ?? all),
        Rational.ONE,
      ),
    );
    rows.push([...terms, ...values.slice(-1)]);
  }
  const pieces = solveRows(rows, basis.length)?.map((coefficient, place) => ({
    coefficient,
    exponents: basis[place] ?? [],
  }));
  return pieces?.filter(({ coefficient }) => !coefficient.isZero()).reverse() ?? null;
}

/** The identity's right side, with these in the places of the given sides. */
export function writtenWith(pieces: readonly Piece[], sides: readonly Expression[]): Expression {
  return sum(
    pieces.map(({ coefficient, exponents }) => {
      const factors = sides.flatMap((side, place) => {
        const exponent = exponents[place] ?? 0;
        return exponent === 0 ? [] : exponent === 1 ? side : power(side, number(exponent));
      });
      const term = product([
        ...(coefficient.abs().isOne() ? [] : [numberTree(coefficient.abs())]),
        ...factors,
      ]);
      return coefficient.isNegative() ? negate(term) : term;
    }),
  );
}
