import { type Expression, type Relation, variablesOf } from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { valueOf, wordAnswer } from '../../answers/values';
import { holdsAt, ofKind, rightIf, sameValues, solves } from '../../check/kit';
import { aside } from '../../steps/step';
import { solveEquation } from '../../toolkit';
import type { Verdict } from '../../types';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { SOLUTION_SETS } from './rules';

/** The extraneous solutions of an equation, or whether they are just those `claimed`. */
export function extraneousExercise(
  equation: Relation,
  claimed: readonly Expression[] | null,
  { conditions }: Givens,
): Exercise | null {
  const [unknown, another] = variablesOf(equation);
  if (unknown === undefined || another !== undefined) return null;
  const { steps, roots, extraneous } = solveEquation(equation, unknown, conditions);
  if (!extraneous) return null;
  const rootsAnswer = (values: readonly Expression[]): Answer => ({
    kind: 'roots',
    unknown,
    roots: values.map((value) => valueOf(value)),
  });
  const found = extraneous.length > 0 ? rootsAnswer(extraneous) : wordAnswer('none');
  const areThey = (answer: Answer): Verdict =>
    answer.kind === 'word'
      ? rightIf(answer.word === 'none' && extraneous.length === 0)
      : answer.kind === 'value'
        ? sameValues([answer.value], extraneous)
        : ofKind(answer, 'roots', ({ roots: said }) => sameValues(said, extraneous));
  const isAsClaimed = claimed && areThey(rootsAnswer(claimed)) === 'right';
  const rule = extraneous.length > 0 ? SOLUTION_SETS.extraneous : SOLUTION_SETS.noneExtraneous;
  return {
    type: 'equation',
    work: () => ({
      title: 'Extraneous solutions',
      steps: [...steps, aside(rule, { answer: found }, { all: extraneous })],
      answer: isAsClaimed === null ? found : { kind: 'yesNo', isYes: isAsClaimed },
    }),
    check(answer) {
      // Which false roots arise depends on the method, so the check is that these fail and the others are all.
      const isSound =
        extraneous.every((value) => holdsAt(equation, { [unknown]: value }) === 'wrong') &&
        solves(rootsAnswer(roots), equation, unknown) === 'right';
      if (!isSound) return 'unknown';
      return claimed
        ? ofKind(answer, 'yesNo', ({ isYes }) => rightIf(isYes === isAsClaimed))
        : areThey(answer);
    },
  };
}
