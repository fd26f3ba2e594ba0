import { type Expression, fraction, number, sameTree } from '@algebra-photo-solver/notation';
import { type Ratio, toPolynomial, toRatio } from '../../core/convert';
import { divide, lcm } from '../../core/division';
import { Polynomial } from '../../core/polynomial';
import { restrictionsOf } from '../../core/restrictions';
import { opposite, termsOf } from '../../core/shape';
import { splitTerm } from '../../core/term';
import type { RelationLine } from '../../solving/line';
import { purpose, type Rewrite, rewrite } from '../../solving/rewrite';
import { removal, swapSides } from '../../solving/rules/balance';
import { factoredForm, overCommonDenominator } from '../../solving/rules/denominators';
import { splits } from '../../solving/rules/polynomial';
import { BALANCE } from '../../solving/sentences/balance';
import { joinTerms } from '../../solving/terms';
import { isZero } from '../../solving/values';
import { remark, step } from '../../steps/step';
import { INEQUALITIES } from './rulebook';

/** With whole coefficients. A factor that cancels still cannot be 0, so it stays in the denominator. */
function uncancelled(side: Expression, { numerator, denominator }: Ratio): Ratio {
  const below = restrictionsOf(side)
    .map(({ part }) => toRatio(part)?.numerator ?? Polynomial.ONE)
    .reduce(lcm, denominator);
  const above = numerator.mul(divide(below, denominator).quotient);
  const whole = above.content().gcd(below.content()).reciprocal();
  return { numerator: above.scale(whole), denominator: below.scale(whole) };
}

/** 3x/(x - 3) - 1 becomes (3x - (x - 3))/(x - 3), and then `result`. */
function joinFractions(line: RelationLine, result: Expression): Rewrite {
  const single = line.withSides(result, line.right);
  const isNested = termsOf(line.left)
    .flatMap((term) => splitTerm(term).below)
    .some((factor) => !toPolynomial(factor));
  const joined = line.left.kind === 'sum' && !isNested ? overCommonDenominator(line) : null;
  if (!joined) return rewrite(step(INEQUALITIES.oneFraction, single));
  const opened = line.withSides(fraction(joined.numerators[0] ?? line.left, joined.denominator), line.right);
  const common = step(INEQUALITIES.overDenominator, opened, joined.denominator);
  return sameTree(opened, single) ? rewrite(common) : rewrite(common, step(INEQUALITIES.simplifyTop, single));
}

/** One step from 3x/(x - 3) < 1 towards one factored fraction against 0: (2x + 3)/(x - 3) < 0. */
export function asOneFraction(line: RelationLine): Rewrite | null {
  const ratio = toRatio(line.right) && toRatio(line.left);
  if (!ratio) return null;
  if (isZero(line.left)) return rewrite(swapSides(line, purpose(BALANCE.toLeaveZero)));
  if (!isZero(line.right)) {
    const moved = line.withSides(joinTerms([line.left, ...termsOf(line.right).map(opposite)]), number(0));
    const removed = removal(line, termsOf(line.right), moved, purpose(BALANCE.toLeaveZero));
    return rewrite({ ...removed, after: remark(INEQUALITIES.notSafe) });
  }
  const { numerator, denominator } = uncancelled(line.left, ratio);
  const over = (top: Expression): Expression => fraction(top, factoredForm(line, denominator));
  const { above, below } = splitTerm(line.left);
  const factors = [...above, ...below];
  if (!factors.every((factor) => toPolynomial(factor))) {
    return joinFractions(line, over(line.write(numerator)));
  }
  if (
    !factors.some((factor) => factor.kind === 'sum' && splits(line, toPolynomial(factor) ?? Polynomial.ONE))
  )
    return null;
  const factored = line.withSides(over(factoredForm(line, numerator)), line.right);
  return rewrite(step(INEQUALITIES.factorFraction, factored));
}
