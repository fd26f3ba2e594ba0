import { Rational } from '@algebra-photo-solver/calculator';
import { compound, type Expression, type Relation, type Statement } from '@algebra-photo-solver/notation';
import type { Rounding } from '@algebra-photo-solver/questions';
import type { Value } from '../../answers/answer';
import { treeOf } from '../../answers/values';
import { holdsAt, rightIf, signOf } from '../../check/kit';
import { digitsOf } from '../../check/numbers/rounding';
import { fromPolynomial, toPolynomial } from '../../core/convert';
import { divide, gcd } from '../../core/division';
import { numberTree, TEN } from '../../core/numbers';
import { remembered } from '../../core/remembered';
import { magnitudeOf } from '../../core/rounding';
import { balanceOf } from '../../plane/curve';
import { compare, toNumber } from '../../toolkit';
import type { Verdict } from '../../types';
import { type Isolated, isolateRoots } from './isolate';
import { operationOf } from './operations';

/** An equation in one letter, and any conditions on that letter. */
export interface Problem {
  readonly equation: Relation;
  readonly unknown: string;
  readonly limits: readonly Statement[];
  readonly rounding: Rounding | null;
}

export interface Root extends Isolated {
  /** Where it is a simple fraction. */
  readonly exact: Expression | null;
}

const SCALE = 2 ** 100;
const DENOMINATORS = [1, 2, 3, 4, 5, 6, 8, 10];

export function rationalNear(value: number): Rational {
  return Rational.of(BigInt(Math.round(value * SCALE)), BigInt(SCALE));
}

export function placeOf({ exact, near }: Root): Expression {
  return exact ?? numberTree(rationalNear(near));
}

/** What is 0 at each solution. A polynomial has each factor only once, so that it changes sign at every root. */
function crossingOf({ equation, unknown }: Problem): Expression {
  const polynomial = toPolynomial(balanceOf(equation));
  if (!polynomial) return balanceOf(equation);
  return fromPolynomial(divide(polynomial, gcd(polynomial, polynomial.derivative(unknown))).quotient);
}

export const rootsOf = remembered((problem: Problem): Root[] => {
  const { equation, unknown, limits } = problem;
  const holds = (statement: Statement, value: Expression): boolean =>
    holdsAt(statement, { [unknown]: value }, { radians: true }) === 'right';
  return isolateRoots(operationOf(crossingOf(problem)))
    .map((root): Root => {
      const over = DENOMINATORS.find(
        (each) => Math.abs(root.near * each - Math.round(root.near * each)) < 1e-9,
      );
      const guess =
        over === undefined
          ? null
          : numberTree(Rational.of(BigInt(Math.round(root.near * over)), BigInt(over)));
      const isInside = guess && root.span[0] < toNumber(guess) && toNumber(guess) < root.span[1];
      return { ...root, exact: guess && isInside && holds(equation, guess) ? guess : null };
    })
    .filter((root) => limits.length === 0 || holds(compound('and', limits), placeOf(root)));
});

/** A decimal is right if the exact sign changes among the numbers that round to it, within the root's own span. */
function isRoot(value: Value, { span, exact, near }: Root, problem: Problem): Verdict {
  const tree = treeOf(value);
  if (exact && compare(exact, tree) === 0) return 'right';
  const digits = digitsOf(value.decimal?.tree ?? tree);
  // Some other exact form might be the root, and only the exact checker could tell.
  if (!digits || (value.exact && !digitsOf(value.exact))) return 'unknown';
  // The last zeros of 9200 may be rounding too.
  const { digits: count = 0, counted } = problem.rounding ?? {};
  const asked = TEN.power(
    counted === 'figures' && near !== 0 ? magnitudeOf(rationalNear(near)) + 1 - count : -count,
  );
  const isCoarse =
    digits.places === 0 && asked.compare(digits.unit) > 0 && digits.value.divide(asked).isInteger();
  const half = (isCoarse ? asked : digits.unit).multiply(Rational.HALF);
  const [low, high] = span.map(rationalNear) as [Rational, Rational];
  const [below, above] = [digits.value.subtract(half), digits.value.add(half)];
  const [from, to] = [below.compare(low) > 0 ? below : low, above.compare(high) < 0 ? above : high];
  if (from.compare(to) >= 0) return 'wrong';
  const [first, second] = [from, to].map((end) =>
    signOf(crossingOf(problem), { values: { [problem.unknown]: numberTree(end) }, radians: true }),
  );
  return typeof first === 'number' && typeof second === 'number' ? rightIf(first * second < 0) : 'unknown';
}

/** One value for each root, and no more. */
export function verdictsOn(values: readonly Value[], problem: Problem): Verdict[] {
  const roots = rootsOf(problem);
  if (values.length !== roots.length) return ['wrong'];
  const rising = [...values].sort((a, b) => compare(treeOf(a), treeOf(b)));
  return roots.map((root, at) => isRoot(rising[at] as Value, root, problem));
}
