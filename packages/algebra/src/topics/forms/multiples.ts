import { Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  isExpression,
  number,
  product,
  relation,
  sum,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { wordAnswer } from '../../answers/values';
import { allOf, isWord, sameValue } from '../../check/kit';
import { fromPolynomial, toPolynomial } from '../../core/convert';
import { Decline } from '../../core/decline';
import { Polynomial } from '../../core/polynomial';
import { aside, asides } from '../../steps/step';
import { rationalOf, simplify } from '../../toolkit';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { FORMS } from './rules';

/** "Prove that … is a multiple of 8", or is even or odd, where its letters are integers. */
export function multipleExercise(givens: Givens): Exercise | null {
  const claim = givens.fact('alwaysMultiple');
  const subject = givens.take('expression');
  const polynomial = subject && isExpression(subject) ? toPolynomial(subject) : null;
  const size = (claim?.values[0] ?? number(2)) as Expression;
  const divisor = rationalOf(size);
  if (!claim || !subject || !isExpression(subject) || !polynomial || divisor?.sign() !== 1) return null;
  givens.has('isInteger');
  const isOdd = /odd/i.test(claim.said);
  const quotient = polynomial
    .sub(Polynomial.constant(isOdd ? Rational.ONE : Rational.ZERO))
    .scale(Rational.ONE.divide(divisor));
  if (quotient.terms.some(({ coefficient }) => !coefficient.isInteger()))
    throw new Decline('unsupported', 'I could not show that by taking out a common factor.');
  const inner = fromPolynomial(quotient);
  const factored = sum([product([size, inner], inner.kind !== 'sum'), ...(isOdd ? [number(1)] : [])]);
  return {
    type: 'expression',
    work() {
      const { steps, result } = simplify(subject);
      const last = aside(FORMS.multiple, relation(result, '=', factored), size, inner, isOdd, {
        all: variablesOf(subject),
      });
      return { title: 'Algebraic proof', steps: [...asides(steps), last], answer: wordAnswer('true') };
    },
    check: (answer) => allOf([sameValue(subject, factored), isWord(answer, 'true')]),
  };
}
