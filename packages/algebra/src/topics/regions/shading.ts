import {
  compound,
  number,
  point,
  type Relation,
  relation,
  type RelationSign,
  sameTree,
  type Statement,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { isOfSort } from '@algebra-photo-solver/questions';
import type { Answer } from '../../answers/answer';
import { wordAnswer } from '../../answers/values';
import { allOf, anyOf, isWord, ofKind, sameCurve } from '../../check/kit';
import { hasImaginary, linksOf } from '../../core/shape';
import { graphOf } from '../../figure/graph';
import { balanceOf, termsIn } from '../../plane/curve';
import { marked } from '../../plane/drawing';
import { exact, type Found, known, maths, ZERO, isMet } from '../../plane/maths';
import { type Pair, shownPoints } from '../../plane/points';
import { isAbout } from '../../plane/readers';
import { reversed } from '../../solving/values';
import { aside, type Step } from '../../steps/step';
import { realSign, substitute } from '../../toolkit';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { areContradictory, cornersOf, haveNoOverlap, isLinear } from './overlap';
import { REGIONS } from './rules';

const TEST_POINTS = [
  [0, 0],
  [1, 0],
  [0, 1],
  [1, 1],
  [2, 1],
  [3, 5],
].map((pair) => pair.map(number) as unknown as Pair);
const SIDES: Readonly<Record<string, readonly [string, string]>> = {
  y: ['below the boundary', 'above the boundary'],
  x: ['on the left', 'on the right'],
};

/** Each with two sides. Null where any part is no plain inequality, or they are joined by "or". */
function inequalitiesIn(given: Statement): Relation[] | null {
  if (given.kind === 'relation') {
    return given.signs.every((sign) => '<≤>≥'.includes(sign)) ? linksOf(given) : null;
  }
  const parts =
    given.kind === 'list'
      ? given.items
      : given.kind === 'compound' && given.joiner !== 'or'
        ? given.parts
        : [];
  const found = parts.map(inequalitiesIn);
  return parts.length > 0 && !found.includes(null) ? found.flatMap((each) => each ?? []) : null;
}

function signOf({ signs: [sign = '='] }: Relation): RelationSign {
  return sign;
}

/** With y alone, or x where there is no y. It stays as it is where that letter is not just added in. */
function isolated(inequality: Relation): Found<Relation> {
  const letter = variablesOf(inequality).includes('y') ? 'y' : 'x';
  const terms = termsIn(balanceOf(inequality), [letter]);
  const sign = terms?.degree === 1 ? realSign(terms.at(1)) : null;
  if (
    !terms ||
    !sign ||
    (sameTree(inequality.sides[0] ?? ZERO, variable(letter)) &&
      !variablesOf(inequality.sides[1] ?? ZERO).includes(letter))
  )
    return known(inequality);
  const value = relation(
    variable(letter),
    sign < 0 ? reversed(signOf(inequality)) : signOf(inequality),
    exact(maths('-c/b', { b: terms.at(1), c: terms.at(0) })),
  );
  const isDivided = sign < 0 && variablesOf(inequality.sides[0] ?? ZERO).includes(letter);
  return { steps: [aside(REGIONS.isolate, value, letter, inequality, isDivided)], value };
}

function shadingSteps(inequality: Relation): Step[] {
  const [left = ZERO, right = ZERO] = inequality.sides;
  const isSolid = '≤≥'.includes(signOf(inequality));
  const isOffBoundary = ([x, y]: Pair): boolean => isMet(relation(left, '≠', right), { x, y });
  const [x, y] = TEST_POINTS.find(isOffBoundary) ?? [];
  const boundary = aside(REGIONS.boundary, relation(left, '=', right), isSolid ? 'solid' : 'dashed', isSolid);
  if (!x || !y) return [boundary];
  const side =
    left.kind === 'variable' ? SIDES[left.name]?.['<≤'.includes(signOf(inequality)) ? 0 : 1] : null;
  return [
    boundary,
    aside(
      REGIONS.test,
      substitute(inequality, { x, y }),
      point([x, y]),
      isMet(inequality, { x, y }),
      side ?? '',
    ),
  ];
}

function areSame(truths: readonly Relation[], answer: Answer): ReturnType<Exercise['check']> {
  return ofKind(answer, 'equation', ({ equations }) => {
    const written = inequalitiesIn(compound('and', equations));
    if (!written) return 'wrong';
    const table = written.map((each) => truths.map((truth) => sameCurve(truth, each)));
    return allOf([
      ...table.map(anyOf),
      ...truths.map((_, at) => anyOf(table.map((row) => row[at] ?? 'wrong'))),
    ]);
  });
}

/** An inequality in x and y, or a system of them, as a shaded region. */
export function shadingExercise(givens: Givens): Exercise | null {
  const given = givens.takeWhere(
    (each) => isOfSort(each, 'inequality') || (each.kind === 'list' && inequalitiesIn(each) !== null),
  );
  const inequalities = given.length > 0 ? inequalitiesIn(compound('and', given)) : null;
  const letters = variablesOf(compound('and', given)).join('');
  // On its own, y < 3 is drawn on a number line unless the plane is spoken of.
  const isInPlane = letters === 'xy' || (/^[xy]$/.test(letters) && isAbout(givens, 'plane', 'region'));
  if (
    !inequalities ||
    !isInPlane ||
    inequalities.some((each) => hasImaginary(each) || variablesOf(each).length === 0)
  )
    return null;
  const isSystem = inequalities.length > 1;
  givens.alsoAsks('graph', 'shade', 'solve', 'solutions');
  const solved = inequalities.map(isolated);
  const curves = solved.map(({ value }) => value);
  const isStraight = isSystem && inequalities.every(isLinear);
  return {
    type: 'other',
    isUnasked: true,
    work() {
      const steps = solved.flatMap((each) => [...each.steps, ...shadingSteps(each.value)]);
      const isEmpty = isStraight && haveNoOverlap(curves);
      const answer: Answer = isEmpty ? wordAnswer('noSolution') : { kind: 'equation', equations: curves };
      const last = isEmpty
        ? aside(REGIONS.apart, { answer })
        : aside(REGIONS.overlap, { answer }, shownPoints(isStraight ? cornersOf(curves) : []));
      return {
        title: isSystem ? 'System of inequalities' : 'Inequality in two variables',
        steps: isSystem ? [...steps, last] : steps,
        answer,
      };
    },
    check: (answer) =>
      isStraight && areContradictory(inequalities)
        ? isWord(answer, 'noSolution')
        : areSame(inequalities, answer),
    draw: () =>
      graphOf({ curves, marks: marked(isStraight ? cornersOf(curves) : [], 'corner'), letters: ['x', 'y'] }),
    alternatives: () => (isSystem ? [] : [{ label: 'Solve for x', note: 'solve for x' }]),
  };
}
