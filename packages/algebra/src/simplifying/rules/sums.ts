import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, negate, number, product, sum, variablesOf } from '@algebra-photo-solver/notation';
import { hasDecimal, numberTree, numberValue } from '../../core/numbers';
import {
  baseOf,
  contains,
  factorsOf,
  hasVariable,
  keyOf,
  opposite,
  termsOf,
  unsigned,
} from '../../core/shape';
import { exponentValue, fromTerm, groupBy, isImaginaryUnit, isOne, type Term, termOf } from '../../core/term';
import { fact, type Step } from '../../steps/step';
import { inPairs } from '../details/arithmetic';
import { detailed, move, type Simplifier } from '../engine/rule';
import { SIMPLIFY } from '../rulebook';
import { mayExpand } from './bracketPlaces';

/** -(-3) → 3 */
export const doubleNegative: Simplifier = ({ node, parent }) => {
  if (node.kind !== 'negate') return null;
  if (node.operand.kind === 'negate') {
    const isSubtraction = parent?.node.kind === 'sum' && parent.node.terms[0] !== node;
    return [move(isSubtraction ? 'subtractNegative' : 'doubleNegative', node.operand.operand)];
  }
  const isZero = parent?.node.kind !== 'sum' && node.operand.kind === 'number' && numberValue(node)?.isZero();
  return isZero ? [move('rearrange', number(0))] : null;
};

/** x + (-3) → x - 3 */
export const addNegative: Simplifier = ({ node, parent }) => {
  const isLaterTerm = parent?.node.kind === 'sum' && parent.node.terms[0] !== node;
  return isLaterTerm && node.kind === 'negate' && node.added
    ? [move('addNegative', negate(node.operand))]
    : null;
};

function withoutBrackets(term: Expression): readonly Expression[] {
  return term.kind === 'negate' && term.operand.kind === 'sum'
    ? term.operand.terms.map(opposite)
    : termsOf(term);
}

/** (a + b) - (c - d) → a + b - c + d */
export const removeBrackets: Simplifier = (site) => {
  const { node } = site;
  if (node.kind !== 'sum' && node.kind !== 'negate') return null;
  const bracketed = termsOf(node).filter((term) => unsigned(term).kind === 'sum');
  if (bracketed.length === 0 || (node.kind === 'negate' && !mayExpand(site))) return null;
  const subtracted = bracketed.filter((term) => term.kind === 'negate').map(unsigned);
  const result = sum(termsOf(node).flatMap(withoutBrackets));
  return [
    subtracted.length > 0
      ? move('distributeMinus', result, { all: subtracted })
      : move('removeBrackets', result),
  ];
};

function degreeOf({ above }: Term): number {
  return above.reduce(
    (total, factor) =>
      total + (baseOf(factor).kind === 'variable' ? (exponentValue(factor)?.toNumber() ?? 1) : 0),
    0,
  );
}

/** Higher powers come first; among constants, a plain number comes before roots and i. */
function rankOf(term: Term): number {
  const factors = [...term.above, ...term.below];
  if (factors.some(hasVariable)) return 1 + degreeOf(term);
  return factors.some(isImaginaryUnit) ? -2 : -Math.sign(factors.length);
}

/** 7y + y is (7 + 1)y. */
function addingCoefficients(alike: readonly [Term, ...Term[]], written: Expression): Step[] {
  const [values, decimals] = [alike.map(({ coefficient }) => coefficient), hasDecimal(written)];
  const counted = fromTerm({ ...alike[0], coefficient: Rational.ONE });
  if (isOne(counted))
    return decimals || values.every((value) => value.isInteger()) ? inPairs(values, 'add') : [];
  const numbers = sum(values.map((value) => numberTree(value, decimals)));
  return [fact(SIMPLIFY.addCoefficients, written, product([numbers, ...factorsOf(counted)]), counted)];
}

/** 7y + 2 + y + 13 → 7y + y + 2 + 13 → 8y + 15 */
export const combineLikeTerms: Simplifier = ({ node }) => {
  if (node.kind !== 'sum') return null;
  const terms = node.terms.map((tree) => ({ tree, ...termOf(tree) }));
  const kept = terms.filter(({ coefficient }) => !coefficient.isZero());
  const groups = groupBy(kept, ({ above, below }) =>
    [above, below].map((side) => side.map(keyOf).sort().join()).join('/'),
  );
  if (groups.length === kept.length) {
    return kept.length < terms.length ? [move('dropZero', sum(kept.map(({ tree }) => tree)))] : null;
  }
  const combined = groups
    .sort(([a], [b]) => rankOf(b) - rankOf(a))
    .map((group) => {
      const written = sum(group.map(({ tree }) => tree));
      const coefficient = group.reduce((total, term) => total.add(term.coefficient), Rational.ZERO);
      const result = group.length > 1 ? fromTerm({ ...group[0], coefficient }, hasDecimal(written)) : written;
      return { group, written, result, isZero: coefficient.isZero() };
    });
  const changes = combined
    .filter(({ written, result }) => written !== result)
    .map(({ written, result }) => [written, result]);
  const result = sum(combined.filter(({ isZero }) => !isZero).map((group) => group.result));
  const areRadicals = groups.every(
    (group) => group.length === 1 || group[0].above.some(({ kind }) => kind === 'root'),
  );
  const details = (): Step[] =>
    combined.flatMap(({ group, written }) => (group.length > 1 ? addingCoefficients(group, written) : []));
  return [
    detailed(
      move(areRadicals ? 'combineLikeRadicals' : 'combineLikeTerms', result, { all: changes }),
      details,
    ),
  ];
};

/** y^3 - 9y + 7y^2 → y^3 + 7y^2 - 9y. A polynomial in rising powers, such as 81 - 4y^2, is left alone. */
export const standardForm: Simplifier = ({ node }, { brief }) => {
  if (node.kind !== 'sum' || node.terms.length < 3 || brief || variablesOf(node).length !== 1) return null;
  const terms = node.terms.map((tree) => ({ tree, ...termOf(tree) }));
  const isPolynomial = terms.every(
    ({ above, below }) => below.length === 0 && above.every((factor) => baseOf(factor).kind === 'variable'),
  );
  const falling = [...terms].sort((a, b) => degreeOf(b) - degreeOf(a));
  const isInOrder = [falling, [...falling].reverse()].some((order) =>
    order.every((term, place) => term === terms[place]),
  );
  return isPolynomial && !isInOrder ? [move('standardForm', sum(falling.map(({ tree }) => tree)))] : null;
};

/** 2i + 1 → 1 + 2i */
export const realPartFirst: Simplifier = ({ node }) => {
  if (node.kind !== 'sum' || !contains(node, isImaginaryUnit) || hasVariable(node)) return null;
  const isImaginary = (term: Expression): boolean => contains(term, isImaginaryUnit);
  const terms = [...node.terms.filter((term) => !isImaginary(term)), ...node.terms.filter(isImaginary)];
  return terms.some((term, place) => term !== node.terms[place]) ? [move('realPartFirst', sum(terms))] : null;
};
