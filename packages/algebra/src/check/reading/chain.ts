import type { Expression, Relation } from '@algebra-photo-solver/notation';
import type { Value } from '../../answers/answer';
import { isPlainNumber } from '../form';
import { digitsOf } from '../numbers/rounding';
import { PLAIN } from '../numbers/samples';
import { bothSigns, countSigns } from '../signs';
import { Refuted, Undecided } from '../undecided';
import { keepsValue } from '../value';

/** Forms of one value, each with the sign before it: "= 6/8 = 3/4", "= √2 ≈ 1.41", "≈ 1.41". */
export type Chain = Pick<Relation, 'sides' | 'signs'>;

export function isChain({ signs }: Chain): boolean {
  return signs.every((sign) => sign === '=' || sign === '≈');
}

export function chainOf(only: Expression, isRounded = false): Chain {
  return { sides: [only], signs: [isRounded ? '≈' : '='] };
}

function valueIn({ sides, signs }: Chain): Value {
  const forms = [...sides];
  const [last, before] = [sides[sides.length - 1], sides[sides.length - 2]];
  const isRounded = signs[signs.length - 1] === '≈';
  if (!last || signs.slice(0, -1).includes('≈') || (isRounded && !digitsOf(last))) throw new Undecided();
  const isBeside =
    before !== undefined &&
    Boolean(digitsOf(last)?.places) &&
    (isPlainNumber(before) || keepsValue(before, last, PLAIN, true) !== 'right');
  const decimal = isRounded || isBeside ? { tree: forms.pop() ?? last, isRounded } : undefined;
  const exact = forms.pop();
  if (!exact) return { exact: null, decimal: { tree: last, isRounded } };
  for (const form of forms) {
    if (keepsValue(form, exact, { ...PLAIN, complex: true }, true) !== 'right') throw new Refuted();
  }
  return decimal ? { exact, decimal } : { exact };
}

/** The value that a chain ends in, or both where it has ±. Every earlier form must be equal to it. */
export function valuesIn({ sides, signs }: Chain): Value[] {
  const last = sides[sides.length - 1];
  // In 1 ± √2 ≈ 2.41 the decimal is only one of the two.
  if (last && countSigns(last) === 0 && sides.some(countSigns)) {
    const exact = valuesIn({ sides: sides.slice(0, -1), signs: signs.slice(0, -1) });
    return [...exact, valueIn(chainOf(last, signs[signs.length - 1] === '≈'))];
  }
  return bothSigns<Relation>({ kind: 'relation', sides, signs }).map(valueIn);
}

export function oneValueIn(chain: Chain): Value {
  const [value, another] = valuesIn(chain);
  if (!value || another) throw new Undecided();
  return value;
}
