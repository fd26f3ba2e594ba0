import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, nodesOf, sum } from '@algebra-photo-solver/notation';
import { scaled } from '../../core/convert';
import { isLogarithm, type Logarithm, logarithmOf } from '../../core/logarithm';
import { contains, termsOf } from '../../core/shape';
import { splitTerm } from '../../core/term';
import { simplified } from '../../toolkit';

/** A number, times any other factors, times at most one logarithm. */
export interface LogTerm {
  readonly coefficient: Rational;
  readonly factors: readonly Expression[];
  readonly logarithm: Logarithm | null;
}

export function hasLogarithm(tree: Expression): boolean {
  return contains(tree, isLogarithm);
}

export function logarithmsIn(tree: Expression): Logarithm[] {
  return nodesOf(tree).flatMap((node) => logarithmOf(node) ?? []);
}

/** The term times something with no logarithm. */
export function multiplied(term: LogTerm, by: Expression): LogTerm {
  const { coefficient, above, below } = splitTerm(by);
  return below.length > 0
    ? { ...term, factors: [...term.factors, by] }
    : { ...term, coefficient: term.coefficient.multiply(coefficient), factors: [...term.factors, ...above] };
}

/** With brackets multiplied out. Null where logarithms are multiplied, divided or raised to a power. */
export function logTermsOf(tree: Expression): LogTerm[] | null {
  const terms: LogTerm[] = [];
  for (const term of termsOf(tree)) {
    const { coefficient, above, below } = splitTerm(term);
    const [holder, another] = above.filter(hasLogarithm);
    if (another || below.length > 0) return null;
    const factors = above.filter((factor) => factor !== holder);
    const logarithm = holder ? logarithmOf(holder) : null;
    const inner =
      holder && !logarithm
        ? holder.kind === 'sum' && logTermsOf(holder)
        : [{ coefficient: Rational.ONE, factors: [], logarithm }];
    if (!inner) return null;
    terms.push(...inner.map((each) => multiplied(each, scaled(coefficient, factors))));
  }
  return terms;
}

export function treeOfLog({ of, argument }: Logarithm): Expression {
  return of(argument);
}

export function sumOfTerms(terms: readonly LogTerm[]): Expression {
  return sum(
    terms.flatMap(({ coefficient, factors, logarithm }) =>
      termsOf(scaled(coefficient, [...factors, ...(logarithm ? [treeOfLog(logarithm)] : [])])),
    ),
  );
}

/** Null unless it can be written with no logarithm. */
export function exactValue(logarithm: Logarithm): Expression | null {
  const value = simplified(treeOfLog(logarithm), { positiveVariables: true });
  return hasLogarithm(value) ? null : value;
}
