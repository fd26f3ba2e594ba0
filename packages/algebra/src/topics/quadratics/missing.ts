import {
  type Expression,
  isExpression,
  nodesOf,
  print,
  relation,
  type Statement,
  sum,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Answer, Worked } from '../../answers/answer';
import { treeOf, valueOf } from '../../answers/values';
import { ofKind, sameValue } from '../../check/kit';
import { isEquation, termsOf } from '../../core/shape';
import { curveOf, termsIn } from '../../plane/curve';
import { exact, formula, maths, ZERO } from '../../plane/maths';
import { pairOf, takeStated } from '../../plane/points';
import type { Requirement } from '../../plane/requirement';
import { sampledQuadratic } from '../../plane/sampled';
import { aside } from '../../steps/step';
import { solveEquation, substitute } from '../../toolkit';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { type Parabola, placed, trueTurn, turnOf } from './parabola';
import { standardOf } from './quadratic';
import { QUADRATICS } from './rules';
import { formShownBy, inForm } from './vertexForm';

function takeNumber(givens: Givens, term: 'maximum' | 'minimum'): Expression | null {
  const stated = takeStated(givens, term);
  return stated && isExpression(stated) ? stated : null;
}

/** The vertex, the axis or the extreme value is given, and a coefficient is not. */
export function turnRequirement(parabola: Parabola, givens: Givens): Requirement | null {
  const { a, b, letter } = parabola;
  const [vertex, axis] = [
    pairOf(takeStated(givens, 'vertex') ?? undefined),
    takeStated(givens, 'axisOfSymmetry'),
  ];
  const [most, least] = [takeNumber(givens, 'maximum'), takeNumber(givens, 'minimum')];
  const [named, at] = axis && isEquation(axis) ? axis.sides : [];
  if ((vertex && (axis || most || least)) || (named && print(named) !== letter) || (most && least))
    return null;
  const [place, height] = vertex ? placed(parabola, vertex) : [at, most ?? least];
  const [truePlace, trueHeight] = trueTurn(parabola);
  const reached = substitute(standardOf(parabola, letter), {
    [letter]: place ?? exact(maths('-b/(2a)', { a, b })),
  });
  const steps = [
    ...(place ? [aside(QUADRATICS.axisIs, formula('-b/(2a) = h', { a, b, h: place }), place)] : []),
    ...(height ? [aside(QUADRATICS.heightIs, relation(reached, '=', height), height)] : []),
  ];
  const opens = most ? ['a < 0'] : least ? ['a > 0'] : [];
  if (steps.length === 0) return null;
  return {
    title: 'Parabola',
    steps: [...parabola.steps, ...steps],
    conditions: [
      ...steps.map(({ shown }) => shown as Statement),
      ...opens.map((text) => formula(text, { a })),
    ],
    truths: [
      ...(place ? [relation(truePlace, '=', place)] : []),
      ...(height
        ? [relation(place ? substitute(parabola.written, { [letter]: place }) : trueHeight, '=', height)]
        : []),
      ...opens.map((text) => formula(text, { ...sampledQuadratic(parabola.written, letter) })),
    ],
  };
}

/** The letters of a pattern such as a(x + b)^2 + c, in which each stands once. */
export function patternExercise(parabola: Parabola, pattern: Statement, givens: Givens): Exercise | null {
  const { letter, written, a } = parabola;
  const shape = isExpression(pattern) ? pattern : curveOf(pattern)?.formula;
  if (!shape || formShownBy(pattern, parabola) !== 'vertex') return null;
  const letters = variablesOf(shape).filter((name) => name !== letter);
  const asked = givens.alsoAsks('value').flatMap(({ values }) => values.map((value) => print(value)));
  const bracket = nodesOf(shape).find((node) => node.kind === 'power');
  if (bracket?.kind !== 'power' || asked.sort().join() !== letters.join()) return null;
  const work = (): Worked => {
    const [h, k] = turnOf(parabola).value;
    const lead = termsIn(shape, [letter])?.at(2) ?? ZERO;
    const rest = sum(termsOf(shape).filter((term) => !variablesOf(term).includes(letter)));
    const matched = [
      relation(lead, '=', a),
      relation(substitute(bracket.base, { [letter]: h }), '=', ZERO),
      relation(rest, '=', k),
    ];
    const values = letters.flatMap((name) =>
      matched
        .filter((each) => variablesOf(each).includes(name))
        .flatMap((each) => solveEquation(each, name).roots),
    );
    const answer: Answer = { kind: 'points', letters, points: [values.map((value) => valueOf(value))] };
    return {
      title: 'Vertex form',
      steps: [...inForm(parabola, 'vertex').steps, aside(QUADRATICS.compare, { answer }, shape)],
      answer,
    };
  };
  return {
    type: 'expression',
    work,
    check: (answer) =>
      ofKind(answer, 'points', ({ points: [values, another] }) => {
        if (values?.length !== letters.length || another) return 'wrong';
        return sameValue(
          written,
          substitute(shape, Object.fromEntries(values.map((value, at) => [letters[at], treeOf(value)]))),
        );
      }),
  };
}
