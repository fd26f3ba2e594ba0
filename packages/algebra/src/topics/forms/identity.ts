import { type Expression, type Relation } from '@algebra-photo-solver/notation';
import { ofKind, rightIf, sameValue } from '../../check/kit';
import { Decline } from '../../core/decline';
import { keyOf } from '../../core/shape';
import { aside, asides } from '../../steps/step';
import { simplify } from '../../toolkit';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { FORMS } from './rules';

/** "Show that" two sides are the same. */
export function identityExercise(equation: Relation, { conditions }: Givens): Exercise {
  const [left, right] = equation.sides as [Expression, Expression];
  return {
    type: 'expression',
    work() {
      const [first, second] = [simplify(left, conditions), simplify(right, conditions)];
      if (keyOf(first.result) !== keyOf(second.result))
        throw new Decline(
          'unsupported',
          'The two sides do not simplify to the same thing. Check how they were read.',
        );
      const other = second.steps.length > 0 ? [aside(FORMS.rightSide, right), ...asides(second.steps)] : [];
      return {
        title: 'Proving an identity',
        steps: [
          aside(FORMS.leftSide, left),
          ...asides(first.steps),
          ...other,
          aside(FORMS.sidesAgree, equation, first.result),
        ],
        answer: { kind: 'word', word: 'true' },
      };
    },
    check(answer) {
      const verdict = sameValue(left, right, conditions);
      return verdict === 'unknown'
        ? verdict
        : ofKind(answer, 'word', ({ word }) => rightIf(word === (verdict === 'right' ? 'true' : 'false')));
    },
  };
}
