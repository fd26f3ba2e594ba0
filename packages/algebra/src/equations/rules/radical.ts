import { lcm } from '@algebra-photo-solver/calculator';
import { type Expression, fraction, number, power, print, sum } from '@algebra-photo-solver/notation';
import { raised } from '../../core/convert';
import { MAX_DEGREE, tooLarge } from '../../core/limits';
import { contains, hasVariable, opposite, termsOf } from '../../core/shape';
import { type Line, replaceParts } from '../line';
import { listed, move, NO_SOLUTION, type Rewrite, rewrite, widening } from '../moves';
import { positiveFirst, splitTerm, writeTerm } from '../terms';
import { isZero, rationalOf, realSign, simplest } from '../values';
import { removal } from './balance';
import { rootName, rootOf } from './powers';

/** x^(2/3) = 4 becomes (∛x)^2 = 4. */
export function exponentsToRoots(line: Line): Rewrite | null {
  const facts = new Set<string>();
  const rewritten = replaceParts(line.relation, (node) => {
    const exponent = node.kind === 'power' && line.has(node.base) ? rationalOf(node.exponent) : null;
    if (node.kind !== 'power' || !exponent || exponent.isInteger()) return null;
    if (exponent.denominator > MAX_DEGREE) throw tooLarge('The index of the root is');
    const size = raised(
      rootOf(node.base, Number(exponent.denominator)),
      Math.abs(Number(exponent.numerator)),
    );
    const radical = exponent.isNegative() ? fraction(number(1), size) : size;
    facts.add(`${print(node)} = ${print(radical)}`);
    return radical;
  });
  const action = `The denominator of a fractional exponent is the index of a root, so ${listed([...facts])}`;
  return facts.size > 0 ? rewrite(move(rewritten, action)) : null;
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
  const undoes = times === 2 ? 'Squaring undoes a square root' : `The power ${times} undoes the root`;
  // The second line is defined for more numbers than the first, which the first step's warning covers.
  const effect = times % 2 === 0 ? 'widens' : 'same';
  return rewrite((effect === 'widens' ? widening : move)(shown, action), move(worked, undoes, '', effect));
}

/** √(2x - 3) = -2 has no solution. */
export function negativeEvenRoot(line: Line): Rewrite | null {
  const index = Number((line.isolated && indexOf(line.isolated)) ?? 1);
  if (index % 2 !== 0 || realSign(line.right) !== -1) return null;
  const reason = `A ${rootName(index)} root is never negative, so it cannot equal ${print(line.right)}`;
  return rewrite(move(NO_SOLUTION, reason.replace(/^A (?=[ei])/, 'An ')));
}

/** √(x + 5) + 1 = x becomes √(x + 5) = x - 1, and that becomes x + 5 = (x - 1)^2. */
export function removeRadical(line: Line): Rewrite | null {
  const lone = line.sides.flatMap((side) => (side.kind === 'sum' ? [] : indicesIn(line, side)));
  if (lone.length > 0) return raiseBothSides(line, lone);
  const radicals = line.sides.flatMap(termsOf).filter((term) => indicesIn(line, term).length > 0);
  const isNested = (term: Expression): boolean =>
    contains(
      term,
      (node) => node.kind === 'root' && contains(node.radicand, (inner) => inner.kind === 'root'),
    );
  const chosen = radicals.find(isNested) ?? radicals.find((term) => term.kind !== 'negate') ?? radicals[0];
  if (!chosen) return null;
  const isOnLeft = termsOf(line.left).includes(chosen);
  const others = termsOf(isOnLeft ? line.left : line.right).filter((term) => term !== chosen);
  const far = termsOf(isOnLeft ? line.right : line.left).filter((term) => !isZero(term));
  const terms = [...far, ...others.map(opposite)];
  const combined = line.polynomialOf(sum(terms));
  const rest =
    combined && combined.terms.length < terms.length
      ? positiveFirst(termsOf(line.write(combined)))
      : positiveFirst(terms);
  const result = isOnLeft ? line.withSides(chosen, rest) : line.withSides(rest, chosen);
  return rewrite(
    move(result, removal(others), ` to get ${radicals.length > 1 ? 'one' : 'the'} radical alone`),
  );
}
