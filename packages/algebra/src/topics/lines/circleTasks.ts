import { type Expression, point, type Relation, relation } from '@algebra-photo-solver/notation';
import type { Worked } from '../../answers/answer';
import { valueAnswer } from '../../answers/values';
import { allOf, isValue, ofKind, rightIf, sameCurve } from '../../check/kit';
import { contains, hasVariable, isEquation, termsOf } from '../../core/shape';
import { balanceOf, type Curve, curveOf } from '../../plane/curve';
import { drawCurves, marked } from '../../plane/drawing';
import { exact, formula, isNil, maths, workedOut, ZERO } from '../../plane/maths';
import { arePoints, pointsAnswer } from '../../plane/points';
import { aside } from '../../steps/step';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { type Circle, type Measures, standardFormOf } from './circle';
import { LINES } from './rules';

export type CircleForm = 'standard' | 'general';

function about(
  circle: Circle,
  label: string,
  finish: (measures: Measures) => Omit<Worked, 'title'>,
  check: Exercise['check'],
): Exercise {
  return {
    type: 'equation',
    label,
    work() {
      const { steps, value } = circle.find();
      const last = finish(value);
      return { title: 'Circle', steps: [...steps, ...last.steps], answer: last.answer };
    },
    check,
    draw() {
      const { value } = circle.find();
      return drawCurves([curveOf(standardFormOf(value)) as Curve], marked([value.centre], 'center'));
    },
  };
}

export function centreExercise(circle: Circle, givens: Givens): Exercise {
  return about(
    circle,
    'Center',
    ({ centre }) => ({ steps: [aside(LINES.readCentre, point(centre))], answer: pointsAnswer([centre]) }),
    (answer) => arePoints(answer, [circle.centre], givens),
  );
}

export function widthExercise(
  circle: Circle,
  label: 'Radius' | 'Diameter',
  { conditions }: Givens,
): Exercise {
  const truth = maths(label === 'Radius' ? '√s' : '√(4s)', { s: circle.squared });
  return about(
    circle,
    label,
    ({ squared }) => {
      const radius = workedOut(LINES.readRadius, 'r', maths('√s', { s: squared }));
      if (label === 'Radius') return { steps: radius.steps, answer: valueAnswer(radius.value) };
      const { steps, value } = workedOut(LINES.doubleRadius, 'd', maths('2r', { r: radius.value }));
      return { steps: [...radius.steps, ...steps], answer: valueAnswer(value) };
    },
    (answer) => ofKind(answer, 'value', ({ value }) => isValue(value, truth, conditions)),
  );
}

function isInForm({ sides: [left = ZERO, right = ZERO] }: Relation, form: CircleForm): boolean {
  const isSquare = (term: Expression): boolean => term.kind === 'power';
  if (form === 'standard')
    return termsOf(left).length === 2 && termsOf(left).every(isSquare) && !hasVariable(right);
  return isNil(right) && !termsOf(left).some((term) => contains(term, ({ kind }) => kind === 'sum'));
}

export function circleEquationExercise(circle: Circle, form: CircleForm | null): Exercise {
  const truth = formula('(x - h)^2 + (y - k)^2 = s', {
    h: circle.centre[0],
    k: circle.centre[1],
    s: circle.squared,
  });
  return about(
    circle,
    'Equation',
    (measures) => {
      const standard = standardFormOf(measures);
      const equation = form === 'general' ? relation(exact(balanceOf(standard)), '=', ZERO) : standard;
      return {
        steps: form === 'general' ? [aside(LINES.expandCircle, equation)] : [],
        answer: { kind: 'equation', equations: [equation] },
      };
    },
    (answer) =>
      ofKind(answer, 'equation', ({ equations: [written, another] }) =>
        written && isEquation(written) && !another
          ? allOf([sameCurve(truth, written), rightIf(!form || isInForm(written, form))])
          : 'wrong',
      ),
  );
}
