import { NoValue } from '../faults';
import { exactOf } from '../numbers/exact';
import { factorialOf } from '../numbers/integers';
import { Rational } from '../numbers/rational';
import { spend, type Pass } from './pass';
import { asFraction } from './smallFraction';
import type { Value } from './value';

/** The next factorial is past 10^1000. */
const LARGEST = 449n;

export function factorial(operand: Value, pass: Pass): Value {
  const whole = asFraction(operand);
  if (!whole?.isInteger() || whole.isNegative()) throw new NoValue('factorialOperand');
  if (whole.numerator > LARGEST) throw new NoValue('overflow');
  const count = Number(whole.numerator);
  spend(pass, count, 256);
  return exactOf(Rational.of(factorialOf(count)));
}
