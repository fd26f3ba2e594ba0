import {
  apply,
  compound,
  type Expression,
  point,
  print,
  product,
  relation,
  type Statement,
  sum,
  variable,
} from '@algebra-photo-solver/notation';
import { allOf, holdsAt, ofKind, rightIf, sameCurve, sameValue } from '../../check/kit';
import { Decline } from '../../core/decline';
import { isEquation } from '../../core/shape';
import { type Curve, curveOf } from '../../plane/curve';
import { exact, formula, type Found, isNil, known, maths, summary, workedOut, ZERO } from '../../plane/maths';
import { isFixed, numbered, ORIGIN, type Pair, pairOf, takePoints, takeStated } from '../../plane/points';
import { shifted, times } from '../../plane/writing';
import { aside, type Step } from '../../steps/step';
import { solveEquation, solveSystem, substitute } from '../../toolkit';
import type { Verdict } from '../../types';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { takeRoots } from './fromRoots';
import { type Parabola, parabolaOf, placed, trueTurn } from './parabola';
import { standardOf } from './quadratic';
import { QUADRATICS } from './rules';
import { drawParabola } from './vertex';
import { type Form, inForm, isInForm, vertexFormOf } from './vertexForm';

/** A parabola that is known by its points. */
interface Description {
  readonly isSideways?: boolean;
  /** The right side of its equation. */
  find(): Found<Expression>;
  fits(parabola: Parabola): Verdict;
}

const NO_PARABOLA = 'No single parabola fits what is given.';

function passesThrough(points: readonly Pair[]): Description['fits'] {
  return ({ curve }) => allOf(points.map(([x, y]) => holdsAt(curve.equation, { x, y })));
}

function withLeadFrom(on: Pair, start: Step, shape: (a: Expression) => Expression): Found<Expression> {
  const condition = relation(on[1], '=', substitute(shape(variable('a')), { x: on[0] }));
  const { steps, roots } = solveEquation(condition, 'a');
  const [a] = roots;
  if (!a || isNil(a)) throw new Decline('unsupported', NO_PARABOLA);
  const value = shape(exact(a));
  const found = summary(
    QUADRATICS.findLead,
    formula('a = v', { v: exact(a) }),
    [aside(QUADRATICS.findLead, condition, point(on)), ...steps],
    point(on),
  );
  return { steps: [start, found, aside(QUADRATICS.putLead, formula('y = v', { v: value }))], value };
}

function byVertex(vertex: Pair, on: Pair): Description {
  const shape = (a: Expression): Expression => vertexFormOf(a, vertex, 'x');
  return {
    find: () =>
      withLeadFrom(
        on,
        aside(QUADRATICS.fromVertex, formula('y = v', { v: shape(variable('a')) }), point(vertex)),
        shape,
      ),
    fits: (parabola) =>
      allOf([passesThrough([vertex, on])(parabola), sameValue(vertex[0], trueTurn(parabola)[0])]),
  };
}

function byZeros(zeros: Pair, on: Pair): Description {
  const shape = (a: Expression): Expression =>
    sum(times(a, product(zeros.map((zero) => shifted('x', zero)))));
  const middle = maths('(r + s)/2', { r: zeros[0], s: zeros[1] });
  return {
    find: () =>
      withLeadFrom(on, aside(QUADRATICS.fromZeros, formula('y = v', { v: shape(variable('a')) })), shape),
    fits: (parabola) =>
      allOf([
        passesThrough([on, ...zeros.map((x): Pair => [x, ZERO])])(parabola),
        sameValue(middle, trueTurn(parabola)[0]),
      ]),
  };
}

function byThreePoints(points: readonly Pair[]): Description {
  return {
    find() {
      const equations = points.map(([x, y]) => formula('ax^2 + bx + c = y', { x, y }));
      const { steps, point: solution } = solveSystem(equations);
      const { a, b, c } = solution ?? {};
      if (!a || !b || !c || isNil(a)) throw new Decline('unsupported', NO_PARABOLA);
      const value = standardOf({ a, b, c }, 'x');
      return {
        steps: [
          aside(QUADRATICS.threePoints, compound('lines', equations)),
          summary(QUADRATICS.solveThree, formula('y = v', { v: value }), steps),
        ],
        value,
      };
    },
    fits: passesThrough(points),
  };
}

/** The focus as a place and a height, and the height of the directrix. */
function byFocus([h, f]: Pair, d: Expression, isSideways: boolean): Description {
  const [letter, other] = isSideways ? ['y', 'x'] : ['x', 'y'];
  const definition = formula('(u - h)^2 + (v - q)^2 = (v - d)^2', {
    u: variable(letter),
    v: variable(other),
    h,
    q: f,
    d,
  });
  return {
    isSideways,
    find() {
      const turn: Pair = [exact(h), exact(maths('(q + d)/2', { q: f, d }))];
      const p = workedOut(
        QUADRATICS.fromFocus,
        'p',
        maths('q - k', { q: exact(f), k: turn[1] }),
        point(placed({ isSideways }, turn)),
      );
      if (isNil(p.value)) throw new Decline('unsupported', NO_PARABOLA);
      const a = workedOut(QUADRATICS.leadFromFocus, 'a', maths('1/(4p)', { p: p.value }));
      const value = vertexFormOf(a.value, turn, letter);
      const last = aside(
        QUADRATICS.vertexForm,
        relation(variable(other), '=', value),
        a.value,
        point(placed({ isSideways }, turn)),
      );
      return { steps: [...p.steps, ...a.steps, last], value };
    },
    fits: ({ curve }) => sameCurve(definition, curve.equation),
  };
}

/** Any two of the vertex, the focus and the directrix. */
function focal(vertex: Pair | null, focus: Pair | null, directrix: Statement | null): Description | null {
  const [letter, height] = directrix && isEquation(directrix) ? directrix.sides : [];
  const isSideways = letter
    ? print(letter) === 'x'
    : Boolean(vertex && focus && isNil(maths('y_1 - y_2', numbered(vertex, focus))));
  const [turn, inner] = [vertex, focus].map((at) => at && placed({ isSideways }, at));
  const mirrored = (of: Expression): Expression => maths('2k - q', { k: turn?.[1] ?? ZERO, q: of });
  if (inner && height) return turn ? null : byFocus(inner, height, isSideways);
  if (turn && height) return byFocus([turn[0], mirrored(height)], height, isSideways);
  return turn && inner && isNil(maths('x_1 - x_2', numbered(turn, inner)))
    ? byFocus(inner, mirrored(inner[1]), isSideways)
    : null;
}

function readDescription(givens: Givens): Description | null {
  const [vertex = null, focus = null] = (['vertex', 'focus'] as const).map((term) =>
    pairOf(takeStated(givens, term) ?? undefined),
  );
  const directrix = takeStated(givens, 'directrix');
  if (focus || directrix) return focal(vertex, focus, directrix);
  const height = takeStated(givens, 'yIntercept');
  const points = [
    ...takePoints(givens),
    ...(height ? [pairOf(height) ?? ([ZERO, height as Expression] as const)] : []),
  ];
  const [on] = points;
  if (!on || !isFixed([...points, vertex ?? ORIGIN])) return null;
  if (points.length !== 1) return points.length === 3 && !vertex ? byThreePoints(points) : null;
  const zeros = vertex ? null : takeRoots(givens);
  return vertex ? byVertex(vertex, on) : zeros && byZeros(zeros, on);
}

export function fromPointsExercise(givens: Givens, form: Form | null, isFunction: boolean): Exercise | null {
  const description = readDescription(givens);
  if (!description) return null;
  const { isSideways = false } = description;
  const left = variable(isSideways ? 'x' : 'y');
  const ours = (value: Expression): Parabola =>
    parabolaOf(curveOf(relation(left, '=', value)) as Curve) as Parabola;
  return {
    type: 'equation',
    work() {
      const found = description.find();
      const parabola = ours(found.value);
      const last =
        form && !isInForm(found.value, parabola.letter, form) ? inForm(parabola, form) : known(found.value);
      const named = isFunction && !isSideways ? apply('f', [variable('x')]) : left;
      return {
        title: 'Equation of a parabola',
        steps: [...found.steps, ...last.steps],
        answer: { kind: 'equation', equations: [relation(named, '=', last.value)] },
      };
    },
    check: (answer) =>
      ofKind(answer, 'equation', ({ equations: [written, another] }) => {
        const curve = written && !another ? curveOf(written) : null;
        const parabola = curve && parabolaOf(curve);
        if (parabola?.isSideways !== isSideways) return 'wrong';
        return allOf([
          description.fits(parabola),
          rightIf(!form || isInForm(parabola.written, parabola.letter, form)),
        ]);
      }),
    draw: () => drawParabola(ours(description.find().value)),
  };
}
