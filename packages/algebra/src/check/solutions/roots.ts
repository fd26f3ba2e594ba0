import { Rational } from '@algebra-photo-solver/calculator';
import { spend } from '../../core/limits';
import { Real } from '../numbers/real';

/** A polynomial in one unknown, lowest power first, with no zero at the end. */
export type Coefficients = readonly Real[];

const CLOSE_ENOUGH = Rational.TWO.power(-44);
const ROOT_MARGIN = Rational.TWO.power(-165);

export function trimmed(coefficients: readonly Real[]): Coefficients {
  let length = coefficients.length;
  while (coefficients[length - 1]?.isZero()) length--;
  return coefficients.slice(0, length);
}

function valueAt(polynomial: Coefficients, x: Real): Real {
  spend(polynomial.length);
  return polynomial.reduceRight((total, coefficient) => total.multiply(x).add(coefficient), Real.ZERO);
}

function derivative(polynomial: Coefficients): Coefficients {
  return polynomial
    .slice(1)
    .map((coefficient, power) => coefficient.multiply(Real.of(Rational.of(power + 1))));
}

export function divide(
  dividend: Coefficients,
  divisor: Coefficients,
): { quotient: Coefficients; remainder: Coefficients } {
  spend(dividend.length * divisor.length);
  const rest = [...dividend];
  const quotient: Real[] = [];
  const lead = divisor[divisor.length - 1] ?? Real.ONE;
  for (let shift = dividend.length - divisor.length; shift >= 0; shift--) {
    const factor = (rest.pop() ?? Real.ZERO).divide(lead);
    quotient.unshift(factor);
    divisor.slice(0, -1).forEach((coefficient, power) => {
      rest[shift + power] = (rest[shift + power] ?? Real.ZERO).subtract(factor.multiply(coefficient));
    });
  }
  return { quotient, remainder: trimmed(rest) };
}

export function commonFactor(a: Coefficients, b: Coefficients): Coefficients {
  return b.length === 0 ? a : commonFactor(b, divide(a, b).remainder);
}

/** The polynomial with the same roots, each once. */
export function squareFree(polynomial: Coefficients): Coefficients {
  return divide(polynomial, commonFactor(polynomial, derivative(polynomial))).quotient;
}

function quadraticRoots([c = Real.ZERO, b = Real.ZERO, a = Real.ONE]: Coefficients): Real[] {
  const vertex = b.divide(a.add(a)).negate();
  const square = vertex.power(2n).subtract(c.divide(a));
  if (square.sign() <= 0) return square.isZero() ? [vertex] : [];
  const offset = square.root(2);
  return [vertex.subtract(offset), vertex.add(offset)];
}

/** Sturm's theorem: the fall in sign changes along this chain counts the roots between two points. */
function rootCounter(polynomial: Coefficients): (x: Rational) => number {
  const chain = [polynomial];
  for (let next = derivative(polynomial); next.length > 0;) {
    const { remainder } = divide(chain[chain.length - 1] ?? [], next);
    chain.push(next);
    next = remainder.map((coefficient) => coefficient.negate());
  }
  return (x) => {
    const signs = chain.map((link) => valueAt(link, Real.of(x)).sign()).filter((sign) => sign !== 0);
    return signs.filter((sign, index) => index > 0 && sign !== signs[index - 1]).length;
  };
}

/** Two of Newton's steps from a close guess, kept only if the sign changes across the result. */
function polished(polynomial: Coefficients, guess: Rational, low: Rational, high: Rational): Real | null {
  const slopes = derivative(polynomial);
  let x = guess;
  for (let step = 0; step < 2; step++) {
    const slope = valueAt(slopes, Real.near(x));
    if (slope.isZero()) return null;
    x = x.subtract(valueAt(polynomial, Real.near(x)).divide(slope).midpoint());
  }
  const margin = guess.abs().multiply(ROOT_MARGIN);
  const [from, to] = [x.subtract(margin), x.add(margin)];
  if (from.compare(low) <= 0 || to.compare(high) > 0) return null;
  const changesSign =
    valueAt(polynomial, Real.near(from)).sign() * valueAt(polynomial, Real.near(to)).sign() < 0;
  return changesSign ? Real.between(from, to) : null;
}

/** The one root in (low, high]. */
function narrow(polynomial: Coefficients, from: Rational, to: Rational): Real {
  let [low, high] = [from, to];
  const highSign = valueAt(polynomial, Real.of(high)).sign();
  if (highSign === 0) return Real.of(high);
  for (;;) {
    const middle = low.add(high).multiply(Rational.HALF);
    const sign = valueAt(polynomial, Real.of(middle)).sign();
    if (sign === 0) return Real.of(middle);
    const isClose = high.subtract(low).compare(middle.abs().multiply(CLOSE_ENOUGH)) < 0;
    const root = isClose ? polished(polynomial, middle, low, high) : null;
    if (root !== null) return root;
    if (sign === highSign) high = middle;
    else low = middle;
  }
}

function isolatedRoots(polynomial: Coefficients): Real[] {
  const lead = polynomial[polynomial.length - 1] ?? Real.ONE;
  const largest = Math.max(...polynomial.map((coefficient) => Math.abs(coefficient.divide(lead).toNumber())));
  const bound = Rational.TWO.power(Math.ceil(Math.log2(Math.min(largest, Number.MAX_VALUE) + 1)) + 1);
  const changesAt = rootCounter(polynomial);
  const search = (low: Rational, lowChanges: number, high: Rational, highChanges: number): Real[] => {
    if (lowChanges === highChanges) return [];
    if (lowChanges - highChanges === 1) return [narrow(polynomial, low, high)];
    const middle = low.add(high).multiply(Rational.HALF);
    const changes = changesAt(middle);
    return [...search(low, lowChanges, middle, changes), ...search(middle, changes, high, highChanges)];
  };
  return search(bound.negate(), changesAt(bound.negate()), bound, changesAt(bound));
}

/** Every real root. Likely roots only save time: each is divided out if it is one, and the rest is still searched. */
export function realRoots(coefficients: readonly Real[], likely: readonly Real[] = []): Real[] {
  let rest = trimmed(coefficients);
  const roots: Real[] = [];
  const exactFirst = [Real.ZERO, ...likely].sort((a, b) => Number(b.isExact()) - Number(a.isExact()));
  for (const candidate of exactFirst) {
    while (rest.length > 3 && valueAt(rest, candidate).isZero()) {
      roots.push(candidate);
      rest = divide(rest, [candidate.negate(), Real.ONE]).quotient;
    }
  }
  if (rest.length > 3) rest = squareFree(rest);
  if (rest.length > 3) return [...roots, ...isolatedRoots(rest)];
  if (rest.length === 3) return [...roots, ...quadraticRoots(rest)];
  const [constant, slope] = rest;
  return constant === undefined || slope === undefined ? roots : [...roots, constant.divide(slope).negate()];
}
