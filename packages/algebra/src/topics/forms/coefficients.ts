import {
  compound,
  type Expression,
  isExpression,
  number,
  print,
  type Relation,
  relation,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Phrase } from '@algebra-photo-solver/questions';
import { hasVariable, isEquation, keyOf } from '../../core/shape';
import { balanceOf, termsIn } from '../../plane/curve';
import { exact } from '../../plane/maths';
import { asksForLetters, type Requirement, requirementExercise } from '../../plane/requirement';
import { aside } from '../../steps/step';
import { substitute } from '../../toolkit';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { FORMS } from './rules';

/** The two sides are one polynomial, or, where there is to be no solution, differ only in their constants. */
function matching(equation: Relation, letter: string, isNeverTrue: boolean): Requirement | null {
  const sides = equation.sides.map(exact) as [Expression, Expression];
  const [left, right] = equation.sides.map((side) => termsIn(side, [letter]));
  const degree = Math.max(left?.degree ?? 0, right?.degree ?? 0);
  if (!left || !right || degree === 0 || (isNeverTrue && degree > 1)) return null;
  const powers = Array.from({ length: degree + 1 }, (_, at) => degree - at);
  const conditions = powers
    .map((power) => relation(left.at(power), isNeverTrue && power === 0 ? '≠' : '=', right.at(power)))
    .filter((each) => !isEquation(each) || new Set(each.sides.map(keyOf)).size > 1);
  const at = (place: number): Relation => substitute(equation, { [letter]: number(place) });
  const [gapAtOne, gapAtZero] = [balanceOf(at(1)), balanceOf(at(0))];
  return {
    title: isNeverTrue ? 'Number of solutions' : 'Comparing coefficients',
    steps: [
      aside(FORMS.collect, relation(sides[0], '=', sides[1])),
      aside(isNeverTrue ? FORMS.neverEqual : FORMS.alwaysEqual, compound('comma', conditions), letter),
    ],
    conditions,
    // A polynomial that is 0 at more places than its degree is 0 everywhere.
    truths: isNeverTrue
      ? [relation(gapAtOne, '=', gapAtZero), relation(gapAtZero, '≠', number(0))]
      : [...conditions.filter(hasVariable), ...powers.map(at)],
  };
}

/** "A is equivalent to B" states an identity too. */
function takeIdentity(givens: Givens): Relation | null {
  const [first, second, third] = givens.takeAll('equation', 'expression');
  if (!first || third) return null;
  if (!second) return isEquation(first) ? first : null;
  return isExpression(first) && isExpression(second) ? relation(first, '=', second) : null;
}

/** The constants that make an equation true for every x, or for none. */
export function coefficientsExercise(givens: Givens, ask: Phrase): Exercise | null {
  const isNeverTrue = givens.has('noRoots');
  const isAlwaysTrue = givens.has('alwaysTrue', 'infinitelyMany', 'forAllValues', 'areEquivalent');
  if (isNeverTrue === isAlwaysTrue || !asksForLetters(ask)) return null;
  const asked = givens.question.asks.flatMap(({ values }) => values.map((value) => print(value)));
  const equation = asked.length > 0 ? takeIdentity(givens) : null;
  const others = equation ? variablesOf(equation).filter((name) => !asked.includes(name)) : [];
  const letter = others.length === 1 ? others[0] : others.find((name) => name === 'x');
  return equation && letter ? requirementExercise(matching(equation, letter, isNeverTrue), givens) : null;
}
