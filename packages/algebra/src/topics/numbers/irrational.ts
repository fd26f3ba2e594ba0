import { lcm, Rational } from '@algebra-photo-solver/calculator';
import { type Expression, fraction, number, product } from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { wordAnswer } from '../../answers/values';
import { isWord, ofKind, rightIf, sameValue } from '../../check/kit';
import { verdictOf } from '../../check/undecided';
import { refuse } from '../../core/decline';
import { numberTree } from '../../core/numbers';
import { baseOf, termsOf } from '../../core/shape';
import { exponentValue, termOf } from '../../core/term';
import { chain } from '../../plane/maths';
import { aside } from '../../steps/step';
import { rationalOf, simplify, toNumber } from '../../toolkit';
import type { Exercise } from '../topic';
import { NUMBERS as RULES } from './rules';

function isSurd(factor: Expression): boolean {
  return factor.kind === 'root' && (rationalOf(factor.radicand)?.isInteger() ?? false);
}

function isTranscendental(factor: Expression): boolean {
  const base = baseOf(factor);
  return (
    base.kind === 'constant' &&
    (base.name === 'pi' || base.name === 'e') &&
    (exponentValue(factor)?.isInteger() ?? false)
  );
}

/** The roots, π or e that are left in a simplified number. Whether π + e is rational is not known. */
function irrationalParts(simplest: Expression): Expression[] {
  const parts = termsOf(simplest)
    .map(termOf)
    .flatMap(({ above, below }) => [...above, ...below]);
  const constants = new Set(parts.filter(isTranscendental).map((part) => toNumber(baseOf(part))));
  const isKnown = parts.every((part) => isSurd(part) || isTranscendental(part)) && constants.size < 2;
  return isKnown ? parts : refuse('I cannot prove whether this number is rational.');
}

/**
 * For the check. Whole multiples of roots of whole numbers add up to a whole number or an irrational one, and
 * π and e are no roots of any polynomial. Null where neither settles it.
 */
function isTrulyRational(tree: Expression): boolean | null {
  const { result } = simplify(tree);
  if (sameValue(tree, result) !== 'right') return null;
  if (rationalOf(result)) return true;
  if (irrationalParts(result).some(isTranscendental)) return false;
  const terms = termsOf(result).map(termOf);
  const scaled = product([
    number(terms.map(({ coefficient }) => coefficient.denominator).reduce(lcm)),
    result,
  ]);
  const nearest = Math.round(toNumber(scaled));
  const isNotWhole =
    Number.isSafeInteger(nearest) && sameValue(scaled, numberTree(Rational.of(nearest))) === 'wrong';
  return isNotWhole && terms.every(({ below }) => below.length === 0) ? false : null;
}

/** With `claim`, whether it is that; otherwise which it is. */
export function irrationalExercise(tree: Expression, claim: 'rational' | 'irrational' | null): Exercise {
  const answerFor = (isRational: boolean): Answer =>
    claim
      ? { kind: 'yesNo', isYes: isRational === (claim === 'rational') }
      : wordAnswer(isRational ? 'rational' : 'irrational');
  return {
    type: 'root',
    work() {
      const { steps, result } = simplify(tree);
      const value = rationalOf(result);
      const verdict = value
        ? aside(
            RULES.rational,
            result.kind === 'fraction'
              ? result
              : chain(result, fraction(number(value.numerator), number(value.denominator))),
          )
        : aside(RULES.irrational, result, { all: irrationalParts(result) });
      return {
        title: 'Rational or irrational',
        steps: [...steps, verdict],
        answer: answerFor(value !== null),
      };
    },
    check: (answer) =>
      verdictOf(() => {
        const isRational = isTrulyRational(tree);
        if (isRational === null) return 'unknown';
        if (!claim) return isWord(answer, isRational ? 'rational' : 'irrational');
        return ofKind(answer, 'yesNo', ({ isYes }) =>
          rightIf(isYes === (isRational === (claim === 'rational'))),
        );
      }),
  };
}
