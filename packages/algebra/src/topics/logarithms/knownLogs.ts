import { Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  fraction,
  mapChildren,
  number,
  relation,
  type Statement,
  sum,
} from '@algebra-photo-solver/notation';
import { valueAnswer } from '../../answers/values';
import { allOf, isValue, ofKind, sameValue } from '../../check/kit';
import { scaled } from '../../core/convert';
import { type Logarithm, logarithmOf } from '../../core/logarithm';
import { numberValue } from '../../core/numbers';
import { primePowers } from '../../core/primes';
import { isEquation, keyOf } from '../../core/shape';
import { ONE } from '../../core/term';
import { exact } from '../../plane/maths';
import { becomes, fact, type Step } from '../../steps/step';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { collected, type Power, powersIn, productOfPowers } from './powers';
import { LOGS } from './rules';
import { hasLogarithm, logarithmsIn, treeOfLog } from './terms';

interface Known {
  readonly logarithm: Logarithm;
  readonly value: Expression;
}

/** "log(2) = a" or "a = log(2)". */
export function knownIn(given: Statement): Known | null {
  const sides = isEquation(given) ? given.sides : [];
  const [logarithm] = sides.flatMap((side) => logarithmOf(side) ?? []);
  const value = sides.find((side) => !hasLogarithm(side));
  return logarithm && value ? { logarithm, value } : null;
}

/** As powers of primes and letters. */
function primesIn(node: Expression): Power[] {
  const primes = (whole: bigint, exponent: Rational): Power[] =>
    [...primePowers(whole)].map(([prime, times]) => ({
      base: number(prime),
      exponent: exponent.multiply(Rational.of(times)),
    }));
  return collected(
    powersIn(node).flatMap((power) => {
      const value = numberValue(power.base);
      return value && value.sign() > 0
        ? [...primes(value.numerator, power.exponent), ...primes(value.denominator, power.exponent.negate())]
        : power;
    }),
  );
}

/** The exponents that build `target` from `pieces`, by elimination on their primes. */
function exponentsFor(target: Expression, pieces: readonly Expression[]): Rational[] | null {
  const columns = [...pieces, target].map(primesIn);
  const primes = [...new Set(columns.flat().map(({ base }) => keyOf(base)))];
  let rows = primes.map((prime) =>
    columns.map((column) => column.find(({ base }) => keyOf(base) === prime)?.exponent ?? Rational.ZERO),
  );
  const cell = (row: readonly Rational[] | undefined, at: number): Rational => row?.[at] ?? Rational.ZERO;
  const pivots: number[] = [];
  for (const at of pieces.keys()) {
    const place = rows.findIndex((row, each) => !pivots.includes(each) && !cell(row, at).isZero());
    pivots.push(place);
    const unit = rows[place]?.map((value) => value.divide(cell(rows[place], at)));
    if (!unit) continue;
    rows = rows.map((row, each) =>
      each === place
        ? unit
        : row.map((value, column) => value.subtract(cell(row, at).multiply(cell(unit, column)))),
    );
  }
  const isReached = rows.every((row, each) => pivots.includes(each) || cell(row, pieces.length).isZero());
  return isReached ? pivots.map((place) => cell(rows[place], pieces.length)) : null;
}

function replacingLogs(node: Expression, by: (logarithm: Logarithm) => Expression): Expression {
  const logarithm = logarithmOf(node);
  return logarithm ? by(logarithm) : mapChildren(node, (child) => replacingLogs(child, by));
}

/** If log(2) = a and log(3) = b, find log(12). */
export function knownLogsExercise(
  wanted: Expression,
  stated: readonly Known[],
  { conditions }: Givens,
): Exercise | null {
  const like = stated[0]?.logarithm;
  const isAlike = ({ base }: Logarithm): boolean => like !== undefined && keyOf(base) === keyOf(like.base);
  if (!like || !stated.every(({ logarithm }) => isAlike(logarithm))) return null;
  const known = [{ logarithm: { ...like, argument: like.base }, value: ONE }, ...stated];
  const pieces = known.map(({ logarithm }) => logarithm.argument);
  const rebased = replacingLogs(wanted, (each) =>
    isAlike(each) ? treeOfLog(each) : fraction(like.of(each.argument), like.of(each.base)),
  );
  const built = new Map(
    logarithmsIn(rebased).map(({ argument }) => [keyOf(argument), exponentsFor(argument, pieces)]),
  );
  if (built.size === 0 || [...built.values()].includes(null)) return null;
  const partsOf = ({ argument }: Logarithm): (Known & { exponent: Rational })[] =>
    known
      .map((each, at) => ({ ...each, exponent: built.get(keyOf(argument))?.[at] ?? Rational.ZERO }))
      .filter(({ exponent }) => !exponent.isZero());
  const writtenWith = (write: (each: Known) => Expression): Expression =>
    replacingLogs(rebased, (logarithm) =>
      sum(partsOf(logarithm).map((part) => scaled(part.exponent, [write(part)]))),
    );
  const [split, filled] = [
    writtenWith(({ logarithm }) => treeOfLog(logarithm)),
    writtenWith(({ value }) => value),
  ];
  const building = (each: Logarithm): Step[] => {
    const whole = productOfPowers(
      partsOf(each).map(({ logarithm, exponent }) => ({ base: logarithm.argument, exponent })),
    );
    return keyOf(whole) === keyOf(each.argument)
      ? []
      : [fact(LOGS.fromKnown, each.argument, whole, each.argument)];
  };
  return {
    type: 'expression',
    work() {
      const result = exact(filled);
      const used = logarithmsIn(rebased)
        .flatMap(partsOf)
        .map(({ logarithm, value }) => relation(treeOfLog(logarithm), '=', value));
      const lines = [
        becomes(LOGS.changeBase, rebased),
        becomes(LOGS.splitKnown, split),
        becomes(LOGS.putKnown, filled, { all: used }),
        becomes(LOGS.workOut, result),
      ].filter(({ shown }, at, all) => keyOf(shown) !== keyOf(all[at - 1]?.shown ?? wanted));
      return {
        title: 'Using known logarithms',
        steps: [...logarithmsIn(rebased).flatMap(building), ...lines],
        answer: valueAnswer(result),
      };
    },
    check: (answer) =>
      allOf([
        sameValue(wanted, split, { positiveVariables: true }),
        ofKind(answer, 'value', ({ value }) => isValue(value, filled, conditions)),
      ]),
  };
}
