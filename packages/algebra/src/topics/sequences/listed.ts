import {
  type Expression,
  fraction,
  number,
  relation,
  type Statement,
  variable,
} from '@algebra-photo-solver/notation';
import { chain, exact, type Found, isNil, maths, workedOut } from '../../plane/maths';
import { aside, type Step } from '../../steps/step';
import type { Kind } from './clues';
import { SEQUENCES as RULES } from './rules';
import { FORMULAS } from './sequence';

/** More gaps than this do not fit across a phone. */
const MOST_COMPARED = 6;

export function stepBetween(kind: Kind, before: Expression, after: Expression): Expression {
  return kind === 'arithmetic' ? maths('b - a', { a: before, b: after }) : fraction(after, before);
}

/** The differences or ratios of neighbouring terms. */
function gapsOf(kind: Kind, terms: readonly Expression[]): Expression[] {
  return terms.slice(1).map((term, place) => exact(stepBetween(kind, terms[place] as Expression, term)));
}

export function areEqual(a: Expression, b: Expression): boolean {
  return isNil(maths('a - b', { a, b }));
}

/** The common difference or ratio. Null where there is none. */
export function commonGap(kind: Kind, terms: readonly Expression[]): Expression | null {
  if (kind === 'geometric' && terms.some(isNil)) return null;
  const [first, ...others] = gapsOf(kind, terms);
  return first && others.every((gap) => areEqual(gap, first)) ? first : null;
}

/** Looks for a common difference or ratio in listed terms. The value is null where there is none. */
export function testListed(kind: Kind, terms: readonly Expression[]): Found<Expression | null> {
  const isArithmetic = kind === 'arithmetic';
  const [first = number(0), second = first, third] = terms;
  const letter = variable(FORMULAS[kind].letter);
  if (!isArithmetic && terms.some(isNil))
    return {
      steps: [aside(RULES.zeroTerm, { kind: 'list', items: terms, braces: false, continues: false })],
      value: null,
    };
  if (!third)
    return workedOut(
      isArithmetic ? RULES.knownDifference : RULES.knownRatio,
      letter,
      stepBetween(kind, first, second),
    );
  const gaps = gapsOf(kind, terms);
  const [gap = first] = gaps;
  const other = gaps.find((each) => !areEqual(each, gap));
  const rows = gaps.map((each, place): Statement[] => [
    stepBetween(kind, terms[place] as Expression, terms[place + 1] as Expression),
    each,
  ]);
  const compared: Step = {
    ...aside(isArithmetic ? RULES.differences : RULES.ratios, chain(stepBetween(kind, first, second), gap)),
    layout: {
      kind: 'table',
      rows: [
        ['Terms', isArithmetic ? 'Difference' : 'Ratio'],
        ...(other ? rows : rows.slice(0, MOST_COMPARED)),
      ],
    },
  };
  const verdict = other
    ? aside(isArithmetic ? RULES.unequalDifferences : RULES.unequalRatios, relation(gap, '≠', other))
    : aside(isArithmetic ? RULES.difference : RULES.ratio, relation(letter, '=', gap));
  return { steps: [compared, verdict], value: other ? null : gap };
}
