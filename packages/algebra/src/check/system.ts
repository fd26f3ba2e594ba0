import { variablesOf, type Expression, type Statement } from '@algebra-photo-solver/notation';
import { statementsOf } from '../core/shape';
import type { Task, Verdict } from '../types';
import { approximationsFit, bothSigns, roundedFrom, type Answer } from './answers/readAnswer';
import { holds, realValue, type Setting } from './numbers/evaluate';
import type { Real } from './numbers/real';
import { sampled, settingOf } from './numbers/samples';

import { atPoint, solveSystem } from './solutions/system';
import { rightIf, Undecided } from './undecided';

/** What is said of each unknown, in their order. One that is not mentioned stands for itself. */
type WrittenPoint = readonly Expression[];

/** Reads "(1, 2) or (3, 4)" and "x = 1, y = 2; x = 3, y = 4". A letter that comes again starts the next point. */
function pointsIn(tree: Statement, unknowns: readonly string[]): WrittenPoint[] {
  const points: WrittenPoint[] = [];
  const named: Map<string, Expression>[] = [];
  for (const leaf of tree.kind === 'list' ? tree.items : statementsOf(tree)) {
    if (leaf.kind === 'point' && leaf.coordinates.length === unknowns.length) {
      points.push(...bothSigns(leaf).map((point) => point.coordinates));
      continue;
    }
    const [letter, ...values] =
      leaf.kind === 'relation' && leaf.signs.every((sign) => sign === '=') ? leaf.sides : [];
    const value = values.pop();
    if (letter?.kind !== 'variable' || value === undefined || !unknowns.includes(letter.name))
      throw new Undecided();
    if (named[named.length - 1]?.has(letter.name) ?? true) named.push(new Map());
    named[named.length - 1]?.set(letter.name, value);
  }
  for (const values of named) {
    const items = unknowns.map((name): Expression => values.get(name) ?? { kind: 'variable', name });
    points.push(...bothSigns({ kind: 'point', coordinates: items }).map((point) => point.coordinates));
  }
  return points;
}

/** A family such as (t, 2t + 5) is complete if it solves the system and has a free letter for each freedom. */
function checkFamily(
  system: Statement,
  unknowns: readonly string[],
  family: WrittenPoint,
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
  if (answer.said === 'none') return rightIf(truth.kind === 'points' && truth.points.length === 0);
  if (answer.said === 'infinite' && truth.kind !== 'infinite') return 'wrong';
  if (answer.tree === null)
    return answer.said === 'infinite' ? 'right' : truth.kind === 'points' ? 'wrong' : 'unknown';

  const written = pointsIn(answer.tree, unknowns);
  if (truth.kind === 'infinite') {
    return written.length === 1
      ? checkFamily(system, unknowns, written[0] ?? [], truth.freedom, setting)
      : 'wrong';
  }
  const isAsked = (index: number): boolean =>
    written.some((point) => point[index]?.kind !== 'variable') ||
    (task.unknown ?? unknowns[index]) === unknowns[index];
  const matches = (point: WrittenPoint, exact: readonly Real[]): boolean =>
    exact.every((value, index) => {
      const item = point[index];
      if (item === undefined || variablesOf(item).length > 0) return !isAsked(index);
      return (
        roundedFrom(item, [value], answer) !== undefined || (realValue(item, setting)?.equals(value) ?? false)
      );
    });
  return rightIf(
    written.every((point) => truth.points.some((exact) => matches(point, exact))) &&
      truth.points.every((exact) => written.some((point) => matches(point, exact))) &&
      approximationsFit(answer, truth.points.flat()),
  );
}
