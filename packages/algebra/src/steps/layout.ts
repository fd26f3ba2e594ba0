/**
 * Work that a class sets out on a grid. Each kind reads its rows in its own way; an empty cell is ''.
 *
 * - `table`: the heads, then a row for each entry.
 * - `longDivision`: the quotient's terms; the divisor and the dividend's terms; then in turn a product to
 *   subtract and what is left. Like terms share a column, and the first column holds only the divisor.
 * - `syntheticDivision`: the number tried and the coefficients; the products; the sums.
 * - `stacked`: equations with like terms in a column, each after the sign that joins it; the last is the result.
 * - `factorTree`: a number and the two factors that it splits into, from the top down.
 * - `signChart`: the intervals; each factor and its signs; last, the whole and its signs.
 */
export interface Layout<Cell> {
  readonly kind: 'table' | 'longDivision' | 'syntheticDivision' | 'stacked' | 'factorTree' | 'signChart';
  readonly rows: readonly (readonly Cell[])[];
}
