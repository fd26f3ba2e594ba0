import { type Expression, negate, product, sum, variable } from '@algebra-photo-solver/notation';
import { factorsOf, opposite, termsOf } from '../core/shape';
import { rationalOf } from '../toolkit';
import { exact, isNil } from './maths';

/** A coefficient times something, as books write it: x, -x, (2/5)x, (1 + √2)x. Nothing where it is 0. */
export function times(coefficient: Expression, body: Expression): Expression[] {
  if (isNil(coefficient)) return [];
  if (coefficient.kind === 'negate') return times(coefficient.operand, body).map(negate);
  return [rationalOf(coefficient)?.isOne() ? body : product([...factorsOf(coefficient), body])];
}

/** The terms that a constant adds to a sum. */
export function plus(constant: Expression): readonly Expression[] {
  return isNil(constant) ? [] : termsOf(constant);
}

/** x - 3, x + 3 or x, for a letter less 3, -3 or 0. */
export function shifted(letter: string, by: Expression): Expression {
  return sum([variable(letter), ...plus(exact(opposite(by)))]);
}
