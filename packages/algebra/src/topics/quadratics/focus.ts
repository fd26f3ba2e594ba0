import { type Expression, point, relation, variable } from '@algebra-photo-solver/notation';
import type { Figure } from '../../figure/types';
import { curveOf } from '../../plane/curve';
import { drawCurves, marked } from '../../plane/drawing';
import { exact, maths, workedOut } from '../../plane/maths';
import { arePoints, type Pair, pointsAnswer } from '../../plane/points';
import { aside, type Step } from '../../steps/step';
import { substitute } from '../../toolkit';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { isInVertexForm, type Parabola, placed, trueTurn, turnOf } from './parabola';
import { QUADRATICS } from './rules';
import { about, isLineAt, lineAt, trueLead } from './vertex';

function focalSteps(parabola: Parabola, side: 'k + p' | 'k - p'): { steps: Step[]; at: Pair } {
  const turn = turnOf(parabola);
  const { steps, value: p } = workedOut(QUADRATICS.focalLength, 'p', maths('1/(4a)', { a: parabola.a }));
  const lead = isInVertexForm(parabola) ? parabola.steps : [];
  return {
    steps: [...turn.steps, ...lead, ...steps],
    at: [turn.value[0], exact(maths(side, { k: turn.value[1], p }))],
  };
}

/** The chord through the focus ends where the slope is 1, which is 1/(2a) from the axis. */
function trueFocalHeight(parabola: Parabola): Expression {
  const end = maths('h + 1/(2a)', { h: trueTurn(parabola)[0], a: trueLead(parabola) });
  return substitute(parabola.written, { [parabola.letter]: end });
}

export function focusExercise(parabola: Parabola, givens: Givens): Exercise {
  const focus = (): Pair => placed(parabola, focalSteps(parabola, 'k + p').at);
  const exercise = about(
    parabola,
    'Focus',
    () => ({
      steps: [...focalSteps(parabola, 'k + p').steps, aside(QUADRATICS.focus, point(focus()))],
      answer: pointsAnswer([focus()]),
    }),
    (answer) =>
      arePoints(answer, [placed(parabola, [trueTurn(parabola)[0], trueFocalHeight(parabola)])], givens),
  );
  return { ...exercise, draw: () => drawWithFocus(parabola) };
}

export function directrixExercise(parabola: Parabola): Exercise {
  const exercise = about(
    parabola,
    'Directrix',
    () => {
      const { steps, at } = focalSteps(parabola, 'k - p');
      const answer = lineAt(parabola.other, at[1]);
      return { steps: [...steps, aside(QUADRATICS.directrix, { answer })], answer };
    },
    (answer) =>
      isLineAt(
        answer,
        parabola.other,
        maths('2k - q', { k: trueTurn(parabola)[1], q: trueFocalHeight(parabola) }),
      ),
  );
  return { ...exercise, draw: () => drawWithFocus(parabola) };
}

function drawWithFocus(parabola: Parabola): Figure | null {
  const directrix = curveOf(relation(variable(parabola.other), '=', focalSteps(parabola, 'k - p').at[1]));
  const [vertex, focus] = [turnOf(parabola).value, focalSteps(parabola, 'k + p').at].map((at) =>
    placed(parabola, at),
  ) as [Pair, Pair];
  return drawCurves(
    [parabola.curve, ...(directrix ? [directrix] : [])],
    [...marked([vertex], 'vertex'), ...marked([focus], 'focus')],
  );
}
