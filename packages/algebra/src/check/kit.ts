/**
 * What a topic builds its independent check from. Nothing here uses a step rule or throws: whatever is out of
 * reach is `unknown`. Work the truth out by another method than the steps', as an unsimplified tree, and compare:
 *
 *     check: (answer) => ofKind(answer, 'value', ({ value }) => isValue(value, fraction(rise, run), conditions))
 */
import {
  type Expression,
  fraction,
  negate,
  product,
  type Relation,
  relation,
  type Statement,
  sum,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Answer, AnswerOf, Value, Word } from '../answers/answer';
import { treeOf } from '../answers/values';
import type { Verdict } from '../types';
import { claimOfRegion, oneOf } from './claim';
import { factorBetween, isPolynomial } from './curves';
import { fitsAll, fitsValue, isRoundedOnly } from './fitting';
import { evaluate, holds, realValue } from './numbers/evaluate';
import { type Given, settingOf } from './numbers/samples';
import { checkClaim } from './statement';
import { allOf, orNull, rightIf, verdictOf } from './undecided';
import { keepsValue } from './value';

export { checkAnswer } from './answer';
export type { Given } from './numbers/samples';
export { allOf, anyOf, rightIf } from './undecided';

/** An answer of another kind, such as "Undefined" for a number, is wrong. */
export function ofKind<Kind extends Answer['kind']>(
  answer: Answer,
  kind: Kind,
  check: (answer: AnswerOf<Kind>) => Verdict,
): Verdict {
  return answer.kind === kind ? verdictOf(() => check(answer as AnswerOf<Kind>)) : 'wrong';
}

export function isWord(answer: Answer, word: Word): Verdict {
  return ofKind(answer, 'word', (said) => rightIf(said.word === word));
}

/** Labelled parts, each by its own check, in order. */
export function eachPart(answer: Answer, checks: readonly ((part: Answer) => Verdict)[]): Verdict {
  return ofKind(answer, 'parts', ({ parts }) =>
    parts.length === checks.length
      ? allOf(parts.map((part, at) => checks[at]?.(part.answer) ?? 'wrong'))
      : 'wrong',
  );
}

/** Whether `written` has the value of `truth` wherever that has one. Either may have letters. */
export function sameValue(truth: Expression, written: Expression, given: Given = {}): Verdict {
  return verdictOf(() => keepsValue(truth, written, settingOf(given), given.positiveVariables ?? false));
}

/** A decimal must be correctly rounded. Alone it passes only as `rounding` asks; `'any'` allows any places. */
export function isValue(value: Value, truth: Expression, given: Given = {}): Verdict {
  return verdictOf(() => {
    const setting = settingOf(given);
    if ([truth, treeOf(value)].flatMap(variablesOf).some((name) => !(name in setting.letters)))
      return value.decimal ? 'wrong' : sameValue(truth, treeOf(value), given);
    const exact = evaluate(truth, setting);
    return typeof exact === 'string' ? 'wrong' : fitsValue(value, exact, setting);
  });
}

/** The same set of values, in any order. */
export function sameValues(
  values: readonly Value[],
  truths: readonly Expression[],
  given: Given = {},
): Verdict {
  return fitsAll(values, truths, (value, truth) => isValue(value, truth, given), isRoundedOnly);
}

/** The same values in the same order: a sequence, or the coordinates of a point. */
export function sameSequence(
  values: readonly Value[],
  truths: readonly Expression[],
  given: Given = {},
): Verdict {
  if (values.length !== truths.length) return 'wrong';
  return allOf(values.map((value, at) => isValue(value, truths[at] as Expression, given)));
}

/** The same set of points, in any order. */
export function samePoints(
  points: readonly (readonly Value[])[],
  truths: readonly (readonly Expression[])[],
  given: Given = {},
): Verdict {
  return fitsAll(
    points,
    truths,
    (point, truth) => sameSequence(point, truth, given),
    (point) => point.some(isRoundedOnly),
  );
}

/** Terms in the same proportion. It does not ask for lowest terms. */
export function sameRatio(terms: readonly Expression[], truths: readonly Expression[]): Verdict {
  const [first, base] = [terms[0], truths[0]];
  if (!first || !base) return 'wrong';
  return sameSequence(
    terms.map((exact) => ({ exact })),
    truths.map((truth) => product([truth, fraction(first, base)])),
  );
}

/** The same curve, or the same side of it: one relation is the other times a number. It does not judge the form. */
export function sameCurve(truth: Statement, written: Statement, given: Given = {}): Verdict {
  if (truth.kind !== 'relation' || written.kind !== 'relation') return 'unknown';
  const facing = ({ signs }: Relation): number =>
    '<≤'.includes(signs.join()) ? -1 : '>≥'.includes(signs.join()) ? 1 : 0;
  const isClosed = ({ signs }: Relation): boolean => '=≤≥'.includes(signs.join());
  return verdictOf(() => {
    const factor = factorBetween(truth, written, settingOf(given));
    if (factor)
      return rightIf(
        isClosed(truth) === isClosed(written) && facing(truth) * factor.sign() === facing(written),
      );
    return isPolynomial(truth) && isPolynomial(written) ? 'wrong' : 'unknown';
  });
}

/** Whether a statement is true with these values for its letters. Where it is undefined it is not. */
export function holdsAt(statement: Statement, values: Given['values'] = {}, given: Given = {}): Verdict {
  return verdictOf(() =>
    rightIf(holds(statement, settingOf({ ...given, values: { ...given.values, ...values } }))),
  );
}

/** Exact. Null unless the expression is a real number. */
export function signOf(constant: Expression, given: Given = {}): number | null {
  return orNull(() => realValue(constant, settingOf(given))?.sign() ?? null);
}

/** Whether roots, a region or a list are all the real solutions of a statement in one unknown, and no more. */
export function solves(answer: Answer, statement: Statement, unknown: string, given: Given = {}): Verdict {
  if (answer.kind !== 'region' && answer.kind !== 'roots' && answer.kind !== 'list') return 'wrong';
  if (answer.kind === 'roots' && answer.complex?.length) return 'unknown';
  const claim =
    answer.kind === 'region'
      ? claimOfRegion(answer.region)
      : oneOf(answer.kind === 'list' ? answer.items : answer.roots);
  return verdictOf(() => checkClaim(statement, unknown, claim, settingOf(given)));
}

/** Whether a region is all the real numbers at which a formula has a value. */
export function isDomainOf(answer: Answer, formula: Expression, unknown: string, given: Given = {}): Verdict {
  return solves(answer, relation(sum([formula, negate(formula)]), '=', sum([])), unknown, given);
}
