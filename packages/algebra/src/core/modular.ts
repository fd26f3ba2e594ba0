import { spend } from './limits';

/** A polynomial in one variable with whole coefficients, from the power 0 up and with no leading zero. */
export type Dense = readonly bigint[];

export function reduced(coefficients: Dense, modulus: bigint): Dense {
  const residues = coefficients.map((coefficient) => ((coefficient % modulus) + modulus) % modulus);
  while (residues[residues.length - 1] === 0n) residues.pop();
  return residues;
}

export function leadOf(polynomial: Dense): bigint {
  return polynomial[polynomial.length - 1] ?? 0n;
}

/** a + scale·b */
export function addScaled(a: Dense, b: Dense, scale: bigint, modulus: bigint): Dense {
  const length = Math.max(a.length, b.length);
  return reduced(
    Array.from({ length }, (_, power) => (a[power] ?? 0n) + scale * (b[power] ?? 0n)),
    modulus,
  );
}

export function multiply(a: Dense, b: Dense, modulus: bigint): Dense {
  spend(1 + (a.length * b.length) / 24);
  const result = new Array<bigint>(a.length + b.length).fill(0n);
  a.forEach((left, i) => b.forEach((right, j) => (result[i + j] = (result[i + j] ?? 0n) + left * right)));
  return reduced(result, modulus);
}

function inverse(value: bigint, modulus: bigint): bigint {
  let [a, b, x, y] = [value, modulus, 1n, 0n];
  while (b !== 0n) [a, b, x, y] = [b, a % b, y, x - (a / b) * y];
  return x * a;
}

export function monic(polynomial: Dense, modulus: bigint): Dense {
  return addScaled([], polynomial, inverse(leadOf(polynomial), modulus), modulus);
}

/** The quotient and remainder by a monic divisor. */
export function divideMonic(dividend: Dense, divisor: Dense, modulus: bigint): [Dense, Dense] {
  const rest = [...dividend];
  const quotient: bigint[] = [];
  for (let shift = dividend.length - divisor.length; shift >= 0; shift--) {
    spend(divisor.length / 24);
    const times = (rest[shift + divisor.length - 1] ?? 0n) % modulus;
    divisor.forEach((coefficient, i) => (rest[shift + i] = (rest[shift + i] ?? 0n) - times * coefficient));
    quotient.unshift(times);
  }
  return [reduced(quotient, modulus), reduced(rest, modulus)];
}

export function powerModulo(base: Dense, exponent: bigint, divisor: Dense, prime: bigint): Dense {
  const times = (a: Dense, b: Dense): Dense => divideMonic(multiply(a, b, prime), divisor, prime)[1];
  let result: Dense = [1n];
  for (const bit of exponent.toString(2)) {
    result = times(result, result);
    if (bit === '1') result = times(result, base);
  }
  return result;
}

export function gcdModulo(a: Dense, b: Dense, prime: bigint): Dense {
  if (b.length === 0) return monic(a, prime);
  return gcdModulo(b, divideMonic(a, monic(b, prime), prime)[1], prime);
}

/** Cantor and Zassenhaus's split of a product of irreducibles of one degree, trying polynomials in turn. */
function splitEqualDegree(polynomial: Dense, degree: number, prime: bigint): Dense[] {
  if (polynomial.length - 1 === degree) return [polynomial];
  const half = (prime ** BigInt(degree) - 1n) / 2n;
  for (let count = prime; ; count++) {
    const trial: bigint[] = [];
    for (let rest = count; rest > 0n; rest /= prime) trial.push(rest % prime);
    const lessOne = addScaled(powerModulo(trial, half, polynomial, prime), [1n], -1n, prime);
    const part = gcdModulo(polynomial, lessOne, prime);
    if (part.length === 1 || part.length === polynomial.length) continue;
    const [other] = divideMonic(polynomial, part, prime);
    return [part, other].flatMap((piece) => splitEqualDegree(piece, degree, prime));
  }
}

/** The irreducible factors of a monic, square-free polynomial modulo an odd prime. */
export function factorModulo(polynomial: Dense, prime: bigint): Dense[] {
  const x = [0n, 1n];
  const factors: Dense[] = [];
  let rest = polynomial;
  let frobenius: Dense = x;
  for (let degree = 1; 2 * degree < rest.length; degree++) {
    frobenius = powerModulo(frobenius, prime, rest, prime);
    const part = gcdModulo(rest, addScaled(frobenius, x, -1n, prime), prime);
    if (part.length === 1) continue;
    factors.push(...splitEqualDegree(part, degree, prime));
    [rest] = divideMonic(rest, part, prime);
  }
  return rest.length > 1 ? [...factors, rest] : factors;
}
