import { spend } from './limits';
import {
  addScaled,
  type Dense,
  divideMonic,
  factorModulo,
  gcdModulo,
  leadOf,
  monic,
  multiply,
  powerModulo,
  reduced,
} from './modular';

function isOddPrime(candidate: bigint): boolean {
  for (let divisor = 3n; divisor * divisor <= candidate; divisor += 2n) {
    if (candidate % divisor === 0n) return false;
  }
  return true;
}

/** A prime modulo which the polynomial keeps its degree and stays square-free. */
function suitablePrime(polynomial: Dense): bigint {
  const derivative = polynomial.slice(1).map((coefficient, power) => coefficient * BigInt(power + 1));
  for (let prime = 11n; ; prime += 2n) {
    spend(1);
    if (!isOddPrime(prime) || leadOf(polynomial) % prime === 0n) continue;
    if (gcdModulo(reduced(polynomial, prime), reduced(derivative, prime), prime).length === 1) return prime;
  }
}

/** Monic factors of a square-free polynomial modulo a prime power above `bound`, by Hensel lifting. */
export function liftedFactors(polynomial: Dense, bound: bigint): { factors: Dense[]; modulus: bigint } {
  const prime = suitablePrime(polynomial);
  const image = monic(polynomial, prime);
  const pieces = factorModulo(image, prime).map((factor) => {
    const [others] = divideMonic(image, factor, prime);
    // Fermat's little theorem, in the field that an irreducible factor makes.
    const inverse = powerModulo(others, prime ** BigInt(factor.length - 1) - 2n, factor, prime);
    return { factor, inverse, lifted: factor };
  });
  let modulus = prime;
  while (modulus <= bound && pieces.length > 1) {
    const next = modulus * prime;
    const product = pieces.reduce((total, { lifted }) => multiply(total, lifted, next), [1n] as Dense);
    const error = addScaled(monic(polynomial, next), product, -1n, next).map((part) => part / modulus);
    for (const piece of pieces) {
      const [, correction] = divideMonic(multiply(error, piece.inverse, prime), piece.factor, prime);
      piece.lifted = addScaled(piece.lifted, correction, modulus, next);
    }
    modulus = next;
  }
  return { factors: pieces.map(({ lifted }) => lifted), modulus };
}
