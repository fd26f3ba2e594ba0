import { lcm } from '@algebra-photo-solver/calculator';
import { type Expression, fraction, nodesOf, number, power, sum } from '@algebra-photo-solver/notation';
import { raised } from '../../core/convert';
import { MAX_DEGREE, tooLarge } from '../../core/limits';
import { indexOf, rootName, rootOf } from '../../core/roots';
import { hasVariable, opposite, termsOf } from '../../core/shape';
import { splitTerm } from '../../core/term';
import { type Mention, remark, step, widening } from '../../steps/step';
import type { RelationLine } from '../line';
import { NO_SOLUTION, purpose, type Rewrite, rewrite } from '../rewrite';
import { BALANCE } from '../sentences/balance';
import { SOLVE } from '../sentences/equations';
import { positiveFirst, writeTerm } from '../terms';
import { isZero, rationalOf, realSign, simplest } from '../values';
import { removal, rewriteParts } from './balance';

/** x^(2/3) = 4 becomes (∛x)^2 = 4. */
export function exponentsToRoots(line: RelationLine): Rewrite | null {
  return rewriteParts(line, SOLVE.exponentsToRoots, (node) => {
    const exponent = node.kind === 'power' && line.has(node.base) ? rationalOf(node.exponent) : null;
    if (node.kind !== 'power' || !exponent || exponent.isInteger()) return null;
    if (exponent.denominator > MAX_DEGREE) throw tooLarge('The index of the root is');
    const size = raised(
      rootOf(node.base, Number(exponent.denominator)),
      Math.abs(Number(exponent.numerator)),
    );
    return exponent.isNegative() ? fraction(number(1), size) : size;
  });
}

function indicesIn(line: RelationLine, term: Expression): bigint[] {
  const { above, below } = splitTerm(term);
  return [...above, ...below].filter(line.has).flatMap((factor) => {
    const isPower = factor.kind === 'power' && rationalOf(factor.exponent)?.isInteger();
    const index = indexOf(isPower ? factor.base : factor);
    return index !== null && index > 1 ? BigInt(index) : [];
  });
}

function raiseFactor(factor: Expression, times: number): Expression {
  const exponent = factor.kind === 'power' ? rationalOf(factor.exponent) : null;
  if (factor.kind === 'power' && exponent?.isInteger() && exponent.sign() > 0) {
    return raiseFactor(factor.base, times * exponent.toNumber());
  }
  const index = indexOf(factor) ?? 0;
  return factor.kind === 'root' && times % index === 0
    ? raised(factor.radicand, times / index)
    : raised(factor, times);
}

function raiseSide(line: RelationLine, side: Expression, times: number): Expression {
  if (!hasVariable(side)) return simplest(power(side, number(times)), line.context);
  const { coefficient, above, below } = splitTerm(side);
  const raiseAll = (factors: readonly Expression[]): Expression[] =>
    factors.map((factor) => raiseFactor(factor, times));
  const term = { coefficient: coefficient.power(times), above: raiseAll(above), below: raiseAll(below) };
  return writeTerm(term, line.context.decimals);
}

function raiseBothSides(line: RelationLine, indices: readonly bigint[]): Rewrite {
  const times = Number(indices.reduce(lcm));
  if (times > MAX_DEGREE) throw tooLarge('The index of the root is');

  const shown = line.withSides(...line.sides.map((side) => power(side, number(times))));
  const worked = line.withSides(...line.sides.map((side) => raiseSide(line, side, times)));

  const isExact = line.isolated?.kind === 'root' && (realSign(line.right) ?? -1) >= 0;
  // The second line is defined for more numbers than the first, which the first step's warning covers.
  const follows = isExact || times % 2 !== 0 ? step : widening;
  return rewrite(
    follows(times === 2 ? SOLVE.square : SOLVE.raise, shown, times, indices.length),
    follows(SOLVE.undoRoot, worked, times, times === 2),
  );
}

/** √(2x - 3) = -2 has no solution. */
export function negativeEvenRoot(line: RelationLine): Rewrite | null {
  const index = (line.isolated && indexOf(line.isolated)) ?? 1;
  if (index % 2 !== 0 || realSign(line.right) !== -1) return null;
  return rewrite(step(SOLVE.negativeRoot, NO_SOLUTION, rootName(index), line.right));
}

/** The radical steps to whichever side leaves it positive, and every other term to the other side. */
function isolateRadical(line: RelationLine, radical: Expression, why: Mention): Rewrite {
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
  return rewrite(removal(line, crosses ? [radical, ...far] : own, result, why));
}

/** √(x + 5) + 1 = x becomes √(x + 5) = x - 1, and that becomes x + 5 = (x - 1)^2. */
export function removeRadical(line: RelationLine): Rewrite | null {
  const lone = line.sides.flatMap((side) => (side.kind === 'sum' ? [] : indicesIn(line, side)));
  if (lone.length > 0) return raiseBothSides(line, lone);
  // The largest radical goes first, since the others come back in the middle term of a square.
  const [largest, another] = line.sides
    .flatMap(termsOf)
    .filter((term) => indicesIn(line, term).length > 0)
    .sort((a, b) => sizeOf(b) - sizeOf(a));
  return largest
    ? isolateRadical(
        line,
        largest,
        purpose(BALANCE.toGetAlone, remark(BALANCE.theRadical, another !== undefined)),
      )
    : null;
}

function sizeOf(term: Expression): number {
  return term.kind === 'negate' ? nodesOf(term.operand).length - 0.5 : nodesOf(term).length;
}
