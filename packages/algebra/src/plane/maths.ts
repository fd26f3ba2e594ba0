import {
  type Expression,
  number,
  parse,
  type Relation,
  sameTree,
  type Statement,
  subscriptsAsVariables,
  variable,
} from '@algebra-photo-solver/notation';
import { type Conditions, NO_CONDITIONS } from '@algebra-photo-solver/questions';
import { fromPolynomial, toPolynomial } from '../core/convert';
import { hasDecimal, numberTree } from '../core/numbers';
import { hasImaginary } from '../core/shape';
import { aside, type Mention, opening, type Step, type StepRule } from '../steps/step';
import { asides, isTrueAt, rationalOf, realSign, simplified, simplify, substitute } from '../toolkit';

export type Values = Readonly<Record<string, Expression>>;

/** A result and the steps that reach it. */
export interface Found<Value> {
  readonly steps: readonly Step[];
  readonly value: Value;
}

export const ZERO = number(0);
export const ONE = number(1);

const parsed = new Map<string, Statement>();

function filled(text: string, values: Values | undefined): Statement {
  let tree = parsed.get(text);
  if (!tree) {
    const read = parse(text, { functions: [], imaginary: false, euler: false });
    if (!read.ok) throw new TypeError(`Not a formula: ${text}`);
    parsed.set(text, (tree = read.tree));
  }
  return values ? substitute(subscriptsAsVariables(tree), values) : tree;
}

/** One of our own formulas, with values put in for its letters and nothing worked out. */
export function maths(text: string, values?: Values): Expression {
  return filled(text, values) as Expression;
}

export function formula(text: string, values?: Values): Relation {
  return filled(text, values) as Relation;
}

/** In its simplest form, with decimals only where it had some. */
export function exact(tree: Expression): Expression {
  const polynomial = toPolynomial(tree);
  return polynomial
    ? fromPolynomial(polynomial, { decimals: hasDecimal(tree) })
    : simplified(tree, { complex: hasImaginary(tree) });
}

/** A number as a decimal, where it comes from maths that has decimals. */
export function writtenLike(source: Statement, value: Expression): Expression {
  const rational = rationalOf(value);
  return rational ? numberTree(rational, hasDecimal(source)) : value;
}

export function isNil(tree: Expression): boolean {
  return realSign(exact(tree)) === 0;
}

/** Whether a relation, or several joined by "and" or "or", is true with these values for its letters. */
export function isMet(
  statement: Statement,
  values: Values = {},
  conditions: Conditions = NO_CONDITIONS,
): boolean {
  if (statement.kind !== 'compound')
    return isTrueAt(statement as Relation, values, { ...conditions, decimals: false });
  const met = statement.parts.map((part) => isMet(part, values, conditions));
  return statement.joiner === 'or' ? met.includes(true) : !met.includes(false);
}

/** "a = b = c", leaving out a side that repeats the one before it. */
export function chain(...all: readonly Expression[]): Relation {
  const sides = all.filter((side, at) => at < 2 || !sameTree(side, all[at - 1] as Expression));
  return { kind: 'relation', sides, signs: sides.slice(1).map(() => '=') };
}

/** One step, "m = (6 - 3)/(4 - 0) = 3/4", that opens into its arithmetic. */
export function workedOut(
  rule: StepRule,
  name: string | Expression,
  tree: Expression,
  ...about: Mention[]
): Found<Expression> {
  const value = exact(tree);
  const { steps } = simplify(tree, { complex: hasImaginary(tree) });
  const shown = chain(typeof name === 'string' ? variable(name) : name, tree, value);
  return { steps: [opening(aside(rule, shown, ...about), steps.length > 1 ? asides(steps) : [])], value };
}

/** One step that shows where some side work ends, and opens into it. */
export function summary(
  rule: StepRule,
  shown: Step['shown'],
  steps: readonly Step[],
  ...about: Mention[]
): Step {
  return opening(aside(rule, shown, ...about), steps.length > 1 ? asides(steps) : []);
}

/** A value that needs no steps. */
export function known<Value>(value: Value): Found<Value> {
  return { steps: [], value };
}
