import { isWithin } from '../engine/site';
import { Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  type ExpressionOf,
  fraction,
  number,
  recurring,
  recurringValue,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { scaled } from '../../core/convert';
import { fact, type Step } from '../../steps/step';
import { detailed, move, type Simplifier } from '../engine/rule';
import { SIMPLIFY } from '../rulebook';

/** x = 0.4777…, so 100x - 10x = 47.777… - 4.777…, and x = 43/90. */
export function recurringSteps(decimal: ExpressionOf<'recurring'>, name = 'x'): Step[] {
  const [whole = '', lead = ''] = decimal.digits.split('.');
  const { repeating } = decimal;
  const { numerator, denominator } = recurringValue(decimal);
  const times = (factor: bigint): Expression => scaled(Rational.of(factor), [variable(name)]);
  const shifted = (digits: string, isPast: boolean): Step[] => {
    const factor = 10n ** BigInt(digits.length);
    const moved = recurring(`${BigInt(whole + digits)}.`, repeating);
    return digits === '' ? [] : [fact(SIMPLIFY.shiftRecurring, times(factor), moved, factor, isPast)];
  };
  return [
    fact(SIMPLIFY.nameRecurring, variable(name), decimal, name),
    ...shifted(lead, false),
    ...shifted(lead + repeating, true),
    fact(SIMPLIFY.subtractRecurring, times(denominator), number(numerator)),
    fact(
      SIMPLIFY.divideRecurring,
      variable(name),
      fraction(number(numerator), number(denominator)),
      denominator,
    ),
  ];
}

/** 0.333… → 3/9 */
export const readRecurring: Simplifier = (site) => {
  const { node } = site;
  if (node.kind !== 'recurring') return null;
  const { numerator, denominator } = recurringValue(node);
  const name = ['x', 'r', 'd'].find(
    (letter) => !isWithin(site, (holder) => variablesOf(holder.node).includes(letter)),
  );
  return [
    detailed(move('recurringToFraction', fraction(number(numerator), number(denominator))), () =>
      recurringSteps(node, name),
    ),
  ];
};
