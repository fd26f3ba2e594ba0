import { abs, bitLength, exactRoot, gcd, lcm, log2, powerOfTen } from './integers';

/** About 4,800 digits above and below the bar, so that every product on the way fits Hermes's BigInt. */
export const MAX_RATIONAL_BITS = 16_000;
const UPPER_LIMIT = 1n << BigInt(MAX_RATIONAL_BITS);
const LOWER_LIMIT = -UPPER_LIMIT;
const MAX_DIGITS = Math.floor(MAX_RATIONAL_BITS * Math.log10(2));

/** The one error that `Rational` throws. */
export class RationalError extends Error {
  constructor(readonly reason: 'too-big' | 'division-by-zero') {
    super(reason === 'too-big' ? 'The exact number has too many digits' : 'Division by zero');
  }
}

/** An exact, immutable fraction in lowest terms, with its sign in the numerator. */
export class Rational {
  static readonly ZERO = new Rational(0n, 1n);
  static readonly ONE = new Rational(1n, 1n);
  static readonly MINUS_ONE = new Rational(-1n, 1n);
  static readonly TWO = new Rational(2n, 1n);
  static readonly HALF = new Rational(1n, 2n);

  private constructor(
    readonly numerator: bigint,
    readonly denominator: bigint,
  ) {}

  /** Plain numbers must be whole. */
  static of(numerator: bigint | number, denominator: bigint | number = 1n): Rational {
    const top = BigInt(numerator);
    const bottom = BigInt(denominator);
    if (bottom === 1n) return Rational.checked(top, 1n);
    if (bottom === 0n) throw new RationalError('division-by-zero');
    const common = bottom < 0n ? -gcd(top, bottom) : gcd(top, bottom);
    return Rational.checked(top / common, bottom / common);
  }

  /** Reads digits such as `12`, `0.75`, `.5`, `5.` or `-1.5`, never through a double. */
  static fromDigits(digits: string): Rational {
    if (digits.length > MAX_DIGITS) throw new RationalError('too-big');
    const point = digits.indexOf('.');
    if (point < 0) return new Rational(BigInt(digits), 1n);
    const decimals = digits.slice(point + 1);
    return Rational.of(BigInt(digits.slice(0, point) + decimals), powerOfTen(decimals.length));
  }

  private static checked(numerator: bigint, denominator: bigint): Rational {
    if (numerator >= UPPER_LIMIT || numerator <= LOWER_LIMIT || denominator >= UPPER_LIMIT) {
      throw new RationalError('too-big');
    }
    return new Rational(numerator, denominator);
  }

  sign(): -1 | 0 | 1 {
    return this.numerator > 0n ? 1 : this.numerator < 0n ? -1 : 0;
  }

  isZero(): boolean {
    return this.numerator === 0n;
  }

  isOne(): boolean {
    return this.numerator === 1n && this.denominator === 1n;
  }

  isNegative(): boolean {
    return this.numerator < 0n;
  }

  isInteger(): boolean {
    return this.denominator === 1n;
  }

  equals(other: Rational): boolean {
    return this.numerator === other.numerator && this.denominator === other.denominator;
  }

  compare(other: Rational): -1 | 0 | 1 {
    const left = this.numerator * other.denominator;
    const right = other.numerator * this.denominator;
    return left > right ? 1 : left < right ? -1 : 0;
  }

  negate(): Rational {
    return new Rational(-this.numerator, this.denominator);
  }

  abs(): Rational {
    return this.numerator < 0n ? this.negate() : this;
  }

  reciprocal(): Rational {
    if (this.numerator === 0n) throw new RationalError('division-by-zero');
    return new Rational(this.numerator < 0n ? -this.denominator : this.denominator, abs(this.numerator));
  }

  add(other: Rational): Rational {
    const { numerator: a, denominator: b } = this;
    const { numerator: c, denominator: d } = other;
    if (b === 1n && d === 1n) return Rational.checked(a + c, 1n);
    // Only a factor that the denominators share can cancel, which keeps each gcd small.
    const shared = gcd(b, d);
    if (shared === 1n) return Rational.checked(a * d + c * b, b * d);
    const top = a * (d / shared) + c * (b / shared);
    const cancelled = gcd(top, shared);
    return Rational.checked(top / cancelled, (b / shared) * (d / cancelled));
  }

  subtract(other: Rational): Rational {
    return this.add(other.negate());
  }

  multiply(other: Rational): Rational {
    const { numerator: a, denominator: b } = this;
    const { numerator: c, denominator: d } = other;
    if (b === 1n && d === 1n) return Rational.checked(a * c, 1n);
    const first = gcd(a, d);
    const second = gcd(c, b);
    return Rational.checked((a / first) * (c / second), (b / second) * (d / first));
  }

  divide(other: Rational): Rational {
    return this.multiply(other.reciprocal());
  }

  /** A whole power, refused before any work if it would be too big. Zero to the power 0 is 1 here. */
  power(exponent: bigint | number): Rational {
    const times = BigInt(exponent);
    if (times < 0n) return this.reciprocal().power(-times);
    if (times === 0n) return Rational.ONE;
    if (this.denominator === 1n && abs(this.numerator) <= 1n) return times % 2n === 0n ? this.abs() : this;
    const baseBits = Math.max(log2(this.numerator), log2(this.denominator));
    if (times > BigInt(Math.ceil(MAX_RATIONAL_BITS / baseBits))) throw new RationalError('too-big');
    return Rational.checked(this.numerator ** times, this.denominator ** times);
  }

  /** The real `index`-th root if it is rational, else null. The index is a positive whole number. */
  root(index: number): Rational | null {
    if (this.numerator < 0n) return index % 2 === 0 ? null : (this.negate().root(index)?.negate() ?? null);
    const top = exactRoot(this.numerator, index);
    if (top === null) return null;
    const bottom = exactRoot(this.denominator, index);
    return bottom === null ? null : new Rational(top, bottom);
  }

  /** The largest rational that goes into both a whole number of times; never negative. */
  gcd(other: Rational): Rational {
    return Rational.checked(gcd(this.numerator, other.numerator), lcm(this.denominator, other.denominator));
  }

  floor(): bigint {
    const quotient = this.numerator / this.denominator;
    return this.numerator < 0n && this.denominator !== 1n ? quotient - 1n : quotient;
  }

  ceil(): bigint {
    return -this.negate().floor();
  }

  /** A double within rounding of the value. Each part is cut to size first: Hermes misreads big BigInts. */
  toNumber(): number {
    const topShift = Math.max(0, bitLength(this.numerator) - 62);
    const bottomShift = Math.max(0, bitLength(this.denominator) - 62);
    const ratio =
      Number(this.numerator >> BigInt(topShift)) / Number(this.denominator >> BigInt(bottomShift));
    const halfShift = (topShift - bottomShift) >> 1;
    return ratio * 2 ** halfShift * 2 ** (topShift - bottomShift - halfShift);
  }

  /** Every digit, as in `-0.375`, or null if the decimal never ends. */
  toDecimalText(): string | null {
    if (this.denominator === 1n) return this.numerator.toString();
    const twos = bitLength(this.denominator & -this.denominator) - 1;
    const oddPart = this.denominator >> BigInt(twos);
    const fives = Math.round(log2(oddPart) / Math.log2(5));
    if (5n ** BigInt(fives) !== oddPart) return null;
    const places = Math.max(twos, fives);
    const scaled = (abs(this.numerator) << BigInt(places - twos)) * 5n ** BigInt(places - fives);
    const digits = scaled.toString().padStart(places + 1, '0');
    return `${this.numerator < 0n ? '-' : ''}${digits.slice(0, -places)}.${digits.slice(-places)}`;
  }

  /** `-3/4`, or `5` for a whole number. */
  toString(): string {
    return this.denominator === 1n ? `${this.numerator}` : `${this.numerator}/${this.denominator}`;
  }
}
