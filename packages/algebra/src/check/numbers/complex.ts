import { Real } from './real';

export class Complex {
  static readonly I = new Complex(Real.ZERO, Real.ONE);

  constructor(
    readonly re: Real,
    readonly im: Real = Real.ZERO,
  ) {}

  isReal(): boolean {
    return this.im.isZero();
  }

  isZero(): boolean {
    return this.re.isZero() && this.isReal();
  }

  equals(other: Complex): boolean {
    return this.re.equals(other.re) && this.im.equals(other.im);
  }

  negate(): Complex {
    return new Complex(this.re.negate(), this.im.negate());
  }

  add(other: Complex): Complex {
    return new Complex(this.re.add(other.re), this.im.add(other.im));
  }

  multiply(other: Complex): Complex {
    const re = this.re.multiply(other.re);
    if (this.isReal() && other.isReal()) return new Complex(re);
    return new Complex(
      re.subtract(this.im.multiply(other.im)),
      this.re.multiply(other.im).add(this.im.multiply(other.re)),
    );
  }

  abs(): Real {
    return this.isReal() ? this.re.abs() : this.normSquared().root(2);
  }

  reciprocal(): Complex {
    if (this.isReal()) return new Complex(this.re.reciprocal());
    const norm = this.normSquared();
    return new Complex(this.re.divide(norm), this.im.negate().divide(norm));
  }

  power(exponent: bigint): Complex {
    if (this.isReal()) return new Complex(this.re.power(exponent));
    if (exponent < 0n) return this.reciprocal().power(-exponent);
    if (exponent === 0n) return new Complex(Real.ONE);
    const half = this.multiply(this).power(exponent / 2n);
    return exponent % 2n === 0n ? half : half.multiply(this);
  }

  private normSquared(): Real {
    return this.re.power(2n).add(this.im.power(2n));
  }
}
