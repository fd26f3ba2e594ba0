import { type Expression, fraction, print, product, sum } from '@algebra-photo-solver/notation';
import { fromMonomial, fromPolynomial, toPolynomial } from '../../core/convert';
import { divideMonomials } from '../../core/monomial';
import { hasDecimal } from '../../core/numbers';
import { Polynomial } from '../../core/polynomial';
import { factorsOf, hasSum, opposite, termsOf, unsigned } from '../../core/shape';
import { type Line, simplified } from '../../simplifying/simplify';
import { signed } from '../../core/term';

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
function divideEachTerm({ dividend, top, bottom }: PolynomialDivision): Line[] {
  const isPlain = termsOf(top).length === dividend.terms.length && !termsOf(top).some(hasSum);
  const plain = isPlain ? top : fromPolynomial(dividend, { decimals: hasDecimal(top) });
  const terms = termsOf(plain);
  const fractions = terms.map((term) => signed(term.kind === 'negate', fraction(unsigned(term), bottom)));
  return [
    ...(isPlain
      ? []
      : [
          {
            expression: fraction(plain, bottom),
            explanation: 'Multiply out the top and combine its like terms.',
          },
        ]),
    { expression: sum(fractions), explanation: `Divide each term of the top by ${print(bottom)}.` },
    {
      expression: sum(fractions.map((term) => simplified(term))),
      explanation: 'Simplify each fraction: divide the numbers, and subtract the exponents of each letter.',
    },
  ];
}

/** Each line is the quotient so far, plus what is left over the divisor. */
function longDivision({ top, bottom, dividend, divisor }: PolynomialDivision): Line[] {
  const writing = { decimals: hasDecimal(top) || hasDecimal(bottom) };
  const tree = (polynomial: Polynomial): Expression => fromPolynomial(polynomial, writing);
  const lines: Line[] = [];
  const quotient: Expression[] = [];
  const [lead] = divisor.terms;
  let left = dividend;
  for (;;) {
    const [next] = left.terms;
    const term = next && lead && divideMonomials(next, lead);
    if (!term) return lines;
    const written = fromMonomial(term, writing);
    const taken = divisor.mul(Polynomial.of([term]));
    const before = left;
    left = left.sub(taken);
    quotient.push(written);
    const isNegative = left.terms.length === 1 && left.leadingCoefficient().isNegative();
    const rest = left.isZero()
      ? []
      : [signed(isNegative, fraction(isNegative ? opposite(tree(left)) : tree(left), tree(divisor)))];
    const isLast = left.terms[0] && divideMonomials(left.terms[0], lead) === null;
    const outcome = left.isZero() ? 'nothing is left' : `${print(tree(left))} is left`;
    lines.push({
      expression: sum([...quotient, ...rest]),
      explanation:
        `${lines.length === 0 ? 'Use long division. ' : ''}Divide the first terms: ${print(fromMonomial(next, writing))} divided by ${print(fromMonomial(lead, writing))} is ${print(written)}. ` +
        `Multiply back: ${print(signed(written.kind === 'negate', product([...factorsOf(unsigned(written)), tree(divisor)])))} = ${print(tree(taken))}. Subtract that from ${print(tree(before))}, and ${outcome}.` +
        (isLast ? ' That is too small to divide again, so it is the remainder.' : ''),
    });
  }
}

/** Empty where the divisor does not go into the dividend at all. */
export function divisionSteps(division: PolynomialDivision): Line[] {
  if (division.divisor.terms.length === 1) return divideEachTerm(division);
  const lines = longDivision(division);
  const last = lines[lines.length - 1]?.expression;
  const remainder = last && termsOf(last)[lines.length];
  if (
    !last ||
    !remainder ||
    toPolynomial(fractionTop(remainder))?.content().isInteger() !== false ||
    hasDecimal(last)
  )
    return lines;
  const expression = sum([...termsOf(last).slice(0, -1), simplified(remainder)]);
  return [...lines, { expression, explanation: 'Write the remainder as one simple fraction.' }];
}

function fractionTop(term: Expression): Expression {
  const body = unsigned(term);
  return body.kind === 'fraction' ? body.numerator : body;
}
