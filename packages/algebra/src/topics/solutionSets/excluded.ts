import { type Expression, number, relation, variablesOf } from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { treeOf, valueOf, wordAnswer } from '../../answers/values';
import { isDomainOf } from '../../check/kit';
import { restrictionsOf } from '../../core/restrictions';
import { hasVariable } from '../../core/shape';
import { aside, asides, opening } from '../../steps/step';
import { EVERYWHERE, onlyAt, solveEquation, without } from '../../toolkit';
import type { Exercise } from '../topic';
import { SOLUTION_SETS } from './rules';

function valuesIn(answer: Answer): Expression[] | null {
  if (answer.kind === 'word') return answer.word === 'none' ? [] : null;
  if (answer.kind === 'value') return [treeOf(answer.value)];
  return answer.kind === 'roots' ? answer.roots.map(treeOf) : null;
}

/** Where a rational expression in one letter is undefined. */
export function excludedExercise(expression: Expression): Exercise | null {
  const [unknown, another] = variablesOf(expression);
  const restrictions = restrictionsOf(expression).filter(({ part }) => hasVariable(part));
  if (unknown === undefined || another !== undefined || restrictions.some(({ needs }) => needs !== 'nonZero'))
    return null;
  return {
    type: 'expression',
    label: 'Excluded values',
    work() {
      const cases = restrictions.map(({ part }) => {
        const equation = relation(part, '=', number(0));
        return { part, equation, ...solveEquation(equation, unknown) };
      });
      const { points } = onlyAt(cases.flatMap(({ roots }) => roots));
      const answer: Answer =
        points.length > 0
          ? { kind: 'roots', unknown, roots: points.map((point) => valueOf(point)) }
          : wordAnswer('none');
      const steps = cases.map(({ part, equation, steps: inner }) =>
        opening(aside(SOLUTION_SETS.zeroBelow, equation, part), asides(inner)),
      );
      const last = aside(points.length > 0 ? SOLUTION_SETS.excluded : SOLUTION_SETS.noneExcluded, { answer });
      return { title: 'Excluded values', steps: [...steps, last], answer };
    },
    check(answer) {
      const values = valuesIn(answer);
      return values
        ? isDomainOf(
            { kind: 'region', unknown, region: without(EVERYWHERE, onlyAt(values)) },
            expression,
            unknown,
          )
        : 'wrong';
    },
  };
}
