import {
  type Expression,
  isExpression,
  print,
  relation,
  type Statement,
  sum,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Answer, Value } from '../../answers/answer';
import { treeOf, valueAnswer } from '../../answers/values';
import { allOf, ofKind, rightIf, sameCurve, sameValue } from '../../check/kit';
import { Decline } from '../../core/decline';
import { hasVariable, isEquation, opposite, termsOf } from '../../core/shape';
import { balanceOf } from '../../plane/curve';
import { exact, type Found } from '../../plane/maths';
import { aside } from '../../steps/step';
import { asides, completedSquare, simplify, substitute } from '../../toolkit';
import type { Verdict } from '../../types';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { matchForm } from './pattern';
import { FORMS } from './rules';

/** An equation with everything on one side, or as (x + p)^2 = q where the pattern has a number on the other. */
function rearranged(equation: Statement, pattern: Statement): Found<Statement> | null {
  if (!isEquation(equation) || !isEquation(pattern)) return null;
  const [left, right] = pattern.sides as [Expression, Expression];
  const balance = exact(balanceOf(equation));
  const steps = [aside(FORMS.oneSide, relation(balance, '=', sum([])))];
  if (!hasVariable(right)) return { steps, value: relation(balance, '=', sum([])) };
  const completing = termsOf(left).length === 1 ? completedSquare(balance) : [];
  const [square, ...rest] = termsOf(completing[completing.length - 1]?.shown ?? balance);
  if (!square || completing.length === 0) return null;
  const value = relation(square, '=', exact(opposite(sum(rest))));
  return { steps: [...steps, ...asides(completing), aside(FORMS.squareAlone, value)], value };
}

function sidesOf(statement: Statement): readonly Expression[] {
  return isExpression(statement) ? [statement] : isEquation(statement) ? statement.sides : [];
}

/** Maths written in a form that the question shows, or the form's letters where those are `asked`. */
export function formExercise(
  subject: Statement,
  pattern: Statement,
  asked: readonly string[],
  { conditions }: Givens,
): Exercise | null {
  const letters = variablesOf(pattern).filter((name) => !variablesOf(subject).includes(name));
  if (letters.length === 0 || asked.some((name) => !letters.includes(name))) return null;
  const simplest = isExpression(subject) ? simplify(subject, conditions) : null;
  const found = simplest ? { steps: simplest.steps, value: simplest.result } : rearranged(subject, pattern);
  if (!found) return null;

  const valuesIn = (written: Statement): Record<string, Expression> | null => {
    const matches = sidesOf(pattern).map((side, at) =>
      matchForm(side, sidesOf(written)[at] ?? side, letters),
    );
    return matches.includes(null) ? null : (Object.assign({}, ...matches) as Record<string, Expression>);
  };
  const values = valuesIn(found.value);
  if (!values)
    throw new Decline(
      'unsupported',
      `This is ${print(found.value)}, which I could not write in the form ${print(pattern)}.`,
    );
  const lettersAnswer = (names: readonly string[]): Answer => {
    const point = names.map((name) => ({ exact: values[name] as Expression }));
    const [unknown, another] = names;
    return unknown && !another
      ? { kind: 'roots', unknown, roots: point }
      : { kind: 'points', letters: names, points: [point] };
  };
  const isSubject = (written: Statement): Verdict =>
    isExpression(subject) && isExpression(written)
      ? sameValue(subject, written, conditions)
      : sameCurve(subject, written);
  const areAsked = (said: readonly Value[]): Verdict =>
    said.length === asked.length
      ? isSubject(
          substitute(pattern, {
            ...values,
            ...Object.fromEntries(said.map((value, at) => [asked[at], treeOf(value)])),
          }),
        )
      : 'wrong';
  const isInForm = (written: Statement | undefined): Verdict =>
    written ? allOf([isSubject(written), rightIf(valuesIn(written) !== null)]) : 'wrong';
  const whole: Answer = isExpression(found.value)
    ? valueAnswer(found.value)
    : { kind: 'equation', equations: [found.value] };

  return {
    type: isExpression(subject) ? 'expression' : 'equation',
    work: () => ({
      title: 'Writing in a given form',
      steps: [...found.steps, aside(FORMS.compare, { answer: lettersAnswer(letters) }, pattern)],
      answer: asked.length > 0 ? lettersAnswer(asked) : whole,
    }),
    check(answer) {
      if (asked.length === 1) return ofKind(answer, 'roots', ({ roots }) => areAsked(roots));
      if (asked.length > 1) return ofKind(answer, 'points', ({ points }) => areAsked(points.flat()));
      if (answer.kind === 'equation')
        return answer.equations.length === 1 ? isInForm(answer.equations[0]) : 'wrong';
      return ofKind(answer, 'value', ({ value }) => isInForm(treeOf(value)));
    },
  };
}
