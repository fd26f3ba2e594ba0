import {
  constant,
  type Expression,
  type ExpressionOf,
  mapChildren,
  nodesOf,
  number,
  print,
  relation,
  sum,
  summation,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Conditions } from '@algebra-photo-solver/questions';
import type { Answer, AnswerOf } from '../../answers/answer';
import { treeOf, valueAnswer, wordAnswer } from '../../answers/values';
import { allOf, isValue, ofKind, sameValue } from '../../check/kit';
import { verdictOf } from '../../check/undecided';
import { scaled, toPolynomial } from '../../core/convert';
import { refuse } from '../../core/decline';
import { tooLarge } from '../../core/limits';
import { added } from '../../core/term';
import { exact, type Found, maths, workedOut } from '../../plane/maths';
import { aside } from '../../steps/step';
import { substitute } from '../../toolkit';
import type { Verdict } from '../../types';
import type { Exercise } from '../topic';
import { counted, type SequenceTask } from './exercise';
import { progressionOf } from './identify';
import { integerOf, placesFrom, termName, USUAL_NAMING } from './naming';
import { SEQUENCES as RULES } from './rules';
import { formulaAt } from './sequence';
import { addedUp, infiniteSum, isInfiniteSum, progressionSum } from './sums';
import { MOST_TERMS } from './terms';
import { generalTermTask } from './termTasks';
import { hasValue, TRIED_PLACES } from './truth';

type Sigma = ExpressionOf<'summation'>;

/** Up to this many terms are written out even where there is a formula. */
const FEW_TERMS = 7;
const POWER_SUMS = ['n', '(n(n + 1))/2', '(n(n + 1)(2n + 1))/6', '((n(n + 1))/2)^2'];

export function isSigma(node: Expression): node is Sigma {
  return node.kind === 'summation';
}

function isEndless({ to }: Sigma): boolean {
  return print(to) === '∞';
}

function startOf({ from }: Sigma): number {
  return integerOf(from) ?? refuse('A sum must start at a whole number.');
}

function writtenOut(sigma: Sigma, count: number): Found<Expression> {
  const { index, term, from, to } = sigma;
  const terms = placesFrom(startOf(sigma), count).map((place) => formulaAt(term, index, place));
  const values = terms.map(exact);
  const total = addedUp(values);
  const expanded = relation(sigma, '=', sum(terms.map((each, at) => (at > 0 ? added(each) : each))));
  return { steps: [aside(RULES.writeOut, expanded, index, from, to), ...total.steps], value: total.value };
}

function byProgression(sigma: Sigma, count: number): Found<Expression> | null {
  const { index, term, from, to } = sigma;
  const found = progressionOf(term, index, startOf(sigma));
  if (!found) return null;
  const length = workedOut(RULES.sigmaCount, 'n', maths('b - a + 1', { a: from, b: to }), index, from, to);
  const last =
    found.value.kind === 'arithmetic'
      ? workedOut(
          RULES.sigmaLast,
          termName(USUAL_NAMING, count),
          substitute(term, { [index]: to }),
          relation(variable(index), '=', to),
        )
      : null;
  const total = progressionSum(found.value, USUAL_NAMING, number(count), last?.value);
  return {
    steps: [...found.steps, ...length.steps, ...(last?.steps ?? []), ...total.steps],
    value: total.value,
  };
}

/** Σk, Σk² and Σk³ have formulas, and so has any cubic. */
function byPowers(sigma: Sigma): Found<Expression> | null {
  const { index, term, to } = sigma;
  const coefficients = toPolynomial(term)
    ?.coefficientsIn(index)
    .map((each) => each.constantValue());
  if (!coefficients || coefficients.includes(null) || coefficients.length > POWER_SUMS.length) return null;
  const upTo = (n: Expression): Expression =>
    sum(
      coefficients
        .flatMap((each, degree) =>
          each && !each.isZero() ? [scaled(each, [maths(POWER_SUMS[degree] ?? '', { n })])] : [],
        )
        .reverse(),
    );
  const before = startOf(sigma) - 1;
  const whole = before === 0 ? upTo(to) : maths('a - b', { a: upTo(to), b: upTo(number(before)) });
  return workedOut(RULES.powerSums, sigma, whole, index, to, before !== 0 && `${before}`);
}

/** Null where an infinite series diverges. */
function sigmaValue(sigma: Sigma): Found<Expression | null> {
  const { index, term, to } = sigma;
  if (nodesOf(term).some(isSigma)) refuse('I cannot work out a sum inside a sum.');
  if (isEndless(sigma)) {
    const found =
      progressionOf(term, index, startOf(sigma)) ??
      refuse('I can find an infinite sum only for a geometric series.');
    const total = infiniteSum(found.value);
    return { ...total, steps: [...found.steps, ...total.steps] };
  }
  if (to.kind === 'variable') return byPowers(sigma) ?? refuse('I have no formula for this sum.');
  const count = (integerOf(to) ?? refuse('A sum must end at a whole number.')) - startOf(sigma) + 1;
  if (count < 1) refuse('The top number of a sum cannot be less than the bottom one.');
  const found = count > FEW_TERMS ? (byProgression(sigma, count) ?? byPowers(sigma)) : null;
  if (!found && count > MOST_TERMS) throw tooLarge('The number of terms is');
  return found ?? writtenOut(sigma, count);
}

function workSums(tree: Expression): Found<Expression | null> {
  if (isSigma(tree)) return sigmaValue(tree);
  if (nodesOf(tree).filter(isSigma).some(isEndless)) refuse('An infinite sum must stand by itself.');
  const found = new Map<Expression, Found<Expression | null>>(
    nodesOf(tree)
      .filter(isSigma)
      .map((sigma) => [sigma, sigmaValue(sigma)]),
  );
  const replaced = (node: Expression): Expression => found.get(node)?.value ?? mapChildren(node, replaced);
  const { steps, value } = workedOut(RULES.putSums, tree, replaced(tree));
  return { steps: [...[...found.values()].flatMap((each) => each.steps), ...steps], value };
}

/** The checker adds the terms one by one. A letter for the top number is given a few values. */
function checkSums(tree: Expression, answer: Answer, conditions: Conditions): Verdict {
  if (isSigma(tree) && isEndless(tree)) {
    const terms = placesFrom(startOf(tree), 6).map((place) => formulaAt(tree.term, tree.index, place));
    return isInfiniteSum(answer, terms, { given: () => conditions });
  }
  const [top] = nodesOf(tree)
    .filter(isSigma)
    .flatMap(({ to }) => variablesOf(to));
  return ofKind(answer, 'value', ({ value }) =>
    top === undefined
      ? isValue(value, tree, conditions)
      : allOf(
          placesFrom(20, 6).map((count) =>
            sameValue(tree, treeOf(value), { values: { [top]: number(count) } }),
          ),
        ),
  );
}

/** An expression that holds Σ. */
export function sigmaExercise(tree: Expression, conditions: Conditions): Exercise {
  return {
    type: 'expression',
    label: 'Sum',
    work() {
      const { steps, value } = workSums(tree);
      return {
        title: 'Sum in Σ notation',
        steps,
        answer: value ? valueAnswer(value) : wordAnswer('diverges'),
      };
    },
    check: (answer) => verdictOf(() => checkSums(tree, answer, conditions)),
  };
}

/** A series written with Σ. Any letter and any start will do, so long as the terms are the same. */
export function sigmaNotationTask(goesOn: boolean): SequenceTask {
  return {
    key: 'sigma',
    isOfSeries: true,
    work(found) {
      const { value, steps } = generalTermTask.work(found);
      const top = goesOn ? constant('infinity') : number(counted(found).count);
      const exact = summation(found.naming.index, number(1), top, (value as AnswerOf<'function'>).formula);
      return {
        steps: [...steps, ...found.counts.steps, aside(RULES.asSigma, exact, top)],
        value: { kind: 'value', value: { exact } },
      };
    },
    check: (answer, truth, found) =>
      ofKind(answer, 'value', ({ value }) => {
        const sigma = treeOf(value);
        if (!isSigma(sigma)) return 'wrong';
        const count = goesOn ? Infinity : counted(found).count;
        const places = TRIED_PLACES.filter((place) => place <= count);
        const length = isEndless(sigma) ? Infinity : (integerOf(sigma.to) ?? NaN) - startOf(sigma) + 1;
        const termAt = (place: number): Expression =>
          formulaAt(sigma.term, sigma.index, startOf(sigma) + place - 1);
        return length === count
          ? allOf(places.map((place) => hasValue(truth, truth.term(place), termAt(place))))
          : 'wrong';
      }),
  };
}
