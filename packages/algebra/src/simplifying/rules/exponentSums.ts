import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, power, sum } from '@algebra-photo-solver/notation';
import { hasDecimal, numberTree, numberValue } from '../../core/numbers';
import { baseOf, keyOf } from '../../core/shape';
import { toThe } from '../../core/term';
import { fact, type Step } from '../../steps/step';
import { detailed, type Move, move } from '../engine/rule';
import { SIMPLIFY } from '../rulebook';

/** A power whose exponent is first shown as a sum, x^(4 + 1), and then worked out if it can be. */
export interface ExponentSum {
  readonly shown: Expression;
  readonly result: Expression;
  readonly arithmetic: readonly (readonly Expression[])[];
}

export function unchanged(factor: Expression): ExponentSum {
  return { shown: factor, result: factor, arithmetic: [] };
}

export function exponentSum(base: Expression, exponents: readonly Expression[]): ExponentSum {
  const written = sum(exponents);
  const shown = power(base, written);
  const values = exponents.flatMap((exponent) => numberValue(exponent) ?? []);
  if (values.length < exponents.length) return unchanged(shown);
  const total = values.reduce((a, b) => a.add(b), Rational.ZERO);
  return {
    shown,
    result: toThe(base, total),
    arithmetic: [[written, numberTree(total, hasDecimal(written))]],
  };
}

/** `first`, and then the line with its exponents worked out. */
export function thenWorkedOut(first: Move, result: Expression, sums: readonly ExponentSum[]): Move[] {
  if (keyOf(first.result) === keyOf(result)) return [first];
  const worked = move('workOutExponents', result, { all: sums.flatMap(({ arithmetic }) => arithmetic) });
  const details = (): Step[] =>
    sums.flatMap(({ shown, result: done, arithmetic }) =>
      arithmetic.length > 0 ? fact(SIMPLIFY.oneBase, shown, done, baseOf(shown)) : [],
    );
  return [first, sums.length > 1 ? detailed(worked, details) : worked];
}
