import {
  compound,
  type Expression,
  fraction,
  negate,
  number,
  print,
  relation,
  type Relation,
} from '@algebra-photo-solver/notation';
import { toPolynomial, toRatio } from '../core/convert';
import { divide, lcm } from '../core/division';
import { Polynomial } from '../core/polynomial';
import { keyOf, opposite, termsOf } from '../core/shape';
import { restrictionsOf } from '../equations/domain';
import type { Line, Rule } from '../equations/line';
import { ALL_REALS, move, NO_SOLUTION, type Rewrite, rewrite } from '../equations/moves';
import { insideBars } from '../equations/rules/absolute';
import { removal, swapSides } from '../equations/rules/balance';
import { factoredForm } from '../equations/rules/denominators';
import { isolateBlock } from '../equations/rules/isolate';
import { factorLeft, standardForm } from '../equations/rules/polynomial';
import { workOutNumbers } from '../equations/rules/tidy';
import { unknownIsGone } from '../equations/rules/verdict';
import { joinTerms, negateTerms, splitTerm } from '../equations/terms';
import { isOrdering, isZero, realSign, reversed } from '../equations/values';

function isDefinedEverywhere(line: Line): boolean {
  return !restrictionsOf(line.relation).some(({ part }) => line.has(part));
}

/** |x| < -4, |x| ≥ 0 and the other cases in which the right side is not positive. */
function againstNonPositive(line: Line, inside: Expression, isLess: boolean): Rewrite {
  const fact = 'An absolute value is never negative';
  const isStrict = line.sign === '<' || line.sign === '>';
  if (isZero(line.right) && isLess !== isStrict) {
    const only = relation(inside, isLess ? '=' : '≠', line.right);
    return rewrite(
      move(only, `${fact}, so this is ${isLess ? 'true' : 'false'} only when the expression inside is 0`),
    );
  }
  return rewrite(
    move(
      isLess ? NO_SOLUTION : ALL_REALS,
      `${fact}, so ${print(line.relation)} is ${isLess ? 'never' : 'always'} true`,
    ),
  );
}

/** |2x - 1| ≤ 5 becomes -5 ≤ 2x - 1 ≤ 5, and |x| > 1 becomes x < -1 or x > 1. */
export function splitAbsoluteInequality(line: Line): Rewrite | null {
  const inside = line.has(line.left) ? insideBars(line.left) : null;
  const { right, sign } = line;
  if (!inside || !isOrdering(sign) || line.blocks.filter(insideBars).length > 1 || !isDefinedEverywhere(line))
    return null;
  const isLess = sign === '<' || sign === '≤';
  if ((realSign(right) ?? 1) <= 0) return againstNonPositive(line, inside, isLess);
  const low = negateTerms(right);
  const distance = `The absolute value is the distance from 0, so ${print(inside)} must lie`;
  if (isLess) {
    const chain: Relation = { kind: 'relation', sides: [low, inside, right], signs: [sign, sign] };
    return rewrite(move(chain, `${distance} between ${print(low)} and ${print(right)}`));
  }
  const cases = compound('or', [relation(inside, reversed(sign), low), relation(inside, sign, right)]);
  return rewrite(move(cases, `${distance} to the left of ${print(low)} or to the right of ${print(right)}`));
}

/** 3x/(x - 3) < 1 becomes 3x/(x - 3) - 1 < 0, and that becomes (2x + 3)/(x - 3) < 0. */
export function asOneFraction(line: Line): Rewrite | null {
  const ratio = line.polynomial() ? null : toRatio(joinTerms([line.left, negate(line.right)]));
  if (!ratio) return null;
  if (isZero(line.left)) return rewrite(swapSides(line, ' to put 0 on the right'));
  if (!isZero(line.right)) {
    const moved = joinTerms([line.left, ...termsOf(line.right).map(opposite)]);
    const why =
      ' so that the right side is 0. Multiplying by a denominator is not safe here, as it could be negative';
    return rewrite(move(line.withSides(moved, number(0)), removal(termsOf(line.right)), why));
  }
  // A factor that cancels still cannot be 0, so it stays in the denominator.
  const denominators = restrictionsOf(line.left).map(
    ({ part }) => toRatio(part)?.numerator ?? Polynomial.ONE,
  );
  const below = denominators.reduce(lcm, ratio.denominator);
  const above = ratio.numerator.mul(divide(below, ratio.denominator).quotient);
  const whole = Polynomial.constant(above.content().gcd(below.content()).reciprocal());
  const [top, bottom] = [above.mul(whole), below.mul(whole)];
  const factored = fraction(factoredForm(line, top), factoredForm(line, bottom));
  if (line.left.kind === 'sum' || splitTerm(line.left).above.some((factor) => !toPolynomial(factor))) {
    const single = fraction(line.write(top), factored.kind === 'fraction' ? factored.denominator : number(1));
    return rewrite(
      move(
        line.withSides(single, line.right),
        'Write the left side as one fraction, over the least common denominator',
      ),
    );
  }
  const written = splitTerm(line.left);
  const isFactored = [...written.above, ...written.below].every((factor) => {
    const polynomial = factor.kind === 'sum' ? toPolynomial(factor) : null;
    return (
      !polynomial ||
      polynomial.degree() < 2 ||
      splitTerm(factoredForm(line, polynomial)).above.every(
        (part) => (toPolynomial(part)?.degree() ?? 0) === polynomial.degree() && part.kind === 'sum',
      )
    );
  });
  return isFactored || keyOf(factored) === keyOf(line.left)
    ? null
    : rewrite(
        move(line.withSides(factored, line.right), 'Factor the numerator and the denominator where you can'),
      );
}

function isFactoredAgainstZero(line: Line): boolean {
  const { above, below } = splitTerm(line.left);
  return (
    isZero(line.right) &&
    below.length === 0 &&
    (above.filter(line.has).length > 1 || above.some((factor) => factor.kind === 'power' && line.has(factor)))
  );
}

/** In teaching order. What none of them applies to is solved by testing intervals. */
export const INEQUALITY_RULES: readonly Rule[] = [
  unknownIsGone,
  workOutNumbers,
  (line) =>
    line.blocks.every((block) => block.kind === 'variable' || insideBars(block)) &&
    !isFactoredAgainstZero(line)
      ? isolateBlock(line)
      : null,
  splitAbsoluteInequality,
  (line) =>
    insideBars(line.right) && line.has(line.right) && !line.blocksOf(line.left).some(insideBars)
      ? rewrite(swapSides(line, ' to put the absolute value on the left'))
      : null,
  (line) =>
    line.polynomial() && !isFactoredAgainstZero(line) ? (standardForm(line) ?? factorLeft(line)) : null,
  asOneFraction,
];
