import { mapChildren } from '@algebra-photo-solver/notation';
import type { Phrase } from '@algebra-photo-solver/questions';
import { holdsAt, ofKind, rightIf } from '../../check/kit';
import { hasVariable } from '../../core/shape';
import { firstRead } from '../../plane/readers';
import { type Curve, curveOf, takeCurve } from '../../plane/curve';
import { titled } from '../../plane/features';
import { areIntercepts, AXES, type Axis, interceptExercise } from '../../plane/intercepts';
import { exact, isMet } from '../../plane/maths';
import { isFixed } from '../../plane/points';
import { aside } from '../../steps/step';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { equationExercise, equationOf } from './equation';
import { takeForms } from './forms';
import { membershipExercise } from './membership';
import { collinearity, takeCount } from './missing';
import { type StraightLine, readStraightLine, readTwoLines, truthOf } from './straightLine';
import { LINES } from './rules';
import { slopeExercise } from './slope';
import { countExercise, positionExercise } from './twoLines';

export function lineEquation(givens: Givens): Exercise | null {
  const forms = takeForms(givens);
  const line = readStraightLine(givens);
  // Of a line that has its equation already, only another form can be wanted.
  if (!line || (line.curve && forms.length === 0)) return null;
  givens.alsoAsks('equationOf');
  const [first, ...others] = (forms.length > 0 ? forms : [null]).flatMap(
    (form) => equationExercise(line, form) ?? [],
  );
  return first && others.length > 0 ? titled('Equation of a line', [first, ...others]) : (first ?? null);
}

export function lineSlope(givens: Givens): Exercise | null {
  const line = readStraightLine(givens);
  const isWorked = line && (line.curve || line.direction.slope().steps.length > 0);
  return isWorked ? slopeExercise(line, givens) : null;
}

/** The line's equation is found first. */
function describedIntercept(line: StraightLine, axis: Axis, givens: Givens): Exercise | null {
  const truth = truthOf(line);
  if (!truth || !isFixed(line.points) || truth.parameters.length > 0) return null;
  const { steps, value } = equationOf(line, 'slopeIntercept');
  const last = interceptExercise(curveOf(value) as Curve, axis, givens);
  return {
    ...last,
    work() {
      const worked = last.work();
      return { ...worked, steps: [...steps, ...worked.steps] };
    },
    check: (answer) => areIntercepts(answer, truth, axis, givens),
  };
}

function axesOf({ term, said }: Phrase): readonly Axis[] {
  if (term === 'xIntercept' || /\bx.axis/i.test(said)) return [0];
  return term === 'yIntercept' || /\by.axis/i.test(said) ? [1] : AXES;
}

export function interceptsAsked(ask: Phrase, givens: Givens): Exercise | null {
  const onEach = (find: (axis: Axis) => Exercise | null): Exercise | null => {
    const [first, ...others] = axesOf(ask).flatMap((axis) => find(axis) ?? []);
    return first ? titled('Intercepts', [first, ...others]) : null;
  };
  return firstRead(givens, [
    (trial) => {
      const line = readStraightLine(trial);
      return line && !line.curve ? onEach((axis) => describedIntercept(line, axis, trial)) : null;
    },
    (trial) => {
      const curve = takeCurve(trial);
      return curve && onEach((axis) => interceptExercise(curve, axis, trial));
    },
  ]);
}

/** Parallel, perpendicular or neither, after the two slopes if they are asked for too. */
export function position(givens: Givens): Exercise | null {
  const isOpen = givens.alsoAsks('parallelOrPerpendicular').length > 0;
  const claimed = isOpen
    ? null
    : givens.has('parallel')
      ? 'parallel'
      : givens.has('perpendicular')
        ? 'perpendicular'
        : null;
  const lines =
    isOpen || (claimed && givens.question.asks.some(({ term }) => term === 'whether'))
      ? readTwoLines(givens)
      : null;
  const exercise = lines && positionExercise(lines, claimed);
  if (!lines || !exercise) return null;
  givens.alsoAsks('whether');
  if (givens.alsoAsks('slope').length === 0) return exercise;
  const slopes = [
    slopeExercise(lines[0], givens, 'First slope'),
    slopeExercise(lines[1], givens, 'Second slope'),
  ] as const;
  return { ...titled('Parallel and perpendicular lines', [...slopes, exercise]), draw: exercise.draw };
}

export function solutionCount(givens: Givens): Exercise | null {
  const isOpen = givens.alsoAsks('natureOfRoots', 'consistency').length > 0;
  const claimed = isOpen ? null : takeCount(givens);
  const lines = isOpen || claimed ? readTwoLines(givens) : null;
  givens.alsoAsks('whether');
  return lines && countExercise(lines, claimed);
}

function areCollinear(givens: Givens): Exercise | null {
  const { steps = [], conditions: [condition] = [], truths: [truth] = [] } = collinearity(givens) ?? {};
  if (condition?.kind !== 'relation' || !truth || hasVariable(condition)) return null;
  return {
    type: 'other',
    work() {
      const isYes = isMet(condition);
      const last = aside(isYes ? LINES.isTrue : LINES.isFalse, mapChildren(condition, exact));
      return { title: 'Collinear points', steps: [...steps, last], answer: { kind: 'yesNo', isYes } };
    },
    check(answer) {
      const verdict = holdsAt(truth);
      return verdict === 'unknown'
        ? verdict
        : ofKind(answer, 'yesNo', ({ isYes }) => rightIf(isYes === (verdict === 'right')));
    },
  };
}

export function claim(givens: Givens): Exercise | null {
  return firstRead(givens, [position, solutionCount, areCollinear, membershipExercise]);
}
