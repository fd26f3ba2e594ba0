import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, fraction, number, root, sum } from '@algebra-photo-solver/notation';
import { type Conditions, labelOf } from '@algebra-photo-solver/questions';
import { treeOf, valueOf } from '../../answers/values';
import { isValue, ofKind } from '../../check/kit';
import { numberTree } from '../../core/numbers';
import { maths } from '../../plane/maths';
import { aside, type Step } from '../../steps/step';
import { simplified } from '../../toolkit';
import type { Exercise } from '../topic';
import { NUMBERS as RULES } from './rules';
import { meanOf } from './statistics';
import { equalling, everydayValue } from './values';

export type Deviation = 'meanDeviation' | 'variance' | 'standardDeviation';

function tree(value: Rational): Expression {
  return numberTree(value, true);
}

/** For the check: the variance comes from the sum of the squares, with no distances taken. */
function trueDeviation(kind: Deviation, values: readonly Rational[], d: Expression): Expression {
  const trees = values.map(tree);
  const known = { d, n: number(values.length), s: sum(trees) };
  if (kind === 'meanDeviation')
    return fraction(sum(trees.map((x) => maths('|x - s/n|', { ...known, x }))), d);
  const variance = maths('(q - s^2/n)/d', { ...known, q: sum(trees.map((x) => maths('x^2', { x }))) });
  return kind === 'variance' ? variance : root(variance);
}

export function deviationExercise(
  kind: Deviation,
  values: readonly Rational[],
  isSample: boolean,
  conditions: Conditions,
): Exercise {
  const divisor = values.length - Number(isSample);
  const isSquared = kind !== 'meanDeviation';
  return {
    type: 'other',
    label: `${labelOf(kind)}${isSquared ? ` of a ${isSample ? 'sample' : 'population'}` : ''}`,
    work() {
      const mean = meanOf({ values, tree });
      const distances = values.map((value) => value.subtract(mean.value).abs());
      const added = distances.map((distance) => (isSquared ? distance.power(2) : distance));
      const total = added.reduce((a, b) => a.add(b));
      const average = total.divide(Rational.of(divisor));
      const columns = isSquared ? [values, distances, added] : [values, distances];
      const rows = values.map((_, at) => columns.map((column) => tree(column[at] ?? Rational.ZERO)));
      const table: Step = {
        ...aside(RULES.deviations, equalling(sum(added.map(tree)), tree(total)), isSquared),
        layout: { kind: 'table', rows: [['Value', 'Distance', 'Squared'].slice(0, columns.length), ...rows] },
      };
      const isRoot = kind === 'standardDeviation';
      const value = isRoot ? valueOf(simplified(root(numberTree(average)))) : everydayValue(average);
      return {
        title: labelOf(kind),
        steps: [
          ...mean.steps,
          table,
          aside(
            RULES.averageDeviation,
            equalling(fraction(tree(total), number(divisor)), tree(average)),
            divisor,
            isSample,
          ),
          ...(isRoot ? [aside(RULES.rootOfVariance, equalling(root(tree(average)), treeOf(value)))] : []),
        ],
        answer: { kind: 'value', value },
      };
    },
    check: (answer) =>
      ofKind(answer, 'value', ({ value }) =>
        isValue(value, trueDeviation(kind, values, number(divisor)), {
          rounding: conditions.rounding ?? 'any',
        }),
      ),
  };
}
