import {
  type Expression,
  isExpression,
  number,
  type Statement,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { ofKind, rightIf, sameValue } from '../../check/kit';
import { contains, hasVariable, isEquation } from '../../core/shape';
import { balanceOf, curveOf, termsIn } from '../../plane/curve';
import { exact, maths, ZERO } from '../../plane/maths';
import { aside } from '../../steps/step';
import { substitute } from '../../toolkit';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { FORMS } from './rules';

/** By degree. */
const FAMILIES = ['constant', 'linear', 'quadratic', 'cubic'];

function sideOf(given: Statement): Expression | null {
  return isExpression(given)
    ? given
    : isEquation(given)
      ? (curveOf(given)?.formula ?? balanceOf(given))
      : null;
}

/** For the check: a difference of this order between values that lie x apart, from the place `from` on. */
function difference(side: Expression, order: number, from = -1): Expression {
  if (order > 0)
    return maths('b - a', { a: difference(side, order - 1, from), b: difference(side, order - 1, from + 1) });
  const [across = 'x', up = ''] = variablesOf(side);
  const along = { k: number(from), x: variable(across) };
  return substitute(side, { [across]: maths('kx + 1/3', along), [up]: maths('17kx + 5', along) });
}

/** Equal steps give a polynomial constant differences in the end, and an exponential differences in one ratio. */
function isTruly(family: string, side: Expression): boolean | null {
  const vanishes = (order: number): string => sameValue(difference(side, order), ZERO);
  const [a = ZERO, b = ZERO, c = ZERO] = [-1, 0, 1].map((from) => difference(side, 1, from));
  const degree = FAMILIES.indexOf(family);
  const [holds, isLower] =
    degree < 0
      ? [sameValue(maths('ac', { a, c }), maths('b^2', { b })), vanishes(2)]
      : [vanishes(degree + 1), vanishes(degree)];
  return holds === 'wrong' || isLower === 'right'
    ? false
    : holds === 'right' && isLower === 'wrong'
      ? true
      : null;
}

/** Whether an equation or a function is linear, quadratic, cubic or exponential. */
export function familyExercise(givens: Givens): Exercise | null {
  const [family] =
    /linear|quadratic|cubic|exponential/.exec(givens.fact('ofFamily')?.said.toLowerCase() ?? '') ?? [];
  const given = givens.take('equation', 'definition', 'expression');
  const side = given && sideOf(given);
  const [across, up, third] = side ? variablesOf(side) : [];
  if (!family || !side || !across || third || (up && across + up !== 'xy')) return null;
  const degree = termsIn(side, [across, up])?.degree;
  const isExponential = contains(side, (node) => node.kind === 'power' && hasVariable(node.exponent));
  const isYes = family === (degree === undefined ? isExponential && 'exponential' : FAMILIES[degree]);
  return {
    type: 'other',
    work: () => ({
      title: 'Kind of equation',
      steps: [
        degree === undefined
          ? aside(isExponential ? FORMS.inExponent : FORMS.noPolynomial, side)
          : aside(FORMS.degree, exact(side), degree),
      ],
      answer: { kind: 'yesNo', isYes },
    }),
    check(answer) {
      const truth = isTruly(family, side);
      return truth === null ? 'unknown' : ofKind(answer, 'yesNo', (said) => rightIf(said.isYes === truth));
    },
  };
}
