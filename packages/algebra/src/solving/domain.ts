import { type Expression, nodesOf, number, print, type Statement } from '@algebra-photo-solver/notation';
import { hasVariable } from '../core/shape';
import { substitute } from '../core/substitute';
import { involves } from './line';
import { compare, difference, rationalOf, realSign } from './values';

/** A part that only has a value for some numbers. */
export interface Restriction {
  readonly kind: 'denominator' | 'radicand' | 'logArgument' | 'logBase';
  readonly part: Expression;
}

function isEven(index: Expression | null): boolean {
  return index === null || (rationalOf(index)?.numerator ?? 1n) % 2n === 0n;
}

function restrictionsAt(node: Expression): Restriction[] {
  const when = (applies: unknown, kind: Restriction['kind'], part: Expression | null): Restriction[] =>
    applies && part ? [{ kind, part }] : [];
  switch (node.kind) {
    case 'fraction':
      return when(true, 'denominator', node.denominator);
    case 'divide':
      return when(true, 'denominator', node.divisor);
    case 'root':
      return when(isEven(node.index), 'radicand', node.radicand);
    case 'log':
      return [...when(true, 'logBase', node.base), ...when(true, 'logArgument', node.argument)];
    case 'call':
      return when(node.name === 'ln', 'logArgument', node.argument);
    case 'power': {
      const exponent = rationalOf(node.exponent);
      return [
        ...when(exponent && exponent.denominator % 2n === 0n, 'radicand', node.base),
        ...when(exponent && exponent.sign() <= 0, 'denominator', node.base),
      ];
    }
    default:
      return [];
  }
}

/** Inner parts come before those that hold them. */
export function restrictionsOf(tree: Statement): Restriction[] {
  return nodesOf(tree).reverse().flatMap(restrictionsAt);
}

/** Whether some values of the unknown might leave the tree with no value. */
export function isRestricted(tree: Statement, unknown: string): boolean {
  return restrictionsOf(tree).some(({ part }) => involves(part, unknown));
}

/** Expressions whose zeros are where the domain can begin or end. */
export function edgesOf({ kind, part }: Restriction): Expression[] {
  return kind === 'logBase' ? [part, difference(part, number(1))] : [part];
}

function faultOf({ kind, part }: Restriction, value: Expression): string | null {
  const sign = realSign(value);
  if (sign === null) return null;
  const named = part.kind !== 'variable' && hasVariable(part) ? ` ${print(part)}` : '';
  switch (kind) {
    case 'denominator':
      return sign === 0 ? `makes ${named ? 'the' : 'a'} denominator${named} zero` : null;
    case 'radicand':
      return sign < 0 ? 'puts a negative number under an even root' : null;
    case 'logArgument':
      return sign <= 0 ? `needs the logarithm of ${sign === 0 ? 'zero' : 'a negative number'}` : null;
    case 'logBase':
      return sign <= 0 || compare(value, number(1)) === 0
        ? 'gives a logarithm a base that is 1 or not positive'
        : null;
  }
}

/** Why a statement has no value at a point, as in "makes the denominator x - 2 zero"; null if it has one. */
export function domainFault(tree: Statement, point: Readonly<Record<string, Expression>>): string | null {
  for (const restriction of restrictionsOf(tree)) {
    const fault = faultOf(restriction, substitute(restriction.part, point));
    if (fault !== null) return fault;
  }
  return null;
}
