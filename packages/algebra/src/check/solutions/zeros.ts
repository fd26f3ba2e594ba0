import { lcm, Rational } from '@algebra-photo-solver/calculator';
import { Real } from '../numbers/real';
import { Undecided } from '../undecided';
import { realRoots } from './roots';
import type { Meaning } from './symbols';
import { powerIn, raised, Terms, times, type Quotient } from './terms';

const MAX_MULTIPLE = 60n;

/** Whole numbers in the same proportion as the values, and the value that 1 stands for. */
function wholeMultiples(values: readonly Real[]): { multiples: number[]; unit: Real } {
  const first = values.find((value) => !value.isZero()) ?? Real.ONE;
  const ratios = values.map((value) => value.divide(first).asFraction());
  if (!ratios.every((ratio) => ratio !== null)) throw new Undecided();
  const scale = Rational.of(ratios.map((ratio) => ratio.denominator).reduce(lcm));
  const multiples = ratios.map((ratio) => ratio.multiply(scale));
  if (multiples.some((multiple) => multiple.abs().numerator > MAX_MULTIPLE)) throw new Undecided();
  return { multiples: multiples.map((multiple) => multiple.toNumber()), unit: first.divide(Real.of(scale)) };
}

/** The product of a polynomial in r over the `prime` values of r that share r^prime, as a polynomial in r^prime. */
function overConjugates(coefficients: readonly Terms[], prime: number, symbol: Terms): Terms {
  const parts = Array.from({ length: prime }, (_, residue) =>
    Terms.fromCoefficients(
      [...coefficients.filter((_, power) => power % prime === residue), Terms.ZERO],
      symbol,
    ),
  );
  const [a = Terms.ZERO, b = Terms.ZERO, c = Terms.ZERO] = parts;
  if (parts.slice(1).every((part) => part.isZero())) return a;
  if (prime === 2) return a.power(2).subtract(b.power(2).multiply(symbol));
  const powers = parts.map((part, residue) => part.power(prime).multiply(symbol.power(residue)));
  const total = powers.reduce((sum, power) => sum.add(power));
  if (parts.filter((part) => !part.isZero()).length <= 2) return total;
  if (prime !== 3) throw new Undecided();
  return total.subtract(
    a
      .multiply(b)
      .multiply(c)
      .multiply(symbol)
      .scale(Real.of(Rational.of(3))),
  );
}

/** Puts a fraction in place of the symbol, and clears its denominator. */
function substituted(coefficients: readonly Terms[], { top, bottom }: Quotient): Terms {
  const cleared = coefficients.map((coefficient, power) =>
    coefficient.multiply(bottom.power(coefficients.length - 1 - power)),
  );
  return Terms.fromCoefficients(cleared, top);
}

/** Finds where polynomials in one unknown (symbol 0) and its roots, logs and exponentials can be zero. */
export class ZeroFinder {
  constructor(
    private readonly meanings: readonly Meaning[],
    private readonly likely: Real[],
  ) {}

  /** A list that holds every isolated zero, and perhaps other numbers too. */
  zerosOf(terms: Terms): Real[] {
    const symbol = this.symbolsIn(terms).pop();
    if (symbol === undefined) return [];
    const meaning = this.meanings[symbol];
    const coefficients = terms.coefficientsIn(symbol);
    switch (meaning?.kind) {
      case 'root':
        return this.zerosOf(this.withoutRoot(coefficients, symbol, meaning.index, meaning.inside));
      case 'log':
        return this.zerosWithLogs(terms, symbol, meaning.inside);
      case 'exponential':
        return this.zerosWithExponentials(terms);
      default:
        return realRoots(terms.numbersIn(symbol) ?? [], this.likely);
    }
  }

  private symbolsIn(terms: Terms): number[] {
    return this.meanings.map((_, symbol) => symbol).filter((symbol) => terms.degreeIn(symbol) > 0);
  }

  private withoutRoot(
    coefficients: readonly Terms[],
    symbol: number,
    index: number,
    inside: Quotient,
  ): Terms {
    let rest = coefficients;
    for (let left = index, prime = 2; left > 1;) {
      if (left % prime === 0) {
        rest = overConjugates(rest, prime, Terms.symbol(symbol)).coefficientsIn(symbol);
        left /= prime;
      } else prime++;
    }
    const result = substituted(rest, inside);
    if (!result.isZero()) return result;
    if (index !== 2) throw new Undecided();
    // A + B√u with A² = B²u is 0 on some stretches and 2A on the others, as |x| - x is.
    return substituted(
      coefficients.filter((_, power) => power % 2 === 0),
      inside,
    );
  }

  private whereLogIs(inside: Quotient, value: Real): Real[] {
    const target = inside.bottom.scale(value.exp());
    return [...this.zerosOf(inside.top.subtract(target)), ...this.zerosOf(inside.top.add(target))];
  }

  private zerosWithLogs(terms: Terms, symbol: number, inside: Quotient): Real[] {
    const alone = terms.numbersIn(symbol);
    if (alone !== null) return realRoots(alone).flatMap((value) => this.whereLogIs(inside, value));
    const [free, ...higher] = terms.coefficientsIn(symbol);
    if (free?.isZero()) {
      const otherFactor = Terms.fromCoefficients(higher, Terms.symbol(symbol));
      return [...this.whereLogIs(inside, Real.ZERO), ...this.zerosOf(otherFactor)];
    }
    // A sum of multiples of logs is the log of one product.
    const logs = this.symbolsIn(terms).map((each) => {
      const meaning = this.meanings[each];
      const [, slope, curve] = terms.coefficientsIn(each);
      const weight = slope?.asConstant();
      if (meaning?.kind !== 'log' || curve !== undefined || !weight) throw new Undecided();
      return { weight, inside: meaning.inside };
    });
    const { multiples, unit } = wholeMultiples(logs.map((log) => log.weight));
    const product = logs.map((log, index) => raised(log.inside, multiples[index] ?? 0)).reduce(times);
    return this.whereLogIs(product, terms.constantTerm().negate().divide(unit));
  }

  /** The terms as a sum of coefficient × e^exponent, with no two exponents alike. */
  private byExponent(terms: Terms): { exponent: Terms; coefficient: Terms }[] {
    const groups: { exponent: Terms; coefficient: Terms }[] = [];
    terms.byKey.forEach((value, key) => {
      let exponent = Terms.ZERO;
      let coefficient = Terms.constant(value);
      this.meanings.forEach((meaning, symbol) => {
        const power = powerIn(key, symbol);
        if (meaning.kind !== 'exponential')
          coefficient = coefficient.multiply(Terms.symbol(symbol).power(power));
        else exponent = exponent.add(meaning.inside.top.scale(Real.of(Rational.of(power))));
      });
      const group = groups.find((other) => other.exponent.equals(exponent));
      if (group === undefined) groups.push({ exponent, coefficient });
      else group.coefficient = group.coefficient.add(coefficient);
    });
    return groups.filter((group) => !group.coefficient.isZero());
  }

  /** After dividing by the first exponential, the others must be powers of one number t, which is solved for. */
  private zerosWithExponentials(terms: Terms): Real[] {
    const groups = this.byExponent(terms);
    const [first, second] = groups;
    if (first === undefined || second === undefined) return this.zerosOf(first?.coefficient ?? Terms.ZERO);
    const direction = second.exponent.subtract(first.exponent);
    const [key = 0, size = Real.ONE] = [...direction.byKey][0] ?? [];
    const distances = groups.map(({ exponent }) => {
      const offset = exponent.subtract(first.exponent);
      const distance = (offset.byKey.get(key) ?? Real.ZERO).divide(size);
      if (!offset.equals(direction.scale(distance))) throw new Undecided();
      return distance;
    });
    const { multiples, unit } = wholeMultiples(distances);
    const lowest = Math.min(...multiples);
    const polynomial = Array.from({ length: Math.max(...multiples) - lowest + 1 }, (_, power) => {
      const value = (groups[multiples.indexOf(power + lowest)]?.coefficient ?? Terms.ZERO).asConstant();
      if (value === null) throw new Undecided();
      return value;
    });
    return realRoots(polynomial)
      .filter((t) => t.sign() > 0)
      .flatMap((t) => this.zerosOf(direction.scale(unit).subtract(Terms.constant(t.ln()))));
  }
}
