import {
  type Expression,
  number,
  power,
  product,
  type Relation,
  relation,
} from '@algebra-photo-solver/notation';
import { allOf, isWord, ofKind, rightIf, sameValue } from '../../check/kit';
import { fromPolynomial, type Ratio, toRatio } from '../../core/convert';
import { Decline } from '../../core/decline';
import { keyOf } from '../../core/shape';
import { balanceOf } from '../../plane/curve';
import { aside, asides } from '../../steps/step';
import { simplify } from '../../toolkit';
import type { Verdict } from '../../types';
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

/** x = ∛(7 - x) as x^3 = 7 - x. */
function withoutRoot(equation: Relation): Relation {
  const [left, right] = equation.sides as [Expression, Expression];
  return right.kind === 'root'
    ? relation(power(left, right.index ?? number(2)), '=', right.radicand)
    : equation;
}

/** "Show that it can be rearranged to give …": with no fractions or root, both are one polynomial equation. */
export function rearrangementExercise(equation: Relation, target: Relation): Exercise | null {
  const balances = [equation, target].map((each) => balanceOf(withoutRoot(each))) as [Expression, Expression];
  const [first, second] = balances.map((balance) => toRatio(balance));
  if (!first || !second || first.numerator.isZero()) return null;
  const common = first.numerator.primitive();
  if (second.numerator.isZero() || !common.equals(second.numerator.primitive()))
    throw new Decline(
      'unsupported',
      'The two equations do not rearrange to the same thing. Check how they were read.',
    );
  const cleared = relation(fromPolynomial(common), '=', number(0));
  const clears = ({ numerator, denominator }: Ratio, balance: Expression): Verdict =>
    sameValue(product([balance, fromPolynomial(denominator)]), fromPolynomial(numerator));
  return {
    type: 'equation',
    work: () => ({
      title: 'Rearranging an equation',
      steps: [
        aside(FORMS.clear, cleared, equation),
        ...(withoutRoot(target) === target ? [] : [aside(FORMS.undoRoot, withoutRoot(target), target)]),
        aside(FORMS.clearsAlike, target, cleared),
      ],
      answer: { kind: 'word', word: 'true' },
    }),
    check: (answer) =>
      allOf([clears(first, balances[0]), clears(second, balances[1]), isWord(answer, 'true')]),
  };
}
