import { Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  fraction,
  mapChildren,
  number,
  product,
  sameTree,
  sum,
} from '@algebra-photo-solver/notation';
import { toPolynomial } from '../../core/convert';
import { hasDecimal } from '../../core/numbers';
import { rootOf } from '../../core/roots';
import { baseOf, contains, hasVariable, termsOf, unsigned } from '../../core/shape';
import { exponentValue, fromTerm, isImaginaryUnit, signed, termOf, toThe } from '../../core/term';
import { findingMultiple } from '../../simplifying/details/factors';
import { SIMPLIFY } from '../../simplifying/rulebook';
import { condensed } from '../../simplifying/rules/logarithms';
import { simplified, simplifySteps } from '../../simplifying/simplify';
import { becomes, type ExpressionStep, opening } from '../../steps/step';
import { EXPRESSIONS } from './rulebook';

const HIGHEST_INDEX = 100n;

/** x/3 + 1/4 → (4x + 3)/12 */
export function asSingleFraction(tree: Expression): ExpressionStep[] {
  const fractions = termsOf(tree).filter((term) => unsigned(term).kind === 'fraction');
  const denominator = fractions.length > 1 && !hasDecimal(tree) && toPolynomial(tree)?.content().denominator;
  if (!denominator || denominator === 1n) return [];
  const tops = termsOf(tree).map((term) => simplified(product([number(denominator), term])));
  const rewritten = tops.map((top) =>
    signed(top.kind === 'negate', fraction(unsigned(top), number(denominator))),
  );
  const common = becomes(EXPRESSIONS.overDenominator, sum(rewritten), denominator);
  const finding = findingMultiple(termsOf(tree).map((term) => termOf(term).coefficient.denominator));
  return [
    ...(sameTree(common.shown, tree) ? [] : [opening(common, finding)]),
    becomes(SIMPLIFY.joinNumerators, fraction(sum(tops), number(denominator))),
  ];
}

function withRadicals(tree: Expression): Expression {
  const exponent = exponentValue(tree);
  if (!exponent || exponent.isInteger() || exponent.denominator > HIGHEST_INDEX)
    return mapChildren(tree, withRadicals);
  return rootOf(toThe(baseOf(tree), Rational.of(exponent.numerator)), Number(exponent.denominator));
}

/** x^(2/3) → root(3, x^2) */
export function asRadicals(tree: Expression): ExpressionStep[] {
  const expression = withRadicals(tree);
  if (expression === tree || !hasVariable(tree)) return [];
  return [becomes(SIMPLIFY.powerToRadical, expression)];
}

/** (3 + 4i)/5 → 3/5 + (4/5)i */
export function asRealPlusImaginary(tree: Expression): ExpressionStep[] {
  if (
    tree.kind !== 'fraction' ||
    tree.numerator.kind !== 'sum' ||
    hasVariable(tree) ||
    !contains(tree, isImaginaryUnit)
  )
    return [];
  const expression = sum(
    tree.numerator.terms.map((term) => fromTerm(termOf(fraction(term, tree.denominator)))),
  );
  return [becomes(EXPRESSIONS.complexForm, expression)];
}

/** 2log(x) - log(y) → log(x^2/y) */
export function condenseLogarithms(tree: Expression): ExpressionStep[] {
  const joined = condensed(termsOf(tree));
  if (!joined) return [];
  const expression = sum([joined.logarithm.of(joined.argument), ...joined.rest]);
  return [becomes(SIMPLIFY.condenseLogs, expression), ...simplifySteps(expression)];
}
