import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, print, sum, variable } from '@algebra-photo-solver/notation';
import { raised, scaled, toPolynomial } from '../../core/convert';
import { Decline } from '../../core/decline';
import { hasDecimal, numberTree } from '../../core/numbers';
import type { Line } from '../../simplifying/simplify';

/** 2x^2 + 12x + 5 → 2(x^2 + 6x) + 5 → 2(x^2 + 6x + 9) - 18 + 5 → 2(x + 3)^2 - 13 */
export function completedSquare(tree: Expression): Line[] {
  const polynomial = toPolynomial(tree);
  const [name = '', other] = polynomial?.variables() ?? [];
  const [c, b, a, higher] = polynomial?.coefficientsIn(name).map((part) => part.leadingCoefficient()) ?? [];
  // Of x^2 + 6x, books ask instead for the number that would make it a square.
  if (!a || !b || !c || higher || other !== undefined || b.isZero() || c.isZero())
    throw new Decline(
      'unsupported',
      'Completing the square needs an equation, or a quadratic with three terms.',
    );

  const decimals = hasDecimal(tree);
  const write = (value: Rational): Expression => numberTree(value, decimals);
  const [x, middle] = [variable(name), b.divide(a)];
  const half = middle.multiply(Rational.HALF);
  const [square, taken] = [half.power(2), half.power(2).multiply(a)];
  const timesLead = (part: Expression): Expression => scaled(a, [part], decimals);
  const start = [raised(x, 2), scaled(middle, [x], decimals)];
  const rest = c.subtract(taken);
  const squared = timesLead(raised(sum([x, write(half)]), 2));
  const factored = {
    expression: sum([timesLead(sum(start)), write(c)]),
    explanation: `Factor ${print(write(a))} out of the terms with ${name}.`,
  };
  const correction = write(taken.negate());
  return [
    ...(a.isOne() ? [] : [factored]),
    {
      expression: sum([timesLead(sum([...start, write(square)])), correction, write(c)]),
      explanation: `Half of ${print(write(middle))} is ${print(write(half))}, and its square is ${print(write(square))}. Add that inside the parentheses. This changes the value by ${print(write(taken))}, so undo it outside.`,
    },
    {
      expression: rest.isZero() ? squared : sum([squared, write(rest)]),
      explanation: 'Write the perfect square trinomial as a square, and combine the numbers.',
    },
  ];
}
