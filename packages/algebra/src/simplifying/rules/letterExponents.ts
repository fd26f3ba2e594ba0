import { Rational } from '@algebra-photo-solver/calculator';
import {
  childrenOf,
  type Expression,
  type ExpressionOf,
  fraction,
  power,
  product,
  sum,
} from '@algebra-photo-solver/notation';
import { fromPolynomial, toPolynomial } from '../../core/convert';
import { totalDegree } from '../../core/monomial';
import { numberTree, numberValue } from '../../core/numbers';
import { Polynomial } from '../../core/polynomial';
import { powerFormOf, shareBase, writePowerForm } from '../../core/powerForm';
import { hasVariable, keyOf, termsOf } from '../../core/shape';
import { fromParts, isOne, partsOf, toThe } from '../../core/term';
import { move, type Simplifier } from '../engine/rule';

function isExponential(node: Expression): node is ExpressionOf<'power'> {
  return node.kind === 'power' && numberValue(node.base)?.sign() === 1 && hasVariable(node.exponent);
}

/** 9^x/3^x → 3^(2 × x)/3^x */
export const matchBases: Simplifier = ({ node }) => {
  if (node.kind !== 'product' && node.kind !== 'fraction') return null;
  const { negative, above, below } = partsOf(node);
  const powers = [...above, ...below].filter(isExponential);
  if (new Set(powers.map(({ base }) => keyOf(base))).size < 2) return null;
  const forms = powers.flatMap(({ base }) => powerFormOf(base) ?? []);
  const [first] = forms;
  if (!first || forms.some(({ base }) => base === null) || !shareBase(forms)) return null;
  const base = writePowerForm({ base: first.base, exponent: Rational.ONE });
  const rebased = (factor: Expression): Expression => {
    const times = isExponential(factor) && powerFormOf(factor.base)?.exponent;
    return times && !times.isOne()
      ? power(base, product([numberTree(times), factor.exponent], true))
      : factor;
  };
  const all = powers.flatMap((each, at) =>
    forms[at]?.exponent.isOne() === false ? [[each.base, toThe(base, forms[at].exponent)]] : [],
  );
  return [
    move('matchBases', fromParts({ negative, above: above.map(rebased), below: below.map(rebased) }), base, {
      all,
    }),
  ];
};

/** A term as a power that holds the letters, and the numbers that are left: 5 × 3^(n + 2) is 3^n and 5 × 3^2. */
function splitPower(term: Expression): { common: Expression; rest: Expression } | null {
  const parts = partsOf(term);
  const [only, another] = [...parts.above, ...parts.below].filter(hasVariable);
  if (!only || another || !isExponential(only) || !parts.above.includes(only)) return null;
  const exponent = toPolynomial(only.exponent);
  if (!exponent) return null;
  const lettered = Polynomial.of(exponent.terms.filter(({ powers }) => totalDegree(powers) > 0));
  const left = toThe(only.base, exponent.sub(lettered).leadingCoefficient());
  return {
    common: power(only.base, fromPolynomial(lettered)),
    rest: fromParts({ ...parts, above: parts.above.map((factor) => (factor === only ? left : factor)) }),
  };
}

/** (3^(n + 2) - 3^n)/3^n → 3^n(3^2 - 1)/3^n → (3^2 - 1)/1 */
export const cancelExponential: Simplifier = ({ node }) => {
  if (node.kind !== 'fraction' || childrenOf(node).every(({ kind }) => kind !== 'sum')) return null;
  const terms = childrenOf(node).map(termsOf);
  const sides = terms.map((side) => side.flatMap((term) => splitPower(term) ?? []));
  const common = sides[0]?.[0]?.common;
  if (!common || sides.flat().length < terms.flat().length) return null;
  if (sides.flat().some((each) => keyOf(each.common) !== keyOf(common))) return null;
  const [top, bottom] = sides.map((side) => sum(side.map(({ rest }) => rest))) as [Expression, Expression];
  const times = (rest: Expression): Expression => (isOne(rest) ? common : product([common, rest], true));
  return [
    move('factorExponential', fraction(times(top), times(bottom)), common),
    move('cancel', isOne(bottom) ? top : fraction(top, bottom), common),
  ];
};
