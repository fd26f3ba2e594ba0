import { NoValue } from '../faults';
import { divideExact, exactLog, exactOf, type Exact, type LogName } from '../numbers/exact';
import { Rational } from '../numbers/rational';
import type { Pass } from './pass';
import { divide, isExact, logarithmOfBall, signOf, toNonZeroBall, unlessTooLong, type Value } from './value';

function exactLogarithm(name: LogName, { coefficient, factor }: Exact): Exact | null {
  if (factor === null) return exactLog(name, coefficient);
  if (factor.kind === 'root') {
    return divideExact(exactLog(name, coefficient.power(2).multiply(factor.of)), exactOf(Rational.TWO));
  }
  return name === 'ln' && factor.kind === 'exp' && coefficient.isOne() ? exactOf(factor.of) : null;
}

export function logarithm(name: LogName, argument: Value, pass: Pass): Value {
  if (signOf(argument) <= 0) throw new NoValue('logArgument');
  const exact = isExact(argument) ? unlessTooLong(() => exactLogarithm(name, argument)) : null;
  return exact ?? { ball: logarithmOfBall(name, toNonZeroBall(argument, pass), pass), irrational: false };
}

export function logarithmToBase(base: Value, argument: Value, pass: Pass): Value {
  const divisor = signOf(base) > 0 ? logarithm('ln', base, pass) : null;
  if (divisor === null || signOf(divisor) === 0) throw new NoValue('logBase');
  return divide(logarithm('ln', argument, pass), divisor, pass);
}
