import { abs, Rational } from '@algebra-photo-solver/calculator';
import { commonMonomial, contentIn, divide, exactQuotient, gcd, leadIn, primitiveIn } from './division';
import { liftedFactors } from './hensel';
import { spend } from './limits';
import { type Dense, leadOf, multiply } from './modular';
import { joinPowers, type Monomial, totalDegree } from './monomial';
import { Polynomial } from './polynomial';

export interface Factorization {
  readonly content: Rational;
  /** Irreducible and primitive; single variables first, then by degree. */
  readonly factors: readonly { readonly base: Polynomial; readonly power: number }[];
}

function* subsetsOf<Item>(items: readonly Item[], size: number): Generator<Item[]> {
  if (size === 0) yield [];
  else {
    for (const [place, item] of items.entries()) {
      for (const others of subsetsOf(items.slice(place + 1), size - 1)) yield [item, ...others];
    }
  }
}

function lastCoefficient({ terms }: Polynomial): bigint {
  return terms[terms.length - 1]?.coefficient.numerator ?? 1n;
}

/** Each true factor is made of some of the pieces, so trying the smallest sets first finds irreducibles. */
function recombine<Piece>(
  polynomial: Polynomial,
  pieces: readonly Piece[],
  candidateFrom: (chosen: Piece[]) => Polynomial,
): Polynomial[] {
  const places = pieces.map((piece) => ({ piece }));
  for (let size = 1; 2 * size <= pieces.length; size++) {
    for (const chosen of subsetsOf(places, size)) {
      spend(size);
      const candidate = candidateFrom(chosen.map(({ piece }) => piece));
      const divides = lastCoefficient(polynomial) % lastCoefficient(candidate) === 0n;
      const rest = divides && exactQuotient(polynomial, candidate);
      if (!rest) continue;
      const unused = places.filter((place) => !chosen.includes(place)).map(({ piece }) => piece);
      return [candidate, ...recombine(rest, unused, candidateFrom)];
    }
  }
  return [polynomial];
}

/** More than twice any coefficient of a factor times the leading coefficient (Mignotte's bound). */
function coefficientBound(polynomial: Polynomial): bigint {
  const size = polynomial.terms.reduce((total, term) => total + abs(term.coefficient.numerator), 0n);
  const degrees = polynomial.variables().reduce((total, name) => total + polynomial.degree(name), 0);
  return ((size * size) << BigInt(degrees + 1)) + 1n;
}

function balanced(value: bigint, modulus: bigint): bigint {
  const residue = ((value % modulus) + modulus) % modulus;
  return 2n * residue > modulus ? residue - modulus : residue;
}

function denseOf(polynomial: Polynomial, name: string): Dense {
  return polynomial.coefficientsIn(name).map((part) => part.leadingCoefficient().numerator);
}

function fromDense(coefficients: Dense, name: string): Polynomial {
  return Polynomial.fromCoefficients(
    name,
    coefficients.map((coefficient) => Rational.of(coefficient)),
  ).primitive();
}

function splitQuadratic(polynomial: Polynomial, name: string): Polynomial[] {
  const [c = 0n, b = 0n, a = 0n] = denseOf(polynomial, name);
  const root = Rational.of(b * b - 4n * a * c).root(2)?.numerator;
  if (root === undefined) return [polynomial];
  return [...new Set([b - root, b + root])].map((constant) => fromDense([constant, 2n * a], name));
}

/** Zassenhaus's method, for a square-free polynomial. */
function splitInOneVariable(polynomial: Polynomial, name: string): Polynomial[] {
  const dense = denseOf(polynomial, name);
  const { factors, modulus } = liftedFactors(dense, coefficientBound(polynomial));
  return recombine(polynomial, factors, (chosen) => {
    const scaled = chosen.reduce((total, factor) => multiply(total, factor, modulus), [leadOf(dense)]);
    return fromDense(
      scaled.map((coefficient) => balanced(coefficient, modulus)),
      name,
    );
  });
}

/** Undoes putting `base` in for `name`: the digits of each coefficient are the powers of the variable. */
function fromDigits(image: Polynomial, name: string, base: bigint): Polynomial {
  const terms: Monomial[] = [];
  for (const { coefficient, powers } of image.terms) {
    for (let rest = coefficient.numerator, power = 0; rest !== 0n; power++) {
      const digit = balanced(rest, base);
      terms.push({ coefficient: Rational.of(digit), powers: power ? { ...powers, [name]: power } : powers });
      rest = (rest - digit) / base;
    }
  }
  return Polynomial.of(terms);
}

/** Puts a large number in for `other`, factors what is left, and reads the true factors from its digits. */
function splitByEvaluation(polynomial: Polynomial, name: string, other: string): Polynomial[] {
  const base = coefficientBound(polynomial);
  const image = polynomial.substitute(other, Polynomial.constant(Rational.of(base)));
  const pieces = factorize(image)
    .factors.filter((factor) => factor.base.degree(name) > 0)
    .flatMap((factor) => new Array<Polynomial>(factor.power).fill(factor.base));
  return recombine(polynomial, pieces, (chosen) => {
    const part = chosen.reduce((total, piece) => total.mul(piece));
    const scale = divide(leadIn(image, name), leadIn(part, name)).quotient;
    return primitiveIn(fromDigits(part.mul(scale), other, base), name);
  });
}

/** Where every term has one degree, as in x^12 - y^12, the factors are those at y = 1 with y put back. */
function splitHomogeneous(polynomial: Polynomial, other: string): Polynomial[] {
  return irreduciblesOf(polynomial.substitute(other, Polynomial.ONE).primitive()).map((factor) =>
    Polynomial.of(
      factor.terms.map(({ coefficient, powers }) => ({
        coefficient,
        powers: joinPowers(powers, { [other]: factor.degree() - totalDegree(powers) }, (a, b) => a + b),
      })),
    ).primitive(),
  );
}

/** The different irreducible factors of a primitive polynomial. */
function irreduciblesOf(polynomial: Polynomial): Polynomial[] {
  if (polynomial.degree() === 1) return [polynomial];
  const [name, other] = polynomial.variables().sort((a, b) => polynomial.degree(a) - polynomial.degree(b));
  if (name === undefined) return [];
  if (other === undefined && polynomial.degree() === 2) return splitQuadratic(polynomial, name);
  const content = other === undefined ? Polynomial.ONE : contentIn(polynomial, name);
  if (content.degree() > 0) return [content, divide(polynomial, content).quotient].flatMap(irreduciblesOf);
  if (polynomial.degree(name) === 1) return [polynomial];
  if (
    other !== undefined &&
    polynomial.terms.every(({ powers }) => totalDegree(powers) === polynomial.degree())
  )
    return splitHomogeneous(polynomial, other);
  const repeated = gcd(polynomial, polynomial.derivative(name));
  if (repeated.degree() > 0) return irreduciblesOf(divide(polynomial, repeated).quotient);
  return other === undefined
    ? splitInOneVariable(polynomial, name)
    : splitByEvaluation(polynomial, name, other);
}

/** The complete factorization over the rationals. */
export function factorize(polynomial: Polynomial): Factorization {
  const common = commonMonomial(polynomial);
  const primitive = polynomial.primitive();
  let rest = common.degree() === 0 ? primitive : divide(primitive, common).quotient;
  const variables = common
    .variables()
    .map((name) => ({ base: Polynomial.variable(name), power: common.degree(name) }));
  const bases = irreduciblesOf(rest);
  const hasRepeats = bases.reduce((degree, base) => degree + base.degree(), 0) < rest.degree();
  const brackets = bases
    .sort((a, b) => a.degree() - b.degree() || a.terms.length - b.terms.length)
    .map((base) => {
      if (!hasRepeats) return { base, power: 1 };
      let power = 0;
      for (let next; (next = exactQuotient(rest, base)); power++) rest = next;
      return { base, power };
    });
  return { content: polynomial.content(), factors: [...variables, ...brackets] };
}
