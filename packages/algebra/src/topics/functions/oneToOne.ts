import {
  compound,
  type Expression,
  number,
  relation,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Region } from '../../answers/answer';
import { ofKind, rightIf } from '../../check/kit';
import { Real } from '../../check/numbers/real';
import { Decline, unlessDeclined } from '../../core/decline';
import { aside, type Step } from '../../steps/step';
import { compare, intersection, isEmpty, isWithin, onlyAt, solveEquation } from '../../toolkit';
import type { Exercise } from '../topic';
import { between, directionOf, heightAt, imageOf } from './branches';
import { inputsIn, stretchesOf } from './domain';
import { INVERSES } from './inverseRules';
import { around, hasSeveral, inputsFor, outputAt, realsOf, trueDomain } from './probing';
import type { Subject } from './subject';
import { branchTable, coursesOf } from './trends';

const PLAIN = [0, 1, -1, 2, -2].map((input) => number(input));

/** Two inputs with one output. */
export interface Collision {
  readonly inputs: readonly [Expression, Expression];
  readonly output: Expression;
}

function inputsGiving(subject: Subject, output: Expression): Expression[] {
  const { letter } = subject;
  return stretchesOf(subject).value.flatMap(({ value, region }) => {
    if (variablesOf(value).length === 0) return compare(value, output) === 0 ? inputsIn(region) : [];
    const roots = unlessDeclined(() => solveEquation(relation(value, '=', output), letter).roots) ?? [];
    return roots.filter((root) => isWithin(onlyAt([root]), region));
  });
}

/** Null where it is one-to-one: no branch is level, and no two share a height. */
export function collisionIn(subject: Subject): Collision | null {
  const courses = coursesOf(subject);
  const branches = courses.flatMap((course) => course.branches);
  const heights = courses.flatMap(({ form, joints }) => joints.map((input) => heightAt(form, input)));
  const images: Region[] = [
    ...branches.map((branch) => imageOf(branch)),
    ...heights.map((height) => onlyAt([height])),
  ];
  const shared = images.flatMap((image, at) =>
    images.slice(0, at).map((other) => intersection(image, other)),
  );
  const level = branches.filter((branch) => directionOf(branch) === 0).map((branch) => imageOf(branch));
  const repeated = [...shared, ...level].filter((region) => !isEmpty(region));
  if (repeated.length === 0) return null;
  // The heights at plain inputs give the plainest example.
  const plain = courses.flatMap(({ form, branches: own }) =>
    own.flatMap(({ from, to }) =>
      [
        ...PLAIN.filter((input) => isWithin(onlyAt([input]), between(from, to))),
        ...inputsIn(between(from, to)),
      ].map((input) => heightAt(form, input)),
    ),
  );
  for (const output of [...plain, ...heights, ...repeated.flatMap(inputsIn)]) {
    const [first, second] = repeated.some((region) => isWithin(onlyAt([output]), region))
      ? inputsGiving(subject, output)
      : [];
    if (first && second) return { inputs: [first, second], output };
  }
  throw new Decline(
    'unsupported',
    'This function is not one-to-one, but I found no exact example to show it.',
  );
}

export function oneToOneExercise(subject: Subject): Exercise {
  return {
    type: 'other',
    work() {
      const collision = collisionIn(subject);
      const answer = { kind: 'yesNo', isYes: !collision } as const;
      const shown =
        collision &&
        compound(
          'and',
          collision.inputs.map((input) => relation(variable(subject.letter), '=', input)),
        );
      const steps: Step[] =
        collision && shown
          ? [aside(INVERSES.collision, shown, collision.output), aside(INVERSES.notOneToOne, { answer })]
          : [
              ...coursesOf(subject).map((course) => branchTable(course)),
              aside(INVERSES.oneToOne, { answer }),
            ];
      return { title: 'One-to-one functions', steps: [...subject.steps, ...steps], answer };
    },
    check: (answer) =>
      ofKind(answer, 'yesNo', ({ isYes }) => {
        const own = realsOf([
          ...coursesOf(subject).flatMap(({ joints }) => joints),
          ...(collisionIn(subject)?.inputs ?? []),
        ]);
        const isRepeated = around([Real.ZERO, ...own, ...trueDomain(subject).points]).some((input) => {
          const output = outputAt(subject, input);
          return output !== null && hasSeveral(inputsFor(subject, output));
        });
        return rightIf(isYes !== isRepeated);
      }),
  };
}
