import type { Rational } from '@algebra-photo-solver/calculator';
import { compound, type Expression, negate, type Relation, variable } from '@algebra-photo-solver/notation';
import { numberTree } from '../../core/numbers';
import { insideBars, keyOf, opposite, termsOf } from '../../core/shape';
import { remark, step, widening } from '../../steps/step';
import { type RelationLine, replaceParts } from '../line';
import { NO_SOLUTION, purpose, type Rewrite, rewrite } from '../rewrite';
import { BALANCE } from '../sentences/balance';
import { SOLVE } from '../sentences/equations';
import { linearParts } from '../terms';
import { realSign } from '../values';
import { subtractTerms, swapToLeft } from './balance';

/** |2x - 1| = 5 becomes 2x - 1 = 5 or 2x - 1 = -5. */
export function splitAbsoluteValue(line: RelationLine): Rewrite | null {
  const inside = line.has(line.left) ? insideBars(line.left) : null;
  if (!inside) return null;
  const sign = realSign(line.right);
  if (sign === -1) return rewrite(step(SOLVE.negativeAbsolute, NO_SOLUTION, line.right));
  if (sign === 0) return rewrite(step(SOLVE.zeroAbsolute, line.withSides(inside, line.right)));
  const twin = insideBars(line.right);
  const other = twin ?? line.right;
  const cases = compound('or', [line.withSides(inside, other), line.withSides(inside, opposite(other))]);
  if (twin) return rewrite(step(SOLVE.equalAbsolutes, cases));
  return rewrite((sign === null ? widening : step)(SOLVE.splitAbsolute, cases, line.right));
}

/** |x - 1| + |x + 2| = 5 becomes one equation with no bars for each of x < -2, -2 < x < 1 and x > 1. */
export function splitAtCorners(line: RelationLine): Rewrite | null {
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
  const all = corners.map((corner) => [variable(line.unknown), numberTree(corner)]);
  return rewrite(widening(SOLVE.splitAtCorners, compound('or', [null, ...corners].map(openedPast)), { all }));
}

/** |x - 1| + 2x = 5 becomes |x - 1| = 5 - 2x; with several absolute values, one is opened both ways. */
export function openAbsoluteValue(line: RelationLine): Rewrite | null {
  const [bars, another] = line.blocks.filter(insideBars);
  const inside = insideBars(bars ?? null);
  if (!bars || !inside) return null;
  const isBars = (node: Expression): boolean => keyOf(node) === keyOf(bars);
  if (!another && isBars(line.right)) return rewrite(swapToLeft(line, remark(BALANCE.theBars)));
  const others = termsOf(line.left).filter((term) => !isBars(term));
  const canStandAlone = others.length === termsOf(line.left).length - 1 && (!another || others.length === 1);
  const moved =
    canStandAlone && subtractTerms(line, others, purpose(BALANCE.toGetAlone, remark(BALANCE.theBars)));
  if (moved) return rewrite(moved);
  const opened = [inside, negate(inside)].map((value) =>
    replaceParts(line.relation, (node) => (isBars(node) ? value : null)),
  );
  return rewrite(widening(SOLVE.openBars, compound('or', opened), bars, inside));
}
