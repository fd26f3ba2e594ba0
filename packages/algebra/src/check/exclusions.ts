import { type Expression, type Relation, relation, variablesOf } from '@algebra-photo-solver/notation';
import { evaluate, type Setting, withLetter } from './numbers/evaluate';
import { sampled } from './numbers/samples';
import { bothSigns } from './signs';
import { isFinite, solutionsOf } from './solutions/region';
import { Undecided } from './undecided';

/** Whether one of the expressions has no value at each number that "x ≠ 2" or "m ≠ -n" rules out. */
export function isExcludedBy(
  exclusion: Relation,
  expressions: readonly Expression[],
  setting: Setting,
): boolean {
  const [left, right, third] = exclusion.sides;
  if (!left || !right || third || exclusion.signs[0] !== '≠') throw new Undecided();
  const [letter = ''] = variablesOf(left);
  const letters = [...new Set([exclusion, ...expressions].flatMap(variablesOf))];
  const place = sampled(
    setting,
    letters.filter((name) => !(name in setting.letters)),
    0,
  );
  return bothSigns(relation(left, '=', right)).every((equation) => {
    const region = solutionsOf(equation, letter, place);
    const values = region.points.filter(region.has);
    if (values.length === 0 || !isFinite(region)) throw new Undecided();
    return values.every((value) =>
      expressions.some((each) => typeof evaluate(each, withLetter(place, letter, value)) === 'string'),
    );
  });
}
