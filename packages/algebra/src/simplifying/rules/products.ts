import { type Expression, negate, number, print } from '@algebra-photo-solver/notation';
import { hasDecimal, numberTree, numberValue } from '../../core/numbers';
import { baseOf, keyOf } from '../../core/shape';
import { type Move, move, type Simplifier } from '../engine/rule';
import type { Site } from '../engine/site';
import {
  added,
  exponentOf,
  fromTerm,
  groupBy,
  isNumeral,
  isOne,
  partsOf,
  productOf,
  termOf,
} from '../../core/term';
import { mayExpand } from './bracketPlaces';
import { exponentSum, thenWorkedOut, unchanged } from './exponentSums';

/** 0x → 0, and 0/x → 0 */
export const zeroTerm: Simplifier = ({ node }) => {
  if (node.kind === 'product') {
    return node.factors.some((factor) => numberValue(factor)?.isZero())
      ? [move('timesZero', number(0))]
      : null;
  }
  const dividend = node.kind === 'fraction' ? node.numerator : node.kind === 'divide' ? node.dividend : null;
  return dividend && numberValue(dividend)?.isZero() ? [move('zeroOver', number(0))] : null;
};

/** The numbers of a product, each with the sign of the factor that it leads. */
function numberFactorsOf(node: Expression): Expression[] {
  if (numberValue(node)) return [node];
  if (node.kind === 'product') return node.factors.flatMap(numberFactorsOf);
  if (node.kind !== 'negate') return [];
  const [first, ...others] = numberFactorsOf(node.operand);
  return first ? [negate(first), ...others] : [];
}

/** The numbers multiplied, as in 3 × (-4) = -12; null unless there are several. */
function arithmeticOf(node: Expression): Expression[] | null {
  const numbers = numberFactorsOf(node).filter((factor) => !isOne(factor));
  const written = productOf(numbers);
  return numbers.length > 1 ? [written, numberTree(termOf(written).coefficient, hasDecimal(written))] : null;
}

function isPlainFactor(factor: Expression, place: number): boolean {
  return factor.kind !== 'product' && factor.kind !== 'negate' && (place === 0 || !numberValue(factor));
}

/** For a product with no repeated base: what else there is to do, if anything. */
function tidyProduct({ node, parent }: Site, result: Expression): Move[] | null {
  if (node.kind !== 'product') return null;
  const arithmetic = arithmeticOf(node);
  if (arithmetic) return [move('multiplyCoefficients', result, arithmetic)];
  if (numberFactorsOf(node).some(isOne)) return [move('timesOne', result)];
  const minuses = [parent?.node, ...node.factors].filter((part) => part?.kind === 'negate').length;
  if (minuses > 1) return [move('multiplySigns', result)];
  const isTidy = !node.explicit && node.factors.every(isPlainFactor);
  return isTidy || print(result) === print(node) ? null : [move('rearrange', result)];
}

/** (-6c^4)(-12c) → 72c^(4 + 1) → 72c^5 */
export const multiplyTerms: Simplifier = (site) => {
  const { node } = site;
  if (node.kind !== 'product' || !partsOf(node).below.every(isNumeral)) return null;
  const { coefficient, above } = termOf(node);
  let apart = 0;
  const staysApart = (factor: Expression): boolean =>
    factor.kind === 'root' || (factor.kind === 'sum' && mayExpand(site));
  const groups = groupBy(above, (factor) =>
    staysApart(factor) ? `apart ${apart++}` : keyOf(baseOf(factor)),
  );
  const sums = groups.map((group) =>
    group.length > 1
      ? exponentSum(
          baseOf(group[0]),
          group.map((factor) => added(exponentOf(factor))),
        )
      : unchanged(group[0]),
  );
  const written = (form: 'shown' | 'result'): Expression =>
    fromTerm({ coefficient, above: sums.map((part) => part[form]), below: [] }, hasDecimal(node));
  const repeated = groups.filter((group) => group.length > 1);
  if (repeated.length === 0) return tidyProduct(site, written('result'));
  const arithmetic = arithmeticOf(node);
  if (!arithmetic && repeated.flat().every(({ kind }) => kind !== 'power'))
    return [move('repeatedFactor', written('result'))];
  const bases = { all: repeated.map(([factor]) => baseOf(factor)) };
  const first = arithmetic
    ? move('multiplyMonomials', written('shown'), arithmetic, bases)
    : move('productRule', written('shown'), bases);
  return thenWorkedOut(first, written('result'), sums);
};
