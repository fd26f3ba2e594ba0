import { Rational } from '@algebra-photo-solver/calculator';
import {
  apply,
  type Expression,
  type ExpressionOf,
  fraction,
  negate,
  nodesOf,
  print,
  product,
  recurringValue,
  type RelationSign,
  type Statement,
  sum,
} from '@algebra-photo-solver/notation';
import type { Rounding } from '@algebra-photo-solver/questions';
import { spend } from '../../core/limits';
import { Undecided } from '../undecided';
import { Complex } from './complex';
import {
  divide,
  fallingProduct,
  inverseTrigonometric,
  logarithm,
  oneDegree,
  raise,
  real,
  type Result,
  trigonometric,
  wholeNumber,
} from './functions';
import { Real } from './real';

/** The x and the formula of f(x) = …. */
export interface Definition {
  readonly parameters: readonly string[];
  readonly formula: Expression;
}

export interface Setting {
  readonly letters: Readonly<Record<string, Complex>>;
  readonly functions?: Readonly<Record<string, Definition>>;
  /** Whether a negative number has a square root. */
  readonly complex: boolean;
  readonly radians: boolean;
  /** Values are compared only where this holds. */
  readonly given?: Statement | null;
  /** The rounding that lets a decimal stand alone as the answer. */
  readonly rounding?: Rounding | 'any' | null;
}

const HUNDREDTH = new Complex(Real.of(Rational.of(1, 100)));
const TEN = Real.of(Rational.of(10));

export function withLetter(setting: Setting, name: string, value: Real | Complex): Setting {
  const letter = value instanceof Complex ? value : new Complex(value);
  return { ...setting, letters: { ...setting.letters, [name]: letter } };
}

function call({ name, argument }: ExpressionOf<'call'>, setting: Setting): Result {
  const isOfAngle = !['abs', 'ln', 'asin', 'acos', 'atan'].includes(name);
  const radians =
    setting.radians ||
    (isOfAngle && nodesOf(argument).some((part) => part.kind === 'constant' && part.name === 'pi'));
  const value = evaluate(argument, radians === setting.radians ? setting : { ...setting, radians });
  if (typeof value === 'string') return value;
  if (name === 'abs') return new Complex(value.abs());
  if (name === 'ln') return logarithm(real(value), null);
  const unit = radians ? Real.ONE : oneDegree();
  if (isOfAngle) return trigonometric(name, real(value).multiply(unit));
  const angle = inverseTrigonometric(name, real(value));
  return angle === null ? 'undefined' : new Complex(angle.divide(unit).tidied());
}

function applied(node: ExpressionOf<'apply'>, setting: Setting): Result {
  const { [node.name]: definition, ...others } = setting.functions ?? {};
  if (node.inverse || definition?.parameters.length !== node.arguments.length) throw new Undecided();
  let inside: Setting = { ...setting, functions: others };
  for (const [place, argument] of node.arguments.entries()) {
    const value = evaluate(argument, setting);
    if (typeof value === 'string') return value;
    inside = withLetter(inside, definition.parameters[place] ?? '', value);
  }
  return evaluate(definition.formula, inside);
}

/** (f + g)(x) as f(x) + g(x). */
export function spelledOut({ operator, names, argument }: ExpressionOf<'combination'>): Expression {
  if (operator === '∘') return names.reduceRight((inner, name) => apply(name, [inner]), argument);
  const join = (a: Expression, b: Expression): Expression =>
    operator === '×'
      ? product([a, b])
      : operator === '÷'
        ? fraction(a, b)
        : sum([a, operator === '+' ? b : negate(b)]);
  return names.map((name) => apply(name, [argument])).reduce(join);
}

function summed(node: ExpressionOf<'summation'>, from: Complex, to: Complex, setting: Setting): Result {
  const [first, last] = [wholeNumber(from), wholeNumber(to)];
  if (first === null || last === null) throw new Undecided();
  let total = new Complex(Real.ZERO);
  for (let index = first; index <= last; index++) {
    const term = evaluate(node.term, withLetter(setting, node.index, Real.of(Rational.of(index))));
    if (typeof term === 'string') return term;
    total = total.add(term);
  }
  return total;
}

/** The value of an expression with numbers for its letters, or why it has none. */
export function evaluate(node: Expression, setting: Setting): Result {
  spend(1);
  const one = (operand: Expression, then: (value: Complex) => Result): Result => {
    const value = evaluate(operand, setting);
    return typeof value === 'string' ? value : then(value);
  };
  const two = (first: Expression, second: Expression, then: (a: Complex, b: Complex) => Result): Result =>
    one(first, (a) => one(second, (b) => then(a, b)));
  const fold = (operands: readonly Expression[], join: (a: Complex, b: Complex) => Complex): Result =>
    operands
      .map((operand) => evaluate(operand, setting))
      .reduce((a, b) => (typeof a === 'string' ? a : typeof b === 'string' ? b : join(a, b)));

  switch (node.kind) {
    case 'number':
      return new Complex(Real.of(Rational.fromDigits(node.digits)));
    case 'mixed': {
      if (BigInt(node.denominator) === 0n) return 'undefined';
      const part = Rational.of(BigInt(node.numerator), BigInt(node.denominator));
      return new Complex(Real.of(Rational.fromDigits(node.whole).add(part)));
    }
    case 'recurring': {
      const { numerator, denominator } = recurringValue(node);
      return new Complex(Real.of(Rational.of(numerator, denominator)));
    }
    case 'subscript':
    case 'variable': {
      const value = setting.letters[node.kind === 'variable' ? node.name : print(node)];
      if (value === undefined) throw new Undecided();
      return value;
    }
    case 'constant':
      if (node.name === 'infinity') throw new Undecided();
      return node.name === 'i' ? Complex.I : new Complex(node.name === 'pi' ? Real.pi() : Real.ONE.exp());
    case 'sum':
      return fold(node.terms, (a, b) => a.add(b));
    case 'product':
      return fold(node.factors, (a, b) => a.multiply(b));
    case 'negate':
      return one(node.operand, (value) => value.negate());
    case 'percent':
      return one(node.operand, (value) => value.multiply(HUNDREDTH));
    case 'fraction':
      return two(node.numerator, node.denominator, divide);
    case 'divide':
      return two(node.dividend, node.divisor, divide);
    case 'power':
      return two(node.base, node.exponent, (base, exponent) => raise(base, real(exponent), setting.complex));
    case 'root':
      if (node.index === null)
        return one(node.radicand, (value) => raise(value, Real.of(Rational.HALF), setting.complex));
      return two(node.radicand, node.index, (value, index) =>
        index.isZero() ? 'undefined' : raise(value, real(index).reciprocal(), setting.complex),
      );
    case 'log':
      if (node.base === null) return one(node.argument, (value) => logarithm(real(value), TEN));
      return two(node.argument, node.base, (value, base) => logarithm(real(value), real(base)));
    case 'call':
      return call(node, setting);
    case 'degrees':
      return one(node.operand, (value) =>
        setting.radians ? value.multiply(new Complex(oneDegree())) : value,
      );
    case 'factorial':
      return one(node.operand, (value) => fallingProduct(value, value));
    case 'choose':
      return two(node.n, node.r, (n, r) => {
        const [ordered, orders] = [fallingProduct(n, r), fallingProduct(r, r)];
        if (node.counting === 'permutations' || typeof ordered === 'string') return ordered;
        return typeof orders === 'string' ? orders : divide(ordered, orders);
      });
    case 'summation':
      return two(node.from, node.to, (from, to) => summed(node, from, to, setting));
    case 'piecewise': {
      const piece = node.pieces.find(({ condition }) => holds(condition, setting));
      return piece ? evaluate(piece.value, setting) : 'undefined';
    }
    case 'apply':
      return applied(node, setting);
    case 'combination':
      return evaluate(spelledOut(node), setting);
    case 'plusMinus':
      throw new Undecided();
  }
}

/** Null where the expression is undefined or not a real number. */
export function realValue(node: Expression, setting: Setting): Real | null {
  const value = evaluate(node, setting);
  return typeof value === 'string' || !value.isReal() ? null : value.re;
}

export function signFits(sign: RelationSign, order: number): boolean {
  if (sign === '≈') throw new Undecided();
  return (order < 0 ? '<≤≠' : order > 0 ? '>≥≠' : '=≤≥').includes(sign);
}

/** Whether the statement is true with these numbers for its letters. Where it is undefined it is not. */
export function holds(statement: Statement, setting: Setting): boolean {
  if (statement.kind === 'compound') {
    const test = (part: Statement): boolean => holds(part, setting);
    return statement.joiner === 'or' ? statement.parts.some(test) : statement.parts.every(test);
  }
  if (statement.kind !== 'relation') throw new Undecided();
  const values = statement.sides.map((side) => evaluate(side, setting));
  return statement.signs.every((sign, index) => {
    const [left, right] = [values[index], values[index + 1]];
    if (typeof left !== 'object' || typeof right !== 'object') return false;
    if (left.isReal() && right.isReal()) return signFits(sign, left.re.compare(right.re));
    return sign === (left.equals(right) ? '=' : '≠');
  });
}
