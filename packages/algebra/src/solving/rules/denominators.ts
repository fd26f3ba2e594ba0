import { lcm as lcmOfIntegers, Rational } from '@algebra-photo-solver/calculator';
import {
  childrenOf,
  type Expression,
  negate,
  number,
  print,
  product,
  type Relation,
  sum,
} from '@algebra-photo-solver/notation';
import { fromFactors, type Ratio, scaled, toPolynomial, toRatio } from '../../core/convert';
import { divide, gcd, lcm } from '../../core/division';
import { factorize } from '../../core/factorize';
import { listed } from '../../core/listed';
import { numberTree } from '../../core/numbers';
import { Polynomial } from '../../core/polynomial';
import { contains, keyOf, termsOf } from '../../core/shape';
import type { Line } from '../line';
import { type Move, move, type Rewrite, rewrite, widening } from '../moves';
import { joinTerms, lettersFirst, multiplied, splitTerm, type Term, writeTerm } from '../terms';
import { isZero } from '../values';

function isWrittenAsFraction(term: Expression): boolean {
  return contains(term, ({ kind }) => kind === 'fraction' || kind === 'divide' || kind === 'mixed');
}

/** x/2 + x/3 = 5 becomes 3x + 2x = 30. Lines that are as easily solved with their fractions are left alone. */
export function clearNumberFractions(line: Line, always = false): Rewrite | null {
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
  const onEachTerm = (change: (term: Expression) => Expression): Relation =>
    line.withSides(...line.sides.map((side) => (isZero(side) ? side : sum(termsOf(side).map(change)))));
  const times = (term: Expression): Expression =>
    term.kind === 'negate' ? negate(times(term.operand)) : product([numberTree(multiplier), term]);
  const cleared = onEachTerm((written) => {
    const term = splitTerm(written);
    return writeTerm({ ...term, coefficient: term.coefficient.multiply(multiplier) }, line.context.decimals);
  });
  const by = `by ${multiplier.toString()}${denominators.length > 1 ? ', the least common denominator,' : ''}`;
  const goal = `to clear the fraction${fractional.length > 1 ? 's' : ''}`;
  if (all.length === line.sides.length)
    return rewrite(move(cleared, `Multiply ${line.bothSides} ${by} ${goal}`));
  return rewrite(
    move(onEachTerm(times), `Multiply every term on ${line.bothSides} ${by} ${goal}`),
    move(cleared, `Work out each product. Every denominator divides into ${multiplier.toString()}`),
  );
}

/** A term as a number times some factors, over a primitive polynomial. */
interface Part extends Pick<Term, 'coefficient' | 'above'> {
  readonly denominator: Polynomial;
}

function partOf(line: Line, written: Expression): Part | null {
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

export function factoredForm(line: Line, polynomial: Polynomial): Expression {
  return fromFactors(factorize(polynomial), line.context);
}

function factorDenominators(line: Line): Move[] {
  const facts: string[] = [];
  const factorBelow = (written: Expression): Expression => {
    const term = splitTerm(written);
    const below = term.below.map((factor) => {
      const polynomial = factor.kind === 'sum' ? toPolynomial(factor) : null;
      const factored = polynomial ? factoredForm(line, polynomial) : factor;
      if (factored.kind === 'sum' || keyOf(factored) === keyOf(factor)) return factor;
      facts.push(`${print(factor)} = ${print(factored)}`);
      return factored;
    });
    return below.every((factor, at) => factor === term.below[at]) ? written : writeTerm({ ...term, below });
  };
  const sides = line.sides.map((side) => joinTerms(termsOf(side).map(factorBelow)));
  const unique = [...new Set(facts)];
  const action = `Factor the denominator${unique.length > 1 ? 's' : ''}: ${listed(unique)}`;
  return unique.length > 0 ? [move(line.withSides(...sides), action)] : [];
}

/** A side that is one plain fraction, with its sign on top. */
function ratioIn(side: Expression): { top: Expression; bottom: Expression; divisor: Polynomial } | null {
  const size = side.kind === 'negate' ? side.operand : side;
  if (size.kind !== 'fraction' || childrenOf(size).some(isWrittenAsFraction)) return null;
  const top = size === side ? size.numerator : negate(size.numerator);
  const divisor = toPolynomial(size.denominator);
  return divisor && { top, bottom: size.denominator, divisor };
}

/** 39/c = 13/8 becomes 312 = 13c. Denominators that share a letter factor are left to their least common multiple. */
export function crossMultiply(line: Line): Rewrite | null {
  const [first, second] = line.sides.map(ratioIn);
  if (!first || !second || ![first.bottom, second.bottom].some(line.has)) return null;
  if (gcd(first.divisor, second.divisor).degree() > 0) return null;
  const { decimals } = line.context;
  const crossed = line.withSides(
    multiplied(second.bottom, first.top, decimals),
    multiplied(second.top, first.bottom, decimals),
  );
  const action =
    'This is a proportion, so cross-multiply: each numerator times the whole of the other denominator.';
  return rewrite(widening(crossed, action));
}

/** The least common denominator of a line's terms, and each side's numerator over it, with nothing multiplied out. */
export function overCommonDenominator(
  line: Line,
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

/** 2/x + 1/3 = 1/(x + 1) becomes 6(x + 1) + x(x + 1) = 3x. */
export function clearDenominators(line: Line): Rewrite | null {
  const cleared = line.sides.every((side) => line.polynomialOf(side)) ? null : overCommonDenominator(line);
  if (!cleared) return null;
  const terms = line.sides.flatMap(termsOf);
  const target = terms.length > 2 ? 'every term on both sides' : 'both sides';
  const which = terms.filter(isWrittenAsFraction).length > 1 ? ', the least common denominator,' : '';
  const action =
    keyOf(cleared.denominator) === keyOf(number(1))
      ? 'Simplify the fraction'
      : `Multiply ${target} by ${print(cleared.denominator)}${which} and cancel`;
  const result = line.withSides(...cleared.numerators);
  const mayBeZero = line.blocks.some((block) => line.polynomialOf(block) === null);
  return rewrite(...factorDenominators(line), mayBeZero ? widening(result, action) : move(result, action));
}
