import type { Rational } from '@algebra-photo-solver/calculator';
import { compound, type Expression, negate, print, type Relation } from '@algebra-photo-solver/notation';
import { listed } from '../../core/listed';
import { keyOf, opposite, termsOf } from '../../core/shape';
import { type Line, replaceParts } from '../line';
import { move, NO_SOLUTION, rewrite, type Rewrite, widening } from '../moves';
import { linearParts } from '../terms';
import { realSign } from '../values';
import { subtractTerms, swapSides } from './balance';

/** What stands between the bars, if the tree is an absolute value. */
export function insideBars(tree: Expression | null): Expression | null {
  return tree?.kind === 'call' && tree.name === 'abs' ? tree.argument : null;
}

/** |2x - 1| = 5 becomes 2x - 1 = 5 or 2x - 1 = -5. */
export function splitAbsoluteValue(line: Line): Rewrite | null {
  const inside = line.has(line.left) ? insideBars(line.left) : null;
  if (!inside) return null;
  const sign = realSign(line.right);
  const value = print(line.right);
  if (sign === -1)
    return rewrite(move(NO_SOLUTION, `An absolute value is never negative, so it cannot equal ${value}`));
  if (sign === 0) return rewrite(move(line.withSides(inside, line.right), 'Only 0 has the absolute value 0'));
  const twin = insideBars(line.right);
  const other = twin ?? line.right;
  const cases = compound('or', [line.withSides(inside, other), line.withSides(inside, opposite(other))]);
  if (twin) return rewrite(move(cases, 'Two numbers with the same absolute value are equal or opposite'));
  const action = `The expression inside the bars must equal ${value} or its opposite, so write two equations`;
  return rewrite((sign === null ? widening : move)(cases, action));
}

/** |x - 1| + |x + 2| = 5 becomes one equation with no bars for each of x < -2, -2 < x < 1 and x > 1. */
export function splitAtCorners(line: Line): Rewrite | null {
  const bars = line.blocks.flatMap((block) => {
    const inside = insideBars(block);
    const linear = inside && linearParts(inside, line.unknown);
    return linear
      ? [{ block, inside, slope: linear.slope, corner: linear.constant.divide(linear.slope).negate() }]
      : [];
  });
  if (bars.length < 2 || bars.length < line.blocks.filter(insideBars).length) return null;
  const corners = bars
    .map(({ corner }) => corner)
    .sort((a, b) => a.compare(b))
    .filter((corner, at, all) => all.findIndex((other) => other.equals(corner)) === at);
  const openedPast = (passed: Rational | null): Relation =>
    replaceParts(line.relation, (node) => {
      const bar = bars.find(({ block }) => keyOf(block) === keyOf(node));
      const isPast = bar && passed !== null && passed.compare(bar.corner) >= 0;
      return bar ? (isPast === bar.slope.isNegative() ? negate(bar.inside) : bar.inside) : null;
    });
  const places = listed(corners.map((corner) => `${line.unknown} = ${corner.toString()}`));
  const action = `The expressions in the bars change sign at ${places}. For each stretch of the number line, from left to right, remove the bars and put a minus sign before whatever is negative there`;
  return rewrite(widening(compound('or', [null, ...corners].map(openedPast)), action));
}

/** |x - 1| + 2x = 5 becomes |x - 1| = 5 - 2x; with several absolute values, one is opened both ways. */
export function openAbsoluteValue(line: Line): Rewrite | null {
  const [bars, another] = line.blocks.filter(insideBars);
  const inside = insideBars(bars ?? null);
  if (!bars || !inside) return null;
  const isBars = (node: Expression): boolean => keyOf(node) === keyOf(bars);
  if (!another && isBars(line.right))
    return rewrite(swapSides(line, ' to put the absolute value on the left'));
  const others = termsOf(line.left).filter((term) => !isBars(term));
  const canStandAlone = others.length === termsOf(line.left).length - 1 && (!another || others.length === 1);
  const moved = canStandAlone && subtractTerms(line, others, ' to get the absolute value alone');
  if (moved) return rewrite(moved);
  const opened = [inside, negate(inside)].map((value) =>
    replaceParts(line.relation, (node) => (isBars(node) ? value : null)),
  );
  const action = `The value of ${print(bars)} is either ${print(inside)} or its opposite, so try both`;
  return rewrite(widening(compound('or', opened), action));
}
