import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, fraction, negate, number, power, product } from '@algebra-photo-solver/notation';
import { rationalOf, scaled } from './convert';
import { FAULTS, NoValue } from './faults';
import { spend } from './limits';
import { numberTree, numberValue, numeralValue } from './numbers';
import { baseOf, contains, keyOf } from './shape';

/** A term's sign, and its factors above and below the bar, as written. */
export interface Parts {
  readonly negative: boolean;
  readonly above: readonly Expression[];
  readonly below: readonly Expression[];
}

/** A term with its numbers multiplied together. */
export interface Term {
  readonly coefficient: Rational;
  readonly above: readonly Expression[];
  readonly below: readonly Expression[];
}

export const ONE = number(1);

export function isOne(node: Expression): boolean {
  return node.kind === 'number' && node.digits === '1';
}

/** A ÷ sign is a factor like any other, unless `opensDivide`. */
export function partsOf(node: Expression, opensDivide = false): Parts {
  const parts = { negative: false, above: [] as Expression[], below: [] as Expression[] };
  const gather = (piece: Expression, side: Expression[], otherSide: Expression[]): void => {
    if (piece.kind === 'negate') {
      parts.negative = !parts.negative;
      gather(piece.operand, side, otherSide);
    } else if (piece.kind === 'product') for (const factor of piece.factors) gather(factor, side, otherSide);
    else if (piece.kind === 'fraction') {
      gather(piece.numerator, side, otherSide);
      gather(piece.denominator, otherSide, side);
    } else if (opensDivide && piece.kind === 'divide') {
      gather(piece.dividend, side, otherSide);
      gather(piece.divisor, otherSide, side);
    } else side.push(piece);
  };
  gather(node, parts.above, parts.below);
  spend((parts.above.length + parts.below.length) / 16);
  return parts;
}

export function isNumeral(node: Expression): boolean {
  return node.kind === 'number';
}

function termFrom(parts: Parts, read: (factor: Expression) => Rational | null): Term {
  let coefficient = parts.negative ? Rational.MINUS_ONE : Rational.ONE;
  const others = (factors: readonly Expression[], isBelow: boolean): Expression[] =>
    factors.filter((factor) => {
      const value = read(factor);
      if (isBelow && value?.isZero()) throw new NoValue(null, FAULTS.zeroDenominator);
      if (value) coefficient = isBelow ? coefficient.divide(value) : coefficient.multiply(value);
      return !value;
    });
  const [above, below] = [others(parts.above, false), others(parts.below, true)];
  return { coefficient, above, below };
}

/** Only numerals go into the coefficient, so that 2^3x keeps its power to be worked out in a step. */
export function termOf(node: Expression): Term {
  return termFrom(partsOf(node), numeralValue);
}

/** Every rational factor goes into the coefficient: -3x ÷ (2^2(x + 1)) is -3/4, [x] and [x + 1]. */
export function splitTerm(node: Expression): Term {
  return termFrom(partsOf(node, true), rationalOf);
}

export function exponentOf(factor: Expression): Expression {
  return factor.kind === 'power' ? factor.exponent : ONE;
}

/** Null where the exponent is not a plain number. */
export function exponentValue(factor: Expression): Rational | null {
  return factor.kind === 'power' ? numberValue(factor.exponent) : Rational.ONE;
}

export function toThe(base: Expression, exponent: Rational): Expression {
  if (exponent.isZero()) return ONE;
  return exponent.isOne() ? base : power(base, numberTree(exponent));
}

export function signed(negative: boolean, node: Expression): Expression {
  return negative ? negate(node) : node;
}

export function isImaginaryUnit(node: Expression): boolean {
  return node.kind === 'constant' && node.name === 'i';
}

/** Whether it holds a root or i: what does not belong in a denominator. */
export function hasSurd(node: Expression): boolean {
  return contains(node, (part) => part.kind === 'root' || isImaginaryUnit(part));
}

/** Factors side by side where that reads clearly, and with times signs otherwise. Factors of 1 are left out. */
export function productOf(factors: readonly Expression[]): Expression {
  const kept = factors.filter((factor) => !isOne(factor));
  const bases = kept.map(baseOf);
  const isUnclear =
    bases.some((base, place) => (place > 0 && isNumeral(base)) || kept[place]?.kind === 'product') ||
    kept.filter((factor) => factor.kind === 'root').length > 1 ||
    new Set(bases.map(keyOf)).size < bases.length;
  return product(kept, isUnclear);
}

export function fromParts({ negative, above, below }: Parts): Expression {
  const [top, bottom] = [productOf(above), productOf(below)];
  return signed(negative, isOne(bottom) ? top : fraction(top, bottom));
}

function placeInTerm(factor: Expression): string {
  const base = baseOf(factor);
  if (isImaginaryUnit(base)) return '4';
  if (base.kind === 'variable') return `2${base.name}`;
  if (base.kind === 'constant') return base.name === 'pi' ? '1' : '5';
  if (base.kind === 'call' && base.name === 'abs') return '3';
  if (base.kind === 'number') return '5';
  return base.kind === 'sum' ? '6' : base.kind === 'root' ? '7' : '8';
}

/** As books order them: π, letters alphabetically, brackets, then roots and functions. */
export function inBookOrder(factors: readonly Expression[]): Expression[] {
  return factors
    .filter((factor) => !isOne(factor))
    .map((factor, written) => ({ factor, written, place: placeInTerm(factor) }))
    .sort((a, b) => (a.place === b.place ? a.written - b.written : a.place < b.place ? -1 : 1))
    .map(({ factor }) => factor);
}

/** A term over one bar, such as -3x/(4y). */
export function asOneFraction({ coefficient, above, below }: Term, decimals = false): Expression {
  const size = coefficient.abs();
  const isDecimal = decimals && size.toDecimalText() !== null;
  const top = isDecimal ? size : Rational.of(size.numerator);
  const side = (value: Rational, factors: readonly Expression[]): Expression =>
    scaled(value, inBookOrder(factors), isDecimal);
  const [numerator, denominator] = [
    side(top, above),
    side(isDecimal ? Rational.ONE : Rational.of(size.denominator), below),
  ];
  if (size.isZero()) return number(0);
  return signed(coefficient.isNegative(), isOne(denominator) ? numerator : fraction(numerator, denominator));
}

/** A term as books write it: (3/4)x, but -3x/(4y) where it divides by more than a number. */
export function fromTerm(term: Term, decimals = false): Expression {
  const hasDivisor = term.below.some((factor) => !isOne(factor));
  return hasDivisor
    ? asOneFraction(term, decimals)
    : scaled(term.coefficient, inBookOrder(term.above), decimals);
}

/** The items that share each key, in order of first appearance. */
export function groupBy<Item>(items: readonly Item[], keyFor: (item: Item) => string): [Item, ...Item[]][] {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyFor(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

/** As a term of a sum that shows the adding: the -2 of 5 + (-2). */
export function added(term: Expression): Expression {
  return term.kind === 'negate' ? { ...term, added: true } : term;
}
