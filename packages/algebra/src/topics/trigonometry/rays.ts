import {
  compound,
  type Expression,
  fraction,
  number,
  type Relation,
  relation,
  root,
  type Statement,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { valueAnswer, wordAnswer } from '../../answers/values';
import { allOf, eachPart, holdsAt, isValue, isWord, ofKind, rightIf, signOf } from '../../check/kit';
import { Decline } from '../../core/decline';
import { hasVariable, opposite, unsigned } from '../../core/shape';
import { assignmentsOf, withReplaced } from '../../core/substitute';
import { graphOf } from '../../figure/graph';
import { chain, exact, type Found, isMet, maths, ONE, summary, type Values, ZERO } from '../../plane/maths';
import type { Pair } from '../../plane/points';
import { aside, type Step } from '../../steps/step';
import { NoValue, rationalOf, realSign, simplify, substitute } from '../../toolkit';
import type { Verdict } from '../../types';
import type { Exercise } from '../topic';
import { basicOf, inverseOf, isRatio, QUADRANTS, type RatioName, ratiosIn, replacedIn } from './angles';
import { withoutMultiple } from './identities';
import { type Basic, equationOf } from './reduce';
import { TRIG } from './rules';

/** An angle, known by a point (x, y) on its ray at a distance r. `angle` is the same angle in degrees, for the check. */
export interface Ray {
  readonly steps: readonly Step[];
  readonly sides: Values;
  readonly angle: Expression;
  /** Nothing fixed its quadrant. */
  readonly isTakenAsAcute?: boolean;
}

const SIDES: Readonly<Record<RatioName, readonly [string, string]>> = {
  sin: ['y', 'r'],
  cos: ['x', 'r'],
  tan: ['y', 'x'],
  csc: ['r', 'y'],
  sec: ['r', 'x'],
  cot: ['x', 'y'],
};
const THIRD_SIDE: Readonly<Record<string, string>> = { r: 'x^2 + y^2', x: 'r^2 - y^2', y: 'r^2 - x^2' };

function stated(sides: Values): Statement {
  return compound('comma', assignmentsOf(sides));
}

function withThirdSide(two: Values): Found<Values> {
  const name = ['r', 'x', 'y'].find((side) => !(side in two)) ?? 'r';
  const square = maths(THIRD_SIDE[name] ?? '', two);
  if ((realSign(square) ?? -1) < 0) throw new Decline('unsupported', 'No angle has a ratio of that size.');
  const length = exact(root(exact(square)));
  return {
    steps: [aside(TRIG.third, chain(variable(name), root(square), length))],
    value: { ...two, [name]: length },
  };
}

export function rayThrough([x, y]: Pair): Ray {
  const { steps, value } = withThirdSide({ x, y });
  const turned = maths('acos(x/√(x^2 + y^2))', { x, y });
  return { steps, sides: value, angle: realSign(y) === -1 ? opposite(turned) : turned };
}

function inSides(node: Expression): Expression | null {
  return isRatio(node) && node.argument.kind === 'variable' ? maths(SIDES[node.name].join('/')) : null;
}

/** The rays that have this ratio, each with its quadrant, counted from 0. */
export function raysWith({ ratio, value }: Basic): (Ray & { quadrant: number })[] {
  const size = exact(unsigned(exact(value)));
  const whole = rationalOf(size);
  const [top, bottom] = whole
    ? [number(whole.numerator), number(whole.denominator)]
    : size.kind === 'fraction'
      ? [size.numerator, size.denominator]
      : [size, ONE];
  const [above, below] = SIDES[ratio.name];
  const two = { [above]: top, [below]: bottom };
  const { steps, value: lengths } = withThirdSide(two);
  if (Object.values(lengths).some((length) => realSign(length) === 0))
    throw new Decline(
      'unsupported',
      'This angle lies on an axis. Solve for the angle, and read its ratios off the unit circle.',
    );
  const name = basicOf(ratio.name);
  const r = inverseOf(name, name === ratio.name ? size : fraction(ONE, size));
  return ['r', '180 - r', '180 + r', '360 - r']
    .map((text, quadrant) => {
      const [x = ZERO, y = ZERO] = [lengths.x, lengths.y];
      const sides = {
        x: quadrant % 3 === 0 ? x : opposite(x),
        y: quadrant < 2 ? y : opposite(y),
        r: lengths.r ?? ONE,
      };
      return {
        quadrant,
        sides,
        angle: maths(text, { r }),
        steps: [aside(TRIG.sides, stated(two), ratio, fraction(variable(above), variable(below))), ...steps],
      };
    })
    .filter((ray) => isTrueOf(ray, equationOf({ ratio, value })));
}

export function isTrueOf({ sides }: Ray, statement: Statement): boolean {
  return isMet(replacedIn(statement, inSides), sides);
}

export function settled(ray: Ray & { quadrant: number }, isTakenAsAcute = false): Ray {
  const said = aside(TRIG.signs, stated(ray.sides), QUADRANTS[ray.quadrant] ?? '', isTakenAsAcute);
  return { ...ray, isTakenAsAcute, steps: [...ray.steps, said] };
}

/** With the ratios of double and triple angles written out. */
function inSingleAngles(wanted: Expression, letter: string): Found<Expression> {
  const steps: Step[] = [];
  let value = wanted;
  for (const ratio of ratiosIn(wanted)) {
    const [way] = withoutMultiple(value, ratio, variable(letter));
    if (way) steps.push(aside(TRIG.identity, (value = way.tree), { all: way.identities }));
  }
  return { steps, value };
}

function drawRay({ sides: { x = ONE, y = ZERO } }: Ray): ReturnType<typeof graphOf> {
  const line: Relation = relation(maths('ay', { a: x }), '=', maths('bx', { b: y }));
  const isRight = realSign(x) === 1;
  const where = { points: [ZERO], at: [true], between: [!isRight, isRight] };
  return realSign(x) === 0
    ? null
    : graphOf({
        curves: [{ relation: line, where }],
        letters: ['x', 'y'],
        marks: [{ at: [x, y], name: 'point on the ray' }],
      });
}

/** Null where what is wanted needs more than the ratios of the angle and its multiples. */
export function ratioExercise(ray: Ray, wanted: Expression, letter: string, label: string): Exercise | null {
  const single = inSingleAngles(wanted, letter);
  if (
    hasVariable(withReplaced(single.value, (node) => inSides(node) && ONE)) ||
    variablesOf(wanted).join() !== letter
  )
    return null;
  const general = withReplaced(single.value, inSides);
  const filled = substitute(general, ray.sides);
  const at = { values: { [letter]: ray.angle } };
  const isRight = (answer: Answer): Verdict =>
    signOf(wanted, at) === null
      ? isWord(answer, 'undefined')
      : ofKind(answer, 'value', ({ value }) => isValue(value, wanted, { ...at, rounding: 'any' }));
  const evaluated = (): Found<Answer> => {
    try {
      const { steps, result } = simplify(filled);
      return {
        steps: [summary(TRIG.readRatio, chain(single.value, general, filled, result), steps, single.value)],
        value: valueAnswer(result),
      };
    } catch (error) {
      if (!(error instanceof NoValue)) throw error;
      return {
        steps: [aside(TRIG.readRatio, chain(single.value, general, filled), single.value)],
        value: wordAnswer('undefined'),
      };
    }
  };
  return {
    type: 'expression',
    label,
    work() {
      const { steps, value } = evaluated();
      const answer: Answer = ray.isTakenAsAcute
        ? { kind: 'parts', parts: [{ label: `${label}, for acute ${letter}`, answer: value }] }
        : value;
      return { title: 'Trigonometric ratios', steps: [...ray.steps, ...single.steps, ...steps], answer };
    },
    check: (answer) => (answer.kind === 'parts' ? eachPart(answer, [isRight]) : isRight(answer)),
    draw: () => drawRay(ray),
  };
}

/** Whether some statements about an angle's ratios are all true. */
export function claimExercise(ray: Ray, claims: readonly Statement[], letter: string): Exercise {
  return {
    type: 'other',
    work: () => ({
      title: 'Trigonometric ratios',
      steps: [
        ...ray.steps,
        ...claims
          .flatMap(ratiosIn)
          .map((ratio) =>
            aside(
              TRIG.readRatio,
              chain(ratio, withReplaced(ratio, inSides), substitute(withReplaced(ratio, inSides), ray.sides)),
              ratio,
            ),
          ),
      ],
      answer: { kind: 'yesNo', isYes: claims.every((claim) => isTrueOf(ray, claim)) },
    }),
    check: (answer) =>
      ofKind(answer, 'yesNo', ({ isYes }) => {
        const verdict = allOf(claims.map((claim) => holdsAt(claim, { [letter]: ray.angle })));
        return verdict === 'unknown' ? verdict : rightIf(isYes === (verdict === 'right'));
      }),
  };
}
