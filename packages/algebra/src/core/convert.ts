import { Rational } from '@algebra-photo-solver/calculator';
import {
  constant,
  type Expression,
  fraction,
  negate,
  number,
  power,
  product,
  recurringValue,
  sum,
  variable,
} from '@algebra-photo-solver/notation';
import { divide, gcd } from './division';
import type { Factorization } from './factorize';
import { FAULTS, NoValue } from './faults';
import { MAX_DEGREE, tooLarge } from './limits';
import type { Monomial } from './monomial';
import { numberTree, numberValue, numeralValue } from './numbers';
import { Polynomial } from './polynomial';
import { hasVariable, keyOf } from './shape';

/** Lets parts that are no polynomial, such as √2, π or 2^x, stand in one as variables of their own. */
export class Atoms {
  private readonly trees = new Map<string, Expression>();

  nameOf(tree: Expression): string {
    // The tilde sorts after every letter, so atoms are written last in a term.
    const name = `~${keyOf(tree)}`;
    if (!this.trees.has(name)) this.trees.set(name, tree);
    return name;
  }

  /** Undefined for the name of an ordinary variable. */
  treeOf(name: string): Expression | undefined {
    return this.trees.get(name);
  }
}

const PI = new Atoms().nameOf(constant('pi'));

export interface Ratio {
  readonly numerator: Polynomial;
  readonly denominator: Polynomial;
}

export interface Writing {
  readonly decimals?: boolean;
  readonly atoms?: Atoms;
}

function whole(numerator: Polynomial): Ratio {
  return { numerator, denominator: Polynomial.ONE };
}

function over(numerator: Polynomial, denominator: Polynomial): Ratio {
  const divisor = denominator.constantValue();
  if (divisor?.isZero()) throw new NoValue(null, FAULTS.zeroDenominator);
  return divisor ? whole(numerator.scale(divisor.reciprocal())) : { numerator, denominator };
}

function add(a: Ratio, b: Ratio): Ratio {
  if (a.denominator.equals(b.denominator)) return { ...a, numerator: a.numerator.add(b.numerator) };
  const numerator = a.numerator.mul(b.denominator).add(b.numerator.mul(a.denominator));
  return over(numerator, a.denominator.mul(b.denominator));
}

function multiply(a: Ratio, b: Ratio): Ratio {
  return { numerator: a.numerator.mul(b.numerator), denominator: a.denominator.mul(b.denominator) };
}

function raise({ numerator, denominator }: Ratio, exponent: Rational): Ratio {
  const times = exponent.abs().toNumber();
  if (times === 0 && numerator.isZero()) throw new NoValue(power(number(0), number(0)), FAULTS.powerOfZero);
  if (times > MAX_DEGREE && numerator.degree() + denominator.degree() > 0) throw tooLarge('The degree is');
  if (!Number.isSafeInteger(times)) throw tooLarge('The exponent is');
  if (denominator === Polynomial.ONE && !exponent.isNegative()) return whole(numerator.pow(times));
  const [top, bottom] = [numerator.pow(times), denominator.pow(times)];
  return exponent.isNegative() ? over(bottom, top) : over(top, bottom);
}

function readRatio(tree: Expression, atoms: Atoms | undefined): Ratio | null {
  const read = (child: Expression): Ratio | null => readRatio(child, atoms);
  const fold = (parts: readonly Expression[], join: (a: Ratio, b: Ratio) => Ratio): Ratio | null =>
    parts.map(read).reduce((a, b) => a && b && join(a, b));
  const quotient = (a: Ratio, b: Ratio): Ratio => multiply(a, over(b.denominator, b.numerator));
  switch (tree.kind) {
    case 'number':
      return whole(Polynomial.constant(Rational.fromDigits(tree.digits)));
    case 'mixed':
      return read(sum([number(tree.whole), fraction(number(tree.numerator), number(tree.denominator))]));
    case 'percent':
      return read(fraction(tree.operand, number(100)));
    case 'recurring': {
      const { numerator, denominator } = recurringValue(tree);
      return whole(Polynomial.constant(Rational.of(numerator, denominator)));
    }
    case 'variable':
      return whole(Polynomial.variable(tree.name));
    case 'negate': {
      const operand = read(tree.operand);
      return operand && { numerator: operand.numerator.neg(), denominator: operand.denominator };
    }
    case 'sum': {
      const terms = tree.terms.map(read);
      if (terms.some((term) => term?.denominator !== Polynomial.ONE))
        return terms.reduce((a, b) => a && b && add(a, b));
      return whole(Polynomial.sum(terms.map((term) => term?.numerator ?? Polynomial.ZERO)));
    }
    case 'product':
      return fold(tree.factors, multiply);
    case 'fraction':
      return fold([tree.numerator, tree.denominator], quotient);
    case 'divide':
      return fold([tree.dividend, tree.divisor], quotient);
    case 'plusMinus':
      return null;
    case 'power': {
      const exponent = numeralValue(tree.exponent) ?? toPolynomial(tree.exponent)?.constantValue();
      if (!exponent?.isInteger()) break;
      const base = read(tree.base);
      return base && raise(base, exponent);
    }
  }
  return atoms ? whole(Polynomial.variable(atoms.nameOf(tree))) : null;
}

/** Null if the tree divides by a variable or, without `atoms`, holds a root, a function or the like. */
export function toPolynomial(tree: Expression, atoms?: Atoms): Polynomial | null {
  const ratio = readRatio(tree, atoms);
  return ratio?.denominator.degree() === 0 ? ratio.numerator : null;
}

/** The value of arithmetic on fractions and whole powers. */
export function rationalOf(tree: Expression): Rational | null {
  return numberValue(tree) ?? (hasVariable(tree) ? null : (toPolynomial(tree)?.constantValue() ?? null));
}

/** One polynomial over another, in lowest terms and with a primitive denominator. */
export function toRatio(tree: Expression, atoms?: Atoms): Ratio | null {
  const ratio = readRatio(tree, atoms);
  if (!ratio) return null;
  const common = gcd(ratio.numerator, ratio.denominator).scale(ratio.denominator.content());
  return {
    numerator: divide(ratio.numerator, common).quotient,
    denominator: divide(ratio.denominator, common).quotient,
  };
}

export function raised(base: Expression, exponent: number): Expression {
  return exponent === 1 ? base : power(base, number(exponent));
}

/** A number times some factors, as books write it: -x, (2/5)x, 3√2/4. */
export function scaled(coefficient: Rational, factors: readonly Expression[], decimals = false): Expression {
  if (coefficient.isZero() || factors.length === 0) return numberTree(coefficient, decimals);
  if (coefficient.isNegative()) return negate(scaled(coefficient.negate(), factors, decimals));
  if (coefficient.isOne()) return product(factors);
  const written = numberTree(coefficient, decimals);
  const isSurd = (factor: Expression): boolean =>
    factor.kind === 'root' || (factor.kind === 'constant' && factor.name !== 'i');
  if (written.kind !== 'fraction' || !factors.some(isSurd)) return product([written, ...factors]);
  return fraction(scaled(Rational.of(coefficient.numerator), factors), written.denominator);
}

export function fromMonomial({ coefficient, powers }: Monomial, writing: Writing = {}): Expression {
  const isPi = (name: string): number => Number(name === PI);
  const factors = Object.keys(powers)
    .sort()
    .sort((a, b) => isPi(b) - isPi(a))
    .map((name) => raised(writing.atoms?.treeOf(name) ?? variable(name), powers[name] ?? 1));
  return scaled(coefficient, factors, writing.decimals);
}

/** In standard form. Atoms do not count towards a term's degree, so 1 + √5 keeps its usual order. */
export function fromPolynomial(polynomial: Polynomial, writing: Writing = {}): Expression {
  const rank = ({ powers }: Monomial): number =>
    Object.entries(powers).reduce(
      (total, [name, exponent]) => total + (writing.atoms?.treeOf(name) ? 1 : -MAX_DEGREE * exponent),
      0,
    );
  const terms = writing.atoms ? [...polynomial.terms].sort((a, b) => rank(a) - rank(b)) : polynomial.terms;
  return sum(terms.map((term) => fromMonomial(term, writing)));
}

export function fromFactors({ content, factors }: Factorization, writing: Writing = {}): Expression {
  const trees = factors.map((factor) => raised(fromPolynomial(factor.base, writing), factor.power));
  return scaled(content, trees, writing.decimals);
}
