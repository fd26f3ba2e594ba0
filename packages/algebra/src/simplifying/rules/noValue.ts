import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, number, print } from '@algebra-photo-solver/notation';
import { signOf } from '../../core/constants';
import { NoValue } from '../../core/decline';
import { numberValue } from '../../core/numbers';
import { contains } from '../../core/shape';
import type { Context, Rule } from '../engine/rule';
import { indexOf, isEven } from '../engine/signs';
import { exponentValue, isImaginaryUnit } from '../../core/term';

type SignTest = (part: Expression) => number | undefined;

function undefinedBecause(node: Expression, reason: string): NoValue {
  return new NoValue('Undefined', `${print(node)} is undefined, because ${reason}.`);
}

function notReal(node: Expression): NoValue {
  return new NoValue(
    'Not a real number',
    `${print(node)} is not a real number, because an even power of a real number is never negative.`,
  );
}

function faultOf(node: Expression, sign: SignTest, { complex }: Context): NoValue | null {
  switch (node.kind) {
    case 'mixed':
    case 'fraction':
    case 'divide': {
      const divisor =
        node.kind === 'divide'
          ? node.divisor
          : node.kind === 'mixed'
            ? number(node.denominator)
            : node.denominator;
      return sign(divisor) === 0 ? undefinedBecause(node, 'no number can be divided by zero') : null;
    }
    case 'root':
      if (node.index && sign(node.index) === 0)
        return undefinedBecause(node, 'a root cannot have the index 0');
      return !complex && (indexOf(node) ?? 1) % 2 === 0 && sign(node.radicand) === -1 ? notReal(node) : null;
    case 'power': {
      const exponent = exponentValue(node);
      if (exponent && exponent.sign() <= 0 && sign(node.base) === 0) {
        return undefinedBecause(node, 'only a positive power of zero has a value');
      }
      return !complex && exponent && isEven(exponent.denominator) && sign(node.base) === -1
        ? notReal(node)
        : null;
    }
    case 'log':
    case 'call': {
      if (node.kind === 'call' && node.name !== 'ln') return null;
      if ((sign(node.argument) ?? 1) <= 0)
        return undefinedBecause(node, 'only positive numbers have logarithms');
      const base = node.kind === 'log' ? node.base : null;
      const isBadBase = base && ((sign(base) ?? 1) <= 0 || numberValue(base)?.equals(Rational.ONE));
      return isBadBase ? undefinedBecause(node, 'the base of a logarithm must be positive and not 1') : null;
    }
    default:
      return null;
  }
}

/** 5/0 and √(-4) end the working. */
export const findNoValue: Rule = ({ node }, context) => {
  const fault = faultOf(node, (part) => numberValue(part)?.sign(), context);
  if (fault) throw fault;
  return null;
};

/** So does √(1 - √2), whose sign is worth finding only once nothing else can be done. */
export const findNoValueInConstant: Rule = ({ node }, context) => {
  const sign: SignTest = (part) =>
    numberValue(part) || contains(part, (inner) => inner.kind === 'variable' || isImaginaryUnit(inner))
      ? undefined
      : (signOf(part, context.radians) ?? undefined);
  const fault = faultOf(node, sign, context);
  if (fault) throw fault;
  return null;
};
