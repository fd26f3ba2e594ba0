import { recurringValue, type Expression, type FunctionName } from '@algebra-photo-solver/notation';
import { faultOf, NoValue, type Cause, type Fault } from '../faults';
import { exactExp, exactOf, ONE, PI, ZERO } from '../numbers/exact';
import { Rational, RationalError } from '../numbers/rational';
import { factorial } from './factorial';
import { inverseTrigonometry } from './inverseTrigonometry';
import { logarithm, logarithmToBase } from './logarithm';
import { IMPRECISE, PRECISIONS, type AngleMode, type Pass } from './pass';
import { power, root } from './power';
import { inRange } from './range';
import { DEGREE, trigonometry } from './trigonometry';
import { absolute, add, divide, multiply, negate, type Value } from './value';

const E = exactExp(Rational.ONE);
const TWO = exactOf(Rational.TWO);
const HUNDRED = exactOf(Rational.of(100));

function literal(digits: string): Value {
  return exactOf(Rational.fromDigits(digits));
}

function blame(node: Expression, pass: Pass): Pass {
  pass.place = node.span ?? null;
  return pass;
}

function fold(
  node: Expression,
  parts: readonly Expression[],
  start: Value,
  step: typeof add,
  pass: Pass,
): Value {
  let total: Value | null = null;
  for (const part of parts) {
    const value = valueOf(part, pass);
    total = total === null ? value : inRange(step(total, value, blame(node, pass)), pass);
  }
  return total ?? start;
}

function quotient(dividend: Expression, divisor: Expression, pass: Pass): Value {
  return divide(valueOf(dividend, pass), valueOf(divisor, pass), blame(divisor, pass));
}

function applied(name: FunctionName, argument: Value, pass: Pass): Value {
  if (name === 'abs') return absolute(argument);
  if (name === 'ln') return logarithm(name, argument, pass);
  if (name === 'asin' || name === 'acos' || name === 'atan') return inverseTrigonometry(name, argument, pass);
  return trigonometry(name, argument, pass);
}

/** Operands are worked out left to right, and the first fault met is the one reported. */
function compute(node: Expression, pass: Pass): Value {
  switch (node.kind) {
    case 'number':
      return literal(node.digits);
    case 'mixed': {
      const part = divide(literal(node.numerator), literal(node.denominator), blame(node, pass));
      return add(literal(node.whole), part, pass);
    }
    case 'sum':
      return fold(node, node.terms, ZERO, add, pass);
    case 'product':
      return fold(node, node.factors, ONE, multiply, pass);
    case 'negate':
      return negate(valueOf(node.operand, pass));
    case 'percent':
      return divide(valueOf(node.operand, pass), HUNDRED, pass);
    case 'factorial':
      return factorial(valueOf(node.operand, pass), blame(node, pass));
    case 'degrees':
      return multiply(valueOf(node.operand, pass), pass.angle === 'rad' ? DEGREE : ONE, pass);
    case 'recurring': {
      const { numerator, denominator } = recurringValue(node);
      return exactOf(Rational.of(numerator, denominator));
    }
    case 'fraction':
      return quotient(node.numerator, node.denominator, pass);
    case 'divide':
      return quotient(node.dividend, node.divisor, pass);
    case 'power':
      return power(valueOf(node.base, pass), valueOf(node.exponent, pass), blame(node, pass));
    case 'root':
      return root(
        node.index ? valueOf(node.index, pass) : TWO,
        valueOf(node.radicand, pass),
        blame(node, pass),
      );
    case 'log':
      return node.base
        ? logarithmToBase(valueOf(node.base, pass), valueOf(node.argument, pass), blame(node, pass))
        : logarithm('log', valueOf(node.argument, pass), blame(node, pass));
    case 'call':
      return applied(node.name, valueOf(node.argument, pass), blame(node, pass));
    default:
      if (node.kind === 'constant' && node.name === 'pi') return PI;
      if (node.kind === 'constant' && node.name === 'e') return E;
      blame(node, pass);
      throw new NoValue('notANumber');
  }
}

function valueOf(node: Expression, pass: Pass): Value {
  return inRange(compute(node, pass), blame(node, pass));
}

export type Evaluated<Reading> =
  { readonly reading: Reading } | { readonly cause: Cause; readonly fault: Fault };

function failure(cause: Cause, pass: Pass): Evaluated<never> {
  return { cause, fault: faultOf(cause, cause === 'tooMuchWork' ? null : pass.place) };
}

/** Evaluates the tree at rising precision until `read` can tell what it needs from the value. */
export function evaluate<Reading>(
  tree: Expression,
  angle: AngleMode,
  work: number,
  read: (value: Value, pass: Pass) => Reading,
): Evaluated<Reading> {
  const pass: Pass = { angle, bits: 0, workLeft: work, place: null, angles: [] };
  for (const bits of PRECISIONS) {
    pass.bits = bits;
    pass.angles = [];
    try {
      return { reading: read(valueOf(tree, pass), pass) };
    } catch (error) {
      if (error instanceof NoValue) return failure(error.why, pass);
      if (error instanceof RationalError) return failure('tooMuchWork', pass);
      if (error !== IMPRECISE) throw error;
    }
  }
  return failure('tooMuchWork', pass);
}
