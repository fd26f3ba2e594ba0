import { type Expression, fraction, relation } from '@algebra-photo-solver/notation';
import { valueAnswer } from '../../answers/values';
import { type Logarithm, logTo } from '../../core/logarithm';
import { keyOf } from '../../core/shape';
import { becomes } from '../../steps/step';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { isRewriting } from './checks';
import { LOGS } from './rules';
import { exactValue, logarithmsIn, treeOfLog } from './terms';

/** Where the base is only our choice, an answer in any base will do. */
export function changeOfBaseExercise(
  old: Logarithm,
  base: Expression,
  isAsked: boolean,
  { conditions }: Givens,
): Exercise {
  const isInBase = (written: Expression): boolean =>
    !isAsked || logarithmsIn(written).every((each) => keyOf(each.base) === keyOf(base));
  return {
    type: 'expression',
    work() {
      const quotient = fraction(logTo(base, old.argument), logTo(base, old.base));
      const value = exactValue(old);
      const exactly = value ? [becomes(LOGS.evaluate, value, relation(quotient, '=', value))] : [];
      return {
        title: 'Change of base',
        steps: [becomes(LOGS.changeBase, quotient), ...exactly],
        answer: valueAnswer(value ?? quotient),
      };
    },
    check: (answer) => isRewriting(answer, treeOfLog(old), isInBase, conditions),
  };
}
