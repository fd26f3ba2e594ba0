import { HUNDRED, numberTree, factorsOf, termsOf } from './engine';
import { Rational } from '@algebra-photo-solver/calculator';
import { negate, product, sum, variable, type Expression } from '@algebra-photo-solver/notation';
import type { Mention } from './reading/story';

/** Which roots of the equation make sense in the story. */
export type Range = 'any' | 'integer' | 'even' | 'odd' | 'positive' | 'count';

export interface Quantity {
  readonly letter: string;
  /** Fits "Let x be …" and "… is 5". */
  readonly label: string;
  /** A `%` quantity is held as a decimal and answered as a percentage. */
  readonly unit: string;
  readonly range: Range;
  readonly tree: Expression;
}

export interface Fact {
  readonly left: Expression;
  readonly right: Expression;
  /** Why it holds, as a sentence with no full stop. */
  readonly reason: string;
}

/** A word problem as unknown quantities and as many facts about them. */
export class Model {
  readonly quantities: Quantity[] = [];
  readonly facts: Fact[] = [];
  /** Pairs whose first must come out larger, as "the larger number" must. */
  readonly orderings: (readonly [Expression, Expression])[] = [];
  asked: readonly Quantity[] = [];
  /** Names the asked quantities together: "the integers". */
  together: string | null = null;

  constructor(readonly topic: string) {}

  /** Takes the first of the letters that is free; e and i would be read as constants, and o as zero. */
  quantity(letters: string, label: string, unit: string, range: Range): Quantity {
    const letter =
      [...`${letters}xyzwuv`].find(
        (each) => /[^eio\W\d]/.test(each) && !this.quantities.some((other) => other.letter === each),
      ) ?? 'k';
    const quantity = { letter, label, unit, range, tree: variable(letter) };
    this.quantities.push(quantity);
    return quantity;
  }

  fact(left: Expression, right: Expression, reason: string): void {
    const worded = reason.replace(/\b2 times\b/g, 'twice').replace(/\bthe (\w+) of them\b/gi, 'their $1');
    this.facts.push({ left, right, reason: worded.charAt(0).toUpperCase() + worded.slice(1) });
  }
}

export function amount(value: Rational | number): Expression {
  return numberTree(typeof value === 'number' ? Rational.of(value) : value, true);
}

/** The number as the text gives it, but a percentage as a decimal. */
export function stated({ value, digits, unit }: Pick<Mention, 'value' | 'digits' | 'unit'>): Expression {
  return unit === '%' ? amount(value.divide(HUNDRED)) : numberTree(value, !/^-?\d+\/\d+$/.test(digits));
}

export function plus(...terms: readonly Expression[]): Expression {
  return sum(
    terms.flatMap((term, index) =>
      index === 0 ? termsOf(term) : [term.kind === 'negate' ? { ...term, added: true as const } : term],
    ),
  );
}

export function minus(left: Expression, right: Expression): Expression {
  return sum([...termsOf(left), negate(right)]);
}

/** Written as a book would: the number first, and no factor of 1. */
export function times(...factors: readonly Expression[]): Expression {
  const kept = factors
    .flatMap(factorsOf)
    .filter((factor) => factor.kind !== 'number' || factor.digits !== '1');
  const [first, second] = kept;
  const isSwapped = kept.length === 2 && first?.kind === 'variable' && second?.kind === 'number';
  if (first?.kind === 'negate' && second !== undefined) return negate(times(first.operand, ...kept.slice(1)));
  return product(isSwapped ? [second, first] : kept);
}
