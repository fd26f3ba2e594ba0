import { fraction } from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { valueAnswer, wordAnswer } from '../../answers/values';
import { isValue, isWord, ofKind, signOf } from '../../check/kit';
import type { Verdict } from '../../types';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import type { Direction, Slope } from './direction';
import { drawLine } from './equation';
import type { StraightLine } from './straightLine';

function slopeAnswer(slope: Slope): Answer {
  return slope ? valueAnswer(slope) : wordAnswer('undefined');
}

function isSlopeOf(answer: Answer, { run, rise }: Direction, { conditions }: Givens): Verdict {
  if (signOf(run) === 0) return isWord(answer, 'undefined');
  return ofKind(answer, 'value', ({ value }) => isValue(value, fraction(rise, run), conditions));
}

export function slopeExercise(line: StraightLine, givens: Givens, label = 'Slope'): Exercise {
  return {
    type: 'equation',
    label,
    work() {
      const { steps, value } = line.direction.slope();
      return { title: 'Slope of a line', steps, answer: slopeAnswer(value) };
    },
    check: (answer) => isSlopeOf(answer, line.direction, givens),
    draw: () => drawLine(line),
  };
}
