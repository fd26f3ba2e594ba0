import {
  type Expression,
  point,
  type Relation,
  relation,
  sameTree,
  sum,
  variable,
} from '@algebra-photo-solver/notation';
import { allOf, ofKind, rightIf, sameCurve } from '../../check/kit';
import { Decline } from '../../core/decline';
import { type Curve, curveOf } from '../../plane/curve';
import { drawCurves, marked } from '../../plane/drawing';
import { chip } from '../../plane/features';
import { interceptMarks } from '../../plane/intercepts';
import { exact, formula, type Found, isNil, summary, ZERO } from '../../plane/maths';
import type { Pair } from '../../plane/points';
import { shifted, times } from '../../plane/writing';
import { aside } from '../../steps/step';
import type { Figure } from '../../figure/types';
import type { Exercise } from '../topic';
import { slopeInterceptOf, solvedForY } from './direction';
import { type Form, inWholeNumbers, isInForm } from './forms';
import { type Anchor, type StraightLine, truthOf } from './straightLine';
import { LINES } from './rules';

const NAMES: Readonly<Record<Form, string>> = {
  slopeIntercept: 'Slope-intercept form',
  pointSlope: 'Point-slope form',
  standard: 'Standard form',
  general: 'General form',
};
export const FORM_CHIPS = [NAMES.slopeIntercept, NAMES.standard, NAMES.pointSlope].map((name) =>
  chip(name, 'write in'),
);
const WHOLE = { standard: 'Ax + By = C', general: 'Ax + By + C = 0' };

function pointSlope(slope: Expression, at: Pair): Found<Relation> {
  const value = relation(shifted('y', at[1]), '=', sum(times(slope, shifted('x', at[0]))));
  return {
    steps: [
      aside(LINES.pointSlope, formula('y - y_1 = m(x - x_1)')),
      aside(LINES.putPoint, value, slope, point(at)),
    ],
    value,
  };
}

function fromAnchor(line: StraightLine, anchor: Anchor, form: Form): Found<Relation> {
  const [slope, through] = [line.direction.slope(), anchor.find()];
  const at = through.value.map(exact) as unknown as Pair;
  const after = ({ steps, value }: Found<Relation>): Found<Relation> => ({
    steps: [...slope.steps, ...through.steps, ...steps],
    value,
  });
  if (!slope.value) {
    const value = relation(variable('x'), '=', at[0]);
    return after({ steps: [aside(LINES.vertical, value, point(at))], value });
  }
  if (form === 'pointSlope' || !isNil(at[0])) return after(pointSlope(slope.value, at));
  const value = slopeInterceptOf({ letters: ['x', 'y'] }, slope.value, at[1]);
  return after({
    steps: [
      aside(LINES.slopeIntercept, formula('y = mx + b')),
      aside(LINES.putIntercept, value, slope.value, at[1]),
    ],
    value,
  });
}

function rewritten(line: Curve, form: Form): Found<Relation> {
  if (form === 'standard' || form === 'general') {
    const value = inWholeNumbers(line.equation, form);
    return { steps: [aside(LINES.wholeForm, value, formula(WHOLE[form]))], value };
  }
  const solved = solvedForY(line);
  if (!solved)
    throw new Decline(
      'unsupported',
      `A vertical line has no slope, so it has no ${NAMES[form].toLowerCase()}.`,
    );
  const { equation, slope, height } = solved.value;
  if (form === 'slopeIntercept') return { steps: solved.steps, value: equation };
  const { steps, value } = pointSlope(slope, [ZERO, height]);
  return { steps: [...solved.steps, ...steps], value };
}

/** The line must have its own equation or an anchor. */
export function equationOf(line: StraightLine, form: Form): Found<Relation> {
  if (line.curve) {
    const found = rewritten(line.curve, form);
    return found.steps.length > 0 ? found : { ...found, steps: [summary(LINES.already, found.value, [])] };
  }
  const first = fromAnchor(line, line.anchor as Anchor, form);
  const curve = curveOf(first.value) as Curve;
  const isVertical = sameTree(first.value.sides[0] ?? ZERO, variable('x'));
  if (form === 'pointSlope' || (isVertical && form === 'slopeIntercept')) return first;
  const { steps, value } = rewritten(curve, form);
  return sameTree(value, first.value) ? first : { steps: [...first.steps, ...steps], value };
}

export function drawLine(line: StraightLine): Figure | null {
  const own = line.curve ?? (line.anchor ? curveOf(equationOf(line, 'slopeIntercept').value) : null);
  const marks = line.points.length > 0 ? marked(line.points) : own ? interceptMarks(own) : [];
  return drawCurves([...(own ? [own] : []), ...line.others], marks);
}

/** With no form asked for, it is written as y = mx + b and any form is right. */
export function equationExercise(line: StraightLine, form: Form | null): Exercise | null {
  const truth = truthOf(line);
  if (!truth || truth.parameters.length > 0) return null;
  return {
    type: 'equation',
    label: form ? NAMES[form] : 'Equation',
    work() {
      const { steps, value } = equationOf(line, form ?? 'slopeIntercept');
      const title = line.curve && form ? NAMES[form] : 'Equation of a line';
      return { title, steps, answer: { kind: 'equation', equations: [value] } };
    },
    check: (answer) =>
      ofKind(answer, 'equation', ({ equations: [written, another] }) => {
        const curve = written && !another ? curveOf(written) : null;
        if (!curve) return 'wrong';
        return allOf([sameCurve(truth.equation, curve.equation), rightIf(!form || isInForm(curve, form))]);
      }),
    draw: () => drawLine(line),
    alternatives: () => FORM_CHIPS,
  };
}
