/** What the checks know of a curve. It comes from values at a few points, never from collecting terms. */
import { type Expression, number, type Relation } from '@algebra-photo-solver/notation';
import { substitute } from '../core/substitute';
import { balanceOf, type Curve } from './curve';
import { maths, ONE, ZERO } from './maths';

export interface Coefficients {
  readonly a: Expression;
  readonly b: Expression;
  readonly c: Expression;
}

/** Of ax + by + c, the left side of a linear equation less its right. */
export function sampledLine(equation: Relation, [across, up]: Curve['letters']): Coefficients {
  const at = (x: Expression, y: Expression): Expression =>
    substitute(balanceOf(equation), { [across]: x, [up]: y });
  const c = at(ZERO, ZERO);
  return { a: maths('p - c', { p: at(ONE, ZERO), c }), b: maths('p - c', { p: at(ZERO, ONE), c }), c };
}

/** Of ax^2 + bx + c. */
export function sampledQuadratic(quadratic: Expression, letter: string): Coefficients {
  const at = (x: number): Expression => substitute(quadratic, { [letter]: number(x) });
  const values = { p: at(1), q: at(-1), c: at(0) };
  return { a: maths('(p + q)/2 - c', values), b: maths('(p - q)/2', values), c: values.c };
}

/** Where a quadratic turns: the secant across 0 and its bend give the place. */
export function turningPlace(quadratic: Expression, letter: string): Expression {
  return maths('-b/(2a)', { ...sampledQuadratic(quadratic, letter) });
}
