import {
  type Expression,
  negate,
  number,
  power,
  product,
  type Relation,
  sameTree,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { toPolynomial } from '../../core/convert';
import { refuse } from '../../core/decline';
import { exact, isMet, maths } from '../../plane/maths';
import type { Step } from '../../steps/step';
import { rationalOf, substitute } from '../../toolkit';
import { type Kind, type Known } from './clues';
import { integerOf, type Naming, withTerms } from './naming';

export interface Progression {
  readonly kind: Kind;
  readonly first: Expression;
  /** The common difference or ratio. */
  readonly step: Expression;
}

export interface Explicit {
  readonly kind: 'explicit';
  readonly formula: Expression;
}

export interface Recursive {
  readonly kind: 'recursive';
  readonly recursion: Relation;
  /** The terms that it starts from, in order. */
  readonly seeds: readonly [Known, ...Known[]];
}

export type Law = Progression | Explicit | Recursive;

/** A law that fits the clues, and the steps that find it. */
export interface Sequence<Its extends Law = Law> {
  readonly naming: Naming;
  readonly law: Its;
  readonly steps: readonly Step[];
}

export function isProgression(law: Law): law is Progression {
  return law.kind === 'arithmetic' || law.kind === 'geometric';
}

export const FORMULAS = {
  arithmetic: {
    letter: 'd',
    called: 'an arithmetic',
    term: 'a + (n - 1)d',
    sum: '(n/2)(2a + (n - 1)d)',
    next: 'a + d',
  },
  geometric: {
    letter: 'r',
    called: 'a geometric',
    term: 'a × r^(n - 1)',
    sum: '(a(1 - r^n))/(1 - r)',
    next: 'r × a',
  },
} as const;

/** One of a progression's formulas with its values in, and nothing worked out. */
export function filledIn(
  formula: 'term' | 'sum' | 'next',
  { kind, first, step }: Progression,
  n: Expression,
): Expression {
  const isConstant = formula === 'sum' && kind === 'geometric' && rationalOf(step)?.isOne();
  return maths(isConstant ? 'n × a' : FORMULAS[kind][formula], { a: first, d: step, r: step, n });
}

/** A number times a power, as books write it: 2^n, -3 × 2^n, 5(1/2)^n. */
export function timesPower(factor: Expression, base: Expression, exponent: Expression): Expression {
  if (factor.kind === 'negate') return negate(timesPower(factor.operand, base, exponent));
  const raised = power(base, exponent);
  return rationalOf(factor)?.isOne() ? raised : product([factor, raised], base.kind === 'number');
}

export function generalTermOf(law: Progression | Explicit, index: string): Expression {
  if (law.kind === 'explicit') return law.formula;
  const n = variable(index);
  if (law.kind === 'arithmetic') return exact(filledIn('term', law, n));
  return sameTree(law.first, law.step)
    ? power(law.step, n)
    : timesPower(law.first, law.step, maths('n - 1', { n }));
}

/** A formula with a place put in, and the piece for that place chosen. */
export function formulaAt(formula: Expression, index: string, place: number): Expression {
  const values = { [index]: number(place) };
  if (formula.kind !== 'piecewise') return substitute(formula, values);
  const piece = formula.pieces.find(({ condition }) => isMet(condition, values));
  return substitute(piece?.value ?? refuse(`The formula has no piece for ${index} = ${place}.`), values);
}

/** The right side of a recursive rule for one place, with the earlier terms put in. */
export function recursionAt(
  { sides: [left, right] }: Relation,
  index: string,
  place: number,
  termAt: (place: number) => Expression,
): Expression {
  const placeWhen = (tree: Expression, n: number): number => integerOf(formulaAt(tree, index, n)) ?? NaN;
  const offset = integerOf(withTerms(left as Expression, (term) => number(placeWhen(term.place, 0)))) ?? NaN;
  const n = place - offset;
  const filled = withTerms(right as Expression, (term) => {
    const earlier = placeWhen(term.place, n);
    return earlier < place
      ? termAt(earlier)
      : refuse('A recursive rule must give each term from earlier ones.');
  });
  return formulaAt(filled, index, n);
}

/** Whether a formula is a constant times powers whose exponents are linear in the letter. */
export function isExponential(formula: Expression, letter: string): boolean {
  if (!variablesOf(formula).includes(letter)) return true;
  if (formula.kind === 'negate') return isExponential(formula.operand, letter);
  if (formula.kind === 'product') return formula.factors.every((factor) => isExponential(factor, letter));
  if (formula.kind === 'fraction')
    return [formula.numerator, formula.denominator].every((part) => isExponential(part, letter));
  return (
    formula.kind === 'power' &&
    !variablesOf(formula.base).includes(letter) &&
    isLinear(formula.exponent, letter)
  );
}

export function isLinear(formula: Expression, letter: string): boolean {
  return (toPolynomial(formula)?.degree(letter) ?? Infinity) <= 1;
}
