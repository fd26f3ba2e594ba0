import type { Expression, ExpressionOf } from './tree';

/** Where brackets are needed, for plain text and for typeset maths, whose stacked fractions and radical bars group too. */
export type Medium = 'text' | 'typeset';

function isSigned(node: Expression): boolean {
  return node.kind === 'negate' || node.kind === 'plusMinus';
}

function isLoose(node: Expression): boolean {
  return node.kind === 'sum' || isSigned(node);
}

function startsWithDigit(node: Expression, medium: Medium): boolean {
  if (node.kind === 'power') return !bracketsAsBase(node.base) && startsWithDigit(node.base, medium);
  if (node.kind === 'percent')
    return !bracketsBeforePercent(node.operand) && startsWithDigit(node.operand, medium);
  return (
    node.kind === 'number' || node.kind === 'mixed' || (medium === 'typeset' && node.kind === 'fraction')
  );
}

/** Whether a term after the first shows its own sign, in place of a plus. */
export function bringsOwnSign(term: Expression): term is ExpressionOf<'negate' | 'plusMinus'> {
  return term.kind === 'plusMinus' || (term.kind === 'negate' && !term.added);
}

export function bracketsAsTerm(term: Expression, position: number): boolean {
  return position === 0 ? term.kind === 'sum' : isLoose(term);
}

export function bracketsAfterSign(operand: Expression): boolean {
  return isLoose(operand);
}

/** The x of f(x) keeps its brackets, which only its span records: without them, f would pass for a factor. */
function isArgument(factor: Expression, previous: Expression | undefined): boolean {
  if (factor.kind !== 'variable' || previous?.kind !== 'variable' || !factor.span) return false;
  return /^[fghp]$/i.test(previous.name) && factor.span.end - factor.span.start >= factor.name.length + 2;
}

export function bracketsAsFactor(parent: ExpressionOf<'product'>, position: number, medium: Medium): boolean {
  const factor = parent.factors[position] as Expression;
  if (isLoose(factor)) return true;
  if (factor.kind === 'product') return factor.explicit || !parent.explicit;
  if (factor.kind === 'divide') return !parent.explicit || position > 0;
  if (parent.explicit) return false;
  if (isArgument(factor, parent.factors[position - 1])) return true;
  if (medium === 'text' && (factor.kind === 'fraction' || factor.kind === 'mixed')) return true;
  return position > 0 && startsWithDigit(factor, medium);
}

export function bracketsAsDividend(dividend: Expression): boolean {
  return isLoose(dividend);
}

export function bracketsAsDivisor(divisor: Expression): boolean {
  return isLoose(divisor) || divisor.kind === 'product' || divisor.kind === 'divide';
}

export function bracketsAsBase(base: Expression): boolean {
  if (base.kind === 'call') return base.name !== 'abs';
  return base.kind !== 'number' && base.kind !== 'variable' && base.kind !== 'constant';
}

export function bracketsBeforePercent(operand: Expression): boolean {
  return operand.kind !== 'mixed' && bracketsAsBase(operand);
}
