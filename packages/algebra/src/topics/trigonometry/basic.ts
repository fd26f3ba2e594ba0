import { Rational } from '@algebra-photo-solver/calculator';
import {
  call,
  compound,
  type Expression,
  fraction,
  interval,
  type Interval,
  number,
  type Relation,
  relation,
  variable,
} from '@algebra-photo-solver/notation';
import { treeOf } from '../../answers/values';
import { tooLarge } from '../../core/limits';
import { keyOf, opposite } from '../../core/shape';
import { exact, type Found, maths, ONE, ZERO } from '../../plane/maths';
import { aside, type Step } from '../../steps/step';
import { compare, realSign } from '../../toolkit';
import { basicOf, inverseOf, isPositiveIn, linearParts, QUADRANTS, type Ratio, type Unit } from './angles';
import { isInside, isSameAngle, shownRange } from './range';
import { type Basic, equationOf, outOfReach } from './reduce';
import { TRIG } from './rules';

/** An exact angle, with its decimal for sorting. */
export interface Angle {
  readonly tree: Expression;
  readonly size: number;
}

const MOST_SOLUTIONS = 40;
const IN_QUADRANT = ['r', 'h - r', 'h + r', '2h - r'];
const NAMES = { sin: 'sine', cos: 'cosine', tan: 'tangent' };

export function distinctAngles(angles: readonly Angle[]): Angle[] {
  return [...angles]
    .sort((a, b) => a.size - b.size)
    .filter(({ size }, at, all) => !isSameAngle(size, all[at - 1]?.size ?? NaN));
}

/** "x = 30° or x ≈ 48.59°" */
function either(name: Expression, angles: readonly Expression[], unit: Unit): Step['shown'] {
  const each = angles.map((angle): Relation => {
    const value = unit.valueOf(angle);
    return relation(name, value.exact ? '=' : '≈', treeOf(value));
  });
  return compound('or', each);
}

/** Multiples of 1.5° take in every angle whose ratios a book writes with roots. */
function referenceFor(name: keyof typeof NAMES, size: Expression, unit: Unit): Expression {
  const angle = inverseOf(name, size);
  const steps = (120 * unit.numberOf(angle)) / unit.numberOf(unit.of(180));
  return isSameAngle(steps, Math.round(steps)) ? unit.of(Rational.of(3 * Math.round(steps), 2)) : angle;
}

/** The angles in one turn that have this ratio. */
function anglesInTurn(basic: Basic, unit: Unit): Found<Expression[]> {
  const { ratio, value } = basic;
  const [name, sign] = [basicOf(ratio.name), realSign(value)];
  if (sign === null) throw outOfReach();
  const size = sign < 0 ? exact(opposite(value)) : value;
  const order = compare(size, ONE);
  if (name !== 'tan' && (name === ratio.name ? order > 0 : order < 0)) {
    const never = name === ratio.name ? 'outside -1 to 1' : 'between -1 and 1';
    return { steps: [aside(TRIG.outOfRange, equationOf(basic), null, ratio, never)], value: [] };
  }
  if (name !== ratio.name) {
    const flipped =
      sign === 0
        ? { ratio: call('cos', ratio.argument) as Ratio, value: ZERO }
        : { ratio: call(name, ratio.argument) as Ratio, value: exact(fraction(ONE, value)) };
    const rest = anglesInTurn(flipped, unit);
    const said =
      sign === 0
        ? aside(
            TRIG.identity,
            equationOf(flipped),
            relation(ratio, '=', maths('cos(u)/sin(u)', { u: ratio.argument })),
          )
        : aside(TRIG.reciprocal, equationOf(flipped));
    return { ...rest, steps: [said, ...rest.steps] };
  }
  if (sign === 0 || (order === 0 && name !== 'tan')) {
    const sizes =
      sign === 0
        ? name === 'cos'
          ? [90, 270]
          : [0, 180]
        : [(name === 'sin' ? 90 : 0) + (sign < 0 ? 180 : 0)];
    const angles = sizes.map((each) => unit.of(each));
    return {
      steps: [aside(TRIG.onAxes, either(ratio.argument, angles, unit), angles.length, equationOf(basic))],
      value: angles,
    };
  }
  const r = referenceFor(name, size, unit);
  const quadrants = [0, 1, 2, 3].filter((quadrant) => isPositiveIn(name, quadrant) === sign > 0);
  const angles = quadrants.map((quadrant) =>
    unit.tidy(maths(IN_QUADRANT[quadrant] ?? 'r', { r, h: unit.of(180) })),
  );
  const reference = unit.valueOf(r);
  const found =
    reference.exact && keyOf(r) === keyOf(inverseOf(name, size))
      ? r
      : relation(inverseOf(name, size), reference.exact ? '=' : '≈', treeOf(reference));
  return {
    steps: [
      aside(TRIG.inverse, found, NAMES[name], size),
      aside(
        TRIG.quadrants,
        either(ratio.argument, angles, unit),
        ratio,
        sign > 0 ? 'positive' : 'negative',
        ...quadrants.map((quadrant) => QUADRANTS[quadrant] ?? ''),
      ),
    ],
    value: angles,
  };
}

/** The solutions of sin(ax + b) = c in an interval. */
export function solveBasic(basic: Basic, letter: string, within: Interval, unit: Unit): Found<Angle[]> {
  const { argument } = basic.ratio;
  const parts = linearParts(argument, letter);
  if (!parts) throw outOfReach();
  const { pace: a, start: b } = parts;
  const ends = [within.from, within.to].map((x) => unit.tidy(maths('ax + b', { a, b, x }))) as [
    Expression,
    Expression,
  ];
  const span =
    unit.numberOf(a) > 0
      ? interval(...ends, within.includesFrom, within.includesTo)
      : interval(ends[1], ends[0], within.includesTo, within.includesFrom);
  const [from, to, turn] = [span.from, span.to, unit.of(360)].map((end) => unit.numberOf(end)) as [
    number,
    number,
    number,
  ];
  if (!((2 * (to - from)) / turn <= MOST_SOLUTIONS)) throw tooLarge('This list of solutions is');
  const first = anglesInTurn(basic, unit);
  const all = distinctAngles(
    first.value.flatMap((angle) => {
      const [size, found] = [unit.numberOf(angle), [] as Angle[]];
      for (let k = Math.floor((from - size) / turn); size + k * turn < to + turn; k++)
        if (isInside(size + k * turn, [from, to], span))
          found.push({
            tree: unit.tidy(maths('a + kt', { a: angle, k: number(k), t: unit.of(360) })),
            size: size + k * turn,
          });
      return found;
    }),
  );
  const trees = all.map(({ tree }) => tree);
  const [paceSize, startSize] = [unit.numberOf(a), unit.numberOf(b)];
  const value = all.map(({ tree, size }) => ({
    tree: unit.tidy(maths('(u - b)/a', { u: tree, a, b })),
    size: (size - startSize) / paceSize,
  }));
  const isMoved = trees.some((tree) => !first.value.some((angle) => keyOf(angle) === keyOf(tree)));
  const steps = [
    ...first.steps,
    ...(isMoved
      ? [aside(TRIG.addTurns, either(argument, trees, unit), argument, shownRange(span, unit, argument))]
      : []),
    ...(argument.kind !== 'variable' && all.length > 0
      ? [
          aside(
            TRIG.undoAngle,
            either(
              variable(letter),
              value.map(({ tree }) => tree),
              unit,
            ),
            letter,
          ),
        ]
      : []),
  ];
  return { steps, value };
}
