import { type Expression, type Statement, variable, variablesOf } from '@algebra-photo-solver/notation';
import type { Answer, Value } from '../answers/answer';
import { treeOf } from '../answers/values';
import type { Task } from '../task';
import type { Verdict } from '../types';
import { fitsAll, fitsValue, isRoundedOnly } from './fitting';
import { Complex } from './numbers/complex';
import { holds, realValue, type Setting } from './numbers/evaluate';
import type { Real } from './numbers/real';
import { sampled, settingOf } from './numbers/samples';
import { atPoint, solveSystem } from './solutions/system';
import { allOf, rightIf, Undecided } from './undecided';

/** What is said of each unknown, in their order. One that is not mentioned stands for itself. */
function pointsOf(answer: Answer, unknowns: readonly string[]): Value[][] {
  if (answer.kind === 'roots' && !answer.complex?.length)
    return pointsOf(
      { kind: 'points', letters: [answer.unknown], points: answer.roots.map((root) => [root]) },
      unknowns,
    );
  if (answer.kind !== 'points') throw new Undecided();
  const { points, letters = unknowns } = answer;
  if (
    points.some((point) => point.length !== letters.length) ||
    letters.some((name) => !unknowns.includes(name))
  )
    throw new Undecided();
  return points.map((point) =>
    unknowns.map((name) => point[letters.indexOf(name)] ?? { exact: variable(name) }),
  );
}

/** A family such as (t, 2t + 5) is complete if it solves the system and has a free letter for each freedom. */
function checkFamily(
  system: Statement,
  unknowns: readonly string[],
  family: readonly Expression[],
  freedom: number,
  setting: Setting,
): Verdict {
  const letters = [...new Set(family.flatMap(variablesOf))];
  const solves = [0, 1].every((round) => {
    const values = family.map((item) => realValue(item, sampled(setting, letters, round)));
    return values.every((value) => value !== null) && holds(system, atPoint(setting, unknowns, values));
  });
  if (!solves) return 'wrong';
  const areFree = letters.every((name) =>
    family.some((item) => item.kind === 'variable' && item.name === name),
  );
  return letters.length < freedom ? 'wrong' : areFree ? 'right' : 'unknown';
}

export function checkSystem(system: Statement, task: Task, answer: Answer): Verdict {
  const setting = settingOf(task);
  const unknowns = variablesOf(system).filter((name) => !(name in task.values));
  const truth = solveSystem(system, unknowns, setting);
  if (answer.kind === 'word')
    return answer.word === 'infinitelyMany' ? rightIf(truth.kind === 'infinite') : 'unknown';
  const written = pointsOf(answer, unknowns);
  if (truth.kind === 'infinite') {
    const [family, another] = written;
    return family && !another
      ? checkFamily(system, unknowns, family.map(treeOf), truth.freedom, setting)
      : 'wrong';
  }
  const fits = (point: readonly Value[], exact: readonly Real[]): Verdict =>
    allOf(
      point.map((value, place) => {
        const [tree, name] = [treeOf(value), unknowns[place]];
        if (variablesOf(tree).length === 0)
          return fitsValue(value, new Complex(exact[place] as Real), setting);
        return rightIf(tree.kind === 'variable' && tree.name === name && (task.unknown ?? name) !== name);
      }),
    );
  return fitsAll(written, truth.points, fits, (point) => point.some(isRoundedOnly));
}
