import {
  type Expression,
  isExpression,
  point,
  type Relation,
  relation,
  sameTree,
  sum,
  variable,
} from '@algebra-photo-solver/notation';
import { raised } from '../../core/convert';
import { Decline } from '../../core/decline';
import { hasVariable } from '../../core/shape';
import { balanceOf, type Curve, takeCurves, termsOfCurve } from '../../plane/curve';
import { exact, formula, type Found, isNil, known, maths, workedOut, ZERO } from '../../plane/maths';
import {
  isFixed,
  isName,
  numbered,
  ORIGIN,
  type Pair,
  pairOf,
  takeMentions,
  takePoints,
  takeStated,
} from '../../plane/points';
import { sampledQuadratic, turningPlace } from '../../plane/sampled';
import { plus, shifted, times } from '../../plane/writing';
import { aside, type Step } from '../../steps/step';
import { realSign, substitute } from '../../toolkit';
import type { Givens } from '../givens';
import { LINES } from './rules';
import { halfway, midpointOf, squaredDistance } from './segments';

export interface Measures {
  readonly centre: Pair;
  /** The square of the radius. */
  readonly squared: Expression;
}

/** Its own measures are the check's. `find` gives the steps' ones, and ends on the standard form. */
export interface Circle extends Measures {
  find(): Found<Measures>;
}

export function standardFormOf({ centre: [h, k], squared }: Measures): Relation {
  return relation(sum([raised(shifted('x', h), 2), raised(shifted('y', k), 2)]), '=', squared);
}

function completingSteps(given: Relation, linear: Pair, constant: Expression, measures: Measures): Step[] {
  const standard = standardFormOf(measures);
  if (sameTree(given, standard)) return [aside(LINES.inCircleForm, given)];
  const added = measures.centre.map((half) => plus(exact(maths('h^2', { h: half }))));
  const groups = ['x', 'y'].map((name, at) => [
    raised(variable(name), 2),
    ...times(linear[at] as Expression, variable(name)),
  ]);
  const gathered = relation(sum(groups.flat()), '=', constant);
  const completed = relation(
    sum(groups.flatMap((terms, at) => [...terms, ...(added[at] ?? [])])),
    '=',
    sum([constant, ...added.flat()]),
  );
  return [
    ...(sameTree(gathered, given) ? [] : [aside(LINES.gather, gathered)]),
    ...(added.flat().length > 0
      ? [aside(LINES.completeSquares, completed), aside(LINES.asSquares, standard)]
      : []),
  ];
}

/** Null unless the curve is a circle in x and y. */
export function circleOf(curve: Curve): Circle | null {
  const terms = termsOfCurve(curve);
  if (terms?.degree !== 2 || curve.parameters.length > 0 || !isNil(terms.at(1, 1))) return null;
  if (curve.letters.join('') !== 'xy' || !isNil(maths('a - b', { a: terms.at(2), b: terms.at(0, 2) })))
    return null;
  const divided = (...powers: [number, number]): Expression =>
    exact(maths('b/a', { a: terms.at(2), b: terms.at(...powers) }));
  const linear: Pair = [divided(1, 0), divided(0, 1)];
  const [h, k] = linear.map((b) => exact(maths('-b/2', { b }))) as [Expression, Expression];
  const constant = exact(maths('-c', { c: divided(0, 0) }));
  const value: Measures = { centre: [h, k], squared: exact(maths('c + h^2 + k^2', { c: constant, h, k })) };
  if (realSign(value.squared) !== 1)
    throw new Decline('unsupported', 'This is not a circle: the square of its radius would not be positive.');

  const balance = balanceOf(curve.equation);
  const acrossX = substitute(balance, { y: ZERO });
  const centre: Pair = [turningPlace(acrossX, 'x'), turningPlace(substitute(balance, { x: ZERO }), 'y')];
  const depth = {
    p: substitute(balance, { x: centre[0], y: centre[1] }),
    a: sampledQuadratic(acrossX, 'x').a,
  };
  return {
    centre,
    squared: maths('-p/a', depth),
    find: () => ({ steps: completingSteps(curve.equation, linear, constant, value), value }),
  };
}

function described(
  truth: Measures,
  findCentre: () => Found<Pair>,
  findSquared: (centre: Pair) => Found<Expression>,
): Circle {
  return {
    ...truth,
    find() {
      const centre = findCentre();
      const squared = findSquared(centre.value);
      if (realSign(squared.value) !== 1)
        throw new Decline('unsupported', 'A circle needs a radius greater than 0.');
      const value = { centre: centre.value, squared: squared.value };
      const putIn = aside(LINES.putCircle, standardFormOf(value), point(value.centre), value.squared);
      return {
        steps: [
          ...centre.steps,
          ...squared.steps,
          aside(LINES.circleForm, formula('(x - h)^2 + (y - k)^2 = r^2')),
          putIn,
        ],
        value,
      };
    },
  };
}

function reaching(on: Pair): (centre: Pair) => Found<Expression> {
  return (centre) =>
    workedOut(
      LINES.radiusSquared,
      maths('r^2'),
      maths('(x_2 - x_1)^2 + (y_2 - y_1)^2', numbered(centre, on)),
      point(on),
    );
}

function takeRadius(givens: Givens): Expression | null {
  const radius = takeStated(givens, 'radius') ?? givens.assigned('r');
  const diameter = radius ? null : takeStated(givens, 'diameter');
  const length = radius ?? (diameter && isExpression(diameter) ? maths('d/2', { d: diameter }) : null);
  return length && isExpression(length) && !hasVariable(length) && realSign(length) === 1 ? length : null;
}

/** Where a circle about this centre touches the axis that it is said to. */
function takeContacts(givens: Givens, [h, k]: Pair): Pair[] {
  if (!givens.question.facts.some(({ term }) => term === 'tangentLine')) return [];
  const contacts: Pair[] = [
    ...(givens.has('xAxis') ? [[h, ZERO] as const] : []),
    ...(givens.has('yAxis') ? [[ZERO, k] as const] : []),
  ];
  if (contacts.length > 0) givens.has('tangentLine');
  return contacts;
}

/** The one circle that all the givens describe. */
export function readCircle(givens: Givens): Circle | null {
  givens.takeWhere(isName);
  takeMentions(givens, 'centre', 'radius');
  const [curve, another] = takeCurves(givens);
  if (curve) return another ? null : circleOf(curve);
  const points = takePoints(givens);
  const [first, second, third] = points;
  if (!isFixed(points) || third) return null;
  if (first && second && givens.has('diameterEnds')) {
    const truth = {
      centre: halfway(first, second),
      squared: maths('s/4', { s: squaredDistance(first, second) }),
    };
    return described(truth, () => midpointOf(first, second), reaching(first));
  }
  const centre = givens.has('centreAtOrigin') ? ORIGIN : pairOf(takeStated(givens, 'centre') ?? undefined);
  if (!centre || !isFixed([centre])) return null;
  const [radius, [on, secondOn]] = [takeRadius(givens), [...points, ...takeContacts(givens, centre)]];
  const findCentre = (): Found<Pair> => known([exact(centre[0]), exact(centre[1])]);
  if (on)
    return radius || secondOn
      ? null
      : described({ centre, squared: squaredDistance(centre, on) }, findCentre, reaching(on));
  if (!radius) return null;
  const squared = maths('r^2', { r: radius });
  return described({ centre, squared }, findCentre, () =>
    workedOut(LINES.radiusGiven, maths('r^2'), squared),
  );
}
