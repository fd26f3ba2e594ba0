import { divideMonomials, joinPowers, type Monomial } from './monomial';
import { Polynomial } from './polynomial';

export interface Division {
  readonly quotient: Polynomial;
  readonly remainder: Polynomial;
}

/** Long division, carried on while the divisor's leading term goes into what is left. */
export function divide(dividend: Polynomial, divisor: Polynomial): Division {
  const [lead] = divisor.terms;
  const quotient: Monomial[] = [];
  let remainder = dividend;
  for (;;) {
    const [next] = remainder.terms;
    const term = next && lead && divideMonomials(next, lead);
    if (!term) return { quotient: Polynomial.of(quotient), remainder };
    quotient.push(term);
    remainder = remainder.sub(divisor.mul(Polynomial.of([term])));
  }
}

export function exactQuotient(dividend: Polynomial, divisor: Polynomial): Polynomial | null {
  const { quotient, remainder } = divide(dividend, divisor);
  return remainder.isZero() ? quotient : null;
}

/** The variables that every term has, each to its lowest power. */
export function commonMonomial(polynomial: Polynomial): Polynomial {
  const [first, ...others] = polynomial.terms;
  const powers = others.reduce(
    (common, term) => joinPowers(common, term.powers, Math.min),
    first?.powers ?? {},
  );
  return Polynomial.of(Polynomial.ONE.terms.map((one) => ({ ...one, powers })));
}

export function leadIn(polynomial: Polynomial, name: string): Polynomial {
  return polynomial.coefficientsIn(name).pop() ?? Polynomial.ZERO;
}

/** The factor that is free of `name`. */
export function contentIn(polynomial: Polynomial, name: string): Polynomial {
  return polynomial.coefficientsIn(name).reduce(gcd, Polynomial.ZERO);
}

export function primitiveIn(polynomial: Polynomial, name: string): Polynomial {
  return divide(polynomial, contentIn(polynomial, name)).quotient.primitive();
}

/** The remainder in `name`, scaling the dividend as it goes so that no other variable is divided by. */
function pseudoRemainder(dividend: Polynomial, divisor: Polynomial, name: string): Polynomial {
  const lead = leadIn(divisor, name);
  let remainder = dividend;
  while (!remainder.isZero() && remainder.degree(name) >= divisor.degree(name)) {
    const shift = Polynomial.variable(name).pow(remainder.degree(name) - divisor.degree(name));
    remainder = remainder.mul(lead).sub(divisor.mul(leadIn(remainder, name).mul(shift)));
  }
  return remainder;
}

/** The greatest common divisor, primitive: numbers that the two share are left out. */
export function gcd(a: Polynomial, b: Polynomial): Polynomial {
  if (a.isZero() || b.isZero()) return a.add(b).primitive();
  const name = a.variables().find((candidate) => b.degree(candidate) > 0);
  if (name === undefined) return Polynomial.ONE;
  if (a.terms.length === 1 || b.terms.length === 1) {
    return commonMonomial(commonMonomial(a).add(commonMonomial(b)));
  }
  let [larger, smaller] = [primitiveIn(a, name), primitiveIn(b, name)];
  while (!smaller.isZero()) {
    [larger, smaller] = [smaller, primitiveIn(pseudoRemainder(larger, smaller, name), name)];
  }
  return larger.mul(gcd(contentIn(a, name), contentIn(b, name)));
}

export function lcm(a: Polynomial, b: Polynomial): Polynomial {
  return divide(a, gcd(a, b)).quotient.mul(b).primitive();
}
