import { Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  print,
  variable,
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
import type { Phrase } from '@algebra-photo-solver/questions';
import { exact, type Found, maths } from '../../plane/maths';

const MOST_NUMBERS = 6;

/** "The sum of two consecutive odd numbers" in letters, and the step that names them. */
function inLetters({ said, values: [count = number(1)] }: Phrase): Found<Expression> | null {
  const [length, isConsecutive] = [Number(print(count)), /consecutive/i.test(said)];
  const isDifference = /difference/i.test(said);
  if (!(length <= (isConsecutive && !isDifference ? MOST_NUMBERS : 2)) || !/consecutive|odd|even/i.test(said))
    return null;
  const form = /odd/i.test(said)
    ? '2(n + k) + 1'
    : /even /i.test(said.replace(/seven/i, ''))
      ? '2(n + k)'
      : 'n + k';
  const numbers = Array.from({ length }, (_, at) =>
    exact(
      maths(form, { n: variable(isConsecutive || at === 0 ? 'n' : 'm'), k: number(isConsecutive ? at : 0) }),
    ),
  );
  const parts = /square/i.test(said) ? numbers.map((a) => maths('a^2', { a })) : numbers;
  const [a, b] = parts;
  if (!a) return null;
  const value = !b
    ? a
    : isDifference
      ? maths('b - a', { a, b })
      : /product/i.test(said)
        ? product(parts)
        : sum(parts);
  return { steps: [aside(FORMS.nameNumbers, value, { all: numbers }, { all: variablesOf(value) })], value };
}

/** "Prove that … is a multiple of 8", or is even or odd, where its letters are integers. */
export function multipleExercise(givens: Givens): Exercise | null {
  const claim = givens.fact('alwaysMultiple');
  const worded = givens.fact('ofIntegers');
  const named = worded && inLetters(worded);
  const subject = worded ? named?.value : givens.take('expression');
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
      return {
        title: 'Algebraic proof',
        steps: [...(named?.steps ?? []), ...asides(steps), last],
        answer: wordAnswer('true'),
      };
    },
    check: (answer) => allOf([sameValue(subject, factored), isWord(answer, 'true')]),
  };
}
