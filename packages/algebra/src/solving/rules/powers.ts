import { Rational } from '@algebra-photo-solver/calculator';
import {
  compound,
  constant,
  type Expression,
  fraction,
  negate,
  number,
  plusMinus,
  product,
  type Relation,
  root,
  sum,
} from '@algebra-photo-solver/notation';
import { Decline } from '../../core/decline';
import { MAX_DEGREE, tooLarge } from '../../core/limits';
import { totalDegree } from '../../core/monomial';
import { numberTree } from '../../core/numbers';
import { rootName, rootOf } from '../../core/roots';
import { hasImaginary, hasVariable, keyOf } from '../../core/shape';
import { ONE } from '../../core/term';
import { simplifySteps } from '../../simplifying/simplify';
import { asides, opening, type Step, step } from '../../steps/step';
import type { RelationLine } from '../line';
import { anyOf, NO_REAL_SOLUTION, type Rewrite, rewrite } from '../rewrite';
import { SOLVE } from '../sentences/equations';
import { negateTerms } from '../terms';
import { rationalOf, realSign, simplest, type Style } from '../values';

/** The simplest form of a root. The square root of a negative number is i times a real one. */
export function simplestRoot(radicand: Expression, index: number, style: Style): Expression {
  if (hasVariable(radicand)) return rootOf(radicand, index);
  if (hasImaginary(radicand)) throw new Decline('unsupported', 'This needs the root of a complex number.');
  if (index !== 2 || realSign(radicand) !== -1) return simplest(rootOf(radicand, index), style);
  return simplest(product([constant('i'), root(simplest(negate(radicand), style))]), style);
}

/** How a root of a number is simplified, as side work. */
export function rootSteps(radical: Expression, style: Style): Step[] {
  return hasVariable(radical) ? [] : asides(simplifySteps(radical, style));
}

/** (x - 4)^2 = 28 becomes x - 4 = 2√7 or x - 4 = -2√7, and x^3 = 8 becomes x = 2. */
export function takeRoot(line: RelationLine): Rewrite | null {
  const block = line.isolated;
  const exponent = block?.kind === 'power' ? rationalOf(block.exponent) : null;
  if (block?.kind !== 'power' || !exponent?.isInteger() || exponent.numerator < 2n) return null;
  const index = exponent.toNumber();
  if (index > MAX_DEGREE) throw tooLarge('The degree is');
  const { right, context } = line;
  const sign = realSign(right);
  const equals = (value: Expression): Relation => line.withSides(block.base, value);
  if (sign === 0) return rewrite(step(SOLVE.zeroPower, equals(number(0))));
  if (context.complex && index > 2) return null;
  const isEven = index % 2 === 0;
  if (isEven && sign === -1 && !context.complex) {
    return rewrite(step(SOLVE.negativePower, NO_REAL_SOLUTION, block, right, index === 2));
  }
  const radical = rootOf(right, index);
  const value = simplestRoot(right, index, context);
  const change = keyOf(value) !== keyOf(radical) && [radical, value];
  if (!isEven || (context.positiveVariables && block.base.kind === 'variable')) {
    const taken = step(SOLVE.takeRoot, equals(radical), rootName(index), isEven);
    return change ? rewrite(taken, step(SOLVE.simplifyRoot, equals(value), change)) : rewrite(taken);
  }
  const cases = compound('or', [equals(value), equals(negateTerms(value))]);
  return rewrite(
    step(SOLVE.takeBothRoots, equals(plusMinus(radical)), rootName(index)),
    opening(step(SOLVE.twoCases, cases, change), change ? rootSteps(radical, context) : []),
  );
}

const I = constant('i');
const I_ROOT_THREE = product([I, root(number(3))]);
const ROOTS_OF_ONE: Readonly<Record<number, readonly Expression[]>> = {
  3: [
    ONE,
    ...[I_ROOT_THREE, negate(I_ROOT_THREE)].map((part) => fraction(sum([number(-1), part]), number(2))),
  ],
  4: [ONE, negate(ONE), I, negate(I)],
};

/** x^3 - 2 = 0 and x^4 + 1 = 0, which do not factor, over the complex numbers. */
export function takeEveryRoot(line: RelationLine): Rewrite | null {
  const [lead, last, third] = (line.context.complex && line.polynomial()?.terms) || [];
  const index = lead?.powers[line.unknown] ?? 0;
  const turns = ROOTS_OF_ONE[index];
  if (!lead || !last || third || !turns || totalDegree(lead.powers) > index || totalDegree(last.powers) > 0)
    return null;
  const value = last.coefficient.divide(lead.coefficient).negate();
  // (1 + i)^4 is -4.
  const one =
    index === 4 && value.isNegative()
      ? product([rootOf(numberTree(value.divide(Rational.of(-4))), 4), sum([ONE, I])])
      : rootOf(numberTree(value), index);
  const roots = turns.map((turn) => simplest(product([one, turn], true), line.context));
  return rewrite(step(SOLVE.allRoots, anyOf(line.unknown, roots), rootName(index), value, { all: turns }));
}
