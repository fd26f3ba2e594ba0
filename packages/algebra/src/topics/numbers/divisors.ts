import { lcm as lcmOf, Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  list,
  number,
  product,
  relation,
  sum,
  variable,
} from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { treeOf, valueAnswer, wordAnswer } from '../../answers/values';
import { isWord, ofKind, rightIf, sameValues } from '../../check/kit';
import { refuse } from '../../core/decline';
import { tooLarge } from '../../core/limits';
import { numberTree } from '../../core/numbers';
import { primePowers } from '../../core/primes';
import { LARGEST_FACTORED } from '../../factoring/wholeNumbers';
import { chain, formula, maths } from '../../plane/maths';
import { aside, type Step } from '../../steps/step';
import { rationalOf } from '../../toolkit';
import type { Exercise } from '../topic';
import { NUMBERS as RULES } from './rules';

const MOST_DIVISORS = 64;

function pairsOf(whole: bigint): [bigint, bigint][] {
  if (whole > LARGEST_FACTORED) throw tooLarge('The number is');
  const pairs: [bigint, bigint][] = [];
  for (let divisor = 1n; divisor * divisor <= whole; divisor++)
    if (whole % divisor === 0n) pairs.push([divisor, whole / divisor]);
  return pairs;
}

export function divisorsOf(whole: bigint): bigint[] {
  const divisors = [...new Set(pairsOf(whole).flat())].sort((a, b) => (a < b ? -1 : 1));
  if (divisors.length > MOST_DIVISORS) throw tooLarge('The number of factors is');
  return divisors;
}

/** For the check: built up from the primes. */
function trueDivisors(whole: bigint): bigint[] {
  return [...primePowers(whole)].reduce(
    (divisors, [prime, times]) =>
      divisors.flatMap((each) =>
        Array.from({ length: times + 1 }, (_, power) => each * prime ** BigInt(power)),
      ),
    [1n],
  );
}

function asProduct(pair: readonly bigint[]): Expression {
  return product(pair.map(number), true);
}

export function divisorsExercise(whole: bigint): Exercise {
  return {
    type: 'other',
    work() {
      const answer: Answer = {
        kind: 'list',
        items: divisorsOf(whole).map((each) => ({ exact: number(each) })),
        isOrdered: false,
      };
      const steps = [
        aside(RULES.factorPairs, list(pairsOf(whole).map(asProduct))),
        aside(RULES.allFactors, { answer }),
      ];
      return { title: 'Factors of a number', steps, answer };
    },
    check: (answer) =>
      ofKind(answer, 'list', ({ items }) => sameValues(items, trueDivisors(whole).map(number))),
  };
}

/** For a whole number from 2 up. */
export function primeExercise(whole: bigint, isYesOrNo: boolean): Exercise {
  return {
    type: 'other',
    work() {
      const [, pair] = pairsOf(whole);
      const answer: Answer = isYesOrNo
        ? { kind: 'yesNo', isYes: !pair }
        : wordAnswer(pair ? 'composite' : 'prime');
      const step: Step = aside(
        pair ? RULES.composite : RULES.prime,
        relation(number(whole), '=', asProduct(pair ?? [1n, whole])),
        whole,
      );
      return { title: 'Prime or composite', steps: [step], answer };
    },
    check(answer) {
      const isPrime = trueDivisors(whole).length === 2;
      return isYesOrNo
        ? ofKind(answer, 'yesNo', ({ isYes }) => rightIf(isYes === isPrime))
        : isWord(answer, isPrime ? 'prime' : 'composite');
    },
  };
}

export function divisibleExercise(whole: bigint, divisor: bigint): Exercise {
  const remainder = whole % divisor;
  const fitted = asProduct([divisor, whole / divisor]);
  const line = relation(number(whole), '=', remainder === 0n ? fitted : sum([fitted, number(remainder)]));
  return {
    type: 'other',
    label: `By ${divisor}`,
    work: () => ({
      title: 'Divisibility',
      steps: [aside(RULES.divisible, line, divisor, remainder === 0n)],
      answer: { kind: 'yesNo', isYes: remainder === 0n },
    }),
    check: (answer) =>
      ofKind(answer, 'yesNo', ({ isYes }) => rightIf(isYes === Rational.of(whole, divisor).isInteger())),
  };
}

/** The second of two numbers, from the first and their GCF and LCM. */
export function otherNumberExercise(gcf: Rational, lcm: Rational, known: Rational): Exercise {
  const fits = (other: Rational | null): boolean =>
    other !== null &&
    other.isInteger() &&
    known.gcd(other).equals(gcf) &&
    lcmOf(known.numerator, other.numerator) === lcm.numerator;
  return {
    type: 'other',
    work() {
      const other = gcf.multiply(lcm).divide(known);
      if (!fits(other)) refuse('No whole number fits all that is given.');
      const [g, l, a] = [gcf, lcm, known].map((value) => numberTree(value)) as [
        Expression,
        Expression,
        Expression,
      ];
      const [x, found] = [variable('x'), numberTree(other)];
      return {
        title: 'GCF and LCM',
        steps: [
          aside(RULES.productOfTwo, formula('ax = g × l', { a, g, l })),
          aside(RULES.solveFor, chain(x, maths('(g × l)/a', { a, g, l }), found), x),
        ],
        answer: valueAnswer(found),
      };
    },
    check: (answer) => ofKind(answer, 'value', ({ value }) => rightIf(fits(rationalOf(treeOf(value))))),
  };
}
