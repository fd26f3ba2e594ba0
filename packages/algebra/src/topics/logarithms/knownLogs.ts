import { Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  fraction,
  mapChildren,
  relation,
  type Statement,
  sum,
} from '@algebra-photo-solver/notation';
import { valueAnswer } from '../../answers/values';
import { allOf, isValue, ofKind, sameValue } from '../../check/kit';
import { scaled } from '../../core/convert';
import { type Logarithm, logarithmOf } from '../../core/logarithm';
import { isEquation, keyOf } from '../../core/shape';
import { ONE } from '../../core/term';
import { exact } from '../../plane/maths';
import { becomes, fact, type Step } from '../../steps/step';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { exponentsFor, productOfPowers } from './powers';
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
