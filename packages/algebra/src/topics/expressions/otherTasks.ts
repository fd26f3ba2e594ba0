import { Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  fraction,
  mapChildren,
  number,
  print,
  product,
  sum,
} from '@algebra-photo-solver/notation';
import { raised, toPolynomial } from '../../core/convert';
import { tooLarge } from '../../core/limits';
import { logarithmOf } from '../../core/logarithm';
import { hasDecimal, numberValue } from '../../core/numbers';
import { rootOf } from '../../core/roots';
import { baseOf, contains, hasVariable, termsOf, unsigned } from '../../core/shape';
import { EXPLANATIONS } from '../../simplifying/engine/explanations';
import { primePowers } from '../../core/primes';
import { condensed } from '../../simplifying/rules/logarithms';
import { type Line, simplified, simplifySteps } from '../../simplifying/simplify';
import {
  exponentOf,
  exponentValue,
  fromTerm,
  isImaginaryUnit,
  isOne,
  partsOf,
  signed,
  termOf,
  toThe,
} from '../../core/term';

/** Above this, trial division no longer proves that what is left is prime. */
const LARGEST_FACTORED = 10n ** 8n;
const HIGHEST_INDEX = 100n;

/** 360 → 2^3 × 3^2 × 5 */
export function primeFactorization(tree: Expression): Line[] {
  const value = numberValue(unsigned(tree));
  if (!value?.isInteger() || value.compare(Rational.TWO) < 0) return [];
  if (value.numerator > LARGEST_FACTORED) throw tooLarge('The number is');
  const lines: Line[] = [];
  const found: Expression[] = [];
  let rest = value.numerator;
  for (const [prime, times] of primePowers(rest)) {
    if (rest === prime) break;
    const explanation = `Divide ${rest} by the prime ${prime} as often as it goes: ${times === 1 ? 'once' : `${times} times`}.`;
    rest /= prime ** BigInt(times);
    found.push(raised(number(prime), times));
    lines.push({
      expression: signed(tree.kind === 'negate', product(rest > 1n ? [...found, number(rest)] : found, true)),
      explanation,
    });
  }
  return lines;
}

/** x/3 + 1/4 → (4x + 3)/12 */
export function asSingleFraction(tree: Expression): Line[] {
  const fractions = termsOf(tree).filter((term) => unsigned(term).kind === 'fraction');
  const denominator = fractions.length > 1 && !hasDecimal(tree) && toPolynomial(tree)?.content().denominator;
  if (!denominator || denominator === 1n) return [];
  const tops = termsOf(tree).map((term) => simplified(product([number(denominator), term])));
  const rewritten = tops.map((top) =>
    signed(top.kind === 'negate', fraction(unsigned(top), number(denominator))),
  );
  const common = {
    expression: sum(rewritten),
    explanation: `Write each term over the least common denominator, ${denominator}.`,
  };
  return [
    ...(print(common.expression) === print(tree) ? [] : [common]),
    { expression: fraction(sum(tops), number(denominator)), explanation: EXPLANATIONS.joinNumerators },
  ];
}

function withRadicals(tree: Expression): Expression {
  const exponent = exponentValue(tree);
  if (!exponent || exponent.isInteger() || exponent.denominator > HIGHEST_INDEX)
    return mapChildren(tree, withRadicals);
  return rootOf(toThe(baseOf(tree), Rational.of(exponent.numerator)), Number(exponent.denominator));
}

/** x^(2/3) → root(3, x^2) */
export function asRadicals(tree: Expression): Line[] {
  const expression = withRadicals(tree);
  if (expression === tree || !hasVariable(tree)) return [];
  const explanation =
    'Write it as a radical: the denominator of the exponent is the index, and the numerator is the power.';
  return [{ expression, explanation }];
}

/** (3 + 4i)/5 → 3/5 + (4/5)i */
export function asRealPlusImaginary(tree: Expression): Line[] {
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
  return [{ expression, explanation: 'Divide each term, to write it in the standard form a + bi.' }];
}

/** 2log(x) - log(y) → log(x^2/y) */
export function condenseLogarithms(tree: Expression): Line[] {
  const joined = condensed(termsOf(tree));
  if (!joined) return [];
  const expression = sum([joined.logarithm.of(joined.argument), ...joined.rest]);
  return [{ expression, explanation: EXPLANATIONS.condenseLogs }, ...simplifySteps(expression)];
}

/** log(x^2y/z) → 2log(x) + log(y) - log(z) */
export function expandLogarithm(tree: Expression): Line[] {
  const logarithm = logarithmOf(tree);
  if (!logarithm) return [];
  const termsFor = (argument: Expression): Expression[] => {
    const { above, below } = partsOf(argument);
    return [...above, ...below].flatMap((factor, place) => {
      const inner = factor.kind === 'root' ? factor.radicand : baseOf(factor);
      const times =
        factor.kind === 'root' ? fraction(number(1), factor.index ?? number(2)) : exponentOf(factor);
      const term = inner === factor ? logarithm.of(factor) : product([times, sum(termsFor(inner))]);
      return isOne(factor) ? [] : [signed(place >= above.length, term)];
    });
  };
  const expression = sum(termsFor(logarithm.argument));
  if (partsOf(logarithm.argument).negative || print(expression) === print(tree)) return [];
  const explanation =
    'Taking each factor to be positive, the logarithm of a product is a sum, that of a quotient is a difference, and an exponent comes to the front.';
  return [{ expression, explanation }, ...simplifySteps(expression)];
}
