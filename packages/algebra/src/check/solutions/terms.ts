import { spend } from '../../core/limits';
import { Real } from '../numbers/real';
import { Undecided } from '../undecided';

/** Powers are packed one to a digit of this base, so that multiplying terms adds their keys. */
const BASE = 128;
const MAX_SYMBOLS = 7;

export function powerIn(key: number, symbol: number): number {
  return Math.floor(key / BASE ** symbol) % BASE;
}

/**
 * A polynomial in numbered symbols. Unlike the step rules' polynomials its coefficients are any real
 * numbers, so that π, √2 and ln 3 need no treatment of their own.
 */
export class Terms {
  static readonly ZERO = new Terms(new Map(), 0);
  static readonly ONE = Terms.constant(Real.ONE);

  private constructor(
    readonly byKey: ReadonlyMap<number, Real>,
    /** No term's total degree is above this. */
    private readonly degreeBound: number,
  ) {}

  static constant(value: Real): Terms {
    return new Terms(new Map(value.isZero() ? [] : [[0, value]]), 0);
  }

  static symbol(symbol: number): Terms {
    if (symbol >= MAX_SYMBOLS) throw new Undecided();
    return new Terms(new Map([[BASE ** symbol, Real.ONE]]), 1);
  }

  isZero(): boolean {
    return this.byKey.size === 0;
  }

  constantTerm(): Real {
    return this.byKey.get(0) ?? Real.ZERO;
  }

  /** Null if any symbol is left. */
  asConstant(): Real | null {
    return this.byKey.size === (this.byKey.has(0) ? 1 : 0) ? this.constantTerm() : null;
  }

  equals(other: Terms): boolean {
    return (
      this.byKey.size === other.byKey.size &&
      [...this.byKey].every(([key, value]) => other.byKey.get(key)?.equals(value))
    );
  }

  degreeIn(symbol: number): number {
    return Math.max(0, ...[...this.byKey.keys()].map((key) => powerIn(key, symbol)));
  }

  add(other: Terms): Terms {
    const total = new Map(this.byKey);
    other.byKey.forEach((value, key) => accumulate(total, key, value));
    return new Terms(total, Math.max(this.degreeBound, other.degreeBound));
  }

  subtract(other: Terms): Terms {
    return this.add(other.scale(Real.ONE.negate()));
  }

  scale(factor: Real): Terms {
    return this.multiply(Terms.constant(factor));
  }

  multiply(other: Terms): Terms {
    if (other === Terms.ONE) return this;
    if (this === Terms.ONE) return other;
    const degreeBound = this.degreeBound + other.degreeBound;
    if (degreeBound >= BASE) throw new Undecided();
    spend(this.byKey.size * other.byKey.size);
    const total = new Map<number, Real>();
    this.byKey.forEach((a, left) =>
      other.byKey.forEach((b, right) => accumulate(total, left + right, a.multiply(b))),
    );
    return new Terms(total, degreeBound);
  }

  power(exponent: number): Terms {
    if (exponent === 0) return Terms.ONE;
    if (exponent === 1) return this;
    const half = this.multiply(this).power(Math.floor(exponent / 2));
    return exponent % 2 === 0 ? half : half.multiply(this);
  }

  /** The coefficient of each power of the symbol, lowest first. */
  coefficientsIn(symbol: number): Terms[] {
    const maps = Array.from({ length: this.degreeIn(symbol) + 1 }, () => new Map<number, Real>());
    this.byKey.forEach((value, key) => {
      const power = powerIn(key, symbol);
      maps[power]?.set(key - power * BASE ** symbol, value);
    });
    return maps.map((map, power) => new Terms(map, Math.max(0, this.degreeBound - power)));
  }

  /** The same, as numbers, or null if another symbol is left. */
  numbersIn(symbol: number): Real[] | null {
    const numbers = this.coefficientsIn(symbol).map((coefficient) => coefficient.asConstant());
    return numbers.every((value) => value !== null) ? numbers : null;
  }

  static fromCoefficients(coefficients: readonly Terms[], symbol: Terms): Terms {
    return coefficients.reduceRight((total, coefficient) => total.multiply(symbol).add(coefficient));
  }
}

function accumulate(total: Map<number, Real>, key: number, value: Real): void {
  const next = total.get(key)?.add(value) ?? value;
  if (next.isZero()) total.delete(key);
  else total.set(key, next);
}

/** A fraction of polynomials, never cancelled: spare zeros are harmless, since each is tested in the problem. */
export interface Quotient {
  readonly top: Terms;
  readonly bottom: Terms;
}

export function whole(top: Terms): Quotient {
  return { top, bottom: Terms.ONE };
}

export function plus(a: Quotient, b: Quotient): Quotient {
  if (a.bottom === b.bottom || a.bottom.equals(b.bottom)) return { top: a.top.add(b.top), bottom: a.bottom };
  return { top: a.top.multiply(b.bottom).add(b.top.multiply(a.bottom)), bottom: a.bottom.multiply(b.bottom) };
}

export function times(a: Quotient, b: Quotient): Quotient {
  return { top: a.top.multiply(b.top), bottom: a.bottom.multiply(b.bottom) };
}

export function raised({ top, bottom }: Quotient, exponent: number): Quotient {
  if (exponent >= 0) return { top: top.power(exponent), bottom: bottom.power(exponent) };
  const constant = top.asConstant();
  const inverse =
    constant === null || constant.isZero()
      ? { top: bottom, bottom: top }
      : whole(bottom.scale(constant.reciprocal()));
  return raised(inverse, -exponent);
}
