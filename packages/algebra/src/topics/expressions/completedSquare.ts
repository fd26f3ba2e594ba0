import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, sum, variable } from '@algebra-photo-solver/notation';
import { raised, scaled, toPolynomial } from '../../core/convert';
import { Decline } from '../../core/decline';
import { hasDecimal, numberTree } from '../../core/numbers';
import { becomes, type ExpressionStep } from '../../steps/step';
import { EXPRESSIONS } from './rulebook';

/** 2x^2 + 12x + 5 → 2(x^2 + 6x) + 5 → 2(x^2 + 6x + 9) - 18 + 5 → 2(x + 3)^2 - 13 */
export function completedSquare(tree: Expression): ExpressionStep[] {
  const polynomial = toPolynomial(tree);
  const [name = '', other] = polynomial?.variables() ?? [];
  const [c, b, a, higher] = polynomial?.coefficientsIn(name).map((part) => part.leadingCoefficient()) ?? [];
  if (!a || !b || !c || higher || other !== undefined || b.isZero())
    throw new Decline(
      'unsupported',
      'Completing the square needs an equation, or a quadratic with a term in its letter alone.',
    );

  const decimals = hasDecimal(tree);
  const write = (value: Rational): Expression => numberTree(value, decimals);
  const [x, middle] = [variable(name), b.divide(a)];
  const half = middle.multiply(Rational.HALF);
  const [square, taken] = [half.power(2), half.power(2).multiply(a)];
  const timesLead = (part: Expression): Expression => scaled(a, [part], decimals);
  const start = [raised(x, 2), scaled(middle, [x], decimals)];
  const constant = c.isZero() ? [] : [write(c)];
  const rest = c.subtract(taken);
  const squared = timesLead(raised(sum([x, write(half)]), 2));
  const factored = becomes(EXPRESSIONS.factorLead, sum([timesLead(sum(start)), ...constant]), write(a), name);
  const correction = write(taken.negate());
  return [
    ...(a.isOne() ? [] : [factored]),
    becomes(
      EXPRESSIONS.addAndTake,
      sum([timesLead(sum([...start, write(square)])), correction, ...constant]),
      ...[middle, half, square, taken].map(write),
    ),
    becomes(EXPRESSIONS.asSquare, rest.isZero() ? squared : sum([squared, write(rest)])),
  ];
}
