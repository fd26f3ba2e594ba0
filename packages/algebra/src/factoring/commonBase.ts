import type { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, product, sum } from '@algebra-photo-solver/notation';
import { baseOf, keyOf, termsOf } from '../core/shape';
import { exponentValue, fromParts, partsOf, toThe } from '../core/term';
import { becomes, type ExpressionStep } from '../steps/step';
import { FACTORING } from './rulebook';

function isUnusual(exponent: Rational): boolean {
  return !exponent.isInteger() || exponent.isNegative();
}

/** x(x + 1) + 3(x + 1) → (x + 1)(x + 3), and x^(3/2) + x^(1/2) → x^(1/2)(x + 1) */
export function takeOutCommonBase(expression: Expression): ExpressionStep | null {
  if (expression.kind !== 'sum') return null;
  const terms = expression.terms.map((term) => partsOf(term));
  for (const base of (terms[0]?.above ?? []).map(baseOf)) {
    const found = terms.flatMap((parts) => {
      const place = parts.above.findIndex((factor) => keyOf(baseOf(factor)) === keyOf(base));
      const factor = parts.above[place];
      const exponent = factor && exponentValue(factor);
      return exponent ? [{ parts, place, exponent }] : [];
    });
    const exponents = found.map(({ exponent }) => exponent);
    if (found.length < terms.length || (base.kind !== 'sum' && !exponents.some(isUnusual))) continue;
    const lowest = exponents.reduce((a, b) => (a.compare(b) <= 0 ? a : b));
    const rest = found.flatMap(({ parts, place, exponent }) => {
      const above = parts.above.map((factor, at) =>
        at === place ? toThe(base, exponent.subtract(lowest)) : factor,
      );
      return termsOf(fromParts({ ...parts, above }));
    });
    const common = toThe(base, lowest);
    return becomes(FACTORING.commonBase, product([common, sum(rest)]), common);
  }
  return null;
}
