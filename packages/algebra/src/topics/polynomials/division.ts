import {
  type Expression,
  fraction,
  print,
  product,
  relation,
  sameTree,
  sum,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { isOfSort } from '@algebra-photo-solver/questions';
import { treeOf, valueAnswer } from '../../answers/values';
import { allOf, isValue, ofKind, rightIf, sameValue } from '../../check/kit';
import { fromPolynomial, toPolynomial } from '../../core/convert';
import { divide } from '../../core/division';
import { hasDecimal } from '../../core/numbers';
import { Polynomial } from '../../core/polynomial';
import { divisorOf, hasVariable, isEquation } from '../../core/shape';
import { chain, exact, type Found, isNil, maths, summary, ZERO } from '../../plane/maths';
import { aside, type Step } from '../../steps/step';
import { asides, longDivision, simplify, substitute, syntheticDivision } from '../../toolkit';
import type { Verdict } from '../../types';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { POLYNOMIALS } from './rules';
import { resolved, takeFormulas } from './stated';
import { termsIn } from './terms';

export interface Division {
  readonly dividend: Expression;
  readonly divisor: Expression;
  readonly letter: string;
}

/** Null unless both are polynomials. The divisor's other letters are constants, as in x - a. */
export function divisionOf(dividend: Expression, divisor: Expression): Division | null {
  const shared = variablesOf(divisor).filter((name) => variablesOf(dividend).includes(name));
  const letter =
    shared.find((name) => name === 'x') ??
    variablesOf(divisor.kind === 'sum' ? (divisor.terms[0] ?? divisor) : divisor)[0] ??
    shared[0];
  const isProper =
    letter && termsIn(dividend, letter) && (termsIn(divisor, letter)?.terms[0]?.degree ?? 0) > 0;
  return isProper ? { dividend, divisor, letter } : null;
}

export function splitQuotient(tree: Expression): [top: Expression, bottom: Expression] | null {
  const [top, bottom] = [
    tree.kind === 'fraction' ? tree.numerator : tree.kind === 'divide' ? tree.dividend : null,
    divisorOf(tree),
  ];
  return top && bottom && hasVariable(bottom) ? [top, bottom] : null;
}

export function takeDivisors(givens: Givens): Expression[] {
  return givens.facts('dividedBy').map(({ values }) => resolved(values[0] as Expression, givens));
}

/** A quotient as it is written, or a dividend and then its divisor. */
export function takeDivision(givens: Givens): Division | null {
  if (givens.question.givens.some((given) => isOfSort(given, 'equation'))) return null;
  const formulas = [...takeFormulas(givens), ...takeDivisors(givens)];
  const [dividend, divisor, third] =
    (formulas.length === 1 && formulas[0] && splitQuotient(formulas[0])) || formulas;
  return dividend && divisor && !third ? divisionOf(dividend, divisor) : null;
}

/** Null unless the divisor is linear. */
export function zeroOfDivisor({ divisor, letter }: Division): Expression | null {
  const [lead, constant] = termsIn(divisor, letter)?.terms ?? [];
  return lead?.degree === 1 ? exact(maths('-b/a', { a: lead.coefficient, b: constant?.tree ?? ZERO })) : null;
}

/** The dividend's value at the divisor's zero, nested as synthetic division has it. For the checks. */
export function nestedValue({ dividend, letter }: Division, zero: Expression): Expression {
  const { terms = [] } = termsIn(dividend, letter) ?? {};
  let value = ZERO;
  for (let power = terms[0]?.degree ?? 0; power >= 0; power--)
    value = sum([product([value, zero]), terms.find(({ degree }) => degree === power)?.coefficient ?? ZERO]);
  return value;
}

/** The division set out, where both are in one letter with rational coefficients. */
export function carriedOut(
  { dividend, divisor }: Division,
  isLong = false,
): { steps: Step[]; quotient: Expression; remainder: Expression } | null {
  const [top, bottom] = [toPolynomial(dividend), toPolynomial(divisor)];
  if (!top || !bottom || variablesOf(fraction(dividend, divisor)).length > 1) return null;
  const writing = { decimals: hasDecimal(fraction(dividend, divisor)) };
  const short = isLong ? [] : syntheticDivision(top, bottom, writing);
  const { quotient, remainder } = divide(top, bottom);
  return {
    steps: asides(short.length > 0 ? short : longDivision(top, bottom, writing)),
    quotient: fromPolynomial(quotient, writing),
    remainder: fromPolynomial(remainder, writing),
  };
}

function remainderOf(division: Division, { conditions: { method } }: Givens): Found<Expression> | null {
  const { dividend, divisor, letter } = division;
  const zero = zeroOfDivisor(division);
  const divided = zero && !method ? null : carriedOut(division, method === 'long-division');
  if (divided)
    return {
      steps: [...divided.steps, aside(POLYNOMIALS.readRemainder, divided.remainder)],
      value: divided.remainder,
    };
  if (!zero) return null;
  const filled = substitute(dividend, { [letter]: zero });
  const { steps, result } = simplify(filled);
  return {
    steps: [
      aside(POLYNOMIALS.zeroOfDivisor, relation(variable(letter), '=', zero), divisor),
      summary(POLYNOMIALS.remainder, chain(filled, result), steps),
    ],
    value: result,
  };
}

/** A remainder is of lower degree than the divisor, and the rest is a multiple of it. */
function isRemainder(written: Expression, division: Division): Verdict {
  const { dividend, divisor, letter } = division;
  const zero = zeroOfDivisor(division);
  if (zero) return sameValue(nestedValue(division, zero), written);
  const [top = Polynomial.ZERO, bottom = Polynomial.ONE, left] = [dividend, divisor, written].map(
    (tree) => toPolynomial(tree) ?? undefined,
  );
  if (!left || left.degree(letter) >= bottom.degree(letter)) return 'wrong';
  return sameValue(
    dividend,
    sum([product([divisor, fromPolynomial(divide(top, bottom).quotient)]), written]),
  );
}

export function remainderExercise(division: Division, givens: Givens): Exercise | null {
  const found = remainderOf(division, givens);
  return (
    found && {
      type: 'expression',
      work: () => ({ title: 'Remainder', steps: found.steps, answer: valueAnswer(found.value) }),
      check: (answer) => ofKind(answer, 'value', ({ value }) => isRemainder(treeOf(value), division)),
    }
  );
}

/** "Use synthetic division to find f(3)" */
export function valueByDivision(
  tree: Expression,
  letter: string,
  at: Expression,
  givens: Givens,
): Exercise | null {
  const divided = carriedOut({
    dividend: tree,
    divisor: exact(maths('x - c', { x: variable(letter), c: at })),
    letter,
  });
  return (
    divided && {
      type: 'expression',
      work: () => ({
        title: 'Remainder theorem',
        steps: [...divided.steps, aside(POLYNOMIALS.readValue, divided.remainder, at)],
        answer: valueAnswer(divided.remainder),
      }),
      check: (answer) =>
        ofKind(answer, 'value', ({ value }) =>
          isValue(value, substitute(tree, { [letter]: at }), givens.conditions),
        ),
    }
  );
}

/** The polynomial, and each thing that is said or asked to be a factor of it. */
export function takeFactors(givens: Givens): Division[] | null {
  const isReversed = givens.has('firstIsFactor');
  const facts = givens.facts('isFactor');
  if (!isReversed && facts.length === 0) return null;
  const named = facts.flatMap(({ values }) =>
    values.flatMap((value) =>
      isEquation(value) || !hasVariable(value) ? [] : resolved(value as Expression, givens),
    ),
  );
  const stated = takeFormulas(givens).filter((tree) => !named.some((factor) => sameTree(factor, tree)));
  const [dividend, ...others] = isReversed ? stated.reverse() : stated;
  // The x - c of a heading stands for any divisor.
  const actual = named.filter(
    (factor) =>
      print(factor) !== 'x - c' ||
      (dividend && variablesOf(dividend).includes('c')) ||
      givens.question.asks.some(({ values }) => values.length > 0),
  );
  const divisors = actual.length > 0 && others.length > 0 ? [] : [...actual, ...others];
  const divisions = divisors.flatMap((divisor) => (dividend && divisionOf(dividend, divisor)) ?? []);
  return divisions.length > 0 && divisions.length === divisors.length ? divisions : null;
}

export function isFactorExercise(divisions: readonly Division[], givens: Givens): Exercise | null {
  const found = divisions.flatMap((division) => remainderOf(division, givens) ?? []);
  if (found.length < divisions.length) return null;
  const isNone = (value: Expression): boolean => !hasVariable(value) && isNil(value);
  const verdictOn = (division: Division, { value }: Found<Expression>): Step => {
    const quotient = isNone(value) && carriedOut(division)?.quotient;
    return aside(
      isNone(value) ? POLYNOMIALS.isFactor : POLYNOMIALS.isNotFactor,
      quotient
        ? relation(division.dividend, '=', product([division.divisor, quotient]))
        : relation(value, isNone(value) ? '=' : '≠', ZERO),
      division.divisor,
    );
  };
  return {
    type: 'expression',
    label: 'Is a factor',
    work: () => ({
      title: 'Factor theorem',
      steps: found.flatMap((each, at) => [...each.steps, verdictOn(divisions[at] as Division, each)]),
      answer: { kind: 'yesNo', isYes: found.every(({ value }) => isNone(value)) },
    }),
    check: (answer) =>
      ofKind(answer, 'yesNo', ({ isYes }) => {
        const verdict = allOf(divisions.map((division) => isRemainder(ZERO, division)));
        return verdict === 'unknown' ? verdict : rightIf(isYes === (verdict === 'right'));
      }),
  };
}
