import { compound, type Expression, number, relation } from '@algebra-photo-solver/notation';
import { factorize } from '../../core/factorize';
import { numberTree } from '../../core/numbers';
import { Polynomial } from '../../core/polynomial';
import { distinct, termsOf } from '../../core/shape';
import { splitTerm } from '../../core/term';
import { factorSteps } from '../../factoring/steps';
import { asides, opening, remark, step, widening } from '../../steps/step';
import { isRestricted } from '../domain';
import { type RelationLine } from '../line';
import { purpose, type Rewrite, rewrite } from '../rewrite';
import { BALANCE } from '../sentences/balance';
import { SOLVE } from '../sentences/equations';
import { isZero, rationalOf } from '../values';
import { scaling, subtractTerms, swapToLeft } from './balance';
import { clearNumberFractions, factoredForm } from './denominators';
import { tidySides } from './tidy';

/** The x - 3 of (x - 3)^2; any other factor as it is. */
function repeatedIn(factor: Expression): Expression {
  const exponent = factor.kind === 'power' ? rationalOf(factor.exponent) : null;
  return factor.kind === 'power' && exponent?.isInteger() && exponent.sign() > 0 ? factor.base : factor;
}

/** 2x(x - 3)^2 = 0 becomes x = 0 or x - 3 = 0. */
export function zeroProduct(line: RelationLine): Rewrite | null {
  const side = isZero(line.right) ? line.left : isZero(line.left) ? line.right : null;
  if (!side) return null;
  const { coefficient, above, below } = splitTerm(side);
  const lettered = above.filter(line.has);
  const isProduct =
    lettered.length > 1 || lettered.some((factor) => factor !== side && repeatedIn(factor) !== factor);
  if (!isProduct || below.length > 0 || coefficient.isZero()) return null;
  const factors = distinct(lettered.map(repeatedIn));
  const cases = compound(
    'or',
    factors.map((factor) => relation(factor, '=', number(0))),
  );
  const follows = isRestricted(side, line.unknown) ? widening : step;
  return rewrite(follows(SOLVE.zeroProduct, cases, factors.length, !coefficient.isOne() && line.unknown));
}

/** x^2 = 3x + 4 becomes x^2 - 3x - 4 = 0. */
export function zeroOnTheRight(line: RelationLine): Rewrite | null {
  if (isZero(line.right)) return null;
  const [left = 0, right = 0] = line.sides.map((side) => line.polynomialOf(side)?.degree(line.unknown));
  if (!line.has(line.left) || right > left) return rewrite(swapToLeft(line, remark(BALANCE.theHighestPower)));
  const moved = subtractTerms(line, termsOf(line.right), purpose(BALANCE.toLeaveZero));
  return moved && rewrite(moved);
}

/** -2x^2 + 6x + 8 = 0 becomes x^2 - 3x - 4 = 0. */
function smallestCoefficients(line: RelationLine, polynomial: Polynomial): Rewrite | null {
  const lead = polynomial.coefficientsIn(line.unknown).pop() ?? Polynomial.ONE;
  const size = polynomial.content().abs();
  const content = lead.leadingCoefficient().isNegative() ? size.negate() : size;
  if (content.isOne()) return null;
  const sides = [line.write(polynomial.scale(content.reciprocal())), number(0)];
  if (content.isInteger() && !size.isOne())
    return rewrite(scaling(line, BALANCE.divide, numberTree(content), sides, purpose(BALANCE.toShrink)));
  const why = purpose(size.isOne() ? BALANCE.toLeadWithPositive : BALANCE.toMakeWhole);
  return rewrite(
    scaling(line, BALANCE.multiply, numberTree(content.reciprocal(), line.context.decimals), sides, why),
  );
}

/** One step towards a polynomial with small whole coefficients on the left, and 0 on the right. */
export function standardForm(line: RelationLine): Rewrite | null {
  const polynomial = line.polynomial();
  if (!polynomial) return null;
  const tidied = clearNumberFractions(line, polynomial.degree(line.unknown) > 1) ?? tidySides(line);
  if (tidied) return tidied;
  if (polynomial.degree(line.unknown) > 1)
    return zeroOnTheRight(line) ?? smallestCoefficients(line, polynomial);
  const higher = termsOf(line.right).filter(
    (term) => (line.polynomialOf(term)?.degree(line.unknown) ?? 0) > 1,
  );
  const moved = higher.length > 0 && subtractTerms(line, higher, purpose(BALANCE.toLeaveLinear));
  return moved ? rewrite(moved) : null;
}

/** Whether the polynomial breaks into smaller factors that hold the unknown. */
export function splits(line: RelationLine, polynomial: Polynomial): boolean {
  const held = factorize(polynomial).factors.filter(({ base }) => line.has(line.write(base)));
  return held.reduce((count, factor) => count + factor.power, 0) > 1;
}

/** x^2 - 3x - 4 = 0 becomes (x - 4)(x + 1) = 0, and x(e^x) - 2e^x = 0 becomes (x - 2)e^x = 0. */
export function factorLeft(line: RelationLine): Rewrite | null {
  const polynomial = isZero(line.right) && line.left.kind === 'sum' ? line.polynomialOf(line.left) : null;
  if (!polynomial || !splits(line, polynomial)) return null;
  const isPlain = polynomial.variables().every((name) => !line.context.atoms.treeOf(name));
  const steps = isPlain ? factorSteps(line.left, { brief: true }) : [];
  if (steps.length === 0)
    return rewrite(step(SOLVE.factorLeft, line.withSides(factoredForm(line, polynomial), line.right)));
  return rewrite(
    ...steps.map((each) =>
      opening({ ...each, shown: line.withSides(each.shown, line.right) }, asides(each.substeps ?? [])),
    ),
  );
}
