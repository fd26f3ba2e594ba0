import {
  type Expression,
  nodesOf,
  print,
  relation,
  type Statement,
  variable,
} from '@algebra-photo-solver/notation';
import type { Conditions } from '@algebra-photo-solver/questions';
import { valueAnswer } from '../../answers/values';
import { ofKind, solves } from '../../check/kit';
import { Decline } from '../../core/decline';
import { titled } from '../../plane/features';
import { type Found, summary } from '../../plane/maths';
import { aside, asides } from '../../steps/step';
import { isWithin, onlyAt, solveEquation } from '../../toolkit';
import type { Exercise } from '../topic';
import { directionOf } from './branches';
import { type Definition, type Definitions, keyFor } from './definitions';
import { domainExercise, setIn, stretchesOf, wholeOf } from './domain';
import {
  type Inverse,
  inverseExercise,
  inverseName,
  inverseOf,
  refuseUnlessOneToOne,
  undoes,
} from './inverse';
import { INVERSES } from './inverseRules';
import { reaching } from './probing';
import { hasParameters, nameOf, outputOf, type Subject, subjectFor } from './subject';
import { coursesOf } from './trends';

/** f⁻¹(7) is the one input whose output is 7. */
export function inverseValueExercise(subject: Subject, output: Expression, conditions: Conditions): Exercise {
  const { letter, formula } = subject;
  const named = inverseName(subject, output);
  return {
    type: 'equation',
    label: print(named),
    work() {
      const equation = relation(formula, '=', output);
      const { steps, roots } = solveEquation(equation, letter);
      const domain = wholeOf(stretchesOf(subject).value);
      const [input, another] = roots.filter((root) => isWithin(onlyAt([root]), domain));
      if (!input || another)
        throw new Decline(
          'unsupported',
          `${another ? 'More than one' : 'No'} input gives ${print(output)}, so ${print(named)} has no value.`,
        );
      return {
        title: 'Inverse functions',
        steps: [
          aside(INVERSES.backwards, equation, named, output),
          ...asides(steps),
          aside(INVERSES.thatInput, relation(named, '=', input), roots.length > 1),
        ],
        answer: valueAnswer(input),
      };
    },
    check: (answer) =>
      ofKind(answer, 'value', ({ value }) =>
        solves(
          { kind: 'list', items: [value], isOrdered: false },
          reaching(subject, output),
          letter,
          conditions,
        ),
      ),
  };
}

/** An exercise that needs the formulas of the inverses that some trees call. They are found first, and checked too. */
export function afterInverses(
  trees: readonly Statement[],
  definitions: Definitions,
  make: (definitions: Definitions) => Exercise | null,
): Exercise | null {
  const calls = trees
    .flatMap(nodesOf)
    .flatMap((node) => (node.kind === 'apply' && node.inverse ? [node] : []));
  const all: Record<string, Definition> = { ...definitions };
  const found: { subject: Subject; inverse: Found<Inverse> }[] = [];
  for (const call of calls) {
    const subject = subjectFor(definitions[call.name]?.written.sides[0] ?? call, definitions);
    if (!subject || hasParameters(subject)) return null;
    if (keyFor(call) in all) continue;
    const inverse = inverseOf(subject);
    const { formula, where } = inverse.value;
    if (where)
      throw new Decline(
        'unsupported',
        `Ask for ${print(inverseName(subject))} first: it has a limited domain.`,
      );
    all[keyFor(call)] = {
      name: call.name,
      parameters: [subject.letter],
      formula,
      written: relation(inverseName(subject), '=', formula),
    };
    found.push({ subject, inverse });
  }
  const exercise = make(all);
  if (!exercise || found.length === 0) return exercise;
  return {
    ...exercise,
    work() {
      const worked = exercise.work();
      const first = found.map(({ subject, inverse }) =>
        summary(
          INVERSES.first,
          relation(inverseName(subject), '=', inverse.value.formula),
          inverse.steps,
          nameOf(subject),
        ),
      );
      return { ...worked, steps: [...first, ...worked.steps] };
    },
    check: (answer) =>
      found.every(({ subject, inverse }) => undoes(subject, inverse.value.formula) === 'right')
        ? exercise.check(answer)
        : 'unknown',
  };
}

/** "Find a domain on which f is one-to-one and non-decreasing, and the inverse there", for a graph that turns once. */
export function risingPartExercise(subject: Subject): Exercise | null {
  const [course, another] = coursesOf(subject);
  const [turn, second] = course?.joints ?? [];
  const rising = course?.branches.filter((branch) => directionOf(branch) > 0) ?? [];
  if (another || !turn || second || rising.length !== 1 || subject.limit) return null;
  const limit = relation(variable(subject.letter), rising[0]?.from === turn ? '≥' : '≤', turn);
  const part = { ...subject, limit, steps: [aside(INVERSES.rising, limit)] };
  return titled('Inverse functions', [
    { ...domainExercise(part, true), label: 'Domain' },
    inverseExercise(part),
  ]);
}

/** The range of a function as the domain (0) of its inverse, or its domain as the range (1). */
export function ofItsInverse(subject: Subject, set: Exercise, side: 0 | 1): Exercise {
  const unknown = side === 0 ? subject.letter : outputOf(subject);
  return {
    ...set,
    read: (text) => setIn(text, unknown),
    work() {
      refuseUnlessOneToOne(subject);
      const { steps, answer: own } = set.work();
      const answer = own.kind === 'region' ? { ...own, unknown } : own;
      return {
        title: 'Inverse functions',
        steps: [...steps, aside(INVERSES.exchanged, { answer }, side === 0)],
        answer,
      };
    },
  };
}
