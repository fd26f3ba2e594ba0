import {
  compound,
  asInterval,
  isExpression,
  type Expression,
  relation,
  type Statement,
  variable,
} from '@algebra-photo-solver/notation';
import { Decline } from '../core/decline';
import { contains } from '../core/shape';
import { anyOf } from '../solving/rewrite';
import { withoutPlusMinus } from '../workStatement';
import { type End, intervalAsRelation } from '../solving/region';

export function isChainOfEquals(line: Statement): boolean {
  return line.kind === 'relation' && line.signs.every((sign) => sign === '=' || sign === '≈');
}

/** An interval, a union of them, or a set in braces. */
export function isSet(line: Statement): boolean {
  return (
    line.kind === 'list' || asInterval(line) !== null || (line.kind === 'compound' && line.parts.every(isSet))
  );
}

function endOf(value: Expression, included: boolean): End | null {
  return contains(value, (node) => node.kind === 'constant' && node.name === 'infinity')
    ? null
    : { value, included };
}

function asCondition(line: Statement, unknown: string): Statement {
  const letter = variable(unknown);
  if (line.kind === 'list') return withoutPlusMinus(anyOf(unknown, line.items.filter(isExpression)));
  const ends = asInterval(line);
  if (!ends) throw new Decline('unsupported', 'An interval has two ends.');
  return (
    intervalAsRelation(
      { from: endOf(ends.from, ends.includesFrom), to: endOf(ends.to, ends.includesTo) },
      unknown,
    ) ?? relation(letter, '=', letter)
  );
}

/** A line as a condition on the unknown: "x = 1, x = 3" lists roots, ± stands for two, and [1, 3) is 1 ≤ x < 3. */
export function asMeant(line: Statement, unknown: string): Statement {
  if (line.kind !== 'compound' && isSet(line)) return asCondition(line, unknown);
  if (line.kind !== 'compound') return withoutPlusMinus(line);
  const parts = line.parts.map((part) => asMeant(part, unknown));
  return compound(isSet(line) || line.parts.every(isChainOfEquals) ? 'or' : line.joiner, parts);
}
