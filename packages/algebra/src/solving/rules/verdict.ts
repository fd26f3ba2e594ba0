import { print } from '@algebra-photo-solver/notation';
import { Decline } from '../../core/decline';
import { hasVariable } from '../../core/shape';
import type { Line } from '../line';
import { ALL_REALS, move, NO_SOLUTION, type Rewrite, rewrite } from '../moves';
import { truthOf } from '../truth';

/** 3 = 5 has no solution, and 3 = 3 is true of every number. */
export function unknownIsGone(line: Line): Rewrite | null {
  if (line.blocks.length > 0) return null;
  const isSame = line.polynomial()?.isZero() && line.sign === '=';
  if (hasVariable(line.relation) && !isSame) {
    throw new Decline(
      'unsupported',
      `The terms with ${line.unknown} cancel, so this cannot be solved for ${line.unknown}.`,
    );
  }
  const isTrue = isSame || truthOf(line.relation, line.context);
  const action = `The variable is gone, and ${print(line.relation)} is ${isTrue ? 'true' : 'false'} whatever its value`;
  return rewrite(move(isTrue ? ALL_REALS : NO_SOLUTION, action));
}
