import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, power, sum } from '@algebra-photo-solver/notation';
import { type Logarithm, logarithmOf } from '../../core/logarithm';
import { numberTree, numberValue } from '../../core/numbers';
import { indexOf } from '../../core/roots';
import { keyOf } from '../../core/shape';
import { move, type Simplifier } from '../engine/rule';
import { primePowers } from '../../core/primes';
import { exponentValue, fromParts, groupBy, ONE, partsOf, termOf, toThe } from '../../core/term';

/** Adds the exponent of each prime, and of e, in a positive constant. False if it is made of anything else. */
function addExponents(node: Expression, weight: Rational, found: Map<string, Rational>): boolean {
  const add = (name: string, times: number): unknown =>
    found.set(name, (found.get(name) ?? Rational.ZERO).add(weight.multiply(Rational.of(times))));
  const value = numberValue(node);
  if (value) {
    if (value.sign() <= 0) return false;
    primePowers(value.numerator).forEach((times, prime) => add(`${prime}`, times));
    primePowers(value.denominator).forEach((times, prime) => add(`${prime}`, -times));
    return true;
  }
  const [exponent, index] = [exponentValue(node), indexOf(node)];
  if (node.kind === 'power')
    return exponent !== null && addExponents(node.base, weight.multiply(exponent), found);
  if (node.kind === 'root')
    return index !== null && addExponents(node.radicand, weight.divide(Rational.of(index)), found);
  if (node.kind === 'product') return node.factors.every((factor) => addExponents(factor, weight, found));
  if (node.kind === 'fraction')
    return (
      addExponents(node.numerator, weight, found) && addExponents(node.denominator, weight.negate(), found)
    );
  if (node.kind !== 'constant' || node.name !== 'e') return false;
  add('e', 1);
  return true;
}

/** The rational power of `base` that gives `argument`, if there is one. */
function rationalLog(base: Expression, argument: Expression): Rational | null {
  const [inBase, inArgument] = [new Map<string, Rational>(), new Map<string, Rational>()];
  if (!addExponents(base, Rational.ONE, inBase) || !addExponents(argument, Rational.ONE, inArgument))
    return null;
  const [prime, times] = [...inBase].find(([, exponent]) => !exponent.isZero()) ?? [];
  if (!prime || !times) return null;
  const ratio = (inArgument.get(prime) ?? Rational.ZERO).divide(times);
  addExponents(base, ratio.negate(), inArgument);
  return [...inArgument.values()].every((left) => left.isZero()) ? ratio : null;
}

/** log(2, 2^x) → x, and e^(ln(5)) → 5 */
export const undoLog: Simplifier = ({ node }) => {
  const outer = logarithmOf(node);
  if (outer?.argument.kind === 'power' && keyOf(outer.argument.base) === keyOf(outer.base)) {
    return [move('logUndoesPower', outer.argument.exponent)];
  }
  if (node.kind !== 'power') return null;
  const { negative, above, below } = partsOf(node.exponent);
  const inner = above.find(
    (factor) => keyOf(logarithmOf(factor)?.base ?? factor) === keyOf(node.base) && logarithmOf(factor),
  );
  const argument = inner && logarithmOf(inner)?.argument;
  if (!argument) return null;
  const rest = fromParts({
    negative,
    above: above.filter((_, place) => place !== above.indexOf(inner)),
    below,
  });
  return [move('powerUndoesLog', inner === node.exponent ? argument : power(argument, rest))];
};

/** log(2, 8) → 3, and ln(8)/ln(2) → 3 */
export const evaluateLog: Simplifier = ({ node }) => {
  if (node.kind === 'fraction') {
    const [top, bottom] = [logarithmOf(node.numerator), logarithmOf(node.denominator)];
    const ratio =
      top && bottom && keyOf(top.base) === keyOf(bottom.base) && rationalLog(bottom.argument, top.argument);
    return ratio
      ? [move('changeOfBase', numberTree(ratio), [power(bottom.argument, numberTree(ratio)), top.argument])]
      : null;
  }
  const logarithm = logarithmOf(node);
  if (!logarithm) return null;
  const { base, argument } = logarithm;
  const plain =
    keyOf(argument) === keyOf(base) ? Rational.ONE : keyOf(argument) === keyOf(ONE) ? Rational.ZERO : null;
  const value = plain ?? rationalLog(base, argument);
  const result = value && numberTree(value);
  return result && [move('evaluateLog', result, [node, result], [power(base, result), argument])];
};

/** The logarithms of one base among some terms, as one: 2log(x) - log(y) is log(x^2/y). */
export function condensed(
  terms: readonly Expression[],
): { logarithm: Logarithm; argument: Expression; rest: Expression[] } | null {
  const logs = terms.flatMap((tree) => {
    const { coefficient, above, below } = termOf(tree);
    const logarithm = above.length === 1 && below.length === 0 && above[0] && logarithmOf(above[0]);
    return logarithm ? [{ tree, coefficient, logarithm }] : [];
  });
  const group = groupBy(logs, ({ logarithm }) => keyOf(logarithm.base)).find((alike) => alike.length > 1);
  if (!group) return null;
  const side = (negative: boolean): Expression[] =>
    group
      .filter(({ coefficient }) => coefficient.isNegative() === negative)
      .map(({ coefficient, logarithm }) => toThe(logarithm.argument, coefficient.abs()));
  return {
    logarithm: group[0].logarithm,
    argument: fromParts({ negative: false, above: side(false), below: side(true) }),
    rest: terms.filter((term) => !group.some(({ tree }) => tree === term)),
  };
}

/** log(2) + log(50) → log(2 × 50), where that comes out exactly. */
export const combineNumberLogs: Simplifier = ({ node }) => {
  const joined = node.kind === 'sum' && condensed(node.terms);
  if (!joined || !rationalLog(joined.logarithm.base, joined.argument)) return null;
  return [move('condenseLogs', sum([joined.logarithm.of(joined.argument), ...joined.rest]))];
};
