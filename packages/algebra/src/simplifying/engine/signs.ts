import type { Rational } from '@algebra-photo-solver/calculator';
import type { Expression } from '@algebra-photo-solver/notation';
import { numberValue } from '../../core/numbers';
import { baseOf, keyOf } from '../../core/shape';
import { exponentValue, partsOf } from '../../core/term';

export function isEven(whole: bigint): boolean {
  return whole % 2n === 0n;
}

/** The index of a root, or null if it is not a small whole number. */
export function indexOf(node: Expression): number | null {
  if (node.kind !== 'root') return null;
  if (node.index === null) return 2;
  const index = numberValue(node.index);
  return index?.isInteger() && index.numerator > 0n && index.numerator <= 1000n
    ? Number(index.numerator)
    : null;
}

function keepsSign(exponent: Rational | null): boolean {
  return exponent !== null && !isEven(exponent.numerator) && !isEven(exponent.denominator);
}

/** What is known not to be negative: from the task, and from the problem having a real value at all. */
export class Signs {
  private readonly known = new Set<string>();
  private readonly positiveVariables: boolean;

  constructor(positiveVariables: boolean) {
    this.positiveVariables = positiveVariables;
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
    if (this.known.has(keyOf(node))) return true;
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
