import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, nodesOf, number, type Statement, sum } from '@algebra-photo-solver/notation';
import type { StepRule } from '../steps/step';
import { rationalOf } from './convert';
import { FAULTS } from './faults';
import { numberValue } from './numbers';
import { divisorOf } from './shape';

/** A part that only lets its node have a value for some numbers. */
export interface Restriction {
  readonly needs: 'nonZero' | 'nonNegative' | 'positive' | 'base';
  readonly part: Expression;
  /** One of `FAULTS`. */
  readonly reason: StepRule;
}

const NONE: readonly Restriction[] = [];

function when(
  applies: unknown,
  needs: Restriction['needs'],
  part: Expression | null,
  reason: StepRule,
): readonly Restriction[] {
  return applies && part ? [{ needs, part, reason }] : NONE;
}

/** `read` gives the value of an index or an exponent. */
export function restrictionsAt(node: Expression, read = rationalOf): readonly Restriction[] {
  switch (node.kind) {
    case 'mixed':
      return when(true, 'nonZero', number(node.denominator), FAULTS.zeroDenominator);
    case 'fraction':
    case 'divide':
      return when(true, 'nonZero', divisorOf(node), FAULTS.zeroDenominator);
    case 'root': {
      const index = node.index ? read(node.index) : Rational.TWO;
      if (index?.isZero()) return when(true, 'nonZero', node.index, FAULTS.zeroIndex);
      return when(
        index && index.numerator % 2n === 0n,
        'nonNegative',
        node.radicand,
        FAULTS.negativeRadicand,
      );
    }
    case 'log':
      return [
        ...when(true, 'base', node.base, FAULTS.logBase),
        ...when(true, 'positive', node.argument, FAULTS.logArgument),
      ];
    case 'call':
      return when(node.name === 'ln', 'positive', node.argument, FAULTS.logArgument);
    case 'power': {
      const exponent = read(node.exponent);
      if (!exponent || (exponent.isInteger() && exponent.sign() > 0)) return NONE;
      return [
        ...when(exponent.denominator % 2n === 0n, 'nonNegative', node.base, FAULTS.negativeRadicand),
        ...when(exponent.sign() <= 0, 'nonZero', node.base, FAULTS.powerOfZero),
      ];
    }
    default:
      return NONE;
  }
}

/** Inner parts come before those that hold them. */
export function restrictionsOf(tree: Statement): Restriction[] {
  return nodesOf(tree)
    .reverse()
    .flatMap((node) => restrictionsAt(node));
}

/** Whether a value of the part leaves its node with none. `sign` gives null where it cannot tell. */
export function breaks(
  { needs }: Restriction,
  value: Expression,
  sign: (tree: Expression) => number | null,
): boolean {
  const found = sign(value);
  if (found === null) return false;
  if (needs === 'nonZero') return found === 0;
  if (needs === 'nonNegative') return found < 0;
  return (
    found <= 0 || (needs === 'base' && (numberValue(value)?.isOne() ?? sign(sum([value, number(-1)])) === 0))
  );
}
