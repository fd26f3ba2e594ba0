import { compound, type Expression, relation, type Relation } from '@algebra-photo-solver/notation';
import { insideBars } from '../../core/shape';
import { splitTerm } from '../../core/term';
import { isRestricted } from '../../solving/domain';
import type { RelationLine, Tactic } from '../../solving/line';
import { ALL_REALS, NO_SOLUTION, type Rewrite, rewrite } from '../../solving/rewrite';
import { swapToLeft } from '../../solving/rules/balance';
import { isolateBlock } from '../../solving/rules/isolate';
import { factorLeft, standardForm } from '../../solving/rules/polynomial';
import { workOutNumbers } from '../../solving/rules/tidy';
import { unknownIsGone } from '../../solving/rules/verdict';
import { BALANCE } from '../../solving/sentences/balance';
import { firstRewrite } from '../../solving/solver';
import { negateTerms } from '../../solving/terms';
import { isOrdering, isZero, realSign, reversed } from '../../solving/values';
import { remark, step } from '../../steps/step';
import { asOneFraction } from './oneFraction';
import { INEQUALITIES } from './rulebook';

/** |x| < -4, |x| ≥ 0 and the other cases in which the right side is not positive. */
function againstNonPositive(line: RelationLine, inside: Expression, isLess: boolean): Rewrite {
  const isStrict = line.sign === '<' || line.sign === '>';
  if (isZero(line.right) && isLess !== isStrict)
    return rewrite(step(INEQUALITIES.onlyAtZero, relation(inside, isLess ? '=' : '≠', line.right), isLess));
  return rewrite(step(INEQUALITIES.neverNegative, isLess ? NO_SOLUTION : ALL_REALS, line.relation, isLess));
}

/** |2x - 1| ≤ 5 becomes -5 ≤ 2x - 1 ≤ 5, and |x| > 1 becomes x < -1 or x > 1. */
function splitAbsoluteInequality(line: RelationLine): Rewrite | null {
  const inside = line.has(line.left) ? insideBars(line.left) : null;
  const { right, sign } = line;
  if (!inside || !isOrdering(sign) || line.blocksOf(right).some(insideBars)) return null;
  const isLess = sign === '<' || sign === '≤';
  if ((realSign(right) ?? 1) <= 0) return againstNonPositive(line, inside, isLess);
  const low = negateTerms(right);

  if (isLess) {
    const chain: Relation = { kind: 'relation', sides: [low, inside, right], signs: [sign, sign] };
    return rewrite(step(INEQUALITIES.between, chain, inside, low, right));
  }
  const cases = compound('or', [relation(inside, reversed(sign), low), relation(inside, sign, right)]);
  return rewrite(step(INEQUALITIES.outside, cases, inside, low, right));
}

/** 5 > |x| becomes |x| < 5. */
function barsToTheLeft(line: RelationLine): Rewrite | null {
  const isOnRight =
    insideBars(line.right) && line.has(line.right) && !line.blocksOf(line.left).some(insideBars);
  return isOnRight ? rewrite(swapToLeft(line, remark(BALANCE.theBars))) : null;
}

function isFactoredAgainstZero(line: RelationLine): boolean {
  const { above, below } = splitTerm(line.left);
  const lettered = above.filter(line.has);
  return isZero(line.right) && below.length === 0 && (lettered.length > 1 || lettered[0]?.kind === 'power');
}

/** Other blocks are left where they are, since undoing a square or a root can reverse the inequality. */
function isolateLetterOrBars(line: RelationLine): Rewrite | null {
  return line.blocks.every((block) => block.kind === 'variable' || insideBars(block))
    ? isolateBlock(line)
    : null;
}

/** x^2 > x + 2 becomes x^2 - x - 2 > 0, and that becomes (x - 2)(x + 1) > 0. */
function factorAgainstZero(line: RelationLine): Rewrite | null {
  return line.polynomial() && !isFactoredAgainstZero(line) ? (standardForm(line) ?? factorLeft(line)) : null;
}

const TACTICS: readonly Tactic[] = [
  unknownIsGone,
  workOutNumbers,
  isolateLetterOrBars,
  splitAbsoluteInequality,
  barsToTheLeft,
  factorAgainstZero,
];

/** The next line, or null where it is time to test intervals. */
export function nextInequality(line: RelationLine): Rewrite | null {
  // The other rules could cancel a root or a denominator, and forget the values that it rules out.
  return isRestricted(line.relation, line.unknown) ? asOneFraction(line) : firstRewrite(TACTICS, line);
}
