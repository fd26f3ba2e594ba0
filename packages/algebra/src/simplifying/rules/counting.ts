import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, factorial, fraction, number, product } from '@algebra-photo-solver/notation';
import { fromPolynomial, toPolynomial } from '../../core/convert';
import { Decline } from '../../core/decline';
import { FAULTS, NoValue } from '../../core/faults';
import { tooLarge } from '../../core/limits';
import { numberValue } from '../../core/numbers';
import { Polynomial } from '../../core/polynomial';
import { contains } from '../../core/shape';
import { fromParts, partsOf } from '../../core/term';
import { move, type Simplifier } from '../engine/rule';

const LARGEST_FACTORIAL = 170;
const MOST_WRITTEN_OUT = 12;

/** Null unless the part is a number, which must then be a whole one. */
function countIn(part: Expression, node: Expression): number | null {
  const value = numberValue(part);
  if (value && (!value.isInteger() || value.isNegative())) throw new NoValue(node, FAULTS.counting);
  return value && value.toNumber();
}

/** 5! → 120 */
export const evaluateFactorial: Simplifier = ({ node }) => {
  const count = node.kind === 'factorial' ? countIn(node.operand, node) : null;
  if (count === null) return null;
  if (count > LARGEST_FACTORIAL) throw tooLarge('The factorial is');
  const factors = Array.from({ length: count }, (_, below) => BigInt(count - below));
  const result = number(factors.reduce((a, b) => a * b, 1n));
  const written =
    count > 1 && count <= MOST_WRITTEN_OUT
      ? [
          product(
            factors.map((factor) => number(factor)),
            true,
          ),
        ]
      : [];
  return [move('factorial', result, [node, ...written, result])];
};

/** C(5, 2) → 5!/(2! × 3!) */
export const chooseAsFactorials: Simplifier = ({ node }) => {
  if (node.kind !== 'choose') return null;
  const [all, chosen] = [countIn(node.n, node), countIn(node.r, node)];
  if (all === null || chosen === null) return null;
  if (chosen > all) throw new Decline('unsupported', 'More things are chosen than there are to choose from.');
  const [top, left] = [factorial(node.n), factorial(number(all - chosen))];
  return [
    move(
      node.counting,
      fraction(top, node.counting === 'combinations' ? product([factorial(node.r), left], true) : left),
      top,
    ),
  ];
};

/** 10!/(3! × 7!) → (10 × 9 × 8)/3!, and (n + 1)!/n! → n + 1 */
export const cancelFactorials: Simplifier = ({ node }) => {
  if (node.kind !== 'fraction' || !contains(node.denominator, ({ kind }) => kind === 'factorial'))
    return null;
  const { negative, above, below } = partsOf(node);
  const sized = (factors: readonly Expression[]): { tree: Expression; at: number; size: Polynomial }[] =>
    factors.flatMap((tree, at) => {
      const size = tree.kind === 'factorial' && toPolynomial(tree.operand);
      const count = size && size.constantValue();
      return size && (!count || (count.isInteger() && count.sign() > 0)) ? [{ tree, at, size }] : [];
    });
  const [pair] = sized(above)
    .flatMap((top) =>
      sized(below).map((bottom) => ({
        top,
        bottom,
        gap: top.size.sub(bottom.size).constantValue()?.toNumber() ?? NaN,
      })),
    )
    .filter(({ gap }) => Number.isInteger(gap) && Math.abs(gap) <= MOST_WRITTEN_OUT)
    .sort((a, b) => Math.abs(a.gap) - Math.abs(b.gap));
  if (!pair) return null;
  const { top, bottom, gap } = pair;
  const side = (factors: readonly Expression[], { at, size }: typeof top, kept: number): Expression[] => [
    ...Array.from({ length: Math.max(kept, 0) }, (_, less) =>
      fromPolynomial(size.sub(Polynomial.constant(Rational.of(less)))),
    ),
    ...factors.filter((_, place) => place !== at),
  ];
  const result = fromParts({ negative, above: side(above, top, gap), below: side(below, bottom, -gap) });
  return [move('cancelFactorials', result, (gap > 0 ? bottom : top).tree)];
};
