import { type Expression, nodesOf, point, relation, variable } from '@algebra-photo-solver/notation';
import { balanceOf, type Curve, takeCurve, termsOfCurve } from '../../plane/curve';
import { exact, formula, type Found, isNil, maths, ONE, workedOut, ZERO } from '../../plane/maths';
import type { Pair } from '../../plane/points';
import { turningPlace } from '../../plane/sampled';
import { aside } from '../../steps/step';
import { substitute } from '../../toolkit';
import type { Givens } from '../givens';
import { type Quadratic, quadraticIn, standardOf } from './quadratic';
import { QUADRATICS } from './rules';

/** One letter as a quadratic in the other: y in x, or x in y where it `isSideways`. */
export interface Parabola extends Quadratic {
  readonly curve: Curve;
  readonly isSideways: boolean;
  /** The letter that the quadratic gives. */
  readonly other: string;
}

export function parabolaOf(curve: Curve): Parabola | null {
  const terms = termsOfCurve(curve);
  if (terms?.degree !== 2 || !isNil(terms.at(1, 1))) return null;
  const isSideways = isNil(terms.at(2));
  const [letter, other] = isSideways ? [curve.letters[1], curve.letters[0]] : curve.letters;
  if (isSideways ? isNil(terms.at(1)) : isNil(terms.at(0, 1)) || !isNil(terms.at(0, 2))) return null;
  const [left, right] = curve.equation.sides;
  const at = (height: Expression, place = variable(letter)): Expression =>
    substitute(balanceOf(curve.equation), { [other]: height, [letter]: place });
  const isSolved =
    left?.kind === 'variable' &&
    left.name === other &&
    right &&
    !nodesOf(right).some((node) => node.kind === 'variable' && node.name === other);
  const written = isSolved ? right : maths('p/(q - r)', { p: at(ZERO), q: at(ZERO, ZERO), r: at(ONE, ZERO) });
  const quadratic = quadraticIn(written, letter, curve.equation, (standard) =>
    relation(variable(other), '=', standard),
  );
  return quadratic && { ...quadratic, curve, isSideways, other };
}

export function readParabola(givens: Givens): Parabola | null {
  const curve = takeCurve(givens);
  return curve && parabolaOf(curve);
}

/** A place along the quadratic's own letter and a height, as a point. It also turns a point back into those. */
export function placed({ isSideways }: Pick<Parabola, 'isSideways'>, [place, height]: Pair): Pair {
  return isSideways ? [height, place] : [place, height];
}

/** The check's place and height of the vertex. */
export function trueTurn({ written, letter }: Quadratic): Pair {
  const place = turningPlace(written, letter);
  return [place, substitute(written, { [letter]: place })];
}

/** Its letter stands only once, as in 2(x - 3)^2 + 1, so the vertex can be read off. */
export function isInVertexForm({ curve, letter }: Parabola): boolean {
  return (
    nodesOf(curve.equation).filter((node) => node.kind === 'variable' && node.name === letter).length === 1
  );
}

export function placeOfAxis(parabola: Parabola): Found<Expression> {
  const { a, b, letter, other, written } = parabola;
  const { steps, value } = workedOut(
    QUADRATICS.axis,
    letter,
    maths('-b/(2a)', { a, b }),
    formula('x = -b/(2a)', { x: variable(letter) }),
  );
  if (!isInVertexForm(parabola)) return { steps: [...parabola.steps, ...steps], value };
  const height = relation(variable(other), '=', exact(substitute(written, { [letter]: value })));
  return {
    steps: [
      aside(QUADRATICS.readVertex, parabola.curve.equation, relation(variable(letter), '=', value), height),
    ],
    value,
  };
}

/** The place and the height of the vertex. */
export function turnOf(parabola: Parabola): Found<Pair> {
  const { letter, other, curve } = parabola;
  const axis = placeOfAxis(parabola);
  const put = substitute(curve.formula ?? standardOf(parabola, letter), { [letter]: axis.value });
  const height = workedOut(QUADRATICS.height, other, put, relation(variable(letter), '=', axis.value));
  const value: Pair = [axis.value, height.value];
  return {
    steps: [
      ...axis.steps,
      ...(isInVertexForm(parabola) ? [] : height.steps),
      aside(QUADRATICS.vertex, point(placed(parabola, value))),
    ],
    value,
  };
}
