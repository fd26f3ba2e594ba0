import { gcd as wholeGcd } from '@algebra-photo-solver/calculator';
import {
  childrenOf,
  type Expression,
  fraction,
  negate,
  number,
  product,
  sum,
} from '@algebra-photo-solver/notation';
import { Atoms, fromFactors, fromPolynomial, toPolynomial } from '../../core/convert';
import { gcd } from '../../core/division';
import { factorize } from '../../core/factorize';
import { hasDecimal, numberValue } from '../../core/numbers';
import type { Polynomial } from '../../core/polynomial';
import { baseOf, hasVariable, keyOf, opposite, unsigned } from '../../core/shape';
import {
  asOneFraction,
  exponentOf,
  exponentValue,
  fromParts,
  fromTerm,
  hasSurd,
  isOne,
  ONE,
  partsOf,
  productOf,
  signed,
  type Term,
  termOf,
} from '../../core/term';
import { fact } from '../../steps/step';
import { changedFacts } from '../details/factors';
import { detailed, move, type Simplifier } from '../engine/rule';
import { SIMPLIFY } from '../rulebook';
import { type ExponentSum, exponentSum, thenWorkedOut, unchanged } from './exponentSums';

function hasBar(node: Expression): boolean {
  return partsOf(node).below.length > 0;
}

/** (a/b) ÷ (c/d) → a/b × d/c, and 6x ÷ 2y → 6x/(2y) */
export const invertDivisor: Simplifier = ({ node }) => {
  if (node.kind !== 'fraction' && node.kind !== 'divide') return null;
  const [top, bottom] =
    node.kind === 'fraction' ? [node.numerator, node.denominator] : [node.dividend, node.divisor];
  if (!hasBar(top) && !hasBar(bottom)) {
    return node.kind === 'divide' ? [move('divisionAsFraction', fraction(top, bottom))] : null;
  }
  const { negative, above, below } = partsOf(bottom);
  const reciprocal = fromParts({ negative, above: below, below: above });
  const turned = move(
    'multiplyByReciprocal',
    isOne(top) ? reciprocal : product([top, reciprocal], true),
    bottom,
    reciprocal,
  );
  return [detailed(turned, () => [fact(SIMPLIFY.turnOver, product([bottom, reciprocal], true), ONE)])];
};

/** 2x/3 × y/x → (2x × y)/(3 × x). A number's fraction in front, as in (2/3)x, is left alone. */
export const joinFractions: Simplifier = ({ node }) => {
  if (node.kind !== 'product') return null;
  const isAlgebraic = (factor: Expression): boolean => {
    const body = unsigned(factor);
    return body.kind === 'product'
      ? body.factors.some(isAlgebraic)
      : body.kind === 'fraction' && !numberValue(body);
  };
  if (!node.factors.some(isAlgebraic)) return null;
  const parts = node.factors.map((factor) => partsOf(factor));
  const across = (sides: readonly (readonly Expression[])[]): Expression => productOf(sides.map(productOf));
  const joined = fraction(across(parts.map(({ above }) => above)), across(parts.map(({ below }) => below)));
  const hasOneBar = parts.filter(({ below }) => below.length > 0).length === 1;
  return [move(hasOneBar ? 'intoNumerator' : 'multiplyFractions', signed(partsOf(node).negative, joined))];
};

interface Quotient extends ExponentSum {
  readonly isAbove: boolean;
  /** The factor that cancels, or the base whose exponents are subtracted. */
  readonly shared: Expression;
  readonly subtracts: boolean;
}

/** One base's power above the bar over its power below, kept on the side where the exponent is positive. */
function quotientOf(top: Expression, bottom: Expression): Quotient {
  if (keyOf(top) === keyOf(bottom))
    return { ...unchanged(ONE), isAbove: true, shared: top, subtracts: false };
  const shared = baseOf(top);
  const [upper, lower] = [exponentValue(top), exponentValue(bottom)];
  const isAbove = !upper || !lower || upper.compare(lower) >= 0;
  const [kept, taken] = isAbove ? [top, bottom] : [bottom, top];
  const difference = exponentSum(shared, [exponentOf(kept), negate(exponentOf(taken))]);
  const subtracts = shared.kind !== 'sum' || !upper?.isInteger() || !lower?.isInteger();
  return {
    ...(subtracts ? difference : unchanged(difference.result)),
    isAbove,
    shared: subtracts ? shared : taken,
    subtracts,
  };
}

/** Pairs the factors above and below that have the same base. */
function pairUp(
  top: readonly Expression[],
  bottom: readonly Expression[],
): Omit<Term, 'coefficient'> & { quotients: Quotient[] } {
  const below = [...bottom];
  const above: Expression[] = [];
  const quotients: Quotient[] = [];
  for (const factor of top) {
    const place = below.findIndex((other) => keyOf(baseOf(other)) === keyOf(baseOf(factor)));
    const [twin] = place < 0 ? [] : below.splice(place, 1);
    if (twin) quotients.push(quotientOf(factor, twin));
    else above.push(factor);
  }
  return { above, below, quotients };
}

/** 8mn^10/(64mn^4) → n^(10 - 4)/8 → n^6/8 */
export const reduceFraction: Simplifier = ({ node, parent }) => {
  if (node.kind !== 'fraction' || numberValue(node) || hasBar(node.numerator) || hasBar(node.denominator))
    return null;
  const [top, bottom] = [termOf(node.numerator), termOf(node.denominator)];
  const { above, below, quotients } = pairUp(top.above, bottom.above);
  const areWhole = top.coefficient.isInteger() && bottom.coefficient.isInteger();
  const common = areWhole ? wholeGcd(top.coefficient.numerator, bottom.coefficient.numerator) : 1n;
  const written = (form: 'shown' | 'result'): Expression => {
    const side = (isAbove: boolean): Expression[] =>
      quotients.filter((part) => part.isAbove === isAbove).map((part) => part[form]);
    const { coefficient } = termOf(node);
    return asOneFraction(
      { coefficient, above: [...above, ...side(true)], below: [...below, ...side(false)] },
      !areWhole,
    );
  };
  const sharedWhere = (subtracts: boolean): Expression[] =>
    quotients.filter((part) => part.subtracts === subtracts).map(({ shared }) => shared);
  const [bases, cancelled] = [sharedWhere(true), sharedWhere(false)];
  if (bases.length > 0) {
    const rule = common > 1n ? 'quotientRuleWithNumbers' : 'quotientRule';
    return thenWorkedOut(
      move(
        rule,
        written('shown'),
        { all: bases },
        number(common),
        { all: cancelled },
        quotients.some(({ isAbove }) => !isAbove),
      ),
      written('result'),
      quotients,
    );
  }
  const all = common > 1n ? [number(common), ...cancelled] : cancelled;
  if (all.length > 0) return [move('cancel', written('result'), { all })];
  if (isOne(node.denominator)) return [move('overOne', written('result'))];
  if (!areWhole && !bottom.coefficient.abs().isOne()) return [move('divideCoefficients', written('result'))];
  const minuses = [top, bottom].filter((side) => side.coefficient.isNegative()).length;
  return minuses > 0
    ? [
        move(
          minuses === 2 || parent?.node.kind === 'negate' ? 'signsCancel' : 'signInFront',
          written('result'),
        ),
      ]
    : null;
};

function hasSumFactor(node: Expression): boolean {
  return partsOf(node).above.some((factor) => baseOf(factor).kind === 'sum');
}

/** (x^2 - 9)/(2x + 6) → (x - 3)(x + 3)/(2(x + 3)), only where something will then cancel. */
export const factorToCancel: Simplifier = ({ node }) => {
  if (node.kind !== 'fraction' || !(hasSumFactor(node.numerator) || hasSumFactor(node.denominator)))
    return null;
  const atoms = new Atoms();
  const [top, bottom] = [toPolynomial(node.numerator, atoms), toPolynomial(node.denominator, atoms)];
  if (!top || !bottom || top.isZero() || bottom.isZero()) return null;
  const sharesFactor = gcd(top, bottom).degree() > 0;
  const common = top.content().gcd(bottom.content());
  if (!sharesFactor && common.numerator === 1n) return null;
  const writing = { atoms, decimals: hasDecimal(node) };
  const factored = (side: Polynomial, tree: Expression): Expression => {
    if (!hasSumFactor(tree)) return tree;
    if (sharesFactor || (hasVariable(node.denominator) && !hasSurd(node)))
      return fromFactors(factorize(side), writing);
    const rest = fromPolynomial(side.scale(common.reciprocal()), writing);
    return fromTerm({ coefficient: common, above: [rest], below: [] }, writing.decimals);
  };
  const sides = [factored(top, node.numerator), factored(bottom, node.denominator)] as const;
  return [
    detailed(move('factorFraction', fraction(...sides)), () => {
      const brackets = childrenOf(node).flatMap((side) =>
        partsOf(side)
          .above.map(baseOf)
          .filter(({ kind }) => kind === 'sum'),
      );
      const split = (bracket: Expression): Expression => {
        const polynomial = toPolynomial(bracket, atoms);
        return polynomial ? fromFactors(factorize(polynomial), writing) : bracket;
      };
      return sharesFactor
        ? changedFacts(SIMPLIFY.factorPart, brackets, brackets.map(split))
        : changedFacts(SIMPLIFY.factorPart, childrenOf(node), sides);
    }),
  ];
};

/** -(1 + √5)/2 → (-1 - √5)/2. An algebraic fraction keeps its sign in front. */
export const signIntoNumerator: Simplifier = ({ node }, { brief }) => {
  if (brief || node.kind !== 'negate' || node.operand.kind !== 'fraction') return null;
  const { numerator, denominator } = node.operand;
  if (numerator.kind !== 'sum' || hasVariable(denominator)) return null;
  return [move('signIntoNumerator', fraction(sum(numerator.terms.map(opposite)), denominator))];
};
