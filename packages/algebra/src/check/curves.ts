import {
  type Expression,
  negate,
  type Relation,
  type Statement,
  sum,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { contains, divisorOf, hasVariable } from '../core/shape';
import { realValue, type Setting } from './numbers/evaluate';
import { Real } from './numbers/real';
import { sampled } from './numbers/samples';
import { Undecided } from './undecided';

const ROUNDS = [0, 1, 2, 3];

/** Left side minus right side. */
export function balanceOf({ sides }: Relation): Expression {
  const [left, right, third] = sides;
  if (!left || !right || third) throw new Undecided();
  return sum([left, negate(right)]);
}

/** No letter is below a bar, under a root, in an exponent or inside a function. */
export function isPolynomial(tree: Statement): boolean {
  return !contains(tree, (node) => {
    if (node.kind === 'power')
      return !(node.exponent.kind === 'number' && /^\d+$/.test(node.exponent.digits)) && hasVariable(node);
    const divisor = divisorOf(node);
    if (divisor) return hasVariable(divisor);
    return !['variable', 'sum', 'negate', 'product', 'percent'].includes(node.kind) && hasVariable(node);
  });
}

/** The number, not zero, that the first expression is multiplied by to give the second; null if there is none. */
export function multipleOf(first: Expression, second: Expression, setting: Setting): Real | null {
  const letters = [...new Set([first, second].flatMap(variablesOf))].filter(
    (name) => !(name in setting.letters),
  );
  let factor: Real | null = null;
  let compared = 0;
  for (const round of ROUNDS) {
    const place = sampled(setting, letters, round);
    const [from, to] = [realValue(first, place), realValue(second, place)];
    if (!from || !to) continue;
    if (from.isZero() !== to.isZero()) return null;
    compared++;
    if (from.isZero()) continue;
    if (factor && !to.divide(from).equals(factor)) return null;
    factor = to.divide(from);
  }
  if (compared < 2) throw new Undecided();
  return factor ?? Real.ONE;
}

/** The same, for two relations with everything moved to the left. */
export function factorBetween(first: Relation, second: Relation, setting: Setting): Real | null {
  return multipleOf(balanceOf(first), balanceOf(second), setting);
}
