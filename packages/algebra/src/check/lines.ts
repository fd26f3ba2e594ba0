import { variablesOf, type Statement } from '@algebra-photo-solver/notation';
import type { Task, Verdict } from '../types';
import { bothSigns } from './signs';
import { holds } from './numbers/evaluate';
import { sampled, settingOf } from './numbers/samples';
import { sameRegion, solutionsOf } from './solutions/region';
import { rightIf, verdictOf } from './undecided';

/** A line as a student means it: x = ±2 and "x = 1, x = 3" each offer a choice. */
function withChoices(line: Statement): Statement {
  if (line.kind === 'compound') {
    const isList = line.parts.every(
      (part) => part.kind === 'relation' && part.signs.every((sign) => sign === '='),
    );
    const joiner = isList && variablesOf(line).length === 1 ? 'or' : line.joiner;
    return { kind: 'compound', joiner, parts: line.parts.map(withChoices) };
  }
  const parts = bothSigns(line);
  return parts.length === 1 ? line : { kind: 'compound', joiner: 'or', parts };
}

/** Whether two equations or inequalities have the same real solutions. */
export function sameSolutions(a: Statement, b: Statement, task: Task): Verdict {
  return verdictOf(() => {
    const given = settingOf(task);
    const letters = [...new Set([...variablesOf(a), ...variablesOf(b)])].filter(
      (name) => !(name in task.values),
    );
    const unknown = task.unknown ?? letters[0];
    if (unknown === undefined) return rightIf(holds(a, given) === holds(b, given));
    const others = letters.filter((name) => name !== unknown);
    return rightIf(
      (others.length === 0 ? [0] : [0, 1, 2]).every((round) => {
        const setting = sampled(given, others, round);
        const first = solutionsOf(withChoices(a), unknown, setting);
        return sameRegion(first, solutionsOf(withChoices(b), unknown, setting, first.points));
      }),
    );
  });
}
