import type { Expression, ExpressionOf } from './tree';

/** Where brackets are needed, for plain text and for typeset maths, whose stacked fractions and radical bars group too. */
export type Medium = 'text' | 'typeset';

function isSigned(node: Expression): boolean {
  return node.kind === 'negate' || node.kind === 'plusMinus';
}

function isLoose(node: Expression): boolean {
  return node.kind === 'sum' || isSigned(node);
}

export const SUFFIXES = { percent: '%', factorial: '!', degrees: '°' } as const;

function hasSuffix(node: Expression): node is ExpressionOf<keyof typeof SUFFIXES> {
  return node.kind in SUFFIXES;
}

function startsWithDigit(node: Expression, medium: Medium): boolean {
  if (node.kind === 'power') return !bracketsAsBase(node.base) && startsWithDigit(node.base, medium);
  if (hasSuffix(node)) return !bracketsBeforeSuffix(node) && startsWithDigit(node.operand, medium);
  return (
    node.kind === 'number' ||
    node.kind === 'mixed' ||
    node.kind === 'recurring' ||
    (medium === 'typeset' && node.kind === 'fraction')
  );
}

/** Whether a term after the first shows its own sign, in place of a plus. */
export function bringsOwnSign(term: Expression): term is ExpressionOf<'negate' | 'plusMinus'> {
  return term.kind === 'plusMinus' || (term.kind === 'negate' && !term.added);
}

export function bracketsAsTerm(term: Expression, position: number): boolean {
  return position === 0 ? term.kind === 'sum' : isLoose(term);
}

/** -x + 4 at x = 0 is written -(0) + 4. A lone -0 is left, since it is typed on the way to -0.5. */
export function opensWithMinusZero(term: Expression, position: number): term is ExpressionOf<'negate'> {
  return (
    position === 0 && term.kind === 'negate' && term.operand.kind === 'number' && term.operand.digits === '0'
  );
}

export function bracketsAfterSign(operand: Expression): boolean {
  return isLoose(operand);
}

export function bracketsAsFactor(parent: ExpressionOf<'product'>, position: number, medium: Medium): boolean {
  const factor = parent.factors[position] as Expression;
  if (isLoose(factor) || factor.kind === 'summation') return true;
  if (factor.kind === 'product') return factor.explicit || !parent.explicit;
  if (factor.kind === 'divide') return !parent.explicit || position > 0;
  if (parent.explicit) return false;
  if (factor.kind === 'recurring') return true;
  if (medium === 'text' && (factor.kind === 'fraction' || factor.kind === 'mixed')) return true;
  return position > 0 && startsWithDigit(factor, medium);
}

export function bracketsAsDividend(dividend: Expression): boolean {
  return isLoose(dividend) || dividend.kind === 'summation';
}

export function bracketsAsDivisor(divisor: Expression): boolean {
  return bracketsAsDividend(divisor) || divisor.kind === 'product' || divisor.kind === 'divide';
}

export function bracketsAsBase(base: Expression): boolean {
  if (base.kind === 'call') return base.name !== 'abs';
  return !['number', 'variable', 'constant', 'subscript'].includes(base.kind);
}

export function bracketsBeforeSuffix({ kind, operand }: ExpressionOf<keyof typeof SUFFIXES>): boolean {
  const isNumeral = operand.kind === 'mixed' || operand.kind === 'recurring';
  return !(isNumeral && kind !== 'factorial') && bracketsAsBase(operand);
}

export function bracketsAfterSigma(term: Expression): boolean {
  return isLoose(term);
}

/** A base after which 2^3x could be meant as 2^(3x). */
export function isExponential(base: Expression): boolean {
  return base.kind === 'number' || (base.kind === 'constant' && base.name === 'e');
}
