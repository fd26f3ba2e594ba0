import type { Expression } from '@algebra-photo-solver/notation';
import { signOf } from '../../core/constants';
import { NoValue } from '../../core/faults';
import { numberValue } from '../../core/numbers';
import { breaks, restrictionsAt } from '../../core/restrictions';
import { hasImaginary, hasVariable } from '../../core/shape';
import type { Simplifier, SimplifySetting } from '../engine/rule';

function throwAnyFault(
  node: Expression,
  sign: (part: Expression) => number | null,
  { complex }: SimplifySetting,
): null {
  for (const restriction of restrictionsAt(node, numberValue)) {
    const applies = !complex || restriction.needs !== 'nonNegative';
    if (applies && breaks(restriction, restriction.part, sign)) throw new NoValue(node, restriction.reason);
  }
  return null;
}

/** 5/0 and √(-4) end the working. */
export const findNoValue: Simplifier = ({ node }, setting) =>
  throwAnyFault(node, (part) => numberValue(part)?.sign() ?? null, setting);

/** So does √(1 - √2), whose sign is worth finding only once nothing else can be done. */
export const findNoValueInConstant: Simplifier = ({ node }, setting) =>
  throwAnyFault(
    node,
    (part) =>
      numberValue(part) || hasVariable(part) || hasImaginary(part) ? null : signOf(part, setting.radians),
    setting,
  );
