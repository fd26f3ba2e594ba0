import type { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, negate, type Statement } from '@algebra-photo-solver/notation';
import { toPolynomial } from '../../core/convert';
import type { Polynomial } from '../../core/polynomial';
import { indexOf } from '../../core/roots';
import { baseOf, keyOf } from '../../core/shape';
import { exponentValue, partsOf } from '../../core/term';

export function isEven(whole: bigint): boolean {
  return whole % 2n === 0n;
}

function keepsSign(exponent: Rational | null): boolean {
  return exponent !== null && !isEven(exponent.numerator) && !isEven(exponent.denominator);
}

/** 1 < x ≤ 3 gives x - 1 and 3 - x. */
function atLeastZeroIn(given: Statement): Polynomial[] {
  if (given.kind === 'compound') return given.joiner === 'or' ? [] : given.parts.flatMap(atLeastZeroIn);
  if (given.kind !== 'relation') return [];
  return given.signs.flatMap((sign, at) => {
    const [left, right] = given.sides.slice(at).map((side) => toPolynomial(side));
    const gap =
      left && right && ('<≤'.includes(sign) ? right.sub(left) : '>≥'.includes(sign) && left.sub(right));
    return gap && gap.degree() > 0 ? [gap] : [];
  });
}

/** What is known not to be negative: from the task, and from the problem having a real value at all. */
export class Signs {
  private readonly known = new Set<string>();
  private readonly positiveVariables: boolean;
  private readonly atLeastZero: readonly Polynomial[];

  constructor(positiveVariables: boolean, given?: Statement | null) {
    this.positiveVariables = positiveVariables;
    this.atLeastZero = given ? atLeastZeroIn(given) : [];
  }

  /** x < 2 tells that 5 - 2x is not negative: it is a positive multiple of 2 - x, and something more. */
  private followsFromGiven(node: Expression): boolean {
    const polynomial = this.atLeastZero.length > 0 ? toPolynomial(node) : null;
    if (!polynomial || polynomial.degree() === 0) return false;
    return this.atLeastZero.some((known) => {
      const times = polynomial.leadingCoefficient().divide(known.leadingCoefficient());
      return times.sign() > 0 && polynomial.sub(known.scale(times)).constantValue()?.isNegative() === false;
    });
  }

  isNonPositive(node: Expression): boolean {
    if (node.kind === 'power' && keepsSign(exponentValue(node))) return this.isNonPositive(node.base);
    return this.followsFromGiven(negate(node));
  }

  /** An even root is real only if what is under it is not negative, so √(3x^5) tells that x ≥ 0. */
  learnFrom(node: Expression): void {
    if (node.kind === 'root' && (indexOf(node) ?? 1) % 2 === 0) this.learn(node.radicand);
    if (node.kind === 'power' && isEven(exponentValue(node)?.denominator ?? 1n)) this.learn(node.base);
  }

  private learn(node: Expression): void {
    this.known.add(keyOf(node));
    const { negative, above, below } = partsOf(node);
    const unknown = [...above, ...below].filter((factor) => factor === node || !this.isNonNegative(factor));
    const bases = new Set(unknown.map((factor) => keyOf(baseOf(factor))));
    if (negative || bases.size !== 1 || unknown.length % 2 === 0) return;
    if (unknown.every((factor) => keepsSign(exponentValue(factor))))
      bases.forEach((key) => this.known.add(key));
  }

  isNonNegative(node: Expression): boolean {
    if (this.known.has(keyOf(node)) || this.followsFromGiven(node)) return true;
    switch (node.kind) {
      case 'number':
        return true;
      case 'constant':
        return node.name !== 'i';
      case 'variable':
        return this.positiveVariables;
      case 'call':
        return node.name === 'abs';
      case 'sum':
        return node.terms.every((term) => this.isNonNegative(term));
      case 'product':
        return node.factors.every((factor) => this.isNonNegative(factor));
      case 'fraction':
        return this.isNonNegative(node.numerator) && this.isNonNegative(node.denominator);
      case 'root':
        return (indexOf(node) ?? 1) % 2 === 0 || this.isNonNegative(node.radicand);
      case 'power': {
        const exponent = exponentValue(node);
        const isReal = node.base.kind !== 'constant' || node.base.name !== 'i';
        return this.isNonNegative(node.base) || (isReal && exponent !== null && !keepsSign(exponent));
      }
      default:
        return false;
    }
  }
}
