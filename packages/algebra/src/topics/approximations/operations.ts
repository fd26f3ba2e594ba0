import { Rational } from '@algebra-photo-solver/calculator';
import { call, type Expression, number } from '@algebra-photo-solver/notation';
import { approximationOf } from '../../core/constants';
import { Decline } from '../../core/decline';
import { hasVariable } from '../../core/shape';
import { rationalOf } from '../../toolkit';
import { type Exponent, type Span, spanOf } from './spans';

/** A formula in the few operations whose bounds are known. Angles are in radians. */
export type Operation =
  | { readonly kind: 'letter' }
  | { readonly kind: 'number'; readonly span: Span }
  | { readonly kind: 'sum' | 'product'; readonly first: Operation; readonly second: Operation }
  | { readonly kind: 'power'; readonly inner: Operation; readonly exponent: Exponent }
  | { readonly kind: 'exp' | 'ln' | 'abs' | 'sin' | 'cos'; readonly inner: Operation };

export function unproven(): Decline {
  return new Decline('unsupported', 'I could not prove that I had found every solution.');
}

function fixed(value: number): Operation {
  if (!Number.isFinite(value)) throw unproven();
  return { kind: 'number', span: spanOf(value) };
}

function valueOf(tree: Expression): number {
  return rationalOf(tree)?.toNumber() ?? approximationOf(tree, true)?.value ?? NaN;
}

function scaled(factor: number, second: Operation): Operation {
  return { kind: 'product', first: fixed(factor), second };
}

function toThe(base: Expression, exponent: Rational | null): Operation {
  if (!exponent || exponent.isZero()) throw unproven();
  const ofNegative = exponent.denominator % 2n === 0n ? 0 : exponent.numerator % 2n === 0n ? 1 : -1;
  return { kind: 'power', inner: operationOf(base), exponent: { value: exponent.toNumber(), ofNegative } };
}

function joined(kind: 'sum' | 'product', parts: readonly Operation[]): Operation {
  return parts.reduce((first, second) => ({ kind, first, second }));
}

/** Throws `Decline` for anything else, such as x^x or tan(x). */
export function operationOf(tree: Expression): Operation {
  if (!hasVariable(tree)) return fixed(valueOf(tree));
  switch (tree.kind) {
    case 'variable':
      return { kind: 'letter' };
    case 'sum':
      return joined('sum', tree.terms.map(operationOf));
    case 'product':
      return joined('product', tree.factors.map(operationOf));
    case 'negate':
      return scaled(-1, operationOf(tree.operand));
    case 'fraction':
    case 'divide': {
      const [top, bottom] =
        tree.kind === 'divide' ? [tree.dividend, tree.divisor] : [tree.numerator, tree.denominator];
      if (!hasVariable(bottom)) return scaled(1 / valueOf(bottom), operationOf(top));
      return joined('product', [operationOf(top), toThe(bottom, Rational.MINUS_ONE)]);
    }
    case 'power':
      if (!hasVariable(tree.exponent)) return toThe(tree.base, rationalOf(tree.exponent));
      return { kind: 'exp', inner: scaled(lnOf(tree.base), operationOf(tree.exponent)) };
    case 'root':
      return toThe(tree.radicand, rationalOf(tree.index ?? number(2))?.reciprocal() ?? null);
    case 'log':
      return scaled(1 / lnOf(tree.base ?? number(10)), { kind: 'ln', inner: operationOf(tree.argument) });
    case 'call':
      if (tree.name === 'ln' || tree.name === 'abs' || tree.name === 'sin' || tree.name === 'cos')
        return { kind: tree.name, inner: operationOf(tree.argument) };
  }
  throw unproven();
}

/** Worked exactly and then rounded, since the logarithm of a rounded 1.001 has lost digits. */
function lnOf(base: Expression): number {
  return hasVariable(base) ? NaN : valueOf(call('ln', base));
}
