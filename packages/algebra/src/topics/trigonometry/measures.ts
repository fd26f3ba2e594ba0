import { Rational } from '@algebra-photo-solver/calculator';
import { call, type Expression, type Interval, number, relation } from '@algebra-photo-solver/notation';
import type { Answer, Word } from '../../answers/answer';
import { treeOf, valueAnswer, wordAnswer } from '../../answers/values';
import { allOf, eachPart, holdsAt, isValue, isWord, ofKind, signOf } from '../../check/kit';
import { Decline } from '../../core/decline';
import { signed } from '../../core/term';
import { chain, formula, type Found, maths, summary, ZERO } from '../../plane/maths';
import { aside, becomes, type Step } from '../../steps/step';
import { NO_TASK } from '../../task';
import { rationalOf, simplify } from '../../toolkit';
import type { Verdict } from '../../types';
import { drillExercise } from '../drills';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { bare, isPositiveIn, QUADRANTS, type Ratio, Unit, withinTurn } from './angles';
import { isInside, shownRange } from './range';
import { TRIG } from './rules';

/** An angle whose size in degrees is rational. */
export interface Measured {
  readonly written: Expression;
  readonly size: Rational;
  readonly unit: Unit;
}

const TO_REFERENCE = ['a', 'h - a', 'a - h', 't - a'];

function angleAnswer(angle: Expression): Answer {
  return { kind: 'value', value: { exact: angle } };
}

export function conversionExercise(
  written: Expression,
  toRadians: boolean,
  { conditions }: Givens,
): Exercise {
  const product = maths(toRadians ? 'a × π/180' : 'a × 180/π', { a: bare(written) });
  return {
    type: 'expression',
    work() {
      const unit = new Unit(toRadians);
      const size = unit.tidy(product);
      const decimal = toRadians || rationalOf(size) ? null : valueAnswer(size);
      const value =
        decimal?.kind === 'value' && decimal.value.decimal
          ? {
              exact: unit.shown(size),
              decimal: { ...decimal.value.decimal, tree: unit.shown(decimal.value.decimal.tree) },
            }
          : { exact: unit.shown(size) };
      return {
        title: toRadians ? 'Degrees to radians' : 'Radians to degrees',
        steps: [aside(toRadians ? TRIG.toRadians : TRIG.toDegrees, chain(product, size))],
        answer: { kind: 'value', value },
      };
    },
    // The checker's own degree is π/180.
    check: (answer) =>
      ofKind(answer, 'value', ({ value }) =>
        toRadians && treeOf(value).kind === 'degrees'
          ? 'wrong'
          : isValue(value, maths(toRadians ? 'a × acos(-1)/180' : 'a × acos(-1)/π', { a: bare(written) }), {
              radians: toRadians,
              rounding: conditions.rounding,
            }),
      ),
  };
}

function inOneTurn({ written, size, unit }: Measured): Found<Rational> {
  const value = withinTurn(size);
  const shown = unit.shown(unit.of(value));
  return {
    steps: value.equals(size) ? [] : [aside(TRIG.withinTurn, shown, unit.shown(unit.of(360)), written)],
    value,
  };
}

function quadrantOf(size: Rational): number {
  return Number(size.divide(Rational.of(90)).floor());
}

function isOnAxis({ size }: Measured): boolean {
  return size.divide(Rational.of(90)).isInteger();
}

function referenceOf(angle: Measured): Found<Expression> & { quadrant: number } {
  const { unit } = angle;
  const { steps, value: size } = inOneTurn(angle);
  const quadrant = quadrantOf(size);
  const [a, h, t] = [size, 180, 360].map((each) => unit.shown(unit.of(each))) as [
    Expression,
    Expression,
    Expression,
  ];
  const gap = maths(TO_REFERENCE[quadrant] ?? 'a', { a, h, t });
  const value = unit.shown(unit.tidy(bare(gap)));
  return {
    steps: [
      ...steps,
      aside(TRIG.reference, quadrant === 0 ? value : chain(gap, value), QUADRANTS[quadrant] ?? ''),
    ],
    value,
    quadrant,
  };
}

export function referenceExercise(angle: Measured): Exercise {
  return {
    type: 'expression',
    work() {
      if (isOnAxis(angle))
        throw new Decline(
          'unsupported',
          'An angle on an axis is in no quadrant, so it has no reference angle.',
        );
      const { steps, value } = referenceOf(angle);
      return { title: 'Reference angle', steps, answer: angleAnswer(value) };
    },
    check: (answer) =>
      ofKind(answer, 'value', ({ value }) =>
        isValue(value, maths('acos(|cos(a)|)', { a: angle.written }), angle.unit),
      ),
  };
}

export function quadrantExercise(angle: Measured): Exercise {
  const wordFor = (quadrant: number): Word => `quadrant${QUADRANTS[quadrant] ?? 'I'}`;
  return {
    type: 'other',
    work() {
      const { steps, value } = inOneTurn(angle);
      const quadrant = quadrantOf(value);
      const answer = wordAnswer(
        isOnAxis(angle) ? (quadrant % 2 === 0 ? 'onXAxis' : 'onYAxis') : wordFor(quadrant),
      );
      const ends = [quadrant, quadrant + 1].map((count) => angle.unit.shown(angle.unit.of(90 * count)));
      return {
        title: 'Quadrant of an angle',
        steps: [...steps, aside(isOnAxis(angle) ? TRIG.onAxis : TRIG.quadrant, { answer }, ...ends)],
        answer,
      };
    },
    check(answer) {
      const [x, y] = (['cos', 'sin'] as const).map((name) => signOf(call(name, angle.written), angle.unit));
      return isWord(
        answer,
        y === 0 ? 'onXAxis' : x === 0 ? 'onYAxis' : wordFor(y === 1 ? (x === 1 ? 0 : 1) : x === 1 ? 3 : 2),
      );
    },
  };
}

/** One angle on the same ray in each range. Without `isOnly`, any other of the same sign is right too. */
export function coterminalExercise(angle: Measured, ranges: readonly Interval[], isOnly: boolean): Exercise {
  const { unit, size, written } = angle;
  const isRight =
    (within: Interval) =>
    (answer: Answer): Verdict =>
      ofKind(answer, 'value', ({ value }) => {
        const b = treeOf(value);
        const placed = isOnly
          ? shownRange(within, unit, b)
          : relation(b, unit.numberOf(within.to) > 0 ? '>' : '<', ZERO);
        return allOf(
          [formula('cos(a - b) = 1', { a: written, b }), placed].map((claim) => holdsAt(claim, {}, unit)),
        );
      });
  return {
    type: 'expression',
    work() {
      const found = ranges.map((within) => {
        const ends = [within.from, within.to].map((end) => unit.sizeOf(end)?.toNumber() ?? NaN) as [
          number,
          number,
        ];
        const first = Math.floor((ends[0] - size.toNumber()) / 360);
        const fits = [0, 1, 2]
          .map((more) => first + more)
          .filter(
            (turns) => isInside(size.toNumber() + 360 * turns, ends, within) && (isOnly || turns !== 0),
          );
        const [turns] = ends[1] > 0 ? fits : fits.reverse();
        if (turns === undefined || (isOnly && fits.length > 1))
          throw new Decline('unsupported', 'That range does not hold exactly one coterminal angle.');
        const moved = maths(turns < 0 ? 'a - nt' : 'a + nt', {
          a: written,
          n: number(Math.abs(turns)),
          t: unit.shown(unit.of(360)),
        });
        const value = unit.shown(unit.tidy(bare(moved)));
        return {
          step: aside(TRIG.turn, chain(moved, value), unit.shown(unit.of(360))),
          label: ends[1] > 0 ? 'Positive' : 'Negative',
          answer: angleAnswer(value),
        };
      });
      const [only, another] = found;
      return {
        title: 'Coterminal angles',
        steps: found.map(({ step }) => step),
        answer:
          only && !another
            ? only.answer
            : { kind: 'parts', parts: found.map(({ label, answer }) => ({ label, answer })) },
      };
    },
    check: (answer) =>
      ranges.length === 1 ? isRight(ranges[0] as Interval)(answer) : eachPart(answer, ranges.map(isRight)),
  };
}

const SUMS = {
  sin: 'sin(a)cos(b) ± cos(a)sin(b)',
  cos: 'cos(a)cos(b) ∓ sin(a)sin(b)',
  tan: '(tan(a) ± tan(b))/(1 ∓ tan(a)tan(b))',
};

/** 15° is 45° - 30°, and 75° is 45° + 30°. */
function bySumFormula(name: keyof typeof SUMS, isSum: boolean, isNegative: boolean, unit: Unit): Step[] {
  const [plus, minus] = isSum ? ['+', '-'] : ['-', '+'];
  const identity = `${name}(a ${plus} b) = ${SUMS[name].replace('±', plus).replace('∓', minus)}`;
  const [a, b] = [45, 30].map((size) => unit.shown(unit.of(size))) as [Expression, Expression];
  const [split, expanded] = formula(identity, { a, b }).sides as [Expression, Expression];
  return [
    becomes(TRIG.splitAngle, signed(isNegative, split)),
    becomes(TRIG.identity, signed(isNegative, expanded), formula(identity)),
  ];
}

/** The ratio of a multiple of 15°, through its reference angle. Null where the table of values gives it at once. */
export function exactRatioExercise(ratio: Ratio, angle: Measured, { conditions }: Givens): Exercise | null {
  const fifteens = angle.size.divide(Rational.of(15));
  const isInTable = fifteens.numerator % 2n === 0n || fifteens.numerator % 3n === 0n;
  const isAcute = fifteens.sign() > 0 && fifteens.toNumber() < 6;
  const { name } = ratio;
  if (
    !fifteens.isInteger() ||
    isOnAxis(angle) ||
    (isInTable ? isAcute : !(name in SUMS) || conditions.rounding)
  )
    return null;
  return {
    ...drillExercise({ tree: ratio, task: { ...NO_TASK, ...conditions } }),
    work() {
      const { steps, value, quadrant } = referenceOf(angle);
      const isNegative = !isPositiveIn(name, quadrant);
      const signedRatio = becomes(
        TRIG.sign,
        signed(isNegative, call(name, value)),
        QUADRANTS[quadrant] ?? '',
        name,
        isNegative ? 'negative' : 'positive',
      );
      const isSum = (angle.unit.sizeOf(value)?.toNumber() ?? 0) > 45;
      const lines = [
        ...(isAcute ? [] : [...steps, signedRatio]),
        ...(isInTable ? [] : bySumFormula(name as keyof typeof SUMS, isSum, isNegative, angle.unit)),
      ];
      const { steps: rest, result } = simplify(lines[lines.length - 1]?.shown as Expression, angle.unit);
      return {
        title: 'Exact trigonometric value',
        steps: [...lines, ...(isInTable ? rest : [summary(TRIG.workOut, result, rest)])],
        answer: valueAnswer(result),
      };
    },
  };
}
