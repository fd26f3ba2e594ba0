import { type Expression, number, print, relation, type RelationSign } from '@algebra-photo-solver/notation';
import type { Term } from '@algebra-photo-solver/questions';
import type { Word } from '../../answers/answer';
import { valueAnswer, wordAnswer } from '../../answers/values';
import { isValue, isWord, ofKind, rightIf, signOf } from '../../check/kit';
import { hasVariable, isEquation } from '../../core/shape';
import { exact, formula, type Found, maths, workedOut, ZERO } from '../../plane/maths';
import type { Requirement } from '../../plane/requirement';
import { sampledQuadratic } from '../../plane/sampled';
import { holds } from '../../solving/values';
import { aside } from '../../steps/step';
import { rationalOf, realSign } from '../../toolkit';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { trueTurn } from './parabola';
import type { Quadratic } from './quadratic';
import { QUADRATICS } from './rules';

/** What is said of the roots, as how the discriminant compares with 0. */
export interface Demand {
  readonly sign: RelationSign;
  readonly name: string;
}

const EQUAL: Demand = { sign: '=', name: 'equal roots' };
const DISTINCT: Demand = { sign: '>', name: 'two different real roots' };
const SQUARE: Demand = { sign: '=', name: 'a perfect square' };
const DEMANDS: readonly (readonly [Term, Demand])[] = [
  ['equalRoots', EQUAL],
  ['uniqueSolution', EQUAL],
  ['perfectSquare', SQUARE],
  ['tangentLine', { sign: '=', name: 'graphs that only touch' }],
  ['distinctRoots', DISTINCT],
  ['realRoots', { sign: '≥', name: 'real roots' }],
  ['noRoots', { sign: '<', name: 'no real roots' }],
];
const IN_WORDS: Partial<Record<RelationSign, string>> = {
  '=': '0',
  '>': 'positive',
  '≥': 'positive or 0',
  '<': 'negative',
};
/** By the sign of the discriminant, from negative to positive. */
const NATURES: readonly Word[] = ['noRealSolutions', 'oneRealSolution', 'twoRealSolutions'];

export function takeDemand(givens: Givens): Demand | null {
  const [count] = givens.fact('rootCount')?.values ?? [];
  if (count) return { 1: EQUAL, 2: DISTINCT }[print(count)] ?? null;
  return DEMANDS.find(([term]) => givens.has(term))?.[1] ?? null;
}

/** "Find the c that completes the square" says it by its method. */
export function takeDemandOn(givens: Givens): Demand | null {
  const isCompleting =
    givens.conditions.method === 'completing-the-square' && !givens.question.givens.some(isEquation);
  return takeDemand(givens) ?? (isCompleting ? SQUARE : null);
}

/** A parabola has roots when its vertex is on the far side of the axis from its arms. */
function trueDiscriminant(quadratic: Quadratic): Expression {
  return maths('-4ak', {
    a: sampledQuadratic(quadratic.written, quadratic.letter).a,
    k: trueTurn(quadratic)[1],
  });
}

function discriminantOf({ a, b, c, steps }: Quadratic): Found<Expression> {
  const found = workedOut(QUADRATICS.discriminant, 'D', maths('b^2 - 4ac', { a, b, c }));
  return { ...found, steps: [...steps, ...found.steps] };
}

export function discriminantExercise(quadratic: Quadratic, { conditions }: Givens): Exercise {
  return {
    type: 'equation',
    label: 'Discriminant',
    work() {
      const { steps, value } = discriminantOf(quadratic);
      return { title: 'Discriminant', steps, answer: valueAnswer(value) };
    },
    check: (answer) =>
      ofKind(answer, 'value', ({ value }) => isValue(value, trueDiscriminant(quadratic), conditions)),
  };
}

/** How many real roots there are, or whether they are as `claimed`. */
export function natureExercise(quadratic: Quadratic, claimed: Demand | null): Exercise | null {
  const { a, b, c } = quadratic;
  if ([a, b, c].some(hasVariable)) return null;
  return {
    type: 'equation',
    label: 'Roots',
    work() {
      const { steps, value } = discriminantOf(quadratic);
      const sign = realSign(value) ?? 0;
      const isRational = [a, b, c].every(rationalOf);
      const isSquare = sign === 1 && Boolean(rationalOf(value)?.root(2));
      const rule = sign === 1 ? QUADRATICS.twoRoots : sign === 0 ? QUADRATICS.oneRoot : QUADRATICS.noRoots;
      const last = aside(
        rule,
        relation(value, sign === 1 ? '>' : sign === 0 ? '=' : '<', ZERO),
        isRational && isSquare,
        isRational && !isSquare,
      );
      const answer = claimed
        ? ({ kind: 'yesNo', isYes: holds(sign, claimed.sign) } as const)
        : wordAnswer(NATURES[sign + 1] as Word);
      return { title: 'Discriminant', steps: [...steps, last], answer };
    },
    check(answer) {
      const sign = signOf(trueDiscriminant(quadratic)) as -1 | 0 | 1 | null;
      if (sign === null) return 'unknown';
      if (answer.kind === 'value' && !claimed) return isValue(answer.value, number(sign + 1));
      return claimed
        ? ofKind(answer, 'yesNo', ({ isYes }) => rightIf(isYes === holds(sign, claimed.sign)))
        : isWord(answer, NATURES[sign + 1] as Word);
    },
  };
}

/** With a = 0 there would be no quadratic, so such a value never counts. */
export function discriminantRequirement(quadratic: Quadratic, { sign, name }: Demand): Requirement {
  const { a, b, c, steps } = quadratic;
  const put = maths('b^2 - 4ac', { a, b, c });
  return {
    title: 'Discriminant',
    steps: [...steps, aside(QUADRATICS.demand, relation(put, sign, ZERO), name, IN_WORDS[sign] ?? '')],
    conditions: [relation(exact(put), sign, ZERO), formula('a ≠ 0', { a })],
    truths: [relation(trueDiscriminant(quadratic), sign, ZERO)],
  };
}
