import {
  compound,
  constant,
  type Expression,
  negate,
  number,
  plusMinus,
  print,
  product,
  type Relation,
  root,
} from '@algebra-photo-solver/notation';
import { Decline } from '../../core/decline';
import { MAX_DEGREE, tooLarge } from '../../core/limits';
import { rootName, rootOf } from '../../core/roots';
import { hasImaginary, hasVariable, keyOf } from '../../core/shape';
import type { Line } from '../line';
import { move, NO_REAL_SOLUTION, type Rewrite, rewrite } from '../moves';
import { negateTerms } from '../terms';
import { rationalOf, realSign, simplest, type Style } from '../values';

/** The simplest form of a root. The square root of a negative number is i times a real one. */
export function simplestRoot(radicand: Expression, index: number, style: Style): Expression {
  if (hasVariable(radicand)) return rootOf(radicand, index);
  if (hasImaginary(radicand)) throw new Decline('unsupported', 'This needs the root of a complex number.');
  if (index !== 2 || realSign(radicand) !== -1) return simplest(rootOf(radicand, index), style);
  return simplest(product([constant('i'), root(simplest(negate(radicand), style))]), style);
}

/** (x - 4)^2 = 28 becomes x - 4 = 2√7 or x - 4 = -2√7, and x^3 = 8 becomes x = 2. */
export function takeRoot(line: Line): Rewrite | null {
  const block = line.isolated;
  const exponent = block?.kind === 'power' ? rationalOf(block.exponent) : null;
  if (block?.kind !== 'power' || !exponent?.isInteger() || exponent.numerator < 2n) return null;
  const index = exponent.toNumber();
  if (index > MAX_DEGREE) throw tooLarge('The degree is');
  const { right, context } = line;
  const sign = realSign(right);
  const equals = (value: Expression): Relation => line.withSides(block.base, value);
  if (sign === 0) return rewrite(move(equals(number(0)), 'A power is 0 only when its base is 0'));
  if (context.complex && index > 2) return null;
  const isEven = index % 2 === 0;
  if (isEven && sign === -1 && !context.complex) {
    const reason = `${index === 2 ? 'The square' : 'An even power'} of a real number is never negative`;
    return rewrite(move(NO_REAL_SOLUTION, `${reason}, so ${print(block)} cannot equal ${print(right)}`));
  }
  const radical = rootOf(right, index);
  const value = simplestRoot(right, index, context);
  const action = `Take the ${rootName(index)} of both sides`;
  const isUnchanged = keyOf(value) === keyOf(radical);
  const fact = `Simplify the root: ${print(radical)} = ${print(value)}`;
  if (!isEven || (context.positiveVariables && block.base.kind === 'variable')) {
    const purpose = isEven ? ', keeping the positive root since the variables are positive' : '';
    const taken = move(equals(radical), action, purpose);
    return isUnchanged ? rewrite(taken) : rewrite(taken, move(equals(value), fact));
  }
  const cases = compound('or', [equals(value), equals(negateTerms(value))]);
  return rewrite(
    move(equals(plusMinus(radical)), action, '. Both the positive and the negative root work'),
    move(
      cases,
      isUnchanged ? 'Write the two cases separately' : `${fact}. Then write the two cases separately`,
    ),
  );
}
