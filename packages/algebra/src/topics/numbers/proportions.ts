import { lcm, Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  number,
  print,
  ratio,
  relation,
  type Statement,
  variable,
} from '@algebra-photo-solver/notation';
import type { Conditions } from '@algebra-photo-solver/questions';
import { valueAnswer } from '../../answers/values';
import { allOf, holdsAt, isValue, ofKind, rightIf, sameRatio } from '../../check/kit';
import { refuse } from '../../core/decline';
import { numberTree } from '../../core/numbers';
import { isEquation } from '../../core/shape';
import { formula, isMet, maths } from '../../plane/maths';
import { aside, asides } from '../../steps/step';
import { solveEquation } from '../../toolkit';
import type { Exercise } from '../topic';
import { NUMBERS as RULES } from './rules';
import { rationalsOf } from './values';

const PROPORTIONS = {
  mean: { terms: 2, equation: 'a/x = x/b', truth: '√(ab)' },
  third: { terms: 2, equation: 'a/b = b/x', truth: 'b^2/a' },
  fourth: { terms: 3, equation: 'a/b = c/x', truth: 'bc/a' },
};

export function proportionalExercise(
  kind: keyof typeof PROPORTIONS,
  trees: readonly Expression[],
  conditions: Conditions,
): Exercise | null {
  const { terms, equation, truth } = PROPORTIONS[kind];
  const [a, b, c = a] = trees;
  if (!a || !b || !c || trees.length !== terms || !rationalsOf(trees)?.every((value) => value.sign() > 0))
    return null;
  return {
    type: 'equation',
    work() {
      const [x, proportion] = [variable('x'), formula(equation, { a, b, c })];
      const { steps, roots } = solveEquation(proportion, 'x');
      const found = roots[roots.length - 1] ?? refuse('No number fits this proportion.');
      return {
        title: 'Proportion',
        steps: [
          aside(RULES.proportion, proportion, x),
          ...asides(steps),
          ...(roots.length > 1 ? [aside(RULES.positiveMean, relation(x, '=', found))] : []),
        ],
        answer: valueAnswer(found),
      };
    },
    check: (answer) =>
      ofKind(answer, 'value', ({ value }) => isValue(value, maths(truth, { a, b, c }), conditions)),
  };
}

/** a : b = 2 : 3 as each letter's share. */
function sharesIn(given: Statement): Map<string, Rational> | null {
  const [names, terms] = (isEquation(given) ? given.sides : []).map((side) =>
    side.kind === 'fraction' ? [side.numerator, side.denominator] : [],
  );
  const values = terms?.length === 2 ? rationalsOf(terms) : null;
  if (names?.length !== 2 || !values?.every((value) => value.isInteger() && value.sign() > 0)) return null;
  return new Map(names.map((name, at) => [print(name), values[at] as Rational]));
}

/** "If a : b = 2 : 3 and b : c = 4 : 5, find a : b : c." */
export function joinedRatioExercise(
  givens: readonly Statement[],
  wanted: readonly Expression[],
): Exercise | null {
  const [first, second] = givens.map(sharesIn);
  const [shared, another] = [...(first?.keys() ?? [])].filter((name) => second?.has(name));
  const names = wanted.map((name) => print(name));
  if (
    givens.length !== 2 ||
    !first ||
    !second ||
    !shared ||
    another ||
    !names.every((name) => first.has(name) || second.has(name))
  )
    return null;
  const common = Rational.of(
    [first, second].map((shares) => shares.get(shared)?.numerator ?? 1n).reduce(lcm),
  );
  const all: Record<string, Rational> = {};
  const steps = [first, second].map((shares) => {
    const factor = common.divide(shares.get(shared) ?? common);
    for (const [name, share] of shares) all[name] = share.multiply(factor);
    return aside(
      RULES.matchShared,
      ratio([...shares.values()].map((share) => numberTree(share.multiply(factor)))),
      factor,
      variable(shared),
    );
  });
  const terms = names.map((name) => all[name] ?? Rational.ONE);
  const divisor = terms.reduce((a, b) => a.gcd(b));
  const simplest = terms.map((term) => numberTree(term.divide(divisor)));
  const values = Object.fromEntries(Object.entries(all).map(([name, share]) => [name, numberTree(share)]));
  return {
    type: 'fraction',
    work: () => ({
      title: 'Ratio',
      steps: [
        ...steps,
        aside(RULES.joinRatios, ratio(terms.map((term) => numberTree(term)))),
        ...(divisor.isOne() ? [] : [aside(RULES.reduce, ratio(simplest), divisor)]),
      ],
      answer: { kind: 'ratio', terms: simplest },
    }),
    check: (answer) =>
      ofKind(answer, 'ratio', (said) =>
        allOf([
          ...givens.map((given) => holdsAt(given, values)),
          sameRatio(
            said.terms,
            names.map((name) => values[name] ?? number(0)),
          ),
        ]),
      ),
  };
}

export function inProportionExercise(trees: readonly Expression[]): Exercise | null {
  const [a, b, c, d, spare] = trees;
  if (!a || !b || !c || !d || spare || !rationalsOf(trees)?.every((value) => value.sign() > 0)) return null;
  return {
    type: 'fraction',
    work() {
      const isYes = isMet(formula('a × d = b × c', { a, b, c, d }));
      const line = formula(`a × d ${isYes ? '=' : '≠'} b × c`, { a, b, c, d });
      return {
        title: 'Proportion',
        steps: [aside(RULES.crossProducts, line, isYes)],
        answer: { kind: 'yesNo', isYes },
      };
    },
    check: (answer) =>
      ofKind(answer, 'yesNo', ({ isYes }) => rightIf(isYes === (sameRatio([a, b], [c, d]) === 'right'))),
  };
}
