import { type Expression, power } from '@algebra-photo-solver/notation';
import { scaled } from '../../core/convert';
import { logarithmOf, logTo } from '../../core/logarithm';
import { powerFormOf, shareBase } from '../../core/powerForm';
import { contains, keyOf } from '../../core/shape';
import { step, widening } from '../../steps/step';
import type { RelationLine } from '../line';
import { type Rewrite, rewrite } from '../rewrite';
import { SOLVE } from '../sentences/equations';
import { multiplied } from '../terms';
import { rationalOf } from '../values';
import { rewriteParts } from './balance';

/** The base of the first logarithm that holds the unknown. */
export function workingBase(line: RelationLine): Expression | null {
  return line.blocks.flatMap((block) => logarithmOf(block) ?? [])[0]?.base ?? null;
}

/** 3/log(2, 10) is 3log(2). */
function invertedLog(node: Expression, base: Expression): Expression | null {
  if (node.kind !== 'fraction') return null;
  const [top, divisor] = [rationalOf(node.numerator), logarithmOf(node.denominator)];
  return top && divisor && keyOf(divisor.argument) === keyOf(base)
    ? scaled(top, [logTo(base, divisor.base)])
    : null;
}

/** log(2, x) + log(4, x) becomes log(2, x) + (1/2)log(2, x). */
export function changeBase(line: RelationLine): Rewrite | null {
  const base = workingBase(line);
  const own = base && powerFormOf(base);
  if (!base || !own) return null;
  return rewriteParts(line, SOLVE.changeBase, (node) => {
    const parts = logarithmOf(node);
    if (!parts) return line.has(node) ? null : invertedLog(node, base);
    const form = keyOf(parts.base) === keyOf(base) ? null : powerFormOf(parts.base);
    if (!form?.base || !shareBase([own, form])) return node;
    return scaled(own.exponent.divide(form.exponent), [logTo(base, parts.argument)]);
  });
}

/** (log x)^2 = log(x^2) becomes (log x)^2 = 2 log x, which is safe because log x already needs x > 0. */
export function bringPowerDown(line: RelationLine): Rewrite | null {
  const raised = line.blocks.flatMap((block) =>
    block.kind === 'power' && logarithmOf(block.base) ? [keyOf(block.base)] : [],
  );
  if (raised.length === 0) return null;
  return rewriteParts(line, SOLVE.powerProperty, (node) => {
    const parts = logarithmOf(node);
    if (parts?.argument.kind !== 'power') return null;
    const plain = logTo(parts.base, parts.argument.base);
    return raised.includes(keyOf(plain)) ? multiplied(parts.argument.exponent, plain) : null;
  });
}

/** log(2, x - 1) = 3 becomes x - 1 = 2^3, and log(x + 1) = log(7) becomes x + 1 = 7. */
export function removeLogarithm(line: RelationLine): Rewrite | null {
  const [left, right] = [logarithmOf(line.left), logarithmOf(line.right)];
  if (left && right && keyOf(left.base) === keyOf(right.base)) {
    return rewrite(widening(SOLVE.equalLogs, line.withSides(left.argument, right.argument)));
  }
  if (!left || !line.has(line.left)) return null;
  const canBeJoined = (node: Expression): boolean => {
    const other = logarithmOf(node);
    return other !== null && (line.has(node) || keyOf(other.base) === keyOf(left.base));
  };
  if (contains(line.right, canBeJoined)) return null;
  const raised = power(left.base, line.right);
  const about = [left.base, line.right, left.argument];
  if (line.has(left.base))
    return rewrite(widening(SOLVE.exponentialForm, line.withSides(raised, left.argument), ...about));
  return rewrite(step(SOLVE.exponentialForm, line.withSides(left.argument, raised), ...about));
}
