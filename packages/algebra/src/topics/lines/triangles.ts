import { type Expression, sum } from '@algebra-photo-solver/notation';
import type { Phrase } from '@algebra-photo-solver/questions';
import { valueAnswer } from '../../answers/values';
import { isValue, ofKind } from '../../check/kit';
import { drawCurves, marked } from '../../plane/drawing';
import { formula, type Found, maths, workedOut } from '../../plane/maths';
import { isFixed, isName, numbered, type Pair, shownPoints, takePoints } from '../../plane/points';
import { aside } from '../../steps/step';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { LINES } from './rules';
import { squaredDistance } from './segments';

const AREA = '|x_1(y_2 - y_3) + x_2(y_3 - y_1) + x_3(y_1 - y_2)|/2';

function areaOf(corners: readonly Pair[]): Found<Expression> {
  const { steps, value } = workedOut(LINES.areaValue, 'A', maths(AREA, numbered(...corners)));
  return { steps: [aside(LINES.areaFormula, formula(`A = ${AREA}`), shownPoints(corners)), ...steps], value };
}

function perimeterOf(sides: readonly (readonly Pair[])[]): Found<Expression> {
  const lengths = sides.map((ends) =>
    workedOut(
      LINES.distanceFormula,
      'd',
      maths('√((x_2 - x_1)^2 + (y_2 - y_1)^2)', numbered(...ends)),
      shownPoints(ends),
    ),
  );
  const total = workedOut(LINES.perimeter, 'P', sum(lengths.map(({ value }) => value)));
  return { ...total, steps: [...lengths, total].flatMap(({ steps }) => steps) };
}

/** The area or the perimeter of a triangle, from its corners. */
export function triangleExercise(givens: Givens, { said }: Phrase): Exercise | null {
  givens.takeWhere(isName);
  const corners = takePoints(givens);
  const [p, q, r, fourth] = corners;
  if (!p || !q || !r || fourth || !isFixed(corners)) return null;
  const isArea = /area/i.test(said);
  const squares = { a: squaredDistance(p, q), b: squaredDistance(q, r), c: squaredDistance(r, p) };
  // Heron's formula, in the squares of the sides.
  const truth = maths(isArea ? '√(4ab - (a + b - c)^2)/4' : '√a + √b + √c', squares);
  const label = isArea ? 'Area' : 'Perimeter';
  return {
    type: 'other',
    label,
    work() {
      const { steps, value } = isArea
        ? areaOf(corners)
        : perimeterOf([
            [p, q],
            [q, r],
            [r, p],
          ]);
      return { title: `${label} of a triangle`, steps, answer: valueAnswer(value) };
    },
    check: (answer) => ofKind(answer, 'value', ({ value }) => isValue(value, truth, givens.conditions)),
    draw: () => drawCurves([], marked(corners, 'corner')),
  };
}
