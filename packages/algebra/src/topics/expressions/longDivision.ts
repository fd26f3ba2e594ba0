import { type Expression, fraction, sum } from '@algebra-photo-solver/notation';
import type { Method } from '@algebra-photo-solver/questions';
import { fromPolynomial, toPolynomial } from '../../core/convert';
import { divide } from '../../core/division';
import { hasDecimal } from '../../core/numbers';
import type { Polynomial } from '../../core/polynomial';
import { hasSum, termsOf, unsigned } from '../../core/shape';
import { signed } from '../../core/term';
import { longDivision, syntheticDivision } from '../../factoring/division';
import { FACTORING } from '../../factoring/rulebook';
import { changedFacts } from '../../simplifying/details/factors';
import { simplified } from '../../simplifying/simplify';
import { becomes, type ExpressionStep, opening } from '../../steps/step';

export interface PolynomialDivision {
  readonly top: Expression;
  readonly bottom: Expression;
  readonly dividend: Polynomial;
  readonly divisor: Polynomial;
}

/** A sum of plain terms over a polynomial that is not zero. */
export function polynomialDivisionOf(expression: Expression): PolynomialDivision | null {
  if (expression.kind === 'negate') {
    const division = polynomialDivisionOf(expression.operand);
    return (
      division && {
        ...division,
        top: fromPolynomial(division.dividend.neg()),
        dividend: division.dividend.neg(),
      }
    );
  }
  if (expression.kind !== 'fraction' && expression.kind !== 'divide') return null;
  const [top, bottom] =
    expression.kind === 'fraction'
      ? [expression.numerator, expression.denominator]
      : [expression.dividend, expression.divisor];
  if (!hasSum(expression)) return null;
  const [dividend, divisor] = [toPolynomial(top), toPolynomial(bottom)];
  if (!dividend || !divisor || divisor.isZero() || dividend.degree() === 0) return null;
  return dividend.terms.length > 1 || divisor.terms.length > 1 ? { top, bottom, dividend, divisor } : null;
}

/** (6x^2 + 4x)/(2x) → 6x^2/(2x) + 4x/(2x) → 3x + 2 */
function divideEachTerm({ dividend, top, bottom }: PolynomialDivision): ExpressionStep[] {
  const isPlain = termsOf(top).length === dividend.terms.length && !termsOf(top).some(hasSum);
  const plain = isPlain ? top : fromPolynomial(dividend, { decimals: hasDecimal(top) });
  const terms = termsOf(plain);
  const fractions = terms.map((term) => signed(term.kind === 'negate', fraction(unsigned(term), bottom)));
  const results = fractions.map((term) => simplified(term));
  return [
    ...(isPlain ? [] : [becomes(FACTORING.expandTop, fraction(plain, bottom))]),
    becomes(FACTORING.divideEachTerm, sum(fractions), bottom),
    opening(
      becomes(FACTORING.simplifyEach, sum(results)),
      changedFacts(FACTORING.simplifyOne, fractions, results),
    ),
  ];
}

/** Empty where the divisor does not go into the dividend at all. */
export function divisionSteps(division: PolynomialDivision, method: Method | null): ExpressionStep[] {
  const { top, bottom, dividend, divisor } = division;
  if (divisor.terms.length === 1) return divideEachTerm(division);
  const decimals = hasDecimal(top) || hasDecimal(bottom);
  const synthetic = method === 'synthetic-division' ? syntheticDivision(dividend, divisor, { decimals }) : [];
  const [divided] = synthetic.length > 0 ? synthetic : longDivision(dividend, divisor, { decimals });
  if (!divided) return [];
  if (decimals || divide(dividend, divisor).remainder.content().isInteger()) return [divided];
  const terms = termsOf(divided.shown).map((term, at, all) =>
    at === all.length - 1 ? simplified(term) : term,
  );
  return [divided, becomes(FACTORING.simpleRemainder, sum(terms))];
}
