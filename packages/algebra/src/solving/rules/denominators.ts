import { lcm as lcmOfIntegers, Rational } from '@algebra-photo-solver/calculator';
import {
  childrenOf,
  type Expression,
  negate,
  product,
  type Relation,
  sum,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { fromFactors, type Ratio, scaled, toPolynomial, toRatio } from '../../core/convert';
import { divide, gcd, lcm } from '../../core/division';
import { factorize } from '../../core/factorize';
import { numberTree, numeralValue } from '../../core/numbers';
import { Polynomial } from '../../core/polynomial';
import { contains, hasVariable, keyOf, termsOf, unsigned } from '../../core/shape';
import { isOne, signed, splitTerm, type Term } from '../../core/term';
import { findingMultiple } from '../../simplifying/details/factors';
import { gathered } from '../../steps/fold';
import { type Mention, opening, remark, step, type Step, widening } from '../../steps/step';
import type { RelationLine } from '../line';
import { type Rewrite, rewrite } from '../rewrite';
import { BALANCE } from '../sentences/balance';
import { joinTerms, lettersFirst, multiplied, writeTerm } from '../terms';
import { isZero } from '../values';

function isWrittenAsFraction(term: Expression): boolean {
  return contains(term, ({ kind }) => kind === 'fraction' || kind === 'divide' || kind === 'mixed');
}

/** x/2 + x/3 = 5 becomes 3x + 2x = 30. Lines that are as easily solved with their fractions are left alone. */
export function clearNumberFractions(line: RelationLine, always = false): Rewrite | null {
  const all = line.sides.flatMap(termsOf);
  const fractional = all.filter(
    (term) => isWrittenAsFraction(term) && !splitTerm(term).coefficient.isInteger(),
  );
  const holdsSum = fractional.some((term) => splitTerm(term).above.some((factor) => factor.kind === 'sum'));
  const isTangled =
    fractional.some(line.has) &&
    all.length > line.sides.length &&
    (fractional.length > 1 || all.filter(line.has).length > 1);
  if (fractional.length === 0 || !(always || holdsSum || isTangled)) return null;
  const denominators = [...new Set(fractional.map((term) => splitTerm(term).coefficient.denominator))];
  const multiplier = Rational.of(denominators.reduce(lcmOfIntegers));
  const onEachTerm = (change: (term: Expression, at: number) => Expression): Relation =>
    line.withSides(...line.sides.map((side) => (isZero(side) ? side : sum(termsOf(side).map(change)))));
  const times = (term: Expression, at: number): Expression =>
    term.kind === 'negate' && at > 0
      ? negate(times(term.operand, 0))
      : product([numberTree(multiplier), term]);
  const cleared = onEachTerm((written) => {
    const term = splitTerm(written);
    return writeTerm({ ...term, coefficient: term.coefficient.multiply(multiplier) }, line.context.decimals);
  });
  const about = [
    line.isChain,
    multiplier,
    denominators.length > 1,
    fractional.length,
    all.length > line.sides.length,
  ];
  const shown = opening(
    step(BALANCE.clearFractions, onEachTerm(times), ...about),
    findingMultiple(denominators),
  );
  const steps = [shown, step(BALANCE.clearedFractions, cleared, multiplier)];
  return rewrite(
    ...(all.length === line.sides.length ? gathered(steps, remark(BALANCE.clearFractions, ...about)) : steps),
  );
}

/** A term as a number times some factors, over a primitive polynomial. */
interface Part extends Pick<Term, 'coefficient' | 'above'> {
  readonly denominator: Polynomial;
}

function partOf(line: RelationLine, written: Expression): Part | null {
  const { atoms } = line.context;
  const { coefficient, above, below } = splitTerm(written);
  const denominator = toPolynomial(product(below), atoms);
  if (denominator && above.every((factor) => toPolynomial(factor, atoms))) {
    return {
      coefficient: coefficient.divide(denominator.content()),
      above,
      denominator: denominator.primitive(),
    };
  }
  const ratio: Ratio | null = toRatio(written, atoms);
  if (!ratio) return null;
  const top = splitTerm(line.write(ratio.numerator));
  return { ...top, denominator: ratio.denominator };
}

export function factoredForm(line: RelationLine, polynomial: Polynomial): Expression {
  return fromFactors(factorize(polynomial), line.context);
}

function factorDenominators(line: RelationLine): Step[] {
  const facts: Mention[] = [];
  const factorBelow = (written: Expression): Expression => {
    const term = splitTerm(written);
    const below = term.below.map((factor) => {
      const polynomial = factor.kind === 'sum' ? toPolynomial(factor) : null;
      const factored = polynomial ? factoredForm(line, polynomial) : factor;
      if (factored.kind === 'sum' || keyOf(factored) === keyOf(factor)) return factor;
      facts.push([factor, factored]);
      return factored;
    });
    return below.every((factor, at) => factor === term.below[at]) ? written : writeTerm({ ...term, below });
  };
  const sides = line.sides.map((side) => joinTerms(termsOf(side).map(factorBelow)));
  return facts.length > 0 ? [step(BALANCE.factorDenominators, line.withSides(...sides), { all: facts })] : [];
}

/** A side that is one plain fraction, with its sign on top. */
function ratioIn(side: Expression): { top: Expression; bottom: Expression; divisor: Polynomial } | null {
  const size = unsigned(side);
  if (size.kind !== 'fraction' || childrenOf(size).some(isWrittenAsFraction)) return null;
  const top = size === side ? size.numerator : negate(size.numerator);
  const divisor = toPolynomial(size.denominator);
  return divisor && { top, bottom: size.denominator, divisor };
}

/** 39/c = 13/8 becomes 312 = 13c. Denominators that share a letter factor are left to their least common multiple. */
export function crossMultiply(line: RelationLine): Rewrite | null {
  const [first, second] = line.sides.map(ratioIn);
  if (!first || !second) return null;
  if (gcd(first.divisor, second.divisor).degree() > 0) return null;
  const { decimals } = line.context;
  const crossed = line.withSides(
    multiplied(second.bottom, first.top, decimals),
    multiplied(second.top, first.bottom, decimals),
  );
  const follows = [first.bottom, second.bottom].some(hasVariable) ? widening : step;
  const products = line.withSides(
    product([first.top, second.bottom], true),
    product([second.top, first.bottom], true),
  );
  return rewrite(
    opening(follows(BALANCE.crossMultiply, crossed), [
      follows(BALANCE.crossProducts, products),
      step(BALANCE.workOut, crossed),
    ]),
  );
}

/** x/4 = 6/8 is a proportion too, though its denominators are numbers. */
export function crossMultiplyNumbers(line: RelationLine): Rewrite | null {
  const isOverNumber = (side: Expression): boolean => {
    const size = unsigned(side);
    return size.kind === 'fraction' && numeralValue(size.denominator) !== null;
  };
  return line.sides.every(isOverNumber) && variablesOf(line.relation).length === 1
    ? crossMultiply(line)
    : null;
}

/** The least common denominator of a line's terms, and each side's numerator over it, with nothing multiplied out. */
export function overCommonDenominator(
  line: RelationLine,
): { numerators: Expression[]; denominator: Expression } | null {
  const { decimals } = line.context;
  const sides = line.sides.map((side) => termsOf(side).flatMap((term) => partOf(line, term) ?? []));
  const parts = sides.flat();
  if (parts.length < line.sides.flatMap(termsOf).length) return null;
  const common = parts.reduce((found, part) => lcm(found, part.denominator), Polynomial.ONE);
  const whole = Rational.of(
    decimals ? 1n : parts.map((part) => part.coefficient.denominator).reduce(lcmOfIntegers),
  );
  const numeratorOf = ({ coefficient, above, denominator }: Part): Expression => {
    const missing = splitTerm(factoredForm(line, divide(common, denominator).quotient));
    return scaled(
      coefficient.multiply(whole).multiply(missing.coefficient),
      lettersFirst([...above, ...missing.above]),
      decimals,
    );
  };
  return {
    numerators: sides.map((side) => sum(side.map(numeratorOf))),
    denominator: factoredForm(line, common.scale(whole)),
  };
}

/** 3/(3 - 3x) = 4 becomes 3 = 4(3 - 3x), with nothing factored first. */
export function clearOnlyDenominator(line: RelationLine): Rewrite | null {
  const at = line.sides.findIndex(isWrittenAsFraction);
  const [own, other] = [line.sides[at], line.sides[1 - at]];
  const ratio = own && ratioIn(own);
  if (!ratio || ratio.bottom.kind !== 'sum' || !line.has(ratio.bottom)) return null;
  if (gcd(toPolynomial(ratio.top) ?? Polynomial.ONE, ratio.divisor).degree() > 0) return null;
  if (!other || isZero(other) || isWrittenAsFraction(other) || !toPolynomial(other)) return null;
  const cleared = multiplied(other, ratio.bottom, line.context.decimals);
  const result = at === 0 ? line.withSides(ratio.top, cleared) : line.withSides(cleared, ratio.top);
  return rewrite(clearing(line, ratio.bottom, result, widening));
}

/** The step that multiplies every term by `denominator`, which opens into the line with that written. */
function clearing(line: RelationLine, denominator: Expression, result: Relation, follows: typeof step): Step {
  const terms = line.sides.flatMap(termsOf);
  const about = [denominator, terms.length > 2, terms.filter(isWrittenAsFraction).length > 1];
  const times = (term: Expression): Expression =>
    signed(term.kind === 'negate', product([denominator, unsigned(term)], true));
  const written = line.withSides(...line.sides.map((side) => sum(termsOf(side).map(times))));
  return opening(follows(BALANCE.clearDenominators, result, ...about), [
    follows(BALANCE.onEachSide, written),
    follows(BALANCE.workOut, result),
  ]);
}

/** 2/x + 1/3 = 1/(x + 1) becomes 6(x + 1) + x(x + 1) = 3x. */
export function clearDenominators(line: RelationLine): Rewrite | null {
  const cleared = line.sides.every((side) => line.polynomialOf(side)) ? null : overCommonDenominator(line);
  if (!cleared) return null;
  const result = line.withSides(...cleared.numerators);
  const follows = line.blocks.some((block) => line.polynomialOf(block) === null) ? widening : step;
  return rewrite(
    ...factorDenominators(line),
    isOne(cleared.denominator)
      ? follows(BALANCE.simplifyFraction, result)
      : clearing(line, cleared.denominator, result, follows),
  );
}
