import { type Expression, relation, sum, variable } from '@algebra-photo-solver/notation';
import type { Rounding } from '@algebra-photo-solver/questions';
import type { Answer, Value, Worked } from '../../answers/answer';
import { decimalTree, treeOf } from '../../answers/values';
import { isTrigonometric } from '../../core/constants';
import { fromPolynomial, toPolynomial } from '../../core/convert';
import { Decline } from '../../core/decline';
import { hasDecimal, numberTree } from '../../core/numbers';
import { precisionInWords, rounded } from '../../core/rounding';
import { contains, opposite, termsOf } from '../../core/shape';
import { plotOf } from '../../figure/plotter';
import { balanceOf } from '../../plane/curve';
import { ZERO } from '../../plane/maths';
import { isZero } from '../../solving/values';
import { aside, type Step } from '../../steps/step';
import { substitute } from '../../toolkit';
import { type Problem, rationalNear, type Root, rootsOf } from './roots';
import { APPROXIMATING } from './rules';

const MOST_FIGURES = 11;
const MOST_ROWS = 6;

/** Four places, or four figures where that shows more. */
function usualRounding(near: number): Rounding {
  return { digits: 4, counted: Math.abs(near) < 0.1 ? 'figures' : 'places', unit: null };
}

export function oneSided({ equation }: Pick<Problem, 'equation'>): Expression {
  const [left = ZERO, right = ZERO] = equation.sides;
  const polynomial = toPolynomial(balanceOf(equation));
  if (polynomial) return fromPolynomial(polynomial, { decimals: hasDecimal(equation) });
  return isZero(right)
    ? left
    : isZero(left)
      ? right
      : sum([...termsOf(left), ...termsOf(right).map(opposite)]);
}

/** Each row traps the root between neighbours with one more decimal place. */
function narrowing(crossing: Expression, near: number, places: number): string[][] {
  const plot = plotOf(crossing, { radians: true });
  const rows = Array.from({ length: Math.max(0, places) + 2 }, (_, place) => {
    const ends = [0, 1].map((step) => (Math.floor(near * 10 ** place) + step) / 10 ** place);
    const [first = NaN, second = NaN] = ends.map((end) => plot(end));
    const signs = [first, second].map((value) => (value < 0 ? 'negative' : 'positive'));
    const cells = ends.flatMap((end, at) => [end.toFixed(place), signs[at] ?? '']);
    return first * second < 0 && Number.isFinite(first * second) ? [cells] : [];
  });
  return rows.flat().slice(-MOST_ROWS);
}

function located(root: Root, problem: Problem): { step: Step; value: Value } {
  const { equation, unknown } = problem;
  const letter = variable(unknown);
  if (root.exact) {
    const step = aside(
      APPROXIMATING.exact,
      substitute(equation, { [unknown]: root.exact }),
      relation(letter, '=', root.exact),
    );
    return { step, value: { exact: root.exact } };
  }
  const rounding = problem.rounding ?? usualRounding(root.near);
  const { text } = rounded(numberTree(rationalNear(root.near)), rounding);
  if (text.replace(/^[-0.]+|\./g, '').length > MOST_FIGURES)
    throw new Decline('limit', `A solution can be given to at most ${MOST_FIGURES} significant figures.`);
  const value: Value = { exact: null, decimal: { tree: decimalTree(text), isRounded: true } };
  const rows = narrowing(oneSided(problem), root.near, text.split('.')[1]?.length ?? 0);
  const step = aside(
    APPROXIMATING.narrow,
    relation(letter, '≈', treeOf(value)),
    rows.length > 0,
    precisionInWords(rounding),
  );
  const layout = { kind: 'table', rows: [[unknown, 'Sign', unknown, 'Sign'], ...rows] } as const;
  return { step: rows.length > 0 ? { ...step, layout } : step, value };
}

export function approximated(problem: Problem): Worked {
  const found = rootsOf(problem).map((root) => located(root, problem));
  const roots = found.map(({ value }) => value);
  const answer: Answer = { kind: 'roots', unknown: problem.unknown, roots, isRealOnly: true };
  const isApproximate = roots.some(({ exact }) => !exact);
  return {
    title: isApproximate ? 'Approximate solutions' : 'Solving by graphing',
    steps: [
      aside(
        APPROXIMATING.oneSide,
        relation(oneSided(problem), '=', ZERO),
        contains(problem.equation, isTrigonometric),
      ),
      ...found.map(({ step }) => step),
      aside(APPROXIMATING.noOthers, { answer }, roots.length > 0, isApproximate, { all: problem.limits }),
    ],
    answer,
  };
}
