import {
  call,
  type Expression,
  fraction,
  isExpression,
  nodesOf,
  print,
  relation,
  type Statement,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Phrase } from '@algebra-photo-solver/questions';
import { isValue, ofKind } from '../../check/kit';
import { isInverseAngle } from '../../core/constants';
import { Decline, unlessDeclined } from '../../core/decline';
import { hasVariable, isEquation, keyOf } from '../../core/shape';
import { withReplaced } from '../../core/substitute';
import { isOne } from '../../core/term';
import { titled } from '../../plane/features';
import { isNil, maths } from '../../plane/maths';
import { isFixed, takePoints } from '../../plane/points';
import { isAbout } from '../../plane/readers';
import { aside } from '../../steps/step';
import { simplified } from '../../toolkit';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { isRatio, type Ratio, RATIOS, ratiosIn, QUADRANTS } from './angles';
import { takeRange } from './range';
import { claimExercise, isTrueOf, ratioExercise, type Ray, raysWith, rayThrough, settled } from './rays';
import { solvedForRatio } from './reduce';
import { TRIG } from './rules';

function isAboutRatios(given: Statement): boolean {
  const ratios = ratiosIn(given);
  return (
    (given.kind === 'relation' || given.kind === 'compound') &&
    ratios.length > 0 &&
    ratios.every(({ argument }) => argument.kind === 'variable')
  );
}

function takeRayThrough(givens: Givens): Ray | null {
  const [point, another] = isAbout(givens, 'terminalSide', 'angle') ? takePoints(givens) : [];
  return point && !another && isFixed([point]) && !point.every(isNil) ? rayThrough(point) : null;
}

/** From one ratio, and whatever fixes the quadrant. Where nothing does, the angle is a triangle's. */
function takeRayWithRatio(givens: Givens, letter: string): Ray | null {
  const told = givens.takeWhere(isAboutRatios);
  const equation = told.filter(isEquation).find((each) => ratiosIn(each).length === 1);
  const range = takeRange(givens, []);
  if (!equation || !range || told.some((given) => variablesOf(given).join() !== letter)) return null;
  const solved = solvedForRatio(equation, ratiosIn(equation)[0] as Ratio);
  const [from, to] = [range.within?.from, range.within?.to].map(
    (end) => end && (range.unit.sizeOf(end)?.toNumber() ?? NaN) / 90,
  );
  if (from !== undefined && !(Number.isInteger(from) && Number.isInteger(to))) return null;
  const isInRange = (quadrant: number): boolean =>
    from === undefined || from + ((((quadrant - from) % 4) + 4) % 4) < (to ?? 0);
  const rays = solved.value
    .flatMap(raysWith)
    .filter((ray) => isInRange(ray.quadrant) && told.every((given) => isTrueOf(ray, given)));
  const isOpen = rays.length > 1 && !range.within && told.length === 1;
  const [ray, another] = isOpen ? rays.filter(({ quadrant }) => quadrant === 0) : rays;
  if (!ray || another)
    throw new Decline(
      'unsupported',
      rays.length > 0
        ? 'More than one angle fits. Say which quadrant it is in.'
        : 'No angle fits all that is given.',
    );
  return settled({ ...ray, steps: [...solved.steps, ...ray.steps] }, isOpen);
}

function takeRay(givens: Givens, letter: string): Ray | null {
  givens.takeWhere((given) => given.kind === 'variable' && given.name === letter);
  return takeRayThrough(givens) ?? takeRayWithRatio(givens, letter);
}

/** If sin θ = 3/5 and θ is obtuse, find tan θ. */
export function readRatio(givens: Givens, { values: [asked], said }: Phrase): Exercise | null {
  const wanted = asked ?? givens.take('expression');
  const [letter, another] = wanted && ratiosIn(wanted).length > 0 ? variablesOf(wanted) : [];
  const ray = letter && !another ? takeRay(givens, letter) : null;
  return ray && letter && wanted && isExpression(wanted) ? ratioExercise(ray, wanted, letter, said) : null;
}

export function readAllRatios(givens: Givens): Exercise | null {
  const known = givens.question.givens.filter(isEquation).flatMap(({ sides }) => sides.map(keyOf));
  const [letter = 'θ'] = givens.question.givens.flatMap(ratiosIn).flatMap(variablesOf);
  const ray = takeRay(givens, letter);
  const wanted = RATIOS.map((name) => call(name, variable(letter))).filter(
    (ratio) => !known.includes(keyOf(ratio)),
  );
  const [first, ...others] = wanted.flatMap(
    (ratio) => (ray && ratioExercise(ray, ratio, letter, print(ratio))) ?? [],
  );
  return first ? titled('Trigonometric ratios', [first, ...others]) : null;
}

/** "sec θ < 0 and tan θ > 0", of an angle through a point. */
export function readClaim(givens: Givens): Exercise | null {
  const claims = givens.takeWhere(isAboutRatios);
  const [letter, another] = [...new Set(claims.flatMap(variablesOf))];
  const ray = letter && !another ? takeRayThrough(givens) : null;
  return ray && letter ? claimExercise(ray, claims, letter) : null;
}

/** sin(arccos(3/5)), by the sides of a triangle. */
export function compositionExercise(tree: Expression): Exercise | null {
  const [inner, another] = nodesOf(tree).filter(isInverseAngle);
  if (inner?.kind !== 'call' || another || hasVariable(tree) || inner === tree) return null;
  const theta = variable('θ');
  const wanted = withReplaced(tree, (node) => (node === inner ? theta : null));
  const basic = { ratio: call(inner.name.slice(1) as Ratio['name'], theta) as Ratio, value: inner.argument };
  const principal = basic.ratio.name === 'cos' ? [0, 1] : [0, 3];
  const ray =
    ratiosIn(wanted).length > 0
      ? unlessDeclined(() => raysWith(basic))?.find(({ quadrant }) => principal.includes(quadrant))
      : null;
  const named =
    ray && aside(TRIG.nameAngle, relation(basic.ratio, '=', basic.value), QUADRANTS[ray.quadrant] ?? '');
  const exercise =
    ray &&
    named &&
    ratioExercise(settled({ ...ray, steps: [named, ...ray.steps] }), wanted, 'θ', print(tree));
  return exercise
    ? {
        ...exercise,
        check: (answer) => ofKind(answer, 'value', ({ value }) => isValue(value, tree, { rounding: 'any' })),
      }
    : null;
}

/** The opposite side, the adjacent side and the hypotenuse. */
const TRIANGLES: Readonly<Record<string, readonly string[]>> = {
  asin: ['u', '√(1 - u^2)', '1'],
  acos: ['√(1 - u^2)', 'u', '1'],
  atan: ['u', '1', '√(1 + u^2)'],
};
const SIDES = { sin: [0, 2], cos: [1, 2], tan: [0, 1], csc: [2, 0], sec: [2, 1], cot: [1, 0] } as const;

/** cos(arcsin(x)) without its ratios. */
export function algebraicExercise(tree: Expression): Exercise | null {
  const inner = isRatio(tree) ? tree.argument : null;
  if (!isRatio(tree) || inner?.kind !== 'call' || !isInverseAngle(inner) || !hasVariable(inner)) return null;
  const sides = (TRIANGLES[inner.name] ?? []).map((side) => maths(side, { u: inner.argument }));
  const [top, bottom] = SIDES[tree.name].map((place) => sides[place]) as [Expression, Expression];
  return {
    type: 'expression',
    work() {
      const exact = isOne(bottom) ? simplified(top) : fraction(simplified(top), simplified(bottom));
      return {
        title: 'Inverse trigonometric functions',
        steps: [
          aside(TRIG.sideLengths, relation(variable('θ'), '=', inner), ...sides),
          aside(TRIG.fromSides, relation(tree, '=', exact), call(tree.name, variable('θ'))),
        ],
        answer: { kind: 'value', value: { exact } },
      };
    },
    check: (answer) => ofKind(answer, 'value', ({ value }) => isValue(value, tree, { radians: true })),
  };
}
