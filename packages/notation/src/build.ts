import type {
  Compound,
  ConstantName,
  Expression,
  FunctionName,
  Joiner,
  Relation,
  RelationSign,
  Statement,
} from './tree';

/** An integer, or decimal digits. A minus sign becomes a `negate` node. */
export function number(value: string | bigint | number): Expression {
  const digits = String(value);
  return digits.startsWith('-') ? negate(number(digits.slice(1))) : { kind: 'number', digits };
}

export function variable(name: string): Expression {
  return { kind: 'variable', name };
}

export function constant(name: ConstantName): Expression {
  return { kind: 'constant', name };
}

export function negate(operand: Expression): Expression {
  return { kind: 'negate', operand };
}

export function plusMinus(operand: Expression): Expression {
  return { kind: 'plusMinus', operand };
}

/** One term is returned as it is, and none is 0. */
export function sum(terms: readonly Expression[]): Expression {
  return terms.length > 1 ? { kind: 'sum', terms } : (terms[0] ?? number(0));
}

/** One factor is returned as it is, and none is 1. */
export function product(factors: readonly Expression[], explicit = false): Expression {
  return factors.length > 1 ? { kind: 'product', factors, explicit } : (factors[0] ?? number(1));
}

export function fraction(numerator: Expression, denominator: Expression): Expression {
  return { kind: 'fraction', numerator, denominator };
}

export function divide(dividend: Expression, divisor: Expression): Expression {
  return { kind: 'divide', dividend, divisor };
}

export function power(base: Expression, exponent: Expression): Expression {
  return { kind: 'power', base, exponent };
}

export function root(radicand: Expression, index: Expression | null = null): Expression {
  return { kind: 'root', index, radicand };
}

export function log(argument: Expression, base: Expression | null = null): Expression {
  return { kind: 'log', base, argument };
}

export function call(name: FunctionName, argument: Expression): Expression {
  return { kind: 'call', name, argument };
}

export function relation(left: Expression, sign: RelationSign, right: Expression): Relation {
  return { kind: 'relation', sides: [left, right], signs: [sign] };
}

/** One part is returned as it is. */
export function compound<Part extends Statement>(joiner: Joiner, parts: readonly Part[]): Part | Compound {
  return parts.length === 1 ? (parts[0] as Part) : { kind: 'compound', joiner, parts };
}
