import { type Expression, relation, variable } from '@algebra-photo-solver/notation';
import type { Answer, Word, Worked } from '../../answers/answer';
import { valueAnswer, wordAnswer } from '../../answers/values';
import { isValue, isWord, ofKind, rightIf, sameCurve, signOf } from '../../check/kit';
import type { Figure } from '../../figure/types';
import { drawCurves, marked } from '../../plane/drawing';
import { chip } from '../../plane/features';
import { interceptMarks } from '../../plane/intercepts';
import { formula, type Found } from '../../plane/maths';
import { arePoints, pointsAnswer } from '../../plane/points';
import { sampledQuadratic } from '../../plane/sampled';
import { aside } from '../../steps/step';
import { realSign } from '../../toolkit';
import type { Verdict } from '../../types';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { isInVertexForm, type Parabola, placed, placeOfAxis, trueTurn, turnOf } from './parabola';
import { QUADRATICS } from './rules';

export const CHIPS = [
  chip('Vertex form', 'write in'),
  chip('Vertex'),
  chip('Zeros'),
  chip('Maximum or minimum'),
  chip('Discriminant'),
];

export function drawParabola(parabola: Parabola): Figure | null {
  const vertex = marked([placed(parabola, turnOf(parabola).value)], 'vertex');
  return drawCurves([parabola.curve], [...vertex, ...interceptMarks(parabola.curve)]);
}

export function about(
  parabola: Parabola,
  label: string,
  work: () => Omit<Worked, 'title'>,
  check: Exercise['check'],
): Exercise {
  return {
    type: 'equation',
    label,
    work: () => ({ title: 'Parabola', ...work() }),
    check,
    draw: () => drawParabola(parabola),
    alternatives: () => CHIPS,
  };
}

export function lineAt(letter: string, place: Expression): Answer {
  return { kind: 'equation', equations: [relation(variable(letter), '=', place)] };
}

export function isLineAt(answer: Answer, letter: string, place: Expression): Verdict {
  return ofKind(answer, 'equation', ({ equations: [written, another] }) =>
    written && !another ? sameCurve(relation(variable(letter), '=', place), written) : 'wrong',
  );
}

export function vertexExercise(parabola: Parabola, givens: Givens): Exercise {
  return about(
    parabola,
    'Vertex',
    () => {
      const { steps, value } = turnOf(parabola);
      return { steps, answer: pointsAnswer([placed(parabola, value)]) };
    },
    (answer) => arePoints(answer, [placed(parabola, trueTurn(parabola))], givens),
  );
}

export function axisExercise(parabola: Parabola): Exercise {
  return about(
    parabola,
    'Axis of symmetry',
    () => {
      const { steps, value } = placeOfAxis(parabola);
      return { steps, answer: lineAt(parabola.letter, value) };
    },
    (answer) => isLineAt(answer, parabola.letter, trueTurn(parabola)[0]),
  );
}

type Way = Extract<Word, 'up' | 'down' | 'right' | 'left'>;

function wayFor({ isSideways }: Parabola, sign: number | null): Way {
  return isSideways ? (sign === 1 ? 'right' : 'left') : sign === 1 ? 'up' : 'down';
}

export function trueLead({ written, letter }: Parabola): Expression {
  return sampledQuadratic(written, letter).a;
}

function trueWay(parabola: Parabola): Way {
  return wayFor(parabola, signOf(trueLead(parabola)));
}

export function wayOf(parabola: Parabola): Found<Way> {
  const sign = realSign(parabola.a);
  const value = wayFor(parabola, sign);
  const step = aside(
    QUADRATICS.opens,
    formula(sign === 1 ? 'a > 0' : 'a < 0', { a: parabola.a }),
    sign === 1 ? 'positive' : 'negative',
    value,
  );
  return {
    steps: [...(isInVertexForm(parabola) && parabola.curve.formula ? [] : parabola.steps), step],
    value,
  };
}

/** Yes or no where one way is `claimed`. */
export function openingExercise(parabola: Parabola, claimed: Way | null): Exercise {
  return about(
    parabola,
    'Direction',
    () => {
      const { steps, value } = wayOf(parabola);
      return { steps, answer: claimed ? { kind: 'yesNo', isYes: value === claimed } : wordAnswer(value) };
    },
    (answer) =>
      claimed
        ? ofKind(answer, 'yesNo', ({ isYes }) => rightIf(isYes === (trueWay(parabola) === claimed)))
        : isWord(answer, trueWay(parabola)),
  );
}

export type Extreme = 'Maximum' | 'Minimum';

export function extremeFor(way: Way): Extreme {
  return way === 'up' ? 'Minimum' : 'Maximum';
}

/** With neither `asked` for, the answer says which there is. */
export function extremeExercise(
  parabola: Parabola,
  asked: Extreme | null,
  { conditions }: Givens,
): Exercise | null {
  if (parabola.isSideways) return null;
  const isHeight = (answer: Answer): Verdict =>
    ofKind(answer, 'value', ({ value }) => isValue(value, trueTurn(parabola)[1], conditions));
  return about(
    parabola,
    asked ?? '',
    () => {
      const way = wayOf(parabola);
      const label = extremeFor(way.value);
      if (asked && asked !== label) {
        const answer = wordAnswer('none');
        return {
          steps: [...way.steps, aside(QUADRATICS.unbounded, { answer }, way.value, asked.toLowerCase())],
          answer,
        };
      }
      const { steps, value } = turnOf(parabola);
      const answer = valueAnswer(value[1]);
      const last = [
        ...way.steps.slice(-1),
        aside(QUADRATICS.extreme, value[1], way.value, label.toLowerCase()),
      ];
      return {
        steps: [...steps, ...last],
        answer: asked ? answer : { kind: 'parts', parts: [{ label, answer }] },
      };
    },
    (answer) => {
      const label = extremeFor(trueWay(parabola));
      if (asked) return asked === label ? isHeight(answer) : isWord(answer, 'none');
      return ofKind(answer, 'parts', ({ parts: [part, another] }) =>
        part?.label === label && !another ? isHeight(part.answer) : 'wrong',
      );
    },
  );
}
