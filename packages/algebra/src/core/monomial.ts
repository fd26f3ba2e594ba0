import type { Rational } from '@algebra-photo-solver/calculator';

/** The exponent of each variable; none is zero. */
export type Powers = Readonly<Record<string, number>>;

export interface Monomial {
  readonly coefficient: Rational;
  readonly powers: Powers;
}

export function totalDegree(powers: Powers): number {
  let degree = 0;
  for (const name in powers) degree += powers[name] ?? 0;
  return degree;
}

/** Joins the two exponents of each variable, dropping those that come to zero. */
export function joinPowers(a: Powers, b: Powers, join: (first: number, second: number) => number): Powers {
  const joined: Record<string, number> = {};
  const put = (name: string): void => {
    const exponent = join(a[name] ?? 0, b[name] ?? 0);
    if (exponent !== 0) joined[name] = exponent;
  };
  for (const name in a) put(name);
  for (const name in b) if (!(name in a)) put(name);
  return joined;
}

/** Standard form: the higher total degree first, then the higher power of the earlier letter. */
export function comparePowers(a: Powers, b: Powers): number {
  const byDegree = totalDegree(b) - totalDegree(a);
  if (byDegree !== 0) return byDegree;
  let deciding: string | null = null;
  for (const name in a) if (a[name] !== b[name] && (deciding === null || name < deciding)) deciding = name;
  for (const name in b) if (a[name] !== b[name] && (deciding === null || name < deciding)) deciding = name;
  return deciding === null ? 0 : (b[deciding] ?? 0) - (a[deciding] ?? 0);
}

export function multiplyMonomials(a: Monomial, b: Monomial): Monomial {
  const coefficient = a.coefficient.multiply(b.coefficient);
  if (totalDegree(a.powers) === 0) return { coefficient, powers: b.powers };
  if (totalDegree(b.powers) === 0) return { coefficient, powers: a.powers };
  return { coefficient, powers: joinPowers(a.powers, b.powers, (first, second) => first + second) };
}

/** Null where a variable would be left with a negative exponent. */
export function divideMonomials(a: Monomial, b: Monomial): Monomial | null {
  const powers = joinPowers(a.powers, b.powers, (first, second) => first - second);
  if (Object.values(powers).some((exponent) => exponent < 0)) return null;
  return { coefficient: a.coefficient.divide(b.coefficient), powers };
}

/** The monomial whose `index`-th power this is, if there is one. */
export function monomialRoot(monomial: Monomial, index: number): Monomial | null {
  if (Object.values(monomial.powers).some((exponent) => exponent % index !== 0)) return null;
  const coefficient = monomial.coefficient.root(index);
  return coefficient && { coefficient, powers: joinPowers(monomial.powers, {}, (power) => power / index) };
}
