import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, mapChildren, sameTree } from '@algebra-photo-solver/notation';
import { raised, scaled, toPolynomial } from '../core/convert';
import { Decline } from '../core/decline';
import { factorize } from '../core/factorize';
import { withinBudget } from '../core/limits';
import { type Monomial, multiplyMonomials } from '../core/monomial';
import { hasDecimal } from '../core/numbers';
import { Polynomial } from '../core/polynomial';
import { baseOf, factorsOf, hasSum, termsOf } from '../core/shape';
import { exponentValue, isOne, termOf } from '../core/term';
import { SIMPLIFY } from '../simplifying/rulebook';
import { simplified, simplifySteps } from '../simplifying/simplify';
import { becomes, type ExpressionStep, opening, remark } from '../steps/step';
import { type Split, type Technique, type Terms, Writer } from './bracket';
import { takeOutCommonBase } from './commonBase';
import { grouping, widerGrouping } from './grouping';
import { withNewLetters } from './newLetters';
import {
  differenceOfSquares,
  perfectPower,
  perfectSquareTrinomial,
  squareMinusLoneSquare,
  sumOrDifferenceOfCubes,
} from './patterns';
import { FACTORING } from './rulebook';
import {
  commonFraction,
  greatestCommonFactor,
  matchCoefficients,
  rationalRoot,
  trinomial,
} from './techniques';

/** In the order that books teach, after the greatest common factor. */
const TECHNIQUES: readonly Technique[] = [
  differenceOfSquares,
  sumOrDifferenceOfCubes,
  perfectSquareTrinomial,
  commonFraction,
  trinomial,
  perfectPower,
  grouping,
  squareMinusLoneSquare,
  widerGrouping,
  rationalRoot,
  matchCoefficients,
];

interface Bracket {
  readonly terms: Terms;
  readonly power: number;
}

interface Factored {
  readonly outside: Monomial;
  /** Powers such as (x + 2)^(1/3), which are carried along. */
  readonly others: readonly Expression[];
  readonly brackets: readonly Bracket[];
}

export function isFactorable(polynomial: Polynomial): boolean {
  if (polynomial.degree() < 2) return false;
  const { factors } = factorize(polynomial);
  return factors.length > 1 || (factors[0]?.power ?? 1) > 1;
}

/** Null unless every term is a plain monomial. */
function writtenTerms(tree: Expression): Terms | null {
  const trees = termsOf(tree);
  const terms = trees.flatMap((term) => (hasSum(term) ? [] : (toPolynomial(term)?.terms ?? [])));
  return terms.length === trees.length ? terms : null;
}

function withFactor(factored: Factored, { terms, power }: Bracket): Factored {
  const polynomial = Polynomial.of(terms);
  const [single] = terms.length === 1 ? polynomial.pow(power).terms : [];
  if (single) return { ...factored, outside: multiplyMonomials(factored.outside, single) };
  const twin = factored.brackets.find((bracket) => Polynomial.of(bracket.terms).equals(polynomial));
  const brackets = factored.brackets.map((bracket) =>
    bracket === twin ? { ...twin, power: twin.power + power } : bracket,
  );
  return { ...factored, brackets: twin ? brackets : [...brackets, { terms, power }] };
}

/** Null while a bracket is still to be simplified. */
function readFactored(expression: Expression): Factored | null {
  const { coefficient, above, below } = termOf(expression);
  if (below.length > 0 || coefficient.isZero()) return null;
  let factored: Factored = { outside: { coefficient, powers: {} }, others: [], brackets: [] };
  for (const factor of above) {
    const [terms, exponent] = [writtenTerms(baseOf(factor)), exponentValue(factor)];
    if (!terms || !exponent) return null;
    const hasLikeTerms = Polynomial.of(terms).terms.length < terms.length;
    if (hasLikeTerms && !grouping(terms, new Writer(false))) return null;
    factored =
      exponent.isInteger() && exponent.sign() > 0
        ? withFactor(factored, { terms, power: exponent.toNumber() })
        : { ...factored, others: [...factored.others, factor] };
  }
  return factored;
}

function write(
  { outside, others, brackets }: Factored,
  writer: Writer,
  working?: { of: Bracket; is: Expression },
): Expression {
  const letters = factorsOf(writer.tree({ ...outside, coefficient: Rational.ONE })).filter(
    (factor) => !isOne(factor),
  );
  const trees = brackets.map((bracket) =>
    raised(bracket === working?.of ? working.is : writer.tree(...bracket.terms), bracket.power),
  );
  return scaled(outside.coefficient, [...letters, ...others, ...trees], writer.decimals);
}

/** Highest power first, except in a binomial, which may start with its positive term, and in several letters. */
function reorder(terms: Terms): Split | null {
  const polynomial = Polynomial.of(terms);
  const isPatternFree =
    polynomial.variables().length === 1 || (terms.length === 3 && !trinomial(terms, new Writer(false)));
  const isInOrder = terms.every((term, place) => term === polynomial.terms[place]);
  if (terms.length < 3 || polynomial.terms.length < terms.length || !isPatternFree || isInOrder) return null;
  return {
    working: [],
    said: remark(SIMPLIFY.standardForm),
    factors: [polynomial.terms],
  };
}

function splitOf(terms: Terms, writer: Writer, isWholeProblem: boolean): Split | null {
  const polynomial = Polynomial.of(terms);
  if (polynomial.degree() === 1 && polynomial.content().isOne() && terms[0]?.coefficient.sign() === 1)
    return null;
  // Proving that a polynomial of high degree factors is slow, and needless where a pattern fits.
  const isPattern =
    terms.length === 2 && (differenceOfSquares(terms, writer) ?? sumOrDifferenceOfCubes(terms, writer));
  if (!isPattern && !isFactorable(polynomial)) {
    const common = greatestCommonFactor(terms, writer);
    const isOnlyASign =
      polynomial.content().abs().numerator === 1n &&
      terms.some(({ coefficient }) => !coefficient.isNegative());
    return common && !isOnlyASign ? common : isWholeProblem ? commonFraction(terms, writer) : null;
  }
  for (const technique of [reorder, greatestCommonFactor, ...TECHNIQUES]) {
    const split = technique(terms, writer);
    if (split) return split;
  }
  return null;
}

/** Each outermost bracket of a product is simplified by itself. */
function insideSimplified(tree: Expression): Expression {
  return tree.kind === 'sum' ? simplified(tree) : mapChildren(tree, insideSimplified);
}

/** The lines that lead to a product of plain polynomials. */
function prepare(expression: Expression): ExpressionStep[] {
  const common = takeOutCommonBase(expression) ?? withNewLetters(expression, factorSteps);
  const start = common?.shown ?? expression;
  const lines = common ? [common] : [];
  if (readFactored(start)) return lines;
  const tidied = start.kind !== 'sum' && readFactored(insideSimplified(start));
  if (tidied)
    return [...lines, becomes(FACTORING.simplifyInside, write(tidied, new Writer(hasDecimal(start))))];
  return [...lines, ...simplifySteps(start, { brief: true })];
}

function factorCompletely(expression: Expression, brief: boolean): ExpressionStep[] {
  const ready = readFactored(expression);
  const lines = ready ? [] : prepare(expression);
  const start = lines[lines.length - 1]?.shown ?? expression;
  const read = ready ?? readFactored(start);
  if (!read && toPolynomial(start)?.isZero()) return lines;
  if (!read) throw new Decline('unsupported', 'Only polynomials can be factored.');
  const writer = new Writer(hasDecimal(expression));
  let factored = read;
  for (let place = 0, bracket; (bracket = factored.brackets[place]);) {
    const split = splitOf(bracket.terms, writer, lines.length === 0 && start.kind === 'sum');
    if (!split) {
      place++;
      continue;
    }
    // Writing a binomial as squares or cubes is the only line that can go unsaid.
    for (const line of brief && bracket.terms.length === 2 ? [] : split.working) {
      const shown = write(factored, writer, { of: bracket, is: line.shown });
      if (!sameTree(shown, write(factored, writer))) lines.push({ ...line, shown });
    }
    const { power } = bracket;
    const [before, after] = [factored.brackets.slice(0, place), factored.brackets.slice(place + 1)];
    factored = [...split.factors.map((terms) => ({ terms, power })), ...after].reduce(withFactor, {
      ...factored,
      brackets: before,
    });
    lines.push(
      opening({ ...split.said, shown: write(factored, writer), effect: 'same' }, split.details ?? []),
    );
  }
  return lines;
}

/** Factors completely over the rationals. Empty if the polynomial is prime or already factored. */
export function factorSteps(
  expression: Expression,
  { brief = false }: { readonly brief?: boolean } = {},
): ExpressionStep[] {
  return withinBudget(() => factorCompletely(expression, brief));
}
