import { Decline } from '../../core/decline';
import { hasVariable } from '../../core/shape';
import { step } from '../../steps/step';
import type { RelationLine } from '../line';
import { ALL_REALS, NO_SOLUTION, type Rewrite, rewrite } from '../rewrite';
import { BALANCE } from '../sentences/balance';
import { truthOf } from '../truth';

/** 3 = 5 has no solution, and 3 = 3 is true of every number. */
export function unknownIsGone(line: RelationLine): Rewrite | null {
  if (line.blocks.length > 0) return null;
  const isSame = line.polynomial()?.isZero() && line.sign === '=';
  if (hasVariable(line.relation) && !isSame) {
    throw new Decline(
      'unsupported',
      `The terms with ${line.unknown} cancel, so this cannot be solved for ${line.unknown}.`,
    );
  }
  const isTrue = isSame || truthOf(line.relation, line.context);
  return rewrite(step(BALANCE.unknownIsGone, isTrue ? ALL_REALS : NO_SOLUTION, line.relation, isTrue));
}
