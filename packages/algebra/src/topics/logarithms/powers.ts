import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, number } from '@algebra-photo-solver/notation';
import { fromPolynomial, raised, toPolynomial } from '../../core/convert';
import { factorize } from '../../core/factorize';
import { numberTree, numberValue } from '../../core/numbers';
import { primePowers } from '../../core/primes';
import { rootOf } from '../../core/roots';
import { keyOf } from '../../core/shape';
import { asOneFraction, fromParts, groupBy, toThe } from '../../core/term';
import { rationalOf } from '../../toolkit';

/** One factor of a positive product. */
export interface Power {
  readonly base: Expression;
  readonly exponent: Rational;
}

/** Opens products, quotients, roots and powers, down to what is none of these. */
export function powersIn(node: Expression, exponent = Rational.ONE): Power[] {
  const over = (top: Expression, bottom: Expression): Power[] => [
    ...powersIn(top, exponent),
    ...powersIn(bottom, exponent.negate()),
  ];
  if (node.kind === 'product') return node.factors.flatMap((factor) => powersIn(factor, exponent));
  if (node.kind === 'fraction') return over(node.numerator, node.denominator);
  if (node.kind === 'divide') return over(node.dividend, node.divisor);
  const inner = node.kind === 'power' && rationalOf(node.exponent);
  if (inner) return powersIn(node.base, exponent.multiply(inner));
  const index = node.kind === 'root' && (node.index ? rationalOf(node.index) : Rational.TWO);
  if (index && !index.isZero()) return powersIn(node.radicand, exponent.divide(index));
  return [{ base: node, exponent }];
}

/** Each base once. */
export function collected(powers: readonly Power[]): Power[] {
  return groupBy(powers, ({ base }) => keyOf(base))
    .map((alike) => ({
      base: alike[0].base,
      exponent: alike.reduce((total, { exponent }) => total.add(exponent), Rational.ZERO),
    }))
    .filter(({ exponent }) => !exponent.isZero());
}

/** With exponents, and a fraction bar for the negative ones. */
export function productOfPowers(powers: readonly Power[]): Expression {
  const [above = [], below = []] = [false, true].map((isBelow) =>
    powers
      .filter(({ exponent }) => exponent.isNegative() === isBelow)
      .map(({ base, exponent }) => toThe(base, exponent.abs())),
  );
  return fromParts({ negative: false, above, below });
}

/** A polynomial as its factors, unless that would bring in a minus sign. */
export function factored(power: Power): Power[] {
  const polynomial = power.base.kind === 'sum' ? toPolynomial(power.base) : null;
  if (!polynomial || polynomial.leadingCoefficient().sign() <= 0) return [power];
  const { content, factors } = factorize(polynomial);
  return [
    ...(content.isOne() ? [] : [{ ...power, base: numberTree(content) }]),
    ...factors.map((factor) => ({
      base: fromPolynomial(factor.base),
      exponent: power.exponent.multiply(Rational.of(factor.power)),
    })),
  ];
}

function rationalValue({ base, exponent }: Power): Rational | null {
  const value = numberValue(base);
  return value && value.sign() > 0
    ? (value.root(Number(exponent.denominator))?.power(exponent.numerator) ?? null)
    : null;
}

function asRadical({ base, exponent }: Power): Expression {
  return rootOf(raised(base, Number(exponent.abs().numerator)), Number(exponent.denominator));
}

/** A positive product with like bases joined and common factors cancelled. Brackets are not multiplied out. */
export function tidiedProduct(node: Expression): Expression {
  const plain = collected(powersIn(node));
  const split = plain.flatMap(factored).filter(({ base }) => !numberValue(base));
  const cancels = groupBy(split, ({ base }) => keyOf(base)).some((alike) => alike.length > 1);
  const powers = cancels ? collected(plain.flatMap(factored)) : plain;
  const others = powers.filter((power) => !rationalValue(power));
  return asOneFraction({
    coefficient: powers.reduce(
      (total, power) => total.multiply(rationalValue(power) ?? Rational.ONE),
      Rational.ONE,
    ),
    above: others.filter(({ exponent }) => !exponent.isNegative()).map(asRadical),
    below: others.filter(({ exponent }) => exponent.isNegative()).map(asRadical),
  });
}

/** As powers of primes and letters. */
function primesIn(node: Expression): Power[] {
  const primes = (whole: bigint, exponent: Rational): Power[] =>
    [...primePowers(whole)].map(([prime, times]) => ({
      base: number(prime),
      exponent: exponent.multiply(Rational.of(times)),
    }));
  return collected(
    powersIn(node).flatMap((power) => {
      const value = numberValue(power.base);
      return value && value.sign() > 0
        ? [...primes(value.numerator, power.exponent), ...primes(value.denominator, power.exponent.negate())]
        : power;
    }),
  );
}

/** The exponents that build `target` from `pieces`, by elimination on their primes. */
export function exponentsFor(target: Expression, pieces: readonly Expression[]): Rational[] | null {
  const columns = [...pieces, target].map(primesIn);
  const primes = [...new Set(columns.flat().map(({ base }) => keyOf(base)))];
  let rows = primes.map((prime) =>
    columns.map((column) => column.find(({ base }) => keyOf(base) === prime)?.exponent ?? Rational.ZERO),
  );
  const cell = (row: readonly Rational[] | undefined, at: number): Rational => row?.[at] ?? Rational.ZERO;
  const pivots: number[] = [];
  for (const at of pieces.keys()) {
    const place = rows.findIndex((row, each) => !pivots.includes(each) && !cell(row, at).isZero());
    pivots.push(place);
    const unit = rows[place]?.map((value) => value.divide(cell(rows[place], at)));
    if (!unit) continue;
    rows = rows.map((row, each) =>
      each === place
        ? unit
        : row.map((value, column) => value.subtract(cell(row, at).multiply(cell(unit, column)))),
    );
  }
  const isReached = rows.every((row, each) => pivots.includes(each) || cell(row, pieces.length).isZero());
  return isReached ? pivots.map((place) => cell(rows[place], pieces.length)) : null;
}
