import { type Expression, number, point, print, relation, variable } from '@algebra-photo-solver/notation';
import type { Phrase } from '@algebra-photo-solver/questions';
import { treeOf } from '../../answers/values';
import { allOf, holdsAt, ofKind, rightIf } from '../../check/kit';
import { isLine, takeCurve } from '../../plane/curve';
import { drawCurves, marked } from '../../plane/drawing';
import { exact, ZERO } from '../../plane/maths';
import { type Pair, pointsAnswer } from '../../plane/points';
import { aside } from '../../steps/step';
import { rationalOf, substitute } from '../../toolkit';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { solvedForY } from './direction';
import { LINES } from './rules';

const MOST_SOLUTIONS = 6;
const PLACES_TRIED = 40;

/** "Find three solutions of 2x + y = 7." Ours have whole numbers where they can, and any others are right too. */
export function someSolutions(givens: Givens, { values: [wanted = ZERO] }: Phrase): Exercise | null {
  const [line, count] = [takeCurve(givens), Number(print(wanted))];
  const solved = line && isLine(line) ? solvedForY(line) : null;
  if (!line || !solved || !Number.isInteger(count) || count < 1 || count > MOST_SOLUTIONS) return null;
  const [across, up] = line.letters;
  const height = (x: Expression): Expression =>
    substitute(solved.value.equation.sides[1] ?? ZERO, { [across]: x });
  const tried = Array.from({ length: PLACES_TRIED }, (_, x): Pair => [number(x), exact(height(number(x)))]);
  const whole = tried.filter(([, y]) => rationalOf(y)?.isInteger());
  const pairs = (whole.length >= count ? whole : tried).slice(0, count);
  return {
    type: 'equation',
    work: () => ({
      title: 'Solutions of a linear equation',
      steps: [
        ...solved.steps,
        ...pairs.map(([x, y]) =>
          aside(LINES.choose, point([x, y]), relation(variable(across), '=', x), [
            variable(up),
            height(x),
            y,
          ]),
        ),
      ],
      answer: pointsAnswer(pairs),
    }),
    check: (answer) =>
      ofKind(answer, 'points', ({ points }) => {
        const said = points.map((values) => values.map(treeOf));
        return allOf([
          rightIf(new Set(said.map(([x = ZERO]) => print(exact(x)))).size === count),
          ...said.map(([x = ZERO, y = ZERO]) => holdsAt(line.equation, { [across]: x, [up]: y })),
        ]);
      }),
    draw: () => drawCurves([line], marked(pairs)),
  };
}
