import { abs, bitLength, Rational } from '@algebra-photo-solver/calculator';
import { MAX_DEGREE, MAX_TERMS, spend, tooLarge } from './limits';
import { comparePowers, joinPowers, type Monomial, multiplyMonomials, totalDegree } from './monomial';

const ONE_WORD = 1n << 64n;

/** Keeping a fraction in lowest terms takes time by the square of its length. */
function workOn(terms: readonly Monomial[]): number {
  return terms.reduce((work, { coefficient: { numerator, denominator } }) => {
    const size = denominator === 1n ? abs(numerator) : abs(numerator) * denominator;
    return work + (size < ONE_WORD ? 1 : (bitLength(size) / 64) ** 2);
  }, 0);
}

/** Most lists of terms are in order already, and sorting even a short one is slow. */
function inStandardOrder(terms: readonly Monomial[]): readonly Monomial[] {
  const isInOrder = terms.every(
    (term, at) => at === 0 || comparePowers((terms[at - 1] as Monomial).powers, term.powers) <= 0,
  );
  return isInOrder ? terms : [...terms].sort((a, b) => comparePowers(a.powers, b.powers));
}

/** An immutable polynomial over the rationals, in any number of variables. */
export class Polynomial {
  static readonly ZERO = new Polynomial([]);
  static readonly ONE = new Polynomial([{ coefficient: Rational.ONE, powers: {} }]);

  /** In standard form, with no zero or like terms. */
  readonly terms: readonly Monomial[];

  private constructor(terms: readonly Monomial[]) {
    this.terms = terms;
  }

  static of(terms: readonly Monomial[]): Polynomial {
    spend(workOn(terms));
    const combined: Monomial[] = [];
    for (const term of inStandardOrder(terms)) {
      const last = combined[combined.length - 1];
      if (last && comparePowers(last.powers, term.powers) === 0) {
        combined[combined.length - 1] = {
          coefficient: last.coefficient.add(term.coefficient),
          powers: term.powers,
        };
      } else combined.push(term);
    }
    const kept = combined.filter((term) => !term.coefficient.isZero());
    if (kept.length > MAX_TERMS) throw tooLarge('The polynomial is');
    if (kept[0] && totalDegree(kept[0].powers) > MAX_DEGREE) throw tooLarge('The degree is');
    return new Polynomial(kept);
  }

  static sum(parts: readonly Polynomial[]): Polynomial {
    const terms: Monomial[] = [];
    for (const part of parts) for (const term of part.terms) terms.push(term);
    return Polynomial.of(terms);
  }

  static constant(value: Rational): Polynomial {
    return value.isZero() ? Polynomial.ZERO : new Polynomial([{ coefficient: value, powers: {} }]);
  }

  static variable(name: string): Polynomial {
    return new Polynomial([{ coefficient: Rational.ONE, powers: { [name]: 1 } }]);
  }

  /** In one variable; a coefficient's place in the list is its power. */
  static fromCoefficients(name: string, coefficients: readonly Rational[]): Polynomial {
    return Polynomial.of(
      coefficients.map((coefficient, power) => ({ coefficient, powers: power ? { [name]: power } : {} })),
    );
  }

  isZero(): boolean {
    return this.terms.length === 0;
  }

  /** Null if it has a variable. */
  constantValue(): Rational | null {
    return this.degree() > 0 ? null : this.leadingCoefficient();
  }

  leadingCoefficient(): Rational {
    return this.terms[0]?.coefficient ?? Rational.ZERO;
  }

  variables(): string[] {
    const names: string[] = [];
    for (const { powers } of this.terms)
      for (const name in powers) if (!names.includes(name)) names.push(name);
    return names.sort();
  }

  /** In one variable, or in all together. A constant, zero too, has degree 0. */
  degree(name?: string): number {
    if (name === undefined) return this.terms[0] ? totalDegree(this.terms[0].powers) : 0;
    return this.terms.reduce((highest, term) => Math.max(highest, term.powers[name] ?? 0), 0);
  }

  /** The coefficient of each power of `name`, from the power 0 up. */
  coefficientsIn(name: string): Polynomial[] {
    const byPower: Monomial[][] = [];
    for (let power = this.degree(name); power >= 0; power--) byPower.push([]);
    for (const { coefficient, powers } of this.terms) {
      const others: Record<string, number> = {};
      for (const other in powers) if (other !== name) others[other] = powers[other] ?? 0;
      byPower[powers[name] ?? 0]?.push({ coefficient, powers: others });
    }
    return byPower.map((terms) => new Polynomial(terms));
  }

  equals(other: Polynomial): boolean {
    return (
      this.terms.length === other.terms.length &&
      this.terms.every(({ coefficient, powers }, place) => {
        const twin = other.terms[place];
        return twin?.coefficient.equals(coefficient) && comparePowers(powers, twin.powers) === 0;
      })
    );
  }

  add(other: Polynomial): Polynomial {
    return Polynomial.of([...this.terms, ...other.terms]);
  }

  sub(other: Polynomial): Polynomial {
    return this.add(other.neg());
  }

  neg(): Polynomial {
    return this.scale(Rational.MINUS_ONE);
  }

  scale(factor: Rational): Polynomial {
    if (factor.isZero()) return Polynomial.ZERO;
    if (factor.isOne()) return this;
    return new Polynomial(
      this.terms.map(({ coefficient, powers }) => ({ coefficient: coefficient.multiply(factor), powers })),
    );
  }

  mul(other: Polynomial): Polynomial {
    if (this === Polynomial.ONE) return other;
    if (other === Polynomial.ONE) return this;
    spend(this.terms.length * other.terms.length);
    const products: Monomial[] = [];
    for (const a of this.terms) for (const b of other.terms) products.push(multiplyMonomials(a, b));
    return Polynomial.of(products);
  }

  /** The exponent is a whole number, zero or more. */
  pow(exponent: number): Polynomial {
    if (this.degree() * exponent > MAX_DEGREE) throw tooLarge('The degree is');
    if (this.terms.length <= 1 && exponent > 0) {
      return new Polynomial(
        this.terms.map(({ coefficient, powers }) => ({
          coefficient: coefficient.power(exponent),
          powers: joinPowers(powers, {}, (power) => power * exponent),
        })),
      );
    }
    let result = Polynomial.ONE;
    for (let done = 0; done < exponent; done++) result = result.mul(this);
    return result;
  }

  /** The number that leaves whole coefficients with no common factor, the first of them positive. */
  content(): Rational {
    spend(workOn(this.terms));
    const common = this.terms.reduce((found, term) => found.gcd(term.coefficient), Rational.ZERO);
    return this.leadingCoefficient().isNegative() ? common.negate() : common;
  }

  primitive(): Polynomial {
    return this.isZero() ? this : this.scale(this.content().reciprocal());
  }

  substitute(name: string, value: Polynomial): Polynomial {
    return this.coefficientsIn(name).reduceRight((total, coefficient) => total.mul(value).add(coefficient));
  }

  derivative(name: string): Polynomial {
    return Polynomial.of(
      this.terms.map(({ coefficient, powers }) => ({
        coefficient: coefficient.multiply(Rational.of(powers[name] ?? 0)),
        powers: joinPowers(powers, { [name]: 1 }, (power, drop) => power - drop),
      })),
    );
  }
}

/** b^2 - 4ac */
export function discriminantOf(a: Rational, b: Rational, c: Rational): Rational {
  return b.multiply(b).subtract(a.multiply(c).multiply(Rational.of(4)));
}
