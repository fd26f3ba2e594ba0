import { type Expression, fraction, number, variablesOf } from '@algebra-photo-solver/notation';
import type { Answer, AnswerOf } from '../answers/answer';
import { treeOf } from '../answers/values';
import { contains, hasVariable, statementsOf } from '../core/shape';
import type { Verdict } from '../types';
import { balanceOf } from './curves';
import { isExcludedBy } from './exclusions';
import { realValue, withLetter } from './numbers/evaluate';
import { Real } from './numbers/real';
import { PLAIN } from './numbers/samples';
import { probesOf, solutionsOf } from './solutions/region';
import { allOf } from './undecided';

function judgeExclusions({ value, excluded = [] }: AnswerOf<'value'>, own: AnswerOf<'value'>): Verdict {
  const ours = (own.excluded ?? []).map((each) => fraction(number(1), balanceOf(each)));
  if (excluded.every((each) => isExcludedBy(each, [treeOf(value), ...ours], PLAIN))) return 'right';
  return ours.length > 0 ? 'wrong' : 'unknown';
}

/** Whether the stated domain leaves out no input of the formula. A sequence has none below 1. */
function keepsEveryInput({ named, formula, where }: AnswerOf<'function'>): boolean {
  if (!where) return true;
  const [letter, another] = variablesOf(where);
  if (letter === undefined || another !== undefined || !variablesOf(formula).includes(letter)) return false;
  const stated = solutionsOf(where, letter, PLAIN);
  return [Real.ONE, ...probesOf(stated)].every(
    (input) =>
      stated.has(input) ||
      (named.kind === 'subscript' && input.toNumber() < 1) ||
      !realValue(formula, withLetter(PLAIN, letter, input)),
  );
}

function hasFunctionOfNumber({ value }: AnswerOf<'value'>): boolean {
  const isOne = (node: Expression): boolean => ['call', 'log'].includes(node.kind) && !hasVariable(node);
  return contains(treeOf(value), isOne);
}

/**
 * What a topic's check does not look at, held against our own answer: a condition that was added or dropped, a
 * second equation, or a sine that was never worked out. A drill's check covers its excluded values itself.
 */
export function besideOurs(written: Answer, own: Answer, isDrill: boolean): Verdict {
  const unlessSo = (isSo: boolean): Verdict => (isSo ? 'unknown' : 'right');
  if (written.kind === 'parts' && own.kind === 'parts')
    return allOf(
      written.parts.map(({ answer }, at) => besideOurs(answer, own.parts[at]?.answer ?? answer, false)),
    );
  if (written.kind === 'value' && own.kind === 'value')
    return allOf([
      isDrill ? 'right' : judgeExclusions(written, own),
      unlessSo(hasFunctionOfNumber(written) && !hasFunctionOfNumber(own)),
    ]);
  if (written.kind === 'function' && own.kind === 'function')
    return unlessSo(own.where ? !written.where : !keepsEveryInput(written));
  if (written.kind === 'equation' && own.kind === 'equation') {
    const isSingle = ({ equations }: AnswerOf<'equation'>): boolean =>
      equations.flatMap(statementsOf).length === 1;
    return unlessSo(isSingle(own) && !isSingle(written));
  }
  return unlessSo(written.kind === 'word' && own.kind === 'value');
}
