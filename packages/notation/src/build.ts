import type {
  Compound,
  ConstantName,
  Expression,
  FunctionName,
  ExpressionOf,
  Interval,
  Joiner,
  List,
  Piece,
  Point,
  Ratio,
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

export function percent(operand: Expression): Expression {
  return { kind: 'percent', operand };
}

export function factorial(operand: Expression): Expression {
  return { kind: 'factorial', operand };
}

export function degrees(operand: Expression): Expression {
  return { kind: 'degrees', operand };
}

export function recurring(digits: string, repeating: string): Expression {
  return { kind: 'recurring', digits, repeating };
}

export function subscript(name: string, index: Expression): Expression {
  return { kind: 'subscript', name, index };
}

export function apply(name: string, given: readonly Expression[], inverse = false): Expression {
  return { kind: 'apply', name, arguments: given, ...(inverse && { inverse }) };
}

export function combination(
  operator: ExpressionOf<'combination'>['operator'],
  names: readonly string[],
  argument: Expression,
): Expression {
  return { kind: 'combination', operator, names, argument };
}

export function choose(
  counting: ExpressionOf<'choose'>['counting'],
  n: Expression,
  r: Expression,
): Expression {
  return { kind: 'choose', counting, n, r };
}

export function summation(index: string, from: Expression, to: Expression, term: Expression): Expression {
  return { kind: 'summation', index, from, to, term };
}

export function piecewise(pieces: readonly Piece[]): Expression {
  return { kind: 'piecewise', pieces };
}

export function point(coordinates: readonly Expression[]): Point {
  return { kind: 'point', coordinates };
}

export function interval(
  from: Expression,
  to: Expression,
  includesFrom = false,
  includesTo = false,
): Interval {
  return { kind: 'interval', from, to, includesFrom, includesTo };
}

/** An interval as it is, and a point with two coordinates as the open interval that is written the same way. */
export function asInterval(tree: Statement): Interval | null {
  if (tree.kind === 'interval') return tree;
  const [from, to, third] = tree.kind === 'point' ? tree.coordinates : [];
  return from && to && !third ? interval(from, to) : null;
}

export function list(items: readonly Statement[], { braces = false, continues = false } = {}): List {
  return { kind: 'list', items, braces, continues };
}

/** 2, 5, …, 50, or with `isSeries` 2 + 5 + … + 50. With no ending it goes on for ever. */
export function dotted(items: readonly Statement[], ending: readonly Expression[], isSeries = false): List {
  return {
    ...list(items, { continues: true }),
    ...(ending.length > 0 && { ending }),
    ...(isSeries && { isSeries }),
  };
}

export function ratio(terms: readonly Expression[]): Ratio {
  return { kind: 'ratio', terms };
}

export function relation(left: Expression, sign: RelationSign, right: Expression): Relation {
  return { kind: 'relation', sides: [left, right], signs: [sign] };
}

/** One part is returned as it is. */
export function compound<Part extends Statement>(joiner: Joiner, parts: readonly Part[]): Part | Compound {
  return parts.length === 1 ? (parts[0] as Part) : { kind: 'compound', joiner, parts };
}
