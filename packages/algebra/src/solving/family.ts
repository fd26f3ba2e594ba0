import { type Expression, nodesOf } from '@algebra-photo-solver/notation';
import { isLogarithm } from '../core/logarithm';
import { insideBars } from '../core/shape';
import type { RelationLine } from './line';
import { rationalOf } from './values';

/** The kind of equation or inequality, as a textbook's chapter would name it: "Quadratic". */
export function familyOf(line: RelationLine): string {
  const polynomial = line.polynomial();
  if (polynomial) return ['Linear', 'Linear', 'Quadratic'][polynomial.degree(line.unknown)] ?? 'Polynomial';
  const parts = nodesOf(line.relation).filter(line.has);
  const isRadical = (node: Expression): boolean =>
    node.kind === 'root' || (node.kind === 'power' && rationalOf(node.exponent)?.isInteger() === false);
  if (parts.some(isLogarithm)) return 'Logarithmic';
  if (parts.some((node) => node.kind === 'power' && line.has(node.exponent))) return 'Exponential';
  if (parts.some(isRadical)) return 'Radical';
  return parts.some(insideBars) ? 'Absolute value' : 'Rational';
}
