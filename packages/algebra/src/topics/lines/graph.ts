import type { Phrase } from '@algebra-photo-solver/questions';
import { type Curve, isLine, takeCurve, termsOfCurve } from '../../plane/curve';
import { drawCurves } from '../../plane/drawing';
import { chip, features, isToBeGraphed } from '../../plane/features';
import { AXES, interceptExercise, interceptMarks, liesAlong } from '../../plane/intercepts';
import { isNil } from '../../plane/maths';
import { takeMentions } from '../../plane/points';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { circleOf } from './circle';
import { centreExercise, widthExercise } from './circleTasks';
import { drawLine, FORM_CHIPS } from './equation';
import { lineOf } from './straightLine';
import { slopeExercise } from './slope';

function intercepts(curve: Curve, givens: Givens): Exercise[] {
  return AXES.filter((axis) => !liesAlong(curve, axis)).map((axis) => interceptExercise(curve, axis, givens));
}

/** A line, a circle, or another relation that is no function of x and no parabola. */
export function graphExercise(ask: Phrase, givens: Givens): Exercise | null {
  const curve = takeCurve(givens);
  if (!curve || !isToBeGraphed(ask, curve, givens)) return null;
  if (isLine(curve)) {
    const line = lineOf(curve);
    givens.alsoAsks('slope', 'intercepts', 'xIntercept', 'yIntercept');
    takeMentions(givens, 'slope', 'intercepts', 'xIntercept', 'yIntercept');
    return features('Graph of a line', curve, {
      parts: [slopeExercise(line, givens), ...intercepts(curve, givens)],
      chips: FORM_CHIPS,
      draw: () => drawLine(line),
    });
  }
  const circle = circleOf(curve);
  if (circle) {
    const centre = centreExercise(circle, givens);
    givens.alsoAsks('centre', 'radius');
    return features('Circle', curve, {
      parts: [centre, widthExercise(circle, 'Radius', givens)],
      chips: [chip('Intercepts'), chip('Standard form', 'write in'), chip('General form', 'write in')],
      draw: () => centre.draw?.(centre.work().answer) ?? null,
    });
  }
  const terms = termsOfCurve(curve);
  const isParabola =
    terms?.degree === 2 && isNil(terms.at(1, 1)) && (isNil(terms.at(2)) || isNil(terms.at(0, 2)));
  const [first, ...others] = curve.formula || isParabola ? [] : intercepts(curve, givens);
  if (!first) return null;
  givens.alsoAsks('intercepts', 'xIntercept', 'yIntercept');
  return features('Graph', curve, {
    parts: [first, ...others],
    chips: [],
    draw: () => drawCurves([curve], interceptMarks(curve)),
  });
}
