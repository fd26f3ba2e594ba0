import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, number, print, product, relation } from '@algebra-photo-solver/notation';
import { valueAnswer } from '../../answers/values';
import { raised } from '../../core/convert';
import type { Logarithm } from '../../core/logarithm';
import { numberValue } from '../../core/numbers';
import { primePowers } from '../../core/primes';
import { hasVariable, keyOf } from '../../core/shape';
import { groupBy, toThe } from '../../core/term';
import { becomes, type ExpressionStep, type StepRule } from '../../steps/step';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { isRewriting } from './checks';
import { factored } from './powers';
import { asPower } from './radicals';
import { LOGS } from './rules';
import {
  exactValue,
  logarithmsIn,
  type LogTerm,
  logTermsOf,
  multiplied,
  sumOfTerms,
  treeOfLog,
} from './terms';

/** What a logarithm of this argument splits into, each with the factor that goes in front of it. */
type Law = (argument: Expression) => (readonly [factor: Expression, argument: Expression])[] | null;

const [PLUS, MINUS] = [number(1), number(-1)];

const byQuotient: Law = (node) =>
  node.kind === 'fraction'
    ? [
        [PLUS, node.numerator],
        [MINUS, node.denominator],
      ]
    : node.kind === 'divide'
      ? [
          [PLUS, node.dividend],
          [MINUS, node.divisor],
        ]
      : null;

const byFactoring: Law = (base) => {
  const factors = factored({ base, exponent: Rational.ONE });
  const lettered = factors.filter((factor) => hasVariable(factor.base));
  const splits = lettered.length > 1 || lettered.some(({ exponent }) => !exponent.isOne());
  return splits ? [[PLUS, product(factors.map((factor) => toThe(factor.base, factor.exponent)))]] : null;
};

const byPrimes: Law = (node) => {
  const value = numberValue(node);
  const primes = value?.isInteger() && value.sign() > 0 ? [...primePowers(value.numerator)] : [];
  const factors = primes.map(([prime, times]) => raised(number(prime), times));
  return factors.some((factor) => keyOf(factor) !== keyOf(node)) ? [[PLUS, product(factors, true)]] : null;
};

/** In the order that a class uses them. */
const LAWS: readonly (readonly [StepRule, Law])[] = [
  [LOGS.quotient, byQuotient],
  [LOGS.product, (node) => (node.kind === 'product' ? node.factors.map((factor) => [PLUS, factor]) : null)],
  [LOGS.rootAsPower, (node) => (node.kind === 'root' ? [[PLUS, asPower(node)]] : null)],
  [LOGS.power, (node) => (node.kind === 'power' ? [[node.exponent, node.base]] : null)],
  [LOGS.factor, byFactoring],
];

function applied(law: Law, terms: readonly LogTerm[]): LogTerm[] | null {
  const pieces = terms.map(({ logarithm }) => logarithm && law(logarithm.argument));
  if (!pieces.some(Boolean)) return null;
  return terms.flatMap(
    (term, at) =>
      pieces[at]?.map(([factor, argument]) =>
        multiplied({ ...term, logarithm: { ...(term.logarithm as Logarithm), argument } }, factor),
      ) ?? term,
  );
}

function withLikeTermsJoined(terms: readonly LogTerm[]): LogTerm[] {
  return groupBy(terms, (term) => keyOf(sumOfTerms([{ ...term, coefficient: Rational.ONE }])))
    .map((alike) => ({
      ...alike[0],
      coefficient: alike.reduce((total, { coefficient }) => total.add(coefficient), Rational.ZERO),
    }))
    .filter(({ coefficient }) => !coefficient.isZero());
}

function expansionOf(original: Expression, start: readonly LogTerm[]): ExpressionStep[] {
  const steps: ExpressionStep[] = [];
  let terms = start;
  const show = (rule: StepRule, next: readonly LogTerm[], ...about: ExpressionStep['about']): void => {
    const shown = sumOfTerms((terms = next));
    if (print(shown) !== print(steps[steps.length - 1]?.shown ?? original))
      steps.push(becomes(rule, shown, ...about));
  };
  const split = (): void => {
    for (const [rule, law] of LAWS) {
      const next = applied(law, terms);
      if (!next) continue;
      show(rule, next);
      return split();
    }
  };
  split();
  // A number is broken into primes only where it is all there is to expand.
  const isBare = steps.length === 0 && terms.every(({ logarithm }) => !logarithm || !exactValue(logarithm));
  const primes = isBare && applied(byPrimes, terms);
  if (primes) show(LOGS.factor, primes);
  split();
  const values = terms.map(({ logarithm }) => logarithm && exactValue(logarithm));
  const found = terms.flatMap(({ logarithm }, at) =>
    logarithm && values[at] ? relation(treeOfLog(logarithm), '=', values[at]) : [],
  );
  if (found.length > 0)
    show(
      LOGS.evaluate,
      terms.map((term, at) => (values[at] ? multiplied({ ...term, logarithm: null }, values[at]) : term)),
      { all: found },
    );
  show(LOGS.collect, withLikeTermsJoined(terms));
  return steps.length > 0 ? steps : [becomes(LOGS.cannotSplit, original)];
}

function isExpanded(tree: Expression): boolean {
  return logarithmsIn(tree).every(
    ({ argument }) => !['product', 'fraction', 'divide', 'power', 'root'].includes(argument.kind),
  );
}

export function expandExercise(original: Expression, { conditions }: Givens): Exercise | null {
  const terms = logTermsOf(original);
  if (!terms) return null;
  return {
    type: 'expression',
    work() {
      const steps = expansionOf(original, terms);
      return {
        title: 'Expanding a logarithm',
        steps,
        answer: valueAnswer(steps[steps.length - 1]?.shown ?? original),
      };
    },
    check: (answer) => isRewriting(answer, original, isExpanded, conditions),
  };
}
