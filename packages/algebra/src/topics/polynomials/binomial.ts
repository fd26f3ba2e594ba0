import { Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  list,
  number,
  power,
  product,
  relation,
  sum,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { isValue, ofKind, sameValue, sameValues } from '../../check/kit';
import { Decline } from '../../core/decline';
import { MAX_DEGREE, spend } from '../../core/limits';
import { numberTree } from '../../core/numbers';
import { hasImaginary, hasVariable, termsOf } from '../../core/shape';
import { exponentValue, termOf } from '../../core/term';
import { chain, formula, type Found, maths, ONE, summary, ZERO } from '../../plane/maths';
import { aside, type Step } from '../../steps/step';
import { rationalOf, simplified, simplify, substitute } from '../../toolkit';
import type { Exercise } from '../topic';
import { POLYNOMIALS } from './rules';

/** (a + b)^n */
export interface Binomial {
  readonly a: Expression;
  readonly b: Expression;
  readonly n: number;
}

/** The terms that are wanted, by their r, and how those were found. */
export type Choice = Found<readonly number[]>;

export function binomialOf(tree: Expression | null): Binomial | null {
  const [a, b, third] = tree?.kind === 'power' ? termsOf(tree.base) : [];
  const n = tree?.kind === 'power' ? rationalOf(tree.exponent) : null;
  const isWhole = n?.isInteger() && n.numerator > 1n && n.numerator <= MAX_DEGREE;
  return a && b && !third && n && isWhole ? { a, b, n: n.toNumber() } : null;
}

function termAt({ a, b, n }: Binomial, r: Expression, coefficient: Expression): Expression {
  const rest = rationalOf(r)
    ? number(n - Number(rationalOf(r)?.numerator))
    : maths('n - r', { n: number(n) });
  return product([coefficient, power(a, rest), power(b, r)]);
}

function byFormula(binomial: Binomial, r: Expression): Expression {
  return termAt(binomial, r, { kind: 'choose', counting: 'combinations', n: number(binomial.n), r });
}

/** For the checks: every term, with its coefficient from Pascal's triangle. */
function byTriangle(binomial: Binomial): Expression[] {
  let row = [1n];
  for (let done = 0; done < binomial.n; done++) {
    spend(1);
    row = [...row, 0n].map((above, at, all) => above + (all[at - 1] ?? 0n));
  }
  return row.map((coefficient, r) => termAt(binomial, number(r), number(coefficient)));
}

function workedTerms(binomial: Binomial, { steps, value: places }: Choice): Found<Expression[]> {
  const worked = places.map((r) => {
    const filled = byFormula(binomial, number(r));
    return {
      r,
      filled,
      ...simplify(filled, { positiveVariables: true, brief: true, complex: hasImaginary(filled) }),
    };
  });
  return {
    steps: [
      aside(POLYNOMIALS.generalTerm, byFormula(binomial, variable('r')), binomial.a, binomial.b, binomial.n),
      ...steps,
      ...worked.map(({ r, filled, result, steps: inner }) =>
        summary(POLYNOMIALS.workTerm, chain(filled, result), inner, r),
      ),
    ],
    value: worked.map(({ result }) => result),
  };
}

function shownPlaces(places: readonly number[]): Step['shown'] {
  const each = places.map((r) => relation(variable('r'), '=', number(r)));
  return each.length > 2 ? list(places.map(number)) : { kind: 'compound', joiner: 'comma', parts: each };
}

/** Places count from 1. */
export function atPlaces({ n }: Binomial, places: readonly number[]): Choice {
  if (places.some((place) => place < 1 || place > n + 1))
    throw new Decline('unsupported', `This expansion has only ${n + 1} terms.`);
  const value = places.map((place) => place - 1);
  return { steps: [aside(POLYNOMIALS.place, shownPlaces(value))], value };
}

export function inTheMiddle({ n }: Binomial): Choice {
  const value = [...new Set([Math.floor(n / 2), Math.ceil(n / 2)])];
  return {
    steps: [aside(POLYNOMIALS.middle, shownPlaces(value), n + 1, { all: value.map((r) => r + 1) })],
    value,
  };
}

const POSITIVE = { positiveVariables: true, complex: true };

/** Terms by their place: listed, or added up as the start of the expansion. */
export function termsExercise(binomial: Binomial, choice: Choice, isAdded: boolean): Exercise {
  const isOne = isAdded || choice.value.length === 1;
  return {
    type: 'expression',
    work() {
      const { steps, value } = workedTerms(binomial, choice);
      const answer: Answer = isOne
        ? { kind: 'value', value: { exact: sum(value) } }
        : { kind: 'list', items: value.map((exact) => ({ exact })), isOrdered: false };
      const last = isOne && value.length > 1 ? [aside(POLYNOMIALS.addTerms, sum(value))] : [];
      return { title: 'Binomial theorem', steps: [...steps, ...last], answer };
    },
    check(answer) {
      const truths = byTriangle(binomial).filter((_, r) => choice.value.includes(r));
      return isOne
        ? ofKind(answer, 'value', ({ value }) => isValue(value, sum(truths), POSITIVE))
        : ofKind(answer, 'list', ({ items }) => sameValues(items, truths, POSITIVE));
    },
  };
}

/** The exponent of a letter in one term. Null where the term is no plain power of it. */
export function exponentIn(term: Expression, letter: string): Rational | null {
  const { above, below } = termOf(term);
  const total = (factors: readonly Expression[]): Rational | null =>
    factors.reduce<Rational | null>((found, factor) => {
      if (!variablesOf(factor).includes(letter)) return found;
      const inner = factor.kind === 'power' ? factor.base : factor.kind === 'root' ? factor.radicand : null;
      const outer =
        factor.kind === 'root' ? rationalOf(factor.index ?? number(2))?.reciprocal() : exponentValue(factor);
      const own =
        factor.kind === 'variable'
          ? Rational.ONE
          : inner && outer && exponentIn(inner, letter)?.multiply(outer);
      return found && own ? found.add(own) : null;
    }, Rational.ZERO);
  const [top, bottom] = [total(above), total(below)];
  return top && bottom && top.subtract(bottom);
}

/** The term in some letters, or its coefficient. For the constant term, `letters` is the letter to the power 0. */
export function powerExercise(binomial: Binomial, letters: Expression, isWhole: boolean): Exercise | null {
  const names = variablesOf(letters);
  const rows = names.map((name) => [binomial.a, binomial.b, letters].map((tree) => exponentIn(tree, name)));
  const usable = rows.flatMap(([p, q, k], at) => (p && q && k ? { p, q, k, name: names[at] as string } : []));
  const first = usable.find(({ p, q }) => !p.equals(q));
  if (!first || usable.length < rows.length) return null;
  const ones = Object.fromEntries(names.map((name) => [name, ONE]));
  const wanted = (term: Expression): Expression => (isWhole ? term : substitute(term, ones));
  return {
    type: 'expression',
    work() {
      const { n } = binomial;
      const fits = (r: number): boolean =>
        usable.every(({ p, q, k }) =>
          p
            .multiply(Rational.of(n - r))
            .add(q.multiply(Rational.of(r)))
            .equals(k),
        );
      const places = Array.from({ length: n + 1 }, (_, r) => r).filter(fits);
      const exponent = simplified(
        maths('p(n - r) + qr', { p: numberTree(first.p), q: numberTree(first.q), n: number(n) }),
      );
      const equation = formula('e = k', { e: exponent, k: numberTree(first.k) });
      const found = {
        kind: 'compound',
        joiner: 'lines',
        parts: [equation, ...places.map((r) => relation(variable('r'), '=', number(r)))],
      } as const;
      const {
        steps,
        value: [term],
      } = workedTerms(binomial, {
        steps: [aside(POLYNOMIALS.matchPower, found, first.name, first.k)],
        value: places,
      });
      const result = term ? simplified(wanted(term)) : ZERO;
      const last = !term
        ? [aside(POLYNOMIALS.noSuchTerm, ZERO, n)]
        : isWhole || !hasVariable(term)
          ? []
          : [aside(POLYNOMIALS.coefficient, result, letters, term)];
      return {
        title: 'Binomial theorem',
        steps: [...steps, ...last],
        answer: { kind: 'value', value: { exact: result } },
      };
    },
    // A term is in those letters if it is their multiple by what is left with each of them put equal to 1.
    check(answer) {
      const terms = byTriangle(binomial);
      const verdicts = terms.map((term) =>
        sameValue(term, product([substitute(term, ones), letters]), POSITIVE),
      );
      const truth = sum(terms.filter((_, r) => verdicts[r] === 'right').map(wanted));
      return verdicts.includes('unknown')
        ? 'unknown'
        : ofKind(answer, 'value', ({ value }) => isValue(value, truth, POSITIVE));
    },
  };
}
