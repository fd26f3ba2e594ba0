import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression } from '@algebra-photo-solver/notation';
import { valueAnswer } from '../../answers/values';
import { isValue, ofKind } from '../../check/kit';
import { fromMonomial, toPolynomial } from '../../core/convert';
import { hasDecimal, numberTree, numeralValue, TEN } from '../../core/numbers';
import { magnitudeOf } from '../../core/rounding';
import { factorsOf, termsOf, unsigned } from '../../core/shape';
import { assignmentsOf } from '../../core/substitute';
import { exact, formula, maths, summary, type Values } from '../../plane/maths';
import { type Step, step } from '../../steps/step';
import { NO_TASK } from '../../task';
import { rationalOf, simplify } from '../../toolkit';
import { drillExercise } from '../drills';
import type { Exercise } from '../topic';
import { POLYNOMIALS } from './rules';

/** An identity, and what its letters stand for. */
interface Match {
  readonly identity: string;
  readonly values: Values;
}

const CUBES = 'a^3 + b^3 + c^3 - 3abc = (a + b + c)(a^2 + b^2 + c^2 - ab - bc - ca)';
const POWERS: Readonly<Record<string, string>> = {
  '2+': '(a + b)^2 = a^2 + 2ab + b^2',
  '2-': '(a - b)^2 = a^2 - 2ab + b^2',
  '3+': '(a + b)^3 = a^3 + 3a^2b + 3ab^2 + b^3',
  '3-': '(a - b)^3 = a^3 - 3a^2b + 3ab^2 - b^3',
};

function using({ identity, values }: Match, side: 0 | 1): Step {
  const named = assignmentsOf(values);
  return step(
    POLYNOMIALS.useIdentity,
    formula(identity, values).sides[side] as Expression,
    formula(identity),
    { all: named },
  );
}

/** To one figure: 100 for 103 and for 99. */
function roundNear(value: Rational): Rational {
  const unit = TEN.power(magnitudeOf(value));
  return Rational.of(value.divide(unit).add(Rational.HALF).floor()).multiply(unit);
}

function matchForNumbers(tree: Expression): Match | null {
  const write = (value: Rational): Expression => numberTree(value, true);
  const [first, second, third] = (tree.kind === 'power' ? [tree.base] : factorsOf(tree)).map(numeralValue);
  if (!first || first.sign() <= 0 || third !== undefined) return null;
  const middle = second ? first.add(second).multiply(Rational.HALF) : first;
  if (middle.sign() <= 0) return null;
  const round = roundNear(middle);
  const [a, gap] = [write(round), first.subtract(round)];
  if (gap.isZero()) return null;
  if (tree.kind === 'power') {
    const identity = POWERS[`${rationalOf(tree.exponent)}${gap.isNegative() ? '-' : '+'}`];
    return identity ? { identity, values: { a, b: write(gap.abs()) } } : null;
  }
  if (!second) return null;
  return round.equals(middle)
    ? { identity: '(a + b)(a - b) = a^2 - b^2', values: { a, b: write(gap.abs()) } }
    : {
        identity: '(x + a)(x + b) = x^2 + (a + b)x + ab',
        values: { x: a, a: write(gap), b: write(second.subtract(round)) },
      };
}

/** The bases of three cubes that are added or subtracted, where those add to 0. */
function cancellingCubes(tree: Expression): Values | null {
  const bases = termsOf(tree).map((term) => {
    const cube = unsigned(term);
    const base =
      cube.kind === 'power' && rationalOf(cube.exponent)?.toNumber() === 3 ? rationalOf(cube.base) : null;
    return term === cube ? base : base?.negate();
  });
  const [a, b, c, fourth] = bases;
  const write = (value: Rational): Expression => numberTree(value, hasDecimal(tree));
  return a && b && c && bases.length === 3 && !fourth && a.add(b).add(c).isZero()
    ? { a: write(a), b: write(b), c: write(c) }
    : null;
}

/** 103 × 97 or 99^3, worked without long multiplication. */
export function shortcutExercise(tree: Expression): Exercise | null {
  const [cubes, match] = [cancellingCubes(tree), matchForNumbers(tree)];
  const opening = cubes
    ? [step(POLYNOMIALS.cubesCancel, maths('3abc', cubes))]
    : match && [
        step(POLYNOMIALS.nearRound, formula(match.identity, match.values).sides[0] as Expression),
        using(match, 1),
      ];
  if (!opening) return null;
  return {
    type: 'expression',
    work() {
      const line = opening[opening.length - 1]?.shown as Expression;
      const value = exact(line);
      return {
        title: 'Using an identity',
        steps: [...opening, summary(POLYNOMIALS.workOut, value, simplify(line).steps)],
        answer: valueAnswer(value),
      };
    },
    check: (answer) => ofKind(answer, 'value', ({ value }) => isValue(value, tree)),
  };
}

/** 8x^3 + y^3 + 27z^3 - 18xyz */
export function threeCubesExercise(tree: Expression): Exercise | null {
  const polynomial = termsOf(tree).length === 4 ? toPolynomial(tree) : null;
  const [a, b, c] = (polynomial?.terms ?? []).flatMap(({ coefficient, powers }) => {
    const size = coefficient.abs().root(3);
    const thirds = Object.entries(powers).map(([name, exponent]) => [name, exponent / 3] as const);
    return size && thirds.every(([, exponent]) => Number.isInteger(exponent))
      ? fromMonomial({
          coefficient: coefficient.isNegative() ? size.negate() : size,
          powers: Object.fromEntries(thirds),
        })
      : [];
  });
  const match = a && b && c && { identity: CUBES, values: { a, b, c } };
  if (!match || !polynomial || !toPolynomial(using(match, 0).shown as Expression)?.equals(polynomial))
    return null;
  const drill = drillExercise({ tree, task: { ...NO_TASK, goal: 'factor' } });
  return {
    ...drill,
    work() {
      const worked = drill.work();
      return { ...worked, steps: [using(match, 1), step(POLYNOMIALS.workOut, { answer: worked.answer })] };
    },
  };
}
