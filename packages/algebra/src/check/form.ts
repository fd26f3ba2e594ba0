import { gcd as wholeGcd, Rational } from '@algebra-photo-solver/calculator';
import { childrenOf, nodesOf, type Expression, type ExpressionOf } from '@algebra-photo-solver/notation';
import { Atoms, toPolynomial } from '../core/convert';
import { gcd } from '../core/division';
import { numberValue, numeralValue } from '../core/numbers';
import { baseOf, contains, hasImaginary, hasVariable, keyOf, termsOf, unsigned } from '../core/shape';
import { digitsOf } from './numbers/rounding';

const MAX_TRIAL_FACTOR = 1000n;

export function flatFactors(node: Expression): Expression[] {
  const bare = unsigned(node);
  return bare.kind === 'product' ? bare.factors.flatMap(flatFactors) : [bare];
}

function isLowestTerms(top: Rational | null, bottom: Rational | null): boolean {
  if (!top?.isInteger() || !bottom?.isInteger()) return false;
  return bottom.numerator > 1n && wholeGcd(top.numerator, bottom.numerator) === 1n;
}

/** A number with nothing left to work out: 7, -0.25, 3/4, 2 1/2, 15% or 1.2 × 10^5. */
export function isPlainNumber(node: Expression): boolean {
  const bare = unsigned(node);
  if (bare.kind === 'percent' || bare.kind === 'degrees') return isPlainNumber(bare.operand);
  if (bare.kind === 'fraction')
    return isLowestTerms(numeralValue(bare.numerator), numeralValue(bare.denominator));
  if (bare.kind !== 'mixed')
    return bare.kind !== 'negate' && (bare.kind === 'recurring' || digitsOf(bare) !== null);
  const [top, bottom] = [Rational.fromDigits(bare.numerator), Rational.fromDigits(bare.denominator)];
  return top.compare(bottom) < 0 && isLowestTerms(top, bottom);
}

/** Books leave 2^14 and 1/7^4 as they are. */
export function isNumberPower(node: Expression): boolean {
  const bare = unsigned(node);
  if (bare.kind === 'fraction') {
    const parts = childrenOf(bare).filter((part) => part.kind !== 'number');
    return parts.length > 0 && parts.every(isNumberPower);
  }
  return bare.kind === 'power' && numberValue(bare.base) !== null && bare.exponent.kind === 'number';
}

function hasDuplicates(keys: readonly string[]): boolean {
  return new Set(keys).size < keys.length;
}

export function hasLikeTerms(node: Expression): boolean {
  const shapes = termsOf(node).map((term) =>
    flatFactors(term)
      .filter((factor) => numberValue(factor) === null)
      .map(keyOf)
      .sort()
      .join(),
  );
  return hasDuplicates(shapes);
}

/** A sum that is multiplied by something, subtracted or raised to a power. */
export function hasBrackets(tree: Expression): boolean {
  return termsOf(tree).some((term) => flatFactors(term).some((factor) => baseOf(factor).kind === 'sum'));
}

function canCancel({ numerator, denominator }: ExpressionOf<'fraction'>): boolean {
  const atoms = new Atoms();
  const [top, bottom] = [toPolynomial(numerator, atoms), toPolynomial(denominator, atoms)];
  if (top === null || bottom === null) return true;
  return top.content().gcd(bottom.content()).numerator > 1n || gcd(top, bottom).degree() > 0;
}

function hasPowerFactor(value: bigint, index: bigint): boolean {
  for (let factor = 2n; factor <= MAX_TRIAL_FACTOR && factor ** index <= value; factor++) {
    if (value % factor ** index === 0n) return true;
  }
  return false;
}

function canLeaveRoot({ index, radicand }: ExpressionOf<'root'>): boolean {
  const order = index === null ? Rational.TWO : numeralValue(index);
  if (!order?.isInteger() || order.numerator > 64n) return false;
  return flatFactors(radicand).some((factor) => {
    if (factor.kind === 'power') return (numeralValue(factor.exponent)?.compare(order) ?? -1) >= 0;
    const value = numeralValue(factor);
    return value !== null && value.isInteger() && hasPowerFactor(value.numerator, order.numerator);
  });
}

function isUnfinished(node: Expression): boolean {
  switch (node.kind) {
    case 'sum':
      return hasLikeTerms(node);
    case 'negate':
      return node.operand.kind === 'negate';
    case 'product':
      return hasDuplicates(
        flatFactors(node).map((factor) => (numberValue(factor) === null ? keyOf(baseOf(factor)) : '')),
      );
    case 'fraction':
      return hasImaginary(node.denominator) || canCancel(node);
    case 'power': {
      const exponent = numeralValue(node.exponent);
      if (exponent === null || !hasVariable(node.base)) return false;
      return (
        exponent.isInteger() &&
        (exponent.numerator <= 1n || ['product', 'power', 'fraction', 'negate'].includes(node.base.kind))
      );
    }
    case 'root':
      return canLeaveRoot(node);
    default:
      return node.kind === 'divide';
  }
}

/** Work that any textbook would still do: like terms, cancelling, a square under a root. Exponents and logs are let be. */
export function hasLooseEnds(node: Expression): boolean {
  if (isUnfinished(node)) return true;
  if (node.kind === 'log' || node.kind === 'call') return false;
  return (node.kind === 'power' ? [node.base] : childrenOf(node)).some(hasLooseEnds);
}

export function hasRootBelow(tree: Expression): boolean {
  const isRoot = (node: Expression): boolean =>
    node.kind === 'root' || (node.kind === 'power' && node.exponent.kind === 'fraction');
  return nodesOf(tree).some(
    (node) =>
      (node.kind === 'fraction' && contains(node.denominator, isRoot)) ||
      (node.kind === 'root' && contains(node.radicand, (inner) => inner.kind === 'fraction')),
  );
}
