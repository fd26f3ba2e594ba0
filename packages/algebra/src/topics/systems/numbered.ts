import type { Relation } from '@algebra-photo-solver/notation';
import { toPolynomial } from '../../core/convert';
import type { Polynomial } from '../../core/polynomial';
import type { Step } from '../../steps/step';

/** An equation with the number that the steps call it by. */
export interface Numbered {
  readonly equation: Relation;
  readonly label: number;
  /** It is the line just written, so the next step need not name it. */
  readonly isLatest?: boolean;
}

/** One equation set aside to find a letter from later, and the smaller system that is left. */
export interface Reduction {
  readonly steps: readonly Step[];
  readonly kept: Numbered;
  readonly rest: readonly Numbered[];
}

/** Left minus right, if both are polynomials with rational coefficients. */
export function balanceOf({ sides: [left, right] }: Relation): Polynomial | null {
  const [first, second] = [left && toPolynomial(left), right && toPolynomial(right)];
  return first && second ? first.sub(second) : null;
}
