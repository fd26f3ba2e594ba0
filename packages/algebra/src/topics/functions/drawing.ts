import { type Expression, relation, variable } from '@algebra-photo-solver/notation';
import { Decline } from '../../core/decline';
import { type Drawing, graphOf } from '../../figure/graph';
import type { Figure } from '../../figure/types';
import type { Curve } from '../../plane/curve';
import { interceptMarks } from '../../plane/intercepts';
import type { Pair } from '../../plane/points';
import { EVERYWHERE, isWithin, onlyAt, solveInequality } from '../../toolkit';
import { asymptotesOf, holesOf } from './asymptotes';
import { directionOf, heightAt, outputsOf } from './branches';
import { stretchesOf, wholeOf } from './domain';
import type { Inverse } from './inverse';
import { compareBounds } from './layers';
import { outputOf, type Subject } from './subject';
import { coursesOf } from './trends';

/** A figure is worth drawing without a feature that cannot be found. */
function ifFound<Item>(find: () => readonly Item[]): readonly Item[] {
  try {
    return find();
  } catch (error) {
    if (error instanceof Decline) return [];
    throw error;
  }
}

export function curveFor(subject: Subject): Curve {
  const { formula, letter, named } = subject;
  const output = outputOf(subject);
  return {
    equation: relation(variable(output), '=', formula),
    letters: [letter, output],
    named,
    formula,
    parameters: [],
  };
}

function curvesOf(subject: Subject): Drawing['curves'] {
  const y = variable(outputOf(subject));
  if (subject.formula.kind !== 'piecewise' && !subject.limit) return [curveFor(subject).equation];
  return stretchesOf(subject).value.map(({ value, region }) => ({
    relation: relation(y, '=', value),
    where: region,
  }));
}

/** Where the graph turns, starts or stops. */
function cornersOf(subject: Subject): NonNullable<Drawing['marks']> {
  return coursesOf(subject).flatMap(({ form, branches, joints }) =>
    joints.flatMap((input) => {
      const ways = branches.filter(({ from, to }) => from === input || to === input).map(directionOf);
      const at: Pair = [input, heightAt(form, input)];
      return ways.length < 2
        ? { at, name: 'end point' }
        : ways[0] === ways[1]
          ? []
          : { at, name: 'turning point' };
    }),
  );
}

/** The ends of a piece that are left out. */
function openEndsOf(subject: Subject): Pair[] {
  return coursesOf(subject).flatMap(({ branches, joints }) =>
    branches.flatMap((branch) =>
      [branch.from, branch.to].flatMap((place, at): Pair[] => {
        const height = outputsOf(branch)[at];
        const isOpen = !joints.some((joint) => compareBounds(joint, place) === 0);
        return isOpen && typeof place === 'object' && typeof height === 'object' ? [[place, height]] : [];
      }),
    ),
  );
}

export function drawFunction(subject: Subject): Figure | null {
  const curve = curveFor(subject);
  const isWhole = subject.formula.kind !== 'piecewise' && !subject.limit;
  const corners = ifFound(() => cornersOf(subject));
  const isFilled = (hole: Pair): boolean =>
    corners.some(({ at }) => at.every((value, place) => compareBounds(value, hole[place] ?? NaN) === 0));
  const intercepts = ifFound(() => {
    if (subject.formula.kind === 'piecewise') return [];
    const domain = subject.limit ? wholeOf(stretchesOf(subject).value) : EVERYWHERE;
    return interceptMarks(curve).filter(({ at }) => isWithin(onlyAt([at[0]]), domain));
  });
  return graphOf({
    curves: ifFound(() => curvesOf(subject)),
    letters: curve.letters,
    radians: true,
    marks: [...corners, ...intercepts],
    asymptotes: (['vertical', 'horizontal', 'slant'] as const).flatMap((kind) =>
      ifFound(() => asymptotesOf(subject, kind).value),
    ),
    holes: isWhole ? ifFound(() => holesOf(subject).value) : [],
    openEnds: isWhole ? [] : ifFound(() => openEndsOf(subject).filter((end) => !isFilled(end))),
  });
}

export function drawWithInverse(subject: Subject, { formula, where }: Inverse): Figure | null {
  const { letters } = curveFor(subject);
  const [x, y] = [variable(letters[0]), variable(letters[1])];
  const inverse = relation(y, '=', formula);
  const mirrored = where ? { relation: inverse, where: solveInequality(where, letters[0]).region } : inverse;
  return graphOf(
    { curves: [...curvesOf(subject), mirrored], asymptotes: [relation(y, '=', x)], letters, radians: true },
    `The function and its inverse, which mirror each other in the line ${letters[1]} = ${letters[0]}.`,
  );
}

export function drawPair(before: Expression, after: Expression, letter: string): Figure | null {
  const curves = [before, after].map((formula) => relation(variable('y'), '=', formula));
  return graphOf({ curves, letters: [letter, 'y'], radians: true });
}
