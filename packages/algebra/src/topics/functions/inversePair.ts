import { apply, type Expression, print, relation, sameTree, variable } from '@algebra-photo-solver/notation';
import { allOf, ofKind, rightIf } from '../../check/kit';
import { Decline, unlessDeclined } from '../../core/decline';
import { chain, exact, summary } from '../../plane/maths';
import { aside, type Step } from '../../steps/step';
import { compare, simplify, substitute } from '../../toolkit';
import type { Exercise } from '../topic';
import { inputsIn, stretchesOf, wholeOf } from './domain';
import { undoes } from './inverse';
import { INVERSES } from './inverseRules';
import { nameOf, type Subject } from './subject';

interface Composed {
  readonly steps: readonly Step[];
  /** Null where it neither simplifies to the input nor was seen to differ from it. */
  readonly isInput: boolean | null;
}

function composed(outer: Subject, inner: Subject): Composed {
  const nested = (input: Expression): Expression => apply(nameOf(outer), [apply(nameOf(inner), [input])]);
  const x = variable(inner.letter);
  const filled = substitute(outer.formula, { [outer.letter]: inner.formula });
  const { steps, result } = simplify(filled, { given: inner.limit });
  const shown = [
    summary(INVERSES.compose, chain(nested(x), filled, result), steps, inner.named, outer.named),
  ];
  for (const input of inputsIn(wholeOf(stretchesOf(inner).value))) {
    const output = unlessDeclined(() => exact(substitute(filled, { [inner.letter]: input })));
    if (!output || compare(output, input) === 0) continue;
    const example = aside(INVERSES.notBack, relation(nested(input), '=', output), input);
    return { steps: [...shown, example], isInput: false };
  }
  return { steps: shown, isInput: sameTree(result, x) || null };
}

/** "Are f and g inverses?" Each must undo the other. */
export function inversePairExercise(first: Subject, second: Subject): Exercise {
  return {
    type: 'other',
    work() {
      const one = composed(first, second);
      const both = one.isInput === false ? [one] : [one, composed(second, first)];
      const isYes = both.every(({ isInput }) => isInput);
      if (!isYes && both.every(({ isInput }) => isInput !== false))
        throw new Decline(
          'unsupported',
          `I could not simplify the compositions of ${print(first.named)} and ${print(second.named)}.`,
        );
      const answer = { kind: 'yesNo', isYes } as const;
      const closing = aside(INVERSES.verdict, { answer }, isYes, first.letter);
      return { title: 'Inverse functions', steps: [...both.flatMap(({ steps }) => steps), closing], answer };
    },
    check: (answer) =>
      ofKind(answer, 'yesNo', ({ isYes }) => {
        const inOwnLetter = (of: Subject, to: Subject): Expression =>
          substitute(of.formula, { [of.letter]: variable(to.letter) });
        const verdict = allOf([
          undoes(first, inOwnLetter(second, first)),
          undoes(second, inOwnLetter(first, second)),
        ]);
        return verdict === 'unknown' ? verdict : rightIf(isYes === (verdict === 'right'));
      }),
  };
}
