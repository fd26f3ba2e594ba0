import { lcm } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  fraction,
  nodesOf,
  number,
  power,
  print,
  sum,
} from '@algebra-photo-solver/notation';
import { raised } from '../../core/convert';
import { MAX_DEGREE, tooLarge } from '../../core/limits';
import { rootName, rootOf } from '../../core/roots';
import { hasVariable, opposite, termsOf } from '../../core/shape';
import type { Line } from '../line';
import { move, NO_SOLUTION, type Rewrite, rewrite, widening } from '../moves';
import { positiveFirst, splitTerm, writeTerm } from '../terms';
import { isZero, rationalOf, realSign, simplest } from '../values';
import { removal, rewriteParts } from './balance';

/** x^(2/3) = 4 becomes (∛x)^2 = 4. */
export function exponentsToRoots(line: Line): Rewrite | null {
  return rewriteParts(
    line,
    'Write the fractional exponent as a root, with its denominator as the index',
    (node) => {
      const exponent = node.kind === 'power' && line.has(node.base) ? rationalOf(node.exponent) : null;
      if (node.kind !== 'power' || !exponent || exponent.isInteger()) return null;
      if (exponent.denominator > MAX_DEGREE) throw tooLarge('The index of the root is');
      const size = raised(
        rootOf(node.base, Number(exponent.denominator)),
        Math.abs(Number(exponent.numerator)),
      );
      return exponent.isNegative() ? fraction(number(1), size) : size;
    },
  );
}

function indexOf(radical: Expression): bigint | null {
  const index = radical.kind === 'root' ? rationalOf(radical.index ?? number(2)) : null;
  return index?.isInteger() && index.numerator > 1n ? index.numerator : null;
}

function indicesIn(line: Line, term: Expression): bigint[] {
  const { above, below } = splitTerm(term);
  return [...above, ...below].filter(line.has).flatMap((factor) => {
    const isPower = factor.kind === 'power' && rationalOf(factor.exponent)?.isInteger();
    return indexOf(isPower ? factor.base : factor) ?? [];
  });
}

function raiseFactor(factor: Expression, times: number): Expression {
  const exponent = factor.kind === 'power' ? rationalOf(factor.exponent) : null;
  if (factor.kind === 'power' && exponent?.isInteger() && exponent.sign() > 0) {
    return raiseFactor(factor.base, times * exponent.toNumber());
  }
  const index = Number(indexOf(factor) ?? 0);
  return factor.kind === 'root' && times % index === 0
    ? raised(factor.radicand, times / index)
    : raised(factor, times);
}

function raiseSide(line: Line, side: Expression, times: number): Expression {
  if (!hasVariable(side)) return simplest(power(side, number(times)), line.context);
  const { coefficient, above, below } = splitTerm(side);
  const raiseAll = (factors: readonly Expression[]): Expression[] =>
    factors.map((factor) => raiseFactor(factor, times));
  const term = { coefficient: coefficient.power(times), above: raiseAll(above), below: raiseAll(below) };
  return writeTerm(term, line.context.decimals);
}

function raiseBothSides(line: Line, indices: readonly bigint[]): Rewrite {
  const times = Number(indices.reduce(lcm));
  if (times > MAX_DEGREE) throw tooLarge('The index of the root is');
  const verb =
    ['Square both sides', 'Cube both sides'][times - 2] ?? `Raise both sides to the power ${times}`;
  const action = `${verb} to remove the radical${indices.length > 1 ? 's' : ''}`;
  const shown = line.withSides(...line.sides.map((side) => power(side, number(times))));
  const worked = line.withSides(...line.sides.map((side) => raiseSide(line, side, times)));
  const undoes =
    times === 2
      ? 'Squaring undoes a square root'
      : times === 3
        ? 'Cubing undoes a cube root'
        : `The power ${times} undoes the root`;
  const isExact = line.isolated?.kind === 'root' && (realSign(line.right) ?? -1) >= 0;
  if (isExact || times % 2 !== 0) return rewrite(move(shown, action), move(worked, undoes));
  // The second line is defined for more numbers than the first, which the first step's warning covers.
  return rewrite(widening(shown, action), move(worked, undoes, '', 'widens'));
}

/** √(2x - 3) = -2 has no solution. */
export function negativeEvenRoot(line: Line): Rewrite | null {
  const index = Number((line.isolated && indexOf(line.isolated)) ?? 1);
  if (index % 2 !== 0 || realSign(line.right) !== -1) return null;
  const reason = `A ${rootName(index)} is never negative, so it cannot equal ${print(line.right)}`;
  return rewrite(move(NO_SOLUTION, reason.replace(/^A (?=e)/, 'An ')));
}

/** The radical moves to whichever side leaves it positive, and every other term to the other side. */
function isolateRadical(line: Line, radical: Expression, purpose: string): Rewrite {
  const isOnLeft = termsOf(line.left).includes(radical);
  const [own, far] = (isOnLeft ? [line.left, line.right] : [line.right, line.left]).map((side) =>
    termsOf(side).filter((term) => term !== radical && !isZero(term)),
  ) as [Expression[], Expression[]];
  const crosses = radical.kind === 'negate';
  const [staying, moving] = crosses ? [own, far] : [far, own];
  const terms = [...staying, ...moving.map(opposite)];
  const combined = line.polynomialOf(sum(terms));
  const rest = positiveFirst(
    combined && combined.terms.length < terms.length ? termsOf(line.write(combined)) : terms,
  );
  const alone = crosses ? opposite(radical) : radical;
  const result = isOnLeft === crosses ? line.withSides(rest, alone) : line.withSides(alone, rest);
  return rewrite(move(result, removal(crosses ? [radical, ...far] : own), purpose));
}

/** √(x + 5) + 1 = x becomes √(x + 5) = x - 1, and that becomes x + 5 = (x - 1)^2. */
export function removeRadical(line: Line): Rewrite | null {
  const lone = line.sides.flatMap((side) => (side.kind === 'sum' ? [] : indicesIn(line, side)));
  if (lone.length > 0) return raiseBothSides(line, lone);
  // The largest radical goes first, since the others come back in the middle term of a square.
  const [largest, another] = line.sides
    .flatMap(termsOf)
    .filter((term) => indicesIn(line, term).length > 0)
    .sort((a, b) => sizeOf(b) - sizeOf(a));
  return largest ? isolateRadical(line, largest, ` to get ${another ? 'one' : 'the'} radical alone`) : null;
}

function sizeOf(term: Expression): number {
  return term.kind === 'negate' ? nodesOf(term.operand).length - 0.5 : nodesOf(term).length;
}
