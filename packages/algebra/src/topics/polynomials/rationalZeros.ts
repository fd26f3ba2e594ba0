import { abs, Rational } from '@algebra-photo-solver/calculator';
import { type Expression, list, number, plusMinus, relation } from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { treeOf } from '../../answers/values';
import { holdsAt, ofKind, rightIf, sameValues } from '../../check/kit';
import { bothSigns } from '../../check/signs';
import { fromPolynomial } from '../../core/convert';
import { commonMonomial, divide } from '../../core/division';
import { factorize } from '../../core/factorize';
import { spend, tooLarge } from '../../core/limits';
import { numberTree } from '../../core/numbers';
import type { Polynomial } from '../../core/polynomial';
import { summary, ZERO } from '../../plane/maths';
import { aside, type Step } from '../../steps/step';
import { factor, rationalOf } from '../../toolkit';
import type { Exercise } from '../topic';
import { POLYNOMIALS } from './rules';
import { drawPolynomial, type InOneLetter } from './stated';

const MOST_CANDIDATES = 60;

function divisorsOf(whole: bigint): bigint[] {
  const small: bigint[] = [];
  for (let trial = 1n; trial * trial <= whole; trial++) {
    spend(0.1);
    if (whole % trial === 0n) small.push(trial);
  }
  return [...new Set([...small, ...small.map((divisor) => whole / divisor).reverse()])];
}

/** With whole coefficients and a constant term. A common number stays, as it does in class. */
function prepared(polynomial: Polynomial): { whole: Polynomial; constant: bigint; lead: bigint } {
  const rest = divide(polynomial, commonMonomial(polynomial)).quotient;
  const whole = rest.scale(Rational.of(rest.content().denominator));
  const sizeAt = (place: number): bigint => abs(whole.terms[place]?.coefficient.numerator ?? 1n);
  return { whole, lead: sizeAt(0), constant: sizeAt(whole.terms.length - 1) };
}

/** The sizes of the candidates, and the steps that list them. */
function candidatesOf({ polynomial, letter }: InOneLetter): {
  steps: Step[];
  sizes: Rational[];
  answer: Answer;
} {
  const { whole, constant, lead } = prepared(polynomial);
  const [tops, bottoms] = [divisorsOf(constant), divisorsOf(lead)];
  if (tops.length * bottoms.length > MOST_CANDIDATES ** 2) throw tooLarge('This list is');
  const sizes = bottoms.flatMap((q) =>
    tops.map((p) => Rational.of(p, q)).filter(({ denominator }) => denominator === q),
  );
  if (sizes.length > MOST_CANDIDATES) throw tooLarge('This list is');
  const signed = (values: readonly bigint[]): Step['shown'] =>
    list(values.map((value) => plusMinus(number(value))));
  const zero = whole.degree() < polynomial.degree() ? [ZERO] : [];
  const items = [...zero, ...sizes.map((size) => plusMinus(numberTree(size)))].map((exact) => ({ exact }));
  const answer: Answer = { kind: 'list', items, isOrdered: false };
  const steps = [
    ...(whole.equals(polynomial)
      ? []
      : [aside(POLYNOMIALS.wholeCoefficients, fromPolynomial(whole), letter)]),
    aside(POLYNOMIALS.tops, signed(tops), constant),
    aside(POLYNOMIALS.bottoms, signed(bottoms), lead),
    aside(POLYNOMIALS.candidates, { answer }),
  ];
  return { steps, sizes, answer };
}

/** How many fractions p/q in lowest terms there are: each prime is on top, below, or neither. */
function countOfCandidates(constant: bigint, lead: bigint): number {
  let [count, rest] = [1, constant * lead];
  for (let prime = 2n; rest > 1n; prime = prime * prime > rest ? rest : prime + 1n) {
    spend(0.1);
    let ways = 1;
    for (; rest % prime === 0n; rest /= prime) ways++;
    count *= ways;
  }
  return count;
}

export function possibleZerosExercise(stated: InOneLetter): Exercise {
  return {
    type: 'expression',
    work: () => ({ title: 'Possible rational zeros', ...candidatesOf(stated) }),
    check: (answer) =>
      ofKind(answer, 'list', ({ items }) => {
        const { constant, lead } = prepared(stated.polynomial);
        const values = items
          .flatMap((item) => bothSigns(treeOf(item)))
          .map(rationalOf)
          .filter((value) => !value?.isZero());
        const divides = (value: Rational | null): boolean =>
          value !== null && constant % value.numerator === 0n && lead % value.denominator === 0n;
        return rightIf(
          values.every(divides) && new Set(values.map(String)).size === 2 * countOfCandidates(constant, lead),
        );
      }),
  };
}

/** The list of candidates, before any other work on the zeros. */
export function withCandidates(stated: InOneLetter, exercise: Exercise): Exercise {
  return {
    ...exercise,
    work() {
      const worked = exercise.work();
      return { ...worked, steps: [...candidatesOf(stated).steps, ...worked.steps] };
    },
  };
}

export function rationalZerosExercise(stated: InOneLetter): Exercise {
  const { tree, polynomial, letter } = stated;
  const zeros = (): Expression[] =>
    factorize(polynomial)
      .factors.filter(({ base }) => base.degree() === 1)
      .map(({ base }) =>
        (base.terms[1]?.coefficient ?? Rational.ZERO).divide(base.leadingCoefficient()).negate(),
      )
      .sort((a, b) => a.compare(b))
      .map((zero) => numberTree(zero));
  return withCandidates(stated, {
    type: 'equation',
    work() {
      const { steps, result } = factor(tree);
      const answer: Answer = { kind: 'list', items: zeros().map((exact) => ({ exact })), isOrdered: false };
      return {
        title: 'Rational zeros',
        steps: [summary(POLYNOMIALS.factorFully, result, steps), aside(POLYNOMIALS.rationalOnly, { answer })],
        answer,
      };
    },
    // Every candidate is tried.
    check: (answer) =>
      ofKind(answer, 'list', ({ items }) => {
        const tried = [
          ZERO,
          ...candidatesOf(stated).sizes.flatMap((size) => [numberTree(size), numberTree(size.negate())]),
        ];
        const verdicts = tried.map((value) => holdsAt(relation(tree, '=', ZERO), { [letter]: value }));
        return verdicts.includes('unknown')
          ? 'unknown'
          : sameValues(
              items,
              tried.filter((_, at) => verdicts[at] === 'right'),
            );
      }),
    draw: () => drawPolynomial(stated, zeros()),
  });
}
