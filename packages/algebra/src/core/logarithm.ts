import { call, constant, type Expression, log, number } from '@algebra-photo-solver/notation';
import { keyOf } from './shape';

export interface Logarithm {
  readonly base: Expression;
  readonly argument: Expression;
  /** The same logarithm, of something else. */
  readonly of: (argument: Expression) => Expression;
}

export function logarithmOf(node: Expression): Logarithm | null {
  if (node.kind !== 'log' && (node.kind !== 'call' || node.name !== 'ln')) return null;
  const base = node.kind === 'log' ? (node.base ?? number(10)) : constant('e');
  return { base, argument: node.argument, of: (argument) => ({ ...node, argument }) };
}

export function isLogarithm(node: Expression): boolean {
  return logarithmOf(node) !== null;
}

export function logTo(base: Expression, argument: Expression): Expression {
  if (base.kind === 'constant' && base.name === 'e') return call('ln', argument);
  return log(argument, keyOf(base) === '10' ? null : base);
}
