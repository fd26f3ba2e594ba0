import type { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, fraction, power, product } from '@algebra-photo-solver/notation';
import { scaled } from '../../core/convert';
import { logarithmOf, logTo } from '../../core/logarithm';
import { numberTree } from '../../core/numbers';
import { keyOf, opposite, termsOf } from '../../core/shape';
import { splitTerm } from '../../core/term';
import { type Mention, remark, widening } from '../../steps/step';
import type { RelationLine } from '../line';
import { purpose, type Rewrite, rewrite } from '../rewrite';
import { BALANCE } from '../sentences/balance';
import { SOLVE } from '../sentences/equations';
import { joinTerms, positiveFirst } from '../terms';
import { isZero } from '../values';
import { removal, swapToLeft } from './balance';
import { workingBase } from './logarithm';

/** A term, which has a `log` if it is a number times one logarithm in the working base. */
interface Addend {
  readonly written: Expression;
  readonly log: { readonly coefficient: Rational; readonly argument: Expression } | null;
}

type Sides = readonly [left: readonly Addend[], right: readonly Addend[]];

function readSide(side: Expression, base: Expression): Addend[] {
  return termsOf(side)
    .filter((written) => !isZero(written))
    .map((written) => {
      const { coefficient, above, below } = splitTerm(written);
      const parts = above[0] && above.length === 1 && below.length === 0 ? logarithmOf(above[0]) : null;
      return {
        written,
        log: parts && keyOf(parts.base) === keyOf(base) ? { coefficient, argument: parts.argument } : null,
      };
    });
}

function logsIn(side: readonly Addend[]): Expression[] {
  return side.filter(({ log }) => log).map(({ written }) => written);
}

function numbersIn(side: readonly Addend[]): Expression[] {
  return side.filter(({ log }) => !log).map(({ written }) => written);
}

/** log(x) = 1 - log(x - 3) becomes log(x) + log(x - 3) = 1. With no plain number, each side may keep its logarithms. */
function gatherLogs(line: RelationLine, [left, right]: Sides): Rewrite | null {
  const strays = [...numbersIn(left), ...logsIn(right)];
  if (numbersIn([...left, ...right]).length === 0 || strays.length === 0) return null;
  if (logsIn(left).length === 0) return rewrite(swapToLeft(line, remark(BALANCE.theLogarithms)));
  const gathered = line.withSides(
    positiveFirst([...logsIn(left), ...logsIn(right).map(opposite)]),
    positiveFirst([...numbersIn(right), ...numbersIn(left).map(opposite)]),
  );
  return rewrite(removal(line, strays, gathered, purpose(BALANCE.toCollect, remark(BALANCE.theLogarithms))));
}

/** 2log(x) becomes log(x^2). In a sum, a minus sign stays outside, to become a division. */
function liftCoefficients(line: RelationLine, sides: Sides, base: Expression): Rewrite | null {
  const facts: Mention[] = [];
  const lift = ({ written, log }: Addend, isInSum: boolean): Expression => {
    const times = isInSum ? log?.coefficient.abs() : log?.coefficient;
    if (!log || !times || times.isOne()) return written;
    const lifted = logTo(base, power(log.argument, numberTree(times)));
    facts.push([scaled(times, [logTo(base, log.argument)]), lifted]);
    return times.equals(log.coefficient) ? lifted : opposite(lifted);
  };
  const lifted = sides.map((side) => joinTerms(side.map((term) => lift(term, side.length > 1))));
  return facts.length > 0
    ? rewrite(widening(SOLVE.powerProperty, line.withSides(...lifted), { all: facts }))
    : null;
}

/** log(a) + log(b) - log(c) becomes log(ab/c). */
function joinLogs(line: RelationLine, sides: Sides, base: Expression): Rewrite | null {
  let [multiplies, divides] = [false, false];
  const join = (side: readonly Addend[]): Expression => {
    const withSign = (sign: number): Expression[] =>
      side.flatMap(({ log }) => (log?.coefficient.sign() === sign ? [log.argument] : []));
    const [above, below] = [withSign(1), withSign(-1)];
    if (above.length + below.length < 2) return joinTerms(side.map(({ written }) => written));
    multiplies ||= above.length > 1;
    if (below.length === 0) return logTo(base, product(above));
    divides = true;
    return logTo(base, fraction(product(above), product(below)));
  };
  const joined = line.withSides(...sides.map(join));
  return multiplies || divides ? rewrite(widening(SOLVE.joinLogs, joined, multiplies, divides)) : null;
}

/** One step from log(x) + 2log(3) = 1 + log(x - 1) towards one logarithm a side. */
export function condenseLogarithms(line: RelationLine): Rewrite | null {
  const base = workingBase(line);
  if (!base) return null;
  const sides: Sides = [readSide(line.left, base), readSide(line.right, base)];
  const logs = logsIn(sides.flat());
  const areLikeTerms = line.blocks.length === 1 && logs.every(line.has);
  if (logs.length < 2 || areLikeTerms || numbersIn(sides.flat()).some(line.has)) return null;
  return gatherLogs(line, sides) ?? liftCoefficients(line, sides, base) ?? joinLogs(line, sides, base);
}
