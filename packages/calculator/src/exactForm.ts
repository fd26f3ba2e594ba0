import type { Calculation } from './calculate';
import { abs } from './numbers/integers';
import { Rational } from './numbers/rational';

/** Past these, the form is no easier to take in than its digits. */
const LARGEST_PART = 9999n;
const LARGEST_RADICAND = 100_000_000n;

/** √72 as 6 and 2. */
function withoutSquares(radicand: number): [outside: number, inside: number] {
  let [outside, inside] = [1, radicand];
  for (let factor = 2; factor * factor <= inside; factor += 1) {
    while (inside % (factor * factor) === 0)
      [outside, inside] = [outside * factor, inside / (factor * factor)];
  }
  return [outside, inside];
}

function multipleOf(sign: string, { numerator, denominator }: Rational): string | null {
  const size = abs(numerator);
  if (size > LARGEST_PART || denominator > LARGEST_PART) return null;
  return `${numerator < 0n ? '-' : ''}${size === 1n ? '' : size}${sign}${denominator === 1n ? '' : `/${denominator}`}`;
}

/** A short multiple of π or of a square root, as a textbook writes it: `2√2`, `√3/2`, `π/2`. */
export function exactForm({ exact }: Calculation): string | null {
  if (exact?.factor?.kind === 'pi') return multipleOf('π', exact.coefficient);
  if (exact?.factor?.kind !== 'root' || exact.factor.of.numerator > LARGEST_RADICAND) return null;
  const [outside, inside] = withoutSquares(exact.factor.of.toNumber());
  return inside > LARGEST_PART
    ? null
    : multipleOf(`√${inside}`, exact.coefficient.multiply(Rational.of(outside)));
}
