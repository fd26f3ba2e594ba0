import { type Expression, isExpression, type Relation, variablesOf } from '@algebra-photo-solver/notation';
import type { Answer } from '../answers/answer';
import { checkAnswer } from '../check/answer';
import { isExclusion } from '../check/claim';
import { isExcludedBy } from '../check/exclusions';
import { hasBrackets, hasLikeTerms } from '../check/form';
import { realValue, type Setting } from '../check/numbers/evaluate';
import type { Real } from '../check/numbers/real';
import { digitsOf } from '../check/numbers/rounding';
import { settingOf } from '../check/numbers/samples';
import { valueIn } from '../check/reading/amounts';
import { isChain } from '../check/reading/chain';
import { itemsOf } from '../check/reading/text';
import { allOf, verdictOf } from '../check/undecided';
import { keepsValue } from '../check/value';
import { contains, hasVariable, isEquation, keyOf, termsOf } from '../core/shape';
import type { Task } from '../task';
import type { Verdict } from '../types';
import { BAD_ARITHMETIC, type Follower, inTurn, type Judgement, right, slip, UNSURE } from './follower';
import { holdsNearly, isNear } from './nearness';
import { slipsFrom } from './slips';

interface Rewriting {
  readonly problem: Expression;
  readonly task: Task;
  readonly setting: Setting;
  /** The last line that was exact. */
  readonly exact: Expression;
  /** A later one with rounded decimals in it. */
  readonly rounded: Expression | null;
}

function agree({ setting, task }: Rewriting, a: Expression, b: Expression): Verdict {
  return verdictOf(() => keepsValue(a, b, setting, task.positiveVariables));
}

function isConstant({ setting }: Rewriting, tree: Expression | Relation): boolean {
  return variablesOf(tree).every((name) => name in setting.letters);
}

function roundedTo(tree: Expression): Answer {
  return { kind: 'value', value: { exact: null, decimal: { tree, isRounded: true } } };
}

function judgeForm(state: Rewriting, form: Expression, isDeclared: boolean): Judgement {
  const { problem, exact, rounded, setting, task } = state;
  const verdict = agree(state, problem, form);
  if (verdict === 'right') return right(following({ ...state, exact: form, rounded: null }));
  if (verdict === 'unknown') return UNSURE;
  if (isConstant(state, problem) && isConstant(state, form)) {
    const targets = [problem, rounded ?? []]
      .flat()
      .flatMap((tree): Real[] => [realValue(tree, setting) ?? []].flat());
    const isAsAsked =
      task.rounding !== null &&
      digitsOf(form) !== null &&
      checkAnswer(problem, task, roundedTo(form)) === 'right';
    if (isAsAsked || isNear(form, targets, problem, isDeclared || task.rounding !== null, setting))
      return right(following({ ...state, rounded: form }));
  }
  const known = slipsFrom(exact).find(
    ({ result }) => isExpression(result) && agree(state, result, form) === 'right',
  );
  return slip(known?.message ?? 'It does not have the same value as the line before');
}

/** A calculation on the side, such as 3 × 4 = 12, or finding the values to exclude. */
function judgeAside(state: Rewriting, line: Relation): Judgement {
  const [first, ...rest] = line.sides as [Expression, ...Expression[]];
  const same = right(following(state));
  if (isExclusion(line)) {
    const isTrue = isExcludedBy(line, [state.problem, state.exact], state.setting);
    return isTrue ? same : slip('That value need not be excluded: it makes no denominator 0');
  }
  if (isConstant(state, line)) return holdsNearly(line, state.setting) ? same : slip(BAD_ARITHMETIC);
  const verdict = isChain(line) ? allOf(rest.map((side) => agree(state, first, side))) : 'unknown';
  if (verdict === 'right') return same;
  // Anything else may be an equation that is being solved on the side.
  const isPart = (term: Expression): boolean => contains(state.exact, (node) => keyOf(node) === keyOf(term));
  const isRewriting =
    line.sides.every(hasVariable) &&
    (hasBrackets(first) || hasLikeTerms(first)) &&
    termsOf(first).every(isPart);
  return verdict === 'wrong' && isRewriting ? slip(BAD_ARITHMETIC) : UNSURE;
}

function judgeItem(state: Rewriting, item: Expression | Relation, continues: string | null): Judgement {
  if (isExpression(item)) {
    const judgement = judgeForm(state, item, continues === '≈');
    const isForeign = variablesOf(item).some((name) => !variablesOf(state.problem).includes(name));
    return isForeign && judgement.mark === 'slip' ? UNSURE : judgement;
  }
  const [first = state.problem] = item.sides;
  if (!isChain(item) || (!continues && agree(state, state.problem, first) !== 'right'))
    return judgeAside(state, item);
  // "x^2 - 9 = 0" may be on the way to the factors.
  if (
    isEquation(item) &&
    !isConstant(state, item) &&
    digitsOf(item.sides[1] ?? first)?.value.isZero() &&
    !continues
  )
    return agree(state, first, item.sides[1] ?? first) === 'right'
      ? judgeForm(state, item.sides[1] ?? first, false)
      : UNSURE;
  const signs = [continues, ...item.signs];
  return inTurn(following(state), [...item.sides.entries()], (follower, [at, tree]) =>
    follower.judge({ tree, continues: signs[at] === '≈' ? '≈' : '=', place: 0 }),
  );
}

function following(state: Rewriting): Follower {
  const { exact, rounded, task } = state;
  return {
    judge({ tree, continues, place }) {
      if (isExpression(tree) || tree.kind === 'relation') return judgeItem(state, tree, continues);
      if (tree.kind !== 'compound') return UNSURE;
      const items = itemsOf(tree);
      // In "x + 2, x ≠ 2, 3" the last number is one more excluded value.
      const parts = items.slice(1).some(isExpression)
        ? [items[0] ?? tree, ...(valueIn(tree, []).excluded ?? [])]
        : items;
      return inTurn(following(state), parts, (follower, part) =>
        follower.judge({ tree: part, continues: part === items[0] ? continues : null, place }),
      );
    },
    looseEnd: () => null,
    result() {
      if (rounded && !digitsOf(rounded)) return null;
      return {
        answer: rounded ? roundedTo(rounded) : { kind: 'value', value: { exact } },
        isRounded: rounded !== null,
      };
    },
    remaining: () => {
      const isEvaluated = variablesOf(exact).length === 0;
      return { tree: exact, task: isEvaluated ? { ...task, values: {} } : task };
    },
  };
}

/** Follows an expression that is rewritten line by line. */
export function followExpression(problem: Expression, task: Task): Follower {
  return following({ problem, task, setting: settingOf(task), exact: problem, rounded: null });
}
